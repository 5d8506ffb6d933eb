package feed

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
)

const (
	pageSize     = 20
	recentWindow = 3 * 24 * time.Hour
	// maxRecentCount bounds the first page. Further posts of recentWindow follow as earlier ones.
	maxRecentCount = 100
	// Every item that starts within upcomingWindow is shown, and maxDistantCount later ones.
	upcomingWindow  = 7 * 24 * time.Hour
	maxDistantCount = 10
)

// entryKind has the values of the kind column of ListCurrentFeedEntries.
type entryKind string

const (
	kindEvent  entryKind = "event"
	kindSignUp entryKind = "signUp"
	kindPost   entryKind = "post"
)

// itemKey identifies a post, an event or a sign-up.
type itemKey struct {
	kind entryKind
	id   uuid.UUID
}

// entry is a feed item before its content is loaded.
type entry struct {
	itemKey
	section api.FeedSection
}

type page struct {
	entries         []entry
	nextCursor      *string
	hasMoreUpcoming bool
}

// buildFirstPage orders the sections: pinned, recent, upcoming, earlier.
func buildFirstPage(candidates candidates, now time.Time) page {
	current := slices.DeleteFunc(slices.Clone(candidates.Current), func(row db.ListCurrentFeedEntriesRow) bool {
		return !row.EndAt.After(now)
	})
	var pinned []entry
	for len(current) > len(pinned) && current[len(pinned)].Pinned {
		pinned = append(pinned, entry{itemKey{kindPost, current[len(pinned)].ID}, api.FeedSectionPinned})
	}
	upcoming := selectUpcoming(current[len(pinned):], now)

	// The page keeps at least one undated post, because the next page's cursor is that post's position.
	recentCount := countRecent(candidates.UndatedPosts, now)
	undatedCount := max(pageSize-len(pinned)-len(upcoming), recentCount, 1)
	undatedPosts, nextCursor := db.TrimPage(candidates.UndatedPosts, undatedCount, getCursor)
	recent := convertPosts(undatedPosts[:recentCount], api.FeedSectionRecent)
	earlier := convertPosts(undatedPosts[recentCount:], api.FeedSectionEarlier)

	return page{
		entries:         slices.Concat(pinned, recent, upcoming, earlier),
		nextCursor:      nextCursor,
		hasMoreUpcoming: len(pinned)+len(upcoming) < len(current) || len(candidates.Current) == maxCurrentEntryCount,
	}
}

func buildLaterPage(undatedPosts []db.ListUndatedPostsRow) page {
	undatedPosts, nextCursor := db.TrimPage(undatedPosts, pageSize, getCursor)
	return page{entries: convertPosts(undatedPosts, api.FeedSectionEarlier), nextCursor: nextCursor}
}

// selectUpcoming takes rows in start order. It keeps every row within upcomingWindow,
// then maxDistantCount more, among which a series has one occurrence at most.
func selectUpcoming(rows []db.ListCurrentFeedEntriesRow, now time.Time) []entry {
	var entries []entry
	var distantSeriesIDs []uuid.UUID
	distantCount := 0
	for _, row := range rows {
		if row.StartAt.After(now.Add(upcomingWindow)) {
			if distantCount == maxDistantCount {
				break
			}
			if row.SeriesID != nil {
				if slices.Contains(distantSeriesIDs, *row.SeriesID) {
					continue
				}
				distantSeriesIDs = append(distantSeriesIDs, *row.SeriesID)
			}
			distantCount++
		}
		entries = append(entries, entry{itemKey{entryKind(row.Kind), row.ID}, api.FeedSectionUpcoming})
	}
	return entries
}

func countRecent(undatedPosts []db.ListUndatedPostsRow, now time.Time) int {
	count := 0
	for count < min(len(undatedPosts), maxRecentCount) && now.Sub(undatedPosts[count].CreatedAt) < recentWindow {
		count++
	}
	return count
}

func convertPosts(rows []db.ListUndatedPostsRow, section api.FeedSection) []entry {
	entries := make([]entry, len(rows))
	for index, row := range rows {
		entries[index] = entry{itemKey{kindPost, row.PostID}, section}
	}
	return entries
}

func getCursor(row db.ListUndatedPostsRow) db.Cursor {
	return db.Cursor{Time: row.CreatedAt, ID: row.PostID}
}
