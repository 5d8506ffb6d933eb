package event_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

var goingInput = api.RsvpInput{Answer: api.RsvpAnswerGoing}

// listEvents returns the events of 2027 and 2028 that member sees in group.
func listEvents(t *testing.T, member *apitest.Member, group *apitest.Group) []api.Event {
	t.Helper()
	return listEventsBetween(t, member, group, apitest.StartTime.AddDate(0, -2, 0), apitest.StartTime.AddDate(2, 0, 0))
}

func listEventsBetween(t *testing.T, member *apitest.Member, group *apitest.Group, from, to time.Time) []api.Event {
	t.Helper()
	return apitest.Decode[api.EventList](t, member.Get(t, group.Path("/events?"+apitest.FormatRangeQuery(from, to)))).Items
}

func createEventWithSpots(t *testing.T, group *apitest.Group, spots int) api.Event {
	t.Helper()
	input := apitest.NewEventInput()
	input.Spots = &spots
	return group.CreateEvent(t, input)
}

func createEventFor(t *testing.T, group *apitest.Group, invitees ...*apitest.Member) api.Event {
	t.Helper()
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(invitees...)
	return group.CreateEvent(t, input)
}

// createAllDayEvent creates an all-day event on March 2.
func createAllDayEvent(t *testing.T, group *apitest.Group) api.Event {
	t.Helper()
	input := apitest.NewEventInput()
	input.IsAllDay = new(true)
	return group.CreateEvent(t, input)
}

func newInviteesPatch(invitees ...*apitest.Member) nullable.Nullable[[]uuid.UUID] {
	return nullable.NewNullableWithValue(*apitest.ListHouseholdIDs(invitees...))
}

func mapItems[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}

func listIDs(events ...api.Event) []uuid.UUID {
	return mapItems(events, func(event api.Event) uuid.UUID { return event.ID })
}

func listStarts(events []api.Event) []time.Time {
	return mapItems(events, func(event api.Event) time.Time { return event.Start })
}

func listStatuses(events []api.Event) []api.ScheduleStatus {
	return mapItems(events, func(event api.Event) api.ScheduleStatus { return event.Status })
}
