package dateparse

import (
	"cmp"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

// BuildItem returns an item with its times and guess flags set from a KindDate mention and a
// KindTime mention. The item is all-day when timeOfDay is nil. An end time that is earlier than
// the start falls on the next day.
func BuildItem(date Mention, timeOfDay *Mention, options schedule.Options) schedule.Item {
	item := schedule.Item{IsAllDay: timeOfDay == nil, IsDateOrderGuessed: date.IsDateOrderGuessed}
	if timeOfDay == nil {
		item.Start = localtime.Resolve(date.Date, localtime.TimeOfDay{}, options.TimeZone)
		if date.EndDate.After(date.Date) {
			item.End = localtime.Resolve(date.EndDate, localtime.TimeOfDay{}, options.TimeZone)
		}
		return item
	}

	zone := cmp.Or(timeOfDay.Zone, options.TimeZone)
	item.Start = localtime.Resolve(date.Date, timeOfDay.Time, zone).In(options.TimeZone)
	item.IsMeridiemGuessed = timeOfDay.IsMeridiemGuessed
	if !timeOfDay.HasEndTime {
		return item
	}
	endDate := cmp.Or(date.EndDate, date.Date)
	if endDate == date.Date && timeOfDay.EndTime.SinceMidnight() < timeOfDay.Time.SinceMidnight() {
		endDate = endDate.AddDays(1)
	}
	if end := localtime.Resolve(endDate, timeOfDay.EndTime, zone); end.After(item.Start) {
		item.End = end.In(options.TimeZone)
	}
	return item
}
