package auth_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaoca/server/api"
	"vaoca/server/internal/app"
	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

// sendWrongGuesses requests a new code for email after every five guesses.
func sendWrongGuesses(server *apptest.Server, guessCount int) {
	var challenge apptest.Challenge
	for index := range guessCount {
		if index%5 == 0 {
			challenge = server.RequestEmailChallenge(email)
			server.Clock.Advance(time.Minute)
		}
		server.VerifyEmailCode(challenge.ID, challenge.GetWrongCode()).RequireError(400, "invalid_code")
	}
}

func TestCodeAllowsFiveGuesses(t *testing.T) {
	for wrongGuessCount, expectedStatus := range map[int]int{4: 200, 5: 400} {
		t.Run(fmt.Sprintf("after %d wrong guesses", wrongGuessCount), func(t *testing.T) {
			server := apptest.StartServer(t)
			challenge := server.RequestOtpChallenge(phone)
			for range wrongGuessCount {
				server.VerifyOtp(challenge.ID, challenge.GetWrongCode()).RequireError(400, "invalid_code")
			}

			server.VerifyOtp(challenge.ID, challenge.Code).RequireStatus(expectedStatus)
		})
	}
}

func TestOnlyFiveOfManyConcurrentGuessesAreCompared(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestOtpChallenge(phone)

	responses := testenv.RunConcurrently(20, func(int) apptest.Response { return server.VerifyOtp(challenge.ID, challenge.GetWrongCode()) })

	countByCode := map[api.ErrorCode]int{}
	for _, response := range responses {
		countByCode[apptest.DecodeBody[api.Error](response).Code]++
	}
	assert.Equal(t, map[api.ErrorCode]int{"invalid_code": 5, "too_many_guesses": 15}, countByCode)
}

func TestMalformedCodeIsNotCountedAsAGuess(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestOtpChallenge(phone)

	for _, code := range []string{"", "12345", "1234567", "abcdef", "12345\x00"} {
		server.VerifyOtp(challenge.ID, code).RequireError(400, "invalid_code")
	}

	server.VerifyOtp(challenge.ID, challenge.Code).RequireSession()
}

func TestNewCodeDoesNotResetTheDailyGuessLimit(t *testing.T) {
	server := apptest.StartServer(t)
	sendWrongGuesses(server, 20)

	challenge := server.RequestEmailChallenge(email)

	server.VerifyEmailCode(challenge.ID, challenge.Code).RequireError(429, "rate_limited")
}

func TestGuessLimitResetsAfterADay(t *testing.T) {
	server := apptest.StartServer(t)
	sendWrongGuesses(server, 20)

	server.Clock.Advance(24 * time.Hour)

	challenge := server.RequestEmailChallenge(email)
	server.VerifyEmailCode(challenge.ID, challenge.Code).RequireSession()
}

func TestCorrectGuessDoesNotCountTowardTheDailyLimit(t *testing.T) {
	server := apptest.StartServer(t)
	sendWrongGuesses(server, 19)

	for range 2 {
		challenge := server.RequestEmailChallenge(email)
		server.VerifyEmailCode(challenge.ID, challenge.Code).RequireSession()
		server.Clock.Advance(time.Minute)
	}
}

func TestLinkWorksAfterTheDailyGuessLimitIsReached(t *testing.T) {
	server := apptest.StartServer(t)
	sendWrongGuesses(server, 20)

	server.SignIn(email).Pull(0).RequireStatus(200)
}

func TestIdentifierGetsOneRequestAMinute(t *testing.T) {
	server := apptest.StartServer(t)
	server.RequestOtpChallenge("0912 345 678")
	server.Clock.Advance(19500 * time.Millisecond)

	response := server.Post("/auth/otp/request", apptest.Object{"phone": "+84912345678"})

	response.RequireError(429, "rate_limited")
	assert.Equal(t, "41", response.Header.Get("Retry-After"))
}

func TestIdentifierGetsTenRequestsADay(t *testing.T) {
	server := apptest.StartServer(t)
	request := apptest.Object{"phone": phone}
	for range 10 {
		server.Post("/auth/otp/request", request).RequireStatus(202)
		server.Clock.Advance(2 * time.Hour)
	}

	response := server.Post("/auth/otp/request", request)

	response.RequireError(429, "rate_limited")
	assert.Equal(t, "14400", response.Header.Get("Retry-After"))
}

func TestFiftyUsersBehindOneAddressCanRequestCodesAtOnce(t *testing.T) {
	server := apptest.StartServer(t)

	responses := testenv.RunConcurrently(50, func(index int) apptest.Response {
		return server.Post("/auth/otp/request", apptest.Object{"phone": fmt.Sprintf("09123456%02d", index)})
	})

	assert.Equal(t, map[int]int{202: 50}, apptest.CountByStatus(responses))
}

func TestFailedGuessesFromOneAddressAreLimitedAcrossIdentifiers(t *testing.T) {
	server := apptest.StartServer(t, func(options *app.Options) { options.Policy.IPGuessLimit.MaxCount = 1 })
	sendWrongGuesses(server, 1)

	challenge := server.RequestOtpChallenge(phone)

	server.VerifyOtp(challenge.ID, challenge.GetWrongCode()).RequireError(429, "rate_limited")
}

func TestAddressesOfOneIPv6SubnetShareALimit(t *testing.T) {
	server := apptest.StartServer(t, func(options *app.Options) {
		options.Config.TrustedProxies = []string{"127.0.0.1"}
		options.Policy.IdentifierRequestLimits = nil
		options.Policy.IPRequestLimit.MaxCount = 1
	})
	requestCodeFrom := func(clientIP string) apptest.Response {
		return server.WithHeader("X-Forwarded-For", clientIP).Post("/auth/otp/request", apptest.Object{"phone": phone})
	}
	requestCodeFrom("2001:db8:0:1::1").RequireStatus(202)

	requestCodeFrom("2001:db8:0:1::2").RequireError(429, "rate_limited")
	requestCodeFrom("2001:db8:0:2::1").RequireStatus(202)
}
