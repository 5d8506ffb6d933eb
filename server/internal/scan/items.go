package scan

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

// maxZoneDifference widens the search for duplicates, because an all-day event starts at midnight in its own zone.
const maxZoneDifference = 26 * time.Hour

func convertItems(items []schedule.Item) []api.ScanItem {
	results := make([]api.ScanItem, len(items))
	for index, item := range items {
		results[index] = api.ScanItem{
			Title:              item.Title,
			Type:               api.EventType(item.Type),
			Start:              item.Start,
			End:                getExclusiveEnd(item),
			IsAllDay:           item.IsAllDay,
			Location:           item.Location,
			SourceText:         item.SourceText,
			IsPast:             item.IsPast,
			IsAppointment:      item.IsAppointment,
			IsAllDayGuessed:    item.IsAllDayGuessed,
			IsMeridiemGuessed:  item.IsMeridiemGuessed,
			IsDateOrderGuessed: item.IsDateOrderGuessed,
			IsRepeatUnbounded:  item.IsRepeatUnbounded,
		}
	}
	return results
}

func getExclusiveEnd(item schedule.Item) *time.Time {
	switch {
	case item.IsAllDay:
		return new(localtime.ResolveMidnight(item.LastDate().AddDays(1), item.Start.Location()))
	case item.End.After(item.Start):
		return &item.End
	default:
		return nil
	}
}

// markDuplicates sets IsDuplicate on each of items, which are sorted by start, that matches an event that the
// scan's creator can see.
func (s *Service) markDuplicates(ctx context.Context, row db.Scan, items []api.ScanItem) error {
	if len(items) == 0 {
		return nil
	}
	events, err := s.store.ListVisibleEventsInStartRange(ctx, db.ListVisibleEventsInStartRangeParams{
		GroupID:  row.GroupID,
		UserID:   row.CreatedBy,
		FromTime: items[0].Start.Add(-maxZoneDifference),
		ToTime:   items[len(items)-1].Start.Add(maxZoneDifference),
	})
	if err != nil {
		return fmt.Errorf("list events for scan %s: %w", row.ID, err)
	}
	for index, item := range items {
		items[index].IsDuplicate = slices.ContainsFunc(events, func(event db.ListVisibleEventsInStartRangeRow) bool {
			return hasSameStart(item, event) && hasSameSubject(item, event)
		})
	}
	return nil
}

func hasSameStart(item api.ScanItem, event db.ListVisibleEventsInStartRangeRow) bool {
	if event.StartDate != nil {
		return item.IsAllDay && localtime.DateOf(item.Start) == localtime.DateOf(*event.StartDate)
	}
	return !item.IsAllDay && item.Start.Equal(event.StartAt)
}

// hasSameSubject also accepts a shared type, because a league's sheet and a parent word the same game differently.
func hasSameSubject(item api.ScanItem, event db.ListVisibleEventsInStartRangeRow) bool {
	hasSameType := item.Type != api.EventTypeOther && item.Type == api.EventType(event.Type)
	return hasSameType || item.Title == "" || strings.EqualFold(item.Title, event.Title)
}
