package table

import (
	"regexp"
	"strings"
)

// field is what a column holds.
type field int

const (
	fieldWeekday field = iota + 1
	fieldMonth
	fieldDate
	fieldYear
	fieldStart
	fieldEndDate
	fieldEnd
	fieldDuration
	fieldAllDay
	fieldTitle
	fieldType
	fieldHomeTeam
	fieldAwayTeam
	fieldTeam
	fieldOpponent
	fieldHomeOrAway
	fieldDivision
	fieldVenue
	fieldVenueDetail
	fieldAddress
	fieldStatus
	fieldNotes
)

// fieldPatterns match a whole header after normalizeHeader. The first match wins.
var fieldPatterns = []struct {
	field   field
	pattern *regexp.Regexp
}{
	{fieldWeekday, compileHeader(`days?|weekday|dayofweek|dow|dia`)},
	{fieldMonth, compileHeader(`month|mes`)},
	{fieldYear, compileHeader(`year|ano`)},
	{fieldDate, compileHeader(`(start|begin|game|match|event|meet|practice|scheduled?|day(and)?)?dates?(and)?(time|day)?|when|gameday|fechas?(deinicio|yhora)?`)},
	{fieldStart, compileHeader(`(start|begin|game|match|event|meet|practice|local)?times?|(game|event)?start(s|sat|time)?|begins?|from|kickoff(time)?|ko|tipoff|faceoff|firstpitch|hora(rio|deinicio)?|inicio`)},
	{fieldEndDate, compileHeader(`(end|finish)date(time)?|fecha(de)?fin`)},
	{fieldEnd, compileHeader(`(game|event)?(end|finish|stop)(s|sat|time)?|to|until|(hora(de)?)?fin`)},
	{fieldDuration, compileHeader(`(duration|length|duracion)(min(ute)?s?|hours?)?`)},
	{fieldAllDay, compileHeader(`(is)?allday(event)?|todoeldia`)},
	{fieldTitle, compileHeader(`(event|game)?(title|name)|events?|subject|summary|activity|class|what|matchup|fixture|games?|match|teams|evento|titulo|actividad|nombre`)},
	{fieldType, compileHeader(`(event|game|activity)?type|category|gameevent|tipo`)},
	{fieldHomeOrAway, compileHeader(`home(or)?away|ha|team1ishome`)},
	{fieldHomeTeam, compileHeader(`home(team)?(name)?|team(1|a)(name|id)?|(equipo)?local`)},
	{fieldAwayTeam, compileHeader(`(away|visitors?|visiting|guest)(team)?(name)?|team(2|b)(name|id)?|(equipo)?visitante`)},
	{fieldOpponent, compileHeader(`(opponents?|opposition)(name|team)?|vs|versus|against|rival|oponente`)},
	{fieldTeam, compileHeader(`team(name)?|equipo`)},
	{fieldDivision, compileHeader(`division|div|age(group)?|league|level|group|categoria`)},
	{fieldVenue, compileHeader(`(game|event)?(location|venue|site|place|facility|park|arena|stadium|ground)(name|field|notes|address)?|where|lugar|sede|ubicacion`)},
	{fieldVenueDetail, compileHeader(`(field|court|rink|gym|pitch|diamond|room|pool)(name|no|number|location)?|campo|cancha`)},
	{fieldAddress, compileHeader(`(location|venue)?address|direccion`)},
	{fieldStatus, compileHeader(`(game|event)?status|estado`)},
	{fieldNotes, compileHeader(`(event)?descrip[tc]ion|details|notes?|comments?|notas`)},
}

func compileHeader(pattern string) *regexp.Regexp {
	return regexp.MustCompile(`^(` + pattern + `)$`)
}

var (
	ignoredHeaderText = regexp.MustCompile(`\(.*\)|[^a-z0-9]`)
	accentRemover     = strings.NewReplacer("á", "a", "é", "e", "í", "i", "ó", "o", "ú", "u", "ñ", "n")
)

// normalizeHeader turns "Start_Time (ET)" into "starttime".
func normalizeHeader(header string) string {
	return ignoredHeaderText.ReplaceAllString(accentRemover.Replace(strings.ToLower(header)), "")
}

// header maps the fields of a table to its columns.
type header struct {
	// columnsByField lists column indexes in order of preference.
	columnsByField map[field][]int
	otherColumns   []int
	// isDurationInHours is true for a header such as "Duration (hours)".
	isDurationInHours bool
}

// parseHeader returns nil unless cells name a column that can hold dates and one other field.
func parseHeader(cells []string) *header {
	result := &header{columnsByField: map[field][]int{}}
	for index, cell := range cells {
		result.addColumn(index, cell)
	}
	hasDateColumn := result.has(fieldDate) || result.has(fieldWeekday) || result.has(fieldStart)
	if !hasDateColumn || len(result.columnsByField) < 2 {
		return nil
	}
	return result
}

func (h *header) addColumn(index int, cell string) {
	const maxHeaderLength = 60
	name := normalizeHeader(cell[:min(len(cell), maxHeaderLength)])
	for _, candidate := range fieldPatterns {
		if !candidate.pattern.MatchString(name) {
			continue
		}
		columns := h.columnsByField[candidate.field]
		// SportsEngine lists Team2_ID before Team2_Name, which reads better in a title.
		if strings.HasSuffix(name, "name") {
			h.columnsByField[candidate.field] = append([]int{index}, columns...)
		} else {
			h.columnsByField[candidate.field] = append(columns, index)
		}
		if candidate.field == fieldDuration {
			h.isDurationInHours = strings.Contains(strings.ToLower(cell), "hour")
		}
		return
	}
	h.otherColumns = append(h.otherColumns, index)
}

func (h *header) has(name field) bool {
	return len(h.columnsByField[name]) > 0
}

// IsHeader reports whether ReadRows takes cells for a header row.
func IsHeader(cells []string) bool {
	return parseHeader(cells) != nil
}
