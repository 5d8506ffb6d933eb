package post

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/db"
	"cubby/server/internal/normalize"
)

// SetPollVote replaces userID's votes in the poll of postID with optionIDs.
func (s *Service) SetPollVote(ctx context.Context, userID, postID uuid.UUID, optionIDs []uuid.UUID) (api.Post, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.Post, error) {
		// The row lock keeps two concurrent requests of one user from leaving two votes in a single-choice poll.
		if _, err := lockPost(ctx, tx, userID, postID); err != nil {
			return api.Post{}, err
		}
		post, err := loadPost(ctx, tx.Queries, userID, postID)
		if err != nil {
			return api.Post{}, err
		}
		if err := validateVote(post.Poll, optionIDs); err != nil {
			return api.Post{}, err
		}
		if err := tx.DeletePollVotes(ctx, db.DeletePollVotesParams{PollID: post.Poll.ID, UserID: userID}); err != nil {
			return api.Post{}, fmt.Errorf("delete votes in poll %s: %w", post.Poll.ID, err)
		}
		if err := tx.CreatePollVotes(ctx, db.CreatePollVotesParams{PollID: post.Poll.ID, UserID: userID, OptionIDs: optionIDs}); err != nil {
			return api.Post{}, fmt.Errorf("create votes in poll %s: %w", post.Poll.ID, err)
		}
		return finishEdit(ctx, tx, userID, postID)
	})
}

func validateVote(poll *api.Poll, optionIDs []uuid.UUID) error {
	if poll == nil {
		return apperror.NotFound("poll")
	}
	if !poll.Multi && len(optionIDs) > 1 {
		return apperror.Invalid("optionIds", "a single-choice poll takes one option at most")
	}
	for _, optionID := range optionIDs {
		if !slices.ContainsFunc(poll.Options, func(option api.PollOption) bool { return option.ID == optionID }) {
			return apperror.Invalid("optionIds", fmt.Sprintf("option %s does not belong to the poll", optionID))
		}
	}
	return nil
}

// createPoll adds a poll to postID, unless input is nil.
func createPoll(ctx context.Context, tx *db.Tx, postID uuid.UUID, input *api.PollInput) error {
	if input == nil {
		return nil
	}
	labels := make([]string, len(input.Options))
	for index, option := range input.Options {
		label, err := normalize.RequiredText(fmt.Sprintf("poll.options.%d", index), option)
		if err != nil {
			return err
		}
		labels[index] = label
	}
	if err := tx.CreatePoll(ctx, db.CreatePollParams{PostID: postID, Multi: input.Multi, Labels: labels}); err != nil {
		return fmt.Errorf("create poll of post %s: %w", postID, err)
	}
	return nil
}

// pollContent is the poll column of ListPostDetails. Its voters' ids stay on the server.
type pollContent struct {
	ID         uuid.UUID `json:"id"`
	Multi      bool      `json:"multi"`
	VoterCount int       `json:"voter_count"`
	Options    []struct {
		ID       uuid.UUID   `json:"id"`
		Label    string      `json:"label"`
		VoterIDs []uuid.UUID `json:"voter_ids"`
	} `json:"options"`
}

func decodePoll(encoded []byte, content *Content) error {
	if encoded == nil {
		return nil
	}
	return json.Unmarshal(encoded, &content.Poll)
}

func (p *pollContent) buildPoll(userID uuid.UUID) *api.Poll {
	options := make([]api.PollOption, len(p.Options))
	for index, option := range p.Options {
		options[index] = api.PollOption{
			ID: option.ID, Label: option.Label, VoteCount: len(option.VoterIDs), IsSelected: slices.Contains(option.VoterIDs, userID),
		}
	}
	return &api.Poll{ID: p.ID, Multi: p.Multi, VoterCount: p.VoterCount, Options: options}
}
