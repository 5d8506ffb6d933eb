// Package i18n translates the text that the server shows to users: notifications, SMS, email and web pages.
// Each area has its messages in locales/AREA.LANGUAGE.json, in go-i18n's format.
package i18n

import (
	"embed"
	"io/fs"
	"time"

	"github.com/goodsign/monday"
	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

//go:embed locales/*.json
var localeFiles embed.FS

// Values are the named values of a message. A value named Count selects the plural form.
type Values map[string]any

// Translator formats text in one language. It is safe for concurrent use.
type Translator struct {
	// Language is the language's code, such as "en".
	Language   string
	localizer  *goi18n.Localizer
	dateLocale monday.Locale
}

var (
	bundle  = loadBundle()
	english = &Translator{Language: "en", localizer: goi18n.NewLocalizer(bundle, "en"), dateLocale: monday.LocaleEnUS}
	spanish = &Translator{Language: "es", localizer: goi18n.NewLocalizer(bundle, "es"), dateLocale: monday.LocaleEsES}
)

// loadBundle panics on a malformed file, because the files are compiled in.
func loadBundle() *goi18n.Bundle {
	bundle := goi18n.NewBundle(language.English)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(err)
		}
	}
	return bundle
}

// GetTranslator returns the translator for a language code, or the English one for an unsupported code.
func GetTranslator(languageCode string) *Translator {
	if languageCode == spanish.Language {
		return spanish
	}
	return english
}

// Translate returns the message messageID with values inserted as plain text. It panics on an unknown messageID.
func (t *Translator) Translate(messageID string, values Values) string {
	text, err := t.localizer.Localize(&goi18n.LocalizeConfig{
		MessageID: messageID, TemplateData: values, PluralCount: values["Count"],
	})
	// Given a Count, a message that has no plural forms yields its text together with an error.
	if err != nil && text == "" {
		panic(err)
	}
	return text
}

// FormatDate formats the date of instant in its own location, as in "Sat, Mar 6".
func (t *Translator) FormatDate(instant time.Time) string {
	return t.Format(instant, "format.date")
}

// FormatTime formats the time of day of instant in its own location, as in "5:30 PM".
func (t *Translator) FormatTime(instant time.Time) string {
	return t.Format(instant, "format.time")
}

// Format formats instant with the Go time layout that the message layoutID holds.
func (t *Translator) Format(instant time.Time, layoutID string) string {
	return monday.Format(instant, t.Translate(layoutID, nil), t.dateLocale)
}
