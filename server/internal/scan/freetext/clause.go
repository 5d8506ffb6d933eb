package freetext

import (
	"regexp"
	"strings"

	"cubby/server/internal/scan/dateparse"
)

var (
	listConnectorPattern   = regexp.MustCompile(`(?i)^[\s,]*(and|or|&|\+|y)?\s*(on|el)?\s*$`)
	rangeConnectorPattern  = regexp.MustCompile(`(?i)^[\s,]*([-–—]|to|until|through)\s*$`)
	clauseSeparatorPattern = regexp.MustCompile(`,? (and|then|y) |, |\t| \| `)
)

// splitClauses splits a sentence that names several events, such as "Game on May 1 at 9, party on
// May 8 at 5", so that each clause has its own dates.
func splitClauses(sentence string, mentions []mention) []string {
	hasRule := len(dateparse.FilterMentions(mentions, dateparse.KindRepeat)) > 0
	if hasRule && !hasSeveralRules(mentions) {
		return []string{sentence}
	}
	mentions = removeRedundantRelativeDates(mentions)
	var clauses []string
	start, hasDays := 0, false
	for index, current := range mentions {
		if !beginsEventDays(current, hasRule) {
			continue
		}
		if hasDays {
			if boundary := findClauseBoundary(sentence, mentions, index); boundary > start {
				clauses, start = append(clauses, sentence[start:boundary]), boundary
			}
		}
		hasDays = true
	}
	return append(clauses, sentence[start:])
}

func hasSeveralRules(mentions []mention) bool {
	return len(dateparse.FilterMentions(mentions, dateparse.KindRepeat)) > 1 &&
		len(dateparse.FilterMentions(mentions, dateparse.KindTime)) > 1
}

// beginsEventDays reports whether current names the days of an event. Beside repeat rules, dates are bounds.
func beginsEventDays(current mention, hasRule bool) bool {
	if hasRule {
		return current.Kind == dateparse.KindRepeat
	}
	return current.Kind == dateparse.KindDate && (current.Role == dateparse.RoleEvent || current.Role == dateparse.RoleFrom)
}

// findClauseBoundary returns the offset at which the clause of mentions[index] starts, or 0 when
// that mention continues the previous clause.
func findClauseBoundary(sentence string, mentions []mention, index int) int {
	if timesPrecedeDates := mentions[0].Kind == dateparse.KindTime; timesPrecedeDates && index > 1 && mentions[index-1].Kind == dateparse.KindTime {
		index--
	}
	previous, current := mentions[index-1], mentions[index]
	gap := sentence[previous.End:current.Start]
	isListed := previous.Kind == current.Kind && listConnectorPattern.MatchString(gap) && !strings.Contains(gap, "\t")
	if isListed || previous.Kind == dateparse.KindTime && rangeConnectorPattern.MatchString(gap) {
		return 0
	}
	separators := clauseSeparatorPattern.FindAllStringIndex(gap, -1)
	switch {
	case mentions[0].Start == 0:
		return current.Start
	case len(separators) > 0:
		return previous.End + separators[len(separators)-1][1]
	default:
		return previous.End
	}
}
