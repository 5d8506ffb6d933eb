package dateparse

import "time"

// rawDate is a date as written. year and month are 0 when the text omits them.
type rawDate struct {
	year, month, day int
	// isNumeric marks a date such as 3/6, whose month and day may be swapped.
	isNumeric bool
	isDotted  bool

	weekday    time.Weekday
	hasWeekday bool

	// isRelative marks a date given by dayOffset or weekday only.
	isRelative bool
	dayOffset  int
	isNextWeek bool
}

// scanDate matches one date that has a day number, with an optional weekday on either side.
func scanDate(position cursor, hasMonthContext bool) (rawDate, cursor, bool) {
	weekday, afterWeekday, hasWeekday := scanWeekday(position)
	if hasWeekday {
		position = afterWeekday.skip(",", "-", "|", "•", "·").skip("the", "el")
	}
	date, next, ok := scanDateWithMonth(position)
	if !ok {
		date, next, ok = scanDayWithoutMonth(position, hasWeekday, hasMonthContext)
	}
	if !ok {
		return rawDate{}, position, false
	}
	if !hasWeekday {
		weekday, next, hasWeekday = scanTrailingWeekday(next)
	}
	date.weekday, date.hasWeekday = weekday, hasWeekday
	return date, next, true
}

func scanDateWithMonth(position cursor) (rawDate, cursor, bool) {
	for _, scan := range []func(cursor) (rawDate, cursor, bool){scanYearFirstDate, scanNumericDate, scanMonthDay, scanDayMonth} {
		if date, next, ok := scan(position); ok {
			return date, next, true
		}
	}
	return rawDate{}, position, false
}

func scanWeekday(position cursor) (time.Weekday, cursor, bool) {
	weekday, ok := weekdaysByName[position.peek(0).text]
	if !ok {
		return 0, position, false
	}
	return weekday, skipAbbreviationPeriod(position.advance(1)), true
}

// skipAbbreviationPeriod advances past the period in "Sat." but not past the one in "Saturday.".
func skipAbbreviationPeriod(position cursor) cursor {
	const maxAbbreviationLength = 5
	if previous := position.peek(-1); len(previous.text) <= maxAbbreviationLength && !previous.is("march", "april", "june", "july") {
		return position.skip(".")
	}
	return position
}

// scanTrailingWeekday matches the weekday in "3/6 (Sat)" unless it begins another date.
func scanTrailingWeekday(position cursor) (time.Weekday, cursor, bool) {
	weekday, next, ok := scanWeekday(position.skip("(", ","))
	if !ok {
		return 0, position, false
	}
	if _, _, beginsDate := scanDateWithMonth(next.skip(",")); beginsDate {
		return 0, position, false
	}
	if position.peek(0).is("(") {
		next = next.skip(")")
	}
	return weekday, next, true
}

// scanYearFirstDate matches 2027-03-06, 2027/3/6 and 2027-Mar-06.
func scanYearFirstDate(position cursor) (rawDate, cursor, bool) {
	year, separator, month, day := position.peek(0), position.peek(1), position.peek(2), position.peek(4)
	monthNumber := int(monthsByName[month.text])
	if month.isNumberUpTo(12) {
		monthNumber = month.value
	}
	ok := year.isFullYear() && separator.is("-", "/", ".") && position.peek(3).is(separator.text) &&
		monthNumber != 0 && day.isNumberUpTo(31)
	return rawDate{year: year.value, month: monthNumber, day: day.value}, position.advance(5), ok
}

// scanNumericDate matches 3/6, 3/6/27, 3-6-2027 and 6.3.2027. Only "/" may omit the year.
func scanNumericDate(position cursor) (rawDate, cursor, bool) {
	first, separator, second := position.peek(0), position.peek(1), position.peek(2)
	if !first.isNumberUpTo(31) || !separator.is("/", "-", ".") || !second.isNumberUpTo(31) || min(first.value, second.value) > 12 {
		return rawDate{}, position, false
	}
	date := rawDate{month: first.value, day: second.value, isNumeric: true, isDotted: separator.is(".")}
	next := position.advance(3)
	if year := next.peek(1); next.peek(0).is(separator.text) && (year.isFullYear() || year.isTwoDigits()) {
		date.year = expandYear(year.value)
		return date, next.advance(2), !startsClock(next.advance(1))
	}
	isFraction := unitWords[next.peek(0).text] || next.peek(0).is("day", "/", "th") && !next.peek(1).is("off") ||
		position.peek(-1).is("grade", "grades", "age", "ages", "page") || first.is("24") && second.is("7")
	return date, next, separator.is("/") && !isFraction && !startsClock(position.advance(2))
}

func expandYear(year int) int {
	const century, firstYearOfPreviousCentury = 100, 70
	switch {
	case year >= century:
		return year
	case year >= firstYearOfPreviousCentury:
		return 1900 + year
	default:
		return 2000 + year
	}
}

// scanMonthDay matches "March 6", "Mar. 6th, 2027" and "Mar-06-27".
func scanMonthDay(position cursor) (rawDate, cursor, bool) {
	month, ok := monthsByName[position.peek(0).text]
	if !ok {
		return rawDate{}, position, false
	}
	dayPosition := skipAbbreviationPeriod(position.advance(1)).skip("-", "/", "the")
	day, next, ok := scanDay(dayPosition)
	if !ok || startsClock(dayPosition) {
		return rawDate{}, position, false
	}
	year, next := scanYear(next, dayPosition.peek(-1))
	return rawDate{year: year, month: int(month), day: day}, next, true
}

