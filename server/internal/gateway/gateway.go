// Package gateway sends pushes, SMS and email through gateways that the operator runs.
package gateway

import (
	"context"
	"errors"

	"cubby/server/api"
)

// ErrUnregisteredToken reports a push token that the platform no longer accepts, so a retry cannot succeed.
var ErrUnregisteredToken = errors.New("push token is not registered")

// Push is a push notification for one device.
type Push struct {
	Platform api.DevicePlatform `json:"platform"`
	Title    string             `json:"title"`
	Body     string             `json:"body"`
	Data     api.PushData       `json:"data"`
}

// AddressedPush is a Push with the token of its device.
type AddressedPush struct {
	PushToken string `json:"pushToken"`
	Push
}

// PushSender delivers push notifications. Implementations are safe for concurrent use.
type PushSender interface {
	// Send returns one result for each of pushes, in order: nil, ErrUnregisteredToken or another failure.
	Send(ctx context.Context, pushes []AddressedPush) []error
}

// SMSSender delivers text messages to E.164 phone numbers.
type SMSSender interface {
	Send(ctx context.Context, phone, text string) error
}

// Email is a plain-text message for one recipient.
type Email struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// EmailSender delivers email.
type EmailSender interface {
	Send(ctx context.Context, email Email) error
}
