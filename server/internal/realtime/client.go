package realtime

import (
	"cmp"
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

// client is one WebSocket connection. It has a writer goroutine only while it has something to write,
// because that goroutine's stack would be the largest part of an idle client.
type client struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	// authorizationMutex keeps an earlier read of the memberships from overwriting a later one.
	authorizationMutex sync.Mutex

	// mutex guards the fields below.
	mutex sync.Mutex
	// conn is nil until the upgrade has completed. Frames are buffered until then.
	conn   *websocket.Conn
	frames [][]byte
	// closeStatus is the first status with which the client was closed, or zero.
	closeStatus websocket.StatusCode
	hasWriter   bool
}

func (c *client) setConnection(conn *websocket.Conn) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.conn = conn
	c.startWriter()
}

// send never blocks. It closes a client whose buffer is full, which then reconnects and refetches.
func (c *client) send(frame []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.frames) < frameBufferSize {
		c.frames = append(c.frames, frame)
	} else {
		c.closeStatus = cmp.Or(c.closeStatus, websocket.StatusTryAgainLater)
	}
	c.startWriter()
}

// close never blocks. It makes the writer close the connection with status.
func (c *client) close(status websocket.StatusCode) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.closeStatus = cmp.Or(c.closeStatus, status)
	c.startWriter()
}

// startWriter requires c.mutex.
func (c *client) startWriter() {
	if c.conn != nil && !c.hasWriter {
		c.hasWriter = true
		go c.writeFrames(c.conn)
	}
}

// writeFrames returns when the buffer is empty or conn is closed. The error of closing conn leaves nothing to do.
func (c *client) writeFrames(conn *websocket.Conn) {
	for {
		frame, closeStatus := c.takeNextWrite()
		switch {
		case closeStatus != 0:
			_ = conn.Close(closeStatus, "")
			return
		case frame == nil:
			return
		case writeFrame(conn, frame) != nil:
			conn.CloseNow()
			return
		}
	}
}

// takeNextWrite returns the close status, or else the oldest frame. With neither, it records that the writer ends.
func (c *client) takeNextWrite() (frame []byte, closeStatus websocket.StatusCode) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	switch {
	case c.closeStatus != 0:
		return nil, c.closeStatus
	case len(c.frames) == 0:
		c.frames, c.hasWriter = nil, false
		return nil, 0
	default:
		frame, c.frames = c.frames[0], c.frames[1:]
		return frame, 0
	}
}

func writeFrame(conn *websocket.Conn, frame []byte) error {
	ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
	defer cancel()
	return conn.Write(ctx, websocket.MessageText, frame)
}

// scheduleHeartbeats sends a heartbeat after each interval, and closes conn when one fails.
func scheduleHeartbeats(conn *websocket.Conn, interval time.Duration) {
	time.AfterFunc(interval, func() {
		if err := sendHeartbeat(conn); err != nil {
			conn.CloseNow()
			return
		}
		scheduleHeartbeats(conn, interval)
	})
}

// sendHeartbeat lets both ends detect a half-open connection: the server by a ping, and the app, whose WebSocket does
// not expose pings, by a frame.
func sendHeartbeat(conn *websocket.Conn) error {
	if err := writeFrame(conn, heartbeatFrame); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
	defer cancel()
	return conn.Ping(ctx)
}
