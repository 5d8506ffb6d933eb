package upload

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"cubby/server/internal/db"
)

const (
	unusedUploadLifetime = 24 * time.Hour
	cleanupBatchSize     = 100
)

// DeleteExpiredArgs are the arguments of the periodic job that deletes expired uploads.
type DeleteExpiredArgs struct{}

// Kind implements river.JobArgs.
func (DeleteExpiredArgs) Kind() string {
	return "delete_expired_uploads"
}

// DeleteExpired deletes, with their blobs, the uploads that nothing uses and that are older than a day.
func (s *Service) DeleteExpired(ctx context.Context, _ *river.Job[DeleteExpiredArgs]) error {
	for {
		lockedCount, err := db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (int, error) {
			return s.deleteExpiredBatch(ctx, tx)
		})
		if err != nil || lockedCount < cleanupBatchSize {
			return err
		}
	}
}

// deleteExpiredBatch deletes the blobs before tx commits, so that a failure leaves the rows for the next run.
func (s *Service) deleteExpiredBatch(ctx context.Context, tx *db.Tx) (int, error) {
	lockedIDs, err := tx.LockExpiredUploads(ctx, db.LockExpiredUploadsParams{
		CreatedBefore: s.clock.Now().Add(-unusedUploadLifetime),
		RowLimit:      cleanupBatchSize,
	})
	if err != nil {
		return 0, fmt.Errorf("lock expired uploads: %w", err)
	}
	// A second statement sees a use that committed while the first one ran.
	deletedIDs, err := tx.DeleteUnusedUploads(ctx, lockedIDs)
	if err != nil {
		return 0, fmt.Errorf("delete unused uploads: %w", err)
	}
	for _, uploadID := range deletedIDs {
		if err := s.blobs.deleteUpload(ctx, uploadID); err != nil {
			return 0, err
		}
	}
	return len(lockedIDs), nil
}
