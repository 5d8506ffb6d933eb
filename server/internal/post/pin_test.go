package post_test

import (
	"net/http"
	"testing"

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
