package dateparse_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/scantest"
)

func findMentions(t *testing.T, text string) []dateparse.Mention {
	t.Helper()
	return dateparse.NewParser(text, scantest.CreateOptions(t)).FindMentions(text)
}

// formatMentions appends "?" to a mention that has a guess flag.
func formatMentions(mentions []dateparse.Mention) string {
	var parts []string
	for _, mention := range mentions {
		var part string
		switch mention.Kind {
		case dateparse.KindDate:
			part = mention.Date.String()
		case dateparse.KindTime:
			part = mention.Time.String()
		case dateparse.KindRepeat:
			part = fmt.Sprint(mention.Repeat.Weekdays)
		case dateparse.KindMonth:
			part = mention.Date.UTC().Format("2006-01")
		}
		if !mention.EndDate.IsZero() {
			part += ".." + mention.EndDate.String()
		}
		if mention.HasEndTime {
			part += "-" + mention.EndTime.String()
		}
		if mention.IsMeridiemGuessed || mention.IsDateOrderGuessed {
			part += "?"
		}
		parts = append(parts, part)
	}
	return strings.Join(parts, " ")
}

func assertMentions(t *testing.T, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, expected, formatMentions(findMentions(t, text)))
		})
	}
}

func TestFindMentionsReadsDateSpellings(t *testing.T) {
	t.Parallel()
	expectedByText := map[string]string{}
	for _, text := range []string{
		"March 20", "Mar. 20th, 2027", "SATURDAY, MARCH 20", "20 March", "20th of March 2027", "20-Mar", "20-Mar-27",
		"Mar-20-27", "3/20", "03/20/27", "3-20-2027", "20.3.2027", "2027-03-20", "2027/3/20", "3/20 (Sat)", "Mar20",
		"sábado 20 de marzo de 2027", "the twentieth of March", "March 20 '27", "this Saturday, March 20",
	} {
		expectedByText[text] = "2027-03-20"
	}
	assertMentions(t, expectedByText)
}

func TestFindMentionsReadsSpansAndLists(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"March 22–26":                 "2027-03-22..2027-03-26",
		"March 22 - 26 Spring Break":  "2027-03-22..2027-03-26",
		"22-26 March":                 "2027-03-22..2027-03-26",
		"del 22 al 26 de marzo":       "2027-03-22..2027-03-26",
		"3/22-3/26":                   "2027-03-22..2027-03-26",
		"Dec 20 - Jan 3, 2028":        "2027-12-20..2028-01-03",
		"Mon, Mar 29 to Fri, Apr 2":   "2027-03-29..2027-04-02",
		"March 5, 12 & 19":            "2027-03-05 2027-03-12 2027-03-19",
		"5, 12 y 19 de marzo":         "2027-03-05 2027-03-12 2027-03-19",
		"March 5, 12 Oak Lane":        "2027-03-05",
		"moved from Mar 5 to Mar 12":  "2027-03-12",
		"March 5, 6-7:30pm":           "2027-03-05 18:00-19:30",
		"March 5 - 6 pm":              "2027-03-05 18:00",
		"3 March 6 9:00 am":           "2027-03-06 09:00",
		"6 March 10 am":               "2027-03-06 10:00",
		"2027-03-06T14:00:00.000":     "2027-03-06 14:00",
		"March 6, Field 2 - 10:00 am": "2027-03-06 10:00",
	})
}

func TestFindMentionsReadsTimes(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"6pm": "18:00", "6:30 P.M.": "18:30", "6.30pm": "18:30", "630pm": "18:30", "6:30p": "18:30", "18:30": "18:30",
		"18h30": "18:30", "noon": "12:00", "12am": "00:00", "6:30:00 PM": "18:30", "a las 6 de la tarde": "18:00",
		"six o'clock in the evening": "18:00", "6-7:30pm": "18:00-19:30", "11-1pm": "11:00-13:00",
		"11am-1": "11:00-13:00", "9 to noon": "09:00-12:00", "10-12am": "22:00-00:00", "12-2pm": "12:00-14:00",
		"9a-3p": "09:00-15:00", "06:45-19:00": "06:45-19:00",
	})
}

func TestFindMentionsFlagsGuessedMeridiem(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"5:30": "17:30?", "9:00": "09:00?", "12:15": "12:15?", "at 6 in the gym": "18:00?", "from 6-8": "18:00-20:00?",
		"dinner at 8": "20:00?", "11:30-1:00": "11:30-13:00?", "06:45 or 14:10": "06:45 14:10",
	})
}

func TestFindMentionsIgnoresOtherNumbers(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"U9/10 on Field 5A": "", "call 555-123-4567": "", "$5.00 each": "", "a 1/2 day": "", "grades 3-5": "",
		"at 12 Oak Street": "", "you may bring 2": "", "February 30": "", "won 3-1": "", "open 24/7": "",
	})
}

