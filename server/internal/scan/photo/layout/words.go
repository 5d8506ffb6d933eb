package layout

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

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
		isDoubtful := isShort && word.Confidence < minShortWordConfidence && !meridiemOrDashPattern.MatchString(word.Text)
		return word.Box.Empty() || word.TextHeight <= 0 || word.Text == "" || isDoubtful || symbolNoisePattern.MatchString(word.Text)
	})
}

var meridiemOrDashPattern = regexp.MustCompile(`(?i)^([ap]\.?m\W*|[-–—]+|to|at)$`)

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
	return slices.DeleteFunc(groups, isStrayMark)
}

func isNextWord(previous, word ocr.Word) bool {
	smaller, larger := min(previous.TextHeight, word.TextHeight), max(previous.TextHeight, word.TextHeight)
	gap := word.Box.Min.X - previous.Box.Max.X
	return sharesLine(previous.Box, word.Box) && 10*larger <= 17*smaller && float64(gap) <= maxWordGap*float64(smaller)
}

// isStrayMark reports whether group is a bullet, an icon or artwork that was read as a few letters.
func isStrayMark(group []ocr.Word) bool {
	const minConfidence, minShortConfidence = 45, 80
	return !slices.ContainsFunc(group, func(word ocr.Word) bool {
		isLong := letterRunPattern.MatchString(word.Text)
		return digitPattern.MatchString(word.Text) || isLong && (word.Confidence >= minConfidence || len(word.Text) > 5) ||
			word.Confidence >= minShortConfidence && shortWordPattern.MatchString(word.Text)
	})
}

var shortWordPattern = regexp.MustCompile(`^(\pL\.?\pL\.?|[A-Z@&]|\pL/\pL)$`)

// misreadings are the confusions that OCR makes in dates and times, with their corrections.
var misreadings = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`^([e¢©®°«»*+•·|_=‘'"“.,]\s+|[¢©®°«»•|_‘“]+)+`), ""},
	{regexp.MustCompile(`[\s|_]+$|_+`), ""},
	{regexp.MustCompile(`§`), "5"},
	// A superscript ordinal suffix becomes a symbol.
	{regexp.MustCompile(`(\pL\.? \d\d?)[°%"”™*®'’]+[a-z]?`), "${1}th"},
	{regexp.MustCompile(`(?i)\b[Il|][Il|1]( ?[ap]\.?m\b|:\d\d)`), "11$1"},
	{regexp.MustCompile(`(\d)[Il|]( ?(?i:[ap]\.?m)\b|:\d\d|th\b|st\b|/\d)`), "${1}1$2"},
	{regexp.MustCompile(`(^|[\s/-])[Il|](\d?(?: ?(?i:[ap]m)\b|:\d\d|/\d)|\d\b|st\b)`), "${1}1$2"},
	{regexp.MustCompile(`(\d:)[Oo][Oo0]`), "${1}00"},
	{regexp.MustCompile(`(\d)[Oo](\b|(?i:[ap]m|th)\b|\d)`), "${1}0$2"},
	{regexp.MustCompile(`\b[Oo](\d)\b`), "0$1"},
	{regexp.MustCompile(`(^|[\s-])S(:\d\d|(?i:[ap]m)\b|th\b|/\d)`), "${1}5$2"},
	{regexp.MustCompile(`\b(\d\d?) ?[:;] ?([0-5]\d ?(?i:[ap]\.?m))`), "$1:$2"},
	{regexp.MustCompile(`(\d ?[ap])(?:rn|n)\b`), "${1}m"},
}

// joinWords returns the text of words with common misreadings corrected.
func joinWords(words []ocr.Word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
	}
	text := strings.Join(texts, " ")
	for _, misreading := range misreadings {
		text = misreading.pattern.ReplaceAllString(text, misreading.replacement)
	}
	return text
}
