// Package ocr recognizes the words of a page with the tesseract program.
package ocr

import (
	"cmp"
	"context"
	"image"
	"image/draw"
	"slices"
	"unicode"

	"cubby/server/internal/scan/photo/prepare"
	"cubby/server/internal/scan/photo/segment"
)

const (
	// goodConfidence is the confidence below which a segment is recognized again at other scales.
	goodConfidence = 85
	// minLineConfidence is the mean confidence below which a line is treated as artwork.
	minLineConfidence = 30
	// maxRetryCount bounds the segments that are recognized again, and so the time for a noisy page.
	maxRetryCount = 50
	lineMargin    = 10
)

// Word is a recognized word.
type Word struct {
	Text string
	// Box spans the word horizontally and its line vertically, in page coordinates.
	Box image.Rectangle
	// TextHeight is the approximate height of a capital letter on the word's line, in pixels.
	TextHeight int
	// Confidence ranges from 0 to 100.
	Confidence int
}

// lineScale is the size at which a segment is given to tesseract.
type lineScale struct {
	textHeight float64
	// widening stretches the segment horizontally, which helps with condensed type.
	widening float64
}

var (
	firstScales = []lineScale{{28, 1}}
	retryScales = []lineScale{{20, 1}, {34, 1.35}}
)

// line is a segment with its best reading so far.
type line struct {
	segment.Segment
	words []Word
}

// Recognize returns the words of segments. Where segments overlap, the better reading is kept.
func Recognize(ctx context.Context, segments []segment.Segment) ([]Word, error) {
	lines := make([]*line, len(segments))
	for index, current := range segments {
		lines[index] = &line{Segment: current}
	}
	if err := recognizeLines(ctx, lines, firstScales); err != nil {
		return nil, err
	}
	if err := recognizeLines(ctx, selectDoubtfulLines(lines), retryScales); err != nil {
		return nil, err
	}
	slices.SortStableFunc(lines, func(a, b *line) int { return cmp.Compare(scoreWords(b.words), scoreWords(a.words)) })
	var words []Word
	for _, current := range lines {
		if computeMeanConfidence(current.words) >= minLineConfidence {
			words = appendUncovered(words, current.words)
		}
	}
	return words, nil
}

// selectDoubtfulLines returns the lines with no words or a doubtful one, those with digits first.
func selectDoubtfulLines(lines []*line) []*line {
	var withDigits, withoutDigits []*line
	for _, current := range lines {
		switch {
		case len(current.words) > 0 && !slices.ContainsFunc(current.words, func(word Word) bool { return word.Confidence < goodConfidence }):
		case slices.ContainsFunc(current.words, hasDigit):
			withDigits = append(withDigits, current)
		default:
			withoutDigits = append(withoutDigits, current)
		}
	}
	doubtful := slices.Concat(withDigits, withoutDigits)
	return doubtful[:min(len(doubtful), maxRetryCount)]
}

// recognizeLines reads each line at each scale, and keeps a reading that improves on the line's words.
func recognizeLines(ctx context.Context, lines []*line, scales []lineScale) error {
	var images []*image.Gray
	for _, current := range lines {
		for _, scale := range scales {
			images = append(images, current.render(scale))
		}
	}
	readings, err := runTesseract(ctx, images, modeSingleLine)
	if err != nil {
		return err
	}
	for index, words := range readings {
		if current := lines[index/len(scales)]; scoreWords(words) > scoreWords(current.words) {
			current.setWords(words, images[index].Rect.Dx()-2*lineMargin)
		}
	}
	return nil
}

// render returns l's image at scale, with a white margin.
func (l *line) render(scale lineScale) *image.Gray {
	factor := scale.textHeight / float64(l.TextHeight)
	scaled := prepare.Scale(l.Image, factor*scale.widening, factor)
	padded := image.NewGray(scaled.Rect.Inset(-lineMargin))
	draw.Draw(padded, padded.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(padded, scaled.Rect, scaled, image.Point{}, draw.Src)
	return padded
}

// setWords converts words from the coordinates of an image of l, scaledWidth wide, to the page's.
func (l *line) setWords(words []Word, scaledWidth int) {
	toPageX := func(x int) int { return l.CropBox.Min.X + (x-lineMargin)*l.CropBox.Dx()/scaledWidth }
	for index, word := range words {
		words[index].Box = image.Rect(toPageX(word.Box.Min.X), l.Box.Min.Y, toPageX(word.Box.Max.X), l.Box.Max.Y)
		words[index].TextHeight = l.TextHeight
	}
	l.words = words
}

// appendUncovered appends the candidates that no word in words covers by half.
func appendUncovered(words, candidates []Word) []Word {
	existing := words
	for _, candidate := range candidates {
		covers := func(word Word) bool {
			overlap := word.Box.Intersect(candidate.Box)
			return 2*overlap.Dx() > min(word.Box.Dx(), candidate.Box.Dx()) && 2*overlap.Dy() > candidate.Box.Dy()
		}
		if !slices.ContainsFunc(existing, covers) {
			words = append(words, candidate)
		}
	}
	return words
}

// scoreWords sums the confidence of the letters and digits in words.
func scoreWords(words []Word) (score int) {
	for _, word := range words {
		score += word.Confidence * countAlphanumerics(word.Text)
	}
	return score
}

// computeMeanConfidence weights each word by its letters and digits. It is 0 when there are none.
func computeMeanConfidence(words []Word) int {
	characterCount := 0
	for _, word := range words {
		characterCount += countAlphanumerics(word.Text)
	}
	return scoreWords(words) / max(1, characterCount)
}

func countAlphanumerics(text string) (count int) {
	for _, character := range text {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			count++
		}
	}
	return count
}

func hasDigit(word Word) bool {
	return slices.ContainsFunc([]rune(word.Text), unicode.IsDigit)
}
