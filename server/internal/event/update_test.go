package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestUpdateEventRecordsAndAnnouncesPreviousValues(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.ClearNotifications(t)

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Start: new(event.Start.Add(30 * time.Minute)), Location: new("Maple Gym")})

	require.Equal(t, &event.Start, actual.PreviousStart)
	require.Equal(t, &event.End, actual.PreviousEnd)
	require.Equal(t, &event.Location, actual.PreviousLocation)
	expected := "Practice on Tue, Mar 2 changed. Now 6:00 PM (was 5:30 PM). New place: Maple Gym (was Riverside Park)."
	require.Equal(t, []string{expected}, member.ListNotificationTexts(t))
}

func TestUpdateEventStartKeepsItsLength(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Start: new(event.Start.Add(2 * time.Hour))})

	require.Equal(t, event.End.Add(2*time.Hour), actual.End)
}

func TestUpdateEventNotesSendsNoNotification(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.ClearNotifications(t)

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Notes: new("Bring water")})

	require.Equal(t, "Bring water", actual.Notes)
	require.Empty(t, member.ListNotificationKinds(t))
}

func TestOnlyANewStartUpdatesStartSetAt(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	startEditTime, notesEditTime := apitest.StartTime.Add(time.Minute), apitest.StartTime.Add(time.Hour)

	group.Server.Clock.Set(startEditTime)
	event = group.Admin.UpdateEvent(t, event, api.EventPatch{Start: new(event.Start.Add(time.Hour))})
	group.Server.Clock.Set(notesEditTime)
	event = group.Admin.UpdateEvent(t, event, api.EventPatch{Notes: new("Bring water")})

	require.Equal(t, []time.Time{startEditTime}, apitest.QueryColumn[time.Time](t, group.Server, "SELECT start_set_at FROM events"))
	require.Equal(t, []time.Time{notesEditTime}, apitest.QueryColumn[time.Time](t, group.Server, "SELECT updated_at FROM events"))
	require.Equal(t, 3, event.Version)
}

func TestMovingEventWithinItsLocalDayKeepsRsvps(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.Admin.SetRsvp(t, group.CreateEvent(t, apitest.NewEventInput()), api.RsvpAnswerGoing)

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Start: new(apitest.NewLocalTime(time.March, 2, 21, 0))})

	require.NotNil(t, actual.MyRsvp)
}

func TestMovingEventToAnotherDayClearsRsvps(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.Admin.SetRsvp(t, group.CreateEvent(t, apitest.NewEventInput()), api.RsvpAnswerGoing)

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Start: new(event.Start.AddDate(0, 0, 1))})

	require.Nil(t, actual.MyRsvp)
}

func TestLoweringSpotsRemovesNobody(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventWithSpots(t, group, 2)
	for _, member := range group.CreateMembers(t, 2) {
		member.SetRsvp(t, event, api.RsvpAnswerGoing)
	}

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Spots: nullable.NewNullableWithValue(1)})

	require.Equal(t, 2, actual.RsvpCounts.Going)
	require.Equal(t, new(-1), actual.SpotsLeft)
}

func TestNullRemovesSpotsAndInvitesAllMembers(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Spots, input.InvitedHouseholdIDs = new(2), apitest.ListHouseholdIDs(group.Admin)
	patch := api.EventPatch{Spots: nullable.NewNullNullable[int](), InvitedHouseholdIDs: nullable.NewNullNullable[[]uuid.UUID]()}

	actual := group.Admin.UpdateEvent(t, group.CreateEvent(t, input), patch)

	require.Nil(t, actual.Spots)
	require.Nil(t, actual.InvitedHouseholdIDs)
	require.False(t, actual.IsPrivate)
}

func TestNewlyInvitedHouseholdIsToldOfTheEventAndNotOfItsChange(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	kept, added := group.CreateMember(t), group.CreateMember(t)
	event := createEventFor(t, group, kept)
	group.Server.ClearNotifications(t)

	group.Admin.UpdateEvent(t, event, api.EventPatch{InvitedHouseholdIDs: newInviteesPatch(kept, added), Location: new("Maple Gym")})

	require.Equal(t, []api.NotificationKind{api.NotificationKindEventChanged}, kept.ListNotificationKinds(t))
	require.Equal(t, []string{"New: Practice, Tue, Mar 2 at 5:30 PM."}, added.ListNotificationTexts(t))
}

