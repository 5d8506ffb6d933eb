package httpapi

import (
	"context"
	"net/http"
	"strings"

	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/web"
)

var errRouteNotFound = apperror.NotFound("route")

// pageFunc serves a route of the web site. It has written nothing when it returns an error.
type pageFunc func(http.ResponseWriter, *http.Request) error

// pageRouter registers the routes that browsers and calendar apps request. None of them takes a session.
type pageRouter struct {
	mux  *http.ServeMux
	site *web.Site
}

func (p pageRouter) registerRoutes(limiter *rateLimiter) {
	p.registerRoute("GET /{$}", p.site.ServeHome)
	p.registerRoute("GET /join/{code}", limiter.limitPage(p.site.ServeInvite))
	p.registerRoute("GET /schedule/{token}", p.site.ServeSchedule)
	p.registerRoute("GET /calendar/{token}/cubby.ics", p.site.ServeFeed)
	p.registerRoute("GET /assets/{name}", web.ServeAsset)
	p.registerRoute("GET /.well-known/apple-app-site-association", p.site.ServeAppleAssociation)
	p.registerRoute("GET /.well-known/assetlinks.json", p.site.ServeAndroidAssociation)
	for _, name := range web.DocumentNames {
		p.registerRoute("GET /"+name, func(w http.ResponseWriter, r *http.Request) error { return p.site.ServeDocument(w, r, name) })
	}
	p.mux.HandleFunc("/", p.serveUnknownRoute)
}

func (p pageRouter) registerRoute(pattern string, serve pageFunc) {
	p.mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		if !db.IsStorableText(r.URL.Path) {
			p.writeErrorPage(w, r, errRouteNotFound)
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		if err := serve(w, r.WithContext(ctx)); err != nil {
			p.writeErrorPage(w, r, err)
		}
	})
}

// serveUnknownRoute responds with a page to a browser, and with an API error to any other client.
func (p pageRouter) serveUnknownRoute(w http.ResponseWriter, r *http.Request) {
	if strings.Contains(r.Header.Get("Accept"), "text/html") {
		p.writeErrorPage(w, r, errRouteNotFound)
		return
	}
	writeError(w, r, errRouteNotFound)
}

func (p pageRouter) writeErrorPage(w http.ResponseWriter, r *http.Request, err error) {
	if err := p.site.ServeError(w, r, recordError(w, err)); err != nil {
		writeError(w, r, err)
	}
}
