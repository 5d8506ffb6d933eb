package signup_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestLoweringCapacityRemovesNobody(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUp := createSignUp(t, group)
	signUp = updateSignUp(t, group, signUp, api.SignUpPatch{Slots: newCapacityPatch(signUp, 2)})
	for _, member := range group.CreateMembers(t, 2) {
		claimSlot(t, member, signUp)
	}

	actual := updateSignUp(t, group, signUp, api.SignUpPatch{Slots: newCapacityPatch(signUp, 1)})

	require.Equal(t, 1, actual.Slots[0].Capacity)
	require.Len(t, actual.Slots[0].Claims, 2)
}

func TestOmittedSlotIsDeletedAndItsClaimerNotified(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	claimer, other := group.CreateMember(t), group.CreateMember(t)
	signUp := claimSlot(t, claimer, createSignUp(t, group))
	group.Server.ClearNotifications(t)

	actual := updateSignUp(t, group, signUp, api.SignUpPatch{Slots: &[]api.SlotInput{{Label: "Water", Capacity: 1}}})

	require.Len(t, actual.Slots, 1)
	require.Empty(t, actual.Slots[0].Claims)
	require.Equal(t, []string{"Your spot is no longer needed: Snacks, Tue, Mar 2."}, claimer.ListNotificationTexts(t))
	require.Empty(t, other.ListNotificationKinds(t))
}

func TestMovingSignUpKeepsAndNotifiesClaimers(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	signUp := claimSlot(t, member, createSignUp(t, group))
	group.Server.ClearNotifications(t)

	updateSignUp(t, group, signUp, api.SignUpPatch{EventDate: new(apitest.NewDate(time.March, 4))})

	require.Equal(t, []uuid.UUID{member.ID}, listClaimerIDs(t, group, signUp))
	require.Equal(t, []string{"Snacks moved to Thu, Mar 4 (was Tue, Mar 2). You're still signed up."}, member.ListNotificationTexts(t))
}

func TestUpdateSignUpRejectsPastDate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUp := createSignUp(t, group)

	response := group.Admin.Patch(t, getSignUpPath(signUp), api.SignUpPatch{Version: 1, EventDate: new(apitest.NewDate(time.February, 28))})

	apitest.RequireFieldError(t, response, api.ErrorCodePastTime, "eventDate")
}

func TestSignUpAndSeriesEditsRejectStaleVersions(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUp := createSignUpSeries(t, group, 2)[0]

	updateSeries(t, group, signUp, api.SignUpSeriesPatch{Title: new("Fruit")})

	for _, response := range []*apitest.Response{
		group.Admin.Patch(t, getSignUpPath(signUp), api.SignUpPatch{Version: 1, Title: new("Drinks")}),
		group.Admin.Patch(t, getSeriesPath(signUp), api.SignUpSeriesPatch{Version: 1, Title: new("Drinks")}),
	} {
		apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeVersionConflict)
	}
}

func TestMemberCannotChangeAnotherMembersSignUp(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)

	signUp := claimSlot(t, group.Admin, createSignUpSeries(t, group, 2)[0])

	for _, response := range []*apitest.Response{
		member.Patch(t, getSignUpPath(signUp), api.SignUpPatch{Version: 1, Title: new("Drinks")}),
		member.Delete(t, getSignUpPath(signUp)),
		member.Patch(t, getSeriesPath(signUp), api.SignUpSeriesPatch{Version: 1, Title: new("Drinks")}),
		member.Post(t, getSeriesPath(signUp)+"/preview", api.SignUpSeriesPatch{Version: 1}),
		member.Delete(t, getClaimPath(signUp)+"s/"+group.Admin.ID.String()),
	} {
		apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestSeriesEditSetsCapacityExceptOnPastAndDetachedDates(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUps := createSignUpSeries(t, group, 4)
	updateSignUp(t, group, signUps[2], api.SignUpPatch{Title: new("Pizza")})
	group.Server.Clock.Set(signUps[0].End)

	updateSeries(t, group, signUps[1], api.SignUpSeriesPatch{Slots: newCapacityPatch(signUps[1], 5)})

	var capacities []int
	for _, signUp := range signUps {
		capacities = append(capacities, getSignUp(t, group.Admin, signUp).Slots[0].Capacity)
	}
	require.Equal(t, []int{1, 5, 1, 5}, capacities)
}

func TestSeriesEditKeepsClaims(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUp := claimSlot(t, group.Admin, createSignUpSeries(t, group, 2)[1])

	updateSeries(t, group, signUp, api.SignUpSeriesPatch{Slots: newCapacityPatch(signUp, 5)})

	require.Equal(t, []uuid.UUID{group.Admin.ID}, listClaimerIDs(t, group, signUp))
}

func TestExtendedRuleRestoresRemovedDatesButNotDeletedOnes(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUps := createSignUpSeries(t, group, 3)
	apitest.RequireStatus(t, group.Admin.Delete(t, getSignUpPath(signUps[1])), http.StatusNoContent)
	updateSeries(t, group, signUps[0], api.SignUpSeriesPatch{Repeat: apitest.NewWeeklyRule(1)})

	updateSeries(t, group, signUps[0], api.SignUpSeriesPatch{Repeat: apitest.NewWeeklyRule(4)})

	require.Equal(t, listMarchDates(2, 16, 23), listUpcomingDates(t, group, signUps[0]))
}

func TestChangingWeekdaySendsEachMemberOneNotification(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	claimer, other := group.CreateMember(t), group.CreateMember(t)
	signUp := claimSlot(t, claimer, createSignUpSeries(t, group, 2)[1])
	group.Server.ClearNotifications(t)
	rule := api.RepeatRule{Weekdays: []int{int(time.Thursday)}, Until: apitest.NewDate(time.March, 11)}

	updateSeries(t, group, signUp, api.SignUpSeriesPatch{Repeat: &rule})

	require.Equal(t, []string{"Sign-up removed: Snacks, Tue, Mar 9."}, claimer.ListNotificationTexts(t))
	require.Equal(t, []string{"New sign-up: Snacks, 2 dates starting Thu, Mar 4."}, other.ListNotificationTexts(t))
}

func TestDeleteAllUpcomingNotifiesEachClaimerOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	signUps := createSignUpSeries(t, group, 3)
	claimSlot(t, member, signUps[1])
	claimSlot(t, member, signUps[2])
	group.Server.ClearNotifications(t)

	apitest.RequireStatus(t, group.Admin.Delete(t, getSignUpPath(signUps[2])+"?scope=allUpcoming"), http.StatusNoContent)

	require.Empty(t, listUpcomingDates(t, group, signUps[0]))
	require.Equal(t, []string{"Sign-up removed: Snacks, 2 dates starting Tue, Mar 9."}, member.ListNotificationTexts(t))
}

func TestEndedSignUpCannotBeDeleted(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	signUp := createSignUp(t, group)
	group.Server.Clock.Set(signUp.End)

	response := group.Admin.Delete(t, getSignUpPath(signUp))

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeEventEnded)
}
