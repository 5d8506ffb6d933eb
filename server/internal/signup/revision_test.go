package signup_test

import (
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

		var actual []types.Date
		query := apitest.FormatRangeQuery(apitest.StartTime, apitest.StartTime.AddDate(0, 1, 0))
		for _, item := range apitest.Decode[api.ScheduleItemList](t, group.Admin.Get(t, "/me/schedule?"+query)).Items {
			actual = append(actual, item.SignUp.EventDate)
		}
		require.Equal(t, listMarchDates(attempt.expectedDays...), actual)
	}
}
