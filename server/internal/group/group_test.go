package group_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func getGroup(t *testing.T, member *apitest.Member, group *apitest.Group) api.Group {
	t.Helper()
	return apitest.Decode[api.Group](t, member.Get(t, group.Path("")))
}

func createApprovalGroup(t *testing.T) *apitest.Group {
	t.Helper()
	input := api.GroupInput{Name: "Room 12", Privacy: new(api.GroupPrivacyAdminApproval)}
	return apitest.NewServer(t).CreateUser(t).CreateGroup(t, input)
}

func TestCreateGroupMakesCreatorItsAdmin(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	actual := apitest.Decode[api.Group](t, user.Post(t, "/groups", api.GroupInput{Name: "  U10 Hornets "}))

	require.Equal(t, api.Group{
		ID:             actual.ID,
		Name:           "U10 Hornets",
		Privacy:        api.GroupPrivacyInviteOnly,
		Role:           api.RoleAdmin,
		Status:         api.MembershipStatusActive,
		HouseholdID:    actual.HouseholdID,
		HouseholdCount: 1,
		MemberCount:    1,
		AdminCount:     1,
		InviteCode:     actual.InviteCode,
		InviteURL:      new(apitest.PublicURL + "/join/" + *actual.InviteCode),
		CreatedAt:      apitest.StartTime,
	}, actual)
}

func TestCreateGroupCreatesGroupWideThread(t *testing.T) {
	t.Parallel()

	group := apitest.NewGroup(t)

	actual := apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT group_id FROM threads WHERE is_group_wide")
	require.Equal(t, []uuid.UUID{group.ID}, actual)
}

func TestCreateGroupReplayReturnsExistingGroup(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	input := api.GroupInput{ID: new(uuid.New()), Name: "U10 Hornets"}
	expected := apitest.Decode[api.Group](t, user.Post(t, "/groups", input))

	actual := apitest.Decode[api.Group](t, user.Post(t, "/groups", input))

	require.Equal(t, expected, actual)
}

func TestCreateGroupReplayStoresEditedName(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Admin.Post(t, "/groups", api.GroupInput{ID: &group.ID, Name: "U11 Hornets"})

	require.Equal(t, "U11 Hornets", apitest.Decode[api.Group](t, response).Name)
	require.Equal(t, 1, group.Server.CountRows(t, "groups"))
}

func TestCreateGroupReplayIsRefusedToCreatorWhoIsNoLongerAdmin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.Admin.Put(t, group.Path("/members/"+group.CreateMember(t).ID.String()+"/role"), api.RoleInput{Role: api.RoleAdmin})
	group.Admin.Put(t, group.Path("/members/"+group.Admin.ID.String()+"/role"), api.RoleInput{Role: api.RoleMember})

	response := group.Admin.Post(t, "/groups", api.GroupInput{ID: &group.ID, Name: "U11 Hornets"})

	apitest.RequireStatus(t, response, http.StatusForbidden)
}

func TestCreateGroupRejectsIDOfAnotherUsersGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.CreateMember(t).Post(t, "/groups", api.GroupInput{ID: &group.ID, Name: "Copy"})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateGroupCountsNameLengthInCharacters(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	response := user.Post(t, "/groups", api.GroupInput{Name: strings.Repeat("🐝", 60)})

	apitest.RequireStatus(t, response, http.StatusCreated)
}

func TestCreateGroupRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser(t)
	cases := map[string]struct {
		input         api.GroupInput
		expectedField string
	}{
		"blank name":       {api.GroupInput{Name: " \n"}, "name"},
		"long name":        {api.GroupInput{Name: strings.Repeat("a", 61)}, "name"},
		"long description": {api.GroupInput{Name: "A", Description: new(strings.Repeat("a", 501))}, "description"},
		"unknown privacy":  {api.GroupInput{Name: "A", Privacy: new(api.GroupPrivacy("public"))}, "privacy"},
		"another user's photo": {
			api.GroupInput{Name: "A", PhotoUploadID: new(server.CreateUser(t).CreatePhotoUpload(t))},
			"photoUploadId",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := user.Post(t, "/groups", testCase.input)

			apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, testCase.expectedField)
			require.Zero(t, server.CountRows(t, "groups"))
		})
	}
}

func TestGetGroupHidesInviteCodeFromMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.CreateMember(t).Get(t, group.Path(""))

	apitest.RequireStatus(t, response, http.StatusOK)
	require.NotContains(t, string(response.Body), group.InviteCode)
}

