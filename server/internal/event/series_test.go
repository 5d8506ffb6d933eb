package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func setDateCount(t *testing.T, group *apitest.Group, event api.Event, dateCount int) {
	t.Helper()
	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: apitest.NewWeeklyRule(dateCount)})
}

func TestGetSeriesReturnsRuleAndDefaults(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateWeeklySeries(t, 3)[0]

	actual := apitest.Decode[api.Series](t, group.CreateMember(t).Get(t, apitest.SeriesPath(event)))

	require.Equal(t, api.Series{
		ID: *event.SeriesID, GroupID: group.ID, Title: "Practice", Type: api.EventTypePractice, Repeat: *apitest.NewWeeklyRule(3),
		TimeZone: apitest.TimeZone, StartTime: "17:30", DurationMin: 60, Location: "Riverside Park", Version: 1,
	}, actual)
}

func TestUpdateSeriesMovesEveryDateExceptTheDetachedOne(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 8)
	detached := group.Admin.UpdateEvent(t, events[2], api.EventPatch{Location: new("Maple Gym")})

	result := group.Admin.UpdateSeries(t, events[0], api.SeriesPatch{StartTime: new("18:00")})

	expectedStarts := mapItems(events, func(event api.Event) time.Time { return event.Start.Add(30 * time.Minute) })
	expectedStarts[2] = detached.Start
	actual := listEvents(t, group.Admin, group)
	require.Equal(t, expectedStarts, listStarts(actual))
	require.Equal(t, detached, actual[2])
	require.Equal(t, 7, result.ChangedCount)
	require.Equal(t, api.OccurrenceActionDetached, result.Items[2].Action)
}

func TestUpdateSeriesKeepsCancellationsDeletionsAndRsvps(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	events := group.CreateWeeklySeries(t, 8)
	group.Admin.CancelEvent(t, events[2])
	group.Admin.DeleteEvent(t, events[3])
	member.SetRsvp(t, events[4], api.RsvpAnswerGoing)
	group.Server.ClearNotifications(t)

	group.Admin.UpdateSeries(t, events[0], api.SeriesPatch{StartTime: new("18:00")})

	require.Equal(t, cancelled, member.GetEvent(t, events[2]).Status)
	apitest.RequireStatus(t, member.Get(t, apitest.EventPath(events[3], "")), http.StatusNotFound)
	require.Equal(t, &api.Rsvp{Answer: api.RsvpAnswerGoing}, member.GetEvent(t, events[4]).MyRsvp)
	expected := "Practice changed for 6 dates, starting Tue, Mar 2. Now 6:00 PM (was 5:30 PM)."
	require.Equal(t, []string{expected}, member.ListNotificationTexts(t))
}

func TestUpdateSeriesSetsLocationAndSpotsOnUpcomingDatesOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 2)
	group.Server.Clock.Set(events[0].Start)

	group.Admin.UpdateSeries(t, events[1], api.SeriesPatch{Location: new("Maple Gym"), Spots: nullable.NewNullableWithValue(9)})

	actual := listEvents(t, group.Admin, group)
	require.Equal(t, events[0], actual[0])
	require.Equal(t, "Maple Gym", actual[1].Location)
	require.Equal(t, new(9), actual[1].Spots)
}

func TestUpdateSeriesDoesNotMoveTodaysDateIntoThePast(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 2)
	group.Server.Clock.Set(apitest.NewLocalTime(time.March, 2, 16, 0))

	group.Admin.UpdateSeries(t, events[0], api.SeriesPatch{StartTime: new("15:00")})

	require.Equal(t, []time.Time{events[0].Start, apitest.NewLocalTime(time.March, 9, 15, 0)}, listStarts(listEvents(t, group.Admin, group)))
}

func TestExtendingSeriesNotifiesItsInviteesOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invitee, other := group.CreateMember(t), group.CreateMember(t)
	input := apitest.NewEventInput()
	input.Repeat, input.InvitedHouseholdIDs = apitest.NewWeeklyRule(2), apitest.ListHouseholdIDs(invitee)
	event := group.Admin.CreateEvents(t, group, input)[0]
	group.Server.ClearNotifications(t)

	result := group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: apitest.NewWeeklyRule(4)})

	require.Equal(t, 1, result.NotifiedHouseholdCount)
	require.Equal(t, []string{"Practice has 2 new dates, starting Tue, Mar 16 at 5:30 PM."}, invitee.ListNotificationTexts(t))
	require.Empty(t, other.ListNotificationKinds(t))
}

