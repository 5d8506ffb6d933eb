package web_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

const (
	markupText        = `"><script>alert(1)</script>`
	escapedMarkupText = `&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;`
)

func TestInvitePageShowsGroupAndNormalizedCode(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	actual := group.Server.GetText(t, "/join/"+strings.ToLower(group.InviteCode))

	require.Contains(t, actual, group.Name)
	require.Contains(t, actual, `href="cubby://join/`+group.InviteCode+`"`)
	require.Contains(t, actual, group.InviteCode[:5]+" "+group.InviteCode[5:])
}

func TestInvitePageShowsGroupPhoto(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	group := user.CreateGroup(t, api.GroupInput{Name: "Pack 41", PhotoUploadID: new(user.CreatePhotoUpload(t))})

	actual := group.Server.GetText(t, "/join/"+group.InviteCode)

	require.Contains(t, actual, `src="/invites/`+group.InviteCode+`/photo"`)
}

func TestInvitePageLinksOnlyConfiguredStores(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t, func(config *config.Config, _ *app.Dependencies) {
		config.PlayStoreURL = &url.URL{Scheme: "https", Host: "play.example", Path: "/details", RawQuery: "id=app.cubby"}
	})

	actual := group.Server.GetText(t, "/join/"+group.InviteCode)

	require.Contains(t, actual, `href="https://play.example/details?id=app.cubby"`)
	require.NotContains(t, actual, "App Store")
}

func TestInvitePageEscapesGroupName(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).CreateUser(t).CreateGroup(t, api.GroupInput{Name: markupText})

	actual := group.Server.GetText(t, "/join/"+group.InviteCode)

	require.NotContains(t, actual, "<script")
	require.Contains(t, actual, escapedMarkupText)
}

func TestHouseholdInvitePageOmitsHouseholdName(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.Join(t, group.Server.CreateUser(t), api.HouseholdInput{Name: "Okafor family"})
	invite := apitest.Decode[api.HouseholdInvite](t, member.Post(t, group.Path("/household/invite"), nil))

	actual := group.Server.GetText(t, "/join/"+invite.Code)

	require.Contains(t, actual, "Join your family in")
	require.NotContains(t, actual, "Okafor")
}

func TestInvitePageRejectsResetCode(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	apitest.RequireStatus(t, group.Admin.Post(t, group.Path("/invite-code"), nil), http.StatusOK)

	response := group.Server.Get(t, "/join/"+group.InviteCode)

	requireErrorPage(t, response, http.StatusNotFound, "This invite doesn’t work")
	require.NotContains(t, string(response.Body), group.Name)
}

func TestInvitePageSharesAddressLimitWithAPI(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *config.Config, _ *app.Dependencies) { config.AddressRateLimit = 2 })
	server.Get(t, "/invites/UNKNOWN/photo")
	apitest.RequireStatus(t, server.Get(t, "/join/UNKNOWN"), http.StatusNotFound)

	response := server.Get(t, "/join/UNKNOWN")

	requireErrorPage(t, response, http.StatusTooManyRequests, "Too many tries")
	require.NotEmpty(t, response.Header.Get("Retry-After"))
}
