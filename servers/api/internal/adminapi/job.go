package adminapi

import "time"

const (
	// PingInterval is the time between the server's pings on a job's WebSocket.
	PingInterval = 15 * time.Second
	// PingTimeout is how long either end waits for a ping or a pong before it disconnects.
	PingTimeout = 3 * PingInterval
)

// HasEnded reports whether the job's status is final.
func (j Job) HasEnded() bool {
	return j.Status != JobStatusQueued && j.Status != JobStatusRunning
}