func TestListGroupsOrdersByJoinTime(t *testing.T) {
	t.Parallel()
	older := apitest.NewGroup(t)
	user := older.Server.CreateUser(t)
	newer := user.CreateGroup(t, api.GroupInput{Name: "Room 12"})
	older.Server.Clock.Advance(time.Minute)
	older.Join(t, user, api.HouseholdInput{Name: "Reyes"})

	actual := apitest.Decode[api.GroupList](t, user.Get(t, "/groups")).Items

	require.Len(t, actual, 2)
	require.Equal(t, []uuid.UUID{newer.ID, older.ID}, []uuid.UUID{actual[0].ID, actual[1].ID})
}

func TestListGroupsCountsOthersUnreadMessages(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	group.Server.Exec(t, `INSERT INTO messages (id, thread_id, author_id, text, created_at)
		SELECT gen_random_uuid(), id, unnest($1::uuid[]), 'Hello', $2 FROM threads`,
		[]uuid.UUID{group.Admin.ID, group.Admin.ID, member.ID}, apitest.StartTime)

	actual := apitest.Decode[api.GroupList](t, member.Get(t, "/groups")).Items

	require.Equal(t, 2, actual[0].UnreadCount)
}

func TestUpdateGroupChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	expected := getGroup(t, group.Admin, group)
	expected.Description = "Spring season"

	response := group.Admin.Patch(t, group.Path(""), api.GroupPatch{Description: new("Spring season")})

	require.Equal(t, expected, apitest.Decode[api.Group](t, response))
}

func TestUpdateGroupKeepsPhotoOfAnotherAdmin(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	photoID := user.CreatePhotoUpload(t)
	group := user.CreateGroup(t, api.GroupInput{Name: "U10 Hornets", PhotoUploadID: &photoID})

	response := group.CreateAdmin(t).Patch(t, group.Path(""), api.GroupPatch{Name: new("U11 Hornets")})

	require.Equal(t, api.FormatUploadURL(&photoID), apitest.Decode[api.Group](t, response).PhotoURL)
}

func TestUpdateGroupRemovesPhotoOnNull(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	group := user.CreateGroup(t, api.GroupInput{Name: "U10 Hornets", PhotoUploadID: new(user.CreatePhotoUpload(t))})

	response := user.Patch(t, group.Path(""), apitest.RawJSON(`{"photoUploadId": null}`))

	require.Nil(t, apitest.Decode[api.Group](t, response).PhotoURL)
}

func TestUpdateGroupPublishesChange(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	socket := group.CreateMember(t).OpenSocket(t)

	group.Admin.Patch(t, group.Path(""), api.GroupPatch{Name: new("U11 Hornets")})

	require.Equal(t, []api.RealtimeEvent{{Type: api.RealtimeEventTypeGroupChanged, GroupID: &group.ID}}, socket.DrainEvents(t))
}

func TestAdminOperationsRejectMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	cases := map[string]struct {
		method, path string
		body         any
	}{
		"update group": {http.MethodPatch, group.Path(""), api.GroupPatch{Name: new("Renamed")}},
		"delete group": {http.MethodDelete, group.Path(""), nil},
		"reset invite": {http.MethodPost, group.Path("/invite-code"), nil},
		"approve":      {http.MethodPut, group.MemberPath(member) + "/approval", nil},
		"promote self": {http.MethodPut, group.MemberPath(member) + "/role", api.RoleInput{Role: api.RoleAdmin}},
		"remove other": {http.MethodDelete, group.MemberPath(group.Admin), nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := member.Send(t, testCase.method, testCase.path, testCase.body)

			apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
		})
	}
}

func TestDeleteGroupDeletesGroupOfSoleMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Admin.Delete(t, group.Path(""))

	apitest.RequireStatus(t, response, http.StatusNoContent)
	require.Zero(t, group.Server.CountRows(t, "groups"))
}

func TestDeleteGroupRejectsGroupWithOtherMembers(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMember(t)

	response := group.Admin.Delete(t, group.Path(""))

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeGroupNotEmpty)
}

func TestDeleteGroupPublishesChangeToPendingMember(t *testing.T) {
	t.Parallel()
	group := createApprovalGroup(t)
	socket := group.CreateMember(t).OpenSocket(t)

	group.Admin.Delete(t, group.Path(""))

	require.Equal(t, &group.ID, socket.WaitForEvent(t, api.RealtimeEventTypeGroupChanged).GroupID)
}
