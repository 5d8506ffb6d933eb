package segment

import (
	"image"
	"slices"
)

// getCropBox extends c's box to the punctuation that is too small to be a glyph.
func (c *chain) getCropBox() image.Rectangle {
	height := c.measureTextHeight()
	margin := image.Pt(height*3/4, height/4+1)
	return image.Rectangle{Min: c.box.Min.Sub(margin), Max: c.box.Max.Add(margin)}.Intersect(c.layer.page.Rect)
}

// renderCrop returns box as black text on white, without the ink that extends beyond box.
func (l *layer) renderCrop(box image.Rectangle) *image.Gray {
	crop := image.NewGray(image.Rectangle{Max: box.Size()})
	isForeign := l.findForeignPixels(box)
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

// findForeignPixels marks, with a margin of one pixel, grid lines and components that box cuts.
func (l *layer) findForeignPixels(box image.Rectangle) []bool {
	isForeign := make([]bool, box.Dx()*box.Dy())
	for y := range box.Dy() {
		for x := range box.Dx() {
			label := l.labels[l.page.PixOffset(box.Min.X+x, box.Min.Y+y)]
			if label == 0 || label != ruleLabel && !isMostlyOutside(l.components[label-1].box, box) {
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
	quartiles := make([]int, box.Dx())
	column := make([]uint8, box.Dy())
	for x := range quartiles {
		for y := range column {
			column[y] = l.page.GrayAt(box.Min.X+x, box.Min.Y+y).Y
		}
		slices.Sort(column)
		quartiles[x] = int(column[len(column)*3/4])
	}
	backgrounds := make([]int, box.Dx())
	for x := range backgrounds {
		window := slices.Clone(quartiles[max(0, x-box.Dy()):min(len(quartiles), x+box.Dy()+1)])
		slices.Sort(window)
		backgrounds[x] = max(1, window[len(window)*2/3])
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
