package web_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

const (
	appleAssociationPath   = "/.well-known/apple-app-site-association"
	androidAssociationPath = "/.well-known/assetlinks.json"
)

func TestAppleAssociationCoversOnlyInviteLinks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *config.Config, _ *app.Dependencies) { config.AppleTeamID = "ABCDE12345" })

	response := server.Get(t, appleAssociationPath)

	expected := `{"applinks": {"details": [{"appIDs": ["ABCDE12345.app.cubby.mobile"], "components": [{"/": "/join/*"}]}]}}`
	require.JSONEq(t, expected, string(response.Body))
	require.Equal(t, "application/json", response.Header.Get("Content-Type"))
}

func TestAndroidAssociationListsFingerprints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *config.Config, _ *app.Dependencies) {
		config.AndroidCertFingerprints = []string{"AA:BB", "CC:DD"}
	})

	actual := server.GetText(t, androidAssociationPath)

	require.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.cubby.mobile", "sha256_cert_fingerprints": ["AA:BB", "CC:DD"]}
	}]`, actual)
}

func TestUnconfiguredAssociationIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := []int{server.Get(t, appleAssociationPath).Status, server.Get(t, androidAssociationPath).Status}

	require.Equal(t, []int{http.StatusNotFound, http.StatusNotFound}, actual)
}
