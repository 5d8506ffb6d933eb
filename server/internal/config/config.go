// Package config parses and validates the server's environment variables. .env.example describes each one.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"regexp"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

var (
	appleTeamIDPattern     = regexp.MustCompile(`^[A-Z0-9]{10}$`)
	certFingerprintPattern = regexp.MustCompile(`^([0-9A-F]{2}:){31}[0-9A-F]{2}$`)
)

// Config is the validated configuration. A nil gateway URL turns that gateway off.
type Config struct {
	DatabaseURL   string     `env:"DATABASE_URL,notEmpty"`
	ListenAddress string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL     string     `env:"PUBLIC_URL,notEmpty"`
	JWTSecret     string     `env:"JWT_SECRET,notEmpty"`
	BlobURL       string     `env:"BLOB_URL" envDefault:"file://./.data/uploads?create_dir=true&no_tmp_dir=true"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	PushGatewayURL  *url.URL `env:"PUSH_GATEWAY_URL"`
	PushIOSBundleID string   `env:"PUSH_IOS_BUNDLE_ID"`
	SMSGatewayURL   *url.URL `env:"SMS_GATEWAY_URL"`
	SMTPURL         *url.URL `env:"SMTP_URL"`
	EmailFrom       string   `env:"EMAIL_FROM"`

	SupportEmail string `env:"SUPPORT_EMAIL"`
	SupportPhone string `env:"SUPPORT_PHONE"`

	AppID                   string   `env:"APP_ID" envDefault:"app.cubby.mobile"`
	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppStoreURL             *url.URL `env:"APP_STORE_URL"`
	PlayStoreURL            *url.URL `env:"PLAY_STORE_URL"`

	TrustedProxies   []netip.Prefix `env:"TRUSTED_PROXIES"`
	AddressRateLimit int            `env:"ADDRESS_RATE_LIMIT" envDefault:"600"`

	// InviteBaseURL is the prefix of invite links. Parse sets it to PublicURL.
	InviteBaseURL string
}

// Parse builds a Config from environment, a map of variable names to values. Its error lists every invalid variable.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[url.URL](): parseURL},
	})
	if err != nil {
		return Config{}, fmt.Errorf("parse configuration: %w", err)
	}
	if err := config.validate(); err != nil {
		return Config{}, fmt.Errorf("validate configuration: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.InviteBaseURL = config.PublicURL
	return config, nil
}

func (c Config) validate() error {
	publicURL, err := url.Parse(c.PublicURL)
	return errors.Join(
		check(err == nil, "PUBLIC_URL is not a URL"),
		validateURL("PUBLIC_URL", publicURL, "http", "https"),
		validateURL("PUSH_GATEWAY_URL", c.PushGatewayURL, "http", "https"),
		validateURL("SMS_GATEWAY_URL", c.SMSGatewayURL, "http", "https"),
		validateURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
		validateURL("APP_STORE_URL", c.AppStoreURL, "https"),
		validateURL("PLAY_STORE_URL", c.PlayStoreURL, "https"),
		validateFingerprints("ANDROID_CERT_FINGERPRINTS", c.AndroidCertFingerprints),
		check(c.AppleTeamID == "" || appleTeamIDPattern.MatchString(c.AppleTeamID), "APPLE_TEAM_ID must be 10 uppercase letters or digits"),
		validateEmail("EMAIL_FROM", c.EmailFrom),
		validateEmail("SUPPORT_EMAIL", c.SupportEmail),
		check(len(c.JWTSecret) >= minJWTSecretBytes, "JWT_SECRET must have at least %d bytes", minJWTSecretBytes),
		check(c.SMTPURL == nil || c.EmailFrom != "", "EMAIL_FROM is required when SMTP_URL is set"),
		check(c.PushGatewayURL == nil || c.PushIOSBundleID != "", "PUSH_IOS_BUNDLE_ID is required when PUSH_GATEWAY_URL is set"),
		check(c.AddressRateLimit > 0, "ADDRESS_RATE_LIMIT must be positive"),
	)
}

// parseURL replaces the default parser, whose error repeats the URL and with it the password.
func parseURL(value string) (any, error) {
	parsed, err := url.Parse(value)
	if err != nil {
		return nil, errors.New("value is not a URL")
	}
	return *parsed, nil
}

// validateURL accepts a nil value.
func validateURL(name string, value *url.URL, schemes ...string) error {
	isValid := value == nil || value.Host != "" && slices.Contains(schemes, value.Scheme)
	return check(isValid, "%s must be an absolute %s URL", name, strings.Join(schemes, " or "))
}

// validateEmail accepts an empty value.
func validateEmail(name, value string) error {
	_, err := mail.ParseAddress(value)
	return check(value == "" || err == nil, "%s must be an email address", name)
}

func validateFingerprints(name string, values []string) error {
	hasInvalid := slices.ContainsFunc(values, func(value string) bool { return !certFingerprintPattern.MatchString(value) })
	return check(!hasInvalid, "%s must be SHA-256 fingerprints of 32 uppercase hexadecimal pairs joined by colons", name)
}

func check(isValid bool, format string, args ...any) error {
	if isValid {
		return nil
	}
	return fmt.Errorf(format, args...)
}
