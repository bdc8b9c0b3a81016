package main

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saybite/dev/testservices"
	"saybite/internal/api"
	"saybite/internal/importer"
	"saybite/internal/operators"
	"saybite/internal/server"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

const guideCSV = "name,lat,lng,time_zone\nLuca,40.7,-74,America/New_York\n"

// deployment is a running server with one operator and no worker.
type deployment struct {
	*testservices.Services
	db        *gorm.DB
	serverURL string
}

func startDeployment(t *testing.T) deployment {
	t.Helper()
	t.Parallel()
	db, services := testdb.CreateDatabase(t), testservices.Start(t)
	repository := operators.NewRepository(db)
	require.NoError(t, repository.AddOperator(t.Context(), operatorEmail, operatorPassword))
	logger, _ := testlog.NewLogger()
	admin := &server.AdminOptions{Settings: services.GetAdminSettings(), Operators: repository}
	handler, err := server.NewHandler(t.Context(), server.Options{DB: db, Logger: logger, Admin: admin})
	require.NoError(t, err)
	httpServer := httptest.NewServer(handler)
	t.Cleanup(httpServer.Close)
	return deployment{Services: services, db: db, serverURL: httpServer.URL}
}

func (d deployment) startWorker(t *testing.T) {
	d.StartWorker(t, d.db, importer.New(d.db))
}

func (d deployment) addRemoteFlags(args ...string) []string {
	return append(args, "--server", d.serverURL, "--email", operatorEmail)
}

// interruptImport queues job 1, interrupts the command as Ctrl-C does, and returns its error.
func (d deployment) interruptImport(t *testing.T) error {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	output, result := startCommand(ctx, d.addRemoteFlags("import", writeGuideFile(t, guideCSV))...)
	output.WaitForText(t, "Queued job 1.")
	cancel()
	return testservices.ReceiveValue(t, result)
}

func (d deployment) searchPlaces(t *testing.T) (places []api.Place) {
	t.Helper()
	response, err := http.Get(d.serverURL + "/places?lat=40.7&lng=-74&radiusKm=1")
	require.NoError(t, err)
	defer response.Body.Close()
	require.NoError(t, json.NewDecoder(response.Body).Decode(&places))
	return places
}

func TestRemoteImport(t *testing.T) {
	deployment := startDeployment(t)
	deployment.startWorker(t)
	path := writeGuideFile(t, strings.Replace(guideCSV, "name", "Sign & title", 1))

	output := mustExecuteCommand(t, deployment.addRemoteFlags(
		"import", path, "--dataset", "Cafés & bars", "--attribution", "100% City guide", "--column", "name=Sign & title")...)

	t.Run("prints the summary", func(t *testing.T) {
		assert.Regexp(t, `Imported dataset "Cafés & bars".\n  Records imported +1\n`, output)
	})
	t.Run("makes the restaurant searchable", func(t *testing.T) {
		places := deployment.searchPlaces(t)
		require.Len(t, places, 1)
		assert.Equal(t, []string{"Luca", "100% City guide"}, []string{places[0].Name, places[0].Attribution})
	})
	t.Run("mails the summary to the operator", func(t *testing.T) {
		message := testservices.ReceiveValue(t, deployment.Inbox)
		assert.Equal(t, operatorEmail, message.Recipient)
		assert.Equal(t, "Saybite import succeeded: Cafés & bars (job 1)", message.Subject)
		assert.Regexp(t, `Records imported +1\n`, message.Body)
	})
	t.Run("deletes the upload", func(t *testing.T) {
		testservices.WaitUntil(t, func() bool { return deployment.CountUploads() == 0 })
	})
}

func TestRemoteImportFailsWithTheCauseOfAnInvalidFile(t *testing.T) {
	deployment := startDeployment(t)
	deployment.startWorker(t)

	_, err := executeCommand(t, deployment.addRemoteFlags("import", writeGuideFile(t, ""))...)

	assert.Regexp(t, "^job 1 failed: .*the file is empty", err)
}

func TestRemoteImportKeepsAnotherRegionWithTheSameFileName(t *testing.T) {
	deployment := startDeployment(t)
	deployment.startWorker(t)
	mustExecuteCommand(t, deployment.addRemoteFlags("import", writeGuideFile(t, guideCSV))...)
	otherRegionPath := writeGuideFile(t, "name,lat,lng,time_zone\nKumo,41.9,-87.6,America/Chicago\n")

	_, err := executeCommand(t, deployment.addRemoteFlags("import", otherRegionPath)...)

	require.ErrorContains(t, err, "--dataset")
	assert.Len(t, deployment.searchPlaces(t), 1)
}

func TestRemoteImportStatesTheSizeLimit(t *testing.T) {
	deployment := startDeployment(t)

	_, err := executeCommand(t, deployment.addRemoteFlags("import", writeGuideFile(t, strings.Repeat("a", 1<<20+1)))...)

	assert.ErrorContains(t, err, "maximum size is 1048576 bytes")
}

func TestEmptyServerFlagDoesNotImportLocally(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.GenerateURL(t))

	_, err := executeCommand(t, "import", writeGuideFile(t, guideCSV), "--server", "", "--email", operatorEmail)

	assert.ErrorContains(t, err, "--server and --email must each have a value")
}

func TestInterruptedImportSaysThatTheJobContinues(t *testing.T) {
	assert.ErrorContains(t, startDeployment(t).interruptImport(t), "Job 1 continues on the server.")
}

func TestJobsWatchDoesNotSayThatAnUnknownJobContinues(t *testing.T) {
	_, err := executeCommand(t, startDeployment(t).addRemoteFlags("jobs", "watch", "0")...)

	assert.EqualError(t, err, "watch job 0: jobId: number must be at least 1")
}

func TestJobsWatchResumesAnInterruptedImport(t *testing.T) {
	deployment := startDeployment(t)
	require.Error(t, deployment.interruptImport(t))
	deployment.startWorker(t)

	assert.Contains(t, mustExecuteCommand(t, deployment.addRemoteFlags("jobs", "watch", "1")...), `Imported dataset "guide.csv".`)
}

func TestJobsListShowsACanceledJob(t *testing.T) {
	deployment := startDeployment(t)
	require.Error(t, deployment.interruptImport(t))

	mustExecuteCommand(t, deployment.addRemoteFlags("jobs", "cancel", "1")...)

	assert.Regexp(t, `\n1 +guide.csv +canceled .* operator@example.com\n$`, mustExecuteCommand(t, deployment.addRemoteFlags("jobs", "list")...))
}
