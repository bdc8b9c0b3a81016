package main

import (
	"encoding/json"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

// startServer runs the entry point on a database that does not exist yet, and returns its base URL.
func startServer(t *testing.T) string {
	t.Helper()
	databaseURL, port := testdb.GenerateURL(t), findFreePort(t)
	testdb.DropAtCleanup(t, databaseURL)
	for name, value := range map[string]string{
		"DATABASE_URL": databaseURL, "HOST": "127.0.0.1", "PORT": port,
		"CORS_ALLOWED_ORIGINS": "", "MODEL_BASE_URL": "", "MODEL_NAME": "", "MODEL_API_KEY": "",
	} {
		t.Setenv(name, value)
	}

	logger, log := testlog.NewLogger()
	runErrors := make(chan error, 1)
	go func() { runErrors <- runServer(t.Context(), logger) }()
	t.Cleanup(func() { assert.NoError(t, <-runErrors) })
	log.WaitForText(t, "listening")
	return "http://127.0.0.1:" + port
}

func findFreePort(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	return port
}

func TestFirstStart(t *testing.T) {
	request, err := http.NewRequest(http.MethodGet, startServer(t)+"/places?lat=40.7295&lng=-73.9965&radiusKm=5", nil)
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
