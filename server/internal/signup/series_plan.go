package signup

import (
	"slices"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
	"cubby/server/internal/recurrence"
)

// seriesPlan is the outcome of a SignUpSeriesPatch.
type seriesPlan struct {
	series db.Series
	slots  []slotDefinition
	// isContentChanged is true if the title or the slots differ from the stored ones.
	isContentChanged bool
	// updated holds the new values of existing rows, including those that the rule removes or restores.
	updated  []db.SignUp
	restored []db.SignUp
	inserted []db.SignUp
}

// planSeriesUpdate returns the plan that applies patch to the series, or nil if patch changes nothing.
func (w writeContext) planSeriesUpdate(state seriesState, occurrences []db.SignUp, patch api.SignUpSeriesPatch) (*seriesPlan, error) {
	title, err := normalize.RequiredText("title", optional.Or(patch.Title, state.series.Title))
	if err != nil {
		return nil, err
	}
	slots, err := patchSlots(patch.Slots, state.slots)
	if err != nil {
		return nil, err
	}
	rule := recurrence.FromAPI(optional.Or(patch.Repeat, state.rule.ToAPI()))
	isRuleChanged := !rule.Equal(state.rule)
	isContentChanged := title != state.series.Title || !slices.Equal(slots, state.slots)
	switch {
	case !isRuleChanged && !isContentChanged:
		return nil, nil
	case patch.Version != state.series.Version:
		return nil, apperror.ErrVersionConflict
	case isRuleChanged && state.series.EventSeriesID != nil:
		return nil, apperror.Invalid("repeat", "a linked sign-up series takes its dates from the event series")
	}

	plan := &seriesPlan{series: state.series, slots: slots, isContentChanged: isContentChanged}
	plan.series.Title = title
	for _, occurrence := range occurrences {
		if followsSeries(occurrence, w.now) {
			occurrence.Title, occurrence.IsEdited = title, true
			plan.updated = append(plan.updated, occurrence)
		}
	}
	if !isRuleChanged {
		return plan, nil
	}
	return plan, w.applyRule(plan, rule, occurrences)
}

// applyRule removes, restores and inserts occurrences of plan to match rule.
func (w writeContext) applyRule(plan *seriesPlan, rule recurrence.Rule, occurrences []db.SignUp) error {
	plan.series.Weekdays, plan.series.UntilDate = rule.Weekdays, rule.Until.UTC()
	removedCount := 0
	for index, signUp := range plan.updated {
		isIncluded := rule.Includes(localtime.DateOf(*signUp.OccurrenceDate))
		if isIncluded && signUp.DeletedAt != nil {
			plan.updated[index] = markRestored(signUp)
			plan.restored = append(plan.restored, plan.updated[index])
		}
		if !isIncluded && signUp.DeletedAt == nil {
			plan.updated[index] = markDeleted(signUp, w.now, true)
			removedCount++
		}
	}
	if err := w.insertMissingDates(plan, rule, occurrences); err != nil {
		return err
	}
	existing := slices.DeleteFunc(slices.Clone(occurrences), func(signUp db.SignUp) bool { return signUp.DeletedAt != nil })
	return recurrence.ValidateDateCount(len(existing) + len(plan.listAdded()) - removedCount)
}

func (w writeContext) insertMissingDates(plan *seriesPlan, rule recurrence.Rule, occurrences []db.SignUp) error {
	zone, err := localtime.LoadZone(plan.series.TimeZone)
	if err != nil {
		return err
	}
	dates, err := rule.ListRemainingDates(localtime.DateOf(plan.series.StartDate), localtime.DateOf(w.now.In(zone)))
	for _, date := range dates {
		if !slices.ContainsFunc(occurrences, func(signUp db.SignUp) bool { return localtime.DateOf(*signUp.OccurrenceDate) == date }) {
			occurrence := newOccurrence(plan.series, date, zone, w.now)
			occurrence.IsEdited = true
			plan.inserted = append(plan.inserted, occurrence)
		}
	}
	return err
}

// listAdded returns the occurrences that p puts on the schedule.
func (p *seriesPlan) listAdded() []db.SignUp {
	return slices.Concat(p.restored, p.inserted)
}

// deletesClaim reports whether p deletes the slot or the date of claim.
func (p *seriesPlan) deletesClaim(claim db.ListSignUpClaimsRow) bool {
	return !containsSlotKey(p.slots, claim.SlotKey) || findSignUp(p.updated, claim.SignUpID).DeletedAt != nil
}
