package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	events, err := h.Event.ListEvents(ctx, getUserID(ctx), request.GroupID, request.Params)
	return api.ListEvents200JSONResponse(events), err
}

func (h *handler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	events, err := h.Event.CreateEvent(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.CreateEvent201JSONResponse(events), err
}

func (h *handler) CreateEventBatch(ctx context.Context, request api.CreateEventBatchRequestObject) (api.CreateEventBatchResponseObject, error) {
	events, err := h.Event.CreateEventBatch(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.CreateEventBatch201JSONResponse(events), err
}

func (h *handler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	event, err := h.Event.GetEvent(ctx, getUserID(ctx), request.EventID)
	return api.GetEvent200JSONResponse(event), err
}

func (h *handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	event, err := h.Event.UpdateEvent(ctx, getUserID(ctx), request.EventID, *request.Body)
	return api.UpdateEvent200JSONResponse(event), err
}

func (h *handler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	return api.DeleteEvent204Response{}, h.Event.DeleteEvent(ctx, getUserID(ctx), request.EventID, request.Params.Scope)
}

func (h *handler) CancelEvent(ctx context.Context, request api.CancelEventRequestObject) (api.CancelEventResponseObject, error) {
	event, err := h.Event.CancelEvent(ctx, getUserID(ctx), request.EventID, *request.Body)
	return api.CancelEvent200JSONResponse(event), err
}

func (h *handler) RestoreEvent(ctx context.Context, request api.RestoreEventRequestObject) (api.RestoreEventResponseObject, error) {
	event, err := h.Event.RestoreEvent(ctx, getUserID(ctx), request.EventID, request.Params.Scope)
	return api.RestoreEvent200JSONResponse(event), err
}

func (h *handler) SetRsvp(ctx context.Context, request api.SetRsvpRequestObject) (api.SetRsvpResponseObject, error) {
	event, err := h.Event.SetRsvp(ctx, getUserID(ctx), request.EventID, *request.Body)
	return api.SetRsvp200JSONResponse(event), err
}

func (h *handler) GetAttendance(ctx context.Context, request api.GetAttendanceRequestObject) (api.GetAttendanceResponseObject, error) {
	attendance, err := h.Event.GetAttendance(ctx, getUserID(ctx), request.EventID)
	return api.GetAttendance200JSONResponse(attendance), err
}

func (h *handler) RequestRsvps(ctx context.Context, request api.RequestRsvpsRequestObject) (api.RequestRsvpsResponseObject, error) {
	result, err := h.Event.RequestRsvps(ctx, getUserID(ctx), request.EventID)
	return api.RequestRsvps200JSONResponse(result), err
}
