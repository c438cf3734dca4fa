package app

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// NewRedisClient does not connect, so the server also starts during a Redis outage.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
