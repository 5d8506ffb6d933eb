package event_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// seriesMachine applies random operations to one series through the service, on the real database.
type seriesMachine struct {
	group    *apitest.Group
	seriesID uuid.UUID
	// deletedDates holds the dates that a user deleted, or that a rule removed while they were cancelled.
	deletedDates map[types.Date]bool
}

func TestRandomSeriesOperationsKeepInvariants(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMember(t)

	rapid.Check(t, func(rapidT *rapid.T) {
		group.Server.Exec(t, "DELETE FROM series")
		group.Server.Clock.Set(apitest.StartTime)
		machine := &seriesMachine{group: group, seriesID: *group.CreateWeeklySeries(t, 6)[0].SeriesID, deletedDates: map[types.Date]bool{}}
		operations := []func(*rapid.T){machine.editSeries, machine.detach, machine.cancel, machine.delete, machine.advanceClock}

		for range rapid.IntRange(1, 8).Draw(rapidT, "operationCount") {
			operations[rapid.IntRange(0, len(operations)-1).Draw(rapidT, "operation")](rapidT)
		}
		machine.editSeries(rapidT)
	})
}

func (m *seriesMachine) editSeries(t *rapid.T) {
	service, userID := m.group.Server.App.Services.Event, m.group.Admin.ID
	series, err := service.GetSeries(t.Context(), userID, m.seriesID)
	require.NoError(t, err)
	patch := drawSeriesPatch(t, series.Version)
	before := m.loadEventsByDate(t)

	preview, previewErr := service.PreviewSeriesUpdate(t.Context(), userID, m.seriesID, patch)
	require.Equal(t, before, m.loadEventsByDate(t), "the preview saved something")
	result, err := service.UpdateSeries(t.Context(), userID, m.seriesID, patch)

	require.Equal(t, previewErr, err)
	require.Equal(t, preview, result)
	after := m.loadEventsByDate(t)
	m.requireFixedEventsUnchanged(t, before, after, uuid.Nil)
	m.requirePreviewSaved(t, preview, before, after)
}

func drawSeriesPatch(t *rapid.T, version int) api.SeriesPatch {
	patch := api.SeriesPatch{
		Version:     version,
		StartTime:   rapid.Ptr(rapid.SampledFrom([]string{"02:30", "09:00", "17:30", "23:45"}), true).Draw(t, "startTime"),
		DurationMin: rapid.Ptr(rapid.IntRange(1, 3000), true).Draw(t, "durationMin"),
		Location:    rapid.Ptr(rapid.SampledFrom([]string{"", "Riverside Park", "Maple Gym"}), true).Draw(t, "location"),
	}
	if rapid.Bool().Draw(t, "hasRepeat") {
		patch.Repeat = apitest.NewWeeklyRule(rapid.IntRange(1, 8).Draw(t, "weekCount"))
		patch.Repeat.Weekdays = rapid.SliceOfN(rapid.SampledFrom([]int{2, 0, 4}), 1, 2).Draw(t, "weekdays")
	}
	return patch
}

// requirePreviewSaved checks that the events after a save are those before it with the preview applied.
func (m *seriesMachine) requirePreviewSaved(t *rapid.T, preview api.SeriesPreview, before, after map[types.Date]api.Event) {
	expected := mapValues(before)
	for _, item := range preview.Items {
		require.False(t, m.deletedDates[item.OccurrenceDate], "deleted date %s returned", item.OccurrenceDate)
		require.Equal(t, expected[item.OccurrenceDate], item.Before)
		expected[item.OccurrenceDate] = item.After
		switch item.Action {
		case api.OccurrenceActionRemoved:
			delete(expected, item.OccurrenceDate)
			m.deletedDates[item.OccurrenceDate] = item.IsCancelled
		case api.OccurrenceActionChanged:
			require.Equal(t, before[item.OccurrenceDate].ID, after[item.OccurrenceDate].ID)
			require.Equal(t, before[item.OccurrenceDate].Status, after[item.OccurrenceDate].Status)
		}
	}
	require.Equal(t, expected, mapValues(after))
}

