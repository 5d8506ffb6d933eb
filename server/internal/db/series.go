package db

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// StoreSeries inserts series if storedID is nil, and otherwise gives its values to the series storedID.
func (q *Queries) StoreSeries(ctx context.Context, series Series, storedID *uuid.UUID) error {
	var err error
	if storedID == nil {
		_, err = q.InsertSeries(ctx, []InsertSeriesParams{InsertSeriesParams(series)})
	} else {
		series.ID = *storedID
		err = q.UpdateSeries(ctx, NewUpdateSeriesParams(series))
	}
	if err != nil {
		return fmt.Errorf("store series %s: %w", series.ID, err)
	}
	return nil
}

// NewUpdateSeriesParams returns the parameters that store the editable columns of series.
func NewUpdateSeriesParams(series Series) UpdateSeriesParams {
	return UpdateSeriesParams{
		ID:                  series.ID,
		Weekdays:            series.Weekdays,
		EventSeriesID:       series.EventSeriesID,
		StartDate:           series.StartDate,
		TimeZone:            series.TimeZone,
		IsAllDay:            series.IsAllDay,
		UntilDate:           series.UntilDate,
		Title:               series.Title,
		Type:                series.Type,
		StartMinute:         series.StartMinute,
		DurationMin:         series.DurationMin,
		Location:            series.Location,
		Notes:               series.Notes,
		ArrivalLeadMin:      series.ArrivalLeadMin,
		Spots:               series.Spots,
		InvitedHouseholdIDs: series.InvitedHouseholdIDs,
		IsPrivate:           series.IsPrivate,
	}
}
