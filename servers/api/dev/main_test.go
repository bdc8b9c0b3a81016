package main

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/adminclient"
	"saybite/internal/api"
	"saybite/internal/config"
	"saybite/internal/importer"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

// startServer runs the entry point on a database that does not exist yet, and returns its output.
func startServer(t *testing.T) (baseURL string, output *testlog.Recorder) {
	t.Helper()
	databaseURL := testdb.GenerateURL(t)
	testdb.DropAtCleanup(t, databaseURL)
	t.Setenv("DATABASE_URL", databaseURL)

	logger, log := testlog.NewLogger()
	runErrors := make(chan error, 1)
	// Port 0 lets the operating system choose a free port.
	go func() { runErrors <- runServer(t.Context(), config.Server{Host: "127.0.0.1", Port: 0}, logger, log) }()
	t.Cleanup(func() { assert.NoError(t, <-runErrors) })
	log.WaitForText(t, "listening")
	return "http://" + regexp.MustCompile(`listening address=(\S+)`).FindStringSubmatch(log.String())[1], log
}

func TestFirstStart(t *testing.T) {
	baseURL, _ := startServer(t)
	request, err := http.NewRequest(http.MethodGet, baseURL+"/places?lat=40.7295&lng=-73.9965&radiusKm=5", nil)
	require.NoError(t, err)
	request.Header.Set("Origin", "http://localhost:3000")

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	t.Run("serves restaurants labelled as sample data", func(t *testing.T) {
		var places []api.Place
		require.NoError(t, json.NewDecoder(response.Body).Decode(&places))
		require.NotEmpty(t, places)
		assert.Equal(t, sampleAttribution, places[0].Attribution)
	})
	t.Run("allows the browser preview", func(t *testing.T) {
		assert.Equal(t, "*", response.Header.Get("Access-Control-Allow-Origin"))
	})
}

func TestPrintedLoginImportsAFileAndTheMailIsPrinted(t *testing.T) {
	baseURL, output := startServer(t)
	login := regexp.MustCompile(`--email (\S+)\s+Password: (\S+)`).FindStringSubmatch(output.String())
	require.NotNil(t, login)
	client, err := adminclient.New(baseURL)
	require.NoError(t, err)
	require.NoError(t, client.SignIn(t.Context(), login[1], login[2]))
	file := strings.NewReader("name,lat,lng,time_zone\nLuca,40.7,-74,America/New_York\n")

	_, err = client.CreateJob(t.Context(), importer.Options{Dataset: "guide"}, file, file.Size())

	require.NoError(t, err)
	output.WaitForText(t, "Subject: Saybite import succeeded: guide (job 1)\n\nImported dataset")
}
