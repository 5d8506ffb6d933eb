package document_test

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/scan/table"
)

const firstSheet = "Sheet1"

type cells = []any

func createWorkbook(tb testing.TB, rows ...cells) *excelize.File {
	tb.Helper()
	file := excelize.NewFile()
	addRows(tb, file, firstSheet, rows...)
	return file
}

func addRows(tb testing.TB, file *excelize.File, sheet string, rows ...cells) {
	tb.Helper()
	_, err := file.NewSheet(sheet)
	require.NoError(tb, err)
	for index, row := range rows {
		require.NoError(tb, file.SetSheetRow(sheet, "A"+strconv.Itoa(index+1), &row))
	}
}

func setNumberFormat(t *testing.T, file *excelize.File, cell, format string) {
	t.Helper()
	style, err := file.NewStyle(&excelize.Style{CustomNumFmt: &format})
	require.NoError(t, err)
	require.NoError(t, file.SetCellStyle(firstSheet, cell, cell, style))
}

func encodeWorkbook(tb testing.TB, file *excelize.File) []byte {
	tb.Helper()
	content, err := file.WriteToBuffer()
	require.NoError(tb, err)
	return content.Bytes()
}

func readWorkbook(t *testing.T, file *excelize.File) []string {
	t.Helper()
	items, err := readContent(t, encodeWorkbook(t, file))
	require.NoError(t, err)
	return scantest.FormatItems(items)
}

func TestReadWorkbookUsesStoredDateWhateverItsFormat(t *testing.T) {
	t.Parallel()
	file := createWorkbook(t, cells{"League"}, cells{}, cells{"Date", "Time", "Event"}, cells{46452, 7.0 / 24, "Swim"})
	setNumberFormat(t, file, "A4", "d/m")
	setNumberFormat(t, file, "B4", "h:mm AM/PM")

	require.Equal(t, []string{"2027-03-06 07:00 | Swim"}, readWorkbook(t, file))
}

func TestReadWorkbookAppliesThe1904Epoch(t *testing.T) {
	t.Parallel()
	file := createWorkbook(t, cells{"Date", "Event"}, cells{44990, "Swim"})
	setNumberFormat(t, file, "A2", "m/d/yy")
	require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))

	require.Equal(t, []string{"2027-03-06 | Swim"}, readWorkbook(t, file))
}

func TestReadWorkbookReadsEveryVisibleSheet(t *testing.T) {
	t.Parallel()
	file := createWorkbook(t, cells{"Notes from March 1"})
	addRows(t, file, "Games", cells{"Date", "Event"}, cells{"Mar 6", "Opener"})
	addRows(t, file, "Draft", cells{"Date", "Event"}, cells{"Mar 7", "Hidden"})
	addRows(t, file, "Socials", cells{"Date", "Event"}, cells{"Mar 8", "Picnic"})
	require.NoError(t, file.SetSheetVisible("Draft", false))

	require.Equal(t, []string{"2027-03-06 | Opener", "2027-03-08 | Picnic"}, readWorkbook(t, file))
}

func TestReadWorkbookReadsSheetWithoutHeaderAsText(t *testing.T) {
	t.Parallel()
	file := createWorkbook(t, cells{time.Date(2027, time.March, 6, 9, 0, 0, 0, time.UTC), "Swim"})

	require.Equal(t, []string{"2027-03-06 09:00 | Swim"}, readWorkbook(t, file))
}

func TestReadWorkbookRejectsTruncatedFile(t *testing.T) {
	t.Parallel()
	content := encodeWorkbook(t, createWorkbook(t, cells{"Date", "Event"}))

	_, err := readContent(t, content[:len(content)-100])

	require.ErrorIs(t, err, schedule.ErrMalformed)
}

func TestReadWorkbookRejectsContentPastLimit(t *testing.T) {
	t.Parallel()
	workbook := encodeWorkbook(t, createWorkbook(t))
	for sheetXML, expected := range map[string]error{
		strings.Repeat(" ", 8*schedule.Megabyte): table.ErrWorkbookTooLarge,
		strings.Repeat("<c/>", 400_000):          table.ErrTooManyTags,
	} {
		_, err := readContent(t, replaceSheetXML(t, workbook, sheetXML))

		require.ErrorIs(t, err, expected)
	}
}
