// Package ocr recognizes the words of a page with the tesseract program.
package ocr

import (
	"context"
	"image"
	"image/draw"
	"slices"

	"cubby/server/internal/scan/photo/prepare"
	"cubby/server/internal/scan/photo/segment"
)

const (
	// These bound the lines that are recognized again, and so the time for a page with much artwork.
	maxNumberRetryCount = 40
	maxTextRetryCount   = 12
	lineMargin          = 10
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
	// StartsCell is true for the first word after a vertical grid line.
	StartsCell bool
}

// lineScale is the size at which a segment is given to tesseract.
type lineScale struct {
	textHeight float64
	// widening stretches the segment horizontally, which helps with condensed type.
	widening float64
}

var (
	firstScales = []lineScale{{28, 1.15}}
	retryScales = []lineScale{{21, 1}, {34, 1.5}}
)

// line is a segment with its readings, one for each scale tried.
type line struct {
	segment.Segment
	readings []reading
}

// Recognize returns the words of segments. Where segments overlap, the better reading is kept.
func Recognize(ctx context.Context, segments []segment.Segment) ([]Word, error) {
	lines := make([]*line, len(segments))
	for index, current := range segments {
		lines[index] = &line{Segment: current}
	}
	if err := addReadings(ctx, lines, firstScales); err != nil {
		return nil, err
	}
	if err := addReadings(ctx, selectLinesToRetry(lines), retryScales); err != nil {
		return nil, err
	}
	readings := make([]reading, len(lines))
	for index, current := range lines {
		readings[index] = selectReading(current.readings)
	}
	return mergeReadings(readings), nil
}

// selectLinesToRetry returns the lines whose first reading has low confidence, those with digits first.
func selectLinesToRetry(lines []*line) []*line {
	var withDigits, withoutDigits []*line
	for _, current := range lines {
		switch first := current.readings[0]; {
		case !first.hasLowConfidence():
		case slices.ContainsFunc(first, hasDigit):
			withDigits = append(withDigits, current)
		default:
			withoutDigits = append(withoutDigits, current)
		}
	}
	return slices.Concat(withDigits[:min(len(withDigits), maxNumberRetryCount)], withoutDigits[:min(len(withoutDigits), maxTextRetryCount)])
}

// addReadings recognizes each line at each scale.
func addReadings(ctx context.Context, lines []*line, scales []lineScale) error {
	var images []*image.Gray
	for _, current := range lines {
		for _, scale := range scales {
			images = append(images, current.render(scale))
		}
	}
	wordsByImage, err := runTesseract(ctx, images)
	if err != nil {
		return err
	}
	for index, words := range wordsByImage {
		lines[index/len(scales)].addReading(words, images[index].Rect.Dx()-2*lineMargin)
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

// addReading converts words from the coordinates of an image of l, scaledWidth wide, to the page's.
func (l *line) addReading(words []Word, scaledWidth int) {
	toPageX := func(x int) int { return l.CropBox.Min.X + (x-lineMargin)*l.CropBox.Dx()/scaledWidth }
	for index, word := range words {
		words[index].Box = image.Rect(toPageX(word.Box.Min.X), l.Box.Min.Y, toPageX(word.Box.Max.X), l.Box.Max.Y)
		words[index].TextHeight, words[index].StartsCell = l.TextHeight, l.StartsCell && index == 0
	}
	l.readings = append(l.readings, words)
}
