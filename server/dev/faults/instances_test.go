//go:build faults

package faults

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/upload"
)

func TestClaimReachesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	deployment := createDeployment(t)
	group := deployment.startInstance(t).createGroup(t)
	input := apitest.NewSignUpInput()
	input.EventDate.Time = time.Now().AddDate(0, 0, 2)
	signUp := group.CreateSignUps(t, input)[0]
	socket := group.CreateMember(t).OnServer(deployment.startInstance(t).Server).OpenSocket(t)

	response := group.Admin.Put(t, "/slots/"+signUp.Slots[0].ID.String()+"/claim", api.ClaimInput{})

	apitest.RequireStatus(t, response, http.StatusOK)
	require.Equal(t, &signUp.ID, socket.WaitForEvent(t, api.RealtimeEventTypeSlotClaimed).ResourceID)
}

func TestUploadDownloadsFromAnotherInstance(t *testing.T) {
	t.Parallel()
	deployment := createDeployment(t, startObjectStore(t).getEnvironment(readWriteAccessKey)...)
	uploader := deployment.startInstance(t).CreateUser(t)
	downloader := uploader.OnServer(deployment.startInstance(t).Server)
	// A file at the size limit is stored in several parts.
	content := bytes.Repeat([]byte("a"), upload.MaxFileBytes)

	file, photo := uploader.CreateUpload(t, "roster.txt", content), uploader.UploadPhoto(t)

	requireDownload(t, downloader, file, content)
	apitest.RequireStatus(t, downloader.Get(t, *photo.ThumbnailURL), http.StatusOK)
}

func TestObjectStoreThatRefusesWritesFailsUploadsOnly(t *testing.T) {
	t.Parallel()
	store := startObjectStore(t)
	deployment := createDeployment(t, store.getEnvironment(readWriteAccessKey)...)
	user := deployment.startInstance(t).CreateUser(t)
	content := []byte("Roster")
	earlierUpload := user.CreateUpload(t, "roster.txt", content)
	user = user.OnServer(deployment.startInstance(t, store.getEnvironment(readOnlyAccessKey)...).Server)

	response := user.SendUpload(t, "schedule.txt", []byte("Schedule"))

	apitest.RequireErrorCode(t, response, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	require.Equal(t, 1, user.Server.CountRows(t, "uploads"))
	requireDownload(t, user, earlierUpload, content)
}
