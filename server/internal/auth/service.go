// Package auth signs users in by email or phone, and manages their sessions and accounts.
//
// A sign-in has three steps: RequestChallenge stores a challenge and queues a job, the job calls
// DeliverChallenge to generate and send the code, and VerifyCode or VerifyLinkToken exchanges it
// for a session.
package auth

import (
	"context"
	"net/url"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"vaoca/server/internal/ratelimit"
)

// ChallengeLifetime is how long a code and a link token stay valid.
const ChallengeLifetime = 10 * time.Minute

const (
	maxGuessesPerCode = 5
	sessionLifetime   = 365 * 24 * time.Hour
)

// Mailer sends the sign-in email.
type Mailer interface {
	SendSignInEmail(ctx context.Context, address, code, linkURL string) error
}

// OtpSender sends a six-digit code to a phone number in E.164 format. A failed call is retried
// with a new code.
type OtpSender interface {
	SendOtp(ctx context.Context, phone, code string) error
}

// DeliveryQueue schedules a background call of Service.DeliverChallenge.
type DeliveryQueue interface {
	EnqueueDelivery(ctx context.Context, challengeID string) error
}

// Policy holds the limits of sign-in.
type Policy struct {
	CodeHashCost            int
	IdentifierRequestLimits []ratelimit.Limit
	IdentifierGuessLimit    ratelimit.Limit
	IPRequestLimit          ratelimit.Limit
	IPGuessLimit            ratelimit.Limit
}

// DefaultPolicy returns the release policy. Its per-IP limits are loose, because a whole factory
// shares one address.
func DefaultPolicy() Policy {
	return Policy{
		CodeHashCost: bcrypt.DefaultCost,
		IdentifierRequestLimits: []ratelimit.Limit{
			{Name: "requests per identifier", MaxCount: 1, Window: time.Minute},
			{Name: "daily requests per identifier", MaxCount: 10, Window: 24 * time.Hour},
		},
		IdentifierGuessLimit: ratelimit.Limit{Name: "failed guesses per identifier", MaxCount: 20, Window: 24 * time.Hour},
		IPRequestLimit:       ratelimit.Limit{Name: "requests per IP address", MaxCount: 600, Window: time.Hour},
		IPGuessLimit:         ratelimit.Limit{Name: "failed guesses per IP address", MaxCount: 1200, Window: time.Hour},
	}
}

// Service implements sign-in. A nil Mailer or OtpSender disables that method; the other fields
// are required.
type Service struct {
	DB        *gorm.DB
	Limiter   *ratelimit.Limiter
	Queue     DeliveryQueue
	Mailer    Mailer
	OtpSender OtpSender
	Policy    Policy
	JWTSecret []byte
	PublicURL url.URL
	Now       func() time.Time
}

// IsMethodEnabled reports whether method has a sender.
func (s *Service) IsMethodEnabled(method Method) bool {
	if method == MethodEmail {
		return s.Mailer != nil
	}
	return s.OtpSender != nil
}

// DeleteExpired deletes expired challenges and sessions.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := db.Delete(&challengeRow{}, "expires_at <= ?", s.Now()).Error; err != nil {
		return err
	}
	return db.Delete(&sessionRow{}, "expires_at <= ?", s.Now()).Error
}
