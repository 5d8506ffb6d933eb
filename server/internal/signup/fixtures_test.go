package signup_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func getSignUpPath(signUp api.SignUp) string {
	return "/signups/" + signUp.ID.String()
}

func getSeriesPath(signUp api.SignUp) string {
	return "/signup-series/" + signUp.SeriesID.String()
}

// getClaimPath returns the path of the caller's claim on the first slot of signUp.
func getClaimPath(signUp api.SignUp) string {
	return "/slots/" + signUp.Slots[0].ID.String() + "/claim"
}

func createSignUp(t *testing.T, group *apitest.Group) api.SignUp {
	t.Helper()
	return group.CreateSignUps(t, apitest.NewSignUpInput())[0]
}

func createSignUpSeries(t *testing.T, group *apitest.Group, dateCount int) []api.SignUp {
	t.Helper()
	input := apitest.NewSignUpInput()
	input.Repeat = apitest.NewWeeklyRule(dateCount)
	return group.CreateSignUps(t, input)
}

func createLinkedSignUps(t *testing.T, group *apitest.Group, event api.Event, scope api.EditScope) []api.SignUp {
	t.Helper()
	input := apitest.NewSignUpInput()
	input.EventDate, input.EventID, input.EventScope = nil, &event.ID, &scope
	return group.CreateSignUps(t, input)
}

func getSignUp(t *testing.T, member *apitest.Member, signUp api.SignUp) api.SignUp {
	t.Helper()
	return apitest.Decode[api.SignUp](t, member.Get(t, getSignUpPath(signUp)))
}

func updateSignUp(t *testing.T, group *apitest.Group, signUp api.SignUp, patch api.SignUpPatch) api.SignUp {
	t.Helper()
	patch.Version = signUp.Version
	return apitest.Decode[api.SignUp](t, group.Admin.Patch(t, getSignUpPath(signUp), patch))
}

func getSeries(t *testing.T, group *apitest.Group, signUp api.SignUp) api.SignUpSeries {
	t.Helper()
	return apitest.Decode[api.SignUpSeries](t, group.Admin.Get(t, getSeriesPath(signUp)))
}

func updateSeries(t *testing.T, group *apitest.Group, signUp api.SignUp, patch api.SignUpSeriesPatch) {
	t.Helper()
	patch.Version = getSeries(t, group, signUp).Version
	apitest.RequireStatus(t, group.Admin.Patch(t, getSeriesPath(signUp), patch), http.StatusOK)
}

func previewSeries(t *testing.T, group *apitest.Group, signUp api.SignUp, patch api.SignUpSeriesPatch) api.SignUpSeriesPreview {
	t.Helper()
	patch.Version = getSeries(t, group, signUp).Version
	return apitest.Decode[api.SignUpSeriesPreview](t, group.Admin.Post(t, getSeriesPath(signUp)+"/preview", patch))
}

// listUpcomingDates returns the upcoming dates of the series of signUp.
func listUpcomingDates(t *testing.T, group *apitest.Group, signUp api.SignUp) []types.Date {
	t.Helper()
	var dates []types.Date
	for _, item := range previewSeries(t, group, signUp, api.SignUpSeriesPatch{}).Items {
		dates = append(dates, item.OccurrenceDate)
	}
	return dates
}

// claimSlot claims the first slot of signUp.
func claimSlot(t *testing.T, member *apitest.Member, signUp api.SignUp) api.SignUp {
	t.Helper()
	return apitest.Decode[api.SignUp](t, member.Put(t, getClaimPath(signUp), nil))
}

// newCapacityPatch returns the slots of a patch that keeps the first slot of signUp with capacity.
func newCapacityPatch(signUp api.SignUp, capacity int) *[]api.SlotInput {
	return &[]api.SlotInput{{Key: &signUp.Slots[0].Key, Label: signUp.Slots[0].Label, Capacity: capacity}}
}

// listClaimerIDs returns the users who currently hold the first slot of signUp.
func listClaimerIDs(t *testing.T, group *apitest.Group, signUp api.SignUp) []uuid.UUID {
	t.Helper()
	var userIDs []uuid.UUID
	for _, claim := range getSignUp(t, group.Admin, signUp).Slots[0].Claims {
		userIDs = append(userIDs, claim.User.ID)
	}
	return userIDs
}

func listMarchDates(days ...int) []types.Date {
	dates := make([]types.Date, len(days))
	for index, day := range days {
		dates[index] = apitest.NewDate(time.March, day)
	}
	return dates
}
