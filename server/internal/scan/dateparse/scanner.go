package dateparse

import "time"

// rawMention is what the text states, before a Parser resolves it.
type rawMention struct {
	kind       Kind
	role       Role
	start, end int

	date rawDate
	// endDate is nil for a single date.
	endDate *rawDate

	clock rawClock
	// endClock is nil for a single time.
	endClock *rawClock
	zone     *time.Location

	repeat Repeat
}

// scanMentions returns the mentions in tokens, in order and without overlap.
// hasMonthContext lets a day number with no month count as a date.
func scanMentions(tokens []token, hasMonthContext bool) []rawMention {
	var mentions []rawMention
	previousEnd := 0
	for position := (cursor{tokens: tokens}); position.index < len(tokens); {
		matches, next := scanAt(position, hasMonthContext)
		if len(matches) == 0 {
			position = position.advance(1)
			continue
		}
		cue := tokens[previousEnd:position.index]
		role := classifyRole(cue, matches[0].kind, mentions)
		for _, match := range matches {
			match.role = role
			if match.endDate != nil && isRescheduleCue(cue) {
				match.date, match.endDate, match.role = *match.endDate, nil, RoleEvent
			}
			mentions = append(mentions, match)
		}
		position, previousEnd = next, next.index
	}
	return mentions
}

func scanAt(position cursor, hasMonthContext bool) ([]rawMention, cursor) {
	if position.peek(0).kind == tokenSymbol || isInsideIdentifier(position) {
		return nil, position
	}
	if mentions, next := scanDates(position, hasMonthContext); len(mentions) > 0 {
		return mentions, next
	}
	for _, scan := range []func(cursor) (rawMention, cursor, bool){scanTime, scanRepeat, scanRelativeDate, scanMonth} {
		if mention, next, ok := scan(position); ok {
			return []rawMention{mention.withOffsets(position, next)}, next
		}
	}
	return nil, position
}

func (m rawMention) withOffsets(start, end cursor) rawMention {
	m.start, m.end = start.peek(0).start, end.peek(-1).end
	return m
}

// isInsideIdentifier reports whether the number at position continues a code, a price or a
// longer number, as in "U10", "$5" and "3.10".
func isInsideIdentifier(position cursor) bool {
	current, previous := position.peek(0), position.peek(-1)
	if current.kind != tokenNumber || !current.isJoined {
		return false
	}
	if previous.kind == tokenWord {
		_, isWeekday := weekdaysByName[previous.text]
		return !isWeekday && !previous.is("t", "at")
	}
	followsNumber := previous.isJoined && position.peek(-2).kind == tokenNumber
	return previous.is("$", "#") || previous.is(".", ":", "/") && followsNumber
}

// isLabelNumber reports whether the number at position follows a word such as "Field".
func isLabelNumber(position cursor) bool {
	return labelWords[position.peek(-1).text]
}

// endsPhrase reports whether the token at position cannot be a noun that the previous number counts.
func endsPhrase(position cursor) bool {
	next := position.peek(0)
	if next.is("/", ":", "%") && position.peek(1).kind == tokenNumber {
		return false
	}
	return next.kind == tokenEnd || next.kind == tokenSymbol || functionWords[next.text]
}
