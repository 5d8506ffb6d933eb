package photo

import (
	"context"
	"image"

	"cubby/server/internal/scan/photo/ocr"
	"cubby/server/internal/scan/photo/prepare"
	"cubby/server/internal/scan/photo/segment"
)

const (
	// From certainWordCount legible words, a page is upright. Below minWordCount it may be upside down.
	certainWordCount = 15
	minWordCount     = 3
)

// recognizeWords returns the words of source in its most legible orientation. A phone held flat
// above a page often records the wrong one.
func recognizeWords(ctx context.Context, source *image.Gray) ([]ocr.Word, error) {
	page := prepare.Straighten(source)
	upright := segment.Find(page)
	best, err := ocr.Recognize(ctx, upright)
	legibleCount := countLegibleWords(best)
	if err != nil || legibleCount >= certainWordCount || legibleCount >= max(minWordCount, len(best)/3) {
		return best, err
	}

	var alternatives [][]segment.Segment
	sidewaysPage := prepare.Straighten(prepare.Rotate(source, 1))
	if sideways := segment.Find(sidewaysPage); measureLineLength(sideways) > measureLineLength(upright) {
		alternatives = append(alternatives, sideways, segment.Find(prepare.Rotate(sidewaysPage, 2)))
	} else if legibleCount < minWordCount {
		alternatives = append(alternatives, segment.Find(prepare.Rotate(page, 2)))
	}
	for _, segments := range alternatives {
		words, err := ocr.Recognize(ctx, segments)
		if err != nil {
			return nil, err
		}
		if countLegibleWords(words) > countLegibleWords(best) {
			best = words
		}
	}
	return best, nil
}

// measureLineLength returns the total length, in text heights, of the segments that are long enough
// to be words. Sideways text yields only short segments.
func measureLineLength(segments []segment.Segment) (total int) {
	const minLength = 3
	for _, current := range segments {
		if length := current.Box.Dx() / current.TextHeight; length >= minLength {
			total += length
		}
	}
	return total
}

func countLegibleWords(words []ocr.Word) (count int) {
	const minConfidence, minLength = 88, 4
	for _, word := range words {
		if word.Confidence >= minConfidence && len(word.Text) >= minLength {
			count++
		}
	}
	return count
}
