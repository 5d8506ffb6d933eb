package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
)

const (
	frameBufferSize = 128
	pingInterval    = 30 * time.Second
	writeTimeout    = 10 * time.Second

	// StatusSessionRevoked is the close status after which the client must not reconnect with the same token.
	StatusSessionRevoked websocket.StatusCode = 4401
)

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

// writeFrames writes buffered frames and pings until conn fails or is closed.
func (c *client) writeFrames(ctx context.Context, conn *websocket.Conn) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return ctx.Err()
		case status := <-c.closeStatus:
			return conn.Close(status, "")
		case frame := <-c.frames:
			err = writeFrame(ctx, conn, frame)
		case <-pingTicker.C:
			err = sendPing(ctx, conn)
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

func sendPing(ctx context.Context, conn *websocket.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	return conn.Ping(ctx)
}
