package i18n

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"
	"time"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var valuePattern = regexp.MustCompile(`\{\{\.\w+\}\}`)

func listValuesByMessageID(t *testing.T, languageCode string) map[string][]string {
	t.Helper()
	paths, err := fs.Glob(localeFiles, "locales/*."+languageCode+".json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	valuesByID := map[string][]string{}
	for _, path := range paths {
		content, err := localeFiles.ReadFile(path)
		require.NoError(t, err)
		file, err := goi18n.ParseMessageFileBytes(content, path, nil)
		require.NoError(t, err)
		for _, message := range file.Messages {
			valuesByID[message.ID] = slices.Sorted(slices.Values(valuePattern.FindAllString(message.Other, -1)))
		}
	}
	return valuesByID
}

func TestSpanishHasEveryMessageWithTheSameValues(t *testing.T) {
	t.Parallel()

	assert.Equal(t, listValuesByMessageID(t, "en"), listValuesByMessageID(t, "es"))
}

func TestFormatDateUsesTheLanguage(t *testing.T) {
	t.Parallel()
	date := time.Date(2027, time.March, 6, 0, 0, 0, 0, time.UTC)

	actual := []string{GetTranslator("en").FormatDate(date), GetTranslator("es").FormatDate(date)}

	assert.Equal(t, []string{"Sat, Mar 6", "sáb 6 de mar"}, actual)
}

func TestTranslateKeepsTemplateSyntaxInValuesAsText(t *testing.T) {
	t.Parallel()

	actual := GetTranslator("en").Translate("notification.message", Values{"Actor": "{{.Text}}", "Text": "<b>"})

	assert.Equal(t, "{{.Text}}: <b>", actual)
}
