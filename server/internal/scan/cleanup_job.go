package scan

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
)

const scanLifetime = 24 * time.Hour

// DeleteExpiredArgs are the arguments of the periodic job that deletes expired scans.
type DeleteExpiredArgs struct{}

// Kind implements river.JobArgs.
func (DeleteExpiredArgs) Kind() string { return "scan_cleanup" }

// DeleteExpired deletes the scans that are older than a day. The upload cleanup job then deletes their uploads.
func (s *Service) DeleteExpired(ctx context.Context, _ *river.Job[DeleteExpiredArgs]) error {
	if err := s.store.DeleteExpiredScans(ctx, s.clock.Now().Add(-scanLifetime)); err != nil {
		return fmt.Errorf("delete expired scans: %w", err)
	}
	return nil
}
