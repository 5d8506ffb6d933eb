package event

import (
	"slices"
	"time"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/optional"
	"cubby/server/internal/recurrence"
)

// seriesPlan is the outcome of a SeriesPatch. The preview and the save both use it.
type seriesPlan struct {
	write writeContext
	zone  *time.Location
	// series is the series with the patch applied.
	series          db.Series
	isSeriesChanged bool
	// steps has one element for each upcoming occurrence, in date order.
	steps []step
}

// step is what a series edit does to one occurrence.
type step struct {
	action api.OccurrenceAction
	change change
}

// planSeriesUpdate returns the plan that applies patch to series, given all of its occurrences.
func (w writeContext) planSeriesUpdate(series db.Series, occurrences []db.ListSeriesEventsRow, patch api.SeriesPatch) (*seriesPlan, error) {
	zone, err := localtime.LoadZone(series.TimeZone)
	if err != nil {
		return nil, err
	}
	updated, err := w.applySeriesPatch(series, patch)
	if err != nil {
		return nil, err
	}
	isRuleChanged := !getRule(series).Equal(getRule(updated))
	isTimeChanged := series.StartMinute != updated.StartMinute || series.DurationMin != updated.DurationMin
	plan := &seriesPlan{write: w, zone: zone, series: updated}
	plan.isSeriesChanged = isRuleChanged || isTimeChanged || !hasSameDetails(w.newTemplate(series), w.newTemplate(updated))
	if plan.isSeriesChanged && patch.Version != series.Version {
		return nil, apperror.ErrVersionConflict
	}

	if err := plan.planUpcomingOccurrences(occurrences, toDetailsPatch(patch), isTimeChanged); err != nil {
		return nil, err
	}
	if isRuleChanged {
		if err := plan.planAddedOccurrences(occurrences); err != nil {
			return nil, err
		}
	}
	slices.SortFunc(plan.steps, func(first, second step) int {
		return first.change.after.OccurrenceDate.Compare(*second.change.after.OccurrenceDate)
	})
	return plan, nil
}

func (w writeContext) applySeriesPatch(series db.Series, patch api.SeriesPatch) (db.Series, error) {
	template, err := w.applyDetails(w.newTemplate(series), toDetailsPatch(patch))
	if err != nil {
		return db.Series{}, err
	}
	series = setSeriesDefaults(series, template)
	series.DurationMin = optional.Or(patch.DurationMin, series.DurationMin)
	if patch.Repeat != nil {
		rule := recurrence.FromAPI(*patch.Repeat)
		series.Weekdays, series.UntilDate = rule.Weekdays, rule.Until.UTC()
	}
	if patch.StartTime != nil {
		startTime, err := time.Parse("15:04", *patch.StartTime)
		if err != nil {
			return db.Series{}, apperror.Invalid("startTime", "startTime is not HH:MM")
		}
		series.StartMinute = getMinuteOfDay(startTime)
	}
	if series.IsAllDay && series.StartMinute != 0 {
		return db.Series{}, apperror.Invalid("startTime", "an all-day series has no start time")
	}
	return series, nil
}

func toDetailsPatch(patch api.SeriesPatch) api.EventPatch {
	return api.EventPatch{
		Title:               patch.Title,
		Type:                patch.Type,
		Location:            patch.Location,
		Notes:               patch.Notes,
		ArrivalLeadMin:      patch.ArrivalLeadMin,
		Spots:               patch.Spots,
		InvitedHouseholdIDs: patch.InvitedHouseholdIDs,
	}
}

// planUpcomingOccurrences adds a step for each occurrence that has not started and that the actor sees.
func (p *seriesPlan) planUpcomingOccurrences(occurrences []db.ListSeriesEventsRow, details api.EventPatch, isTimeChanged bool) error {
	rule := getRule(p.series)
	for _, occurrence := range occurrences {
		event := occurrence.Event
		switch {
		case event.DeletedAt != nil || hasStarted(event, p.write.now) || !occurrence.IsVisible:
			continue
		case event.Detached:
			p.addStep(api.OccurrenceActionDetached, newEdit(event, event))
		case !rule.Includes(localtime.DateOf(*event.OccurrenceDate)):
			// A cancelled date is deleted for good, so that extending the rule again does not bring it back.
			p.addStep(api.OccurrenceActionRemoved, p.write.newDeletion(event, event.Status == statusScheduled))
		default:
			if err := p.planEdit(event, details, isTimeChanged); err != nil {
				return err
			}
		}
	}
	return nil
}

// planEdit adds the step that edits before. An occurrence keeps its time if the new start has already passed today.
func (p *seriesPlan) planEdit(before db.Event, details api.EventPatch, isTimeChanged bool) error {
	after, err := p.write.applyDetails(before, details)
	if err != nil {
		return err
	}
	if moved := setSeriesTime(after, p.series, p.zone); isTimeChanged && !hasStarted(moved, p.write.now) {
		after = moved
	}
	action := api.OccurrenceActionChanged
	if hasSameDetails(before, after) && hasSameTime(before, after) {
		action = api.OccurrenceActionUnchanged
	}
	p.addStep(action, newEdit(before, after))
	return nil
}

// planAddedOccurrences adds a step for each upcoming date of the rule that has no row, or whose row a rule removed.
func (p *seriesPlan) planAddedOccurrences(occurrences []db.ListSeriesEventsRow) error {
	dates, err := getRule(p.series).ListRemainingDates(localtime.DateOf(p.series.StartDate), localtime.DateOf(p.write.now.In(p.zone)))
	if err != nil {
		return err
	}
	eventsByDate := map[localtime.Date]*db.Event{}
	dateCount := 0
	for _, occurrence := range occurrences {
		eventsByDate[localtime.DateOf(*occurrence.Event.OccurrenceDate)] = &occurrence.Event
		if occurrence.Event.DeletedAt == nil {
			dateCount++
		}
	}
	for _, date := range dates {
		existing, added := eventsByDate[date], p.write.newOccurrence(p.series, date, p.zone)
		if hasStarted(added, p.write.now) || (existing != nil && !existing.IsRemovedByRule) {
			continue
		}
		if existing != nil {
			added.ID = existing.ID
		}
		p.addStep(api.OccurrenceActionAdded, change{before: existing, after: added})
	}
	return recurrence.ValidateDateCount(dateCount + p.countSteps(api.OccurrenceActionAdded) - p.countSteps(api.OccurrenceActionRemoved))
}

func (p *seriesPlan) addStep(action api.OccurrenceAction, c change) {
	p.steps = append(p.steps, step{action: action, change: c})
}

func (p *seriesPlan) countSteps(action api.OccurrenceAction) int {
	count := 0
	for _, s := range p.steps {
		if s.action == action {
			count++
		}
	}
	return count
}

// listChanges returns the changes to save, in date order.
func (p *seriesPlan) listChanges() []change {
	var changes []change
	for _, s := range p.steps {
		if s.action != api.OccurrenceActionUnchanged && s.action != api.OccurrenceActionDetached {
			s.change.after.IsEdited = true
			changes = append(changes, s.change)
		}
	}
	return changes
}
