package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) ListHouseholds(ctx context.Context, request api.ListHouseholdsRequestObject) (api.ListHouseholdsResponseObject, error) {
	households, err := h.Household.ListHouseholds(ctx, getUserID(ctx), request.GroupID, request.Params)
	return api.ListHouseholds200JSONResponse(households), err
}

func (h *handler) GetMyHousehold(ctx context.Context, request api.GetMyHouseholdRequestObject) (api.GetMyHouseholdResponseObject, error) {
	household, err := h.Household.GetOwnHousehold(ctx, getUserID(ctx), request.GroupID)
	return api.GetMyHousehold200JSONResponse(household), err
}

func (h *handler) UpdateMyHousehold(ctx context.Context, request api.UpdateMyHouseholdRequestObject) (api.UpdateMyHouseholdResponseObject, error) {
	household, err := h.Household.UpdateOwnHousehold(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.UpdateMyHousehold200JSONResponse(household), err
}

func (h *handler) CreateHouseholdInvite(ctx context.Context, request api.CreateHouseholdInviteRequestObject) (api.CreateHouseholdInviteResponseObject, error) {
	invite, err := h.Group.CreateHouseholdInvite(ctx, getUserID(ctx), request.GroupID)
	return api.CreateHouseholdInvite200JSONResponse(invite), err
}

func (h *handler) GetHouseholdSuggestion(ctx context.Context, _ api.GetHouseholdSuggestionRequestObject) (api.GetHouseholdSuggestionResponseObject, error) {
	suggestion, err := h.Household.GetSuggestion(ctx, getUserID(ctx))
	return api.GetHouseholdSuggestion200JSONResponse(suggestion), err
}
