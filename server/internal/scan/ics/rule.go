package ics

import (
	"fmt"
	"strings"
	"time"

	"github.com/teambition/rrule-go"

	"cubby/server/internal/scan/schedule"
)

const (
	maxRuleLength   = 200
	maxRuleInterval = 1000
)

// rule is an RRULE. rrule-go generates its wall-clock readings without bounds, so that the bounds
// and daylight saving follow the same rules as the rest of the file.
type rule struct {
	next rrule.Next
	// count is 0 when the rule has no COUNT.
	count int
	// end is the exclusive bound from UNTIL, or zero.
	end time.Time
}

func parseRule(text string, start dateTime) (rule, error) {
	var result rule
	var parts []string
	for part := range strings.FieldsFuncSeq(strings.ToUpper(text), func(character rune) bool { return character == ';' }) {
		value, isUntil := strings.CutPrefix(part, "UNTIL=")
		if !isUntil {
			parts = append(parts, part)
			continue
		}
		until, err := parseDateTime(value, start.zone)
		if err != nil {
			return rule{}, newRuleError(text, err.Error())
		}
		result.end = getExclusiveEnd(until, start)
	}

	option, err := rrule.StrToROption(strings.Join(parts, ";"))
	if err != nil || len(text) > maxRuleLength || option.Interval > maxRuleInterval || len(option.Byeaster) > 0 {
		return rule{}, newRuleError(text, "invalid rule")
	}
	if option.Freq > rrule.DAILY {
		return rule{}, newRuleError(text, "FREQ must be DAILY, WEEKLY, MONTHLY or YEARLY")
	}
	result.count = option.Count
	option.Dtstart, option.Count, option.Bysecond = start.wallClock, 0, nil
	generator, err := rrule.NewRRule(*option)
	if err != nil {
		return rule{}, newRuleError(text, err.Error())
	}
	result.next = generator.Iterator()
	return result, nil
}

// getExclusiveEnd includes the whole day of a date-valued UNTIL.
func getExclusiveEnd(until, start dateTime) time.Time {
	if until.isDate {
		return dateTime{wallClock: until.wallClock.Add(day), zone: start.zone}.resolve()
	}
	if start.isDate {
		until.zone = start.zone
	}
	return until.resolve().Add(time.Minute)
}

func newRuleError(text, reason string) error {
	return fmt.Errorf("%w: RRULE %.60q: %s", schedule.ErrMalformed, text, reason)
}
