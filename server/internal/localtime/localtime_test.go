package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/localtime"
)

func TestResolve(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, zone, wallClock, expected string }{
		{"keeps an ordinary reading", "America/New_York", "2027-01-10 18:00:00", "2027-01-10T18:00:00-05:00"},
		{"uses the new offset after a transition", "America/New_York", "2027-03-14 09:00:00", "2027-03-14T09:00:00-04:00"},
		{"moves a gap forward west of UTC", "America/New_York", "2027-03-14 02:30:00", "2027-03-14T03:30:00-04:00"},
		{"moves a gap forward east of UTC", "Europe/Berlin", "2027-03-28 02:30:00", "2027-03-28T03:30:00+02:00"},
		{"moves a gap at midnight forward", "America/Havana", "2027-03-14 00:00:00", "2027-03-14T01:00:00-04:00"},
		{"takes the first of an overlap west of UTC", "America/New_York", "2027-11-07 01:30:00", "2027-11-07T01:30:00-04:00"},
		{"takes the first of an overlap east of UTC", "Europe/Berlin", "2027-10-31 02:30:00", "2027-10-31T02:30:00+02:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			zone, err := localtime.LoadZone(testCase.zone)
			require.NoError(t, err)
			wallClock, err := time.Parse(time.DateTime, testCase.wallClock)
			require.NoError(t, err)

			actual := localtime.Resolve(localtime.DateOf(wallClock), localtime.TimeOfDayOf(wallClock), zone)

			require.Equal(t, testCase.expected, actual.Format(time.RFC3339))
		})
	}
}

func TestLoadZoneRejectsNamesOutsideTheIANADatabase(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"", "Local", "Mars/Olympus", "localtime", "posixrules", "./UTC", "America//New_York"} {
		_, err := localtime.LoadZone(name)

		require.ErrorIs(t, err, localtime.ErrUnknownZone, "name %q", name)
	}
}

func TestLoadZoneAcceptsEveryFormOfIANAName(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"UTC", "EST5EDT", "Etc/GMT+12", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		_, err := localtime.LoadZone(name)

		require.NoError(t, err)
	}
}

func TestDateIsValidRejectsLeapDayInCommonYear(t *testing.T) {
	t.Parallel()
	require.False(t, localtime.Date{Year: 2027, Month: time.February, Day: 29}.IsValid())
}

func TestDaysSinceInvertsAddDays(t *testing.T) {
	t.Parallel()
	date := localtime.Date{Year: 2027, Month: time.December, Day: 30}

	require.Equal(t, 400, date.AddDays(400).DaysSince(date))
}
