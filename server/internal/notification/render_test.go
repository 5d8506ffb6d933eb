package notification

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/db"
)

// saturdayGame starts on March 6 at 09:00 in New York.
var saturdayGame = Occurrence{
	Start:    time.Date(2027, time.March, 6, 14, 0, 0, 0, time.UTC),
	End:      time.Date(2027, time.March, 6, 15, 0, 0, 0, time.UTC),
	Location: "Maple Field",
}

func renderDetails(t *testing.T, topic Topic, details Details, language, timeZone string) string {
	t.Helper()
	encoded, err := json.Marshal(details)
	require.NoError(t, err)
	body, err := renderBody(db.NotificationContent{Topic: string(topic), Details: encoded, Language: language, TimeZone: timeZone})
	require.NoError(t, err)
	return body
}

func shiftOccurrence(occurrence Occurrence, startOffset, endOffset time.Duration) Occurrence {
	occurrence.Start, occurrence.End = occurrence.Start.Add(startOffset), occurrence.End.Add(endOffset)
	return occurrence
}

func TestEveryTopicRendersInBothLanguages(t *testing.T) {
	t.Parallel()
	for topic := range classificationByTopic {
		for _, language := range []string{"en", "es"} {
			body := renderDetails(t, topic, Details{Title: "Game", Current: saturdayGame}, language, "UTC")

			assert.NotEmpty(t, body, topic)
			assert.NotContains(t, body, "<no value>", topic)
		}
	}
}

func TestChangeNamesPreviousAndNewValues(t *testing.T) {
	t.Parallel()
	relocated := saturdayGame
	relocated.Location = "Gym"
	unlocated := saturdayGame
	unlocated.Location = ""
	allDay := Occurrence{Start: saturdayGame.Start, Date: time.Date(2027, time.March, 6, 0, 0, 0, 0, time.UTC)}
	allDay.End = allDay.Start.Add(24 * time.Hour)
	detailsByExpectedBody := map[string]Details{
		"Game on Sat, Mar 6 changed. Now 10:30 AM (was 9:00 AM).": {
			Previous: saturdayGame, Current: shiftOccurrence(saturdayGame, 90*time.Minute, 90*time.Minute),
		},
		"Game on Sat, Mar 6 changed. Now Sun, Mar 7 at 9:00 AM (was Sat, Mar 6 at 9:00 AM).": {
			Previous: saturdayGame, Current: shiftOccurrence(saturdayGame, 24*time.Hour, 24*time.Hour),
		},
		"Game on Sat, Mar 6 changed. Now ends 11:00 AM (was 10:00 AM).": {
			Previous: saturdayGame, Current: shiftOccurrence(saturdayGame, 0, time.Hour),
		},
		"Game on Sat, Mar 6 changed. Now 9:30 AM (was 9:00 AM). Now ends 12:00 PM (was 10:00 AM).": {
			Previous: saturdayGame, Current: shiftOccurrence(saturdayGame, 30*time.Minute, 2*time.Hour),
		},
		"Game on Sat, Mar 6 changed. Now ends Sun, Mar 7 (was Sat, Mar 6).": {
			Previous: allDay, Current: shiftOccurrence(allDay, 0, 24*time.Hour),
		},
		"Game changed for 7 dates, starting Sat, Mar 6. New place: Gym (was Maple Field). 1 date added.": {
			Previous: saturdayGame, Current: relocated, DateCount: 7, AddedCount: 1,
		},
		"Game on Sat, Mar 6 changed. Place: Gym.":       {Previous: unlocated, Current: relocated},
		"Game on Sat, Mar 6 changed. No longer at Gym.": {Previous: relocated, Current: unlocated},
		"The dates of Game changed. 2 dates removed.":   {RemovedCount: 2},
	}
	for expectedBody, details := range detailsByExpectedBody {
		details.Title = "Game"

		assert.Equal(t, expectedBody, renderDetails(t, TopicEventChanged, details, "en", "America/New_York"))
	}
}

func TestBodyUsesRecipientLanguageAndTimeZone(t *testing.T) {
	t.Parallel()
	details := Details{Title: "Partido", Current: saturdayGame, Reason: "Lluvia"}

	body := renderDetails(t, TopicEventCancelled, details, "es", "America/Los_Angeles")

	assert.Equal(t, "Se canceló: Partido, sáb 6 de mar, 6:00 AM. Lluvia", body)
}

func TestCalendarDateIsTheSameInEveryTimeZone(t *testing.T) {
	t.Parallel()
	details := Details{Title: "Snacks", Current: Occurrence{Date: time.Date(2027, time.March, 6, 0, 0, 0, 0, time.UTC)}}

	body := renderDetails(t, TopicSignUpCreated, details, "en", "Pacific/Honolulu")

	assert.Equal(t, "New sign-up: Snacks, Sat, Mar 6.", body)
}

func TestTruncateTextCountsCharacters(t *testing.T) {
	t.Parallel()

	actual := truncateText(strings.Repeat("⚽", 4000))

	assert.Equal(t, strings.Repeat("⚽", maxExcerptLength-1)+"…", actual)
}
