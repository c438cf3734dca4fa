package realtime_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/apptest"
)

const (
	email             = "lan@example.com"
	closeUnauthorized = 4401
)

func TestSocketReceivesTheCurrentRevisionOnConnecting(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)

	device.OpenSocket().RequireRevision(1)
}

func TestSocketReceivesEachRevisionOnce(t *testing.T) {
	device, otherDevice := apptest.StartServer(t).SignInTwoDevices(email)
	socket := otherDevice.OpenSocket().RequireRevision(0)

	for baseRevision := range 3 {
		device.Push(baseRevision, apptest.CreateRecordOfEachType()).RequireStatus(200)
		socket.RequireRevision(baseRevision + 1)
	}
}

func TestPushToOneInstanceNotifiesASocketOnAnother(t *testing.T) {
	server := apptest.StartServer(t)
	otherInstance, device := server.StartInstance(t), server.SignIn(email)
	socket := otherInstance.WithSession(device.Session).OpenSocket().RequireRevision(0)

	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)

	socket.RequireRevision(1)
}

func TestAccountDeletionClosesASocketOnAnotherInstance(t *testing.T) {
	server := apptest.StartServer(t)
	otherInstance, device := server.StartInstance(t), server.SignIn(email)
	socket := otherInstance.WithSession(device.Session).OpenSocket().RequireRevision(0)

	device.Delete("/account").RequireStatus(204)

	socket.RequireCloseCode(closeUnauthorized)
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	device, otherDevice := apptest.StartServer(t).SignInTwoDevices(email)
	socket, otherSocket := device.OpenSocket().RequireRevision(0), otherDevice.OpenSocket().RequireRevision(0)

	device.Delete("/auth/session").RequireStatus(204)

	socket.RequireCloseCode(closeUnauthorized)
	otherDevice.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)
	otherSocket.RequireRevision(1)
}

func TestSocketReceivesNothingAboutAnotherUser(t *testing.T) {
	server := apptest.StartServer(t)
	device := server.SignIn(email)
	socket := device.OpenSocket().RequireRevision(0)

	server.SignIn("minh@example.com").Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)

	device.Delete("/auth/session").RequireStatus(204)
	socket.RequireCloseCode(closeUnauthorized)
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	apptest.StartServer(t).WithSession(api.Session{SessionToken: "abc"}).OpenSocket().RequireCloseCode(closeUnauthorized)
}

func TestInvalidFirstMessageClosesTheSocket(t *testing.T) {
	server := apptest.StartServer(t)
	for _, test := range []struct {
		name, message string
		expectedCode  int
	}{
		{"not JSON", "hello", websocket.ClosePolicyViolation},
		{"oversized", strings.Repeat(" ", 5000), websocket.CloseMessageTooBig},
	} {
		t.Run(test.name, func(t *testing.T) {
			socket, err := server.WithTest(t).DialSocket()
			require.NoError(t, err)

			require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(test.message)))

			socket.RequireCloseCode(test.expectedCode)
		})
	}
}

func TestAccountIsLimitedToSixteenSockets(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	for range 16 {
		device.OpenSocket().RequireRevision(0)
	}

	device.OpenSocket().RequireCloseCode(websocket.ClosePolicyViolation)
}

func TestHandshakeIsAcceptedOnlyFromTheServersOwnOrigin(t *testing.T) {
	server := apptest.StartServer(t)

	_, sameOriginErr := server.WithHeader("Origin", server.BaseURL).DialSocket()
	_, crossOriginErr := server.WithHeader("Origin", "http://localhost:8081").DialSocket()

	require.NoError(t, sameOriginErr)
	assert.ErrorIs(t, crossOriginErr, websocket.ErrBadHandshake)
}

func TestRequestWithoutUpgradeIsRejected(t *testing.T) {
	apptest.StartServer(t).Get("/sync/events").RequireError(400, "invalid_request")
}
