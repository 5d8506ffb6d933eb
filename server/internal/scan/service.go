// Package scan reads the dates in a photo, a file or pasted text in a background job, and serves the result for review.
// It saves no event. Its subpackages are the readers.
package scan

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/scan/document"
	"cubby/server/internal/upload"
)

// maxReadingDuration covers the wait in the queue and the read. A scan that is still reading after it has failed,
// so that a crashed job leaves no client polling.
const maxReadingDuration = 2 * time.Minute

// ScanReader reads the events in a photo.
type ScanReader = document.PhotoReader

// Service implements the scans resource.
type Service struct {
	store   *db.Store
	clock   clock.Clock
	uploads *upload.Service
	// photoReader is nil when photos are off.
	photoReader ScanReader
}

// NewService returns a Service. With a nil photoReader it accepts files and pasted text only.
func NewService(store *db.Store, clock clock.Clock, uploads *upload.Service, photoReader ScanReader) *Service {
	return &Service{store: store, clock: clock, uploads: uploads, photoReader: photoReader}
}

// GetScan returns scanID to its creator, for as long as the creator is a member of its group.
func (s *Service) GetScan(ctx context.Context, userID, scanID uuid.UUID) (api.Scan, error) {
	row, err := s.store.GetOwnScan(ctx, db.GetOwnScanParams{ID: scanID, UserID: userID})
	if db.IsNotFound(err) {
		return api.Scan{}, apperror.NotFound("scan")
	}
	if err != nil {
		return api.Scan{}, fmt.Errorf("get scan %s: %w", scanID, err)
	}
	return s.buildScan(ctx, row)
}

func (s *Service) buildScan(ctx context.Context, row db.Scan) (api.Scan, error) {
	result := api.Scan{ID: row.ID, Status: api.ScanStatus(row.Status), Items: []api.ScanItem{}}
	if row.IsPhoto {
		result.ImageURL = api.FormatUploadURL(row.UploadID)
	}
	switch {
	case result.Status == api.ScanStatusReady:
		if err := json.Unmarshal(row.Items, &result.Items); err != nil {
			return api.Scan{}, fmt.Errorf("decode items of scan %s: %w", row.ID, err)
		}
		return result, s.markDuplicates(ctx, row, result.Items)
	case result.Status == api.ScanStatusFailed:
		if err := json.Unmarshal(row.Failure, &result.Failure); err != nil {
			return api.Scan{}, fmt.Errorf("decode failure of scan %s: %w", row.ID, err)
		}
	case s.isOverdue(row):
		result.Status, result.Failure = api.ScanStatusFailed, &api.ScanFailure{Cause: api.ScanFailureCauseUnreadable}
	}
	return result, nil
}

// getReadingCutoff returns the creation time at or before which a scan can no longer be reading.
func (s *Service) getReadingCutoff() time.Time {
	return s.clock.Now().Add(-maxReadingDuration)
}

func (s *Service) isOverdue(row db.Scan) bool {
	return !row.CreatedAt.After(s.getReadingCutoff())
}
