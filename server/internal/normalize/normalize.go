// Package normalize converts user input to its stored form, with the checks that an OpenAPI schema cannot express.
// Its errors are coded and name the given field.
package normalize

import (
	"net/mail"
	"strings"
	"time"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/localtime"
	"cubby/server/internal/optional"
)

const defaultPhoneRegion = "US"

// RequiredText trims value and rejects it if nothing remains.
func RequiredText(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", apperror.Invalid(field, field+" must not be blank")
	}
	return trimmed, nil
}

// Email returns value trimmed and in lowercase. It accepts a bare address whose domain has a dot.
func Email(field, value string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(value))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.BadRequest(api.ErrorCodeInvalidEmail, field, field+" is not an email address")
	}
	return email, nil
}

// Phone returns value in E.164. region applies to a number without a country code, and defaults to US.
func Phone(field, value string, region *string) (string, error) {
	number, err := phonenumbers.Parse(value, strings.ToUpper(optional.Or(region, defaultPhoneRegion)))
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", apperror.BadRequest(api.ErrorCodeInvalidPhone, field, field+" is not a complete phone number")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// TimeZone returns the IANA time zone called name.
func TimeZone(field, name string) (*time.Location, error) {
	zone, err := localtime.LoadZone(name)
	if err != nil {
		return nil, apperror.BadRequest(api.ErrorCodeInvalidTimeZone, field, field+" is not an IANA time zone")
	}
	return zone, nil
}

// InviteCode returns value in uppercase, without spaces or hyphens.
func InviteCode(value string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '-' {
			return -1
		}
		return unicode.ToUpper(character)
	}, value)
}
