package apitest

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
)

// operationRoute is a ServeMux entry that only carries its operation.
type operationRoute struct {
	http.Handler
	route *routers.Route
}

var loadOperationMux = sync.OnceValues(func() (*http.ServeMux, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			mux.Handle(method+" "+path, operationRoute{route: route})
		}
	}
	return mux, nil
})

// requireContractMatch validates the JSON response of an OpenAPI operation against its schema.
func requireContractMatch(t testing.TB, request *http.Request, response *Response) {
	t.Helper()
	mux, err := loadOperationMux()
	require.NoError(t, err)
	handler, _ := mux.Handler(request)
	operation, isOperation := handler.(operationRoute)
	if !isOperation || !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: operation.route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
}
