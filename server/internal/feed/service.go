// Package feed builds a group's Home feed from its posts, events and sign-ups.
package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
)

// Service implements the feed resource.
type Service struct {
	store *db.Store
	clock clock.Clock
}

// NewService returns a Service.
func NewService(store *db.Store, clock clock.Clock) *Service {
	return &Service{store: store, clock: clock}
}

// GetFeed returns a page of groupID's feed as userID sees it. It takes two round trips whatever the number of items:
// one selects the ids, and one loads the items.
func (s *Service) GetFeed(ctx context.Context, userID, groupID uuid.UUID, encodedCursor *string) (api.Feed, error) {
	page, err := s.selectPage(ctx, userID, groupID, encodedCursor)
	if err != nil {
		return api.Feed{}, err
	}
	items, err := loadItems(ctx, s.store.Queries, userID, page.entries)
	if err != nil {
		return api.Feed{}, err
	}
	// Only an active member may see an item, so only an empty page needs a membership check.
	if len(items) == 0 {
		if _, err := membership.RequireActive(ctx, s.store.Queries, userID, groupID); err != nil {
			return api.Feed{}, err
		}
	}
	return api.Feed{Items: items, NextCursor: page.nextCursor, HasMoreUpcoming: page.hasMoreUpcoming}, nil
}

func (s *Service) selectPage(ctx context.Context, userID, groupID uuid.UUID, encodedCursor *string) (page, error) {
	cursor, err := db.ParseCursor(encodedCursor, db.DescendingStart)
	if err != nil {
		return page{}, err
	}
	var undatedPosts []db.ListUndatedPostsRow
	listUndatedPosts := func(queries *db.Queries) (err error) {
		undatedPosts, err = queries.ListUndatedPosts(ctx, db.ListUndatedPostsParams{
			GroupID: groupID, UserID: userID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: pageSize + 1,
		})
		return err
	}
	if encodedCursor != nil {
		if err := listUndatedPosts(s.store.Queries); err != nil {
			return page{}, fmt.Errorf("list undated posts of group %s: %w", groupID, err)
		}
		return buildLaterPage(undatedPosts), nil
	}

	now := s.clock.Now()
	var currentEntries []db.ListCurrentFeedEntriesRow
	err = s.store.RunPipeline(ctx, listUndatedPosts, func(queries *db.Queries) (err error) {
		currentEntries, err = queries.ListCurrentFeedEntries(ctx, db.ListCurrentFeedEntriesParams{
			GroupID: groupID, UserID: userID, Now: now, RowLimit: maxCurrentEntryCount,
		})
		return err
	})
	if err != nil {
		return page{}, fmt.Errorf("list first page of group %s: %w", groupID, err)
	}
	return buildFirstPage(currentEntries, undatedPosts, now), nil
}
