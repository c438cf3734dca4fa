// Package testenv gives each test isolated data on real PostgreSQL and Redis servers, and local
// stand-ins for the rest of the environment. A missing server fails the test.
package testenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"vaoca/server/internal/postgres"
)

// MaxConnections keeps the test packages, which run in parallel, within PostgreSQL's default limit.
const MaxConnections = 5

// CreateSchema creates an empty schema for the test and returns a database URL that selects it.
func CreateSchema(t *testing.T) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/vaoca_test?sslmode=disable"))
	require.NoError(t, err)
	err = postgres.CreateDatabaseIfMissing(t.Context(), databaseURL.String())
	require.NoError(t, err, "tests need PostgreSQL: start it or set DATABASE_URL")
	pool, err := postgres.Connect(t.Context(), databaseURL.String(), 1)
	require.NoError(t, err)

	schema := GenerateName()
	_, err = pool.ExecContext(t.Context(), "CREATE SCHEMA "+schema)
	require.NoError(t, err)
	t.Cleanup(func() {
		defer pool.Close()
		_, err := pool.ExecContext(context.Background(), "DROP SCHEMA "+schema+" CASCADE")
		require.NoError(t, err)
	})

	query := databaseURL.Query()
	query.Set("search_path", schema)
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

// OpenDatabase connects to databaseURL until the test ends, and applies the migrations.
func OpenDatabase(t *testing.T, databaseURL string) *gorm.DB {
	t.Helper()
	pool, err := postgres.Connect(t.Context(), databaseURL, MaxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	require.NoError(t, postgres.Migrate(t.Context(), pool))
	db, err := postgres.NewGORM(pool, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	return db
}

// CountRows returns the number of rows in table.
func CountRows(t *testing.T, db *gorm.DB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// Lock is an open transaction whose locks pause another one at a known statement.
type Lock struct {
	t  *testing.T
	tx *gorm.DB
}

// AcquireLock runs statement in a transaction that stays open until Commit.
func AcquireLock(t *testing.T, db *gorm.DB, statement string) *Lock {
	t.Helper()
	tx := db.WithContext(t.Context()).Begin()
	require.NoError(t, tx.Exec(statement).Error)
	return &Lock{t: t, tx: tx}
}

// WaitUntilContended returns once another transaction waits for the lock.
func (l *Lock) WaitUntilContended() {
	l.t.Helper()
	WaitUntil(l.t, func() bool {
		return CountRows(l.t, l.tx.Where("NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"), "pg_locks") > 0
	})
}

// Commit releases the lock.
func (l *Lock) Commit() {
	l.t.Helper()
	require.NoError(l.t, l.tx.Commit().Error)
}

// GenerateName returns a unique name for a database, schema or namespace.
func GenerateName() string {
	return "vaoca_test_" + strings.ToLower(rand.Text())
}
