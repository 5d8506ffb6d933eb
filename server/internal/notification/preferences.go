package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
)

// GetPreferences returns userID's toggles for groupID.
func (s *Service) GetPreferences(ctx context.Context, userID, groupID uuid.UUID) (api.NotificationPreferences, error) {
	disabled, err := s.store.GetDisabledCategories(ctx, db.GetDisabledCategoriesParams{GroupID: groupID, UserID: userID})
	if db.IsNotFound(err) {
		return api.NotificationPreferences{}, membership.ErrGroupNotFound
	}
	if err != nil {
		return api.NotificationPreferences{}, fmt.Errorf("get notification preferences of user %s: %w", userID, err)
	}
	var preferences api.NotificationPreferences
	for category, isEnabled := range mapToggles(&preferences) {
		*isEnabled = !slices.Contains(disabled, string(category))
	}
	return preferences, nil
}

// SetPreferences replaces userID's toggles for groupID.
func (s *Service) SetPreferences(ctx context.Context, userID, groupID uuid.UUID, preferences api.NotificationPreferences) error {
	disabled := []string{}
	for category, isEnabled := range mapToggles(&preferences) {
		if !*isEnabled {
			disabled = append(disabled, string(category))
		}
	}
	rowCount, err := s.store.SetDisabledCategories(ctx, db.SetDisabledCategoriesParams{
		GroupID: groupID, UserID: userID, DisabledCategories: disabled,
	})
	if err != nil {
		return fmt.Errorf("set notification preferences of user %s: %w", userID, err)
	}
	if rowCount == 0 {
		return membership.ErrGroupNotFound
	}
	return nil
}

func mapToggles(preferences *api.NotificationPreferences) map[category]*bool {
	return map[category]*bool{
		categoryChat:      &preferences.Chat,
		categoryPosts:     &preferences.Posts,
		categoryEvents:    &preferences.Events,
		categoryReminders: &preferences.Reminders,
		categoryMembers:   &preferences.Members,
	}
}
