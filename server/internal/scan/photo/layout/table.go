package layout

import (
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/freetext"
	"cubby/server/internal/scan/table"
)

func isHeaderRow(phrases row) bool {
	isData := func(p phrase) bool { return p.hasDate() || p.hasTime() || strings.HasSuffix(p.text, ":") }
	return len(phrases) >= 2 && !slices.ContainsFunc(phrases, isData) && table.IsHeader(listTexts(phrases))
}

// readTable reads the table or matrix whose header is rows[0]. It returns the number of rows read,
// which is 0 when there is none, and precedingRows without the date heading that the table used.
func (a *analyzer) readTable(rows, precedingRows []row) (int, []row) {
	kind := findMatrixKind(rows)
	if kind == matrixNone && !isHeaderRow(rows[0]) {
		return 0, precedingRows
	}
	body := takeTableBody(rows)
	if len(body) == 0 {
		return 0, precedingRows
	}
	if kind != matrixNone {
		a.addTable(slices.Concat(a.listHeadings(precedingRows), a.readMatrix(kind, rows[0], body)), precedingRows)
		return 1 + len(body), precedingRows
	}

	cells := a.readTableCells(completeHeader(rows[0], body), body)
	headings := a.listHeadings(precedingRows)
	if !slices.ContainsFunc(slices.Concat(body...), phrase.hasDate) {
		precedingRows = removeDateHeading(precedingRows)
	}
	if !slices.ContainsFunc(slices.Concat(body...), phrase.hasTime) {
		cells = appendTimeColumn(cells, a.sharedTime)
	}
	a.addTable(slices.Concat(headings, cells), precedingRows)
	return 1 + len(body), precedingRows
}

// addTable takes the caption from the last of precedingRows that holds only words.
func (a *analyzer) addTable(cells [][]string, precedingRows []row) {
	added := Table{Rows: cells}
	for _, current := range precedingRows {
		if len(current) == 1 && current[0].hasWords() && len(current[0].mentions) == 0 {
			added.Caption = current[0].text
		}
	}
	a.tables = append(a.tables, added)
}

// appendTimeColumn gives every row of cells the time that the page states once, if it states one.
func appendTimeColumn(cells [][]string, sharedTime string) [][]string {
	if sharedTime == "" {
		return cells
	}
	columnCount := len(cells[0])
	cells[0] = append(cells[0], "Time")
	for index, current := range cells {
		if len(current) == columnCount {
			cells[index] = append(current, sharedTime)
		}
	}
	return cells
}

// findSharedTime returns the time of a note such as "All games start at 10:00", or "".
func findSharedTime(phrases []phrase) string {
	for _, current := range phrases {
		times := dateparse.FilterMentions(current.mentions, dateparse.KindTime)
		if len(times) > 0 && !current.hasDate() && freetext.StatesSharedTime(current.text) {
			return current.text[times[0].Start:times[0].End]
		}
	}
	return ""
}

// listHeadings returns the text above a table as rows of one cell. It may give the year or the date.
func (a *analyzer) listHeadings(precedingRows []row) [][]string {
	const maxHeadingCount = 8
	lines := slices.Clone(a.lines)
	for _, current := range precedingRows {
		lines = append(lines, joinPhrases(current, " "))
	}
	var headings [][]string
	for _, line := range lines[max(0, len(lines)-maxHeadingCount):] {
		headings = append(headings, []string{line})
	}
	return headings
}

func removeDateHeading(rows []row) []row {
	for index, current := range slices.Backward(rows) {
		if slices.ContainsFunc(current, phrase.hasDate) {
			return slices.Concat(rows[:index], rows[index+1:])
		}
	}
	return rows
}

// takeTableBody returns the rows below the header rows[0], up to the next header or paragraph.
func takeTableBody(rows []row) []row {
	const maxGapInTextHeights = 7
	end := 1
	for index := 1; index < len(rows); index++ {
		current := rows[index]
		gap := measureGapY(computeBounds(rows[index-1]), computeBounds(current))
		if isHeaderRow(current) || gap > maxGapInTextHeights*computeTextHeight(current) || index > 1 && findMatrixKind(rows[index:]) != matrixNone {
			break
		}
		isWrappedLine := end == index && gap < computeTextHeight(current) && (!current[0].hasWords() || !spansColumns(current[0], rows[0]))
		if len(current) > 1 || isWrappedLine {
			end = index + 1
		} else if index-end >= 3 {
			break
		}
	}
	return rows[1:end]
}

// spansColumns reports whether candidate lies under more than one phrase of header.
func spansColumns(candidate phrase, header row) bool {
	return countPhrases(header, func(p phrase) bool { return measureGapX(p.box, candidate.box) < 0 }) > 1
}
