package upload

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
)

// RequireOwnPhoto checks the photoUploadId of a profile or a group: it must be nil or a photo that userID uploaded.
// Attaching an upload grants access to it, so attaching another user's would disclose it.
func RequireOwnPhoto(ctx context.Context, queries *db.Queries, userID uuid.UUID, uploadID *uuid.UUID) error {
	if uploadID == nil {
		return nil
	}
	isOwnPhoto, err := queries.IsOwnPhoto(ctx, db.IsOwnPhotoParams{UploadID: *uploadID, UserID: userID})
	if err != nil {
		return fmt.Errorf("get owner of upload %s: %w", uploadID, err)
	}
	if !isOwnPhoto {
		return apperror.Invalid("photoUploadId", "photoUploadId is not a photo that the caller uploaded")
	}
	return nil
}
