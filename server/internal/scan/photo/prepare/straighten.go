package prepare

import (
	"image"
	"iter"
	"maps"
	"math"
	"slices"
)

const (
	// outlineSideLength and skewSideLength are the longer image side, in pixels, for each search.
	outlineSideLength = 500
	skewSideLength    = 900
	// maxResidualSlope bounds the skew search after an outline has levelled the page.
	maxResidualSlope = 0.05
	// minSlope is the slope below which a page counts as level.
	minSlope = 0.002
)

// Straighten removes the perspective and the skew of the page in source. It keeps what lies
// outside the detected outline, because the outline may be a table on a larger page.
func Straighten(source *image.Gray) *image.Gray {
	toSource, page, slopeLimit := identity, source.Rect, maxSlope
	if outline, isFound := findOutline(source); isFound {
		toSource, page = rectifyOutline(outline)
		slopeLimit = maxResidualSlope
	}
	if slope := measureSkew(warpImage(source, toSource, insetByFraction(page, 0.1)), slopeLimit); math.Abs(slope) >= minSlope {
		toSource = toSource.multiply(newRotation(math.Atan(slope)))
	}
	if toSource == identity {
		return source
	}
	// The limit bounds the output when the perspective maps a source corner towards infinity.
	limit := page.Inset(-max(source.Rect.Dx(), source.Rect.Dy()) / 2)
	return warpImage(source, toSource, mapBounds(source.Rect, toSource.invert()).Union(page).Intersect(limit))
}

// findOutline returns a tilted outline in source coordinates. An upright rectangle needs no warp.
func findOutline(source *image.Gray) (quadrilateral, bool) {
	small := scaleToSideLength(source, outlineSideLength)
	outline, isFound := findQuadrilateral(small)
	tilt := max(math.Abs(outline[0].y-outline[1].y), math.Abs(outline[3].y-outline[2].y),
		math.Abs(outline[0].x-outline[3].x), math.Abs(outline[1].x-outline[2].x))
	if !isFound || tilt <= 2 || !improvesAlignment(small, outline) {
		return quadrilateral{}, false
	}
	toSource := newScaling(float64(source.Rect.Dx())/float64(small.Rect.Dx()), float64(source.Rect.Dy())/float64(small.Rect.Dy()))
	for index, corner := range outline {
		outline[index] = toSource.apply(corner)
	}
	return outline, true
}

// improvesAlignment reports whether rectifying outline levels more edges than it tilts. It rejects
// an outline that artwork forms by chance on a page that is already flat.
func improvesAlignment(source *image.Gray, outline quadrilateral) bool {
	toSource, _ := rectifyOutline(outline)
	toPage := toSource.invert()
	sourceProfile, pageProfile := map[int]float64{}, map[int]float64{}
	for _, edge := range findStrongEdgePoints(source) {
		sourceProfile[edge.y] += edge.weight
		pageProfile[int(math.Round(toPage.apply(point{float64(edge.x), float64(edge.y)}).y))] += edge.weight
	}
	return sumSquares(maps.Values(pageProfile)) > 0.8*sumSquares(maps.Values(sourceProfile))
}

// findStrongEdgePoints cubes the edge weights, which suppresses a textured background.
func findStrongEdgePoints(source *image.Gray) []edgePoint {
	points := findEdgePoints(source)
	for index, edge := range points {
		points[index].weight *= edge.weight * edge.weight
	}
	return points
}

func sumSquares(values iter.Seq[float64]) (sum float64) {
	for value := range values {
		sum += value * value
	}
	return sum
}

// rectifyOutline returns a rectangle with outline's mean side lengths, and its transform onto outline.
func rectifyOutline(outline quadrilateral) (homography, image.Rectangle) {
	sides := outline.measureSides()
	width, height := (sides[0]+sides[2])/2, (sides[1]+sides[3])/2
	return newProjection(outline).multiply(newScaling(1/width, 1/height)), image.Rect(0, 0, int(width), int(height))
}

// measureSkew returns the slope, within ±slopeLimit, at which the row projection of source's edges
// is most concentrated.
func measureSkew(source *image.Gray, slopeLimit float64) float64 {
	small := scaleToSideLength(source, skewSideLength)
	points := findStrongEdgePoints(small)
	bestSlope, bestEnergy := 0.0, 0.0
	stepCount := int(slopeLimit / minSlope)
	for step := -stepCount; step <= stepCount; step++ {
		slope := float64(step) * minSlope
		energy := sumSquares(slices.Values(projectEdgePoints(points, slope, small.Rect.Size())))
		if energy > bestEnergy {
			bestSlope, bestEnergy = slope, energy
		}
	}
	return bestSlope
}

func scaleToSideLength(source *image.Gray, sideLength int) *image.Gray {
	factor := min(1, float64(sideLength)/float64(max(source.Rect.Dx(), source.Rect.Dy())))
	return Scale(source, factor, factor)
}

func insetByFraction(region image.Rectangle, fraction float64) image.Rectangle {
	margin := image.Pt(int(float64(region.Dx())*fraction), int(float64(region.Dy())*fraction))
	return image.Rectangle{Min: region.Min.Add(margin), Max: region.Max.Sub(margin)}
}

// mapBounds returns the bounding box of region's corners under transform.
func mapBounds(region image.Rectangle, transform homography) image.Rectangle {
	var bounds image.Rectangle
	for _, x := range []int{region.Min.X, region.Max.X - 1} {
		for _, y := range []int{region.Min.Y, region.Max.Y - 1} {
			corner := transform.apply(point{float64(x), float64(y)})
			bounds = bounds.Union(image.Rect(0, 0, 1, 1).Add(image.Pt(int(corner.x), int(corner.y))))
		}
	}
	return bounds
}
