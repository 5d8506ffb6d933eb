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
	var tableItems []schedule.Item
	for _, rows := range document.Tables {
		items, err := table.ReadRows(rows, options)
		if err != nil && !errors.Is(err, table.ErrNoTable) {
			return nil, err
		}
		tableItems = append(tableItems, items...)
	}
	textItems, err := freetext.Read(document.Text, options)
	if err != nil {
		return nil, err
	}
	if len(tableItems) == 0 {
		applyHeadline(textItems, document.Headline)
	}
	return schedule.Finalize(slices.Concat(tableItems, textItems), options)
}

// applyHeadline titles the items of a flyer, which all describe the event that its headline names.
func applyHeadline(items []schedule.Item, headline string) {
	if headline == "" || slices.ContainsFunc(items, func(item schedule.Item) bool { return item.Title != items[0].Title }) {
		return
	}
	for index := range items {
		items[index].Title, items[index].Type = headline, ""
	}
}
