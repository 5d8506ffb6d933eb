package dateparse

import (
	"time"

	"cubby/server/internal/localtime"
)

type meridiem int

const (
	meridiemUnstated meridiem = iota
	meridiemAM
	meridiemPM
)

// rawClock is a time as written.
type rawClock struct {
	hour, minute   int
	meridiem       meridiem
	hasLeadingZero bool
	// isMarked is true when a colon, a meridiem or a word shows that the number is a time.
	isMarked bool
}

// scanTime matches a time or a range: "6pm", "18:30", "6-7:30pm", "at 6".
func scanTime(position cursor) (rawMention, cursor, bool) {
	clock, next, ok := scanClock(position)
	if !ok || !clock.isMarked && isLabelNumber(position) {
		return rawMention{}, position, false
	}
	mention := rawMention{kind: KindTime, clock: clock}
	if zone, afterZone, ok := scanUTCOffset(position, next); ok {
		mention.zone = zone
		return mention, afterZone, true
	}
	isMarked := clock.isMarked
	if endClock, afterEnd, ok := scanRangeEnd(next); ok {
		mention.endClock, next = &endClock, afterEnd
		isMarked = isMarked || endClock.isMarked && (clock.hour <= 12 || endClock.meridiem == meridiemUnstated)
	}
	if !isMarked {
		return mention, next, followsTimePreposition(position, mention) && endsPhrase(next)
	}
	mention.zone, next = scanZoneAbbreviation(next)
	return mention, next, true
}

func followsTimePreposition(position cursor, mention rawMention) bool {
	previous := position.peek(-1)
	if previous.is(":") {
		previous = position.peek(-2)
	}
	isHour := position.peek(0).isNumberUpTo(12) || mention.clock.minute != 0
	return isHour && (previous.is("at", "@", "las", "time", "around", "ko", "kickoff") || previous.is("from") && mention.endClock != nil)
}

func scanRangeEnd(position cursor) (rawClock, cursor, bool) {
	if !position.peek(0).is("-", "to", "until", "till", "til", "a", "hasta") {
		return rawClock{}, position, false
	}
	start := position.advance(1).skip("-", "las")
	clock, next, ok := scanClock(start)
	_, _, isDate := scanDateWithMonth(start)
	isTight := start.peek(0).isJoined && !next.peek(0).isJoined
	return clock, next, ok && !isDate && (clock.isMarked || isTight || endsPhrase(next))
}

// startsClock reports whether a marked time begins at position.
func startsClock(position cursor) bool {
	clock, _, ok := scanClock(position)
	return ok && clock.isMarked
}

func scanClock(position cursor) (rawClock, cursor, bool) {
	switch word := position.peek(0); {
	case word.is("noon", "midday", "mediodia"):
		return rawClock{hour: 12, meridiem: meridiemPM, isMarked: true}, position.advance(1), true
	case word.is("midnight", "medianoche"):
		return rawClock{hour: 12, meridiem: meridiemAM, isMarked: true}, position.advance(1), true
	}
	clock, next, ok := scanHourAndMinute(position)
	if !ok {
		return rawClock{}, position, false
	}
	if afterWord, ok := next.skip("o").skip("'").matchSequence("clock"); ok {
		clock.isMarked, next = true, afterWord
	}
	if clock.meridiem, next = scanMeridiem(next); clock.meridiem != meridiemUnstated {
		clock.isMarked = true
	}
	const maxDigitCount = 2
	needsMark := position.peek(0).kind == tokenWord || len(position.peek(0).text) > maxDigitCount
	return clock, next, clock.hour <= 23 && clock.minute <= 59 && (clock.isMarked || !needsMark)
}

// scanHourAndMinute matches "6", "6:30", "6:30:00", "6.30", "18h30", "630", "six" and "half past six".
func scanHourAndMinute(position cursor) (rawClock, cursor, bool) {
	hour := position.peek(0)
	if hour.kind == tokenWord {
		return scanSpelledHour(position)
	}
	if hour.kind != tokenNumber || len(hour.text) > 4 {
		return rawClock{}, position, false
	}
	if len(hour.text) > 2 {
		return rawClock{hour: hour.value / 100, minute: hour.value % 100}, position.advance(1), !hour.isFullYear()
	}
	clock := rawClock{hour: hour.value, hasLeadingZero: hour.text[0] == '0'}
	separator, minute := position.peek(1), position.peek(2)
	if !separator.is(":", ".", "h") || !minute.isTwoDigits() || !minute.isJoined {
		return clock, position.advance(1), true
	}
	clock.minute, clock.isMarked = minute.value, !separator.is(".")
	next := position.advance(3)
	if next.peek(0).is(":") && next.peek(1).isTwoDigits() && next.peek(1).isJoined {
		next = next.advance(2)
		if next.peek(0).is(".") && next.peek(1).kind == tokenNumber && next.peek(1).isJoined {
			next = next.advance(2)
		}
	}
	return clock, next, true
}

