package layout

import (
	"math"
	"slices"
	"strings"
)

// columnSplit divides rows[start:end] into two columns that are read one after the other.
type columnSplit struct {
	start, end  int
	x           int
	left, right []phrase
}

// findColumnSplit returns the tallest run of rows with a gutter between independent columns.
// The gutters of a table do not qualify, because its columns describe the same events.
func findColumnSplit(rows []row) (columnSplit, bool) {
	var best columnSplit
	bestScore, tables := 0.0, findTableSpans(rows)
	for _, x := range listGutterCandidates(rows) {
		start := 0
		for end := 0; end <= len(rows); end++ {
			if end < len(rows) && !slices.ContainsFunc(rows[end], func(p phrase) bool { return p.box.Min.X < x && x < p.box.Max.X }) {
				continue
			}
			split := splitRows(rows, start, end, x)
			if score := float64(len(split.left)+len(split.right)) * split.measureIndependence(tables); score > bestScore {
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
	split := columnSplit{start: start, end: end, x: x}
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
func (s columnSplit) measureIndependence(tables []tableSpan) float64 {
	if len(s.left) == 0 || len(s.right) == 0 || s.separatesLabels() || slices.ContainsFunc(tables, func(t tableSpan) bool { return t.isCutBy(s) }) {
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

// tableSpan is the position of a table or a matrix: rows[start:end], beginning with header.
type tableSpan struct {
	start, end int
	header     row
}

func findTableSpans(rows []row) []tableSpan {
	var spans []tableSpan
	for index, current := range rows {
		if isHeaderRow(current) || findMatrixKind(rows[index:]) != matrixNone {
			spans = append(spans, tableSpan{index, index + 1 + len(takeTableBody(rows[index:])), current})
		}
	}
	return spans
}

// isCutBy reports whether the gutter of split passes through t, other than between two copies of
// its header, which are tables side by side.
func (t tableSpan) isCutBy(split columnSplit) bool {
	rightIndex := slices.IndexFunc(t.header, func(p phrase) bool { return p.box.Max.X > split.x })
	return t.start < split.end && split.start < t.end && rightIndex > 0 && t.header[rightIndex].text != t.header[0].text
}

// separatesLabels reports whether the left side holds labels, such as "Date:", for the right side.
func (s columnSplit) separatesLabels() bool {
	isLabel := func(p phrase) bool { return strings.HasSuffix(p.text, ":") && len(p.words) <= 2 && !p.hasDate() }
	return countPhrases(s.left, isLabel) >= 2 && !slices.ContainsFunc(s.left, phrase.hasTime)
}

// columnProfile summarizes what one side of a gutter holds.
type columnProfile struct {
	dateCount int
	// hasDetails is true when words or times accompany the dates.
	hasDetails bool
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
	isDetail := func(p phrase) bool { return p.hasWords() || p.isTime() }
	profile := columnProfile{dateCount: countPhrases(phrases, isDated), hasDetails: slices.ContainsFunc(phrases, isDetail)}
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
	profile.hasDetails = 2*countPhrases(phrases, isDetail) > profile.dateCount
	profile.timeRatio = min(1, float64(countPhrases(phrases, phrase.hasTime))/float64(profile.dateCount))
	return profile
}

func (p columnProfile) isSelfContained() bool { return p.dateCount > 0 && p.hasDetails }

// isUnrelated reports whether side is a sidebar or an article, and not more cells of other's rows.
func isUnrelated(side, other []phrase) bool {
	const minPhraseCount = 3
	timeCount := countPhrases(side, phrase.hasTime)
	isTimeColumn := timeCount > 0 && 4*timeCount >= countPhrases(other, phrase.hasDate)
	if len(side) < minPhraseCount || isTimeColumn || slices.ContainsFunc(side, phrase.hasDate) {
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
