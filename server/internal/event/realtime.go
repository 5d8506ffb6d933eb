package event

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/realtime"
)

// buildRealtimeChange returns the event.changed for changes. RowID names an event whose viewers are the audience.
// When the audience differs between the events, or before and after the write, the change carries no ids.
func buildRealtimeChange(changes []change) realtime.Change {
	first := changes[0].after
	result := realtime.Change{Type: api.RealtimeEventTypeEventChanged, GroupID: first.GroupID}
	if slices.ContainsFunc(changes, func(c change) bool { return c.changesInvitees() || !hasSameInvitees(c.after, first) }) {
		return result
	}
	result.RowID = first.ID
	if len(changes) == 1 {
		result.ResourceID = first.ID
	}
	return result
}

// LoadEventDelivery is the realtime.Loader of event.changed. A change without ids goes to the whole group.
func LoadEventDelivery(ctx context.Context, queries *db.Queries, change realtime.Change) (realtime.Delivery, error) {
	if change.RowID == uuid.Nil {
		return realtime.Delivery{Audience: realtime.AllMembers}, nil
	}
	userIDs, err := queries.ListEventViewerIDs(ctx, change.RowID)
	return realtime.Delivery{Audience: realtime.OnlyUsers(userIDs)}, err
}

// LoadRsvpDelivery is the realtime.Loader of rsvp.changed, whose RowID is the user who replied.
func LoadRsvpDelivery(ctx context.Context, queries *db.Queries, change realtime.Change) (realtime.Delivery, error) {
	userIDs, err := queries.ListRsvpObserverIDs(ctx, db.ListRsvpObserverIDsParams{EventID: change.ResourceID, UserID: change.RowID})
	return realtime.Delivery{Audience: realtime.OnlyUsers(userIDs)}, err
}
