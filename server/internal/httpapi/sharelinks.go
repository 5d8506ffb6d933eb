package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) ListShareLinks(ctx context.Context, _ api.ListShareLinksRequestObject) (api.ListShareLinksResponseObject, error) {
	links, err := h.ShareLink.ListLinks(ctx, getUserID(ctx))
	return api.ListShareLinks200JSONResponse(links), err
}

func (h *handler) CreateShareLink(ctx context.Context, request api.CreateShareLinkRequestObject) (api.CreateShareLinkResponseObject, error) {
	link, err := h.ShareLink.CreateLink(ctx, getUserID(ctx), request.Kind)
	return api.CreateShareLink200JSONResponse(link), err
}

func (h *handler) RevokeShareLink(ctx context.Context, request api.RevokeShareLinkRequestObject) (api.RevokeShareLinkResponseObject, error) {
	return api.RevokeShareLink204Response{}, h.ShareLink.RevokeLink(ctx, getUserID(ctx), request.Kind)
}
