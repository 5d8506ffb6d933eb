package event

import (
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/notification"
)

// effect is what one change means for one household.
type effect int

const (
	effectNone effect = iota
	// effectInvited is an existing date to which the household is newly invited.
	effectInvited
	effectAdded
	// effectRemoved is a date that is deleted, or to which the household is no longer invited.
	effectRemoved
	// effectMoved is a new start, end or location.
	effectMoved
	effectCancelled
	effectRestored
	effectCount
)

// tally counts the changes with one effect, and holds the index of the first.
type tally struct {
	count      int
	firstIndex int
}

// summary holds a household's tally for each effect. Households with equal summaries receive the same notification.
type summary [effectCount]tally

// addEffect counts the effect of the change at changeIndex.
func (s *summary) addEffect(changeEffect effect, changeIndex int) {
	if changeEffect == effectNone {
		return
	}
	if s[changeEffect].count == 0 {
		s[changeEffect].firstIndex = changeIndex
	}
	s[changeEffect].count++
}

// plannedNotification is one notification with the number of households that it reaches.
type plannedNotification struct {
	request        notification.Request
	householdCount int
}

// planNotifications returns the notifications for changes, such that each household is in at most one.
// addedTopic is the topic for a household that only gains dates.
func (w writeContext) planNotifications(changes []change, addedTopic notification.Topic) []*plannedNotification {
	var plans []*plannedNotification
	plansBySummary := map[summary]*plannedNotification{}
	for householdID, householdSummary := range w.summarizeChanges(changes) {
		userIDs := w.userIDsByHousehold[householdID]
		if !w.hasRecipient(userIDs) {
			continue
		}
		plan := plansBySummary[householdSummary]
		if plan == nil {
			plan = &plannedNotification{request: w.buildSummaryRequest(householdSummary, changes, addedTopic)}
			plansBySummary[householdSummary] = plan
			plans = append(plans, plan)
		}
		plan.request.RecipientIDs = append(plan.request.RecipientIDs, userIDs...)
		plan.householdCount++
	}
	return plans
}

// addClaimerNotifications returns plans with a notification for each of claimers whom changes affect and plans omit.
// It addresses the user and not their household, whose other adult may not see the event.
func (w writeContext) addClaimerNotifications(
	plans []*plannedNotification, changes []change, claimers []db.ListUninvitedClaimersRow,
) []*plannedNotification {
	for _, claimer := range claimers {
		var claimerSummary summary
		for index, c := range changes {
			if slices.Contains(claimer.EventIDs, c.after.ID) {
				keepsClaim := c.after.DeletedAt == nil && !c.after.IsPrivate
				claimerSummary.addEffect(w.classifyChange(c, true, keepsClaim), index)
			}
		}
		isRecipient := func(plan *plannedNotification) bool {
			return slices.Contains(plan.request.RecipientIDs, claimer.UserID)
		}
		if claimerSummary == (summary{}) || slices.ContainsFunc(plans, isRecipient) {
			continue
		}
		request := w.buildSummaryRequest(claimerSummary, changes, notification.TopicEventDatesAdded)
		request.RecipientIDs = []uuid.UUID{claimer.UserID}
		plans = append(plans, &plannedNotification{request: request})
	}
	return plans
}

// summarizeChanges returns the summary of each household on which changes have an effect.
func (w writeContext) summarizeChanges(changes []change) map[uuid.UUID]summary {
	summaries := map[uuid.UUID]summary{}
	for index, c := range changes {
		invitedBefore, invitedAfter := w.collectInvitedHouseholds(c.before), w.collectInvitedHouseholds(&c.after)
		for householdID := range w.userIDsByHousehold {
			householdEffect := w.classifyChange(c, invitedBefore[householdID], invitedAfter[householdID])
			if householdEffect == effectNone {
				continue
			}
			householdSummary := summaries[householdID]
			householdSummary.addEffect(householdEffect, index)
			summaries[householdID] = householdSummary
		}
	}
	return summaries
}

func (w writeContext) classifyChange(c change, wasInvited, isInvited bool) effect {
	wasExpected := wasInvited && c.before.Status == statusScheduled && !hasEnded(*c.before, w.now)
	isExpected := isInvited && c.after.Status == statusScheduled
	switch {
	case isExpected && c.isAddition():
		return effectAdded
	case isExpected && !wasInvited:
		return effectInvited
	case isExpected && !wasExpected:
		return effectRestored
	case isExpected && (!hasSameTime(*c.before, c.after) || c.before.Location != c.after.Location):
		return effectMoved
	case wasExpected && !isInvited:
		return effectRemoved
	case wasExpected && !isExpected:
		return effectCancelled
	default:
		return effectNone
	}
}

// buildSummaryRequest returns the notification, without recipients, that describes s.
func (w writeContext) buildSummaryRequest(s summary, changes []change, addedTopic notification.Topic) notification.Request {
	describe := func(topic notification.Topic, main effect) notification.Request {
		request := w.buildRequest(topic, changes[s[main].firstIndex].after)
		request.Details.DateCount = s[main].count
		return request
	}
	addedCount, removedCount := s[effectAdded].count, s[effectRemoved].count

	var request notification.Request
	switch {
	case s[effectInvited].count > 0:
		request = describe(notification.TopicEventCreated, effectInvited)
		request.Details.DateCount += addedCount
	case s[effectCancelled].count > 0:
		request = describe(notification.TopicEventCancelled, effectCancelled)
	case s[effectRestored].count > 0:
		request = describe(notification.TopicEventRestored, effectRestored)
	case s[effectMoved].count > 0:
		request = describe(notification.TopicEventChanged, effectMoved)
		request.Details.Previous = notification.NewEventOccurrence(*changes[s[effectMoved].firstIndex].before)
		request.Details.AddedCount, request.Details.RemovedCount = addedCount, removedCount
	case addedCount > 0 && removedCount > 0:
		request = describe(notification.TopicEventChanged, effectAdded)
		request.Details.AddedCount, request.Details.RemovedCount = addedCount, removedCount
	case removedCount > 0:
		// The previous values are used because an uninvited household may not see the new ones.
		request = w.buildRequest(notification.TopicEventDeleted, *changes[s[effectRemoved].firstIndex].before)
		request.Details.DateCount = removedCount
	case addedCount == 1 && addedTopic == notification.TopicEventsImported:
		request = describe(notification.TopicEventCreated, effectAdded)
	default:
		request = describe(addedTopic, effectAdded)
	}
	return request
}

// buildRequest returns a notification about event, without recipients.
func (w writeContext) buildRequest(topic notification.Topic, event db.Event) notification.Request {
	request := notification.Request{
		Topic: topic, GroupID: w.groupID, ActorID: w.actorID, TargetType: api.TargetTypeEvent, TargetID: event.ID,
		Details: notification.Details{Title: event.Title, Current: notification.NewEventOccurrence(event), Reason: event.CancellationReason},
	}
	if topic == notification.TopicEventDeleted || topic == notification.TopicEventsImported {
		request.TargetType, request.TargetID = api.TargetTypeSchedule, w.groupID
	}
	return request
}
