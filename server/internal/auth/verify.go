package auth

import (
	"context"
	"crypto/subtle"
	"errors"
	"fmt"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/ratelimit"
)

var errChallengeExpired = apierror.New(api.ErrorCodeChallengeExpired, "challengeId is expired, used or unknown")

// CodeGuess is a code as the user typed it, for one challenge.
type CodeGuess struct {
	Method      Method
	ChallengeID string
	Code        string
	ClientIP    string
}

// VerifyCode exchanges a correct code for a session.
func (s *Service) VerifyCode(ctx context.Context, guess CodeGuess) (api.Session, error) {
	code, err := normalizeCode(guess.Code)
	if err != nil {
		return api.Session{}, err
	}

	// Both counts precede the comparison, so concurrent guesses cannot exceed either limit.
	challenge, err := s.incrementGuessCount(ctx, guess)
	if err != nil {
		return api.Session{}, err
	}
	failedGuessBuckets := []ratelimit.Bucket{
		{Limit: s.Policy.IPGuessLimit, Subject: normalizeClientIP(guess.ClientIP)},
		{Limit: s.Policy.IdentifierGuessLimit, Subject: challenge.Identifier},
	}
	if err := s.Limiter.Consume(ctx, failedGuessBuckets); err != nil {
		return api.Session{}, err
	}

	if bcrypt.CompareHashAndPassword(challenge.CodeHash, []byte(code)) != nil {
		return api.Session{}, apierror.New(api.ErrorCodeInvalidCode, "code does not match the challenge")
	}
	if err := s.Limiter.Refund(ctx, failedGuessBuckets); err != nil {
		return api.Session{}, err
	}
	return s.consumeChallenge(ctx, challenge)
}

// VerifyLinkToken exchanges an emailed link token for a session. A token has 128 random bits and
// needs no guess limit, so the link works even after someone else used up the address's guesses.
func (s *Service) VerifyLinkToken(ctx context.Context, challengeID, linkToken string) (api.Session, error) {
	var challenge challengeRow
	err := s.scopeToChallenge(ctx, MethodEmail, challengeID).Take(&challenge).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Session{}, errChallengeExpired
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("select challenge: %w", err)
	}
	if subtle.ConstantTimeCompare(challenge.LinkTokenHash, hashLinkToken(linkToken)) != 1 {
		return api.Session{}, apierror.New(api.ErrorCodeInvalidCode, "linkToken does not match the challenge")
	}
	return s.consumeChallenge(ctx, challenge)
}

func (s *Service) scopeToChallenge(ctx context.Context, method Method, challengeID string) *gorm.DB {
	return s.DB.WithContext(ctx).Where("id = ? AND method = ? AND expires_at > ?", challengeID, method, s.Now())
}

func (s *Service) incrementGuessCount(ctx context.Context, guess CodeGuess) (challengeRow, error) {
	var challenge challengeRow
	result := s.scopeToChallenge(ctx, guess.Method, guess.ChallengeID).
		Model(&challenge).Clauses(clause.Returning{}).
		Update("guess_count", gorm.Expr("guess_count + 1"))
	switch {
	case result.Error != nil:
		return challengeRow{}, fmt.Errorf("increment guess count: %w", result.Error)
	case result.RowsAffected == 0:
		return challengeRow{}, errChallengeExpired
	case challenge.GuessCount > maxGuessesPerCode:
		return challengeRow{}, apierror.New(api.ErrorCodeTooManyGuesses, "a code allows %d guesses", maxGuessesPerCode)
	}
	return challenge, nil
}

// consumeChallenge deletes the challenge and creates a session. Of several concurrent calls, only
// the one that deletes the row succeeds.
func (s *Service) consumeChallenge(ctx context.Context, challenge challengeRow) (api.Session, error) {
	var session api.Session
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Delete(&challenge)
		if result.Error != nil {
			return fmt.Errorf("delete challenge: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return errChallengeExpired
		}
		userID, err := s.upsertUser(tx, challenge.Method, challenge.Identifier)
		if err != nil {
			return err
		}
		session, err = s.createSession(tx, userID)
		return err
	})
	return session, err
}
