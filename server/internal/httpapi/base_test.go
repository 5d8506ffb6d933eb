package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

// startDatabaseOutage drops the connections to the test's own database and refuses new ones until endOutage is called.
func startDatabaseOutage(t *testing.T, server *apitest.Server) (endOutage func()) {
	t.Helper()
	connConfig := server.Store.Pool().Config().ConnConfig
	name := connConfig.Database
	connConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(t.Context(), connConfig)
	require.NoError(t, err)
	execute := func(statement string, args ...any) {
		_, err := conn.Exec(t.Context(), statement, args...)
		require.NoError(t, err)
	}

	execute("ALTER DATABASE " + pgx.Identifier{name}.Sanitize() + " ALLOW_CONNECTIONS false")
	execute("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", name)
	return func() {
		execute("ALTER DATABASE " + pgx.Identifier{name}.Sanitize() + " ALLOW_CONNECTIONS true")
		require.NoError(t, conn.Close(t.Context()))
	}
}

func TestDatabaseOutageAnswers503AndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	endOutage := startDatabaseOutage(t, user.Server)
	onDroppedConnection, onRefusedConnection := user.Get(t, "/me"), user.Get(t, "/me")
	endOutage()

	apitest.RequireErrorCode(t, onDroppedConnection, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	apitest.RequireErrorCode(t, onRefusedConnection, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	apitest.RequireStatus(t, user.Get(t, "/me"), http.StatusOK)
}

func TestDatabaseOutageFailsReadinessButNotHealth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	defer startDatabaseOutage(t, server)()

	apitest.RequireStatus(t, server.Get(t, "/readyz"), http.StatusServiceUnavailable)
	apitest.RequireStatus(t, server.Get(t, "/healthz"), http.StatusOK)
}

func TestServerConfigReportsConfiguredFeatures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *config.Config, dependencies *app.Dependencies) {
		config.SupportEmail = "help@example.com"
		dependencies.SMSSender = nil
	})

	actual := apitest.Decode[api.ServerConfig](t, server.Get(t, "/config"))

	require.False(t, actual.IsPhoneSignInEnabled)
	require.True(t, actual.IsPasswordResetEnabled)
	require.Equal(t, new("help@example.com"), actual.SupportEmail)
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	user.Server.Exec(t, "ALTER TABLE sessions RENAME TO renamed_sessions")

	response := user.Get(t, "/me")

	actual := apitest.RequireErrorCode(t, response, http.StatusInternalServerError, api.ErrorCodeInternal)
	require.Equal(t, "internal server error", actual.Message)
}

func TestRequestLogNamesRouteWithoutSecrets(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	var output bytes.Buffer
	instance := group.Server.StartInstance(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&output, nil))
	})
	request := group.Admin.NewRequest(t, http.MethodGet, "/invites/"+group.InviteCode+"?token="+group.Admin.Token, http.NoBody)

	instance.App.Handler.ServeHTTP(httptest.NewRecorder(), request)

	require.Contains(t, output.String(), `"route":"GET /invites/{code}","status":200`)
	require.NotContains(t, output.String(), group.InviteCode)
	require.NotContains(t, output.String(), group.Admin.Token)
}
