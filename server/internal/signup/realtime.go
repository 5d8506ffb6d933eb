package signup

import (
	"context"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/realtime"
)

// publishChange publishes signup.changed to the viewers of a single sign-up, or to the group for several.
func publishChange(tx *db.Tx, signUps []db.SignUp) error {
	if len(signUps) > 1 {
		return publishGroupChange(tx, signUps[0].GroupID)
	}
	return realtime.Publish(tx, realtime.Change{
		Type: api.RealtimeEventTypeSignupChanged, GroupID: signUps[0].GroupID, ResourceID: signUps[0].ID,
	})
}

// publishGroupChange publishes signup.changed without an id, for a write whose sign-ups may differ in their viewers.
func publishGroupChange(tx *db.Tx, groupID uuid.UUID) error {
	return realtime.Publish(tx, realtime.Change{Type: api.RealtimeEventTypeSignupChanged, GroupID: groupID})
}

// LoadDelivery is the realtime.Loader of signup.changed, slot.claimed and slot.released.
// A change without an id goes to the whole group.
func LoadDelivery(ctx context.Context, queries *db.Queries, change realtime.Change) (realtime.Delivery, error) {
	if change.ResourceID == uuid.Nil {
		return realtime.Delivery{Audience: realtime.AllMembers}, nil
	}
	viewerIDs, err := queries.ListSignUpViewerIDs(ctx, change.ResourceID)
	return realtime.Delivery{Audience: realtime.OnlyUsers(viewerIDs)}, err
}
