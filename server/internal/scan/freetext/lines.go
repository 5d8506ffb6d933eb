package freetext

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	linePrefixPattern = regexp.MustCompile(`^[\s>]*([-*•·▪●◦‣]\s+|\d{1,2}\)\s+)?`)
	columnGapPattern  = regexp.MustCompile(` {3,}|\s*\t\s*`)
	// continuedLinePattern matches a line that cannot end a phrase.
	continuedLinePattern = regexp.MustCompile(`(\b(on|at|from|to|the|and|of|in|is|for|by|until|through|el|de|la|las|y)|[,&])$`)
	proseWordPattern     = regexp.MustCompile(`\b(is|are|will|be|we|We|our|Our|you|your|please|Please|has|have|us|it|It|that|es|son|tenemos|nuestr[oa])\b|\b(será|habrá)`)
	abbreviationPattern  = regexp.MustCompile(`(?i)(^|[\s.(])(\pL|mrs?|ms|dr|st|jr|sr|sra|vs|ave|rd|blvd|mt|ft|no|rm|ste|apt|appt|rev)$`)
)

// splitLines returns the trimmed lines of text, with bullets removed, column gaps as tabs and
// wrapped sentences joined. An empty line separates blocks.
func splitLines(text string) []string {
	var lines []string
	previousLine := ""
	for rawLine := range strings.Lines(text) {
		prefix := linePrefixPattern.FindStringSubmatch(rawLine)
		line := columnGapPattern.ReplaceAllString(strings.TrimSpace(rawLine[len(prefix[0]):]), "\t")
		if hasBullet := prefix[1] != ""; !hasBullet && isWrapped(previousLine, line) && len(lines[len(lines)-1]) < maxParagraphBytes {
			lines[len(lines)-1] += " " + line
		} else {
			lines = append(lines, line)
		}
		previousLine = line
	}
	return lines
}

// maxParagraphBytes bounds the cost of joining wrapped lines.
const maxParagraphBytes = 4000

// isWrapped reports whether line continues the sentence of previousLine.
func isWrapped(previousLine, line string) bool {
	const minWrappedLength, minFullLineLength = 20, 55
	if len(previousLine) < minWrappedLength || line == "" || strings.Contains(previousLine+line, "\t") || labelPattern.MatchString(line) {
		return false
	}
	if continuedLinePattern.MatchString(previousLine) {
		return !greetingPattern.MatchString(previousLine)
	}
	if !isProse(previousLine) || strings.ContainsAny(previousLine[len(previousLine)-1:], ".!?:") {
		return false
	}
	first, _ := utf8.DecodeRuneInString(line)
	return unicode.IsLower(first) || len(previousLine) >= minFullLineLength && (isProse(line) || strings.Contains(line+" ", ". "))
}

func isProse(text string) bool {
	return proseWordPattern.MatchString(text)
}

// splitSentences splits line after ".", "!", "?" and ";", except inside a mention and after an abbreviation.
func splitSentences(line string, mentions []mention) []string {
	var sentences []string
	start := 0
	for offset := 0; offset+2 < len(line); offset++ {
		for len(mentions) > 0 && mentions[0].End <= offset {
			mentions = mentions[1:]
		}
		isInMention := len(mentions) > 0 && mentions[0].Start <= offset
		if endsSentence(line, offset) && (!isInMention || mentions[0].End == offset+1 && isProse(line[start:])) {
			sentences, start = append(sentences, line[start:offset+1]), offset+2
		}
	}
	return append(sentences, line[start:])
}

func endsSentence(line string, offset int) bool {
	if !strings.ContainsRune(".!?;", rune(line[offset])) || line[offset+1] != ' ' {
		return false
	}
	if line[offset] != '.' {
		return true
	}
	const maxAbbreviationLength = 6
	before := line[max(0, offset-maxAbbreviationLength):offset]
	next, _ := utf8.DecodeRuneInString(line[offset+2:])
	isMeridiem := strings.HasSuffix(strings.ToLower(before), ".m")
	return !unicode.IsLower(next) && (isMeridiem && unicode.IsUpper(next) || !abbreviationPattern.MatchString(before))
}
