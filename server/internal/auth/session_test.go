package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/auth"
	"cubby/server/internal/config"
	"cubby/server/internal/realtime"
)

const day = 24 * time.Hour

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	user.Server.Clock.Advance(90 * day)

	response := user.Get(t, "/me")

	apitest.RequireErrorCode(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSessionIsRenewedByUse(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	user.Server.Clock.Advance(89 * day)
	user.Get(t, "/me")
	user.Server.Clock.Advance(89 * day)

	response := user.Get(t, "/me")

	apitest.RequireStatus(t, response, http.StatusOK)
}

func TestTokenSignedWithAnotherSecretIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	instance := user.Server.StartInstance(t, func(config *config.Config, _ *app.Dependencies) {
		config.JWTSecret = strings.Repeat("x", 32)
	})

	response := user.OnServer(instance).Get(t, "/me")

	apitest.RequireErrorCode(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestLogOutRevokesItsSessionOnly(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	otherSession := createSecondSession(t, user)

	user.Post(t, "/auth/logout", nil)

	apitest.RequireStatus(t, user.Get(t, "/me"), http.StatusUnauthorized)
	apitest.RequireStatus(t, otherSession.Get(t, "/me"), http.StatusOK)
}

func TestLogOutClosesSocket(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	socket := user.OpenSocket(t)

	user.Post(t, "/auth/logout", nil)

	require.Equal(t, realtime.StatusSessionRevoked, socket.WaitForClose(t))
}

func TestLogOutKeepsSocketOfOtherSession(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	socket := user.OpenSocket(t)

	createSecondSession(t, user).Post(t, "/auth/logout", nil)

	require.Empty(t, socket.DrainEvents(t))
}

func TestDeleteExpiredKeepsValidSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser(t)
	requestPhoneCode(t, server)
	server.Clock.Advance(90 * day)
	server.CreateUser(t)

	server.RunJob(t, auth.DeleteExpiredArgs{})

	require.Equal(t, 1, server.CountRows(t, "sessions"))
	require.Zero(t, server.CountRows(t, "verification_codes"))
}
