package prepare

import (
	"image"
	"math"
)

// homography is a row-major 3 × 3 projective transform.
type homography [9]float64

var identity = newScaling(1, 1)

func newScaling(x, y float64) homography { return homography{x, 0, 0, 0, y, 0, 0, 0, 1} }

func newTranslation(x, y float64) homography { return homography{1, 0, x, 0, 1, y, 0, 0, 1} }

func newRotation(radians float64) homography {
	sin, cos := math.Sincos(radians)
	return homography{cos, -sin, 0, sin, cos, 0, 0, 0, 1}
}

// newProjection maps the unit square onto q (Heckbert, "Fundamentals of Texture Mapping", 2.2.3).
func newProjection(q quadrilateral) homography {
	sumX, sumY := q[0].x-q[1].x+q[2].x-q[3].x, q[0].y-q[1].y+q[2].y-q[3].y
	right, bottom := point{q[1].x - q[2].x, q[1].y - q[2].y}, point{q[3].x - q[2].x, q[3].y - q[2].y}
	determinant := right.x*bottom.y - bottom.x*right.y
	g := (sumX*bottom.y - bottom.x*sumY) / determinant
	h := (right.x*sumY - sumX*right.y) / determinant
	return homography{
		q[1].x - q[0].x + g*q[1].x, q[3].x - q[0].x + h*q[3].x, q[0].x,
		q[1].y - q[0].y + g*q[1].y, q[3].y - q[0].y + h*q[3].y, q[0].y,
		g, h, 1,
	}
}

// multiply returns the transform that applies other and then m.
func (m homography) multiply(other homography) (product homography) {
	for row := range 3 {
		for column := range 3 {
			for index := range 3 {
				product[3*row+column] += m[3*row+index] * other[3*index+column]
			}
		}
	}
	return product
}

// invert returns the adjugate, which equals the inverse as a projective transform.
func (m homography) invert() homography {
	return homography{
		m[4]*m[8] - m[5]*m[7], m[2]*m[7] - m[1]*m[8], m[1]*m[5] - m[2]*m[4],
		m[5]*m[6] - m[3]*m[8], m[0]*m[8] - m[2]*m[6], m[2]*m[3] - m[0]*m[5],
		m[3]*m[7] - m[4]*m[6], m[1]*m[6] - m[0]*m[7], m[0]*m[4] - m[1]*m[3],
	}
}

func (m *homography) apply(p point) point {
	scale := 1 / (m[6]*p.x + m[7]*p.y + m[8])
	return point{(m[0]*p.x + m[1]*p.y + m[2]) * scale, (m[3]*p.x + m[4]*p.y + m[5]) * scale}
}

// warpImage renders region of the output plane; toSource maps that plane to source coordinates.
func warpImage(source *image.Gray, toSource homography, region image.Rectangle) *image.Gray {
	toSource = toSource.multiply(newTranslation(float64(region.Min.X), float64(region.Min.Y)))
	output := image.NewGray(image.Rectangle{Max: region.Size()})
	for y := range region.Dy() {
		for x := range region.Dx() {
			output.Pix[y*output.Stride+x] = sampleBilinear(source, toSource.apply(point{float64(x), float64(y)}))
		}
	}
	return output
}

// sampleBilinear interpolates source at p. A point outside source takes the nearest border pixel.
func sampleBilinear(source *image.Gray, p point) uint8 {
	lastX, lastY := source.Rect.Dx()-1, source.Rect.Dy()-1
	left, top := max(0, min(lastX, int(p.x))), max(0, min(lastY, int(p.y)))
	right, bottom := min(lastX, left+1), min(lastY, top+1)
	weightX, weightY := max(0, min(256, int((p.x-float64(left))*256))), max(0, min(256, int((p.y-float64(top))*256)))
	upperRow, lowerRow := source.Pix[top*source.Stride:], source.Pix[bottom*source.Stride:]
	upper := int(upperRow[left])*(256-weightX) + int(upperRow[right])*weightX
	lower := int(lowerRow[left])*(256-weightX) + int(lowerRow[right])*weightX
	return uint8((upper*(256-weightY) + lower*weightY + 1<<15) >> 16)
}
