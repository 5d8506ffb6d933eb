package web

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"fmt"
	"net/http"
	"time"

	"cubby/server/internal/apperror"
)

//go:embed assets
var assetFiles embed.FS

// ServeAsset serves the file in assets/ that the path value "name" names.
func ServeAsset(w http.ResponseWriter, r *http.Request) error {
	name := r.PathValue("name")
	content, err := assetFiles.ReadFile("assets/" + name)
	if err != nil {
		return apperror.NotFound("asset")
	}
	serveFile(w, r, name, content)
	return nil
}

// ServeFeed serves the iCalendar document of the path value "token".
func (s *Site) ServeFeed(w http.ResponseWriter, r *http.Request) error {
	content, err := s.shareLinks.GetFeed(r.Context(), r.PathValue("token"))
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "text/calendar; charset=utf-8")
	serveFile(w, r, "cubby.ics", content)
	return nil
}

// serveFile serves content with its hash as the ETag, or 304 if the client has it. A client revalidates on every use,
// so a change or a revocation applies at once. Without a Content-Type header, name and content determine the type.
func serveFile(w http.ResponseWriter, r *http.Request, name string, content []byte) {
	header := w.Header()
	setPolicyHeaders(header)
	header.Set("Cache-Control", "private, no-cache")
	header.Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256(content)))
	http.ServeContent(w, r, name, time.Time{}, bytes.NewReader(content))
}
