package apptest

import (
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/testenv"
)

var emailSecretsPattern = regexp.MustCompile(`(?s)(\d{6}).*#linkToken=(\w+)`)

// Challenge is a pending sign-in with the secrets that were delivered for it.
type Challenge struct {
	ID        string
	Code      string
	LinkToken string
}

// GetWrongCode returns a well-formed code that does not match.
func (c Challenge) GetWrongCode() string {
	if c.Code == "000000" {
		return "000001"
	}
	return "000000"
}

// ReceiveEmailChallenge combines the response of POST /auth/email-link with the next email.
func ReceiveEmailChallenge(t *testing.T, response Response, emails <-chan testenv.Email) Challenge {
	t.Helper()
	challengeID := DecodeBody[api.Challenge](response.RequireStatus(202)).ChallengeID
	secrets := emailSecretsPattern.FindStringSubmatch(testenv.ReceiveValue(t, emails).Text)
	require.NotNil(t, secrets, "the email has no code or no link")
	return Challenge{ID: challengeID, Code: secrets[1], LinkToken: secrets[2]}
}

// RequestEmailChallenge requests a sign-in email and waits for it.
func (s *Server) RequestEmailChallenge(email string) Challenge {
	s.t.Helper()
	return ReceiveEmailChallenge(s.t, s.Post("/auth/email-link", Object{"email": email}), s.emails)
}

// RequestOtpChallenge requests a phone code and waits for it.
func (s *Server) RequestOtpChallenge(phone string) Challenge {
	s.t.Helper()
	response := s.Post("/auth/otp/request", Object{"phone": phone}).RequireStatus(202)
	return Challenge{ID: DecodeBody[api.Challenge](response).ChallengeID, Code: testenv.ReceiveValue(s.t, s.otpCodes)}
}

// SignIn returns a client that is signed in to the account of email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	challenge := s.RequestEmailChallenge(email)
	return s.WithSession(s.VerifyLinkToken(challenge.ID, challenge.LinkToken).RequireSession())
}

// SignInTwoDevices returns two clients with separate sessions of one account.
func (s *Server) SignInTwoDevices(email string) (firstDevice, secondDevice *Client) {
	s.t.Helper()
	firstDevice = s.SignIn(email)
	s.Clock.Advance(time.Minute)
	return firstDevice, s.SignIn(email)
}

// VerifyOtp sends a phone code.
func (c *Client) VerifyOtp(challengeID, code string) Response {
	c.t.Helper()
	return c.Post("/auth/otp/verify", Object{"challengeId": challengeID, "code": code})
}

// VerifyEmailCode sends an emailed code.
func (c *Client) VerifyEmailCode(challengeID, code string) Response {
	c.t.Helper()
	return c.Post("/auth/email-link/verify", Object{"challengeId": challengeID, "code": code})
}

// VerifyLinkToken sends an emailed link token.
func (c *Client) VerifyLinkToken(challengeID, linkToken string) Response {
	c.t.Helper()
	return c.Post("/auth/email-link/verify", Object{"challengeId": challengeID, "linkToken": linkToken})
}

// RequireSession fails the test unless the response is a new session, and returns it.
func (r Response) RequireSession() api.Session {
	r.t.Helper()
	return DecodeBody[api.Session](r.RequireStatus(200))
}
