package web_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func getSchedulePage(t *testing.T, member *apitest.Member) string {
	t.Helper()
	return member.Server.GetText(t, member.CreateShareLink(t, api.ShareLinkKindSchedule))
}

func TestSchedulePageFormatsEventTime(t *testing.T) {
	t.Parallel()
	nextDayNoon := apitest.NewLocalTime(time.March, 3, 12, 0)
	cases := []struct {
		end      *time.Time
		isAllDay bool
		expected string
	}{
		{nil, false, "5:30 PM – 6:30 PM"},
		{&nextDayNoon, false, "5:30 PM – Wed, Mar 3 at 12:00 PM"},
		{nil, true, "All day"},
		{&nextDayNoon, true, "All day, through Wed, Mar 3"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expected, func(t *testing.T) {
			t.Parallel()
			group := apitest.NewGroup(t)
			input := apitest.NewEventInput()
			input.End, input.IsAllDay = testCase.end, &testCase.isAllDay
			group.CreateEvent(t, input)

			actual := getSchedulePage(t, group.Admin)

			require.Contains(t, actual, ">"+testCase.expected+"<")
		})
	}
}

func TestSchedulePageUsesOwnersTimeZone(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.ArrivalLeadMin = new(15)
	group.CreateEvent(t, input)
	apitest.RequireStatus(t, group.Admin.Patch(t, "/me", apitest.RawJSON(`{"timeZone": "America/Los_Angeles"}`)), http.StatusOK)

	actual := getSchedulePage(t, group.Admin)

	require.Contains(t, actual, "2:30 PM – 3:30 PM")
	require.Contains(t, actual, "Arrive by 2:15 PM")
	require.Contains(t, actual, "America/Los Angeles")
}

func TestSchedulePageKeepsAllDayDateInAnotherTimeZone(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.IsAllDay = new(true)
	group.CreateEvent(t, input)
	apitest.RequireStatus(t, group.Admin.Patch(t, "/me", apitest.RawJSON(`{"timeZone": "America/Los_Angeles"}`)), http.StatusOK)

	actual := getSchedulePage(t, group.Admin)

	require.Contains(t, actual, `datetime="2027-03-02"`)
}

func TestSchedulePageOmitsEndedEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.Clock.Set(event.End)

	actual := getSchedulePage(t, group.Admin)

	require.Contains(t, actual, "Nothing coming up")
}

func TestSchedulePageOmitsPrivateEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.Admin)
	group.CreateEvent(t, input)

	actual := getSchedulePage(t, group.Admin)

	require.Contains(t, actual, "Nothing coming up")
}

func TestSchedulePageOmitsNamesNotesAndCancellationReason(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	household := api.HouseholdInput{Name: "Okafor family", Children: &[]api.ChildInput{{Name: "Zuri"}}}
	member := group.Join(t, group.Server.CreateUser(t), household)
	input := apitest.NewEventInput()
	input.Notes = new("Call Dana")
	event := group.CreateEvent(t, input)
	member.SetRsvp(t, event, api.RsvpAnswerGoing)
	group.Admin.Put(t, apitest.EventPath(event, "/cancellation"), api.CancellationInput{Reason: new("Priya is ill")})

	actual := getSchedulePage(t, member)

	require.Contains(t, actual, "Cancelled")
	for _, privateText := range []string{"Okafor", "Zuri", "Dana", "Priya", member.DisplayName, member.Email, group.Admin.DisplayName} {
		require.NotContains(t, actual, privateText)
	}
}

func TestSchedulePageEscapesUserText(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).CreateUser(t).CreateGroup(t, api.GroupInput{Name: markupText})
	input := apitest.NewEventInput()
	input.Title, input.Location = markupText, new(markupText)
	group.CreateEvent(t, input)

	actual := getSchedulePage(t, group.Admin)

	require.NotContains(t, actual, "<script")
	require.Equal(t, 3, strings.Count(actual, escapedMarkupText))
}

func TestSchedulePageIncludesEventYearsAhead(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Start = input.Start.AddDate(9, 0, 0)
	group.CreateEvent(t, input)

	actual := getSchedulePage(t, group.Admin)

	require.Contains(t, actual, "March 2036")
}

func TestSchedulePageStatesThatItIsTruncated(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	for range 4 {
		group.CreateWeeklySeries(t, 51)
	}

	actual := getSchedulePage(t, group.Admin)

	require.Equal(t, 200, strings.Count(actual, "<h3>"))
	require.Contains(t, actual, "Later events appear here")
}
