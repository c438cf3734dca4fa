package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/ratelimit"
)

// RequestChallenge starts a sign-in for an email address or phone number as the user typed it,
// and returns the challenge ID. It never reads the users table, so it cannot reveal an account.
func (s *Service) RequestChallenge(ctx context.Context, method Method, input, clientIP string) (string, error) {
	if !s.IsMethodEnabled(method) {
		return "", apierror.New(api.ErrorCodeMethodDisabled, "sign-in method %s is disabled", method)
	}
	identifier, err := normalizeIdentifier(method, input)
	if err != nil {
		return "", err
	}

	buckets := []ratelimit.Bucket{{Limit: s.Policy.IPRequestLimit, Subject: normalizeClientIP(clientIP)}}
	for _, limit := range s.Policy.IdentifierRequestLimits {
		buckets = append(buckets, ratelimit.Bucket{Limit: limit, Subject: identifier})
	}
	if err := s.Limiter.Consume(ctx, buckets); err != nil {
		return "", err
	}

	challengeID, err := s.createChallenge(ctx, method, identifier)
	if err != nil {
		// No message will be sent, so the user may retry at once.
		return "", errors.Join(err, s.Limiter.Refund(context.WithoutCancel(ctx), buckets))
	}
	return challengeID, nil
}

func (s *Service) createChallenge(ctx context.Context, method Method, identifier string) (string, error) {
	challenge := challengeRow{
		ID:         uuid.NewString(),
		Method:     method,
		Identifier: identifier,
		ExpiresAt:  s.Now().Add(ChallengeLifetime),
	}
	if err := s.DB.WithContext(ctx).Create(&challenge).Error; err != nil {
		return "", fmt.Errorf("insert challenge: %w", err)
	}
	if err := s.Queue.EnqueueDelivery(ctx, challenge.ID); err != nil {
		// After a timeout the job may be queued all the same; without its challenge it sends nothing.
		err = errors.Join(err, s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&challenge).Error)
		return "", &apierror.Error{Code: api.ErrorCodeServiceUnavailable, Message: "delivery queue is unavailable", Cause: err}
	}
	return challenge.ID, nil
}
