package dateparse

import (
	"strings"
	"time"

	"cubby/server/internal/localtime"
)

// maxEvidenceDateCount bounds the dates that inference reads.
const maxEvidenceDateCount = 4000

// evidence is what a whole document shows about the parts that its mentions omit.
type evidence struct {
	dates         []rawDate
	has24HourTime bool
	// statedPeriod is a date early in the first period that the document names, such as "Fall 2027".
	statedPeriod localtime.Date
}

func collectEvidence(documentText string) evidence {
	var result evidence
	headingMonth := 0
	for line := range strings.Lines(documentText) {
		if len(result.dates) >= maxEvidenceDateCount {
			break
		}
		tokens := tokenize(line)
		if result.statedPeriod.IsZero() {
			result.statedPeriod = findStatedPeriod(tokens)
		}
		for _, mention := range scanMentions(tokens, headingMonth != 0) {
			if mention.kind == KindMonth {
				headingMonth = mention.date.month
			}
			result.add(mention, headingMonth)
		}
	}
	return result
}

func (e *evidence) add(mention rawMention, headingMonth int) {
	if clock := mention.clock; clock.isMarked && clock.hour > hoursPerHalfDay && clock.meridiem == meridiemUnstated {
		e.has24HourTime = true
	}
	date := mention.date
	if date.month == 0 {
		date.month = headingMonth
	}
	if mention.kind != KindDate || date.isRelative || date.month == 0 {
		return
	}
	e.dates = append(e.dates, date)
	if mention.endDate != nil && mention.endDate.month != 0 {
		e.dates = append(e.dates, *mention.endDate)
	}
}

// findStatedPeriod recognizes "March 2027", "Fall 2027", "2026-27" and "2027 schedule".
func findStatedPeriod(tokens []token) localtime.Date {
	for position := (cursor{tokens: tokens}); position.index < len(tokens); position = position.advance(1) {
		year, previous, next := position.peek(0), position.peek(-1), position.peek(1)
		if !year.isFullYear() {
			continue
		}
		endYear := position.peek(2)
		if next.is("-", "/") && expandYear(endYear.value) == year.value+1 && !position.peek(3).is("-", "/") {
			return localtime.Date{Year: year.value, Month: time.November, Day: 1}
		}
		month := max(seasonStartMonths[previous.text], seasonStartMonths[next.text])
		if month == 0 && position.peek(-2).kind != tokenNumber {
			month = monthsByName[previous.text]
		}
		if month == 0 && (next.is("season", "schedule", "calendar") || previous.is("season", "schedule", "calendar")) {
			month = time.April
		}
		if month != 0 {
			return localtime.Date{Year: year.value, Month: month, Day: 1}
		}
	}
	return localtime.Date{}
}

// inferDateOrder decides whether 3/6 is 3 June. In order of precedence it uses numbers above 12,
// weekdays, and then, as a guess, the separator and the convention of zone.
func (e evidence) inferDateOrder(today localtime.Date, zone *time.Location) (isDayFirst, isGuessed bool) {
	dayFirstCount, monthFirstCount, hasDottedDate := 0, 0, false
	for _, date := range e.dates {
		hasDottedDate = hasDottedDate || date.isDotted
		if date.isNumeric && date.month > 12 {
			dayFirstCount++
		}
		if date.isNumeric && date.day > 12 {
			monthFirstCount++
		}
	}
	if dayFirstCount != monthFirstCount {
		return dayFirstCount > monthFirstCount, min(dayFirstCount, monthFirstCount) > 0
	}

	isDayFirst = hasDottedDate || !isMonthFirstZone(zone)
	_, conventionalMatchCount := e.inferSeasonStart(today, isDayFirst)
	_, swappedMatchCount := e.inferSeasonStart(today, !isDayFirst)
	// One matching weekday can be chance, so it does not confirm the unconventional order.
	if swappedMatchCount > conventionalMatchCount {
		return !isDayFirst, swappedMatchCount == 1
	}
	return isDayFirst, swappedMatchCount == conventionalMatchCount
}

func isMonthFirstZone(zone *time.Location) bool {
	region, _, _ := strings.Cut(zone.String(), "/")
	return region == "America" || region == "US" || region == "Canada" || region == "UTC" || zone.String() == "Pacific/Honolulu"
}
