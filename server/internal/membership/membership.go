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
	"cubby/server/internal/optional"
)

var (
	// ErrGroupNotFound is the response to anyone who is not an active member, so that it reveals nothing about the group.
	ErrGroupNotFound = apperror.NotFound("group")
	// ErrAdminRequired is the response to an active member who is not an admin.
	ErrAdminRequired = apperror.Forbidden("operation requires the admin role")
	// ErrEditorRequired is the response to a member who sees an item but is neither its creator nor an admin.
	ErrEditorRequired = apperror.Forbidden("operation requires the creator or an admin")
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

// IsAuthorOrAdmin reports whether userID, who has role, wrote a resource or administers its group.
// authorID is nil once the author's account has been deleted.
func IsAuthorOrAdmin(userID uuid.UUID, role string, authorID *uuid.UUID) bool {
	return IsAdmin(role) || optional.Is(authorID, userID)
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

// LockGroupAsMember is LockGroup followed by RequireActive.
func LockGroupAsMember(ctx context.Context, tx *db.Tx, userID, groupID uuid.UUID) (db.ActiveMembership, error) {
	if _, err := LockGroup(ctx, tx, groupID); err != nil {
		return db.ActiveMembership{}, err
	}
	return RequireActive(ctx, tx.Queries, userID, groupID)
}

// LockActive locks userID's active membership of groupID, or returns ErrGroupNotFound.
// It serializes the user's creates, so that a concurrent retry is recognized as a replay.
func LockActive(ctx context.Context, tx *db.Tx, userID, groupID uuid.UUID) error {
	_, err := tx.LockActiveMembership(ctx, db.LockActiveMembershipParams{GroupID: groupID, UserID: userID})
	if db.IsNotFound(err) {
		return ErrGroupNotFound
	}
	if err != nil {
		return fmt.Errorf("lock membership of group %s: %w", groupID, err)
	}
	return nil
}
