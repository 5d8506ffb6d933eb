package httpapi

import (
	"context"
	"io"
	"mime"
	"net/http"
	"strconv"

	"cubby/server/api"
	"cubby/server/internal/upload"
)

func (h *handler) CreateUpload(ctx context.Context, request api.CreateUploadRequestObject) (api.CreateUploadResponseObject, error) {
	created, err := h.Upload.CreateUpload(ctx, getUserID(ctx), request.Body)
	return api.CreateUpload201JSONResponse(created), err
}

func (h *handler) DownloadUpload(ctx context.Context, request api.DownloadUploadRequestObject) (api.DownloadUploadResponseObject, error) {
	content, err := h.Upload.OpenContent(ctx, getUserID(ctx), request.UploadID)
	return downloadResponse(content), err
}

func (h *handler) DownloadThumbnail(ctx context.Context, request api.DownloadThumbnailRequestObject) (api.DownloadThumbnailResponseObject, error) {
	content, err := h.Upload.OpenThumbnail(ctx, getUserID(ctx), request.UploadID)
	return downloadResponse(content), err
}

func (h *handler) DownloadInvitePhoto(ctx context.Context, request api.DownloadInvitePhotoRequestObject) (api.DownloadInvitePhotoResponseObject, error) {
	content, err := h.Upload.OpenInvitePhoto(ctx, request.Code)
	return downloadResponse(content), err
}

// downloadResponse is the response of every download operation.
type downloadResponse upload.Content

func (d downloadResponse) VisitDownloadUploadResponse(w http.ResponseWriter) error {
	// The content of an upload never changes.
	d.write(w, "private, max-age=86400, immutable")
	return nil
}

func (d downloadResponse) VisitDownloadThumbnailResponse(w http.ResponseWriter) error {
	return d.VisitDownloadUploadResponse(w)
}

func (d downloadResponse) VisitDownloadInvitePhotoResponse(w http.ResponseWriter) error {
	// The URL stays the same when the group's photo changes.
	d.write(w, "private, max-age=300")
	return nil
}

// write serves only re-encoded photos inline, so that a browser never renders uploaded HTML or SVG.
func (d downloadResponse) write(w http.ResponseWriter, cacheControl string) {
	defer d.Close()
	header := w.Header()
	header.Set("Content-Type", d.Upload.ContentType)
	header.Set("Content-Length", strconv.FormatInt(d.Size(), 10))
	header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
	header.Set("Cache-Control", cacheControl)
	header.Add("Vary", "Authorization")
	if !upload.IsPhoto(d.Upload.Kind) {
		header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": d.Upload.Name}))
	}
	// An error body must not follow partial content. The client detects a failure from Content-Length.
	_, _ = io.Copy(w, d.Reader)
}
