// Package schedule defines what every scan reader takes and returns.
package schedule

import (
	"time"

	"cubby/server/internal/localtime"
)

// Options is the context in which a document is read.
type Options struct {
	// ReferenceTime stands for now. It decides missing years, relative days and Item.IsPast.
	ReferenceTime time.Time
	// TimeZone is the zone of times that name none, and of every returned time.
	TimeZone *time.Location
	// IsOCRText lets a stated weekday correct a day number that OCR may have misread.
	IsOCRText bool
}

// ReferenceDate returns the date of ReferenceTime in TimeZone.
func (o Options) ReferenceDate() localtime.Date {
	return localtime.DateOf(o.ReferenceTime.In(o.TimeZone))
}

// Item is one event found in a document.
type Item struct {
	// Title is empty when the document gives none.
	Title string
	// Start is 00:00 on the first day of an all-day item.
	Start time.Time
	// End is zero when the document gives none, and for an all-day item of one day.
	// It is 00:00 on the last day of a longer all-day item.
	End      time.Time
	IsAllDay bool
	// IsPast is true once a timed item has started or an all-day item's last day has ended.
	IsPast   bool
	Location string
	Type     EventType
	// SourceText is the row, line or sentence that the item was read from.
	SourceText string
	// IsAppointment marks a private appointment, such as one at the dentist.
	IsAppointment bool
	// IsAllDayGuessed is true when the item is all-day because its time cell holds a word such as "TBD".
	IsAllDayGuessed bool
	// IsMeridiemGuessed is true when the document gives no am or pm for Start.
	IsMeridiemGuessed bool
	// IsDateOrderGuessed is true when the document does not show whether day or month comes first.
	IsDateOrderGuessed bool
	// IsRepeatUnbounded marks a date of a repeat rule for which the document gives no start or end.
	IsRepeatUnbounded bool
}

// LastDate returns the date on which the item ends.
func (i Item) LastDate() localtime.Date {
	if i.End.IsZero() {
		return localtime.DateOf(i.Start)
	}
	return localtime.DateOf(i.End)
}

// HasPassed reports the value of IsPast at options.ReferenceTime.
func (i Item) HasPassed(options Options) bool {
	if i.IsAllDay {
		return i.LastDate().Before(options.ReferenceDate())
	}
	return i.Start.Before(options.ReferenceTime)
}
