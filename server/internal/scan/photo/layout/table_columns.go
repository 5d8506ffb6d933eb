package layout

import (
	"image"
	"math"
	"slices"
	"strings"

	"cubby/server/internal/scan/photo/ocr"
)

// columns holds the x positions that separate the columns of a table.
type columns []int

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
