package scan_test

import (
	"context"
	"testing"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/scan"
	"cubby/server/internal/scan/schedule"
)

// practiceText describes the event of apitest.NewEventInput.
const practiceText = "Practice on March 2 at 5:30pm"

// readerFunc is a scan.ScanReader that ignores its image.
type readerFunc func(context.Context) ([]schedule.Item, error)

func (f readerFunc) Read(ctx context.Context, _ []byte, _ schedule.Options) ([]schedule.Item, error) {
	return f(ctx)
}

func withScanReader(reader scan.ScanReader) apitest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.ScanReader = reader }
}

func newTextInput(text string) api.ScanInput {
	return api.ScanInput{Text: &text}
}

func createFileInput(t *testing.T, member *apitest.Member, content string) api.ScanInput {
	t.Helper()
	return api.ScanInput{UploadID: new(member.CreateUpload(t, "season.csv", []byte(content)).ID)}
}

func createPhotoInput(t *testing.T, member *apitest.Member) api.ScanInput {
	t.Helper()
	return api.ScanInput{UploadID: new(member.UploadPhoto(t).ID)}
}

// runScan returns the finished scan of input by the group's admin.
func runScan(t *testing.T, group *apitest.Group, input api.ScanInput) api.Scan {
	t.Helper()
	created := group.Admin.CreateScan(t, group, input)
	group.Server.RunJobs(t)
	return group.Admin.GetScan(t, created)
}

func listTitles(result api.Scan) []string {
	var titles []string
	for _, item := range result.Items {
		titles = append(titles, item.Title)
	}
	return titles
}
