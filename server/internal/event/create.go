package event

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/notification"
	"cubby/server/internal/optional"
)

// maxBatchEventCount limits the events of one batch, counting each date of a series.
const maxBatchEventCount = 2000

var errTooManyEvents = apperror.BadRequest(
	api.ErrorCodeTooManyItems, "items", fmt.Sprintf("items produce more than %d events", maxBatchEventCount))

// itemError is the refusal of the input at index.
type itemError struct {
	index int
	cause error
}

func (e *itemError) Error() string {
	return fmt.Sprintf("item %d: %v", e.index, e.cause)
}

func (e *itemError) Unwrap() error {
	return e.cause
}

// creation is the outcome of validating the inputs of one request.
type creation struct {
	series  []db.InsertSeriesParams
	events  []db.Event
	replays []replay
}

// CreateEvent creates an event, or with input.Repeat one for each date, and notifies the invitees once.
// Repeating the call with the same input.ID gives the existing events the values of input.
func (s *Service) CreateEvent(ctx context.Context, userID, groupID uuid.UUID, input api.EventInput) (api.EventList, error) {
	return s.createEvents(ctx, userID, groupID, []api.EventInput{input}, nil)
}

// createEvents also deletes the events that an earlier call of userID created with removedIDs.
func (s *Service) createEvents(
	ctx context.Context, userID, groupID uuid.UUID, inputs []api.EventInput, removedIDs []uuid.UUID,
) (api.EventList, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.EventList, error) {
		if err := membership.LockActive(ctx, tx, userID, groupID); err != nil {
			return api.EventList{}, err
		}
		write, err := s.loadWriteContext(ctx, tx.Queries, userID, groupID)
		if err != nil {
			return api.EventList{}, err
		}
		existingEvents, err := tx.ListEventsByIDs(ctx, append(listInputIDs(inputs), removedIDs...))
		if err != nil {
			return api.EventList{}, fmt.Errorf("list events with the requested ids: %w", err)
		}
		plan, err := write.planCreation(inputs, existingEvents)
		if err != nil {
			return api.EventList{}, err
		}
		addedTopic := notification.TopicEventCreated
		if len(inputs) > 1 {
			addedTopic = notification.TopicEventsImported
		}
		if err := s.saveCreation(ctx, tx, write, plan, addedTopic); err != nil {
			return api.EventList{}, err
		}
		if err := s.reviseEvents(ctx, tx, write, write.addRemovals(plan.replays, existingEvents)); err != nil {
			return api.EventList{}, err
		}
		return loadCreatedEvents(ctx, tx, userID, plan)
	})
}

func (w writeContext) planCreation(inputs []api.EventInput, existingEvents []db.Event) (creation, error) {
	var plan creation
	for index, input := range inputs {
		if err := w.addInput(&plan, index, input, existingEvents); err != nil {
			return creation{}, &itemError{index: index, cause: err}
		}
		if len(plan.events) > maxBatchEventCount {
			return creation{}, errTooManyEvents
		}
	}
	slices.SortStableFunc(plan.events, func(first, second db.Event) int { return first.StartAt.Compare(second.StartAt) })
	return plan, nil
}

func (w writeContext) addInput(plan *creation, itemIndex int, input api.EventInput, existingEvents []db.Event) error {
	existingIndex := slices.IndexFunc(existingEvents, func(event db.Event) bool { return optional.Is(input.ID, event.ID) })
	if existingIndex >= 0 {
		existing := existingEvents[existingIndex]
		if !w.isCreatedByActor(existing) || containsReplayOf(plan.replays, existing) {
			return apperror.ErrIDConflict
		}
		plan.replays = append(plan.replays, replay{event: existing, input: &input, itemIndex: itemIndex})
		return nil
	}
	rows, err := w.buildDraft(input)
	if err != nil {
		return err
	}
	if rows.series != nil {
		plan.series = append(plan.series, db.InsertSeriesParams(*rows.series))
	}
	plan.events = append(plan.events, rows.events...)
	return nil
}

func (s *Service) saveCreation(ctx context.Context, tx *db.Tx, write writeContext, plan creation, addedTopic notification.Topic) error {
	if len(plan.events) == 0 {
		return nil
	}
	if len(plan.series) > 0 {
		if _, err := tx.InsertSeries(ctx, plan.series); err != nil {
			return fmt.Errorf("insert %d series: %w", len(plan.series), err)
		}
	}
	changes := make([]change, len(plan.events))
	for index, event := range plan.events {
		changes[index] = change{after: event}
	}
	if err := insertAddedEvents(ctx, tx, changes); err != nil {
		return err
	}
	return s.announceChanges(ctx, tx, changes, write.planNotifications(changes, addedTopic))
}

func loadCreatedEvents(ctx context.Context, tx *db.Tx, userID uuid.UUID, plan creation) (api.EventList, error) {
	var eventIDs, replayedIDs []uuid.UUID
	for _, event := range plan.events {
		eventIDs = append(eventIDs, event.ID)
	}
	for _, r := range plan.replays {
		replayedIDs = append(replayedIDs, r.event.ID)
	}
	occurrenceIDs, err := tx.ListEventIDsCreatedWith(ctx, replayedIDs)
	if err != nil {
		return api.EventList{}, fmt.Errorf("list events created with %d ids: %w", len(replayedIDs), err)
	}
	events, err := LoadEvents(ctx, tx.Queries, userID, append(eventIDs, occurrenceIDs...))
	return api.EventList{Items: events}, err
}

func listInputIDs(inputs []api.EventInput) []uuid.UUID {
	var ids []uuid.UUID
	for _, input := range inputs {
		if input.ID != nil {
			ids = append(ids, *input.ID)
		}
	}
	return ids
}
