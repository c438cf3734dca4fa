package jobs_test

import (
	"context"
	"errors"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/jobs"
	"vaoca/server/internal/testenv"
)

// failingHandler records each call and fails it.
type failingHandler struct{ calls chan string }

func newFailingHandler() failingHandler { return failingHandler{calls: make(chan string, 100)} }

func (h failingHandler) DeliverChallenge(_ context.Context, challengeID string) error {
	h.calls <- challengeID
	return errors.New("delivery failed")
}

func (h failingHandler) DeleteExpired(context.Context) error {
	h.calls <- "DeleteExpired"
	return errors.New("cleanup failed")
}

func createWorker(t *testing.T) (*jobs.Worker, *jobs.Queue) {
	t.Helper()
	redis := testenv.OpenRedis(t)
	logger, _ := testenv.NewLogger(t)
	worker := &jobs.Worker{Redis: redis.Client, QueueName: redis.Namespace, CleanupSchedule: "@every 1s", Logger: logger}
	return worker, jobs.NewQueue(redis.Client, redis.Namespace)
}

func enqueueDelivery(t *testing.T, challengeID string) *asynq.TaskInfo {
	t.Helper()
	worker, queue := createWorker(t)
	require.NoError(t, queue.EnqueueDelivery(t.Context(), challengeID))
	tasks, err := asynq.NewInspectorFromRedisClient(worker.Redis).ListPendingTasks(worker.QueueName)
	require.NoError(t, err)
	require.Len(t, tasks, 1)
	return tasks[0]
}

func TestDeliveryJobHoldsOnlyTheChallengeID(t *testing.T) {
	assert.Equal(t, "challenge-1", string(enqueueDelivery(t, "challenge-1").Payload))
}

func TestDeliveryJobHasThreeRetries(t *testing.T) {
	assert.Equal(t, 3, enqueueDelivery(t, "challenge-1").MaxRetry)
}

func TestFailedDeliveryIsRetried(t *testing.T) {
	worker, queue := createWorker(t)
	deliverer := newFailingHandler()
	worker.Deliverer = deliverer
	testenv.StartService(t, worker.Run)

	require.NoError(t, queue.EnqueueDelivery(t.Context(), "challenge-1"))

	for range 2 {
		assert.Equal(t, "challenge-1", testenv.ReceiveValue(t, deliverer.calls))
	}
}

func TestCleanupContinuesAfterAFailedCleaner(t *testing.T) {
	worker, _ := createWorker(t)
	lastCleaner := newFailingHandler()
	worker.Cleaners = []jobs.Cleaner{newFailingHandler(), lastCleaner}

	testenv.StartService(t, worker.Run)

	assert.Equal(t, "DeleteExpired", testenv.ReceiveValue(t, lastCleaner.calls))
}

func TestInvalidCleanupScheduleIsNamed(t *testing.T) {
	worker, _ := createWorker(t)
	worker.CleanupSchedule = "hourly"

	assert.ErrorContains(t, worker.Run(t.Context()), "CLEANUP_SCHEDULE")
}
