package freetext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/freetext"
	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
)

func readText(t *testing.T, text string) []schedule.Item {
	t.Helper()
	items, err := freetext.Read(text, scantest.CreateOptions(t))
	require.NoError(t, err)
	return items
}

type testCase struct {
	name     string
	text     string
	expected []string
}

func runTestCases(t *testing.T, testCases []testCase) {
	t.Helper()
	for _, current := range testCases {
		t.Run(current.name, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, current.expected, scantest.FormatItems(readText(t, current.text)))
		})
	}
}

func TestReadLists(t *testing.T) {
	t.Parallel()
	runTestCases(t, []testCase{
		{"one event a line", "Spring dates\n• Sat 3/13, 9am - Car wash, Oak Park\n• Bake sale: April 2, 3-5pm at the library",
			[]string{"2027-03-13 09:00 | Car wash | Oak Park", "2027-04-02 15:00-17:00 | Bake sale | library"}},
		{"cells without a header", "Mar 6\t9:00 AM\t10:00 AM\tOtters at Seals\tRink A",
			[]string{"2027-03-06 09:00-10:00 | Otters at Seals | Rink A"}},
		{"all-day dates and spans", "Feb 12 Field Day\nMarch 22-26 Spring Break\nNo school April 9",
			[]string{"2027-02-12 | Field Day", "2027-03-22..2027-03-26 | Spring Break", "2027-04-09 | No school"}},
		{"two columns on one line", "Feb 12 Book swap\tApr 9 Art show",
			[]string{"2027-02-12 | Book swap", "2027-04-09 | Art show"}},
		{"date headings", "Saturday, March 6\n9:00 am Otters vs Seals\n10:30 am Crabs vs Eels\n\nSaturday, March 13\n9:00 am Eels vs Otters",
			[]string{"2027-03-06 09:00 | Otters vs Seals", "2027-03-06 10:30 | Crabs vs Eels", "2027-03-13 09:00 | Eels vs Otters"}},
		{"month headings", "APRIL\nSat 3 Regatta 8am\n17 Cookout 5pm\nMAY\n1 Awards 6pm",
			[]string{"2027-04-03 08:00 | Regatta", "2027-04-17 17:00 | Cookout", "2027-05-01 18:00 | Awards"}},
		{"titles above dates", "Clay club\nMarch 3, 4pm\nRoom 9\nKite making\nMarch 10, 5pm\nRoom 2",
			[]string{"2027-03-03 16:00 | Clay club | Room 9", "2027-03-10 17:00 | Kite making | Room 2"}},
		{"titles below dates", "Clubs\nMarch 3, 4pm\nClay club\nMarch 10, 5pm\nKite making",
			[]string{"2027-03-03 16:00 | Clay club", "2027-03-10 17:00 | Kite making"}},
		{"BYE and canceled lines", "Mar 6 9am vs Seals\nMar 13 BYE\nMar 20 9am vs Eels (canceled)",
			[]string{"2027-03-06 09:00 | Vs Seals"}},
		{"several dates and times", "Musical: March 5 & 6, 2pm and 7pm", []string{
			"2027-03-05 14:00 | Musical", "2027-03-05 19:00 | Musical", "2027-03-06 14:00 | Musical", "2027-03-06 19:00 | Musical"}},
		{"daily hours over a span", "Art camp July 12-13, 9am-noon",
			[]string{"2027-07-12 09:00-12:00 | Art camp", "2027-07-13 09:00-12:00 | Art camp"}},
		{"an overnight span", "Campout May 7, 6pm - May 9, 10am", []string{"2027-05-07 18:00-10:00 | Campout"}},
	})
}

func TestReadFlyers(t *testing.T) {
	t.Parallel()
	runTestCases(t, []testCase{
		{"details on separate lines", "Spring Carnival\n\nSaturday\nMay 8\n\nDoors open 10:30am\n11am - 3pm\n\nHillside Elementary\nRSVP by May 1",
			[]string{"2027-05-08 11:00-15:00 | Spring Carnival | Hillside Elementary"}},
		{"labelled details", "Come along!\nWhat: Movie night\nDate: 4/16/27\nTime: 6:30 PM\nWhere: The Grove",
			[]string{"2027-04-16 18:30 | Movie night | The Grove"}},
		{"no dates", "Bring 2 towels and 1/2 cup of rice.\nOpen Mon-Fri 8am-5pm", nil},
	})
}

