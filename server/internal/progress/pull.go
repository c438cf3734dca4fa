package progress

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"vaoca/server/api"
)

// Pull returns the user's records written after sinceRevision, and the revision of that snapshot.
// currentRevision is the account's revision as read earlier in the request; if the device already
// has it, Pull runs no query.
func (s *Store) Pull(ctx context.Context, userID string, sinceRevision, currentRevision int64) (api.PullResponse, error) {
	if sinceRevision >= currentRevision {
		return api.PullResponse{
			Revision:       currentRevision,
			XpByDay:        []api.XpDay{},
			Cards:          []api.Card{},
			LessonProgress: []api.LessonProgress{},
			Attempts:       []api.Attempt{},
		}, nil
	}

	var changes api.PullResponse
	// QueryFields selects the record's columns, without user_id and revision.
	err := s.db.Session(&gorm.Session{Context: ctx, QueryFields: true}).Transaction(func(tx *gorm.DB) (err error) {
		if changes.Revision, err = selectRevision(tx, userID); err != nil {
			return err
		}
		if changes.Profile, err = selectChangedProfile(tx, userID, sinceRevision); err != nil {
			return err
		}
		if changes.XpByDay, err = xpDays.selectChanged(tx, userID, sinceRevision); err != nil {
			return err
		}
		if changes.Cards, err = cards.selectChanged(tx, userID, sinceRevision); err != nil {
			return err
		}
		if changes.LessonProgress, err = lessons.selectChanged(tx, userID, sinceRevision); err != nil {
			return err
		}
		changes.Attempts, err = attempts.selectChanged(tx, userID, sinceRevision)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return changes, err
}

func selectRevision(tx *gorm.DB, userID string) (int64, error) {
	var account accountRow
	err := tx.Select("revision").Take(&account, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, errAccountDeleted
	}
	if err != nil {
		return 0, fmt.Errorf("select revision: %w", err)
	}
	return account.Revision, nil
}
