package signup

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/membership"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
	"cubby/server/internal/recurrence"
)

// draft holds the rows that one SignUpInput creates.
type draft struct {
	// series is nil for a single date.
	series  *db.Series
	signUps []db.SignUp
}

// CreateSignUp creates a sign-up, or one for each date of a series, and notifies its viewers once.
// Repeating the call with the same input.ID gives the existing sign-ups the values of input.
func (s *Service) CreateSignUp(ctx context.Context, userID, groupID uuid.UUID, input api.SignUpInput) (api.SignUpList, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.SignUpList, error) {
		if err := membership.LockActive(ctx, tx, userID, groupID); err != nil {
			return api.SignUpList{}, err
		}
		write := s.newWriteContext(userID, groupID)
		firstID := optional.Or(input.ID, uuid.New())
		rows, err := listReplayedSignUps(ctx, tx, write, firstID)
		if err != nil {
			return api.SignUpList{}, err
		}
		if len(rows) == 0 {
			rows, err = s.createSignUps(ctx, tx, write, firstID, input)
		} else {
			rows, err = s.reviseSignUps(ctx, tx, write, findSignUp(rows, firstID), input)
		}
		if err != nil {
			return api.SignUpList{}, err
		}
		signUps, err := LoadSignUps(ctx, tx.Queries, userID, listIDs(rows))
		return api.SignUpList{Items: signUps}, err
	})
}

// listReplayedSignUps returns the sign-ups that an earlier request with firstID created, if any.
func listReplayedSignUps(ctx context.Context, tx *db.Tx, write writeContext, firstID uuid.UUID) ([]db.SignUp, error) {
	signUps, err := tx.ListSignUpsCreatedWith(ctx, firstID)
	if err != nil {
		return nil, fmt.Errorf("list sign-ups created with %s: %w", firstID, err)
	}
	if len(signUps) > 0 && (signUps[0].GroupID != write.groupID || !optional.Is(signUps[0].CreatedBy, write.actorID)) {
		return nil, apperror.ErrIDConflict
	}
	return signUps, nil
}

func (s *Service) createSignUps(ctx context.Context, tx *db.Tx, write writeContext, firstID uuid.UUID, input api.SignUpInput) ([]db.SignUp, error) {
	slots, err := parseSlots(input.Slots)
	if err != nil {
		return nil, err
	}
	rows, err := buildDraft(ctx, tx, write, input)
	if err != nil {
		return nil, err
	}
	rows.signUps[0].ID = firstID
	if rows.series != nil {
		if err := tx.StoreSeries(ctx, *rows.series, nil); err != nil {
			return nil, err
		}
		if err := replaceSeriesSlots(ctx, tx, rows.series.ID, slots); err != nil {
			return nil, err
		}
	}
	if err := insertSignUps(ctx, tx, rows.signUps, slots); err != nil {
		return nil, err
	}
	if err := s.notifyViewers(ctx, tx, write, rows.signUps, nil); err != nil {
		return nil, err
	}
	return rows.signUps, publishChange(tx, rows.signUps)
}

func buildDraft(ctx context.Context, tx *db.Tx, write writeContext, input api.SignUpInput) (draft, error) {
	title, err := normalize.RequiredText("title", input.Title)
	if err != nil {
		return draft{}, err
	}
	zone, err := normalize.TimeZone("timeZone", input.TimeZone)
	if err != nil {
		return draft{}, err
	}
	template := newSignUp(write.groupID, &write.actorID, title, write.now)
	switch {
	case input.EventID != nil && input.Repeat != nil:
		return draft{}, apperror.Invalid("repeat", "a linked sign-up takes its dates from eventId and eventScope")
	case input.EventID != nil:
		return buildLinkedDraft(ctx, tx, write, template, input)
	case input.EventDate == nil:
		return draft{}, apperror.Invalid("eventDate", "eventDate is required without eventId")
	default:
		return write.buildDatedDraft(setDate(template, localtime.DateOf(input.EventDate.Time), zone), input.Repeat, zone)
	}
}

