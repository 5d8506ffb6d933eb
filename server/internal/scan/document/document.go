// Package document reads a schedule from a file of any supported format.
package document

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"cubby/server/internal/scan/freetext"
	"cubby/server/internal/scan/ics"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/scan/table"
)

// PhotoReader reads a schedule from an encoded image. It limits the pixel count itself.
type PhotoReader interface {
	Read(ctx context.Context, image []byte, options schedule.Options) ([]schedule.Item, error)
}

// Reader dispatches a file to the reader for its format.
type Reader struct {
	Photo PhotoReader
}

// MaxImageBytes is the size limit of an image. Other files have schedule.MaxFileBytes.
const MaxImageBytes = 25 * schedule.Megabyte

// ErrImageTooLarge reports an image larger than MaxImageBytes.
var ErrImageTooLarge = &schedule.LimitError{Name: "image size", Maximum: MaxImageBytes / schedule.Megabyte, Unit: "MB"}

// ErrInvalidEncoding reports text in a legacy encoding such as Windows-1252. It matches schedule.ErrMalformed.
var ErrInvalidEncoding = fmt.Errorf("%w: text is neither UTF-8 nor UTF-16 with a byte order mark", schedule.ErrMalformed)

const workbookMediaType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// markupMediaTypes are text formats whose tags would end up in titles.
var markupMediaTypes = []string{"text/html", "text/xml", "text/rtf", "application/json", "image/svg+xml"}

// Read returns the items in content, sorted by start. It detects the format from content alone.
// A readable file with no dates yields no items and no error. An error about the input is a
// *schedule.LimitError or matches schedule.ErrUnsupportedFormat or schedule.ErrMalformed.
func (r Reader) Read(ctx context.Context, content []byte, options schedule.Options) ([]schedule.Item, error) {
	mediaType := mimetype.Detect(content)
	isImage := strings.HasPrefix(mediaType.String(), "image/")
	switch {
	case slices.ContainsFunc(markupMediaTypes, mediaType.Is):
		return nil, newFormatError(mediaType)
	case isImage && len(content) > MaxImageBytes:
		return nil, ErrImageTooLarge
	case isImage:
		return r.Photo.Read(ctx, content, options)
	case len(content) > schedule.MaxFileBytes:
		return nil, schedule.ErrFileTooLarge
	case mediaType.Is(workbookMediaType):
		return readWorkbook(content, options)
	case isText(mediaType):
		return readTextFile(ctx, content, options)
	default:
		return nil, newFormatError(mediaType)
	}
}

func readTextFile(ctx context.Context, content []byte, options schedule.Options) ([]schedule.Item, error) {
	text, _, err := transform.String(unicode.BOMOverride(transform.Nop), string(content))
	// A calendar may fold a line between the bytes of one character.
	if err != nil || !utf8.ValidString(ics.Unfold(text)) {
		return nil, ErrInvalidEncoding
	}
	return ReadText(ctx, text, options)
}

// ReadText returns the items in pasted or decoded text: a calendar, a delimited table or free text.
func ReadText(ctx context.Context, text string, options schedule.Options) ([]schedule.Item, error) {
	if len(text) > schedule.MaxFileBytes {
		return nil, schedule.ErrFileTooLarge
	}
	text = norm.NFC.String(textNormalizer.Replace(text))
	if ics.IsCalendar(text) {
		return ics.Read(ctx, text, options)
	}
	items, err := table.ReadDelimited(text, options)
	if errors.Is(err, table.ErrNoTable) {
		return freetext.Read(text, options)
	}
	return items, err
}

// textNormalizer unifies line breaks and removes invisible characters that copying leaves behind.
var textNormalizer = strings.NewReplacer(
	"\r\r\n", "\n", "\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u00a0", " ", "\u202f", " ",
	"\ufeff", "", "\u200b", "", "\u200e", "", "\u200f", "")

func readWorkbook(content []byte, options schedule.Options) ([]schedule.Item, error) {
	workbook, err := table.ParseWorkbook(content)
	if err != nil {
		return nil, err
	}
	items, err := workbook.ReadItems(options)
	if errors.Is(err, table.ErrNoTable) {
		return freetext.Read(workbook.FormatText(), options)
	}
	return items, err
}

func isText(mediaType *mimetype.MIME) bool {
	for ; mediaType != nil; mediaType = mediaType.Parent() {
		if mediaType.Is("text/plain") {
			return true
		}
	}
	return false
}

func newFormatError(mediaType *mimetype.MIME) error {
	return fmt.Errorf("%w %s; expected an image, CSV, TSV, xlsx, ICS or plain text", schedule.ErrUnsupportedFormat, mediaType)
}