func TestChangingWeekdayReplacesTheDatesWithOneNotification(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := group.CreateWeeklySeries(t, 2)[0]
	group.Server.ClearNotifications(t)
	rule := api.RepeatRule{Weekdays: []int{int(time.Thursday)}, Until: apitest.NewDate(time.March, 11)}

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Repeat: &rule})

	expectedStarts := []time.Time{apitest.NewLocalTime(time.March, 4, 17, 30), apitest.NewLocalTime(time.March, 11, 17, 30)}
	require.Equal(t, expectedStarts, listStarts(listEvents(t, member, group)))
	require.Equal(t, []string{"The dates of Practice changed. 2 dates added. 2 dates removed."}, member.ListNotificationTexts(t))
}

func TestDateRemovedByRuleReturnsWithCurrentDefaultsAndNoRsvps(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 2)
	group.Admin.SetRsvp(t, events[1], api.RsvpAnswerGoing)
	setDateCount(t, group, events[0], 1)
	group.Admin.UpdateSeries(t, events[0], api.SeriesPatch{Location: new("Maple Gym")})

	setDateCount(t, group, events[0], 2)

	actual := group.Admin.GetEvent(t, events[1])
	require.Equal(t, "Maple Gym", actual.Location)
	require.Nil(t, actual.MyRsvp)
}

func TestDeletedAndCancelledDatesDoNotReturnWhenRuleIsExtended(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 4)
	group.Admin.DeleteEvent(t, events[1])
	group.Admin.CancelEvent(t, events[2])
	setDateCount(t, group, events[0], 1)

	setDateCount(t, group, events[0], 4)

	require.Equal(t, listIDs(events[0], events[3]), listIDs(listEvents(t, group.Admin, group)...))
}

func TestUpdateSeriesCountsPastDatesTowardTheLimit(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 52)
	group.Server.Clock.Set(events[3].End)

	response := group.Admin.Patch(t, apitest.SeriesPath(events[0]), api.SeriesPatch{Version: 1, Repeat: apitest.NewWeeklyRule(53)})

	apitest.RequireFieldError(t, response, api.ErrorCodeTooManyDates, "repeat.until")
}

func TestUpdateSeriesRejectsRuleThatLeavesNoDate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateWeeklySeries(t, 2)[0]

	response := group.Admin.Patch(t, apitest.SeriesPath(event), api.SeriesPatch{Version: 1, Repeat: apitest.NewWeeklyRule(0)})

	apitest.RequireFieldError(t, response, api.ErrorCodeNoDates, "repeat.until")
}

func TestUpdateSeriesRejectsStartTimeOfAllDaySeries(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.IsAllDay, input.Repeat = new(true), apitest.NewWeeklyRule(2)
	event := group.Admin.CreateEvents(t, group, input)[0]

	response := group.Admin.Patch(t, apitest.SeriesPath(event), api.SeriesPatch{Version: 1, StartTime: new("09:00")})

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "startTime")
}

func TestHouseholdNewlyInvitedToSeriesIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	kept, added := group.CreateMember(t), group.CreateMember(t)
	input := apitest.NewEventInput()
	input.Repeat, input.InvitedHouseholdIDs = apitest.NewWeeklyRule(2), apitest.ListHouseholdIDs(kept)
	event := group.Admin.CreateEvents(t, group, input)[0]

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{InvitedHouseholdIDs: newInviteesPatch(kept, added), Repeat: apitest.NewWeeklyRule(3)})

	require.Equal(t, []string{"New: Practice, 3 dates starting Tue, Mar 2 at 5:30 PM."}, added.ListNotificationTexts(t))
}

func TestPreviewOmitsDetachedDateThatIsPrivate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	creator := group.CreateMember(t)
	input := apitest.NewEventInput()
	input.Repeat = apitest.NewWeeklyRule(2)
	events := creator.CreateEvents(t, group, input)
	creator.UpdateEvent(t, events[1], api.EventPatch{InvitedHouseholdIDs: newInviteesPatch(creator)})

	preview := apitest.Decode[api.SeriesPreview](t, group.Admin.Post(t, apitest.SeriesPath(events[0])+"/preview", api.SeriesPatch{Version: 1}))

	require.Len(t, preview.Items, 1)
}

func TestConcurrentSeriesEditsSaveExactlyOne(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateWeeklySeries(t, 8)[0]

	statusCounts := apitest.SendConcurrently([]string{"17:00", "18:00", "18:30", "19:00"}, func(startTime string) *apitest.Response {
		return group.Admin.Patch(t, apitest.SeriesPath(event), api.SeriesPatch{Version: 1, StartTime: &startTime})
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, statusCounts)
}

func TestSeriesEditMakesEarlierEventVersionStale(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateWeeklySeries(t, 2)[0]
	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Location: new("Maple Gym")})

	response := group.Admin.Patch(t, apitest.EventPath(event, ""), api.EventPatch{Version: event.Version, Location: new("Hillcrest")})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeVersionConflict)
}
