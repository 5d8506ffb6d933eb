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
