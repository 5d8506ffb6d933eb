package signup

import (
	"slices"

	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/optional"
)

// revisionPlan is what a repeated create does to the sign-ups that an earlier attempt stored.
type revisionPlan struct {
	write           writeContext
	slots           []slotDefinition
	areSlotsChanged bool
	// keepsSeries is false if the stored series is discontinued, in which case nothing may restore its omitted dates.
	keepsSeries bool
	// updated holds the new values of existing rows, including the deleted and the restored ones.
	updated  []db.SignUp
	inserted []db.SignUp
	// added are inserted, restored or linked to another event. They start without claims.
	added []db.SignUp
	// moved holds the previous values of the sign-up that keeps its claims on another date, if there is one.
	moved *db.SignUp
}

// addSignUps plans the writes that turn stored into requested. A date that is in both keeps its id and claims.
// It returns apperror.ErrAlreadyEdited if a write would overwrite an edit.
func (p *revisionPlan) addSignUps(stored, requested []db.SignUp) error {
	for _, after := range requested {
		index := slices.IndexFunc(stored, func(signUp db.SignUp) bool { return isSameOccurrence(signUp, after) })
		var err error
		if index < 0 {
			err = p.addInsertion(after)
		} else {
			err = p.addUpdate(stored[index], after)
			stored = slices.Delete(stored, index, index+1)
		}
		if err != nil {
			return err
		}
	}
	for _, omitted := range stored {
		if omitted.DeletedAt != nil || !followsSeries(omitted, p.write.now) {
			continue
		}
		if omitted.IsEdited {
			return apperror.ErrAlreadyEdited
		}
		p.updated = append(p.updated, markDeleted(omitted, p.write.now, p.keepsSeries))
	}
	return nil
}

func (p *revisionPlan) addInsertion(signUp db.SignUp) error {
	p.inserted, p.added = append(p.inserted, signUp), append(p.added, signUp)
	return validateDate("eventDate", signUp, p.write.now)
}

func (p *revisionPlan) addUpdate(before, after db.SignUp) error {
	isAdded := before.DeletedAt != nil || !optional.Equal(before.EventID, after.EventID)
	isMoved := !before.EventDate.Equal(after.EventDate)
	hasSameSeries := optional.Equal(before.SeriesID, after.SeriesID)
	switch {
	case hasSameSeries && !isAdded && !isMoved && !p.areSlotsChanged && before.Title == after.Title:
		return nil
	case hasSameSeries && before.SeriesID != nil && !followsSeries(before, p.write.now):
		return nil
	case before.DeletedAt == nil && hasEnded(before, p.write.now):
		return errSignUpEnded
	case before.IsEdited:
		return apperror.ErrAlreadyEdited
	}
	after.ID = before.ID
	p.updated = append(p.updated, after)
	if isAdded {
		p.added = append(p.added, after)
	} else if isMoved {
		p.moved = &before
	}
	return validateDate("eventDate", after, p.write.now)
}

func (p *revisionPlan) deletesClaim(claim db.ListSignUpClaimsRow) bool {
	return !containsSlotKey(p.slots, claim.SlotKey) ||
		findSignUp(p.updated, claim.SignUpID).DeletedAt != nil ||
		slices.Contains(listIDs(p.added), claim.SignUpID)
}

func isSameOccurrence(stored, requested db.SignUp) bool {
	isSameSeries := stored.SeriesID != nil && optional.Equal(stored.SeriesID, requested.SeriesID)
	return stored.ID == requested.ID || (isSameSeries && stored.OccurrenceDate.Equal(*requested.OccurrenceDate))
}
