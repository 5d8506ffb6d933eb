package db

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"cubby/server/internal/apperror"
)

// An encoded cursor is Time in microseconds, then ID, then Text.
const (
	idOffset   = 8
	textOffset = idOffset + len(uuid.Nil)
)

// Cursor is the keyset position of a row in a list that is ordered by (Time, ID) or by (Text, ID).
// A query compares it as a row: (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid).
type Cursor struct {
	Time time.Time
	Text string
	ID   uuid.UUID
}

// The positions of a first page. They lie outside every row, so that all pages use the same query.
var (
	AscendingStart  = Cursor{}
	DescendingStart = Cursor{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}
)

var errInvalidCursor = apperror.Invalid("cursor", "cursor is not a nextCursor value")

// ParseCursor decodes a list's cursor parameter. It returns start if encoded is nil.
func ParseCursor(encoded *string, start Cursor) (Cursor, error) {
	if encoded == nil {
		return start, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || len(content) < textOffset {
		return Cursor{}, errInvalidCursor
	}
	cursor := Cursor{
		Time: time.UnixMicro(int64(binary.BigEndian.Uint64(content))),
		ID:   uuid.UUID(content[idOffset:textOffset]),
		Text: string(content[textOffset:]),
	}
	isTimeValid := !cursor.Time.Before(AscendingStart.Time) && !cursor.Time.After(DescendingStart.Time)
	if !isTimeValid || !IsStorableText(cursor.Text) {
		return Cursor{}, errInvalidCursor
	}
	return cursor, nil
}

// TrimPage takes the rows of a query with LIMIT pageSize+1. It returns the first pageSize rows,
// and the cursor of the next page, which is nil on the last page.
func TrimPage[Row any](rows []Row, pageSize int, getCursor func(Row) Cursor) ([]Row, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(getCursor(rows[pageSize-1]).encode())
}

func (c Cursor) encode() string {
	content := binary.BigEndian.AppendUint64(nil, uint64(c.Time.UnixMicro()))
	content = append(content, c.ID[:]...)
	return base64.RawURLEncoding.EncodeToString(append(content, c.Text...))
}
