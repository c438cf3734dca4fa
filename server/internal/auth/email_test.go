package auth_test

import (
	"crypto/sha256"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"vaoca/server/internal/apptest"
)

const (
	email = "lan@example.com"
	phone = "0912345678"
)

func TestEmailCodeSignsIn(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestEmailChallenge(email)

	session := server.VerifyEmailCode(challenge.ID, challenge.Code).RequireSession()

	server.WithSession(session).Pull(0).RequireRecords(0, nil)
}

func TestLinkSignsInAfterItsPageWasOpenedTwice(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestEmailChallenge(email)

	server.Get("/auth/email-link").RequireStatus(200)
	server.Get("/auth/email-link").RequireStatus(200)

	server.VerifyLinkToken(challenge.ID, challenge.LinkToken).RequireSession()
}

func TestEmailIsTrimmedAndLowercased(t *testing.T) {
	server := apptest.StartServer(t)
	expectedUserID := server.SignIn(email).Session.UserID
	server.Clock.Advance(time.Minute)

	assert.Equal(t, expectedUserID, server.SignIn(" Lan@Example.com ").Session.UserID)
}

func TestFullWidthCharactersInAnEmailAreConverted(t *testing.T) {
	server := apptest.StartServer(t)
	expectedUserID := server.SignIn(email).Session.UserID
	server.Clock.Advance(time.Minute)

	assert.Equal(t, expectedUserID, server.SignIn("lan＠example．com").Session.UserID)
}

func TestInvalidEmailIsRejectedAndWritesNothing(t *testing.T) {
	server := apptest.StartServer(t)
	for _, input := range []string{
		"", "lan", "lan@example", "lan @example.com", "lán@example.com", "lan\x00@example.com",
		"lan@example.com\r\nBcc: minh@example.com", "Lan <lan@example.com>", "lan@example.com,minh@example.com",
	} {
		t.Run(input, func(t *testing.T) {
			server.WithTest(t).Post("/auth/email-link", apptest.Object{"email": input}).RequireError(400, "invalid_email")
		})
	}
	assert.Empty(t, server.ListNonEmptyTables())
}

func TestLinkTokenWorksOnlyWithItsOwnChallenge(t *testing.T) {
	server := apptest.StartServer(t)
	firstChallenge := server.RequestEmailChallenge(email)
	server.Clock.Advance(time.Minute)
	secondChallenge := server.RequestEmailChallenge(email)

	server.VerifyLinkToken(secondChallenge.ID, firstChallenge.LinkToken).RequireError(400, "invalid_code")
}

func TestUsingTheLinkInvalidatesTheCode(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestEmailChallenge(email)

	server.VerifyLinkToken(challenge.ID, challenge.LinkToken).RequireSession()

	server.VerifyEmailCode(challenge.ID, challenge.Code).RequireError(400, "challenge_expired")
}

func TestLinkExpiresAfterTenMinutes(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestEmailChallenge(email)

	server.Clock.Advance(10 * time.Minute)

	server.VerifyLinkToken(challenge.ID, challenge.LinkToken).RequireError(400, "challenge_expired")
}

func TestUndeliveredChallengeAcceptsNoSecret(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestEmailChallenge(email)
	require.NoError(t, server.DB.Exec("UPDATE challenges SET code_hash = NULL, link_token_hash = NULL").Error)

	server.VerifyLinkToken(challenge.ID, "").RequireError(400, "invalid_code")
	server.VerifyEmailCode(challenge.ID, "000000").RequireError(400, "invalid_code")
}

func TestSecretsAreStoredAsHashes(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestEmailChallenge(email)

	var row struct{ CodeHash, LinkTokenHash []byte }
	require.NoError(t, server.DB.Table("challenges").Take(&row).Error)

	expectedLinkTokenHash := sha256.Sum256([]byte(challenge.LinkToken))
	assert.Equal(t, expectedLinkTokenHash[:], row.LinkTokenHash)
	assert.NoError(t, bcrypt.CompareHashAndPassword(row.CodeHash, []byte(challenge.Code)))
}

func TestResponseDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	server := apptest.StartServer(t)
	server.SignIn(email)
	server.Clock.Advance(time.Minute)

	for _, address := range []string{email, "new@example.com"} {
		response := server.Post("/auth/email-link", apptest.Object{"email": address}).RequireStatus(202)
		assert.Regexp(t, `^\{"challengeId":"[0-9a-f-]{36}"\}$`, string(response.Body))
	}
}
