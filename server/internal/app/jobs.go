package app

import (
	"time"

	"github.com/riverqueue/river"

	"cubby/server/internal/auth"
	"cubby/server/internal/httpapi"
	"cubby/server/internal/notification"
	"cubby/server/internal/reminder"
	"cubby/server/internal/scan"
	"cubby/server/internal/upload"
)

const (
	defaultWorkerCount = 8
	// A queue starts at most its worker count of jobs for each fetch, and every chat message is a push job.
	pushWorkerCount   = 32
	pushFetchCooldown = 10 * time.Millisecond
	// scanWorkerCount is low because each photo occupies a processor core.
	scanWorkerCount = 2

	reminderInterval = 5 * time.Second

	// jobRescueDelay is the time after which a crashed instance's job runs again. It must exceed every job's timeout.
	jobRescueDelay        = 3 * time.Minute
	completedJobRetention = 10 * time.Minute
	failedJobRetention    = 24 * time.Hour
)

func buildJobConfig(dependencies Dependencies, services httpapi.Services) *river.Config {
	workers := river.NewWorkers()
	river.AddWorker(workers, river.WorkFunc(services.Auth.SendCode))
	river.AddWorker(workers, river.WorkFunc(services.Auth.DeleteExpired))
	river.AddWorker(workers, river.WorkFunc(services.Upload.DeleteExpired))
	river.AddWorker(workers, river.WorkFunc(services.Scan.ReadScan))
	river.AddWorker(workers, river.WorkFunc(services.Scan.DeleteExpired))
	river.AddWorker(workers, river.WorkFunc(services.Safety.SendReportEmail))
	river.AddWorker(workers, river.WorkFunc(services.Reminder.CreateDueReminders))
	river.AddWorker(workers, river.WorkFunc(services.Notification.DeleteExpired))
	river.AddWorker(workers, notification.NewPushWorker(dependencies.Store, dependencies.Clock, dependencies.PushSender, dependencies.Logger))

	return &river.Config{
		Workers: workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault:     {MaxWorkers: defaultWorkerCount},
			notification.PushQueue: {MaxWorkers: pushWorkerCount, FetchCooldown: pushFetchCooldown},
			scan.Queue:             {MaxWorkers: scanWorkerCount},
			reminder.Queue:         {MaxWorkers: 1},
		},
		PeriodicJobs: []*river.PeriodicJob{
			newPeriodicJob(time.Hour, auth.DeleteExpiredArgs{}),
			newPeriodicJob(time.Hour, notification.DeleteExpiredArgs{}),
			newPeriodicJob(reminderInterval, reminder.CreateDueArgs{}),
			newPeriodicJob(time.Hour, scan.DeleteExpiredArgs{}),
			newPeriodicJob(time.Hour, upload.DeleteExpiredArgs{}),
		},
		Logger:                      dependencies.Logger,
		RescueStuckJobsAfter:        jobRescueDelay,
		CompletedJobRetentionPeriod: completedJobRetention,
		CancelledJobRetentionPeriod: failedJobRetention,
		DiscardedJobRetentionPeriod: failedJobRetention,
	}
}

// newPeriodicJob runs args on one instance at startup and after each interval. The next run replaces a retry.
func newPeriodicJob(interval time.Duration, args river.JobArgs) *river.PeriodicJob {
	createJob := func() (river.JobArgs, *river.InsertOpts) { return args, &river.InsertOpts{MaxAttempts: 1} }
	return river.NewPeriodicJob(river.PeriodicInterval(interval), createJob, &river.PeriodicJobOpts{RunOnStart: true})
}
