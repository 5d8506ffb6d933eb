package signup_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func newInputWithID() api.SignUpInput {
	input := apitest.NewSignUpInput()
	input.ID = new(uuid.New())
	return input
}

func newLinkedSeriesInput(event api.Event) api.SignUpInput {
	input := newInputWithID()
	input.EventDate, input.EventID, input.EventScope = nil, &event.ID, new(api.EditScopeAllUpcoming)
	return input
}

// listScheduledDates returns the date of each sign-up in the first month of the admin's schedule.
func listScheduledDates(t *testing.T, group *apitest.Group) []types.Date {
	t.Helper()
	var dates []types.Date
	query := apitest.FormatRangeQuery(apitest.StartTime, apitest.StartTime.AddDate(0, 1, 0))
	for _, item := range apitest.Decode[api.ScheduleItemList](t, group.Admin.Get(t, "/me/schedule?"+query)).Items {
		if item.SignUp != nil {
			dates = append(dates, item.SignUp.EventDate)
		}
	}
	return dates
}

func TestCreateSignUpReplayStoresEditedValuesAndKeepsClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := newInputWithID()
	claimSlot(t, member, group.CreateSignUps(t, input)[0])

	input.Title, input.Slots[0].Capacity = "Drinks", 7
	signUp := group.CreateSignUps(t, input)[0]

	require.Equal(t, "Drinks", signUp.Title)
	require.Equal(t, 7, signUp.Slots[0].Capacity)
	require.Equal(t, []uuid.UUID{member.ID}, listClaimerIDs(t, group, signUp))
}

func TestCreateSignUpReplayNotifiesClaimerOfEditedDate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := newInputWithID()
	claimSlot(t, member, group.CreateSignUps(t, input)[0])
	group.Server.ClearNotifications(t)

	input.EventDate = new(apitest.NewDate(time.March, 4))
	group.CreateSignUps(t, input)

	texts := member.ListNotificationTexts(t)
	require.Len(t, texts, 1)
	require.Contains(t, texts[0], "Mar 4")
}

func TestCreateSignUpReplayStoresEditedLink(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	input := newInputWithID()
	group.CreateSignUps(t, input)

	input.EventDate, input.EventID = nil, &event.ID
	signUps := group.CreateSignUps(t, input)

	require.Len(t, signUps, 1)
	require.Equal(t, &event.ID, signUps[0].EventID)
}

func TestCreateSignUpReplayStoresDatesOfLastAttempt(t *testing.T) {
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
		input.EventDate, input.Repeat = new(apitest.NewDate(time.March, attempt.firstDay)), attempt.repeat
		group.CreateSignUps(t, input)

		require.Equal(t, listMarchDates(attempt.expectedDays...), listScheduledDates(t, group))
	}
}

func TestCreateSignUpReplayRejectsUndoingAnEdit(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	updateSignUp(t, group, group.CreateSignUps(t, input)[0], api.SignUpPatch{Slots: &[]api.SlotInput{{Label: "Ice", Capacity: 1}}})

	response := group.Admin.Post(t, group.Path("/signups"), input)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeAlreadyEdited)
}

func TestCreateSignUpReplayRejectsUndoingASeriesEdit(t *testing.T) {
	t.Parallel()
	patches := map[string]api.SignUpSeriesPatch{
		"renamed":   {Title: new("Drinks")},
		"extended":  {Repeat: apitest.NewWeeklyRule(4)},
		"shortened": {Repeat: apitest.NewWeeklyRule(2)},
	}
	for name, patch := range patches {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := apitest.NewGroup(t)
			input := newInputWithID()
			input.Repeat = apitest.NewWeeklyRule(3)
			updateSeries(t, group, group.CreateSignUps(t, input)[0], patch)

			response := group.Admin.Post(t, group.Path("/signups"), input)

			apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeAlreadyEdited)
		})
	}
}

func TestCreateSignUpReplayKeepsConcurrentDeletion(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := newInputWithID()
	group.CreateSignUps(t, input)
	sendReplay := func() *apitest.Response { return group.Admin.Post(t, group.Path("/signups"), input) }

	response := group.Server.SendDuringTransaction(t, sendReplay, "UPDATE sign_ups SET deleted_at = now()")

	require.Empty(t, apitest.Decode[api.SignUpList](t, response).Items)
}

func TestEventSeriesEditAddsNoSignUpAfterReplayLeftTheSeries(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateWeeklySeries(t, 2)[0]
	input := newLinkedSeriesInput(event)
	group.CreateSignUps(t, input)
	input.EventScope = nil
	group.CreateSignUps(t, input)

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Location: new("Maple Gym"), Repeat: apitest.NewWeeklyRule(3)})

	require.Equal(t, listMarchDates(2), listScheduledDates(t, group))
}

func TestEventSeriesEditAddsNoSignUpAfterReplayLinkedAnotherSeries(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event, otherEvent := group.CreateWeeklySeries(t, 3)[0], group.CreateWeeklySeries(t, 2)[0]
	input := newLinkedSeriesInput(event)
	group.CreateSignUps(t, input)
	input.EventID = &otherEvent.ID
	group.CreateSignUps(t, input)

	group.Admin.UpdateSeries(t, event, api.SeriesPatch{Location: new("Maple Gym")})

	require.Equal(t, listMarchDates(2, 9), listScheduledDates(t, group))
}
