package auth

import (
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"cubby/server/api"
	"cubby/server/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxSecretBytes is the length of input that bcrypt reads.
	maxSecretBytes = 72
)

var errInvalidPassword = apperror.BadRequest(
	api.ErrorCodeInvalidPassword,
	"password",
	"password must have 8 characters to 72 bytes",
)

func (s *Service) hashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxSecretBytes {
		return "", errInvalidPassword
	}
	return s.hashSecret(password)
}

func (s *Service) hashSecret(secret string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), s.options.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash secret: %w", err)
	}
	return string(hash), nil
}

// matchesHash reports whether secret matches hash. A nil hash never matches but takes as long to compare,
// so that the response time does not reveal whether an account exists.
func (s *Service) matchesHash(hash *string, secret string) bool {
	if hash == nil {
		decoyHash, _ := s.getDecoyHash()
		_ = bcrypt.CompareHashAndPassword(decoyHash, []byte(secret))
		return false
	}
	// bcrypt ignores the bytes after maxSecretBytes when it compares.
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(secret)) == nil && len(secret) <= maxSecretBytes
}
