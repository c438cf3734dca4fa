package postgres_test

import (
	"database/sql"
	"errors"
	"net/url"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/postgres"
	"vaoca/server/internal/testenv"
	"vaoca/server/migrations"
)

func connectToEmptySchema(t *testing.T) *sql.DB {
	t.Helper()
	pool, err := postgres.Connect(t.Context(), testenv.CreateSchema(t), testenv.MaxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { pool.Close() })
	return pool
}

func TestConcurrentCallersCanCreateAMissingDatabase(t *testing.T) {
	databaseURL, err := url.Parse(testenv.CreateSchema(t))
	require.NoError(t, err)
	db := testenv.OpenDatabase(t, databaseURL.String())
	databaseURL.Path = testenv.GenerateName()

	errs := testenv.RunConcurrently(3, func(int) error { return postgres.CreateDatabaseIfMissing(t.Context(), databaseURL.String()) })

	require.NoError(t, db.Exec("DROP DATABASE "+databaseURL.Path).Error)
	assert.NoError(t, errors.Join(errs...))
}

func TestInstancesCanMigrateAtTheSameTime(t *testing.T) {
	pool := connectToEmptySchema(t)

	errs := testenv.RunConcurrently(3, func(int) error { return postgres.Migrate(t.Context(), pool) })

	assert.NoError(t, errors.Join(errs...))
}

func TestMigrationsCanBeRolledBackAndAppliedAgain(t *testing.T) {
	pool := connectToEmptySchema(t)
	require.NoError(t, postgres.Migrate(t.Context(), pool))
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	assert.NoError(t, postgres.Migrate(t.Context(), pool))
}

func TestFailedQueryIsLoggedWithoutItsParameters(t *testing.T) {
	logger, log := testenv.NewLogger(t)
	db, err := postgres.NewGORM(connectToEmptySchema(t), logger)
	require.NoError(t, err)

	require.Error(t, db.Exec("INSERT INTO missing_table VALUES (?)", "lan@example.com").Error)

	assert.Contains(t, log.String(), "INSERT INTO missing_table")
	assert.NotContains(t, log.String(), "lan@example.com")
}
