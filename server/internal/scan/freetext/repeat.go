package freetext

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/schedule"
)

// defaultRepeatWeekCount is the length of a rule with no stated end: about one season.
const defaultRepeatWeekCount = 12

var (
	weekCountPattern = regexp.MustCompile(`(?i)\b(\d\d?)[ -](weeks?|semanas)\b`)
	// boundsTitlePattern matches the words around dates that only bound a rule, as in "Season runs".
	boundsTitlePattern = regexp.MustCompile(`(?i)^$|\b(season|session|term|runs?|dates|start(s|ing)?|begin(s|ning)?|end(s|ing)?|temporada)\b`)
	weekOfPattern      = regexp.MustCompile(`(?i)\bweek of\b`)
	monthBoundsPattern = regexp.MustCompile(`(?i)\b(?:(\pL+) ?(?:-|–|through|thru|to) ?|(?:in|during) )(\pL+)\b`)
	noSchoolPattern    = regexp.MustCompile(`(?i)\bno (school|hay clases)\b`)
)

// expandRepeatRules replaces each repeat rule by its dates, and marks the segments that only
// give its bounds as ignored.
func expandRepeatRules(segments []segment, today localtime.Date) error {
	var ruleIndexes, boundIndexes []int
	var exceptionDates []mention
	for index, current := range segments {
		exceptionDates = append(exceptionDates, current.exceptionDates...)
		if current.repeat != nil {
			ruleIndexes = append(ruleIndexes, index)
		} else if current.givesOnlyBounds() {
			boundIndexes = append(boundIndexes, index)
		}
	}
	if max(len(ruleIndexes), len(exceptionDates)) > schedule.MaxItemCount {
		return schedule.ErrTooManyItems
	}

	var consumedIndexes []int
	dateCount := 0
	for _, index := range ruleIndexes {
		rule := &segments[index]
		bounds, hasTime := rule.dates, len(rule.times) > 0 || hasTimeInNextSegment(segments, index)
		if len(bounds) == 0 && hasTime {
			for _, boundIndex := range selectBoundIndexes(segments, boundIndexes, index) {
				bounds, consumedIndexes = append(bounds, segments[boundIndex].dates...), append(consumedIndexes, boundIndex)
			}
		}
		if !rule.expand(bounds, today, hasTime) {
			continue
		}
		if dateCount += len(rule.dates); dateCount > maxMentionCount {
			return schedule.ErrTooManyItems
		}
		rule.dates = slices.DeleteFunc(rule.dates, func(date mention) bool { return containsDate(exceptionDates, date.Date) })
	}
	for _, index := range consumedIndexes {
		segments[index].dates, segments[index].isIgnored = nil, true
	}
	return nil
}

// restoreClosures makes "No school March 5" an event of its own, whatever rules it interrupts.
func restoreClosures(segments []segment) {
	for index, current := range segments {
		if current.isIgnored && noSchoolPattern.MatchString(current.text) {
			segments[index].dates, segments[index].isIgnored = current.exceptionDates, false
		}
	}
}

func (s segment) givesOnlyBounds() bool {
	if len(s.dates) != 1 || len(s.times) > 0 {
		return false
	}
	date := s.dates[0]
	isBound := !date.EndDate.IsZero() || date.Role == dateparse.RoleFrom || date.Role == dateparse.RoleUntil
	return isBound && boundsTitlePattern.MatchString(s.title)
}

func hasTimeInNextSegment(segments []segment, index int) bool {
	for _, next := range segments[index+1 : min(len(segments), index+3)] {
		if len(next.times) > 0 {
			return next.repeat == nil && (len(next.dates) == 0 || next.title == "")
		}
	}
	return false
}

// selectBoundIndexes returns the bounds nearest to the rule, preferring its own block: one span,
// or a start with the end that follows it.
func selectBoundIndexes(segments []segment, boundIndexes []int, ruleIndex int) []int {
	if len(boundIndexes) == 0 {
		return nil
	}
	getDistance := func(index int) int {
		distance := max(index-ruleIndex, 2*(ruleIndex-index))
		if segments[index].blockIndex != segments[ruleIndex].blockIndex {
			distance += 2 * len(segments)
		}
		return distance
	}
	nearest := slices.MinFunc(boundIndexes, func(a, b int) int { return getDistance(a) - getDistance(b) })
	for _, start := range []int{nearest, nearest - 1} {
		isPair := slices.Contains(boundIndexes, start) && slices.Contains(boundIndexes, start+1)
		if isPair && segments[start+1].dates[0].Role == dateparse.RoleUntil {
			return []int{start, start + 1}
		}
	}
	return []int{nearest}
}

