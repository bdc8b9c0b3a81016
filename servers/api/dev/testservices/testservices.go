// Package testservices gives each test a task queue, a bucket and a mail server of its own, and
// simulates their outages. The queue is in the Redis of REDIS_URL when that variable is set.
package testservices

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saybite/dev/standin"
	"saybite/internal/config"
	"saybite/internal/jobs"
	"saybite/internal/testlog"
)

const inboxSize = 100

// workerTiming has a heartbeat timeout that a slow machine cannot reach by accident.
var workerTiming = jobs.Timing{
	PollInterval:     pollInterval,
	RecoveryInterval: pollInterval,
	HeartbeatTimeout: 10 * time.Minute,
	RetryDelay:       time.Millisecond,
}

// Services holds the settings and the state of one test's services.
type Services struct {
	Settings      config.Worker
	IsStorageDown atomic.Bool
	IsMailDown    atomic.Bool
	// Inbox receives each delivered mail.
	Inbox chan standin.Message

	storageHandler http.Handler
}

// Start returns services that stop when the test ends.
func Start(t testing.TB) *Services {
	t.Helper()
	services := &Services{Inbox: make(chan standin.Message, inboxSize)}
	services.Settings = config.Worker{Queue: createQueue(t), Storage: services.startStorage(t), Mail: services.startMail(t)}
	return services
}

func createQueue(t testing.TB) config.Queue {
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		return startRedis(t).Settings
	}
	queue := config.Queue{RedisURL: redisURL, Name: "saybite_test_" + rand.Text()}
	t.Cleanup(func() { deleteQueue(t, queue) })
	return queue
}

func startRedis(t testing.TB) standin.Redis {
	server, err := standin.StartRedis()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

// deleteQueue deletes the keys of queue alone, because the Redis can hold other data.
func deleteQueue(t testing.TB, queue config.Queue) {
	options, err := redis.ParseURL(queue.RedisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	// t.Context is already canceled when cleanup functions run.
	ctx := context.Background()
	keys := client.Scan(ctx, 0, "asynq:{"+queue.Name+"}:*", 1000).Iterator()
	for keys.Next(ctx) {
		require.NoError(t, client.Del(ctx, keys.Val()).Err())
	}
	require.NoError(t, errors.Join(keys.Err(), client.SRem(ctx, "asynq:queues", queue.Name).Err()))
}

func (s *Services) startStorage(t testing.TB) config.Storage {
	store, err := standin.StartS3()
	require.NoError(t, err)
	t.Cleanup(store.Close)
	s.storageHandler = store.Config.Handler
	proxy := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		if s.IsStorageDown.Load() {
			// The SDK would spend seconds on retrying a 503.
			response.WriteHeader(http.StatusInsufficientStorage)
			return
		}
		s.storageHandler.ServeHTTP(response, request)
	}))
	t.Cleanup(proxy.Close)
	store.Settings.Endpoint = proxy.URL
	return store.Settings
}

func (s *Services) startMail(t testing.TB) config.Mail {
	server, err := standin.StartSMTP(func(message standin.Message) error {
		if s.IsMailDown.Load() {
			return errors.New("simulated mail outage")
		}
		s.Inbox <- message
		return nil
	})
	require.NoError(t, err)
	t.Cleanup(func() { server.Close() })
	return server.Settings
}

// UseStandInRedis moves the queue to a Redis that the test may disrupt. Call it before Settings is used.
func (s *Services) UseStandInRedis(t testing.TB) standin.Redis {
	server := startRedis(t)
	s.Settings.Queue = server.Settings
	return server
}

// DeleteTasks has the effect on the queue of a Redis that restarts without persistence.
func (s *Services) DeleteTasks(t testing.TB) {
	deleteQueue(t, s.Settings.Queue)
}

// GetAdminSettings returns settings for the /admin routes, with an upload limit of 1 MiB.
func (s *Services) GetAdminSettings() config.Admin {
	return config.Admin{JWTSecret: strings.Repeat("s", 32), MaxUploadMiB: 1, Queue: s.Settings.Queue, Storage: s.Settings.Storage}
}

// StartWorker runs a worker until stop is called or the test ends.
func (s *Services) StartWorker(t testing.TB, db *gorm.DB, importer jobs.FileImporter) (log *testlog.Recorder, stop func()) {
	logger, log := testlog.NewLogger()
	options := jobs.WorkerOptions{Settings: s.Settings, Timing: workerTiming, DB: db, Importer: importer, Logger: logger}
	ctx, cancel := context.WithCancel(t.Context())
	runErrors := make(chan error, 1)
	go func() { runErrors <- jobs.RunWorker(ctx, options) }()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-runErrors)
	})
	t.Cleanup(stop)
	return log, stop
}

// CountUploads counts the bucket's objects and its unfinished multipart uploads.
func (s *Services) CountUploads() int {
	uploadCount := 0
	for _, query := range []string{"", "?uploads"} {
		listing := httptest.NewRecorder()
		s.storageHandler.ServeHTTP(listing, httptest.NewRequest(http.MethodGet, "/"+s.Settings.Storage.Bucket+query, nil))
		uploadCount += strings.Count(listing.Body.String(), "<Key>")
	}
	return uploadCount
}
