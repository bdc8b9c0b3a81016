package jobs

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strconv"
	"sync/atomic"
	"time"

	"saybite/internal/adminapi"
	"saybite/internal/importer"
	"saybite/internal/importer/formats"
)

const (
	importTimeout   = 6 * time.Hour
	maxFailureCount = 5

	// phaseDownloading precedes the phases of the importer.
	phaseDownloading importer.Phase = "downloading"
)

var (
	errCancelRequested = errors.New("an operator canceled the job")
	errWorkerStopped   = errors.New("the worker was stopped")
	errWorkerLost      = errors.New("the worker stopped responding")
	errImportTimeout   = fmt.Errorf("the import took more than %.0f hours", importTimeout.Hours())
)

// attemptResult is the state in which an attempt leaves its job.
type attemptResult struct {
	status    adminapi.JobStatus
	report    string
	isFailure bool
}

// runAttempt imports the upload of a queued job, and stores the result. A failed import is a
// result too, so an error means that the job's state could not be changed.
func (w worker) runAttempt(ctx context.Context, id int64) error {
	job, err := w.repository.startAttempt(ctx, id)
	if err != nil {
		return err
	}
	w.logger.Info("attempt started", "job", job.ID, "attempt", job.AttemptCount)
	summary, err := w.importWithHeartbeats(ctx, job)
	if err != nil && ctx.Err() != nil {
		err = errWorkerStopped
	}
	return w.endAttempt(ctx, job, summary.String(), err)
}

func (w worker) importWithHeartbeats(ctx context.Context, job storedJob) (importer.Summary, error) {
	ctx, cancelTimeout := context.WithTimeoutCause(ctx, importTimeout, errImportTimeout)
	defer cancelTimeout()
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)

	var progress atomic.Pointer[importer.Progress]
	progress.Store(&importer.Progress{Phase: phaseDownloading})
	go func() { cancel(w.sendHeartbeats(ctx, job, &progress)) }()

	summary, err := w.importUpload(ctx, job, func(latest importer.Progress) { progress.Store(&latest) })
	if err != nil && ctx.Err() != nil {
		err = context.Cause(ctx)
	}
	return summary, err
}

// sendHeartbeats saves the progress until the import must stop, and returns the reason.
func (w worker) sendHeartbeats(ctx context.Context, job storedJob, progress *atomic.Pointer[importer.Progress]) error {
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(w.timing.PollInterval):
		}
		current, err := w.repository.saveHeartbeat(ctx, job, *progress.Load())
		switch {
		case errors.Is(err, ErrNotFound):
			return errWorkerLost
		case current.IsCancelRequested:
			return errCancelRequested
		case err != nil && ctx.Err() == nil:
			w.logger.Warn("cannot save a heartbeat", "job", job.ID, "error", err)
		}
	}
}

// importUpload needs a local copy, because the importer reads a file in several passes.
func (w worker) importUpload(ctx context.Context, job storedJob, onProgress func(importer.Progress)) (importer.Summary, error) {
	directory := getDownloadDirectory(job)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return importer.Summary{}, err
	}
	defer os.RemoveAll(directory)
	path := filepath.Join(directory, strconv.Itoa(job.AttemptCount))
	if err := w.storage.downloadUpload(ctx, job.UploadID, path); err != nil {
		return importer.Summary{}, err
	}
	return w.importer.ImportFile(ctx, path, importer.Options{
		Dataset:       job.Dataset,
		IsDefaultName: job.IsDefaultName,
		Attribution:   job.Attribution,
		ColumnMapping: job.ColumnMapping,
		OnProgress:    onProgress,
	})
}

// getDownloadDirectory is the same for each attempt, so that another worker on the host can remove
// the copy of a killed one.
func getDownloadDirectory(job storedJob) string {
	return filepath.Join(os.TempDir(), "saybite-"+job.UploadID)
}

// endAttempt stores summary if importErr is nil, and the consequence of importErr otherwise.
func (w worker) endAttempt(ctx context.Context, job storedJob, summary string, importErr error) error {
	result := attemptResult{status: adminapi.JobStatusSucceeded, report: summary}
	if importErr != nil {
		w.logger.Warn("attempt did not complete", "job", job.ID, "attempt", job.AttemptCount, "error", importErr)
		result = classifyImportError(job, importErr)
	}
	statementContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), statementTimeout)
	defer cancel()
	job, err := w.repository.endAttempt(statementContext, job, result)
	if err != nil {
		return err
	}
	w.logger.Info("attempt ended", "job", job.ID, "attempt", job.AttemptCount, "status", job.Status)
	// A worker that is stopping would receive the next task itself, and delay it.
	if ctx.Err() == nil {
		w.queue.dispatchTasks(ctx)
	}
	return nil
}

func classifyImportError(job storedJob, err error) attemptResult {
	switch {
	case errors.Is(err, errCancelRequested):
		return attemptResult{status: adminapi.JobStatusCanceled}
	case errors.Is(err, errWorkerStopped):
		return attemptResult{status: adminapi.JobStatusQueued, report: err.Error()}
	case errors.Is(err, formats.ErrInvalidFile), errors.Is(err, importer.ErrInvalidOptions), errors.Is(err, errImportTimeout):
		return attemptResult{status: adminapi.JobStatusFailed, report: err.Error(), isFailure: true}
	case job.FailureCount+1 >= maxFailureCount:
		return attemptResult{status: adminapi.JobStatusFailed, report: describeTransientError(err), isFailure: true}
	default:
		return attemptResult{status: adminapi.JobStatusQueued, report: describeTransientError(err), isFailure: true}
	}
}

// describeTransientError omits the text of err, which can name internal hosts and paths.
func describeTransientError(err error) string {
	for _, cause := range []error{errWorkerLost, ErrStorageUnavailable} {
		if errors.Is(err, cause) {
			return cause.Error()
		}
	}
	return "the server had an internal error, which the worker's log describes"
}
