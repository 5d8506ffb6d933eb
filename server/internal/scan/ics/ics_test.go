package ics_test

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/ics"
	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
)

func formatEvent(lines ...string) string {
	return "BEGIN:VEVENT\n" + strings.Join(lines, "\n") + "\nEND:VEVENT\n"
}

func formatCalendar(components string) string {
	return "BEGIN:VCALENDAR\nVERSION:2.0\n" + components + "END:VCALENDAR\n"
}

func readCalendar(t *testing.T, components string) ([]schedule.Item, error) {
	t.Helper()
	return ics.Read(t.Context(), formatCalendar(components), scantest.CreateOptions(t))
}

func TestRead(t *testing.T) {
	t.Parallel()
	const customZone = "BEGIN:VTIMEZONE\nTZID:Custom\nBEGIN:STANDARD\nTZOFFSETTO:-0600\nEND:STANDARD\n" +
		"BEGIN:DAYLIGHT\nTZOFFSETTO:-0500\nEND:DAYLIGHT\nEND:VTIMEZONE\n"
	testCases := []struct {
		name       string
		components string
		expected   []string
	}{
		{"a TZID with no VTIMEZONE", formatEvent("DTSTART;TZID=America/Denver:20270306T090000", "DTEND;TZID=America/Denver:20270306T100000"),
			[]string{"2027-03-06 11:00-12:00"}},
		{"a Windows zone name", formatEvent("DTSTART;TZID=Pacific Standard Time:20270306T090000"), []string{"2027-03-06 12:00"}},
		{"a zone defined only by its offsets", customZone + formatEvent("DTSTART;TZID=Custom:20270306T090000"), []string{"2027-03-06 10:00"}},
		{"a floating time", formatEvent("DTSTART:20270306T090000", "DURATION:PT1H30M"), []string{"2027-03-06 09:00-10:30"}},
		{"tab folding and escapes", formatEvent("DTSTART:20270306T140000Z", "SUMMARY:Otters vs\n\t Seals", `LOCATION:Elm\, Rink 2`),
			[]string{"2027-03-06 09:00 | Otters vs Seals | Elm, Rink 2"}},
		{"an unescaped line break in a description", formatEvent("DTSTART:20270306", "DESCRIPTION:Bring", "a towel"), []string{"2027-03-06"}},
		{"lower-case names", "begin:vevent\ndtstart:20270306T090000\nend:vevent\n", []string{"2027-03-06 09:00"}},
		{"an all-day span", formatEvent("DTSTART;VALUE=DATE:20270322", "DTEND;VALUE=DATE:20270327"), []string{"2027-03-22..2027-03-26"}},
		{"a date-valued UNTIL and comma-separated EXDATE",
			formatEvent("DTSTART;VALUE=DATE:20270304", "RRULE:FREQ=WEEKLY;UNTIL=20270325", "EXDATE;VALUE=DATE:20270311,20270318"),
			[]string{"2027-03-04", "2027-03-25"}},
		{"a rule across a daylight saving change", formatEvent("DTSTART;TZID=America/New_York:20270313T090000", "RRULE:FREQ=DAILY;COUNT=2"),
			[]string{"2027-03-13 09:00", "2027-03-14 09:00"}},
		{"an UNTIL equal to the last start", formatEvent("DTSTART:20270306T140000Z", "RRULE:FREQ=DAILY;UNTIL=20270307T140000Z"),
			[]string{"2027-03-06 09:00", "2027-03-07 09:00"}},
		{"RDATE", formatEvent("DTSTART:20270306T090000", "RDATE:20270309T100000"), []string{"2027-03-06 09:00", "2027-03-09 10:00"}},
		{"a moved occurrence", formatEvent("UID:1", "DTSTART:20270306T090000", "RRULE:FREQ=WEEKLY;COUNT=2") +
			formatEvent("UID:1", "RECURRENCE-ID:20270313T090000", "DTSTART:20270313T110000"),
			[]string{"2027-03-06 09:00", "2027-03-13 11:00"}},
		{"an event of earlier years beside an upcoming one", formatEvent("DTSTART:19691231T165959") + formatEvent("DTSTART:20270306T090000"),
			[]string{"2027-03-06 09:00"}},
		{"a canceled event", formatEvent("DTSTART:20270306T090000", "STATUS:CANCELLED"), nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()

			items, err := readCalendar(t, testCase.components)

			require.NoError(t, err)
			require.Equal(t, testCase.expected, scantest.FormatItems(items))
		})
	}
}

func TestReadRunsOpenEndedRuleFor365Days(t *testing.T) {
	t.Parallel()

	items, err := readCalendar(t, formatEvent("DTSTART:20270110T090000", "RRULE:FREQ=DAILY"))

	require.NoError(t, err)
	require.Len(t, items, 365)
}

func TestReadFlagsPastEvent(t *testing.T) {
	t.Parallel()

	items, err := readCalendar(t, formatEvent("DTSTART:20270109T090000"))

	require.NoError(t, err)
	require.True(t, items[0].IsPast)
}

func TestReadOmitsHistoryThatExceedsItemLimit(t *testing.T) {
	t.Parallel()

	items, err := readCalendar(t, formatEvent("DTSTART:20200101T090000", "RRULE:FREQ=DAILY;UNTIL=20270111"))

	require.NoError(t, err)
	require.Equal(t, []string{"2027-01-10 09:00", "2027-01-11 09:00"}, scantest.FormatItems(items))
}

func TestReadCapsExpansion(t *testing.T) {
	t.Parallel()
	for components, expected := range map[string]error{
		formatEvent("DTSTART:20270306T090000", "RRULE:FREQ=DAILY;COUNT=999999999"):                schedule.ErrTooManyItems,
		strings.Repeat(formatEvent("DTSTART:18000101T090000", "RRULE:FREQ=DAILY;COUNT=70000"), 3): ics.ErrTooManyOccurrences,
	} {
		_, err := readCalendar(t, components)

		require.ErrorIs(t, err, expected)
	}
}

func TestReadNamesMalformedValue(t *testing.T) {
	t.Parallel()
	for components, expected := range map[string]string{
		formatEvent("SUMMARY:Gala"):                                                  "DTSTART is missing",
		formatEvent("DTSTART:March 6"):                                               `"MARCH 6"`,
		formatEvent("DTSTART;TZID=Nowhere:20270306T090000"):                          `TZID "Nowhere"`,
		formatEvent("DTSTART:20270306", "RRULE:FREQ=SECONDLY"):                       "FREQ must be",
		formatEvent("DTSTART:20270306", "RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30"): "no date matches",
	} {
		_, err := readCalendar(t, components)

		require.ErrorIs(t, err, schedule.ErrMalformed)
		require.ErrorContains(t, err, expected)
	}
}

func TestReadRejectsTruncatedFile(t *testing.T) {
	t.Parallel()
	text := strings.TrimSuffix(formatCalendar(formatEvent("DTSTART:20270306")), "END:VCALENDAR\n")

	_, err := ics.Read(t.Context(), text, scantest.CreateOptions(t))

	require.ErrorIs(t, err, schedule.ErrMalformed)
}

func TestReadStopsWhenContextIsCanceled(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := ics.Read(ctx, formatCalendar(formatEvent("DTSTART:20270306")), scantest.CreateOptions(t))

	require.ErrorIs(t, err, context.Canceled)
}
