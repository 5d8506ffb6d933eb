package web

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"net/url"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/language"

	"cubby/server/internal/i18n"
)

// contentSecurityPolicy allows no script, no inline style and nothing from another origin.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed templates
var templateFiles embed.FS

var (
	// languages starts with the default.
	languages       = []language.Tag{language.English, language.Spanish}
	languageMatcher = language.NewMatcher(languages)
	pageTemplates   = parsePageTemplates()
)

type pageKey struct {
	name     string
	language string
}

// pageData is the argument of every page template. It has only the public part of the configuration.
type pageData struct {
	Language     string
	PublicURL    string
	AppStoreURL  *url.URL
	PlayStoreURL *url.URL
	SupportEmail string
	SupportPhone string
	View         any
}

// parsePageTemplates panics on a malformed template, because the files are compiled in.
func parsePageTemplates() map[pageKey]*template.Template {
	templates := map[pageKey]*template.Template{}
	for _, tag := range languages {
		code := tag.String()
		for _, name := range []string{"home", "invite", "schedule", "error"} {
			templates[pageKey{name, code}] = parsePageTemplate("templates/"+name+".html", code)
		}
		for _, name := range DocumentNames {
			templates[pageKey{name, code}] = parsePageTemplate("templates/documents/"+name+"."+code+".html", code)
		}
	}
	return templates
}

func parsePageTemplate(path, languageCode string) *template.Template {
	translator := i18n.GetTranslator(languageCode)
	functions := template.FuncMap{
		"t":           func(messageID string) string { return translator.Translate(messageID, nil) },
		"formatPhone": formatPhone,
	}
	return template.Must(template.New("layout.html").Funcs(functions).
		ParseFS(templateFiles, "templates/layout.html", "templates/partials.html", path))
}

// formatPhone groups the digits of phone. It returns a number without a country code as the operator wrote it.
func formatPhone(phone string) string {
	number, err := phonenumbers.Parse(phone, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return phone
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}

// getTranslator returns the translator that matches the Accept-Language header of r best.
func getTranslator(r *http.Request) *i18n.Translator {
	_, index := language.MatchStrings(languageMatcher, r.Header.Get("Accept-Language"))
	return i18n.GetTranslator(languages[index].String())
}

// renderPage renders into a buffer first, so that a failure leaves the response unwritten.
func (s *Site) renderPage(w http.ResponseWriter, r *http.Request, status int, name string, view any) error {
	data := pageData{
		Language:     getTranslator(r).Language,
		PublicURL:    s.config.PublicURL,
		AppStoreURL:  s.config.AppStoreURL,
		PlayStoreURL: s.config.PlayStoreURL,
		SupportEmail: s.config.SupportEmail,
		SupportPhone: s.config.SupportPhone,
		View:         view,
	}
	var content bytes.Buffer
	if err := pageTemplates[pageKey{name, data.Language}].Execute(&content, data); err != nil {
		return fmt.Errorf("render page %s: %w", name, err)
	}
	header := w.Header()
	setPolicyHeaders(header)
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Language", data.Language)
	header.Add("Vary", "Accept-Language")
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = content.WriteTo(w)
	return nil
}

// setPolicyHeaders keeps a URL, which can contain a token, out of search engines and Referer headers.
func setPolicyHeaders(header http.Header) {
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("X-Robots-Tag", "noindex, nofollow")
}
