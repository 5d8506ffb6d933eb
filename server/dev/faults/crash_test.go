//go:build faults

package faults

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/notification"
)

func TestRemindersOfKilledInstanceAreSentByAnother(t *testing.T) {
	t.Parallel()
	const defaultLeadTime, fireDelay = time.Hour, 5 * time.Second
	blockedGateway, gateway := startBlockedPushGateway(t), startPushGateway(t)
	deployment := createDeployment(t, blockedGateway.GetEnvironment()...)
	killed := deployment.startInstance(t)
	group := killed.createGroup(t)
	members := group.CreateMembers(t, 5)
	for _, member := range members {
		response := member.Put(t, group.Path("/notification-preferences"), api.NotificationPreferences{Reminders: true})
		require.Less(t, response.Status, http.StatusMultipleChoices)
	}
	expectedTokens := registerDevices(t, members...)
	event := createEvent(t, group, defaultLeadTime+fireDelay)
	blockedGateway.waitForRequest(t)

	killed.process.Kill()
	survivor := deployment.startInstance(t, gateway.GetEnvironment()...)

	waitUntil(t, notification.MaxReminderDelay, func() bool { return len(gateway.listTokens(event.Title)) >= len(members) })
	t.Logf("reminders arrived %s after they were due", time.Since(event.Start.Add(-defaultLeadTime)).Round(time.Second))
	query := "SELECT id::text FROM notifications WHERE delivery_status = 'pending'"
	waitUntil(t, waitTimeout, func() bool { return len(apitest.QueryColumn[string](t, survivor.Server, query)) == 0 })
	require.ElementsMatch(t, expectedTokens, gateway.listTokens(event.Title))
	for _, member := range members {
		require.Equal(t, []api.NotificationKind{api.NotificationKindReminder}, member.ListNotificationKinds(t))
	}
}

func TestKillingInstancesLosesAndDuplicatesNoWrite(t *testing.T) {
	t.Parallel()
	const killCount = 10
	deployment := createDeployment(t)
	current := deployment.startInstance(t)
	workload := startWorkload(t, current.createGroup(t))

	for range killCount {
		next := deployment.startInstance(t)
		workload.waitForProgress(t)
		current.process.Kill()
		workload.setServer(next.Server)
		current = next
	}
	workload.stop()

	workload.requireFailureStatus(t, statusNoResponse)
	workload.requireWritesStoredOnce(t)
}
