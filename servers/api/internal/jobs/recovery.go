package jobs

import (
	"context"
	"errors"
	"fmt"

	"saybite/internal/importer"
)

// recoverAbandonedJobs ends the attempts of workers that have stopped sending heartbeats.
func (w worker) recoverAbandonedJobs(ctx context.Context) error {
	jobs, err := w.repository.listAbandonedJobs(ctx, w.timing.HeartbeatTimeout)
	if err != nil {
		return err
	}
	for _, job := range jobs {
		if err := w.endAbandonedAttempt(ctx, job); err != nil && !errors.Is(err, ErrNotFound) {
			return err
		}
	}
	return nil
}

// endAbandonedAttempt does not repeat an import that has committed. The retry could fail or be
// canceled, and the report would then deny a change that diners already see.
func (w worker) endAbandonedAttempt(ctx context.Context, job storedJob) error {
	if importer.Phase(job.Phase) != importer.PhaseOptimizing {
		return w.endAttempt(ctx, job, "", errWorkerLost)
	}
	summary := fmt.Sprintf("Imported dataset %q.\nThe worker stopped responding before it saved the summary.\n", job.Dataset)
	return w.endAttempt(ctx, job, summary, nil)
}
