package sharelink_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// runForEachKind runs test in parallel for both kinds of link.
func runForEachKind(t *testing.T, test func(t *testing.T, kind api.ShareLinkKind)) {
	t.Helper()
	for _, kind := range []api.ShareLinkKind{api.ShareLinkKindCalendar, api.ShareLinkKindSchedule} {
		t.Run(string(kind), func(t *testing.T) {
			t.Parallel()
			test(t, kind)
		})
	}
}

func TestCreateLinkReturnsExistingLink(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	expected := user.CreateShareLink(t, api.ShareLinkKindSchedule)

	actual := user.CreateShareLink(t, api.ShareLinkKindSchedule)

	require.Equal(t, expected, actual)
}

func TestListLinksReturnsOnlyOwnLinks(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	path := user.CreateShareLink(t, api.ShareLinkKindCalendar)
	user.Server.CreateUser(t).CreateShareLink(t, api.ShareLinkKindSchedule)

	actual := apitest.Decode[api.ShareLinkList](t, user.Get(t, "/me/share-links"))

	require.Equal(t, []api.ShareLink{{Kind: api.ShareLinkKindCalendar, URL: apitest.PublicURL + path}}, actual.Items)
}

func TestRevokedLinkEndsAtOnce(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, kind api.ShareLinkKind) {
		t.Helper()
		user := apitest.NewServer(t).CreateUser(t)
		path := user.CreateShareLink(t, kind)
		etag := user.Server.Get(t, path).Header.Get("ETag")

		apitest.RequireStatus(t, user.Delete(t, "/me/share-links/"+string(kind)), http.StatusNoContent)

		apitest.RequireStatus(t, user.Server.GetWithHeader(t, path, "If-None-Match", etag), http.StatusNotFound)
	})
}

func TestRevokeLinkKeepsOtherKind(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	path := user.CreateShareLink(t, api.ShareLinkKindCalendar)

	apitest.RequireStatus(t, user.Delete(t, "/me/share-links/schedule"), http.StatusNoContent)

	apitest.RequireStatus(t, user.Server.Get(t, path), http.StatusOK)
}

func TestLinkCreatedAfterRevocationHasNewToken(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	revokedPath := user.CreateShareLink(t, api.ShareLinkKindSchedule)
	user.Delete(t, "/me/share-links/schedule")

	actual := user.CreateShareLink(t, api.ShareLinkKindSchedule)

	require.NotEqual(t, revokedPath, actual)
}

func TestScheduleTokenDoesNotOpenFeed(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	token := strings.TrimPrefix(user.CreateShareLink(t, api.ShareLinkKindSchedule), "/schedule/")

	response := user.Server.Get(t, "/calendar/"+token+"/cubby.ics")

	apitest.RequireStatus(t, response, http.StatusNotFound)
}

func TestAccountDeletionEndsLink(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	path := user.CreateShareLink(t, api.ShareLinkKindCalendar)

	apitest.RequireStatus(t, user.Delete(t, "/me"), http.StatusNoContent)

	apitest.RequireStatus(t, user.Server.Get(t, path), http.StatusNotFound)
}

func TestLeavingGroupRemovesItsEvents(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, kind api.ShareLinkKind) {
		t.Helper()
		group := apitest.NewGroup(t)
		event := group.CreateEvent(t, apitest.NewEventInput())
		member := group.CreateMember(t)
		path := member.CreateShareLink(t, kind)
		require.Contains(t, group.Server.GetText(t, path), event.Title)

		apitest.RequireStatus(t, member.Delete(t, group.MemberPath(member)), http.StatusNoContent)

		require.NotContains(t, group.Server.GetText(t, path), event.Title)
	})
}

func TestLinkOmitsEventsOfPendingMembership(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, kind api.ShareLinkKind) {
		t.Helper()
		input := api.GroupInput{Name: "Room 12", Privacy: new(api.GroupPrivacyAdminApproval)}
		group := apitest.NewServer(t).CreateUser(t).CreateGroup(t, input)
		event := group.CreateEvent(t, apitest.NewEventInput())

		actual := group.Server.GetText(t, group.CreateMember(t).CreateShareLink(t, kind))

		require.NotContains(t, actual, event.Title)
	})
}

func TestLinkOmitsEventThatInvitesOnlyOtherHouseholds(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, kind api.ShareLinkKind) {
		t.Helper()
		group := apitest.NewGroup(t)
		input := apitest.NewEventInput()
		input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.CreateMember(t))
		group.CreateEvent(t, input)

		actual := group.Server.GetText(t, group.Admin.CreateShareLink(t, kind))

		require.NotContains(t, actual, input.Title)
	})
}

func TestLinkOmitsDeletedEvent(t *testing.T) {
	t.Parallel()
	runForEachKind(t, func(t *testing.T, kind api.ShareLinkKind) {
		t.Helper()
		group := apitest.NewGroup(t)
		event := group.CreateEvent(t, apitest.NewEventInput())
		group.Admin.DeleteEvent(t, event)

		actual := group.Server.GetText(t, group.Admin.CreateShareLink(t, kind))

		require.NotContains(t, actual, event.Title)
	})
}
