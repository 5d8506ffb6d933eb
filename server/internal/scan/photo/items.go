package photo

import (
	"errors"
	"slices"

	"cubby/server/internal/scan/freetext"
	"cubby/server/internal/scan/photo/layout"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/scan/table"
)

// ReadDocument returns the items in the tables and the text of document.
func ReadDocument(document layout.Document, options schedule.Options) ([]schedule.Item, error) {
	options.IsOCRText = true
	var tableItems []schedule.Item
	for _, current := range document.Tables {
		items, err := table.ReadRows(current.Rows, options)
		if err != nil && !errors.Is(err, table.ErrNoTable) {
			return nil, err
		}
		for _, item := range items {
			if item.Title == "" {
				item.Title, item.Type = current.Caption, ""
			}
			tableItems = append(tableItems, item)
		}
	}
	textItems, err := freetext.Read(document.Text, options)
	if err != nil {
		return nil, err
	}
	textItems = removeTableNotes(removeUnboundedRepeats(textItems, tableItems), tableItems)
	textItems = removePastNotes(textItems, tableItems)
	if len(tableItems) == 0 {
		applyHeadline(textItems, document.Headline)
	}
	return schedule.Finalize(slices.Concat(tableItems, textItems), options)
}

// removeUnboundedRepeats drops rules such as "Saturdays at 9" from a page that also has dates, where
// they describe those dates or the opening hours.
func removeUnboundedRepeats(textItems, tableItems []schedule.Item) []schedule.Item {
	dated := slices.DeleteFunc(slices.Clone(textItems), func(item schedule.Item) bool { return item.IsRepeatUnbounded })
	if len(dated)+len(tableItems) == 0 {
		return textItems
	}
	return dated
}

// removeTableNotes drops the all-day text items that restate the period of most of a table's items.
func removeTableNotes(textItems, tableItems []schedule.Item) []schedule.Item {
	return slices.DeleteFunc(textItems, func(note schedule.Item) bool {
		coveredCount := 0
		for _, item := range tableItems {
			if !item.Start.Before(note.Start) && !item.LastDate().After(note.LastDate()) {
				coveredCount++
			}
		}
		return note.IsAllDay && 2*coveredCount > len(tableItems)
	})
}

// removePastNotes drops past all-day text items, which are mostly datelines and revision dates,
// from a page that has an upcoming item. Other past items stay, for the user to correct or remove.
func removePastNotes(textItems, tableItems []schedule.Item) []schedule.Item {
	if !slices.ContainsFunc(slices.Concat(textItems, tableItems), func(item schedule.Item) bool { return !item.IsPast }) {
		return textItems
	}
	return slices.DeleteFunc(textItems, func(item schedule.Item) bool { return item.IsPast && item.IsAllDay })
}

// applyHeadline titles the items of a flyer, which all describe the event that its headline names.
func applyHeadline(items []schedule.Item, headline string) {
	if headline == "" || slices.ContainsFunc(items, func(item schedule.Item) bool { return item.Title != items[0].Title || item.IsAppointment }) {
		return
	}
	for index := range items {
		items[index].Title, items[index].Type = headline, ""
	}
}