// scanDayMonth matches "6 March", "6th of March 2027", "6 de marzo" and "06-Mar-27".
func scanDayMonth(position cursor) (rawDate, cursor, bool) {
	day, afterDay, ok := scanDay(position)
	monthPosition := afterDay.skip("day").skip("of", "de", "-", "/", ".")
	month, isMonth := monthsByName[monthPosition.peek(0).text]
	if !ok || !isMonth || isLabelNumber(position) {
		return rawDate{}, position, false
	}
	year, next := scanYear(skipAbbreviationPeriod(monthPosition.advance(1)), monthPosition.peek(-1))
	// In "3 March 6" the first number is a row number.
	_, _, hasDayAfterMonth := scanMonthDay(monthPosition)
	_, _, hasTimeAfterMonth := scanTime(next.skip("-"))
	isRowNumber := hasDayAfterMonth && !hasTimeAfterMonth && year == 0 && !next.peek(0).is("-")
	return rawDate{year: year, month: int(month), day: day}, next, !isRowNumber
}

// scanYear matches an optional year. Two digits count only after an apostrophe, or after a
// repetition of separator, the token between the day and the month.
func scanYear(position cursor, separator token) (int, cursor) {
	if year := position.skip(",", "de", "del", "-", "/"); year.peek(0).isFullYear() {
		return year.peek(0).value, year.advance(1)
	}
	prefix := position.skip(",")
	repeatsSeparator := separator.is("-", "/") && prefix.peek(0).is(separator.text) && prefix.peek(0).isJoined
	if (repeatsSeparator || prefix.peek(0).is("'")) && prefix.peek(1).isTwoDigits() && !startsClock(prefix.advance(1)) {
		return expandYear(prefix.peek(1).value), prefix.advance(2)
	}
	return 0, position
}

// scanDay matches "6", "6th", "sixth" and "twenty-sixth".
func scanDay(position cursor) (int, cursor, bool) {
	current := position.peek(0)
	switch {
	case current.isNumberUpTo(31):
		next := position.advance(1)
		if next.peek(0).is("st", "nd", "rd", "th", "º", "ro") && (next.peek(0).isJoined || next.peek(0).is("th")) {
			next = next.advance(1)
		}
		return current.value, next, true
	case current.is("thirtieth"):
		return 30, position.advance(1), true
	case current.is("twenty", "thirty"):
		unitPosition := position.advance(1).skip("-")
		tens := map[string]int{"twenty": 20, "thirty": 30}[current.text]
		unit, ok := ordinalsByName[unitPosition.peek(0).text]
		return tens + unit, unitPosition.advance(1), ok
	default:
		day, ok := ordinalsByName[current.text]
		return day, position.advance(1), ok
	}
}

// scanDayWithoutMonth matches "Saturday the 23rd" and "on the 23rd". Under a month heading it
// also matches "Sat 23", and "23" at the start of the text.
func scanDayWithoutMonth(position cursor, hasWeekday, hasMonthContext bool) (rawDate, cursor, bool) {
	day, next, ok := scanDay(position)
	if !ok || position.peek(0).kind != tokenNumber || unitWords[next.peek(0).text] {
		return rawDate{}, position, false
	}
	if _, _, isTime := scanTime(position); isTime && (hasWeekday || startsClock(position) || position.peek(1).isJoined) {
		return rawDate{}, position, false
	}
	isOrdinal := next.index > position.index+1
	followsArticle := position.peek(-1).is("the") && position.peek(-2).is("on") && endsPhrase(next)
	isFirstWord := position.index == 0 || position.index == 1 && position.peek(-1).kind == tokenSymbol
	isCountOrCode := next.peek(0).is("of") || next.peek(0).kind == tokenWord && next.peek(0).isJoined
	isInMonth := hasMonthContext && (hasWeekday || isFirstWord && !isCountOrCode)
	return rawDate{day: day}, next, isInMonth || isOrdinal && (hasWeekday || followsArticle)
}

// scanRelativeDate matches "tomorrow", "Friday" and "next Friday".
func scanRelativeDate(position cursor) (rawMention, cursor, bool) {
	mention := rawMention{kind: KindDate, date: rawDate{isRelative: true}}
	if dayOffset, ok := dayOffsetsByName[position.peek(0).text]; ok {
		mention.date.dayOffset = dayOffset
		return mention, position.advance(1), !position.peek(-1).is("la") && !position.peek(1).is("'")
	}
	weekdayPosition := position.skip("this", "next", "este", "proximo").skip("coming")
	if _, _, isAbsolute := scanDate(weekdayPosition, false); isAbsolute {
		return mention, position, false
	}
	weekday, next, ok := scanWeekday(weekdayPosition)
	mention.date.weekday, mention.date.hasWeekday = weekday, true
	mention.date.isNextWeek = position.peek(0).is("next")
	return mention, next, ok && !next.peek(0).is("'")
}

// scanMonth matches "March 2027" anywhere, and "March" when it is the only word.
func scanMonth(position cursor) (rawMention, cursor, bool) {
	month, ok := monthsByName[position.peek(0).text]
	if !ok {
		return rawMention{}, position, false
	}
	year, next := scanYear(skipAbbreviationPeriod(position.advance(1)), token{})
	isOnlyWord := position.peek(-1).kind != tokenWord && position.index <= 2 &&
		next.skip("events", "dates", "calendar", "schedule").peek(0).kind != tokenWord && len(position.tokens)-next.index <= 2
	return rawMention{kind: KindMonth, date: rawDate{year: year, month: int(month), day: 1}}, next, year != 0 || isOnlyWord
}
