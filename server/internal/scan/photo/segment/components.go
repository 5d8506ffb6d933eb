package segment

import "image"

// ruleLabel is the label of grid line pixels. Background pixels have label 0.
const ruleLabel = -1

// component is a set of connected ink pixels.
type component struct {
	label      int32
	box        image.Rectangle
	pixelCount int
	// darkest is the lowest gray level among the pixels.
	darkest uint8
}

// layer holds the components of one polarity. Its page always has dark ink on a light background.
type layer struct {
	page *image.Gray
	// labels holds, for each pixel, its index in components plus 1.
	labels     []int32
	components []component
}

// newLayer thresholds page, removes its grid lines and labels the 8-connected components.
func newLayer(page *image.Gray) *layer {
	mask := thresholdInk(page)
	markFaintVerticalLines(page, mask)
	markRules(mask)
	result := &layer{page: page, labels: make([]int32, len(mask.Pix))}
	for index, value := range mask.Pix {
		switch {
		case value == maskRule:
			result.labels[index] = ruleLabel
		case value == maskInk && result.labels[index] == 0:
			result.fillComponent(mask, index)
		}
	}
	result.absorbCellBorders()
	return result
}

// fillComponent flood-fills the component that contains the pixel at seedIndex.
func (l *layer) fillComponent(mask *image.Gray, seedIndex int) {
	width, height := mask.Rect.Dx(), mask.Rect.Dy()
	label := int32(len(l.components) + 1)
	filled := component{label: label, darkest: 255}
	l.labels[seedIndex] = label
	stack := []image.Point{{seedIndex % width, seedIndex / width}}
	for len(stack) > 0 {
		pixel := stack[len(stack)-1]
		stack = stack[:len(stack)-1]
		filled.box = filled.box.Union(image.Rect(pixel.X, pixel.Y, pixel.X+1, pixel.Y+1))
		filled.pixelCount++
		filled.darkest = min(filled.darkest, l.page.Pix[pixel.Y*width+pixel.X])
		for y := max(0, pixel.Y-1); y < min(height, pixel.Y+2); y++ {
			for x := max(0, pixel.X-1); x < min(width, pixel.X+2); x++ {
				if index := y*width + x; mask.Pix[index] == maskInk && l.labels[index] == 0 {
					l.labels[index] = label
					stack = append(stack, image.Pt(x, y))
				}
			}
		}
	}
	l.components = append(l.components, filled)
}

// measureContrast compares c's ink with the pixels just outside its box. It returns the median
// level of those pixels minus the ink level, and the fraction of them that are near that median.
func (l *layer) measureContrast(c component) (contrast int, uniformity float64) {
	ring := c.box.Inset(-2).Intersect(l.page.Rect)
	var levels histogram
	l.addRows(&levels, ring)
	for y := ring.Min.Y; y < ring.Max.Y; y++ {
		l.addPixel(&levels, ring.Min.X, y)
		l.addPixel(&levels, ring.Max.X-1, y)
	}
	median := levels.findQuantile(0.5)
	contrast = median - int(c.darkest)
	return contrast, float64(levels.count(median-contrast/5, median+contrast/5)) / float64(max(1, levels.count(0, 255)))
}

// isInteriorOfFrame reports whether the page beyond c's border is as dark as c, as it is around
// the inside of a table cell in the inverted layer.
func (l *layer) isInteriorOfFrame(c component, contrast int) bool {
	var levels histogram
	l.addRows(&levels, c.box.Inset(-max(2, c.box.Dy()/6)).Intersect(l.page.Rect))
	return levels.findQuantile(0.55)-int(c.darkest) < contrast/2
}

// addRows adds the first and the last row of box to levels.
func (l *layer) addRows(levels *histogram, box image.Rectangle) {
	for x := box.Min.X; x < box.Max.X; x++ {
		l.addPixel(levels, x, box.Min.Y)
		l.addPixel(levels, x, box.Max.Y-1)
	}
}

// addPixel skips grid lines and underlines, which say nothing about the background.
func (l *layer) addPixel(levels *histogram, x, y int) {
	if index := l.page.PixOffset(x, y); l.labels[index] != ruleLabel {
		levels[l.page.Pix[index]]++
	}
}
