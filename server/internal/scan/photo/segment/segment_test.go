package segment_test

import (
	"image"
	"image/color"
	"image/draw"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"cubby/server/internal/scan/photo/segment"
)

const black, white = 0, 255

func createPage(level uint8) *image.Gray {
	page := image.NewGray(image.Rect(0, 0, 800, 300))
	fillBox(page, page.Rect, level)
	return page
}

func fillBox(page *image.Gray, box image.Rectangle, level uint8) {
	draw.Draw(page, box, image.NewUniform(color.Gray{Y: level}), image.Point{}, draw.Src)
}

// drawText draws text in 32-pixel type on the baseline y = 150, and returns the x at which it ends.
func drawText(t *testing.T, page *image.Gray, x int, text string, level uint8) int {
	t.Helper()
	parsed, err := opentype.Parse(goregular.TTF)
	require.NoError(t, err)
	face, err := opentype.NewFace(parsed, &opentype.FaceOptions{Size: 32, DPI: 72})
	require.NoError(t, err)
	drawer := font.Drawer{Dst: page, Src: image.NewUniform(color.Gray{Y: level}), Face: face, Dot: fixed.P(x, 150)}
	drawer.DrawString(text)
	return drawer.Dot.X.Round()
}

func requireBlackOnWhite(t *testing.T, crop *image.Gray) {
	t.Helper()
	sorted := slices.Sorted(slices.Values(crop.Pix))
	require.EqualValues(t, black, sorted[0])
	require.EqualValues(t, white, sorted[len(sorted)/2])
}

func TestFindKeepsTimeRangeInOneSegment(t *testing.T) {
	t.Parallel()
	page := createPage(white)
	drawText(t, page, 50, "6:00 – 7:30 PM", black)

	require.Len(t, segment.Find(page), 1)
}

func TestFindSplitsTextAtWideGap(t *testing.T) {
	t.Parallel()
	page := createPage(white)
	drawText(t, page, 50, "March 6", black)
	drawText(t, page, 400, "Practice", black)

	require.Len(t, segment.Find(page), 2)
}

func TestFindSplitsTextAtGridLine(t *testing.T) {
	t.Parallel()
	page := createPage(white)
	end := drawText(t, page, 50, "Hornets", black)
	fillBox(page, image.Rect(end+5, 0, end+7, 300), black)
	drawText(t, page, end+11, "Bye", black)

	segments := segment.Find(page)

	require.Len(t, segments, 2)
	require.Equal(t, []bool{false, true}, []bool{segments[0].StartsCell, segments[1].StartsCell})
}

func TestFindRemovesUnderline(t *testing.T) {
	t.Parallel()
	page := createPage(white)
	drawText(t, page, 50, "March 6", black)
	fillBox(page, image.Rect(0, 153, 800, 155), black)

	segments := segment.Find(page)

	require.Len(t, segments, 1)
	require.EqualValues(t, white, segments[0].Image.GrayAt(2, 153-segments[0].CropBox.Min.Y).Y)
}

func TestFindInvertsLightTextOnDark(t *testing.T) {
	t.Parallel()
	page := createPage(40)
	drawText(t, page, 50, "March 6", white)

	segments := segment.Find(page)

	require.Len(t, segments, 1)
	requireBlackOnWhite(t, segments[0].Image)
}

func TestFindRemovesShadow(t *testing.T) {
	t.Parallel()
	page := createPage(white)
	drawText(t, page, 50, "Saturday, March 6 at Riverside Park", black)
	for index, level := range page.Pix {
		page.Pix[index] = uint8(int(level) * (900 - index%800) / 900)
	}

	segments := segment.Find(page)

	require.Len(t, segments, 1)
	requireBlackOnWhite(t, segments[0].Image)
}

func TestFindIgnoresEmptyGrid(t *testing.T) {
	t.Parallel()
	page := createPage(white)
	for position := 20; position < 800; position += 65 {
		fillBox(page, image.Rect(position, 0, position+2, 300), black)
		fillBox(page, image.Rect(0, position, 800, position+2), black)
	}

	require.Empty(t, segment.Find(page))
}
