package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
)

const queryTimeout = 5 * time.Second

var resyncFrame = []byte(`{"type":"` + api.RealtimeEventTypeResync + `"}`)

// Hub holds an instance's WebSocket clients.
type Hub struct {
	store   *db.Store
	logger  *slog.Logger
	loaders map[api.RealtimeEventType]Loader
	rooms   *rooms
	// listening is closed once the first LISTEN has succeeded.
	listening chan struct{}
}

// NewHub returns a Hub that delivers nothing until Run is called.
func NewHub(store *db.Store, logger *slog.Logger) *Hub {
	return &Hub{
		store:     store,
		logger:    logger,
		loaders:   map[api.RealtimeEventType]Loader{},
		rooms:     newRooms(),
		listening: make(chan struct{}),
	}
}

// RegisterLoader sets the Loader of eventTypes. It must be called before Run.
func (h *Hub) RegisterLoader(loader Loader, eventTypes ...api.RealtimeEventType) {
	for _, eventType := range eventTypes {
		h.loaders[eventType] = loader
	}
}

// ServeClient upgrades an authenticated request and serves it in the background. The client joins its rooms
// before the upgrade, so it receives every change that commits after its connection opens.
func (h *Hub) ServeClient(w http.ResponseWriter, r *http.Request, userID, sessionID uuid.UUID) {
	ctx := r.Context()
	select {
	case <-h.listening:
	case <-ctx.Done():
		return
	}
	c := &client{userID: userID, sessionID: sessionID}
	h.rooms.addClient(c)
	h.authorizeClient(ctx, h.store.Queries, c)

	conn, err := upgradeConnection(w, r)
	if err != nil {
		h.rooms.removeClient(c)
		return
	}
	// Returning releases the request and the handler's stack, which are larger than the rest of a client.
	// The connection stays open until it fails or Run closes it on shutdown.
	context.AfterFunc(conn.CloseRead(context.Background()), func() { h.rooms.removeClient(c) })
	scheduleHeartbeats(conn, heartbeatInterval)
	c.setConnection(conn)
}

// authorizeClient puts c in the rooms of its user's active groups. If its session is revoked or its
// memberships cannot be read, c leaves every room and is closed.
func (h *Hub) authorizeClient(ctx context.Context, queries *db.Queries, c *client) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	c.authorizationMutex.Lock()
	defer c.authorizationMutex.Unlock()

	groupIDs, err := queries.GetSessionGroupIDs(ctx, c.sessionID)
	switch {
	case err == nil:
		h.rooms.setRooms(c, groupIDs)
	case db.IsNotFound(err):
		h.disconnectClient(c, StatusSessionRevoked)
	default:
		h.disconnectClient(c, websocket.StatusTryAgainLater)
	}
}

func (h *Hub) disconnectClient(c *client, status websocket.StatusCode) {
	h.rooms.removeClient(c)
	c.close(status)
}

// dispatch handles one NOTIFY payload. Payloads are handled one at a time, and an access change precedes those of all
// later commits, so a removed member has left the room before any later change is sent.
func (h *Hub) dispatch(ctx context.Context, queries *db.Queries, payload string) error {
	var message envelope
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		return fmt.Errorf("decode realtime change: %w", err)
	}
	for _, c := range h.rooms.listUserClients(message.UserID) {
		h.authorizeClient(ctx, h.store.Queries, c)
	}
	if message.Change == nil {
		return nil
	}

	clients := h.rooms.listUserClients(message.UserID)
	for _, c := range h.rooms.listGroupClients(message.Change.GroupID) {
		if c.userID != message.UserID {
			clients = append(clients, c)
		}
	}
	if len(clients) == 0 {
		return nil
	}
	err := h.sendChange(ctx, queries, *message.Change, clients)
	if err != nil {
		for _, c := range clients {
			c.send(resyncFrame)
		}
	}
	return err
}

func (h *Hub) sendChange(ctx context.Context, queries *db.Queries, change Change, clients []*client) error {
	delivery, err := h.loadDelivery(ctx, queries, change)
	if err != nil || delivery.Audience == nil {
		return err
	}
	frame, err := json.Marshal(api.RealtimeEvent{
		Type:       change.Type,
		GroupID:    &change.GroupID,
		ResourceID: optional.NonZero(change.ResourceID),
		Message:    delivery.Message,
	})
	if err != nil {
		return fmt.Errorf("encode %s event: %w", change.Type, err)
	}
	for _, c := range clients {
		if delivery.Audience(c.userID) {
			c.send(frame)
		}
	}
	return nil
}

func (h *Hub) loadDelivery(ctx context.Context, queries *db.Queries, change Change) (Delivery, error) {
	loader, hasLoader := h.loaders[change.Type]
	if !hasLoader {
		return Delivery{Audience: AllMembers}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	delivery, err := loader(ctx, queries, change)
	if db.IsNotFound(err) {
		return Delivery{}, nil
	}
	if err != nil {
		return Delivery{}, fmt.Errorf("load %s change: %w", change.Type, err)
	}
	return delivery, nil
}
