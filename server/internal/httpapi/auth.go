package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	session, err := h.Auth.Register(ctx, *request.Body)
	return api.Register201JSONResponse(session), err
}

func (h *handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := h.Auth.LogIn(ctx, *request.Body)
	return api.LogIn200JSONResponse(session), err
}

func (h *handler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.Auth.LogOut(ctx, getIdentity(ctx))
}

func (h *handler) RequestPhoneCode(ctx context.Context, request api.RequestPhoneCodeRequestObject) (api.RequestPhoneCodeResponseObject, error) {
	return api.RequestPhoneCode204Response{}, h.Auth.RequestPhoneCode(ctx, *request.Body)
}

func (h *handler) VerifyPhoneCode(ctx context.Context, request api.VerifyPhoneCodeRequestObject) (api.VerifyPhoneCodeResponseObject, error) {
	session, err := h.Auth.VerifyPhoneCode(ctx, *request.Body)
	return api.VerifyPhoneCode200JSONResponse(session), err
}

func (h *handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(ctx, *request.Body)
}

func (h *handler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	session, err := h.Auth.ResetPassword(ctx, *request.Body)
	return api.ResetPassword200JSONResponse(session), err
}

func (h *handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getIdentity(ctx), *request.Body)
}
