package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.Safety.CreateReport(ctx, getUserID(ctx), request.GroupID, *request.Body)
}

func (h *handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	reports, err := h.Safety.ListReports(ctx, getUserID(ctx), request.GroupID, request.Params.Cursor)
	return api.ListReports200JSONResponse(reports), err
}

func (h *handler) ResolveReport(ctx context.Context, request api.ResolveReportRequestObject) (api.ResolveReportResponseObject, error) {
	return api.ResolveReport204Response{}, h.Safety.ResolveReport(ctx, getUserID(ctx), request.ReportID, request.Body.Resolution)
}

func (h *handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	people, err := h.Safety.ListBlockedUsers(ctx, getUserID(ctx), request.Params.Cursor)
	return api.ListBlockedUsers200JSONResponse(people), err
}

func (h *handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.Safety.BlockUser(ctx, getUserID(ctx), request.UserID)
}

func (h *handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.Safety.UnblockUser(ctx, getUserID(ctx), request.UserID)
}
