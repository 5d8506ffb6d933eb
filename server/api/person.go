package api

import "github.com/google/uuid"

// NewPerson builds a Person from the columns of a users row.
func NewPerson(id uuid.UUID, displayName string, photoUploadID *uuid.UUID) Person {
	return Person{ID: id, DisplayName: displayName, PhotoURL: FormatThumbnailURL(photoUploadID)}
}

// NewOptionalPerson is NewPerson for a left join on users. It returns nil when the account has been deleted.
func NewOptionalPerson(id *uuid.UUID, displayName *string, photoUploadID *uuid.UUID) *Person {
	if id == nil || displayName == nil {
		return nil
	}
	return new(NewPerson(*id, *displayName, photoUploadID))
}
