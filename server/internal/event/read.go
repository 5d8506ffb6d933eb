package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/segmentio/encoding/json"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
)

const pageSize = 500

// householdRsvp is an element of the household_rsvps column of ListEventDetails.
type householdRsvp struct {
	UserID        uuid.UUID      `json:"userId"`
	DisplayName   string         `json:"displayName"`
	PhotoUploadID *uuid.UUID     `json:"photoUploadId"`
	Answer        api.RsvpAnswer `json:"answer"`
}

// GetEvent returns eventID as userID sees it.
func (s *Service) GetEvent(ctx context.Context, userID, eventID uuid.UUID) (api.Event, error) {
	return loadEvent(ctx, s.store.Queries, userID, eventID)
}

// ListEvents returns a page of the events in groupID that userID sees and that overlap [params.From, params.To).
func (s *Service) ListEvents(ctx context.Context, userID, groupID uuid.UUID, params api.ListEventsParams) (api.EventList, error) {
	if _, err := membership.RequireActive(ctx, s.store.Queries, userID, groupID); err != nil {
		return api.EventList{}, err
	}
	cursor, err := ParseRangeCursor(params.From, params.To, params.Cursor)
	if err != nil {
		return api.EventList{}, err
	}
	keys, err := s.store.ListGroupEventKeys(ctx, db.ListGroupEventKeysParams{
		GroupID: groupID, UserID: userID, RangeStart: params.From, RangeEnd: params.To,
		CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.EventList{}, fmt.Errorf("list events of group %s: %w", groupID, err)
	}
	keys, nextCursor := db.TrimPage(keys, pageSize, func(key db.ListGroupEventKeysRow) db.Cursor {
		return db.Cursor{Time: key.StartAt, ID: key.EventID}
	})
	eventIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		eventIDs[index] = key.EventID
	}
	events, err := LoadEvents(ctx, s.store.Queries, userID, eventIDs)
	return api.EventList{Items: events, NextCursor: nextCursor}, err
}

// ParseRangeCursor validates the from and to parameters of a list in start order, and decodes its cursor.
func ParseRangeCursor(from, to time.Time, encoded *string) (db.Cursor, error) {
	if !to.After(from) {
		return db.Cursor{}, apperror.Invalid("to", "to must be later than from")
	}
	return db.ParseCursor(encoded, db.AscendingStart)
}

// LoadEvents returns the events among eventIDs that userID sees, in start order, with one statement.
func LoadEvents(ctx context.Context, queries *db.Queries, userID uuid.UUID, eventIDs []uuid.UUID) ([]api.Event, error) {
	if len(eventIDs) == 0 {
		return []api.Event{}, nil
	}
	rows, err := queries.ListEventDetails(ctx, db.ListEventDetailsParams{IDs: eventIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("load %d events: %w", len(eventIDs), err)
	}
	events := make([]api.Event, len(rows))
	for index, row := range rows {
		if events[index], err = buildViewerEvent(row, userID); err != nil {
			return nil, err
		}
	}
	return events, nil
}

func loadEvent(ctx context.Context, queries *db.Queries, userID, eventID uuid.UUID) (api.Event, error) {
	events, err := LoadEvents(ctx, queries, userID, []uuid.UUID{eventID})
	if err != nil {
		return api.Event{}, err
	}
	if len(events) == 0 {
		return api.Event{}, errEventNotFound
	}
	return events[0], nil
}

// buildViewerEvent adds the fields that depend on the viewer. Members receive the spots left, and admins the counts.
func buildViewerEvent(row db.ListEventDetailsRow, userID uuid.UUID) (api.Event, error) {
	event := buildEvent(row.Event)
	event.IsInvited = row.IsInvited
	event.CanEdit = membership.IsAuthorOrAdmin(userID, row.Role, row.Event.CreatedBy)
	if event.Spots != nil {
		event.SpotsLeft = new(*event.Spots - row.GoingCount)
	}
	if row.Answer != nil {
		event.MyRsvp = &api.Rsvp{Answer: api.RsvpAnswer(*row.Answer), ChildIDs: toOptionalIDs(row.ChildIDs)}
	}
	if membership.IsAdmin(row.Role) {
		event.RsvpCounts = &api.RsvpCounts{Going: row.GoingCount, Maybe: row.MaybeCount, No: row.NoCount}
	}
	var err error
	event.HouseholdRsvps, err = decodeHouseholdRsvps(row.HouseholdRsvps)
	return event, err
}

func buildEvent(event db.Event) api.Event {
	return api.Event{
		ID:                  event.ID,
		GroupID:             event.GroupID,
		SeriesID:            event.SeriesID,
		Detached:            event.Detached,
		Title:               event.Title,
		Type:                api.EventType(event.Type),
		Start:               event.StartAt,
		End:                 event.EndAt,
		IsAllDay:            isAllDay(event),
		StartDate:           toOptionalDate(event.StartDate),
		EndDate:             toOptionalDate(event.EndDate),
		TimeZone:            event.TimeZone,
		Location:            event.Location,
		Notes:               event.Notes,
		ArrivalLeadMin:      event.ArrivalLeadMin,
		Spots:               event.Spots,
		InvitedHouseholdIDs: toOptionalIDs(event.InvitedHouseholdIDs),
		IsPrivate:           event.IsPrivate,
		Status:              api.ScheduleStatus(event.Status),
		CancellationReason:  event.CancellationReason,
		PreviousStart:       event.PreviousStartAt,
		PreviousEnd:         event.PreviousEndAt,
		PreviousLocation:    event.PreviousLocation,
		CreatedBy:           event.CreatedBy,
		Version:             event.Version,
	}
}

func decodeHouseholdRsvps(encoded []byte) ([]api.HouseholdRsvp, error) {
	var rows []householdRsvp
	if encoded != nil {
		if err := json.Unmarshal(encoded, &rows); err != nil {
			return nil, fmt.Errorf("decode household RSVPs: %w", err)
		}
	}
	rsvps := make([]api.HouseholdRsvp, len(rows))
	for index, row := range rows {
		rsvps[index] = api.HouseholdRsvp{User: api.NewPerson(row.UserID, row.DisplayName, row.PhotoUploadID), Answer: row.Answer}
	}
	return rsvps, nil
}

func toOptionalIDs(ids []uuid.UUID) *[]uuid.UUID {
	if ids == nil {
		return nil
	}
	return &ids
}

func toOptionalDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}
