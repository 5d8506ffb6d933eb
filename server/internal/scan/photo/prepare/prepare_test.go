package prepare

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"testing"

	"github.com/stretchr/testify/require"
)

// createPage returns a white page with black bars in place of text, on a dark margin of the given width.
func createPage(margin int) *image.Gray {
	page := image.NewGray(image.Rect(0, 0, 600+2*margin, 800+2*margin))
	draw.Draw(page, page.Rect.Inset(margin), image.White, image.Point{}, draw.Src)
	for y := 100; y < 700; y += 60 {
		draw.Draw(page, image.Rect(80, y, 520, y+14).Add(image.Pt(margin, margin)), image.Black, image.Point{}, draw.Src)
	}
	return page
}

// measureSlope returns the slope of the edges in one horizontal band of page, given as fractions of its height.
func measureSlope(page *image.Gray, top, bottom float64) float64 {
	width, height := page.Rect.Dx(), float64(page.Rect.Dy())
	return measureSkew(warpImage(page, identity, image.Rect(width/3, int(top*height), 2*width/3, int(bottom*height))), maxSlope)
}

func TestNormalizeReducesLargeImageToWorkingResolution(t *testing.T) {
	t.Parallel()

	actual := Normalize(image.NewGray(image.Rect(0, 0, 3000, 3000)))

	require.Equal(t, image.Pt(2000, 2000), actual.Rect.Size())
}

func TestNormalizeMakesTransparentPixelsWhite(t *testing.T) {
	t.Parallel()

	actual := Normalize(image.NewNRGBA(image.Rect(0, 0, 10, 10)))

	require.Equal(t, color.Gray{Y: 255}, actual.GrayAt(5, 5))
}

func TestStraightenLeavesLevelPageUnchanged(t *testing.T) {
	t.Parallel()
	page := createPage(100)

	require.Same(t, page, Straighten(page))
}

func TestStraightenLevelsSkewedPageWithoutOutline(t *testing.T) {
	t.Parallel()
	skewed := warpImage(createPage(0), newRotation(6*math.Pi/180), image.Rect(0, 0, 600, 800))

	actual := Straighten(skewed)

	require.InDelta(t, 0, measureSlope(actual, 0.3, 0.7), 0.01)
}

func TestStraightenRemovesPerspective(t *testing.T) {
	t.Parallel()
	page := createPage(100)
	toPhoto := newProjection(quadrilateral{{0, 0}, {800, 130}, {800, 870}, {0, 1000}}).multiply(newScaling(1.0/800, 1.0/1000))

	actual := Straighten(warpImage(page, toPhoto.invert(), page.Rect))

	require.InDelta(t, 0, measureSlope(actual, 0.25, 0.4), 0.01)
	require.InDelta(t, 0, measureSlope(actual, 0.6, 0.75), 0.01)
}

func TestNewProjectionMapsUnitSquareToCorners(t *testing.T) {
	t.Parallel()
	corners := quadrilateral{{10, 20}, {300, 5}, {320, 400}, {0, 380}}

	projection := newProjection(corners)

	for index, unitCorner := range (quadrilateral{{0, 0}, {1, 0}, {1, 1}, {0, 1}}) {
		actual := projection.apply(unitCorner)
		require.InDelta(t, 0, math.Hypot(actual.x-corners[index].x, actual.y-corners[index].y), 1e-9)
	}
}
