package table

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"cubby/server/internal/scan/schedule"
)

const maxCellCount = 1_000_000

// ErrTooManyCells reports a table with more than maxCellCount cells, empty ones included.
var ErrTooManyCells = &schedule.LimitError{Name: "cell count", Maximum: maxCellCount, Unit: "cells"}

// ReadDelimited returns the items in text whose cells are separated by commas, tabs, semicolons
// or pipes. It returns ErrNoTable when no separator yields a header, a *CellError for a row
// that cannot be read, and a *csv.ParseError for an unmatched quote.
func ReadDelimited(text string, options schedule.Options) ([]schedule.Item, error) {
	separator, ok := detectSeparator(text)
	if !ok {
		return nil, ErrNoTable
	}
	if strings.Count(text, string(separator)) > maxCellCount {
		return nil, ErrTooManyCells
	}
	// Lazy quoting accepts the inch mark in `12" ball`, but no cell with a line break.
	sheet, err := parseDelimited(text, separator, false)
	if errors.Is(err, csv.ErrBareQuote) {
		sheet, err = parseDelimited(text, separator, true)
	}
	if err != nil {
		return nil, err
	}
	items, err := sheet.readItems(options)
	if err != nil {
		return nil, err
	}
	return schedule.Finalize(items, options)
}

// detectSeparator returns the separator that yields the header with the most known fields.
func detectSeparator(text string) (rune, bool) {
	const maxSampleBytes = 16 << 10
	var best rune
	bestFieldCount := 0
	for _, separator := range ",\t;|" {
		// A truncated sample may end inside a row, which does not affect its header.
		sample, _ := parseDelimited(text[:min(len(text), maxSampleBytes)], separator, true)
		if sample.header != nil && len(sample.header.columnsByField) > bestFieldCount {
			best, bestFieldCount = separator, len(sample.header.columnsByField)
		}
	}
	return best, bestFieldCount > 0
}

// parseDelimited returns the rows that it could read together with any error. With lazy quotes, a cell that spans
// lines is an error, because it cannot be distinguished from an unclosed quote followed by more rows.
func parseDelimited(text string, separator rune, hasLazyQuotes bool) (sheet, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.LazyQuotes, reader.FieldsPerRecord, reader.ReuseRecord = separator, hasLazyQuotes, -1, true
	reader.TrimLeadingSpace = separator != '\t'
	var result sheet
	var quoteError error
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return result, quoteError
		}
		if err != nil {
			return result, fmt.Errorf("%w: %w", schedule.ErrMalformed, err)
		}
		lineNumber, _ := reader.FieldPos(0)
		if hasLazyQuotes && quoteError == nil && slices.ContainsFunc(cells, hasLineBreak) {
			parseError := &csv.ParseError{StartLine: lineNumber, Line: lineNumber, Err: csv.ErrQuote}
			quoteError = fmt.Errorf("%w: %w", schedule.ErrMalformed, parseError)
		}
		if err := result.addRow(lineNumber, cells); err != nil {
			return result, err
		}
	}
}

func hasLineBreak(cell string) bool {
	return strings.Contains(cell, "\n")
}
