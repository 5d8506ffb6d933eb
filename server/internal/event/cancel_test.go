package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

const (
	scheduled = api.ScheduleStatusScheduled
	cancelled = api.ScheduleStatusCancelled
)

func cancelAllUpcoming(t *testing.T, group *apitest.Group, event api.Event) {
	t.Helper()
	input := api.CancellationInput{Scope: new(api.EditScopeAllUpcoming)}
	apitest.RequireStatus(t, group.Admin.Put(t, apitest.EventPath(event, "/cancellation"), input), http.StatusOK)
}

func TestCancelEventNotifiesOnceWhenRetried(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.ClearNotifications(t)

	for range 2 {
		response := group.Admin.Put(t, apitest.EventPath(event, "/cancellation"), api.CancellationInput{Reason: new("Rain.")})
		apitest.RequireStatus(t, response, http.StatusOK)
	}

	require.Equal(t, "Rain.", member.GetEvent(t, event).CancellationReason)
	require.Equal(t, []string{"Cancelled: Practice, Tue, Mar 2 at 5:30 PM. Rain."}, member.ListNotificationTexts(t))
}

func TestRestoreEventKeepsRsvpsAndNotifies(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := member.SetRsvp(t, group.CreateEvent(t, apitest.NewEventInput()), api.RsvpAnswerGoing)
	group.Admin.CancelEvent(t, event)
	group.Server.ClearNotifications(t)

	actual := apitest.Decode[api.Event](t, group.Admin.Delete(t, apitest.EventPath(event, "/cancellation")))

	require.Equal(t, scheduled, actual.Status)
	require.Equal(t, 1, actual.RsvpCounts.Going)
	require.Equal(t, []string{"Back on: Practice, Tue, Mar 2 at 5:30 PM."}, member.ListNotificationTexts(t))
}

func TestCancelAllUpcomingSkipsPastAndDetachedDates(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	events := group.CreateWeeklySeries(t, 4)
	group.Admin.UpdateEvent(t, events[2], api.EventPatch{Location: new("Maple Gym")})
	group.Server.Clock.Set(events[0].End)
	group.Server.ClearNotifications(t)

	cancelAllUpcoming(t, group, events[3])

	require.Equal(t, []api.ScheduleStatus{scheduled, cancelled, scheduled, cancelled}, listStatuses(listEvents(t, member, group)))
	require.Equal(t, []string{"Cancelled: Practice, 2 dates starting Tue, Mar 9 at 5:30 PM."}, member.ListNotificationTexts(t))
}

func TestCancelAllUpcomingIncludesTheAddressedDateInProgress(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 2)
	group.Server.Clock.Set(events[0].Start.Add(time.Minute))

	cancelAllUpcoming(t, group, events[0])

	require.Equal(t, []api.ScheduleStatus{cancelled, cancelled}, listStatuses(listEvents(t, group.Admin, group)))
}

func TestRestoreAllUpcomingRestoresEveryDate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 2)
	cancelAllUpcoming(t, group, events[0])

	apitest.RequireStatus(t, group.Admin.Delete(t, apitest.EventPath(events[1], "/cancellation?scope=allUpcoming")), http.StatusOK)

	require.Equal(t, []api.ScheduleStatus{scheduled, scheduled}, listStatuses(listEvents(t, group.Admin, group)))
}

func TestDeleteEventNotifiesOnceWhenRetried(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.ClearNotifications(t)

	group.Admin.DeleteEvent(t, event)
	group.Admin.DeleteEvent(t, event)

	apitest.RequireStatus(t, member.Get(t, apitest.EventPath(event, "")), http.StatusNotFound)
	require.Equal(t, []string{"Removed from the schedule: Practice, Tue, Mar 2 at 5:30 PM."}, member.ListNotificationTexts(t))
}

func TestEndedEventCannotBeDeleted(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	group.Server.Clock.Set(event.End)

	response := group.Admin.Delete(t, apitest.EventPath(event, ""))

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeEventEnded)
}

func TestDeleteAllUpcomingKeepsPastDates(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 3)
	group.Server.Clock.Set(events[0].End)

	apitest.RequireStatus(t, group.Admin.Delete(t, apitest.EventPath(events[2], "?scope=allUpcoming")), http.StatusNoContent)

	require.Equal(t, listIDs(events[0]), listIDs(listEvents(t, group.Admin, group)...))
}
