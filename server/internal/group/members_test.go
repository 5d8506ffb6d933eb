package group_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func listMemberIDs(t *testing.T, viewer *apitest.Member, group *apitest.Group) []uuid.UUID {
	t.Helper()
	var memberIDs []uuid.UUID
	for path := group.Path("/members"); ; {
		page := apitest.Decode[api.MemberList](t, viewer.Get(t, path))
		for _, member := range page.Items {
			memberIDs = append(memberIDs, member.User.ID)
		}
		if page.NextCursor == nil {
			return memberIDs
		}
		path = group.Path("/members?cursor=" + *page.NextCursor)
	}
}

func approveMember(t *testing.T, group *apitest.Group, member *apitest.Member) {
	t.Helper()
	apitest.RequireStatus(t, group.Admin.Put(t, group.MemberPath(member)+"/approval", nil), http.StatusNoContent)
}

func TestPendingMemberSeesGroupWithoutCounts(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)

	actual := getGroup(t, group.CreateMember(t), group)

	require.Equal(t, api.MembershipStatusPending, actual.Status)
	require.Zero(t, actual.MemberCount+actual.HouseholdCount+actual.AdminCount+actual.PendingCount)
}

func TestPendingMemberReceivesNoGroupEvents(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	socket := group.CreateMember(t).OpenSocket(t)

	group.Admin.Patch(t, group.Path(""), api.GroupPatch{Name: new("Room 13")})

	require.Empty(t, socket.DrainEvents(t))
}

func TestJoinRequestNotifiesAdmin(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)

	group.CreateMember(t)

	require.Equal(t, []api.NotificationKind{api.NotificationKindJoinRequested}, group.Admin.ListNotificationKinds(t))
}

func TestListMembersShowsPendingFirstToAdmin(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	pending := group.CreateMember(t)

	actual := listMemberIDs(t, group.Admin, group)

	require.Equal(t, []uuid.UUID{pending.ID, group.Admin.ID}, actual)
}

func TestListMembersHidesPendingFromMember(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	member := group.CreateMember(t)
	approveMember(t, group, member)
	group.CreateMember(t)

	actual := listMemberIDs(t, member, group)

	require.Equal(t, []uuid.UUID{group.Admin.ID, member.ID}, actual)
	require.Zero(t, getGroup(t, member, group).PendingCount)
}

func TestListMembersPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.InsertMembers(t, 450)

	actual := listMemberIDs(t, group.Admin, group)

	require.ElementsMatch(t, apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT user_id FROM memberships"), actual)
}

func TestApproveMemberActivatesMember(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	member := group.CreateMember(t)

	approveMember(t, group, member)

	require.Equal(t, api.MembershipStatusActive, getGroup(t, member, group).Status)
}

func TestApproveMemberRepeatedNotifiesMemberOnce(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	member := group.CreateMember(t)

	approveMember(t, group, member)
	approveMember(t, group, member)

	require.Equal(t, []api.NotificationKind{api.NotificationKindJoinApproved}, member.ListNotificationKinds(t))
	require.NotContains(t, group.Admin.ListNotificationKinds(t), api.NotificationKindJoined)
}

func TestApproveMemberAddsOpenSocketToRoom(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	member := group.CreateMember(t)
	socket := member.OpenSocket(t)

	approveMember(t, group, member)

	require.Equal(t, &group.ID, socket.WaitForEvent(t, api.RealtimeEventTypeGroupChanged).GroupID)
	require.Equal(t, &member.ID, socket.WaitForEvent(t, api.RealtimeEventTypeMemberJoined).ResourceID)
}

func TestDeclineMemberPublishesChangeToMember(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	member := group.CreateMember(t)
	socket := member.OpenSocket(t)

	group.RemoveMember(t, member)

	require.Equal(t, []api.RealtimeEvent{{Type: api.RealtimeEventTypeGroupChanged, GroupID: &group.ID}}, socket.DrainEvents(t))
	require.Empty(t, apitest.Decode[api.GroupList](t, member.Get(t, "/groups")).Items)
}

func TestSetMemberRoleDemotesAdmin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	secondAdmin := group.CreateAdmin(t)

	secondAdmin.Put(t, group.MemberPath(group.Admin)+"/role", api.RoleInput{Role: api.RoleMember})

	require.Equal(t, api.RoleMember, getGroup(t, group.Admin, group).Role)
}

func TestSetMemberRoleRejectsDemotionOfLastAdmin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Admin.Put(t, group.MemberPath(group.Admin)+"/role", api.RoleInput{Role: api.RoleMember})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestSetMemberRoleRejectsPendingMember(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)

	response := group.Admin.Put(t, group.MemberPath(group.CreateMember(t))+"/role", api.RoleInput{Role: api.RoleAdmin})

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestConcurrentMutualDemotionKeepsOneAdmin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	secondAdmin := group.CreateAdmin(t)
	pairs := [][2]*apitest.Member{{group.Admin, secondAdmin}, {secondAdmin, group.Admin}}

	statusCounts := apitest.SendConcurrently(pairs, func(pair [2]*apitest.Member) *apitest.Response {
		return pair[0].Put(t, group.MemberPath(pair[1])+"/role", api.RoleInput{Role: api.RoleMember})
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusForbidden: 1}, statusCounts)
}
