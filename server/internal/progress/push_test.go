package progress_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

func TestNewDeviceCannotOverwriteTheAccountBeforePulling(t *testing.T) {
	oldDevice, newDevice := apptest.StartServer(t).SignInTwoDevices(email)
	accountRecords := apptest.CreateRecordOfEachType()
	oldDevice.Push(0, accountRecords).RequireStatus(200)

	newDevice.Push(0, createZeroValueRecords()).RequireError(409, "stale_revision")

	newDevice.Pull(0).RequireRecords(1, accountRecords)
}

func TestPushFromAFutureRevisionIsRefused(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)

	body := device.Push(7, apptest.CreateRecordOfEachType()).RequireError(409, "stale_revision")

	assert.Equal(t, "baseRevision is 7, but the account's revision is 0", body.Message)
}

func TestExactlyOneOfConcurrentPushesFromOneRevisionIsStored(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)

	responses := testenv.RunConcurrently(10, func(index int) apptest.Response {
		return device.Push(0, object{"cards": []object{apptest.CreateCard(strconv.Itoa(index))}})
	})

	assert.Equal(t, map[int]int{200: 1, 409: 9}, apptest.CountByStatus(responses))
	assert.Len(t, device.PullAll().Cards, 1)
}

func TestTwoDevicesThatPushAtOnceConverge(t *testing.T) {
	firstDevice, secondDevice := apptest.StartServer(t).SignInTwoDevices(email)
	devices := []*apptest.Client{firstDevice, secondDevice}
	records := apptest.CreateList(2, func(int) object { return object{"attempts": []object{apptest.CreateAttempt()}} })

	responses := testenv.RunConcurrently(2, func(index int) apptest.Response { return devices[index].Push(0, records[index]) })

	acceptedIndex, refusedIndex := 0, 1
	if responses[0].Status == 409 {
		acceptedIndex, refusedIndex = 1, 0
	}
	devices[refusedIndex].Pull(0).RequireRecords(1, records[acceptedIndex])
	devices[refusedIndex].Push(1, records[refusedIndex]).RequireStatus(200)
	devices[acceptedIndex].Pull(1).RequireRecords(2, records[refusedIndex])
}

func TestPushRepeatedAfterALostResponseDuplicatesNothing(t *testing.T) {
	device, records := apptest.StartServer(t).SignIn(email), apptest.CreateRecordOfEachType()
	device.Push(0, records).RequireStatus(200)

	device.Push(0, records).RequireError(409, "stale_revision")
	device.Push(1, records).RequireStatus(200)

	device.Pull(0).RequireRecords(2, records)
}

func TestStoredAttemptNeverChanges(t *testing.T) {
	device, attempt := apptest.StartServer(t).SignIn(email), apptest.CreateAttempt()
	device.Push(0, object{"attempts": []object{attempt}}).RequireStatus(200)

	device.Push(1, object{"attempts": []object{attempt.With("correct", false)}}).RequireStatus(200)

	device.Pull(0).RequireRecords(2, object{"attempts": []object{attempt}})
}

func TestLastRecordWithADuplicateKeyIsStored(t *testing.T) {
	device, card := apptest.StartServer(t).SignIn(email), apptest.CreateCard("电阻")

	device.Push(0, object{"cards": []object{card, card.With("reps", 9)}}).RequireStatus(200)

	device.Pull(0).RequireRecords(1, object{"cards": []object{card.With("reps", 9)}})
}

func TestEmptyPushKeepsTheRevision(t *testing.T) {
	apptest.StartServer(t).SignIn(email).Push(0, nil).RequireJSON(200, object{"revision": 0})
}

func TestPushThatFailsAtItsLastTableStoresNothing(t *testing.T) {
	server := apptest.StartServer(t)
	device := server.SignIn(email)
	require.NoError(t, server.DB.Exec("ALTER TABLE attempts ADD CHECK (false)").Error)

	device.Push(0, apptest.CreateRecordOfEachType()).RequireError(500, "internal_error")

	assert.Zero(t, device.PullAll().Revision)
	assert.Equal(t, []string{"rate_limit_counters", "sessions", "users"}, server.ListNonEmptyTables())
}

func TestPushDuringAccountDeletionRestoresNoRow(t *testing.T) {
	server := apptest.StartServer(t)
	device := server.SignIn(email)
	deletion := testenv.AcquireLock(t, server.DB, "DELETE FROM users")
	pendingPush := testenv.RunAsync(func() apptest.Response { return device.Push(0, apptest.CreateRecordOfEachType()) })
	deletion.WaitUntilContended()

	deletion.Commit()

	testenv.ReceiveValue(t, pendingPush).RequireError(401, "unauthorized")
	assert.Equal(t, []string{"rate_limit_counters"}, server.ListNonEmptyTables())
}

func TestUserCannotChangeAnotherUsersRecordsWithTheSameKeys(t *testing.T) {
	server, attempt := apptest.StartServer(t), apptest.CreateAttempt()
	otherUser, user := server.SignIn("minh@example.com"), server.SignIn(email)
	otherRecords := apptest.CreateRecordOfEachType().With("attempts", []object{attempt})
	ownRecords := createZeroValueRecords().With("attempts", []object{attempt.With("correct", false)})
	otherUser.Push(0, otherRecords).RequireStatus(200)

	user.Push(0, ownRecords.With("userId", otherUser.Session.UserID)).RequireStatus(200)

	otherUser.Pull(0).RequireRecords(1, otherRecords)
	user.Pull(0).RequireRecords(1, ownRecords)
}
