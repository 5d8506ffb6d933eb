package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func runOnText(t *testing.T, text string, arguments ...string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "schedule")
	require.NoError(t, os.WriteFile(path, []byte(text), 0o600))
	var output strings.Builder
	err := run(append(arguments, path), &output)
	return output.String(), err
}

func TestRunPrintsItemsInTimeZone(t *testing.T) {
	t.Parallel()

	actual, err := runOnText(t, "Date,Time,Event,Location\nMar 6,9-10am,Practice,Gym",
		"-reference-date", "2027-01-10", "-time-zone", "America/New_York")

	require.NoError(t, err)
	require.JSONEq(t, `{"items": [{"title": "Practice", "start": "2027-03-06T09:00:00-05:00", "end": "2027-03-06T10:00:00-05:00",
		"isAllDay": false, "isPast": false, "location": "Gym", "type": "practice"}]}`, actual)
}

func TestRunPrintsEmptyListWithoutDates(t *testing.T) {
	t.Parallel()

	actual, err := runOnText(t, "Bring a towel.")

	require.NoError(t, err)
	require.JSONEq(t, `{"items": []}`, actual)
}

func TestRunNamesInvalidFlag(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"-time-zone", "-reference-date"} {
		_, err := runOnText(t, "", name, "nonsense")

		require.ErrorContains(t, err, name)
	}
}
