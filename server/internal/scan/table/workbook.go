package table

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"

	"cubby/server/internal/scan/schedule"
)

const maxUnzippedBytes = 8 * schedule.Megabyte

// ErrWorkbookTooLarge reports an xlsx file that expands to more than maxUnzippedBytes.
var ErrWorkbookTooLarge = &schedule.LimitError{Name: "unzipped workbook size", Maximum: maxUnzippedBytes / schedule.Megabyte, Unit: "MB"}

// Workbook holds the visible sheets of an xlsx file.
type Workbook struct {
	sheets    []namedSheet
	cellCount int
	textBytes int
}

type namedSheet struct {
	sheet
	name string
}

// ParseWorkbook reads the cells of an xlsx file.
func ParseWorkbook(content []byte) (*Workbook, error) {
	if err := checkUnzippedSize(content); err != nil {
		return nil, err
	}
	workbook := &Workbook{}
	err := workbook.load(content)
	if _, isLimitError := errors.AsType[*schedule.LimitError](err); err != nil && !isLimitError {
		return nil, fmt.Errorf("%w: read workbook: %w", schedule.ErrMalformed, err)
	}
	return workbook, err
}

// ReadItems returns the items of every sheet that has a header, or ErrNoTable when none has.
func (w *Workbook) ReadItems(options schedule.Options) ([]schedule.Item, error) {
	var items []schedule.Item
	hasTable := false
	for _, current := range w.sheets {
		sheetItems, err := current.readItems(options)
		if errors.Is(err, ErrNoTable) {
			continue
		}
		if err != nil {
			return nil, fmt.Errorf("sheet %q: %w", current.name, err)
		}
		if items, hasTable = append(items, sheetItems...), true; len(items) > schedule.MaxItemCount {
			return nil, schedule.ErrTooManyItems
		}
	}
	if !hasTable {
		return nil, ErrNoTable
	}
	return schedule.Finalize(items, options)
}

// FormatText returns the workbook as lines of tab-separated cells.
func (w *Workbook) FormatText() string {
	var text strings.Builder
	for _, current := range w.sheets {
		for _, currentRow := range current.rows {
			text.WriteString(joinNonEmpty("\t", currentRow.cells...) + "\n")
		}
		text.WriteString("\n")
	}
	return text.String()
}

// checkUnzippedSize gives a typed error for the limit, which excelize does not.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return fmt.Errorf("%w: open workbook: %w", schedule.ErrMalformed, err)
	}
	var totalBytes uint64
	for _, entry := range archive.File {
		if totalBytes += min(entry.UncompressedSize64, maxUnzippedBytes+1); totalBytes > maxUnzippedBytes {
			return ErrWorkbookTooLarge
		}
	}
	return nil
}

func (w *Workbook) load(content []byte) (err error) {
	file, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	properties, err := file.GetWorkbookProps()
	if err != nil {
		return err
	}
	uses1904Epoch := properties.Date1904 != nil && *properties.Date1904
	for _, name := range file.GetSheetList() {
		isVisible, err := file.GetSheetVisible(name)
		if err == nil && isVisible {
			err = w.loadSheet(file, name, uses1904Epoch)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// loadSheet streams the sheet twice in step, because excelize yields either the displayed or the
// stored values of a row.
func (w *Workbook) loadSheet(file *excelize.File, name string, uses1904Epoch bool) error {
	displayedRows, displayedErr := file.Rows(name)
	storedRows, storedErr := file.Rows(name)
	if err := errors.Join(displayedErr, storedErr); err != nil {
		return err
	}
	loaded := namedSheet{name: name}
	for number := 1; displayedRows.Next() && storedRows.Next(); number++ {
		cells, displayedErr := displayedRows.Columns()
		storedCells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err := errors.Join(displayedErr, storedErr, w.countCells(cells)); err != nil {
			return err
		}
		replaceDateCells(cells, storedCells, uses1904Epoch)
		if err := loaded.addRow(number, cells); err != nil {
			return err
		}
	}
	w.sheets = append(w.sheets, loaded)
	return errors.Join(displayedRows.Error(), displayedRows.Close(), storedRows.Close())
}

// countCells bounds what sparse cell references and repeated shared strings expand to.
func (w *Workbook) countCells(cells []string) error {
	for _, cell := range cells {
		w.textBytes += len(cell)
	}
	if w.textBytes > maxUnzippedBytes {
		return ErrWorkbookTooLarge
	}
	if w.cellCount += len(cells); w.cellCount > maxCellCount {
		return ErrTooManyCells
	}
	return nil
}

// replaceDateCells spells date-formatted cells from their stored value, since the displayed
// "3/6" has neither a year nor a certain order.
func replaceDateCells(cells, storedCells []string, uses1904Epoch bool) {
	for index := range min(len(cells), len(storedCells)) {
		isFormatted := cells[index] != storedCells[index]
		if date, ok := formatDateSerial(storedCells[index], uses1904Epoch); ok && isFormatted {
			cells[index] = date
		}
	}
}
