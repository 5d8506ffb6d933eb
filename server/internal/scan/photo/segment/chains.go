package segment

import (
	"cmp"
	"image"
	"slices"
)

const (
	minGlyphHeight = 8
	maxGlyphHeight = 420
	// maxGlyphAspect admits a whole word of joined script as one component.
	maxGlyphAspect   = 12
	minGlyphContrast = 22
	// minGlyphUniformity rejects texture and the halo that thresholding leaves around the other polarity.
	minGlyphUniformity = 0.5
	// maxGlyphGap is the widest gap within a chain, in glyph heights.
	maxGlyphGap = 1.25
	// maxHeightRatio admits a lowercase letter beside one with an ascender and a descender.
	maxHeightRatio = 2.3
	// similarHeightRatio is the ratio of a capital to a lowercase letter.
	similarHeightRatio = 1.6
)

// chain is a left-to-right sequence of glyphs on one line.
type chain struct {
	layer  *layer
	box    image.Rectangle
	glyphs []component
}

// findChains groups the letter-like components of l into chains.
func (l *layer) findChains() []*chain {
	components := slices.Clone(l.components)
	slices.SortStableFunc(components, func(a, b component) int { return cmp.Compare(a.box.Min.X, b.box.Min.X) })
	var chains, open []*chain
	for _, current := range components {
		isGlyph := l.isGlyph(current)
		if !isGlyph && !l.isMark(current) {
			continue
		}
		open = slices.DeleteFunc(open, func(c *chain) bool { return current.box.Min.X-c.box.Max.X > 3*c.box.Dy() })
		best, bestFit := &chain{layer: l}, 0.0
		for _, candidate := range open {
			if fit := candidate.measureFit(current); isGlyph && fit > bestFit {
				best, bestFit = candidate, fit
			}
			candidate.extendOverMark(current)
		}
		if !isGlyph {
			continue
		}
		if bestFit == 0 {
			chains, open = append(chains, best), append(open, best)
		}
		best.glyphs = append(best.glyphs, current)
		best.box = best.box.Union(current.box)
	}
	return chains
}

// isMark reports whether c may be a dash or other punctuation.
func (l *layer) isMark(c component) bool {
	if c.pixelCount < 8 || c.box.Dy() > maxGlyphHeight/10 {
		return false
	}
	contrast, uniformity := l.measureContrast(c)
	return contrast >= minGlyphContrast && uniformity >= minGlyphUniformity
}

// extendOverMark widens c over a dash that follows a glyph, so that "6 – 7 pm" stays one chain.
func (c *chain) extendOverMark(mark component) {
	last := c.glyphs[len(c.glyphs)-1].box
	height := c.box.Dy()
	isDashShaped := 3*mark.box.Dy() <= height && mark.box.Dx() > mark.box.Dy() && mark.box.Dx() <= 2*height
	if isDashShaped && mark.box.Min.Y > last.Min.Y && mark.box.Max.Y < last.Max.Y && mark.box.Min.X-last.Max.X <= height {
		c.box = c.box.Union(mark.box)
	}
}

// isBadge reports whether c is a wide shape with a continuous top and bottom edge.
func (l *layer) isBadge(c component) bool {
	if 2*c.box.Dx() < 3*c.box.Dy() || c.box.Dy() < 3*minGlyphHeight {
		return false
	}
	inset, edgePixelCount := c.box.Dy()/12, 0
	for x := c.box.Min.X; x < c.box.Max.X; x++ {
		if l.labels[l.page.PixOffset(x, c.box.Min.Y+inset)] == c.label && l.labels[l.page.PixOffset(x, c.box.Max.Y-1-inset)] == c.label {
			edgePixelCount++
		}
	}
	return 10*edgePixelCount >= 8*c.box.Dx()
}

func (l *layer) isGlyph(c component) bool {
	width, height := c.box.Dx(), c.box.Dy()
	if height < minGlyphHeight || height > maxGlyphHeight || width > maxGlyphAspect*height || height > 14*width {
		return false
	}
	// A frame or a ring covers little of its box.
	if c.pixelCount*10 < width*height || l.isBadge(c) {
		return false
	}
	contrast, uniformity := l.measureContrast(c)
	return contrast >= minGlyphContrast && uniformity >= minGlyphUniformity && !l.isInteriorOfFrame(c, contrast)
}

// measureFit returns how well glyph continues c, from 0 (not at all) to 1.
func (c *chain) measureFit(glyph component) float64 {
	bestFit := 0.0
	// The last glyph may be a comma or a quotation mark, so the three last ones are tried.
	for _, previous := range c.glyphs[max(0, len(c.glyphs)-3):] {
		shorter := float64(min(previous.box.Dy(), glyph.box.Dy()))
		taller := float64(max(previous.box.Dy(), glyph.box.Dy()))
		overlap := float64(min(previous.box.Max.Y, glyph.box.Max.Y) - max(previous.box.Min.Y, glyph.box.Min.Y))
		gap := float64(glyph.box.Min.X - c.box.Max.X)
		maxGap := maxGlyphGap * taller
		if taller > similarHeightRatio*shorter {
			// An icon beside two lines of text must not join them.
			maxGap = shorter
		}
		if taller <= maxHeightRatio*shorter && overlap >= 0.55*shorter && gap <= maxGap {
			bestFit = max(bestFit, overlap/taller)
		}
	}
	if bestFit > 0 && glyph.box.Min.X > c.box.Max.X {
		if _, isSeparated := c.layer.findVerticalRule(glyph.box, c.box.Max.X, glyph.box.Min.X); isSeparated {
			return 0
		}
	}
	return bestFit
}

// measureTextHeight returns the upper quartile of the glyph heights, about the height of a capital.
func (c *chain) measureTextHeight() int {
	heights := make([]int, len(c.glyphs))
	for index, glyph := range c.glyphs {
		heights[index] = glyph.box.Dy()
	}
	slices.Sort(heights)
	return heights[len(heights)*3/4]
}

// isStroked is false for a solid blob, such as the inside of an "o".
func isStroked(c component) bool {
	return 100*c.pixelCount < 68*c.box.Dx()*c.box.Dy() || c.box.Dy() > 3*c.box.Dx()
}

// isPartOf reports whether c consists of the dots, accents or counters of other's letters.
func (c *chain) isPartOf(other *chain) bool {
	overlap := c.box.Intersect(other.box.Inset(-other.box.Dy() / 5))
	if 10*overlap.Dx()*overlap.Dy() < 8*c.box.Dx()*c.box.Dy() || c.box.Dx()*c.box.Dy() >= other.box.Dx()*other.box.Dy() {
		return false
	}
	isComparable, hasFewerGlyphs := 5*c.box.Dy() > other.box.Dy(), len(c.glyphs) < len(other.glyphs)
	isCounter := c.layer != other.layer && 4*c.measureTextHeight() < 3*other.measureTextHeight() && !slices.ContainsFunc(c.glyphs, isStroked)
	isInsideWord := hasFewerGlyphs && len(other.glyphs) > 2
	isDot := hasFewerGlyphs && c.layer == other.layer && len(c.glyphs) == 1 && c.box.Dy() < 2*minGlyphHeight
	return isComparable && (isCounter || isInsideWord) || isDot
}
