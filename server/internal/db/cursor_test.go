package db_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/db"
)

func encodeCursor(cursor db.Cursor) *string {
	_, encoded := db.TrimPage([]db.Cursor{cursor, {}}, 1, func(row db.Cursor) db.Cursor { return row })
	return encoded
}

func TestParseCursorRestoresLastRowOfPage(t *testing.T) {
	t.Parallel()
	expected := db.Cursor{Time: time.UnixMicro(1_800_000_000_123_456), Text: "muñoz", ID: uuid.New()}

	actual, err := db.ParseCursor(encodeCursor(expected), db.AscendingStart)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestTrimPageReturnsNoCursorForFullLastPage(t *testing.T) {
	t.Parallel()

	rows, nextCursor := db.TrimPage([]int{1, 2}, 2, func(int) db.Cursor { return db.Cursor{} })

	require.Equal(t, []int{1, 2}, rows)
	require.Nil(t, nextCursor)
}

func TestParseCursorRejectsInvalidValue(t *testing.T) {
	t.Parallel()
	cases := map[string]*string{
		"not base64":        new("!"),
		"truncated":         new("AAAA"),
		"time out of range": encodeCursor(db.Cursor{Time: db.DescendingStart.Time.AddDate(1, 0, 0)}),
		"NUL in text":       encodeCursor(db.Cursor{Text: "\x00"}),
	}
	for name, encoded := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			_, err := db.ParseCursor(encoded, db.AscendingStart)

			require.ErrorContains(t, err, "cursor is not a nextCursor value")
		})
	}
}
