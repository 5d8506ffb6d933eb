package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/notification"
)

func createEvent(t *testing.T, group *apitest.Group) api.Event {
	t.Helper()
	input := api.EventInput{
		Title: "Practice", Type: api.EventTypePractice, Start: apitest.StartTime.Add(48 * time.Hour), TimeZone: apitest.TimeZone,
	}
	return apitest.Decode[api.EventList](t, group.Admin.Post(t, group.Path("/events"), input)).Items[0]
}

func disableAllCategories(t *testing.T, group *apitest.Group, member *apitest.Member) {
	t.Helper()
	apitest.RequireStatus(t, member.Put(t, group.Path("/notification-preferences"), api.NotificationPreferences{}), http.StatusOK)
}

func TestNotificationNamesItsGroupAndTarget(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)

	items := group.Admin.ListNotifications(t).Items

	require.Len(t, items, 1)
	assert.Equal(t, api.Notification{
		ID: items[0].ID, GroupID: group.ID, Kind: api.NotificationKindJoined, TargetType: api.TargetTypeGroup, TargetID: group.ID,
		Title: "U10 Hornets", Body: member.DisplayName + " joined the group.", SentAt: apitest.StartTime,
	}, items[0])
}

func TestReadMarkerLeavesLaterNotificationsUnread(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMember(t)
	group.Server.Clock.Advance(time.Minute)
	group.CreateMember(t)

	group.Admin.Put(t, "/me/notifications/read-marker", api.NotificationReadInput{Through: apitest.StartTime})

	list := group.Admin.ListNotifications(t)
	assert.Equal(t, 1, list.UnreadCount)
	assert.Equal(t, []bool{false, true}, []bool{list.Items[0].IsRead, list.Items[1].IsRead})
}

func TestNotificationsArePaged(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMembers(t, 31)

	firstPage := group.Admin.ListNotifications(t)
	secondPage := apitest.Decode[api.NotificationList](t, group.Admin.Get(t, "/me/notifications?cursor="+*firstPage.NextCursor))

	assert.Len(t, firstPage.Items, 30)
	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestRemovedMemberLosesTheGroupsNotifications(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	createEvent(t, group)

	group.RemoveMember(t, member)

	assert.Equal(t, api.NotificationList{Items: []api.Notification{}}, member.ListNotifications(t))
}

func TestPreferencesDefaultToOn(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	actual := apitest.Decode[api.NotificationPreferences](t, group.Admin.Get(t, group.Path("/notification-preferences")))

	assert.Equal(t, api.NotificationPreferences{Chat: true, Posts: true, Events: true, Reminders: true, Members: true}, actual)
}

func TestPreferencesAreStored(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	expected := api.NotificationPreferences{Chat: true, Reminders: true}

	group.Admin.Put(t, group.Path("/notification-preferences"), expected)

	assert.Equal(t, expected, apitest.Decode[api.NotificationPreferences](t, group.Admin.Get(t, group.Path("/notification-preferences"))))
}

func TestDisabledCategoriesStillReceiveCancellations(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	disableAllCategories(t, group, member)

	event := createEvent(t, group)
	group.Admin.Put(t, "/events/"+event.ID.String()+"/cancellation", api.CancellationInput{})

	assert.Equal(t, []api.NotificationKind{api.NotificationKindEventChanged}, member.ListNotificationKinds(t))
}

func TestNotificationCreatedEventReachesRecipientsOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	adminSocket, memberSocket := group.Admin.OpenSocket(t), group.CreateMember(t).OpenSocket(t)
	adminSocket.DrainEvents(t)
	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeNotificationCreated, GroupID: &group.ID}

	group.CreateMember(t)

	assert.Contains(t, adminSocket.DrainEvents(t), expected)
	assert.NotContains(t, memberSocket.DrainEvents(t), expected)
}

func TestNotificationsExpireAfter90Days(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateMember(t)
	group.Server.Clock.Advance(48 * time.Hour)
	group.CreateMember(t)
	group.Server.Clock.Advance(89 * 24 * time.Hour)

	group.Server.RunJob(t, notification.DeleteExpiredArgs{})

	assert.Equal(t, 1, group.Server.CountRows(t, "notifications"))
}
