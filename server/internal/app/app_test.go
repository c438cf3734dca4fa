package app_test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/app"
	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

const email = "lan@example.com"

func scheduleCleanupEverySecond(options *app.Options) { options.Config.CleanupSchedule = "@every 1s" }

func TestSessionsAndRecordsSurviveARestart(t *testing.T) {
	server := apptest.StartServer(t)
	device, records := server.SignIn(email), apptest.CreateRecordOfEachType()
	device.Push(0, records).RequireStatus(200)

	require.NoError(t, server.Stop())

	server.StartInstance(t).WithSession(device.Session).Pull(0).RequireRecords(1, records)
}

func TestShutdownFinishesARunningPush(t *testing.T) {
	server := apptest.StartServer(t)
	device := server.SignIn(email)
	lock := testenv.AcquireLock(t, server.DB, "LOCK TABLE cards")
	pendingPush := testenv.RunAsync(func() apptest.Response { return device.Push(0, apptest.CreateRecordOfEachType()) })
	lock.WaitUntilContended()

	pendingStop := testenv.RunAsync(server.Stop)
	testenv.WaitUntil(t, func() bool { return strings.Contains(server.Log.String(), "shutting down") })
	lock.Commit()

	testenv.ReceiveValue(t, pendingPush).RequireStatus(200)
	assert.NoError(t, testenv.ReceiveValue(t, pendingStop))
}

func TestShutdownClosesSocketsWithGoingAway(t *testing.T) {
	server := apptest.StartServer(t)
	socket := server.SignIn(email).OpenSocket().RequireRevision(0)

	require.NoError(t, server.Stop())

	socket.RequireCloseCode(websocket.CloseGoingAway)
}

func TestCleanupDeletesEveryExpiredRow(t *testing.T) {
	server := apptest.StartServer(t, scheduleCleanupEverySecond)
	server.SignIn(email).Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)
	server.RequestOtpChallenge("0912345678")

	server.Clock.Advance(366 * 24 * time.Hour)

	testenv.WaitUntil(t, func() bool {
		return assert.ObjectsAreEqual([]string{"cards", "lesson_progress", "profiles", "users", "xp_days"}, server.ListNonEmptyTables())
	})
}

func TestCleanupKeepsUnexpiredRows(t *testing.T) {
	server := apptest.StartServer(t, scheduleCleanupEverySecond)
	device, challenge := server.SignIn(email), server.RequestOtpChallenge("0912345678")
	thirtyDayOldAttempt := apptest.CreateAttempt().With("at", "2026-12-10T12:00:00.000Z")
	expiredAttempt := apptest.CreateAttempt().With("at", "2026-12-10T11:59:59.999Z")
	device.Push(0, apptest.Object{"attempts": []apptest.Object{thirtyDayOldAttempt, expiredAttempt}}).RequireStatus(200)

	testenv.WaitUntil(t, func() bool { return server.CountRows("attempts") < 2 })

	device.Pull(0).RequireRecords(1, apptest.Object{"attempts": []apptest.Object{thirtyDayOldAttempt}})
	server.VerifyOtp(challenge.ID, challenge.Code).RequireSession()
}

func TestInvalidRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := app.NewRedisClient("redis://user:SECRET@localhost:port")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "SECRET")
}
