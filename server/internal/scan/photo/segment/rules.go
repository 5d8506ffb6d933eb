package segment

import "image"

// absorbCellBorders relabels as grid lines the thin vertical components that join two horizontal
// lines. They are the borders of a single row, which are too short for markRules.
func (l *layer) absorbCellBorders() {
	for index, current := range l.components {
		box := current.box
		above := image.Rect(box.Min.X-1, box.Min.Y-3, box.Max.X+1, box.Min.Y+maxRuleThickness)
		below := image.Rect(box.Min.X-1, box.Max.Y-maxRuleThickness, box.Max.X+1, box.Max.Y+3)
		if box.Dx() > maxRuleThickness+2 || box.Dy() < 3*minGlyphHeight || l.countRulePixels(above) == 0 || l.countRulePixels(below) == 0 {
			continue
		}
		for y := box.Min.Y; y < box.Max.Y; y++ {
			for x := box.Min.X; x < box.Max.X; x++ {
				if offset := l.page.PixOffset(x, y); l.labels[offset] == current.label {
					l.labels[offset] = ruleLabel
				}
			}
		}
		l.components[index] = component{}
	}
}

func (l *layer) countRulePixels(box image.Rectangle) (count int) {
	box = box.Intersect(l.page.Rect)
	for y := box.Min.Y; y < box.Max.Y; y++ {
		for x := box.Min.X; x < box.Max.X; x++ {
			if l.labels[l.page.PixOffset(x, y)] == ruleLabel {
				count++
			}
		}
	}
	return count
}

// findVerticalRule returns the first x from startX towards endX at which a grid line crosses most
// rows of line. It returns endX and false when there is none.
func (l *layer) findVerticalRule(line image.Rectangle, startX, endX int) (int, bool) {
	step := 1
	if endX < startX {
		step = -1
	}
	for x := startX; x != endX; x += step {
		if 3*l.countRulePixels(image.Rect(x, line.Min.Y, x+1, line.Max.Y)) > 2*line.Dy() {
			return x, true
		}
	}
	return endX, false
}
