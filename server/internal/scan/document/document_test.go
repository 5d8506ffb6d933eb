package document_test

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"cubby/server/internal/scan/document"
	"cubby/server/internal/scan/freetext"
	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/scan/table"
)

const (
	sampleCSV      = "Date,Time,Event\nMar 6,9am,Práctica\n"
	sampleCalendar = "BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20270306T090000\nSUMMARY:Práctica\nEND:VEVENT\nEND:VCALENDAR\n"
	sampleMessage  = "Práctica: March 6 at 9am"
)

type fakePhotoReader struct{}

func (fakePhotoReader) Read(context.Context, []byte, schedule.Options) ([]schedule.Item, error) {
	return []schedule.Item{{Title: "From the photo"}}, nil
}

func readContent(t *testing.T, content []byte) ([]schedule.Item, error) {
	t.Helper()
	return document.Reader{Photo: fakePhotoReader{}}.Read(t.Context(), content, scantest.CreateOptions(t))
}

func encodeImage(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 1, 1))))
	return content.Bytes()
}

func TestReadDetectsTextFormat(t *testing.T) {
	t.Parallel()
	utf16CSV, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(sampleCSV)
	require.NoError(t, err)
	for name, text := range map[string]string{
		"CSV":                        sampleCSV,
		"CSV with a byte order mark": "\ufeff" + sampleCSV,
		"CSV in UTF-16":              utf16CSV,
		"CSV with CR line breaks":    strings.ReplaceAll(sampleCSV, "\n", "\r"),
		"calendar":                   sampleCalendar,
		"message":                    sampleMessage,
	} {
		items, err := readContent(t, []byte(text))

		require.NoError(t, err, name)
		require.Equal(t, []string{"2027-03-06 09:00 | Práctica"}, scantest.FormatItems(items), name)
	}
}

func TestReadDecodesUTF8WhoseFirstAccentIsLate(t *testing.T) {
	t.Parallel()
	text := "Date,Time,Event\n" + strings.Repeat("Mar 5,9am,Game\n", 500) + "Mar 6,9am,Práctica\n"

	items, err := readContent(t, []byte(text))

	require.NoError(t, err)
	require.Equal(t, "Práctica", items[len(items)-1].Title)
}

func TestReadRejectsWindows1252Accent(t *testing.T) {
	t.Parallel()
	for _, text := range []string{sampleCSV, "\ufeff" + sampleCSV, sampleCalendar, sampleMessage} {
		_, err := readContent(t, []byte(strings.Replace(text, "á", "\xe1", 1)))

		require.ErrorIs(t, err, document.ErrInvalidEncoding, "text %q", text)
	}
}

func TestReadJoinsCharacterThatCalendarFolds(t *testing.T) {
	t.Parallel()

	items, err := readContent(t, []byte(strings.Replace(sampleCalendar, "á", "\xc3\r\n \xa1", 1)))

	require.NoError(t, err)
	require.Equal(t, "Práctica", items[0].Title)
}

func TestReadAcceptsValidUTF8WithReplacementCharacter(t *testing.T) {
	t.Parallel()

	items, err := readContent(t, []byte(strings.Replace(sampleCSV, "á", "\ufffd", 1)))

	require.NoError(t, err)
	require.Equal(t, "Pr\ufffdctica", items[0].Title)
}

func TestReadPassesImageToPhotoReader(t *testing.T) {
	t.Parallel()

	items, err := readContent(t, encodeImage(t))

	require.NoError(t, err)
	require.Equal(t, "From the photo", items[0].Title)
}

func TestReadRejectsUnsupportedFormat(t *testing.T) {
	t.Parallel()
	for _, content := range []string{"%PDF-1.7\n", "<!DOCTYPE html><p>March 6</p>", "\x00\x01\x02"} {
		_, err := readContent(t, []byte(content))

		require.ErrorIs(t, err, schedule.ErrUnsupportedFormat, "content %q", content)
	}
}

func TestReadRejectsFilePastSizeLimit(t *testing.T) {
	t.Parallel()

	_, err := readContent(t, bytes.Repeat([]byte("a"), schedule.MaxFileBytes+1))

	require.EqualError(t, err, "file size exceeds the limit of 5 MB")
}

func TestReadRejectsImagePastSizeLimit(t *testing.T) {
	t.Parallel()

	_, err := readContent(t, append(encodeImage(t), make([]byte, document.MaxImageBytes)...))

	require.ErrorIs(t, err, document.ErrImageTooLarge)
}

func TestReadTextRejectsTextThatExpandsPastLimits(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]error{
		strings.Repeat("1/2 ", 6000):                                   freetext.ErrTooManyMentions,
		strings.Repeat("May 1, ", 100) + strings.Repeat("5pm & ", 100): schedule.ErrTooManyItems,
		strings.Repeat("daily 5pm Jan 11 - Dec 30\n", 20):              schedule.ErrTooManyItems,
		"Date,Event\n" + strings.Repeat("TBD,Game\n", 10_000):          table.ErrTooManyRows,
		"Date,Event\n" + strings.Repeat(",", 1_000_000):                table.ErrTooManyCells,
	} {
		_, err := document.ReadText(t.Context(), text, scantest.CreateOptions(t))

		require.ErrorIs(t, err, expected, "text %.30q", text)
	}
}

func TestReadRemovesControlCharactersFromTitle(t *testing.T) {
	t.Parallel()

	items, err := document.ReadText(t.Context(), "Date,Event\nMar 6,Ga\x00la", scantest.CreateOptions(t))

	require.NoError(t, err)
	require.Equal(t, "Ga la", items[0].Title)
}
