package progress

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
)

// Push validates and stores the request's records in one transaction, and returns the account's
// new revision.
func (s *Store) Push(ctx context.Context, userID string, request api.PushRequest) (int64, error) {
	if err := validateRecords(request); err != nil {
		return 0, err
	}
	var account accountRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if account, err = advanceRevision(tx, userID, request); err != nil {
			return err
		}
		return writeRecords(tx, account, request)
	})
	return account.Revision, err
}

// advanceRevision compares and increments the revision. Its row lock, held until the transaction
// ends, serializes the account's pushes and its deletion.
func advanceRevision(tx *gorm.DB, userID string, request api.PushRequest) (accountRow, error) {
	baseRevision := *request.BaseRevision
	nextRevision := baseRevision
	// An empty push that changed the revision would make two live devices sync each other forever.
	if hasRecords(request) {
		nextRevision++
	}

	account := accountRow{ID: userID}
	result := tx.Model(&account).
		Clauses(clause.Returning{Columns: []clause.Column{{Name: "revision"}, {Name: "attempt_count_upper_bound"}}}).
		Where("revision = ?", baseRevision).
		Updates(map[string]any{
			"revision":                  nextRevision,
			"attempt_count_upper_bound": gorm.Expr("attempt_count_upper_bound + ?", len(request.Attempts)),
		})
	if result.Error != nil {
		return accountRow{}, fmt.Errorf("update revision: %w", result.Error)
	}
	if result.RowsAffected == 1 {
		return account, nil
	}

	revision, err := selectRevision(tx, userID)
	if err != nil {
		return accountRow{}, err
	}
	return accountRow{}, apierror.New(api.ErrorCodeStaleRevision, "baseRevision is %d, but the account's revision is %d", baseRevision, revision)
}

func hasRecords(request api.PushRequest) bool {
	return request.Profile != nil ||
		len(request.XpByDay)+len(request.Cards)+len(request.LessonProgress)+len(request.Attempts) > 0
}

func writeRecords(tx *gorm.DB, account accountRow, request api.PushRequest) error {
	if request.Profile != nil {
		if err := upsertProfile(tx, account, *request.Profile); err != nil {
			return err
		}
	}
	if err := xpDays.upsertWithinQuota(tx, account, request.XpByDay); err != nil {
		return err
	}
	if err := cards.upsertWithinQuota(tx, account, request.Cards); err != nil {
		return err
	}
	if err := lessons.upsertWithinQuota(tx, account, request.LessonProgress); err != nil {
		return err
	}
	if err := attempts.upsertRecords(tx, account, request.Attempts); err != nil {
		return err
	}
	return evictOldestAttempts(tx, account)
}
