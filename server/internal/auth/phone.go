package auth

import (
	"context"
	"fmt"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
)

var errDisplayNameRequired = apperror.BadRequest(
	api.ErrorCodeDisplayNameRequired,
	"displayName",
	"displayName is required for a new account",
)

// RequestPhoneCode schedules an SMS with a code, which replaces any earlier code for the number.
func (s *Service) RequestPhoneCode(ctx context.Context, input api.PhoneCodeInput) error {
	if s.options.SMSSender == nil {
		return apperror.FeatureDisabled("phone sign-in")
	}
	phone, err := normalize.Phone("phone", input.Phone, input.Region)
	if err != nil {
		return err
	}
	return s.requestCode(ctx, purposePhoneSignIn, phone, optional.Or(input.Language, api.LanguageEn))
}

// VerifyPhoneCode consumes a code and starts a session, creating the account if the number is new.
func (s *Service) VerifyPhoneCode(ctx context.Context, input api.PhoneVerificationInput) (api.Session, error) {
	phone, err := normalize.Phone("phone", input.Phone, input.Region)
	if err != nil {
		return api.Session{}, err
	}
	return s.redeemCode(ctx, purposePhoneSignIn, phone, input.Code, func(tx *db.Tx) (db.User, error) {
		user, err := tx.GetUserByPhone(ctx, phone)
		if db.IsNotFound(err) {
			return s.createPhoneUser(ctx, tx, phone, input)
		}
		if err != nil {
			return user, fmt.Errorf("get user by phone: %w", err)
		}
		return user, nil
	})
}

func (s *Service) createPhoneUser(
	ctx context.Context,
	tx *db.Tx,
	phone string,
	input api.PhoneVerificationInput,
) (db.User, error) {
	if input.DisplayName == nil {
		return db.User{}, errDisplayNameRequired
	}
	params, err := s.buildUserParams(*input.DisplayName, input.TimeZone, input.Language)
	if err != nil {
		return db.User{}, err
	}
	params.Phone = &phone
	user, err := tx.CreateUser(ctx, params)
	if err != nil {
		return user, fmt.Errorf("create user: %w", err)
	}
	return user, nil
}
