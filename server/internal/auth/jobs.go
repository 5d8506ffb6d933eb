package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"cubby/server/internal/db"
	"cubby/server/internal/gateway"
	"cubby/server/internal/i18n"
)

// SendCodeArgs is the job that generates and delivers a verification code. It holds neither the code nor the recipient.
type SendCodeArgs struct {
	CodeID uuid.UUID `json:"codeId"`
}

// Kind implements river.JobArgs.
func (SendCodeArgs) Kind() string { return "send_code" }

// InsertOpts allows three retries.
func (SendCodeArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 4} }

// SendCode works a SendCodeArgs job. It sends nothing for a code that has expired or been replaced.
func (s *Service) SendCode(ctx context.Context, job *river.Job[SendCodeArgs]) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	codeHash, err := s.hashSecret(code)
	if err != nil {
		return err
	}
	stored, err := s.store.SetVerificationCodeHash(ctx, db.SetVerificationCodeHashParams{
		ID: job.Args.CodeID, CodeHash: codeHash, Now: s.clock.Now(),
	})
	if db.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store hash of code %s: %w", job.Args.CodeID, err)
	}

	values := i18n.Values{"Code": code, "Minutes": codeLifetime.Minutes()}
	if stored.Purpose == purposePasswordReset {
		return s.sendPasswordResetEmail(ctx, stored.Recipient, values)
	}
	return s.options.SMSSender.Send(
		ctx,
		stored.Recipient,
		i18n.GetTranslator(stored.Language).Translate("auth.signInText", values),
	)
}

// sendPasswordResetEmail sends nothing to an address that has no account.
func (s *Service) sendPasswordResetEmail(ctx context.Context, email string, values i18n.Values) error {
	user, err := s.store.GetUserByEmail(ctx, email)
	if db.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get user by email: %w", err)
	}
	translator := i18n.GetTranslator(user.Language)
	return s.options.EmailSender.Send(ctx, gateway.Email{
		To:      email,
		Subject: translator.Translate("auth.resetSubject", values),
		Text:    translator.Translate("auth.resetText", values),
	})
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// DeleteExpiredArgs is the periodic job that deletes expired sessions and verification codes.
type DeleteExpiredArgs struct{}

// Kind implements river.JobArgs.
func (DeleteExpiredArgs) Kind() string { return "delete_expired_credentials" }

// DeleteExpired works a DeleteExpiredArgs job.
func (s *Service) DeleteExpired(ctx context.Context, _ *river.Job[DeleteExpiredArgs]) error {
	now := s.clock.Now()
	if err := s.store.DeleteExpiredSessions(ctx, now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := s.store.DeleteExpiredVerificationCodes(ctx, now); err != nil {
		return fmt.Errorf("delete expired verification codes: %w", err)
	}
	return nil
}
