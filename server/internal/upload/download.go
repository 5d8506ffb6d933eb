package upload

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/normalize"
)

var errUploadNotFound = apperror.NotFound("upload")

// Content is an open blob, which its receiver must close, with the upload that it belongs to.
type Content struct {
	*blob.Reader
	Upload db.Upload
}

// OpenContent opens uploadID if userID may see something that uses it, or uploaded it and nothing uses it.
func (s *Service) OpenContent(ctx context.Context, userID, uploadID uuid.UUID) (Content, error) {
	return s.openVisibleBlob(ctx, userID, uploadID, formatContentKey(uploadID))
}

// OpenThumbnail is OpenContent for the thumbnail of a photo. A file has none.
func (s *Service) OpenThumbnail(ctx context.Context, userID, uploadID uuid.UUID) (Content, error) {
	return s.openVisibleBlob(ctx, userID, uploadID, formatThumbnailKey(uploadID))
}

// OpenInvitePhoto opens the thumbnail of the photo of the group that code invites to.
func (s *Service) OpenInvitePhoto(ctx context.Context, code string) (Content, error) {
	row, err := s.store.GetInvitePhoto(ctx, db.GetInvitePhotoParams{Code: normalize.InviteCode(code), Now: s.clock.Now()})
	if db.IsNotFound(err) {
		return Content{}, errUploadNotFound
	}
	if err != nil {
		return Content{}, fmt.Errorf("get invite photo: %w", err)
	}
	reader, err := s.blobs.open(ctx, formatThumbnailKey(row.ID))
	return Content{Reader: reader, Upload: row}, err
}

func (s *Service) openVisibleBlob(ctx context.Context, userID, uploadID uuid.UUID, key string) (Content, error) {
	row, err := s.store.GetVisibleUpload(ctx, db.GetVisibleUploadParams{ID: uploadID, UserID: userID})
	if db.IsNotFound(err) {
		return Content{}, errUploadNotFound
	}
	if err != nil {
		return Content{}, fmt.Errorf("get upload %s: %w", uploadID, err)
	}
	reader, err := s.blobs.open(ctx, key)
	return Content{Reader: reader, Upload: row}, err
}
