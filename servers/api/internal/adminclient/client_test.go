package adminclient

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/adminapi"
)

var (
	runningJob   = adminapi.Job{Sequence: 1, Status: adminapi.JobStatusRunning}
	succeededJob = adminapi.Job{Sequence: 2, Status: adminapi.JobStatusSucceeded}
)

// respondInOrder passes the first request to the first handler, and so on.
func respondInOrder(handlers ...http.HandlerFunc) http.HandlerFunc {
	var requestCount atomic.Int32
	return func(response http.ResponseWriter, request *http.Request) {
		handlers[requestCount.Add(1)-1](response, request)
	}
}

func respondWithJSON(status int, body any) http.HandlerFunc {
	return func(response http.ResponseWriter, _ *http.Request) {
		response.WriteHeader(status)
		_ = json.NewEncoder(response).Encode(body)
	}
}

func respondWithToken(token string) http.HandlerFunc {
	return respondWithJSON(http.StatusOK, adminapi.AccessToken{Token: token})
}

func respondWithProblem(status int) http.HandlerFunc {
	return respondWithJSON(status, adminapi.Problem{Detail: "problem " + strconv.Itoa(status)})
}

// respondWithStates sends states to a client that has expectedToken, and then drops the connection.
func respondWithStates(t *testing.T, expectedToken string, states ...adminapi.Job) http.HandlerFunc {
	return func(response http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "Bearer "+expectedToken, request.Header.Get("Authorization"))
		socket, err := new(websocket.Upgrader).Upgrade(response, request, nil)
		if !assert.NoError(t, err) {
			return
		}
		defer socket.Close()
		for _, state := range states {
			assert.NoError(t, socket.WriteJSON(state))
		}
	}
}

func signInAtServer(t *testing.T, handler http.Handler) (*Client, error) {
	t.Helper()
	t.Parallel()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	client, err := New(server.URL)
	require.NoError(t, err)
	return client, client.SignIn(t.Context(), "operator@example.com", "test password")
}

func collectStates(t *testing.T, tokenHandler, eventsHandler http.HandlerFunc) (states []adminapi.Job, err error) {
	t.Helper()
	routes := http.NewServeMux()
	routes.Handle("POST /admin/tokens", tokenHandler)
	routes.Handle("GET /admin/jobs/1/events", eventsHandler)
	client, err := signInAtServer(t, routes)
	require.NoError(t, err)
	err = client.WatchJob(t.Context(), 1, JobListener{
		OnChange:     func(job adminapi.Job) { states = append(states, job) },
		OnConnect:    func() {},
		OnDisconnect: func() {},
	})
	return states, err
}

func TestWatchReconnectsWithoutRepeatingAState(t *testing.T) {
	actual, err := collectStates(t, respondWithToken("first"), respondInOrder(
		respondWithStates(t, "first", runningJob),
		respondWithProblem(http.StatusBadGateway),
		respondWithStates(t, "first", runningJob, succeededJob),
	))

	require.NoError(t, err)
	assert.Equal(t, []adminapi.Job{runningJob, succeededJob}, actual)
}

func TestWatchRenewsAnExpiredToken(t *testing.T) {
	actual, err := collectStates(t,
		respondInOrder(respondWithToken("first"), respondWithToken("second")),
		respondInOrder(respondWithProblem(http.StatusUnauthorized), respondWithStates(t, "second", succeededJob)))

	require.NoError(t, err)
	assert.Equal(t, []adminapi.Job{succeededJob}, actual)
}

func TestWatchStopsWhenThePasswordHasChanged(t *testing.T) {
	_, err := collectStates(t,
		respondInOrder(respondWithToken("first"), respondWithProblem(http.StatusUnauthorized)),
		respondWithProblem(http.StatusUnauthorized))

	assert.EqualError(t, err, "watch job 1: sign in: problem 401")
}

func TestWatchStopsForAnUnknownJob(t *testing.T) {
	_, err := collectStates(t, respondWithToken("first"), respondWithProblem(http.StatusNotFound))

	assert.EqualError(t, err, "watch job 1: problem 404")
}

func TestSignInExplainsAServerWithoutAdminRoutes(t *testing.T) {
	_, err := signInAtServer(t, http.NotFoundHandler())

	assert.ErrorContains(t, err, "has no /admin routes")
}

func TestSignInFollowsNoRedirect(t *testing.T) {
	_, err := signInAtServer(t, http.RedirectHandler("/elsewhere", http.StatusTemporaryRedirect))

	assert.ErrorContains(t, err, "307 Temporary Redirect")
}

func TestPlainHTTPIsAcceptedOnlyForThisMachine(t *testing.T) {
	for serverURL, expected := range map[string]bool{
		"https://api.example.com": true,
		"http://localhost:4000":   true,
		"http://[::1]:4000":       true,
		"http://api.example.com":  false,
		"api.example.com":         false,
	} {
		_, err := New(serverURL)

		assert.Equal(t, expected, err == nil, serverURL)
	}
}
