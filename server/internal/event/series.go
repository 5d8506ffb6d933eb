package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/recurrence"
)

// GetSeries returns the rule and defaults of seriesID.
func (s *Service) GetSeries(ctx context.Context, userID, seriesID uuid.UUID) (api.Series, error) {
	row, err := getVisibleSeries(ctx, s.store.Queries, userID, seriesID)
	if err != nil {
		return api.Series{}, err
	}
	series := row.Series
	return api.Series{
		ID:                  series.ID,
		GroupID:             series.GroupID,
		Title:               series.Title,
		Type:                api.EventType(series.Type),
		Repeat:              getRule(series).ToAPI(),
		TimeZone:            series.TimeZone,
		StartTime:           getStartTime(series).String(),
		DurationMin:         series.DurationMin,
		IsAllDay:            series.IsAllDay,
		Location:            series.Location,
		Notes:               series.Notes,
		ArrivalLeadMin:      series.ArrivalLeadMin,
		Spots:               series.Spots,
		InvitedHouseholdIDs: toOptionalIDs(series.InvitedHouseholdIDs),
		Version:             series.Version,
	}, nil
}

// PreviewSeriesUpdate returns what UpdateSeries would return, and saves nothing.
func (s *Service) PreviewSeriesUpdate(ctx context.Context, userID, seriesID uuid.UUID, patch api.SeriesPatch) (api.SeriesPreview, error) {
	plan, err := s.loadSeriesPlan(ctx, s.store.Queries, userID, seriesID, patch)
	if err != nil {
		return api.SeriesPreview{}, err
	}
	return plan.buildPreview(), nil
}

// UpdateSeries applies patch to every upcoming occurrence that is not detached, and adds and removes occurrences to
// match its rule. A patch that changes nothing succeeds at any version, so that a retry is not a conflict.
func (s *Service) UpdateSeries(ctx context.Context, userID, seriesID uuid.UUID, patch api.SeriesPatch) (api.SeriesPreview, error) {
	return db.RunInTxWithResult(ctx, s.store, func(tx *db.Tx) (api.SeriesPreview, error) {
		if err := tx.LockSeries(ctx, db.LockSeriesParams{ID: seriesID, UserID: userID}); err != nil {
			return api.SeriesPreview{}, fmt.Errorf("lock series %s: %w", seriesID, err)
		}
		plan, err := s.loadSeriesPlan(ctx, tx.Queries, userID, seriesID, patch)
		if err != nil {
			return api.SeriesPreview{}, err
		}
		if plan.isSeriesChanged {
			if err := tx.UpdateSeries(ctx, db.NewUpdateSeriesParams(plan.series)); err != nil {
				return api.SeriesPreview{}, fmt.Errorf("update series %s: %w", seriesID, err)
			}
		}
		return plan.buildPreview(), s.saveChanges(ctx, tx, plan.write, plan.listChanges())
	})
}

func (s *Service) loadSeriesPlan(ctx context.Context, queries *db.Queries, userID, seriesID uuid.UUID, patch api.SeriesPatch) (*seriesPlan, error) {
	row, err := getVisibleSeries(ctx, queries, userID, seriesID)
	if err != nil {
		return nil, err
	}
	if !membership.IsAuthorOrAdmin(userID, row.Role, row.Series.CreatedBy) {
		return nil, membership.ErrEditorRequired
	}
	write, err := s.loadWriteContext(ctx, queries, userID, row.Series.GroupID)
	if err != nil {
		return nil, err
	}
	occurrences, err := queries.ListSeriesEvents(ctx, db.ListSeriesEventsParams{SeriesID: seriesID, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("list occurrences of series %s: %w", seriesID, err)
	}
	return write.planSeriesUpdate(row.Series, occurrences, patch)
}

func getVisibleSeries(ctx context.Context, queries *db.Queries, userID, seriesID uuid.UUID) (db.GetVisibleEventSeriesRow, error) {
	row, err := queries.GetVisibleEventSeries(ctx, db.GetVisibleEventSeriesParams{ID: seriesID, UserID: userID})
	if db.IsNotFound(err) {
		return row, errSeriesNotFound
	}
	if err != nil {
		return row, fmt.Errorf("get series %s: %w", seriesID, err)
	}
	return row, nil
}

func getRule(series db.Series) recurrence.Rule {
	return recurrence.NewRule(series.Weekdays, series.UntilDate)
}
