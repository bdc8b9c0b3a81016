package jobs

import (
	"context"
	"errors"
	"os"
	"time"
)

func (w worker) deleteUpload(ctx context.Context, job storedJob) error {
	if !job.HasEnded() {
		return nil
	}
	if err := errors.Join(w.storage.deleteUpload(ctx, job.UploadID), os.RemoveAll(getDownloadDirectory(job))); err != nil {
		return err
	}
	return w.repository.markUploadDeleted(ctx, job.ID)
}

func (w worker) sendReport(ctx context.Context, job storedJob) error {
	if !job.HasEnded() || !job.IsMailPending {
		return nil
	}
	if err := w.mailer.sendReport(ctx, job.Job); err != nil {
		if time.Since(job.ActiveAt) < mailRetryPeriod {
			return err
		}
		w.logger.Error("report is undeliverable", "job", job.ID, "error", err)
	}
	return w.repository.clearPendingMail(ctx, job.ID)
}
