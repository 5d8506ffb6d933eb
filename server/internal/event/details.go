package event

import (
	"bytes"
	"slices"
	"strings"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
)

const inviteesField = "invitedHouseholdIds"

// applyDetails returns event with the fields of patch other than its times.
func (w writeContext) applyDetails(event db.Event, patch api.EventPatch) (db.Event, error) {
	title, err := normalize.RequiredText("title", optional.Or(patch.Title, event.Title))
	if err != nil {
		return db.Event{}, err
	}
	event.Title = title
	event.Type = string(optional.Or(patch.Type, api.EventType(event.Type)))
	event.Location = strings.TrimSpace(optional.Or(patch.Location, event.Location))
	event.Notes = strings.TrimSpace(optional.Or(patch.Notes, event.Notes))
	event.ArrivalLeadMin = optional.Or(patch.ArrivalLeadMin, event.ArrivalLeadMin)
	event.Spots = optional.Patch(patch.Spots, event.Spots)
	householdIDs := optional.Patch(patch.InvitedHouseholdIDs, &event.InvitedHouseholdIDs)
	return w.applyInvitees(event, optional.Or(householdIDs, nil))
}

// applyInvitees returns event with householdIDs as its invitees. Nil invites all members.
func (w writeContext) applyInvitees(event db.Event, householdIDs []uuid.UUID) (db.Event, error) {
	householdIDs = slices.Compact(slices.SortedFunc(slices.Values(householdIDs), compareIDs))
	if slices.Equal(householdIDs, event.InvitedHouseholdIDs) {
		return event, nil
	}
	for _, householdID := range householdIDs {
		// A household that left the group stays valid where it was already invited.
		if w.userIDsByHousehold[householdID] == nil && !slices.Contains(event.InvitedHouseholdIDs, householdID) {
			return db.Event{}, apperror.Invalid(inviteesField, "invitedHouseholdIds names a household outside the group")
		}
	}
	event.InvitedHouseholdIDs = householdIDs
	event.IsPrivate = len(householdIDs) == 1 && event.CreatedBy != nil && w.isInHousehold(*event.CreatedBy, householdIDs[0])
	if event.IsPrivate && !w.isInHousehold(w.actorID, householdIDs[0]) {
		return db.Event{}, apperror.Forbidden("only the creator's household can make an event private").WithField(inviteesField)
	}
	return event, nil
}

// hasSameDetails compares the fields that applyDetails sets.
func hasSameDetails(first, second db.Event) bool {
	return first.Title == second.Title &&
		first.Type == second.Type &&
		first.Location == second.Location &&
		first.Notes == second.Notes &&
		first.ArrivalLeadMin == second.ArrivalLeadMin &&
		optional.Equal(first.Spots, second.Spots) &&
		hasSameInvitees(first, second)
}

func hasSameInvitees(first, second db.Event) bool {
	return slices.Equal(first.InvitedHouseholdIDs, second.InvitedHouseholdIDs)
}

func compareIDs(first, second uuid.UUID) int {
	return bytes.Compare(first[:], second[:])
}
