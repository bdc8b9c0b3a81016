package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"saybite/internal/adminapi"
	"saybite/internal/config"
)

// The task types. The payload of each is a job's ID.
const (
	taskImportUpload = "import_upload"
	taskDeleteUpload = "delete_upload"
	taskSendReport   = "send_report"
)

const dispatchTimeout = 3 * time.Second

// queue derives asynq's tasks from the state of the jobs.
type queue struct {
	redis      *redis.Client
	name       string
	repository repository
	retryDelay time.Duration
	logger     *slog.Logger
}

// newQueue does not connect, so a process starts while Redis is down.
func newQueue(settings config.Queue, repository repository, retryDelay time.Duration, logger *slog.Logger) (queue, error) {
	options, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error can quote the URL's password.
		return queue{}, errors.New("REDIS_URL must have the form redis://USER:PASSWORD@HOST:PORT/DATABASE_NUMBER")
	}
	options.ContextTimeoutEnabled = true
	return queue{redis: redis.NewClient(options), name: settings.Name, repository: repository, retryDelay: retryDelay, logger: logger}, nil
}

// dispatchTasks enqueues each task that a job needs and Redis lacks. A failure is only logged,
// because every worker repeats the call periodically.
func (q queue) dispatchTasks(ctx context.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), dispatchTimeout)
	defer cancel()
	if err := q.enqueueTasks(ctx); err != nil {
		q.logger.Error("cannot dispatch tasks", "error", err)
	}
}

func (q queue) enqueueTasks(ctx context.Context) error {
	jobs, err := q.repository.listPendingJobs(ctx)
	if err != nil {
		return err
	}
	client := asynq.NewClientFromRedisClient(q.redis)
	for _, task := range q.listTasks(jobs) {
		if _, err := client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return err
		}
	}
	return nil
}

// listTasks starts a job only after every earlier one has ended. Otherwise the retry of an old
// upload could replace a newer one.
func (q queue) listTasks(pendingJobs []storedJob) []*asynq.Task {
	var tasks []*asynq.Task
	haveEarlierJobsEnded := true
	for _, job := range pendingJobs {
		if job.Status == adminapi.JobStatusQueued && haveEarlierJobsEnded {
			tasks = append(tasks, q.newTask(taskImportUpload, job, time.Duration(job.FailureCount)*q.retryDelay))
		}
		if job.HasEnded() && job.HasUpload {
			tasks = append(tasks, q.newTask(taskDeleteUpload, job, 0))
		}
		if job.HasEnded() && job.IsMailPending {
			tasks = append(tasks, q.newTask(taskSendReport, job, 0))
		}
		haveEarlierJobsEnded = haveEarlierJobsEnded && job.HasEnded()
	}
	return tasks
}

func (q queue) newTask(taskType string, job storedJob, delay time.Duration) *asynq.Task {
	return asynq.NewTask(taskType, []byte(strconv.FormatInt(job.ID, 10)),
		asynq.Queue(q.name),
		// The ID prevents duplicates. It includes the attempt, because a killed worker's task stays
		// in Redis for up to two minutes.
		asynq.TaskID(fmt.Sprintf("%s:%d:%d", taskType, job.ID, job.AttemptCount)),
		asynq.ProcessIn(delay),
		asynq.Timeout(importTimeout),
		// The handlers decide when to give up. A task that asynq archived would keep its ID reserved.
		asynq.MaxRetry(math.MaxInt32),
	)
}
