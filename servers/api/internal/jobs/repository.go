package jobs

import (
	"context"
	"errors"
	"strings"
	"time"

	"gorm.io/gorm"

	"saybite/internal/adminapi"
	"saybite/internal/importer"
)

const maxListedJobs = 100

// ErrNotFound means that no job has the requested ID, or none in the state that an update requires.
var ErrNotFound = errors.New("job not found")

// storedJob is a row of the jobs table.
type storedJob struct {
	adminapi.Job
	IsDefaultName bool
	Attribution   string
	ColumnMapping map[string]string `gorm:"serializer:json"`
	UploadID      string
	// FailureCount omits the attempts that a worker's shutdown interrupted.
	FailureCount      int
	IsCancelRequested bool
	HasUpload         bool
	IsMailPending     bool
	// ActiveAt is the last heartbeat of a running job, and the end time of an ended one.
	ActiveAt time.Time `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (storedJob) TableName() string {
	return "jobs"
}

// repository holds every state transition of a job, each as one conditional statement. A worker's
// updates name its attempt, so they match no row once another worker has taken over the job.
type repository struct {
	db *gorm.DB
}

func (r repository) createJob(ctx context.Context, job *storedJob) error {
	return r.db.WithContext(ctx).Create(job).Error
}

func (r repository) getJob(ctx context.Context, id int64) (storedJob, error) {
	return r.queryJob(ctx, "SELECT * FROM jobs WHERE id = ?", id)
}

func (r repository) listLatestJobs(ctx context.Context) ([]adminapi.Job, error) {
	jobs := []adminapi.Job{}
	err := r.db.WithContext(ctx).Order("id DESC").Limit(maxListedJobs).Find(&jobs).Error
	return jobs, err
}

// listPendingJobs returns the jobs that need an import, a deletion or a mail, oldest first.
func (r repository) listPendingJobs(ctx context.Context) ([]storedJob, error) {
	var jobs []storedJob
	err := r.db.WithContext(ctx).Where("has_upload OR is_mail_pending").Order("id").Find(&jobs).Error
	return jobs, err
}

// listAbandonedJobs returns the running jobs that have had no heartbeat for timeout.
func (r repository) listAbandonedJobs(ctx context.Context, timeout time.Duration) ([]storedJob, error) {
	var jobs []storedJob
	err := r.db.WithContext(ctx).
		Where("has_upload AND status = 'running' AND active_at < now() - make_interval(secs => ?)", timeout.Seconds()).
		Find(&jobs).Error
	return jobs, err
}

// requestCancellation cancels a queued job. It only flags a running one, whose worker alone knows
// whether the import has committed.
func (r repository) requestCancellation(ctx context.Context, id int64) (storedJob, error) {
	return r.queryJob(ctx, `
		UPDATE jobs
		SET is_cancel_requested = true, status = CASE status WHEN 'queued' THEN 'canceled' ELSE status END,
			sequence = sequence + 1, active_at = CASE status WHEN 'queued' THEN now() ELSE active_at END
		WHERE id = ? AND status IN ('queued', 'running')
		RETURNING *`, id)
}

func (r repository) startAttempt(ctx context.Context, id int64) (storedJob, error) {
	return r.queryJob(ctx, `
		UPDATE jobs
		SET status = 'running', phase = ?, percent = 0, report = '', attempt_count = attempt_count + 1,
			sequence = sequence + 1, active_at = now()
		WHERE id = ? AND status = 'queued'
		RETURNING *`, phaseDownloading, id)
}

// saveHeartbeat records that the attempt is alive, and returns the job's current state.
func (r repository) saveHeartbeat(ctx context.Context, job storedJob, progress importer.Progress) (storedJob, error) {
	return r.queryJob(ctx, `
		UPDATE jobs
		SET phase = @phase, percent = @percent, active_at = now(),
			sequence = CASE WHEN phase = @phase AND percent = @percent THEN sequence ELSE sequence + 1 END
		WHERE id = @id AND status = 'running' AND attempt_count = @attempt
		RETURNING *`,
		map[string]any{"id": job.ID, "attempt": job.AttemptCount, "phase": progress.Phase, "percent": progress.Percent})
}

func (r repository) endAttempt(ctx context.Context, job storedJob, result attemptResult) (storedJob, error) {
	// A report can quote the file, and PostgreSQL rejects NUL and invalid UTF-8.
	report := strings.ReplaceAll(strings.ToValidUTF8(result.report, "\uFFFD"), "\x00", "")
	return r.queryJob(ctx, `
		UPDATE jobs
		SET status = CASE WHEN @status = 'queued' AND is_cancel_requested THEN 'canceled' ELSE @status END,
			phase = '', percent = CASE WHEN @status = 'succeeded' THEN 100 ELSE 0 END, report = @report,
			failure_count = CASE WHEN @isFailure THEN failure_count + 1 ELSE failure_count END,
			sequence = sequence + 1, active_at = now()
		WHERE id = @id AND status = 'running' AND attempt_count = @attempt
		RETURNING *`,
		map[string]any{"id": job.ID, "attempt": job.AttemptCount, "status": result.status, "report": report, "isFailure": result.isFailure})
}

func (r repository) markUploadDeleted(ctx context.Context, id int64) error {
	return r.db.WithContext(ctx).Exec("UPDATE jobs SET has_upload = false WHERE id = ?", id).Error
}

func (r repository) clearPendingMail(ctx context.Context, id int64) error {
	return r.db.WithContext(ctx).Exec("UPDATE jobs SET is_mail_pending = false WHERE id = ?", id).Error
}

// queryJob returns the row of statement, or ErrNotFound.
func (r repository) queryJob(ctx context.Context, statement string, arguments ...any) (storedJob, error) {
	var job storedJob
	result := r.db.WithContext(ctx).Raw(statement, arguments...).Scan(&job)
	if result.Error == nil && result.RowsAffected == 0 {
		return job, ErrNotFound
	}
	return job, result.Error
}
