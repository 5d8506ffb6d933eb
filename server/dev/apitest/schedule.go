package apitest

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/internal/localtime"
)

// NewDate returns a calendar date in 2027.
func NewDate(month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(2027, month, day, 0, 0, 0, 0, time.UTC)}
}

// NewLocalTime returns, in UTC, the instant in 2027 at which clocks in TimeZone read hour:minute.
func NewLocalTime(month time.Month, day, hour, minute int) time.Time {
	zone, err := localtime.LoadZone(TimeZone)
	if err != nil {
		panic(err)
	}
	return time.Date(2027, month, day, hour, minute, 0, 0, zone).UTC()
}

// NewWeeklyRule returns the rule that selects dateCount dates, one a week from Tuesday, March 2.
func NewWeeklyRule(dateCount int) *api.RepeatRule {
	return &api.RepeatRule{Weekdays: []int{int(time.Tuesday)}, Until: NewDate(time.March, 2+7*(dateCount-1))}
}

// NewEventInput returns a practice for all members on Tuesday, March 2 at 17:30, the day after StartTime.
func NewEventInput() api.EventInput {
	return api.EventInput{
		Title: "Practice", Type: api.EventTypePractice, Start: NewLocalTime(time.March, 2, 17, 30),
		TimeZone: TimeZone, Location: new("Riverside Park"),
	}
}

// NewSignUpInput returns a sign-up on Tuesday, March 2 with one slot of capacity 1.
func NewSignUpInput() api.SignUpInput {
	return api.SignUpInput{
		Title: "Snacks", EventDate: new(NewDate(time.March, 2)), TimeZone: TimeZone,
		Slots: []api.SlotInput{{Label: "Oranges", Capacity: 1}},
	}
}

// ListHouseholdIDs returns an invitedHouseholdIds value with the households of members.
func ListHouseholdIDs(members ...*Member) *[]uuid.UUID {
	householdIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		householdIDs[index] = member.HouseholdID
	}
	return &householdIDs
}

// FormatRangeQuery returns the from and to query parameters of a list of events.
func FormatRangeQuery(from, to time.Time) string {
	return url.Values{"from": {from.Format(time.RFC3339)}, "to": {to.Format(time.RFC3339)}}.Encode()
}

// EventPath returns the path of event followed by suffix, such as "/rsvp".
func EventPath(event api.Event, suffix string) string {
	return "/events/" + event.ID.String() + suffix
}

// SeriesPath returns the path of the series of event.
func SeriesPath(event api.Event) string {
	return "/series/" + event.SeriesID.String()
}

// CreateEvents creates the events of input in group as u, and returns them in start order.
func (u *User) CreateEvents(t testing.TB, group *Group, input api.EventInput) []api.Event {
	t.Helper()
	return Decode[api.EventList](t, u.Post(t, group.Path("/events"), input)).Items
}

// CreateEvent creates the single event of input as the group's first admin.
func (g *Group) CreateEvent(t testing.TB, input api.EventInput) api.Event {
	t.Helper()
	events := g.Admin.CreateEvents(t, g, input)
	require.Len(t, events, 1)
	return events[0]
}

// CreateWeeklySeries repeats NewEventInput on dateCount Tuesdays as the group's first admin.
func (g *Group) CreateWeeklySeries(t testing.TB, dateCount int) []api.Event {
	t.Helper()
	input := NewEventInput()
	input.Repeat = NewWeeklyRule(dateCount)
	return g.Admin.CreateEvents(t, g, input)
}

// CreateSignUps creates the sign-ups of input as the group's first admin, and returns them in date order.
func (g *Group) CreateSignUps(t testing.TB, input api.SignUpInput) []api.SignUp {
	t.Helper()
	return Decode[api.SignUpList](t, g.Admin.Post(t, g.Path("/signups"), input)).Items
}

// GetEvent returns the current state of event as u sees it.
func (u *User) GetEvent(t testing.TB, event api.Event) api.Event {
	t.Helper()
	return Decode[api.Event](t, u.Get(t, EventPath(event, "")))
}

// UpdateEvent applies patch, at the version of event, to that date only.
func (u *User) UpdateEvent(t testing.TB, event api.Event, patch api.EventPatch) api.Event {
	t.Helper()
	patch.Version = event.Version
	return Decode[api.Event](t, u.Patch(t, EventPath(event, ""), patch))
}

// UpdateSeries applies patch, at the current version, to the series of event.
func (u *User) UpdateSeries(t testing.TB, event api.Event, patch api.SeriesPatch) api.SeriesPreview {
	t.Helper()
	patch.Version = Decode[api.Series](t, u.Get(t, SeriesPath(event))).Version
	return Decode[api.SeriesPreview](t, u.Patch(t, SeriesPath(event), patch))
}

// CancelEvent cancels the date of event.
func (u *User) CancelEvent(t testing.TB, event api.Event) {
	t.Helper()
	RequireStatus(t, u.Put(t, EventPath(event, "/cancellation"), api.CancellationInput{}), http.StatusOK)
}

// DeleteEvent deletes the date of event.
func (u *User) DeleteEvent(t testing.TB, event api.Event) {
	t.Helper()
	RequireStatus(t, u.Delete(t, EventPath(event, "")), http.StatusNoContent)
}

// SetRsvp sets u's answer to event and returns the event.
func (u *User) SetRsvp(t testing.TB, event api.Event, answer api.RsvpAnswer) api.Event {
	t.Helper()
	return Decode[api.Event](t, u.Put(t, EventPath(event, "/rsvp"), api.RsvpInput{Answer: answer}))
}

// ListNotificationTexts returns the bodies of the notifications in u's bell, newest first.
func (u *User) ListNotificationTexts(t testing.TB) []string {
	t.Helper()
	var texts []string
	for _, notification := range u.ListNotifications(t).Items {
		texts = append(texts, notification.Body)
	}
	return texts
}

// ClearNotifications deletes every stored notification, so that a test sees only those of its action.
func (s *Server) ClearNotifications(t testing.TB) {
	t.Helper()
	s.Exec(t, "DELETE FROM notifications")
}
