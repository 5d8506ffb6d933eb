package table

import (
	"regexp"
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/schedule"
)

// rowReader turns the rows of one sheet into items, in order.
type rowReader struct {
	parser  *dateparse.Parser
	options schedule.Options
	// previousDates apply to a row whose date cell is empty, as under a merged cell or a date heading.
	previousDates []dateparse.Mention
}

func (r *rowReader) readRow(current row) ([]schedule.Item, error) {
	if current.header == nil || current.isHeading() {
		r.readHeading(current)
		return nil, nil
	}
	// A Month column may name each month once, on its first row.
	if months := dateparse.FilterMentions(r.parser.FindMentions(current.getCell(fieldMonth)), dateparse.KindMonth); len(months) > 0 {
		r.parser = r.parser.WithMonth(months[0])
	}
	current, titleTime := r.extractTitleTime(current)
	startText := joinNonEmpty("; ", current.getStartText(), titleTime)
	mentions := r.parser.FindMentions(startText)
	times := dateparse.FilterMentions(mentions, dateparse.KindTime)
	dates, err := r.findDates(current, mentions, len(times) > 0)
	if err != nil || len(dates) == 0 || !current.isEvent() {
		return nil, err
	}
	timeCell := current.getCell(fieldStart)
	hasUnreadableTime := len(times) == 0 && timeCell != "" && !r.containsDate(timeCell)
	if hasUnreadableTime && containsDigit(timeCell) {
		return nil, &CellError{RowNumber: current.number, Value: timeCell, Expected: "a time such as 6:30 PM"}
	}

	var items []schedule.Item
	for _, date := range expandWeekdays(dates, mentions) {
		for _, eventTimes := range splitListedTimes(startText, times) {
			item := r.buildItem(current, date, eventTimes)
			item.IsAllDayGuessed = hasUnreadableTime && !current.isAllDay()
			items = append(items, item)
		}
	}
	return items, nil
}

var timeListConnectorPattern = regexp.MustCompile(`(?i)^\s*(,|&|\+|,? ?and|y)\s*$`)

// splitListedTimes returns the times of each event in startText. Only a list such as "9am & 1pm" has several events.
func splitListedTimes(startText string, times []dateparse.Mention) [][]dateparse.Mention {
	var groups [][]dateparse.Mention
	start := 0
	for index := 1; index < len(times); index++ {
		if timeListConnectorPattern.MatchString(startText[times[index-1].End:times[index].Start]) {
			groups, start = append(groups, times[start:index]), index
		}
	}
	return append(groups, times[start:])
}

// containsDate reports whether a cell of a Start column holds a calendar date or a month, as opposed to "tonight".
func (r *rowReader) containsDate(cell string) bool {
	return slices.ContainsFunc(r.parser.FindMentions(normalizeTimeCell(cell)), func(mention dateparse.Mention) bool { return !mention.IsRelative })
}

// extractTitleTime returns current without the time in a title such as "Concert at 6pm", and that
// time. It applies only to a table that has no column for times.
func (r *rowReader) extractTitleTime(current row) (row, string) {
	title := current.getCell(fieldTitle)
	if current.header.has(fieldStart) || !containsDigit(title) {
		return current, ""
	}
	times := dateparse.FilterMentions(r.parser.FindMentions(title), dateparse.KindTime)
	if len(times) == 0 || times[0].Role != dateparse.RoleEvent && times[0].Role != dateparse.RoleFrom {
		return current, ""
	}
	before := timePrefixPattern.ReplaceAllString(title[:times[0].Start], "")
	current.title = joinNonEmpty(" ", before, strings.Trim(title[times[0].End:], " ,)-–"))
	return current, title[times[0].Start:times[0].End]
}

var timePrefixPattern = regexp.MustCompile(`(?i)[\s,(@–-]*(\b(at|from)\s*)?$`)

