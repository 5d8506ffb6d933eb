package group_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

var reyesHousehold = api.HouseholdInput{Name: "Reyes"}

func createHouseholdInvite(t *testing.T, member *apitest.Member, group *apitest.Group) api.HouseholdInvite {
	t.Helper()
	return apitest.Decode[api.HouseholdInvite](t, member.Post(t, group.Path("/household/invite"), nil))
}

func TestGetInviteIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	typedCode := strings.ToLower(group.InviteCode[:5] + "%20" + group.InviteCode[5:])

	response := group.Server.CreateUser(t).Get(t, "/invites/"+typedCode)

	require.Equal(t, api.Invite{GroupID: group.ID, GroupName: group.Name}, apitest.Decode[api.Invite](t, response))
}

func TestGetInviteReportsExistingMembership(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.CreateMember(t).Get(t, "/invites/"+group.InviteCode)

	require.Equal(t, new(api.MembershipStatusActive), apitest.Decode[api.Invite](t, response).MembershipStatus)
}

func TestResetInviteCodeInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	apitest.RequireStatus(t, group.Admin.Post(t, group.Path("/invite-code"), nil), http.StatusOK)

	response := group.Server.CreateUser(t).AcceptInvite(t, group.InviteCode, &reyesHousehold)

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeInvalidInvite)
}

func TestAcceptInviteActivatesMemberOfInviteOnlyGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	actual := apitest.Decode[api.Group](t, group.Server.CreateUser(t).AcceptInvite(t, group.InviteCode, &reyesHousehold))

	require.Equal(t, api.MembershipStatusActive, actual.Status)
	require.Equal(t, api.RoleMember, actual.Role)
	require.Equal(t, 2, actual.HouseholdCount)
}

func TestAcceptInviteNotifiesAdminsOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	earlierMember := group.CreateMember(t)

	group.CreateMember(t)

	require.Equal(
		t,
		[]api.NotificationKind{api.NotificationKindJoined, api.NotificationKindJoined},
		group.Admin.ListNotificationKinds(t),
	)
	require.Empty(t, earlierMember.ListNotificationKinds(t))
}

func TestAcceptInvitePublishesMemberJoined(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	socket := group.Admin.OpenSocket(t)

	member := group.CreateMember(t)

	require.Equal(t, &member.ID, socket.WaitForEvent(t, api.RealtimeEventTypeMemberJoined).ResourceID)
}

func TestAcceptInviteRepeatedCreatesOneHouseholdAndOneNotification(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	user := group.Server.CreateUser(t)

	statusCounts := apitest.SendConcurrently([]*apitest.User{user, user, user}, func(user *apitest.User) *apitest.Response {
		return user.AcceptInvite(t, group.InviteCode, &reyesHousehold)
	})

	require.Equal(t, map[int]int{http.StatusOK: 3}, statusCounts)
	require.Equal(t, 2, group.Server.CountRows(t, "households"))
	require.Equal(t, []api.NotificationKind{api.NotificationKindJoined}, group.Admin.ListNotificationKinds(t))
}

func TestAcceptInviteRejectsInvalidHousehold(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	user := group.Server.CreateUser(t)
	thirteenChildren := slices.Repeat([]api.ChildInput{{Name: "Mia"}}, 13)
	cases := []struct {
		household     *api.HouseholdInput
		expectedCode  api.ErrorCode
		expectedField string
	}{
		{nil, api.ErrorCodeInvalidRequest, "household"},
		{&api.HouseholdInput{Name: " "}, api.ErrorCodeInvalidRequest, "household.name"},
		{&api.HouseholdInput{Name: "Reyes", Phone: new("555")}, api.ErrorCodeInvalidPhone, "household.phone"},
		{&api.HouseholdInput{Name: "Reyes", Email: new("reyes@")}, api.ErrorCodeInvalidEmail, "household.email"},
		{&api.HouseholdInput{Name: "Reyes", Children: &thirteenChildren}, api.ErrorCodeInvalidRequest, "household.children"},
		{
			&api.HouseholdInput{Name: "Reyes", Children: &[]api.ChildInput{{Name: "Mia"}, {Name: " "}}},
			api.ErrorCodeInvalidRequest,
			"household.children.1.name",
		},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedField, func(t *testing.T) {
			response := user.AcceptInvite(t, group.InviteCode, testCase.household)

			apitest.RequireFieldError(t, response, testCase.expectedCode, testCase.expectedField)
			require.Equal(t, 1, group.Server.CountRows(t, "households"))
		})
	}
}

func TestAcceptInviteRejectsFullGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.InsertMembers(t, 1999)

	response := group.Server.CreateUser(t).AcceptInvite(t, group.InviteCode, &reyesHousehold)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeGroupFull)
}

func TestHouseholdInviteAddsAdultToHousehold(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	invite := createHouseholdInvite(t, member, group)

	actual := apitest.Decode[api.Group](t, group.Server.CreateUser(t).AcceptInvite(t, invite.Code, nil))

	require.Equal(t, member.HouseholdID, actual.HouseholdID)
	require.Equal(t, 2, actual.HouseholdCount)
	require.Equal(t, 3, actual.MemberCount)
}

func TestHouseholdInviteIsSingleUse(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invite := createHouseholdInvite(t, group.Admin, group)
	users := []*apitest.User{group.Server.CreateUser(t), group.Server.CreateUser(t), group.Server.CreateUser(t)}

	statusCounts := apitest.SendConcurrently(users, func(user *apitest.User) *apitest.Response {
		return user.AcceptInvite(t, invite.Code, nil)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusNotFound: 2}, statusCounts)
}

func TestHouseholdInviteAcceptsRetryFromItsUser(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invite := createHouseholdInvite(t, group.Admin, group)
	user := group.Server.CreateUser(t)
	user.AcceptInvite(t, invite.Code, nil)

	response := user.AcceptInvite(t, invite.Code, nil)

	apitest.RequireStatus(t, response, http.StatusOK)
}

func TestHouseholdInviteExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invite := createHouseholdInvite(t, group.Admin, group)
	group.Server.Clock.Advance(7 * 24 * time.Hour)

	response := group.Server.CreateUser(t).AcceptInvite(t, invite.Code, nil)

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeInvalidInvite)
}

func TestCreateHouseholdInviteKeepsUnusedCode(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	expected := createHouseholdInvite(t, group.Admin, group)

	actual := createHouseholdInvite(t, group.Admin, group)

	require.Equal(t, expected, actual)
}

func TestHouseholdInviteRequiresApprovalInApprovalGroup(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)

	adult := group.CreateSecondAdult(t, group.Admin)

	require.Equal(t, api.MembershipStatusPending, getGroup(t, adult, group).Status)
	apitest.RequireStatus(t, adult.Get(t, group.Path("/household")), http.StatusNotFound)
}

func TestHouseholdInviteIsRevokedWhenAdultIsRemoved(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	adult := group.CreateSecondAdult(t, group.Admin)
	invite := createHouseholdInvite(t, adult, group)
	group.RemoveMember(t, adult)

	response := group.Server.CreateUser(t).AcceptInvite(t, invite.Code, nil)

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeInvalidInvite)
}
