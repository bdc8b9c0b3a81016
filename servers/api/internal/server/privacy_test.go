package server

import (
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"saybite/internal/config"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

const (
	markedWord        = "zanzibarquokka"
	markedLat         = "40.7318642"
	markedLng         = "73.9951357"
	markedClientIP    = "203.0.113.77"
	markedForwardedIP = "198.51.100.88"

	markedPosition = "lat=" + markedLat + "&lng=-" + markedLng
)

func TestRequestLogHasOnlyMethodRouteStatusAndDuration(t *testing.T) {
	server := newTestServer(t, config.Server{})

	server.sendGet(searchURL)

	assert.Regexp(t, `^time=\S+ level=INFO msg=request method=GET route=/places status=200 duration=\S+\n$`, server.log.String())
}

func TestDinerDataReachesNoLogOrTable(t *testing.T) {
	libraryLog := recordLibraryLogs(t)
	server := newTestServer(t, config.Server{
		RateLimitPerMinute: 1000,
		TrustedProxies:     []string{markedClientIP},
		Model:              config.Model{BaseURL: startEchoingModelServer(t) + "/v1", Name: "echo"},
	})
	server.importRestaurants(t)
	markedSearchURL := "/places?radiusKm=5&" + markedPosition + "&text=" + markedWord
	sendMarked := func(request *http.Request, expectedStatus int) {
		t.Helper()
		request.RemoteAddr = markedClientIP + ":50000"
		require.Equal(t, expectedStatus, server.sendRequest(withHeader(request, "X-Forwarded-For", markedForwardedIP)).Code)
	}

	// Success.
	sendMarked(newGetRequest(markedSearchURL), http.StatusOK)
	sendMarked(newGetRequest("/geocode?q="+markedWord+"&"+markedPosition), http.StatusOK)
	sendMarked(newGetRequest("/coverage?"+markedPosition), http.StatusOK)
	// Validation failure.
	sendMarked(newGetRequest(markedSearchURL+"&minRating="+markedWord), http.StatusBadRequest)
	sendMarked(newInterpretRequest(`{"transcript": ["`+markedWord+`"]}`), http.StatusBadRequest)
	sendMarked(newGetRequest("/"+markedWord), http.StatusNotFound)
	// Model failure.
	sendMarked(newInterpretRequest(`{"transcript": "`+markedWord+` ramen"}`), http.StatusOK)
	require.Contains(t, server.log.String(), "model request failed")
	// Database failure: an outage, then a query error whose text quotes the request.
	server.proxy.SetMode(testdb.Refusing)
	sendMarked(newGetRequest(markedSearchURL), http.StatusServiceUnavailable)
	server.proxy.SetMode(testdb.Forwarding)
	server.interceptQueries(t, func(query *gorm.DB) {
		query.Error = server.db.Exec("SELECT CAST(CAST(? AS text) AS integer)", markedSearchURL).Error
		require.ErrorContains(t, query.Error, markedWord)
	})
	sendMarked(newGetRequest(markedSearchURL), http.StatusInternalServerError)
	// Panic.
	server.interceptQueries(t, func(*gorm.DB) { panic(markedSearchURL) })
	sendMarked(newGetRequest(markedSearchURL), http.StatusInternalServerError)

	retainedText := server.log.String() + libraryLog.String() + dumpTables(t, testdb.OpenDatabase(t, server.proxy.URL))
	require.Contains(t, retainedText, "Kettle Ramen")
	for _, marker := range []string{markedWord, markedLat, markedLng, markedClientIP, markedForwardedIP} {
		assert.NotContains(t, retainedText, marker)
	}
}

// recordLibraryLogs captures the default outputs of the standard library, Gin and GORM.
func recordLibraryLogs(t *testing.T) *testlog.Recorder {
	standardOutput, ginOutput, ginErrorOutput, gormDefault := log.Writer(), gin.DefaultWriter, gin.DefaultErrorWriter, gormlogger.Default
	t.Cleanup(func() {
		log.SetOutput(standardOutput)
		gin.DefaultWriter, gin.DefaultErrorWriter, gormlogger.Default = ginOutput, ginErrorOutput, gormDefault
	})
	recorder := &testlog.Recorder{}
	log.SetOutput(recorder)
	gin.DefaultWriter, gin.DefaultErrorWriter = recorder, recorder
	gormlogger.Default = gormlogger.New(log.Default(), gormlogger.Config{LogLevel: gormlogger.Info})
	return recorder
}

// startEchoingModelServer returns the URL of a model server whose errors quote the whole request.
func startEchoingModelServer(t *testing.T) string {
	modelServer := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		http.Error(response, string(body), http.StatusInternalServerError)
	}))
	t.Cleanup(modelServer.Close)
	return modelServer.URL
}

func dumpTables(t *testing.T, db *gorm.DB) string {
	t.Helper()
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	var allRows []string
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(t, db.Raw("SELECT CAST(entry AS text) FROM "+tableName+" AS entry").Scan(&rows).Error)
		allRows = append(allRows, rows...)
	}
	return strings.Join(allRows, "\n")
}
