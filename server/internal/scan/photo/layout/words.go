package layout

import (
	"cmp"
	"regexp"
	"slices"

	"cubby/server/internal/scan/photo/ocr"
)

// maxWordGap is the widest gap between two words of a phrase, in text heights.
const maxWordGap = 1.45

var (
	// symbolNoisePattern matches what OCR makes of icons and of the remains of grid lines.
	symbolNoisePattern = regexp.MustCompile(`^[^\pL\d&@/:#+•·|–—-]+$`)
	digitPattern       = regexp.MustCompile(`\d`)
	letterRunPattern   = regexp.MustCompile(`\pL{3}`)
)

func removeNoise(words []ocr.Word) []ocr.Word {
	const minShortWordConfidence = 35
	return slices.DeleteFunc(slices.Clone(words), func(word ocr.Word) bool {
		isShort := !digitPattern.MatchString(word.Text) && !letterRunPattern.MatchString(word.Text)
		mayBePartOfTime := meridiemPattern.MatchString(word.Text) || connectorPattern.MatchString(word.Text)
		hasLowConfidence := isShort && word.Confidence < minShortWordConfidence && !mayBePartOfTime
		return word.Box.Empty() || word.TextHeight <= 0 || word.Text == "" || hasLowConfidence || symbolNoisePattern.MatchString(word.Text)
	})
}

var connectorPattern = regexp.MustCompile(`^([-–—]+|to|at|` + digitLike + `{1,2})$`)

// groupWords returns the runs of words that are adjacent on one line.
func groupWords(words []ocr.Word) [][]ocr.Word {
	slices.SortStableFunc(words, func(a, b ocr.Word) int { return cmp.Compare(a.Box.Min.X, b.Box.Min.X) })
	var groups [][]ocr.Word
	for _, word := range words {
		index := slices.IndexFunc(groups, func(group []ocr.Word) bool { return isNextWord(group[len(group)-1], word) })
		if index < 0 {
			groups = append(groups, []ocr.Word{word})
		} else {
			groups[index] = append(groups[index], word)
		}
	}
	return slices.DeleteFunc(groups, isNoise)
}

func isNextWord(previous, word ocr.Word) bool {
	smaller, larger := min(previous.TextHeight, word.TextHeight), max(previous.TextHeight, word.TextHeight)
	gap := word.Box.Min.X - previous.Box.Max.X
	return !word.StartsCell && sharesLine(previous.Box, word.Box) && 10*larger <= 17*smaller && float64(gap) <= maxWordGap*float64(smaller)
}

// isNoise reports whether group is a bullet, an icon or artwork that was read as a few letters.
func isNoise(group []ocr.Word) bool {
	const minConfidence, minLoneWordConfidence, minShortConfidence = 45, 60, 80
	if len(group) == 1 && len(group[0].Text) <= 2 && group[0].Confidence < minLoneWordConfidence {
		return true
	}
	return !slices.ContainsFunc(group, func(word ocr.Word) bool {
		isNumeric := digitPattern.MatchString(word.Text) || meridiemPattern.MatchString(word.Text)
		isLongWord := letterRunPattern.MatchString(word.Text) && (word.Confidence >= minConfidence || len(word.Text) > 5)
		isShortWord := word.Confidence >= minShortConfidence && shortWordPattern.MatchString(word.Text)
		return isNumeric || isLongWord || isShortWord
	})
}

var meridiemPattern = regexp.MustCompile(meridiem)

var shortWordPattern = regexp.MustCompile(`^(\pL\.?\pL\.?|[A-Z@&#]|\pL/\pL)$`)
