// Package prepare converts a photo to a gray image of a flat, level page.
package prepare

import (
	"image"
	"image/color"
	"math"

	"github.com/disintegration/imaging"
)

const (
	// workingPixelCount is the resolution for which the later stages' pixel constants are chosen.
	workingPixelCount = 4_000_000
	// MaxSideLength bounds the working image of an input with an extreme aspect ratio.
	MaxSideLength = 8000
	maxUpscale    = 2
)

// Normalize returns source in gray at the working resolution, with its transparent areas white.
func Normalize(source image.Image) *image.Gray {
	width, height := float64(source.Bounds().Dx()), float64(source.Bounds().Dy())
	factor := min(math.Sqrt(workingPixelCount/(width*height)), MaxSideLength/max(width, height), maxUpscale)
	return Scale(source, factor, factor)
}

// Scale returns source in gray, with its width and height multiplied by the factors.
func Scale(source image.Image, widthFactor, heightFactor float64) *image.Gray {
	width := max(1, int(math.Round(float64(source.Bounds().Dx())*widthFactor)))
	height := max(1, int(math.Round(float64(source.Bounds().Dy())*heightFactor)))
	return convertToGray(imaging.Resize(source, width, height, imaging.CatmullRom))
}

// Rotate returns source turned counterclockwise by quarterTurnCount × 90°.
func Rotate(source *image.Gray, quarterTurnCount int) *image.Gray {
	return convertToGray(imaging.Rotate(source, float64(90*quarterTurnCount), color.White))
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
