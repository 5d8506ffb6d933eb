package scan_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/scan"
	"cubby/server/internal/scan/schedule"
	"cubby/server/internal/upload"
)

func TestCreateScanReplaysSameID(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.ScanInput{ID: new(uuid.New()), Text: new(practiceText)}
	expected := runScan(t, group, input)

	actual := group.Admin.CreateScan(t, group, input)

	require.Equal(t, expected, actual)
}

func TestCreateScanRejectsIDOfAnotherUser(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.ScanInput{ID: new(uuid.New()), Text: new(practiceText)}
	group.Admin.CreateScan(t, group, input)

	response := group.CreateMember(t).SendScan(t, group, input)

	apitest.RequireErrorCode(t, response, http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateScanRequiresExactlyOneSource(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	for _, input := range []api.ScanInput{{}, {Text: new(practiceText), UploadID: new(uuid.New())}} {
		apitest.RequireFieldError(t, group.Admin.SendScan(t, group, input), api.ErrorCodeInvalidRequest, "uploadId")
	}
}

func TestCreateScanRejectsUnknownTimeZone(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	response := group.Admin.Post(t, "/scans", api.ScanInput{GroupID: group.ID, Text: new(practiceText), TimeZone: "Mars"})

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidTimeZone, "timeZone")
}

func TestCreateScanRejectsUploadOfAnotherUser(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := createPhotoInput(t, group.CreateMember(t))

	response := group.Admin.SendScan(t, group, input)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "uploadId")
}

func TestCreateScanRejectsFilePastSizeLimit(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := createFileInput(t, group.Admin, strings.Repeat("a", schedule.MaxFileBytes+1))

	response := group.Admin.SendScan(t, group, input)

	apitest.RequireFieldError(t, response, api.ErrorCodeImportTooLarge, "uploadId")
}

func TestCreateScanRejectsSixthUnfinishedScan(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	for range 5 {
		group.Admin.CreateScan(t, group, newTextInput(practiceText))
	}

	response := group.Admin.SendScan(t, group, newTextInput(practiceText))

	apitest.RequireErrorCode(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestCreateScanRejectsPhotoWithoutScanReader(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t, withScanReader(nil))

	response := group.Admin.SendScan(t, group, createPhotoInput(t, group.Admin))

	apitest.RequireErrorCode(t, response, http.StatusForbidden, api.ErrorCodeFeatureDisabled)
}

func TestServerConfigReportsScanReader(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	instanceWithoutReader := server.StartInstance(t, withScanReader(nil))

	require.True(t, apitest.Decode[api.ServerConfig](t, server.Get(t, "/config")).IsPhotoScanEnabled)
	require.False(t, apitest.Decode[api.ServerConfig](t, instanceWithoutReader.Get(t, "/config")).IsPhotoScanEnabled)
}

func TestGetScanIsNotFoundForAdminWhoIsNotCreator(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	created := group.CreateMember(t).CreateScan(t, group, newTextInput(practiceText))

	response := group.Admin.Get(t, apitest.FormatScanPath(created))

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestGetScanIsNotFoundForRemovedCreator(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	created := member.CreateScan(t, group, newTextInput(practiceText))
	group.RemoveMember(t, member)

	response := member.Get(t, apitest.FormatScanPath(created))

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCleanupDeletesOnlyScanAndPhotoOlderThanOneDay(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	runScan(t, group, createPhotoInput(t, group.Admin))
	group.Server.Clock.Advance(2 * time.Hour)
	recent := runScan(t, group, newTextInput(practiceText))
	group.Server.Clock.Advance(23 * time.Hour)

	group.Server.RunJob(t, scan.DeleteExpiredArgs{})
	group.Server.RunJob(t, upload.DeleteExpiredArgs{})

	require.Equal(t, []uuid.UUID{recent.ID}, apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT id FROM scans"))
	require.Zero(t, group.Server.CountRows(t, "uploads"))
}
