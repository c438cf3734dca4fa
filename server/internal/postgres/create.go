package postgres

import (
	"context"
	"errors"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	sqlStateUnknownDatabase   = "3D000"
	sqlStateDuplicateDatabase = "42P04"
	sqlStateUniqueViolation   = "23505"
)

// CreateDatabaseIfMissing creates the database that databaseURL names, which needs the CREATEDB
// privilege. The release entry does not call it, so that a mistyped name fails there.
func CreateDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connConfig.ConnectTimeout = connectTimeout
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err == nil {
		return conn.Close(ctx)
	}
	if !hasSQLState(err, sqlStateUnknownDatabase) {
		return err
	}

	createStatement := "CREATE DATABASE " + pgx.Identifier{connConfig.Database}.Sanitize()
	connConfig.Database = "postgres"
	if conn, err = pgx.ConnectConfig(ctx, connConfig); err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, createStatement)
	if hasSQLState(err, sqlStateDuplicateDatabase, sqlStateUniqueViolation) {
		return nil // Another process created it first.
	}
	return err
}

func hasSQLState(err error, sqlStates ...string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(sqlStates, pgError.Code)
}
