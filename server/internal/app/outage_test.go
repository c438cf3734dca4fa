package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/app"
	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

type proxiedServer struct {
	*apptest.Server
	postgres, redis *testenv.Proxy
}

func startProxiedServer(t *testing.T) (server proxiedServer) {
	t.Helper()
	server.Server = apptest.StartServer(t, func(options *app.Options) {
		server.postgres = testenv.StartProxy(t, options.Config.DatabaseURL)
		server.redis = testenv.StartProxy(t, options.Config.RedisURL)
		options.Config.DatabaseURL, options.Config.RedisURL = server.postgres.URL, server.redis.URL
	})
	return server
}

func (s proxiedServer) isHealthy() bool {
	return apptest.DecodeBody[api.Health](s.Get("/healthz")).Status == "ok"
}

func TestSyncWorksWhileRedisIsDown(t *testing.T) {
	server := startProxiedServer(t)
	device, records := server.SignIn(email), apptest.CreateRecordOfEachType()

	server.redis.SetAvailable(false)

	device.Push(0, records).RequireStatus(200)
	device.Pull(0).RequireRecords(1, records)
}

func TestSocketOnTheSameInstanceIsNotifiedWhileRedisIsDown(t *testing.T) {
	server := startProxiedServer(t)
	device := server.SignIn(email)
	server.redis.SetAvailable(false)
	socket := device.OpenSocket().RequireRevision(0)

	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)

	socket.RequireRevision(1)
}

func TestSocketReceivesAMissedRevisionWhenRedisReconnects(t *testing.T) {
	server := startProxiedServer(t)
	socket := server.SignIn(email).OpenSocket().RequireRevision(0)
	server.redis.SetAvailable(false)
	require.NoError(t, server.DB.Exec("UPDATE users SET revision = 1").Error)

	server.redis.SetAvailable(true)

	socket.RequireRevision(1)
}

func TestInstanceStartsDegradedWhileRedisIsDown(t *testing.T) {
	server := startProxiedServer(t)
	server.redis.SetAvailable(false)

	server.StartInstance(t).Get("/healthz").RequireJSON(200, apptest.Object{"status": "degraded", "postgres": true, "redis": false})
}

func TestSignInRefusedDuringARedisOutageCanBeRetriedAtOnce(t *testing.T) {
	server := startProxiedServer(t)
	server.redis.SetAvailable(false)
	server.Post("/auth/email-link", apptest.Object{"email": email}).RequireError(503, "service_unavailable")

	server.redis.SetAvailable(true)
	testenv.WaitUntil(t, server.isHealthy)

	server.SignIn(email).Pull(0).RequireStatus(200)
}

func TestSignInRefusedDuringARedisOutageLeavesNoChallenge(t *testing.T) {
	server := startProxiedServer(t)
	server.redis.SetAvailable(false)

	server.Post("/auth/email-link", apptest.Object{"email": email}).RequireError(503, "service_unavailable")

	assert.Zero(t, server.CountRows("challenges"))
}

func TestHealthIsUnavailableWhilePostgresIsDown(t *testing.T) {
	server := startProxiedServer(t)

	server.postgres.SetAvailable(false)

	server.Get("/healthz").RequireJSON(503, apptest.Object{"status": "unavailable", "postgres": false, "redis": true})
}

func TestPostgresOutageDoesNotSignDevicesOut(t *testing.T) {
	server := startProxiedServer(t)
	device := server.SignIn(email)

	server.postgres.SetAvailable(false)
	device.Pull(0).RequireError(500, "internal_error")

	server.postgres.SetAvailable(true)
	testenv.WaitUntil(t, func() bool { return device.Pull(0).Status == 200 })
}
