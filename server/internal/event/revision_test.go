package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func newInputWithID() api.EventInput {
	input := apitest.NewEventInput()
	input.ID = new(uuid.New())
	return input
}

func saveBatch(t *testing.T, group *apitest.Group, batch api.EventBatchInput) {
	t.Helper()
	apitest.RequireStatus(t, group.Admin.Post(t, group.Path("/event-batches"), batch), http.StatusCreated)
}

func TestCreateEventReplayStoresEditedTitleAndKeepsRsvps(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := newInputWithID()
	member.SetRsvp(t, group.CreateEvent(t, input), api.RsvpAnswerGoing)

	input.Title = "Scrimmage"
	group.CreateEvent(t, input)

	events := listEvents(t, member, group)
	require.Len(t, events, 1)
	require.Equal(t, "Scrimmage", events[0].Title)
	require.NotNil(t, events[0].MyRsvp)
}

func TestCreateSeriesReplayNotifiesOnceOfEditedTime(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := newInputWithID()
	input.Repeat = apitest.NewWeeklyRule(3)
	group.Admin.CreateEvents(t, group, input)
	group.Server.ClearNotifications(t)

	input.Start = input.Start.Add(time.Hour)
	group.Admin.CreateEvents(t, group, input)

	require.Equal(t, []api.NotificationKind{api.NotificationKindEventChanged}, member.ListNotificationKinds(t))
}

func TestCreateSeriesReplayStoresEditedDefaultsOfSeries(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	input.Repeat = apitest.NewWeeklyRule(3)
	group.Admin.CreateEvents(t, group, input)

	input.IsAllDay = new(true)
	event := group.Admin.CreateEvents(t, group, input)[0]

	require.True(t, apitest.Decode[api.Series](t, group.Admin.Get(t, apitest.SeriesPath(event))).IsAllDay)
}

func TestCreateEventReplayStoresDatesOfLastAttempt(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	attempts := []struct {
		firstDay     int
		repeat       *api.RepeatRule
		expectedDays []int
	}{
		{2, nil, []int{2}},
		{2, apitest.NewWeeklyRule(3), []int{2, 9, 16}},
		{9, apitest.NewWeeklyRule(4), []int{9, 16, 23}},
		{2, apitest.NewWeeklyRule(2), []int{2, 9}},
		{9, apitest.NewWeeklyRule(3), []int{9, 16}},
		{5, nil, []int{5}},
	}

	for _, attempt := range attempts {
		input.Start, input.Repeat = apitest.NewLocalTime(time.March, attempt.firstDay, 12, 0), attempt.repeat
		response := group.Admin.CreateEvents(t, group, input)

		stored := listEvents(t, group.Admin, group)
		require.Equal(t, attempt.expectedDays, mapItems(stored, func(event api.Event) int { return event.Start.Day() }))
		require.Equal(t, stored, response)
	}
}

func TestCreateEventReplayKeepsCancellation(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	group.Admin.CancelEvent(t, group.CreateEvent(t, input))

	input.Title = "Scrimmage"
	event := group.CreateEvent(t, input)

	require.Equal(t, api.ScheduleStatusCancelled, event.Status)
}

func TestCreateEventReplayRejectsEditedStartInThePast(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	group.CreateEvent(t, input)
	group.Server.Clock.Set(input.Start.Add(-time.Minute))

	input.Start = input.Start.Add(-10 * time.Minute)
	response := group.Admin.Post(t, group.Path("/events"), input)

	apitest.RequireErrorCode(t, response, http.StatusBadRequest, api.ErrorCodePastTime)
}

func TestCreateEventBatchReplayNotifiesOnceOfAllEdits(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	items := []api.EventInput{newInputWithID(), newInputWithID()}
	saveBatch(t, group, api.EventBatchInput{Items: items})
	group.Server.ClearNotifications(t)

	items[0].Location, items[1].Location = new("Field 8"), new("Field 9")
	saveBatch(t, group, api.EventBatchInput{Items: items})

	require.Equal(t, []api.NotificationKind{api.NotificationKindEventChanged}, member.ListNotificationKinds(t))
}

