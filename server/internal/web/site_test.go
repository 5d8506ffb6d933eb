package web_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/web"
)

var tagPattern = regexp.MustCompile(`<\w+`)

func requireErrorPage(t *testing.T, response *apitest.Response, expectedStatus int, expectedTitle string) {
	t.Helper()
	apitest.RequireStatus(t, response, expectedStatus)
	require.Contains(t, string(response.Body), "<h1>"+expectedTitle+"</h1>")
}

// createSecretPaths returns the paths whose second segment is an invite code or a token.
func createSecretPaths(t *testing.T, group *apitest.Group) []string {
	t.Helper()
	return []string{
		"/join/" + group.InviteCode,
		group.Admin.CreateShareLink(t, api.ShareLinkKindSchedule),
		group.Admin.CreateShareLink(t, api.ShareLinkKindCalendar),
	}
}

func TestEveryPageSendsPolicyHeaders(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	paths := append(createSecretPaths(t, group), "/", "/privacy", "/terms", "/support", "/delete-account", "/join/UNKNOWN")

	for _, path := range paths {
		header := group.Server.Get(t, path).Header

		assert.Equal(t, "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "+
			"base-uri 'none'; form-action 'none'; frame-ancestors 'none'", header.Get("Content-Security-Policy"), path)
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"), path)
		assert.Equal(t, "noindex, nofollow", header.Get("X-Robots-Tag"), path)
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), path)
		assert.Contains(t, []string{"no-store", "private, no-cache"}, header.Get("Cache-Control"), path)
	}
}

func TestRequestLogOmitsCodesAndTokens(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	paths := createSecretPaths(t, group)
	var output bytes.Buffer
	instance := group.Server.StartInstance(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&output, nil))
	})
	requestPaths := func() {
		for _, path := range paths {
			instance.App.Handler.ServeHTTP(httptest.NewRecorder(), instance.NewRequest(t, http.MethodGet, path, http.NoBody))
		}
	}

	requestPaths()
	instance.Exec(t, "ALTER TABLE groups RENAME TO renamed_groups")
	requestPaths()

	require.Equal(t, len(paths), strings.Count(output.String(), `"status":200`))
	require.Equal(t, len(paths), strings.Count(output.String(), `"error":`))
	for _, path := range paths {
		require.NotContains(t, output.String(), strings.Split(path, "/")[2])
	}
}

func TestDatabaseFailureRendersErrorPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Exec(t, "DROP TABLE share_links")

	response := server.Get(t, "/schedule/TOKEN")

	requireErrorPage(t, response, http.StatusInternalServerError, "Something went wrong")
}

func TestUnknownPathRendersNotFoundPageForBrowser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/missing", "/join/", "/join/%00", "/schedule/%FF", "/assets/..%2Fsite.go"} {
		response := server.GetWithHeader(t, path, "Accept", "text/html")

		requireErrorPage(t, response, http.StatusNotFound, "We can’t find that page")
	}
}

func TestPageLanguageFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedByHeader := map[string]string{
		"": "en", "es-MX,es;q=0.9,en;q=0.8": "es", "en-US,es;q=0.5": "en", "fr,es;q=0.5": "es", "de": "en", ";;;": "en",
	}

	for header, expected := range expectedByHeader {
		response := server.GetWithHeader(t, "/", "Accept-Language", header)

		assert.Contains(t, string(response.Body), `<html lang="`+expected+`">`, header)
	}
}

func TestSpanishDocumentHasEveryElementOfEnglishDocument(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, name := range web.DocumentNames {
		english := server.GetText(t, "/"+name)
		spanish := string(server.GetWithHeader(t, "/"+name, "Accept-Language", "es").Body)

		assert.Equal(t, tagPattern.FindAllString(english, -1), tagPattern.FindAllString(spanish, -1), name)
	}
}

func TestSupportPageLinksConfiguredEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *config.Config, _ *app.Dependencies) { config.SupportEmail = "help@example.com" })

	actual := server.GetText(t, "/support")

	require.Contains(t, actual, `href="mailto:help@example.com"`)
}
