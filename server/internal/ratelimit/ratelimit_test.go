package ratelimit_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"vaoca/server/internal/apierror"
	"vaoca/server/internal/ratelimit"
	"vaoca/server/internal/testenv"
)

var (
	onePerMinute = ratelimit.Bucket{Subject: "lan@example.com", Limit: ratelimit.Limit{Name: "minute", MaxCount: 1, Window: time.Minute}}
	twoPerHour   = ratelimit.Bucket{Subject: "lan@example.com", Limit: ratelimit.Limit{Name: "hour", MaxCount: 2, Window: time.Hour}}
	bothBuckets  = []ratelimit.Bucket{twoPerHour, onePerMinute}
)

func createLimiter(t *testing.T) (*ratelimit.Limiter, *testenv.Clock, *gorm.DB) {
	t.Helper()
	db, clock := testenv.OpenDatabase(t, testenv.CreateSchema(t)), &testenv.Clock{}
	return ratelimit.NewLimiter(db, []byte("secret"), clock.Now), clock, db
}

func TestConcurrentEventsCannotExceedTheLimit(t *testing.T) {
	limiter, _, _ := createLimiter(t)

	errs := testenv.RunConcurrently(20, func(int) error { return limiter.Consume(t.Context(), []ratelimit.Bucket{twoPerHour}) })

	assert.Len(t, slices.DeleteFunc(errs, func(err error) bool { return err != nil }), 2)
}

func TestRefusedEventCountsInNoBucket(t *testing.T) {
	limiter, clock, _ := createLimiter(t)
	require.NoError(t, limiter.Consume(t.Context(), bothBuckets))
	require.Error(t, limiter.Consume(t.Context(), bothBuckets))

	clock.Advance(time.Minute)

	assert.NoError(t, limiter.Consume(t.Context(), bothBuckets))
}

func TestRetryAfterComesFromTheBucketThatResetsLast(t *testing.T) {
	limiter, clock, _ := createLimiter(t)
	require.NoError(t, limiter.Consume(t.Context(), bothBuckets))
	clock.Advance(time.Minute)
	require.NoError(t, limiter.Consume(t.Context(), bothBuckets))

	var apiError *apierror.Error
	require.ErrorAs(t, limiter.Consume(t.Context(), bothBuckets), &apiError)

	assert.Equal(t, 59*time.Minute, apiError.RetryAfter)
}

func TestRefundAllowsAnotherEvent(t *testing.T) {
	limiter, _, _ := createLimiter(t)
	require.NoError(t, limiter.Consume(t.Context(), bothBuckets))

	require.NoError(t, limiter.Refund(t.Context(), bothBuckets))

	assert.NoError(t, limiter.Consume(t.Context(), bothBuckets))
}

func TestSubjectIsStoredOnlyAsAHash(t *testing.T) {
	limiter, _, db := createLimiter(t)
	require.NoError(t, limiter.Consume(t.Context(), []ratelimit.Bucket{onePerMinute}))

	var key string
	require.NoError(t, db.Table("rate_limit_counters").Pluck("key", &key).Error)

	assert.Regexp(t, "^[0-9a-f]{64}$", key)
}

func TestDeleteExpiredKeepsOpenWindows(t *testing.T) {
	limiter, clock, db := createLimiter(t)
	require.NoError(t, limiter.Consume(t.Context(), bothBuckets))
	clock.Advance(time.Minute)

	require.NoError(t, limiter.DeleteExpired(t.Context()))

	assert.Equal(t, 1, testenv.CountRows(t, db, "rate_limit_counters"))
}
