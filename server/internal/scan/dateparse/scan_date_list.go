package dateparse

// maxListedDateCount bounds the lookahead of one list of dates.
const maxListedDateCount = 31

// listedDate is one date of a list or a span.
type listedDate struct {
	date       rawDate
	start, end cursor
	// endsSpan is true when a word such as "through" joins the date to the previous one.
	endsSpan bool
}

// scanDates matches a date with the dates that continue it: "March 5-7", "March 5 to April 2",
// "March 5, 12 and 19", "5-7 March". It returns one mention for each date or span.
func scanDates(position cursor, hasMonthContext bool) ([]rawMention, cursor) {
	dates := scanDaysBeforeMonth(position)
	if len(dates) == 0 {
		date, next, ok := scanDate(position, hasMonthContext)
		if !ok {
			return nil, position
		}
		dates = []listedDate{{date: date, start: position, end: next}}
	}
	for len(dates) < maxListedDateCount {
		date, ok := scanContinuation(dates[len(dates)-1])
		if !ok {
			break
		}
		dates = append(dates, date)
	}
	propagateYear(dates)
	return groupSpans(dates), dates[len(dates)-1].end
}

// scanConnector matches the words between two dates and reports whether they form a span.
func scanConnector(position cursor) (next cursor, isSpan, ok bool) {
	if position.peek(0).is("-", "to", "through", "thru", "until", "till", "al", "hasta") {
		return position.advance(1).skip("-").skip("the", "el"), true, true
	}
	next = position.skip(",").skip("and", "or", "&", "+", "y")
	return next, false, next.index > position.index
}

// scanDaysBeforeMonth matches "5-7 March" and "5, 12 y 19 de marzo".
func scanDaysBeforeMonth(position cursor) []listedDate {
	if isLabelNumber(position) {
		return nil
	}
	var dates []listedDate
	for endsSpan := false; len(dates) < maxListedDateCount; {
		if date, next, ok := scanDayMonth(position); ok && len(dates) > 0 && date.day > dates[len(dates)-1].date.day {
			for index := range dates {
				dates[index].date.month = date.month
			}
			return append(dates, listedDate{date: date, start: position, end: next, endsSpan: endsSpan})
		}
		day, afterDay, isDay := scanDay(position)
		next, isSpan, hasConnector := scanConnector(afterDay)
		if !isDay || !hasConnector || len(dates) > 0 && day <= dates[len(dates)-1].date.day {
			return nil
		}
		dates = append(dates, listedDate{date: rawDate{day: day}, start: position, end: afterDay, endsSpan: endsSpan})
		position, endsSpan = next, isSpan
	}
	return nil
}

func scanContinuation(previous listedDate) (listedDate, bool) {
	start, isSpan, ok := scanConnector(previous.end)
	if !ok || isSpan && previous.endsSpan {
		return listedDate{}, false
	}
	if date, next, ok := scanDate(start, false); ok && date.month != 0 {
		return listedDate{date: date, start: start, end: next, endsSpan: isSpan}, true
	}
	date, next, ok := scanDayInSameMonth(start, previous.date)
	return listedDate{date: date, start: start, end: next, endsSpan: isSpan}, ok
}

// scanDayInSameMonth matches the "7" of "March 5-7" but not that of "March 5, 7pm" or "March 5, 7 Oak Street".
func scanDayInSameMonth(position cursor, previous rawDate) (rawDate, cursor, bool) {
	_, afterWeekday, hasWeekday := scanWeekday(position)
	dayPosition := afterWeekday.skip(",")
	day, next, ok := scanDay(dayPosition)
	_, _, isTime := scanTime(dayPosition)
	if !ok || isTime || day <= previous.day || dayPosition.peek(0).kind != tokenNumber || unitWords[next.peek(0).text] {
		return rawDate{}, position, false
	}
	isTightSpan := position.peek(-1).is("-") && position.peek(0).isJoined
	followsConjunction := position.peek(-1).is("and", "&", "y")
	if !hasWeekday && !isTightSpan && !followsConjunction && next.peek(0).kind == tokenWord && !endsPhrase(next) && !isSpanOfFewDays(position, day-previous.day) {
		return rawDate{}, position, false
	}
	date := previous
	date.day, date.hasWeekday = day, false
	if year, afterYear := scanYear(next, token{}); year != 0 {
		date.year, next = year, afterYear
	}
	return date, next, true
}

// isSpanOfFewDays distinguishes "March 22 - 26 Spring Break" from "March 2 - 30 Oak Lane".
func isSpanOfFewDays(position cursor, dayCount int) bool {
	const maxDayCount = 14
	return position.peek(-1).is("-") && dayCount <= maxDayCount
}

// propagateYear gives the year of "December 20 - January 3, 2027" to the dates that omit it.
func propagateYear(dates []listedDate) {
	for index := len(dates) - 2; index >= 0; index-- {
		current, next := &dates[index].date, dates[index+1].date
		if current.year != 0 || next.year == 0 || current.isNumeric {
			continue
		}
		current.year = next.year
		if current.month > next.month {
			current.year--
		}
	}
}

func groupSpans(dates []listedDate) []rawMention {
	var mentions []rawMention
	for _, listed := range dates {
		if !listed.endsSpan {
			mentions = append(mentions, rawMention{kind: KindDate, date: listed.date}.withOffsets(listed.start, listed.end))
			continue
		}
		span := &mentions[len(mentions)-1]
		span.endDate, span.end = &listed.date, listed.end.peek(-1).end
	}
	return mentions
}
