package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// startServing runs App.Serve on a local port, and points the clients of server at it.
func startServing(t *testing.T, server *apitest.Server) (stop context.CancelFunc, result <-chan error) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL = "http://" + listener.Addr().String()
	ctx, stop := context.WithCancel(t.Context())
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.App.Serve(ctx, listener) }()
	return stop, serveResult
}

func TestServeWorksEnqueuedJobs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stop, result := startServing(t, server)

	server.Post(t, "/auth/phone/request", api.PhoneCodeInput{Phone: "+12025550143"})

	require.Eventually(t, func() bool { return len(server.SMS.ListCalls()) == 1 }, 20*time.Second, 10*time.Millisecond)
	stop()
	require.NoError(t, <-result)
}

func TestShutdownFinishesRunningRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stopFunctions := make(chan context.CancelFunc, 1)
	server.App.Handler = http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		(<-stopFunctions)()
		// The delay keeps the request running while the shutdown starts.
		time.Sleep(100 * time.Millisecond)
		w.WriteHeader(http.StatusNoContent)
	})
	stop, result := startServing(t, server)
	stopFunctions <- stop

	response := server.Get(t, "/slow")

	apitest.RequireStatus(t, response, http.StatusNoContent)
	require.NoError(t, <-result)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stop, result := startServing(t, server)
	socketURL := server.URL + "/ws?token=" + server.CreateUser(t).Token
	conn, _, err := websocket.Dial(t.Context(), socketURL, nil) //nolint:bodyclose // Dial owns the body.
	require.NoError(t, err)

	stop()
	_, _, err = conn.Read(t.Context())

	require.Equal(t, websocket.StatusGoingAway, websocket.CloseStatus(err))
	require.NoError(t, <-result)
}
