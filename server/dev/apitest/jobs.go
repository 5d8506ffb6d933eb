package apitest

import (
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/db"
)

const jobPollInterval = 10 * time.Millisecond

// RunJobs works the enqueued jobs, and the jobs that they enqueue, until none is left. Retries run without their delay.
// No job runs at any other time, and periodic jobs run only through RunJob.
func (s *Server) RunJobs(t testing.TB) {
	t.Helper()
	jobConfig := *s.App.JobConfig
	jobConfig.PeriodicJobs = nil
	jobConfig.LeaderElectionDisabled = true
	jobConfig.PollOnly = true
	jobConfig.TestOnly = true
	jobConfig.FetchCooldown, jobConfig.FetchPollInterval = jobPollInterval, jobPollInterval
	client, err := river.NewClient(riverpgxv5.New(s.Store.Pool()), &jobConfig)
	require.NoError(t, err)
	require.NoError(t, client.Start(t.Context()))
	defer func() { require.NoError(t, client.Stop(t.Context())) }()

	deadline := time.Now().Add(waitTimeout)
	for len(QueryColumn[int64](t, s, "SELECT id FROM river_job WHERE finalized_at IS NULL")) > 0 {
		require.True(t, time.Now().Before(deadline), "jobs did not finish within %s", waitTimeout)
		s.Exec(t, `UPDATE river_job SET state = 'available', scheduled_at = now()
			WHERE state IN ('retryable', 'scheduled') OR (state = 'available' AND scheduled_at > now())`)
		time.Sleep(jobPollInterval)
	}
}

// RunJob enqueues args, such as those of a periodic job, and calls RunJobs.
func (s *Server) RunJob(t testing.TB, args river.JobArgs) {
	t.Helper()
	require.NoError(t, s.Store.RunInTx(t.Context(), func(tx *db.Tx) error { return tx.Enqueue(t.Context(), args) }))
	s.RunJobs(t)
}
