package signup

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/notification"
	"cubby/server/internal/realtime"
)

var errSlotFull = apperror.Conflict(api.ErrorCodeFull, "the slot's claim count has reached its capacity")

// lockedSlot is a slot and its sign-up as the actor sees them, read while the sign-up's row is locked.
type lockedSlot struct {
	api.Slot
	signUp api.SignUp
	write  writeContext
}

// ClaimSlot adds userID's claim to slotID, or sets the note of their existing claim.
// It returns full when the slot's claim count has reached its capacity.
func (s *Service) ClaimSlot(ctx context.Context, userID, slotID uuid.UUID, input api.ClaimInput) (api.SignUp, error) {
	return s.editSlot(ctx, userID, slotID, func(tx *db.Tx, slot lockedSlot) error {
		isNewClaim := !slot.isClaimedBy(userID)
		switch {
		case slot.signUp.Status == api.ScheduleStatusCancelled:
			return errSignUpCancelled
		case slot.hasEnded():
			return errSignUpEnded
		case isNewClaim && len(slot.Claims) >= slot.Capacity:
			return errSlotFull
		}
		params := db.UpsertClaimParams{SlotID: slotID, UserID: userID, Now: slot.write.now}
		if input.Note != nil {
			params.Note = new(strings.TrimSpace(*input.Note))
		}
		if err := tx.UpsertClaim(ctx, params); err != nil {
			return fmt.Errorf("claim slot %s: %w", slotID, err)
		}
		if isNewClaim {
			if err := s.notifyOfClaim(ctx, tx, slot, notification.TopicSlotClaimed, slot.signUp.CreatedBy); err != nil {
				return err
			}
		}
		return slot.publishChange(tx, api.RealtimeEventTypeSlotClaimed)
	})
}

// ReleaseSlot deletes userID's claim on slotID, if any, and notifies the sign-up's creator.
func (s *Service) ReleaseSlot(ctx context.Context, userID, slotID uuid.UUID) (api.SignUp, error) {
	return s.RemoveClaim(ctx, userID, slotID, userID)
}

// RemoveClaim deletes claimerID's claim on slotID, if any. To remove another user's claim, which notifies them,
// userID must be the sign-up's creator or an admin.
func (s *Service) RemoveClaim(ctx context.Context, userID, slotID, claimerID uuid.UUID) (api.SignUp, error) {
	return s.editSlot(ctx, userID, slotID, func(tx *db.Tx, slot lockedSlot) error {
		switch {
		case claimerID != userID && !slot.signUp.CanEdit:
			return membership.ErrEditorRequired
		case !slot.isClaimedBy(claimerID):
			return nil
		case slot.hasEnded():
			return errSignUpEnded
		}
		if err := tx.DeleteClaim(ctx, db.DeleteClaimParams{SlotID: slotID, UserID: claimerID}); err != nil {
			return fmt.Errorf("delete claim on slot %s: %w", slotID, err)
		}
		topic, recipientID := notification.TopicSlotReleased, slot.signUp.CreatedBy
		if claimerID != userID {
			topic, recipientID = notification.TopicClaimRemoved, &claimerID
		}
		if err := s.notifyOfClaim(ctx, tx, slot, topic, recipientID); err != nil {
			return err
		}
		return slot.publishChange(tx, api.RealtimeEventTypeSlotReleased)
	})
}

// editSlot runs edit on slotID and returns the resulting sign-up.
func (s *Service) editSlot(ctx context.Context, userID, slotID uuid.UUID, edit func(*db.Tx, lockedSlot) error) (api.SignUp, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.SignUp, error) {
		slot, err := s.lockSlot(ctx, tx, userID, slotID)
		if err != nil {
			return api.SignUp{}, err
		}
		if err := edit(tx, slot); err != nil {
			return api.SignUp{}, err
		}
		return loadSignUp(ctx, tx.Queries, userID, slot.signUp.ID)
	})
}

// lockSlot locks the sign-up of slotID, which serializes concurrent claims with each other and with edits.
func (s *Service) lockSlot(ctx context.Context, tx *db.Tx, userID, slotID uuid.UUID) (lockedSlot, error) {
	signUpID, err := tx.LockSignUpOfSlot(ctx, db.LockSignUpOfSlotParams{SlotID: slotID, UserID: userID})
	if db.IsNotFound(err) {
		return lockedSlot{}, errSlotNotFound
	}
	if err != nil {
		return lockedSlot{}, fmt.Errorf("lock sign-up of slot %s: %w", slotID, err)
	}
	signUp, err := loadSignUp(ctx, tx.Queries, userID, signUpID)
	if err != nil {
		return lockedSlot{}, err
	}
	// An edit that held the lock may have deleted the slot.
	index := slices.IndexFunc(signUp.Slots, func(slot api.Slot) bool { return slot.ID == slotID })
	if index < 0 {
		return lockedSlot{}, errSlotNotFound
	}
	return lockedSlot{Slot: signUp.Slots[index], signUp: signUp, write: s.newWriteContext(userID, signUp.GroupID)}, nil
}

// notifyOfClaim notifies recipientID, unless it is nil or that user no longer sees the sign-up.
func (s *Service) notifyOfClaim(ctx context.Context, tx *db.Tx, slot lockedSlot, topic notification.Topic, recipientID *uuid.UUID) error {
	if recipientID == nil {
		return nil
	}
	isViewer, err := tx.IsSignUpViewer(ctx, db.IsSignUpViewerParams{SignUpID: slot.signUp.ID, UserID: *recipientID})
	if err != nil {
		return fmt.Errorf("check viewer of sign-up %s: %w", slot.signUp.ID, err)
	}
	if !isViewer {
		return nil
	}
	return s.notifier.Notify(ctx, tx, notification.Request{
		Topic: topic, GroupID: slot.write.groupID, ActorID: slot.write.actorID, RecipientIDs: []uuid.UUID{*recipientID},
		TargetType: api.TargetTypeSignUp, TargetID: slot.signUp.ID,
		Details: notification.Details{
			Title: slot.signUp.Title, SlotLabel: slot.Label, Current: notification.Occurrence{Date: slot.signUp.EventDate.Time},
		},
	})
}

func (l lockedSlot) isClaimedBy(userID uuid.UUID) bool {
	return slices.ContainsFunc(l.Claims, func(claim api.Claim) bool { return claim.User.ID == userID })
}

func (l lockedSlot) hasEnded() bool {
	return !l.signUp.End.After(l.write.now)
}

func (l lockedSlot) publishChange(tx *db.Tx, eventType api.RealtimeEventType) error {
	return realtime.Publish(tx, realtime.Change{Type: eventType, GroupID: l.signUp.GroupID, ResourceID: l.signUp.ID})
}
