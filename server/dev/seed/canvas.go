package seed

import (
	"image"
	"image/color"
	"math"

	"golang.org/x/image/vector"
)

const (
	pictureWidth  = 1200
	pictureHeight = 900

	circleVertexCount = 180
)

// point is a position in pixels.
type point struct {
	x, y float64
}

// canvas paints antialiased shapes in colors written as 0xRRGGBB.
type canvas struct {
	*image.RGBA
}

func newCanvas(background uint32) canvas {
	c := canvas{image.NewRGBA(image.Rect(0, 0, pictureWidth, pictureHeight))}
	c.fillRectangle(background, 0, 0, pictureWidth, pictureHeight)
	return c
}

func (c canvas) fillPolygon(rgb uint32, vertices ...point) {
	var bounds image.Rectangle
	for _, vertex := range vertices {
		bounds = bounds.Union(image.Rect(int(vertex.x)-1, int(vertex.y)-1, int(vertex.x)+1, int(vertex.y)+1))
	}
	bounds = bounds.Intersect(c.Bounds())
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	addVertex := rasterizer.MoveTo
	for _, vertex := range vertices {
		addVertex(float32(vertex.x)-float32(bounds.Min.X), float32(vertex.y)-float32(bounds.Min.Y))
		addVertex = rasterizer.LineTo
	}
	rasterizer.ClosePath()
	fill := color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: math.MaxUint8}
	rasterizer.Draw(c.RGBA, bounds, image.NewUniform(fill), image.Point{})
}

func (c canvas) fillRectangle(rgb uint32, x, y, width, height float64) {
	c.fillPolygon(rgb, point{x, y}, point{x + width, y}, point{x + width, y + height}, point{x, y + height})
}

func (c canvas) fillCircle(rgb uint32, center point, radius float64) {
	c.fillPolygon(rgb, listRingPoints(center, radius, circleVertexCount)...)
}

// listRingPoints returns count points at radius from center, evenly spaced from the top.
func listRingPoints(center point, radius float64, count int) []point {
	points := make([]point, count)
	for index := range points {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / float64(count))
		points[index] = point{center.x + radius*sine, center.y - radius*cosine}
	}
	return points
}
