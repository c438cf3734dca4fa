package progress

import (
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vaoca/server/api"
)

type profileRow struct {
	UserID            string `gorm:"primaryKey"`
	Revision          int64
	SettingsUpdatedAt api.Timestamp
	Settings          api.Settings         `gorm:"serializer:json"`
	Badges            []api.Badge          `gorm:"serializer:json"`
	ExtendedUnlocks   []api.ExtendedUnlock `gorm:"serializer:json"`
}

func (profileRow) TableName() string { return "profiles" }

// selectChangedProfile returns nil if the profile was not written after sinceRevision.
func selectChangedProfile(tx *gorm.DB, userID string, sinceRevision int64) (*api.Profile, error) {
	var row profileRow
	err := tx.Take(&row, "user_id = ? AND revision > ?", userID, sinceRevision).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("select profile: %w", err)
	}
	return &api.Profile{
		Settings:          row.Settings,
		SettingsUpdatedAt: row.SettingsUpdatedAt,
		Badges:            row.Badges,
		ExtendedUnlocks:   row.ExtendedUnlocks,
	}, nil
}

func upsertProfile(tx *gorm.DB, account accountRow, profile api.Profile) error {
	err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&profileRow{
		UserID:            account.ID,
		Revision:          account.Revision,
		Settings:          profile.Settings,
		SettingsUpdatedAt: profile.SettingsUpdatedAt,
		Badges:            profile.Badges,
		ExtendedUnlocks:   profile.ExtendedUnlocks,
	}).Error
	if err != nil {
		return fmt.Errorf("upsert profile: %w", err)
	}
	return nil
}
