package layout

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/photo/ocr"
)

// readGridCells returns a table with one row for each event in the cells of month.
func (a *analyzer) readGridCells(grid monthGrid, month localtime.Date, phrases []phrase) [][]string {
	events := [][]string{eventHeader}
	for date := month; date.Month == month.Month; date = date.AddDays(1) {
		top, bottom := grid.getWeekTop(grid.getWeek(date.Day)), grid.getWeekTop(grid.getWeek(date.Day)+1)
		cell := filterPhrases(phrases, func(p phrase) bool {
			return grid.separators.findIndex(p.box) == grid.getColumn(date.Day) && getCenterY(p.box) >= top && getCenterY(p.box) < bottom
		})
		for _, text := range splitCellEntries(groupRows(a.removeDayNumber(cell, grid))) {
			times := dateparse.FilterMentions(a.parser.FindMentions(text), dateparse.KindTime)
			if title := removeMentions(text, times); len(times) > 0 {
				events = append(events, []string{formatDate(date), text[times[0].Start:times[0].End], title, ""})
			} else if letterRunPattern.MatchString(title) {
				events = appendAllDayEvent(events, date, title)
			}
		}
	}
	return events
}

func formatDate(date localtime.Date) string { return date.UTC().Format(time.DateOnly) }

// appendAllDayEvent extends an event of the previous day that has the same title.
func appendAllDayEvent(events [][]string, date localtime.Date, title string) [][]string {
	for _, event := range events[1:] {
		if startDate, startTime, endDate := event[0], event[1], event[3]; startTime == "" && strings.EqualFold(event[2], title) &&
			cmp.Or(endDate, startDate) == formatDate(date.AddDays(-1)) {
			event[3] = formatDate(date)
			return events
		}
	}
	return append(events, []string{formatDate(date), "", title, ""})
}

// removeDayNumber returns the text of cell without its number and without artwork.
func (a *analyzer) removeDayNumber(cell []phrase, grid monthGrid) []phrase {
	var remaining []phrase
	for _, current := range cell {
		words := slices.Clone(current.words)
		for _, number := range grid.numbers {
			words = slices.DeleteFunc(words, func(word ocr.Word) bool { return word.Box == number.box })
		}
		if len(words) == 0 {
			continue
		}
		text := a.newPhrase(words)
		isArtwork := len(words) == 1 && text.hasWords() && !text.hasTime() && !text.isLegible()
		if !text.isDayNumber() && !isArtwork {
			remaining = append(remaining, text)
		}
	}
	return remaining
}

// splitCellEntries returns the text of each event in a cell. An event ends at a wide line gap, and
// where the next one's time or, when times follow titles, the next title begins.
func splitCellEntries(rows []row) []string {
	var entries []string
	hasTime, startsWithTime := false, false
	for index, current := range rows {
		text, rowHasTime := joinPhrases(current, " "), slices.ContainsFunc(current, phrase.hasTime)
		isNew := index == 0
		if !isNew {
			linePitch := computeBounds(current).Min.Y - computeBounds(rows[index-1]).Min.Y
			isDetail := current[0].isTime() && (!hasTime || endsWithRangeConnector(entries[len(entries)-1]))
			hasLaterTime := slices.ContainsFunc(slices.Concat(rows[index:]...), phrase.hasTime)
			isNew = !isDetail && (10*linePitch > 24*computeTextHeight(slices.Concat(rows...)) || hasTime && (rowHasTime || !startsWithTime && hasLaterTime))
		}
		if isNew {
			entries = append(entries, text)
			hasTime, startsWithTime = rowHasTime, current[0].hasTime() && current[0].mentions[0].Start == 0
		} else {
			entries[len(entries)-1] += " " + text
			hasTime = hasTime || rowHasTime
		}
	}
	return entries
}
