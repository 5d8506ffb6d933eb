package layout

import (
	"cmp"
	"regexp"
	"slices"
)

// genericHeadlinePattern matches large text that does not name the event.
var genericHeadlinePattern = regexp.MustCompile(`(?i)^\W*(you.?(re| are) invited|save the dates?|join us|please join us|free|reminder)\W*$|\.(com|org)\b`)

// findHeadline returns the lines that are set much larger than the body text, or "".
func findHeadline(phrases []phrase) string {
	candidates := filterPhrases(phrases, func(p phrase) bool {
		return p.hasWords() && !p.hasDate() && !p.hasTime() && p.isLegible() && !genericHeadlinePattern.MatchString(p.text)
	})
	if len(candidates) == 0 {
		return ""
	}
	largest := slices.MaxFunc(candidates, func(a, b phrase) int { return cmp.Compare(a.textHeight, b.textHeight) })
	if 100*largest.textHeight < 145*computeTextHeight(phrases) {
		return ""
	}
	lines := filterPhrases(candidates, func(p phrase) bool {
		return 100*p.textHeight >= 70*largest.textHeight && measureGapY(p.box, largest.box) < 2*largest.textHeight
	})
	return joinPhrases(slices.Concat(groupRows(lines)...), " ")
}
