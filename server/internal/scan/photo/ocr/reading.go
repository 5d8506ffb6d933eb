package ocr

import (
	"cmp"
	"slices"
	"strings"
	"unicode"
)

const (
	// A reading is retried when a word falls below goodConfidence, or a number below goodNumberConfidence.
	goodConfidence       = 80
	goodNumberConfidence = 92
	// minLineConfidence is the mean confidence below which a line is treated as artwork.
	minLineConfidence = 25
	// agreementBonus is the confidence that a reading gains for each other one with the same text.
	agreementBonus = 12
)

// reading is the words that one recognition of a line gave.
type reading []Word

func (r reading) hasLowConfidence() bool {
	return len(r) == 0 || slices.ContainsFunc(r, func(word Word) bool {
		return word.Confidence < goodConfidence || hasDigit(word) && word.Confidence < goodNumberConfidence
	})
}

// getCharacters returns the letters and digits of r.
func (r reading) getCharacters() string {
	var characters strings.Builder
	for _, word := range r {
		for _, character := range word.Text {
			if unicode.IsLetter(character) || unicode.IsDigit(character) {
				characters.WriteRune(character)
			}
		}
	}
	return characters.String()
}

// sumConfidence adds up the confidence of the letters and digits of r.
func (r reading) sumConfidence() (sum int) {
	for _, word := range r {
		sum += word.Confidence * len(reading{word}.getCharacters())
	}
	return sum
}

func (r reading) computeMeanConfidence() int {
	return r.sumConfidence() / max(1, len(r.getCharacters()))
}

// selectReading returns the reading with the best confidence, agreement and completeness.
func selectReading(readings []reading) reading {
	longest := 1
	for _, candidate := range readings {
		longest = max(longest, len(candidate.getCharacters()))
	}
	score := func(candidate reading) int {
		characters := candidate.getCharacters()
		confidence := candidate.computeMeanConfidence()
		for _, other := range readings {
			if other.getCharacters() == characters {
				confidence += agreementBonus
			}
		}
		// A reading that drops characters loses half of their share.
		return confidence * (longest + len(characters)) * min(1, len(characters))
	}
	return slices.MaxFunc(readings, func(a, b reading) int { return cmp.Compare(score(a), score(b)) })
}

// mergeReadings returns the words of readings, without artwork and without the words that a
// better reading covers.
func mergeReadings(readings []reading) []Word {
	slices.SortStableFunc(readings, func(a, b reading) int { return cmp.Compare(b.sumConfidence(), a.sumConfidence()) })
	var words []Word
	for _, current := range readings {
		if current.computeMeanConfidence() < minLineConfidence && !slices.ContainsFunc(current, hasDigit) {
			continue
		}
		words = append(words, slices.DeleteFunc(current, func(word Word) bool { return slices.ContainsFunc(words, word.isCoveredBy) })...)
	}
	return words
}

// isCoveredBy is false when other is so much taller that it can only be a shape around w.
func (w Word) isCoveredBy(other Word) bool {
	overlap := w.Box.Intersect(other.Box)
	isShape := other.Box.Dy() > 2*w.Box.Dy() && other.Confidence < w.Confidence
	return 2*overlap.Dx() > min(w.Box.Dx(), other.Box.Dx()) && 2*overlap.Dy() > min(w.Box.Dy(), other.Box.Dy()) && !isShape
}

func hasDigit(word Word) bool {
	return strings.ContainsFunc(word.Text, unicode.IsDigit)
}
