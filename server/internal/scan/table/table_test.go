package table_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/scan/table"
)

func readDelimited(t *testing.T, text string) []schedule.Item {
	t.Helper()
	items, err := table.ReadDelimited(text, scantest.CreateOptions(t))
	require.NoError(t, err)
	return items
}

func TestReadDelimited(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name     string
		text     string
		expected []string
	}{
		{"TeamSnap columns beside an instruction column with line breaks",
			"Delete me!,Date,Time,Duration (HH:MM),Arrival Time (Minutes),Name,Opponent Name,Location Name,Home or Away\n" +
				"\"Replace\nthis\",03/13/2027,9:00 AM,1:30,30,,Seals,Elm Park,a\n,03/16/2027,5:00 PM,1:00,,Practice,,Gym,",
			[]string{"2027-03-13 09:00-10:30 | at Seals | Elm Park", "2027-03-16 17:00-18:00 | Practice | Gym"}},
		{"SportsEngine columns",
			"Start_Date,Start_Time,End_Date,End_Time,Title,Location,All_Day_Event,Team1_ID,Team2_ID,Team2_Name\n" +
				"3/13/2027,14:00,3/13/2027,15:30,,Rink,0,Otters,991,Seals\n3/20/2027,0:00,3/21/2027,,Cup,,1,,,",
			[]string{"2027-03-13 14:00-15:30 | Otters vs Seals | Rink", "2027-03-20..2027-03-21 | Cup"}},
		{"unsorted rows with no year and no meridiem", "Date,Time,Home,Away,Field\n10-Apr,2:30,Otters,Seals,Elm\n10-Apr,11:30,Eels,Crabs,Elm",
			[]string{"2027-04-10 11:30 | Eels vs Crabs | Elm", "2027-04-10 14:30 | Otters vs Seals | Elm"}},
		{"two-digit years and no title column", "#,Date,Start,Age,Field\n12,8/25/27,2:00 PM,U10,Elm #5B",
			[]string{"2027-08-25 14:00 | U10 | Elm #5B"}},
		{"title rows, empty rows and a footer", "Spring league;;\nUpdated 1/4/2027;;\n;;\nDATE;TIME;EVENT\n\n13.03.2027;18.30;Gala\n;;\n1 event;;",
			[]string{"2027-03-13 18:30 | Gala"}},
		{"Spanish headers", "Día\tFecha\tHora\tLocal\tVisitante\tCancha\nsábado\t6 de marzo\t9:00 a. m.\tNutrias\tFocas\tNorte",
			[]string{"2027-03-06 09:00 | Nutrias vs Focas | Norte"}},
		{"merged date cells", "Date,Time,Event\nMar 6,9am,Heats\n,1pm,Finals",
			[]string{"2027-03-06 09:00 | Heats", "2027-03-06 13:00 | Finals"}},
		{"date headings", "Time,Home,Away\nSaturday March 6\n9am,Otters,Seals",
			[]string{"2027-03-06 09:00 | Otters vs Seals"}},
		{"separate month and day columns", "Month,Day,Event\n4,9,Fair", []string{"2027-04-09 | Fair"}},
		{"date and time in one column", "Start,End,Title\n2027-03-06T14:00:00Z,2027-03-06T15:00:00Z,Swim",
			[]string{"2027-03-06 09:00-10:00 | Swim"}},
		{"a meridiem on the end only", "Date,Start,End,Event\nMar 6,7:00,9:00 AM,Swim", []string{"2027-03-06 07:00-09:00 | Swim"}},
		{"spreadsheet serial numbers", "Date,Time,Event\n46452,0.75,Swim", []string{"2027-03-06 18:00 | Swim"}},
		{"BYE, canceled and undated rows", "Date,Time,Opponent,Status\nMar 6,,BYE,\nMar 13,9am,Eels,Cancelled\nTBD,9am,Crabs,\nMar 20,TBD,Seals,",
			[]string{"2027-03-20 | vs Seals"}},
		{"times as words", "Date,Time\nMar 6,Noon\nMar 7,mediodía", []string{"2027-03-06 12:00", "2027-03-07 12:00"}},
		{"dates exported with midnight", "Date,Time,Event\n3/16/2027 0:00,,Fair\n3/17/2027 12:00:00 AM,,Trip\n2027-03-18T00:00:00,9am,Swim",
			[]string{"2027-03-16 | Fair", "2027-03-17 | Trip", "2027-03-18 09:00 | Swim"}},
		{"a doubleheader", "Date,Time,Opponent\nMar 6,9:00 AM & 1:00 PM,Seals",
			[]string{"2027-03-06 09:00 | vs Seals", "2027-03-06 13:00 | vs Seals"}},
		{"replacements of postponed games", "Date,Event\nMar 6,Make-up of postponed game\nMar 7,Final (postponed from Feb 27)",
			[]string{"2027-03-06 | Make-up of postponed game", "2027-03-07 | Final (postponed from Feb 27)"}},
		{"decimal durations", "Date,Time,Length (hours)\nMar 6,9am,1.5", []string{"2027-03-06 09:00-10:30"}},
		{"decomposed accents and full-width digits", "Di\u0301a,Evento\n６ de marzo,Gala", []string{"2027-03-06 | Gala"}},
		{"a bare quote", "Date,Event\nMar 6,12\" ball clinic", []string{"2027-03-06 | 12\" ball clinic"}},
		{"a second section with other columns", "Date,Event\nMar 6,Clinic\nOpponent,Date\nSeals,Mar 13",
			[]string{"2027-03-06 | Clinic", "2027-03-13 | vs Seals"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, testCase.expected, scantest.FormatItems(readDelimited(t, testCase.text)))
		})
	}
}

