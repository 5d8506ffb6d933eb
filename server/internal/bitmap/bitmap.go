// Package bitmap decodes untrusted images within a pixel limit.
package bitmap

import (
	"errors"
	"fmt"
	"image"

	// These imports register the decoders.
	_ "image/gif"
	_ "image/jpeg"
	_ "image/png"
	"io"

	_ "golang.org/x/image/bmp"
	_ "golang.org/x/image/webp"
)

// MaxPixelCount is the largest width × height that Decode accepts.
const MaxPixelCount = 50_000_000

var (
	// ErrTooManyPixels reports an image whose header declares more than MaxPixelCount pixels.
	ErrTooManyPixels = errors.New("image exceeds the pixel limit")
	// ErrMalformed reports content that is not a complete image in a supported format.
	ErrMalformed = errors.New("image is malformed")
)

// CountPixels returns width × height from the header of content, and rewinds content. It decodes no pixel.
func CountPixels(content io.ReadSeeker) (int64, error) {
	config, _, err := image.DecodeConfig(content)
	if err != nil {
		return 0, fmt.Errorf("%w: %w", ErrMalformed, err)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount <= 0 {
		return 0, fmt.Errorf("%w: size is %d × %d", ErrMalformed, config.Width, config.Height)
	}
	if pixelCount > MaxPixelCount {
		return 0, fmt.Errorf("%w of %d: %d × %d", ErrTooManyPixels, MaxPixelCount, config.Width, config.Height)
	}
	return pixelCount, rewind(content)
}

// Decode returns the image in content upright, over white, and reduced until neither side exceeds maxSide.
// It checks the size before it decodes any pixel.
func Decode(content io.ReadSeeker, maxSide int) (image.Image, error) {
	if _, err := CountPixels(content); err != nil {
		return nil, err
	}
	decoded, _, err := image.Decode(content)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrMalformed, err)
	}
	// The frame of a GIF has a size of its own.
	if decoded.Bounds().Empty() {
		return nil, fmt.Errorf("%w: frame has no pixels", ErrMalformed)
	}
	if err := rewind(content); err != nil {
		return nil, err
	}
	return renderImage(decoded, readOrientation(content), maxSide), nil
}

func rewind(content io.Seeker) error {
	if _, err := content.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind image: %w", err)
	}
	return nil
}
