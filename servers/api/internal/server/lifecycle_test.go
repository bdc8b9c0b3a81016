package server

import (
	"net"
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/config"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

func listenOnFreePort(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

func TestSIGTERMDrainsRequestInFlight(t *testing.T) {
	listener := listenOnFreePort(t)
	logger, log := testlog.NewLogger()
	ctx := NewSignalContext()
	serveErrors := make(chan error, 1)
	handler := http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		assert.NoError(t, syscall.Kill(syscall.Getpid(), syscall.SIGTERM))
		log.WaitForText(t, "shutting down")
		assert.Never(t, func() bool { return len(serveErrors) > 0 || request.Context().Err() != nil }, 50*time.Millisecond, time.Millisecond)
		response.WriteHeader(http.StatusNoContent)
	})
	go func() { serveErrors <- serveRequests(ctx, listener, handler, logger) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}

func TestHTTPErrorLogOmitsAddressAndPanicValue(t *testing.T) {
	listener := listenOnFreePort(t)
	logger, log := testlog.NewLogger()
	handler := http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic("vegan tacos") })
	go func() { _ = serveRequests(t.Context(), listener, handler, logger) }()

	_, err := http.Get("http://" + listener.Addr().String()) //nolint:bodyclose // The request fails.

	require.Error(t, err)
	assert.Regexp(t, `^time=\S+ level=ERROR msg="http: panic serving"\n$`, log.String())
}

func TestRunExplainsPortInUse(t *testing.T) {
	logger, _ := testlog.NewLogger()
	settings := config.Server{Host: "127.0.0.1", Port: listenOnFreePort(t).Addr().(*net.TCPAddr).Port}

	err := Run(t.Context(), Options{Settings: settings, DB: testdb.CreateDatabase(t), Logger: logger})

	assert.ErrorContains(t, err, "change HOST or PORT")
}
