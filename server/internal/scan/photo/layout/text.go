package layout

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// readText appends rows as lines of text, with an empty line between blocks.
func (a *analyzer) readText(rows []row, isColumn bool) {
	a.lines = append(a.lines, "")
	blockGap := findBlockGap(rows)
	// A column with one date is a card, which is one block however it is spaced.
	isCard := isColumn && countPhrases(slices.Concat(rows...), phrase.hasDate) == 1
	for index := 0; index < len(rows); {
		if index > 0 && !isCard && measureRowGap(rows[index-1], rows[index]) > blockGap {
			a.lines = append(a.lines, "")
		}
		if rowCount := a.readDateList(rows[index:]); rowCount > 0 {
			index += rowCount
			continue
		}
		a.hasMonthHeading = a.hasMonthHeading || slices.ContainsFunc(rows[index], phrase.isMonth)
		rowCount := countParagraphRows(rows[index:])
		if rowCount == 1 {
			a.lines = append(a.lines, splitRow(rows[index])...)
		} else {
			a.lines = append(a.lines, joinPhrases(slices.Concat(rows[index:index+rowCount]...), " "))
		}
		index += rowCount
	}
}

func measureRowGap(upper, lower row) int {
	return measureGapY(computeBounds(upper), computeBounds(lower))
}

// findBlockGap returns the vertical gap above which two rows are in different blocks.
func findBlockGap(rows []row) int {
	var gaps []int
	for index := 1; index < len(rows); index++ {
		gaps = append(gaps, measureRowGap(rows[index-1], rows[index]))
	}
	if len(gaps) == 0 {
		return 0
	}
	slices.Sort(gaps)
	lineGap := gaps[len(gaps)/3]
	return lineGap + max(lineGap/2, computeTextHeight(slices.Concat(rows...))*3/4)
}

// readDateList reads the rows at the start of rows in which a column of dates labels the text
// beside it, and returns their number. The text of one date may take several lines.
func (a *analyzer) readDateList(rows []row) int {
	const maxRowsBeforeLabel, maxRowsAfterLabel = 3, 6
	isLabel := func(p phrase) bool {
		return p.isDate() && !p.hasTime() || isWeekdayAndDay(p) || a.hasMonthHeading && p.isDayNumber()
	}
	firstLabels := filterPhrases(slices.Concat(rows[:min(len(rows), maxRowsBeforeLabel+1)]...), isLabel)
	if len(firstLabels) == 0 || measureGapY(computeBounds(rows[0]), firstLabels[0].box) > 3*firstLabels[0].textHeight {
		return 0
	}
	startsWithHeading := len(rows) > 1 && !slices.ContainsFunc(rows[0], isLabel) && 10*computeTextHeight(rows[0]) > 14*computeTextHeight(rows[1])
	if startsWithHeading && !isBadge(firstLabels[0]) {
		return 0
	}
	isInColumn := func(p phrase) bool { return measureGapX(p.box, firstLabels[0].box) < 0 }
	interrupts := func(p phrase) bool { return isInColumn(p) && !isLabel(p) || !isInColumn(p) && p.hasDate() }
	rowCount := 0
	for labelIndex := 0; rowCount < len(rows); rowCount++ {
		if rowCount > labelIndex+maxRowsAfterLabel || slices.ContainsFunc(rows[rowCount], interrupts) {
			break
		}
		if slices.ContainsFunc(rows[rowCount], isInColumn) {
			labelIndex = rowCount
		}
	}
	records := splitRecords(rows[:rowCount], isInColumn)
	if len(records) == 0 || len(records[0].rows) == 0 || len(records) == 1 && !isBadge(records[0].anchor) {
		return 0
	}
	for _, current := range records {
		a.lines = append(append(a.lines, formatRecord(current)...), "")
	}
	return rowCount
}

// isBadge reports whether p was merged from a stack of lines.
func isBadge(p phrase) bool {
	return !sharesLine(p.words[0].Box, p.words[len(p.words)-1].Box)
}

