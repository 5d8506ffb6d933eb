// Package layout arranges the word boxes of a page into tables and text in reading order, which
// the table and free-text readers then turn into items.
package layout

import (
	"slices"
	"strings"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/photo/ocr"
	"cubby/server/internal/scan/schedule"
)

// Document is the content of a page.
type Document struct {
	// Tables holds each table, month grid and matrix.
	Tables []Table
	// Text is everything else. A tab separates cells, and an empty line separates blocks.
	Text string
	// Headline is the text that is set much larger than the rest, or "".
	Headline string
}

// Table is rows of cells for the table reader: headings of one cell, a header, and the body.
type Table struct {
	// Caption is the heading above the table, or "".
	Caption string
	Rows    [][]string
}

// analyzer accumulates the Document of one page.
type analyzer struct {
	parser *dateparse.Parser
	today  localtime.Date
	tables []Table
	// sharedTime is a time that the page states once for all of its events, or "".
	sharedTime string
	lines      []string
	// hasMonthHeading is true once lines has a month under which bare day numbers are dates.
	hasMonthHeading bool
}

// Analyze returns the Document that words form.
func Analyze(words []ocr.Word, options schedule.Options) Document {
	groups := groupWords(removeNoise(words))
	var pageText strings.Builder
	for _, group := range groups {
		pageText.WriteString(joinWords(group) + "\n")
	}
	a := &analyzer{parser: dateparse.NewParser(pageText.String(), options), today: options.ReferenceDate()}
	phrases := make([]phrase, len(groups))
	for index, group := range groups {
		phrases[index] = a.newPhrase(group)
	}

	headline := findHeadline(phrases)
	a.sharedTime = findSharedTime(phrases)
	phrases = a.extractMonthGrids(a.removeTimestamps(phrases))
	a.readRegion(a.mergeStackedTimes(a.mergeDateBadges(phrases)), 0)
	return Document{Tables: a.tables, Text: strings.TrimSpace(strings.Join(a.lines, "\n")), Headline: headline}
}

// maxColumnDepth bounds the recursion into columns.
const maxColumnDepth = 12

// readRegion reads phrases from top to bottom, and side-by-side columns from left to right.
func (a *analyzer) readRegion(phrases []phrase, depth int) {
	rows := groupRows(phrases)
	if split, isFound := findColumnSplit(rows); isFound && depth < maxColumnDepth {
		for _, part := range [][]phrase{slices.Concat(rows[:split.start]...), split.left, split.right, slices.Concat(rows[split.end:]...)} {
			a.readRegion(part, depth+1)
		}
		return
	}
	textStart := 0
	for index := 0; index < len(rows); index++ {
		if rowCount, precedingRows := a.readTable(rows[index:], rows[textStart:index]); rowCount > 0 {
			a.readText(precedingRows, depth > 0)
			textStart = index + rowCount
			index = textStart - 1
		}
	}
	a.readText(rows[textStart:], depth > 0)
}
