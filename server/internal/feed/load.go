package feed

import (
	"context"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/event"
	"cubby/server/internal/post"
	"cubby/server/internal/signup"
)

// loadItems returns the items of entries, in order. It omits an item that was deleted after its entry was read.
func (s *Service) loadItems(ctx context.Context, viewer viewer, entries []entry) ([]api.FeedItem, error) {
	idsByKind := map[entryKind][]uuid.UUID{}
	for _, entry := range entries {
		idsByKind[entry.kind] = append(idsByKind[entry.kind], entry.id)
	}
	itemsByKey := make(map[itemKey]api.FeedItem, len(entries))
	if err := s.addPosts(ctx, viewer, idsByKind[kindPost], itemsByKey); err != nil {
		return nil, err
	}
	if err := s.addSignUps(ctx, viewer, idsByKind[kindSignUp], itemsByKey); err != nil {
		return nil, err
	}
	if err := s.addEvents(ctx, viewer, idsByKind[kindEvent], itemsByKey); err != nil {
		return nil, err
	}

	items := make([]api.FeedItem, 0, len(entries))
	for _, entry := range entries {
		if item, exists := itemsByKey[entry.itemKey]; exists {
			item.Section = entry.section
			items = append(items, item)
			// A post that is pinned between two statements has two entries.
			delete(itemsByKey, entry.itemKey)
		}
	}
	return items, nil
}

func (s *Service) addPosts(ctx context.Context, viewer viewer, postIDs []uuid.UUID, items map[itemKey]api.FeedItem) error {
	contents, err := s.postCache.Load(ctx, viewer.ContentVersion, postIDs, func(missingIDs []uuid.UUID) (map[uuid.UUID]post.Content, error) {
		return post.LoadContents(ctx, s.store.Queries, viewer.UserID, missingIDs)
	})
	postViewer := post.Viewer{UserID: viewer.UserID, Role: viewer.Role, BlockedUserIDs: viewer.BlockedUserIDs}
	for id, content := range contents {
		items[itemKey{kindPost, id}] = api.FeedItem{Post: new(content.BuildPost(postViewer))}
	}
	return err
}

func (s *Service) addSignUps(ctx context.Context, viewer viewer, signUpIDs []uuid.UUID, items map[itemKey]api.FeedItem) error {
	contents, err := s.signUpCache.Load(ctx, viewer.ContentVersion, signUpIDs, func(missingIDs []uuid.UUID) (map[uuid.UUID]signup.Content, error) {
		return signup.LoadContents(ctx, s.store.Queries, viewer.UserID, missingIDs)
	})
	for id, content := range contents {
		items[itemKey{kindSignUp, id}] = api.FeedItem{SignUp: new(content.BuildSignUp(viewer.UserID, viewer.Role))}
	}
	return err
}

// addEvents uses no cache, because an event includes RSVPs, which differ for each household and change often.
func (s *Service) addEvents(ctx context.Context, viewer viewer, eventIDs []uuid.UUID, items map[itemKey]api.FeedItem) error {
	events, err := event.LoadEvents(ctx, s.store.Queries, viewer.UserID, eventIDs)
	for index := range events {
		items[itemKey{kindEvent, events[index].ID}] = api.FeedItem{Event: &events[index]}
	}
	return err
}
