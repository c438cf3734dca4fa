package main

import (
	"context"
	"log/slog"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

var emailRequest = apptest.Object{"email": "lan@example.com"}

type releaseServer struct {
	*apptest.Client
	log    *testenv.Log
	emails <-chan testenv.Email
	stop   func() error
}

func startReleaseServer(t *testing.T) releaseServer {
	t.Helper()
	redis, smtpServer := testenv.OpenRedis(t), testenv.StartSMTPServer(t)
	environment := map[string]string{
		"PORT":            "0",
		"DATABASE_URL":    testenv.CreateSchema(t),
		"REDIS_URL":       redis.URL,
		"REDIS_NAMESPACE": redis.Namespace,
		"JWT_SECRET":      apptest.JWTSecret,
		"PUBLIC_URL":      "https://api.example.com/v1/",
		"SMTP_HOST":       smtpServer.Config.Host,
		"SMTP_PORT":       strconv.Itoa(smtpServer.Config.Port),
		"SMTP_TLS":        smtpServer.Config.TLS,
		"SMTP_FROM":       smtpServer.Config.From,
	}
	logger, log := testenv.NewLogger(t)
	stop := testenv.StartService(t, func(ctx context.Context) error { return run(ctx, environment, logger) })
	return releaseServer{Client: apptest.NewClient(t, log.WaitForBaseURL(t)), log: log, emails: smtpServer.Emails, stop: stop}
}

func TestEveryMissingVariableIsNamed(t *testing.T) {
	err := run(t.Context(), map[string]string{"PORT": "0"}, slog.New(slog.DiscardHandler))

	for _, variable := range []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "PUBLIC_URL", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, variable)
	}
}

func TestOnlyEmailSignInIsEnabled(t *testing.T) {
	startReleaseServer(t).Get("/auth/methods").RequireJSON(200, apptest.Object{"emailEnabled": true, "phoneEnabled": false})
}

func TestDevInboxIsAbsent(t *testing.T) {
	startReleaseServer(t).Get("/dev/inbox?recipient=lan@example.com").RequireError(404, "not_found")
}

func TestCodeRequestsAreRateLimited(t *testing.T) {
	server := startReleaseServer(t)
	server.Post("/auth/email-link", emailRequest).RequireStatus(202)

	server.Post("/auth/email-link", emailRequest).RequireError(429, "rate_limited")
}

func TestEmailLinksToPublicURL(t *testing.T) {
	server := startReleaseServer(t)

	server.Post("/auth/email-link", emailRequest).RequireStatus(202)

	assert.Contains(t, testenv.ReceiveValue(t, server.emails).Text, "https://api.example.com/v1/auth/email-link#linkToken=")
}

func TestLogOfAnAccountsLifetimeHoldsNoSecretOrAddress(t *testing.T) {
	server := startReleaseServer(t)
	challenge := apptest.ReceiveEmailChallenge(t, server.Post("/auth/email-link", emailRequest), server.emails)
	device := server.WithSession(server.VerifyEmailCode(challenge.ID, challenge.Code).RequireSession())
	device.OpenSocket().RequireRevision(0)
	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)
	device.Delete("/account").RequireStatus(204)
	require.NoError(t, server.stop())

	assert.Contains(t, server.log.String(), "route=/account status=204")
	for _, secret := range []string{"lan@example.com", challenge.ID, challenge.Code, challenge.LinkToken, device.Session.SessionToken} {
		assert.NotContains(t, server.log.String(), secret)
	}
}
