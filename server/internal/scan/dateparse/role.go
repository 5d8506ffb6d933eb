package dateparse

import (
	"regexp"
	"slices"
	"strings"
)

// maxCueTokenCount is how many tokens before a mention can decide its role.
const maxCueTokenCount = 7

// The patterns match the end of a cue, whose tokens are joined by single spaces.
var (
	nonEventCue = regexp.MustCompile(`\b(by|before|no later than|antes del?|deadline( (is|to \w+|for \w+))?|fecha limite|` +
		`(rsvp|r \. s \. v \. p \.|regrets)( \w+){0,2}|printed|updated|revised|generated|published|posted|issued|` +
		`sent|received|delivered|as of|rev \.?|born|dob|expires|impreso|actualizado|enviado|instead of|` +
		`originally( (scheduled|planned|set) for)?|(rain|snow|make - up|makeup) date( is)?|(office|business) hours|last|due( date)?|approved|adopted|` +
		`(registration|sign - ups?|signups?|orders?|sales?|entries|early bird) (closes?|ends?)|on sale)( on| el)?( [:(-])?$`)
	exceptionCue = regexp.MustCompile(`\b(except|excluding|skipping|skip|excepto|salvo|menos|but not|not meet|off :|no \w+ on|no hay \w+|` +
		`no (practices?|class(es)?|games?|sessions?|meetings?|training|rehearsals?|lessons?|club|school))` +
		`( (on|for|the|during|week|of|el|:|\(|-))*$`)
	fromCue    = regexp.MustCompile(`\b(from|start(s|ing)?|begin(s|ning)?|desde|a partir del?|comienzan?)( on| el| :)?$`)
	untilCue   = regexp.MustCompile(`\b(through|thru|until|till|end(s|ing)?|hasta|terminan?|pick (- )?up|pickup|return(s|ing)?)( on| at| by| is at| el| las| :)?$`)
	arrivalCue = regexp.MustCompile(`\b(arriv(e|al)|be there|doors|gates|warm (- )?ups?|registration|check (- )?in|llegar|llegada)( opens?| time| begins| starts)?( at| by| a las| :| @)?$`)
	listCue    = regexp.MustCompile(`^(, ?)?(and|or|&|y|o)?( ?(on|el))?$`)

	offerCue      = regexp.MustCompile(`\b(on sale|early bird|available|accepted|valid|open|(registration|sign - ups?|sales?)( \w+)?) (through|thru|until|ends?|closes?)( on)?$`)
	rescheduleCue = regexp.MustCompile(`\b(moved?|moving|rescheduled|postponed|changed) from$`)
)

// classifyRole returns the role that cue, the tokens since the previous mention, gives a mention.
func classifyRole(cue []token, kind Kind, previousMentions []rawMention) Role {
	text := joinCue(cue)
	if count := len(previousMentions); count > 0 && kind == KindDate && listCue.MatchString(text) {
		previous := previousMentions[count-1]
		if previous.kind == KindDate && (previous.role == RoleException || previous.role == RoleNonEvent) {
			return previous.role
		}
	}
	switch {
	case text == "":
		return RoleEvent
	case kind == KindTime && arrivalCue.MatchString(text):
		return RoleArrival
	case kind == KindDate && offerCue.MatchString(text):
		return RoleNonEvent
	case untilCue.MatchString(text):
		return RoleUntil
	case nonEventCue.MatchString(text), isRescheduleCue(cue):
		return RoleNonEvent
	case kind == KindDate && exceptionCue.MatchString(text):
		return RoleException
	case fromCue.MatchString(text):
		return RoleFrom
	default:
		return RoleEvent
	}
}

// isRescheduleCue reports whether cue ends in words such as "moved from", which precede an obsolete date.
func isRescheduleCue(cue []token) bool {
	hasFrom := slices.ContainsFunc(cue, func(candidate token) bool { return candidate.text == "from" })
	return hasFrom && rescheduleCue.MatchString(joinCue(cue))
}

func joinCue(cue []token) string {
	texts := make([]string, 0, maxCueTokenCount)
	for _, current := range cue[max(0, len(cue)-maxCueTokenCount):] {
		texts = append(texts, current.text)
	}
	return strings.Join(texts, " ")
}
