package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"vaoca/server/internal/app"
	"vaoca/server/internal/config"
	"vaoca/server/internal/postgres"
)

const pingTimeout = 5 * time.Second

// prepareDatabases returns an error that names each unreachable server and its variable.
func prepareDatabases(ctx context.Context, cfg config.Config) error {
	const format = "cannot use %s: start it, or set %s to its address (such as %s)\n  cause: %w"
	var errs []error
	if err := postgres.CreateDatabaseIfMissing(ctx, cfg.DatabaseURL); err != nil {
		errs = append(errs, fmt.Errorf(format, "PostgreSQL", "DATABASE_URL", "postgres://user:password@localhost:5432/vaoca_dev", err))
	}
	if err := pingRedis(ctx, cfg.RedisURL); err != nil {
		errs = append(errs, fmt.Errorf(format, "Redis", "REDIS_URL", "redis://localhost:6379", err))
	}
	return errors.Join(errs...)
}

func pingRedis(ctx context.Context, redisURL string) error {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	client, err := app.NewRedisClient(redisURL)
	if err != nil {
		return err
	}
	return errors.Join(client.Ping(ctx).Err(), client.Close())
}
