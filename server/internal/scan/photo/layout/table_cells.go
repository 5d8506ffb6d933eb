package layout

import (
	"regexp"
	"slices"

	"cubby/server/internal/scan/dateparse"
)

// readTableCells returns the header and one row of cells for each event or heading of body.
func (a *analyzer) readTableCells(header row, body []row) [][]string {
	separators := findColumns(header, body)
	hasDateColumn := slices.ContainsFunc(body, func(r row) bool { return len(r) > 1 && slices.ContainsFunc(r, phrase.hasDate) })
	hasDayColumn := slices.ContainsFunc(header, func(p phrase) bool { return dayHeaderPattern.MatchString(p.text) })
	cells := [][]string{listTexts(header)}
	var section []row
	for _, current := range body {
		only := current[0]
		if len(current) == 1 && (only.isMonth() || only.hasDate() && !hasDateColumn || !only.isDate() && !only.isTime() && spansColumns(only, header)) {
			cells, section = append(append(cells, separators.readSection(a.mergeDatesWithTimes(section), hasDayColumn)...), []string{only.text}), nil
		} else {
			section = append(section, a.splitAtColumns(current, separators))
		}
	}
	cells = append(cells, separators.readSection(a.mergeDatesWithTimes(section), hasDayColumn)...)
	return a.labelColumns(cells)
}

// readSection groups the lines of a table into its rows: first by date, and within a date by time.
func (c columns) readSection(rows []row, hasDayColumn bool) [][]string {
	isStartTime := c.matchMainColumn(rows, phrase.hasTime)
	dateRecords := splitRecords(rows, c.matchMainColumn(rows, phrase.hasDate))
	if dateRecords == nil && hasDayColumn {
		dateRecords = splitRecords(rows, c.matchMainColumn(rows, phrase.isDayNumber))
	}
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
			isDateCell := c.findIndex(p.box) == c.findIndex(shared[0].box) && !p.hasTime() && !p.isWeekday()
			return isDateCell && sharesLine(p.box, current.anchor.box) && !sharesLine(p.box, shared[0].box)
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

var dayHeaderPattern = regexp.MustCompile(`(?i)^(day|date|día|fecha)s?$`)

var startHeaderPattern = regexp.MustCompile(`(?i)^((game|start) ?)?(date|time|start|when|fecha|hora)`)

// listColumnsWith returns the columns in which most cells below the header hold only a mention of kind.
func (a *analyzer) listColumnsWith(kind dateparse.Kind, cells [][]string) []int {
	var indexes []int
	for index := range cells[0] {
		count := 0
		for _, current := range cells[1:] {
			if len(current) != len(cells[0]) {
				continue
			}
			mentions := a.parser.FindMentions(current[index])
			if cell := (phrase{mentions: mentions, remainder: removeMentions(current[index], mentions)}); cell.hasMention(kind) && !cell.hasWords() {
				count++
			}
		}
		if 2*count >= len(cells) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
