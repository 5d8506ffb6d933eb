package freetext

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"cubby/server/internal/scan/dateparse"
)

// maxLocationWordCount distinguishes a location from a phrase that only mentions one.
const maxLocationWordCount = 6

// description is what a segment says besides dates and times.
type description struct {
	title    string
	location string
}

var (
	labelPattern         = regexp.MustCompile(`(?i)^(what|event|when|days?|dates?|times?|where|location|place|venue|address|qué|cuándo|fecha|hora|dónde|lugar)\s*:\s*`)
	locationLabelPattern = regexp.MustCompile(`(?i)^(where|location|place|venue|address|dónde|lugar)\s*:\s*`)
	fragmentSeparator    = regexp.MustCompile(`\t|\s[-–—]+\s|[|•·—()]|,\s|\.{2,}|[!?]\s`)

	locationPattern = regexp.MustCompile(`(?i)\b(park|fields?|gym(nasium)?|courts?|rink|arena|stadium|pool|hall|room|rm|library|` +
		`cafeteria|auditorium|theat(er|re)|cent(er|re)|church|elementary|(middle|high) school|campus|complex|pavilion|playground|` +
		`lobby|studio|museum|zoo|farm|house|clubhouse|high$|` +
		`wing|commons|ballroom|plaza|beach|lanes|diamond|pitch|turf|suite|zoom|parque|cancha|campo|gimnasio|biblioteca|salón)\b|` +
		`^\d+ .*\b(st|street|ave|avenue|rd|road|ln|lane|dr|drive|blvd|way|ct|pl|place|pkwy)\b`)
	// activityPattern matches words that make "Field Day" or "Pool party" a title, not a location.
	activityPattern = regexp.MustCompile(`(?i)\b(day|trip|party|night|open (house|gym)|meeting|practice|fair|visit|tour|clean-?up|vs|closed|show|camp)\b`)

	locationPrefixPattern = regexp.MustCompile(`(?i)^(?:(?:at|in|en)\s+(?:the\s+|el\s+|la\s+)?|@\s*)`)
	inlineLocationPattern = regexp.MustCompile(`\s(?:at|in|en|@)\s+(the\s+|el\s+|la\s+)?`)
	locationSuffixPattern = regexp.MustCompile(`\s(for|with|so|and (we|the|will)|where|to|if)\s.*$`)

	// nonLocationPattern matches what follows "in" without being a location.
	nonLocationPattern = regexp.MustCompile(`^(observance|honor|advance|person|case|order|total)\b|^(January|February|March|April|May|June|July|August|(Septem|Octo|Novem|Decem)ber)$`)

	leadInPattern = regexp.MustCompile(`(?i)^((hi|hey|hello|hola)( \pL+)?$|(just )?(a )?(quick |friendly )?reminder( that)?:?|don['’]t forget( that| about)?|` +
		`(please )?(come )?join us( for| at)?|you(['’]re| are) invited( to)?|save the date( for)?:?|(please )?(also )?mark your calendars?( for)?|` +
		`(we|there)(['’]ll| will|['’]re| are)? ?(be|is|are|have|having|hold|holding|host|hosting)\b|tenemos|habrá|` +
		`(later (that|this) \w+|also|and|then|finally|next|plus|but|on|for|our|your|the|an?|is|el|la)\b)\s*`)
	predicatePattern         = regexp.MustCompile(`\s(is|are|will|has been|have been|takes? place|starts?|begins?|runs?|meets?|(got )?moved|originally|es|son|serán?)(\s.*)?$`)
	trailingConnectorPattern = regexp.MustCompile(`(?i)(^|\s)(on|at|from|to|until|through|by|and|is|the|this|every|starting|beginning|between|for|of|el|de|del|a|las|y|@|&)$`)
	// ignoredFragmentPattern matches a fragment that is neither a title nor a location.
	ignoredFragmentPattern = regexp.MustCompile(`(?i)^(\W*|\d+|(week|wk|game) #?\d+|tb[ad]|all day|home|away|arrive.*|doors.*|rsvp.*|except.*|` +
		`(for )?\d+ weeks|please\b.*|bring\b.*|it|we|they|or|date|time|starts?|ko|save the dates?|everyone|all|team|parents|families)$`)
)

// maskMentions returns text with a tab in place of each mention.
func maskMentions(text string, mentions []mention) string {
	var masked strings.Builder
	start := 0
	for _, current := range mentions {
		masked.WriteString(text[start:current.Start] + "\t")
		start = current.End
	}
	return masked.String() + text[start:]
}

