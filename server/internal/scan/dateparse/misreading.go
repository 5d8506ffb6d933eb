package dateparse

import (
	"strconv"

	"cubby/server/internal/localtime"
)

// minCrossCheckMatchCount is how many weekdays must match their dates before the year is certain
// enough to blame a mismatch on OCR.
const minCrossCheckMatchCount = 3

// confusedDigits lists what OCR reads a digit from. A run of ones also gains or loses a one.
var confusedDigits = map[byte][]string{
	'0': {"6", "8", "9"}, '1': {"7", "11", ""}, '2': {"7"}, '3': {"5", "8", "9"}, '4': {"1"},
	'5': {"3", "6", "8"}, '6': {"0", "5", "8"}, '7': {"1"}, '8': {"0", "3", "5", "6"}, '9': {"0", "8"},
}

// correctMisreadDay returns the only date that has the stated weekday and whose day number OCR may
// have read as date's. It returns date when that matches the weekday, or when the choice is not unique.
func correctMisreadDay(date localtime.Date, stated rawDate) localtime.Date {
	if !stated.hasWeekday || date.Weekday() == stated.weekday {
		return date
	}
	var candidates []localtime.Date
	digits := strconv.Itoa(date.Day)
	for index := range len(digits) {
		for _, replacement := range confusedDigits[digits[index]] {
			candidate := date
			candidate.Day, _ = strconv.Atoi(digits[:index] + replacement + digits[index+1:]) // "" yields day 0, which is invalid.
			if candidate.IsValid() && candidate.Weekday() == stated.weekday && (len(candidates) == 0 || candidates[0] != candidate) {
				candidates = append(candidates, candidate)
			}
		}
	}
	if len(candidates) != 1 {
		return date
	}
	return candidates[0]
}
