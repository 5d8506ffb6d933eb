// Package dateparse finds dates, times and repeat rules in English and Spanish text.
//
// Parsing has two steps. A scanner reads what the text states. A Parser then fills in what the
// text omits (year, day and month order, am or pm) from evidence in the whole document.
package dateparse

import (
	"time"

	"cubby/server/internal/localtime"
)

// Kind selects which fields of a Mention are set.
type Kind int

const (
	// KindDate is a date or a span of dates.
	KindDate Kind = iota + 1
	// KindTime is a time or a range of times.
	KindTime
	// KindRepeat is a repeat rule, such as "Tuesdays and Thursdays".
	KindRepeat
	// KindMonth is a month with no day, such as the heading "March 2027".
	KindMonth
)

// Role is what the words before a mention say about it.
type Role int

const (
	// RoleEvent is the default.
	RoleEvent Role = iota
	// RoleNonEvent follows words such as "RSVP by" or "printed on".
	RoleNonEvent
	// RoleException follows words such as "except" or "no practice".
	RoleException
	// RoleFrom follows words such as "starting".
	RoleFrom
	// RoleUntil follows words such as "through".
	RoleUntil
	// RoleArrival follows words such as "arrive at" or "doors open".
	RoleArrival
)

// Mention is one date, time, repeat rule or month in a text.
type Mention struct {
	Kind Kind
	Role Role
	// Start and End are byte offsets into the text. End is exclusive.
	Start, End int

	// Date is set for KindDate. For KindMonth it is the first day of the month.
	Date localtime.Date
	// EndDate is the last day of a span, and zero for a single date.
	EndDate localtime.Date
	// IsRelative marks a date derived from the reference date, such as "tomorrow" or "Friday".
	IsRelative         bool
	HasYear            bool
	IsDateOrderGuessed bool

	// Time is set for KindTime.
	Time              localtime.TimeOfDay
	EndTime           localtime.TimeOfDay
	HasEndTime        bool
	IsMeridiemGuessed bool
	// Zone is nil unless the text names a zone or an offset.
	Zone *time.Location

	// Repeat is set for KindRepeat.
	Repeat Repeat
}

// FilterMentions returns the mentions of the given kind, in order.
func FilterMentions(mentions []Mention, kind Kind) []Mention {
	var filtered []Mention
	for _, mention := range mentions {
		if mention.Kind == kind {
			filtered = append(filtered, mention)
		}
	}
	return filtered
}
