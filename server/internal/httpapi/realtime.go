package httpapi

import (
	"context"
	"net/http"
)

// serveWebSocket serves /ws, which is not an OpenAPI operation. The token is a query parameter
// because WebSocket clients cannot portably set headers.
func (h *handler) serveWebSocket(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	identity, err := h.Auth.Authenticate(ctx, r.URL.Query().Get("token"))
	cancel()
	if err != nil {
		writeError(w, r, err)
		return
	}
	h.hub.ServeClient(w, r, identity.UserID, identity.SessionID)
}
