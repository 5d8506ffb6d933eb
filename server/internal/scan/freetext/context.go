package freetext

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

var sharedTimePattern = regexp.MustCompile(`(?i)\b(all|each|every|both) (\pL+ )?(games?|sessions?|class(es)?|meetings?|practices?|events?|shows?|performances?|match(es)?|meets?|dates?)\b`)

// StatesSharedTime reports whether a time in sentence applies to every event, as in "All games start at 10".
func StatesSharedTime(sentence string) bool {
	return sharedTimePattern.MatchString(sentence)
}

// applyContext corrects segments by what the rest of the document says, before they are collected.
func applyContext(segments []segment) []segment {
	resolveDetachedWeekdays(segments)
	ignorePeriodHeadings(segments)
	segments = mergeDateLists(segments)
	mergeRepeatedDate(segments)
	shareTimes(segments)
	return segments
}

func (s segment) hasCalendarDate() bool {
	return slices.ContainsFunc(s.dates, func(date mention) bool { return !date.IsRelative })
}

// resolveDetachedWeekdays keeps only the time of "Saturday 7pm" when it is set apart from its date,
// that is, when it has no title and a date of the document falls on that weekday.
func resolveDetachedWeekdays(segments []segment) {
	var isDatedWeekday [7]bool
	for _, current := range segments {
		if current.hasCalendarDate() {
			isDatedWeekday[current.dates[0].Date.Weekday()] = true
		}
	}
	for index, current := range segments {
		if len(current.dates) == 1 && !current.hasCalendarDate() && current.title == "" && isDatedWeekday[current.dates[0].Date.Weekday()] {
			segments[index].dates = nil
		}
	}
}

var seasonTitlePattern = regexp.MustCompile(`(?i)^(\pL+ )?(season|session|term|temporada)( runs| dates)?$`)

// ignorePeriodHeadings drops "Season: March 6 - May 8" and "Week of March 8" from a document that has other dates.
func ignorePeriodHeadings(segments []segment) {
	for index, current := range segments {
		isSeason := current.givesOnlyBounds() && !current.dates[0].EndDate.IsZero() && seasonTitlePattern.MatchString(current.title)
		isWeekHeading := len(current.dates) == 1 && len(current.times) == 0 && strings.EqualFold(current.title, "week")
		if !isSeason && !isWeekHeading {
			continue
		}
		if slices.ContainsFunc(segments[:index], segment.isAnchor) || slices.ContainsFunc(segments[index+1:], segment.isAnchor) {
			segments[index].dates, segments[index].isIgnored = nil, true
		}
	}
}

// mergeDateLists joins consecutive lines that hold only dates, so that they share a title and a time.
func mergeDateLists(segments []segment) []segment {
	isBare := func(s segment) bool { return len(s.dates) > 0 && len(s.times) == 0 && s.description == description{} }
	var merged []segment
	for _, current := range segments {
		last := len(merged) - 1
		if last >= 0 && isBare(merged[last]) && isBare(current) && merged[last].blockIndex == current.blockIndex {
			merged[last].dates = append(merged[last].dates, current.dates...)
			merged[last].text += "\n" + current.text
		} else {
			merged = append(merged, current)
		}
	}
	return merged
}

// mergeRepeatedDate leaves one anchor in a flyer that states the date of its only event several times.
func mergeRepeatedDate(segments []segment) {
	var anchors []*segment
	for index := range segments {
		if segments[index].isAnchor() {
			anchors = append(anchors, &segments[index])
		}
	}
	isOtherEvent := func(s *segment) bool { return len(s.dates) != 1 || s.dates[0].Date != anchors[0].dates[0].Date }
	if len(anchors) < 2 || slices.ContainsFunc(anchors, isOtherEvent) {
		return
	}
	// Lines that each have a title and the date are a list of events on one day.
	isListEntry := func(s *segment) bool { return s.title != "" && !s.isProse }
	if !slices.ContainsFunc(anchors, func(s *segment) bool { return !isListEntry(s) }) || countStartTimes(segments) > 1 {
		return
	}
	for _, repeated := range anchors[1:] {
		repeated.dates = nil
	}
}

// countStartTimes returns the number of distinct start times that anchors have or are followed by.
func countStartTimes(segments []segment) int {
	starts := map[int]bool{}
	for _, current := range splitRecords(segments) {
		timed := append([]segment{current.anchor}, current.listAfterInBlock()...)
		if index := slices.IndexFunc(timed, func(s segment) bool { return len(s.times) > 0 }); index >= 0 {
			starts[int(timed[index].times[0].Time.SinceMidnight().Minutes())] = true
		}
	}
	return len(starts)
}

// shareTimes gives the time of "All games start at 10" to every anchor without one, and the time of
// a heading such as "Tryouts, 6pm" to the two or more dates listed directly below it.
func shareTimes(segments []segment) {
	isUntimedAnchor := func(s segment) bool { return len(s.dates) > 0 && len(s.times) == 0 }
	for index, source := range segments {
		if source.isAnchor() || len(source.times) == 0 || source.isIgnored {
			continue
		}
		targets := segments
		if !StatesSharedTime(source.text) {
			targets = takeBlock(segments[index+1:], source.blockIndex)
			isHeading := !slices.ContainsFunc(takeBlock(reverseSegments(segments[max(0, index-maxHeadingLineCount):index]), source.blockIndex), segment.isAnchor)
			if !isHeading || len(targets) < 2 || !isUntimedAnchor(targets[0]) || !isUntimedAnchor(targets[1]) {
				continue
			}
		}
		for targetIndex, target := range targets {
			if isUntimedAnchor(target) && target.dates[0].EndDate.IsZero() && !noSchoolPattern.MatchString(target.text) {
				targets[targetIndex].times, targets[targetIndex].location = source.times, cmp.Or(target.location, source.location)
			}
		}
		segments[index].times, segments[index].title = nil, ""
	}
}

// maxHeadingLineCount is how far above a line an anchor can be that the line still belongs to.
const maxHeadingLineCount = 6
