package group_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func leaveGroup(t *testing.T, member *apitest.Member, group *apitest.Group) *apitest.Response {
	t.Helper()
	return member.Delete(t, group.MemberPath(member))
}

func TestLeaveGroupRejectsLastAdmin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMember(t)

	response := leaveGroup(t, group.Admin, group)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestConcurrentLeavingKeepsOneAdmin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	admins := []*apitest.Member{group.Admin, group.CreateAdmin(t), group.CreateAdmin(t), group.CreateAdmin(t)}

	statusCounts := apitest.SendConcurrently(admins, func(admin *apitest.Member) *apitest.Response {
		return leaveGroup(t, admin, group)
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusConflict: 1}, statusCounts)
}

func TestMemberWhoLeftRejoinsWithoutApproval(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	apitest.RequireStatus(t, leaveGroup(t, member, group), http.StatusNoContent)

	rejoined := group.Join(t, member.User, reyesHousehold)

	require.Equal(t, api.MembershipStatusActive, getGroup(t, rejoined, group).Status)
}

func TestRemovedAdminRejoinsAsPendingMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	admin := group.CreateAdmin(t)
	group.RemoveMember(t, admin)

	actual := getGroup(t, group.Join(t, admin.User, reyesHousehold), group)

	require.Equal(t, api.MembershipStatusPending, actual.Status)
	require.Equal(t, api.RoleMember, actual.Role)
}

func TestRemovedMemberStillNeedsApprovalAfterWithdrawingRequest(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	group.RemoveMember(t, member)
	apitest.RequireStatus(t, leaveGroup(t, group.Join(t, member.User, reyesHousehold), group), http.StatusNoContent)

	rejoined := group.Join(t, member.User, reyesHousehold)

	require.Equal(t, api.MembershipStatusPending, getGroup(t, rejoined, group).Status)
}

func TestRemovedMemberSocketReceivesNothingAfterRemoval(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	socket := member.OpenSocket(t)

	group.RemoveMember(t, member)
	group.CreateMember(t)
	group.Admin.Patch(t, group.Path(""), api.GroupPatch{Name: new("U11 Hornets")})

	removalEvent := api.RealtimeEvent{Type: api.RealtimeEventTypeGroupChanged, GroupID: &group.ID}
	require.Equal(t, []api.RealtimeEvent{removalEvent}, socket.DrainEvents(t))
}

func TestRemoveMemberDeletesHouseholdOfSoleAdult(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t, "Zephyrine")

	group.RemoveMember(t, member)

	require.Equal(t, 1, group.Server.CountRows(t, "households"))
	require.Empty(t, group.Server.FindTablesContaining(t, "Zephyrine"))
}

func TestRemoveMemberDeletesUpcomingRsvpsOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	pastEvent := createEvent(t, group, apitest.StartTime.Add(time.Hour))
	upcomingEvent := createEvent(t, group, apitest.StartTime.Add(48*time.Hour))
	for _, event := range []api.Event{pastEvent, upcomingEvent} {
		apitest.RequireStatus(
			t,
			member.Put(t, "/events/"+event.ID.String()+"/rsvp", api.RsvpInput{Answer: api.RsvpAnswerGoing}),
			http.StatusOK,
		)
	}
	group.Server.Clock.Advance(24 * time.Hour)

	group.RemoveMember(t, member)

	require.Equal(t, []uuid.UUID{pastEvent.ID}, apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT event_id FROM rsvps"))
}

func TestRemoveMemberDeletesUpcomingClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := apitest.RawJSON(
		`{"title": "Snacks", "eventDate": "2027-03-06", "timeZone": "UTC", "slots": [{"label": "Fruit", "capacity": 1}]}`,
	)
	signUp := apitest.Decode[api.SignUpList](t, group.Admin.Post(t, group.Path("/signups"), input)).Items[0]
	apitest.RequireStatus(t, member.Put(t, "/slots/"+signUp.Slots[0].ID.String()+"/claim", api.ClaimInput{}), http.StatusOK)

	group.RemoveMember(t, member)

	require.Zero(t, group.Server.CountRows(t, "claims"))
}

func TestLeaveGroupDeletesPrivateEventsOfSoleAdult(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	createPrivateSeries(t, group, member, "Orthodontist")

	apitest.RequireStatus(t, leaveGroup(t, member, group), http.StatusNoContent)

	require.Empty(t, group.Server.FindTablesContaining(t, "Orthodontist"))
}

func TestLeaveGroupKeepsPrivateEventsForSecondAdult(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	secondAdult := group.CreateSecondAdult(t, member)
	events := createPrivateSeries(t, group, member, "Orthodontist")

	apitest.RequireStatus(t, leaveGroup(t, member, group), http.StatusNoContent)

	apitest.RequireStatus(t, secondAdult.Get(t, apitest.EventPath(events[0], "")), http.StatusOK)
}

func createPrivateSeries(t *testing.T, group *apitest.Group, member *apitest.Member, title string) []api.Event {
	t.Helper()
	input := apitest.NewEventInput()
	input.Title, input.Repeat, input.InvitedHouseholdIDs = title, apitest.NewWeeklyRule(2), &[]uuid.UUID{member.HouseholdID}
	return member.CreateEvents(t, group, input)
}

func createEvent(t *testing.T, group *apitest.Group, start time.Time) api.Event {
	t.Helper()
	input := map[string]any{"title": "Practice", "type": "practice", "start": start, "timeZone": "UTC", "location": "Field 2"}
	return apitest.Decode[api.EventList](t, group.Admin.Post(t, group.Path("/events"), input)).Items[0]
}
