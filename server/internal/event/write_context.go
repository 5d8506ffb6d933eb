package event

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"cubby/server/internal/db"
)

// writeContext is what the rules of one write need besides the events: the actor, the time and the active members.
type writeContext struct {
	actorID            uuid.UUID
	groupID            uuid.UUID
	now                time.Time
	userIDsByHousehold map[uuid.UUID][]uuid.UUID
}

func (s *Service) loadWriteContext(ctx context.Context, queries *db.Queries, actorID, groupID uuid.UUID) (writeContext, error) {
	members, err := queries.ListActiveMemberships(ctx, groupID)
	if err != nil {
		return writeContext{}, fmt.Errorf("list members of group %s: %w", groupID, err)
	}
	userIDsByHousehold := make(map[uuid.UUID][]uuid.UUID, len(members))
	for _, member := range members {
		userIDsByHousehold[member.HouseholdID] = append(userIDsByHousehold[member.HouseholdID], member.UserID)
	}
	return writeContext{actorID: actorID, groupID: groupID, now: s.clock.Now(), userIDsByHousehold: userIDsByHousehold}, nil
}

// collectInvitedHouseholds returns the set of households that event invites. It is empty for a nil or deleted event.
func (w writeContext) collectInvitedHouseholds(event *db.Event) map[uuid.UUID]bool {
	if event == nil || event.DeletedAt != nil {
		return nil
	}
	householdIDs := event.InvitedHouseholdIDs
	if householdIDs == nil {
		householdIDs = slices.Collect(maps.Keys(w.userIDsByHousehold))
	}
	households := make(map[uuid.UUID]bool, len(householdIDs))
	for _, householdID := range householdIDs {
		households[householdID] = true
	}
	return households
}

func (w writeContext) isInHousehold(userID, householdID uuid.UUID) bool {
	return slices.Contains(w.userIDsByHousehold[householdID], userID)
}

// hasRecipient reports whether a notification to userIDs reaches anyone, given that the actor is never notified.
func (w writeContext) hasRecipient(userIDs []uuid.UUID) bool {
	return slices.ContainsFunc(userIDs, func(userID uuid.UUID) bool { return userID != w.actorID })
}
