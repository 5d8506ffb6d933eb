package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
)

const defaultTimeZone = "UTC"

var errEmailTaken = apperror.Conflict(api.ErrorCodeEmailTaken, "email belongs to an existing account").WithField("email")

// Register creates an account with an email address and a password, and starts its first session.
func (s *Service) Register(ctx context.Context, input api.RegistrationInput) (api.Session, error) {
	email, err := normalize.Email("email", input.Email)
	if err != nil {
		return api.Session{}, err
	}
	params, err := s.buildUserParams(input.DisplayName, input.TimeZone, input.Language)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return api.Session{}, err
	}
	params.Email, params.PasswordHash = &email, &passwordHash

	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Session, error) {
		user, err := tx.CreateUser(ctx, params)
		if db.IsUniqueViolation(err) {
			return api.Session{}, errEmailTaken
		}
		if err != nil {
			return api.Session{}, fmt.Errorf("create user: %w", err)
		}
		return s.createSession(ctx, tx.Queries, user)
	})
}

// buildUserParams validates the profile of a new account. The caller adds its credentials.
func (s *Service) buildUserParams(
	displayName string,
	timeZone *string,
	language *api.Language,
) (db.CreateUserParams, error) {
	displayName, err := normalize.RequiredText("displayName", displayName)
	if err != nil {
		return db.CreateUserParams{}, err
	}
	zone, err := normalize.TimeZone("timeZone", optional.Or(timeZone, defaultTimeZone))
	if err != nil {
		return db.CreateUserParams{}, err
	}
	return db.CreateUserParams{
		ID:          uuid.New(),
		DisplayName: displayName,
		TimeZone:    zone.String(),
		Language:    string(optional.Or(language, api.LanguageEn)),
		CreatedAt:   s.clock.Now(),
	}, nil
}
