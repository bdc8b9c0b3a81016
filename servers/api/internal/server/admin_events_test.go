package server

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/adminapi"
	"saybite/internal/operators"
)

const eventsURL = "/admin/jobs/1/events"

// watchFirstJob queues job 1, and returns its WebSocket and the first message on it.
func (s adminServer) watchFirstJob(t *testing.T) (*websocket.Conn, adminapi.Job) {
	t.Helper()
	s.createFirstJob(t)
	socketURL := strings.Replace(s.listener.URL, "http", "ws", 1) + eventsURL
	socket, response, err := websocket.DefaultDialer.Dial(socketURL, http.Header{"Authorization": {"Bearer " + s.token}})
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	return socket, readJob(t, socket)
}

func readJob(t *testing.T, socket *websocket.Conn) (job adminapi.Job) {
	t.Helper()
	require.NoError(t, socket.ReadJSON(&job))
	return job
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestEventsStartWithASnapshot(t *testing.T) {
	_, snapshot := startAdminServer(t).watchFirstJob(t)

	assert.Equal(t, adminapi.JobStatusQueued, snapshot.Status)
}

func TestEventsFollowTheChangesOfAJob(t *testing.T) {
	server := startAdminServer(t)
	socket, _ := server.watchFirstJob(t)

	require.NoError(t, server.db.Exec("UPDATE jobs SET status = 'running', percent = 40, sequence = sequence + 1").Error)

	assert.Equal(t, 40, readJob(t, socket).Percent)
}

func TestEventsEndAfterTheFinalState(t *testing.T) {
	server := startAdminServer(t)
	socket, _ := server.watchFirstJob(t)

	server.cancelFirstJob(t)

	require.Equal(t, adminapi.JobStatusCanceled, readJob(t, socket).Status)
	assert.Equal(t, websocket.CloseNormalClosure, readCloseCode(t, socket))
}

func TestEventsEndWhenTheOperatorIsRemoved(t *testing.T) {
	server := startAdminServer(t)
	socket, _ := server.watchFirstJob(t)

	require.NoError(t, operators.NewRepository(server.db).RemoveOperator(t.Context(), operatorEmail))

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, socket))
}

func TestEventsRefuseATokenInTheURL(t *testing.T) {
	server := startAdminServer(t)

	assert.Equal(t, http.StatusUnauthorized, server.sendGet(eventsURL+"?token="+server.token).Code)
}

func TestEventsRefuseARequestWithoutAnUpgrade(t *testing.T) {
	server := startAdminServer(t)
	server.createFirstJob(t)

	assert.Contains(t, decodeProblem(t, server.sendWithToken(t, http.MethodGet, eventsURL, nil), http.StatusBadRequest).Detail, "websocket")
}
