package scan_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/dev/apitest"
)

func TestDuplicateHasSameStartAndSubject(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateEvent(t, apitest.NewEventInput())

	for text, expected := range map[string]bool{
		practiceText:                           true,
		"Soccer practice on March 2 at 5:30pm": true,
		"Practice on March 2 at 6:30pm":        false,
		"Pizza night on March 2 at 5:30pm":     false,
	} {
		require.Equal(t, expected, runScan(t, group, newTextInput(text)).Items[0].IsDuplicate, text)
	}
}

func TestAllDayDuplicateMatchesDateInAnotherZone(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.IsAllDay, input.TimeZone = new(true), "America/Los_Angeles"
	group.CreateEvent(t, input)

	result := runScan(t, group, newTextInput("Practice on March 2"))

	require.True(t, result.Items[0].IsDuplicate)
}

func TestPrivateEventOfAnotherHouseholdIsNoDuplicate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(member)
	member.CreateEvents(t, group, input)

	result := runScan(t, group, newTextInput(practiceText))

	require.False(t, result.Items[0].IsDuplicate)
}

func TestDeletedEventIsNoDuplicate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.Admin.DeleteEvent(t, group.CreateEvent(t, apitest.NewEventInput()))

	result := runScan(t, group, newTextInput(practiceText))

	require.False(t, result.Items[0].IsDuplicate)
}
