package freetext

import (
	"regexp"
	"slices"
	"strings"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/dateparse"
)

var (
	addressHeaderPattern = regexp.MustCompile(`(?i)^(from|to|cc|bcc|reply-to|de|para):\s*\D`)
	dateHeaderPattern    = regexp.MustCompile(`(?i)^(date|sent|fecha|enviado):`)
	subjectPattern       = regexp.MustCompile(`(?i)^(subject|asunto):\s*((re|fwd?):\s*)*`)
	greetingPattern      = regexp.MustCompile(`(?i)^(dear|hi|hello|hey|good (morning|afternoon|evening)|hola|estimad\pL+|querid\pL+)\b`)
	// timestampLinePattern matches reply attributions and the timestamps of messaging apps.
	timestampLinePattern = regexp.MustCompile(`(?i)^on .* wrote:$|^el .* escribió:$|^(today|yesterday|read|delivered),? \d\d?:\d\d ?([ap]m)?$|\(\d+ \w+ ago\)`)
	// chatPrefixPattern matches "[1/5/27, 3:42 PM] Dana: " and "1/5/27, 3:42 PM - Dana: ".
	chatPrefixPattern = regexp.MustCompile(`^(\[[^\]]*\d:\d\d[^\]]*\]|\d+/\d+/\d+, \d+:\d\d[\s\x{202f}]?([AP]M)? -) [^:]{1,40}: `)
)

// envelope is what surrounds the body of an email, a letter or a message.
type envelope struct {
	subject string
	// sentDate is zero when the text does not say when it was written.
	sentDate localtime.Date
}

// removeEnvelope blanks the headers, timestamps and dateline in lines, whose dates are not events.
func removeEnvelope(lines []string, parser *dateparse.Parser, today localtime.Date) envelope {
	var result envelope
	isInHeader := false
	for index, line := range lines {
		dateText := chatPrefixPattern.FindString(line)
		switch {
		case dateText != "":
			lines[index] = line[len(dateText):]
		case subjectPattern.MatchString(line):
			result.subject, lines[index], isInHeader = subjectPattern.ReplaceAllString(line, ""), "", true
		case addressHeaderPattern.MatchString(line):
			lines[index], isInHeader = "", true
		case isInHeader && dateHeaderPattern.MatchString(line), isDateline(lines, index, parser):
			if date := findFirstDate(line, parser); !date.After(today) {
				dateText, lines[index] = line, ""
			}
		case timestampLinePattern.MatchString(line):
			lines[index] = ""
		default:
			isInHeader = false
		}
		if result.sentDate.IsZero() && dateText != "" {
			result.sentDate = findFirstDate(dateText, parser)
		}
	}
	return result
}

// isDateline reports whether lines[index] is only a date and a greeting follows it.
func isDateline(lines []string, index int, parser *dateparse.Parser) bool {
	const maxLineDistance = 4
	if lines[index] == "" || !slices.ContainsFunc(lines[index+1:min(len(lines), index+1+maxLineDistance)], greetingPattern.MatchString) {
		return false
	}
	mentions := parser.FindMentions(lines[index])
	return len(mentions) > 0 && strings.Trim(maskMentions(lines[index], mentions), "\t ,at") == ""
}

func findFirstDate(text string, parser *dateparse.Parser) localtime.Date {
	if dates := dateparse.FilterMentions(parser.FindMentions(text), dateparse.KindDate); len(dates) > 0 {
		return dates[0].Date
	}
	return localtime.Date{}
}
