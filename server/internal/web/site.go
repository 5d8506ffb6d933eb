// Package web renders the pages, the calendar feed and the app association files, which need no session.
// A Serve function that returns an error has written nothing, and its caller passes the error to ServeError.
package web

import (
	"net/http"

	"cubby/server/internal/apperror"
	"cubby/server/internal/config"
	"cubby/server/internal/group"
	"cubby/server/internal/sharelink"
)

// DocumentNames are the paths of the text pages. Each has templates/documents/NAME.LANGUAGE.html.
var DocumentNames = []string{"privacy", "terms", "support", "delete-account"}

// Site serves the web routes.
type Site struct {
	config     config.Config
	groups     *group.Service
	shareLinks *sharelink.Service
}

// errorView holds the message ids of an error page.
type errorView struct {
	TitleID string
	TextID  string
}

// NewSite returns a Site.
func NewSite(config config.Config, groups *group.Service, shareLinks *sharelink.Service) *Site {
	return &Site{config: config, groups: groups, shareLinks: shareLinks}
}

// ServeHome serves the page that introduces the app.
func (s *Site) ServeHome(w http.ResponseWriter, r *http.Request) error {
	return s.renderPage(w, r, http.StatusOK, "home", nil)
}

// ServeDocument serves name, which is one of DocumentNames.
func (s *Site) ServeDocument(w http.ResponseWriter, r *http.Request, name string) error {
	return s.renderPage(w, r, http.StatusOK, name, nil)
}

// ServeError serves the page that explains coded, with its status.
func (s *Site) ServeError(w http.ResponseWriter, r *http.Request, coded *apperror.Error) error {
	prefix := "web.error." + selectErrorMessage(coded)
	return s.renderPage(w, r, coded.Status, "error", errorView{TitleID: prefix + ".title", TextID: prefix + ".text"})
}

func selectErrorMessage(coded *apperror.Error) string {
	switch {
	case coded == group.ErrInvalidInvite:
		return "invalidInvite"
	case coded == sharelink.ErrLinkNotFound:
		return "revokedLink"
	case coded.Status == http.StatusNotFound:
		return "notFound"
	case coded.Status == http.StatusTooManyRequests:
		return "rateLimited"
	default:
		return "unavailable"
	}
}
