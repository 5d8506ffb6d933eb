package layout

import (
	"slices"

	"cubby/server/internal/scan/photo/ocr"
)

// findPhraseBelow returns the index of the nearest phrase directly below phrases[index], or -1.
func findPhraseBelow(phrases []phrase, index int) int {
	upper, nearest := phrases[index].box, -1
	for candidateIndex, candidate := range phrases {
		isBelow := getCenterY(candidate.box) > upper.Max.Y && measureGapX(upper, candidate.box) < 0
		if isBelow && (nearest < 0 || candidate.box.Min.Y < phrases[nearest].box.Min.Y) {
			nearest = candidateIndex
		}
	}
	return nearest
}

// mergeStacks replaces each phrase and the one below it by the words that merge returns, if any.
// merge also receives the phrase below those two, or the zero phrase.
func (a *analyzer) mergeStacks(phrases []phrase, merge func(upper, lower, following phrase) []ocr.Word) []phrase {
	phrases = slices.Concat(groupRows(phrases)...)
	for index := 0; index < len(phrases); index++ {
		lowerIndex := findPhraseBelow(phrases, index)
		if lowerIndex <= index {
			continue
		}
		upper, lower, following := phrases[index], phrases[lowerIndex], phrase{}
		if followingIndex := findPhraseBelow(phrases, lowerIndex); followingIndex >= 0 {
			following = phrases[followingIndex]
		}
		if 2*measureGapY(upper.box, lower.box) > 3*max(upper.textHeight, lower.textHeight) {
			continue
		}
		if words := merge(upper, lower, following); words != nil {
			phrases[index] = a.newPhrase(words)
			phrases = slices.Delete(phrases, lowerIndex, lowerIndex+1)
			// The merged phrase may continue, as in "SAT" over "FEB" over "6".
			index--
		}
	}
	return phrases
}

// mergeDateBadges joins the parts of a date that are set above each other, such as "FEB" over "6".
func (a *analyzer) mergeDateBadges(phrases []phrase) []phrase {
	return a.mergeStacks(phrases, func(upper, lower, following phrase) []ocr.Word {
		// A month above a column of day numbers is a heading.
		isHeading := following.text != "" && !following.hasDate() && following.startsWithDate() && !isAboveMonth(following, phrases)
		isAboveNumber := (upper.isMonth() && !isHeading || upper.isWeekday()) && lower.isDayNumber()
		isAboveName := (upper.isDayNumber() || isWeekdayAndDay(upper)) && lower.isMonth() && isCentered(upper, lower) && !isHeading
		isWeekdayLine := upper.isWeekday() && (lower.isDate() || lower.isMonth()) && !upper.hasDate()
		if isAboveNumber || isAboveName || isWeekdayLine || isMonthBeforeDay(upper, lower) {
			return slices.Concat(upper.words, lower.words)
		}
		return nil
	})
}

func isAboveMonth(candidate phrase, phrases []phrase) bool {
	return slices.ContainsFunc(phrases, func(other phrase) bool {
		isJustBelow := other.box.Min.Y > candidate.box.Min.Y && measureGapY(candidate.box, other.box) < candidate.textHeight
		return other.isMonth() && isJustBelow && isCentered(candidate, other)
	})
}

func isCentered(a, b phrase) bool {
	return measureDistance(getCenterX(a.box), getCenterX(b.box)) <= max(a.textHeight, b.textHeight)/2
}

func isWeekdayAndDay(p phrase) bool {
	return len(p.words) == 2 && len(p.mentions) == 1 && p.mentions[0].IsRelative && dayNumberPattern.MatchString(p.remainder)
}

// isMonthBeforeDay matches "Saturday, March" over "20th".
func isMonthBeforeDay(upper, lower phrase) bool {
	return len(upper.words) == 2 && !upper.hasDate() && len(upper.mentions) > 0 && upper.mentions[0].IsRelative && lower.isDayNumber()
}

// mergeStackedTimes joins a start time with the end time that a calendar app shows below it.
func (a *analyzer) mergeStackedTimes(phrases []phrase) []phrase {
	return a.mergeStacks(phrases, func(upper, lower, following phrase) []ocr.Word {
		if !upper.isTime() || !lower.isTime() || upper.mentions[0].HasEndTime || lower.mentions[0].HasEndTime {
			return nil
		}
		if upper.remainder == "" && endsWithRangeConnector(upper.text) {
			return slices.Concat(upper.words, lower.words)
		}
		gap := measureGapY(upper.box, lower.box)
		isList := following.isTime() && measureGapY(lower.box, following.box) < 2*gap
		if isList || gap > upper.textHeight || !isBesideTitleAndDetail(upper, lower, phrases) {
			return nil
		}
		dash := upper.words[len(upper.words)-1]
		dash.Text = "-"
		// The range stays on the title's line.
		words := slices.Concat(upper.words, []ocr.Word{dash}, lower.words)
		for index := range words {
			words[index].Box = upper.box
		}
		return words
	})
}

// isBesideTitleAndDetail reports whether the words beside lower are absent or smaller than those
// beside upper. In a list of two events, both times have a title of the same size.
func isBesideTitleAndDetail(upper, lower phrase, phrases []phrase) bool {
	measureNeighbors := func(timePhrase phrase) int {
		return computeTextHeight(filterPhrases(phrases, func(other phrase) bool { return other.hasWords() && sharesLine(other.box, timePhrase.box) }))
	}
	return 100*measureNeighbors(lower) < 90*measureNeighbors(upper)
}

// mergeDatesWithTimes joins a date with the time that is wrapped below it in the same table cell.
func (a *analyzer) mergeDatesWithTimes(rows []row) []row {
	return groupRows(a.mergeStacks(slices.Concat(rows...), func(upper, lower, following phrase) []ocr.Word {
		if !upper.isDate() || upper.hasTime() || !lower.isTime() || following.isTime() {
			return nil
		}
		return slices.Concat(upper.words, lower.words)
	}))
}
