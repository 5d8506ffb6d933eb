package signup_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func createLinkedSignUp(t *testing.T, group *apitest.Group, input api.EventInput) (api.Event, api.SignUp) {
	t.Helper()
	event := group.CreateEvent(t, input)
	return event, createLinkedSignUps(t, group, event, api.EditScopeThisDate)[0]
}

// createLinkedSeries returns the first event of a weekly series, and a linked sign-up for each of its dates.
func createLinkedSeries(t *testing.T, group *apitest.Group, dateCount int) (api.Event, []api.SignUp) {
	t.Helper()
	event := group.CreateWeeklySeries(t, dateCount)[0]
	return event, createLinkedSignUps(t, group, event, api.EditScopeAllUpcoming)
}

func TestListEventSignUpsReturnsTheLinkedSignUp(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUp := createLinkedSignUp(t, group, apitest.NewEventInput())
	createSignUp(t, group)

	actual := apitest.Decode[api.SignUpList](t, group.Admin.Get(t, apitest.EventPath(event, "/signups")))

	require.Equal(t, []api.SignUp{signUp}, actual.Items)
	require.Equal(t, &event.Title, signUp.EventTitle)
}

func TestLinkedSignUpMovesWithItsEventAndKeepsClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event, signUp := createLinkedSignUp(t, group, apitest.NewEventInput())
	claimSlot(t, member, signUp)
	group.Server.ClearNotifications(t)

	group.Admin.UpdateEvent(t, event, api.EventPatch{Start: new(apitest.NewLocalTime(time.March, 4, 21, 0))})

	require.Equal(t, apitest.NewDate(time.March, 4), getSignUp(t, member, signUp).EventDate)
	require.Equal(t, []uuid.UUID{member.ID}, listClaimerIDs(t, group, signUp))
	require.Equal(t, []api.NotificationKind{api.NotificationKindEventChanged}, member.ListNotificationKinds(t))
}

func TestLinkedSignUpOfCancelledEventRefusesClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUp := createLinkedSignUp(t, group, apitest.NewEventInput())

	group.Admin.CancelEvent(t, event)

	apitest.RequireErrorCode(t, group.Admin.Put(t, getClaimPath(signUp), nil), http.StatusConflict, api.ErrorCodeEventCancelled)
}

func TestLinkedSignUpIsRestoredWithItsEventAndClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUp := createLinkedSignUp(t, group, apitest.NewEventInput())
	claimSlot(t, group.Admin, signUp)
	group.Admin.CancelEvent(t, event)

	apitest.RequireStatus(t, group.Admin.Delete(t, apitest.EventPath(event, "/cancellation")), http.StatusOK)

	require.Equal(t, api.ScheduleStatusScheduled, getSignUp(t, group.Admin, signUp).Status)
	require.Equal(t, []uuid.UUID{group.Admin.ID}, listClaimerIDs(t, group, signUp))
}

func TestLinkedSignUpIsDeletedWithItsEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUp := createLinkedSignUp(t, group, apitest.NewEventInput())

	group.Admin.DeleteEvent(t, event)

	apitest.RequireStatus(t, group.Admin.Get(t, getSignUpPath(signUp)), http.StatusNotFound)
}

func TestLinkedSignUpIsHiddenFromMembersWhoCannotSeeTheEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	other := group.CreateMember(t)
	socket := other.OpenSocket(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.Admin)

	event, signUp := createLinkedSignUp(t, group, input)

	apitest.RequireStatus(t, other.Get(t, getSignUpPath(signUp)), http.StatusNotFound)
	apitest.RequireStatus(t, other.Get(t, apitest.EventPath(event, "/signups")), http.StatusNotFound)
	apitest.RequireStatus(t, other.Put(t, getClaimPath(signUp), nil), http.StatusNotFound)
	require.Empty(t, other.ListNotificationKinds(t))
	require.Empty(t, socket.DrainEvents(t))
}

func TestCreateSignUpRejectsEventOfAnotherGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	otherGroup := group.Admin.CreateGroup(t, api.GroupInput{Name: "Room 12"})
	input := apitest.NewSignUpInput()
	input.EventID = new(otherGroup.CreateEvent(t, apitest.NewEventInput()).ID)

	response := group.Admin.Post(t, group.Path("/signups"), input)

	apitest.RequireStatus(t, response, http.StatusNotFound)
}

func TestUninvitedHouseholdLosesItsClaim(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	kept, removed := group.CreateMember(t), group.CreateMember(t)
	event, signUps := createLinkedSeries(t, group, 2)
	claimSlot(t, kept, signUps[0])
	claimSlot(t, removed, signUps[1])

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{InvitedHouseholdIDs: nullable.NewNullableWithValue(*apitest.ListHouseholdIDs(kept))})

	require.Equal(t, []uuid.UUID{kept.ID}, apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT user_id FROM claims"))
}

func TestAdminWhoWasNeverInvitedKeepsClaimWhenInviteesChange(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.CreateMember(t))
	event, signUp := createLinkedSignUp(t, group, input)
	claimSlot(t, group.Admin, signUp)
	invitees := nullable.NewNullableWithValue(*apitest.ListHouseholdIDs(group.CreateMember(t)))

	group.Admin.UpdateEvent(t, event, api.EventPatch{InvitedHouseholdIDs: invitees})

	require.Equal(t, []uuid.UUID{group.Admin.ID}, listClaimerIDs(t, group, signUp))
}

