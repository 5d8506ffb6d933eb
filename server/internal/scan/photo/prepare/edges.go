package prepare

import (
	"cmp"
	"image"
	"math"
	"slices"
)

const (
	// minEdgeStep is the smallest gray-level step that counts as an edge.
	minEdgeStep = 8
	// fullEdgeStep is the step at which an edge reaches weight 1, so that length outweighs contrast.
	fullEdgeStep = 40
	// maxSlope is the tangent of the largest supported tilt, about 27°.
	maxSlope         = 0.5
	linesPerPolarity = 10
	// minLineDistance is the distance in pixels below which two lines count as one.
	minLineDistance = 6
)

// edgePoint is a pixel on a near-horizontal edge. weight is positive when the pixel below is lighter.
type edgePoint struct {
	x, y   int
	weight float64
}

// line is the near-horizontal line y = intercept + slope × x.
type line struct {
	intercept, slope float64
	// polarity is 1 when the image is lighter below the line, and -1 when it is darker.
	polarity float64
	votes    float64
}

func (l line) computeY(x float64) float64 { return l.intercept + l.slope*x }

// measureStep returns the gray level below (x, y) minus the level above it, or 0 outside source.
func measureStep(source *image.Gray, x, y int) float64 {
	if x < 0 || x >= source.Rect.Dx() || y < 1 || y >= source.Rect.Dy()-1 {
		return 0
	}
	return float64(source.Pix[(y+1)*source.Stride+x]) - float64(source.Pix[(y-1)*source.Stride+x])
}

// findEdgePoints returns the pixels at which the vertical step has a local maximum.
func findEdgePoints(source *image.Gray) []edgePoint {
	var points []edgePoint
	for y := range source.Rect.Dy() {
		for x := range source.Rect.Dx() {
			step := measureStep(source, x, y)
			size := math.Abs(step)
			if size >= minEdgeStep && size > math.Abs(measureStep(source, x, y-1)) && size >= math.Abs(measureStep(source, x, y+1)) {
				points = append(points, edgePoint{x, y, max(-1, min(1, step/fullEdgeStep))})
			}
		}
	}
	return points
}

// projectEdgePoints sums the weights of points along lines of the given slope. Element i of the
// result belongs to the line with intercept i - size.X.
func projectEdgePoints(points []edgePoint, slope float64, size image.Point) []float64 {
	profile := make([]float64, size.Y+2*size.X+1)
	for _, point := range points {
		position := float64(point.y+size.X) - slope*float64(point.x)
		index := int(position)
		fraction := position - float64(index)
		profile[index] += point.weight * (1 - fraction)
		profile[index+1] += point.weight * fraction
	}
	return profile
}

// findLines returns the strongest near-horizontal lines of each polarity by a Hough transform.
func findLines(source *image.Gray) []line {
	size := source.Rect.Size()
	points := findEdgePoints(source)
	minVotes := float64(size.X) / 20
	var candidates []line
	for slope := -maxSlope; slope <= maxSlope; slope += 1 / float64(size.X) {
		for index, votes := range projectEdgePoints(points, slope, size) {
			if math.Abs(votes) >= minVotes {
				candidates = append(candidates, line{float64(index - size.X), slope, math.Copysign(1, votes), math.Abs(votes)})
			}
		}
	}
	slices.SortStableFunc(candidates, func(a, b line) int { return cmp.Compare(b.votes, a.votes) })
	return append(selectLines(candidates, 1, size.X), selectLines(candidates, -1, size.X)...)
}

// selectLines returns the first candidates of the given polarity that are distinct from each other.
func selectLines(candidates []line, polarity float64, width int) []line {
	var selected []line
	for _, candidate := range candidates {
		isDuplicate := func(other line) bool {
			left, right := 0.3*float64(width), 0.7*float64(width)
			return math.Abs(other.computeY(left)-candidate.computeY(left)) < minLineDistance &&
				math.Abs(other.computeY(right)-candidate.computeY(right)) < minLineDistance
		}
		if candidate.polarity != polarity || slices.ContainsFunc(selected, isDuplicate) {
			continue
		}
		if selected = append(selected, candidate); len(selected) == linesPerPolarity {
			break
		}
	}
	return selected
}
