package event

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/optional"
)

// CreateEventBatch is CreateEvent for all of batch.Items or none. The field of an item's error starts with items.INDEX.
func (s *Service) CreateEventBatch(ctx context.Context, userID, groupID uuid.UUID, batch api.EventBatchInput) (api.EventList, error) {
	inputs, err := applySharedInvitees(batch)
	if err != nil {
		return api.EventList{}, err
	}
	list, err := s.createEvents(ctx, userID, groupID, inputs, optional.Or(batch.RemovedIDs, nil))
	item, isItemError := errors.AsType[*itemError](err)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isItemError && isRefusal {
		return list, refusal.WithField(fmt.Sprintf("items.%d.%s", item.index, refusal.Field))
	}
	return list, err
}

// applySharedInvitees returns batch.Items with the invitees that batch.SharedInvitees gives them.
func applySharedInvitees(batch api.EventBatchInput) ([]api.EventInput, error) {
	inputs := slices.Clone(batch.Items)
	for sharedIndex, shared := range optional.Or(batch.SharedInvitees, nil) {
		for _, itemIndex := range shared.ItemIndexes {
			if itemIndex >= len(inputs) || inputs[itemIndex].InvitedHouseholdIDs != nil {
				field := fmt.Sprintf("sharedInvitees.%d.itemIndexes", sharedIndex)
				return nil, apperror.Invalid(field, fmt.Sprintf("item %d does not exist or already has invitees", itemIndex))
			}
			inputs[itemIndex].InvitedHouseholdIDs = &shared.InvitedHouseholdIDs
		}
	}
	return inputs, nil
}
