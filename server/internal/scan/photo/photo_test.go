package photo_test

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"os"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/photo"
	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
)

var expectedFlyerItems = []string{
	"2027-03-06 10:00 | Team Pictures | Riverside Park",
	"2027-04-16 18:00-19:30 | Pizza Night | Community Center",
	"2027-05-22 12:30 | Awards Picnic | Oak Hill Pavilion",
}

func requireTesseract(t *testing.T) {
	t.Helper()
	if photo.IsAvailable() {
		return
	}
	if os.Getenv("CI") == "true" {
		t.Fatal("tesseract is not on PATH, and CI=true does not allow skipping")
	}
	t.Skip("skipped: tesseract is not on PATH")
}

func loadFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return content
}

func encodePNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, source))
	return content.Bytes()
}

func readImage(t *testing.T, content []byte) []schedule.Item {
	t.Helper()
	requireTesseract(t)
	items, err := photo.Reader{}.Read(t.Context(), content, scantest.CreateOptions(t))
	require.NoError(t, err)
	return items
}

func TestReadInfersYearOfFlyerDates(t *testing.T) {
	t.Parallel()

	items := readImage(t, loadFile(t, "three-dates-flyer.png"))

	require.Equal(t, expectedFlyerItems, scantest.FormatItems(items))
}

func TestReadTurnsSidewaysPage(t *testing.T) {
	t.Parallel()
	flyer, err := png.Decode(bytes.NewReader(loadFile(t, "three-dates-flyer.png")))
	require.NoError(t, err)

	items := readImage(t, encodePNG(t, imaging.Rotate90(flyer)))

	require.Equal(t, expectedFlyerItems, scantest.FormatItems(items))
}

func TestReadFindsRowsOfTiltedTable(t *testing.T) {
	t.Parallel()

	items := readImage(t, loadFile(t, "tilted-table.jpg"))

	require.Len(t, items, 8)
	require.Equal(t, "2027-03-06 09:00 | vs Red Foxes | Alder Park Field 2", scantest.FormatItems(items)[0])
}

func TestReadFindsLightTextOnDarkCards(t *testing.T) {
	t.Parallel()

	items := readImage(t, loadFile(t, "light-on-dark-cards.png"))

	require.Len(t, items, 3)
	require.Equal(t, "2027-02-27 11:00-12:00 | Puppet Show | Main Hall", scantest.FormatItems(items)[2])
}

func TestReadFindsCellsOfMonthGrid(t *testing.T) {
	t.Parallel()

	items := readImage(t, loadFile(t, "month-grid.jpg"))

	require.Subset(t, scantest.FormatItems(items), []string{"2027-03-02 18:30 | PTA Meeting", "2027-03-05 | Picture Day"})
}

func TestReadMarksCardWithEXIFRotationAsAppointment(t *testing.T) {
	t.Parallel()

	items := readImage(t, loadFile(t, "exif-rotated-card.jpg"))

	require.Len(t, items, 1)
	require.Equal(t, "2027-02-16 15:40", items[0].Start.Format("2006-01-02 15:04"))
	require.True(t, items[0].IsAppointment)
}

func TestReadReturnsNoItemsForPageWithoutDates(t *testing.T) {
	t.Parallel()

	items := readImage(t, loadFile(t, "no-dates.jpg"))

	require.Empty(t, items)
}

func TestReadReturnsNoItemsForDegenerateSizes(t *testing.T) {
	t.Parallel()
	for _, size := range []image.Point{{1, 1}, {1, 3000}, {20000, 2}} {
		require.Empty(t, readImage(t, encodePNG(t, image.NewGray(image.Rectangle{Max: size}))), "size %v", size)
	}
}

func TestReadStopsWhenContextEnds(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := photo.Reader{}.Read(ctx, loadFile(t, "three-dates-flyer.png"), scantest.CreateOptions(t))

	require.ErrorIs(t, err, context.Canceled)
}

func TestReadRejectsOversizedImageFromItsHeader(t *testing.T) {
	t.Parallel()
	// A GIF header that declares 10,000 × 10,000 pixels, followed by no pixel data.
	header := []byte("GIF89a\x10\x27\x10\x27\x00\x00\x00")

	_, err := photo.Reader{}.Read(t.Context(), header, scantest.CreateOptions(t))

	require.EqualError(t, err, "image size exceeds the limit of 50 megapixels")
}

func TestReadRejectsTruncatedImage(t *testing.T) {
	t.Parallel()
	content := loadFile(t, "three-dates-flyer.png")

	_, err := photo.Reader{}.Read(t.Context(), content[:len(content)/2], scantest.CreateOptions(t))

	require.ErrorIs(t, err, schedule.ErrMalformed)
}
