package post

import (
	"context"
	"fmt"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/upload"
)

const (
	maxPhotoCount = 10
	maxFileCount  = 5
)

// setAttachments replaces the uploads and the web links of author's post. A nil list keeps the current one.
func setAttachments(ctx context.Context, tx *db.Tx, author db.PostViewer, uploadIDs *[]uuid.UUID, linkURLs *[]string) error {
	if uploadIDs != nil {
		if err := setUploads(ctx, tx, author, *uploadIDs); err != nil {
			return err
		}
	}
	if linkURLs != nil {
		return setLinkURLs(ctx, tx, author.PostID, *linkURLs)
	}
	return nil
}

func setUploads(ctx context.Context, tx *db.Tx, author db.PostViewer, uploadIDs []uuid.UUID) error {
	uploads, err := upload.RequireOwnUploads(ctx, tx.Queries, author.UserID, "uploadIds", uploadIDs...)
	if err != nil {
		return err
	}
	if err := validateUploadCounts(uploads); err != nil {
		return err
	}
	if err := tx.ReplaceUploadAttachments(ctx, db.ReplaceUploadAttachmentsParams{PostID: author.PostID, UploadIDs: uploadIDs}); err != nil {
		return fmt.Errorf("replace uploads of post %s: %w", author.PostID, err)
	}
	return nil
}

func validateUploadCounts(uploads []db.Upload) error {
	photoCount := 0
	for _, row := range uploads {
		if upload.IsPhoto(row.Kind) {
			photoCount++
		}
	}
	if photoCount > maxPhotoCount {
		return apperror.BadRequest(api.ErrorCodeTooManyPhotos, "uploadIds", fmt.Sprintf("%d photos exceed limit %d", photoCount, maxPhotoCount))
	}
	if fileCount := len(uploads) - photoCount; fileCount > maxFileCount {
		return apperror.BadRequest(api.ErrorCodeTooManyFiles, "uploadIds", fmt.Sprintf("%d files exceed limit %d", fileCount, maxFileCount))
	}
	return nil
}

func setLinkURLs(ctx context.Context, tx *db.Tx, postID uuid.UUID, linkURLs []string) error {
	trimmedURLs := make([]string, len(linkURLs))
	for index, linkURL := range linkURLs {
		trimmedURLs[index] = strings.TrimSpace(linkURL)
		if parseLinkHost(trimmedURLs[index]) == "" {
			field := fmt.Sprintf("links.%d", index)
			return apperror.BadRequest(api.ErrorCodeInvalidLink, field, field+" must be an http or https URL without credentials")
		}
	}
	if err := tx.ReplaceLinkAttachments(ctx, db.ReplaceLinkAttachmentsParams{PostID: postID, LinkURLs: trimmedURLs}); err != nil {
		return fmt.Errorf("replace links of post %s: %w", postID, err)
	}
	return nil
}

// parseLinkHost returns the host of an http or https URL, and "" for any other value.
// It rejects credentials, because https://bank.example@other.example disguises its host.
func parseLinkHost(linkURL string) string {
	parsed, err := url.Parse(linkURL)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.User != nil {
		return ""
	}
	return parsed.Hostname()
}

// attachmentRow is an element of the attachments column of ListPostDetails. A link has no upload columns.
type attachmentRow struct {
	ID          uuid.UUID  `json:"id"`
	LinkURL     *string    `json:"link_url"`
	UploadID    *uuid.UUID `json:"upload_id"`
	Kind        string     `json:"kind"`
	Name        string     `json:"name"`
	ContentType *string    `json:"content_type"`
	SizeBytes   int        `json:"size_bytes"`
	Width       *int       `json:"width"`
	Height      *int       `json:"height"`
}

func decodeAttachments(encoded []byte, post *api.Post) error {
	var rows []attachmentRow
	if err := json.Unmarshal(encoded, &rows); err != nil {
		return err
	}
	post.Attachments = make([]api.Attachment, len(rows))
	for index, row := range rows {
		post.Attachments[index] = convertAttachment(row)
	}
	return nil
}

func convertAttachment(row attachmentRow) api.Attachment {
	if row.LinkURL != nil {
		return api.Attachment{ID: row.ID, Kind: api.AttachmentKindLink, URL: *row.LinkURL, Name: parseLinkHost(*row.LinkURL)}
	}
	attachment := api.Attachment{
		ID:          row.ID,
		Kind:        api.AttachmentKind(row.Kind),
		UploadID:    row.UploadID,
		URL:         *api.FormatUploadURL(row.UploadID),
		Name:        row.Name,
		SizeBytes:   row.SizeBytes,
		ContentType: row.ContentType,
		Width:       row.Width,
		Height:      row.Height,
	}
	if upload.IsPhoto(row.Kind) {
		attachment.ThumbnailURL = api.FormatThumbnailURL(row.UploadID)
	}
	return attachment
}
