// Package fake holds the implementations that the dev entry and the tests pass in place of external services.
package fake

import (
	"context"
	"log/slog"
	"sync"

	"cubby/server/internal/gateway"
)

// Recorder records the successful calls of a fake sender. Its zero value is ready, and it is safe for concurrent use.
type Recorder[Call any] struct {
	// Logger, if set, logs each recorded call.
	Logger *slog.Logger

	mutex        sync.Mutex
	calls        []Call
	attemptCount int
	err          error
}

// ListCalls returns the successful calls, oldest first.
func (r *Recorder[Call]) ListCalls() []Call {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Call{}, r.calls...)
}

// CountAttempts returns the number of calls, including the failed ones.
func (r *Recorder[Call]) CountAttempts() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.attemptCount
}

// SetError makes later calls fail with err, or succeed again if err is nil.
func (r *Recorder[Call]) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

func (r *Recorder[Call]) record(ctx context.Context, call Call) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.attemptCount++
	if r.err != nil {
		return r.err
	}
	r.calls = append(r.calls, call)
	if r.Logger != nil {
		r.Logger.InfoContext(ctx, "fake sender was called", "call", call)
	}
	return nil
}

// PushSender is a gateway.PushSender that records each push as a call.
type PushSender struct {
	Recorder[gateway.AddressedPush]
}

// Send implements gateway.PushSender.
func (s *PushSender) Send(ctx context.Context, pushes []gateway.AddressedPush) []error {
	results := make([]error, len(pushes))
	for index, push := range pushes {
		results[index] = s.record(ctx, push)
	}
	return results
}

// SMSCall is a recorded text message.
type SMSCall struct {
	To   string `json:"to"`
	Text string `json:"text"`
}

// SMSSender is a gateway.SMSSender that records its calls.
type SMSSender struct{ Recorder[SMSCall] }

// Send implements gateway.SMSSender.
func (s *SMSSender) Send(ctx context.Context, phone, text string) error {
	return s.record(ctx, SMSCall{To: phone, Text: text})
}

// EmailSender is a gateway.EmailSender that records its calls.
type EmailSender struct{ Recorder[gateway.Email] }

// Send implements gateway.EmailSender.
func (s *EmailSender) Send(ctx context.Context, email gateway.Email) error {
	return s.record(ctx, email)
}
