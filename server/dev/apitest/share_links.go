package apitest

import (
	"net/http"
	"strings"
	"testing"

	"cubby/server/api"
)

// CreateShareLink returns the path of u's link of kind, which it creates if there is none.
func (u *User) CreateShareLink(t testing.TB, kind api.ShareLinkKind) string {
	t.Helper()
	link := Decode[api.ShareLink](t, u.Put(t, "/me/share-links/"+string(kind), nil))
	return strings.TrimPrefix(link.URL, PublicURL)
}

// GetWithHeader sends a GET request with one additional header.
func (c *Client) GetWithHeader(t testing.TB, path, name, value string) *Response {
	t.Helper()
	request := c.NewRequest(t, http.MethodGet, path, http.NoBody)
	request.Header.Set(name, value)
	return c.Do(t, request)
}

// GetText requires a 200 response from path and returns its body.
func (c *Client) GetText(t testing.TB, path string) string {
	t.Helper()
	response := c.Get(t, path)
	RequireStatus(t, response, http.StatusOK)
	return string(response.Body)
}
