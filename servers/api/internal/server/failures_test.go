package server

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saybite/internal/api"
	"saybite/internal/config"
	"saybite/internal/testdb"
)

var (
	databaseRoutes = []string{searchURL, "/geocode?q=oak", "/coverage", "/readyz"}

	internalErrorProblem = api.Problem{
		Title:  "Internal Server Error",
		Status: http.StatusInternalServerError,
		Code:   "internal_error",
		Detail: "The server failed to process the request.",
	}
)

// closeIdleConnections makes the next query connect, instead of failing on a pooled connection.
func (s testServer) closeIdleConnections(t *testing.T) {
	t.Helper()
	pool, err := s.db.DB()
	require.NoError(t, err)
	pool.SetMaxIdleConns(0)
}

func TestUnreachableDatabaseIsUnavailable(t *testing.T) {
	server := newTestServer(t, config.Server{})

	server.proxy.SetMode(testdb.Refusing)

	for _, target := range databaseRoutes {
		assert.Equal(t, "database_unavailable", decodeProblem(t, server.sendGet(target), http.StatusServiceUnavailable).Code)
	}
}

func TestConnectionFailureIsLoggedWithItsType(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.closeIdleConnections(t)
	server.proxy.SetMode(testdb.Refusing)

	server.sendGet(searchURL)

	assert.Contains(t, server.log.String(), "*pgconn.ConnectError")
}

func TestUnresponsiveDatabaseIsUnavailable(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.closeIdleConnections(t)

	server.proxy.SetMode(testdb.Unresponsive)

	assert.Equal(t, http.StatusServiceUnavailable, server.sendGet(searchURL).Code)
}

func TestServerRecoversAfterDatabaseOutage(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.proxy.SetMode(testdb.Refusing)
	require.Equal(t, http.StatusServiceUnavailable, server.sendGet(searchURL).Code)

	server.proxy.SetMode(testdb.Forwarding)

	for _, target := range databaseRoutes {
		assert.Equal(t, http.StatusOK, server.sendGet(target).Code, target)
	}
}

func TestLivenessIgnoresDatabaseOutage(t *testing.T) {
	server := newTestServer(t, config.Server{})

	server.proxy.SetMode(testdb.Refusing)

	assert.Equal(t, http.StatusOK, server.sendGet("/healthz").Code)
}

func TestQueryError(t *testing.T) {
	server := newTestServer(t, config.Server{})
	require.NoError(t, server.db.Exec("ALTER TABLE places RENAME TO renamed_places").Error)

	response := server.sendGet(searchURL)

	t.Run("reveals no cause to the client", func(t *testing.T) {
		assert.Equal(t, internalErrorProblem, decodeProblem(t, response, http.StatusInternalServerError))
	})
	t.Run("is logged with its route and SQLSTATE", func(t *testing.T) {
		assert.Regexp(t, `level=ERROR msg=request method=GET route=/places status=500 duration_ms=\S+ sqlstate=42P01\n`, server.log.String())
	})
}

func TestPanic(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.interceptQueries(t, func(*gorm.DB) { panic("internal cause") })

	response := server.sendGet(searchURL)

	t.Run("reveals no cause to the client", func(t *testing.T) {
		assert.Equal(t, internalErrorProblem, decodeProblem(t, response, http.StatusInternalServerError))
	})
	t.Run("is logged with its stack", func(t *testing.T) {
		assert.Regexp(t, `msg=panic route=/places .*SearchPlaces:\d+`, server.log.String())
	})
}

func TestAbortedRequestIsNotLoggedAsError(t *testing.T) {
	server := newTestServer(t, config.Server{})
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	server.sendRequest(newGetRequest(searchURL).WithContext(ctx))

	assert.Contains(t, server.log.String(), "level=INFO msg=request method=GET route=/places status=499")
}
