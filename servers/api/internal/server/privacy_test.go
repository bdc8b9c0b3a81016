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

	markedPosition    = "lat=" + markedLat + "&lng=-" + markedLng
	markedSearchURL   = "/places?radiusKm=5&" + markedPosition + "&text=" + markedWord
	markedGeocodeURL  = "/geocode?q=" + markedWord + "&" + markedPosition
	markedCoverageURL = "/coverage?" + markedPosition
)

var markers = []string{markedWord, markedLat, markedLng, markedClientIP, markedForwardedIP}

// privacyServer has restaurants, a rate limiter, a trusted proxy and a model that always fails.
type privacyServer struct {
	testServer
	dependencyLog *testlog.Recorder
}

func newPrivacyServer(t *testing.T) privacyServer {
	t.Helper()
	dependencyLog := recordLibraryLogs(t)
	server := newTestServer(t, config.Server{
		RateLimitPerMinute: 1000,
		TrustedProxies:     []string{markedClientIP},
		Model:              config.Model{BaseURL: startEchoingModelServer(t) + "/v1", Name: "echo"},
	})
	server.importRestaurants(t)
	return privacyServer{testServer: server, dependencyLog: dependencyLog}
}

func (s privacyServer) sendMarkedRequest(t *testing.T, request *http.Request, expectedStatus int) {
	t.Helper()
	request.RemoteAddr = markedClientIP + ":50000"
	require.Equal(t, expectedStatus, s.sendRequest(withHeader(request, "X-Forwarded-For", markedForwardedIP)).Code)
}

func (s privacyServer) assertNoMarkerInLogsOrTables(t *testing.T) {
	t.Helper()
	retainedText := s.log.String() + s.dependencyLog.String() + dumpTables(t, testdb.OpenDatabase(t, s.proxy.URL))
	require.Contains(t, retainedText, "Kettle Ramen")
	for _, marker := range markers {
		assert.NotContains(t, retainedText, marker)
	}
}

func TestRequestLogHasOnlyMethodRouteStatusAndDuration(t *testing.T) {
	server := newTestServer(t, config.Server{})

	server.sendGet(searchURL)

	assert.Regexp(t, `^time=\S+ level=INFO msg=request method=GET route=/places status=200 duration_ms=\S+\n$`, server.log.String())
}

func TestSuccessRetainsNoDinerData(t *testing.T) {
	server := newPrivacyServer(t)

	for _, target := range []string{markedSearchURL, markedGeocodeURL, markedCoverageURL} {
		server.sendMarkedRequest(t, newGetRequest(target), http.StatusOK)
	}

	server.assertNoMarkerInLogsOrTables(t)
}

func TestValidationFailureRetainsNoDinerData(t *testing.T) {
	server := newPrivacyServer(t)

	server.sendMarkedRequest(t, newGetRequest(markedSearchURL+"&minRating="+markedWord), http.StatusBadRequest)
	server.sendMarkedRequest(t, newInterpretRequest(`{"transcript": ["`+markedWord+`"]}`), http.StatusBadRequest)
	server.sendMarkedRequest(t, newGetRequest("/"+markedWord), http.StatusNotFound)

	server.assertNoMarkerInLogsOrTables(t)
}

func TestModelFailureRetainsNoDinerData(t *testing.T) {
	server := newPrivacyServer(t)

	server.sendMarkedRequest(t, newInterpretRequest(`{"transcript": "`+markedWord+` ramen"}`), http.StatusOK)

	require.Contains(t, server.log.String(), "model request failed")
	server.assertNoMarkerInLogsOrTables(t)
}

func TestDatabaseOutageRetainsNoDinerData(t *testing.T) {
	server := newPrivacyServer(t)

	server.proxy.SetMode(testdb.Refusing)
	server.sendMarkedRequest(t, newGetRequest(markedSearchURL), http.StatusServiceUnavailable)
	server.proxy.SetMode(testdb.Forwarding)

	server.assertNoMarkerInLogsOrTables(t)
}

func TestQueryErrorThatQuotesTheRequestRetainsNoDinerData(t *testing.T) {
	server := newPrivacyServer(t)
	server.interceptQueries(t, func(query *gorm.DB) {
		query.Error = server.db.Exec("SELECT CAST(CAST(? AS text) AS integer)", markedSearchURL).Error
		require.ErrorContains(t, query.Error, markedWord)
	})

	server.sendMarkedRequest(t, newGetRequest(markedSearchURL), http.StatusInternalServerError)

	server.assertNoMarkerInLogsOrTables(t)
}

func TestPanicRetainsNoDinerData(t *testing.T) {
	server := newPrivacyServer(t)
	server.interceptQueries(t, func(*gorm.DB) { panic(markedSearchURL) })

	server.sendMarkedRequest(t, newGetRequest(markedSearchURL), http.StatusInternalServerError)

	server.assertNoMarkerInLogsOrTables(t)
}

// By default, PostgreSQL logs the text of a failed or canceled statement, but not its parameters.
func TestStatementTextHoldsNoDinerData(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.importRestaurants(t)
	var statements strings.Builder
	recordStatement := func(query *gorm.DB) { statements.WriteString(query.Statement.SQL.String()) }
	require.NoError(t, server.db.Callback().Row().After("gorm:row").Register("record", recordStatement))
	require.NoError(t, server.db.Callback().Query().After("gorm:query").Register("record", recordStatement))
	filteredSearchURL := searchURL + "&text=ramen&excludedTerms=pizza&dietary=kosher&amenities=wheelchair"

	for _, target := range []string{markedSearchURL, filteredSearchURL, markedGeocodeURL, markedCoverageURL} {
		require.Equal(t, http.StatusOK, server.sendGet(target).Code)
	}

	require.Contains(t, statements.String(), "FROM places")
	for _, value := range append([]string{"ramen", "pizza", "kosher", "wheelchair"}, markers...) {
		assert.NotContains(t, statements.String(), value)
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
