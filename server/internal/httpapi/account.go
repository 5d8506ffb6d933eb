package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.Account.GetUser(ctx, getUserID(ctx))
	return api.GetMe200JSONResponse(user), err
}

func (h *handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.Account.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return api.UpdateMe200JSONResponse(user), err
}

func (h *handler) DeleteMe(ctx context.Context, request api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, h.Account.DeleteUser(ctx, getUserID(ctx), request.Params)
}
