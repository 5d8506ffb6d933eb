package bitmap_test

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/bitmap"
)

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

func TestDecodeReturnsImage(t *testing.T) {
	t.Parallel()

	decoded, err := bitmap.Decode(bytes.NewReader(encodePNG(t, 30, 20)))

	require.NoError(t, err)
	require.Equal(t, image.Pt(30, 20), decoded.Bounds().Size())
}

func TestDecodeRejectsOversizedImageFromItsHeader(t *testing.T) {
	t.Parallel()
	// A GIF header that declares 10,000 × 10,000 pixels, followed by no pixel data.
	header := []byte("GIF89a\x10\x27\x10\x27\x00\x00\x00")

	_, err := bitmap.Decode(bytes.NewReader(header))

	require.ErrorIs(t, err, bitmap.ErrTooManyPixels)
}

func TestDecodeRejectsTruncatedImage(t *testing.T) {
	t.Parallel()
	content := encodePNG(t, 300, 200)

	_, err := bitmap.Decode(bytes.NewReader(content[:len(content)/2]))

	require.ErrorIs(t, err, bitmap.ErrMalformed)
}
