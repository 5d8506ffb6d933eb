package segment

import (
	"image"
	"slices"
)

// getCropBox extends c's box to the punctuation that is too small to be a glyph, within c's cell.
func (c *chain) getCropBox() image.Rectangle {
	height := c.measureTextHeight()
	left, _ := c.layer.findVerticalRule(c.box, c.box.Min.X-1, c.box.Min.X-1-height*3/4)
	right, _ := c.layer.findVerticalRule(c.box, c.box.Max.X, c.box.Max.X+height*3/4)
	return image.Rect(left+1, c.box.Min.Y-height/4-1, right, c.box.Max.Y+height/4+1).Intersect(c.layer.page.Rect)
}

// listSuperscriptLabels returns the components of the raised letters in "2ⁿᵈ", which OCR reads as digits.
func (c *chain) listSuperscriptLabels() []int32 {
	bottoms := make([]int, len(c.glyphs))
	for index, glyph := range c.glyphs {
		bottoms[index] = glyph.box.Max.Y
	}
	slices.Sort(bottoms)
	baseline, height := bottoms[len(bottoms)/2], c.measureTextHeight()
	var labels []int32
	var base image.Rectangle
	for _, glyph := range c.glyphs {
		isRaised := 100*(base.Max.Y-glyph.box.Max.Y) >= 35*base.Dy() && 100*(baseline-glyph.box.Max.Y) >= 30*height
		if !base.Empty() && isRaised && glyph.box.Min.X-base.Max.X < height && glyph.box.Min.X >= base.Max.X-2 && 5*glyph.box.Dx() >= height {
			labels = append(labels, glyph.label)
		} else {
			base = glyph.box
		}
	}
	return labels
}

// renderCrop returns box as black text on white, without superscripts and the ink that box cuts.
func (c *chain) renderCrop(box image.Rectangle) *image.Gray {
	l := c.layer
	crop := image.NewGray(image.Rectangle{Max: box.Size()})
	isForeign := l.findForeignPixels(box, c.listSuperscriptLabels())
	backgrounds := l.estimateBackgrounds(box)
	for y := range box.Dy() {
		for x := range box.Dx() {
			level := 255
			if !isForeign[y*box.Dx()+x] {
				level = min(255, 255*int(l.page.GrayAt(box.Min.X+x, box.Min.Y+y).Y)/backgrounds[x])
			}
			crop.Pix[y*crop.Stride+x] = uint8(level)
		}
	}
	stretchContrast(crop)
	return crop
}

// findForeignPixels marks, with a margin of one pixel, grid lines, the components that box cuts
// and those of excludedLabels.
func (l *layer) findForeignPixels(box image.Rectangle, excludedLabels []int32) []bool {
	isForeign := make([]bool, box.Dx()*box.Dy())
	for y := range box.Dy() {
		for x := range box.Dx() {
			label := l.labels[l.page.PixOffset(box.Min.X+x, box.Min.Y+y)]
			if label == 0 || label != ruleLabel && !isMostlyOutside(l.components[label-1].box, box) && !slices.Contains(excludedLabels, label) {
				continue
			}
			for row := max(0, y-1); row < min(box.Dy(), y+2); row++ {
				for column := max(0, x-1); column < min(box.Dx(), x+2); column++ {
					isForeign[row*box.Dx()+column] = true
				}
			}
		}
	}
	return isForeign
}

// isMostlyOutside keeps a letter that touches the line above or below: half of it is inside box.
func isMostlyOutside(componentBox, box image.Rectangle) bool {
	overlap := componentBox.Intersect(box)
	isLetterSized := componentBox.Dx() < 4*box.Dy() && 10*overlap.Dy() >= 7*box.Dy() && 2*overlap.Dy() >= componentBox.Dy()
	return overlap != componentBox && (overlap.Dx() < componentBox.Dx() || !isLetterSized)
}

// estimateBackgrounds returns the background level of each column of box, which follows shadows.
func (l *layer) estimateBackgrounds(box image.Rectangle) []int {
	addColumn := func(levels *histogram, x, count int) {
		for y := box.Min.Y; y < box.Max.Y && x >= box.Min.X && x < box.Max.X; y++ {
			levels[l.page.Pix[l.page.PixOffset(x, y)]] += count
		}
	}
	// window holds the pixels within one line height of the current column.
	var window histogram
	radius := box.Dy()
	backgrounds := make([]int, box.Dx())
	for offset := -radius; offset < box.Dx(); offset++ {
		addColumn(&window, box.Min.X+offset+radius, 1)
		addColumn(&window, box.Min.X+offset-radius-1, -1)
		if offset >= 0 {
			backgrounds[offset] = max(1, window.findQuantile(0.72))
		}
	}
	return backgrounds
}

// stretchContrast maps the darkest 2% of crop to black, and the noise of the background to white.
func stretchContrast(crop *image.Gray) {
	var levels histogram
	for _, level := range crop.Pix {
		levels[level]++
	}
	black := levels.findQuantile(0.02)
	white := 255 - (255-black)/10
	for index, level := range crop.Pix {
		crop.Pix[index] = uint8(max(0, min(255, 255*(int(level)-black)/max(1, white-black))))
	}
}
