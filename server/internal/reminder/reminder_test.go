package reminder_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/reminder"
)

var (
	// gameStart is Monday, March 1, at 13:00 in New York. With the default lead time, it reminds at defaultFireAt.
	gameStart     = apitest.StartTime.Add(3 * time.Hour)
	defaultFireAt = gameStart.Add(-time.Hour)
	// mondayEvening is 18:00 in New York.
	mondayEvening = apitest.StartTime.Add(8 * time.Hour)
)

const gameReminder = "Reminder: Game, Mon, Mar 1 at 1:00 PM."

func createGame(t *testing.T, group *apitest.Group, input api.EventInput) string {
	t.Helper()
	input.Title, input.Type, input.TimeZone = "Game", api.EventTypeGame, apitest.TimeZone
	event := apitest.Decode[api.EventList](t, group.Admin.Post(t, group.Path("/events"), input)).Items[0]
	return "/events/" + event.ID.String()
}

func runRemindersAt(t *testing.T, server *apitest.Server, now time.Time) {
	t.Helper()
	server.Clock.Set(now)
	server.RunJob(t, reminder.CreateDueArgs{})
}

func listReminderBodies(t *testing.T, member *apitest.Member) []string {
	t.Helper()
	var bodies []string
	for _, notification := range member.ListNotifications(t).Items {
		if notification.Kind == api.NotificationKindReminder {
			bodies = append(bodies, notification.Body)
		}
	}
	return bodies
}

func TestReminderIsPushedAtTheLeadTime(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	group.Admin.RegisterDevice(t)
	group.Admin.Patch(t, "/me", api.UserPatch{ReminderLeadMin: new(30)})
	createGame(t, group, api.EventInput{Start: gameStart})

	runRemindersAt(t, group.Server, gameStart.Add(-30*time.Minute-time.Second))
	earlyPushes := group.Admin.ListPushes()
	runRemindersAt(t, group.Server, gameStart.Add(-30*time.Minute))

	assert.Empty(t, earlyPushes)
	if pushes := group.Admin.ListPushes(); assert.Len(t, pushes, 1) {
		assert.Equal(t, []string{"U10 Hornets", gameReminder}, []string{pushes[0].Title, pushes[0].Body})
	}
}

func TestReminderNamesLocationAndArrivalTime(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createGame(t, group, api.EventInput{Start: gameStart, Location: new("Maple Field"), ArrivalLeadMin: new(20)})

	runRemindersAt(t, group.Server, defaultFireAt)

	assert.Equal(t, []string{"Reminder: Game, Mon, Mar 1 at 1:00 PM, Maple Field. Arrive by 12:40 PM."}, listReminderBodies(t, group.Admin))
}

func TestTwoInstancesCreateEachReminderOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createGame(t, group, api.EventInput{Start: gameStart})
	group.Server.Clock.Set(defaultFireAt)

	var runs sync.WaitGroup
	for _, server := range []*apitest.Server{group.Server, group.Server.StartInstance(t)} {
		for range 3 {
			runs.Go(func() { assert.NoError(t, server.App.Services.Reminder.CreateDueReminders(t.Context(), nil)) })
		}
	}
	runs.Wait()

	assert.Equal(t, []string{gameReminder}, listReminderBodies(t, group.Admin))
}

func TestReminderSkipsInviteeWhoDeclined(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	eventPath := createGame(t, group, api.EventInput{Start: gameStart})
	group.Admin.Put(t, eventPath+"/rsvp", api.RsvpInput{Answer: api.RsvpAnswerNo})

	runRemindersAt(t, group.Server, defaultFireAt)

	assert.Empty(t, listReminderBodies(t, group.Admin))
}

func TestReminderReachesInviteeWhoAnsweredMaybe(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	eventPath := createGame(t, group, api.EventInput{Start: gameStart})
	apitest.Decode[api.Event](t, group.Admin.Put(t, eventPath+"/rsvp", api.RsvpInput{Answer: api.RsvpAnswerMaybe}))

	runRemindersAt(t, group.Server, defaultFireAt)

	assert.Equal(t, []string{gameReminder}, listReminderBodies(t, group.Admin))
}

func TestReminderReachesInviteesOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	invitee := group.CreateMember(t)
	createGame(t, group, api.EventInput{Start: gameStart, InvitedHouseholdIDs: &[]uuid.UUID{invitee.HouseholdID}})

	runRemindersAt(t, group.Server, defaultFireAt)

	assert.Equal(t, []string{gameReminder}, listReminderBodies(t, invitee))
	assert.Empty(t, listReminderBodies(t, group.Admin))
}