// parseDescription finds the title and location among the words of text that are not mentions.
func parseDescription(text string, mentions []mention) description {
	if label := locationLabelPattern.FindString(text); label != "" {
		return description{location: trimFragment(text[len(label):])}
	}
	masked := labelPattern.ReplaceAllString(maskMentions(text, mentions), "")
	isSentence := isProse(text) || predicatePattern.MatchString(text) && strings.Count(text, " ") > 6 && !strings.Contains(text, "\t")
	hasDate := len(dateparse.FilterMentions(mentions, dateparse.KindDate)) > 0

	const maxFragmentCount = 20
	var result description
	for _, fragment := range fragmentSeparator.Split(masked, maxFragmentCount) {
		result.addFragment(trimFragment(fragment), isSentence, hasDate)
	}
	if result.location == "" && len(mentions) > 0 {
		result.location = findTrailingCell(text, result.title)
	}
	result.title = capitalize(result.title)
	return result
}

var properNamePattern = regexp.MustCompile(`^\p{Lu}[\pL'’.]+( \p{Lu}[\pL'’.]*){0,3}$`)

// findTrailingCell returns the last cell of a row if it is a name other than title, and otherwise "".
func findTrailingCell(text, title string) string {
	cells := strings.Split(text, "\t")
	last := cells[len(cells)-1]
	if len(cells) < 3 || title == "" || strings.Contains(last, title) || !properNamePattern.MatchString(last) || ignoredFragmentPattern.MatchString(last) {
		return ""
	}
	return last
}

func (d *description) addFragment(fragment string, isSentence, hasDate bool) {
	if ignoredFragmentPattern.MatchString(fragment) && (!isSentence || !leadInPattern.MatchString(fragment)) {
		return
	}
	prefix := locationPrefixPattern.FindString(fragment)
	isLocation := locationPattern.MatchString(fragment) && !activityPattern.MatchString(fragment)
	// With no title before it, "at Tigers" after a date is an away game.
	if prefix != "" && (d.title != "" || isLocation || isSentence || !hasDate) {
		d.addLocation(fragment[len(prefix):])
		return
	}
	title, location := splitInlineLocation(fragment, isSentence)
	if location == "" && isLocation && len(strings.Fields(fragment)) <= maxLocationWordCount && (!isSentence || d.location != "") {
		d.addLocation(fragment)
		return
	}
	if isSentence {
		title = extractSubject(title)
	}
	if !ignoredFragmentPattern.MatchString(title) {
		d.title = cmp.Or(d.title, title)
	}
	if d.location == "" {
		d.addLocation(location)
	}
}

func (d *description) addLocation(location string) {
	location = trimFragment(locationSuffixPattern.ReplaceAllString(location, ""))
	if nonLocationPattern.MatchString(location) {
		return
	}
	if d.location != "" && location != "" {
		d.location += ", "
	}
	d.location += location
}

// splitInlineLocation splits "Picnic at Elm Park" but not "Tigers at Lions".
func splitInlineLocation(fragment string, isSentence bool) (title, location string) {
	match := inlineLocationPattern.FindStringSubmatchIndex(fragment)
	if match == nil {
		return fragment, ""
	}
	title, location = fragment[:match[0]], fragment[match[1]:]
	hasArticle := match[2] >= 0
	// Team names are mostly plurals.
	areLongNames := strings.Contains(title, " ") && strings.Contains(location, " ") && !strings.HasSuffix(location, "s")
	isProperName := isSentence && location != strings.ToLower(location)
	if hasArticle || areLongNames || isProperName || locationPattern.MatchString(location) || activityPattern.MatchString(title) {
		return title, location
	}
	return fragment, ""
}

// extractSubject reduces "Our spring concert will be held" to "spring concert".
func extractSubject(sentence string) string {
	for leadIn := leadInPattern.FindString(sentence); leadIn != ""; leadIn = leadInPattern.FindString(sentence) {
		sentence = sentence[len(leadIn):]
	}
	return trimFragment(predicatePattern.ReplaceAllString(sentence, ""))
}

// trimFragment removes punctuation and the prepositions that led to a mention. It truncates a
// fragment that is too long to be a title.
func trimFragment(fragment string) string {
	const punctuation, maxFragmentBytes = " \t.,:;!?¡¿-–—*_\"“”", 300
	fragment = strings.ToValidUTF8(fragment[:min(len(fragment), maxFragmentBytes)], "")
	for {
		fragment = strings.Trim(fragment, punctuation)
		connector := trailingConnectorPattern.FindString(fragment)
		// A capital "A" ends a name, as in "Rink A".
		if connector == "" || connector == " A" {
			return fragment
		}
		fragment = strings.TrimSuffix(fragment, connector)
	}
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return ""
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
