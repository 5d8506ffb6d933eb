package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	threads, err := h.Chat.ListThreads(ctx, getUserID(ctx), request.GroupID, request.Params.Cursor)
	return api.ListThreads200JSONResponse(threads), err
}

func (h *handler) CreateThread(ctx context.Context, request api.CreateThreadRequestObject) (api.CreateThreadResponseObject, error) {
	thread, err := h.Chat.CreateThread(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.CreateThread201JSONResponse(thread), err
}

func (h *handler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	thread, err := h.Chat.GetThread(ctx, getUserID(ctx), request.ThreadID)
	return api.GetThread200JSONResponse(thread), err
}

func (h *handler) DeleteThread(ctx context.Context, request api.DeleteThreadRequestObject) (api.DeleteThreadResponseObject, error) {
	return api.DeleteThread204Response{}, h.Chat.DeleteThread(ctx, getUserID(ctx), request.ThreadID)
}

func (h *handler) SetReadMarker(ctx context.Context, request api.SetReadMarkerRequestObject) (api.SetReadMarkerResponseObject, error) {
	return api.SetReadMarker204Response{}, h.Chat.SetReadMarker(ctx, getUserID(ctx), request.ThreadID, request.Body.Sequence)
}

func (h *handler) SetThreadMute(ctx context.Context, request api.SetThreadMuteRequestObject) (api.SetThreadMuteResponseObject, error) {
	return api.SetThreadMute204Response{}, h.Chat.SetThreadMute(ctx, getUserID(ctx), request.ThreadID, request.Body.IsMuted)
}

func (h *handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	messages, err := h.Chat.ListMessages(ctx, getUserID(ctx), request.ThreadID, request.Params.Cursor)
	return api.ListMessages200JSONResponse(messages), err
}

func (h *handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, err := h.Chat.SendMessage(ctx, getUserID(ctx), request.ThreadID, request.MessageID, *request.Body)
	return api.SendMessage200JSONResponse(message), err
}

func (h *handler) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	return api.DeleteMessage204Response{}, h.Chat.DeleteMessage(ctx, getUserID(ctx), request.ThreadID, request.MessageID)
}
