package jobs_test

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saybite/dev/testservices"
	"saybite/internal/adminapi"
	"saybite/internal/importer"
	"saybite/internal/jobs"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

const (
	operatorEmail = "operator@example.com"
	lucaCSV       = "name,lat,lng,time_zone\nLuca,40.7,-74,America/New_York\n"
	kumoCSV       = "name,lat,lng,time_zone\nKumo,40.8,-74,America/New_York\n"
)

var guideOptions = importer.Options{Dataset: "guide"}

type importFunc func(ctx context.Context, path string, options importer.Options) (importer.Summary, error)

func (f importFunc) ImportFile(ctx context.Context, path string, options importer.Options) (importer.Summary, error) {
	return f(ctx, path, options)
}

// fixture has a database and services of its own, and no worker.
type fixture struct {
	*testservices.Services
	t  *testing.T
	db *gorm.DB
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	return fixture{t: t, db: testdb.CreateDatabase(t), Services: testservices.Start(t)}
}

// openService returns a Service with the current settings.
func (f fixture) openService() *jobs.Service {
	logger, _ := testlog.NewLogger()
	service, err := jobs.NewService(f.db, f.Settings.Queue, f.Settings.Storage, logger)
	require.NoError(f.t, err)
	f.t.Cleanup(service.Close)
	return service
}

func (f fixture) createJob(content string) int64 {
	f.t.Helper()
	job, err := f.openService().CreateJob(f.t.Context(), operatorEmail, guideOptions, strings.NewReader(content))
	require.NoError(f.t, err)
	return job.ID
}

func (f fixture) cancelJob(id int64) {
	f.t.Helper()
	_, err := f.openService().CancelJob(f.t.Context(), id)
	require.NoError(f.t, err)
}

func (f fixture) startWorker() *testlog.Recorder {
	log, _ := f.StartWorker(f.t, f.db, importer.New(f.db))
	return log
}

// pausedWorker is a worker whose first import waits until it is resumed or canceled.
type pausedWorker struct {
	importContext context.Context
	resume, stop  func()
}

// startPausedWorker returns when the import of a queued job has reached phase.
func (f fixture) startPausedWorker(phase importer.Phase) pausedWorker {
	f.t.Helper()
	importContexts, resumed := make(chan context.Context, 1), make(chan struct{})
	hasPaused := false
	_, stop := f.StartWorker(f.t, f.db, importFunc(func(ctx context.Context, path string, options importer.Options) (importer.Summary, error) {
		saveProgress := options.OnProgress
		options.OnProgress = func(progress importer.Progress) {
			saveProgress(progress)
			if progress.Phase == phase && !hasPaused {
				hasPaused = true
				importContexts <- ctx
				select {
				case <-ctx.Done():
				case <-resumed:
				}
			}
		}
		return importer.New(f.db).ImportFile(ctx, path, options)
	}))
	return pausedWorker{importContext: testservices.ReceiveValue(f.t, importContexts), resume: func() { close(resumed) }, stop: stop}
}

// abandonJob leaves a job as a killed worker does: running, with an expired heartbeat.
func (f fixture) abandonJob(id int64) {
	f.t.Helper()
	f.updateJob(id, "status = 'running', attempt_count = attempt_count + 1, active_at = now() - interval '1 hour'")
}

func (f fixture) updateJob(id int64, assignments string) {
	f.t.Helper()
	require.NoError(f.t, f.db.Exec("UPDATE jobs SET "+assignments+" WHERE id = ?", id).Error)
}

func (f fixture) waitForJob(id int64, condition func(adminapi.Job) bool) (job adminapi.Job) {
	f.t.Helper()
	service := f.openService()
	testservices.WaitUntil(f.t, func() bool {
		var err error
		job, err = service.GetJob(f.t.Context(), id)
		return err == nil && condition(job)
	})
	return job
}

// requireOutcome waits for a job to end with the expected status and number of attempts.
func (f fixture) requireOutcome(id int64, expectedStatus adminapi.JobStatus, expectedAttemptCount int) adminapi.Job {
	f.t.Helper()
	job := f.waitForJob(id, adminapi.Job.HasEnded)
	require.Equal(f.t, expectedStatus, job.Status, job.Report)
	require.Equal(f.t, expectedAttemptCount, job.AttemptCount)
	return job
}

func (f fixture) waitForEmptyBucket() {
	f.t.Helper()
	testservices.WaitUntil(f.t, func() bool { return f.CountUploads() == 0 })
}

func (f fixture) listPlaceNames() (names []string) {
	f.t.Helper()
	require.NoError(f.t, f.db.Table("places").Pluck("name", &names).Error)
	return names
}
