package layout

import (
	"image"
	"math"
	"regexp"
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/freetext"
	"cubby/server/internal/scan/photo/ocr"
	"cubby/server/internal/scan/table"
)

// columns holds the x positions that separate the columns of a table.
type columns []int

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
		if times := dateparse.FilterMentions(current.mentions, dateparse.KindTime); len(times) > 0 && !current.hasDate() && freetext.StatesSharedTime(current.text) {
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

// completeHeader adds an empty phrase above each column of body that has no recognized header.
func completeHeader(header row, body []row) row {
	sorted := slices.SortedStableFunc(slices.Values(body), func(a, b row) int { return len(a) - len(b) })
	typical := sorted[len(sorted)/2]
	measureIsolation := func(cell phrase) int {
		nearest := slices.MinFunc(header, func(a, b phrase) int { return measureGapX(a.box, cell.box) - measureGapX(b.box, cell.box) })
		return measureGapX(nearest.box, cell.box)
	}
	for len(header) < len(typical) {
		cell := slices.MaxFunc(typical, func(a, b phrase) int { return measureIsolation(a) - measureIsolation(b) })
		if measureIsolation(cell) <= 0 {
			break
		}
		header = append(slices.Clone(header), phrase{box: cell.box})
		slices.SortFunc(header, func(a, b phrase) int { return a.box.Min.X - b.box.Min.X })
	}
	return header
}

// findColumns places each separator between two header phrases, where it cuts the least text.
func findColumns(header row, body []row) columns {
	cells := slices.Concat(slices.DeleteFunc(slices.Clone(body), func(r row) bool { return len(r) == 1 })...)
	var separators columns
	for index := 1; index < len(header); index++ {
		bestX, bestCost := header[index].box.Min.X, math.MaxInt
		for x := header[index-1].box.Max.X; x <= header[index].box.Min.X; x += 2 {
			if cost := countCuts(cells, x); cost < bestCost {
				bestX, bestCost = x, cost
			}
		}
		separators = append(separators, bestX)
	}
	return separators
}

// countCuts returns the number of phrases and words that the vertical line at x passes through.
func countCuts(phrases []phrase, x int) (count int) {
	isCut := func(box image.Rectangle) bool { return box.Min.X < x && x < box.Max.X }
	for _, current := range phrases {
		if !isCut(current.box) {
			continue
		}
		count++
		for _, word := range current.words {
			if isCut(word.Box) {
				count++
			}
		}
	}
	return count
}

func (c columns) findIndex(box image.Rectangle) int {
	index, _ := slices.BinarySearch(c, getCenterX(box))
	return index
}

// separate reports whether two adjacent words are in different columns. Words with an ordinary
// space between them belong to text that spans the columns.
func (c columns) separate(left, right ocr.Word) bool {
	return c.findIndex(right.Box) > c.findIndex(left.Box) && 10*measureGapX(left.Box, right.Box) > 6*left.TextHeight
}

// splitAtColumns divides the phrases that run across a separator.
func (a *analyzer) splitAtColumns(phrases []phrase, separators columns) []phrase {
	var parts []phrase
	for _, current := range phrases {
		start := 0
		for end := 1; end <= len(current.words); end++ {
			if end == len(current.words) || separators.separate(current.words[end-1], current.words[end]) {
				parts, start = append(parts, a.newPhrase(current.words[start:end])), end
			}
		}
	}
	return parts
}

// joinCells returns the text of each column, with wrapped lines joined.
func (c columns) joinCells(phrases []phrase) []string {
	cells := make([]string, len(c)+1)
	for _, current := range slices.Concat(groupRows(phrases)...) {
		index := c.findIndex(current.box)
		cells[index] = strings.TrimSpace(cells[index] + " " + current.text)
	}
	return cells
}

// readTableCells returns the header and one row of cells for each event or heading of body.
func (a *analyzer) readTableCells(header row, body []row) [][]string {
	separators := findColumns(header, body)
	hasDateColumn := slices.ContainsFunc(body, func(r row) bool { return len(r) > 1 && slices.ContainsFunc(r, phrase.hasDate) })
	cells := [][]string{listTexts(header)}
	var section []row
	for _, current := range body {
		only := current[0]
		if len(current) == 1 && (only.isMonth() || only.hasDate() && !hasDateColumn || !only.isDate() && !only.isTime() && spansColumns(only, header)) {
			cells, section = append(append(cells, separators.readSection(a.mergeDatesWithTimes(section))...), []string{only.text}), nil
		} else {
			section = append(section, a.splitAtColumns(current, separators))
		}
	}
	cells = append(cells, separators.readSection(a.mergeDatesWithTimes(section))...)
	return a.labelColumns(cells)
}

// readSection groups the lines of a table into its rows: first by date, and within a date by time.
func (c columns) readSection(rows []row) [][]string {
	isStartTime := c.matchMainColumn(rows, phrase.hasTime)
	dateRecords := splitRecords(rows, c.matchMainColumn(rows, phrase.hasDate))
	if dateRecords == nil {
		return c.readRecord(nil, rows, isStartTime)
	}
	var cells [][]string
	for _, current := range dateRecords {
		cells = append(cells, c.readRecord([]phrase{current.anchor}, current.rows, isStartTime)...)
	}
	return cells
}

// readRecord returns one row of cells for each start time in rows. Each repeats the shared phrases.
func (c columns) readRecord(shared []phrase, rows []row, isStartTime func(phrase) bool) [][]string {
	timeRecords := splitRecords(rows, isStartTime)
	if timeRecords == nil {
		return [][]string{c.joinCells(slices.Concat(shared, slices.Concat(rows...)))}
	}
	var cells [][]string
	for _, current := range timeRecords {
		own := append(slices.Concat(current.rows...), current.anchor)
		// A row with an unreadable date of its own must not take the date above it.
		hasOwnDate := len(shared) > 0 && slices.ContainsFunc(own, func(p phrase) bool {
			return c.findIndex(p.box) == c.findIndex(shared[0].box) && !p.hasTime() && !p.isWeekday() && sharesLine(p.box, current.anchor.box) && !sharesLine(p.box, shared[0].box)
		})
		if !hasOwnDate {
			own = append(own, shared...)
		}
		cells = append(cells, c.joinCells(own))
	}
	return cells
}

// matchMainColumn restricts matches to the first column in which it holds most often.
func (c columns) matchMainColumn(rows []row, matches func(phrase) bool) func(phrase) bool {
	counts := make([]int, len(c)+1)
	for _, current := range filterPhrases(slices.Concat(rows...), matches) {
		counts[c.findIndex(current.box)]++
	}
	mainIndex := slices.Index(counts, slices.Max(counts))
	return func(p phrase) bool { return matches(p) && c.findIndex(p.box) == mainIndex }
}

// labelColumns names a date or time column whose header is misread or unknown to the table reader.
func (a *analyzer) labelColumns(cells [][]string) [][]string {
	for kind, name := range map[dateparse.Kind]string{dateparse.KindDate: "Date", dateparse.KindTime: "Time"} {
		indexes := a.listColumnsWith(kind, cells)
		if len(indexes) > 0 && !slices.ContainsFunc(indexes, func(index int) bool { return startHeaderPattern.MatchString(cells[0][index]) }) {
			cells[0][indexes[0]] = name
		}
	}
	return cells
}

var startHeaderPattern = regexp.MustCompile(`(?i)^((game|start) ?)?(date|time|start|when|fecha|hora)`)

// listColumnsWith returns the columns in which most cells below the header have a mention of kind.
func (a *analyzer) listColumnsWith(kind dateparse.Kind, cells [][]string) []int {
	var indexes []int
	for index := range cells[0] {
		count := 0
		for _, current := range cells[1:] {
			if len(current) == len(cells[0]) && (phrase{mentions: a.parser.FindMentions(current[index])}).hasMention(kind) {
				count++
			}
		}
		if 2*count >= len(cells) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