func TestUninvitedHouseholdLosesItsRsvp(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	kept, removed := group.CreateMember(t), group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	kept.SetRsvp(t, event, api.RsvpAnswerGoing)
	removed.SetRsvp(t, event, api.RsvpAnswerGoing)

	group.Admin.UpdateEvent(t, event, api.EventPatch{InvitedHouseholdIDs: newInviteesPatch(kept)})

	require.Equal(t, []uuid.UUID{kept.ID}, apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT user_id FROM rsvps"))
}

func TestUninvitedHouseholdIsToldWithoutTheNewValues(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	kept, removed := group.CreateMember(t), group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.ClearNotifications(t)

	group.Admin.UpdateEvent(t, event, api.EventPatch{InvitedHouseholdIDs: newInviteesPatch(kept), Title: new("Goalkeepers")})

	require.Equal(t, []string{"Removed from the schedule: Practice, Tue, Mar 2 at 5:30 PM."}, removed.ListNotificationTexts(t))
}

func TestUpdateEventAcceptsInviteeThatLeftTheGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	departed, added := group.CreateMember(t), group.CreateMember(t)
	event := createEventFor(t, group, departed)
	group.RemoveMember(t, departed)

	group.Admin.UpdateEvent(t, event, api.EventPatch{InvitedHouseholdIDs: newInviteesPatch(departed, added)})

	require.True(t, added.GetEvent(t, event).IsInvited)
}

func TestAdminCannotMakeAnotherMembersEventPrivate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	creator := group.CreateMember(t)
	event := creator.CreateEvents(t, group, apitest.NewEventInput())[0]

	response := group.Admin.Patch(t, apitest.EventPath(event, ""), api.EventPatch{Version: 1, InvitedHouseholdIDs: newInviteesPatch(creator)})

	apitest.RequireStatus(t, response, http.StatusForbidden)
}

func TestMemberCannotChangeAnotherMembersEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)

	event := group.CreateWeeklySeries(t, 2)[0]

	for _, response := range []*apitest.Response{
		member.Patch(t, apitest.EventPath(event, ""), api.EventPatch{Version: 1, Title: new("Game")}),
		member.Delete(t, apitest.EventPath(event, "")),
		member.Put(t, apitest.EventPath(event, "/cancellation"), api.CancellationInput{}),
		member.Delete(t, apitest.EventPath(event, "/cancellation")),
		member.Patch(t, apitest.SeriesPath(event), api.SeriesPatch{Version: 1, Title: new("Game")}),
		member.Post(t, apitest.SeriesPath(event)+"/preview", api.SeriesPatch{Version: 1}),
	} {
		apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestCreatorWhoIsNotAnAdminCanUpdateEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	creator := group.CreateMember(t)
	event := creator.CreateEvents(t, group, apitest.NewEventInput())[0]

	actual := creator.UpdateEvent(t, event, api.EventPatch{Title: new("Scrimmage")})

	require.Equal(t, "Scrimmage", actual.Title)
}

func TestUpdateEventRejectsStaleVersion(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Admin.UpdateEvent(t, event, api.EventPatch{Location: new("Maple Gym")})

	response := group.Admin.Patch(t, apitest.EventPath(event, ""), api.EventPatch{Version: event.Version, Location: new("Hillcrest")})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestRetriedUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	patch := api.EventPatch{Start: new(event.Start.Add(time.Hour))}
	expected := group.Admin.UpdateEvent(t, event, patch)

	actual := group.Admin.UpdateEvent(t, event, patch)

	require.Equal(t, expected, actual)
}

func TestUpdateEventRejectsInvalidTimes(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	path := apitest.EventPath(event, "")

	pastResponse := group.Admin.Patch(t, path, api.EventPatch{Version: 1, Start: new(apitest.StartTime.Add(-time.Minute))})
	reversedResponse := group.Admin.Patch(t, path, api.EventPatch{Version: 1, End: new(event.Start.Add(-time.Minute))})

	apitest.RequireFieldError(t, pastResponse, api.ErrorCodePastTime, "start")
	apitest.RequireFieldError(t, reversedResponse, api.ErrorCodeEndBeforeStart, "end")
}

func TestEventInProgressCanBeExtended(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.Clock.Set(event.Start.Add(10 * time.Minute))

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Start: &event.Start, End: new(event.End.Add(time.Hour))})

	require.Equal(t, event.End.Add(time.Hour), actual.End)
}

func TestEndedEventCannotBeUpdated(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.Clock.Set(event.End)

	response := group.Admin.Patch(t, apitest.EventPath(event, ""), api.EventPatch{Version: 1, Title: new("Game")})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeEventEnded)
}

func TestEditorInAnotherTimeZoneDoesNotShiftAllDayEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createAllDayEvent(t, group)

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Title: new("Picture day"), TimeZone: new("America/Los_Angeles")})

	require.Equal(t, event.Start, actual.Start)
	require.Equal(t, event.EndDate, actual.EndDate)
}

func TestAllDayEventMovedToAShortDayStillLastsOneDay(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createAllDayEvent(t, group)

	actual := group.Admin.UpdateEvent(t, event, api.EventPatch{Start: new(apitest.NewLocalTime(time.March, 14, 0, 0))})

	require.Equal(t, new(apitest.NewDate(time.March, 14)), actual.EndDate)
}

func TestEventThatStopsBeingPrivateShowsNoPreviousValues(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.Admin)
	event := group.CreateEvent(t, input)

	group.Admin.UpdateEvent(t, event, api.EventPatch{Location: new("Gym"), InvitedHouseholdIDs: nullable.NewNullNullable[[]uuid.UUID]()})

	require.Nil(t, group.CreateMember(t).GetEvent(t, event).PreviousLocation)
}
