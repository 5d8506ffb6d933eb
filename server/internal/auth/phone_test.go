package auth_test

import (
	"errors"
	"net/http"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

const phone = "+12025550143"

var codePattern = regexp.MustCompile(`\d{6}`)

func requestPhoneCode(t *testing.T, server *apitest.Server) string {
	t.Helper()
	response := server.Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: "(202) 555-0143"})
	apitest.RequireStatus(t, response, http.StatusNoContent)
	server.RunJobs(t)
	messages := server.SMS.ListCalls()
	return codePattern.FindString(messages[len(messages)-1].Text)
}

func verifyPhoneCode(t *testing.T, server *apitest.Server, code string) *apitest.Response {
	t.Helper()
	return server.Post(t, "/auth/phone/verify", api.PhoneVerificationInput{Phone: phone, Code: code, DisplayName: new("Dana")})
}

func submitWrongCodes(t *testing.T, server *apitest.Server, correctCode string, count int) {
	t.Helper()
	wrongCode := "000000"
	if correctCode == wrongCode {
		wrongCode = "111111"
	}
	for range count {
		apitest.RequireFieldError(t, verifyPhoneCode(t, server, wrongCode), api.ErrorCodeInvalidCode, "code")
	}
}

func TestRequestPhoneCodeSendsToE164Number(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: "020 7946 0958", Region: new("gb")})
	server.RunJobs(t)

	require.Equal(t, "+442079460958", server.SMS.ListCalls()[0].To)
}

func TestRequestPhoneCodeRejectsIncompleteNumber(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: "555-0143"})

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidPhone, "phone")
}

func TestRequestPhoneCodeKeepsNumberOutOfJobs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requestPhoneCode(t, server)

	require.Equal(t, []string{"verification_codes"}, server.FindTablesContaining(t, phone))
}

func TestRequestPhoneCodeRetriesFailingGatewayInBackground(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SMS.SetError(errors.New("gateway is down"))

	response := server.Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: phone})
	attemptCountAtResponse := server.SMS.CountAttempts()
	server.RunJobs(t)

	apitest.RequireStatus(t, response, http.StatusNoContent)
	require.Zero(t, attemptCountAtResponse)
	require.Equal(t, 4, server.SMS.CountAttempts())
}

func TestCodeRequestsAreDisabledWithoutGateways(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.SMSSender, dependencies.EmailSender = nil, nil
	})

	phoneResponse := server.Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: phone})
	emailResponse := server.Post(t, "/auth/password/request", api.PasswordResetRequestInput{Email: "dana@example.com"})

	apitest.RequireErrorCode(t, phoneResponse, http.StatusForbidden, api.ErrorCodeFeatureDisabled)
	apitest.RequireErrorCode(t, emailResponse, http.StatusForbidden, api.ErrorCodeFeatureDisabled)
}

func TestVerifyPhoneCodeCreatesAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	session := apitest.Decode[api.Session](t, verifyPhoneCode(t, server, requestPhoneCode(t, server)))

	require.Equal(t, new(phone), apitest.Decode[api.User](t, server.NewClient(session.Token).Get(t, "/me")).Phone)
}

func TestVerifyPhoneCodeSignsInExistingAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := apitest.Decode[api.Session](t, verifyPhoneCode(t, server, requestPhoneCode(t, server))).User

	response := server.Post(
		t,
		"/auth/phone/verify",
		api.PhoneVerificationInput{Phone: phone, Code: requestPhoneCode(t, server)},
	)

	require.Equal(t, expected, apitest.Decode[api.Session](t, response).User)
}

func TestVerifyPhoneCodeKeepsLastAttemptWhenNameIsMissing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestPhoneCode(t, server)
	submitWrongCodes(t, server, code, 4)

	withoutName := server.Post(t, "/auth/phone/verify", api.PhoneVerificationInput{Phone: phone, Code: code})
	withName := verifyPhoneCode(t, server, code)

	apitest.RequireFieldError(t, withoutName, api.ErrorCodeDisplayNameRequired, "displayName")
	apitest.RequireStatus(t, withName, http.StatusOK)
}

func TestVerifyPhoneCodeRejectsCorrectCodeAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestPhoneCode(t, server)
	submitWrongCodes(t, server, code, 5)

	response := verifyPhoneCode(t, server, code)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidCode, "code")
}

func TestRequestPhoneCodeRestoresAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitWrongCodes(t, server, requestPhoneCode(t, server), 5)

	response := verifyPhoneCode(t, server, requestPhoneCode(t, server))

	apitest.RequireStatus(t, response, http.StatusOK)
}

func TestVerifyPhoneCodeRejectsExpiredCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestPhoneCode(t, server)
	server.Clock.Advance(10 * time.Minute)

	response := verifyPhoneCode(t, server, code)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidCode, "code")
}

func TestVerifyPhoneCodeAcceptsCodeOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	codes := slices.Repeat([]string{requestPhoneCode(t, server)}, 4)

	statusCounts := apitest.SendConcurrently(
		codes,
		func(code string) *apitest.Response { return verifyPhoneCode(t, server, code) },
	)

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, statusCounts)
}
