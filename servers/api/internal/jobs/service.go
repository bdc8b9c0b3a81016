// Package jobs imports uploaded files in the background. A Service accepts the uploads, and a worker
// imports each one, deletes it and mails the report.
//
// PostgreSQL holds all state. The tasks in Redis are derived from it periodically, and each
// handler checks it first, so a lost or duplicated task changes no result.
package jobs

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"saybite/internal/adminapi"
	"saybite/internal/config"
	"saybite/internal/importer"
)

// statementTimeout limits a write that must outlast the cancellation of its caller.
const statementTimeout = 10 * time.Second

var (
	// ErrAlreadyEnded is the error of CancelJob for a job with a final status.
	ErrAlreadyEnded = errors.New("the job has already ended")
	// ErrIncompleteUpload is wrapped by the error of CreateJob when reading the content fails.
	ErrIncompleteUpload = errors.New("the upload is incomplete")
)

// Service creates, lists and cancels jobs.
type Service struct {
	repository repository
	queue      queue
	storage    storage
	logger     *slog.Logger
}

// NewService returns a Service without contacting Redis or S3. Release it with Close.
func NewService(db *gorm.DB, queueSettings config.Queue, storageSettings config.Storage, logger *slog.Logger) (*Service, error) {
	repository := repository{db}
	queue, err := newQueue(queueSettings, repository, DefaultTiming.RetryDelay, logger)
	if err != nil {
		return nil, err
	}
	return &Service{repository: repository, queue: queue, storage: newStorage(storageSettings), logger: logger}, nil
}

// Close closes the connections to Redis.
func (s *Service) Close() {
	s.queue.redis.Close()
}

// CreateJob stores content and queues its import. It succeeds while Redis is down.
func (s *Service) CreateJob(ctx context.Context, operatorEmail string, options importer.Options, content io.Reader) (adminapi.Job, error) {
	if err := options.Validate(); err != nil {
		return adminapi.Job{}, err
	}
	job := storedJob{
		Job:           adminapi.Job{Dataset: options.Dataset, OperatorEmail: operatorEmail, Status: adminapi.JobStatusQueued},
		IsDefaultName: options.IsDefaultName,
		Attribution:   options.Attribution,
		ColumnMapping: options.ColumnMapping,
		UploadID:      rand.Text(),
		HasUpload:     true,
		IsMailPending: true,
	}
	if err := s.saveUpload(ctx, job.UploadID, content); err != nil {
		return adminapi.Job{}, err
	}
	// A canceled INSERT can still commit, and would then lose its upload.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), statementTimeout)
	defer cancel()
	if err := s.repository.createJob(ctx, &job); err != nil {
		return adminapi.Job{}, errors.Join(err, s.storage.deleteUpload(context.WithoutCancel(ctx), job.UploadID))
	}
	s.queue.dispatchTasks(ctx)
	return job.Job, nil
}

// saveUpload tells a failure of the sender from a failure of the storage.
func (s *Service) saveUpload(ctx context.Context, uploadID string, content io.Reader) error {
	reader := &errorRecordingReader{source: content}
	err := s.storage.saveUpload(ctx, uploadID, reader)
	if reader.err != nil {
		return fmt.Errorf("%w: %w", ErrIncompleteUpload, reader.err)
	}
	if err != nil {
		s.logger.Error("cannot store an upload", "error", err)
	}
	return err
}

// GetJob returns the current state of a job.
func (s *Service) GetJob(ctx context.Context, id int64) (adminapi.Job, error) {
	job, err := s.repository.getJob(ctx, id)
	return job.Job, err
}

// ListJobs returns the latest jobs, newest first.
func (s *Service) ListJobs(ctx context.Context) ([]adminapi.Job, error) {
	return s.repository.listLatestJobs(ctx)
}

// CancelJob cancels a queued job, or asks the worker of a running job to roll back.
func (s *Service) CancelJob(ctx context.Context, id int64) (adminapi.Job, error) {
	job, err := s.repository.requestCancellation(ctx, id)
	if errors.Is(err, ErrNotFound) {
		if _, err = s.repository.getJob(ctx, id); err == nil {
			err = ErrAlreadyEnded
		}
	}
	if err != nil {
		return adminapi.Job{}, err
	}
	s.queue.dispatchTasks(ctx)
	return job.Job, nil
}

type errorRecordingReader struct {
	source io.Reader
	err    error
}

func (r *errorRecordingReader) Read(buffer []byte) (int, error) {
	count, err := r.source.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		r.err = err
	}
	return count, err
}
