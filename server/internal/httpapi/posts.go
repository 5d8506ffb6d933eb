package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	post, err := h.Post.CreatePost(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.CreatePost201JSONResponse(post), err
}

func (h *handler) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := h.Post.GetPost(ctx, getUserID(ctx), request.PostID)
	return api.GetPost200JSONResponse(post), err
}

func (h *handler) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	post, err := h.Post.UpdatePost(ctx, getUserID(ctx), request.PostID, *request.Body)
	return api.UpdatePost200JSONResponse(post), err
}

func (h *handler) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	return api.DeletePost204Response{}, h.Post.DeletePost(ctx, getUserID(ctx), request.PostID)
}

func (h *handler) SetPostPin(ctx context.Context, request api.SetPostPinRequestObject) (api.SetPostPinResponseObject, error) {
	post, err := h.Post.SetPostPin(ctx, getUserID(ctx), request.PostID, request.Body.Pinned)
	return api.SetPostPin200JSONResponse(post), err
}

func (h *handler) SetPollVote(ctx context.Context, request api.SetPollVoteRequestObject) (api.SetPollVoteResponseObject, error) {
	post, err := h.Post.SetPollVote(ctx, getUserID(ctx), request.PostID, request.Body.OptionIDs)
	return api.SetPollVote200JSONResponse(post), err
}

func (h *handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	comments, err := h.Post.ListComments(ctx, getUserID(ctx), request.PostID, request.Params.Cursor)
	return api.ListComments200JSONResponse(comments), err
}

func (h *handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	comment, err := h.Post.CreateComment(ctx, getUserID(ctx), request.PostID, *request.Body)
	return api.CreateComment201JSONResponse(comment), err
}

func (h *handler) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, h.Post.DeleteComment(ctx, getUserID(ctx), request.CommentID)
}
