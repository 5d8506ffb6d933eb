package chat

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
)

const messagePageSize = 30

// ListMessages returns a page of threadID's messages, newest first, without those of users that userID has blocked.
// The database selects the page on every request, and the cache supplies the content of its messages.
func (s *Service) ListMessages(ctx context.Context, userID, threadID uuid.UUID, cursor *string) (api.MessageList, error) {
	beforeSequence, err := parseMessageCursor(cursor)
	if err != nil {
		return api.MessageList{}, err
	}
	page, err := s.store.GetMessagePage(ctx, db.GetMessagePageParams{
		ThreadID: threadID, UserID: userID, BeforeSequence: beforeSequence, RowLimit: messagePageSize + 1,
	})
	if db.IsNotFound(err) {
		return api.MessageList{}, errThreadNotFound
	}
	if err != nil {
		return api.MessageList{}, fmt.Errorf("get page of thread %s: %w", threadID, err)
	}
	sequences := page.Sequences[:min(len(page.Sequences), messagePageSize)]
	messages, err := s.messageCache.Load(ctx, page.ContentVersion, sequences, func(missingSequences []int64) (map[int64]api.Message, error) {
		return s.loadMessages(ctx, threadID, missingSequences)
	})
	if err != nil {
		return api.MessageList{}, err
	}

	list := api.MessageList{Items: make([]api.Message, 0, len(sequences))}
	for _, sequence := range sequences {
		// A message is absent if it was deleted after the page was selected.
		if message, exists := messages[sequence]; exists {
			list.Items = append(list.Items, message)
		}
	}
	if len(page.Sequences) > messagePageSize {
		list.NextCursor = new(strconv.FormatInt(sequences[messagePageSize-1], 10))
	}
	return list, nil
}

func (s *Service) loadMessages(ctx context.Context, threadID uuid.UUID, sequences []int64) (map[int64]api.Message, error) {
	rows, err := s.store.ListMessages(ctx, db.ListMessagesParams{ThreadID: threadID, Sequences: sequences})
	if err != nil {
		return nil, fmt.Errorf("load %d messages of thread %s: %w", len(sequences), threadID, err)
	}
	messages := make(map[int64]api.Message, len(rows))
	for _, row := range rows {
		messages[row.Message.Sequence] = convertMessage(db.GetMessageRow(row))
	}
	return messages, nil
}

// parseMessageCursor returns the sequence below which a page starts.
func parseMessageCursor(cursor *string) (int64, error) {
	if cursor == nil {
		return math.MaxInt64, nil
	}
	sequence, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil {
		return 0, apperror.Invalid("cursor", "cursor is not a nextCursor value")
	}
	return sequence, nil
}
