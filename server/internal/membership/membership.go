// Package membership authorizes access to a group. Its functions take tx.Queries in a transaction
// and store.Queries outside one.
package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
)

var (
	// ErrGroupNotFound is the response to anyone who is not an active member, so that it reveals nothing about the group.
	ErrGroupNotFound = apperror.NotFound("group")
	// ErrAdminRequired is the response to an active member who is not an admin.
	ErrAdminRequired = apperror.Forbidden("operation requires the admin role")
)

// RequireActive returns userID's active membership of groupID, or ErrGroupNotFound.
func RequireActive(ctx context.Context, queries *db.Queries, userID, groupID uuid.UUID) (db.ActiveMembership, error) {
	member, err := queries.GetActiveMembership(ctx, db.GetActiveMembershipParams{GroupID: groupID, UserID: userID})
	if db.IsNotFound(err) {
		return member, ErrGroupNotFound
	}
	if err != nil {
		return member, fmt.Errorf("get membership of group %s: %w", groupID, err)
	}
	return member, nil
}

// RequireAdmin is RequireActive that also returns ErrAdminRequired for a member who is not an admin.
func RequireAdmin(ctx context.Context, queries *db.Queries, userID, groupID uuid.UUID) (db.ActiveMembership, error) {
	member, err := RequireActive(ctx, queries, userID, groupID)
	if err == nil && !IsAdmin(member.Role) {
		return member, ErrAdminRequired
	}
	return member, err
}

// IsAdmin reports whether the value of a role column is the admin role.
func IsAdmin(role string) bool {
	return api.Role(role) == api.RoleAdmin
}

// LockGroup serializes the transactions that change groupID's settings, memberships or households. Authorize after
// calling it, so that the caller's role cannot change before the commit.
func LockGroup(ctx context.Context, tx *db.Tx, groupID uuid.UUID) (db.Group, error) {
	group, err := tx.LockGroup(ctx, groupID)
	if db.IsNotFound(err) {
		return group, ErrGroupNotFound
	}
	if err != nil {
		return group, fmt.Errorf("lock group %s: %w", groupID, err)
	}
	return group, nil
}
