package httpapi

import (
	"context"

	"cubby/server/api"
)

func (h *handler) ListGroups(ctx context.Context, request api.ListGroupsRequestObject) (api.ListGroupsResponseObject, error) {
	groups, err := h.Group.ListGroups(ctx, getUserID(ctx), request.Params)
	return api.ListGroups200JSONResponse(groups), err
}

func (h *handler) CreateGroup(ctx context.Context, request api.CreateGroupRequestObject) (api.CreateGroupResponseObject, error) {
	group, err := h.Group.CreateGroup(ctx, getUserID(ctx), *request.Body)
	return api.CreateGroup201JSONResponse(group), err
}

func (h *handler) GetGroup(ctx context.Context, request api.GetGroupRequestObject) (api.GetGroupResponseObject, error) {
	group, err := h.Group.GetGroup(ctx, getUserID(ctx), request.GroupID)
	return api.GetGroup200JSONResponse(group), err
}

func (h *handler) UpdateGroup(ctx context.Context, request api.UpdateGroupRequestObject) (api.UpdateGroupResponseObject, error) {
	group, err := h.Group.UpdateGroup(ctx, getUserID(ctx), request.GroupID, *request.Body)
	return api.UpdateGroup200JSONResponse(group), err
}

func (h *handler) DeleteGroup(ctx context.Context, request api.DeleteGroupRequestObject) (api.DeleteGroupResponseObject, error) {
	return api.DeleteGroup204Response{}, h.Group.DeleteGroup(ctx, getUserID(ctx), request.GroupID)
}

func (h *handler) ResetInviteCode(ctx context.Context, request api.ResetInviteCodeRequestObject) (api.ResetInviteCodeResponseObject, error) {
	group, err := h.Group.ResetInviteCode(ctx, getUserID(ctx), request.GroupID)
	return api.ResetInviteCode200JSONResponse(group), err
}

func (h *handler) GetInvite(ctx context.Context, request api.GetInviteRequestObject) (api.GetInviteResponseObject, error) {
	invite, err := h.Group.GetInvite(ctx, getUserID(ctx), request.Code)
	return api.GetInvite200JSONResponse(invite), err
}

func (h *handler) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	group, err := h.Group.AcceptInvite(ctx, getUserID(ctx), request.Code, *request.Body)
	return api.AcceptInvite200JSONResponse(group), err
}

func (h *handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := h.Group.ListMembers(ctx, getUserID(ctx), request.GroupID, request.Params)
	return api.ListMembers200JSONResponse(members), err
}

func (h *handler) ApproveMember(ctx context.Context, request api.ApproveMemberRequestObject) (api.ApproveMemberResponseObject, error) {
	return api.ApproveMember204Response{}, h.Group.ApproveMember(ctx, getUserID(ctx), request.GroupID, request.UserID)
}

func (h *handler) SetMemberRole(ctx context.Context, request api.SetMemberRoleRequestObject) (api.SetMemberRoleResponseObject, error) {
	return api.SetMemberRole204Response{}, h.Group.SetMemberRole(ctx, getUserID(ctx), request.GroupID, request.UserID, request.Body.Role)
}

func (h *handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Group.RemoveMember(ctx, getUserID(ctx), request.GroupID, request.UserID)
}
