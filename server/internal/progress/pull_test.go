package progress_test

import (
	"testing"

	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

func TestPullReturnsOnlyRecordsWrittenAfterSinceRevision(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	laterRecords := object{"cards": []object{apptest.CreateCard("电容")}}
	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)
	device.Push(1, laterRecords).RequireStatus(200)

	device.Pull(1).RequireRecords(2, laterRecords)
}

func TestPullFromTheCurrentRevisionIsEmpty(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)

	device.Pull(1).RequireRecords(1, nil)
}

func TestPullWithoutSinceRevisionReturnsEverything(t *testing.T) {
	oldDevice, newDevice := apptest.StartServer(t).SignInTwoDevices(email)
	records := apptest.CreateRecordOfEachType()
	oldDevice.Push(0, records).RequireStatus(200)

	newDevice.Get("/sync").RequireRecords(1, records)
}

func TestPullIgnoresAPushThatCommitsBetweenItsQueries(t *testing.T) {
	server := apptest.StartServer(t)
	device, records := server.SignIn(email), apptest.CreateRecordOfEachType()
	device.Push(0, records).RequireStatus(200)
	lock := testenv.AcquireLock(t, server.DB, "LOCK TABLE cards")
	pendingPull := testenv.RunAsync(func() apptest.Response { return device.Pull(0) })
	lock.WaitUntilContended()

	device.Push(1, object{"attempts": []object{apptest.CreateAttempt()}}).RequireStatus(200)
	lock.Commit()

	testenv.ReceiveValue(t, pendingPull).RequireRecords(1, records)
}

func TestUserCannotReadAnotherUsersRecords(t *testing.T) {
	server := apptest.StartServer(t)
	otherUser, user := server.SignIn("minh@example.com"), server.SignIn(email)
	ownRecords := object{"cards": []object{apptest.CreateCard("电容")}}
	otherUser.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)
	user.Push(0, ownRecords).RequireStatus(200)

	user.Get("/sync?userId="+otherUser.Session.UserID).RequireRecords(1, ownRecords)
}
