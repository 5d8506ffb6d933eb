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

// notifyClaimers sends one notification to each user with an upcoming claim in signUps for which isAffected is true,
// and returns those users. signUps holds the new values; call it before they are saved, while the claims exist.
func (s *Service) notifyClaimers(
	ctx context.Context, tx *db.Tx, write writeContext, signUps []db.SignUp, isAffected func(db.ListSignUpClaimsRow) bool,
) ([]uuid.UUID, error) {
	claims, err := tx.ListSignUpClaims(ctx, listIDs(signUps))
	if err != nil {
		return nil, fmt.Errorf("list claims of %d sign-ups: %w", len(signUps), err)
	}
	signUpIDsByUser := map[uuid.UUID][]uuid.UUID{}
	for _, claim := range claims {
		if isAffected(claim) && !hasEnded(findSignUp(signUps, claim.SignUpID), write.now) {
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
	return userIDs, s.notifySummaries(ctx, tx, write, notification.TopicSignUpChanged, signUps, userIDsBySummary)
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
