package event

import (
	"github.com/oapi-codegen/runtime/types"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/notification"
)

func (p *seriesPlan) buildPreview() api.SeriesPreview {
	changes := p.listChanges()
	preview := api.SeriesPreview{Items: make([]api.OccurrencePreview, len(p.steps)), ChangedCount: len(changes)}
	for index, s := range p.steps {
		preview.Items[index] = api.OccurrencePreview{
			OccurrenceDate: types.Date{Time: *s.change.after.OccurrenceDate},
			Action:         s.action,
			IsCancelled:    s.change.after.Status == statusCancelled,
			Before:         toOccurrenceValues(s.change.before),
			After:          toOccurrenceValues(&s.change.after),
		}
	}
	for _, planned := range p.write.planNotifications(changes, notification.TopicEventDatesAdded) {
		preview.NotifiedHouseholdCount += planned.householdCount
	}
	return preview
}

// toOccurrenceValues returns nil for a nil or deleted event.
func toOccurrenceValues(event *db.Event) *api.OccurrenceValues {
	if event == nil || event.DeletedAt != nil {
		return nil
	}
	return &api.OccurrenceValues{Start: event.StartAt, End: event.EndAt, Location: event.Location, Spots: event.Spots}
}
