package safety

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"cubby/server/internal/db"
	"cubby/server/internal/gateway"
	"cubby/server/internal/optional"
)

// ReportEmailArgs are the arguments of the job that emails a report to the support address.
type ReportEmailArgs struct {
	ReportID uuid.UUID `json:"reportId"`
}

// Kind implements river.JobArgs.
func (ReportEmailArgs) Kind() string {
	return "report_email"
}

func (s *Service) isEmailEnabled() bool {
	return s.emailSender != nil && s.supportEmail != ""
}

func (s *Service) enqueueEmail(ctx context.Context, tx *db.Tx, reportID uuid.UUID) error {
	if !s.isEmailEnabled() {
		return nil
	}
	return tx.Enqueue(ctx, ReportEmailArgs{ReportID: reportID})
}

// SendReportEmail emails the job's report, unless the report has since been deleted with its group or reported user.
func (s *Service) SendReportEmail(ctx context.Context, job *river.Job[ReportEmailArgs]) error {
	if !s.isEmailEnabled() {
		return fmt.Errorf("email report %s: SMTP_URL or SUPPORT_EMAIL is not set", job.Args.ReportID)
	}
	row, err := s.store.GetReport(ctx, job.Args.ReportID)
	if db.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get report %s: %w", job.Args.ReportID, err)
	}
	// The subject holds enum values only, so that no user's text reaches a header.
	return s.emailSender.Send(ctx, gateway.Email{
		To:      s.supportEmail,
		Subject: fmt.Sprintf("Cubby report: %s, %s", row.Report.TargetType, row.Report.Reason),
		Text:    formatReport(row),
	})
}

func formatReport(row db.GetReportRow) string {
	report := row.Report
	return strings.Join([]string{
		fmt.Sprintf("Report: %s", report.ID),
		fmt.Sprintf("Time: %s", report.CreatedAt.Format(time.RFC3339)),
		fmt.Sprintf("Group: %q (%s)", row.GroupName, report.GroupID),
		fmt.Sprintf("Target: %s %s", report.TargetType, report.TargetID),
		fmt.Sprintf("Reason: %s", report.Reason),
		fmt.Sprintf("Reporter: %s", optional.Or(report.ReporterID, uuid.Nil)),
		fmt.Sprintf("Reported user: %s", optional.Or(report.ReportedUserID, uuid.Nil)),
		fmt.Sprintf("Reported text: %q", report.Excerpt),
		fmt.Sprintf("Reporter's note: %q", report.Note),
	}, "\n")
}
