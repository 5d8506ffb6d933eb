package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/realtime"
)

func publishChange(tx *db.Tx, groupID, postID uuid.UUID) error {
	return realtime.Publish(tx, realtime.Change{Type: api.RealtimeEventTypePostChanged, GroupID: groupID, ResourceID: postID})
}

// LoadDelivery is the realtime.Loader of post.changed. A post with no viewer has been deleted, so the whole room
// receives its id, which discloses nothing.
func LoadDelivery(ctx context.Context, queries *db.Queries, change realtime.Change) (realtime.Delivery, error) {
	viewerIDs, err := queries.ListPostViewerIDs(ctx, change.ResourceID)
	if err != nil {
		return realtime.Delivery{}, fmt.Errorf("list viewers of post %s: %w", change.ResourceID, err)
	}
	if len(viewerIDs) == 0 {
		return realtime.Delivery{Audience: realtime.AllMembers}, nil
	}
	return realtime.Delivery{Audience: realtime.OnlyUsers(viewerIDs)}, nil
}
