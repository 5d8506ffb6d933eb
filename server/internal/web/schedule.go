package web

import (
	"net/http"
	"strings"
	"time"

	"cubby/server/internal/i18n"
	"cubby/server/internal/localtime"
	"cubby/server/internal/sharelink"
)

type scheduleView struct {
	TimeZoneNote string
	UpdateNote   string
	Months       []monthView
	IsTruncated  bool
}

type monthView struct {
	Title  string
	Events []eventView
}

type eventView struct {
	sharelink.ScheduleEvent
	Weekday     string
	TimeText    string
	ArrivalText string
	IsToday     bool
}

// ServeSchedule serves the read-only schedule of the path value "token".
func (s *Site) ServeSchedule(w http.ResponseWriter, r *http.Request) error {
	schedule, err := s.shareLinks.GetSchedule(r.Context(), r.PathValue("token"))
	if err != nil {
		return err
	}
	translator := getTranslator(r)
	zoneName := strings.ReplaceAll(schedule.Now.Location().String(), "_", " ")
	return s.renderPage(w, r, http.StatusOK, "schedule", scheduleView{
		TimeZoneNote: translator.Translate("web.schedule.timeZone", i18n.Values{"Zone": zoneName}),
		UpdateNote:   translator.Translate("web.schedule.updated", i18n.Values{"When": formatDateTime(translator, schedule.Now)}),
		Months:       groupEventsByMonth(translator, schedule),
		IsTruncated:  schedule.IsTruncated,
	})
}

func groupEventsByMonth(translator *i18n.Translator, schedule sharelink.Schedule) []monthView {
	var months []monthView
	for _, event := range schedule.Events {
		title := translator.Format(event.Start, "web.schedule.monthLayout")
		if len(months) == 0 || months[len(months)-1].Title != title {
			months = append(months, monthView{Title: title})
		}
		month := &months[len(months)-1]
		month.Events = append(month.Events, buildEventView(translator, event, schedule.Now))
	}
	return months
}

func buildEventView(translator *i18n.Translator, event sharelink.ScheduleEvent, now time.Time) eventView {
	view := eventView{
		ScheduleEvent: event,
		Weekday:       translator.Format(event.Start, "web.schedule.weekdayLayout"),
		TimeText:      formatEventTime(translator, event),
		IsToday:       !localtime.DateOf(event.Start).After(localtime.DateOf(now)),
	}
	if !event.Arrival.IsZero() {
		view.ArrivalText = translator.Translate("web.schedule.arrival", i18n.Values{"Time": translator.FormatTime(event.Arrival)})
	}
	return view
}

// formatEventTime omits the start date, which the date tile shows.
func formatEventTime(translator *i18n.Translator, event sharelink.ScheduleEvent) string {
	isSingleDay := localtime.DateOf(event.Start) == localtime.DateOf(event.End)
	switch {
	case event.IsAllDay && isSingleDay:
		return translator.Translate("web.schedule.allDay", nil)
	case event.IsAllDay:
		return translator.Translate("web.schedule.allDayThrough", i18n.Values{"Date": translator.FormatDate(event.End)})
	case isSingleDay:
		return translator.FormatTime(event.Start) + " – " + translator.FormatTime(event.End)
	default:
		return translator.FormatTime(event.Start) + " – " + formatDateTime(translator, event.End)
	}
}

func formatDateTime(translator *i18n.Translator, instant time.Time) string {
	return translator.Translate("format.dateTime", i18n.Values{
		"Date": translator.FormatDate(instant), "Time": translator.FormatTime(instant),
	})
}
