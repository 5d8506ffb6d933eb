package seed

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"slices"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/optional"
)

const jpegQuality = 90

// sampleMessage is a chat message or a comment.
type sampleMessage struct {
	age        time.Duration
	authorName string
	text       string
}

type samplePost struct {
	sampleMessage
	isPinned bool
	// eventTitle, if not empty, links the post to the event with that title.
	eventTitle  string
	pictures    []image.Image
	pollOptions []string
	// voterNames lists the voters of each poll option.
	voterNames [][]string
	comments   []sampleMessage
}

type sampleThread struct {
	// title is empty for the group-wide thread.
	title    string
	messages []sampleMessage
}

func (s *seeder) seedPosts(ctx context.Context, group seededGroup) error {
	for _, sample := range group.posts {
		post, err := s.createPost(ctx, group, sample)
		if err != nil {
			return fmt.Errorf("create a post of %s: %w", sample.authorName, err)
		}
		if err := s.seedVotes(ctx, post, sample.voterNames); err != nil {
			return err
		}
		for _, comment := range sample.comments {
			s.setAge(comment.age)
			if _, err := s.Post.CreateComment(ctx, s.userIDs[comment.authorName], post.ID, api.CommentInput{Text: comment.text}); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) createPost(ctx context.Context, group seededGroup, sample samplePost) (api.Post, error) {
	s.setAge(sample.age)
	authorID := s.userIDs[sample.authorName]
	var uploadIDs []uuid.UUID
	for _, picture := range sample.pictures {
		upload, err := s.uploadPicture(ctx, authorID, picture)
		if err != nil {
			return api.Post{}, err
		}
		uploadIDs = append(uploadIDs, upload.ID)
	}
	input := api.PostInput{
		Text: sample.text, Pinned: &sample.isPinned, UploadIDs: &uploadIDs, EventID: optional.NonZero(group.eventIDs[sample.eventTitle]),
	}
	if sample.pollOptions != nil {
		input.Poll = &api.PollInput{Options: sample.pollOptions}
	}
	return s.Post.CreatePost(ctx, authorID, group.id, input)
}

func (s *seeder) uploadPicture(ctx context.Context, userID uuid.UUID, picture image.Image) (api.Upload, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	if err != nil {
		return api.Upload{}, err
	}
	if err := jpeg.Encode(part, picture, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return api.Upload{}, err
	}
	if err := form.Close(); err != nil {
		return api.Upload{}, err
	}
	return s.Upload.CreateUpload(ctx, userID, multipart.NewReader(&body, form.Boundary()))
}

func (s *seeder) seedVotes(ctx context.Context, post api.Post, voterNames [][]string) error {
	for optionIndex, names := range voterNames {
		for _, name := range names {
			if _, err := s.Post.SetPollVote(ctx, s.userIDs[name], post.ID, []uuid.UUID{post.Poll.Options[optionIndex].ID}); err != nil {
				return fmt.Errorf("vote as %s: %w", name, err)
			}
		}
	}
	return nil
}

func (s *seeder) seedThreads(ctx context.Context, group seededGroup) error {
	for _, sample := range group.threads {
		s.setAge(sample.messages[0].age)
		thread, err := s.getOrCreateThread(ctx, group, sample.title)
		if err != nil {
			return err
		}
		for _, message := range sample.messages {
			if err := s.sendMessage(ctx, thread.ID, message); err != nil {
				return fmt.Errorf("send a message as %s: %w", message.authorName, err)
			}
		}
	}
	return nil
}

// sendMessage also marks the thread as read by the author, as the app does.
func (s *seeder) sendMessage(ctx context.Context, threadID uuid.UUID, sample sampleMessage) error {
	s.setAge(sample.age)
	authorID := s.userIDs[sample.authorName]
	message, err := s.Chat.SendMessage(ctx, authorID, threadID, uuid.New(), api.MessageInput{Text: sample.text})
	if err != nil {
		return err
	}
	return s.Chat.SetReadMarker(ctx, authorID, threadID, message.Sequence)
}

func (s *seeder) getOrCreateThread(ctx context.Context, group seededGroup, title string) (api.Thread, error) {
	if title != "" {
		return s.Chat.CreateThread(ctx, group.adminID, group.id, api.ThreadInput{Title: title})
	}
	threads, err := s.Chat.ListThreads(ctx, group.adminID, group.id, nil)
	if err != nil {
		return api.Thread{}, err
	}
	return threads.Items[slices.IndexFunc(threads.Items, func(thread api.Thread) bool { return thread.IsGroupWide })], nil
}
