package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) GetSeries(ctx context.Context, request api.GetSeriesRequestObject) (api.GetSeriesResponseObject, error) {
	series, err := h.Event.GetSeries(ctx, getUserID(ctx), request.SeriesID)
	return api.GetSeries200JSONResponse(series), err
}

func (h *handler) UpdateSeries(ctx context.Context, request api.UpdateSeriesRequestObject) (api.UpdateSeriesResponseObject, error) {
	result, err := h.Event.UpdateSeries(ctx, getUserID(ctx), request.SeriesID, *request.Body)
	return api.UpdateSeries200JSONResponse(result), err
}

func (h *handler) PreviewSeriesUpdate(ctx context.Context, request api.PreviewSeriesUpdateRequestObject) (api.PreviewSeriesUpdateResponseObject, error) {
	preview, err := h.Event.PreviewSeriesUpdate(ctx, getUserID(ctx), request.SeriesID, *request.Body)
	return api.PreviewSeriesUpdate200JSONResponse(preview), err
}
