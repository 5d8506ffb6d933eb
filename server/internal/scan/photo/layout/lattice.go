package layout

import (
	"image"
	"maps"
	"math"
	"slices"
	"strconv"
)

const (
	daysPerWeek = 7
	// minLatticeDayCount is the number of day numbers from which a pattern counts as a month grid.
	minLatticeDayCount = 10
)

// dayNumber is a word that may number a cell of a month grid.
type dayNumber struct {
	day int
	box image.Rectangle
}

// lattice is the arrangement of the day numbers of one month.
type lattice struct {
	numbers []dayNumber
	// offset makes (day + offset) % 7 the column of a day, and (day + offset) / 7 its week.
	offset int
	// firstCenterX is the center of the numbers in column 0, and pitch the distance between columns.
	firstCenterX, pitch int
}

// findLattices returns the groups of numbers that rise by 1 to the right and by 7 downwards.
func findLattices(phrases []phrase) []lattice {
	numbers := listDayNumbers(phrases)
	neighbors := make([][]int, len(numbers))
	for index := range numbers {
		for _, other := range []int{findNextInWeek(numbers, index), findNextInColumn(numbers, index)} {
			if other >= 0 {
				neighbors[index], neighbors[other] = append(neighbors[index], other), append(neighbors[other], index)
			}
		}
	}
	var lattices []lattice
	isVisited := make([]bool, len(numbers))
	for seed := range numbers {
		var group []dayNumber
		for queue := []int{seed}; len(queue) > 0; queue = queue[1:] {
			if index := queue[0]; !isVisited[index] {
				isVisited[index], group, queue = true, append(group, numbers[index]), append(queue, neighbors[index]...)
			}
		}
		if fitted, isValid := fitLattice(group); isValid {
			lattices = append(lattices, fitted)
		}
	}
	return lattices
}

func listDayNumbers(phrases []phrase) []dayNumber {
	var numbers []dayNumber
	for _, current := range phrases {
		for _, word := range current.words {
			if day, err := strconv.Atoi(word.Text); err == nil && day >= 1 && day <= 31 {
				numbers = append(numbers, dayNumber{day, word.Box})
			}
		}
	}
	return numbers
}

// findNextInWeek returns the index of the nearest number to the right if it is a following day, or -1.
func findNextInWeek(numbers []dayNumber, index int) int {
	current := numbers[index]
	next := findNearest(numbers, func(other dayNumber) int {
		if !sharesLine(current.box, other.box) {
			return 0
		}
		return other.box.Min.X - current.box.Min.X
	})
	if next >= 0 && (numbers[next].day == current.day+1 || numbers[next].day == current.day+2) {
		return next
	}
	return -1
}

// findNextInColumn returns the index of the nearest number below if it is a week later, or -1.
func findNextInColumn(numbers []dayNumber, index int) int {
	current := numbers[index]
	next := findNearest(numbers, func(other dayNumber) int {
		if measureGapX(current.box, other.box) > current.box.Dy()/2 {
			return 0
		}
		return other.box.Min.Y - current.box.Max.Y
	})
	if next >= 0 && numbers[next].day == current.day+daysPerWeek {
		return next
	}
	return -1
}

// findNearest returns the index of the number with the least positive distance, or -1.
func findNearest(numbers []dayNumber, measure func(dayNumber) int) int {
	nearest, least := -1, math.MaxInt
	for index, candidate := range numbers {
		if distance := measure(candidate); distance > 0 && distance < least {
			nearest, least = index, distance
		}
	}
	return nearest
}

// fitLattice finds the offset, origin and pitch that the most numbers agree with, and drops the rest.
func fitLattice(numbers []dayNumber) (lattice, bool) {
	if len(numbers) < minLatticeDayCount {
		return lattice{}, false
	}
	var pitches []int
	for _, left := range numbers {
		for _, right := range numbers {
			if right.day > left.day && sharesLine(left.box, right.box) {
				pitches = append(pitches, (getCenterX(right.box)-getCenterX(left.box))/(right.day-left.day))
			}
		}
	}
	var best lattice
	for offset := range daysPerWeek {
		candidate := lattice{offset: offset, pitch: computeMedian(pitches)}
		origins := make([]int, len(numbers))
		for index, number := range numbers {
			origins[index] = getCenterX(number.box) - candidate.getColumn(number.day)*candidate.pitch
		}
		candidate.firstCenterX = computeMedian(origins)
		for index, number := range numbers {
			if 2*measureDistance(origins[index], candidate.firstCenterX) < candidate.pitch {
				candidate.numbers = append(candidate.numbers, number)
			}
		}
		if len(candidate.numbers) > len(best.numbers) {
			best = candidate
		}
	}
	return best, len(best.numbers) >= minLatticeDayCount && len(best.findWeekTops()) >= 3
}

func (l lattice) getColumn(day int) int { return (day + l.offset) % daysPerWeek }
func (l lattice) getWeek(day int) int   { return (day + l.offset) / daysPerWeek }

// findWeekTops returns the top of the numbers of each week in which a number was recognized.
func (l lattice) findWeekTops() map[int]int {
	topsByWeek := map[int][]int{}
	for _, number := range l.numbers {
		week := l.getWeek(number.day)
		topsByWeek[week] = append(topsByWeek[week], number.box.Min.Y-number.box.Dy()/2)
	}
	tops := map[int]int{}
	for week, values := range topsByWeek {
		tops[week] = computeMedian(values)
	}
	return tops
}

// getWeekTop returns the top of a week's cells. It extrapolates for a week with no recognized number.
func (l lattice) getWeekTop(week int) int {
	tops := l.findWeekTops()
	weeks := slices.Sorted(maps.Keys(tops))
	first, last := weeks[0], weeks[len(weeks)-1]
	nearest := slices.MinFunc(weeks, func(a, b int) int { return measureDistance(a, week) - measureDistance(b, week) })
	return tops[nearest] + (week-nearest)*(tops[last]-tops[first])/(last-first)
}

// getColumnCenterX prefers the column's own numbers, since columns may differ in width.
func (l lattice) getColumnCenterX(column int) int {
	var centers []int
	for _, number := range l.numbers {
		if l.getColumn(number.day) == column {
			centers = append(centers, getCenterX(number.box))
		}
	}
	if len(centers) == 0 {
		return l.firstCenterX + column*l.pitch
	}
	return computeMedian(centers)
}
