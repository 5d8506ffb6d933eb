// Package sharelink manages the revocable URLs that expose a user's schedule without a session, and builds their content.
package sharelink

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
)

// ErrLinkNotFound is the response to an unknown or revoked token, and to the token of another kind of link.
var ErrLinkNotFound = apperror.NotFound("share link")

// Service manages share links.
type Service struct {
	store     *db.Store
	clock     clock.Clock
	publicURL string
}

// owner is the user whose schedule a link exposes.
type owner struct {
	id       uuid.UUID
	zone     *time.Location
	language string
}

// NewService returns a Service whose links start with publicURL.
func NewService(store *db.Store, clock clock.Clock, publicURL string) *Service {
	return &Service{store: store, clock: clock, publicURL: publicURL}
}

// ListLinks returns userID's links, at most one of each kind.
func (s *Service) ListLinks(ctx context.Context, userID uuid.UUID) (api.ShareLinkList, error) {
	rows, err := s.store.ListShareLinks(ctx, userID)
	if err != nil {
		return api.ShareLinkList{}, fmt.Errorf("list share links of user %s: %w", userID, err)
	}
	links := make([]api.ShareLink, len(rows))
	for index, row := range rows {
		links[index] = s.convertLink(row)
	}
	return api.ShareLinkList{Items: links}, nil
}

// CreateLink returns userID's link of kind. If there is none, it creates one with a token of at least 128 random bits.
func (s *Service) CreateLink(ctx context.Context, userID uuid.UUID, kind api.ShareLinkKind) (api.ShareLink, error) {
	row, err := s.store.CreateShareLink(ctx, db.CreateShareLinkParams{
		UserID: userID, Kind: string(kind), Token: rand.Text(), CreatedAt: s.clock.Now(),
	})
	if err != nil {
		return api.ShareLink{}, fmt.Errorf("create %s link of user %s: %w", kind, userID, err)
	}
	return s.convertLink(row), nil
}

// RevokeLink deletes userID's link of kind. Repeating the call has no effect.
func (s *Service) RevokeLink(ctx context.Context, userID uuid.UUID, kind api.ShareLinkKind) error {
	if err := s.store.DeleteShareLink(ctx, db.DeleteShareLinkParams{UserID: userID, Kind: string(kind)}); err != nil {
		return fmt.Errorf("delete %s link of user %s: %w", kind, userID, err)
	}
	return nil
}

func (s *Service) convertLink(row db.ShareLink) api.ShareLink {
	kind := api.ShareLinkKind(row.Kind)
	if kind == api.ShareLinkKindCalendar {
		return api.ShareLink{Kind: kind, URL: s.publicURL + "/calendar/" + row.Token + "/cubby.ics"}
	}
	return api.ShareLink{Kind: kind, URL: s.publicURL + "/schedule/" + row.Token}
}

func (s *Service) findOwner(ctx context.Context, kind api.ShareLinkKind, token string) (owner, error) {
	row, err := s.store.GetShareLinkOwner(ctx, db.GetShareLinkOwnerParams{Token: token, Kind: string(kind)})
	if db.IsNotFound(err) {
		return owner{}, ErrLinkNotFound
	}
	if err != nil {
		return owner{}, fmt.Errorf("get owner of %s link: %w", kind, err)
	}
	zone, err := localtime.LoadZone(row.TimeZone)
	if err != nil {
		return owner{}, fmt.Errorf("load time zone of user %s: %w", row.ID, err)
	}
	return owner{id: row.ID, zone: zone, language: row.Language}, nil
}

func isCancelled(status string) bool {
	return api.ScheduleStatus(status) == api.ScheduleStatusCancelled
}
