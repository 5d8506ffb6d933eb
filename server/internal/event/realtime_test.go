package event_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// drainEventsOfType returns the unread realtime events of eventType.
func drainEventsOfType(t *testing.T, socket *apitest.Socket, eventType api.RealtimeEventType) []api.RealtimeEvent {
	t.Helper()
	return slices.DeleteFunc(socket.DrainEvents(t), func(event api.RealtimeEvent) bool { return event.Type != eventType })
}

func TestRsvpReachesAdminsButNotOtherMembers(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	adminSocket, otherSocket := group.Admin.OpenSocket(t), group.CreateMember(t).OpenSocket(t)

	member.SetRsvp(t, event, api.RsvpAnswerGoing)

	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeRsvpChanged, GroupID: &group.ID, ResourceID: &event.ID}
	require.Equal(t, expected, adminSocket.WaitForEvent(t, api.RealtimeEventTypeRsvpChanged))
	require.Empty(t, otherSocket.DrainEvents(t))
}

func TestRsvpToEventWithSpotsReachesOtherMembers(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventWithSpots(t, group, 2)
	socket := group.CreateMember(t).OpenSocket(t)

	group.Admin.SetRsvp(t, event, api.RsvpAnswerGoing)

	require.Equal(t, &event.ID, socket.WaitForEvent(t, api.RealtimeEventTypeRsvpChanged).ResourceID)
}

func TestRefusedRsvpPublishesNothing(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Admin.CancelEvent(t, event)
	socket := group.Admin.OpenSocket(t)

	apitest.RequireStatus(t, group.Admin.Put(t, apitest.EventPath(event, "/rsvp"), goingInput), http.StatusConflict)

	require.Empty(t, socket.DrainEvents(t))
}

func TestEventChangeReachesItsViewersOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invitee, other := group.CreateMember(t), group.CreateMember(t)
	inviteeSocket, otherSocket := invitee.OpenSocket(t), other.OpenSocket(t)

	event := createEventFor(t, group, invitee)

	require.Equal(t, &event.ID, inviteeSocket.WaitForEvent(t, api.RealtimeEventTypeEventChanged).ResourceID)
	require.Empty(t, otherSocket.DrainEvents(t))
}

func TestUninvitedMemberReceivesEventChangeWithoutID(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	socket := group.CreateMember(t).OpenSocket(t)

	group.Admin.UpdateEvent(t, event, api.EventPatch{InvitedHouseholdIDs: newInviteesPatch(group.Admin)})

	expected := []api.RealtimeEvent{{Type: api.RealtimeEventTypeEventChanged, GroupID: &group.ID}}
	require.Equal(t, expected, drainEventsOfType(t, socket, api.RealtimeEventTypeEventChanged))
}
