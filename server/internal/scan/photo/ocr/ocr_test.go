package ocr

import (
	"image"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/photo/segment"
)

func createReading(text string, confidence int) reading {
	return reading{{Text: text, Confidence: confidence, Box: image.Rect(0, 0, 100, 20)}}
}

func TestParseTSVGroupsWordsByImage(t *testing.T) {
	t.Parallel()
	output := "level\tpage_num\tblock_num\tpar_num\tline_num\tword_num\tleft\ttop\twidth\theight\tconf\ttext\n" +
		"1\t1\t0\t0\t0\t0\t0\t0\t90\t40\t-1\t\n" +
		"5\t2\t1\t1\t1\t1\t10\t12\t60\t28\t95.5\tMarch\n"

	actual, err := parseTSV(output, 2)

	require.NoError(t, err)
	require.Equal(t, [][]Word{nil, {{Text: "March", Box: image.Rect(10, 12, 70, 40), Confidence: 95}}}, actual)
}

func TestParseTSVRejectsUnknownPage(t *testing.T) {
	t.Parallel()

	_, err := parseTSV("5\t3\t1\t1\t1\t1\t10\t12\t60\t28\t95\tMarch\n", 2)

	require.ErrorContains(t, err, "page 3")
}

func TestAddReadingConvertsToPageCoordinates(t *testing.T) {
	t.Parallel()
	current := line{Segment: segment.Segment{Box: image.Rect(110, 55, 290, 75), CropBox: image.Rect(100, 50, 300, 80)}}

	current.addReading([]Word{{Box: image.Rect(lineMargin+20, 0, lineMargin+100, 40)}}, 400)

	require.Equal(t, image.Rect(110, 55, 150, 75), current.readings[0][0].Box)
}

func TestSelectReadingPrefersAgreementOverConfidence(t *testing.T) {
	t.Parallel()

	actual := selectReading([]reading{createReading("3/17", 88), createReading("3/11", 82), createReading("3/11", 80)})

	require.Equal(t, "3/11", actual[0].Text)
}

func TestSelectReadingPrefersCompleteText(t *testing.T) {
	t.Parallel()

	actual := selectReading([]reading{createReading("6", 96), createReading("6:30pm", 80)})

	require.Equal(t, "6:30pm", actual[0].Text)
}

func TestMergeReadingsKeepsBetterOfOverlappingWords(t *testing.T) {
	t.Parallel()

	actual := mergeReadings([]reading{createReading("oo", 60), createReading("Book", 95)})

	require.Equal(t, []Word(createReading("Book", 95)), actual)
}

func TestMergeReadingsDropsArtwork(t *testing.T) {
	t.Parallel()

	require.Empty(t, mergeReadings([]reading{createReading("wee", 10)}))
}
