package adminclient

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"saybite/internal/adminapi"
)

const (
	reconnectDelay = time.Second
	// reconnectTimeout is long enough for a server to be restarted or replaced.
	reconnectTimeout = 5 * time.Minute
)

// JobListener receives the events of WatchJob.
type JobListener struct {
	// OnChange receives states of the job in order, each at most once.
	OnChange func(adminapi.Job)
	// OnDisconnect runs before each attempt to reconnect, and OnConnect after each connection.
	OnDisconnect, OnConnect func()
}

// WatchJob returns after listener has received the final state of a job. It reconnects after a
// network failure or a server restart, and signs in again when the token expires.
func (c *Client) WatchJob(ctx context.Context, jobID int64, listener JobListener) error {
	onState := skipStaleStates(listener.OnChange)
	disconnectTime := time.Now()
	for {
		socket, err := c.openSocket(ctx, jobID)
		if err == nil {
			listener.OnConnect()
			err = readStates(ctx, socket, onState)
			disconnectTime = time.Now()
		}
		switch {
		case err == nil:
			return nil
		case ctx.Err() != nil:
			return context.Cause(ctx)
		case !isTransient(err) || time.Since(disconnectTime) > reconnectTimeout:
			return fmt.Errorf("watch job %d: %w", jobID, err)
		}
		listener.OnDisconnect()
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

// skipStaleStates drops the snapshot of a new connection unless the job has changed.
func skipStaleStates(onChange func(adminapi.Job)) func(adminapi.Job) {
	lastSequence := -1
	return func(job adminapi.Job) {
		if job.Sequence > lastSequence {
			lastSequence = job.Sequence
			onChange(job)
		}
	}
}

func (c *Client) openSocket(ctx context.Context, jobID int64) (*websocket.Conn, error) {
	socket, err := c.dialSocket(ctx, jobID)
	if getStatus(err) != http.StatusUnauthorized {
		return socket, err
	}
	if err := c.renewToken(ctx); err != nil {
		return nil, err
	}
	return c.dialSocket(ctx, jobID)
}

func (c *Client) dialSocket(ctx context.Context, jobID int64) (*websocket.Conn, error) {
	socketURL := c.serverURL.JoinPath("admin", "jobs", strconv.FormatInt(jobID, 10), "events")
	socketURL.Scheme = strings.Replace(socketURL.Scheme, "http", "ws", 1)
	socket, response, err := websocket.DefaultDialer.DialContext(ctx, socketURL.String(), http.Header{"Authorization": {"Bearer " + c.token}})
	if errors.Is(err, websocket.ErrBadHandshake) {
		defer response.Body.Close()
		return nil, newResponseError(response)
	}
	return socket, err
}

// readStates returns nil after the final state, and closes socket.
func readStates(ctx context.Context, socket *websocket.Conn, onState func(adminapi.Job)) error {
	defer socket.Close()
	stopClosingOnCancel := context.AfterFunc(ctx, func() { socket.Close() })
	defer stopClosingOnCancel()

	extendDeadline := func() error { return socket.SetReadDeadline(time.Now().Add(adminapi.PingTimeout)) }
	sendPong := socket.PingHandler()
	socket.SetPingHandler(func(payload string) error { return errors.Join(extendDeadline(), sendPong(payload)) })
	if err := extendDeadline(); err != nil {
		return err
	}
	for {
		var job adminapi.Job
		if err := socket.ReadJSON(&job); err != nil {
			return err
		}
		onState(job)
		if job.HasEnded() {
			return nil
		}
	}
}
