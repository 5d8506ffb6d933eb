package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/config"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres:///cubby",
		"PUBLIC_URL":   "https://cubby.example.com/",
		"JWT_SECRET":   strings.Repeat("s", 32),
	}
}

func TestParseTrimsTrailingSlashFromPublicURL(t *testing.T) {
	t.Parallel()

	actual, err := config.Parse(createEnvironment())

	require.NoError(t, err)
	require.Equal(t, "https://cubby.example.com", actual.PublicURL)
}

func TestParseNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	cases := []struct{ name, value, expectedName string }{
		{"DATABASE_URL", "", "DATABASE_URL"},
		{"JWT_SECRET", "", "JWT_SECRET"},
		{"JWT_SECRET", "short", "JWT_SECRET"},
		{"PUBLIC_URL", "cubby.example.com", "PUBLIC_URL"},
		{"SMS_GATEWAY_URL", "ftp://sms.example.com", "SMS_GATEWAY_URL"},
		{"SMTP_URL", "smtp://mail.example.com", "EMAIL_FROM"},
		{"PUSH_GATEWAY_URL", "http://push.example.com", "PUSH_IOS_BUNDLE_ID"},
		{"SUPPORT_EMAIL", "support", "SUPPORT_EMAIL"},
		{"APP_STORE_URL", "apps.example.com/cubby", "APP_STORE_URL"},
		{"PLAY_STORE_URL", "market://details", "PLAY_STORE_URL"},
		{"APPLE_TEAM_ID", "team", "APPLE_TEAM_ID"},
		{"ANDROID_CERT_FINGERPRINTS", "AB:CD", "ANDROID_CERT_FINGERPRINTS"},
		{"ADDRESS_RATE_LIMIT", "0", "ADDRESS_RATE_LIMIT"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			t.Parallel()
			environment := createEnvironment()
			environment[testCase.name] = testCase.value

			_, err := config.Parse(environment)

			require.ErrorContains(t, err, testCase.expectedName)
		})
	}
}

func TestParseTreatsEmptyGatewayURLAsOff(t *testing.T) {
	t.Parallel()
	environment := createEnvironment()
	environment["SMS_GATEWAY_URL"] = ""

	actual, err := config.Parse(environment)

	require.NoError(t, err)
	require.Nil(t, actual.SMSGatewayURL)
}

func TestParseOmitsPasswordFromError(t *testing.T) {
	t.Parallel()
	environment := createEnvironment()
	environment["SMTP_URL"] = "smtp://user:hunter2@mail.example.com:port"

	_, err := config.Parse(environment)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "hunter2")
}
