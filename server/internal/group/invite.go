package group

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
)

const (
	// inviteAlphabet omits 0, O, 1 and I. Its length divides 256, so a random byte selects from it uniformly.
	inviteAlphabet          = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	inviteCodeLength        = 10
	householdInviteLifetime = 7 * 24 * time.Hour

	// statusRemoved is the membership status that the API never exposes.
	statusRemoved = "removed"
)

// ErrInvalidInvite is the response to an unknown, reset, used or expired invite code.
var ErrInvalidInvite = apperror.New(
	http.StatusNotFound,
	api.ErrorCodeInvalidInvite,
	"invite code is unknown, used or expired",
)

// GetInvite describes a group's or a household's invite code to userID, which is uuid.Nil for a visitor with no session.
func (s *Service) GetInvite(ctx context.Context, userID uuid.UUID, code string) (api.Invite, error) {
	code = normalize.InviteCode(code)
	row, err := s.findInvite(ctx, s.store.Queries, userID, code)
	if err != nil {
		return api.Invite{}, err
	}
	invite := api.Invite{
		GroupID:          row.Group.ID,
		GroupName:        row.Group.Name,
		Description:      row.Group.Description,
		RequiresApproval: requiresApproval(row),
		HouseholdName:    row.HouseholdName,
	}
	if row.Group.PhotoUploadID != nil {
		invite.PhotoURL = new("/invites/" + code + "/photo")
	}
	if isMember(row) {
		invite.MembershipStatus = new(api.MembershipStatus(*row.MembershipStatus))
	}
	return invite, nil
}

// CreateHouseholdInvite returns a single-use code that adds an adult to userID's household. While an earlier code is
// unused, it extends and returns that one, so that a link that was already sent keeps working.
func (s *Service) CreateHouseholdInvite(ctx context.Context, userID, groupID uuid.UUID) (api.HouseholdInvite, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.HouseholdInvite, error) {
		member, err := membership.LockGroupAsMember(ctx, tx, userID, groupID)
		if err != nil {
			return api.HouseholdInvite{}, err
		}
		now := s.clock.Now()
		code, err := tx.GetUnusedHouseholdInviteCode(
			ctx,
			db.GetUnusedHouseholdInviteCodeParams{HouseholdID: member.HouseholdID, Now: now},
		)
		if db.IsNotFound(err) {
			code = generateInviteCode()
		} else if err != nil {
			return api.HouseholdInvite{}, fmt.Errorf("get invite of household %s: %w", member.HouseholdID, err)
		}
		params := db.UpsertHouseholdInviteParams{
			Code:        code,
			HouseholdID: member.HouseholdID,
			ExpiresAt:   now.Add(householdInviteLifetime),
		}
		if err := tx.UpsertHouseholdInvite(ctx, params); err != nil {
			return api.HouseholdInvite{}, fmt.Errorf("save invite of household %s: %w", member.HouseholdID, err)
		}
		return api.HouseholdInvite{Code: code, URL: s.formatInviteURL(code), ExpiresAt: params.ExpiresAt}, nil
	})
}

func (s *Service) findInvite(
	ctx context.Context,
	queries *db.Queries,
	userID uuid.UUID,
	code string,
) (db.GetInviteRow, error) {
	row, err := queries.GetInvite(ctx, db.GetInviteParams{UserID: userID, Code: code, Now: s.clock.Now()})
	if db.IsNotFound(err) {
		return row, ErrInvalidInvite
	}
	if err != nil {
		return row, fmt.Errorf("get invite: %w", err)
	}
	return row, nil
}

// isMember reports whether the user who looked up invite is an active or pending member of its group.
func isMember(invite db.GetInviteRow) bool {
	return invite.MembershipStatus != nil && *invite.MembershipStatus != statusRemoved
}

// requiresApproval is true in an adminApproval group, and in any group for a user who was removed from it.
func requiresApproval(invite db.GetInviteRow) bool {
	return api.GroupPrivacy(invite.Group.Privacy) == api.GroupPrivacyAdminApproval ||
		optional.Or(invite.MembershipStatus, "") == statusRemoved
}

func (s *Service) formatInviteURL(code string) string {
	return s.inviteBaseURL + "/join/" + code
}

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = inviteAlphabet[int(randomByte)%len(inviteAlphabet)]
	}
	return string(code)
}
