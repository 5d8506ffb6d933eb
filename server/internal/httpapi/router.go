package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"cubby/server/internal/auth"
)

const (
	// requestTimeout bounds an operation's database work, so that an unresponsive database yields 503.
	requestTimeout = 20 * time.Second
	// transferTimeout bounds an upload or a download on a slow connection.
	transferTimeout = 10 * time.Minute
)

// operationRouter is the ServeMux on which the generated code registers the operations.
// It puts authentication and validation in front of each one.
type operationRouter struct {
	*http.ServeMux
	spec *openapi3.T
	auth *auth.Service
}

// HandleFunc registers next for pattern, which must be the "METHOD /path" of an operation in the spec.
func (o operationRouter) HandleFunc(pattern string, next func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := o.spec.Paths.Value(path)
	route := &routers.Route{
		Spec:      o.spec,
		Path:      path,
		PathItem:  pathItem,
		Method:    method,
		Operation: pathItem.GetOperation(method),
	}
	isTransfer := isUpload(route.Operation) || isDownload(route.Operation)

	o.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		timeout := requestTimeout
		if isTransfer {
			timeout = transferTimeout
			extendConnectionDeadlines(w, time.Now().Add(timeout))
		}
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		admitted, err := o.admitRequest(w, r.WithContext(ctx), route)
		if err != nil {
			writeError(w, r, err)
			return
		}
		next(w, admitted)
	})
}

// admitRequest authenticates r before it reads the body, then validates it. It returns r with the caller's identity.
func (o operationRouter) admitRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) (*http.Request, error) {
	if !isPublic(route.Operation) {
		identity, err := o.auth.Authenticate(r.Context(), getBearerToken(r))
		if err != nil {
			return nil, err
		}
		r = r.WithContext(withIdentity(r.Context(), identity))
	}
	if isUpload(route.Operation) {
		return r, limitMultipartBody(w, r)
	}
	return r, validateRequest(w, r, route)
}

// extendConnectionDeadlines overrides the server's read and write timeouts for one request.
func extendConnectionDeadlines(w http.ResponseWriter, deadline time.Time) {
	controller := http.NewResponseController(w)
	// These fail only on a closed connection, which the next read or write reports.
	_ = controller.SetReadDeadline(deadline)
	_ = controller.SetWriteDeadline(deadline)
}

// isPublic reports whether operation overrides the document's security with an empty list.
func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

func isUpload(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["multipart/form-data"] != nil
}

func isDownload(operation *openapi3.Operation) bool {
	response := operation.Responses.Status(http.StatusOK)
	return response != nil && response.Value.Content["*/*"] != nil
}
