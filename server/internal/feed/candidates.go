package feed

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"cubby/server/internal/db"
)

// maxCurrentEntryCount bounds the pinned and upcoming entries that one request reads.
const maxCurrentEntryCount = 1000

// candidates are the ids from which a viewer's first page is selected.
type candidates struct {
	// Current includes entries that have ended since the start of the hour.
	Current []db.ListCurrentFeedEntriesRow
	// UndatedPosts is newest first.
	UndatedPosts []db.ListUndatedPostsRow
}

// audienceKey identifies the members who have the same candidates:
// those who see the same events for selected households, and who block the same users.
type audienceKey struct {
	groupID   uuid.UUID
	hourStart time.Time
	idDigest  [sha256.Size]byte
}

func buildAudienceKey(viewer viewer) audienceKey {
	idDigest := sha256.Sum256(fmt.Append(nil, viewer.RestrictedEventIDs, viewer.BlockedUserIDs))
	return audienceKey{groupID: viewer.GroupID, hourStart: viewer.hourStart.UTC(), idDigest: idDigest}
}

// loadCandidates returns viewer's candidates, which the first member of each audience loads for the others.
func (s *Service) loadCandidates(ctx context.Context, viewer viewer) (candidates, error) {
	key := buildAudienceKey(viewer)
	values, err := s.candidateCache.Load(ctx, viewer.ContentVersion, []audienceKey{key}, func([]audienceKey) (map[audienceKey]candidates, error) {
		loaded, err := s.listCandidates(ctx, viewer)
		return map[audienceKey]candidates{key: loaded}, err
	})
	return values[key], err
}

func (s *Service) listCandidates(ctx context.Context, viewer viewer) (candidates, error) {
	current, err := s.store.ListCurrentFeedEntries(ctx, db.ListCurrentFeedEntriesParams{
		GroupID: viewer.GroupID, UserID: viewer.UserID, Now: viewer.hourStart, RowLimit: maxCurrentEntryCount,
	})
	if err != nil {
		return candidates{}, fmt.Errorf("list current entries of group %s: %w", viewer.GroupID, err)
	}
	undatedPosts, err := s.listUndatedPosts(ctx, viewer, db.DescendingStart, maxRecentCount+1)
	return candidates{Current: current, UndatedPosts: undatedPosts}, err
}

func (s *Service) listUndatedPosts(ctx context.Context, viewer viewer, cursor db.Cursor, rowLimit int) ([]db.ListUndatedPostsRow, error) {
	rows, err := s.store.ListUndatedPosts(ctx, db.ListUndatedPostsParams{
		GroupID: viewer.GroupID, UserID: viewer.UserID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: rowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list undated posts of group %s: %w", viewer.GroupID, err)
	}
	return rows, nil
}
