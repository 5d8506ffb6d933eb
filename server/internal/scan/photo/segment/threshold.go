package segment

import "image"

const (
	// meanRadius is the radius in pixels of the window that estimates the local background.
	meanRadius = 20
	// Ink is darker than the local mean by minInkStep gray levels plus 1/inkStepDivisor of that mean.
	minInkStep     = 5
	inkStepDivisor = 14
	// A grid line is a run of at least minRuleLength pixels, at most maxRuleThickness thick.
	minRuleLength    = 110
	maxRuleThickness = 7
)

// Values of a mask pixel.
const (
	maskBackground uint8 = iota
	maskInk
	maskRule
)

// blurBox returns the mean of source over a square window of the given radius around each pixel.
func blurBox(source *image.Gray, radius int) *image.Gray {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	stride := width + 1
	sums := make([]uint32, stride*(height+1))
	for y := range height {
		rowSum := uint32(0)
		for x := range width {
			rowSum += uint32(source.Pix[y*width+x])
			sums[(y+1)*stride+x+1] = sums[y*stride+x+1] + rowSum
		}
	}
	blurred := image.NewGray(source.Rect)
	for y := range height {
		top, bottom := max(0, y-radius), min(height, y+radius+1)
		for x := range width {
			left, right := max(0, x-radius), min(width, x+radius+1)
			sum := sums[bottom*stride+right] - sums[top*stride+right] - sums[bottom*stride+left] + sums[top*stride+left]
			blurred.Pix[y*width+x] = uint8(sum / uint32((bottom-top)*(right-left)))
		}
	}
	return blurred
}

// thresholdInk marks the pixels of page that are darker than their surroundings.
func thresholdInk(page *image.Gray) *image.Gray {
	mask := blurBox(page, meanRadius)
	for index, mean := range mask.Pix {
		mask.Pix[index] = maskBackground
		if int(page.Pix[index]) < int(mean)-int(mean)/inkStepDivisor-minInkStep {
			mask.Pix[index] = maskInk
		}
	}
	return mask
}

// markFaintVerticalLines adds to mask the long vertical lines that are too faint for the threshold
// beside text. Their fragments would otherwise be read as the digit 1.
func markFaintVerticalLines(page, mask *image.Gray) {
	const reach, minStep, maxGap = 3, 5, 6
	width, height := page.Rect.Dx(), page.Rect.Dy()
	// Each column has a current run of pixels that are darker than their neighbors on both sides.
	starts, lasts, counts := make([]int, width), make([]int, width), make([]int, width)
	for y := range height + maxGap + 1 {
		for x := reach; x < width-reach; x++ {
			index := y*width + x
			if y < height && int(page.Pix[index])+minStep <= int(min(page.Pix[index-reach], page.Pix[index+reach])) {
				if counts[x] == 0 {
					starts[x] = y
				}
				lasts[x], counts[x] = y, counts[x]+1
			} else if counts[x] > 0 && y-lasts[x] > maxGap {
				if length := lasts[x] - starts[x]; length >= minRuleLength && 10*counts[x] >= 8*length {
					fillColumn(mask, x, starts[x], lasts[x])
				}
				counts[x] = 0
			}
		}
	}
}

func fillColumn(mask *image.Gray, x, firstY, lastY int) {
	for y := firstY; y <= lastY; y++ {
		mask.Pix[mask.PixOffset(x, y)] = maskInk
	}
}

// markRules relabels the long thin lines in mask, so that a letter that touches one is separate.
func markRules(mask *image.Gray) {
	width, height := mask.Rect.Dx(), mask.Rect.Dy()
	for y := range height {
		markRuleRuns(mask.Pix, y*width, width, 1, width)
	}
	for x := range width {
		markRuleRuns(mask.Pix, x, height, width, 1)
	}
}

// markRuleRuns scans length pixels from start, step apart. crossStep leads across the scan line.
func markRuleRuns(mask []uint8, start, length, step, crossStep int) {
	runLength := 0
	for position := 0; position <= length; position++ {
		if position < length && mask[start+position*step] != maskBackground {
			runLength++
			continue
		}
		if runLength >= minRuleLength {
			for offset := position - runLength; offset < position; offset++ {
				markThinCrossSection(mask, start+offset*step, crossStep)
			}
		}
		runLength = 0
	}
}

// markThinCrossSection marks the ink that crosses the line at index, unless a letter thickens it.
func markThinCrossSection(mask []uint8, index, crossStep int) {
	if mask[index] == maskRule {
		return
	}
	first, last, limit := index, index, maxRuleThickness*crossStep
	for first >= crossStep && mask[first-crossStep] == maskInk && last-first < limit {
		first -= crossStep
	}
	for last+crossStep < len(mask) && mask[last+crossStep] == maskInk && last-first < limit {
		last += crossStep
	}
	if last-first >= limit {
		return
	}
	for position := first; position <= last; position += crossStep {
		mask[position] = maskRule
	}
}

func invertImage(source *image.Gray) *image.Gray {
	inverted := image.NewGray(source.Rect)
	for index, value := range source.Pix {
		inverted.Pix[index] = 255 - value
	}
	return inverted
}