func TestReminderReachesMemberWhoJoinedLater(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createGame(t, group, api.EventInput{Start: gameStart})
	member := group.CreateMember(t)

	runRemindersAt(t, group.Server, defaultFireAt)

	assert.Equal(t, []string{gameReminder}, listReminderBodies(t, member))
}

func TestCancelledEventSendsOneCancellationAndNoReminder(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	eventPath := createGame(t, group, api.EventInput{Start: gameStart})
	member := group.CreateMember(t)
	group.Server.Clock.Set(gameStart.Add(-110 * time.Minute))
	group.Admin.Put(t, eventPath+"/cancellation", api.CancellationInput{})

	runRemindersAt(t, group.Server, defaultFireAt)

	assert.Equal(t, []api.NotificationKind{api.NotificationKindEventChanged}, member.ListNotificationKinds(t))
}

func TestReminderFollowsMovedEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	eventPath := createGame(t, group, api.EventInput{Start: gameStart})
	patch := api.EventPatch{Version: 1, Start: new(gameStart.Add(time.Hour)), End: new(gameStart.Add(2 * time.Hour))}
	apitest.RequireStatus(t, group.Admin.Patch(t, eventPath, patch), http.StatusOK)

	runRemindersAt(t, group.Server, defaultFireAt)
	runRemindersAt(t, group.Server, defaultFireAt.Add(time.Hour))

	assert.Equal(t, []string{"Reminder: Game, Mon, Mar 1 at 2:00 PM."}, listReminderBodies(t, group.Admin))
}

func TestEventCreatedAfterItsFireTimeHasNoReminder(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createGame(t, group, api.EventInput{Start: apitest.StartTime.Add(59 * time.Minute)})

	runRemindersAt(t, group.Server, apitest.StartTime)

	assert.Empty(t, listReminderBodies(t, group.Admin))
}

func TestLeadTimeSetAfterItsFireTimeCreatesNoReminder(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	createGame(t, group, api.EventInput{Start: gameStart})
	now := gameStart.Add(-119 * time.Minute)
	group.Server.Clock.Set(now)
	group.Admin.Patch(t, "/me", api.UserPatch{ReminderLeadMin: new(120)})

	runRemindersAt(t, group.Server, now)

	assert.Empty(t, listReminderBodies(t, group.Admin))
}

func TestReminderIsSentOnlyWithinFiveMinutes(t *testing.T) {
	t.Parallel()
	for delay, expectedCount := range map[time.Duration]int{4 * time.Minute: 1, 6 * time.Minute: 0} {
		group := apitest.NewGroup(t)
		createGame(t, group, api.EventInput{Start: gameStart})

		runRemindersAt(t, group.Server, defaultFireAt.Add(delay))

		assert.Len(t, listReminderBodies(t, group.Admin), expectedCount, delay)
	}
}

func TestAllDayEventRemindsAt1800InEachUsersTimeZone(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	westernMember := group.CreateMember(t)
	westernMember.Patch(t, "/me", api.UserPatch{TimeZone: new("America/Los_Angeles")})
	createGame(t, group, api.EventInput{Start: gameStart.AddDate(0, 0, 1), IsAllDay: new(true)})

	runRemindersAt(t, group.Server, mondayEvening)

	assert.Equal(t, []string{"Reminder: Game, Tue, Mar 2."}, listReminderBodies(t, group.Admin))
	assert.Empty(t, listReminderBodies(t, westernMember))
}

func TestClaimerGetsOneReminderAt1800TheDayBefore(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	claimer := group.CreateMember(t)
	signUp := apitest.Decode[api.SignUpList](t, group.Admin.Post(t, group.Path("/signups"), apitest.RawJSON(`{
		"title": "Snacks", "eventDate": "2027-03-02", "timeZone": "America/New_York",
		"slots": [{"label": "Oranges", "capacity": 1}, {"label": "Water", "capacity": 1}]}`))).Items[0]
	for _, slot := range signUp.Slots {
		claimer.Put(t, "/slots/"+slot.ID.String()+"/claim", api.ClaimInput{})
	}

	runRemindersAt(t, group.Server, mondayEvening)

	assert.Equal(t, []string{"Reminder: you signed up for Oranges, Water (Snacks), Tue, Mar 2."}, listReminderBodies(t, claimer))
	assert.Empty(t, listReminderBodies(t, group.Admin))
}
