package db

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// SetRsvp runs LockEventForRsvp and UpsertRsvp in one round trip and one implicit transaction, and returns the result
// of UpsertRsvp. They are separate statements so that the going count is read from a snapshot taken after the lock.
func (s *Store) SetRsvp(ctx context.Context, params UpsertRsvpParams) (refusalCode string, err error) {
	var batch pgx.Batch
	batch.Queue(lockEventForRsvp, params.EventID, params.UserID)
	batch.Queue(upsertRsvp, params.Now, params.ChildIds, params.Answer, params.EventID, params.UserID).
		QueryRow(func(row pgx.Row) error { return row.Scan(&refusalCode) })
	err = s.pool.SendBatch(ctx, &batch).Close()
	return refusalCode, err
}
