package upload

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
)

// RequireOwnUploads returns the rows of uploadIDs, which must be distinct uploads of userID; its error names field.
// Attaching an upload grants access to it, so attaching another user's would disclose it.
// In a transaction, the cleanup job cannot delete these uploads before the commit.
func RequireOwnUploads(ctx context.Context, queries *db.Queries, userID uuid.UUID, field string, uploadIDs ...uuid.UUID) ([]db.Upload, error) {
	rows, err := queries.LockOwnUploads(ctx, db.LockOwnUploadsParams{UploadIDs: uploadIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("lock uploads of user %s: %w", userID, err)
	}
	if len(rows) != len(uploadIDs) {
		return nil, apperror.Invalid(field, field+" must name distinct uploads of the caller")
	}
	return rows, nil
}

// RequireOwnPhoto checks the photoUploadId of a profile or a group: it must be nil or a photo that userID uploaded.
func RequireOwnPhoto(ctx context.Context, queries *db.Queries, userID uuid.UUID, uploadID *uuid.UUID) error {
	if uploadID == nil {
		return nil
	}
	rows, err := RequireOwnUploads(ctx, queries, userID, "photoUploadId", *uploadID)
	if err != nil {
		return err
	}
	if !IsPhoto(rows[0].Kind) {
		return apperror.BadRequest(api.ErrorCodeInvalidImage, "photoUploadId", "photoUploadId is not a photo")
	}
	return nil
}
