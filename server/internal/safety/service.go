// Package safety implements reports of content and members, and blocks between users.
package safety

import (
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/gateway"
)

const pageSize = 50

// Service implements the safety resource.
type Service struct {
	store        *db.Store
	clock        clock.Clock
	emailSender  gateway.EmailSender
	supportEmail string
}

// NewService returns a Service. It emails no report if emailSender is nil or supportEmail is empty.
func NewService(store *db.Store, clock clock.Clock, emailSender gateway.EmailSender, supportEmail string) *Service {
	return &Service{store: store, clock: clock, emailSender: emailSender, supportEmail: supportEmail}
}
