package jobs_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/dev/testservices"
	"saybite/internal/adminapi"
	"saybite/internal/config"
	"saybite/internal/database"
)

func TestJobCreatedDuringARedisOutageRunsAfterIt(t *testing.T) {
	f := createFixture(t)
	redis := f.UseStandInRedis(t)
	redis.SetError("ERR simulated outage")
	id := f.createJob(lucaCSV)

	redis.SetError("")

	f.startWorker()
	f.requireOutcome(id, adminapi.JobStatusSucceeded, 1)
}

func TestQueuedJobSurvivesAnEmptiedRedis(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)

	f.DeleteTasks(t)

	f.startWorker()
	f.requireOutcome(id, adminapi.JobStatusSucceeded, 1)
}

func TestMailOutageDelaysOnlyTheMail(t *testing.T) {
	f := createFixture(t)
	f.IsMailDown.Store(true)
	id := f.createJob(lucaCSV)
	f.startWorker().WaitForText(t, "simulated mail outage")

	f.IsMailDown.Store(false)

	assert.Contains(t, testservices.ReceiveValue(t, f.Inbox).Subject, "succeeded")
	f.requireOutcome(id, adminapi.JobStatusSucceeded, 1)
}

func TestMailIsAbandonedAfterADay(t *testing.T) {
	f := createFixture(t)
	f.IsMailDown.Store(true)

	f.updateJob(f.createJob(lucaCSV), "status = 'canceled', active_at = now() - interval '25 hours'")

	f.startWorker().WaitForText(t, "report is undeliverable")
}

func TestStartTLSIsNotDowngradedToPlainText(t *testing.T) {
	f := createFixture(t)
	f.Settings.Mail.Security = config.SMTPSecurityStartTLS
	f.cancelJob(f.createJob(lucaCSV))

	f.startWorker().WaitForText(t, "does not support STARTTLS")

	assert.Empty(t, f.Inbox)
}

func TestLastingStorageOutageIsTheReportedCause(t *testing.T) {
	f := createFixture(t)
	id := f.createJob(lucaCSV)
	f.IsStorageDown.Store(true)

	f.startWorker()

	assert.Equal(t, "the file storage is unavailable", f.requireOutcome(id, adminapi.JobStatusFailed, 5).Report)
}

func TestUploadIsDeletedAfterAStorageOutage(t *testing.T) {
	f := createFixture(t)
	f.cancelJob(f.createJob(lucaCSV))
	f.IsStorageDown.Store(true)
	f.startWorker().WaitForText(t, "type=delete_upload")

	f.IsStorageDown.Store(false)

	f.waitForEmptyBucket()
}

func TestUploadIsDeletedWhenItsJobCannotBeStored(t *testing.T) {
	f := createFixture(t)
	database.Close(f.db)

	_, err := f.openService().CreateJob(t.Context(), operatorEmail, guideOptions, strings.NewReader(lucaCSV))

	require.Error(t, err)
	assert.Zero(t, f.CountUploads())
}
