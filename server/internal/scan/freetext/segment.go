package freetext

import (
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/schedule"
)

type mention = dateparse.Mention

// segment is a line, sentence or clause that describes at most one event, on one or more dates.
type segment struct {
	text string
	// blockIndex is shared by segments with no empty line between them.
	blockIndex int
	description

	dates          []mention
	exceptionDates []mention
	// times holds one mention for each start, as in "2pm and 7pm".
	times  []mention
	repeat *dateparse.Repeat

	isProse        bool
	startsWithTime bool
	// isArrival is true when the only time is an arrival time.
	isArrival bool
	// isIgnored marks a segment that holds only dates that are not events, or that a repeat rule consumed.
	isIgnored bool
	// isRepeatUnbounded is true when dates come from a rule with no stated start or end.
	isRepeatUnbounded bool
}

// isAnchor reports whether s says on which days an event takes place.
func (s segment) isAnchor() bool {
	return len(s.dates) > 0 || s.repeat != nil
}

// isPlain reports whether s is only words, which may be the title or location of a nearby anchor.
func (s segment) isPlain() bool {
	return !s.isAnchor() && len(s.times) == 0 && !s.isIgnored
}

// maxLinesBetweenDays is how many lines without a date or time end the scope of a month heading.
const maxLinesBetweenDays = 6

func splitSegments(lines []string, documentParser *dateparse.Parser) ([]segment, error) {
	var segments []segment
	parser, linesSinceDate := documentParser, 0
	blockIndex, mentionCount := 0, 0
	for _, line := range lines {
		if line == "" {
			blockIndex++
			continue
		}
		if linesSinceDate++; linesSinceDate > maxLinesBetweenDays {
			parser = documentParser
		}
		mentions := parser.FindMentions(line)
		if len(mentions) > 0 {
			linesSinceDate = 0
		}
		if mentionCount += len(mentions); mentionCount > maxMentionCount {
			return nil, ErrTooManyMentions
		}
		if months := dateparse.FilterMentions(mentions, dateparse.KindMonth); len(months) == 1 && len(mentions) == 1 && !isProse(line) {
			parser = parser.WithMonth(months[0])
		}
		for _, sentence := range splitSentences(line, mentions) {
			segments = append(segments, parseSentence(sentence, blockIndex, parser)...)
		}
		if len(segments) > maxLineCount {
			return nil, ErrTooManyLines
		}
	}
	return segments, nil
}

// parseSentence returns one segment for each clause. A clause with no title, such as the second of
// "Conferences are May 4 at 5pm and May 5 at 8am", continues the previous one.
func parseSentence(sentence string, blockIndex int, parser *dateparse.Parser) []segment {
	var segments []segment
	for index, clause := range splitClauses(sentence, parser.FindMentions(sentence)) {
		current := parseSegment(clause, blockIndex, parser)
		if index > 0 && current.title == "" {
			current.title = segments[index-1].title
		}
		segments = append(segments, current)
	}
	return segments
}

// removeRedundantRelativeDates drops a date such as "today" or "Friday" unless a time makes it an
// event and no calendar date stands beside it.
func removeRedundantRelativeDates(mentions []mention) []mention {
	hasTime := slices.ContainsFunc(mentions, func(current mention) bool { return current.Kind == dateparse.KindTime })
	hasCalendarDate := slices.ContainsFunc(mentions, func(current mention) bool {
		return current.Kind == dateparse.KindDate && !current.IsRelative && current.Role == dateparse.RoleEvent
	})
	if hasTime && !hasCalendarDate {
		return mentions
	}
	return slices.DeleteFunc(slices.Clone(mentions), func(current mention) bool {
		return current.IsRelative && current.Role != dateparse.RoleFrom
	})
}

func parseSegment(text string, blockIndex int, parser *dateparse.Parser) segment {
	text = strings.TrimSpace(text)
	mentions := parser.FindMentions(text)
	result := segment{text: text, blockIndex: blockIndex, isProse: isProse(text), description: parseDescription(text, mentions)}
	result.startsWithTime = len(mentions) > 0 && mentions[0].Kind == dateparse.KindTime && mentions[0].Start == 0

	mentions = removeRedundantRelativeDates(mentions)
	for index, current := range mentions {
		gap := ""
		if index > 0 {
			gap = text[mentions[index-1].End:current.Start]
		}
		// In "RSVP by May 1 at 5pm", the time belongs to the date that is not an event.
		followsNonEvent := index > 0 && mentions[index-1].Role == dateparse.RoleNonEvent && len(strings.TrimSpace(gap)) <= len(", at")
		if current.Kind == dateparse.KindTime && followsNonEvent {
			continue
		}
		result.addMention(current, gap)
	}
	if result.repeat != nil && len(result.dates) == 0 {
		result.dates = findMonthBounds(text, parser)
	}
	if weekOfPattern.MatchString(text) {
		extendToWeeks(result.exceptionDates)
	}
	if len(result.times) == 0 && result.isArrival {
		result.times = dateparse.FilterMentions(mentions, dateparse.KindTime)[:1]
	}
	if result.repeat == nil && schedule.MentionsNoEvent(maskMentions(text, mentions)) && len(result.exceptionDates) == 0 {
		result.exceptionDates, result.dates, result.times, result.isIgnored = result.dates, nil, nil, true
	}
	if result.isIgnored = result.isIgnored && !result.isAnchor(); result.isIgnored {
		result.times = nil
	}
	return result
}

// addMention records current, which gap separates from the previous mention.
func (s *segment) addMention(current mention, gap string) {
	switch {
	case current.Role == dateparse.RoleNonEvent && current.Kind == dateparse.KindTime && len(s.times) > 0:
		// As in "leaves at 9 and is back by 2".
	case current.Role == dateparse.RoleNonEvent:
		s.isIgnored = true
	case current.Kind == dateparse.KindRepeat:
		s.addRepeat(current.Repeat)
	case current.Kind == dateparse.KindTime:
		s.addTime(current, gap)
	case current.Kind != dateparse.KindDate:
	case current.Role == dateparse.RoleException:
		s.exceptionDates, s.isIgnored = append(s.exceptionDates, current), true
	case len(s.dates) == 1 && s.dates[0].EndDate.IsZero() && current.Date.After(s.dates[0].Date) &&
		(current.Role == dateparse.RoleUntil || rangeConnectorPattern.MatchString(gap)):
		s.dates[0].EndDate = current.Date
	default:
		s.dates = append(s.dates, current)
	}
}

// addRepeat keeps the rule with weekdays when a segment has two, as in "Weekly practice on Tuesdays".
func (s *segment) addRepeat(repeat dateparse.Repeat) {
	if s.repeat == nil || len(s.repeat.Weekdays) == 0 {
		s.repeat = &repeat
	}
}

func (s *segment) addTime(current mention, gap string) {
	switch {
	case current.Role == dateparse.RoleArrival:
		s.isArrival = len(s.times) == 0
	case len(s.times) == 0:
		s.times, s.isArrival = []mention{current}, false
	case s.times[0].HasEndTime && !current.HasEndTime:
	case current.Role == dateparse.RoleUntil || gap == "\t" || len(s.dates) == 1 && !s.dates[0].EndDate.IsZero() && !s.times[0].HasEndTime:
		s.times[0] = dateparse.JoinTimes(s.times[0], current)
	case listConnectorPattern.MatchString(gap):
		s.times = append(s.times, current)
	}
}
