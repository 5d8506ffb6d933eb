package upload

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
)

const (
	maxDailyUploadCount = 300
	maxDailyUploadBytes = 500 << 20
)

var errUploadLimitReached = apperror.Conflict(api.ErrorCodeUploadLimitReached,
	fmt.Sprintf("the caller has reached %d uploads or %d bytes in 24 hours", maxDailyUploadCount, maxDailyUploadBytes))

// checkDailyLimit refuses another upload once userID's uploads of the last 24 hours have reached either limit.
// The window is unusedUploadLifetime, so the cleanup job has deleted none of them.
func (s *Service) checkDailyLimit(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	usage, err := queries.GetUploadUsage(ctx, db.GetUploadUsageParams{UserID: userID, CreatedAfter: s.clock.Now().Add(-unusedUploadLifetime)})
	if err != nil {
		return fmt.Errorf("get upload usage of user %s: %w", userID, err)
	}
	if usage.UploadCount >= maxDailyUploadCount || usage.SizeBytes >= maxDailyUploadBytes {
		return errUploadLimitReached
	}
	return nil
}
