package scan

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/upload"
)

const (
	// maxReadingScanCount keeps one user from filling the queue.
	maxReadingScanCount = 5

	uploadIDField = "uploadId"
)

var (
	errInvalidSource        = apperror.Invalid(uploadIDField, "exactly one of uploadId and text is required")
	errFileTooLarge         = apperror.BadRequest(api.ErrorCodeImportTooLarge, uploadIDField, schedule.ErrFileTooLarge.Error())
	errPhotoReadingDisabled = apperror.FeatureDisabled("photo reading")
	errTooManyScans         = apperror.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited,
		fmt.Sprintf("user already has %d scans that are being read", maxReadingScanCount))
)

// CreateScan stores input and enqueues the job that reads it. Repeating the call with the same input.ID returns
// the existing scan.
func (s *Service) CreateScan(ctx context.Context, userID uuid.UUID, input api.ScanInput) (api.Scan, error) {
	if (input.UploadID == nil) == (input.Text == nil) {
		return api.Scan{}, errInvalidSource
	}
	if _, err := normalize.TimeZone("timeZone", input.TimeZone); err != nil {
		return api.Scan{}, err
	}
	scanID := optional.Or(input.ID, uuid.New())
	row, err := db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (db.Scan, error) {
		if err := membership.LockActive(ctx, tx, userID, input.GroupID); err != nil {
			return db.Scan{}, err
		}
		existing, err := tx.GetScan(ctx, scanID)
		switch {
		case db.IsNotFound(err):
			return s.insertScan(ctx, tx, userID, scanID, input)
		case err != nil:
			return db.Scan{}, fmt.Errorf("get scan %s: %w", scanID, err)
		case existing.CreatedBy != userID || existing.GroupID != input.GroupID:
			return db.Scan{}, apperror.ErrIDConflict
		default:
			return existing, nil
		}
	})
	if err != nil {
		return api.Scan{}, err
	}
	return s.buildScan(ctx, row)
}

func (s *Service) insertScan(ctx context.Context, tx *db.Tx, userID, scanID uuid.UUID, input api.ScanInput) (db.Scan, error) {
	isPhoto, err := s.validateUpload(ctx, tx, userID, input.UploadID)
	if err != nil {
		return db.Scan{}, err
	}
	readingCount, err := tx.CountReadingScans(ctx, db.CountReadingScansParams{UserID: userID, CreatedAfter: s.getReadingCutoff()})
	if err != nil {
		return db.Scan{}, fmt.Errorf("count scans of user %s: %w", userID, err)
	}
	if readingCount >= maxReadingScanCount {
		return db.Scan{}, errTooManyScans
	}
	row, err := tx.InsertScan(ctx, db.InsertScanParams{
		ID: scanID, GroupID: input.GroupID, CreatedBy: userID, CreatedAt: s.clock.Now(),
		UploadID: input.UploadID, IsPhoto: isPhoto, PastedText: input.Text, TimeZone: input.TimeZone,
	})
	if err != nil {
		return db.Scan{}, fmt.Errorf("insert scan %s: %w", scanID, err)
	}
	return row, tx.Enqueue(ctx, ReadArgs{ScanID: scanID})
}

// validateUpload checks that uploadID is nil, or an upload of userID that this server can read.
func (s *Service) validateUpload(ctx context.Context, tx *db.Tx, userID uuid.UUID, uploadID *uuid.UUID) (isPhoto bool, err error) {
	if uploadID == nil {
		return false, nil
	}
	rows, err := upload.RequireOwnUploads(ctx, tx.Queries, userID, uploadIDField, *uploadID)
	if err != nil {
		return false, err
	}
	isPhoto = upload.IsPhoto(rows[0].Kind)
	if isPhoto && s.photoReader == nil {
		return false, errPhotoReadingDisabled
	}
	if !isPhoto && rows[0].SizeBytes > schedule.MaxFileBytes {
		return false, errFileTooLarge
	}
	return isPhoto, nil
}
