package scan

import (
	"encoding/csv"
	"errors"
	"fmt"

	"cubby/server/api"
	"cubby/server/internal/scan/document"
	"cubby/server/internal/scan/freetext"
	"cubby/server/internal/scan/ics"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/scan/table"
)

const maxCellTextLength = 60

// failureCauses holds the errors that the user can act on. No error matches two of them.
var failureCauses = map[error]api.ScanFailureCause{
	schedule.ErrUnsupportedFormat: api.ScanFailureCauseUnsupportedFormat,
	schedule.ErrTooManyItems:      api.ScanFailureCauseItemLimit,
	document.ErrInvalidEncoding:   api.ScanFailureCauseInvalidEncoding,
	table.ErrTooManyRows:          api.ScanFailureCauseRowLimit,
	table.ErrTooManyCells:         api.ScanFailureCauseCellLimit,
	table.ErrWorkbookTooLarge:     api.ScanFailureCauseWorkbookSizeLimit,
	table.ErrTooManyTags:          api.ScanFailureCauseWorkbookTagLimit,
	freetext.ErrTextTooLong:       api.ScanFailureCauseTextSizeLimit,
	freetext.ErrTooManyLines:      api.ScanFailureCauseLineLimit,
	freetext.ErrTooManyMentions:   api.ScanFailureCauseMentionLimit,
	ics.ErrUnknownTimeZone:        api.ScanFailureCauseUnknownTimeZone,
	ics.ErrTooManyLines:           api.ScanFailureCauseLineLimit,
	ics.ErrTooManyOccurrences:     api.ScanFailureCauseOccurrenceLimit,
}

func convertFailure(err error) api.ScanFailure {
	if cellError, ok := errors.AsType[*table.CellError](err); ok {
		return api.ScanFailure{
			Cause:     api.ScanFailureCauseInvalidCell,
			RowNumber: &cellError.RowNumber,
			CellText:  new(fmt.Sprintf("%.*s", maxCellTextLength, cellError.Value)),
		}
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return api.ScanFailure{Cause: api.ScanFailureCauseUnmatchedQuote, RowNumber: &parseError.StartLine}
	}
	failure := api.ScanFailure{Cause: api.ScanFailureCauseUnreadable}
	for target, cause := range failureCauses {
		if errors.Is(err, target) {
			failure.Cause = cause
		}
	}
	if limitError, ok := errors.AsType[*schedule.LimitError](err); ok {
		failure.Limit = &limitError.Maximum
	}
	return failure
}

// isInputError reports whether the input, and not the server, caused err.
func isInputError(err error) bool {
	_, isLimitError := errors.AsType[*schedule.LimitError](err)
	return isLimitError || errors.Is(err, schedule.ErrUnsupportedFormat) || errors.Is(err, schedule.ErrMalformed)
}
