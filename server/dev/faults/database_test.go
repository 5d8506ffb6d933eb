//go:build faults

package faults

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func TestDatabaseRestartsUnderLoadCauseOnly503(t *testing.T) {
	t.Parallel()
	const restartCount = 10
	shutdownModes := []string{"fast", "immediate"}
	deployment := createDeployment(t)
	workload := startWorkload(t, deployment.startInstance(t).createGroup(t))

	for index := range restartCount {
		workload.waitForProgress(t)
		require.NoError(t, deployment.postgres.Restart(t.Context(), shutdownModes[index%len(shutdownModes)]))
	}
	workload.waitForProgress(t)
	workload.stop()

	workload.requireFailureStatus(t, http.StatusServiceUnavailable)
	workload.requireWritesStoredOnce(t)
}

func TestSocketsAndPushesResumeAfterDatabaseCrash(t *testing.T) {
	t.Parallel()
	gateway := startPushGateway(t)
	deployment := createDeployment(t, gateway.GetEnvironment()...)
	group := deployment.startInstance(t).createGroup(t)
	member, thread := group.CreateMember(t), group.Admin.GetGroupWideThread(t, group)
	registerDevices(t, member)
	socket := member.OpenSocket(t)

	require.NoError(t, deployment.postgres.Restart(t.Context(), "immediate"))
	socket.WaitForEvent(t, api.RealtimeEventTypeResync)
	// The pool can still hold connections from before the crash, each of which fails one request.
	path, input := apitest.FormatMessagePath(thread, uuid.New()), api.MessageInput{Text: "Field 2 today"}
	waitUntil(t, waitTimeout, func() bool { return group.Admin.Put(t, path, input).Status == http.StatusOK })

	require.Equal(t, input.Text, socket.WaitForEvent(t, api.RealtimeEventTypeChatMessage).Message.Text)
	waitUntil(t, waitTimeout, func() bool { return len(gateway.listTokens(input.Text)) == 1 })
}

func TestBackupRestoresToWorkingServer(t *testing.T) {
	t.Parallel()
	source, target := createDeployment(t), createDeployment(t)
	group := source.startInstance(t).createGroup(t)
	member, thread := group.CreateMember(t, "Maya"), group.Admin.GetGroupWideThread(t, group)
	content := []byte("Roster")
	upload := group.Admin.CreateUpload(t, "roster.txt", content)
	group.Admin.CreatePost(t, group, api.PostInput{Text: "Roster", UploadIDs: &[]uuid.UUID{upload.ID}})
	member.SetRsvp(t, createEvent(t, group, 48*time.Hour), api.RsvpAnswerGoing)
	earlierMessage := member.SendMessage(t, thread, "Before the backup")
	dumpPath := filepath.Join(t.TempDir(), "cubby.dump")

	runProgram(t, "pg_dump", "--format=custom", "--file="+dumpPath, source.databaseURL)
	require.NoError(t, os.CopyFS(target.blobDirectory, os.DirFS(source.blobDirectory)))
	runProgram(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname="+target.databaseURL, dumpPath)
	restoredMember := member.OnServer(target.startInstance(t).Server)

	require.Equal(t, member.GetFeed(t, group), restoredMember.GetFeed(t, group))
	requireDownload(t, restoredMember, upload, content)
	laterMessage := restoredMember.SendMessage(t, thread, "After the restore")
	require.Equal(t, []api.Message{laterMessage, earlierMessage}, restoredMember.ListMessages(t, thread).Items)
}

func runProgram(t *testing.T, name string, args ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, args...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}
