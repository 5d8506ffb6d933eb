package layout

import (
	"math"
	"slices"
)

// columnSplit divides rows[start:end] into two columns that are read one after the other.
type columnSplit struct {
	start, end  int
	left, right []phrase
}

// findColumnSplit returns the tallest run of rows with a gutter between independent columns.
// The gutters of a table do not qualify, because its columns describe the same events.
func findColumnSplit(rows []row) (columnSplit, bool) {
	var best columnSplit
	bestScore := 0.0
	for _, x := range listGutterCandidates(rows) {
		start := 0
		for end := 0; end <= len(rows); end++ {
			if end < len(rows) && !slices.ContainsFunc(rows[end], func(p phrase) bool { return p.box.Min.X < x && x < p.box.Max.X }) {
				continue
			}
			split := splitRows(rows, start, end, x)
			if score := float64(len(split.left)+len(split.right)) * split.measureIndependence(rows); score > bestScore {
				best, bestScore = split, score
			}
			start = end + 1
		}
	}
	return best, bestScore > 0
}

// listGutterCandidates returns x positions just left of the phrases that have a left neighbor.
func listGutterCandidates(rows []row) []int {
	const step = 8
	var positions []int
	for _, current := range rows {
		for _, candidate := range current[1:] {
			positions = append(positions, candidate.box.Min.X/step*step)
		}
	}
	slices.Sort(positions)
	return slices.Compact(positions)
}

func splitRows(rows []row, start, end, x int) columnSplit {
	split := columnSplit{start: start, end: end}
	for _, current := range slices.Concat(rows[start:end]...) {
		if current.box.Min.X < x {
			split.left = append(split.left, current)
		} else {
			split.right = append(split.right, current)
		}
	}
	return split
}

// measureIndependence is 0 when the sides must be read together, and at most 1.
func (s columnSplit) measureIndependence(rows []row) float64 {
	if len(s.left) == 0 || len(s.right) == 0 || s.cutsTable(rows) {
		return 0
	}
	left, right := profileColumn(s.left), profileColumn(s.right)
	switch {
	case left.isSelfContained() && right.isSelfContained():
		// Columns that look alike are the repeated unit: "date title | date title".
		difference := 4*math.Abs(left.leadingDateRatio-right.leadingDateRatio) + math.Abs(left.timeRatio-right.timeRatio)
		return 1 / (1 + difference)
	case left.isSelfContained() && isUnrelated(s.right, s.left), right.isSelfContained() && isUnrelated(s.left, s.right):
		return 0.15
	default:
		return 0
	}
}

// cutsTable reports whether the gutter passes through a header whose halves are not both headers.
func (s columnSplit) cutsTable(rows []row) bool {
	for index := s.start; index < s.end; index++ {
		halves := splitRows(rows, index, index+1, computeBounds(s.right).Min.X)
		if len(halves.left) == 0 || len(halves.right) == 0 {
			continue
		}
		isRepeated := halves.left[0].text == halves.right[0].text
		if findMatrixKind(rows[index:]) != matrixNone || isHeaderRow(rows[index]) && !isRepeated {
			return true
		}
	}
	return false
}

// columnProfile summarizes what one side of a gutter holds.
type columnProfile struct {
	dateCount int
	hasWords  bool
	// leadingDateRatio is the fraction of the dates that begin their row.
	leadingDateRatio float64
	// timeRatio is the number of times for each date, at most 1.
	timeRatio float64
}

func profileColumn(phrases []phrase) columnProfile {
	isUnderMonth := slices.ContainsFunc(phrases, phrase.isMonth)
	isDated := func(p phrase) bool {
		return p.hasDate() || p.hasRepeatRule() || isUnderMonth && leadingDayPattern.MatchString(p.text)
	}
	profile := columnProfile{dateCount: countPhrases(phrases, isDated), hasWords: slices.ContainsFunc(phrases, phrase.hasWords)}
	if !profile.isSelfContained() {
		return profile
	}
	rows := groupRows(phrases)
	for _, current := range rows {
		if isDated(current[0]) {
			profile.leadingDateRatio += 1 / float64(profile.dateCount)
		}
	}
	// A heading above a bare column of dates does not describe them.
	profile.hasWords = 2*countPhrases(phrases, phrase.hasWords) > profile.dateCount
	profile.timeRatio = min(1, float64(countPhrases(phrases, phrase.hasTime))/float64(profile.dateCount))
	return profile
}

func (p columnProfile) isSelfContained() bool { return p.dateCount > 0 && p.hasWords }

// isUnrelated reports whether side is a sidebar or an article, and not more cells of other's rows.
func isUnrelated(side, other []phrase) bool {
	const minPhraseCount = 3
	if len(side) < minPhraseCount || slices.ContainsFunc(side, phrase.hasDate) || 4*countPhrases(side, phrase.hasTime) >= countPhrases(other, phrase.hasDate) && slices.ContainsFunc(side, phrase.hasTime) {
		return false
	}
	alignedCount := countPhrases(side, func(candidate phrase) bool {
		return slices.ContainsFunc(other, func(neighbor phrase) bool {
			return 3*measureDistance(getCenterY(candidate.box), getCenterY(neighbor.box)) <= candidate.textHeight
		})
	})
	describedDateCount := countPhrases(other, func(date phrase) bool {
		return date.hasDate() && slices.ContainsFunc(other, func(p phrase) bool { return p.hasWords() && measureGapY(p.box, date.box) < 2*date.textHeight })
	})
	return 10*alignedCount < 7*len(side) && 10*describedDateCount >= 7*countPhrases(other, phrase.hasDate)
}