func TestReadMessages(t *testing.T) {
	t.Parallel()
	runTestCases(t, []testCase{
		{"wrapped prose", "January 8, 2027\n\nDear families,\n\nOur winter concert will be held on Thursday,\nFebruary 4 at 6:30 p.m. in the gym. Please return the form by\nJanuary 29. The book fair is on March 3. It opens at 8 am.",
			[]string{"2027-02-04 18:30 | Winter concert | gym", "2027-03-03 08:00 | Book fair"}},
		{"two events in a sentence", "We have a game on May 1 at 9am at Elm Field and the banquet is May 8 at 5pm.",
			[]string{"2027-05-01 09:00 | Game | Elm Field", "2027-05-08 17:00 | Banquet"}},
		{"relative days", "Hi all! Practice is tomorrow at 5:30pm. Game Saturday 10am at Elm Field, arrive by 9:30. Great job today!",
			[]string{"2027-01-11 17:30 | Practice", "2027-01-16 10:00 | Game | Elm Field"}},
		{"relative days from the sent date", "From: Dana\nSent: Friday, January 8, 2027 4:12 PM\nSubject: Fwd: Skate night\n\nIt is tomorrow at 6pm.",
			[]string{"2027-01-09 18:00 | Skate night"}},
		{"chat timestamps", "[1/9/27, 3:42 PM] Dana: Tryouts are Feb 2 at 4pm\n[1/9/27, 3:44 PM] Lee: thanks",
			[]string{"2027-02-02 16:00 | Tryouts"}},
		{"a rescheduled date", "The recital has been moved from March 5 to March 12 at 7pm.",
			[]string{"2027-03-12 19:00 | Recital"}},
		{"Spanish", "La reunión de padres será el jueves 4 de febrero a las 6 de la tarde en la biblioteca.",
			[]string{"2027-02-04 18:00 | Reunión de padres | biblioteca"}},
	})
}

func TestReadRepeatRules(t *testing.T) {
	t.Parallel()
	runTestCases(t, []testCase{
		{"bounds and exceptions in the sentence", "Choir every Monday 4-5pm from April 5 to April 19, except April 12",
			[]string{"2027-04-05 16:00-17:00 | Choir", "2027-04-19 16:00-17:00 | Choir"}},
		{"bounds and exceptions on other lines", "Judo\nMondays & Fridays, 4pm\nApril 5 - April 16\nNo class April 9 or April 12",
			[]string{"2027-04-05 16:00 | Judo", "2027-04-16 16:00 | Judo"}},
		{"a count of weeks", "Yoga on Fridays at 9am starting April 2 for 2 weeks",
			[]string{"2027-04-02 09:00 | Yoga", "2027-04-09 09:00 | Yoga"}},
		{"only an end", "Practice is every Tuesday at 5pm through January 19.",
			[]string{"2027-01-12 17:00 | Practice", "2027-01-19 17:00 | Practice"}},
		{"listed dates", "Robotics Tuesdays: May 4 and 18, 3pm",
			[]string{"2027-05-04 15:00 | Robotics", "2027-05-18 15:00 | Robotics"}},
	})
}

func TestReadRunsOpenEndedRuleForTwelveWeeks(t *testing.T) {
	t.Parallel()
	require.Len(t, readText(t, "Practice every Tuesday at 5pm"), 12)
}

func TestReadMarksAppointmentCard(t *testing.T) {
	t.Parallel()
	items := readText(t, "Dr. Imani Reyes\nYour next appointment\nMarch 9 at 2:15 pm")

	require.True(t, items[0].IsAppointment)
}

func TestReadKeepsSourceText(t *testing.T) {
	t.Parallel()
	items := readText(t, "Thanks for coming. Tryouts are Feb 2 at 4pm.")

	require.Equal(t, "Tryouts are Feb 2 at 4pm.", items[0].SourceText)
}

func TestReadRejectsTextPastSizeLimit(t *testing.T) {
	t.Parallel()
	_, err := freetext.Read(strings.Repeat("word ", 60_000), scantest.CreateOptions(t))

	require.ErrorIs(t, err, freetext.ErrTextTooLong)
}
