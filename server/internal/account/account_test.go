package account_test

import (
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestUpdateMeChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	expected := apitest.Decode[api.User](t, user.Get(t, "/me"))
	expected.ReminderLeadMin, expected.TimeZone = 30, "Europe/Berlin"

	user.Patch(t, "/me", api.UserPatch{ReminderLeadMin: new(30), TimeZone: new("Europe/Berlin")})

	require.Equal(t, expected, apitest.Decode[api.User](t, user.Get(t, "/me")))
}

func TestUpdateMeSetsAndRemovesPhoto(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	photoID := user.CreatePhotoUpload(t)

	withPhoto := user.Patch(t, "/me", api.UserPatch{PhotoUploadID: nullable.NewNullableWithValue(photoID)})
	withoutPhoto := user.Patch(t, "/me", apitest.RawJSON(`{"photoUploadId": null}`))

	require.Equal(t, api.FormatThumbnailURL(&photoID), apitest.Decode[api.User](t, withPhoto).PhotoURL)
	require.Nil(t, apitest.Decode[api.User](t, withoutPhoto).PhotoURL)
}

func TestUpdateMeRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser(t)
	cases := []struct {
		field        string
		value        any
		expectedCode api.ErrorCode
	}{
		{"displayName", " ", api.ErrorCodeInvalidRequest},
		{"reminderLeadMin", 45, api.ErrorCodeInvalidRequest},
		{"timeZone", "Mars/Olympus", api.ErrorCodeInvalidTimeZone},
		{"language", "xx", api.ErrorCodeInvalidRequest},
		{"photoUploadId", server.CreateUser(t).CreatePhotoUpload(t), api.ErrorCodeInvalidRequest},
	}
	for _, testCase := range cases {
		t.Run(testCase.field, func(t *testing.T) {
			response := user.Patch(t, "/me", map[string]any{testCase.field: testCase.value})

			apitest.RequireFieldError(t, response, testCase.expectedCode, testCase.field)
		})
	}
}

func TestUpdateMeRecordsTimeOfLeadChangeOnly(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	user.Patch(t, "/me", api.UserPatch{ReminderLeadMin: new(30)})
	user.Server.Clock.Advance(time.Hour)

	user.Patch(t, "/me", api.UserPatch{ReminderLeadMin: new(30), TimeZone: new("UTC")})

	actual := apitest.QueryColumn[time.Time](t, user.Server, "SELECT reminder_lead_set_at FROM users")
	require.Equal(t, []time.Time{apitest.StartTime}, actual)
}

func TestUpdateMePublishesNameChangeToGroups(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	socket := group.CreateMember(t).OpenSocket(t)

	group.Admin.Patch(t, "/me", api.UserPatch{DisplayName: new("Coach Dana")})

	require.Equal(t, &group.ID, socket.WaitForEvent(t, api.RealtimeEventTypeGroupChanged).GroupID)
}
