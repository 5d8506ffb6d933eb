// Package freetext reads events from emails, messages, lists, letters and flyers.
//
// The text is cut into segments (lines, sentences and clauses). A segment with a date is an
// anchor, and takes a missing time, title or location from its neighbors.
package freetext

import (
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/schedule"
)

const (
	maxTextBytes = 256 << 10
	maxLineCount = 10_000
	// maxMentionCount also bounds the dates generated before exceptions and duplicates are removed.
	maxMentionCount = 5 * schedule.MaxItemCount
	// maxDailySpanDays is the longest span, such as a week of camp, whose time applies to each day.
	maxDailySpanDays = 14
)

var (
	// ErrTextTooLong reports free text longer than maxTextBytes.
	ErrTextTooLong = &schedule.LimitError{Name: "text size", Maximum: maxTextBytes >> 10, Unit: "KB"}
	// ErrTooManyLines reports free text with more than maxLineCount lines and sentences.
	ErrTooManyLines = &schedule.LimitError{Name: "line count", Maximum: maxLineCount, Unit: "lines"}
	// ErrTooManyMentions reports free text with more than maxMentionCount dates and times.
	ErrTooManyMentions = &schedule.LimitError{Name: "date and time count", Maximum: maxMentionCount, Unit: "dates and times"}
)

// Read returns the events in text. An empty line separates blocks, and a tab separates cells.
func Read(text string, options schedule.Options) ([]schedule.Item, error) {
	if len(text) > maxTextBytes {
		return nil, ErrTextTooLong
	}
	lines := splitLines(text)
	today := options.ReferenceDate()
	envelope := removeEnvelope(lines, dateparse.NewParser(text, options), today)
	if !envelope.sentDate.IsZero() {
		today = envelope.sentDate
	}
	parser := dateparse.NewParser(strings.Join(lines, "\n"), options).WithToday(today)

	segments, err := splitSegments(lines, parser)
	if err != nil {
		return nil, err
	}
	if err := expandRepeatRules(segments, today); err != nil {
		return nil, err
	}
	restoreClosures(segments)
	subject := parseDescription(envelope.subject, parser.FindMentions(envelope.subject)).title
	items, err := buildItems(collectEntries(applyContext(segments), subject), options)
	if err != nil {
		return nil, err
	}
	if len(items) == 1 && schedule.MentionsAppointment(text) {
		items[0].IsAppointment = true
	}
	return schedule.Finalize(items, options)
}

func buildItems(entries []entry, options schedule.Options) ([]schedule.Item, error) {
	var items []schedule.Item
	candidateCount := 0
	for _, current := range entries {
		if candidateCount += len(current.dates) * max(1, len(current.times)); candidateCount > maxMentionCount {
			return nil, schedule.ErrTooManyItems
		}
		for _, date := range current.dates {
			for _, item := range buildItemsOnDate(date, current.times, options) {
				item.Title, item.Location, item.SourceText = current.title, current.location, current.sourceText
				item.IsRepeatUnbounded = current.isRepeatUnbounded
				if !slices.ContainsFunc(items, func(other schedule.Item) bool { return isSameEvent(item, other) }) {
					items = append(items, item)
				}
			}
			if len(items) > schedule.MaxItemCount {
				return nil, schedule.ErrTooManyItems
			}
		}
	}
	return items, nil
}

func buildItemsOnDate(date mention, times []mention, options schedule.Options) []schedule.Item {
	if len(times) == 0 {
		return []schedule.Item{dateparse.BuildItem(date, nil, options)}
	}
	var items []schedule.Item
	for _, timeOfDay := range times {
		for _, day := range splitDailySpan(date, timeOfDay) {
			items = append(items, dateparse.BuildItem(day, &timeOfDay, options))
		}
	}
	return items
}

// splitDailySpan returns each day of "July 12-16, 9am-noon". A span whose end time precedes its
// start time, such as a campout, stays whole.
func splitDailySpan(span, timeOfDay mention) []mention {
	isOvernight := timeOfDay.HasEndTime && timeOfDay.EndTime.SinceMidnight() <= timeOfDay.Time.SinceMidnight()
	if span.EndDate.IsZero() || isOvernight || span.EndDate.DaysSince(span.Date) >= maxDailySpanDays {
		return []mention{span}
	}
	var days []mention
	for date := span.Date; !date.After(span.EndDate); date = date.AddDays(1) {
		days = append(days, mention{Kind: dateparse.KindDate, Date: date, IsDateOrderGuessed: span.IsDateOrderGuessed})
	}
	return days
}

// isSameEvent detects an event that the text repeats, as in a quoted reply.
func isSameEvent(a, b schedule.Item) bool {
	return a.Start.Equal(b.Start) && strings.EqualFold(a.Title, b.Title) && a.Location == b.Location
}