func TestReadDelimitedFlagsAmbiguousDateOrder(t *testing.T) {
	t.Parallel()
	items := readDelimited(t, "Date,Event,Record\n3/6/2027,Clinic,2/14")

	require.True(t, items[0].IsDateOrderGuessed)
}

func TestReadDelimitedFlagsMissingMeridiem(t *testing.T) {
	t.Parallel()
	items := readDelimited(t, "Date,Time\nMar 6,5:30")

	require.True(t, items[0].IsMeridiemGuessed)
}

func TestReadDelimitedFlagsTimeCellThatNamesNoTime(t *testing.T) {
	t.Parallel()
	for cell, expected := range map[string]bool{
		"TBD": true, "after school": true, "morning": true, "tonight": true, "por definir": true,
		"": false, "All day": false, "todo el día": false, "9am": false,
	} {
		items := readDelimited(t, "Date,Time,Event\nMar 6,"+cell+",Clinic")

		require.Equal(t, expected, items[0].IsAllDayGuessed, "cell %q", cell)
	}
}

func TestReadDelimitedTakesTypeFromTypeColumn(t *testing.T) {
	t.Parallel()
	items := readDelimited(t, "Date,Title,Type\nMar 6,Spring Cup,Tournament")

	require.Equal(t, schedule.TypeTournament, items[0].Type)
}

func TestReadDelimitedNamesUnreadableCell(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"Date,Event\nMar 6,Clinic\n2/30/2027,Gala": `row 3: cannot read "2/30/2027"`,
		"Date,Event\n#REF!,Gala":                   `row 2: cannot read "#REF!"`,
		"Date,Time\nMar 6,25:99":                   `row 2: cannot read "25:99"`,
		"Date,Event\nMar 6,\"Clinic\nMar 7,Gala":   "record on line 2",
	} {
		_, err := table.ReadDelimited(text, scantest.CreateOptions(t))

		require.ErrorIs(t, err, schedule.ErrMalformed)
		require.ErrorContains(t, err, expected)
	}
}

func TestReadDelimitedReportsTextWithoutHeader(t *testing.T) {
	t.Parallel()
	_, err := table.ReadDelimited("Hi all, the date is March 6.", scantest.CreateOptions(t))

	require.ErrorIs(t, err, table.ErrNoTable)
}

func TestReadDelimitedAcceptsItemsAtLimit(t *testing.T) {
	t.Parallel()
	items := readDelimited(t, "Date,Event\n"+strings.Repeat("Mar 6,Clinic\n", schedule.MaxItemCount))

	require.Len(t, items, schedule.MaxItemCount)
}

func TestReadDelimitedRejectsItemsPastLimit(t *testing.T) {
	t.Parallel()
	text := "Date,Event\n" + strings.Repeat("Mar 6,Clinic\n", schedule.MaxItemCount+1)

	_, err := table.ReadDelimited(text, scantest.CreateOptions(t))

	require.ErrorIs(t, err, schedule.ErrTooManyItems)
}

func TestReadRowsSkipsUnreadableRow(t *testing.T) {
	t.Parallel()
	rows := [][]string{{"Date", "Event"}, {"M4r 6x", "Clinic"}, {"Mar 7", "Gala"}}

	items, err := table.ReadRows(rows, scantest.CreateOptions(t))

	require.NoError(t, err)
	require.Equal(t, []string{"2027-03-07 | Gala"}, scantest.FormatItems(items))
}
