package realtime

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
)

// Loader returns the recipients and payload of a committed change. It runs once on each instance that has a client in
// the group's room, and delays later changes while it runs. A type without a Loader goes to the whole room.
// A change whose Loader returns pgx.ErrNoRows is dropped.
// queries run on the listener's own connection, so that delivery does not wait for a busy pool.
type Loader func(ctx context.Context, queries *db.Queries, change Change) (Delivery, error)

// Delivery is a Loader's result. The zero value reaches nobody.
type Delivery struct {
	Audience Audience
	// Message is the payload of chat.message.
	Message *api.Message
}

// Audience reports whether a member of the group's room receives an event.
type Audience func(userID uuid.UUID) bool

// AllMembers is the Audience of the whole room.
func AllMembers(uuid.UUID) bool {
	return true
}

// OnlyUsers returns the Audience of the members in userIDs.
func OnlyUsers(userIDs []uuid.UUID) Audience {
	return func(userID uuid.UUID) bool { return slices.Contains(userIDs, userID) }
}

// AllMembersExcept returns the Audience of the members that are not in userIDs.
func AllMembersExcept(userIDs []uuid.UUID) Audience {
	return func(userID uuid.UUID) bool { return !slices.Contains(userIDs, userID) }
}