// formatRecord returns one line for each event of a record, each beginning with the date.
func formatRecord(dated record) []string {
	events := splitRecords(dated.rows, phrase.hasTime)
	if len(events) == 0 {
		separator := "\t"
		if !slices.ContainsFunc(dated.rows, func(r row) bool { return len(r) > 1 }) {
			separator = " "
		}
		return []string{dated.anchor.text + "\t" + joinPhrases(slices.Concat(dated.rows...), separator)}
	}
	var lines []string
	for _, event := range events {
		phrases := slices.Concat(groupRows(append(slices.Concat(event.rows...), event.anchor))...)
		for _, line := range splitRow(phrases) {
			lines = append(lines, dated.anchor.text+"\t"+line)
		}
	}
	return lines
}

var matchupPattern = regexp.MustCompile(`(?i)^\S.* (vs?\.?|@) \S|^\d+ ?(vs?\.?|@) ?\d+$`)

// splitRow returns one line for each game in a row that lists several. The phrases before the first
// game are shared, and so is a single time.
func splitRow(phrases row) []string {
	isMatchup := func(p phrase) bool { return matchupPattern.MatchString(p.text) }
	if countPhrases(phrases, isMatchup) < 2 {
		return []string{joinPhrases(phrases, "\t")}
	}
	startsGame := isMatchup
	if countPhrases(phrases, phrase.hasTime) > 1 && slices.IndexFunc(phrases, phrase.hasTime) <= slices.IndexFunc(phrases, isMatchup) {
		startsGame = phrase.hasTime
	}
	shared := phrases[:slices.IndexFunc(phrases, startsGame)]
	var lines []string
	for _, current := range phrases[len(shared):] {
		if startsGame(current) {
			lines = append(lines, joinPhrases(append(slices.Clone(shared), current), "\t"))
		} else {
			lines[len(lines)-1] += "\t" + current.text
		}
	}
	return lines
}

var (
	rangeConnectorPattern = regexp.MustCompile(`(?i)([-–—]|\bto)$`)
	openEndPattern        = regexp.MustCompile(`(?i)(\b(on|at|from|to|the|and|of|in|is|for|by|until|through)|[,&@–—-])$`)
	lowerCaseWordPattern  = regexp.MustCompile(`(^| )\p{Ll}{2,}`)
	newLinePattern        = regexp.MustCompile(`^(\d\d?[.)] |[-–] |\pL+( \pL+)?: )`)
)

func endsWithRangeConnector(text string) bool { return rangeConnectorPattern.MatchString(text) }

// countParagraphRows returns how many rows at the start of rows are one wrapped paragraph or list entry.
func countParagraphRows(rows []row) int {
	count := 1
	for count < len(rows) && len(rows[count-1]) == 1 && len(rows[count]) == 1 && continuesParagraph(slices.Concat(rows[:count]...), rows[count][0]) {
		count++
	}
	return count
}

func continuesParagraph(paragraph []phrase, next phrase) bool {
	last := paragraph[len(paragraph)-1]
	smaller, larger := min(last.textHeight, next.textHeight), max(last.textHeight, next.textHeight)
	isAdjacent := 10*measureGapY(last.box, next.box) < 14*larger && measureGapX(last.box, next.box) < 0 && 10*larger <= 15*smaller
	if !isAdjacent || newLinePattern.MatchString(next.text) {
		return false
	}
	if openEndPattern.MatchString(last.text) {
		return (!last.startsWithDate() || !next.startsWithDate()) && len(last.words) > 2
	}
	// A line wraps only where the next word does not fit.
	width := computeBounds(append(slices.Clone(paragraph), next)).Dx()
	isFull := len(last.words) >= 4 && last.box.Dx()+next.words[0].Box.Dx()+2*last.textHeight >= width
	text := joinPhrases(paragraph, " ")
	isSentence := len(lowerCaseWordPattern.FindAllString(text, -1)) >= 3
	isNextEntry := next.hasDate() && slices.ContainsFunc(paragraph, phrase.hasDate) && !endsInLowerCase(last.text)
	startsInLowerCase := strings.IndexFunc(next.text, unicode.IsLower) == 0
	return isFull && (startsInLowerCase || isSentence && !isNextEntry)
}

func endsInLowerCase(text string) bool {
	return lowerCaseWordPattern.MatchString(text[strings.LastIndex(text, " ")+1:])
}
