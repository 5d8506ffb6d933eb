package realtime

import (
	"testing"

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
