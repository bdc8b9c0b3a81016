package jobs_test

import (
	"context"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/dev/testservices"
	"saybite/internal/jobs"
)

// startUnfinishedUpload sends more than two parts of an upload. disconnect returns CreateJob's error.
func (f fixture) startUnfinishedUpload() (disconnect func() error) {
	f.t.Helper()
	service := f.openService()
	ctx, cancel := context.WithCancel(f.t.Context())
	content, sender := io.Pipe()
	result := make(chan error, 1)
	go func() {
		_, err := service.CreateJob(ctx, operatorEmail, guideOptions, content)
		result <- err
	}()
	_, err := sender.Write(make([]byte, 17<<20))
	require.NoError(f.t, err)
	return func() error {
		// A lost connection cancels the request's context and fails the next read of its body.
		cancel()
		sender.CloseWithError(io.ErrUnexpectedEOF)
		return testservices.ReceiveValue(f.t, result)
	}
}

func TestLargeUploadReachesTheStorageBeforeItEnds(t *testing.T) {
	f := createFixture(t)

	disconnect := f.startUnfinishedUpload()

	testservices.WaitUntil(t, func() bool { return f.CountUploads() == 1 })
	require.Error(t, disconnect())
}

func TestInterruptedUploadLeavesNoParts(t *testing.T) {
	f := createFixture(t)
	disconnect := f.startUnfinishedUpload()
	testservices.WaitUntil(t, func() bool { return f.CountUploads() == 1 })

	require.ErrorIs(t, disconnect(), jobs.ErrIncompleteUpload)

	assert.Zero(t, f.CountUploads())
}
