package apitest

import (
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
