// Package httpapi serves the OpenAPI operations. A handler passes the caller and the decoded request to a service and
// wraps the result; the generated code ignores the response when the error is not nil. Each resource has one file.
package httpapi

import (
	"log/slog"
	"net/http"

	"cubby/server/api"
	"cubby/server/internal/account"
	"cubby/server/internal/auth"
	"cubby/server/internal/calendar"
	"cubby/server/internal/chat"
	"cubby/server/internal/config"
	"cubby/server/internal/db"
	"cubby/server/internal/event"
	"cubby/server/internal/feed"
	"cubby/server/internal/group"
	"cubby/server/internal/household"
	"cubby/server/internal/notification"
	"cubby/server/internal/post"
	"cubby/server/internal/realtime"
	"cubby/server/internal/reminder"
	"cubby/server/internal/safety"
	"cubby/server/internal/scan"
	"cubby/server/internal/sharelink"
	"cubby/server/internal/signup"
	"cubby/server/internal/upload"
	"cubby/server/internal/web"
)

// Services are the domain services that the handlers call.
type Services struct {
	Account      *account.Service
	Auth         *auth.Service
	Calendar     *calendar.Service
	Chat         *chat.Service
	Event        *event.Service
	Feed         *feed.Service
	Group        *group.Service
	Household    *household.Service
	Notification *notification.Service
	Reminder     *reminder.Service
	Post         *post.Service
	Safety       *safety.Service
	Scan         *scan.Service
	ShareLink    *sharelink.Service
	SignUp       *signup.Service
	Upload       *upload.Service
}

// Options are the inputs of NewHandler.
type Options struct {
	Config config.Config
	// ServerConfig is the response of GET /config.
	ServerConfig api.ServerConfig
	Logger       *slog.Logger
	Store        *db.Store
	Hub          *realtime.Hub
	Services     Services
}

// handler implements api.StrictServerInterface.
type handler struct {
	Services
	serverConfig api.ServerConfig
	store        *db.Store
	hub          *realtime.Hub
}

// NewHandler returns the handler of every route.
func NewHandler(options Options) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	h := &handler{Services: options.Services, serverConfig: options.ServerConfig, store: options.Store, hub: options.Hub}
	limiter := newRateLimiter(options.Config.AddressRateLimit, options.Config.TrustedProxies)
	operations := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{limiter.limitOperations},
		api.StrictHTTPServerOptions{RequestErrorHandlerFunc: writeDecodeError, ResponseErrorHandlerFunc: writeError})

	mux := http.NewServeMux()
	api.HandlerWithOptions(operations, api.StdHTTPServerOptions{
		BaseRouter:       operationRouter{ServeMux: mux, spec: spec, auth: h.Auth},
		ErrorHandlerFunc: writeDecodeError,
	})
	mux.HandleFunc("GET /ws", h.serveWebSocket)
	pageRouter{mux: mux, site: web.NewSite(options.Config, h.Group, h.ShareLink)}.registerRoutes(limiter)
	return logRequests(options.Logger, recoverPanics(setDefaultHeaders(mux))), nil
}

// setDefaultHeaders keeps responses out of caches and stops content sniffing. A handler can override them.
func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}
