package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness200JSONResponse{Status: "ok"}, h.store.Pool().Ping(ctx)
}

func (h *handler) GetServerConfig(context.Context, api.GetServerConfigRequestObject) (api.GetServerConfigResponseObject, error) {
	return api.GetServerConfig200JSONResponse(h.serverConfig), nil
}
