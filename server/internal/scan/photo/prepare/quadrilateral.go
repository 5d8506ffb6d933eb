package prepare

import (
	"image"
	"math"

	"github.com/disintegration/imaging"
)

const (
	// minSideSupport is the fraction of each side that must lie on an edge.
	minSideSupport = 0.8
	// minSideFraction is the shortest side as a fraction of the image's extent in that direction.
	minSideFraction = 0.25
	// maxSideRatio bounds the length ratio of opposite sides, and thereby the perspective.
	maxSideRatio = 1.5
)

type point struct{ x, y float64 }

// quadrilateral holds corners clockwise from the top left.
type quadrilateral [4]point

// tracedLine is a line with prefix sums, indexed by x, of the edge evidence along it.
type tracedLine struct {
	line
	supportSums, strengthSums []float64
}

// findQuadrilateral returns the outline in source that is best supported by edges: the page, or a
// frame or table printed on it. Each of these is a rectangle in the page's plane.
func findQuadrilateral(source *image.Gray) (quadrilateral, bool) {
	horizontalPairs := pairLines(source)
	verticalPairs := pairLines(convertToGray(imaging.Transpose(source)))
	var best quadrilateral
	bestScore := 0.0
	for _, horizontal := range horizontalPairs {
		for _, vertical := range verticalPairs {
			top, bottom, left, right := horizontal[0], horizontal[1], vertical[0], vertical[1]
			corners := quadrilateral{
				intersectLines(top.line, left.line), intersectLines(top.line, right.line),
				intersectLines(bottom.line, right.line), intersectLines(bottom.line, left.line),
			}
			score := top.scoreSide(corners[0].x, corners[1].x) + bottom.scoreSide(corners[3].x, corners[2].x) +
				left.scoreSide(corners[0].y, corners[3].y) + right.scoreSide(corners[1].y, corners[2].y)
			if score > bestScore && corners.hasPlausiblePerspective() {
				best, bestScore = corners, score
			}
		}
	}
	return best, bestScore > 0
}

// pairLines returns each pair of near-horizontal lines, the upper one first.
func pairLines(source *image.Gray) [][2]*tracedLine {
	var lines []*tracedLine
	for _, candidate := range findLines(source) {
		lines = append(lines, traceLine(source, candidate))
	}
	centerX := float64(source.Rect.Dx()) / 2
	var pairs [][2]*tracedLine
	for _, upper := range lines {
		for _, lower := range lines {
			if lower.computeY(centerX) > upper.computeY(centerX) {
				pairs = append(pairs, [2]*tracedLine{upper, lower})
			}
		}
	}
	return pairs
}

func traceLine(source *image.Gray, candidate line) *tracedLine {
	width := source.Rect.Dx()
	traced := &tracedLine{candidate, make([]float64, width+1), make([]float64, width+1)}
	for x := range width {
		y := int(math.Round(candidate.computeY(float64(x))))
		step := 0.0
		for offset := -1; offset <= 1; offset++ {
			step = max(step, math.Abs(measureStep(source, x, y+offset)))
		}
		traced.supportSums[x+1] = traced.supportSums[x] + min(1, step/minEdgeStep)*min(1, step/minEdgeStep)
		traced.strengthSums[x+1] = traced.strengthSums[x] + min(1, step/fullEdgeStep) - 0.4
	}
	return traced
}

// scoreSide returns the edge strength between start and end, or -Inf if that is not a valid side.
func (l *tracedLine) scoreSide(start, end float64) float64 {
	width := len(l.supportSums) - 1
	first, last := max(0, int(start)), min(width, int(end))
	length := float64(last - first)
	if length < minSideFraction*float64(width) || l.supportSums[last]-l.supportSums[first] < minSideSupport*(end-start) {
		return math.Inf(-1)
	}
	return l.strengthSums[last] - l.strengthSums[first]
}

// intersectLines intersects a near-horizontal line with a line found in the transposed image.
func intersectLines(horizontal, vertical line) point {
	x := (vertical.intercept + vertical.slope*horizontal.intercept) / (1 - vertical.slope*horizontal.slope)
	return point{x, horizontal.computeY(x)}
}

// measureSides returns the lengths of the top, right, bottom and left sides.
func (q quadrilateral) measureSides() (lengths [4]float64) {
	for index, corner := range q {
		next := q[(index+1)%4]
		lengths[index] = math.Hypot(next.x-corner.x, next.y-corner.y)
	}
	return lengths
}

func (q quadrilateral) hasPlausiblePerspective() bool {
	sides := q.measureSides()
	return max(sides[0]/sides[2], sides[2]/sides[0], sides[1]/sides[3], sides[3]/sides[1]) <= maxSideRatio
}
