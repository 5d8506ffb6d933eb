package realtime

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/coder/websocket"
	"github.com/jackc/pgx/v5"

	"cubby/server/internal/db"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// idleCheckInterval bounds the time for which a silently dropped connection goes unnoticed.
	idleCheckInterval = 15 * time.Second
)

// Run delivers changes until ctx is cancelled, then closes every client. It reconnects after a database failure.
func (h *Hub) Run(ctx context.Context) {
	for ctx.Err() == nil {
		err := h.listen(ctx)
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
			h.logger.WarnContext(ctx, "realtime listener is reconnecting", "error", err)
		}
	}
	for _, c := range h.rooms.listClients() {
		h.disconnectClient(c, websocket.StatusGoingAway)
	}
}

func (h *Hub) listen(ctx context.Context) error {
	conn, err := h.store.Connect(ctx)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on channel %s: %w", channelName, err)
	}
	h.resyncClients(ctx, db.New(conn))
	select {
	case <-h.listening:
	default:
		close(h.listening)
	}

	for {
		if err := h.receiveNotification(ctx, conn); err != nil {
			return err
		}
	}
}

// resyncClients recovers from the changes, including removals, that committed while no connection was listening.
// queries use the new listening connection, because the pool may still hold connections from before a database restart.
func (h *Hub) resyncClients(ctx context.Context, queries *db.Queries) {
	for _, c := range h.rooms.listClients() {
		h.authorizeClient(ctx, queries, c)
		c.send(resyncFrame)
	}
}

// receiveNotification dispatches the next notification, or pings conn if none arrives within idleCheckInterval.
// It returns an error only when conn is unusable.
func (h *Hub) receiveNotification(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, idleCheckInterval)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, queryTimeout)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}
	if err := h.dispatch(ctx, db.New(conn), notification.Payload); err != nil && ctx.Err() == nil {
		h.logger.ErrorContext(ctx, "realtime change was not delivered", "error", err)
	}
	return nil
}
