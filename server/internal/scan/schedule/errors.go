package schedule

import (
	"errors"
	"fmt"
)

var (
	// ErrUnsupportedFormat reports content that no reader accepts.
	ErrUnsupportedFormat = errors.New("unsupported file format")
	// ErrMalformed reports content of a supported format that cannot be read.
	ErrMalformed = errors.New("malformed file")
)

// LimitError reports input past a limit. Match one limit with errors.Is, or any with errors.As.
type LimitError struct {
	// Name identifies the limit, such as "file size".
	Name    string
	Maximum int
	Unit    string
}

func (e *LimitError) Error() string {
	return fmt.Sprintf("%s exceeds the limit of %d %s", e.Name, e.Maximum, e.Unit)
}

const (
	// Megabyte is the unit of the size limits, in bytes.
	Megabyte = 1 << 20
	// MaxFileBytes is the size limit of a file that is not an image.
	MaxFileBytes = 5 * Megabyte
	// MaxItemCount is the limit on items in one scan, after repeat rules are expanded.
	MaxItemCount = 1000
	// OpenEndedRepeatDays is how long a repeat rule with no end runs past the reference date.
	OpenEndedRepeatDays = 365
)

var (
	// ErrFileTooLarge reports a file larger than MaxFileBytes.
	ErrFileTooLarge = &LimitError{Name: "file size", Maximum: MaxFileBytes / Megabyte, Unit: "MB"}
	// ErrTooManyItems reports a document with more than MaxItemCount items.
	ErrTooManyItems = &LimitError{Name: "item count", Maximum: MaxItemCount, Unit: "items"}
)
