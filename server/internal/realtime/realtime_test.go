package realtime_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/db"
	"cubby/server/internal/realtime"
)

// testEventType is a type that no domain publishes or registers a Loader for.
const testEventType api.RealtimeEventType = "test.changed"

func publishTestChange(t *testing.T, group *apitest.Group) api.RealtimeEvent {
	t.Helper()
	change := realtime.Change{Type: testEventType, GroupID: group.ID, ResourceID: uuid.New(), RowID: uuid.New()}
	require.NoError(t, group.Server.Store.RunInTx(t.Context(), func(tx *db.Tx) error {
		return realtime.Publish(tx, change)
	}))
	return api.RealtimeEvent{Type: testEventType, GroupID: &group.ID, ResourceID: &change.ResourceID}
}

func registerLoader(group *apitest.Group, delivery realtime.Delivery, err error) {
	group.Server.App.Hub.RegisterLoader(func(context.Context, *db.Queries, realtime.Change) (realtime.Delivery, error) {
		return delivery, err
	}, testEventType)
}

func terminateListener(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.Exec(t, `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND query = 'LISTEN realtime'`)
}

func TestSocketRejectsInvalidToken(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Get(t, "/ws?token=invalid")

	apitest.RequireErrorCode(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestChangeReachesItsGroupOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	otherGroup := group.Server.CreateUser(t).CreateGroup(t, api.GroupInput{Name: "Room 12"})
	socket, otherSocket := group.Admin.OpenSocket(t), otherGroup.Admin.OpenSocket(t)

	expected := publishTestChange(t, group)

	require.Equal(t, []api.RealtimeEvent{expected}, socket.DrainEvents(t))
	require.Empty(t, otherSocket.DrainEvents(t))
}

func TestChangeReachesAnotherInstance(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	socket := group.Admin.OnServer(group.Server.StartInstance(t)).OpenSocket(t)

	member := group.CreateMember(t)

	require.Equal(t, &member.ID, socket.WaitForEvent(t, api.RealtimeEventTypeMemberJoined).ResourceID)
}

func TestSocketFollowsGroupCreatedAfterConnecting(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	socket := user.OpenSocket(t)

	expected := publishTestChange(t, user.CreateGroup(t, api.GroupInput{Name: "Room 12"}))

	require.Equal(t, expected, socket.WaitForEvent(t, testEventType))
}

func TestRolledBackChangeIsNotSent(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	socket := group.Admin.OpenSocket(t)
	errRollback := errors.New("roll back")

	err := group.Server.Store.RunInTx(t.Context(), func(tx *db.Tx) error {
		require.NoError(t, realtime.Publish(tx, realtime.Change{Type: testEventType, GroupID: group.ID}))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	require.Empty(t, socket.DrainEvents(t))
}

func TestLoaderSelectsRecipients(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	registerLoader(group, realtime.Delivery{Audience: realtime.OnlyUsers([]uuid.UUID{member.ID})}, nil)
	memberSocket, adminSocket := member.OpenSocket(t), group.Admin.OpenSocket(t)

	expected := publishTestChange(t, group)

	require.Equal(t, []api.RealtimeEvent{expected}, memberSocket.DrainEvents(t))
	require.Empty(t, adminSocket.DrainEvents(t))
}

func TestLoaderFailureSendsResync(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	registerLoader(group, realtime.Delivery{}, errors.New("query failed"))
	socket := group.Admin.OpenSocket(t)

	publishTestChange(t, group)

	require.Equal(t, []api.RealtimeEvent{{Type: api.RealtimeEventTypeResync}}, socket.DrainEvents(t))
}

func TestListenerReconnectsAndSendsResync(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	socket := group.Admin.OpenSocket(t)

	terminateListener(t, group.Server)
	socket.WaitForEvent(t, api.RealtimeEventTypeResync)
	expected := publishTestChange(t, group)

	require.Equal(t, expected, socket.WaitForEvent(t, testEventType))
}

func TestListenerAppliesRemovalThatItMissed(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	socket := member.OpenSocket(t)
	// A direct delete publishes nothing, like a removal that commits while the listener is disconnected.
	group.Server.Exec(t, "DELETE FROM memberships WHERE user_id = $1", member.ID)

	terminateListener(t, group.Server)
	socket.WaitForEvent(t, api.RealtimeEventTypeResync)
	publishTestChange(t, group)

	require.Empty(t, socket.DrainEvents(t))
}
