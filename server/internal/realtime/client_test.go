package realtime

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestSendClosesClientThatStopsReading(t *testing.T) {
	t.Parallel()
	c := newClient(uuid.New(), uuid.New())

	for range 2 * frameBufferSize {
		c.send(resyncFrame)
	}

	require.Len(t, c.frames, frameBufferSize)
	require.Equal(t, websocket.StatusTryAgainLater, <-c.closeStatus)
}

func TestWriteFramesSendsHeartbeatFrameOnTick(t *testing.T) {
	t.Parallel()
	ticks := make(chan time.Time, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if conn, err := upgradeConnection(w, r); err == nil {
			_ = newClient(uuid.New(), uuid.New()).writeFrames(conn.CloseRead(r.Context()), conn, ticks)
		}
	}))
	t.Cleanup(server.Close)
	conn, _, err := websocket.Dial(t.Context(), server.URL, nil) //nolint:bodyclose // Dial owns the body.
	require.NoError(t, err)
	defer conn.CloseNow()

	ticks <- time.Time{}

	_, frame, err := conn.Read(t.Context())
	require.NoError(t, err)
	require.JSONEq(t, `{"type": "heartbeat"}`, string(frame))
}
