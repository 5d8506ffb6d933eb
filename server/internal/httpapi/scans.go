package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) CreateScan(ctx context.Context, request api.CreateScanRequestObject) (api.CreateScanResponseObject, error) {
	created, err := h.Scan.CreateScan(ctx, getUserID(ctx), *request.Body)
	return api.CreateScan201JSONResponse(created), err
}

func (h *handler) GetScan(ctx context.Context, request api.GetScanRequestObject) (api.GetScanResponseObject, error) {
	result, err := h.Scan.GetScan(ctx, getUserID(ctx), request.ScanID)
	return api.GetScan200JSONResponse(result), err
}
