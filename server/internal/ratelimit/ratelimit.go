// Package ratelimit counts events in fixed windows. The counters are rows in PostgreSQL, so they
// hold across instances and restarts.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
)

// Limit allows MaxCount events in a Window that starts at the first event.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Bucket is a Limit applied to one subject, such as an IP address.
type Bucket struct {
	Limit   Limit
	Subject string
}

type counterRow struct {
	EventCount int
	ResetsAt   time.Time
}

func (counterRow) TableName() string { return "rate_limit_counters" }

const incrementCounterSQL = `
	INSERT INTO rate_limit_counters AS counter (key, event_count, resets_at)
	VALUES (@key, 1, @resetsAt)
	ON CONFLICT (key) DO UPDATE SET
		event_count = CASE WHEN counter.resets_at > @now THEN counter.event_count + 1 ELSE 1 END,
		resets_at = CASE WHEN counter.resets_at > @now THEN counter.resets_at ELSE excluded.resets_at END
	RETURNING event_count, resets_at`

// Limiter enforces limits.
type Limiter struct {
	db        *gorm.DB
	keySecret []byte
	now       func() time.Time
}

// NewLimiter returns a Limiter that stores subjects only as HMACs under keySecret.
func NewLimiter(db *gorm.DB, keySecret []byte, now func() time.Time) *Limiter {
	return &Limiter{db: db, keySecret: keySecret, now: now}
}

// Consume counts one event in every bucket. If any bucket is full it counts none, and returns a
// rate_limited error for the full bucket that resets last.
func (l *Limiter) Consume(ctx context.Context, buckets []Bucket) error {
	now := l.now()
	return l.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var exceededLimit Limit
		var retryAfter time.Duration
		for _, bucket := range buckets {
			var counter counterRow
			parameters := map[string]any{"key": l.deriveKey(bucket), "now": now, "resetsAt": now.Add(bucket.Limit.Window)}
			if err := tx.Raw(incrementCounterSQL, parameters).Find(&counter).Error; err != nil {
				return fmt.Errorf("increment rate limit counter: %w", err)
			}
			if remaining := counter.ResetsAt.Sub(now); counter.EventCount > bucket.Limit.MaxCount && remaining > retryAfter {
				exceededLimit, retryAfter = bucket.Limit, remaining
			}
		}
		if retryAfter == 0 {
			return nil
		}
		return &apierror.Error{
			Code:       api.ErrorCodeRateLimited,
			Message:    fmt.Sprintf("%s: at most %d in %s", exceededLimit.Name, exceededLimit.MaxCount, exceededLimit.Window),
			RetryAfter: retryAfter,
		}
	})
}

// Refund reverts a successful Consume.
func (l *Limiter) Refund(ctx context.Context, buckets []Bucket) error {
	for _, bucket := range buckets {
		err := l.db.WithContext(ctx).Model(&counterRow{}).
			Where("key = ? AND event_count > 0", l.deriveKey(bucket)).
			Update("event_count", gorm.Expr("event_count - 1")).Error
		if err != nil {
			return fmt.Errorf("decrement rate limit counter: %w", err)
		}
	}
	return nil
}

// DeleteExpired deletes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Delete(&counterRow{}, "resets_at <= ?", l.now()).Error
}

func (l *Limiter) deriveKey(bucket Bucket) string {
	mac := hmac.New(sha256.New, l.keySecret)
	mac.Write([]byte(bucket.Limit.Name + "\x00" + bucket.Subject))
	return hex.EncodeToString(mac.Sum(nil))
}
