package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
)

// ErrEditorRequired is the response to a member who sees an item but is neither its creator nor an admin.
var ErrEditorRequired = apperror.Forbidden("operation requires the creator or an admin")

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
