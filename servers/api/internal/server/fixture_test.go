package server

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saybite/internal/api"
	"saybite/internal/config"
	"saybite/internal/importer"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

const (
	positionQuery = "lat=40.7295&lng=-73.9965"
	searchURL     = "/places?" + positionQuery + "&radiusKm=5"

	restaurantsCSV = `name,lat,lng,address,city,state,types,rating,price_level,opening_hours,time_zone
Kettle Ramen,40.73,-73.997,12 Oak St,New York,NY,ramen,4.5,2,24/7,America/New_York
Ember Slice,40.731,-73.995,,New York,NY,pizza,,,,America/New_York
`
)

// testServer is the complete API on a database of its own, which it reaches through a proxy.
type testServer struct {
	handler http.Handler
	db      *gorm.DB
	proxy   *testdb.Proxy
	log     *testlog.Recorder
}

func newTestServer(t *testing.T, settings config.Server) testServer {
	t.Helper()
	proxy := testdb.StartProxy(t, testdb.CreateEmptyDatabase(t))
	db := testdb.OpenMigratedDatabase(t, proxy.URL)
	logger, log := testlog.NewLogger()
	handler, err := NewHandler(t.Context(), Options{Settings: settings, DB: db, Logger: logger})
	require.NoError(t, err)
	return testServer{handler: handler, db: db, proxy: proxy, log: log}
}

func (s testServer) importRestaurants(t *testing.T) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "restaurants.csv")
	require.NoError(t, os.WriteFile(path, []byte(restaurantsCSV), 0o600))
	_, err := importer.New(s.db).ImportFile(t.Context(), path, importer.Options{Dataset: "restaurants"})
	require.NoError(t, err)
}

// interceptQueries runs callback instead of every query that returns rows.
func (s testServer) interceptQueries(t *testing.T, callback func(query *gorm.DB)) {
	t.Helper()
	require.NoError(t, s.db.Callback().Row().Replace("gorm:row", callback))
	require.NoError(t, s.db.Callback().Query().Replace("gorm:query", callback))
}

func (s testServer) sendRequest(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	s.handler.ServeHTTP(response, request)
	return response
}

func (s testServer) sendGet(target string) *httptest.ResponseRecorder {
	return s.sendRequest(newGetRequest(target))
}

func newGetRequest(target string) *http.Request {
	return httptest.NewRequest(http.MethodGet, target, nil)
}

func newInterpretRequest(body string) *http.Request {
	return withHeader(httptest.NewRequest(http.MethodPost, "/interpret", strings.NewReader(body)), "Content-Type", "application/json")
}

func withHeader(request *http.Request, name, value string) *http.Request {
	request.Header.Set(name, value)
	return request
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

func decodeResponse[Body any](t *testing.T, response *httptest.ResponseRecorder, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func decodeProblem(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int) api.Problem {
	t.Helper()
	problem := decodeResponse[api.Problem](t, response, expectedStatus)
	require.Equal(t, "application/problem+json", response.Header().Get("Content-Type"))
	require.Equal(t, expectedStatus, problem.Status)
	return problem
}
