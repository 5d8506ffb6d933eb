package schedule

import "regexp"

// EventType is the kind of event that an item's text suggests.
type EventType string

// The values match the API's event types.
const (
	TypePractice   EventType = "practice"
	TypeGame       EventType = "game"
	TypeTournament EventType = "tournament"
	TypeOther      EventType = "other"
)

// typePatterns is ordered by precedence.
var typePatterns = []struct {
	eventType EventType
	pattern   *regexp.Regexp
}{
	{TypePractice, regexp.MustCompile(`(?i)\b(practices?|training|rehearsals?|workouts?|pr[aá]cticas?|entrenamientos?|ensayos?)\b`)},
	{TypeTournament, regexp.MustCompile(`(?i)\b(tournaments?|tourney|championships?|invitational|jamboree|playoffs?|torneos?|campeonatos?)\b`)},
	{TypeOther, regexp.MustCompile(`(?i)\b(game night|board games?|meet (and|&|the|your)|party)\b`)},
	{TypeGame, regexp.MustCompile(`(?i)^@|^at |\sv\.?\s|\b(vs|versus|games?|match(es)?|scrimmages?|meet|partidos?|juegos?|contra)\b`)},
}

var appointmentPattern = regexp.MustCompile(
	`(?i)\b(appointments?|appt|dentist|dental|orthodont\w+|pediatric\w*|check-?up|cita|dentista|pediatra)\b`)

// ClassifyEvent returns the event type that title names.
func ClassifyEvent(title string) EventType {
	for _, candidate := range typePatterns {
		if candidate.pattern.MatchString(title) {
			return candidate.eventType
		}
	}
	return TypeOther
}

// ClassifyCategory returns the event type that a category or a type column names. It returns ""
// when category names none, which leaves the choice to Finalize.
func ClassifyCategory(category string) EventType {
	if eventType := ClassifyEvent(category); eventType != TypeOther {
		return eventType
	}
	return ""
}

// MentionsAppointment reports whether text describes a private appointment.
func MentionsAppointment(text string) bool {
	return appointmentPattern.MatchString(text)
}

var noEventPattern = regexp.MustCompile(
	`\bBYE\b|(?i:(^|\t|\bvs\.? )bye(\t|$)|\bbye week\b|\b(cancell?ed|postponed|cancelad[oa]s?|descanso|no (games?|practices?|match))\b)`)

// replacementPattern matches the words with which an event refers to the one that it replaces.
var replacementPattern = regexp.MustCompile(`(?i)\bmake[- ]?up (of|for) (the )?(cancell?ed|postponed)\b|\bpostponed from\b`)

// MentionsNoEvent reports whether text says that nothing takes place, as in a BYE or canceled row.
func MentionsNoEvent(text string) bool {
	return noEventPattern.MatchString(replacementPattern.ReplaceAllString(text, ""))
}
