package testenv

import (
	"cmp"
	"context"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Redis is a connection to the test server, with a namespace that no other test uses.
type Redis struct {
	URL       string
	Namespace string
	Client    *redis.Client
}

// OpenRedis connects to Redis. The namespace's job queue is deleted when the test ends.
func OpenRedis(t *testing.T) Redis {
	t.Helper()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	require.NoError(t, client.Ping(t.Context()).Err(), "tests need Redis: start it or set REDIS_URL")

	namespace := GenerateName()
	t.Cleanup(func() {
		defer client.Close()
		ctx := context.Background()
		for _, key := range client.Keys(ctx, "asynq:{"+namespace+"}:*").Val() {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, client.SRem(ctx, "asynq:queues", namespace).Err())
	})
	return Redis{URL: redisURL, Namespace: namespace, Client: client}
}
