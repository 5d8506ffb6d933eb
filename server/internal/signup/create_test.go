package signup_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestCreateSignUpKeepsTheOrderOfSlots(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewSignUpInput()
	input.Slots = []api.SlotInput{{Label: "Water", Capacity: 2}, {Label: "Apples", Capacity: 1}, {Label: "Rides", Capacity: 3}}

	signUp := group.CreateSignUps(t, input)[0]

	var actual []api.SlotInput
	for _, slot := range signUp.Slots {
		actual = append(actual, api.SlotInput{Label: slot.Label, Capacity: slot.Capacity})
	}
	require.Equal(t, input.Slots, actual)
}

func TestCreateSignUpAcceptsTodayUntilLocalMidnight(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.Server.Clock.Set(apitest.NewLocalTime(time.March, 2, 23, 59))

	signUp := createSignUp(t, group)

	require.Equal(t, apitest.NewLocalTime(time.March, 3, 0, 0), signUp.End)
}

func TestCreateSignUpRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	key := uuid.New()
	cases := map[string]struct {
		modify        func(*api.SignUpInput)
		expectedCode  api.ErrorCode
		expectedField string
	}{
		"yesterday":         {func(i *api.SignUpInput) { i.EventDate = new(apitest.NewDate(time.February, 28)) }, api.ErrorCodePastTime, "eventDate"},
		"no date":           {func(i *api.SignUpInput) { i.EventDate = nil }, api.ErrorCodeInvalidRequest, "eventDate"},
		"blank title":       {func(i *api.SignUpInput) { i.Title = " " }, api.ErrorCodeInvalidRequest, "title"},
		"unknown time zone": {func(i *api.SignUpInput) { i.TimeZone = "Local" }, api.ErrorCodeInvalidTimeZone, "timeZone"},
		"blank label":       {func(i *api.SignUpInput) { i.Slots[0].Label = " " }, api.ErrorCodeInvalidRequest, "slots.0.label"},
		"capacity 0":        {func(i *api.SignUpInput) { i.Slots[0].Capacity = 0 }, api.ErrorCodeInvalidRequest, "slots.0.capacity"},
		"capacity 51":       {func(i *api.SignUpInput) { i.Slots[0].Capacity = 51 }, api.ErrorCodeInvalidRequest, "slots.0.capacity"},
		"53 dates":          {func(i *api.SignUpInput) { i.Repeat = apitest.NewWeeklyRule(53) }, api.ErrorCodeTooManyDates, "repeat.until"},
		"repeated slot key": {
			func(i *api.SignUpInput) {
				i.Slots = slices.Repeat([]api.SlotInput{{Key: &key, Label: "Water", Capacity: 1}}, 2)
			},
			api.ErrorCodeInvalidRequest, "slots.1.key",
		},
		"repeat with an event": {
			func(i *api.SignUpInput) { i.EventID, i.Repeat = new(uuid.New()), apitest.NewWeeklyRule(2) },
			api.ErrorCodeInvalidRequest, "repeat",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			input := apitest.NewSignUpInput()
			testCase.modify(&input)

			response := group.Admin.Post(t, group.Path("/signups"), input)

			apitest.RequireFieldError(t, response, testCase.expectedCode, testCase.expectedField)
			require.Zero(t, group.Server.CountRows(t, "sign_ups"))
		})
	}
}

func TestCreateSignUpSeriesNotifiesOnceWhenReplayed(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := apitest.NewSignUpInput()
	input.ID, input.Repeat = new(uuid.New()), apitest.NewWeeklyRule(3)
	expected := group.CreateSignUps(t, input)

	actual := group.CreateSignUps(t, input)

	require.Equal(t, expected, actual)
	require.Equal(t, []string{"New sign-up: Snacks, 3 dates starting Tue, Mar 2."}, member.ListNotificationTexts(t))
}

func TestCreateSignUpRejectsIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewSignUpInput()
	input.ID = new(createSignUp(t, group).ID)

	response := group.CreateMember(t).Post(t, group.Path("/signups"), input)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}
