// Package scantest holds the fixtures that the tests of the scan readers share.
package scantest

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

// CreateOptions returns options for Sunday, January 10, 2027 in New York.
func CreateOptions(tb testing.TB) schedule.Options {
	tb.Helper()
	zone, err := localtime.LoadZone("America/New_York")
	require.NoError(tb, err)
	return schedule.Options{ReferenceTime: time.Date(2027, time.January, 10, 0, 0, 0, 0, zone), TimeZone: zone}
}

// FormatItems returns one line an item, such as "2027-03-06 09:00-10:30 | Practice | Gym".
func FormatItems(items []schedule.Item) []string {
	var lines []string
	for _, item := range items {
		lines = append(lines, strings.TrimRight(formatTimes(item)+" | "+item.Title+" | "+item.Location, " |"))
	}
	return lines
}

func formatTimes(item schedule.Item) string {
	startLayout, endLayout := "2006-01-02 15:04", "-15:04"
	if item.IsAllDay {
		startLayout, endLayout = time.DateOnly, "..2006-01-02"
	}
	if item.End.IsZero() {
		return item.Start.Format(startLayout)
	}
	return item.Start.Format(startLayout) + item.End.Format(endLayout)
}

// RequireValidItems asserts what every reader guarantees for any input.
func RequireValidItems(t require.TestingT, items []schedule.Item) {
	require.LessOrEqual(t, len(items), schedule.MaxItemCount)
	for index, item := range items {
		require.True(t, item.End.IsZero() || item.End.After(item.Start), "item %d does not end after its start", index)
		require.False(t, index > 0 && item.Start.Before(items[index-1].Start), "item %d is out of order", index)
	}
}
