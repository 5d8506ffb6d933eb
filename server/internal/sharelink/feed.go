package sharelink

import (
	"context"
	"fmt"

	"cubby/server/api"
	"cubby/server/internal/db"
)

const (
	feedPastDayCount   = 90
	feedFutureDayCount = 2 * 366
	// maxFeedRowCount applies to events and to claims separately.
	maxFeedRowCount = 3000
)

// GetFeed returns the iCalendar document of token: the events that its owner is invited to and the slots that they
// have claimed, in all their groups. The same rows always produce the same bytes.
func (s *Service) GetFeed(ctx context.Context, token string) ([]byte, error) {
	owner, err := s.findOwner(ctx, api.ShareLinkKindCalendar, token)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	rangeStart, rangeEnd := now.AddDate(0, 0, -feedPastDayCount), now.AddDate(0, 0, feedFutureDayCount)
	events, err := s.store.ListInvitedEvents(ctx, db.ListInvitedEventsParams{
		UserID: owner.id, IncludePrivate: true, RangeStart: rangeStart, RangeEnd: rangeEnd, RowLimit: maxFeedRowCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list events of user %s: %w", owner.id, err)
	}
	slots, err := s.store.ListClaimedSlots(ctx, db.ListClaimedSlotsParams{
		UserID: owner.id, RangeStart: rangeStart, RangeEnd: rangeEnd, RowLimit: maxFeedRowCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list claimed slots of user %s: %w", owner.id, err)
	}

	encoder := newFeedEncoder(owner.language)
	for _, event := range events {
		encoder.addEvent(event)
	}
	for _, slot := range slots {
		encoder.addSlot(slot)
	}
	return encoder.encodeFeed()
}
