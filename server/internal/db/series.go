package db

// NewUpdateSeriesParams returns the parameters that store the editable columns of series.
func NewUpdateSeriesParams(series Series) UpdateSeriesParams {
	return UpdateSeriesParams{
		ID:                  series.ID,
		Weekdays:            series.Weekdays,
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
