package sharelink

import (
	"context"
	"fmt"

	"cubby/server/api"
	"cubby/server/internal/db"
)

const (
	feedPastDayCount = 90
	// maxFeedEventCount bounds the memory of a feed, which any member of the owner's groups can add events to.
	maxFeedEventCount = 10_000
)

// GetFeed returns the iCalendar document of token: the events that its owner is invited to and the slots that they
// have claimed, in all their groups. Past maxFeedEventCount, it omits events that have ended, and then replaces the
// latest ones with an entry that says so.
func (s *Service) GetFeed(ctx context.Context, token string) ([]byte, error) {
	owner, err := s.findOwner(ctx, api.ShareLinkKindCalendar, token)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	rangeStart := now.AddDate(0, 0, -feedPastDayCount)
	events, err := s.store.ListInvitedEvents(ctx, db.ListInvitedEventsParams{
		UserID: owner.id, IncludePrivate: true, RangeStart: rangeStart, Now: now, RowLimit: maxFeedEventCount + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list events of user %s: %w", owner.id, err)
	}
	slots, err := s.store.ListClaimedSlots(ctx, db.ListClaimedSlotsParams{UserID: owner.id, RangeStart: rangeStart})
	if err != nil {
		return nil, fmt.Errorf("list claimed slots of user %s: %w", owner.id, err)
	}

	encoder := newFeedEncoder(owner.language)
	for _, event := range events[:min(len(events), maxFeedEventCount)] {
		encoder.addEvent(event)
	}
	if len(events) > maxFeedEventCount && events[maxFeedEventCount].EndAt.After(now) {
		encoder.addTruncationNotice(events[maxFeedEventCount])
	}
	for _, slot := range slots {
		encoder.addSlot(slot)
	}
	return encoder.encodeFeed()
}
