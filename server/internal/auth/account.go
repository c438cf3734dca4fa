package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// DeleteAccount deletes the user and any pending challenges. Sessions and progress follow by
// ON DELETE CASCADE.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Challenges are locked before the user, as in consumeChallenge, to avoid a deadlock.
		identifier := tx.Model(&userRow{}).Select("identifier").Where("id = ?", userID)
		if err := tx.Delete(&challengeRow{}, "identifier = (?)", identifier).Error; err != nil {
			return fmt.Errorf("delete challenges: %w", err)
		}
		if err := tx.Delete(&userRow{ID: userID}).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return nil
	})
}

// upsertUser returns the ID of the identifier's user, which the first sign-in creates.
func (s *Service) upsertUser(tx *gorm.DB, method Method, identifier string) (string, error) {
	user := userRow{ID: uuid.NewString(), Method: method, Identifier: identifier, CreatedAt: s.Now()}
	err := tx.Clauses(
		// DO NOTHING would return no row for an existing user.
		clause.OnConflict{Columns: []clause.Column{{Name: "identifier"}}, DoUpdates: clause.AssignmentColumns([]string{"method"})},
		clause.Returning{Columns: []clause.Column{{Name: "id"}}},
	).Create(&user).Error
	if err != nil {
		return "", fmt.Errorf("upsert user: %w", err)
	}
	return user.ID, nil
}
