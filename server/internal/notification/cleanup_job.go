package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
)

const retentionPeriod = 90 * 24 * time.Hour

// DeleteExpiredArgs is the periodic job that deletes notifications and reminders after 90 days.
type DeleteExpiredArgs struct{}

// Kind implements river.JobArgs.
func (DeleteExpiredArgs) Kind() string { return "delete_expired_notifications" }

// DeleteExpired works a DeleteExpiredArgs job.
func (s *Service) DeleteExpired(ctx context.Context, _ *river.Job[DeleteExpiredArgs]) error {
	cutoff := s.clock.Now().Add(-retentionPeriod)
	if err := s.store.DeleteNotificationsBefore(ctx, cutoff); err != nil {
		return fmt.Errorf("delete notifications before %s: %w", cutoff, err)
	}
	if err := s.store.DeleteRemindersBefore(ctx, cutoff); err != nil {
		return fmt.Errorf("delete reminders before %s: %w", cutoff, err)
	}
	return nil
}
