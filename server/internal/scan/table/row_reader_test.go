package table_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/table"
)

func formatRows(t *testing.T, rows ...[]string) []string {
	t.Helper()
	items, err := table.ReadRows(rows, scantest.CreateOptions(t))
	require.NoError(t, err)
	return scantest.FormatItems(items)
}

func TestReadRowsTakesTimeFromTitleWithoutTimeColumn(t *testing.T) {
	t.Parallel()

	actual := formatRows(t, []string{"Date", "Event"}, []string{"3/6", "Concert at 6:30 PM"})

	require.Equal(t, []string{"2027-03-06 18:30 | Concert"}, actual)
}

func TestReadRowsCarriesMonthToFollowingRows(t *testing.T) {
	t.Parallel()

	actual := formatRows(t, []string{"Month", "Day", "Event"}, []string{"March", "6", "Relay"}, []string{"", "13", "Picnic"})

	require.Equal(t, []string{"2027-03-06 | Relay", "2027-03-13 | Picnic"}, actual)
}

func TestReadRowsExpandsWeekdaysWithinSpan(t *testing.T) {
	t.Parallel()

	actual := formatRows(t, []string{"Class", "Day", "Dates", "Time"}, []string{"Pottery", "Mondays", "2/15 - 2/22", "4pm"})

	require.Equal(t, []string{"2027-02-15 16:00 | Pottery", "2027-02-22 16:00 | Pottery"}, actual)
}

func TestReadRowsIgnoresGameNumberAsTitle(t *testing.T) {
	t.Parallel()

	actual := formatRows(t, []string{"Game", "Date", "Opponent"}, []string{"12", "3/6", "Foxes"})

	require.Equal(t, []string{"2027-03-06 | vs Foxes"}, actual)
}
