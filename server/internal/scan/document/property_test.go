package document_test

import (
	"encoding/csv"
	"flag"
	"fmt"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"cubby/server/internal/scan/document"
	"cubby/server/internal/scan/scantest"
)

// TestMain fixes the seed of the property tests. -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "20270110"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

var (
	dateLayouts = []string{
		"2006-01-02", "Jan 2, 2006", "January 2", "Monday, January 2", "Mon 2 Jan", "2-Jan-06", "2 January 2006",
		"1/2/2006", "01/02/06", "Mon 1/2", "1/2",
	}
	timeLayouts = []string{"3:04 PM", "3:04pm", "03:04 PM", "3:04:05 PM", "3.04pm"}
)

// drawStarts returns ascending wall-clock times within one season after the reference date.
func drawStarts(t *rapid.T) []time.Time {
	date := time.Date(2027, time.January, 10+rapid.IntRange(1, 120).Draw(t, "firstDayOffset"), 0, 0, 0, 0, time.UTC)
	starts := make([]time.Time, rapid.IntRange(1, 8).Draw(t, "eventCount"))
	for index := range starts {
		date = date.AddDate(0, 0, rapid.IntRange(1, 14).Draw(t, "dayGap"))
		starts[index] = date.Add(time.Duration(rapid.IntRange(6*4, 22*4).Draw(t, "quarterHour")) * 15 * time.Minute)
	}
	return starts
}

// checkRoundTrip asserts that reading the output of format gives back the drawn starts.
func checkRoundTrip(t *testing.T, format func(t *rapid.T, starts []time.Time) string) {
	t.Helper()
	options := scantest.CreateOptions(t)
	rapid.Check(t, func(t *rapid.T) {
		starts := drawStarts(t)
		var expected []string
		for _, start := range starts {
			expected = append(expected, start.Format("2006-01-02 15:04")+" | Practice")
		}
		text := format(t, starts)

		items, err := document.ReadText(t.Context(), text, options)

		require.NoError(t, err, text)
		require.Equal(t, expected, scantest.FormatItems(items), text)
	})
}

func TestReadTextRoundTripsTables(t *testing.T) {
	t.Parallel()
	checkRoundTrip(t, func(t *rapid.T, starts []time.Time) string {
		dateLayout, timeLayout := rapid.SampledFrom(dateLayouts).Draw(t, "dateLayout"), rapid.SampledFrom(timeLayouts).Draw(t, "timeLayout")
		changeCase := rapid.SampledFrom([]func(string) string{strings.ToUpper, strings.ToLower}).Draw(t, "changeCase")
		order := rapid.Permutation([]int{0, 1, 2}).Draw(t, "columnOrder")
		var text strings.Builder
		text.WriteString(rapid.SampledFrom([]string{"", "Otters schedule\n\n"}).Draw(t, "title"))
		writer := csv.NewWriter(&text)
		writer.Comma = rapid.SampledFrom([]rune(",;\t|")).Draw(t, "separator")
		rows := [][]string{{changeCase("Date"), changeCase("Start Time"), changeCase("Event")}}
		for _, start := range rapid.Permutation(starts).Draw(t, "rowOrder") {
			rows = append(rows, []string{changeCase(start.Format(dateLayout)), start.Format(timeLayout), "Practice"}, make([]string, 3))
		}
		for index, row := range rows {
			rows[index] = []string{row[order[0]], row[order[1]], row[order[2]]}
		}
		require.NoError(t, writer.WriteAll(rows))
		return text.String()
	})
}

func TestReadTextRoundTripsFreeText(t *testing.T) {
	t.Parallel()
	templates := []string{"%s %s Practice\n", "• Practice: %s, %s\n", "Practice is on %s at %s. ", "%[2]s on %[1]s - Practice\n", "Practice\n%s\n%s\n\n"}
	checkRoundTrip(t, func(t *rapid.T, starts []time.Time) string {
		dateLayout, timeLayout := rapid.SampledFrom(dateLayouts).Draw(t, "dateLayout"), rapid.SampledFrom(timeLayouts).Draw(t, "timeLayout")
		template := rapid.SampledFrom(templates).Draw(t, "template")
		var text string
		for _, start := range starts {
			text += fmt.Sprintf(template, start.Format(dateLayout), start.Format(timeLayout))
		}
		return text
	})
}

func TestReadTextRoundTripsCalendars(t *testing.T) {
	t.Parallel()
	checkRoundTrip(t, func(t *rapid.T, starts []time.Time) string {
		parameter := rapid.SampledFrom([]string{"", ";TZID=America/New_York", `;TZID="Eastern Standard Time"`}).Draw(t, "parameter")
		text := "BEGIN:VCALENDAR\r\n"
		for _, start := range starts {
			text += "BEGIN:VEVENT\r\nSUMMARY:Practice\r\nDTSTART" + parameter + start.Format(":20060102T150405") + "\r\nEND:VEVENT\r\n"
		}
		return text + "END:VCALENDAR\r\n"
	})
}

func TestReadTextReturnsValidItemsForAnyWordOrder(t *testing.T) {
	t.Parallel()
	words := strings.Split("March|May|Dec|5|12|31|2027|3/6|13/3|6pm|9:30|noon|Sat|Tuesdays|every|other|weekly|first|of the month|"+
		"-|,|.|&|to|from|through|starting|except|no practice|RSVP by|at|the|tomorrow|Gym|Game|is|\n|\n\n|\t|(|)|é", "|")
	options := scantest.CreateOptions(t)
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOfN(rapid.SampledFrom(words), 5, 40).Draw(t, "words"), " ")

		items, err := document.ReadText(t.Context(), text, options)

		requireValidResult(t, items, err)
	})
}
