package photo_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/photo"
	"cubby/server/internal/scan/photo/layout"
	"cubby/server/internal/scan/scantest"
)

func readDocument(t *testing.T, document layout.Document) []string {
	t.Helper()
	items, err := photo.ReadDocument(document, scantest.CreateOptions(t))
	require.NoError(t, err)
	return scantest.FormatItems(items)
}

var practiceTable = layout.Table{Caption: "Practice", Rows: [][]string{{"Date", "Time"}, {"3/6", "9am"}, {"3/13", "9am"}}}

var expectedPractices = []string{"2027-03-06 09:00 | Practice", "2027-03-13 09:00 | Practice"}

func TestReadDocumentTitlesFlyerByHeadline(t *testing.T) {
	t.Parallel()

	actual := readDocument(t, layout.Document{Headline: "Bingo Night", Text: "The PTA presents\nBingo Night\nMarch 5, 6pm"})

	require.Equal(t, []string{"2027-03-05 18:00 | Bingo Night"}, actual)
}

func TestReadDocumentKeepsTitlesOfList(t *testing.T) {
	t.Parallel()

	actual := readDocument(t, layout.Document{Headline: "Spring", Text: "Spring\nMarch 5 Bingo\nMarch 9 Concert"})

	require.Equal(t, []string{"2027-03-05 | Bingo", "2027-03-09 | Concert"}, actual)
}

func TestReadDocumentTitlesUntitledRowsByCaption(t *testing.T) {
	t.Parallel()

	actual := readDocument(t, layout.Document{Tables: []layout.Table{practiceTable}})

	require.Equal(t, expectedPractices, actual)
}

func TestReadDocumentDropsUnboundedRuleBesideTable(t *testing.T) {
	t.Parallel()

	actual := readDocument(t, layout.Document{Tables: []layout.Table{practiceTable}, Text: "Saturdays at 9am"})

	require.Equal(t, expectedPractices, actual)
}

func TestReadDocumentDropsPeriodOfTable(t *testing.T) {
	t.Parallel()

	actual := readDocument(t, layout.Document{Tables: []layout.Table{practiceTable}, Text: "Spring league, March 6 - March 13"})

	require.Equal(t, expectedPractices, actual)
}

func TestReadDocumentCorrectsMisreadDayByWeekday(t *testing.T) {
	t.Parallel()

	actual := readDocument(t, layout.Document{Text: "Sun 2/21 Hike\nFri 2/26 Movie\nSat 3/6 Swim\nThu 3/1 Bingo"})

	require.Contains(t, actual, "2027-03-11 | Bingo")
}

func TestReadDocumentDropsPastDateWithoutTime(t *testing.T) {
	t.Parallel()

	actual := readDocument(t, layout.Document{Text: "Draft of 1/4/2027\n\n1/5/2027 4pm Tryouts\n3/5/2027 Bingo"})

	require.Equal(t, []string{"2027-01-05 16:00 | Tryouts", "2027-03-05 | Bingo"}, actual)
}