func (w writeContext) buildDatedDraft(template db.SignUp, repeat *api.RepeatRule, zone *time.Location) (draft, error) {
	if err := validateDate("eventDate", template, w.now); err != nil || repeat == nil {
		return draft{signUps: []db.SignUp{template}}, err
	}
	rule := recurrence.FromAPI(*repeat)
	dates, err := rule.ListInitialDates(localtime.DateOf(template.EventDate))
	if err != nil {
		return draft{}, err
	}
	series := newSeries(template, rule)
	signUps := make([]db.SignUp, len(dates))
	for index, date := range dates {
		signUps[index] = newOccurrence(series, date, zone, w.now)
	}
	return draft{series: &series, signUps: signUps}, nil
}

func buildLinkedDraft(ctx context.Context, tx *db.Tx, write writeContext, template db.SignUp, input api.SignUpInput) (draft, error) {
	event, err := lockLinkedEvent(ctx, tx, write, *input.EventID)
	if err != nil {
		return draft{}, err
	}
	signUp, err := linkToEvent(template, event)
	if err != nil {
		return draft{}, err
	}
	if err := validateDate("eventId", signUp, write.now); err != nil {
		return draft{}, err
	}
	if event.SeriesID != nil && optional.Is(input.EventScope, api.EditScopeAllUpcoming) {
		return buildLinkedSeriesDraft(ctx, tx, write, signUp, event)
	}
	if event.Status == string(api.ScheduleStatusCancelled) {
		return draft{}, errSignUpCancelled.WithField("eventId")
	}
	return draft{signUps: []db.SignUp{signUp}}, nil
}

// buildLinkedSeriesDraft repeats template for event and for the other upcoming occurrences that the actor sees.
func buildLinkedSeriesDraft(ctx context.Context, tx *db.Tx, write writeContext, template db.SignUp, event db.Event) (draft, error) {
	occurrences, err := tx.ListSeriesEvents(ctx, db.ListSeriesEventsParams{SeriesID: *event.SeriesID, UserID: write.actorID})
	if err != nil {
		return draft{}, fmt.Errorf("list occurrences of series %s: %w", *event.SeriesID, err)
	}
	occurrences = slices.DeleteFunc(occurrences, func(row db.ListSeriesEventsRow) bool {
		isUpcoming := row.Event.DeletedAt == nil && row.Event.StartAt.After(write.now)
		return row.Event.ID != event.ID && (!isUpcoming || !row.IsVisible)
	})
	// A linked series has no rule of its own: reads take it from the event series.
	series := newSeries(template, recurrence.Rule{Weekdays: []int{}, Until: localtime.DateOf(template.EventDate)})
	series.EventSeriesID = event.SeriesID
	signUps := make([]db.SignUp, len(occurrences))
	for index, occurrence := range occurrences {
		if signUps[index], err = newLinkedOccurrence(series, occurrence.Event, write.now); err != nil {
			return draft{}, err
		}
	}
	return draft{series: &series, signUps: signUps}, nil
}

// lockLinkedEvent locks eventID and its series, so that neither changes before the new sign-ups are committed.
func lockLinkedEvent(ctx context.Context, tx *db.Tx, write writeContext, eventID uuid.UUID) (db.Event, error) {
	if err := tx.LockSeriesOfEvent(ctx, db.LockSeriesOfEventParams{EventID: eventID, UserID: write.actorID}); err != nil {
		return db.Event{}, fmt.Errorf("lock series of event %s: %w", eventID, err)
	}
	row, err := tx.LockVisibleEvent(ctx, db.LockVisibleEventParams{ID: eventID, UserID: write.actorID})
	if err != nil && !db.IsNotFound(err) {
		return db.Event{}, fmt.Errorf("lock event %s: %w", eventID, err)
	}
	if err != nil || row.Event.DeletedAt != nil || row.Event.GroupID != write.groupID {
		return db.Event{}, errEventNotFound.WithField("eventId")
	}
	return row.Event, nil
}

// newSeries returns the series that repeats template by rule. The columns for events hold their defaults.
func newSeries(template db.SignUp, rule recurrence.Rule) db.Series {
	return db.Series{
		ID: uuid.New(), GroupID: template.GroupID, Kind: "signup", Title: template.Title,
		Weekdays: rule.Weekdays, StartDate: template.EventDate, UntilDate: rule.Until.UTC(), TimeZone: template.TimeZone,
		Type: string(api.EventTypeOther), DurationMin: int(time.Hour.Minutes()),
		Version: 1, CreatedBy: template.CreatedBy, CreatedAt: template.CreatedAt,
	}
}
