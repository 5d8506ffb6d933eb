package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"
)

// responseRecorder captures what the request log reports about a response.
type responseRecorder struct {
	http.ResponseWriter
	status int
	// cause is the uncoded error behind the response, which the client does not receive.
	cause error
}

func (r *responseRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

// Unwrap exposes the connection to http.ResponseController and the WebSocket upgrade.
func (r *responseRecorder) Unwrap() http.ResponseWriter {
	return r.ResponseWriter
}

// logRequests writes one record for each request. It logs the route pattern instead of the URL,
// because paths and queries contain invite codes and tokens.
func logRequests(logger *slog.Logger, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		recorder := &responseRecorder{ResponseWriter: w, status: http.StatusOK}
		next.ServeHTTP(recorder, r)

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("route", r.Pattern),
			slog.Int("status", recorder.status),
			slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
		}
		if recorder.cause != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", recorder.cause))
		}
		logger.LogAttrs(r.Context(), level, "request", attributes...)
	})
}

// recoverPanics turns a panic into a 500 response.
func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
