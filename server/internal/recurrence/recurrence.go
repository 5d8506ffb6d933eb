// Package recurrence expands the weekly rules of event series and sign-up series.
package recurrence

import (
	"fmt"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/localtime"
)

// MaxDateCount is the limit on the dates of one series.
const MaxDateCount = 52

// maxYearsAhead bounds the dates that can be scheduled.
const maxYearsAhead = 10

var (
	errNoDates      = apperror.BadRequest(api.ErrorCodeNoDates, "repeat.until", "repeat produces no dates")
	errTooManyDates = apperror.BadRequest(
		api.ErrorCodeTooManyDates, "repeat.until", fmt.Sprintf("repeat produces more than %d dates", MaxDateCount))
)

// Rule selects the dates on Weekdays, up to and including Until.
type Rule struct {
	// Weekdays is sorted and has no duplicates. 0 is Sunday.
	Weekdays []int
	Until    localtime.Date
}

// NewRule returns the Rule for weekdays, in any order, and the calendar date of until.
func NewRule(weekdays []int, until time.Time) Rule {
	return Rule{Weekdays: slices.Compact(slices.Sorted(slices.Values(weekdays))), Until: localtime.DateOf(until)}
}

// FromAPI converts the repeat field of a request.
func FromAPI(repeat api.RepeatRule) Rule {
	return NewRule(repeat.Weekdays, repeat.Until.Time)
}

// ToAPI converts r to the repeat field of a response.
func (r Rule) ToAPI() api.RepeatRule {
	return api.RepeatRule{Weekdays: r.Weekdays, Until: types.Date{Time: r.Until.UTC()}}
}

// Equal reports whether r and other have the same weekdays and until date.
func (r Rule) Equal(other Rule) bool {
	return r.Until == other.Until && slices.Equal(r.Weekdays, other.Weekdays)
}

// Includes reports whether r selects date.
func (r Rule) Includes(date localtime.Date) bool {
	return !date.After(r.Until) && slices.Contains(r.Weekdays, int(date.Weekday()))
}

// ListDates returns the dates that r selects on or after first. It returns too_many_dates beyond MaxDateCount.
func (r Rule) ListDates(first localtime.Date) ([]localtime.Date, error) {
	var dates []localtime.Date
	for date := first; !date.After(r.Until); date = date.AddDays(1) {
		if r.Includes(date) {
			dates = append(dates, date)
		}
		if len(dates) > MaxDateCount {
			return nil, errTooManyDates
		}
	}
	return dates, nil
}

// ListInitialDates is ListDates for a new series, which also needs at least one date.
func (r Rule) ListInitialDates(first localtime.Date) ([]localtime.Date, error) {
	dates, err := r.ListDates(first)
	if err != nil {
		return nil, err
	}
	return dates, ValidateDateCount(len(dates))
}

// ListRemainingDates is ListDates from the later of startDate and today, for an existing series.
func (r Rule) ListRemainingDates(startDate, today localtime.Date) ([]localtime.Date, error) {
	if startDate.After(today) {
		return r.ListDates(startDate)
	}
	return r.ListDates(today)
}

// ValidateDateCount checks the number of dates that a series has after a change to its rule.
func ValidateDateCount(dateCount int) error {
	switch {
	case dateCount == 0:
		return errNoDates
	case dateCount > MaxDateCount:
		return errTooManyDates
	default:
		return nil
	}
}

// ValidateHorizon rejects an instant more than maxYearsAhead years after now.
func ValidateHorizon(field string, instant, now time.Time) error {
	if instant.After(now.AddDate(maxYearsAhead, 0, 0)) {
		return apperror.Invalid(field, fmt.Sprintf("%s is more than %d years ahead", field, maxYearsAhead))
	}
	return nil
}
