package fake

import (
	"context"
	"time"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

const daysPerWeek = 7

// ScanReader is a scan.ScanReader that finds the same three events in any image, on the next three Saturdays.
type ScanReader struct{}

// Read implements scan.ScanReader.
func (ScanReader) Read(_ context.Context, _ []byte, options schedule.Options) ([]schedule.Item, error) {
	today := options.ReferenceDate()
	firstSaturday := today.AddDays(daysPerWeek - int(today.Weekday()+1)%daysPerWeek)
	createItem := func(weekIndex int, timeOfDay localtime.TimeOfDay, title, location string) schedule.Item {
		start := localtime.Resolve(firstSaturday.AddDays(weekIndex*daysPerWeek), timeOfDay, options.TimeZone)
		sourceText := start.Format("Mon Jan 2 "+time.Kitchen) + " " + title + ", " + location
		return schedule.Item{Title: title, Type: schedule.TypeGame, Start: start, Location: location, SourceText: sourceText}
	}

	items := []schedule.Item{
		createItem(0, localtime.TimeOfDay{Hour: 9}, "vs. Blue Comets", "Maple Middle School"),
		createItem(1, localtime.TimeOfDay{Hour: 10, Minute: 30}, "at Red Foxes", "Hillcrest Field 1"),
		createItem(2, localtime.TimeOfDay{Hour: 8}, "Spring Cup", "County Sports Complex"),
	}
	items[2].Type = schedule.TypeTournament
	return items, nil
}
