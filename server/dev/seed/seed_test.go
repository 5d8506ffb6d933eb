package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/dev/seed"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

// newSeedableServer returns a server and a function that seeds it.
func newSeedableServer(t *testing.T) (*apitest.Server, func()) {
	t.Helper()
	var runSeed func()
	server := apitest.NewServer(t, func(config *config.Config, dependencies *app.Dependencies) {
		runSeed = func() { require.NoError(t, seed.Run(t.Context(), *config, *dependencies, apitest.TimeZone)) }
	})
	return server, runSeed
}

func TestSeedGivesTheOrganizerThreeGroupsWhateverTheDate(t *testing.T) {
	t.Parallel()
	// The next Saturday is tomorrow, a week away, and in between.
	for _, now := range []time.Time{apitest.NewLocalTime(time.March, 12, 23, 50), apitest.NewLocalTime(time.March, 13, 0, 10), apitest.StartTime} {
		t.Run(now.String(), func(t *testing.T) {
			t.Parallel()
			server, runSeed := newSeedableServer(t)
			server.Clock.Set(now)

			runSeed()

			session := apitest.Decode[api.Session](t, server.Post(t, "/auth/login", api.LoginInput{Email: "dana@example.com", Password: seed.Password}))
			householdCounts := map[string]int{}
			for _, group := range apitest.Decode[api.GroupList](t, server.NewClient(session.Token).Get(t, "/groups")).Items {
				householdCounts[group.Name] = group.HouseholdCount
			}
			require.Equal(t, map[string]int{"U10 Hornets": 14, "Room 12": 8, "Pack 41": 6}, householdCounts)
		})
	}
}

func TestSeedRunsOnce(t *testing.T) {
	t.Parallel()
	server, runSeed := newSeedableServer(t)
	runSeed()

	runSeed()

	require.Equal(t, 3, server.CountRows(t, "groups"))
}
