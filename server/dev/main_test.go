package main

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

func createEnvironment(t *testing.T) map[string]string {
	t.Helper()
	redis := testenv.OpenRedis(t)
	return map[string]string{"PORT": "0", "DATABASE_URL": testenv.CreateSchema(t), "REDIS_URL": redis.URL, "REDIS_NAMESPACE": redis.Namespace}
}

func startDevServer(t *testing.T) (*apptest.Client, *testenv.Log) {
	t.Helper()
	environment := createEnvironment(t)
	logger, log := testenv.NewLogger(t)
	testenv.StartService(t, func(ctx context.Context) error { return run(ctx, environment, logger) })
	return apptest.NewClient(t, log.WaitForBaseURL(t)), log
}

func readInbox(client *apptest.Client, recipient string) inboxMessage {
	return apptest.DecodeBody[inboxMessage](client.Get("/dev/inbox?recipient=" + url.QueryEscape(recipient)).RequireStatus(200))
}

func TestTwoDevicesSignInToOneAccountWithoutWaiting(t *testing.T) {
	client, _ := startDevServer(t)
	signIn := func() api.Session {
		response := client.Post("/auth/email-link", apptest.Object{"email": "lan@example.com"}).RequireStatus(202)
		challengeID := apptest.DecodeBody[api.Challenge](response).ChallengeID
		return client.VerifyLinkToken(challengeID, readInbox(client, "lan@example.com").LinkToken).RequireSession()
	}

	firstSession, secondSession := signIn(), signIn()

	assert.Equal(t, firstSession.UserID, secondSession.UserID)
}

func TestCodeIsLogged(t *testing.T) {
	client, log := startDevServer(t)

	client.Post("/auth/otp/request", apptest.Object{"phone": "0912 345 678"}).RequireStatus(202)

	code := readInbox(client, "+84912345678").Code
	assert.Contains(t, log.String(), "code="+code)
}

func TestInboxKeepsOnlyTheNewestMessage(t *testing.T) {
	inbox := newInbox(slog.New(slog.DiscardHandler))

	require.NoError(t, inbox.SendOtp(t.Context(), "+84912345678", "111111"))
	require.NoError(t, inbox.SendOtp(t.Context(), "+84912345678", "222222"))

	assert.Equal(t, inboxMessage{Code: "222222"}, <-inbox.getMailbox("+84912345678"))
}

func TestInboxRefusesOtherMachines(t *testing.T) {
	recorder := httptest.NewRecorder()
	c, _ := gin.CreateTestContext(recorder)
	c.Request = httptest.NewRequest("GET", "/dev/inbox", nil)
	c.Request.RemoteAddr = "192.0.2.1:1234"

	newInbox(slog.New(slog.DiscardHandler)).serveMessage(c)

	assert.Equal(t, 403, recorder.Code)
}

func TestBrowserPreviewMaySendAuthorizedRequests(t *testing.T) {
	client, _ := startDevServer(t)

	preflight := client.WithHeader("Origin", "http://localhost:19006").SendRequest("OPTIONS", "/sync", nil).RequireStatus(204)

	assert.Equal(t, "http://localhost:19006", preflight.Header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, preflight.Header.Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestSocketsAreAcceptedOnlyFromLocalhostOrigins(t *testing.T) {
	client, _ := startDevServer(t)
	for origin, expectedAccepted := range map[string]bool{
		"http://localhost:8081": true, "http://127.0.0.1:4173": true, "https://example.com": false, "http://localhost.example.com": false,
	} {
		_, err := client.WithHeader("Origin", origin).DialSocket()

		assert.Equal(t, expectedAccepted, err == nil, origin)
	}
}

func TestUnreachableServerIsNamedWithItsVariable(t *testing.T) {
	for variable, serverName := range map[string]string{"DATABASE_URL": "PostgreSQL", "REDIS_URL": "Redis"} {
		t.Run(serverName, func(t *testing.T) {
			environment := createEnvironment(t)
			proxy := testenv.StartProxy(t, environment[variable])
			proxy.SetAvailable(false)
			environment[variable] = proxy.URL

			err := run(t.Context(), environment, slog.New(slog.DiscardHandler))

			assert.ErrorContains(t, err, "cannot use "+serverName+": start it, or set "+variable)
		})
	}
}

func TestRedisNamespaceDefaultsToTheDatabaseName(t *testing.T) {
	cfg, err := loadConfig(map[string]string{"DATABASE_URL": "postgres://localhost/vaoca_e2e"})

	require.NoError(t, err)
	assert.Equal(t, "vaoca_e2e", cfg.RedisNamespace)
}
