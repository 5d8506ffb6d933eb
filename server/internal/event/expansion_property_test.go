package event

import (
	"flag"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
)

// zoneNames includes zones whose daylight saving changes at midnight, by 30 minutes, or in the southern hemisphere.
var zoneNames = []string{
	"UTC", "America/New_York", "America/Los_Angeles", "America/Santiago", "America/Havana", "Europe/Berlin",
	"Asia/Kathmandu", "Australia/Lord_Howe", "Pacific/Auckland", "Pacific/Kiritimati", "Pacific/Pago_Pago",
}

// TestMain fixes the seed of the property tests. -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "20270301"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

// drawSeriesInput returns a series that starts in 2027 and spans at most 52 days.
func drawSeriesInput(t *rapid.T) (api.EventInput, *time.Location) {
	zone, err := time.LoadLocation(rapid.SampledFrom(zoneNames).Draw(t, "zone"))
	require.NoError(t, err)
	start := time.Date(2027, time.Month(rapid.SampledFrom([]int{2, 3, 8, 9, 10}).Draw(t, "month")), rapid.IntRange(1, 28).Draw(t, "day"),
		rapid.IntRange(0, 23).Draw(t, "hour"), 30*rapid.IntRange(0, 1).Draw(t, "halfHours"), 0, 0, zone)
	until := localtime.DateOf(start).AddDays(rapid.IntRange(6, 51).Draw(t, "dayCount"))
	return api.EventInput{
		Title: "Practice", Type: api.EventTypePractice, Start: start, TimeZone: zone.String(),
		Repeat: &api.RepeatRule{Weekdays: rapid.SliceOfN(rapid.IntRange(0, 6), 1, 7).Draw(t, "weekdays"), Until: types.Date{Time: until.UTC()}},
	}, zone
}

func listExpectedDates(input api.EventInput) []localtime.Date {
	var dates []localtime.Date
	for day := localtime.DateOf(input.Start).UTC(); !day.After(input.Repeat.Until.Time); day = day.AddDate(0, 0, 1) {
		if slices.Contains(input.Repeat.Weekdays, int(day.Weekday())) {
			dates = append(dates, localtime.DateOf(day))
		}
	}
	return dates
}

func buildEvents(t *rapid.T, input api.EventInput) []db.Event {
	write := writeContext{now: time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC)}
	rows, err := write.buildDraft(input)
	require.NoError(t, err)
	return rows.events
}

func TestSeriesHasOneOccurrenceOnEachSelectedDateAtTheSameLocalTime(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		input, zone := drawSeriesInput(t)

		events := buildEvents(t, input)

		expectedDates, expectedTime := listExpectedDates(input), localtime.TimeOfDayOf(input.Start)
		require.Len(t, events, len(expectedDates))
		for index, event := range events {
			date := expectedDates[index]
			require.Equal(t, date, localtime.DateOf(event.StartAt.In(zone)))
			require.Equal(t, time.Hour, event.EndAt.Sub(event.StartAt))
			// time.Date changes the reading only inside a daylight saving gap, where it does not exist.
			if localtime.TimeOfDayOf(time.Date(date.Year, date.Month, date.Day, expectedTime.Hour, expectedTime.Minute, 0, 0, zone)) == expectedTime {
				require.Equal(t, expectedTime, localtime.TimeOfDayOf(event.StartAt.In(zone)))
			}
		}
	})
}

func TestAllDaySeriesCoversExactlyEachSelectedDate(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		input, zone := drawSeriesInput(t)
		input.IsAllDay = new(true)

		events := buildEvents(t, input)

		expectedDates := listExpectedDates(input)
		require.Len(t, events, len(expectedDates))
		for index, event := range events {
			getLocalDate := func(instant time.Time) localtime.Date { return localtime.DateOf(instant.In(zone)) }
			date := expectedDates[index]
			require.Equal(t, []localtime.Date{date.AddDays(-1), date, date, date.AddDays(1)}, []localtime.Date{
				getLocalDate(event.StartAt.Add(-time.Second)), getLocalDate(event.StartAt),
				getLocalDate(event.EndAt.Add(-time.Second)), getLocalDate(event.EndAt),
			})
		}
	})
}
