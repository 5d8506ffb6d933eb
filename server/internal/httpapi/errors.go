package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
)

// statusClientClosedRequest is the conventional log status of a request that its client abandoned.
const statusClientClosedRequest = 499

var (
	errInternal    = apperror.New(http.StatusInternalServerError, api.ErrorCodeInternal, "internal server error")
	errUnavailable = apperror.New(
		http.StatusServiceUnavailable,
		api.ErrorCodeUnavailable,
		"service is temporarily unavailable",
	)
	errClientClosed = apperror.New(statusClientClosedRequest, api.ErrorCodeUnavailable, "client closed the request")
)

// writeError responds with the coded form of err.
func writeError(w http.ResponseWriter, _ *http.Request, err error) {
	coded := recordError(w, err)
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(coded.Status)
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(api.Error{Code: coded.Code, Message: coded.Message, Field: optional.NonZero(coded.Field)})
}

// recordError returns the coded form of err. The text of an uncoded or wrapping error goes to the request log only.
func recordError(w http.ResponseWriter, err error) *apperror.Error {
	coded, isCoded := errors.AsType[*apperror.Error](err)
	if !isCoded {
		coded = classifyError(err)
	}
	isLogged := coded.Status >= http.StatusInternalServerError || (!isCoded && coded != errClientClosed)
	if recorder, ok := w.(*responseRecorder); ok && isLogged {
		recorder.cause = err
	}
	return coded
}

func classifyError(err error) *apperror.Error {
	switch {
	case errors.Is(err, context.Canceled):
		return errClientClosed
	case db.IsTransient(err):
		return errUnavailable
	case db.IsInvalidValue(err):
		return apperror.Invalid("", "a value is outside the range that can be stored")
	case db.IsForeignKeyViolation(err):
		// A concurrent request deleted the parent row.
		return apperror.NotFound("parent resource")
	default:
		return errInternal
	}
}

// writeDecodeError responds to input that the generated code cannot decode. err can contain the submitted values.
func writeDecodeError(w http.ResponseWriter, r *http.Request, err error) {
	field := ""
	if paramError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		field = paramError.ParamName
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = typeError.Field
	}
	writeError(w, r, apperror.Invalid(field, "request cannot be decoded"))
}
