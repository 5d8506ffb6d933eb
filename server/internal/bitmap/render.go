package bitmap

import (
	"image"
	"sync"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// bandCount is the number of horizontal bands that are rendered concurrently.
const bandCount = 4

// boxKernel averages the source pixels that a result pixel covers.
var boxKernel = &draw.Kernel{Support: 0.5, At: func(float64) float64 { return 1 }}

// Reduce returns source over white, reduced until neither side exceeds maxSide.
func Reduce(source image.Image, maxSide int) image.Image {
	return renderImage(source, orientation{}, maxSide)
}

// renderImage orients, reduces and flattens source in one pass, so that it allocates nothing but the result.
// It returns source itself when there is nothing to change.
func renderImage(source image.Image, correction orientation, maxSide int) image.Image {
	upright := source.Bounds()
	longSide := max(upright.Dx(), upright.Dy())
	if longSide <= maxSide && correction == (orientation{}) && isOpaque(source) {
		return source
	}
	if correction.isTransposed {
		upright = image.Rect(upright.Min.Y, upright.Min.X, upright.Max.Y, upright.Max.X)
	}
	resultSize := upright.Size().Mul(min(maxSide, longSide)).Div(longSide)
	result := image.NewRGBA(image.Rect(0, 0, max(1, resultSize.X), max(1, resultSize.Y)))
	matrix := buildMatrix(correction, upright, result.Rect.Size())

	// ApproxBiLinear reads 2 × 2 source pixels, so it would skip some in a greater reduction.
	interpolator := draw.ApproxBiLinear
	if longSide > 2*maxSide {
		interpolator = boxKernel
	}
	var bands sync.WaitGroup
	for index := range bandCount {
		bounds := result.Rect
		bounds.Min.Y, bounds.Max.Y = index*bounds.Dy()/bandCount, (index+1)*bounds.Dy()/bandCount
		band := result.SubImage(bounds).(*image.RGBA)
		bands.Go(func() {
			draw.Draw(band, bounds, image.White, image.Point{}, draw.Src)
			interpolator.Transform(band, matrix, source, source.Bounds(), draw.Over, nil)
		})
	}
	bands.Wait()
	return result
}

// buildMatrix maps source coordinates to result coordinates. upright is the source's bounds after any transposition.
func buildMatrix(correction orientation, upright image.Rectangle, resultSize image.Point) f64.Aff3 {
	scaleX, offsetX := mapAxis(upright.Min.X, upright.Max.X, resultSize.X, correction.isFlippedX)
	scaleY, offsetY := mapAxis(upright.Min.Y, upright.Max.Y, resultSize.Y, correction.isFlippedY)
	if correction.isTransposed {
		return f64.Aff3{0, scaleX, offsetX, scaleY, 0, offsetY}
	}
	return f64.Aff3{scaleX, 0, offsetX, 0, scaleY, offsetY}
}

// mapAxis returns the linear function that maps [start, end] to [0, resultLength].
func mapAxis(start, end, resultLength int, isFlipped bool) (scale, offset float64) {
	if isFlipped {
		start, end = end, start
	}
	scale = float64(resultLength) / float64(end-start)
	return scale, -scale * float64(start)
}

func isOpaque(source image.Image) bool {
	checker, ok := source.(interface{ Opaque() bool })
	return ok && checker.Opaque()
}