func TestCreateEventBatchReplayDeletesRemovedItem(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	kept, removed := newInputWithID(), newInputWithID()
	saveBatch(t, group, api.EventBatchInput{Items: []api.EventInput{kept, removed}})

	saveBatch(t, group, api.EventBatchInput{Items: []api.EventInput{kept}, RemovedIDs: &[]uuid.UUID{*removed.ID, uuid.New()}})

	require.Equal(t, []uuid.UUID{*kept.ID}, listIDs(listEvents(t, group.Admin, group)...))
}

func TestCreateEventBatchReplayRestoresRemovedItem(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	items := []api.EventInput{newInputWithID(), newInputWithID()}
	saveBatch(t, group, api.EventBatchInput{Items: items})
	saveBatch(t, group, api.EventBatchInput{Items: items[:1], RemovedIDs: &[]uuid.UUID{*items[1].ID}})

	saveBatch(t, group, api.EventBatchInput{Items: items})

	require.Len(t, listEvents(t, group.Admin, group), 2)
}

func TestCreateEventBatchIgnoresRemovedIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateMember(t).CreateEvents(t, group, apitest.NewEventInput())[0]

	saveBatch(t, group, api.EventBatchInput{Items: []api.EventInput{newInputWithID()}, RemovedIDs: &[]uuid.UUID{event.ID}})

	require.Len(t, listEvents(t, group.Admin, group), 2)
}

func TestCreateEventBatchReplayRejectsRepeatedID(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	group.CreateEvent(t, input)

	response := group.Admin.Post(t, group.Path("/event-batches"), api.EventBatchInput{Items: []api.EventInput{input, input}})

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateEventReplayRejectsUndoingAnEdit(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	author := group.CreateMember(t)
	input := newInputWithID()
	group.Admin.UpdateEvent(t, author.CreateEvents(t, group, input)[0], api.EventPatch{Location: new("Maple Gym")})

	response := author.Post(t, group.Path("/events"), input)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeAlreadyEdited)
}

func TestCreateSeriesReplayRejectsUndoingARuleEdit(t *testing.T) {
	t.Parallel()
	for name, dateCount := range map[string]int{"extended": 4, "shortened": 2} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := apitest.NewGroup(t)
			author := group.CreateMember(t)
			input := newInputWithID()
			input.Repeat = apitest.NewWeeklyRule(3)
			group.Admin.UpdateSeries(t, author.CreateEvents(t, group, input)[0], api.SeriesPatch{Repeat: apitest.NewWeeklyRule(dateCount)})

			response := author.Post(t, group.Path("/events"), input)

			apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeAlreadyEdited)
		})
	}
}

func TestCreateEventBatchReplayKeepsRemovedItemThatWasEdited(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.Admin.UpdateEvent(t, group.CreateEvent(t, newInputWithID()), api.EventPatch{Location: new("Maple Gym")})

	saveBatch(t, group, api.EventBatchInput{Items: []api.EventInput{newInputWithID()}, RemovedIDs: &[]uuid.UUID{event.ID}})

	require.Contains(t, listIDs(listEvents(t, group.Admin, group)...), event.ID)
}

func TestCreateEventBatchReplayKeepsCancellationOfRemovedAndRestoredItem(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	event := group.CreateEvent(t, input)
	group.Admin.CancelEvent(t, event)
	saveBatch(t, group, api.EventBatchInput{Items: []api.EventInput{newInputWithID()}, RemovedIDs: &[]uuid.UUID{event.ID}})

	saveBatch(t, group, api.EventBatchInput{Items: []api.EventInput{input}})

	require.Equal(t, api.ScheduleStatusCancelled, group.Admin.GetEvent(t, event).Status)
}
