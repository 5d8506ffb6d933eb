// Package prepare converts an encoded photo to a gray image of a flat, level page.
package prepare

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"math"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder; imaging registers JPEG and PNG.
)

const (
	// MaxPixelCount is the largest width × height that Decode accepts.
	MaxPixelCount = 50_000_000
	// workingPixelCount is the resolution for which the later stages' pixel constants are chosen.
	workingPixelCount = 4_000_000
	// maxSideLength bounds the working image of an input with an extreme aspect ratio.
	maxSideLength = 8000
	maxUpscale    = 2
)

// ErrTooManyPixels reports an image whose header declares more than MaxPixelCount pixels.
var ErrTooManyPixels = errors.New("image exceeds the pixel limit")

// Decode returns data as a gray image at the working resolution, with its EXIF orientation
// applied and its transparent areas white. It checks the size before it decodes any pixel.
func Decode(data []byte) (*image.Gray, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return nil, fmt.Errorf("decode image header: %w", err)
	}
	pixelCount := float64(config.Width) * float64(config.Height)
	if pixelCount > MaxPixelCount {
		return nil, fmt.Errorf("%w of %d: %d × %d", ErrTooManyPixels, MaxPixelCount, config.Width, config.Height)
	}
	if pixelCount == 0 {
		return nil, fmt.Errorf("decode image header: size is %d × %d", config.Width, config.Height)
	}
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("decode image: %w", err)
	}
	sideScale := maxSideLength / float64(max(config.Width, config.Height))
	factor := min(math.Sqrt(workingPixelCount/pixelCount), sideScale, maxUpscale)
	return Scale(decoded, factor, factor), nil
}

// Scale returns source in gray, with its width and height multiplied by the factors.
func Scale(source image.Image, widthFactor, heightFactor float64) *image.Gray {
	width := max(1, int(math.Round(float64(source.Bounds().Dx())*widthFactor)))
	height := max(1, int(math.Round(float64(source.Bounds().Dy())*heightFactor)))
	return convertToGray(imaging.Resize(source, width, height, imaging.CatmullRom))
}

// RotateQuarterTurn returns source rotated by 90° counterclockwise.
func RotateQuarterTurn(source *image.Gray) *image.Gray {
	return convertToGray(imaging.Rotate90(source))
}

// convertToGray composites source over white and keeps the luma.
func convertToGray(source *image.NRGBA) *image.Gray {
	gray := image.NewGray(source.Bounds())
	for index := range gray.Pix {
		pixel := source.Pix[4*index : 4*index+4]
		luma := (299*int(pixel[0]) + 587*int(pixel[1]) + 114*int(pixel[2])) / 1000
		gray.Pix[index] = uint8(255 - (255-luma)*int(pixel[3])/255)
	}
	return gray
}
