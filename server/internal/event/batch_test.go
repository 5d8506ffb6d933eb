package event_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestCreateEventBatchNotifiesEachHouseholdOfItsOwnDatesOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	members := group.CreateMembers(t, 2)
	restricted := apitest.NewEventInput()
	restricted.Start, restricted.InvitedHouseholdIDs = restricted.Start.AddDate(0, 0, 1), apitest.ListHouseholdIDs(members[0])

	response := group.Admin.Post(t, group.Path("/event-batches"), api.EventBatchInput{Items: []api.EventInput{restricted, apitest.NewEventInput()}})

	require.Len(t, apitest.Decode[api.EventList](t, response).Items, 2)
	require.Equal(t, []string{"2 dates were added to the schedule, starting Tue, Mar 2 at 5:30 PM."}, members[0].ListNotificationTexts(t))
	require.Equal(t, []string{"New: Practice, Tue, Mar 2 at 5:30 PM."}, members[1].ListNotificationTexts(t))
}

func TestCreateEventBatchSavesNothingAndNamesTheInvalidItem(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	past := apitest.NewEventInput()
	past.Start = apitest.StartTime.Add(-time.Hour)

	response := group.Admin.Post(t, group.Path("/event-batches"), api.EventBatchInput{Items: []api.EventInput{apitest.NewEventInput(), past}})

	apitest.RequireFieldError(t, response, api.ErrorCodePastTime, "items.1.start")
	require.Zero(t, group.Server.CountRows(t, "events"))
}

func TestCreateEventBatchRejectsMoreThan2000Dates(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Repeat = apitest.NewWeeklyRule(52)

	response := group.Admin.Post(t, group.Path("/event-batches"), api.EventBatchInput{Items: slices.Repeat([]api.EventInput{input}, 39)})

	apitest.RequireFieldError(t, response, api.ErrorCodeTooManyItems, "items")
}

func TestCreateEventBatchAccepts1000ItemsWithLongestTexts(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.InsertMembers(t, 25)
	input := apitest.NewEventInput()
	input.Title, input.Location, input.Notes = strings.Repeat("🏀", 120), new(strings.Repeat("🏀", 200)), new(strings.Repeat("🏀", 2000))
	input.InvitedHouseholdIDs = new(apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT id FROM households"))

	response := group.Admin.Post(t, group.Path("/event-batches"), api.EventBatchInput{Items: slices.Repeat([]api.EventInput{input}, 1000)})

	require.Len(t, apitest.Decode[api.EventList](t, response).Items, 1000)
}

func TestCreateEventBatchGivesSharedInviteesToTheListedItemsOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	householdIDs := apitest.ListHouseholdIDs(group.CreateMember(t))
	later := apitest.NewEventInput()
	later.Start = later.Start.AddDate(0, 0, 1)

	response := group.Admin.Post(t, group.Path("/event-batches"), api.EventBatchInput{
		Items:          []api.EventInput{apitest.NewEventInput(), later},
		SharedInvitees: &[]api.SharedInvitees{{InvitedHouseholdIDs: *householdIDs, ItemIndexes: []int{1}}},
	})

	events := apitest.Decode[api.EventList](t, response).Items
	require.Nil(t, events[0].InvitedHouseholdIDs)
	require.Equal(t, householdIDs, events[1].InvitedHouseholdIDs)
}

func TestCreateEventBatchRejectsMissingOrRepeatedItemIndex(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	for _, itemIndexes := range [][]int{{1}, {0, 0}} {
		response := group.Admin.Post(t, group.Path("/event-batches"), api.EventBatchInput{
			Items:          []api.EventInput{apitest.NewEventInput()},
			SharedInvitees: &[]api.SharedInvitees{{InvitedHouseholdIDs: *apitest.ListHouseholdIDs(group.Admin), ItemIndexes: itemIndexes}},
		})

		apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "sharedInvitees.0.itemIndexes")
	}
}
