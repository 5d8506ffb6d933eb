package layout

import (
	"regexp"
	"slices"
)

var (
	statusBarClockPattern = regexp.MustCompile(`^\d\d?:\d\d( [^aApP]{1,2})?$`)
	emailAddressPattern   = regexp.MustCompile(`\w@\w+\.\w`)
)

// removeTimestamps drops what a screenshot shows besides its content: the clock, the small times
// beside the messages of a chat, and the time at which a message was sent.
func (a *analyzer) removeTimestamps(phrases []phrase) []phrase {
	const minSentenceWordCount = 4
	sentences := filterPhrases(phrases, func(p phrase) bool { return len(p.words) >= minSentenceWordCount && p.hasWords() })
	// In a chat, the events' own times are inside the sentences.
	isChat := slices.ContainsFunc(sentences, phrase.hasTime) && 4*len(sentences) >= len(phrases)
	isMessage := isChat || slices.ContainsFunc(phrases, func(p phrase) bool { return emailAddressPattern.MatchString(p.text) })
	top, bodyHeight := computeBounds(phrases).Min.Y, computeTextHeight(sentences)
	isAtTop := func(p phrase) bool { return p.box.Min.Y-top < p.textHeight }
	hasStatusBar := countPhrases(filterPhrases(phrases, isAtTop), phrase.hasTime) == 1

	return slices.DeleteFunc(phrases, func(p phrase) bool {
		isClock := hasStatusBar && isAtTop(p) && statusBarClockPattern.MatchString(p.text)
		isSmallTime := isChat && p.hasTime() && !p.hasWords() && 100*p.textHeight < 82*bodyHeight
		isSentTime := isMessage && p.isDate() && p.hasTime() && !p.mentions[0].Date.IsZero() && p.mentions[0].Date.Before(a.today)
		return isClock || isSmallTime || isSentTime
	})
}
