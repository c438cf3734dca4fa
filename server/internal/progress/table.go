package progress

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vaoca/server/api"
)

// table describes where one type of record is stored. The record's fields map to its columns.
type table[Record any] struct {
	name       string
	recordType api.RecordType
	keyColumn  string
	getKey     func(Record) string
	// quota is the maximum number of rows per account.
	quota int
	// isImmutable keeps the stored row when its key is pushed again.
	isImmutable bool
}

var (
	xpDays = table[api.XpDay]{
		name:       "xp_days",
		recordType: api.RecordTypeXpByDay,
		keyColumn:  "date",
		getKey:     func(day api.XpDay) string { return string(day.Date) },
		quota:      20_000,
	}
	cards = table[api.Card]{
		name:       "cards",
		recordType: api.RecordTypeCards,
		keyColumn:  "word_id",
		getKey:     func(card api.Card) string { return card.WordID },
		quota:      20_000,
	}
	lessons = table[api.LessonProgress]{
		name:       "lesson_progress",
		recordType: api.RecordTypeLessonProgress,
		keyColumn:  "lesson_id",
		getKey:     func(lesson api.LessonProgress) string { return lesson.LessonID },
		quota:      2_000,
	}
	attempts = table[api.Attempt]{
		name:        "attempts",
		recordType:  api.RecordTypeAttempts,
		keyColumn:   "id",
		getKey:      func(attempt api.Attempt) string { return attempt.ID },
		quota:       20_000,
		isImmutable: true,
	}
)

type recordRow[Record any] struct {
	UserID   string `gorm:"primaryKey"`
	Revision int64
	Record   Record `gorm:"embedded"`
}

func (t table[Record]) scopeToUser(tx *gorm.DB, userID string) *gorm.DB {
	return tx.Table(t.name).Where("user_id = ?", userID)
}

func (t table[Record]) selectChanged(tx *gorm.DB, userID string, sinceRevision int64) ([]Record, error) {
	records := []Record{}
	if err := t.scopeToUser(tx, userID).Where("revision > ?", sinceRevision).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("select %s: %w", t.name, err)
	}
	return records, nil
}

// upsertRecords writes records at the account's revision. Of records with one key it keeps the
// last, because PostgreSQL rejects an upsert that affects a row twice.
func (t table[Record]) upsertRecords(tx *gorm.DB, account accountRow, records []Record) error {
	if len(records) == 0 {
		return nil
	}
	lastIndexByKey := make(map[string]int, len(records))
	for index, record := range records {
		lastIndexByKey[t.getKey(record)] = index
	}
	rows := make([]recordRow[Record], 0, len(lastIndexByKey))
	for index, record := range records {
		if lastIndexByKey[t.getKey(record)] == index {
			rows = append(rows, recordRow[Record]{UserID: account.ID, Revision: account.Revision, Record: record})
		}
	}

	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: t.keyColumn}},
		DoNothing: t.isImmutable,
		UpdateAll: !t.isImmutable,
	}
	if err := tx.Table(t.name).Clauses(onConflict).Create(&rows).Error; err != nil {
		return fmt.Errorf("upsert %s: %w", t.name, err)
	}
	return nil
}
