package upload_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/upload"
)

func TestCleanupDeletesUnusedUploadAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser(t).UploadPhoto(t)
	server.Clock.Advance(25 * time.Hour)

	server.RunJob(t, upload.DeleteExpiredArgs{})

	require.Zero(t, server.CountRows(t, "uploads"))
	require.Zero(t, countBlobs(t, server.Bucket))
}

func TestCleanupKeepsUnusedUploadForADay(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	photo := user.UploadPhoto(t)
	user.Server.Clock.Advance(23 * time.Hour)

	user.Server.RunJob(t, upload.DeleteExpiredArgs{})

	requireDownloadStatus(t, user, photo, http.StatusOK)
}

func TestCleanupKeepsUploadsThatAreInUse(t *testing.T) {
	t.Parallel()
	group, groupPhoto := createApprovalGroupWithPhoto(t)
	postedPhoto, _ := createPostedPhoto(t, group, group.Admin)
	profilePhoto := createProfilePhoto(t, group.Admin.User)
	scannedFile := group.Admin.CreateUpload(t, "season.txt", []byte("Game on March 6 at 9am"))
	scanInput := api.ScanInput{GroupID: group.ID, UploadID: &scannedFile.ID, TimeZone: apitest.TimeZone}
	apitest.RequireStatus(t, group.Admin.Post(t, "/scans", scanInput), http.StatusCreated)
	group.Server.Clock.Advance(25 * time.Hour)

	group.Server.RunJob(t, upload.DeleteExpiredArgs{})

	for _, used := range []api.Upload{groupPhoto, postedPhoto, profilePhoto, scannedFile} {
		apitest.RequireStatus(t, group.Admin.Get(t, used.URL), http.StatusOK)
	}
}

func TestCleanupDeletesUploadsOfDeletedAccountAtOnce(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	createPostedPhoto(t, group, member)
	apitest.RequireStatus(t, member.Delete(t, "/me?deleteContent=true"), http.StatusNoContent)

	group.Server.RunJob(t, upload.DeleteExpiredArgs{})

	require.Zero(t, countBlobs(t, group.Server.Bucket))
}

func TestCleanupDeletesMoreThanOneBatch(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	for range 101 {
		user.CreatePhotoUpload(t)
	}
	user.Server.Clock.Advance(25 * time.Hour)

	user.Server.RunJob(t, upload.DeleteExpiredArgs{})

	require.Zero(t, user.Server.CountRows(t, "uploads"))
}
