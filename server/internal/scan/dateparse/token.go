package dateparse

import (
	"slices"
	"strconv"
	"strings"
	"unicode"
)

type tokenKind int

const (
	tokenEnd tokenKind = iota
	tokenNumber
	tokenWord
	tokenSymbol
)

// token is a run of digits, a run of letters or one symbol.
type token struct {
	kind tokenKind
	// text is lower case, without accents, and with every dash replaced by "-".
	text       string
	value      int
	start, end int
	// isJoined is true when no white space precedes the token.
	isJoined bool
}

func (t token) is(texts ...string) bool {
	return slices.Contains(texts, t.text)
}

// isNumberUpTo reports whether t is a number of one or two digits in [1, maximum].
func (t token) isNumberUpTo(maximum int) bool {
	return t.kind == tokenNumber && len(t.text) <= 2 && t.value >= 1 && t.value <= maximum
}

func (t token) isFullYear() bool {
	return t.kind == tokenNumber && len(t.text) == 4 && t.value >= 1970 && t.value < 2100
}

func (t token) isTwoDigits() bool {
	return t.kind == tokenNumber && len(t.text) == 2
}

func tokenize(text string) []token {
	var tokens []token
	for offset, character := range text {
		kind := classifyCharacter(character)
		lastIndex := len(tokens) - 1
		isOpen := lastIndex >= 0 && tokens[lastIndex].end == len(text)
		if isOpen && kind == tokens[lastIndex].kind && kind != tokenSymbol {
			continue
		}
		if isOpen {
			tokens[lastIndex].end = offset
		}
		if kind != tokenEnd {
			tokens = append(tokens, token{kind: kind, start: offset, end: len(text), isJoined: isOpen})
		}
	}
	for index := range tokens {
		current := &tokens[index]
		current.text = strings.Map(foldCharacter, text[current.start:current.end])
		if current.kind == tokenNumber {
			// An overflow yields the maximum int, which no rule accepts.
			current.value, _ = strconv.Atoi(current.text)
		}
	}
	return tokens
}

func classifyCharacter(character rune) tokenKind {
	switch {
	case unicode.IsSpace(character):
		return tokenEnd
	case character >= '0' && character <= '9':
		return tokenNumber
	case unicode.IsLetter(character):
		return tokenWord
	default:
		return tokenSymbol
	}
}

var foldedCharacters = map[rune]rune{
	'á': 'a', 'é': 'e', 'í': 'i', 'ó': 'o', 'ú': 'u', 'ñ': 'n', '’': '\'',
	'‐': '-', '‑': '-', '‒': '-', '–': '-', '—': '-', '−': '-', '~': '-',
}

func foldCharacter(character rune) rune {
	character = unicode.ToLower(character)
	if character < '~' {
		return character
	}
	if folded, ok := foldedCharacters[character]; ok {
		return folded
	}
	return character
}

// cursor is a position in a token list. A scan function takes a cursor by value and returns the
// cursor after its match, so a failed match consumes nothing.
type cursor struct {
	tokens []token
	index  int
}

// peek returns the token at offset from c, or a token of kind tokenEnd outside the list.
func (c cursor) peek(offset int) token {
	if index := c.index + offset; index >= 0 && index < len(c.tokens) {
		return c.tokens[index]
	}
	return token{}
}

func (c cursor) advance(tokenCount int) cursor {
	c.index += tokenCount
	return c
}

// skip advances past one token if it is one of texts.
func (c cursor) skip(texts ...string) cursor {
	if c.peek(0).is(texts...) {
		return c.advance(1)
	}
	return c
}

// matchSequence advances past texts if they are the next tokens.
func (c cursor) matchSequence(texts ...string) (cursor, bool) {
	for offset, text := range texts {
		if c.peek(offset).text != text {
			return c, false
		}
	}
	return c.advance(len(texts)), true
}
