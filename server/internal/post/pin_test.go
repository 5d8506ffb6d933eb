package post_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func sendPin(t *testing.T, member *apitest.Member, post api.Post, isPinned bool) *apitest.Response {
	t.Helper()
	return member.Put(t, apitest.FormatPostPath(post, "/pin"), api.PinInput{Pinned: isPinned})
}

func TestAdminPinsAndUnpinsAnyPost(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := group.CreateMember(t).CreatePost(t, group, api.PostInput{Text: "Parking"})

	pinned := apitest.Decode[api.Post](t, sendPin(t, group.Admin, post, true))
	unpinned := apitest.Decode[api.Post](t, sendPin(t, group.Admin, post, false))

	require.True(t, pinned.Pinned)
	require.False(t, unpinned.Pinned)
}

func TestMemberCannotPin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)

	onCreate := member.Post(t, group.Path("/posts"), api.PostInput{Text: "Parking", Pinned: new(true)})
	afterCreate := sendPin(t, member, member.CreatePost(t, group, api.PostInput{Text: "Parking"}), true)

	apitest.RequireErrorCode(t, onCreate, http.StatusForbidden, api.ErrorCodeForbidden)
	apitest.RequireErrorCode(t, afterCreate, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestConcurrentPinsStopAtLimit(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	statusCounts := apitest.SendConcurrently(make([]int, 25), func(int) *apitest.Response {
		return group.Admin.Post(t, group.Path("/posts"), api.PostInput{Text: "Parking", Pinned: new(true)})
	})

	require.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusConflict: 5}, statusCounts)
}

func TestMemberCannotUnpin(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	post := group.Admin.CreatePost(t, group, api.PostInput{Text: "Parking", Pinned: new(true)})

	response := sendPin(t, group.CreateMember(t), post, false)

	apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func unlinkPost(t *testing.T, author *apitest.Member, post api.Post) api.Post {
	t.Helper()
	patch := api.PostPatch{EventID: nullable.NewNullNullable[uuid.UUID]()}
	return apitest.Decode[api.Post](t, author.Patch(t, apitest.FormatPostPath(post, ""), patch))
}

func TestChangingTheLinkKeepsThePinOfCurrentPost(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	post := group.Admin.CreatePost(t, group, api.PostInput{Text: "Parking", Pinned: new(true), EventID: &event.ID})

	actual := unlinkPost(t, group.Admin, post)

	require.True(t, actual.Pinned)
}

func TestChangingTheLinkUnpinsExpiredPost(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	post := group.Admin.CreatePost(t, group, api.PostInput{Text: "Parking", Pinned: new(true), EventID: &event.ID})
	group.Server.Clock.Set(event.End)

	actual := unlinkPost(t, group.Admin, post)

	require.False(t, actual.Pinned)
}
