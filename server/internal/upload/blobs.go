package upload

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"cubby/server/api"
	"cubby/server/internal/apperror"
)

const (
	// writeBufferBytes is the smallest part of an S3 multipart upload. A writer buffers one part at a time.
	writeBufferBytes = 5 << 20
	// deleteTimeout bounds the cleanup after a failed upload, which outlives the context of its request.
	deleteTimeout = 10 * time.Second
)

var errBlobStoreUnavailable = apperror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "blob store is unavailable")

// blobStore reports a failure of its bucket as 503, so that clients retry.
type blobStore struct {
	bucket *blob.Bucket
}

func formatContentKey(uploadID uuid.UUID) string {
	return "content/" + uploadID.String()
}

func formatThumbnailKey(uploadID uuid.UUID) string {
	return "thumbnails/" + uploadID.String()
}

// write stores what writeContent writes under key, and returns its size. It stores nothing if writeContent fails.
func (b blobStore) write(ctx context.Context, key, contentType string, writeContent func(io.Writer) error) (int, error) {
	ctx, abort := context.WithCancel(ctx)
	defer abort()
	options := blob.WriterOptions{ContentType: contentType, BufferSize: writeBufferBytes, MaxConcurrency: 1}
	writer, err := b.bucket.NewWriter(ctx, key, &options)
	if err != nil {
		return 0, wrapBlobError("create", key, err)
	}

	counter := countingWriter{destination: writer}
	writeErr := writeContent(&counter)
	if writeErr != nil {
		abort()
	}
	if err := cmp.Or(writeErr, writer.Close()); err != nil {
		return 0, wrapBlobError("write", key, err)
	}
	return counter.byteCount, nil
}

func (b blobStore) open(ctx context.Context, key string) (*blob.Reader, error) {
	reader, err := b.bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, errUploadNotFound
	}
	if err != nil {
		return nil, wrapBlobError("open", key, err)
	}
	return reader, nil
}

// deleteUpload deletes the blobs of uploadID that exist.
func (b blobStore) deleteUpload(ctx context.Context, uploadID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, deleteTimeout)
	defer cancel()
	for _, key := range []string{formatContentKey(uploadID), formatThumbnailKey(uploadID)} {
		if err := b.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return wrapBlobError("delete", key, err)
		}
	}
	return nil
}

// wrapBlobError puts cause first, so that a coded cause such as ErrFileTooLarge decides the response.
func wrapBlobError(operation, key string, cause error) error {
	return fmt.Errorf("%s blob %s: %w (%w)", operation, key, cause, errBlobStoreUnavailable)
}

type countingWriter struct {
	destination io.Writer
	byteCount   int
}

func (w *countingWriter) Write(content []byte) (int, error) {
	count, err := w.destination.Write(content)
	w.byteCount += count
	return count, err
}
