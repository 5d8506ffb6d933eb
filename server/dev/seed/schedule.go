package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"cubby/server/api"
	"cubby/server/internal/localtime"
)

// replyWindow is how far ahead the sample members have replied.
const replyWindow = 10 * day

type sampleEvent struct {
	input api.EventInput
	// recentPatch, if not nil, was applied yesterday.
	recentPatch *api.EventPatch
	// cancellationReason, if not empty, cancelled the event yesterday.
	cancellationReason string
}

type sampleSignUp struct {
	input api.SignUpInput
	// eventTitle, if not empty, links the sign-up to the event with that title.
	eventTitle string
	// claimerNames lists the claimers of each slot, for the first date.
	claimerNames [][]string
}

// newEventInput returns an event on date that starts at hour:minute.
func (s *seeder) newEventInput(title string, eventType api.EventType, location string, date localtime.Date, hour, minute int, duration time.Duration) api.EventInput {
	start := s.resolveTime(date, hour, minute)
	return api.EventInput{Title: title, Type: eventType, Location: &location, Start: start, End: new(start.Add(duration)), TimeZone: s.zone.String()}
}

func newRepeatRule(until localtime.Date, weekdays ...time.Weekday) *api.RepeatRule {
	rule := &api.RepeatRule{Until: *toAPIDate(until)}
	for _, weekday := range weekdays {
		rule.Weekdays = append(rule.Weekdays, int(weekday))
	}
	return rule
}

func toAPIDate(date localtime.Date) *types.Date {
	return &types.Date{Time: date.UTC()}
}

func (s *seeder) seedEvents(ctx context.Context, group seededGroup) error {
	var batch api.EventBatchInput
	for _, sample := range group.events {
		batch.Items = append(batch.Items, sample.input)
	}
	events, err := s.Event.CreateEventBatch(ctx, group.adminID, group.id, batch)
	if err != nil {
		return err
	}
	for index, event := range events.Items {
		if _, exists := group.eventIDs[event.Title]; !exists {
			group.eventIDs[event.Title] = event.ID
		}
		if err := s.seedRsvps(ctx, group, event, index); err != nil {
			return fmt.Errorf("reply to %s: %w", event.Title, err)
		}
	}
	s.setAge(day)
	for _, sample := range group.events {
		if err := s.applyRecentChange(ctx, group, sample); err != nil {
			return fmt.Errorf("change %s: %w", sample.input.Title, err)
		}
	}
	return nil
}

// seedRsvps gives event a mix of answers that varies with eventIndex. Some households have none.
func (s *seeder) seedRsvps(ctx context.Context, group seededGroup, event api.Event, eventIndex int) error {
	if event.Start.After(s.now.Add(replyWindow)) {
		return nil
	}
	const going, maybe, no = api.RsvpAnswerGoing, api.RsvpAnswerMaybe, api.RsvpAnswerNo
	answers := []api.RsvpAnswer{going, going, going, "", going, maybe, going, going, "", going, no, going, "", going, going, maybe, ""}
	for memberIndex, name := range group.memberNames {
		answer := answers[(memberIndex+3*eventIndex)%len(answers)]
		// Dana declines nothing, so that her schedule shows its overlap.
		if answer == "" || (name == dana && answer == no) {
			continue
		}
		if _, err := s.Event.SetRsvp(ctx, s.userIDs[name], event.ID, api.RsvpInput{Answer: answer}); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) applyRecentChange(ctx context.Context, group seededGroup, sample sampleEvent) (err error) {
	eventID := group.eventIDs[sample.input.Title]
	switch {
	case sample.recentPatch != nil:
		_, err = s.Event.UpdateEvent(ctx, group.adminID, eventID, *sample.recentPatch)
	case sample.cancellationReason != "":
		_, err = s.Event.CancelEvent(ctx, group.adminID, eventID, api.CancellationInput{Reason: &sample.cancellationReason})
	}
	return err
}

func (s *seeder) seedSignUps(ctx context.Context, group seededGroup) error {
	s.setAge(5 * day)
	for _, sample := range group.signUps {
		sample.input.TimeZone = s.zone.String()
		if sample.eventTitle != "" {
			sample.input.EventID = new(group.eventIDs[sample.eventTitle])
		}
		signUps, err := s.SignUp.CreateSignUp(ctx, group.adminID, group.id, sample.input)
		if err == nil {
			err = s.seedClaims(ctx, signUps.Items[0], sample.claimerNames)
		}
		if err != nil {
			return fmt.Errorf("create sign-up %s: %w", sample.input.Title, err)
		}
	}
	return nil
}

func (s *seeder) seedClaims(ctx context.Context, signUp api.SignUp, claimerNames [][]string) error {
	for slotIndex, names := range claimerNames {
		for _, name := range names {
			s.clock.Advance(3 * time.Hour)
			if _, err := s.SignUp.ClaimSlot(ctx, s.userIDs[name], signUp.Slots[slotIndex].ID, api.ClaimInput{}); err != nil {
				return err
			}
		}
	}
	return nil
}
