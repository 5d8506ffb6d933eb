package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

func TestLogInIsLimitedToTenFailuresPerAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, otherUser := server.CreateUser(t), server.CreateUser(t)
	attempts := slices.Repeat([]api.LoginInput{{Email: user.Email, Password: "wrong"}}, 12)

	statusCounts := apitest.SendConcurrently(attempts, func(input api.LoginInput) *apitest.Response {
		return server.Post(t, "/auth/login", input)
	})

	require.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 2}, statusCounts)
	apitest.RequireStatus(
		t,
		server.Post(t, "/auth/login", api.LoginInput{Email: otherUser.Email, Password: apitest.Password}),
		http.StatusOK,
	)
}

func TestSuccessfulLogInsDoNotCountAsFailures(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	for range 12 {
		response := user.Server.Post(t, "/auth/login", api.LoginInput{Email: user.Email, Password: apitest.Password})

		apitest.RequireStatus(t, response, http.StatusOK)
	}
}

func TestCodeRequestsAreLimitedPerNumberInAnyFormat(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		apitest.RequireStatus(
			t,
			server.Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: "+12025550143"}),
			http.StatusNoContent,
		)
	}

	response := server.Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: "(202) 555-0143"})

	apitest.RequireErrorCode(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestUnknownInviteLookupsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	for range 10 {
		apitest.RequireStatus(t, user.Get(t, "/invites/UNKNOWN"), http.StatusNotFound)
	}

	response := user.Get(t, "/invites/UNKNOWN")

	apitest.RequireErrorCode(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAddressLimitCoversSignInOperationsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *config.Config, _ *app.Dependencies) { config.AddressRateLimit = 1 })
	user := server.CreateUser(t)

	response := server.Post(t, "/auth/login", api.LoginInput{Email: user.Email, Password: apitest.Password})

	apitest.RequireErrorCode(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	apitest.RequireStatus(t, user.Get(t, "/me"), http.StatusOK)
}

func TestSixtyParentsJoinFromOneAddress(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	for _, member := range group.CreateMembers(t, 60) {
		apitest.RequireStatus(t, member.Get(t, "/invites/"+group.InviteCode), http.StatusOK)
	}
}
