package progress

import (
	"fmt"

	"gorm.io/gorm"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
)

// upsertWithinQuota writes records, or returns a quota_exceeded error that names those that do
// not fit. Updates of stored records always fit, so a full account keeps syncing.
func (t table[Record]) upsertWithinQuota(tx *gorm.DB, account accountRow, records []Record) error {
	if len(records) == 0 {
		return nil
	}
	excessRecords, err := t.findExcessRecords(tx, account.ID, records)
	if err != nil {
		return fmt.Errorf("check quota of %s: %w", t.name, err)
	}
	if len(excessRecords) > 0 {
		return &apierror.Error{
			Code:           api.ErrorCodeQuotaExceeded,
			Message:        fmt.Sprintf("an account holds at most %d records in %s", t.quota, t.recordType),
			InvalidRecords: excessRecords,
		}
	}
	return t.upsertRecords(tx, account, records)
}

func (t table[Record]) findExcessRecords(tx *gorm.DB, userID string, records []Record) ([]api.InvalidRecord, error) {
	var rowCount int64
	if err := t.scopeToUser(tx, userID).Count(&rowCount).Error; err != nil {
		return nil, err
	}
	if int(rowCount)+len(records) <= t.quota {
		return nil, nil
	}

	var storedRecords []Record
	if err := t.scopeToUser(tx, userID).Select(t.keyColumn).Find(&storedRecords).Error; err != nil {
		return nil, err
	}
	acceptedKeys := make(map[string]bool, t.quota)
	for _, record := range storedRecords {
		acceptedKeys[t.getKey(record)] = true
	}
	var excessRecords []api.InvalidRecord
	for _, record := range records {
		key := t.getKey(record)
		if acceptedKeys[key] || len(acceptedKeys) < t.quota {
			acceptedKeys[key] = true
		} else {
			excessRecords = append(excessRecords, api.InvalidRecord{Type: t.recordType, ID: key})
		}
	}
	return excessRecords, nil
}

// evictOldestAttempts keeps the account's newest attempts, up to the quota.
func evictOldestAttempts(tx *gorm.DB, account accountRow) error {
	if account.AttemptCountUpperBound <= attempts.quota {
		return nil
	}
	var rowCount int64
	if err := attempts.scopeToUser(tx, account.ID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count attempts: %w", err)
	}
	keptCount := min(int(rowCount), attempts.quota)
	if excessCount := int(rowCount) - keptCount; excessCount > 0 {
		oldestIDs := attempts.scopeToUser(tx, account.ID).Select("id").Order("at").Limit(excessCount)
		if err := attempts.scopeToUser(tx, account.ID).Delete(&api.Attempt{}, "id IN (?)", oldestIDs).Error; err != nil {
			return fmt.Errorf("evict attempts: %w", err)
		}
	}
	if err := tx.Model(&account).Update("attempt_count_upper_bound", keptCount).Error; err != nil {
		return fmt.Errorf("update attempt count: %w", err)
	}
	return nil
}
