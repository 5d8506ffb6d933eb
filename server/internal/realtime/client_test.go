package realtime

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"
)

// openConnection returns the app's end of a connection, after passing the server's end to onUpgrade.
func openConnection(t *testing.T, onUpgrade func(*websocket.Conn)) *websocket.Conn {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if conn, err := upgradeConnection(w, r); err == nil {
			conn.CloseRead(context.Background())
			onUpgrade(conn)
		}
	}))
	t.Cleanup(server.Close)
	conn, _, err := websocket.Dial(t.Context(), server.URL, nil) //nolint:bodyclose // Dial owns the body.
	require.NoError(t, err)
	t.Cleanup(func() { conn.CloseNow() })
	return conn
}

func readFrame(t *testing.T, conn *websocket.Conn) string {
	t.Helper()
	_, frame, err := conn.Read(t.Context())
	require.NoError(t, err)
	return string(frame)
}

func TestSendClosesClientThatStopsReading(t *testing.T) {
	t.Parallel()
	var c client

	for range 2 * frameBufferSize {
		c.send(resyncFrame)
	}

	require.Len(t, c.frames, frameBufferSize)
	require.Equal(t, websocket.StatusTryAgainLater, c.closeStatus)
}

func TestFramesArriveInOrderAcrossTheUpgrade(t *testing.T) {
	t.Parallel()
	var c client
	c.send([]byte("0"))
	conn := openConnection(t, c.setConnection)

	for index := 1; index < frameBufferSize; index++ {
		c.send([]byte(strconv.Itoa(index)))
	}

	for index := range frameBufferSize {
		require.Equal(t, strconv.Itoa(index), readFrame(t, conn))
	}
}

func TestHeartbeatFrameRepeats(t *testing.T) {
	t.Parallel()

	conn := openConnection(t, func(conn *websocket.Conn) { scheduleHeartbeats(conn, time.Millisecond) })

	require.JSONEq(t, `{"type": "heartbeat"}`, readFrame(t, conn))
	require.JSONEq(t, `{"type": "heartbeat"}`, readFrame(t, conn))
}
