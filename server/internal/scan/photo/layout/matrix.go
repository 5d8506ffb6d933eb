package layout

import (
	"regexp"
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
)

// matrixKind is what the column headers of a matrix hold. Each cell of a matrix is an event.
type matrixKind int

const (
	matrixNone matrixKind = iota
	// matrixOfTimes has a date on each row and a title in each cell.
	matrixOfTimes
	// matrixOfDates has a time on each row and a title in each cell.
	matrixOfDates
	// matrixOfNames has a date on each row and a time in each cell.
	matrixOfNames
)

// eventHeader is the header of the tables that are derived from a matrix or a month grid.
var eventHeader = []string{"Date", "Time", "Title", "End date"}

// timeHeaderPattern matches the headers of time columns that belong to a single event.
var timeHeaderPattern = regexp.MustCompile(`(?i)\b(time|start|end|finish|from|to|arriv\w*|bus|depart\w*|dismiss\w*|warm|return|hora|inicio|fin)`)

// findMatrixKind reports whether rows[0] is the header of a matrix.
func findMatrixKind(rows []row) matrixKind {
	const sampleRowCount = 4
	header := rows[0]
	if len(header) < 2 || len(rows) < 2 {
		return matrixNone
	}
	sample := slices.Concat(rows[1:min(len(rows), 1+sampleRowCount)]...)
	cells := filterPhrases(sample, func(p phrase) bool { return p.box.Max.X > header[0].box.Max.X })
	hasStub := func(axis func(phrase) bool, stub func(phrase) bool) bool {
		first := header[slices.IndexFunc(header, axis)]
		return slices.ContainsFunc(sample, func(p phrase) bool { return stub(p) && p.box.Max.X < first.box.Min.X })
	}
	headerDateCount, headerTimeCount := countPhrases(header, phrase.hasDate), countPhrases(header, phrase.hasTime)
	cellTimeCount := countPhrases(cells, phrase.hasTime)
	switch {
	case headerTimeCount >= 2 && headerDateCount == 0 && 4*cellTimeCount < len(cells) && hasStub(phrase.hasTime, phrase.hasDate):
		return matrixOfTimes
	case countPhrases(header, phrase.isDate) >= 2 && headerTimeCount == 0 && 4*cellTimeCount < len(cells) && hasStub(phrase.isDate, phrase.isTime):
		return matrixOfDates
	case headerDateCount+headerTimeCount == 0 && slices.ContainsFunc(rows[1], phrase.hasDate) && countNamedTimeColumns(header, sample) >= 2:
		return matrixOfNames
	default:
		return matrixNone
	}
}

func countNamedTimeColumns(header row, sample []phrase) int {
	return countPhrases(header, func(name phrase) bool {
		isBelow := func(p phrase) bool { return p.isTime() && measureGapX(name.box, p.box) < 0 }
		return !timeHeaderPattern.MatchString(name.text) && countPhrases(sample, isBelow) >= 2
	})
}

// readMatrix returns one table row for each cell of body that holds an event.
func (a *analyzer) readMatrix(kind matrixKind, header row, body []row) [][]string {
	isStub := phrase.hasDate
	if kind == matrixOfDates {
		isStub = phrase.isTime
	}
	if stubs := filterPhrases(slices.Concat(body...), isStub); len(stubs) > 0 && stubs[0].box.Max.X < header[0].box.Min.X {
		// The stub column has no header.
		header = slices.Concat(row{{box: stubs[0].box}}, header)
	}
	separators := findColumns(header, body)
	lines := make([]row, len(body))
	for index, current := range body {
		lines[index] = a.splitAtColumns(current, separators)
	}
	events := [][]string{eventHeader}
	for _, current := range splitRecords(lines, separators.matchMainColumn(lines, isStub)) {
		cells := slices.Concat(current.rows...)
		if kind == matrixOfTimes && len(cells) == 1 && slices.ContainsFunc(separators, func(x int) bool { return countCuts(cells, x) > 0 }) {
			// A note across the columns has no time.
			events = append(events, []string{current.anchor.text, "", cells[0].text})
			continue
		}
		for index, cell := range separators.joinCells(cells) {
			if event := a.readMatrixCell(kind, current.anchor, header[index], cell); event != nil {
				events = append(events, event)
			}
		}
	}
	return events
}

var emptyCellPattern = regexp.MustCompile(`(?i)^(\W*|x+|open|off|none|n/a|tb[ad])$`)

func (a *analyzer) readMatrixCell(kind matrixKind, stub, columnHeader phrase, cell string) []string {
	mentions := a.parser.FindMentions(cell)
	switch {
	case emptyCellPattern.MatchString(cell):
		return nil
	case kind == matrixOfTimes && columnHeader.hasTime():
		return []string{stub.text, columnHeader.text, cell}
	case kind == matrixOfDates && columnHeader.hasDate():
		return []string{columnHeader.text, stub.text, cell}
	case kind == matrixOfNames && len(dateparse.FilterMentions(mentions, dateparse.KindTime)) > 0:
		return []string{stub.text, cell, strings.TrimSpace(columnHeader.text + " " + removeMentions(cell, mentions))}
	default:
		return nil
	}
}
