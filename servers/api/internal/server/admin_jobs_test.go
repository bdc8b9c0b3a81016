package server

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/dev/testservices"
	"saybite/internal/api"
)

func TestInvalidUploadParameterIsNamed(t *testing.T) {
	server := startAdminServer(t)

	for query, expected := range map[string]string{
		"":                                  "dataset",
		"dataset=a%0Ab":                     "dataset",
		"dataset=a&attribution=%00":         "attribution",
		"dataset=a&column=name":             "column",
		"dataset=a&columns=name%3DBusiness": "columns",
	} {
		response := server.sendWithToken(t, http.MethodPost, "/admin/jobs?"+query, strings.NewReader(restaurantsCSV))

		assert.Contains(t, decodeProblem(t, response, http.StatusBadRequest).Detail, expected)
	}
}

func TestUploadWithoutAContentLengthStopsAtTheLimit(t *testing.T) {
	server := startAdminServer(t)
	unsizedBody := io.MultiReader(strings.NewReader(strings.Repeat("a", 1<<20+1)))

	response := server.sendWithToken(t, http.MethodPost, uploadURL, unsizedBody)

	assert.Equal(t, "body_too_large", decodeProblem(t, response, http.StatusRequestEntityTooLarge).Code)
}

func TestUploadOutlastsTheRequestTimeouts(t *testing.T) {
	server := startAdminServer(t)
	server.listener = httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		controller := http.NewResponseController(response)
		assert.NoError(t, controller.SetReadDeadline(time.Now()))
		assert.NoError(t, controller.SetWriteDeadline(time.Now()))
		server.handler.ServeHTTP(response, request)
	}))
	defer server.listener.Close()

	response := server.sendWithToken(t, http.MethodPost, uploadURL, strings.NewReader(strings.Repeat("a", 1<<20)))

	assert.Equal(t, http.StatusAccepted, response.Code)
}

func TestOutageOfRedisAndStorage(t *testing.T) {
	services := testservices.Start(t)
	services.UseStandInRedis(t).SetError("ERR simulated outage")
	services.IsStorageDown.Store(true)
	server := startAdminServerWithServices(t, services)
	server.importRestaurants(t)

	t.Run("does not affect search", func(t *testing.T) {
		assert.Len(t, decodeResponse[[]api.Place](t, server.sendGet(searchURL), http.StatusOK), 2)
	})
	t.Run("does not affect readiness", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, server.sendGet("/readyz").Code)
	})
	t.Run("refuses an upload and creates no job", func(t *testing.T) {
		response := server.sendWithToken(t, http.MethodPost, uploadURL, strings.NewReader(restaurantsCSV))
		require.Equal(t, "storage_unavailable", decodeProblem(t, response, http.StatusServiceUnavailable).Code)
		assert.JSONEq(t, "[]", server.sendWithToken(t, http.MethodGet, "/admin/jobs", nil).Body.String())
	})
}

func TestUnknownJobCannotBeCanceled(t *testing.T) {
	server := startAdminServer(t)

	assert.Equal(t, "job not found", decodeProblem(t, server.cancelFirstJob(t), http.StatusNotFound).Detail)
}

func TestEndedJobCannotBeCanceled(t *testing.T) {
	server := startAdminServer(t)
	server.createFirstJob(t)
	server.cancelFirstJob(t)

	assert.Equal(t, "job_ended", decodeProblem(t, server.cancelFirstJob(t), http.StatusConflict).Code)
}
