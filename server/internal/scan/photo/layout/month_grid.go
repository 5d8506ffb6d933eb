package layout

import (
	"cmp"
	"image"
	"math"
	"regexp"
	"slices"
	"strings"
	"time"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/dateparse"
)

// monthGrid is a lattice with the borders of its cells.
type monthGrid struct {
	lattice
	separators columns
	// bounds covers the cells and the weekday names above them.
	bounds image.Rectangle
}

// extractMonthGrids reads the month grids among phrases, and returns the phrases outside them.
func (a *analyzer) extractMonthGrids(phrases []phrase) []phrase {
	var grids []monthGrid
	for _, found := range findLattices(phrases) {
		grids = append(grids, newMonthGrid(found, phrases))
	}
	hasReadGrid := false
	for index, grid := range grids {
		isInside := func(p phrase) bool {
			return image.Pt(getCenterX(p.box), getCenterY(p.box)).In(grid.bounds) && !p.isMonth()
		}
		ownPhrases := filterPhrases(phrases, func(p phrase) bool { return findNearestGrid(grids, p) == index })
		if month, isFound := a.findGridMonth(grid, ownPhrases); isFound && grid.hasRoomForText() {
			a.addTable(a.readGridCells(grid, month, a.splitAtColumns(filterPhrases(phrases, isInside), grid.separators)), nil)
			hasReadGrid = true
		}
		phrases = slices.DeleteFunc(phrases, isInside)
	}
	if hasReadGrid {
		// Left as a heading, a month would turn stray numbers into dates.
		return slices.DeleteFunc(phrases, phrase.isMonth)
	}
	return phrases
}

// findNearestGrid returns the index of the grid whose top edge is nearest to heading.
func findNearestGrid(grids []monthGrid, heading phrase) int {
	distances := make([]int, len(grids))
	for index, grid := range grids {
		distances[index] = max(0, measureGapX(heading.box, grid.bounds)) + measureDistance(getCenterY(heading.box), grid.bounds.Min.Y)
	}
	return slices.Index(distances, slices.Min(distances))
}

// newMonthGrid tries numbers at the left, the center and the right of their cells, and keeps the
// position at which the cell borders cut the least text.
func newMonthGrid(found lattice, phrases []phrase) monthGrid {
	numberHeight := found.numbers[0].box.Dy()
	firstColumn, lastColumn := daysPerWeek, 0
	for _, number := range found.numbers {
		firstColumn, lastColumn = min(firstColumn, found.getColumn(number.day)), max(lastColumn, found.getColumn(number.day))
	}
	top, bottom := found.getWeekTop(found.getWeek(1))-2*numberHeight, found.getWeekTop(found.findLastWeek()+1)
	content := filterPhrases(phrases, func(p phrase) bool { return p.box.Max.Y > top && p.box.Max.Y < bottom })

	var best monthGrid
	bestCost := math.MaxInt
	inset := min(found.pitch/2, numberHeight*5/4)
	for _, leftMargin := range []int{found.pitch / 2, inset, found.pitch - inset} {
		grid := monthGrid{lattice: found}
		for column := 1; column < daysPerWeek; column++ {
			grid.separators = append(grid.separators, found.getColumnCenterX(column)-leftMargin)
		}
		grid.bounds = image.Rect(found.getColumnCenterX(firstColumn)-leftMargin, top, found.getColumnCenterX(lastColumn)-leftMargin+found.pitch, bottom)
		if cost := grid.measureMisfit(content); cost < bestCost {
			best, bestCost = grid, cost
		}
	}
	return best
}

func (l lattice) findLastWeek() int {
	last := slices.MaxFunc(l.numbers, func(a, b dayNumber) int { return cmp.Compare(a.day, b.day) })
	return l.getWeek(max(last.day, 26))
}

// measureMisfit counts the text that the borders cut, and the weekday names outside the grid.
func (g monthGrid) measureMisfit(content []phrase) int {
	cost := countCuts(content, g.bounds.Min.X) + countCuts(content, g.bounds.Max.X)
	for _, x := range g.separators {
		cost += countCuts(content, x)
	}
	return cost + 3*countPhrases(content, func(p phrase) bool { return p.isWeekday() && measureGapX(p.box, g.bounds) > 0 })
}

// hasRoomForText is false for the small months of a year calendar, whose events are listed beside them.
func (g monthGrid) hasRoomForText() bool {
	return g.pitch > 4*g.numbers[0].box.Dy()
}

var yearPattern = regexp.MustCompile(`^20\d\d$`)

// findGridMonth returns the first day of the month that is named in the largest type outside the cells.
func (a *analyzer) findGridMonth(grid monthGrid, phrases []phrase) (localtime.Date, bool) {
	name, year, bestScore := "", "", 0
	for _, current := range phrases {
		isAbove := current.box.Max.Y < grid.getWeekTop(grid.getWeek(1)+1)
		for _, word := range current.words {
			score := word.TextHeight
			if isAbove && !current.hasDate() {
				score *= 3
			}
			if text := strings.Trim(word.Text, ",.:-"); a.isMonthName(text) && score > bestScore {
				name, bestScore = text, score
			} else if isAbove && yearPattern.MatchString(text) && !current.hasDate() {
				year = text
			}
		}
	}
	months := dateparse.FilterMentions(a.parser.FindMentions(name+" "+year), dateparse.KindMonth)
	if len(months) == 0 {
		return a.inferGridMonth(grid, phrases)
	}
	return months[0].Date, true
}

func (a *analyzer) isMonthName(text string) bool {
	return len(dateparse.FilterMentions(a.parser.FindMentions(text), dateparse.KindMonth)) > 0
}

// inferGridMonth returns the current or the next month if its weekdays match the names above the
// columns. It serves a grid whose month is set in type that OCR cannot read.
func (a *analyzer) inferGridMonth(grid monthGrid, phrases []phrase) (localtime.Date, bool) {
	index := slices.IndexFunc(phrases, func(p phrase) bool { return p.isWeekday() && p.box.Overlaps(grid.bounds) })
	if index < 0 {
		return localtime.Date{}, false
	}
	name := phrases[index]
	for monthOffset := range time.Month(2) {
		first := localtime.DateOf(time.Date(a.today.Year, a.today.Month+monthOffset, 1, 0, 0, 0, 0, time.UTC))
		if first.AddDays(grid.separators.findIndex(name.box)-grid.getColumn(1)).Weekday() == name.mentions[0].Date.Weekday() {
			return first, true
		}
	}
	return localtime.Date{}, false
}
