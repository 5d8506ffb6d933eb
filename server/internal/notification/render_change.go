package notification

import (
	"slices"
	"strings"
	"time"

	"cubby/server/internal/i18n"
	"cubby/server/internal/localtime"
)

const day = 24 * time.Hour

// describeChange names the previous and new value of everything that an edit changed.
func (r renderer) describeChange(details Details) string {
	changes := []string{
		r.describeStartChange(details.Previous, details.Current),
		r.describeEndChange(details.Previous, details.Current),
		r.describeLocationChange(details.Previous, details.Current),
	}
	subject := r.Translate("notification.eventChanged", i18n.Values{
		"Title": details.Title, "Count": max(details.DateCount, 1), "PreviousDate": r.formatDay(details.Previous),
	})
	if details.Previous.Start.IsZero() || strings.Join(changes, "") == "" {
		subject, changes = r.Translate("notification.seriesChanged", i18n.Values{"Title": details.Title}), nil
	}

	sentences := slices.Concat([]string{subject}, changes, []string{
		r.describeCount("notification.datesAdded", details.AddedCount),
		r.describeCount("notification.datesRemoved", details.RemovedCount),
	})
	return strings.Join(slices.DeleteFunc(sentences, func(sentence string) bool { return sentence == "" }), " ")
}

func (r renderer) describeStartChange(previous, current Occurrence) string {
	isTimed := !previous.isAllDay() && !current.isAllDay()
	switch {
	case isTimed && !previous.Start.Equal(current.Start):
		return r.describeInstantChange("notification.startChanged", previous.Start, current.Start)
	case !previous.Date.Equal(current.Date):
		return r.describeValues("notification.startChanged", r.formatStart(previous), r.formatStart(current))
	default:
		return ""
	}
}

// describeEndChange omits an end that only moves with the start.
func (r renderer) describeEndChange(previous, current Occurrence) string {
	switch {
	case previous.End.Equal(current.End) || previous.isAllDay() != current.isAllDay() || previous.getDuration() == current.getDuration():
		return ""
	case current.isAllDay():
		return r.describeValues("notification.endChanged", r.formatLastDay(previous), r.formatLastDay(current))
	default:
		return r.describeInstantChange("notification.endChanged", previous.End, current.End)
	}
}

// describeInstantChange names the dates only if they differ.
func (r renderer) describeInstantChange(messageID string, previous, current time.Time) string {
	previous, current = previous.In(r.zone), current.In(r.zone)
	if localtime.DateOf(previous) == localtime.DateOf(current) {
		return r.describeValues(messageID, r.FormatTime(previous), r.FormatTime(current))
	}
	return r.describeValues(messageID, r.formatDateTime(previous), r.formatDateTime(current))
}

// formatLastDay formats the last day of an all-day occurrence.
func (r renderer) formatLastDay(occurrence Occurrence) string {
	return r.FormatDate(occurrence.Date.Add(occurrence.getDuration() - day))
}

// getDuration returns whole days for an all-day occurrence. Rounding absorbs a daylight saving change.
func (o Occurrence) getDuration() time.Duration {
	if o.isAllDay() {
		return o.End.Sub(o.Start).Round(day)
	}
	return o.End.Sub(o.Start)
}

func (r renderer) describeLocationChange(previous, current Occurrence) string {
	switch {
	case previous.Location == current.Location:
		return ""
	case previous.Location == "":
		return r.describeValues("notification.locationAdded", previous.Location, current.Location)
	case current.Location == "":
		return r.describeValues("notification.locationRemoved", previous.Location, current.Location)
	default:
		return r.describeValues("notification.locationChanged", previous.Location, current.Location)
	}
}

func (r renderer) describeValues(messageID, previous, current string) string {
	return r.Translate(messageID, i18n.Values{"Previous": previous, "Current": current})
}

func (r renderer) describeCount(messageID string, count int) string {
	if count == 0 {
		return ""
	}
	return r.Translate(messageID, i18n.Values{"Count": count})
}
