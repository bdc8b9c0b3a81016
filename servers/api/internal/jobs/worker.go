package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"saybite/internal/config"
	"saybite/internal/importer"
)

const (
	// taskConcurrency lets deletions and mail proceed beside an import.
	taskConcurrency     = 4
	maxRetryDelayFactor = 20
	mailRetryPeriod     = 24 * time.Hour
	shutdownTimeout     = 20 * time.Second
)

// Timing holds the intervals of a worker.
type Timing struct {
	// PollInterval is the time between checks for a task, and between the heartbeats of an import.
	PollInterval time.Duration
	// RecoveryInterval is the time between checks for abandoned jobs and lost tasks.
	RecoveryInterval time.Duration
	// HeartbeatTimeout is the time without a heartbeat after which a running job is abandoned.
	HeartbeatTimeout time.Duration
	// RetryDelay, multiplied by the number of failures, is the delay of the next attempt.
	RetryDelay time.Duration
}

// DefaultTiming is the Timing of `saybite worker`.
var DefaultTiming = Timing{
	PollInterval:     500 * time.Millisecond,
	RecoveryInterval: 5 * time.Second,
	HeartbeatTimeout: 30 * time.Second,
	RetryDelay:       15 * time.Second,
}

// FileImporter is the part of importer.Importer that a worker calls.
type FileImporter interface {
	ImportFile(ctx context.Context, path string, options importer.Options) (importer.Summary, error)
}

// WorkerOptions holds what an entry point passes to RunWorker.
type WorkerOptions struct {
	Settings config.Worker
	Timing   Timing
	DB       *gorm.DB
	Importer FileImporter
	Logger   *slog.Logger
}

type worker struct {
	repository repository
	queue      queue
	storage    storage
	mailer     mailer
	importer   FileImporter
	timing     Timing
	logger     *slog.Logger
}

// RunWorker processes jobs until ctx is canceled. It then rolls back a running import, and returns
// its job to the queue.
func RunWorker(ctx context.Context, options WorkerOptions) error {
	mailer, err := newMailer(options.Settings.Mail)
	if err != nil {
		return err
	}
	repository := repository{options.DB}
	queue, err := newQueue(options.Settings.Queue, repository, options.Timing.RetryDelay, options.Logger)
	if err != nil {
		return err
	}
	defer queue.redis.Close()
	return worker{
		repository: repository,
		queue:      queue,
		storage:    newStorage(options.Settings.Storage),
		mailer:     mailer,
		importer:   options.Importer,
		timing:     options.Timing,
		logger:     options.Logger,
	}.processTasks(ctx)
}

func (w worker) processTasks(ctx context.Context) error {
	handlers := asynq.NewServeMux()
	// An import ignores its task's context, which asynq cancels during an outage of Redis.
	handlers.Handle(taskImportUpload, w.newHandler(func(_ context.Context, job storedJob) error { return w.runAttempt(ctx, job.ID) }))
	handlers.Handle(taskDeleteUpload, w.newHandler(w.deleteUpload))
	handlers.Handle(taskSendReport, w.newHandler(w.sendReport))
	server := w.newTaskServer()
	if err := server.Start(handlers); err != nil {
		return err
	}
	defer server.Shutdown()

	w.logger.Info("waiting for import jobs")
	for {
		if err := w.recoverAbandonedJobs(ctx); err != nil && ctx.Err() == nil {
			w.logger.Error("cannot recover abandoned jobs", "error", err)
		}
		w.queue.dispatchTasks(ctx)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(w.timing.RecoveryInterval):
		}
	}
}

func (w worker) newTaskServer() *asynq.Server {
	return asynq.NewServerFromRedisClient(w.queue.redis, asynq.Config{
		Queues:                   map[string]int{w.queue.name: 1},
		Concurrency:              taskConcurrency,
		TaskCheckInterval:        w.timing.PollInterval,
		DelayedTaskCheckInterval: w.timing.PollInterval,
		ShutdownTimeout:          shutdownTimeout,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return time.Duration(min(retryCount+1, maxRetryDelayFactor)) * w.timing.RetryDelay
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			w.logger.Error("task failed", "type", task.Type(), "job", string(task.Payload()), "error", err)
		}),
		Logger:   queueLogger{w.logger},
		LogLevel: asynq.WarnLevel,
	})
}

// newHandler passes a task's job to handleJob. After an error, asynq retries the task.
func (w worker) newHandler(handleJob func(context.Context, storedJob) error) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		id, err := strconv.ParseInt(string(task.Payload()), 10, 64)
		if err != nil {
			return fmt.Errorf("%w: %w", asynq.RevokeTask, err)
		}
		job, err := w.repository.getJob(ctx, id)
		if err == nil {
			err = handleJob(ctx, job)
		}
		if errors.Is(err, ErrNotFound) {
			// The task is obsolete: the job was canceled, or another worker has it.
			return nil
		}
		return err
	}
}
