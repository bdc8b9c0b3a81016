package jobs_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/dev/testservices"
	"saybite/internal/adminapi"
	"saybite/internal/importer"
)

func TestCanceledQueuedJobNeverStarts(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)

	f.cancelJob(id)

	f.startWorker()
	testservices.ReceiveValue(t, f.Inbox)
	f.requireOutcome(id, adminapi.JobStatusCanceled, 0)
}

func TestUploadOfACanceledJobIsDeleted(t *testing.T) {
	f := createFixture(t)

	f.cancelJob(f.createJob(lucaCSV))

	f.startWorker()
	f.waitForEmptyBucket()
}

func TestCancellationRollsBackARunningImport(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.startPausedWorker(importer.PhaseIndexing)

	f.cancelJob(id)

	f.requireOutcome(id, adminapi.JobStatusCanceled, 1)
	assert.Empty(t, f.listPlaceNames())
}

func TestCommittedImportSucceedsDespiteACancellation(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.startPausedWorker(importer.PhaseOptimizing)

	f.cancelJob(id)

	f.requireOutcome(id, adminapi.JobStatusSucceeded, 1)
}

func TestCanceledJobOfAKilledWorkerDoesNotRestart(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.abandonJob(id)
	f.cancelJob(id)

	f.startWorker()

	f.requireOutcome(id, adminapi.JobStatusCanceled, 1)
}

func TestImportThatAKilledWorkerCommittedIsNotReportedAsCanceled(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.updateJob(id, "phase = 'optimizing'")
	f.abandonJob(id)
	f.cancelJob(id)

	f.startWorker()

	f.requireOutcome(id, adminapi.JobStatusSucceeded, 1)
}
