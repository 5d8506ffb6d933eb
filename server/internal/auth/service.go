// Package auth creates accounts and sessions, by password or by one-time code.
package auth

import (
	"sync"

	"golang.org/x/crypto/bcrypt"

	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/gateway"
)

// Options are the inputs of NewService.
type Options struct {
	JWTSecret string
	// BcryptCost is the cost of password and code hashes. Zero selects bcrypt's default.
	BcryptCost int
	// SMSSender is nil when phone sign-in is off.
	SMSSender gateway.SMSSender
	// EmailSender is nil when password reset is off.
	EmailSender gateway.EmailSender
}

// Service implements the auth operations.
type Service struct {
	store         *db.Store
	clock         clock.Clock
	options       Options
	sessionLoader *sessionLoader
	// getDecoyHash returns the hash that is compared when an account has none.
	getDecoyHash func() ([]byte, error)
}

// NewService returns a Service.
func NewService(store *db.Store, clock clock.Clock, options Options) *Service {
	getDecoyHash := sync.OnceValues(func() ([]byte, error) { return bcrypt.GenerateFromPassword(nil, options.BcryptCost) })
	loader := &sessionLoader{listSessions: store.ListSessions}
	return &Service{store: store, clock: clock, options: options, sessionLoader: loader, getDecoyHash: getDecoyHash}
}
