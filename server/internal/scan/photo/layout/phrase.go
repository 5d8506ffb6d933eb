package layout

import (
	"cmp"
	"image"
	"regexp"
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/photo/ocr"
)

// phrase is a run of adjacent words, such as a line of a paragraph or a cell of a table.
type phrase struct {
	words      []ocr.Word
	text       string
	box        image.Rectangle
	textHeight int
	mentions   []dateparse.Mention
	// remainder is text without its mentions.
	remainder string
}

// newPhrase requires at least one word.
func (a *analyzer) newPhrase(words []ocr.Word) phrase {
	result := phrase{words: words, text: joinWords(words)}
	heights := make([]int, len(words))
	for index, word := range words {
		result.box, heights[index] = result.box.Union(word.Box), word.TextHeight
	}
	result.textHeight = computeMedian(heights)
	result.mentions = a.parser.FindMentions(result.text)
	result.remainder = removeMentions(result.text, result.mentions)
	return result
}

func removeMentions(text string, mentions []dateparse.Mention) string {
	for _, mention := range slices.Backward(mentions) {
		text = text[:mention.Start] + " " + text[mention.End:]
	}
	return strings.Trim(strings.Join(strings.Fields(text), " "), " -–—,.:@|()")
}

func (p phrase) hasMention(kind dateparse.Kind) bool {
	return slices.ContainsFunc(p.mentions, func(mention dateparse.Mention) bool { return mention.Kind == kind && !mention.IsRelative })
}

func (p phrase) hasDate() bool       { return p.hasMention(dateparse.KindDate) }
func (p phrase) hasTime() bool       { return p.hasMention(dateparse.KindTime) }
func (p phrase) hasRepeatRule() bool { return p.hasMention(dateparse.KindRepeat) }
func (p phrase) hasWords() bool      { return letterRunPattern.MatchString(p.remainder) }

func (p phrase) isDate() bool  { return p.hasDate() && !p.hasWords() }
func (p phrase) isTime() bool  { return p.hasTime() && !p.hasDate() && !p.hasWords() }
func (p phrase) isMonth() bool { return p.hasMention(dateparse.KindMonth) && p.remainder == "" }

// isLegible reports whether p has a word that is unlikely to be artwork.
func (p phrase) isLegible() bool {
	const minConfidence = 70
	return slices.ContainsFunc(p.words, func(word ocr.Word) bool {
		return word.Confidence >= minConfidence && letterRunPattern.MatchString(word.Text)
	})
}

func (p phrase) isWeekday() bool {
	return len(p.mentions) == 1 && p.mentions[0].IsRelative && p.remainder == ""
}

var (
	dayNumberPattern  = regexp.MustCompile(`(?i)^(0?[1-9]|[12]\d|3[01])(st|nd|rd|th)?( ?[-–] ?\d\d?)?$`)
	leadingDayPattern = regexp.MustCompile(`^(\pL{3}\.? )?\d\d?(st|nd|rd|th)?($|[\s–-]|: )`)
)

func (p phrase) isDayNumber() bool { return dayNumberPattern.MatchString(p.text) }

func (p phrase) startsWithDate() bool {
	return p.hasDate() && p.mentions[0].Start <= 2 || !p.hasTime() && leadingDayPattern.MatchString(p.text)
}

// row is the phrases of one line, from left to right.
type row = []phrase

// groupRows returns the rows of phrases from top to bottom.
func groupRows(phrases []phrase) []row {
	sorted := slices.Clone(phrases)
	slices.SortStableFunc(sorted, func(a, b phrase) int { return cmp.Compare(getCenterY(a.box), getCenterY(b.box)) })
	var rows []row
	for _, current := range sorted {
		if last := len(rows) - 1; last >= 0 && belongsToRow(current, rows[last]) {
			rows[last] = append(rows[last], current)
		} else {
			rows = append(rows, row{current})
		}
	}
	for _, current := range rows {
		slices.SortStableFunc(current, func(a, b phrase) int { return cmp.Compare(a.box.Min.X, b.box.Min.X) })
	}
	return rows
}

// belongsToRow compares candidate with its nearest neighbor in the row, which tolerates a slight slope.
func belongsToRow(candidate phrase, phrases row) bool {
	nearest := slices.MinFunc(phrases, func(a, b phrase) int {
		return cmp.Compare(measureGapX(a.box, candidate.box), measureGapX(b.box, candidate.box))
	})
	return sharesLine(nearest.box, candidate.box) && measureGapX(nearest.box, candidate.box) > -candidate.textHeight
}

func joinPhrases(phrases []phrase, separator string) string {
	return strings.Join(listTexts(phrases), separator)
}

func listTexts(phrases []phrase) []string {
	texts := make([]string, len(phrases))
	for index, current := range phrases {
		texts[index] = current.text
	}
	return texts
}

func filterPhrases(phrases []phrase, matches func(phrase) bool) []phrase {
	return slices.DeleteFunc(slices.Clone(phrases), func(candidate phrase) bool { return !matches(candidate) })
}

func countPhrases(phrases []phrase, matches func(phrase) bool) (count int) {
	for _, candidate := range phrases {
		if matches(candidate) {
			count++
		}
	}
	return count
}

func computeBounds(phrases []phrase) (bounds image.Rectangle) {
	for _, current := range phrases {
		bounds = bounds.Union(current.box)
	}
	return bounds
}

// computeTextHeight returns the median text height of the words in phrases, or 0 for none.
func computeTextHeight(phrases []phrase) int {
	var heights []int
	for _, current := range phrases {
		for _, word := range current.words {
			heights = append(heights, word.TextHeight)
		}
	}
	return computeMedian(heights)
}
