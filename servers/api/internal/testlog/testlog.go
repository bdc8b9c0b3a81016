// Package testlog records log output for assertions.
package testlog

import (
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 5 * time.Millisecond
)

// Recorder is an io.Writer that a test can read while other goroutines write.
type Recorder struct {
	mutex  sync.Mutex
	output strings.Builder
}

// NewLogger returns a logger of every level, and the recorder of its output.
func NewLogger() (*slog.Logger, *Recorder) {
	recorder := &Recorder{}
	return slog.New(slog.NewTextHandler(recorder, &slog.HandlerOptions{Level: slog.LevelDebug})), recorder
}

func (r *Recorder) Write(message []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.output.Write(message)
}

func (r *Recorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.output.String()
}

// WaitForText fails the test unless the output comes to contain expected.
func (r *Recorder) WaitForText(t testing.TB, expected string) {
	t.Helper()
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		assert.Contains(collector, r.String(), expected)
	}, waitTimeout, pollInterval)
}
