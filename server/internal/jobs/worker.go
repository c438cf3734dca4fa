package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// A user is waiting for each delivery, so these are shorter than asynq's defaults.
const (
	pollInterval      = 100 * time.Millisecond
	retryPollInterval = 500 * time.Millisecond
	firstRetryDelay   = 2 * time.Second
)

const workerConcurrency = 8

// Deliverer sends a challenge's code.
type Deliverer interface {
	DeliverChallenge(ctx context.Context, challengeID string) error
}

// Cleaner deletes expired rows. Every instance schedules it, so it must be idempotent.
type Cleaner interface {
	DeleteExpired(ctx context.Context) error
}

// Worker processes queued jobs and schedules the periodic cleanup.
type Worker struct {
	Redis     *redis.Client
	QueueName string
	// CleanupSchedule is a cron expression.
	CleanupSchedule string
	Deliverer       Deliverer
	Cleaners        []Cleaner
	Logger          *slog.Logger
}

// Run processes jobs until ctx is done, then waits for the running ones. It keeps running through
// a Redis outage.
func (w *Worker) Run(ctx context.Context) error {
	logger := asynqLogger{w.Logger}
	scheduler := asynq.NewScheduler(redisClientFactory{*w.Redis.Options()}, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	cleanupTask := asynq.NewTask(taskDeleteExpired, nil, asynq.Queue(w.QueueName), asynq.MaxRetry(0))
	if _, err := scheduler.Register(w.CleanupSchedule, cleanupTask); err != nil {
		return fmt.Errorf("parse CLEANUP_SCHEDULE: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	mux := asynq.NewServeMux()
	mux.HandleFunc(taskDeliverChallenge, w.deliverChallenge)
	mux.HandleFunc(taskDeleteExpired, w.deleteExpired)
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{w.QueueName: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: retryPollInterval,
		RetryDelayFunc:           calculateRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(w.logFailure),
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	<-ctx.Done()
	return nil
}

func (w *Worker) deliverChallenge(ctx context.Context, task *asynq.Task) error {
	return w.Deliverer.DeliverChallenge(ctx, string(task.Payload()))
}

func (w *Worker) deleteExpired(ctx context.Context, _ *asynq.Task) error {
	var errs []error
	for _, cleaner := range w.Cleaners {
		errs = append(errs, cleaner.DeleteExpired(ctx))
	}
	return errors.Join(errs...)
}

func (w *Worker) logFailure(ctx context.Context, task *asynq.Task, err error) {
	w.Logger.ErrorContext(ctx, "job failed", "type", task.Type(), "error", err)
}

func calculateRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return firstRetryDelay << retryCount
}

// redisClientFactory gives the scheduler its own client, because it closes the client at shutdown.
type redisClientFactory struct{ options redis.Options }

func (f redisClientFactory) MakeRedisClient() any { return redis.NewClient(&f.options) }
