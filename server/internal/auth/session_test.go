package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/apptest"
)

func TestInvalidTokenIsRejected(t *testing.T) {
	server := apptest.StartServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn(email).Session.SessionToken, &claims)
	require.NoError(t, err)
	signToken := func(method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	secret := []byte(apptest.JWTSecret)

	for name, token := range map[string]string{
		"not a JWT":         "abc",
		"another secret":    signToken(jwt.SigningMethodHS256, claims, []byte("another-secret-of-at-least-32-bytes")),
		"no signature":      signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"another algorithm": signToken(jwt.SigningMethodHS512, claims, secret),
		"no expiry":         signToken(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, secret),
		"no session ID":     signToken(jwt.SigningMethodHS256, jwt.RegisteredClaims{ExpiresAt: claims.ExpiresAt}, secret),
	} {
		t.Run(name, func(t *testing.T) {
			server.WithTest(t).WithSession(api.Session{SessionToken: token}).Pull(0).RequireError(401, "unauthorized")
		})
	}
}

func TestSessionLastsAYear(t *testing.T) {
	server := apptest.StartServer(t)
	device := server.SignIn(email)

	server.Clock.Advance(365*24*time.Hour - time.Second)
	device.Pull(0).RequireStatus(200)

	server.Clock.Advance(time.Second)
	assert.Equal(t, "session token is expired", device.Pull(0).RequireError(401, "unauthorized").Message)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	device, otherDevice := apptest.StartServer(t).SignInTwoDevices(email)

	device.Delete("/auth/session").RequireStatus(204)

	device.Pull(0).RequireError(401, "unauthorized")
	otherDevice.Pull(0).RequireStatus(200)
}

func TestAccountDeletionRevokesEverySession(t *testing.T) {
	device, otherDevice := apptest.StartServer(t).SignInTwoDevices(email)

	device.Delete("/account").RequireStatus(204)

	otherDevice.Push(0, apptest.CreateRecordOfEachType()).RequireError(401, "unauthorized")
}

func TestAccountDeletionLeavesOnlyAnonymousRateLimitCounters(t *testing.T) {
	server := apptest.StartServer(t)
	device := server.SignIn(email)
	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)
	server.Clock.Advance(time.Minute)
	server.RequestEmailChallenge(email)

	device.Delete("/account").RequireStatus(204)

	assert.Equal(t, []string{"rate_limit_counters"}, server.ListNonEmptyTables())
}

func TestAccountDeletionLeavesOtherAccountsUnchanged(t *testing.T) {
	server := apptest.StartServer(t)
	otherUser, records := server.SignIn("minh@example.com"), apptest.CreateRecordOfEachType()
	otherUser.Push(0, records).RequireStatus(200)

	server.SignIn(email).Delete("/account").RequireStatus(204)

	otherUser.Pull(0).RequireRecords(1, records)
}

func TestSignInAfterDeletionCreatesANewAccount(t *testing.T) {
	server := apptest.StartServer(t)
	deletedUser := server.SignIn(email)
	deletedUser.Delete("/account").RequireStatus(204)
	server.Clock.Advance(time.Minute)

	assert.NotEqual(t, deletedUser.Session.UserID, server.SignIn(email).Session.UserID)
}
