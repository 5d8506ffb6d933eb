package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) GetSchedule(ctx context.Context, request api.GetScheduleRequestObject) (api.GetScheduleResponseObject, error) {
	schedule, err := h.Calendar.GetSchedule(ctx, getUserID(ctx), request.Params)
	return api.GetSchedule200JSONResponse(schedule), err
}
