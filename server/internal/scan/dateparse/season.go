package dateparse

import (
	"cmp"
	"slices"
	"time"

	"cubby/server/internal/localtime"
)

// pastDayCost is the cost of each day that a season lies in the past, relative to a day in the
// future. At 3, a single date is read as past for up to three months.
const pastDayCost = 3

// resolveInSeason returns the first date on or after seasonStart with the given month and day.
func resolveInSeason(month time.Month, day int, seasonStart localtime.Date) localtime.Date {
	date := localtime.Date{Year: seasonStart.Year, Month: month, Day: day}
	if month < seasonStart.Month || month == seasonStart.Month && day < seasonStart.Day {
		date.Year++
	}
	return date
}

// inferSeasonStart returns the first day of the 12 months that hold the dates with no year, and
// how many stated weekdays then match. The dates stay together as one season, in the year that
// matches the most weekdays and, after that, lies closest to the stated period or to today.
func (e evidence) inferSeasonStart(today localtime.Date, isDayFirst bool) (localtime.Date, int) {
	anchor := cmp.Or(e.statedPeriod, today)
	first, last := e.findSeasonBounds(anchor, isDayFirst)
	// The margin admits dates that the evidence lacks, such as the cells of a month grid.
	const daysPerYear = 365
	marginDayCount := (daysPerYear - last.DaysSince(first)) / (pastDayCost + 1)

	var best localtime.Date
	bestMatchCount, bestCost := -1, 0
	for _, yearOffset := range []int{0, -1, 1} {
		shiftedFirst, shiftedLast := first, last
		shiftedFirst.Year += yearOffset
		shiftedLast.Year += yearOffset
		if shiftedFirst.DaysSince(anchor) > daysPerYear {
			continue
		}
		start := shiftedFirst.AddDays(-marginDayCount)
		matchCount := e.countWeekdayMatches(start, isDayFirst)
		cost := max(0, shiftedFirst.DaysSince(anchor), pastDayCost*anchor.DaysSince(shiftedLast))
		if matchCount > bestMatchCount || matchCount == bestMatchCount && cost < bestCost {
			best, bestMatchCount, bestCost = start, matchCount, cost
		}
	}
	return best, bestMatchCount
}

// findSeasonBounds returns the dates on either side of the longest part of the year that has no
// dates. The part that holds anchor is preferred, since it leaves every date in the future.
func (e evidence) findSeasonBounds(anchor localtime.Date, isDayFirst bool) (first, last localtime.Date) {
	var dates []localtime.Date
	for _, date := range e.dates {
		if date.year == 0 {
			month, day := date.getMonthAndDay(isDayFirst)
			dates = append(dates, resolveInSeason(month, day, anchor))
		}
	}
	if len(dates) == 0 {
		return anchor, anchor
	}
	slices.SortFunc(dates, func(a, b localtime.Date) int { return a.DaysSince(b) })

	first, last = dates[0], dates[len(dates)-1]
	longestGap := first.DaysSince(subtractYear(last)) * 3 / 2
	for index := 1; index < len(dates); index++ {
		if gap := dates[index].DaysSince(dates[index-1]); gap > longestGap {
			first, last, longestGap = subtractYear(dates[index]), dates[index-1], gap
		}
	}
	return first, last
}

func subtractYear(date localtime.Date) localtime.Date {
	date.Year--
	return date
}

func (e evidence) countWeekdayMatches(seasonStart localtime.Date, isDayFirst bool) int {
	parser := Parser{seasonStart: seasonStart, isDayFirst: isDayFirst}
	matchCount := 0
	for _, date := range e.dates {
		if date.hasWeekday && parser.resolveDate(date).Weekday() == date.weekday {
			matchCount++
		}
	}
	return matchCount
}
