// Package app wires the server together. Both entry points and the tests call Run.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"vaoca/server/internal/auth"
	"vaoca/server/internal/config"
	"vaoca/server/internal/httpapi"
	"vaoca/server/internal/jobs"
	"vaoca/server/internal/postgres"
	"vaoca/server/internal/progress"
	"vaoca/server/internal/ratelimit"
	"vaoca/server/internal/realtime"
)

// Options holds what an entry point hands in.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	Now    func() time.Time
	Policy auth.Policy
	// Mailer and OtpSender may be nil, which disables that sign-in method.
	Mailer    auth.Mailer
	OtpSender auth.OtpSender
	// ExtendRouter, if not nil, adds middleware and routes.
	ExtendRouter func(gin.IRouter)
	// CheckSocketOrigin, if not nil, replaces the same-origin check of WebSocket requests.
	CheckSocketOrigin func(*http.Request) bool
}

// ListenAndRun calls Run with a listener on the configured port.
func ListenAndRun(ctx context.Context, options Options) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", options.Config.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	return Run(ctx, listener, options)
}

// Run migrates the database and serves listener until ctx is done. It then finishes the running
// requests and jobs, closes the sockets and returns.
func Run(ctx context.Context, listener net.Listener, options Options) error {
	defer listener.Close()
	cfg, logger := options.Config, options.Logger

	redisClient, err := NewRedisClient(cfg.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	pool, err := postgres.Connect(ctx, cfg.DatabaseURL, cfg.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	db, err := postgres.NewGORM(pool, logger)
	if err != nil {
		return err
	}

	limiter := ratelimit.NewLimiter(db, []byte(cfg.JWTSecret), options.Now)
	authService := &auth.Service{
		DB:        db,
		Limiter:   limiter,
		Queue:     jobs.NewQueue(redisClient, cfg.RedisNamespace),
		Mailer:    options.Mailer,
		OtpSender: options.OtpSender,
		Policy:    options.Policy,
		JWTSecret: []byte(cfg.JWTSecret),
		PublicURL: cfg.PublicURL,
		Now:       options.Now,
	}
	progressStore := progress.NewStore(db, options.Now)
	broker := realtime.NewBroker(redisClient, cfg.RedisNamespace, logger)
	sockets := realtime.NewServer(broker, authService, options.CheckSocketOrigin, logger)
	defer sockets.Shutdown()
	worker := &jobs.Worker{
		Redis:           redisClient,
		QueueName:       cfg.RedisNamespace,
		CleanupSchedule: cfg.CleanupSchedule,
		Deliverer:       authService,
		Cleaners:        []jobs.Cleaner{authService, limiter, progressStore},
		Logger:          logger,
	}
	router, err := httpapi.NewRouter(&httpapi.Handler{
		Auth:         authService,
		Progress:     progressStore,
		Broker:       broker,
		Sockets:      sockets,
		PingPostgres: pool.PingContext,
		PingRedis:    func(ctx context.Context) error { return redisClient.Ping(ctx).Err() },
	}, httpapi.RouterOptions{Logger: logger, TrustedProxies: cfg.TrustedProxies, Extend: options.ExtendRouter})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return broker.Run(ctx) })
	group.Go(func() error { return worker.Run(ctx) })
	group.Go(func() error { return serveHTTP(ctx, listener, router, logger) })
	return group.Wait()
}
