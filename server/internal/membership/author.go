package membership

import (
	"github.com/google/uuid"

	"cubby/server/internal/optional"
)

// IsAuthorOrAdmin reports whether userID, who has role, wrote a resource or administers its group.
// authorID is nil once the author's account has been deleted.
func IsAuthorOrAdmin(userID uuid.UUID, role string, authorID *uuid.UUID) bool {
	return IsAdmin(role) || optional.Is(authorID, userID)
}
