package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/upload"
)

const (
	defaultMaxJSONBodyBytes = 1 << 20
	// maxMultipartBodyBytes is the file limit plus room for the other parts.
	maxMultipartBodyBytes = upload.MaxFileBytes + 1<<20
)

var validationOptions = &openapi3filter.Options{
	// The router has authenticated the request.
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
	SkipSettingDefaults: true,
	// The generated code binds the validated value instead of decoding the body again.
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
			"date":      newTimeValidator(time.DateOnly),
			"date-time": newTimeValidator(time.RFC3339),
		}),
	},
}

// newTimeValidator rejects dates such as February 30, which kin-openapi's patterns accept.
func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		_, err := time.Parse(layout, value)
		return err
	})
}

// limitMultipartBody bounds an upload without reading it, because its handler streams it.
func limitMultipartBody(w http.ResponseWriter, r *http.Request) error {
	if r.ContentLength > maxMultipartBodyBytes {
		return upload.ErrFileTooLarge
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxMultipartBodyBytes)
	return nil
}

// validateRequest checks the parameters and the JSON body of r against route's operation.
func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	maxBodyBytes := getMaxJSONBodyBytes(route.Operation)
	if r.ContentLength > maxBodyBytes {
		return newBodyTooLargeError(maxBodyBytes)
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
	pathParams, err := readParameters(r, route.Operation.Parameters)
	if err != nil {
		return err
	}
	err = openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: pathParams, Route: route, Options: validationOptions,
	})
	if err != nil {
		return describeValidationError(err)
	}
	if body, ok := r.Body.(interface{ ValidatedValue() any }); ok {
		if path, isFound := findUnstorableText(body.ValidatedValue()); isFound {
			return newUnstorableTextError(strings.Join(path, "."))
		}
	}
	return nil
}

func getMaxJSONBodyBytes(operation *openapi3.Operation) int64 {
	if megabytes, ok := operation.Extensions["x-max-body-megabytes"].(float64); ok {
		return int64(megabytes) << 20
	}
	return defaultMaxJSONBodyBytes
}

func newBodyTooLargeError(maxBodyBytes int64) error {
	message := fmt.Sprintf("request body exceeds %d MB", maxBodyBytes>>20)
	return apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge, message)
}

// readParameters returns the path parameters of r, after checking that all its parameters are storable text.
func readParameters(r *http.Request, parameters openapi3.Parameters) (map[string]string, error) {
	pathParams := map[string]string{}
	query := r.URL.Query()
	for _, parameter := range parameters {
		name := parameter.Value.Name
		value := query.Get(name)
		if parameter.Value.In == openapi3.ParameterInPath {
			value = r.PathValue(name)
			pathParams[name] = value
		}
		if !db.IsStorableText(value) {
			return nil, newUnstorableTextError(name)
		}
	}
	return pathParams, nil
}

// findUnstorableText returns the path of a string in a decoded JSON value that fails db.IsStorableText.
func findUnstorableText(value any) (path []string, isFound bool) {
	switch value := value.(type) {
	case string:
		return nil, !db.IsStorableText(value)
	case []any:
		for index, item := range value {
			if path, isFound := findUnstorableText(item); isFound {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for key, member := range value {
			if path, isFound := findUnstorableText(member); isFound {
				return append([]string{key}, path...), true
			}
		}
	}
	return nil, false
}

func newUnstorableTextError(field string) error {
	return apperror.Invalid(field, field+" contains a NUL character or invalid UTF-8")
}

// describeValidationError names the field and the failed constraint. It omits err's text, which contains submitted values.
func describeValidationError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeError(sizeError.Limit)
	}
	field, message := "body", "body is missing or is not application/json"
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
		message = field + " is missing or malformed"
	} else if isSchemaError && len(schemaError.JSONPointer()) > 0 {
		field = strings.Join(schemaError.JSONPointer(), ".")
	}
	if isSchemaError {
		message = fmt.Sprintf("%s violates the schema's %q constraint", field, schemaError.SchemaField)
	}
	return apperror.Invalid(field, message)
}
