package dateparse

import (
	"slices"
	"time"

	"cubby/server/internal/localtime"
)

const (
	daysPerWeek = 7
	// lastWeekOfMonth is the value in Repeat.WeeksOfMonth for "the last Friday of the month".
	lastWeekOfMonth = -1
)

// Repeat is a repeat rule without its bounds.
type Repeat struct {
	// Weekdays is empty for "weekly", which repeats on the weekday of the first date.
	Weekdays []time.Weekday
	// IsBiweekly marks "every other".
	IsBiweekly bool
	// WeeksOfMonth holds 1 and 3 for "first and third Tuesday". It is empty for a weekly rule.
	WeeksOfMonth []int
	// IsExplicit is false for a plain list such as "Sat-Sun", which may only describe a span.
	IsExplicit bool
}

// ListDates returns the dates of r from first to last, both inclusive.
func (r Repeat) ListDates(first, last localtime.Date) []localtime.Date {
	weekdays := r.Weekdays
	if len(weekdays) == 0 {
		weekdays = []time.Weekday{first.Weekday()}
	}
	var dates []localtime.Date
	for date := first; !date.After(last); date = date.AddDays(1) {
		isSkippedWeek := r.IsBiweekly && len(dates) > 0 && date.DaysSince(dates[0])/daysPerWeek%2 == 1
		if slices.Contains(weekdays, date.Weekday()) && r.includesWeekOfMonth(date) && !isSkippedWeek {
			dates = append(dates, date)
		}
	}
	return dates
}

func (r Repeat) includesWeekOfMonth(date localtime.Date) bool {
	isLastWeek := date.AddDays(daysPerWeek).Month != date.Month
	return len(r.WeeksOfMonth) == 0 ||
		slices.Contains(r.WeeksOfMonth, (date.Day-1)/daysPerWeek+1) ||
		isLastWeek && slices.Contains(r.WeeksOfMonth, lastWeekOfMonth)
}

// scanRepeat matches "every Tuesday", "Tuesdays and Thursdays", "Mon-Fri", "daily" and
// "first Tuesday of the month".
func scanRepeat(position cursor) (rawMention, cursor, bool) {
	next := position.skip("todos").skip("every", "each", "cada", "los")
	repeat := Repeat{IsExplicit: next.index > position.index, IsBiweekly: next.peek(0).is("other")}
	next = next.skip("other")

	switch word := next.peek(0); {
	case word.is("daily", "nightly") || repeat.IsExplicit && !repeat.IsBiweekly && word.is("day", "dia", "dias"):
		repeat = Repeat{Weekdays: listWeekdays(time.Sunday, time.Saturday), IsExplicit: true}
		return rawMention{kind: KindRepeat, repeat: repeat}, next.advance(1), true
	case word.is("weekdays") || repeat.IsExplicit && word.is("weekday"):
		repeat = Repeat{Weekdays: listWeekdays(time.Monday, time.Friday), IsExplicit: true}
		return rawMention{kind: KindRepeat, repeat: repeat}, next.advance(1), true
	case word.is("weekly") || repeat.IsExplicit && word.is("week", "semana"):
		if mention, afterWeekdays, ok := scanWeekdayRule(next.advance(1).skip("on"), Repeat{IsExplicit: true, IsBiweekly: repeat.IsBiweekly}); ok {
			return mention, afterWeekdays, true
		}
		return rawMention{kind: KindRepeat, repeat: repeat}, next.advance(1), true
	default:
		return scanWeekdayRule(next, repeat)
	}
}

func scanWeekdayRule(position cursor, repeat Repeat) (rawMention, cursor, bool) {
	repeat.WeeksOfMonth, position = scanWeeksOfMonth(position)
	_, isPlural := weekdaysByPluralName[position.peek(0).text]
	repeat.Weekdays, position = scanWeekdayList(position)
	repeat.IsExplicit = repeat.IsExplicit || isPlural
	if next := position.skip("of", "de", "del").skip("the", "each", "every", "cada"); next.peek(0).is("month", "mes") {
		repeat.IsExplicit, position = true, next.advance(1)
	}
	isRule := len(repeat.Weekdays) > 1 || len(repeat.Weekdays) == 1 && repeat.IsExplicit
	return rawMention{kind: KindRepeat, repeat: repeat}, position, isRule
}

func scanWeeksOfMonth(position cursor) ([]int, cursor) {
	const maxWeekOfMonth = 5
	var weeks []int
	for len(weeks) < maxWeekOfMonth {
		week, next, ok := scanDay(position)
		switch {
		case position.peek(0).is("last", "ultimo"):
			week, next = lastWeekOfMonth, position.advance(1)
		case !ok || week > maxWeekOfMonth || next.peek(-1).kind == tokenNumber:
			return weeks, position
		}
		weeks, position = append(weeks, week), next.skip(",").skip("and", "&", "y")
	}
	return weeks, position
}

func scanWeekdayList(position cursor) ([]time.Weekday, cursor) {
	var weekdays []time.Weekday
	for start, isRange := position, false; len(weekdays) < daysPerWeek; {
		weekday, next, ok := scanWeekday(start)
		if plural, isPlural := weekdaysByPluralName[start.peek(0).text]; isPlural {
			weekday, next, ok = plural, start.advance(1), true
		}
		if initial, isInitial := weekdaysByInitial[start.peek(0).text]; isInitial && (start.peek(1).is("/") || start.peek(-1).is("/")) {
			weekday, next, ok = initial, start.advance(1), true
		}
		if !ok {
			break
		}
		if isRange {
			weekdays = append(weekdays, listWeekdays(weekdays[len(weekdays)-1], weekday)[1:]...)
		} else {
			weekdays = append(weekdays, weekday)
		}
		position = next
		isRange = next.peek(0).is("-", "to", "through", "thru", "a")
		if start = next.skip(",").skip("-", "to", "through", "thru", "a", "and", "&", "/", "+", "y"); start.index == next.index {
			break
		}
	}
	return weekdays, position
}

func listWeekdays(first, last time.Weekday) []time.Weekday {
	weekdays := []time.Weekday{first}
	for weekday := first; weekday != last; {
		weekday = (weekday + 1) % daysPerWeek
		weekdays = append(weekdays, weekday)
	}
	return weekdays
}
