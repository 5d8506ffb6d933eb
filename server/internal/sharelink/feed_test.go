package sharelink_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

const truncationNoticeLine = "SUMMARY:This calendar is full. See later events in Cubby."

// getFeedLines returns the unfolded content lines of member's feed.
func getFeedLines(t *testing.T, member *apitest.Member) []string {
	t.Helper()
	feed := member.Server.GetText(t, member.CreateShareLink(t, api.ShareLinkKindCalendar))
	return strings.Split(strings.ReplaceAll(feed, "\r\n ", ""), "\r\n")
}

func claimSlot(t *testing.T, member *apitest.Member, slot api.Slot) {
	t.Helper()
	apitest.RequireStatus(t, member.Put(t, "/slots/"+slot.ID.String()+"/claim", api.ClaimInput{}), http.StatusOK)
}

func TestFeedDescribesTimedEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Notes, input.ArrivalLeadMin = new("Gold jerseys"), new(20)
	event := group.CreateEvent(t, input)

	actual := getFeedLines(t, group.Admin)

	require.Subset(t, actual, []string{
		"UID:" + event.ID.String(), "SEQUENCE:0", "STATUS:CONFIRMED", "SUMMARY:Practice (U10 Hornets)",
		"DTSTART:20270302T223000Z", "DTEND:20270302T233000Z", "LOCATION:Riverside Park",
		`DESCRIPTION:Arrive 20 minutes early.\nGold jerseys`,
	})
}

func TestFeedCoversAllGroups(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateEvent(t, apitest.NewEventInput())
	group.Admin.CreateGroup(t, api.GroupInput{Name: "Pack 41"}).CreateEvent(t, apitest.NewEventInput())

	actual := getFeedLines(t, group.Admin)

	require.Subset(t, actual, []string{"SUMMARY:Practice (U10 Hornets)", "SUMMARY:Practice (Pack 41)"})
}

func TestFeedIncludesOwnPrivateEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.InvitedHouseholdIDs = apitest.ListHouseholdIDs(group.Admin)
	event := group.CreateEvent(t, input)

	actual := getFeedLines(t, group.Admin)

	require.Contains(t, actual, "UID:"+event.ID.String())
}

func TestFeedKeepsUIDAndIncrementsSequenceAfterEdit(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())

	group.Admin.UpdateEvent(t, event, api.EventPatch{Location: new("Gym")})

	require.Subset(t, getFeedLines(t, group.Admin), []string{"UID:" + event.ID.String(), "SEQUENCE:1", "LOCATION:Gym"})
}

func TestFeedMarksCancelledEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())

	group.Admin.CancelEvent(t, event)

	expected := []string{"STATUS:CANCELLED", "SEQUENCE:1", "SUMMARY:Cancelled: Practice (U10 Hornets)"}
	require.Subset(t, getFeedLines(t, group.Admin), expected)
}

func TestFeedUsesOwnersLanguage(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.Admin.CancelEvent(t, group.CreateEvent(t, apitest.NewEventInput()))

	apitest.RequireStatus(t, group.Admin.Patch(t, "/me", apitest.RawJSON(`{"language": "es"}`)), http.StatusOK)

	require.Contains(t, getFeedLines(t, group.Admin), "SUMMARY:Cancelado: Practice (U10 Hornets)")
}

func TestFeedEndsAllDayEventOnFollowingDate(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.IsAllDay, input.End = new(true), new(apitest.NewLocalTime(time.March, 3, 12, 0))
	group.CreateEvent(t, input)

	actual := getFeedLines(t, group.Admin)

	require.Subset(t, actual, []string{"DTSTART;VALUE=DATE:20270302", "DTEND;VALUE=DATE:20270304"})
}

func TestFeedKeepsUserTextInsideItsProperty(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Notes = new("a,b;c\\d\r\nEND:VEVENT\rBEGIN:VEVENT\x1b\nURL:x")
	group.CreateEvent(t, input)

	actual := getFeedLines(t, group.Admin)

	require.Contains(t, actual, `DESCRIPTION:a\,b\;c\\d\nEND:VEVENT\nBEGIN:VEVENT\nURL:x`)
}

func TestFeedDescribesClaimedSlot(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	slot := group.CreateSignUps(t, apitest.NewSignUpInput())[0].Slots[0]

	claimSlot(t, group.Admin, slot)

	require.Subset(t, getFeedLines(t, group.Admin), []string{
		"UID:" + slot.ID.String(), "SUMMARY:Snacks: Oranges (U10 Hornets)", "TRANSP:TRANSPARENT",
		"DTSTART;VALUE=DATE:20270302", "DTEND;VALUE=DATE:20270303",
	})
}

