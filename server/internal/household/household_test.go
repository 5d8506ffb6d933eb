package household_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func createFullInput() api.HouseholdInput {
	return api.HouseholdInput{
		Name:     "Muñoz",
		Children: &[]api.ChildInput{{Name: "Zoë"}, {Name: "Leo"}},
		Phone:    new("(202) 555-0143"),
		Email:    new(" Munoz@Example.com "),
	}
}

func updateHousehold(t *testing.T, member *apitest.Member, group *apitest.Group, input api.HouseholdInput) api.Household {
	t.Helper()
	return apitest.Decode[api.Household](t, member.Put(t, group.Path("/household"), input))
}

func searchHouseholds(t *testing.T, viewer *apitest.Member, group *apitest.Group, search string) []api.Household {
	t.Helper()
	return apitest.Decode[api.HouseholdList](t, viewer.Get(t, group.Path("/households?search="+url.QueryEscape(search)))).Items
}

func listNames(households []api.Household) []string {
	names := []string{}
	for _, household := range households {
		names = append(names, household.Name)
	}
	return names
}

func TestUpdateHouseholdReturnsNormalizedUnsharedContacts(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	actual := updateHousehold(t, group.Admin, group, createFullInput())

	require.Equal(t, api.Household{
		ID:            group.Admin.HouseholdID,
		Name:          "Muñoz",
		Adults:        []api.Person{{ID: group.Admin.ID, DisplayName: group.Admin.DisplayName}},
		HasAdmin:      true,
		Children:      []api.Child{{ID: actual.Children[0].ID, Name: "Zoë"}, {ID: actual.Children[1].ID, Name: "Leo"}},
		Phone:         new("+12025550143"),
		Email:         new("munoz@example.com"),
		ShareChildren: true,
	}, actual)
}

func TestUpdateHouseholdCompletesPlaceholder(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	updateHousehold(t, group.Admin, group, createFullInput())

	require.True(t, apitest.Decode[api.Group](t, group.Admin.Get(t, group.Path(""))).IsHouseholdComplete)
}

func TestUpdateHouseholdKeepsIDOfRenamedChild(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	childID := updateHousehold(t, group.Admin, group, createFullInput()).Children[1].ID

	actual := updateHousehold(
		t,
		group.Admin,
		group,
		api.HouseholdInput{Name: "Muñoz", Children: &[]api.ChildInput{{ID: &childID, Name: "Leonardo"}}},
	)

	require.Equal(t, []api.Child{{ID: childID, Name: "Leonardo"}}, actual.Children)
}

func TestUpdateHouseholdIgnoresChildIDOfAnotherHousehold(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	expected := updateHousehold(t, group.Admin, group, createFullInput())

	input := api.HouseholdInput{Name: "Reyes", Children: &[]api.ChildInput{{ID: &expected.Children[0].ID, Name: "Mia"}}}
	updateHousehold(t, group.CreateMember(t), group, input)

	require.Equal(t, expected, apitest.Decode[api.Household](t, group.Admin.Get(t, group.Path("/household"))))
}

func TestUpdateHouseholdClearsBlankContacts(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	updateHousehold(t, group.Admin, group, createFullInput())

	actual := updateHousehold(t, group.Admin, group, api.HouseholdInput{Name: "Muñoz", Phone: new(" "), Email: new("")})

	require.Nil(t, actual.Phone)
	require.Nil(t, actual.Email)
}

func TestSecondAdultSeesUnsharedFields(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	updateHousehold(t, group.Admin, group, createFullInput())

	actual := searchHouseholds(t, group.CreateSecondAdult(t, group.Admin), group, "")

	require.Equal(t, new("+12025550143"), actual[0].Phone)
}

func TestDirectoryShowsEachFieldByItsOwnToggle(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := createFullInput()
	input.SharePhone = new(true)
	group.Join(t, group.Server.CreateUser(t), input)

	actual := searchHouseholds(t, group.Admin, group, "Muñoz")[0]

	require.Equal(t, new("+12025550143"), actual.Phone)
	require.Nil(t, actual.Email)
	require.Len(t, actual.Children, 2)
}

func TestDirectoryHidesUnsharedPhoneBesideSharedEmail(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := createFullInput()
	input.ShareEmail = new(true)
	group.Join(t, group.Server.CreateUser(t), input)

	actual := searchHouseholds(t, group.Admin, group, "Muñoz")[0]

	require.Nil(t, actual.Phone)
	require.Equal(t, new("munoz@example.com"), actual.Email)
}

func TestDirectorySortsIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	for _, name := range []string{"de la Cruz", "Baker", "Álvarez"} {
		group.Join(t, group.Server.CreateUser(t), api.HouseholdInput{Name: name})
	}

	actual := searchHouseholds(t, group.Admin, group, "")

	require.Equal(t, []string{"Álvarez", "Baker", "de la Cruz", group.Admin.DisplayName}, listNames(actual))
}

func TestDirectorySearch(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.Join(t, group.Server.CreateUser(t), createFullInput())
	member.Patch(t, "/me", api.UserPatch{DisplayName: new("Søren")})
	cases := map[string][]string{
		"MUNOZ": {"Muñoz"},
		"úño":   {"Muñoz"},
		"soren": {"Muñoz"},
		"zoe":   {"Muñoz"},
		"%":     {},
		"0143":  {},
	}
	for search, expected := range cases {
		t.Run(search, func(t *testing.T) {
			require.Equal(t, expected, listNames(searchHouseholds(t, group.Admin, group, search)))
		})
	}
}

func TestDirectorySearchIgnoresUnsharedChildren(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := createFullInput()
	input.ShareChildren = new(false)
	group.Join(t, group.Server.CreateUser(t), input)

	actual := searchHouseholds(t, group.Admin, group, "Zoë")

	require.Empty(t, actual)
}

func TestDirectoryOmitsPendingHousehold(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).
		CreateUser(t).
		CreateGroup(t, api.GroupInput{Name: "Room 12", Privacy: new(api.GroupPrivacyAdminApproval)})
	group.CreateMember(t)

	actual := searchHouseholds(t, group.Admin, group, "")

	require.Equal(t, []string{group.Admin.DisplayName}, listNames(actual))
}

func TestDirectoryPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.InsertMembers(t, 250)

	firstPage := apitest.Decode[api.HouseholdList](t, group.Admin.Get(t, group.Path("/households")))
	lastPage := apitest.Decode[api.HouseholdList](
		t,
		group.Admin.Get(t, group.Path("/households?cursor="+*firstPage.NextCursor)),
	)

	var actual []uuid.UUID
	for _, household := range append(firstPage.Items, lastPage.Items...) {
		actual = append(actual, household.ID)
	}
	require.ElementsMatch(t, apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT id FROM households"), actual)
	require.Nil(t, lastPage.NextCursor)
}

func TestSuggestionCopiesPreviousHouseholdWithContactsUnshared(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := createFullInput()
	input.SharePhone = new(true)
	updateHousehold(t, group.Admin, group, input)

	actual := apitest.Decode[api.HouseholdInput](t, group.Admin.Get(t, "/me/household-suggestion"))

	require.Equal(t, api.HouseholdInput{
		Name:          "Muñoz",
		Children:      input.Children,
		Phone:         new("+12025550143"),
		Email:         new("munoz@example.com"),
		SharePhone:    new(false),
		ShareEmail:    new(false),
		ShareChildren: new(true),
	}, actual)
}

func TestSuggestionFallsBackToAccount(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	actual := apitest.Decode[api.HouseholdInput](t, user.Get(t, "/me/household-suggestion"))

	require.Equal(t, user.DisplayName, actual.Name)
	require.Equal(t, &user.Email, actual.Email)
}

func TestUpdateHouseholdRemovesDeletedChildFromRsvps(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t, "Ana", "Leo")
	children := apitest.Decode[api.Household](t, member.Get(t, group.Path("/household"))).Children
	event := group.CreateEvent(t, apitest.NewEventInput())
	rsvp := api.RsvpInput{Answer: api.RsvpAnswerGoing, ChildIDs: &[]uuid.UUID{children[0].ID, children[1].ID}}
	apitest.RequireStatus(t, member.Put(t, apitest.EventPath(event, "/rsvp"), rsvp), http.StatusOK)

	input := api.HouseholdInput{Name: "Reyes", Children: &[]api.ChildInput{{ID: &children[0].ID, Name: "Ana"}}}
	apitest.RequireStatus(t, member.Put(t, group.Path("/household"), input), http.StatusOK)

	require.Equal(t, &[]uuid.UUID{children[0].ID}, member.GetEvent(t, event).MyRsvp.ChildIDs)
}
