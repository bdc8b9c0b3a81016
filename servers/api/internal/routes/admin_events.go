package routes

import (
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"saybite/internal/adminapi"
	"saybite/internal/operators"
)

const (
	// jobPollInterval is the time between reads of a watched job. Reading PostgreSQL lets any replica
	// serve the events of any worker, even while Redis is down.
	jobPollInterval    = 250 * time.Millisecond
	socketWriteTimeout = 10 * time.Second
	// maxClientMessageBytes is small because a client sends only control frames.
	maxClientMessageBytes = 128
)

func (h adminHandlers) WatchJob(c *gin.Context, jobID adminapi.JobID) {
	snapshot, err := h.getJob(c, jobID)
	if err != nil {
		abortWithHandlerError(c, err)
		return
	}
	upgrader := websocket.Upgrader{
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, err error) { abortWithRequestError(c, err) },
	}
	// The upgrade writes to the connection directly, so the log would otherwise show 200.
	c.Status(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer socket.Close()
	closeMessage := websocket.FormatCloseMessage(getCloseCode(h.streamJob(c, socket, snapshot)), "")
	// This fails when the client has already disconnected.
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(socketWriteTimeout))
}

// streamJob sends job and its later states, up to the final one.
func (h adminHandlers) streamJob(c *gin.Context, socket *websocket.Conn, job adminapi.Job) error {
	disconnected := make(chan struct{})
	go readPongs(socket, disconnected)
	go sendPings(socket, disconnected)
	for {
		err := errors.Join(socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)), socket.WriteJSON(job))
		if err != nil || job.HasEnded() {
			return err
		}
		if job, err = h.waitForChange(c, job, disconnected); err != nil {
			return err
		}
	}
}

// waitForChange verifies the token with each read, because a connection can outlast it.
func (h adminHandlers) waitForChange(c *gin.Context, previous adminapi.Job, disconnected <-chan struct{}) (adminapi.Job, error) {
	for {
		select {
		case <-disconnected:
			return adminapi.Job{}, net.ErrClosed
		case <-time.After(jobPollInterval):
		}
		if _, err := h.verifyBearerToken(c, time.Now()); err != nil {
			return adminapi.Job{}, err
		}
		if job, err := h.getJob(c, previous.ID); err != nil || job.Sequence > previous.Sequence {
			return job, err
		}
	}
}

func (h adminHandlers) getJob(c *gin.Context, jobID int64) (adminapi.Job, error) {
	ctx, cancel := withDatabaseTimeout(c)
	defer cancel()
	return h.services.Jobs.GetJob(ctx, jobID)
}

// readPongs closes disconnected when the client closes the socket or stops answering pings.
func readPongs(socket *websocket.Conn, disconnected chan<- struct{}) {
	defer close(disconnected)
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(adminapi.PingTimeout)) }
	socket.SetReadLimit(maxClientMessageBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}

func sendPings(socket *websocket.Conn, disconnected <-chan struct{}) {
	for {
		select {
		case <-disconnected:
			return
		case <-time.After(adminapi.PingInterval):
			// readPongs detects a failure by the missing pong.
			_ = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		}
	}
}

func getCloseCode(err error) int {
	switch {
	case err == nil:
		return websocket.CloseNormalClosure
	case errors.Is(err, operators.ErrInvalidToken):
		return websocket.ClosePolicyViolation
	default:
		return websocket.CloseInternalServerErr
	}
}
