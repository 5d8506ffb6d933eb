package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func getAttendance(t *testing.T, group *apitest.Group, event api.Event) api.Attendance {
	t.Helper()
	return apitest.Decode[api.Attendance](t, group.Admin.Get(t, apitest.EventPath(event, "/attendance")))
}

func requestRsvps(t *testing.T, group *apitest.Group, event api.Event) int {
	t.Helper()
	return apitest.Decode[api.RsvpRequestResult](t, group.Admin.Post(t, apitest.EventPath(event, "/rsvp-requests"), nil)).HouseholdCount
}

func TestAttendanceListsAllChildrenByDefault(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())

	group.CreateMember(t, "Theo", "Zuri").SetRsvp(t, event, api.RsvpAnswerGoing)

	require.Equal(t, []string{"Theo", "Zuri"}, getAttendance(t, group, event).Attendees[0].ChildNames)
}

func TestAttendanceListsOnlyTheChosenChildren(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t, "Theo", "Zuri")
	event := group.CreateEvent(t, apitest.NewEventInput())
	input := api.RsvpInput{Answer: api.RsvpAnswerGoing, ChildIDs: new(listChildIDs(t, group, member)[1:])}

	apitest.RequireStatus(t, member.Put(t, apitest.EventPath(event, "/rsvp"), input), http.StatusOK)

	require.Equal(t, []string{"Zuri"}, getAttendance(t, group, event).Attendees[0].ChildNames)
}

func TestAttendanceOmitsUnsharedChildren(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	household := api.HouseholdInput{Name: "Nair family", Children: &[]api.ChildInput{{Name: "Anaya"}}, ShareChildren: new(false)}
	event := group.CreateEvent(t, apitest.NewEventInput())

	group.Join(t, group.Server.CreateUser(t), household).SetRsvp(t, event, api.RsvpAnswerGoing)

	require.Empty(t, getAttendance(t, group, event).Attendees[0].ChildNames)
}

func TestAttendanceCountsHouseholdAsAnsweredWhenEitherAdultReplies(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	answered, unanswered := group.CreateMember(t), group.CreateMember(t)
	event := createEventFor(t, group, answered, unanswered)

	group.CreateSecondAdult(t, answered).SetRsvp(t, event, api.RsvpAnswerNo)

	households := getAttendance(t, group, event).UnansweredHouseholds
	require.Len(t, households, 1)
	require.Equal(t, unanswered.HouseholdID, households[0].ID)
}

func TestAttendanceAndRsvpRequestsAreForAdminsOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	creator := group.CreateMember(t)

	event := creator.CreateEvents(t, group, apitest.NewEventInput())[0]

	apitest.RequireStatus(t, creator.Get(t, apitest.EventPath(event, "/attendance")), http.StatusForbidden)
	apitest.RequireStatus(t, creator.Post(t, apitest.EventPath(event, "/rsvp-requests"), nil), http.StatusForbidden)
}

func TestRequestRsvpsNotifiesUnansweredHouseholdsOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	answered, unanswered := group.CreateMember(t), group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	answered.SetRsvp(t, event, api.RsvpAnswerMaybe)
	group.Server.ClearNotifications(t)

	householdCount := requestRsvps(t, group, event)

	require.Equal(t, 1, householdCount)
	require.Equal(t, []api.NotificationKind{api.NotificationKindRsvpRequested}, unanswered.ListNotificationKinds(t))
	require.Empty(t, answered.ListNotificationKinds(t))
}

func TestRequestRsvpsIsRefusedWithinADay(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventFor(t, group, group.CreateMember(t))
	requestRsvps(t, group, event)
	group.Server.Clock.Advance(24*time.Hour - time.Second)

	response := group.Admin.Post(t, apitest.EventPath(event, "/rsvp-requests"), nil)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeAlreadyReminded)
	require.Zero(t, getAttendance(t, group, event).RemindableHouseholdCount)
}

func TestRequestRsvpsIsAllowedAgainAfterADay(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := createEventFor(t, group, group.CreateMember(t))
	requestRsvps(t, group, event)

	group.Server.Clock.Advance(24 * time.Hour)

	require.Equal(t, 1, getAttendance(t, group, event).RemindableHouseholdCount)
	require.Equal(t, 1, requestRsvps(t, group, event))
}
