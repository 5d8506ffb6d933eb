package schedule

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	maxTitleLength      = 120
	maxLocationLength   = 200
	maxSourceTextLength = 500
)

// Finalize is the last step of every reader. It normalizes and truncates text, sets IsPast, fills
// in a missing Type, and sorts by Start. It returns ErrTooManyItems past MaxItemCount.
func Finalize(items []Item, options Options) ([]Item, error) {
	if len(items) > MaxItemCount {
		return nil, ErrTooManyItems
	}
	finalized := make([]Item, len(items))
	for index, item := range items {
		finalized[index] = finalizeItem(item, options)
	}
	slices.SortStableFunc(finalized, func(a, b Item) int { return a.Start.Compare(b.Start) })
	return finalized, nil
}

func finalizeItem(item Item, options Options) Item {
	item.Title = normalizeText(item.Title, maxTitleLength)
	item.Location = normalizeText(item.Location, maxLocationLength)
	item.SourceText = normalizeText(item.SourceText, maxSourceTextLength)
	item.IsPast = item.HasPassed(options)
	item.IsAppointment = item.IsAppointment || MentionsAppointment(item.Title)
	if item.Type == "" {
		item.Type = ClassifyEvent(item.Title)
	}
	return item
}

// normalizeText returns at most maxLength characters of text as valid UTF-8 on one line.
func normalizeText(text string, maxLength int) string {
	// The margin leaves room for the white space that is collapsed.
	text = text[:min(len(text), 2*utf8.UTFMax*maxLength)]
	var characters []rune
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	for word := range strings.FieldsFuncSeq(text, isSeparator) {
		for _, character := range word + " " {
			if len(characters) == maxLength {
				return strings.TrimSpace(string(characters))
			}
			characters = append(characters, character)
		}
	}
	return strings.TrimSpace(string(characters))
}
