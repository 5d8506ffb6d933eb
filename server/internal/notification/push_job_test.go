package notification_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/gateway"
)

var errGatewayUnavailable = errors.New("gateway is unavailable")

// tokenRejectingSender fails for one push token and forwards the others.
type tokenRejectingSender struct {
	gateway.PushSender
	rejectedToken string
}

func (s tokenRejectingSender) Send(ctx context.Context, pushes []gateway.AddressedPush) []error {
	results := make([]error, len(pushes))
	for index, push := range pushes {
		results[index] = errGatewayUnavailable
		if push.PushToken != s.rejectedToken {
			results[index] = s.PushSender.Send(ctx, []gateway.AddressedPush{push})[0]
		}
	}
	return results
}

func createMemberWithDevice(t *testing.T, group *apitest.Group) *apitest.Member {
	t.Helper()
	member := group.CreateMember(t)
	member.RegisterDevice(t)
	return member
}

func listDeliveryStatuses(t *testing.T, member *apitest.Member) []string {
	t.Helper()
	return apitest.QueryColumn[string](t, member.Server, "SELECT delivery_status FROM notifications WHERE user_id = $1", member.ID)
}

func getGroupThreadPath(t *testing.T, group *apitest.Group) string {
	t.Helper()
	return "/threads/" + apitest.Decode[api.ThreadList](t, group.Admin.Get(t, group.Path("/threads"))).Items[0].ID.String()
}

func sendAdminMessage(t *testing.T, group *apitest.Group) api.Message {
	t.Helper()
	path := getGroupThreadPath(t, group) + "/messages/" + uuid.NewString()
	return apitest.Decode[api.Message](t, group.Admin.Put(t, path, api.MessageInput{Text: "Field 2 today"}))
}

func TestPushCarriesTheNotification(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := createMemberWithDevice(t, group)
	event := createEvent(t, group)

	group.Server.RunJobs(t)

	assert.Equal(t, []gateway.Push{{
		Platform: api.DevicePlatformIos, Title: "U10 Hornets", Body: "New: Practice, Wed, Mar 3 at 10:00 AM.",
		Data: api.PushData{
			NotificationID: member.ListNotifications(t).Items[0].ID, GroupID: group.ID,
			Kind: api.NotificationKindEvent, TargetType: api.TargetTypeEvent, TargetID: event.ID,
		},
	}}, member.ListPushes())
	assert.Equal(t, []string{"sent"}, listDeliveryStatuses(t, member))
}

func TestFailedPushIsRetriedThreeTimesThenMarkedUnsent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := createMemberWithDevice(t, group)
	group.Server.Pushes.SetError(errGatewayUnavailable)
	createEvent(t, group)

	group.Server.RunJobs(t)

	assert.Equal(t, 4, group.Server.Pushes.CountAttempts())
	assert.Equal(t, []string{"unsent"}, listDeliveryStatuses(t, member))
}

func TestRetryDoesNotRepeatOtherRecipientsPushes(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.PushSender = tokenRejectingSender{PushSender: dependencies.PushSender, rejectedToken: "rejected"}
	})
	member := createMemberWithDevice(t, group)
	group.CreateMember(t).Put(t, "/me/device", api.DeviceInput{PushToken: "rejected", Platform: api.DevicePlatformIos})
	sendAdminMessage(t, group)

	group.Server.RunJobs(t)

	assert.Len(t, member.ListPushes(), 1)
}

func TestUnregisteredTokenIsDeletedWithoutRetry(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createMemberWithDevice(t, group)
	group.Server.Pushes.SetError(gateway.ErrUnregisteredToken)
	createEvent(t, group)

	group.Server.RunJobs(t)

	assert.Equal(t, 1, group.Server.Pushes.CountAttempts())
	assert.Zero(t, group.Server.CountRows(t, "devices"))
}

func TestSignedOutDeviceReceivesNoPush(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := createMemberWithDevice(t, group)
	createEvent(t, group)

	apitest.RequireStatus(t, member.Post(t, "/auth/logout", nil), http.StatusNoContent)
	group.Server.RunJobs(t)

	assert.Empty(t, member.ListPushes())
}

func TestNextUserOfAPhoneReceivesNoPushOfThePreviousUser(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	previousUser := createMemberWithDevice(t, group)
	input := api.DeviceInput{PushToken: previousUser.ID.String(), Platform: api.DevicePlatformIos}
	apitest.RequireStatus(t, group.Server.CreateUser(t).Put(t, "/me/device", input), http.StatusNoContent)

	createEvent(t, group)
	group.Server.RunJobs(t)

	assert.Empty(t, group.Server.Pushes.ListCalls())
}

func TestNotificationIsListedWithoutAPushGateway(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.PushSender = nil })
	member := createMemberWithDevice(t, group)

	createEvent(t, group)

	assert.Equal(t, []string{"skipped"}, listDeliveryStatuses(t, member))
}

func TestMessagePushReachesOtherMembersOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := createMemberWithDevice(t, group)
	group.Admin.RegisterDevice(t)
	message := sendAdminMessage(t, group)

	group.Server.RunJobs(t)

	require.Len(t, group.Server.Pushes.ListCalls(), 1)
	assert.Equal(t, []gateway.Push{{
		Platform: api.DevicePlatformIos, Title: "U10 Hornets", Body: group.Admin.DisplayName + ": Field 2 today",
		Data: api.PushData{
			NotificationID: message.ID, GroupID: group.ID,
			Kind: api.NotificationKindMessage, TargetType: api.TargetTypeThread, TargetID: message.ThreadID,
		},
	}}, member.ListPushes())
}

func TestMessagePushSkipsMembersWhoOptedOut(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createMemberWithDevice(t, group).Put(t, getGroupThreadPath(t, group)+"/mute", api.MuteInput{IsMuted: true})
	createMemberWithDevice(t, group).Put(t, "/me/blocks/"+group.Admin.ID.String(), nil)
	disableAllCategories(t, group, createMemberWithDevice(t, group))
	sendAdminMessage(t, group)

	group.Server.RunJobs(t)

	assert.Empty(t, group.Server.Pushes.ListCalls())
}
