package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"cubby/server/api"
)

const (
	frameBufferSize   = 128
	heartbeatInterval = 30 * time.Second
	writeTimeout      = 10 * time.Second

	// StatusSessionRevoked is the close status after which the client must not reconnect with the same token.
	StatusSessionRevoked websocket.StatusCode = 4401
)

var heartbeatFrame = []byte(`{"type":"` + api.RealtimeEventTypeHeartbeat + `"}`)

// client is one WebSocket connection.
type client struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	frames    chan []byte
	// closeStatus holds the first status that close received.
	closeStatus chan websocket.StatusCode
	// authorizationMutex keeps an earlier read of the memberships from overwriting a later one.
	authorizationMutex sync.Mutex
}

func newClient(userID, sessionID uuid.UUID) *client {
	return &client{
		userID:      userID,
		sessionID:   sessionID,
		frames:      make(chan []byte, frameBufferSize),
		closeStatus: make(chan websocket.StatusCode, 1),
	}
}

// send never blocks. It closes a client whose buffer is full, which then reconnects and refetches.
func (c *client) send(frame []byte) {
	select {
	case c.frames <- frame:
	default:
		c.close(websocket.StatusTryAgainLater)
	}
}

// close never blocks. It makes writeFrames close the connection with status.
func (c *client) close(status websocket.StatusCode) {
	select {
	case c.closeStatus <- status:
	default:
	}
}

// writeFrames writes buffered frames, and a heartbeat for each of heartbeatTicks, until conn fails or is closed.
func (c *client) writeFrames(ctx context.Context, conn *websocket.Conn, heartbeatTicks <-chan time.Time) error {
	for {
		var err error
		select {
		case <-ctx.Done():
			return ctx.Err()
		case status := <-c.closeStatus:
			return conn.Close(status, "")
		case frame := <-c.frames:
			err = writeFrame(ctx, conn, frame)
		case <-heartbeatTicks:
			err = sendHeartbeat(ctx, conn)
		}
		if err != nil {
			return err
		}
	}
}

func writeFrame(ctx context.Context, conn *websocket.Conn, frame []byte) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	return conn.Write(ctx, websocket.MessageText, frame)
}

// sendHeartbeat lets both ends detect a half-open connection: the server by a ping, and the app, whose WebSocket does
// not expose pings, by a frame.
func sendHeartbeat(ctx context.Context, conn *websocket.Conn) error {
	if err := writeFrame(ctx, conn, heartbeatFrame); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	return conn.Ping(ctx)
}
