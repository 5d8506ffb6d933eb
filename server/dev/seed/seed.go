// Package seed fills a development database with three sample groups and their test logins, through the services.
package seed

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/dev/fake"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/db"
	"cubby/server/internal/httpapi"
	"cubby/server/internal/localtime"
)

// Password is the password of every sample user.
const Password = "cubby-dev-password"

const (
	day = 24 * time.Hour
	// historyDayCount is the age of the sample groups.
	historyDayCount = 21
)

// The app derives a group's banner color from its id. These ids give green, blue and violet.
var (
	hornetsID = uuid.MustParse("293cec7e-1ebd-4750-9c58-03aec0eb713e")
	room12ID  = uuid.MustParse("f2819fef-5f3d-445f-ba43-ceea055d9893")
	pack41ID  = uuid.MustParse("01e4e3f6-475e-4efe-9672-314722ae1f37")
)

// seeder creates the sample data. Its clock starts historyDayCount days ago, so that the groups have a past.
type seeder struct {
	httpapi.Services
	clock *fake.FrozenClock
	now   time.Time
	zone  *time.Location
	// userIDs maps first names to users.
	userIDs map[string]uuid.UUID
}

// Run creates the sample data in timeZone, relative to dependencies.Clock, unless its first user exists.
func Run(ctx context.Context, config config.Config, dependencies app.Dependencies, timeZone string) error {
	_, err := dependencies.Store.GetUserByEmail(ctx, formatEmail(dana))
	if !db.IsNotFound(err) {
		return err
	}
	zone, err := localtime.LoadZone(timeZone)
	if err != nil {
		return err
	}
	s := &seeder{clock: &fake.FrozenClock{}, now: dependencies.Clock.Now(), zone: zone, userIDs: map[string]uuid.UUID{}}
	// Without a push sender, the history enqueues no pushes.
	dependencies.Clock, dependencies.PushSender = s.clock, nil
	application, err := app.New(config, dependencies)
	if err != nil {
		return err
	}
	s.Services = application.Services

	for _, sample := range []sampleGroup{s.buildHornets(), s.buildRoom12(), s.buildPack41()} {
		if err := s.seedGroup(ctx, sample); err != nil {
			return fmt.Errorf("seed %s: %w", sample.input.Name, err)
		}
	}
	return s.markOldNotificationsRead(ctx)
}

// PrintLogins writes the test logins to output.
func PrintLogins(output io.Writer) {
	fmt.Fprintf(output, "Test logins, all with the password %s:\n", Password)
	for _, login := range [][2]string{
		{dana, "organizer of U10 Hornets, member of Room 12 and Pack 41"},
		{priya, "member of U10 Hornets, organizer of Room 12"},
		{marcus, "member of U10 Hornets, organizer of Pack 41"},
		{lucia, "member of U10 Hornets and Room 12, in a family with two adults"},
	} {
		fmt.Fprintf(output, "  %-20s %s\n", formatEmail(login[0]), login[1])
	}
}

// sampleGroup describes one group and its content.
type sampleGroup struct {
	input api.GroupInput
	// memberNames holds the first adult of each household. The first is the admin.
	memberNames []string
	events      []sampleEvent
	signUps     []sampleSignUp
	posts       []samplePost
	threads     []sampleThread
}

// seededGroup is a sampleGroup whose group and members exist.
type seededGroup struct {
	sampleGroup
	id      uuid.UUID
	adminID uuid.UUID
	// eventIDs maps titles to the first event with that title.
	eventIDs map[string]uuid.UUID
}

func (s *seeder) seedGroup(ctx context.Context, sample sampleGroup) error {
	s.setAge(historyDayCount * day)
	group, err := s.createGroup(ctx, sample)
	if err != nil {
		return err
	}
	for _, seedContent := range []func(context.Context, seededGroup) error{s.seedEvents, s.seedSignUps, s.seedPosts, s.seedThreads} {
		if err := seedContent(ctx, group); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) markOldNotificationsRead(ctx context.Context) error {
	for _, userID := range s.userIDs {
		if err := s.Notification.MarkNotificationsRead(ctx, userID, s.now.Add(-2*day)); err != nil {
			return err
		}
	}
	return nil
}

// setAge sets the clock to age before now.
func (s *seeder) setAge(age time.Duration) {
	s.clock.Set(s.now.Add(-age))
}

// getNextDate returns the first date after today that falls on weekday, plus weekCount weeks.
func (s *seeder) getNextDate(weekday time.Weekday, weekCount int) localtime.Date {
	date := localtime.DateOf(s.now.In(s.zone)).AddDays(1)
	for date.Weekday() != weekday {
		date = date.AddDays(1)
	}
	return date.AddDays(7 * weekCount)
}

func (s *seeder) resolveTime(date localtime.Date, hour, minute int) time.Time {
	return localtime.Resolve(date, localtime.TimeOfDay{Hour: hour, Minute: minute}, s.zone)
}
