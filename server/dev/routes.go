package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"cubby/server/dev/fake"
	"cubby/server/internal/gateway"
)

// fakes are the dependencies that the /dev routes inspect and control.
type fakes struct {
	clock  fake.OffsetClock
	pushes fake.PushSender
	sms    fake.SMSSender
	emails fake.EmailSender
}

func newFakes(logger *slog.Logger) *fakes {
	result := &fakes{}
	result.pushes.Logger = logger.With("sender", "push")
	result.sms.Logger = logger.With("sender", "sms")
	result.emails.Logger = logger.With("sender", "email")
	return result
}

// addRoutes serves the /dev routes, and passes every other request to next.
func (f *fakes) addRoutes(next http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", next)
	mux.HandleFunc("POST /dev/clock", f.setClock)
	mux.HandleFunc("GET /dev/pushes", listCalls(&f.pushes.Recorder, "pushToken", func(call fake.PushCall) string { return call.PushToken }))
	mux.HandleFunc("GET /dev/sms", listCalls(&f.sms.Recorder, "to", func(call fake.SMSCall) string { return call.To }))
	mux.HandleFunc("GET /dev/emails", listCalls(&f.emails.Recorder, "to", func(call gateway.Email) string { return call.To }))
	return mux
}

// setClock takes {"now": RFC 3339 time} or {"offsetSeconds": number}. An empty object restores the system time.
func (f *fakes) setClock(w http.ResponseWriter, r *http.Request) {
	var input struct {
		Now           time.Time `json:"now"`
		OffsetSeconds int       `json:"offsetSeconds"`
	}
	decoder := json.NewDecoder(r.Body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&input); err != nil {
		http.Error(w, "decode clock input: "+err.Error(), http.StatusBadRequest)
		return
	}
	offset := time.Duration(input.OffsetSeconds) * time.Second
	if !input.Now.IsZero() {
		offset = time.Until(input.Now)
	}
	f.clock.SetOffset(offset)
	writeJSON(w, map[string]time.Time{"now": f.clock.Now()})
}

// listCalls responds with {"items": [...]}, oldest first. The optional query parameter filterName selects one recipient.
func listCalls[Call any](recorder *fake.Recorder[Call], filterName string, getRecipient func(Call) string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		calls := recorder.ListCalls()
		if recipient := r.URL.Query().Get(filterName); recipient != "" {
			calls = slices.DeleteFunc(calls, func(call Call) bool { return getRecipient(call) != recipient })
		}
		writeJSON(w, map[string][]Call{"items": calls})
	}
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(value)
}

// allowCrossOriginRequests lets the browser preview, which Metro serves from another port, call the server.
func allowCrossOriginRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", "*")
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
			return
		}
		header.Set("Access-Control-Allow-Methods", "*")
		// The wildcard does not cover Authorization.
		header.Set("Access-Control-Allow-Headers", "Authorization, *")
		header.Set("Access-Control-Max-Age", "7200")
		w.WriteHeader(http.StatusNoContent)
	})
}
