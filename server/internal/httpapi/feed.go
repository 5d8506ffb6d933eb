package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) GetFeed(ctx context.Context, request api.GetFeedRequestObject) (api.GetFeedResponseObject, error) {
	feed, err := h.Feed.GetFeed(ctx, getUserID(ctx), request.GroupID, request.Params.Cursor)
	return api.GetFeed200JSONResponse(feed), err
}
