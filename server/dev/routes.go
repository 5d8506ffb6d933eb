package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/netip"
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

// addRoutes serves the /dev routes, and passes every other request to next. A phone on the network reaches next and the
// pushes of its own token. The clock and the recorded sign-in codes are for programs on this machine only.
func (f *fakes) addRoutes(next http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", allowCrossOriginRequests(next))
	mux.Handle("GET /dev/pushes", allowCrossOriginRequests(
		listCalls(&f.pushes.Recorder, "pushToken", func(call gateway.AddressedPush) string { return call.PushToken })))
	mux.Handle("POST /dev/clock", requireLocalClient(f.setClock))
	mux.Handle("GET /dev/sms", requireLocalClient(listCalls(&f.sms.Recorder, "to", func(call fake.SMSCall) string { return call.To })))
	mux.Handle("GET /dev/emails", requireLocalClient(listCalls(&f.emails.Recorder, "to", func(call gateway.Email) string { return call.To })))
	return mux
}

// requireLocalClient refuses another machine, and a web page, whose cross-origin requests have an Origin header.
func requireLocalClient(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		peer, err := netip.ParseAddrPort(r.RemoteAddr)
		if err != nil || !peer.Addr().IsLoopback() || r.Header.Get("Origin") != "" {
			http.Error(w, r.URL.Path+" requires a loopback client and no Origin header", http.StatusForbidden)
			return
		}
		next(w, r)
	}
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

// listCalls responds with {"items": [...]}, oldest first: the calls to the recipient in the query parameter filterName.
func listCalls[Call any](recorder *fake.Recorder[Call], filterName string, getRecipient func(Call) string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		recipient := r.URL.Query().Get(filterName)
		if recipient == "" {
			http.Error(w, "query parameter "+filterName+" is required", http.StatusBadRequest)
			return
		}
		calls := slices.DeleteFunc(recorder.ListCalls(), func(call Call) bool { return getRecipient(call) != recipient })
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
