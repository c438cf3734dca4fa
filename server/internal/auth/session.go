package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
)

// Principal is the authenticated caller.
type Principal struct {
	UserID    string
	SessionID string
	// Revision is the account's revision, read with the session so that a pull without changes
	// takes one query.
	Revision int64
}

const selectPrincipalSQL = `
	SELECT users.id, users.revision
	FROM sessions JOIN users ON users.id = sessions.user_id
	WHERE sessions.id = ?`

// Authenticate checks the token's signature and expiry, and that its session row still exists.
func (s *Service) Authenticate(ctx context.Context, sessionToken string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(sessionToken, &claims,
		func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if errors.Is(err, jwt.ErrTokenExpired) {
		return Principal{}, apierror.New(api.ErrorCodeUnauthorized, "session token is expired")
	}
	if err != nil || uuid.Validate(claims.ID) != nil {
		return Principal{}, apierror.New(api.ErrorCodeUnauthorized, "session token is invalid")
	}

	principal := Principal{SessionID: claims.ID}
	err = s.DB.WithContext(ctx).Raw(selectPrincipalSQL, claims.ID).Row().Scan(&principal.UserID, &principal.Revision)
	if errors.Is(err, sql.ErrNoRows) {
		return Principal{}, apierror.New(api.ErrorCodeUnauthorized, "session token is revoked")
	}
	if err != nil {
		return Principal{}, fmt.Errorf("select session: %w", err)
	}
	return principal, nil
}

// RevokeSession signs one device out.
func (s *Service) RevokeSession(ctx context.Context, sessionID string) error {
	return s.DB.WithContext(ctx).Delete(&sessionRow{ID: sessionID}).Error
}

func (s *Service) createSession(tx *gorm.DB, userID string) (api.Session, error) {
	session := sessionRow{ID: uuid.NewString(), UserID: userID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("insert session: %w", err)
	}
	sessionToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID,
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.JWTSecret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return api.Session{SessionToken: sessionToken, UserID: userID}, nil
}
