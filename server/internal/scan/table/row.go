package table

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"cubby/server/internal/scan/schedule"
)

// row is one row of cells with the header above it.
type row struct {
	// number is the 1-based row number that errors report.
	number int
	cells  []string
	// header is nil for a row above the first header.
	header *header
	// title replaces the title cell when it is not empty.
	title string
}

// getCell returns the first non-empty cell of the field, or "".
func (r row) getCell(name field) string {
	for _, index := range r.header.columnsByField[name] {
		if index < len(r.cells) && r.cells[index] != "" {
			return r.cells[index]
		}
	}
	return ""
}

// isHeading reports whether the row has one value, like a title, a date heading or a footer.
func (r row) isHeading() bool {
	return len(slices.Compact(removeEmpty(r.cells))) == 1
}

// getStartText returns the cells that give the start as one phrase for the date parser.
func (r row) getStartText() string {
	weekday, date := r.getCell(fieldWeekday), normalizeDateCell(r.getCell(fieldDate))
	if date == "" && containsDigit(weekday) {
		weekday, date = "", normalizeDateCell(weekday)
	}
	if containsDigit(weekday) {
		weekday = ""
	}
	if isDayNumber(date) {
		date = formatSplitDate(r.getCell(fieldYear), r.getCell(fieldMonth), date)
	}
	if date == "" {
		weekday = ""
	}
	return joinDateAndTime(joinNonEmpty(" ", weekday, date), r.getCell(fieldStart))
}

func (r row) getEndText() string {
	return joinDateAndTime(normalizeDateCell(r.getCell(fieldEndDate)), r.getCell(fieldEnd))
}

// joinDateAndTime truncates both parts, which bounds the parsing cost of a row.
func joinDateAndTime(date, timeCell string) string {
	const maxDateLength, maxTimeLength = 150, 60
	return joinNonEmpty("; ", date[:min(len(date), maxDateLength)], normalizeTimeCell(timeCell[:min(len(timeCell), maxTimeLength)]))
}

var (
	truePattern   = regexp.MustCompile(`(?i)^(true|yes|y|1|x|s[ií])$`)
	allDayPattern = regexp.MustCompile(`(?i)^(all[ -]?day|todo el d[ií]a)$`)
	awayPattern   = regexp.MustCompile(`(?i)^(a|away|@|visitante)$`)
	versusPattern = regexp.MustCompile(`(?i)^(vs?\.? |at |@)`)
	numberPattern = regexp.MustCompile(`^#?\d+$`)
	letterPattern = regexp.MustCompile(`\pL{3}`)
)

func (r row) isAllDay() bool {
	return truePattern.MatchString(r.getCell(fieldAllDay)) || allDayPattern.MatchString(r.getCell(fieldStart))
}

// isEvent is false for a BYE and for a canceled row. Notes are not read, since "canceled if it
// rains" cancels nothing.
func (r row) isEvent() bool {
	fields := []field{fieldStart, fieldTitle, fieldType, fieldHomeTeam, fieldAwayTeam, fieldOpponent, fieldVenue, fieldVenueDetail, fieldStatus}
	return !slices.ContainsFunc(fields, func(name field) bool { return schedule.MentionsNoEvent(r.getCell(name)) })
}

func (r row) getMatchup() string {
	home, away, opponent := r.getCell(fieldHomeTeam), r.getCell(fieldAwayTeam), r.getCell(fieldOpponent)
	switch {
	case home != "" && away != "":
		return home + " vs " + away
	case opponent == "":
		return ""
	case versusPattern.MatchString(opponent), schedule.ClassifyEvent(opponent) != schedule.TypeOther:
		return joinNonEmpty(" ", r.getCell(fieldTeam), opponent)
	case awayPattern.MatchString(r.getCell(fieldHomeOrAway)):
		return joinNonEmpty(" ", r.getCell(fieldTeam), "at", opponent)
	default:
		return joinNonEmpty(" ", cmp.Or(r.getCell(fieldTeam), home), "vs", opponent)
	}
}

func (r row) getTitle() string {
	title, matchup := cmp.Or(r.title, r.getCell(fieldTitle)), r.getMatchup()
	if numberPattern.MatchString(title) {
		// A column named "Game" may hold game numbers.
		title = ""
	}
	if opponent := cmp.Or(r.getCell(fieldOpponent), r.getCell(fieldAwayTeam)); title != "" && strings.Contains(title, opponent) {
		return title
	}
	if strings.EqualFold(title, "game") {
		title = ""
	}
	team := cmp.Or(r.getCell(fieldTeam), r.getCell(fieldHomeTeam), r.getCell(fieldAwayTeam))
	return cmp.Or(
		joinNonEmpty(": ", title, matchup),
		joinNonEmpty(" ", team, r.getCell(fieldType)),
		r.getCell(fieldDivision),
		r.getCell(fieldNotes),
		r.getOtherText(),
	)
}

// getOtherText returns the first cell with a word in a column whose header is not recognized.
func (r row) getOtherText() string {
	for _, index := range r.header.otherColumns {
		if index < len(r.cells) && letterPattern.MatchString(r.cells[index]) {
			return r.cells[index]
		}
	}
	return ""
}

func (r row) getLocation() string {
	detail := r.getCell(fieldVenueDetail)
	if isDayNumber(detail) {
		detail = "#" + detail
	}
	return joinNonEmpty(", ", r.getCell(fieldVenue), detail, r.getCell(fieldAddress))
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(removeEmpty(parts), separator)
}

func removeEmpty(texts []string) []string {
	return slices.DeleteFunc(slices.Clone(texts), func(text string) bool { return text == "" })
}
