package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/realtime"
	"cubby/server/internal/upload"
)

const householdPhone = "+12025550177"

func deleteAccount(t *testing.T, member *apitest.Member, query string) {
	t.Helper()
	apitest.RequireStatus(t, member.Delete(t, "/me"+query), http.StatusNoContent)
}

func requireAbsentFromDatabase(t *testing.T, server *apitest.Server, values ...string) {
	t.Helper()
	for _, value := range values {
		require.Empty(t, server.FindTablesContaining(t, value), "tables that contain %q", value)
	}
}

func TestDeleteMeLeavesEmailPhoneAndNameInNoTable(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	server, user := group.Server, group.Server.CreateUser(t)
	group.Admin.RegisterDevice(t)
	member := group.Join(t, user, api.HouseholdInput{
		Name: user.DisplayName, Phone: new(householdPhone), Email: &user.Email, Children: &[]api.ChildInput{{Name: "Zephyrine"}},
	})
	group.CreateContent(t, member)
	group.Admin.Post(
		t,
		group.Path("/reports"),
		api.ReportInput{TargetType: api.ReportTargetTypeMember, TargetID: user.ID, Reason: api.ReportReasonSpam},
	)
	user.CreateGroup(t, api.GroupInput{Name: "Room 12"})
	server.Post(t, "/auth/password/request", api.PasswordResetRequestInput{Email: user.Email})
	server.RunJobs(t)
	require.Subset(t, server.FindTablesContaining(t, user.Email), []string{"users", "households", "verification_codes"})

	deleteAccount(t, member, "")

	requireAbsentFromDatabase(t, server, user.Email, user.DisplayName, householdPhone, "Zephyrine")
}

func TestDeleteMeKeepsPostsWithoutAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	post := group.CreateContent(t, member).Post

	deleteAccount(t, member, "")

	actual := apitest.Decode[api.Post](t, group.Admin.Get(t, "/posts/"+post.ID.String()))
	require.Equal(t, post.Text, actual.Text)
	require.Nil(t, actual.Author)
}

func TestDeleteMeRemovesPastRsvpsAndClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	group.CreateContent(t, member)
	group.Server.Clock.Advance(30 * 24 * time.Hour)

	deleteAccount(t, member, "")

	require.Zero(t, group.Server.CountRows(t, "rsvps"))
	require.Zero(t, group.Server.CountRows(t, "claims"))
}

func TestDeleteMeWithContentDeletesOwnContentOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	group.CreateContent(t, member)
	group.CreateContent(t, group.Admin)

	deleteAccount(t, member, "?deleteContent=true")
	group.Server.RunJob(t, upload.DeleteExpiredArgs{})

	for _, tableName := range []string{"posts", "comments", "messages", "uploads"} {
		require.Equal(t, 1, group.Server.CountRows(t, tableName), tableName)
	}
}

func TestDeleteMeMakesOpenSocketsRefetchPostsAndChat(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	socket := group.Admin.OpenSocket(t)

	deleteAccount(t, member, "")

	require.Subset(t, socket.DrainEvents(t), []api.RealtimeEvent{
		{Type: api.RealtimeEventTypePostChanged, GroupID: &group.ID},
		{Type: api.RealtimeEventTypeChatChanged, GroupID: &group.ID},
	})
}

func TestDeleteMeDeletesPrivateEvents(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	apitest.RequireStatus(t, member.Post(t, group.Path("/events"), apitest.RawJSON(`{
		"title": "Orthodontist", "type": "other", "start": "2027-03-02T15:00:00Z", "timeZone": "UTC",
		"repeat": {"weekdays": [2], "until": "2027-03-09"}, "invitedHouseholdIds": ["`+member.HouseholdID.String()+`"]}`)), http.StatusCreated)

	deleteAccount(t, member, "")

	requireAbsentFromDatabase(t, group.Server, "Orthodontist")
}

func TestDeleteMeKeepsSharedHouseholdWithoutOwnContact(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.HouseholdInput{Name: "Reyes", Phone: new(householdPhone), Children: &[]api.ChildInput{{Name: "Mia"}}}
	member := group.Join(t, group.Server.CreateUser(t), input)
	secondAdult := group.CreateSecondAdult(t, member)
	input.Email = &secondAdult.Email
	expected := apitest.Decode[api.Household](t, secondAdult.Put(t, group.Path("/household"), input))
	expected.Phone, expected.Adults = nil, []api.Person{{ID: secondAdult.ID, DisplayName: secondAdult.DisplayName}}

	deleteAccount(t, member, "")

	require.Equal(t, expected, apitest.Decode[api.Household](t, secondAdult.Get(t, group.Path("/household"))))
}

func TestDeleteMeRenamesSharedHouseholdNamedAfterUser(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	secondAdult := group.CreateSecondAdult(t, group.Admin)
	group.CreateAdmin(t)

	deleteAccount(t, group.Admin, "")

	require.Equal(
		t,
		secondAdult.DisplayName,
		apitest.Decode[api.Household](t, secondAdult.Get(t, group.Path("/household"))).Name,
	)
}

func TestDeleteMeDeletesGroupOfSoleMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateContent(t, group.Admin)

	deleteAccount(t, group.Admin, "")

	require.Zero(t, group.Server.CountRows(t, "groups"))
}

func TestDeleteMeRejectsLastAdminAndChangesNothing(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMember(t)
	group.Admin.CreateGroup(t, api.GroupInput{Name: "Room 12"})

	response := group.Admin.Delete(t, "/me")

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeLastAdmin)
	require.Len(t, apitest.Decode[api.GroupList](t, group.Admin.Get(t, "/groups")).Items, 2)
}

func TestConcurrentDeletionsKeepOneAdmin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMember(t)

	statusCounts := apitest.SendConcurrently(
		[]*apitest.Member{group.Admin, group.CreateAdmin(t)},
		func(admin *apitest.Member) *apitest.Response {
			return admin.Delete(t, "/me")
		},
	)

	require.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, statusCounts)
}

func TestDeleteMeRevokesSession(t *testing.T) {
	t.Parallel()
	member := apitest.NewGroup(t).CreateMember(t)
	socket := member.OpenSocket(t)

	deleteAccount(t, member, "")

	apitest.RequireStatus(t, member.Get(t, "/me"), http.StatusUnauthorized)
	require.Equal(t, realtime.StatusSessionRevoked, socket.WaitForClose(t))
}
