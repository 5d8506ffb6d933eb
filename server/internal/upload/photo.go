package upload

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"os"
	"path"
	"runtime/debug"
	"strings"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/bitmap"
	"cubby/server/internal/db"
)

const (
	storedPhotoContentType = "image/jpeg"
	// A stored photo keeps enough detail for the photo reader to recognize small print.
	photoMaxSide     = 3000
	photoQuality     = 88
	thumbnailMaxSide = 800
	thumbnailQuality = 78
	// decodedPixelCapacity admits two 12-megapixel photos at a time. A larger photo is converted alone.
	decodedPixelCapacity = 25_000_000
	// minDecodeWeight limits concurrent conversions to four, however small the photos are.
	minDecodeWeight = decodedPixelCapacity / 4
)

var (
	photoContentTypes = []string{
		"image/jpeg", "image/png", "image/vnd.mozilla.apng", "image/apng", "image/webp", "image/gif", "image/bmp",
	}
	// unsupportedPhotoContentTypes can hold a location and cannot be re-encoded. TIFF is among them because its decoder
	// ignores the orientation and reads only the first page, which in a camera's raw file is a preview.
	unsupportedPhotoContentTypes = []string{
		"image/heic", "image/heic-sequence", "image/heif", "image/heif-sequence", "image/avif",
		"image/tiff", "image/jxl", "image/jp2", "image/jpx", "image/jxr",
	}
)

// storePhoto re-encodes file as an upright JPEG with a thumbnail. Encoding from pixels drops all metadata.
func (s *Service) storePhoto(ctx context.Context, uploadID uuid.UUID, file formFile) (db.CreateUploadParams, error) {
	// The temporary file keeps a slow client from holding memory or a share of decodedPixels.
	original, err := os.CreateTemp("", "cubby-upload-")
	if err != nil {
		return db.CreateUploadParams{}, fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(original.Name())
	defer original.Close()
	sizeBytes, err := io.Copy(original, file.content)
	if err != nil {
		return db.CreateUploadParams{}, fmt.Errorf("write temporary file: %w", err)
	}

	params, err := s.convertPhoto(ctx, uploadID, io.NewSectionReader(original, 0, sizeBytes))
	params.Name = strings.TrimSuffix(file.name, path.Ext(file.name)) + ".jpg"
	return params, convertBitmapError(err)
}

func (s *Service) convertPhoto(ctx context.Context, uploadID uuid.UUID, original io.ReadSeeker) (db.CreateUploadParams, error) {
	pixelCount, err := bitmap.CountPixels(original)
	if err != nil {
		return db.CreateUploadParams{}, err
	}
	weight := min(max(pixelCount, minDecodeWeight), decodedPixelCapacity)
	if err := s.decodedPixels.Acquire(ctx, weight); err != nil {
		return db.CreateUploadParams{}, fmt.Errorf("wait for decoder capacity: %w", err)
	}
	defer s.decodedPixels.Release(weight)
	if pixelCount > minDecodeWeight {
		// The collector would otherwise leave these pixels resident while the next photo is decoded.
		defer debug.FreeOSMemory()
	}

	photo, err := bitmap.Decode(original, photoMaxSide)
	if err != nil {
		return db.CreateUploadParams{}, err
	}
	sizeBytes, err := s.writeJPEG(ctx, formatContentKey(uploadID), photo, photoQuality)
	if err != nil {
		return db.CreateUploadParams{}, err
	}
	_, err = s.writeJPEG(ctx, formatThumbnailKey(uploadID), bitmap.Reduce(photo, thumbnailMaxSide), thumbnailQuality)
	return db.CreateUploadParams{
		Kind:        string(api.UploadKindPhoto),
		ContentType: storedPhotoContentType,
		SizeBytes:   sizeBytes,
		Width:       new(photo.Bounds().Dx()),
		Height:      new(photo.Bounds().Dy()),
	}, err
}

func (s *Service) writeJPEG(ctx context.Context, key string, photo image.Image, quality int) (int, error) {
	return s.blobs.write(ctx, key, storedPhotoContentType, func(writer io.Writer) error {
		return jpeg.Encode(writer, photo, &jpeg.Options{Quality: quality})
	})
}

func convertBitmapError(err error) error {
	switch {
	case errors.Is(err, bitmap.ErrTooManyPixels):
		return apperror.BadRequest(api.ErrorCodeImageTooLarge, fileField, err.Error())
	case errors.Is(err, bitmap.ErrMalformed):
		return apperror.BadRequest(api.ErrorCodeInvalidImage, fileField, err.Error())
	default:
		return err
	}
}
