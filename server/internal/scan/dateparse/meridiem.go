package dateparse

import (
	"cmp"

	"cubby/server/internal/localtime"
)

const (
	hoursPerHalfDay = 12
	// firstMorningHour is the earliest hour that is read as am when the text gives no meridiem.
	firstMorningHour = 8
	// firstEarlyHour is the earliest hour that is read as am when context suggests the morning.
	firstEarlyHour = 5
)

var meridiemsByContextWord = indexWords(meridiemAM,
	"morning breakfast sunrise desayuno", "tonight night evening afternoon dinner noche tarde cena")

// inferMeridiem returns the half of the day that a word such as "tonight" suggests.
func inferMeridiem(tokens []token) meridiem {
	for _, current := range tokens {
		if suggested, ok := meridiemsByContextWord[current.text]; ok {
			return suggested
		}
	}
	return meridiemUnstated
}

func (p *Parser) setTimes(mention *Mention, raw rawMention, likelyMeridiem meridiem) {
	start, end := raw.clock, raw.endClock
	switch {
	case start.isUnambiguous():
		mention.Time = start.toTimeOfDay(start.meridiem)
	case end != nil && end.hour > hoursPerHalfDay:
		mention.Time = start.toTimeOfDay(meridiemUnstated)
	case end != nil && end.isUnambiguous():
		mention.Time = start.resolveBefore(end.toTimeOfDay(end.meridiem))
	case p.uses24HourClock && (start.hasLeadingZero || start.hour >= firstEarlyHour):
		mention.Time = start.toTimeOfDay(meridiemUnstated)
		// A sheet may mix "17:00" with "6:30".
		mention.IsMeridiemGuessed = !start.hasLeadingZero && start.hour < firstMorningHour
	default:
		mention.Time, mention.IsMeridiemGuessed = start.toTimeOfDay(start.guessMeridiem(likelyMeridiem)), true
	}
	if end != nil {
		mention.EndTime, mention.HasEndTime = end.resolveAfter(mention.Time), true
	}
}

func (c rawClock) isUnambiguous() bool {
	return c.meridiem != meridiemUnstated || c.hour == 0 || c.hour > hoursPerHalfDay
}

func (c rawClock) guessMeridiem(likelyMeridiem meridiem) meridiem {
	switch {
	case c.hour == hoursPerHalfDay || c.hour < firstEarlyHour:
		return meridiemPM
	case likelyMeridiem != meridiemUnstated:
		return likelyMeridiem
	case c.hour >= firstMorningHour || c.hasLeadingZero:
		return meridiemAM
	default:
		return meridiemPM
	}
}

func (c rawClock) toTimeOfDay(half meridiem) localtime.TimeOfDay {
	hour := c.hour
	switch {
	case half == meridiemAM && hour == hoursPerHalfDay:
		hour = 0
	case half == meridiemPM && hour < hoursPerHalfDay:
		hour += hoursPerHalfDay
	}
	return localtime.TimeOfDay{Hour: hour, Minute: c.minute}
}

// resolveBefore returns the reading of c that is closest before end, as for the 11 of "11-1pm".
func (c rawClock) resolveBefore(end localtime.TimeOfDay) localtime.TimeOfDay {
	morning, afternoon := c.toTimeOfDay(meridiemAM), c.toTimeOfDay(meridiemPM)
	endsAfterMorning := morning.SinceMidnight() < end.SinceMidnight()
	endsAfterAfternoon := afternoon.SinceMidnight() < end.SinceMidnight()
	if endsAfterMorning && !endsAfterAfternoon {
		return morning
	}
	return afternoon
}

// resolveAfter returns the reading of c that is closest after start, as for the 1 of "11am-1".
func (c rawClock) resolveAfter(start localtime.TimeOfDay) localtime.TimeOfDay {
	if c.isUnambiguous() {
		return c.toTimeOfDay(c.meridiem)
	}
	morning, afternoon := c.toTimeOfDay(meridiemAM), c.toTimeOfDay(meridiemPM)
	if morning.SinceMidnight() < start.SinceMidnight() && afternoon.SinceMidnight() >= start.SinceMidnight() {
		return afternoon
	}
	return morning
}

// JoinTimes returns the range from start to end, two KindTime mentions that were found apart.
// A guessed meridiem is corrected from the other mention, as if they were written as one range.
func JoinTimes(start, end Mention) Mention {
	if start.IsMeridiemGuessed && !end.IsMeridiemGuessed {
		start.Time, start.IsMeridiemGuessed = removeMeridiem(start.Time).resolveBefore(end.Time), false
	}
	start.EndTime, start.HasEndTime = end.Time, true
	if end.IsMeridiemGuessed {
		start.EndTime = removeMeridiem(end.Time).resolveAfter(start.Time)
	}
	return start
}

func removeMeridiem(timeOfDay localtime.TimeOfDay) rawClock {
	return rawClock{hour: cmp.Or(timeOfDay.Hour%hoursPerHalfDay, hoursPerHalfDay), minute: timeOfDay.Minute}
}
