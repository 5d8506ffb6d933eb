package dateparse

import (
	"strings"
	"time"
)

// indexWords maps each space-separated word of groups[i] to first + i.
func indexWords[Value ~int](first Value, groups ...string) map[string]Value {
	values := map[string]Value{}
	for index, group := range groups {
		for word := range strings.FieldsSeq(group) {
			values[word] = first + Value(index)
		}
	}
	return values
}

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

var monthsByName = indexWords(time.January,
	"january jan enero ene", "february feb febrero", "march mar marzo", "april apr abril abr",
	"may mayo", "june jun junio", "july jul julio", "august aug agosto ago",
	"september sep sept septiembre setiembre", "october oct octubre", "november nov noviembre",
	"december dec diciembre dic")

var weekdaysByName = indexWords(time.Sunday,
	"sunday sun domingo dom", "monday mon lunes lun", "tuesday tue tues martes",
	"wednesday wed weds miercoles mie", "thursday thu thur thurs jueves jue",
	"friday fri viernes vie", "saturday sat sabado sab")

var weekdaysByPluralName = indexWords(time.Sunday,
	"sundays domingos", "mondays", "tuesdays", "wednesdays", "thursdays", "fridays", "saturdays sabados")

// weekdaysByInitial applies only within a list such as "M/W/F".
var weekdaysByInitial = indexWords(time.Sunday, "su", "m", "t tu", "w", "th r", "f", "sa")

var ordinalsByName = indexWords(1,
	"first primer primero", "second segundo", "third tercer", "fourth cuarto", "fifth", "sixth",
	"seventh", "eighth", "ninth", "tenth", "eleventh", "twelfth", "thirteenth", "fourteenth",
	"fifteenth", "sixteenth", "seventeenth", "eighteenth", "nineteenth", "twentieth")

var hoursByName = indexWords(1,
	"one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven", "twelve")

var dayOffsetsByName = indexWords(0, "today tonight hoy", "tomorrow tmrw manana")

// seasonStartMonths holds the month from which the dates under a heading such as "Fall 2027" count.
var seasonStartMonths = map[string]time.Month{
	"spring": time.March, "primavera": time.March, "summer": time.June, "verano": time.June,
	"fall": time.September, "autumn": time.September, "otono": time.September,
}

var zoneNamesByAbbreviation = map[string]string{
	"et": "America/New_York", "est": "America/New_York", "edt": "America/New_York",
	"ct": "America/Chicago", "cst": "America/Chicago", "cdt": "America/Chicago",
	"mst": "America/Denver", "mdt": "America/Denver",
	"pt": "America/Los_Angeles", "pst": "America/Los_Angeles", "pdt": "America/Los_Angeles",
	"z": "UTC", "utc": "UTC", "gmt": "UTC",
}

// labelWords precede a number that identifies something, as in "Field 2".
var labelWords = newWordSet(`# $ field court rink room rm gym diamond pitch suite grade grades age
	ages round week game team level page lane pack troop division campo cancha sala grado`)

// unitWords follow a number that measures something, as in "1/2 day" or "5th grade".
var unitWords = newWordSet(`% days hour hours minutes min mins weeks years yrs mile miles cup price
	off grade grades graders annual floor birthday anniversary inch inches gallon liter lb lbs pound oz
	tsp tbsp dozen sheet size players kids people street avenue`)

// functionWords may follow a bare number that is an hour or a day, as in "at 6 in the gym".
var functionWords = newWordSet(`at in on and or for with to until from sharp tonight tomorrow today
	this next so but instead en el y a de para`)
