package freetext_test

import "testing"

func TestReadUsesDocumentContext(t *testing.T) {
	t.Parallel()
	runTestCases(t, []testCase{
		{"a weekday apart from its date", "Carnival\nSaturday 7pm\nMarch 6", []string{"2027-03-06 19:00 | Carnival"}},
		{"a repeated date", "Bake Sale\nApril 2\nJoin us on April 2 from 3-5pm.", []string{"2027-04-02 15:00-17:00 | Bake Sale"}},
		{"one time for lines of dates", "Open Gym\nJan 16\nFeb 6\n1pm", []string{"2027-01-16 13:00 | Open Gym", "2027-02-06 13:00 | Open Gym"}},
		{"a time in a heading", "Tryouts at 6pm\nFeb 22: Minors\nFeb 23: Majors", []string{"2027-02-22 18:00 | Minors", "2027-02-23 18:00 | Majors"}},
		{"a time for all games", "3/6 Lions\n3/13 Bears\n\nAll games start at 10am.", []string{"2027-03-06 10:00 | Lions", "2027-03-13 10:00 | Bears"}},
		{"the span of the season", "Season: March 6 - May 8\n3/6 9am Opener", []string{"2027-03-06 09:00 | Opener"}},
		{"a second time on a flyer", "Festival\nNovember 5, 2027\n5pm to 8pm\nDancers at 7pm", []string{"2027-11-05 17:00-20:00 | Festival"}},
		{"a number far below a month", "March 2027\na\nb\nc\nd\ne\nf\n4 lunch boxes", nil},
		{"a ticket sale", "Dance\nMarch 5, 7pm\nTickets on sale through 3/1", []string{"2027-03-05 19:00 | Dance"}},
	})
}

func TestReadBoundsRepeatRules(t *testing.T) {
	t.Parallel()
	runTestCases(t, []testCase{
		{"by a month", "Yoga: every other Saturday in February, 10am", []string{"2027-02-06 10:00 | Yoga", "2027-02-20 10:00 | Yoga"}},
		{"with weekday initials", "Judo M/W 6pm, March 1-4", []string{"2027-03-01 18:00 | Judo", "2027-03-03 18:00 | Judo"}},
		{"without a week", "Judo Wednesdays 6pm, March 10-24\nNo class the week of March 15", []string{"2027-03-10 18:00 | Judo", "2027-03-24 18:00 | Judo"}},
	})
}
