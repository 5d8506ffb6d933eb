package sharelink

import (
	"bytes"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"cubby/server/internal/db"
	"cubby/server/internal/i18n"
)

// feedRefreshInterval is the polling interval that the feed suggests, as an iCalendar duration.
const feedRefreshInterval = "PT1H"

var (
	carriageReturnPattern   = regexp.MustCompile(`\r\n?`)
	controlCharacterPattern = regexp.MustCompile(`[\x00-\x08\x0B-\x1F\x7F]`)
)

// feedEncoder builds an iCalendar document in one language.
type feedEncoder struct {
	calendar   *ics.Calendar
	translator *i18n.Translator
}

// feedEntry holds the properties that events and claimed slots share.
type feedEntry struct {
	id               uuid.UUID
	version          int
	updatedAt        time.Time
	status           string
	summary          string
	descriptionLines []string
}

func newFeedEncoder(language string) feedEncoder {
	calendar := ics.NewCalendarFor("Cubby")
	calendar.SetName("Cubby")
	calendar.SetXWRCalName("Cubby")
	calendar.SetRefreshInterval(feedRefreshInterval)
	calendar.SetXPublishedTTL(feedRefreshInterval)
	return feedEncoder{calendar: calendar, translator: i18n.GetTranslator(language)}
}

func (f feedEncoder) addEvent(event db.ListInvitedEventsRow) {
	component := f.addEntry(feedEntry{
		id: event.ID, version: event.Version, updatedAt: event.UpdatedAt, status: event.Status,
		summary:          fmt.Sprintf("%s (%s)", event.Title, event.GroupName),
		descriptionLines: []string{event.CancellationReason, f.formatArrival(event), event.Notes},
	})
	if event.Location != "" {
		component.SetLocation(normalizeText(event.Location))
	}
	setEventTimes(component, event)
}

// addTruncationNotice adds an entry, at the time of firstOmitted, that says that the feed omits the later events.
func (f feedEncoder) addTruncationNotice(firstOmitted db.ListInvitedEventsRow) {
	component := f.addEntry(feedEntry{
		id: uuid.NewSHA1(firstOmitted.ID, nil), version: firstOmitted.Version, updatedAt: firstOmitted.UpdatedAt,
		summary: f.translator.Translate("feed.truncated", nil),
	})
	setEventTimes(component, firstOmitted)
}

// addSlot adds an all-day entry, because a sign-up has a date and no time. The entry does not mark the day as busy.
func (f feedEncoder) addSlot(slot db.ListClaimedSlotsRow) {
	component := f.addEntry(feedEntry{
		id: slot.ID, version: slot.Version, updatedAt: slot.UpdatedAt, status: slot.Status,
		summary:          fmt.Sprintf("%s: %s (%s)", slot.Title, slot.Label, slot.GroupName),
		descriptionLines: []string{slot.Note},
	})
	setDates(component, slot.EventDate, slot.EventDate)
	component.SetTimeTransparency(ics.TransparencyTransparent)
}

func (f feedEncoder) addEntry(entry feedEntry) *ics.VEvent {
	summary, status := entry.summary, ics.ObjectStatusConfirmed
	if isCancelled(entry.status) {
		// Some calendar apps ignore STATUS.
		summary = f.translator.Translate("feed.cancelled", i18n.Values{"Summary": summary})
		status = ics.ObjectStatusCancelled
	}
	component := f.calendar.AddEvent(entry.id.String())
	component.SetDtStampTime(entry.updatedAt)
	// A version starts at 1, and a SEQUENCE at 0.
	component.SetSequence(entry.version - 1)
	component.SetStatus(status)
	component.SetSummary(normalizeText(summary))
	if lines := slices.DeleteFunc(entry.descriptionLines, func(line string) bool { return line == "" }); len(lines) > 0 {
		component.SetDescription(normalizeText(strings.Join(lines, "\n")))
	}
	return component
}

// formatArrival states a duration, because the calendar app chooses the time zone.
func (f feedEncoder) formatArrival(event db.ListInvitedEventsRow) string {
	if event.ArrivalLeadMin == 0 || event.StartDate != nil {
		return ""
	}
	return f.translator.Translate("feed.arrival", i18n.Values{"Count": event.ArrivalLeadMin})
}

func (f feedEncoder) encodeFeed() ([]byte, error) {
	var content bytes.Buffer
	if err := f.calendar.SerializeTo(&content, ics.WithNewLineWindows); err != nil {
		return nil, fmt.Errorf("serialize calendar: %w", err)
	}
	return content.Bytes(), nil
}

func setEventTimes(component *ics.VEvent, event db.ListInvitedEventsRow) {
	if event.StartDate != nil {
		setDates(component, *event.StartDate, *event.EndDate)
		return
	}
	component.SetStartAt(event.StartAt)
	component.SetEndAt(event.EndAt)
}

// setDates makes component last from firstDate to lastDate inclusive. DTEND is exclusive.
func setDates(component *ics.VEvent, firstDate, lastDate time.Time) {
	component.SetAllDayStartAt(firstDate)
	component.SetAllDayEndAt(lastDate.AddDate(0, 0, 1))
}

// normalizeText removes what an iCalendar TEXT value cannot represent and the library therefore does not escape.
// A carriage return becomes a line feed.
func normalizeText(text string) string {
	return controlCharacterPattern.ReplaceAllString(carriageReturnPattern.ReplaceAllString(text, "\n"), "")
}
