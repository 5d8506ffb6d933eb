package upload_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// insertUploads records uploadCount files of sizeBytes each that user uploaded now.
func insertUploads(t *testing.T, user *apitest.User, uploadCount, sizeBytes int) {
	t.Helper()
	user.Server.Exec(t, `INSERT INTO uploads (id, created_by, kind, name, content_type, size_bytes, created_at)
		SELECT gen_random_uuid(), $1, 'file', 'file', 'text/plain', $2, $3 FROM generate_series(1, $4::integer)`,
		user.ID, sizeBytes, user.Server.Clock.Now(), uploadCount)
}

func sendTextFile(t *testing.T, user *apitest.User) *apitest.Response {
	t.Helper()
	return user.SendUpload(t, "notes.txt", []byte("Bring water"))
}

func TestCreateUploadRejectsUserAtDailySizeLimit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	insertUploads(t, user, 20, 25<<20)

	response := sendTextFile(t, user)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeUploadLimitReached)
}

func TestConcurrentUploadsStopAtDailyCountLimit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	insertUploads(t, user, 298, 1)

	statusCounts := apitest.SendConcurrently(make([]int, 8), func(int) *apitest.Response { return sendTextFile(t, user) })

	require.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 6}, statusCounts)
	require.Equal(t, 2, countBlobs(t, user.Server.Bucket))
}

func TestDailyLimitIgnoresUploadsOfTheDayBefore(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	insertUploads(t, user, 300, 1)
	user.Server.Clock.Set(apitest.StartTime.Add(24 * time.Hour))

	response := sendTextFile(t, user)

	apitest.RequireStatus(t, response, http.StatusCreated)
}

func TestDailyLimitIgnoresUploadsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insertUploads(t, server.CreateUser(t), 300, 1)

	response := sendTextFile(t, server.CreateUser(t))

	apitest.RequireStatus(t, response, http.StatusCreated)
}