// expand sets s.dates to the dates of its rule, or drops the rule and returns false when the text
// does not support one.
func (s *segment) expand(bounds []mention, today localtime.Date, hasTime bool) bool {
	repeat := *s.repeat
	s.repeat = nil
	first, last, isDateList := findBounds(bounds)
	isOpenEnded := last.IsZero()
	isSpanCaption := !repeat.IsExplicit && !hasTime
	isAdjective := len(repeat.Weekdays) == 0 && (first.IsZero() || isOpenEnded && bounds[0].Role != dateparse.RoleFrom)
	isUnsupported := isOpenEnded && (!hasTime || !repeat.IsExplicit && first.IsZero())
	if isDateList || isSpanCaption || isAdjective || isUnsupported {
		s.isIgnored = len(s.dates) == 0 && len(s.times) > 0
		if s.isIgnored {
			s.times = nil
		}
		return false
	}

	s.isRepeatUnbounded = first.IsZero() && isOpenEnded
	first = cmp.Or(first, today)
	if isOpenEnded {
		last = first.AddDays(7*parseWeekCount(s.text) - 1)
	}
	if limit := first.AddDays(schedule.OpenEndedRepeatDays); last.After(limit) {
		last = limit
	}
	s.dates = nil
	for _, date := range repeat.ListDates(first, last) {
		s.dates = append(s.dates, mention{Kind: dateparse.KindDate, Date: date, IsDateOrderGuessed: len(bounds) > 0 && bounds[0].IsDateOrderGuessed})
	}
	return true
}

// findBounds returns zero for a bound that is not stated. isDateList is true for "Tuesdays: May 4, 11 and 18".
func findBounds(dates []mention) (first, last localtime.Date, isDateList bool) {
	for _, date := range dates {
		switch {
		case date.Role == dateparse.RoleUntil:
			last = date.Date
		case first.IsZero():
			first, last = date.Date, cmp.Or(date.EndDate, last)
		default:
			isDateList = true
		}
	}
	return first, last, isDateList
}

// findMonthBounds returns the span of "in February" or "February through April", or nil.
func findMonthBounds(text string, parser *dateparse.Parser) []mention {
	for _, match := range monthBoundsPattern.FindAllStringSubmatch(text, -1) {
		firstMonths := dateparse.FilterMentions(parser.FindMentions(cmp.Or(match[1], match[2])), dateparse.KindMonth)
		lastMonths := dateparse.FilterMentions(parser.FindMentions(match[2]), dateparse.KindMonth)
		if len(firstMonths) == 0 || len(lastMonths) == 0 {
			continue
		}
		const monthsPerYear = 12
		first := firstMonths[0].Date
		monthCount := int(lastMonths[0].Date.Month-first.Month+monthsPerYear)%monthsPerYear + 1
		return []mention{{Kind: dateparse.KindDate, Date: first, EndDate: localtime.DateOf(first.UTC().AddDate(0, monthCount, -1))}}
	}
	return nil
}

// extendToWeeks makes each single date of "no practice the week of March 15" span seven days.
func extendToWeeks(dates []mention) {
	for index, date := range dates {
		dates[index].EndDate = cmp.Or(date.EndDate, date.Date.AddDays(6))
	}
}

func parseWeekCount(text string) int {
	if match := weekCountPattern.FindStringSubmatch(text); match != nil {
		weekCount, _ := strconv.Atoi(match[1]) // The pattern guarantees a number.
		return weekCount
	}
	return defaultRepeatWeekCount
}

func containsDate(spans []mention, date localtime.Date) bool {
	return slices.ContainsFunc(spans, func(span mention) bool {
		return !date.Before(span.Date) && !date.After(cmp.Or(span.EndDate, span.Date))
	})
}
