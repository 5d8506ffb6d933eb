package scan_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/scan/schedule"
)

var unreadableFailure = &api.ScanFailure{Cause: api.ScanFailureCauseUnreadable}

func TestScanIsReadingUntilJobRuns(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	created := group.Admin.CreateScan(t, group, newTextInput(practiceText))

	require.Equal(t, api.ScanStatusReading, group.Admin.GetScan(t, created).Status)
}

func TestScanOfPhotoHasItemsOfScanReader(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := createPhotoInput(t, group.Admin)

	result := runScan(t, group, input)

	require.Equal(t, []string{"vs. Blue Comets", "at Red Foxes", "Spring Cup"}, listTitles(result))
	require.Equal(t, api.FormatUploadURL(input.UploadID), result.ImageURL)
}

func TestScanOfFileNeedsNoScanReader(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t, withScanReader(nil))

	result := runScan(t, group, createFileInput(t, group.Admin, "Date,Time,Event\nMar 6,9am,Picture day\n"))

	require.Equal(t, []string{"Picture day"}, listTitles(result))
	require.Nil(t, result.ImageURL)
}

func TestScanReadsTimesInItsTimeZone(t *testing.T) {
	t.Parallel()

	result := runScan(t, apitest.NewGroup(t), newTextInput(practiceText))

	require.Equal(t, apitest.NewLocalTime(time.March, 2, 17, 30), result.Items[0].Start.UTC())
}

func TestAllDayItemEndsAtMidnightAfterLastDay(t *testing.T) {
	t.Parallel()

	result := runScan(t, apitest.NewGroup(t), newTextInput("Spring Cup March 13-14"))

	require.Equal(t, apitest.NewLocalTime(time.March, 15, 0, 0), result.Items[0].End.UTC())
}

func TestScanWithoutDatesIsReadyAndEmpty(t *testing.T) {
	t.Parallel()

	result := runScan(t, apitest.NewGroup(t), newTextInput("Go Hornets!"))

	require.Equal(t, api.ScanStatusReady, result.Status)
	require.Empty(t, result.Items)
}

func TestFailedScanNamesCause(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	const calendar = "BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART;TZID=Mars:20270306T090000\nEND:VEVENT\nEND:VCALENDAR\n"

	for content, expected := range map[string]api.ScanFailure{
		"%PDF-1.7\n":                      {Cause: api.ScanFailureCauseUnsupportedFormat},
		"Date,Event\nMar 6,Pr\xe1ctica\n": {Cause: api.ScanFailureCauseInvalidEncoding},
		"BEGIN:VCALENDAR\nBEGIN:VEV":      {Cause: api.ScanFailureCauseUnreadable},
		calendar:                          {Cause: api.ScanFailureCauseUnknownTimeZone},
		"Date,Event\nMar 6,Game\n2/30/2027,Game\n": {
			Cause: api.ScanFailureCauseInvalidCell, RowNumber: new(3), CellText: new("2/30/2027"),
		},
		"Date,Event\nMar 6,\"Clinic\nMar 7,Gala\n":                  {Cause: api.ScanFailureCauseUnmatchedQuote, RowNumber: new(2)},
		"Date,Event\nMar 5,12\" ball\nMar 6,\"Clinic\nMar 7,Gala\n": {Cause: api.ScanFailureCauseUnmatchedQuote, RowNumber: new(3)},
		"Date,Event\n" + strings.Repeat("Mar 6,Game\n", 1001):       {Cause: api.ScanFailureCauseItemLimit, Limit: new(1000)},
		"Date,Event\n" + strings.Repeat("TBD,Game\n", 10_000):       {Cause: api.ScanFailureCauseRowLimit, Limit: new(10_000)},
	} {
		result := runScan(t, group, createFileInput(t, group.Admin, content))

		require.Equal(t, &expected, result.Failure, "content %.40q", content)
	}
}

func TestScanFailsWhenReaderPanics(t *testing.T) {
	t.Parallel()
	reader := readerFunc(func(context.Context) ([]schedule.Item, error) { panic("index out of range") })
	group := apitest.NewGroup(t, withScanReader(reader))

	result := runScan(t, group, createPhotoInput(t, group.Admin))

	require.Equal(t, unreadableFailure, result.Failure)
}

func TestScanReaderReceivesDeadline(t *testing.T) {
	t.Parallel()
	deadlines := make(chan time.Time, 1)
	group := apitest.NewGroup(t, withScanReader(readerFunc(func(ctx context.Context) ([]schedule.Item, error) {
		deadline, _ := ctx.Deadline()
		deadlines <- deadline
		return nil, nil
	})))

	runScan(t, group, createPhotoInput(t, group.Admin))

	require.WithinRange(t, <-deadlines, time.Now(), time.Now().Add(45*time.Second))
}

func TestScanFailsWhenJobIsLost(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	created := group.Admin.CreateScan(t, group, newTextInput(practiceText))
	group.Server.Exec(t, "DELETE FROM river_job")

	group.Server.Clock.Advance(2 * time.Minute)

	require.Equal(t, api.ScanStatusFailed, group.Admin.GetScan(t, created).Status)
}

func TestOverdueScanStaysFailedAfterJobRuns(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	created := group.Admin.CreateScan(t, group, newTextInput(practiceText))
	group.Server.Clock.Advance(2 * time.Minute)

	group.Server.RunJobs(t)

	require.Equal(t, unreadableFailure, group.Admin.GetScan(t, created).Failure)
}
