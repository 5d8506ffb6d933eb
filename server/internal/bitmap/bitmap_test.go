package bitmap_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/bitmap"
)

const maxSide = 100

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

func TestDecodeReturnsImage(t *testing.T) {
	t.Parallel()

	decoded, err := bitmap.Decode(bytes.NewReader(encodePNG(t, 30, 20)), maxSide)

	require.NoError(t, err)
	require.Equal(t, image.Pt(30, 20), decoded.Bounds().Size())
}

func TestDecodeRejectsOversizedImageFromItsHeader(t *testing.T) {
	t.Parallel()
	// A GIF header that declares 10,000 × 10,000 pixels, followed by no pixel data.
	header := []byte("GIF89a\x10\x27\x10\x27\x00\x00\x00")

	_, err := bitmap.Decode(bytes.NewReader(header), maxSide)

	require.ErrorIs(t, err, bitmap.ErrTooManyPixels)
}

func TestDecodeRejectsTruncatedImage(t *testing.T) {
	t.Parallel()
	content := encodePNG(t, 300, 200)

	_, err := bitmap.Decode(bytes.NewReader(content[:len(content)/2]), maxSide)

	require.ErrorIs(t, err, bitmap.ErrMalformed)
}

func TestDecodeRejectsGIFWithEmptyFrame(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	frame := image.NewPaletted(image.Rectangle{}, color.Palette{color.Black})
	require.NoError(t, gif.EncodeAll(&content, &gif.GIF{
		Image: []*image.Paletted{frame}, Delay: []int{0}, Config: image.Config{Width: 8, Height: 8},
	}))

	_, err := bitmap.Decode(bytes.NewReader(content.Bytes()), maxSide)

	require.ErrorContains(t, err, "frame has no pixels")
}

// encodeOrientedJPEG returns a white 200 × 120 JPEG with a black top left quarter and the EXIF orientation exifValue.
func encodeOrientedJPEG(t *testing.T, exifValue byte) []byte {
	t.Helper()
	var encoded bytes.Buffer
	source := imaging.Paste(imaging.New(200, 120, color.White), imaging.New(100, 60, color.Black), image.Point{})
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	return slices.Concat(
		[]byte("\xff\xd8\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01"), // One directory of one entry.
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, exifValue, 0, 0, 0, 0, 0, 0},
		encoded.Bytes()[2:])
}

func getLuma(source image.Image, point image.Point) uint8 {
	return color.GrayModel.Convert(source.At(point.X, point.Y)).(color.Gray).Y
}

func TestDecodeAppliesOrientationWhileReducing(t *testing.T) {
	t.Parallel()
	blackCornerByEXIFValue := map[byte]image.Point{
		1: {0, 0}, 2: {99, 0}, 3: {99, 59}, 4: {0, 59}, 5: {0, 0}, 6: {59, 0}, 7: {59, 99}, 8: {0, 99},
	}
	for exifValue, blackCorner := range blackCornerByEXIFValue {
		t.Run(fmt.Sprint(exifValue), func(t *testing.T) {
			t.Parallel()

			decoded, err := bitmap.Decode(bytes.NewReader(encodeOrientedJPEG(t, exifValue)), maxSide)

			require.NoError(t, err)
			require.Equal(t, exifValue >= 5, decoded.Bounds().Dy() > decoded.Bounds().Dx())
			require.InDelta(t, 0, getLuma(decoded, blackCorner), 10)
		})
	}
}

func TestReduceAveragesThinLines(t *testing.T) {
	t.Parallel()
	source := image.NewGray(image.Rect(0, 0, 5*maxSide, 5))
	for index := 0; index < len(source.Pix); index += 5 {
		source.Pix[index] = 250
	}

	reduced := bitmap.Reduce(source, maxSide)

	require.InDelta(t, 50, getLuma(reduced, image.Pt(50, 0)), 1)
}

func TestReduceCoversSourceThatStartsAwayFromOrigin(t *testing.T) {
	t.Parallel()
	source := image.NewGray(image.Rect(70, 30, 220, 180))

	reduced := bitmap.Reduce(source, maxSide)

	require.Equal(t, imaging.New(maxSide, maxSide, color.Black), imaging.Clone(reduced))
}
