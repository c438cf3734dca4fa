// Package jobs runs the background work on asynq: delivering sign-in codes and deleting expired rows.
package jobs

import (
	"context"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskDeliverChallenge = "challenge:deliver"
	taskDeleteExpired    = "expired:delete"

	deliveryMaxRetryCount = 3
	deliveryTimeout       = 30 * time.Second
	enqueueTimeout        = 3 * time.Second
)

// Queue adds jobs to the queue that a Worker of the same name processes.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns a Queue.
func NewQueue(client *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(client), name: name}
}

// EnqueueDelivery queues the delivery of a challenge. The payload is the ID alone, because asynq
// archives the payloads of failed jobs.
func (q *Queue) EnqueueDelivery(ctx context.Context, challengeID string) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskDeliverChallenge, []byte(challengeID)),
		asynq.Queue(q.name), asynq.MaxRetry(deliveryMaxRetryCount), asynq.Timeout(deliveryTimeout))
	return err
}
