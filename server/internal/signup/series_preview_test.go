package signup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// formatActions returns "Mar 2 changed" for each item of preview.
func formatActions(preview api.SignUpSeriesPreview) []string {
	actions := make([]string, len(preview.Items))
	for index, item := range preview.Items {
		actions[index] = item.OccurrenceDate.Format("Jan 2 ") + string(item.Action)
	}
	return actions
}

func TestPreviewOfCapacityOmitsPastDatesAndKeepsDetachedOnes(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUps := createSignUpSeries(t, group, 4)
	updateSignUp(t, group, signUps[2], api.SignUpPatch{Title: new("Pizza")})
	group.Server.Clock.Set(signUps[0].End)

	preview := previewSeries(t, group, signUps[1], api.SignUpSeriesPatch{Slots: newCapacityPatch(signUps[1], 5)})

	require.Equal(t, []string{"Mar 9 changed", "Mar 16 detached", "Mar 23 changed"}, formatActions(preview))
	require.Equal(t, 2, preview.ChangedCount)
}

func TestPreviewOfRuleListsAddedAndRemovedDates(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUp := createSignUpSeries(t, group, 2)[0]
	rule := api.RepeatRule{Weekdays: []int{int(time.Tuesday), int(time.Thursday)}, Until: apitest.NewDate(time.March, 4)}

	preview := previewSeries(t, group, signUp, api.SignUpSeriesPatch{Repeat: &rule})

	require.Equal(t, []string{"Mar 2 unchanged", "Mar 4 added", "Mar 9 removed"}, formatActions(preview))
}

func TestPreviewCountsClaimsOfRemovedDatesOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUps := createSignUpSeries(t, group, 3)
	for _, signUp := range signUps {
		claimSlot(t, group.Admin, signUp)
	}

	preview := previewSeries(t, group, signUps[0], api.SignUpSeriesPatch{Repeat: apitest.NewWeeklyRule(1)})

	require.Equal(t, 2, preview.DeletedClaimCount)
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUp := createSignUpSeries(t, group, 2)[0]

	previewSeries(t, group, signUp, api.SignUpSeriesPatch{Repeat: apitest.NewWeeklyRule(1)})

	require.Equal(t, listMarchDates(2, 9), listUpcomingDates(t, group, signUp))
}
