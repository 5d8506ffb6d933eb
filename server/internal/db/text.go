package db

import (
	"strings"
	"unicode/utf8"
)

// IsStorableText reports whether PostgreSQL's text type accepts value.
func IsStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}
