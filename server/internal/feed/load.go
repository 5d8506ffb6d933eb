package feed

import (
	"context"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/event"
	"cubby/server/internal/post"
	"cubby/server/internal/signup"
)

// loadItems returns the items of entries, in order. It omits an item that was deleted after its entry was read.
func loadItems(ctx context.Context, queries *db.Queries, userID uuid.UUID, entries []entry) ([]api.FeedItem, error) {
	idsByKind := map[entryKind][]uuid.UUID{}
	for _, entry := range entries {
		idsByKind[entry.kind] = append(idsByKind[entry.kind], entry.id)
	}
	itemsByKey, err := loadItemsByKey(ctx, queries, userID, idsByKind)
	if err != nil {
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

func loadItemsByKey(ctx context.Context, queries *db.Queries, userID uuid.UUID, idsByKind map[entryKind][]uuid.UUID) (map[itemKey]api.FeedItem, error) {
	var posts []api.Post
	var events []api.Event
	var signUps []api.SignUp
	err := queries.RunPipeline(ctx,
		func(queries *db.Queries) (err error) {
			posts, err = post.LoadPosts(ctx, queries, userID, idsByKind[kindPost])
			return err
		},
		func(queries *db.Queries) (err error) {
			events, err = event.LoadEvents(ctx, queries, userID, idsByKind[kindEvent])
			return err
		},
		func(queries *db.Queries) (err error) {
			signUps, err = signup.LoadSignUps(ctx, queries, userID, idsByKind[kindSignUp])
			return err
		},
	)
	if err != nil {
		return nil, err
	}

	items := make(map[itemKey]api.FeedItem, len(posts)+len(events)+len(signUps))
	for index := range posts {
		items[itemKey{kindPost, posts[index].ID}] = api.FeedItem{Post: &posts[index]}
	}
	for index := range events {
		items[itemKey{kindEvent, events[index].ID}] = api.FeedItem{Event: &events[index]}
	}
	for index := range signUps {
		items[itemKey{kindSignUp, signUps[index].ID}] = api.FeedItem{SignUp: &signUps[index]}
	}
	return items, nil
}
