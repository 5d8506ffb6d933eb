package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	list, err := h.Notification.ListNotifications(ctx, getUserID(ctx), request.Params.Cursor)
	return api.ListNotifications200JSONResponse(list), err
}

func (h *handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.Notification.MarkNotificationsRead(ctx, getUserID(ctx), request.Body.Through)
}

func (h *handler) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	identity := getIdentity(ctx)
	return api.RegisterDevice204Response{}, h.Notification.RegisterDevice(ctx, identity.UserID, identity.SessionID, *request.Body)
}

func (h *handler) GetNotificationPreferences(ctx context.Context, request api.GetNotificationPreferencesRequestObject) (api.GetNotificationPreferencesResponseObject, error) {
	preferences, err := h.Notification.GetPreferences(ctx, getUserID(ctx), request.GroupID)
	return api.GetNotificationPreferences200JSONResponse(preferences), err
}

func (h *handler) SetNotificationPreferences(ctx context.Context, request api.SetNotificationPreferencesRequestObject) (api.SetNotificationPreferencesResponseObject, error) {
	err := h.Notification.SetPreferences(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.SetNotificationPreferences200JSONResponse(*request.Body), err
}
