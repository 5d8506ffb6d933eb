// Package feed builds a group's Home feed from its posts, events and sign-ups.
package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/clock"
	"cubby/server/internal/contentcache"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/post"
	"cubby/server/internal/signup"
)

// Service implements the feed resource.
type Service struct {
	store *db.Store
	clock clock.Clock

	candidateCache *contentcache.Cache[audienceKey, candidates]
	postCache      *contentcache.Cache[uuid.UUID, post.Content]
	signUpCache    *contentcache.Cache[uuid.UUID, signup.Content]
}

// NewService returns a Service.
func NewService(store *db.Store, clock clock.Clock) *Service {
	return &Service{
		store:          store,
		clock:          clock,
		candidateCache: contentcache.New[audienceKey, candidates](store.Queries),
		postCache:      contentcache.New[uuid.UUID, post.Content](store.Queries),
		signUpCache:    contentcache.New[uuid.UUID, signup.Content](store.Queries),
	}
}

// viewer is an active member who requests the feed.
type viewer struct {
	db.GetFeedViewerRow
	// hourStart is the time as of which candidates are listed, so that the requests of one hour can share them.
	hourStart time.Time
}

// GetFeed returns a page of groupID's feed as userID sees it. The number of statements does not depend on the number
// of items. With warm caches a first page takes two: the viewer, and the events with their RSVPs.
func (s *Service) GetFeed(ctx context.Context, userID, groupID uuid.UUID, encodedCursor *string) (api.Feed, error) {
	now := s.clock.Now()
	viewer, err := s.getViewer(ctx, userID, groupID, now.Truncate(time.Hour))
	if err != nil {
		return api.Feed{}, err
	}
	page, err := s.selectPage(ctx, viewer, encodedCursor, now)
	if err != nil {
		return api.Feed{}, err
	}
	items, err := s.loadItems(ctx, viewer, page.entries)
	return api.Feed{Items: items, NextCursor: page.nextCursor, HasMoreUpcoming: page.hasMoreUpcoming}, err
}

func (s *Service) getViewer(ctx context.Context, userID, groupID uuid.UUID, hourStart time.Time) (viewer, error) {
	row, err := s.store.GetFeedViewer(ctx, db.GetFeedViewerParams{GroupID: groupID, UserID: userID, Now: hourStart})
	if db.IsNotFound(err) {
		return viewer{}, membership.ErrGroupNotFound
	}
	if err != nil {
		return viewer{}, fmt.Errorf("get viewer of group %s: %w", groupID, err)
	}
	return viewer{GetFeedViewerRow: row, hourStart: hourStart}, nil
}

func (s *Service) selectPage(ctx context.Context, viewer viewer, encodedCursor *string, now time.Time) (page, error) {
	if encodedCursor == nil {
		candidates, err := s.loadCandidates(ctx, viewer)
		return buildFirstPage(candidates, now), err
	}
	cursor, err := db.ParseCursor(encodedCursor, db.DescendingStart)
	if err != nil {
		return page{}, err
	}
	undatedPosts, err := s.listUndatedPosts(ctx, viewer, cursor, pageSize+1)
	return buildLaterPage(undatedPosts), err
}
