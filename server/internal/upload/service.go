// Package upload stores photos and files in the blob store, and serves them to the users who may see them.
package upload

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
)

var errUnsupportedPhoto = apperror.BadRequest(api.ErrorCodeUnsupportedFile, fileField,
	"a photo must be JPEG, PNG, WebP, GIF or BMP, so that its metadata can be removed")

// Service implements the uploads resource.
type Service struct {
	store *db.Store
	blobs blobStore
	clock clock.Clock
	// decodedPixels bounds the memory of the photos that are being converted.
	decodedPixels *semaphore.Weighted
}

// NewService returns a Service that keeps content in bucket.
func NewService(store *db.Store, bucket *blob.Bucket, clock clock.Clock) *Service {
	return &Service{
		store:         store,
		blobs:         blobStore{bucket: bucket},
		clock:         clock,
		decodedPixels: semaphore.NewWeighted(decodedPixelCapacity),
	}
}

// CreateUpload stores the file part of form. It holds neither a file nor an encoded photo in memory,
// and leaves no blob behind if it fails.
func (s *Service) CreateUpload(ctx context.Context, userID uuid.UUID, form *multipart.Reader) (api.Upload, error) {
	// This check spares the client a transfer that insertUpload would refuse.
	if err := s.checkDailyLimit(ctx, s.store.Queries, userID); err != nil {
		return api.Upload{}, err
	}
	file, err := openFormFile(form)
	if err != nil {
		return api.Upload{}, err
	}
	uploadID := uuid.New()
	row, err := s.storeUpload(ctx, userID, uploadID, file)
	if err != nil {
		return api.Upload{}, errors.Join(err, s.blobs.deleteUpload(context.WithoutCancel(ctx), uploadID))
	}
	return convertUpload(row), nil
}

func (s *Service) storeUpload(ctx context.Context, userID, uploadID uuid.UUID, file formFile) (db.Upload, error) {
	params, err := s.storeContent(ctx, uploadID, file)
	if err != nil {
		return db.Upload{}, err
	}
	params.ID, params.CreatedBy, params.CreatedAt = uploadID, userID, s.clock.Now()
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (db.Upload, error) { return s.insertUpload(ctx, tx, params) })
}

// insertUpload locks the uploader's row, so that concurrent uploads cannot exceed the daily limit together.
func (s *Service) insertUpload(ctx context.Context, tx *db.Tx, params db.CreateUploadParams) (db.Upload, error) {
	_, err := tx.LockUser(ctx, params.CreatedBy)
	if db.IsNotFound(err) {
		// The account was deleted during the transfer.
		return db.Upload{}, apperror.ErrUnauthorized
	}
	if err != nil {
		return db.Upload{}, fmt.Errorf("lock user %s: %w", params.CreatedBy, err)
	}
	if err := s.checkDailyLimit(ctx, tx.Queries, params.CreatedBy); err != nil {
		return db.Upload{}, err
	}
	row, err := tx.CreateUpload(ctx, params)
	if err != nil {
		return db.Upload{}, fmt.Errorf("create upload %s: %w", params.ID, err)
	}
	return row, nil
}

// storeContent writes the blobs of uploadID and returns the columns that describe them.
func (s *Service) storeContent(ctx context.Context, uploadID uuid.UUID, file formFile) (db.CreateUploadParams, error) {
	switch {
	case mimetype.EqualsAny(file.contentType, photoContentTypes...):
		return s.storePhoto(ctx, uploadID, file)
	case mimetype.EqualsAny(file.contentType, unsupportedPhotoContentTypes...):
		return db.CreateUploadParams{}, errUnsupportedPhoto
	default:
		return s.storeFile(ctx, uploadID, file)
	}
}

func (s *Service) storeFile(ctx context.Context, uploadID uuid.UUID, file formFile) (db.CreateUploadParams, error) {
	sizeBytes, err := s.blobs.write(ctx, formatContentKey(uploadID), file.contentType, func(writer io.Writer) error {
		_, err := io.Copy(writer, file.content)
		return err
	})
	return db.CreateUploadParams{
		Kind:        string(api.UploadKindFile),
		Name:        file.name,
		ContentType: file.contentType,
		SizeBytes:   sizeBytes,
	}, err
}

// IsPhoto reports whether the value of a kind column is the photo kind.
func IsPhoto(kind string) bool {
	return api.UploadKind(kind) == api.UploadKindPhoto
}

func convertUpload(row db.Upload) api.Upload {
	result := api.Upload{
		ID:          row.ID,
		Kind:        api.UploadKind(row.Kind),
		URL:         *api.FormatUploadURL(&row.ID),
		Name:        row.Name,
		SizeBytes:   row.SizeBytes,
		ContentType: row.ContentType,
		Width:       row.Width,
		Height:      row.Height,
	}
	if IsPhoto(row.Kind) {
		result.ThumbnailURL = api.FormatThumbnailURL(&row.ID)
	}
	return result
}
