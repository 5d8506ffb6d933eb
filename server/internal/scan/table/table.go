// Package table reads schedules that are rows of cells under a header: CSV, TSV and xlsx files,
// and tables in photos.
package table

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"cubby/server/internal/scan/dateparse"
	"cubby/server/internal/scan/schedule"
)

// ErrNoTable reports rows with no header that names a date column. Such rows are free text.
var ErrNoTable = errors.New("no header row with a date column")

// CellError reports a date or time cell that cannot be read. It matches schedule.ErrMalformed.
type CellError struct {
	// RowNumber is 1-based.
	RowNumber int
	Value     string
	// Expected describes a readable value.
	Expected string
}

func (e *CellError) Error() string {
	return fmt.Sprintf("row %d: cannot read %.60q; expected %s", e.RowNumber, e.Value, e.Expected)
}

func (e *CellError) Unwrap() error {
	return schedule.ErrMalformed
}

// ReadRows returns the items in rows, or ErrNoTable. It skips rows whose date or time cannot be
// read, which suits OCR output.
func ReadRows(rows [][]string, options schedule.Options) ([]schedule.Item, error) {
	var sheet sheet
	for index, cells := range rows {
		if err := sheet.addRow(index+1, cells); err != nil {
			return nil, err
		}
	}
	items, err := sheet.readItems(options)
	if _, isCellError := errors.AsType[*CellError](err); err != nil && !isCellError {
		return nil, err
	}
	return schedule.Finalize(items, options)
}

const (
	maxRowCount    = 10_000
	maxColumnCount = 100
	maxCellLength  = 2_000
	// maxTitleRowCount is how many rows may precede the first header.
	maxTitleRowCount = 30
)

// ErrTooManyRows reports a table with more than maxRowCount non-empty rows.
var ErrTooManyRows = &schedule.LimitError{Name: "row count", Maximum: maxRowCount, Unit: "rows"}

// sheet accumulates the non-empty rows of one table.
type sheet struct {
	rows []row
	// header is the latest header row. A later section may have its own.
	header *header
}

func (s *sheet) addRow(number int, rawCells []string) error {
	cells := make([]string, min(len(rawCells), maxColumnCount))
	for index := range cells {
		cells[index] = normalizeCell(rawCells[index])
	}
	if len(removeEmpty(cells)) == 0 {
		return nil
	}
	if len(s.rows) == maxRowCount {
		return ErrTooManyRows
	}
	if header := s.findHeader(cells); header != nil {
		s.header, cells = header, nil
	}
	s.rows = append(s.rows, row{number: number, cells: cells, header: s.header})
	return nil
}

func (s *sheet) findHeader(cells []string) *header {
	if s.header == nil && len(s.rows) > maxTitleRowCount {
		return nil
	}
	startsWithDigit := func(cell string) bool { return cell != "" && containsDigit(cell[:1]) }
	if s.header != nil && slices.ContainsFunc(cells, startsWithDigit) {
		return nil
	}
	return parseHeader(cells)
}

// readItems returns the items of all readable rows, with a *CellError for the first unreadable one.
func (s *sheet) readItems(options schedule.Options) ([]schedule.Item, error) {
	if s.header == nil {
		return nil, ErrNoTable
	}
	reader := rowReader{parser: dateparse.NewParser(s.getDateText(), options), options: options}
	var items []schedule.Item
	var firstError error
	for _, current := range s.rows {
		rowItems, err := reader.readRow(current)
		if firstError == nil {
			firstError = err
		}
		if items = append(items, rowItems...); len(items) > schedule.MaxItemCount {
			return nil, schedule.ErrTooManyItems
		}
	}
	if len(items) == 0 && !s.header.has(fieldDate) {
		return nil, ErrNoTable
	}
	return items, firstError
}

// getDateText returns the text that decides years and date order. Other columns are left out,
// since a score such as "3/1" is no evidence.
func (s *sheet) getDateText() string {
	var text strings.Builder
	for _, current := range s.rows {
		if current.header == nil || current.isHeading() {
			text.WriteString(joinNonEmpty(" ", current.cells...) + "\n")
		} else {
			text.WriteString(current.getStartText() + "\n" + current.getEndText() + "\n")
		}
	}
	return text.String()
}
