package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/realtime"
)

const newPassword = "another long password"

func logIn(t *testing.T, server *apitest.Server, email, password string) *apitest.Response {
	t.Helper()
	return server.Post(t, "/auth/login", api.LoginInput{Email: email, Password: password})
}

func createSecondSession(t *testing.T, user *apitest.User) *apitest.Client {
	t.Helper()
	return user.Server.NewClient(apitest.Decode[api.Session](t, logIn(t, user.Server, user.Email, apitest.Password)).Token)
}

func requestResetCode(t *testing.T, user *apitest.User) string {
	t.Helper()
	response := user.Server.Post(t, "/auth/password/request", api.PasswordResetRequestInput{Email: user.Email})
	apitest.RequireStatus(t, response, http.StatusNoContent)
	user.Server.RunJobs(t)
	emails := user.Server.Emails.ListCalls()
	return codePattern.FindString(emails[len(emails)-1].Text)
}

func resetPassword(t *testing.T, user *apitest.User, code, password string) *apitest.Response {
	t.Helper()
	return user.Server.Post(
		t,
		"/auth/password/reset",
		api.PasswordResetInput{Email: user.Email, Code: code, Password: password},
	)
}

func TestRegisterReturnsUserWithDefaults(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	input := api.RegistrationInput{Email: " Dana@Example.com ", Password: apitest.Password, DisplayName: " Dana "}
	actual := apitest.Decode[api.Session](t, server.Post(t, "/auth/signup", input)).User

	require.Equal(t, api.User{
		ID:              actual.ID,
		DisplayName:     "Dana",
		Email:           new("dana@example.com"),
		ReminderLeadMin: 60,
		TimeZone:        "UTC",
		Language:        api.LanguageEn,
		CreatedAt:       apitest.StartTime,
	}, actual)
}

func TestRegisterDoesNotStorePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateUser(t)

	require.Empty(t, server.FindTablesContaining(t, apitest.Password))
}

func TestRegisterRejectsTakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := strings.ToUpper(server.CreateUser(t).Email)

	response := server.Post(t, "/auth/signup", api.RegistrationInput{Email: email, Password: newPassword, DisplayName: "Dana"})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestRegisterRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct {
		field, value string
		expectedCode api.ErrorCode
	}{
		{"email", "dana", api.ErrorCodeInvalidEmail},
		{"email", "dana@example", api.ErrorCodeInvalidEmail},
		{"email", "Dana <dana@example.com>", api.ErrorCodeInvalidEmail},
		{"password", "🐝🐝🐝🐝🐝🐝🐝", api.ErrorCodeInvalidPassword},
		{"password", strings.Repeat("é", 37), api.ErrorCodeInvalidPassword},
		{"displayName", "  ", api.ErrorCodeInvalidRequest},
		{"timeZone", "Local", api.ErrorCodeInvalidTimeZone},
		{"timeZone", "Mars/Olympus", api.ErrorCodeInvalidTimeZone},
	}
	for _, testCase := range cases {
		t.Run(testCase.field+"="+testCase.value, func(t *testing.T) {
			input := map[string]string{"email": "dana@example.com", "password": apitest.Password, "displayName": "Dana"}
			input[testCase.field] = testCase.value

			response := server.Post(t, "/auth/signup", input)

			apitest.RequireFieldError(t, response, testCase.expectedCode, testCase.field)
			require.Zero(t, server.CountRows(t, "users"))
		})
	}
}

func TestLogInIgnoresEmailCaseAndSpaces(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	response := logIn(t, user.Server, " "+strings.ToUpper(user.Email), apitest.Password)

	require.Equal(t, user.ID, apitest.Decode[api.Session](t, response).User.ID)
}

func TestLogInAnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	wrongPassword := logIn(t, user.Server, user.Email, newPassword)
	unknownEmail := logIn(t, user.Server, "nobody@example.com", "")

	apitest.RequireErrorCode(t, wrongPassword, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	require.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestLogInRejectsCharactersAfterMaximumLengthPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := api.RegistrationInput{Email: "dana@example.com", Password: strings.Repeat("p", 72), DisplayName: "Dana"}
	apitest.RequireStatus(t, server.Post(t, "/auth/signup", input), http.StatusCreated)

	response := logIn(t, server, input.Email, input.Password+"extra")

	apitest.RequireErrorCode(t, response, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	user.Put(t, "/me/password", api.PasswordChangeInput{CurrentPassword: apitest.Password, Password: newPassword})

	apitest.RequireStatus(t, logIn(t, user.Server, user.Email, newPassword), http.StatusOK)
	apitest.RequireStatus(t, logIn(t, user.Server, user.Email, apitest.Password), http.StatusUnauthorized)
}

func TestChangePasswordRevokesOtherSessionsOnly(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	otherSession := createSecondSession(t, user)

	user.Put(t, "/me/password", api.PasswordChangeInput{CurrentPassword: apitest.Password, Password: newPassword})

	apitest.RequireStatus(t, user.Get(t, "/me"), http.StatusOK)
	apitest.RequireStatus(t, otherSession.Get(t, "/me"), http.StatusUnauthorized)
}

func TestChangePasswordRejectsWrongCurrentPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	response := user.Put(t, "/me/password", api.PasswordChangeInput{CurrentPassword: "wrong", Password: newPassword})

	apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeInvalidCredentials)
}

func TestResetPasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	session := apitest.Decode[api.Session](t, resetPassword(t, user, requestResetCode(t, user), newPassword))

	apitest.RequireStatus(t, user.Server.NewClient(session.Token).Get(t, "/me"), http.StatusOK)
	apitest.RequireStatus(t, logIn(t, user.Server, user.Email, newPassword), http.StatusOK)
}

func TestResetPasswordRevokesExistingSessions(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	socket := user.OpenSocket(t)

	resetPassword(t, user, requestResetCode(t, user), newPassword)

	apitest.RequireStatus(t, user.Get(t, "/me"), http.StatusUnauthorized)
	require.Equal(t, realtime.StatusSessionRevoked, socket.WaitForClose(t))
}

func TestResetPasswordKeepsCodeValidAfterShortPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	code := requestResetCode(t, user)
	apitest.RequireFieldError(t, resetPassword(t, user, code, "short"), api.ErrorCodeInvalidPassword, "password")

	response := resetPassword(t, user, code, newPassword)

	apitest.RequireStatus(t, response, http.StatusOK)
}

func TestResetPasswordRejectsCodeOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(t, server.CreateUser(t))

	response := resetPassword(t, server.CreateUser(t), code, newPassword)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidCode, "code")
}

func TestRequestPasswordResetSucceedsSilentlyForUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Post(t, "/auth/password/request", api.PasswordResetRequestInput{Email: "nobody@example.com"})
	server.RunJobs(t)

	apitest.RequireStatus(t, response, http.StatusNoContent)
	require.Zero(t, server.Emails.CountAttempts())
}

func TestPasswordResetEmailUsesAccountLanguage(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	user.Patch(t, "/me", api.UserPatch{Language: new(api.LanguageEs)})

	requestResetCode(t, user)

	require.Equal(t, "Restablece tu contraseña de Cubby", user.Server.Emails.ListCalls()[0].Subject)
}

func TestLogInRejectsPasswordThatIsReplacedConcurrently(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := api.LoginInput{Email: server.CreateUser(t).Email, Password: apitest.Password}
	sendLogin := func() *apitest.Response { return server.Post(t, "/auth/login", input) }

	response := server.SendDuringTransaction(t, sendLogin, "UPDATE users SET password_hash = 'replaced'")

	apitest.RequireErrorCode(t, response, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}
