package api

import "github.com/google/uuid"

// FormatUploadURL returns the download path of uploadID, or nil if uploadID is nil.
func FormatUploadURL(uploadID *uuid.UUID) *string {
	if uploadID == nil {
		return nil
	}
	return new("/uploads/" + uploadID.String())
}

// FormatThumbnailURL returns the thumbnail path of uploadID, or nil if uploadID is nil.
func FormatThumbnailURL(uploadID *uuid.UUID) *string {
	if uploadID == nil {
		return nil
	}
	return new(*FormatUploadURL(uploadID) + "/thumbnail")
}
