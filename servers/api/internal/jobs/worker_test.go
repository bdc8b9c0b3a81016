package jobs_test

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/dev/testservices"
	"saybite/internal/adminapi"
	"saybite/internal/importer"
	"saybite/internal/importer/formats"
)

// startFailingWorker starts a worker whose first failureCount imports return err.
func (f fixture) startFailingWorker(failureCount int32, err error) {
	var importCount atomic.Int32
	f.StartWorker(f.t, f.db, importFunc(func(ctx context.Context, path string, options importer.Options) (importer.Summary, error) {
		if importCount.Add(1) <= failureCount {
			return importer.Summary{}, err
		}
		return importer.New(f.db).ImportFile(ctx, path, options)
	}))
}

func TestRunningJobShowsItsProgress(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)

	f.startPausedWorker(importer.PhaseIndexing)

	job := f.waitForJob(id, func(job adminapi.Job) bool { return job.Phase == "indexing" })
	assert.Positive(t, job.Percent)
	assert.Greater(t, job.Sequence, 1)
}

func TestInvalidFileFailsWithoutARetry(t *testing.T) {
	f := createFixture(t)
	id := f.createJob("<html>")

	f.startWorker()

	f.requireOutcome(id, adminapi.JobStatusFailed, 1)
}

func TestCauseOfFailureIsMailed(t *testing.T) {
	f := createFixture(t)
	f.createJob("<html>")

	f.startWorker()

	assert.Contains(t, testservices.ReceiveValue(t, f.Inbox).Body, "the file is XML or HTML")
}

func TestUploadOfAFailedJobIsDeleted(t *testing.T) {
	f := createFixture(t)
	f.createJob("<html>")
	require.Equal(t, 1, f.CountUploads())

	f.startWorker()

	f.waitForEmptyBucket()
}

func TestReportCanQuoteBinaryContent(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)

	f.startFailingWorker(1, fmt.Errorf("%w: header a\x00\xff", formats.ErrInvalidFile))

	assert.Contains(t, f.requireOutcome(id, adminapi.JobStatusFailed, 1).Report, "header a\uFFFD")
}

func TestTransientFailureIsRetried(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)

	f.startFailingWorker(4, errors.New("connection reset"))

	f.requireOutcome(id, adminapi.JobStatusSucceeded, 5)
}

func TestFifthFailureIsFinal(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)

	f.startFailingWorker(5, errors.New("connection reset"))

	f.requireOutcome(id, adminapi.JobStatusFailed, 5)
}

func TestRetriedUploadDoesNotReplaceANewerOne(t *testing.T) {
	f := createFixture(t)
	olderID, newerID := f.createJob(lucaCSV), f.createJob(kumoCSV)

	f.startFailingWorker(2, errors.New("connection reset"))

	f.requireOutcome(olderID, adminapi.JobStatusSucceeded, 3)
	f.requireOutcome(newerID, adminapi.JobStatusSucceeded, 1)
	assert.Equal(t, []string{"Kumo"}, f.listPlaceNames())
}

func TestSecondWorkerDoesNotStartAJobWhileAnotherRuns(t *testing.T) {
	f := createFixture(t)
	f.createJob(lucaCSV)
	firstWorker := f.startPausedWorker(importer.PhaseIndexing)
	secondID := f.createJob(kumoCSV)
	f.startWorker()
	// The mail of a later job proves that the workers have passed over the second.
	f.cancelJob(f.createJob(kumoCSV))
	testservices.ReceiveValue(t, f.Inbox)

	secondJob, err := f.openService().GetJob(t.Context(), secondID)

	require.NoError(t, err)
	assert.Equal(t, adminapi.JobStatusQueued, secondJob.Status)
	firstWorker.resume()
	f.requireOutcome(secondID, adminapi.JobStatusSucceeded, 1)
}

func TestKilledWorkersJobFinishesOnAnother(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.DeleteTasks(t)
	f.abandonJob(id)

	f.startWorker()

	f.requireOutcome(id, adminapi.JobStatusSucceeded, 2)
}

func TestKilledWorkersDownloadIsDeletedWithoutARetry(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	var uploadID string
	require.NoError(t, f.db.Raw("SELECT upload_id FROM jobs").Scan(&uploadID).Error)
	downloadDirectory := filepath.Join(os.TempDir(), "saybite-"+uploadID)
	require.NoError(t, os.Mkdir(downloadDirectory, 0o700))
	f.abandonJob(id)
	f.cancelJob(id)

	f.startWorker()

	testservices.WaitUntil(t, func() bool {
		_, err := os.Stat(downloadDirectory)
		return errors.Is(err, os.ErrNotExist)
	})
}

func TestJobThatKillsEveryWorkerFails(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.updateJob(id, "attempt_count = 4, failure_count = 4")
	f.abandonJob(id)

	f.startWorker()

	assert.Equal(t, "the worker stopped responding", f.requireOutcome(id, adminapi.JobStatusFailed, 5).Report)
}

func TestWorkerYieldsAJobThatAnotherHasTakenOver(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	worker := f.startPausedWorker(importer.PhaseIndexing)

	f.updateJob(id, "attempt_count = 2")

	testservices.ReceiveValue(t, worker.importContext.Done())
	worker.stop()
	job, err := f.openService().GetJob(t.Context(), id)
	require.NoError(t, err)
	assert.Equal(t, adminapi.JobStatusRunning, job.Status)
}

func TestStoppedWorkerReturnsItsJobWithoutCountingAFailure(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.updateJob(id, "failure_count = 4")

	f.startPausedWorker(importer.PhaseIndexing).stop()

	f.startWorker()
	f.requireOutcome(id, adminapi.JobStatusSucceeded, 2)
}
