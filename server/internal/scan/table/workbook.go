package table

import (
	"archive/zip"
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/xuri/excelize/v2"

	"cubby/server/internal/scan/schedule"
)

const (
	maxUnzippedBytes = 8 * schedule.Megabyte
	// maxTagCount exists because excelize allocates up to 400 bytes for a tag of 5 bytes.
	maxTagCount = 400_000
)

// ErrTooManyTags reports an xlsx file with more than maxTagCount XML tags.
var ErrTooManyTags = &schedule.LimitError{Name: "workbook complexity", Maximum: maxTagCount, Unit: "XML tags"}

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

// checkArchive applies the limits that keep excelize's memory use bounded.
func checkArchive(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return err
	}
	var totalBytes uint64
	tagCount := 0
	for _, entry := range archive.File {
		if totalBytes += min(entry.UncompressedSize64, maxUnzippedBytes+1); totalBytes > maxUnzippedBytes {
			return ErrWorkbookTooLarge
		}
		entryTagCount, err := countTags(entry)
		if err != nil {
			return err
		}
		if tagCount += entryTagCount; tagCount > maxTagCount {
			return ErrTooManyTags
		}
	}
	return nil
}

// countTags reads at most the declared size of entry, which archive/zip enforces.
func countTags(entry *zip.File) (int, error) {
	reader, err := entry.Open()
	if err != nil {
		return 0, err
	}
	content, err := io.ReadAll(reader)
	return bytes.Count(content, []byte("<")), errors.Join(err, reader.Close())
}

func (w *Workbook) load(content []byte) (err error) {
	if err := checkArchive(content); err != nil {
		return err
	}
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
	if err := cmp.Or(displayedErr, storedErr); err != nil {
		return err
	}
	loaded := namedSheet{name: name}
	for number := 1; displayedRows.Next() && storedRows.Next(); number++ {
		cells, displayedErr := displayedRows.Columns()
		storedCells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err := cmp.Or(displayedErr, storedErr, w.countCells(cells)); err != nil {
			return err
		}
		replaceDateCells(cells, storedCells, uses1904Epoch)
		if err := loaded.addRow(number, cells); err != nil {
			return err
		}
	}
	w.sheets = append(w.sheets, loaded)
	return cmp.Or(displayedRows.Error(), displayedRows.Close(), storedRows.Close())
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
