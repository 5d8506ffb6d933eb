package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestSetRsvpReplacesThePreviousAnswer(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	member.SetRsvp(t, event, api.RsvpAnswerGoing)

	actual := member.SetRsvp(t, event, api.RsvpAnswerMaybe)

	require.Equal(t, &api.Rsvp{Answer: api.RsvpAnswerMaybe}, actual.MyRsvp)
	require.Equal(t, &api.RsvpCounts{Maybe: 1}, group.Admin.GetEvent(t, event).RsvpCounts)
}

func TestMemberReceivesSpotsLeftWithoutCounts(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventWithSpots(t, group, 3)

	actual := group.CreateMember(t).SetRsvp(t, event, api.RsvpAnswerGoing)

	require.Equal(t, new(2), actual.SpotsLeft)
	require.Nil(t, actual.RsvpCounts)
}

func TestSetRsvpRejectsGoingWhenFull(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventWithSpots(t, group, 1)
	group.Admin.SetRsvp(t, event, api.RsvpAnswerGoing)

	response := group.CreateMember(t).Put(t, apitest.EventPath(event, "/rsvp"), goingInput)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeFull)
}

func TestSetRsvpAcceptsMaybeWhenFull(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventWithSpots(t, group, 1)
	group.Admin.SetRsvp(t, event, api.RsvpAnswerGoing)

	actual := group.CreateMember(t).SetRsvp(t, event, api.RsvpAnswerMaybe)

	require.Equal(t, api.RsvpAnswerMaybe, actual.MyRsvp.Answer)
}

func TestRetriedRsvpKeepsTheLastSpot(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventWithSpots(t, group, 1)
	expected := group.Admin.SetRsvp(t, event, api.RsvpAnswerGoing)

	actual := group.Admin.SetRsvp(t, event, api.RsvpAnswerGoing)

	require.Equal(t, expected, actual)
}

func TestConcurrentRsvpsFillExactlyTheSpots(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventWithSpots(t, group, 2)

	statusCounts := apitest.SendConcurrently(group.CreateMembers(t, 20), func(member *apitest.Member) *apitest.Response {
		return member.Put(t, apitest.EventPath(event, "/rsvp"), goingInput)
	})

	require.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 18}, statusCounts)
	require.Equal(t, 2, group.Server.CountRows(t, "rsvps"))
}

func TestSetRsvpWaitsForConcurrentRsvpToTheLastSpot(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := createEventWithSpots(t, group, 1)
	sendRsvp := func() *apitest.Response { return member.Put(t, apitest.EventPath(event, "/rsvp"), goingInput) }

	response := group.Server.SendDuringTransaction(t, sendRsvp, `WITH locked AS (SELECT id FROM events FOR NO KEY UPDATE)
		INSERT INTO rsvps (event_id, user_id, answer, updated_at) SELECT id, $1, 'going', now() FROM locked`, group.Admin.ID)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeFull)
}

func TestRsvpOfInactiveMemberTakesNoSpot(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := createEventWithSpots(t, group, 1)
	member.SetRsvp(t, event, api.RsvpAnswerGoing)
	group.Server.Exec(t, "UPDATE memberships SET status = 'pending' WHERE user_id = $1", member.ID)

	actual := group.Admin.SetRsvp(t, event, api.RsvpAnswerGoing)

	require.Equal(t, &api.RsvpCounts{Going: 1}, actual.RsvpCounts)
}

func TestSecondAdultSeesTheHouseholdRsvp(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	secondAdult := group.CreateSecondAdult(t, member)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Admin.SetRsvp(t, event, api.RsvpAnswerNo)

	member.SetRsvp(t, event, api.RsvpAnswerGoing)

	expected := []api.HouseholdRsvp{{User: api.Person{ID: member.ID, DisplayName: member.DisplayName}, Answer: api.RsvpAnswerGoing}}
	require.Equal(t, expected, secondAdult.GetEvent(t, event).HouseholdRsvps)
}

func TestSetRsvpRejectsViewerWhoIsNotInvited(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventFor(t, group, group.CreateMember(t))

	response := group.Admin.Put(t, apitest.EventPath(event, "/rsvp"), goingInput)

	apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeNotInvited)
}

func TestSetRsvpRejectsCancelledEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Admin.CancelEvent(t, event)

	response := group.Admin.Put(t, apitest.EventPath(event, "/rsvp"), goingInput)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeEventCancelled)
}

func TestSetRsvpRejectsEndedEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.Clock.Set(event.End)

	response := group.Admin.Put(t, apitest.EventPath(event, "/rsvp"), goingInput)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeEventEnded)
}

func TestSetRsvpRejectsChildOfAnotherHousehold(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	childIDs := listChildIDs(t, group, group.CreateMember(t, "Theo"))

	response := group.Admin.Put(t, apitest.EventPath(event, "/rsvp"), api.RsvpInput{Answer: api.RsvpAnswerGoing, ChildIDs: &childIDs})

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "childIds")
}

func listChildIDs(t *testing.T, group *apitest.Group, member *apitest.Member) []uuid.UUID {
	t.Helper()
	return apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT id FROM children WHERE household_id = $1 ORDER BY position", member.HouseholdID)
}
