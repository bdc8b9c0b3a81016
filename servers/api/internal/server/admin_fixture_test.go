package server

import (
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"saybite/dev/testservices"
	"saybite/internal/adminapi"
	"saybite/internal/operators"
	"saybite/internal/testdb"
	"saybite/internal/testlog"
)

const (
	operatorEmail    = "operator@example.com"
	operatorPassword = "first test password"
	uploadURL        = "/admin/jobs?dataset=guide"
)

// adminServer has the /admin routes, one operator who has signed in, and no worker.
type adminServer struct {
	testServer
	services *testservices.Services
	// listener serves uploads and WebSockets, which need a real connection.
	listener *httptest.Server
	token    string
}

func startAdminServer(t *testing.T) adminServer {
	t.Helper()
	t.Parallel()
	return startAdminServerWithServices(t, testservices.Start(t))
}

func startAdminServerWithServices(t *testing.T, services *testservices.Services) adminServer {
	t.Helper()
	db := testdb.CreateDatabase(t)
	repository := operators.NewRepository(db)
	require.NoError(t, repository.AddOperator(t.Context(), operatorEmail, operatorPassword))
	logger, log := testlog.NewLogger()
	handler, err := NewHandler(t.Context(), Options{DB: db, Logger: logger, Admin: &AdminOptions{services.GetAdminSettings(), repository}})
	require.NoError(t, err)
	server := adminServer{testServer: testServer{handler: handler, db: db, log: log}, services: services, listener: httptest.NewServer(handler)}
	t.Cleanup(server.listener.Close)
	server.token = decodeResponse[adminapi.AccessToken](t, server.sendSignIn(t, operatorEmail, operatorPassword), http.StatusOK).Token
	return server
}

func (s testServer) sendSignIn(t *testing.T, email, password string) *httptest.ResponseRecorder {
	body := strings.NewReader(encodeJSON(t, adminapi.Credentials{Email: email, Password: password}))
	return s.sendRequest(withHeader(httptest.NewRequest(http.MethodPost, "/admin/tokens", body), "Content-Type", "application/json"))
}

// sendWithToken sends a request with the server's token over a real connection.
func (s adminServer) sendWithToken(t *testing.T, method, target string, body io.Reader) *httptest.ResponseRecorder {
	t.Helper()
	request, err := http.NewRequest(method, s.listener.URL+target, body)
	require.NoError(t, err)
	response, err := s.listener.Client().Do(withHeader(request, "Authorization", "Bearer "+s.token))
	require.NoError(t, err)
	defer response.Body.Close()
	recorder := httptest.NewRecorder()
	maps.Copy(recorder.Header(), response.Header)
	recorder.WriteHeader(response.StatusCode)
	_, err = io.Copy(recorder, response.Body)
	require.NoError(t, err)
	return recorder
}

// createFirstJob queues job 1.
func (s adminServer) createFirstJob(t *testing.T) {
	t.Helper()
	decodeResponse[adminapi.Job](t, s.sendWithToken(t, http.MethodPost, uploadURL, strings.NewReader(restaurantsCSV)), http.StatusAccepted)
}

func (s adminServer) cancelFirstJob(t *testing.T) *httptest.ResponseRecorder {
	t.Helper()
	return s.sendWithToken(t, http.MethodPost, "/admin/jobs/1/cancel", nil)
}

// resignToken signs the claims of the server's token again, with expiry in Unix seconds or nil.
func (s adminServer) resignToken(t *testing.T, method jwt.SigningMethod, key, expiry any) string {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(s.token, claims)
	require.NoError(t, err)
	claims["exp"] = expiry
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}
