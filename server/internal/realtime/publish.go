// Package realtime sends committed changes to WebSocket clients. A write publishes ids with NOTIFY; each instance
// listens on one connection and forwards the change to the clients in the group's room.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
)

const channelName = "realtime"

// Change identifies what a transaction changed in a group.
type Change struct {
	Type    api.RealtimeEventType `json:"type"`
	GroupID uuid.UUID             `json:"groupId"`
	// ResourceID becomes the event's resourceId. It is uuid.Nil when several resources changed.
	ResourceID uuid.UUID `json:"resourceId,omitzero"`
	// RowID is for the type's Loader only, such as the id of a message in the thread ResourceID.
	RowID uuid.UUID `json:"rowId,omitzero"`
}

// envelope is the NOTIFY payload.
type envelope struct {
	Change *Change `json:"change,omitempty"`
	// UserID is a user whose sessions or memberships changed, so that their clients must be authorized again.
	UserID uuid.UUID `json:"userId,omitzero"`
}

// Publish sends change to the group's room if tx commits.
func Publish(tx *db.Tx, change Change) error {
	payload, err := json.Marshal(envelope{Change: &change})
	if err != nil {
		return fmt.Errorf("encode realtime change: %w", err)
	}
	tx.NotifyAfterCommit(channelName, payload)
	return nil
}

// PublishMembershipChange moves userID's clients into or out of groupID's room if tx commits,
// then sends group.changed to the room and to userID.
func PublishMembershipChange(ctx context.Context, tx *db.Tx, userID, groupID uuid.UUID) error {
	change := Change{Type: api.RealtimeEventTypeGroupChanged, GroupID: groupID}
	return publishAccessChange(ctx, tx, envelope{Change: &change, UserID: userID})
}

// PublishSessionRevocation closes the clients of userID's deleted sessions if tx commits.
func PublishSessionRevocation(ctx context.Context, tx *db.Tx, userID uuid.UUID) error {
	return publishAccessChange(ctx, tx, envelope{UserID: userID})
}

// publishAccessChange notifies inside tx, so that no change that commits later can overtake a revocation.
func publishAccessChange(ctx context.Context, tx *db.Tx, message envelope) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode access change: %w", err)
	}
	return tx.Notify(ctx, channelName, payload)
}