func TestLinkedSeriesRejectsItsOwnDates(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	_, signUps := createLinkedSeries(t, group, 2)

	dateResponse := group.Admin.Patch(t, getSignUpPath(signUps[0]), api.SignUpPatch{Version: 1, EventDate: new(apitest.NewDate(time.March, 4))})
	apitest.RequireFieldError(t, dateResponse, api.ErrorCodeInvalidRequest, "eventDate")
	ruleResponse := group.Admin.Patch(t, getSeriesPath(signUps[0]), api.SignUpSeriesPatch{Version: 1, Repeat: apitest.NewWeeklyRule(3)})
	apitest.RequireFieldError(t, ruleResponse, api.ErrorCodeInvalidRequest, "repeat")
}

func TestLinkedSeriesGainsAndLosesDatesWithItsEventSeries(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUps := createLinkedSeries(t, group, 2)
	rule := api.RepeatRule{Weekdays: []int{int(time.Thursday)}, Until: apitest.NewDate(time.March, 18)}

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: &rule})

	series := getSeries(t, group, signUps[0])
	require.Equal(t, listMarchDates(4, 11, 18), listUpcomingDates(t, group, signUps[0]))
	require.Equal(t, rule, series.Repeat)
}

func TestLinkedSignUpReturnsWithCurrentSlotsAndNoClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUps := createLinkedSeries(t, group, 2)
	claimSlot(t, group.Admin, signUps[1])
	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: apitest.NewWeeklyRule(1)})
	updateSeries(t, group, signUps[0], api.SignUpSeriesPatch{Slots: newCapacityPatch(signUps[0], 4)})

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: apitest.NewWeeklyRule(2)})

	slot := getSignUp(t, group.Admin, signUps[1]).Slots[0]
	require.Equal(t, 4, slot.Capacity)
	require.Empty(t, slot.Claims)
}

func TestDeletedLinkedSeriesGainsNoDates(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUps := createLinkedSeries(t, group, 2)
	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: apitest.NewWeeklyRule(1)})
	apitest.RequireStatus(t, group.Admin.Delete(t, getSignUpPath(signUps[0])+"?scope=allUpcoming"), http.StatusNoContent)

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: apitest.NewWeeklyRule(3)})

	require.Empty(t, listUpcomingDates(t, group, signUps[0]))
}

func TestConcurrentEventSeriesEditSignUpSeriesEditAndClaimsAllSucceed(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, signUps := createLinkedSeries(t, group, 8)
	requests := []func() *apitest.Response{
		func() *apitest.Response {
			return group.Admin.Patch(t, apitest.SeriesPath(event), api.SeriesPatch{Version: 1, StartTime: new("18:00"), Repeat: apitest.NewWeeklyRule(12)})
		},
		func() *apitest.Response {
			return group.Admin.Patch(t, getSeriesPath(signUps[0]), api.SignUpSeriesPatch{Version: 1, Slots: newCapacityPatch(signUps[0], 3)})
		},
		func() *apitest.Response { return group.Admin.Put(t, getClaimPath(signUps[7]), nil) },
		func() *apitest.Response { return group.Admin.Put(t, getClaimPath(signUps[0]), nil) },
	}

	statusCounts := apitest.SendConcurrently(requests, func(send func() *apitest.Response) *apitest.Response { return send() })

	require.Equal(t, map[int]int{http.StatusOK: len(requests)}, statusCounts)
	require.Equal(t, slices.Repeat([]int{3}, 12), apitest.QueryColumn[int](t, group.Server, "SELECT capacity FROM slots"))
}

func TestSignUpLinkedToMultiDayEventIsOpenUntilTheEventEnds(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.End = new(apitest.NewLocalTime(time.March, 3, 17, 0))
	_, signUp := createLinkedSignUp(t, group, input)
	group.Server.Clock.Set(apitest.NewLocalTime(time.March, 3, 10, 0))

	actual := claimSlot(t, group.Admin, signUp)

	require.Equal(t, *input.End, actual.End)
}

// createUninvitedClaimer returns an event and an admin who is not invited to it but holds a claim on its sign-up.
func createUninvitedClaimer(t *testing.T, group *apitest.Group) (api.Event, *apitest.Member) {
	t.Helper()
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.CreateMember(t))
	event, signUp := createLinkedSignUp(t, group, input)
	claimer := group.CreateAdmin(t)
	claimSlot(t, claimer, signUp)
	group.Server.ClearNotifications(t)
	return event, claimer
}

func TestUninvitedClaimerIsNotifiedOfCancellation(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, claimer := createUninvitedClaimer(t, group)

	group.Admin.CancelEvent(t, event)

	require.Equal(t, []string{"Cancelled: Practice, Tue, Mar 2 at 5:30 PM."}, claimer.ListNotificationTexts(t))
}

func TestUninvitedClaimerIsNotNotifiedOfThePrivateValues(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, claimer := createUninvitedClaimer(t, group)

	group.Admin.UpdateEvent(t, event, api.EventPatch{
		Location:            new("Clinic"),
		InvitedHouseholdIDs: nullable.NewNullableWithValue(*apitest.ListHouseholdIDs(group.Admin)),
	})

	require.Equal(t, []string{"Removed from the schedule: Practice, Tue, Mar 2 at 5:30 PM."}, claimer.ListNotificationTexts(t))
}

func TestClaimerWhoBecomesInvitedIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, claimer := createUninvitedClaimer(t, group)

	group.Admin.UpdateEvent(t, event, api.EventPatch{Location: new("Gym"), InvitedHouseholdIDs: nullable.NewNullNullable[[]uuid.UUID]()})

	require.Len(t, claimer.ListNotificationKinds(t), 1)
}
