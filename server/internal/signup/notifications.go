package signup

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/notification"
)

// summary is the first of the sign-ups that concern one user, and their number.
// Users with equal summaries receive the same notification.
type summary struct {
	firstSignUpID uuid.UUID
	dateCount     int
}

// notifyViewers sends one notification about the new signUps to each of their viewers, other than excludedIDs.
func (s *Service) notifyViewers(ctx context.Context, tx *db.Tx, write writeContext, signUps []db.SignUp, excludedIDs []uuid.UUID) error {
	rows, err := tx.ListSignUpViewerSummaries(ctx, listIDs(signUps))
	if err != nil {
		return fmt.Errorf("list viewers of %d sign-ups: %w", len(signUps), err)
	}
	userIDsBySummary := map[summary][]uuid.UUID{}
	for _, row := range rows {
		if !slices.Contains(excludedIDs, row.UserID) {
			key := summary{firstSignUpID: row.FirstSignUpID, dateCount: row.DateCount}
			userIDsBySummary[key] = append(userIDsBySummary[key], row.UserID)
		}
	}
	return s.notifySummaries(ctx, tx, write, notification.TopicSignUpCreated, signUps, userIDsBySummary)
}

// notifyClaimersOfDeletion sends one notification to each user with a claim in signUps for which isDeleted is true,
// and returns those users. signUps holds the new values; call it before they are saved, while the claims exist.
func (s *Service) notifyClaimersOfDeletion(
	ctx context.Context, tx *db.Tx, write writeContext, signUps []db.SignUp, isDeleted func(db.ListSignUpClaimsRow) bool,
) ([]uuid.UUID, error) {
	claims, err := tx.ListSignUpClaims(ctx, listIDs(signUps))
	if err != nil {
		return nil, fmt.Errorf("list claims of %d sign-ups: %w", len(signUps), err)
	}
	signUpIDsByUser := map[uuid.UUID][]uuid.UUID{}
	for _, claim := range claims {
		if isDeleted(claim) {
			signUpIDsByUser[claim.UserID] = slices.Compact(append(signUpIDsByUser[claim.UserID], claim.SignUpID))
		}
	}
	var userIDs []uuid.UUID
	userIDsBySummary := map[summary][]uuid.UUID{}
	for userID, signUpIDs := range signUpIDsByUser {
		key := summary{firstSignUpID: signUpIDs[0], dateCount: len(signUpIDs)}
		userIDsBySummary[key] = append(userIDsBySummary[key], userID)
		userIDs = append(userIDs, userID)
	}
	return userIDs, s.notifySummaries(ctx, tx, write, notification.TopicSlotDeleted, signUps, userIDsBySummary)
}

// notifyClaimersOfMove tells the users who keep a claim on one of slots that the sign-up before has the date of after.
// It returns those users.
func (s *Service) notifyClaimersOfMove(
	ctx context.Context, tx *db.Tx, write writeContext, before, after db.SignUp, slots []slotDefinition,
) ([]uuid.UUID, error) {
	claims, err := tx.ListSignUpClaims(ctx, []uuid.UUID{before.ID})
	if err != nil {
		return nil, fmt.Errorf("list claims of sign-up %s: %w", before.ID, err)
	}
	var userIDs []uuid.UUID
	for _, claim := range claims {
		if containsSlotKey(slots, claim.SlotKey) && !slices.Contains(userIDs, claim.UserID) {
			userIDs = append(userIDs, claim.UserID)
		}
	}
	return userIDs, s.notifier.Notify(ctx, tx, notification.Request{
		Topic: notification.TopicSignUpMoved, GroupID: write.groupID, ActorID: write.actorID, RecipientIDs: userIDs,
		TargetType: api.TargetTypeSignUp, TargetID: after.ID,
		Details: notification.Details{
			Title:    after.Title,
			Previous: notification.Occurrence{Date: before.EventDate},
			Current:  notification.Occurrence{Date: after.EventDate},
		},
	})
}

// notifySummaries sends topic to each list of users, or TopicSignUpDeleted where their first sign-up is deleted.
func (s *Service) notifySummaries(
	ctx context.Context, tx *db.Tx, write writeContext, topic notification.Topic, signUps []db.SignUp, userIDsBySummary map[summary][]uuid.UUID,
) error {
	for key, userIDs := range userIDsBySummary {
		first := findSignUp(signUps, key.firstSignUpID)
		request := notification.Request{
			Topic: topic, GroupID: write.groupID, ActorID: write.actorID, RecipientIDs: userIDs,
			TargetType: api.TargetTypeSignUp, TargetID: first.ID,
			Details: notification.Details{
				Title: first.Title, DateCount: key.dateCount, Current: notification.Occurrence{Date: first.EventDate},
			},
		}
		if first.DeletedAt != nil {
			request.Topic, request.TargetType, request.TargetID = notification.TopicSignUpDeleted, api.TargetTypeSchedule, write.groupID
		}
		if err := s.notifier.Notify(ctx, tx, request); err != nil {
			return err
		}
	}
	return nil
}

// findSignUp returns the element of signUps that has signUpID, which must exist.
func findSignUp(signUps []db.SignUp, signUpID uuid.UUID) db.SignUp {
	return signUps[slices.IndexFunc(signUps, func(signUp db.SignUp) bool { return signUp.ID == signUpID })]
}
