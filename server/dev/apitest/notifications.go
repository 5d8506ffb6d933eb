package apitest

import (
	"net/http"
	"testing"

	"cubby/server/api"
	"cubby/server/internal/gateway"
)

// RegisterDevice registers an iOS device for u's session. Its push token is u's id.
func (u *User) RegisterDevice(t testing.TB) {
	t.Helper()
	input := api.DeviceInput{PushToken: u.ID.String(), Platform: api.DevicePlatformIos}
	RequireStatus(t, u.Put(t, "/me/device", input), http.StatusNoContent)
}

// ListPushes returns the pushes that the device of RegisterDevice has received, oldest first.
func (u *User) ListPushes() []gateway.Push {
	var pushes []gateway.Push
	for _, call := range u.Server.Pushes.ListCalls() {
		if call.PushToken == u.ID.String() {
			pushes = append(pushes, call.Push)
		}
	}
	return pushes
}

// ListNotifications returns the first page of u's notifications.
func (u *User) ListNotifications(t testing.TB) api.NotificationList {
	t.Helper()
	return Decode[api.NotificationList](t, u.Get(t, "/me/notifications"))
}
