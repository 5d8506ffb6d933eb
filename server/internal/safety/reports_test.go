package safety_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

const supportEmail = "support@cubby.example"

// reportFixture is a group in which author has written a post.
type reportFixture struct {
	*apitest.Group
	author, reporter *apitest.Member
	post             api.Post
}

func createReportFixture(t *testing.T) reportFixture {
	t.Helper()
	group := apitest.NewGroup(t, func(config *config.Config, _ *app.Dependencies) { config.SupportEmail = supportEmail })
	author := group.CreateMember(t)
	return reportFixture{group, author, group.CreateMember(t), author.CreatePost(t, group, api.PostInput{Text: "Buy now"})}
}

func (f reportFixture) sendReport(t *testing.T, reporter *apitest.Member, targetType api.ReportTargetType, targetID uuid.UUID) *apitest.Response {
	t.Helper()
	input := api.ReportInput{TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam, Note: new("Third time")}
	return reporter.Post(t, f.Path("/reports"), input)
}

// createReport reports a target and returns the report as the admin sees it.
func (f reportFixture) createReport(t *testing.T, reporter *apitest.Member, targetType api.ReportTargetType, targetID uuid.UUID) api.Report {
	t.Helper()
	f.Server.Clock.Advance(time.Minute)
	apitest.RequireStatus(t, f.sendReport(t, reporter, targetType, targetID), http.StatusNoContent)
	return f.listReports(t, f.Admin)[0]
}

func (f reportFixture) listReports(t *testing.T, admin *apitest.Member) []api.Report {
	t.Helper()
	return apitest.Decode[api.ReportList](t, admin.Get(t, f.Path("/reports"))).Items
}

func sendResolution(t *testing.T, member *apitest.Member, report api.Report, resolution api.ReportResolution) *apitest.Response {
	t.Helper()
	return member.Put(t, "/reports/"+report.ID.String()+"/resolution", api.ReportResolutionInput{Resolution: resolution})
}

func TestReportKeepsTextThatIsLaterEdited(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypePost, fixture.post.ID)

	fixture.author.Patch(t, apitest.FormatPostPath(fixture.post, ""), api.PostPatch{Text: new("Hello")})

	require.Equal(t, []api.Report{{
		ID:           report.ID,
		TargetType:   api.ReportTargetTypePost,
		TargetID:     fixture.post.ID,
		ReportedUser: fixture.post.Author,
		Excerpt:      "Buy now",
		Reason:       api.ReportReasonSpam,
		Note:         "Third time",
		CreatedAt:    fixture.Server.Clock.Now(),
	}}, fixture.listReports(t, fixture.Admin))
}

func TestRepeatedReportEmailsSupportOnce(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)

	for range 2 {
		fixture.createReport(t, fixture.reporter, api.ReportTargetTypePost, fixture.post.ID)
	}
	fixture.Server.RunJobs(t)

	emails := fixture.Server.Emails.ListCalls()
	require.Len(t, emails, 1)
	require.Equal(t, supportEmail, emails[0].To)
	require.Contains(t, emails[0].Text, "Buy now")
}

func TestRepeatedReportStoresEditedNote(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypePost, fixture.post.ID)

	fixture.reporter.Post(t, fixture.Path("/reports"), api.ReportInput{
		ID: &report.ID, TargetType: report.TargetType, TargetID: report.TargetID, Reason: report.Reason, Note: new("Fourth time"),
	})

	report.Note = "Fourth time"
	require.Equal(t, []api.Report{report}, fixture.listReports(t, fixture.Admin))
}

func TestReportIsStoredWithoutSupportAddress(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	input := api.ReportInput{TargetType: api.ReportTargetTypeMember, TargetID: group.CreateMember(t).ID, Reason: api.ReportReasonOther}

	group.Admin.Post(t, group.Path("/reports"), input)
	group.Server.RunJobs(t)

	require.Equal(t, 1, group.Server.CountRows(t, "reports"))
	require.Empty(t, group.Server.Emails.ListCalls())
}

func TestReportOfTargetInAnotherGroupIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	otherGroup := fixture.Server.CreateUser(t).CreateGroup(t, api.GroupInput{Name: "Room 12"})
	author := otherGroup.Admin
	post := author.CreatePost(t, otherGroup, api.PostInput{Text: "Private"})
	targetIDByType := map[api.ReportTargetType]uuid.UUID{
		api.ReportTargetTypePost:    post.ID,
		api.ReportTargetTypeComment: author.CreateComment(t, post, "Private").ID,
		api.ReportTargetTypeMessage: author.SendMessage(t, author.GetGroupWideThread(t, otherGroup), "Private").ID,
		api.ReportTargetTypeMember:  author.ID,
	}

	for targetType, targetID := range targetIDByType {
		response := fixture.sendReport(t, fixture.Admin, targetType, targetID)

		apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestReportRejectsOwnContent(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)

	response := fixture.sendReport(t, fixture.author, api.ReportTargetTypePost, fixture.post.ID)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "targetId")
}

func TestMemberCannotListOrResolveReports(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypePost, fixture.post.ID)

	list := fixture.reporter.Get(t, fixture.Path("/reports"))
	resolution := sendResolution(t, fixture.reporter, report, api.ReportResolutionContentRemoved)

	apitest.RequireErrorCode(t, list, http.StatusForbidden, api.ErrorCodeForbidden)
	apitest.RequireErrorCode(t, resolution, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAdminCannotSeeOrResolveReportAboutThemselves(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	reportedAdmin := fixture.CreateAdmin(t)

	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypeMember, reportedAdmin.ID)

	require.Empty(t, fixture.listReports(t, reportedAdmin))
	apitest.RequireStatus(t, sendResolution(t, reportedAdmin, report, api.ReportResolutionDismissed), http.StatusNotFound)
}

func TestDismissalClosesOnlyThatReportAndKeepsContent(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	dismissed := fixture.createReport(t, fixture.reporter, api.ReportTargetTypePost, fixture.post.ID)
	other := fixture.createReport(t, fixture.CreateMember(t), api.ReportTargetTypePost, fixture.post.ID)

	sendResolution(t, fixture.Admin, dismissed, api.ReportResolutionDismissed)

	require.Equal(t, []api.Report{other}, fixture.listReports(t, fixture.Admin))
	require.Equal(t, fixture.post, fixture.author.GetPost(t, fixture.post))
}

func TestRemovingPostClosesAllItsReports(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypePost, fixture.post.ID)
	fixture.createReport(t, fixture.CreateMember(t), api.ReportTargetTypePost, fixture.post.ID)

	sendResolution(t, fixture.Admin, report, api.ReportResolutionContentRemoved)

	require.Zero(t, fixture.Server.CountRows(t, "posts"))
	require.Empty(t, fixture.listReports(t, fixture.Admin))
}

func TestRemovingContentDeletesReportedComment(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	comment := fixture.author.CreateComment(t, fixture.post, "Buy now")
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypeComment, comment.ID)

	sendResolution(t, fixture.Admin, report, api.ReportResolutionContentRemoved)

	require.Empty(t, fixture.reporter.ListComments(t, fixture.post).Items)
}

func TestRemovingContentDeletesReportedMessage(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	thread := fixture.author.GetGroupWideThread(t, fixture.Group)
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypeMessage, fixture.author.SendMessage(t, thread, "Buy now").ID)

	sendResolution(t, fixture.Admin, report, api.ReportResolutionContentRemoved)

	require.Empty(t, fixture.reporter.ListMessages(t, thread).Items)
}

func TestRemovingContentThatIsAlreadyDeletedClosesReport(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypePost, fixture.post.ID)
	fixture.author.Delete(t, apitest.FormatPostPath(fixture.post, ""))

	sendResolution(t, fixture.Admin, report, api.ReportResolutionContentRemoved)

	require.Empty(t, fixture.listReports(t, fixture.Admin))
}

func TestRemovingContentIsRejectedForReportOfMember(t *testing.T) {
	t.Parallel()
	fixture := createReportFixture(t)
	report := fixture.createReport(t, fixture.reporter, api.ReportTargetTypeMember, fixture.author.ID)

	response := sendResolution(t, fixture.Admin, report, api.ReportResolutionContentRemoved)

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidRequest, "resolution")
}
