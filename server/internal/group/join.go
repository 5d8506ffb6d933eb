package group

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/household"
	"cubby/server/internal/normalize"
	"cubby/server/internal/notification"
	"cubby/server/internal/optional"
	"cubby/server/internal/realtime"
)

// maxMemberCount bounds a group's active and pending members together.
const maxMemberCount = 2000

var errGroupFull = apperror.Conflict(
	api.ErrorCodeGroupFull,
	fmt.Sprintf("group has reached its limit of %d members", maxMemberCount),
)

// AcceptInvite adds userID to the invite's group, as a pending member if the group requires approval.
// It has no effect for an active or pending member.
func (s *Service) AcceptInvite(
	ctx context.Context,
	userID uuid.UUID,
	code string,
	input api.InviteAcceptanceInput,
) (api.Group, error) {
	code = normalize.InviteCode(code)
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Group, error) {
		// Reading the invite after the lock makes a household code single-use under concurrency.
		if err := tx.LockInviteGroup(ctx, code); err != nil {
			return api.Group{}, fmt.Errorf("lock group of invite: %w", err)
		}
		invite, err := s.findInvite(ctx, tx.Queries, userID, code)
		if err != nil {
			return api.Group{}, err
		}
		if !isMember(invite) {
			if err := s.joinGroup(ctx, tx, userID, code, invite, input); err != nil {
				return api.Group{}, err
			}
		}
		return s.loadGroup(ctx, tx.Queries, userID, invite.Group.ID)
	})
}

func (s *Service) joinGroup(
	ctx context.Context, tx *db.Tx, userID uuid.UUID, code string, invite db.GetInviteRow, input api.InviteAcceptanceInput,
) error {
	groupID := invite.Group.ID
	counts, err := countMemberships(ctx, tx, groupID)
	if err != nil {
		return err
	}
	if counts.ActiveCount+counts.PendingCount >= maxMemberCount {
		return errGroupFull
	}

	target := household.Target{
		ID:      optional.Or(invite.HouseholdID, uuid.New()),
		GroupID: groupID,
		UserID:  userID,
		Now:     s.clock.Now(),
	}
	switch {
	case invite.HouseholdID != nil:
		err = tx.MarkHouseholdInviteUsed(ctx, db.MarkHouseholdInviteUsedParams{Code: code, UserID: userID})
	case input.Household != nil:
		err = household.Save(ctx, tx, target, *input.Household, "household.")
	default:
		err = apperror.Invalid("household", "household is required with a group's invite code")
	}
	if err != nil {
		return fmt.Errorf("assign household to user %s: %w", userID, err)
	}

	if requiresApproval(invite) {
		return s.addPendingMember(ctx, tx, target)
	}
	if err := addMember(ctx, tx, target, api.RoleMember, api.MembershipStatusActive); err != nil {
		return err
	}
	return s.announceMember(ctx, tx, groupID, userID, uuid.Nil)
}

func (s *Service) addPendingMember(ctx context.Context, tx *db.Tx, target household.Target) error {
	if err := addMember(ctx, tx, target, api.RoleMember, api.MembershipStatusPending); err != nil {
		return err
	}
	return s.notifyAdmins(ctx, tx, uuid.Nil, notification.Request{
		Topic:      notification.TopicJoinRequested,
		GroupID:    target.GroupID,
		ActorID:    target.UserID,
		TargetType: api.TargetTypeMembers,
		TargetID:   target.GroupID,
	})
}

// announceMember publishes member.joined and notifies the admins other than approverID, which can be uuid.Nil.
func (s *Service) announceMember(ctx context.Context, tx *db.Tx, groupID, memberID, approverID uuid.UUID) error {
	change := realtime.Change{Type: api.RealtimeEventTypeMemberJoined, GroupID: groupID, ResourceID: memberID}
	if err := realtime.Publish(tx, change); err != nil {
		return err
	}
	return s.notifyAdmins(ctx, tx, approverID, notification.Request{
		Topic:      notification.TopicMemberJoined,
		GroupID:    groupID,
		ActorID:    memberID,
		TargetType: api.TargetTypeGroup,
		TargetID:   groupID,
	})
}

// notifyAdmins sends request to the admins of its group, except excludedID.
func (s *Service) notifyAdmins(ctx context.Context, tx *db.Tx, excludedID uuid.UUID, request notification.Request) error {
	adminIDs, err := tx.ListGroupAdminIDs(ctx, request.GroupID)
	if err != nil {
		return fmt.Errorf("list admins of group %s: %w", request.GroupID, err)
	}
	request.RecipientIDs = slices.DeleteFunc(adminIDs, func(adminID uuid.UUID) bool { return adminID == excludedID })
	return s.notifier.Notify(ctx, tx, request)
}