func TestFeedOmitsSlotClaimedByAnotherMember(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	slot := group.CreateSignUps(t, apitest.NewSignUpInput())[0].Slots[0]

	claimSlot(t, group.CreateMember(t), slot)

	require.NotContains(t, getFeedLines(t, group.Admin), "BEGIN:VEVENT")
}

func TestFeedCancelsClaimedSlotWithItsEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	event := group.CreateEvent(t, apitest.NewEventInput())
	input := apitest.NewSignUpInput()
	input.EventDate, input.EventID = nil, &event.ID
	claimSlot(t, group.Admin, group.CreateSignUps(t, input)[0].Slots[0])

	group.Admin.CancelEvent(t, event)

	require.Contains(t, getFeedLines(t, group.Admin), "SUMMARY:Cancelled: Snacks: Oranges (U10 Hornets)")
}

func TestFeedOmitsPastClaimAfterRemovalFromGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	claimSlot(t, member, group.CreateSignUps(t, apitest.NewSignUpInput())[0].Slots[0])
	group.Server.Clock.Advance(7 * 24 * time.Hour)
	require.Contains(t, getFeedLines(t, member), "BEGIN:VEVENT")

	group.RemoveMember(t, member)

	require.NotContains(t, getFeedLines(t, member), "BEGIN:VEVENT")
}

func TestFeedKeepsEndedEventFor90Days(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	events := group.CreateWeeklySeries(t, 2)
	path := group.Admin.CreateShareLink(t, api.ShareLinkKindCalendar)
	group.Server.Clock.Set(events[0].End.AddDate(0, 0, 91))

	actual := group.Server.GetText(t, path)

	require.NotContains(t, actual, events[0].ID.String())
	require.Contains(t, actual, events[1].ID.String())
}

func TestFeedIncludesEventYearsAhead(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	input.Start = input.Start.AddDate(9, 0, 0)
	event := group.CreateEvent(t, input)

	actual := getFeedLines(t, group.Admin)

	require.Contains(t, actual, "UID:"+event.ID.String())
}

// createFullFeedGroup returns a group with 10,000 events on March 2, and the one event that follows them a day later.
func createFullFeedGroup(t *testing.T) (*apitest.Group, api.Event) {
	t.Helper()
	group := apitest.NewGroup(t)
	input := apitest.NewEventInput()
	group.CreateEvent(t, input)
	group.Server.Exec(t, `INSERT INTO events SELECT copy.* FROM events, generate_series(2, 10000) number,
		jsonb_populate_record(events, jsonb_build_object('id', md5(number::text))) copy`)
	input.Start = input.Start.AddDate(0, 0, 1)
	return group, group.CreateEvent(t, input)
}

func TestFullFeedOmitsEndedEventsBeforeUpcomingOnes(t *testing.T) {
	t.Parallel()
	group, lastEvent := createFullFeedGroup(t)
	group.Server.Clock.Set(lastEvent.Start)

	actual := getFeedLines(t, group.Admin)

	require.Contains(t, actual, "UID:"+lastEvent.ID.String())
	require.NotContains(t, actual, truncationNoticeLine)
}

func TestFullFeedStatesWhereItOmitsUpcomingEvents(t *testing.T) {
	t.Parallel()
	group, _ := createFullFeedGroup(t)

	actual := getFeedLines(t, group.Admin)

	require.Subset(t, actual, []string{truncationNoticeLine, "DTSTART:20270303T223000Z"})
}

func TestUnchangedFeedRespondsNotModified(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.CreateWeeklySeries(t, 3)
	path := group.Admin.CreateShareLink(t, api.ShareLinkKindCalendar)
	etag := group.Server.Get(t, path).Header.Get("ETag")
	group.Server.Clock.Advance(time.Hour)

	response := group.Server.GetWithHeader(t, path, "If-None-Match", etag)

	apitest.RequireStatus(t, response, http.StatusNotModified)
}

func TestChangedFeedIgnoresPreviousETag(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	path := group.Admin.CreateShareLink(t, api.ShareLinkKindCalendar)
	etag := group.Server.Get(t, path).Header.Get("ETag")
	group.CreateEvent(t, apitest.NewEventInput())

	response := group.Server.GetWithHeader(t, path, "If-None-Match", etag)

	apitest.RequireStatus(t, response, http.StatusOK)
}
