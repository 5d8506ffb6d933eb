package layout_test

import "testing"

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
