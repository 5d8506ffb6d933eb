package document_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/document"
	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
)

// requireValidResult asserts that a reader returned either valid items or a typed error.
func requireValidResult(t require.TestingT, items []schedule.Item, err error) {
	_, isLimitError := errors.AsType[*schedule.LimitError](err)
	if !isLimitError && !errors.Is(err, schedule.ErrMalformed) && !errors.Is(err, schedule.ErrUnsupportedFormat) {
		require.NoError(t, err)
	}
	scantest.RequireValidItems(t, items)
}

func fuzzText(f *testing.F, seeds ...string) {
	f.Helper()
	for _, seed := range seeds {
		f.Add(seed)
	}
	options := scantest.CreateOptions(f)
	f.Fuzz(func(t *testing.T, text string) {
		items, err := document.ReadText(t.Context(), text, options)

		requireValidResult(t, items, err)
	})
}

func FuzzFreeText(f *testing.F) {
	fuzzText(f, sampleMessage,
		"From: Dana\nSent: Jan 8, 2027\n\nHi all, practice is tomorrow at 5. Game Sat 10am and party May 8-9, 6-7:30pm.",
		"APRIL\nSat 3\n9:00 Heats\n10:30 Finals\n\nJudo every Mon & Fri 4pm\nApril 5 - May 16\nNo class April 9")
}

func FuzzDelimited(f *testing.F) {
	fuzzText(f, sampleCSV, "Title\nDay;Date;Start;End Date;End;Duration;Home;Away\nSat;6.3.27;1830;46453;0.75;1:30;\"A\";B\n")
}

func FuzzCalendar(f *testing.F) {
	fuzzText(f, sampleCalendar, "BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nDTSTART;TZID=America/Chicago:20270306T090000\nDURATION:PT1H\n"+
		"RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=1SA,-1SU;BYSETPOS=1;COUNT=9\nEXDATE:20270501T090000\nEND:VEVENT\nEND:VCALENDAR")
}

// FuzzWorksheet mutates the sheet's XML, since a mutated archive rarely passes its checksums.
func FuzzWorksheet(f *testing.F) {
	f.Add(`<worksheet><sheetData><row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" t="s"><v>1</v></c></row>` +
		`<row r="2"><c r="A2" s="0"><v>46452.5</v></c><c t="inlineStr"><is><t>Swim</t></is></c></row></sheetData></worksheet>`)
	workbook := encodeWorkbook(f, createWorkbook(f, cells{"Date", "Event"}))
	f.Fuzz(func(t *testing.T, sheetXML string) {
		items, err := readContent(t, replaceSheetXML(t, workbook, sheetXML))

		requireValidResult(t, items, err)
	})
}

func replaceSheetXML(t *testing.T, workbook []byte, sheetXML string) []byte {
	t.Helper()
	const sheetPath = "xl/worksheets/sheet1.xml"
	source, err := zip.NewReader(bytes.NewReader(workbook), int64(len(workbook)))
	require.NoError(t, err)
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, entry := range source.File {
		if entry.Name != sheetPath {
			require.NoError(t, archive.Copy(entry))
		}
	}
	sheet, err := archive.Create(sheetPath)
	require.NoError(t, err)
	_, err = io.WriteString(sheet, sheetXML)
	require.NoError(t, errors.Join(err, archive.Close()))
	return content.Bytes()
}

func FuzzFindMentions(f *testing.F) {
	f.Add("Sat, March 6-7, 2027 from 6-7:30 p.m.; 2027-03-06T14:00:00-08:00; every other Tue/Thu; 5, 12 y 19 de marzo")
	options := scantest.CreateOptions(f)
	f.Fuzz(func(t *testing.T, text string) {
		previousEnd := 0
		for _, mention := range dateparse.NewParser(text, options).FindMentions(text) {
			require.True(t, previousEnd <= mention.Start && mention.Start < mention.End && mention.End <= len(text), "offsets of %+v", mention)
			previousEnd = mention.End
		}
	})
}
