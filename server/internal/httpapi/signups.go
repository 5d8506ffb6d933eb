package httpapi

import (
	"context"

	"cubby/server/api"
	"cubby/server/internal/optional"
)

func (h *handler) CreateSignUp(ctx context.Context, request api.CreateSignUpRequestObject) (api.CreateSignUpResponseObject, error) {
	signUps, err := h.SignUp.CreateSignUp(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.CreateSignUp201JSONResponse(signUps), err
}

func (h *handler) ListEventSignUps(ctx context.Context, request api.ListEventSignUpsRequestObject) (api.ListEventSignUpsResponseObject, error) {
	signUps, err := h.SignUp.ListEventSignUps(ctx, getUserID(ctx), request.EventID)
	return api.ListEventSignUps200JSONResponse(signUps), err
}

func (h *handler) GetSignUp(ctx context.Context, request api.GetSignUpRequestObject) (api.GetSignUpResponseObject, error) {
	signUp, err := h.SignUp.GetSignUp(ctx, getUserID(ctx), request.SignUpID)
	return api.GetSignUp200JSONResponse(signUp), err
}

func (h *handler) UpdateSignUp(ctx context.Context, request api.UpdateSignUpRequestObject) (api.UpdateSignUpResponseObject, error) {
	signUp, err := h.SignUp.UpdateSignUp(ctx, getUserID(ctx), request.SignUpID, *request.Body)
	return api.UpdateSignUp200JSONResponse(signUp), err
}

func (h *handler) DeleteSignUp(ctx context.Context, request api.DeleteSignUpRequestObject) (api.DeleteSignUpResponseObject, error) {
	return api.DeleteSignUp204Response{}, h.SignUp.DeleteSignUp(ctx, getUserID(ctx), request.SignUpID, request.Params.Scope)
}

func (h *handler) GetSignUpSeries(ctx context.Context, request api.GetSignUpSeriesRequestObject) (api.GetSignUpSeriesResponseObject, error) {
	series, err := h.SignUp.GetSignUpSeries(ctx, getUserID(ctx), request.SeriesID)
	return api.GetSignUpSeries200JSONResponse(series), err
}

func (h *handler) UpdateSignUpSeries(ctx context.Context, request api.UpdateSignUpSeriesRequestObject) (api.UpdateSignUpSeriesResponseObject, error) {
	series, err := h.SignUp.UpdateSignUpSeries(ctx, getUserID(ctx), request.SeriesID, *request.Body)
	return api.UpdateSignUpSeries200JSONResponse(series), err
}

func (h *handler) PreviewSignUpSeriesUpdate(
	ctx context.Context, request api.PreviewSignUpSeriesUpdateRequestObject,
) (api.PreviewSignUpSeriesUpdateResponseObject, error) {
	preview, err := h.SignUp.PreviewSignUpSeriesUpdate(ctx, getUserID(ctx), request.SeriesID, *request.Body)
	return api.PreviewSignUpSeriesUpdate200JSONResponse(preview), err
}

func (h *handler) ClaimSlot(ctx context.Context, request api.ClaimSlotRequestObject) (api.ClaimSlotResponseObject, error) {
	signUp, err := h.SignUp.ClaimSlot(ctx, getUserID(ctx), request.SlotID, optional.Or(request.Body, api.ClaimInput{}))
	return api.ClaimSlot200JSONResponse(signUp), err
}

func (h *handler) ReleaseSlot(ctx context.Context, request api.ReleaseSlotRequestObject) (api.ReleaseSlotResponseObject, error) {
	signUp, err := h.SignUp.ReleaseSlot(ctx, getUserID(ctx), request.SlotID)
	return api.ReleaseSlot200JSONResponse(signUp), err
}

func (h *handler) RemoveClaim(ctx context.Context, request api.RemoveClaimRequestObject) (api.RemoveClaimResponseObject, error) {
	signUp, err := h.SignUp.RemoveClaim(ctx, getUserID(ctx), request.SlotID, request.UserID)
	return api.RemoveClaim200JSONResponse(signUp), err
}