func TestFindMentionsInfersYear(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"Dec 12":                            "2026-12-12",
		"Sep 4":                             "2027-09-04",
		"Sunday, Dec 12":                    "2027-12-12",
		"Sep 12; Oct 24; Dec 5; Jan 23":     "2026-09-12 2026-10-24 2026-12-05 2027-01-23",
		"Aug 28; Sep 25; Oct 23; Nov 20":    "2026-08-28 2026-09-25 2026-10-23 2026-11-20",
		"Fall 2027 schedule: Sep 4; Nov 20": "2027-09-04 2027-11-20",
		"2027-28 calendar: Sep 7; Jan 17":   "2027-09-07 2028-01-17",
	})
}

func TestFindMentionsDecidesDateOrderPerDocument(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"3/6":                "2027-03-06?",
		"3/3":                "2027-03-03",
		"3/6; 3/13":          "2027-03-06 2027-03-13",
		"6/3; 13/3":          "2027-03-06 2027-03-13",
		"Sat 3/6":            "2027-03-06",
		"Sat 6/3; Sun 7/3":   "2027-03-06 2027-03-07",
		"6.3.2027":           "2027-03-06?",
		"3/6; 3/13; 14/3; …": "2027-03-06? 2027-03-13 2027-03-14",
	})
}

func TestFindMentionsReadsRelativeDays(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"tomorrow": "2027-01-11", "mañana": "2027-01-11", "this Friday": "2027-01-15", "next Tuesday": "2027-01-12",
		"Saturday the 13th": "2027-02-13", "on the 23rd": "2027-01-23",
	})
}

func TestFindMentionsReadsRepeatRules(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string]string{
		"every Tuesday": "[Tuesday]", "Tuesdays & Thursdays": "[Tuesday Thursday]", "Tue/Thu": "[Tuesday Thursday]",
		"Mon-Wed": "[Monday Tuesday Wednesday]", "todos los martes y jueves": "[Tuesday Thursday]",
	})
}

func TestFindMentionsAssignsRoles(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]dateparse.Role{
		"RSVP by March 3":                  dateparse.RoleNonEvent,
		"Printed on 1/14/2027":             dateparse.RoleNonEvent,
		"no practice March 16 or March 18": dateparse.RoleException,
		"starting March 2":                 dateparse.RoleFrom,
		"through May 20":                   dateparse.RoleUntil,
		"arrive by 8:30":                   dateparse.RoleArrival,
		"Picnic on May 20":                 dateparse.RoleEvent,
	} {
		mentions := findMentions(t, text)

		require.Equal(t, expected, mentions[len(mentions)-1].Role, text)
	}
}

func TestFindMentionsReturnsByteOffsets(t *testing.T) {
	t.Parallel()
	text := "Práctica: Sat, March 6 en el parque"

	mention := findMentions(t, text)[0]

	require.Equal(t, "Sat, March 6", text[mention.Start:mention.End])
}

func TestWithMonthReadsDayUnderHeading(t *testing.T) {
	t.Parallel()
	parser := dateparse.NewParser("April\nSat 3 Picnic 11am", scantest.CreateOptions(t))

	mentions := parser.WithMonth(parser.FindMentions("April")[0]).FindMentions("Sat 3 Picnic 11am")

	require.Equal(t, "2027-04-03 11:00", formatMentions(mentions))
}

func TestListDatesExpandsRule(t *testing.T) {
	t.Parallel()
	first, last := localtime.Date{Year: 2027, Month: 3, Day: 1}, localtime.Date{Year: 2027, Month: 4, Day: 10}
	for text, expected := range map[string]string{
		"every other Friday":             "[2027-03-05 2027-03-19 2027-04-02]",
		"first Tuesday of the month":     "[2027-03-02 2027-04-06]",
		"the last Monday of every month": "[2027-03-29]",
	} {
		dates := findMentions(t, text)[0].Repeat.ListDates(first, last)

		require.Equal(t, expected, fmt.Sprint(dates), text)
	}
}

func TestBuildItemConvertsStatedOffset(t *testing.T) {
	t.Parallel()
	mentions := findMentions(t, "2027-03-06T14:00:00-08:00")

	item := dateparse.BuildItem(mentions[0], &mentions[1], scantest.CreateOptions(t))

	require.Equal(t, 17, item.Start.Hour())
}

func TestBuildItemEndsOvernightRangeOnNextDay(t *testing.T) {
	t.Parallel()
	mentions := findMentions(t, "March 6, 7pm-8am")

	item := dateparse.BuildItem(mentions[0], &mentions[1], scantest.CreateOptions(t))

	require.Equal(t, 7, item.End.Day())
}
