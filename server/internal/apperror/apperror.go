// Package apperror defines the errors that the API reports to clients. Any other error is reported as 500 or 503.
package apperror

import (
	"net/http"

	"cubby/server/api"
)

// Error is a refusal with a code that the app translates. Clients receive Message, so it must not contain private data.
type Error struct {
	Status  int
	Code    api.ErrorCode
	Message string
	// Field is the dotted path of the offending input, or empty.
	Field string
}

// Errors that several domains return.
var (
	ErrUnauthorized = New(
		http.StatusUnauthorized,
		api.ErrorCodeUnauthorized,
		"session token is missing, invalid or revoked",
	)
	ErrIDConflict      = Conflict(api.ErrorCodeIDConflict, "id belongs to another resource").WithField("id")
	ErrAlreadyEdited   = Conflict(api.ErrorCodeAlreadyEdited, "id belongs to a resource that was edited after its creation").WithField("id")
	ErrVersionConflict = Conflict(api.ErrorCodeVersionConflict, "version is not the current version").WithField("version")
)

// New returns an Error with any status.
func New(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// BadRequest returns a 400 with a specific code for field.
func BadRequest(code api.ErrorCode, field, message string) *Error {
	return New(http.StatusBadRequest, code, message).WithField(field)
}

// Invalid returns 400 invalid_request for field.
func Invalid(field, message string) *Error {
	return BadRequest(api.ErrorCodeInvalidRequest, field, message)
}

// Forbidden returns a 403, for a caller who may see the resource but not perform the operation.
func Forbidden(message string) *Error {
	return New(http.StatusForbidden, api.ErrorCodeForbidden, message)
}

// NotFound returns a 404, for a resource that does not exist or that the caller may not see.
func NotFound(resourceName string) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, resourceName+" not found")
}

// Conflict returns a 409, for a request that the resource's current state does not allow.
func Conflict(code api.ErrorCode, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// FeatureDisabled returns a 403, for an operation whose dependency the operator has not configured.
func FeatureDisabled(featureName string) *Error {
	return New(http.StatusForbidden, api.ErrorCodeFeatureDisabled, featureName+" is not configured on this server")
}

// WithField returns a copy of e that names field.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.Field = field
	return &result
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}
