package layout

import (
	"regexp"
	"strings"

	"cubby/server/internal/scan/photo/ocr"
)

// Fragments of the patterns below.
const (
	// digitLike is a digit or a letter that OCR confuses with one.
	digitLike = `[\dlLIi|!tTfn\]\[OoQSs§gqZzB]`
	monthName = `(?i:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`
	meridiem  = `(?i:[ap]\.?m\b)`
	ordinal   = `(?:st|nd|rd|th|ST|ND|RD|TH)`
)

// numberContexts are the positions at which only a number can stand. Group 1 is the number.
var numberContexts = []*regexp.Regexp{
	regexp.MustCompile(`\b` + monthName + `\.? (` + digitLike + `{1,2})` + ordinal + `?(?:$|[ ,.:–-])`),
	regexp.MustCompile(`(?:^|day |day, )(` + digitLike + `{1,2})` + ordinal + `?[ -]` + monthName + `\b`),
	regexp.MustCompile(`(?:^|[ @–—-])(` + digitLike + `{1,2})(?::` + digitLike + `{2}\b|(?::` + digitLike + `{2})? ?` + meridiem + `)`),
	regexp.MustCompile(`^([lIi|]\d|\d[lIi|Oo])$`),
	regexp.MustCompile(`^([lI\d]{1,2})(?:st|th)\b`),
	regexp.MustCompile(`(?:^| )([SlI])[–—-]\d\d?(?::\d\d)? ?` + meridiem),
	regexp.MustCompile(`\d:(` + digitLike + `{2})(?:\b|` + meridiem + `)`),
	regexp.MustCompile(`(?:^|[ –-]|(?i:sun|mon|tue|wed|thu|fri|sat))(` + digitLike + `{1,2})/\d`),
	regexp.MustCompile(`\d/(` + digitLike + `{1,2})(?:$|[ /:,–-])`),
}

// wordLikePattern matches real words that fit a number context, as in "may it" and "I am".
var wordLikePattern = regexp.MustCompile(`(?i)^(it|is|in|if|to|on|of|no|so|go|st)$`)

var meridiemWordPattern = regexp.MustCompile(`\b(I am|Sam|SAM|[Ss]iam)\b`)

var digitReplacer = strings.NewReplacer(
	"l", "1", "L", "1", "I", "1", "i", "1", "|", "1", "!", "1", "t", "1", "T", "1", "f", "1", "]", "1", "[", "1", "n", "11",
	"O", "0", "o", "0", "Q", "0", "S", "5", "s", "5", "§", "5", "g", "9", "q", "9", "Z", "2", "z", "2", "B", "8")

// rewrites correct the punctuation that OCR adds, drops or confuses.
var rewrites = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	// A 1 without a base becomes a quotation mark.
	{regexp.MustCompile(`(^| )[‘']([ap]m)\b`), "${1}1$2"},
	// Bullets and the remains of grid lines.
	{regexp.MustCompile(`^([e¢©®°«»*+•·|_=‘'"“.,:]\s+|[¢©®°«»•_‘“]+)+`), ""},
	{regexp.MustCompile(`[\s|_]+$|_+`), ""},
	{regexp.MustCompile(`[ .]*\.{2,}[ .]*`), " "},
	{regexp.MustCompile(`(?i)(day)\. (` + monthName + `|\d)`), "$1, $2"},
	{regexp.MustCompile(`(\d ?[ap])[-,]m\b`), "$1.m"},
	{regexp.MustCompile(`^(\d+) ?(vs?\.?) ?(\d+)$`), "$1 $2 $3"},
	// A slash becomes a 7.
	{regexp.MustCompile(`\b(Sun|Mon|Tue|Wed|Thu|Fri|Sat) (1[0-2]|[1-9])7([1-9]|[12]\d|3[01])( |$)`), "$1 $2/$3$4"},
	// A superscript ordinal suffix becomes a symbol.
	{regexp.MustCompile(`(` + monthName + `\.? \d\d?)[°%"”™*®'’]+[a-z]?`), "${1}th"},
	{regexp.MustCompile(`(\d ?[ap])(?:rn|rm|n)\b`), "${1}m"},
	{regexp.MustCompile(`(\d ?[AP])[HN]\b`), "${1}M"},
	{regexp.MustCompile(`^(\d\d?) ([0-5]\d ?` + meridiem + `)$`), "$1:$2"},
	{regexp.MustCompile(`^(` + monthName + `)([ilg])$`), "$1 $2"},
	{regexp.MustCompile(`\b(\d\d?) ?[:;] ?([0-5]\d(?: ?` + meridiem + `| ?[–-]))`), "$1:$2"},
	{regexp.MustCompile(`^(\d\d?)-([0-5][05] ?` + meridiem + `)`), "$1:$2"},
	// Two narrow ones merge into one letter; nothing is scheduled at 1 am.
	{regexp.MustCompile(`\b[TNMHU](am|AM)\b( ?[–-] ?\d)`), "11$1$2"},
	{regexp.MustCompile(`[–—-]{2,}`), "-"},
}

// joinWords returns the text of words with the common misreadings of dates and times corrected.
func joinWords(words []ocr.Word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
	}
	text := strings.Join(texts, " ")
	for _, rewrite := range rewrites {
		text = rewrite.pattern.ReplaceAllString(text, rewrite.replacement)
	}
	for _, context := range numberContexts {
		text = context.ReplaceAllStringFunc(text, func(match string) string { return correctNumber(match, context) })
	}
	return text
}

// correctNumber replaces the letters in group 1 of context's match by the digits that they resemble.
func correctNumber(match string, context *regexp.Regexp) string {
	group := context.FindStringSubmatchIndex(match)
	if group == nil || meridiemWordPattern.MatchString(match) || wordLikePattern.MatchString(match[group[2]:group[3]]) {
		return match
	}
	return match[:group[2]] + digitReplacer.Replace(match[group[2]:group[3]]) + match[group[3]:]
}
