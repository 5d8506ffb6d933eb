package apitest

import (
	"context"
	"encoding/json"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
	"cubby/server/internal/realtime"
)

// Socket is an open connection to /ws.
type Socket struct {
	conn *websocket.Conn
	user *User
}

// OpenSocket connects as u. The socket receives exactly the changes that commit after OpenSocket returns.
func (u *User) OpenSocket(t testing.TB) *Socket {
	t.Helper()
	u.Server.startHub()
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	conn, _, err := websocket.Dial(ctx, u.Server.URL+"/ws?token="+u.Token, nil) //nolint:bodyclose // Dial owns the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.CloseNow() })
	socket := &Socket{conn: conn, user: u}
	socket.DrainEvents(t)
	return socket
}

// OnServer returns u as a client of another instance.
func (u *User) OnServer(server *Server) *User {
	user := *u
	user.Client = server.NewClient(u.Token)
	return &user
}

// WaitForEvent skips events of other types and returns the next one of eventType.
func (s *Socket) WaitForEvent(t testing.TB, eventType api.RealtimeEventType) api.RealtimeEvent {
	t.Helper()
	for {
		event, err := s.readEvent(t.Context())
		require.NoError(t, err, "waiting for a %s event", eventType)
		if event.Type == eventType {
			return event
		}
	}
}

// DrainEvents returns the unread events of every change that has committed, so an empty result proves that none was
// sent. It publishes a marker to this user and reads up to it, which needs no sleep because events arrive in commit order.
func (s *Socket) DrainEvents(t testing.TB) []api.RealtimeEvent {
	t.Helper()
	markerID := uuid.New()
	require.NoError(t, s.user.Server.Store.RunInTx(t.Context(), func(tx *db.Tx) error {
		return realtime.PublishMembershipChange(t.Context(), tx, s.user.ID, markerID)
	}))
	var events []api.RealtimeEvent
	for {
		event, err := s.readEvent(t.Context())
		require.NoError(t, err)
		if optional.Or(event.GroupID, uuid.Nil) == markerID {
			return events
		}
		events = append(events, event)
	}
}

// WaitForClose skips events until the server closes the connection, and returns the close status.
func (s *Socket) WaitForClose(t testing.TB) websocket.StatusCode {
	t.Helper()
	for {
		if _, err := s.readEvent(t.Context()); err != nil {
			return websocket.CloseStatus(err)
		}
	}
}

func (s *Socket) readEvent(ctx context.Context) (api.RealtimeEvent, error) {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	var event api.RealtimeEvent
	_, frame, err := s.conn.Read(ctx)
	if err != nil {
		return event, err
	}
	err = json.Unmarshal(frame, &event)
	return event, err
}
