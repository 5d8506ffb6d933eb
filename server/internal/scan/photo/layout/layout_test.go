package layout_test

import (
	"image"
	"regexp"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/photo"
	"cubby/server/internal/scan/photo/layout"
	"cubby/server/internal/scan/photo/ocr"
	"cubby/server/internal/scan/scantest"
	"cubby/server/internal/scan/schedule"
)

const characterWidth, lineHeight, textHeight = 12, 28, 16

var wordPattern = regexp.MustCompile(`\S+`)

// createWords returns the word boxes of page as a monospaced printout. Two spaces separate phrases.
func createWords(page string) []ocr.Word {
	var words []ocr.Word
	for lineIndex, line := range strings.Split(page, "\n") {
		for _, span := range wordPattern.FindAllStringIndex(line, -1) {
			left, right := utf8.RuneCountInString(line[:span[0]]), utf8.RuneCountInString(line[:span[1]])
			box := image.Rect(left*characterWidth, 0, right*characterWidth, textHeight).Add(image.Pt(0, lineIndex*lineHeight))
			words = append(words, ocr.Word{Text: line[span[0]:span[1]], Box: box, TextHeight: textHeight, Confidence: 95})
		}
	}
	return words
}

func readWords(t require.TestingT, words []ocr.Word, options schedule.Options) []string {
	items, err := photo.ReadDocument(layout.Analyze(words, options), options)
	require.NoError(t, err)
	return scantest.FormatItems(items)
}

func requireItems(t *testing.T, page string, expected ...string) {
	t.Helper()
	require.Equal(t, expected, readWords(t, createWords(page), scantest.CreateOptions(t)))
}

func TestAnalyzeJoinsWrappedLinesOfParagraph(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Our spring concert will be held on March
12 at 6:30 pm in the auditorium.`,
		"2027-03-12 18:30 | Spring concert | auditorium")
}

func TestAnalyzeReadsColumnsOfListSeparately(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Book Fair     Mar 2      Field Day    May 14
Art Walk      Mar 9      Graduation   Jun 8`,
		"2027-03-02 | Book Fair", "2027-03-09 | Art Walk", "2027-05-14 | Field Day", "2027-06-08 | Graduation")
}

func TestAnalyzeReadsCardsSeparately(t *testing.T) {
	t.Parallel()
	requireItems(t, `
Story Hour      Puppet Show
Feb 3           Feb 27
4pm             11am`,
		"2027-02-03 16:00 | Story Hour", "2027-02-27 11:00 | Puppet Show")
}

func TestAnalyzeJoinsDateBadge(t *testing.T) {
	t.Parallel()
	requireItems(t, `
FEB    Practice
 6     9:00 AM

FEB    Team Dinner
 9     6:00 PM`,
		"2027-02-06 09:00 | Practice", "2027-02-09 18:00 | Team Dinner")
}

func TestAnalyzeKeepsMonthHeadingsApartFromDays(t *testing.T) {
	t.Parallel()
	requireItems(t, `
June
Sat 5     Time Trials
Sat 26    Relays
July
Wed 7     Finals
Sat 10    Picnic`,
		"2027-06-05 | Time Trials", "2027-06-26 | Relays", "2027-07-07 | Finals", "2027-07-10 | Picnic")
}

func TestAnalyzeIgnoresStatusBarClock(t *testing.T) {
	t.Parallel()
	requireItems(t, `9:41

Picture Day
March 5`,
		"2027-03-05 | Picture Day")
}

func TestAnalyzeIgnoresTimeAtWhichEmailWasSent(t *testing.T) {
	t.Parallel()
	requireItems(t, `
office@school.example        Fri, Jan 8, 2:47 PM

Conference, February 3 at 4:20 PM`,
		"2027-02-03 16:20 | Conference")
}

func TestAnalyzeFindsHeadline(t *testing.T) {
	t.Parallel()
	headline := ocr.Word{Text: "Bingo", Box: image.Rect(0, -100, 300, -40), TextHeight: 60, Confidence: 95}

	document := layout.Analyze(append(createWords("Come and play\nMarch 5 at 6pm"), headline), scantest.CreateOptions(t))

	require.Equal(t, "Bingo", document.Headline)
}

func TestAnalyzeCorrectsMisreadDigits(t *testing.T) {
	t.Parallel()
	for misread, expected := range map[string]string{
		"Apr ll":        "Apr 11",
		"March igth":    "March 19th",
		"1O:3O am":      "10:30 am",
		"11:30am-ipm":   "11:30am-1pm",
		"June 21°, 1pm": "June 21th, 1pm",
		"Thu 3725":      "Thu 3/25",
		"I am Sam":      "I am Sam",
		"May is here":   "May is here",
	} {
		require.Equal(t, expected, layout.Analyze(createWords(misread), scantest.CreateOptions(t)).Text)
	}
}
