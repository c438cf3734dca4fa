// Package postgres opens and migrates the database.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"vaoca/server/migrations"
)

const (
	connectTimeout     = 10 * time.Second
	connectionLifetime = 30 * time.Minute
	slowQueryThreshold = time.Second
	// insertBatchSize is far below the limit of 65,535 parameters, because each distinct batch
	// size becomes a prepared statement that every connection caches.
	insertBatchSize = 100
)

// Connect opens a connection pool and checks that the database answers.
func Connect(ctx context.Context, databaseURL string, maxConnections int) (*sql.DB, error) {
	pool, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(connectionLifetime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	return pool, nil
}

// Migrate applies pending migrations under a per-schema lock, so instances may start together.
func Migrate(ctx context.Context, pool *sql.DB) error {
	var lockID int64
	if err := pool.QueryRowContext(ctx, "SELECT hashtext('migrations:' || current_schema())").Scan(&lockID); err != nil {
		return fmt.Errorf("derive migration lock ID: %w", err)
	}
	const retryIntervalSeconds, maxRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockID(lockID), lock.WithLockTimeout(retryIntervalSeconds, maxRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// NewGORM wraps pool. Failed and slow queries are logged without their parameter values.
func NewGORM(pool *sql.DB, logger *slog.Logger) (*gorm.DB, error) {
	return gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		CreateBatchSize:        insertBatchSize,
		SkipDefaultTransaction: true,
		// gormlogger.NewSlogLogger would format every statement, logged or not.
		Logger: gormlogger.New(slog.NewLogLogger(logger.Handler(), slog.LevelWarn), gormlogger.Config{
			LogLevel:                  gormlogger.Warn,
			SlowThreshold:             slowQueryThreshold,
			ParameterizedQueries:      true,
			IgnoreRecordNotFoundError: true,
		}),
	})
}
