package layout_test

import "testing"

func TestAnalyzeKeepsEmptyCellsOfTable(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Date    Time    Opponent    Field
3/6     9am     Foxes       Elm Park
3/13            Herons      Oak Park`,
		"2027-03-06 09:00 | vs Foxes | Elm Park", "2027-03-13 | vs Herons | Oak Park")
}

func TestAnalyzeSharesCenteredDateAmongRows(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Date    Time    Event
        9am     Relay
3/6     10am    Sprint
        11am    Jump
        1pm     Hurdles
3/13    2pm     Discus
        3pm     Awards`,
		"2027-03-06 09:00 | Relay", "2027-03-06 10:00 | Sprint", "2027-03-06 11:00 | Jump",
		"2027-03-13 13:00 | Hurdles", "2027-03-13 14:00 | Discus", "2027-03-13 15:00 | Awards")
}

func TestAnalyzeJoinsWrappedCells(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Event       When        Where
Spring      March 6     Lincoln
Concert     6:30 pm     School

Bake Sale   April 2     Gym
            3:00 pm`,
		"2027-03-06 18:30 | Spring Concert | Lincoln School", "2027-04-02 15:00 | Bake Sale | Gym")
}

func TestAnalyzeDoesNotGiveUnreadableDateThePreviousOne(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Date    Time    Event
3/6     9am     Relay
xyz     10am    Sprint`,
		"2027-03-06 09:00 | Relay")
}

func TestAnalyzeAppliesTimeThatIsStatedOnce(t *testing.T) {
	t.Parallel()
	requireItems(t, `
All games start at 10:00 AM.

Date    Opponent
3/6     Foxes
3/13    Herons`,
		"2027-03-06 10:00 | vs Foxes", "2027-03-13 10:00 | vs Herons")
}

func TestAnalyzeReadsTablesSideBySide(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Date   Time   Opponent      Date   Time   Opponent
3/6    9am    Foxes         4/3    1pm    Owls`,
		"2027-03-06 09:00 | vs Foxes", "2027-04-03 13:00 | vs Owls")
}

func TestAnalyzeReadsMatrixWithTimesAsColumns(t *testing.T) {
	t.Parallel()
	requireItems(t, `
        9:00 AM        10:00 AM
3/6     Owls v Jays    Cubs v Rams
3/13                   Jays v Cubs`,
		"2027-03-06 09:00 | Owls v Jays", "2027-03-06 10:00 | Cubs v Rams", "2027-03-13 10:00 | Jays v Cubs")
}

func TestAnalyzeReadsMatrixWithDatesAsColumns(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Time    Mar 6          Mar 13
9am     Owls v Jays    Cubs v Rams`,
		"2027-03-06 09:00 | Owls v Jays", "2027-03-13 09:00 | Cubs v Rams")
}

func TestAnalyzeReadsMatrixWithTeamsAsColumns(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Date    Owls    Jays
3/6     4pm     5pm
3/13    5pm     6pm`,
		"2027-03-06 16:00 | Owls", "2027-03-06 17:00 | Jays", "2027-03-13 17:00 | Owls", "2027-03-13 18:00 | Jays")
}

func TestAnalyzeReadsMonthGridWithMissingNumbers(t *testing.T) {
	t.Parallel()
	requireItems(t, `
March 2027
Sun       Mon       Tue       Wed       Thu       Fri       Sat
          1         2         3         4         5         6
                    Concert
                    6:30 PM
7         8         9                   11        12        13
                              Photos

14        15        16        17        18        19        20
          Break     Break     Break

21        22        23        24        25        26        27`,
		"2027-03-02 18:30 | Concert", "2027-03-10 | Photos", "2027-03-15..2027-03-17 | Break")
}

func TestAnalyzeGivesEachMonthGridItsOwnMonth(t *testing.T) {
	t.Parallel()
	requireItems(t, `
April 2027
                                        1         2         3
                                        Concert
4         5         6         7         8         9         10

11        12        13        14        15        16        17

18        19        20        21        22        23        24

25        26        27        28        29        30


May 2027
                                                            1

2         3         4         5         6         7         8
          Photos
9         10        11        12        13        14        15

16        17        18        19        20        21        22

23        24        25        26        27        28        29`,
		"2027-04-01 | Concert", "2027-05-03 | Photos")
}

func TestAnalyzeIgnoresNumbersOfSmallMonth(t *testing.T) {
	t.Parallel()
	requireItems(t, `
March 2027
    1   2   3   4   5   6
7   8   9   10  11  12  13      Mar 12 Open House
14  15  16  17  18  19  20
21  22  23  24  25  26  27`,
		"2027-03-12 | Open House")
}