// expandWeekdays returns each date of "Mondays, 2/1 - 2/22", and dates itself for any other row.
func expandWeekdays(dates, mentions []dateparse.Mention) []dateparse.Mention {
	rules := dateparse.FilterMentions(mentions, dateparse.KindRepeat)
	if len(rules) == 0 || len(dates) != 1 || dates[0].EndDate.IsZero() || len(dateparse.FilterMentions(mentions, dateparse.KindTime)) == 0 {
		return dates
	}
	span := dates[0]
	if limit := span.Date.AddDays(schedule.OpenEndedRepeatDays); span.EndDate.After(limit) {
		span.EndDate = limit
	}
	var expanded []dateparse.Mention
	for _, date := range rules[0].Repeat.ListDates(span.Date, span.EndDate) {
		expanded = append(expanded, dateparse.Mention{Kind: dateparse.KindDate, Date: date, IsDateOrderGuessed: span.IsDateOrderGuessed})
	}
	return expanded
}

func (r *rowReader) readHeading(current row) {
	mentions := r.parser.FindMentions(joinNonEmpty(" ", slices.Compact(slices.Clone(current.cells))...))
	if months := dateparse.FilterMentions(mentions, dateparse.KindMonth); len(months) > 0 {
		r.parser = r.parser.WithMonth(months[0])
	}
	if dates := filterEventDates(mentions); len(dates) > 0 {
		r.previousDates = dates
	}
}

func (r *rowReader) findDates(current row, mentions []dateparse.Mention, hasTime bool) ([]dateparse.Mention, error) {
	dateCell := current.getCell(fieldDate)
	if dates := filterEventDates(mentions); len(dates) > 0 {
		r.previousDates = dates
		return dates, nil
	}
	if dateCell == "" && (hasTime || current.getCell(fieldTitle) != "" || current.getMatchup() != "") {
		return r.previousDates, nil
	}
	if dateCell != "" {
		r.previousDates = nil
	}
	isFootnote := slices.ContainsFunc(mentions, func(mention dateparse.Mention) bool { return mention.Role == dateparse.RoleNonEvent })
	isSpreadsheetError := strings.HasPrefix(dateCell, "#")
	if (containsDigit(dateCell) || isSpreadsheetError) && !isFootnote {
		return nil, &CellError{RowNumber: current.number, Value: dateCell, Expected: "a date such as 2027-03-06"}
	}
	return nil, nil
}

func filterEventDates(mentions []dateparse.Mention) []dateparse.Mention {
	return slices.DeleteFunc(dateparse.FilterMentions(mentions, dateparse.KindDate), func(date dateparse.Mention) bool {
		return date.IsRelative || date.Role == dateparse.RoleNonEvent
	})
}

func (r *rowReader) buildItem(current row, date dateparse.Mention, times []dateparse.Mention) schedule.Item {
	endText := current.getEndText()
	endMentions := r.parser.FindMentions(endText)
	if endDates := filterEventDates(endMentions); len(endDates) > 0 && endDates[0].Date.After(date.Date) {
		date.EndDate = endDates[0].Date
	}
	timeOfDay := r.selectTime(current, times, dateparse.FilterMentions(endMentions, dateparse.KindTime))

	item := dateparse.BuildItem(date, timeOfDay, r.options)
	duration := parseDuration(current.getCell(fieldDuration), current.header.isDurationInHours)
	if !item.IsAllDay && item.End.IsZero() && duration > 0 {
		item.End = item.Start.Add(duration)
	}
	item.Title, item.Location = current.getTitle(), current.getLocation()
	item.Type = schedule.ClassifyCategory(current.getCell(fieldType))
	item.SourceText = joinNonEmpty(" · ", current.cells...)
	return item
}

// selectTime returns the row's time range, or nil for an all-day row.
func (r *rowReader) selectTime(current row, startTimes, endTimes []dateparse.Mention) *dateparse.Mention {
	if len(startTimes) == 0 || current.isAllDay() {
		return nil
	}
	// A date cell exported as "2027-03-06T00:00:00Z" precedes the time column's value.
	start := startTimes[0]
	if start.Time.SinceMidnight() == 0 {
		start = startTimes[len(startTimes)-1]
	}
	if len(endTimes) == 0 {
		return &start
	}
	start = dateparse.JoinTimes(start, endTimes[len(endTimes)-1])
	return &start
}
