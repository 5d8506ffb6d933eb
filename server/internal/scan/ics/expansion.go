package ics

import (
	"slices"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

const (
	maxOccurrenceCount = 200_000
	// gapPerOccurrence is the gap between two dates of a rule that counts as one more occurrence,
	// because rrule-go visits each day of it.
	gapPerOccurrence = 30 * day
)

// ErrTooManyOccurrences reports repeat rules that generate more than maxOccurrenceCount dates,
// past and excluded ones included.
var ErrTooManyOccurrences = &schedule.LimitError{Name: "repeat rule expansion", Maximum: maxOccurrenceCount, Unit: "occurrences"}

// startSet holds starts by instant, and by date where the file gives only a date.
type startSet struct {
	unixSeconds map[int64]bool
	dates       map[localtime.Date]bool
}

func newStartSet(starts []dateTime) startSet {
	set := startSet{unixSeconds: map[int64]bool{}, dates: map[localtime.Date]bool{}}
	for _, start := range starts {
		set.add(start)
	}
	return set
}

func (s startSet) add(start dateTime) {
	if start.isDate {
		s.dates[start.getDate()] = true
	} else {
		s.unixSeconds[start.resolve().Unix()] = true
	}
}

func (s startSet) contains(start dateTime) bool {
	return s.dates[start.getDate()] || s.unixSeconds[start.resolve().Unix()]
}

// expansion accumulates the occurrences of one calendar.
type expansion struct {
	options             schedule.Options
	replacedStartsByUID map[string]startSet
	occurrenceCount     int
	upcomingItems       []schedule.Item
	// pastItems stops growing once it is past the item limit.
	pastItems []schedule.Item
}

func newExpansion(events []event, options schedule.Options) *expansion {
	result := &expansion{options: options, replacedStartsByUID: map[string]startSet{}}
	for _, current := range events {
		for _, start := range current.replacedStarts {
			if _, ok := result.replacedStartsByUID[current.uid]; !ok {
				result.replacedStartsByUID[current.uid] = newStartSet(nil)
			}
			result.replacedStartsByUID[current.uid].add(start)
		}
	}
	return result
}

// listItems leaves out the history of a calendar that has upcoming items.
func (e *expansion) listItems() []schedule.Item {
	if len(e.upcomingItems) == 0 {
		return e.pastItems
	}
	if len(e.pastItems)+len(e.upcomingItems) > schedule.MaxItemCount {
		return e.upcomingItems
	}
	yearAgo := e.options.ReferenceTime.AddDate(-1, 0, 0)
	recentItems := slices.DeleteFunc(e.pastItems, func(item schedule.Item) bool { return item.Start.Before(yearAgo) })
	return slices.Concat(recentItems, e.upcomingItems)
}

func (e *expansion) addEvent(current event) error {
	if current.isCanceled {
		return nil
	}
	isOverride := len(current.replacedStarts) > 0
	skippedStarts := newStartSet(current.excludedStarts)
	addStart := func(start dateTime) error {
		if skippedStarts.contains(start) || !isOverride && e.replacedStartsByUID[current.uid].contains(start) {
			return nil
		}
		skippedStarts.add(start)
		return e.addItem(e.buildItem(current, start))
	}
	for _, start := range append([]dateTime{current.start}, current.extraStarts...) {
		if err := addStart(start); err != nil {
			return err
		}
	}
	if current.rule == "" {
		return nil
	}
	return e.expandRule(current, addStart)
}

// expandRule calls addStart with each start that the event's RRULE generates.
func (e *expansion) expandRule(current event, addStart func(dateTime) error) error {
	parsed, err := parseRule(current.rule, current.start)
	if err != nil {
		return err
	}
	if parsed.count <= 0 && parsed.end.IsZero() {
		parsed.end = localtime.Resolve(e.options.ReferenceDate().AddDays(schedule.OpenEndedRepeatDays), localtime.TimeOfDay{}, e.options.TimeZone)
	}
	previousWallClock := current.start.wallClock
	for index := 0; parsed.count <= 0 || index < parsed.count; index++ {
		wallClock, ok := parsed.next()
		if !ok && index == 0 {
			return newRuleError(current.rule, "no date matches")
		}
		e.occurrenceCount += 1 + int(wallClock.Sub(previousWallClock).Abs()/gapPerOccurrence)
		if e.occurrenceCount > maxOccurrenceCount {
			return ErrTooManyOccurrences
		}
		previousWallClock = wallClock
		start := dateTime{wallClock: wallClock, zone: current.start.zone, isDate: current.start.isDate}
		if !ok || !parsed.end.IsZero() && !start.resolve().Before(parsed.end) {
			return nil
		}
		if err := addStart(start); err != nil {
			return err
		}
	}
	return nil
}

func (e *expansion) addItem(item schedule.Item) error {
	if !item.HasPassed(e.options) {
		e.upcomingItems = append(e.upcomingItems, item)
	} else if len(e.pastItems) <= schedule.MaxItemCount {
		e.pastItems = append(e.pastItems, item)
	}
	if len(e.upcomingItems) > schedule.MaxItemCount {
		return schedule.ErrTooManyItems
	}
	return nil
}

func (e *expansion) buildItem(current event, start dateTime) schedule.Item {
	zone := e.options.TimeZone
	item := schedule.Item{Title: current.title, Location: current.location, SourceText: current.sourceText, Type: current.eventType, IsAllDay: start.isDate}
	if !start.isDate {
		item.Start = start.resolve().In(zone)
		if current.duration > 0 {
			item.End = item.Start.Add(current.duration)
		}
		return item
	}
	item.Start = localtime.Resolve(start.getDate(), localtime.TimeOfDay{}, zone)
	// DTEND is exclusive, and Item.End is the last day.
	if dayCount := int(current.duration / day); dayCount > 1 {
		item.End = localtime.Resolve(start.getDate().AddDays(dayCount-1), localtime.TimeOfDay{}, zone)
	}
	return item
}
