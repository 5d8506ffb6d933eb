package signup

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
)

// slotDefinition is a slot without its claims.
type slotDefinition = db.ListSlotsRow

// parseSlots validates inputs and gives a new key to each one without a key.
func parseSlots(inputs []api.SlotInput) ([]slotDefinition, error) {
	slots := make([]slotDefinition, 0, len(inputs))
	for index, input := range inputs {
		label, err := normalize.RequiredText(fmt.Sprintf("slots.%d.label", index), input.Label)
		if err != nil {
			return nil, err
		}
		key := optional.Or(input.Key, uuid.New())
		if containsSlotKey(slots, key) {
			return nil, apperror.Invalid(fmt.Sprintf("slots.%d.key", index), "key repeats that of an earlier slot")
		}
		slots = append(slots, slotDefinition{Key: key, Label: label, Capacity: input.Capacity})
	}
	return slots, nil
}

// patchSlots returns the slots that inputs request, or current if inputs is nil.
func patchSlots(inputs *[]api.SlotInput, current []slotDefinition) ([]slotDefinition, error) {
	if inputs == nil {
		return current, nil
	}
	return parseSlots(*inputs)
}

func containsSlotKey(slots []slotDefinition, key uuid.UUID) bool {
	return slices.ContainsFunc(slots, func(slot slotDefinition) bool { return slot.Key == key })
}

// replaceSlots gives slots to each of signUpIDs. A slot whose key exists keeps its claims; an omitted one is deleted.
func replaceSlots(ctx context.Context, tx *db.Tx, signUpIDs []uuid.UUID, slots []slotDefinition) error {
	keys, labels, capacities := splitSlotColumns(slots)
	if err := tx.DeleteOmittedSlots(ctx, db.DeleteOmittedSlotsParams{SignUpIDs: signUpIDs, Keys: keys}); err != nil {
		return fmt.Errorf("delete omitted slots: %w", err)
	}
	if err := tx.UpsertSlots(ctx, db.UpsertSlotsParams{SignUpIDs: signUpIDs, Keys: keys, Labels: labels, Capacities: capacities}); err != nil {
		return fmt.Errorf("store %d slots in %d sign-ups: %w", len(slots), len(signUpIDs), err)
	}
	return nil
}

func replaceSeriesSlots(ctx context.Context, tx *db.Tx, seriesID uuid.UUID, slots []slotDefinition) error {
	if err := tx.DeleteSeriesSlots(ctx, seriesID); err != nil {
		return fmt.Errorf("delete slots of series %s: %w", seriesID, err)
	}
	keys, labels, capacities := splitSlotColumns(slots)
	if err := tx.InsertSeriesSlots(ctx, db.InsertSeriesSlotsParams{SeriesID: seriesID, Keys: keys, Labels: labels, Capacities: capacities}); err != nil {
		return fmt.Errorf("insert slots of series %s: %w", seriesID, err)
	}
	return nil
}

func listSeriesSlots(ctx context.Context, queries *db.Queries, seriesID uuid.UUID) ([]slotDefinition, error) {
	rows, err := queries.ListSeriesSlots(ctx, seriesID)
	if err != nil {
		return nil, fmt.Errorf("list slots of series %s: %w", seriesID, err)
	}
	slots := make([]slotDefinition, len(rows))
	for index, row := range rows {
		slots[index] = slotDefinition(row)
	}
	return slots, nil
}

func splitSlotColumns(slots []slotDefinition) (keys []uuid.UUID, labels []string, capacities []int) {
	for _, slot := range slots {
		keys = append(keys, slot.Key)
		labels = append(labels, slot.Label)
		capacities = append(capacities, slot.Capacity)
	}
	return keys, labels, capacities
}
