// Package progress stores each account's synced records.
//
// Devices merge; the server only orders their writes. An account has a revision, each push
// increments it, and each row carries the revision that wrote it. A push based on an older
// revision is refused, so a device never overwrites a record that it has not merged.
package progress

import (
	"context"
	"time"

	"gorm.io/gorm"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
)

const attemptRetention = 30 * 24 * time.Hour

// errAccountDeleted is returned when the account was deleted after the request was authenticated.
var errAccountDeleted = apierror.New(api.ErrorCodeUnauthorized, "account is deleted")

// Store reads and writes synced records.
type Store struct {
	db  *gorm.DB
	now func() time.Time
}

// NewStore returns a Store.
func NewStore(db *gorm.DB, now func() time.Time) *Store {
	return &Store{db: db, now: now}
}

// DeleteExpired deletes the attempts that are too old for the app's error chart.
func (s *Store) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Table(attempts.name).
		Delete(&api.Attempt{}, "at < ?", s.now().Add(-attemptRetention)).Error
}

// accountRow is the sync state in the users table.
type accountRow struct {
	ID                     string
	Revision               int64
	AttemptCountUpperBound int
}

func (accountRow) TableName() string { return "users" }