func scanSpelledHour(position cursor) (rawClock, cursor, bool) {
	var clock rawClock
	if position.peek(0).is("half") && position.peek(1).is("past", "after") {
		clock.minute, clock.isMarked, position = 30, true, position.advance(2)
	}
	hour, ok := hoursByName[position.peek(0).text]
	clock.hour, position = hour, position.advance(1)
	if next, hasMinute := position.skip("-").matchSequence("thirty"); hasMinute {
		clock.minute, position = 30, next
	}
	return clock, position, ok
}

var meridiemPhrases = []struct {
	texts    []string
	meridiem meridiem
}{
	{[]string{"am"}, meridiemAM},
	{[]string{"pm"}, meridiemPM},
	{[]string{"a", ".", "m"}, meridiemAM},
	{[]string{"p", ".", "m"}, meridiemPM},
	{[]string{"a", "m"}, meridiemAM},
	{[]string{"p", "m"}, meridiemPM},
	{[]string{"noon"}, meridiemPM},
	{[]string{"in", "the", "morning"}, meridiemAM},
	{[]string{"in", "the", "afternoon"}, meridiemPM},
	{[]string{"in", "the", "evening"}, meridiemPM},
	{[]string{"de", "la", "manana"}, meridiemAM},
	{[]string{"de", "la", "tarde"}, meridiemPM},
	{[]string{"de", "la", "noche"}, meridiemPM},
}

func scanMeridiem(position cursor) (meridiem, cursor) {
	for _, phrase := range meridiemPhrases {
		if next, ok := position.matchSequence(phrase.texts...); ok {
			if next.peek(-2).is(".") {
				next = next.skip(".")
			}
			return phrase.meridiem, next
		}
	}
	// "5a" is more often a field or a class than a time, so "a" needs minutes or a range.
	letter := position.peek(0)
	hasTimeContext := position.peek(-2).is(":", "-") || position.peek(1).is("-") && position.peek(2).kind == tokenNumber
	switch {
	case letter.is("p") && (letter.isJoined || hasTimeContext):
		return meridiemPM, position.advance(1)
	case letter.is("a") && letter.isJoined && hasTimeContext:
		return meridiemAM, position.advance(1)
	default:
		return meridiemUnstated, position
	}
}

// scanUTCOffset matches the "-05:00" at position in an ISO 8601 time that begins at clockStart.
func scanUTCOffset(clockStart, position cursor) (*time.Location, cursor, bool) {
	const tokenCountWithSeconds = 5
	hasSeconds := clockStart.peek(3).is(":") && position.index-clockStart.index >= tokenCountWithSeconds
	isISO := clockStart.peek(-1).is("t") || hasSeconds && clockStart.peek(-2).is("-")
	sign, digits := position.peek(0), position.peek(1)
	if !isISO || !sign.is("+", "-") || digits.kind != tokenNumber || !digits.isJoined {
		return nil, position, false
	}
	hours, minutes, next := digits.value, 0, position.advance(2)
	if len(digits.text) == 4 {
		hours, minutes = digits.value/100, digits.value%100
	} else if next.peek(0).is(":") && next.peek(1).isTwoDigits() {
		minutes, next = next.peek(1).value, next.advance(2)
	}
	seconds := hours*3600 + minutes*60
	if sign.is("-") {
		seconds = -seconds
	}
	const maxOffsetHours = 14
	return time.FixedZone("", seconds), next, hours <= maxOffsetHours
}

func scanZoneAbbreviation(position cursor) (*time.Location, cursor) {
	name, ok := zoneNamesByAbbreviation[position.peek(0).text]
	if !ok {
		return nil, position
	}
	zone, err := localtime.LoadZone(name)
	if err != nil {
		return nil, position
	}
	return zone, position.advance(1)
}
