package freetext

import (
	"cmp"
	"regexp"
	"slices"
)

// entry is one event on one or more dates, collected from neighboring segments.
type entry struct {
	description
	dates             []mention
	times             []mention
	sourceText        string
	isRepeatUnbounded bool
}

// merge fills in what e lacks from other.
func (e *entry) merge(other segment) {
	before := *e
	if !other.isProse || len(other.times) > 0 {
		e.title = cmp.Or(e.title, other.title)
	}
	e.location = cmp.Or(e.location, other.location)
	if len(e.times) == 0 {
		e.times = other.times
	}
	if e.description != before.description || len(e.times) != len(before.times) {
		e.sourceText += "\n" + other.text
	}
}

// collectEntries returns the events of a document. subject is the title of last resort.
func collectEntries(segments []segment, subject string) []entry {
	records := splitRecords(segments)
	if len(records) == 0 {
		return nil
	}
	areTitlesAfterDates := hasTitlesAfterDates(records)
	documentTitle := cmp.Or(subject, findDocumentTitle(records[0].before))

	var entries []entry
	for _, current := range records {
		if agenda := current.collectAgenda(); len(agenda) > 0 && (len(records) > 1 || current.listsAgenda()) {
			entries = append(entries, agenda...)
		} else if len(records) == 1 {
			entries = append(entries, current.collectOnlyEntry(documentTitle))
		} else {
			entries = append(entries, current.collectEntry(areTitlesAfterDates))
		}
	}
	for index := range entries {
		entries[index].title = cmp.Or(entries[index].title, documentTitle)
	}
	return entries
}

// hasTitlesAfterDates is true when the last date has a title after it, unless that date's block
// begins with a title, as a card does.
func hasTitlesAfterDates(records []record) bool {
	last := records[len(records)-1]
	before := last.listBeforeInBlock()
	isCard := len(records) > 1 && records[len(records)-2].anchor.blockIndex != last.anchor.blockIndex && len(listNearbyTitles(before)) > 0
	return len(listNearbyTitles(last.listAfterInBlock())) > 0 && !isCard
}

func (r record) createEntry() entry {
	result := entry{description: r.anchor.description, dates: r.anchor.dates, sourceText: r.anchor.text, isRepeatUnbounded: r.anchor.isRepeatUnbounded}
	if !r.anchor.isArrival {
		result.times = r.anchor.times
	}
	return result
}

// collectAgenda returns one entry for each timed line under the anchor's date, or nil when the
// lines describe a single event.
func (r record) collectAgenda() []entry {
	var entries []entry
	hasOwnTime := len(r.anchor.times) > 0
	if hasOwnTime {
		entries = append(entries, r.createEntry())
	}
	for _, current := range r.after {
		switch {
		case len(current.times) > 0 && !current.isProse && !current.isArrival && (!hasOwnTime || current.startsWithTime && current.title != ""):
			entries = append(entries, entry{description: current.description, dates: r.anchor.dates, times: current.times, sourceText: r.anchor.text + "\n" + current.text})
		case len(entries) > 0 && current.isPlain() && !current.isProse:
			entries[len(entries)-1].merge(current)
		}
	}
	if len(entries) < 2 {
		return nil
	}
	for index := range entries {
		entries[index].description = description{
			title:    cmp.Or(entries[index].title, r.anchor.title),
			location: cmp.Or(entries[index].location, r.anchor.location),
		}
	}
	return entries
}

// listsAgenda distinguishes a program from a flyer that mentions a second time, such as "Raffle at 7pm".
func (r record) listsAgenda() bool {
	timed := slices.DeleteFunc(slices.Clone(r.after), func(current segment) bool { return len(current.times) == 0 })
	return len(timed) > 2 || !slices.ContainsFunc(timed, func(current segment) bool { return current.title == "" || !current.startsWithTime })
}

// collectOnlyEntry reads a flyer, an invitation or a card, where every line is about one event.
func (r record) collectOnlyEntry(documentTitle string) entry {
	result := r.createEntry()
	result.title = cmp.Or(result.title, documentTitle)
	r.mergeDetails(&result, slices.Concat(r.after, reverseSegments(r.before)))
	return result
}

// collectEntry reads one event of a list, where only nearby lines belong to it.
func (r record) collectEntry(areTitlesAfterDates bool) entry {
	result := r.createEntry()
	before, after := r.listBeforeInBlock(), r.listAfterInBlock()
	if result.title == "" && len(result.times) == 0 && len(before)+len(after) == 0 {
		before, after = reverseSegments(r.before), r.after
	}
	titles := slices.Concat(listNearbyTitles(before), listNearbyTitles(after))
	if areTitlesAfterDates {
		titles = slices.Concat(listNearbyTitles(after), listNearbyTitles(before))
	}
	if result.title == "" && len(after) > 0 && len(after[0].times) > 0 && !after[0].isProse && !after[0].isArrival {
		result.merge(after[0])
	}
	if result.title == "" && len(titles) > 0 {
		result.merge(titles[0])
	}
	r.mergeDetails(&result, after)
	if result.title == "" && r.anchor.isProse {
		// An article's heading names the event that its sentences describe.
		if headings := listNearbyTitles(reverseSegments(r.before)); len(headings) > 0 {
			result.title = headings[0].title
		}
	}
	return result
}

// mergeDetails takes a missing time, location and title from neighbors. An arrival time is the
// start only when there is no other.
func (r record) mergeDetails(result *entry, neighbors []segment) {
	for _, neighbor := range neighbors {
		if !neighbor.isIgnored && !neighbor.isArrival {
			result.merge(neighbor)
		}
	}
	result.location = completeAddress(result.description, r.after)
	for _, neighbor := range append([]segment{r.anchor}, neighbors...) {
		if neighbor.isArrival && len(result.times) == 0 {
			result.times = neighbor.times
		}
	}
}

var streetNumberPattern = regexp.MustCompile(`^\d+ \pL`)

// completeAddress returns the location with the name on the line above a street address, or with
// the street address on the line below a name.
func completeAddress(current description, segments []segment) string {
	for index := 1; index < len(segments); index++ {
		venue, street := segments[index-1], segments[index]
		name := cmp.Or(venue.location, venue.title)
		isPair := venue.isPlain() && !venue.isProse && venue.blockIndex == street.blockIndex && streetNumberPattern.MatchString(street.location)
		if isPair && name != "" && name != current.title && (current.location == name || current.location == street.location) {
			return name + ", " + street.location
		}
	}
	return current.location
}

func listNearbyTitles(segments []segment) []segment {
	const maxDistance = 3
	return slices.DeleteFunc(slices.Clone(segments[:min(len(segments), maxDistance)]), func(current segment) bool {
		return !current.isPlain() || current.title == "" || current.isProse
	})
}

// findDocumentTitle returns a title labelled "What:", or else the first title.
func findDocumentTitle(segments []segment) string {
	title := ""
	for _, current := range segments {
		if current.title != "" && labelPattern.MatchString(current.text) {
			return current.title
		}
		if title == "" && current.isPlain() && !greetingPattern.MatchString(current.text) {
			title = current.title
		}
	}
	return title
}
