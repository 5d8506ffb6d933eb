// Package segment finds the runs of text on a level page, dark on light and light on dark, and
// renders each as black on white without grid lines or shadows.
package segment

import (
	"cmp"
	"image"
	"slices"
)

// maxSegmentCount bounds the OCR time of a page whose texture resembles text.
const maxSegmentCount = 1200

// Segment is a run of text on one line, without a wide gap.
type Segment struct {
	// Box bounds the letters, and CropBox the area that Image shows, in page coordinates.
	Box, CropBox image.Rectangle
	// TextHeight is the approximate height of a capital letter in pixels.
	TextHeight int
	// StartsCell is true when a vertical grid line lies just left of the text.
	StartsCell bool
	Image      *image.Gray
}

// Find returns the segments of page, those with the most glyphs first. page must start at the origin.
func Find(page *image.Gray) []Segment {
	chains := append(newLayer(page).findChains(), newLayer(invertImage(page)).findChains()...)
	chains = slices.DeleteFunc(chains, func(c *chain) bool { return !c.resemblesText() })
	slices.SortStableFunc(chains, func(a, b *chain) int { return cmp.Compare(len(b.glyphs), len(a.glyphs)) })
	chains = chains[:min(len(chains), 4*maxSegmentCount)]
	var segments []Segment
	for _, candidate := range chains {
		if len(segments) == maxSegmentCount {
			break
		}
		if slices.ContainsFunc(chains, candidate.isPartOf) {
			continue
		}
		segments = append(segments, candidate.createSegment())
	}
	return segments
}

func (c *chain) createSegment() Segment {
	cropBox, textHeight := c.getCropBox(), c.measureTextHeight()
	_, startsCell := c.layer.findVerticalRule(c.box, c.box.Min.X, c.box.Min.X-2*textHeight)
	return Segment{Box: c.box, CropBox: cropBox, TextHeight: textHeight, StartsCell: startsCell, Image: c.renderCrop(cropBox)}
}

// resemblesText requires a cleaner background of a short chain, which texture forms by chance.
func (c *chain) resemblesText() bool {
	const minCertainGlyphCount = 6
	if len(c.glyphs) >= minCertainGlyphCount {
		return true
	}
	darkest := slices.MinFunc(c.glyphs, func(a, b component) int { return cmp.Compare(a.darkest, b.darkest) }).darkest
	contrast, uniformity := c.layer.measureContrast(component{box: c.box, darkest: darkest})
	switch {
	case len(c.glyphs) > 2:
		return contrast >= minGlyphContrast && uniformity >= minGlyphUniformity
	case c.box.Dy() <= minGlyphHeight+1 || contrast < 3*minGlyphContrast/2:
		return false
	case c.box.Dx() >= 3*c.box.Dy() && c.box.Dx() < 8*c.box.Dy():
		// Blur joins the letters of a small word into one wide glyph.
		return uniformity >= 0.6
	default:
		return uniformity >= 0.75
	}
}