// requireFixedEventsUnchanged checks the started and the detached events, other than addressedID.
func (m *seriesMachine) requireFixedEventsUnchanged(t *rapid.T, before, after map[types.Date]api.Event, addressedID uuid.UUID) {
	for date, event := range before {
		if event.ID != addressedID && (event.Detached || !event.Start.After(m.group.Server.Clock.Now())) {
			require.Equal(t, event, after[date])
		}
	}
}

func (m *seriesMachine) detach(t *rapid.T) {
	m.changeUpcomingEvent(t, func(event api.Event) error {
		patch := api.EventPatch{Version: event.Version, Start: new(event.Start.Add(26 * time.Hour))}
		_, err := m.group.Server.App.Services.Event.UpdateEvent(t.Context(), m.group.Admin.ID, event.ID, patch)
		return err
	})
}

func (m *seriesMachine) cancel(t *rapid.T) {
	m.changeUpcomingEvent(t, func(event api.Event) error {
		_, err := m.group.Server.App.Services.Event.CancelEvent(t.Context(), m.group.Admin.ID, event.ID, api.CancellationInput{Scope: drawScope(t)})
		return err
	})
}

func (m *seriesMachine) delete(t *rapid.T) {
	m.changeUpcomingEvent(t, func(event api.Event) error {
		return m.group.Server.App.Services.Event.DeleteEvent(t.Context(), m.group.Admin.ID, event.ID, drawScope(t))
	})
}

func (m *seriesMachine) advanceClock(t *rapid.T) {
	m.group.Server.Clock.Advance(time.Duration(rapid.IntRange(1, 240).Draw(t, "hourCount")) * time.Hour)
}

// changeUpcomingEvent applies action to a random upcoming event, if there is one, and records the dates that it deletes.
func (m *seriesMachine) changeUpcomingEvent(t *rapid.T, action func(api.Event) error) {
	before := m.loadEventsByDate(t)
	var upcoming []api.Event
	for _, event := range before {
		if event.Start.After(m.group.Server.Clock.Now()) {
			upcoming = append(upcoming, event)
		}
	}
	if len(upcoming) == 0 {
		return
	}
	slices.SortFunc(upcoming, func(first, second api.Event) int { return first.Start.Compare(second.Start) })
	event := upcoming[rapid.IntRange(0, len(upcoming)-1).Draw(t, "eventIndex")]

	require.NoError(t, action(event))

	after := m.loadEventsByDate(t)
	m.requireFixedEventsUnchanged(t, before, after, event.ID)
	for date := range before {
		_, exists := after[date]
		m.deletedDates[date] = !exists
	}
}

// loadEventsByDate returns the events of the series by their occurrence date.
func (m *seriesMachine) loadEventsByDate(t *rapid.T) map[types.Date]api.Event {
	params := api.ListEventsParams{From: apitest.StartTime, To: apitest.StartTime.AddDate(1, 0, 0)}
	list, err := m.group.Server.App.Services.Event.ListEvents(t.Context(), m.group.Admin.ID, m.group.ID, params)
	require.NoError(t, err)
	rows, err := m.group.Server.Store.ListEventsByIDs(t.Context(), listIDs(list.Items...))
	require.NoError(t, err)
	eventsByDate := map[types.Date]api.Event{}
	for _, row := range rows {
		index := slices.IndexFunc(list.Items, func(event api.Event) bool { return event.ID == row.ID })
		eventsByDate[types.Date{Time: *row.OccurrenceDate}] = list.Items[index]
	}
	return eventsByDate
}

func drawScope(t *rapid.T) *api.EditScope {
	scopes := []api.EditScope{api.EditScopeThisDate, api.EditScopeThisDate, api.EditScopeAllUpcoming}
	return new(rapid.SampledFrom(scopes).Draw(t, "scope"))
}

func mapValues(eventsByDate map[types.Date]api.Event) map[types.Date]*api.OccurrenceValues {
	values := map[types.Date]*api.OccurrenceValues{}
	for date, event := range eventsByDate {
		values[date] = &api.OccurrenceValues{Start: event.Start, End: event.End, Location: event.Location, Spots: event.Spots}
	}
	return values
}
