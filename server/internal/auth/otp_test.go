package auth_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/app"
	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

func TestEverySpellingOfAPhoneNumberIsOneAccount(t *testing.T) {
	server := apptest.StartServer(t)
	for _, input := range []string{"0912 345 678", "0912.345.678", "+84 0912345678", "84912345678", "\u202a(+84) 91-234-5678\u202c"} {
		challenge := server.RequestOtpChallenge(input)
		server.VerifyOtp(challenge.ID, challenge.Code).RequireSession()
		server.Clock.Advance(time.Minute)
	}

	var identifiers []string
	require.NoError(t, server.DB.Table("users").Pluck("identifier", &identifiers).Error)
	assert.Equal(t, []string{"+84912345678"}, identifiers)
}

func TestForeignMobileNumberIsAccepted(t *testing.T) {
	server := apptest.StartServer(t)

	challenge := server.RequestOtpChallenge("+886 912 345 678")

	server.VerifyOtp(challenge.ID, challenge.Code).RequireSession()
}

func TestInvalidPhoneIsRejectedAndWritesNothing(t *testing.T) {
	server := apptest.StartServer(t)
	for name, input := range map[string]string{
		"empty": "", "too short": "0912", "too long": "09123456789012", "landline": "024 3825 1234",
		"letters": "0912345ABC", "NUL": "0912345678\x00",
	} {
		t.Run(name, func(t *testing.T) {
			server.WithTest(t).Post("/auth/otp/request", apptest.Object{"phone": input}).RequireError(400, "invalid_phone")
		})
	}
	assert.Empty(t, server.ListNonEmptyTables())
}

func TestCodeIsAcceptedAsTypedOrPasted(t *testing.T) {
	convertToFullWidth := func(digit rune) rune { return digit - '0' + '０' }
	for name, formatCode := range map[string]func(string) string{
		"space":             func(code string) string { return code[:3] + " " + code[3:] },
		"hyphen":            func(code string) string { return code[:3] + "-" + code[3:] },
		"outer whitespace":  func(code string) string { return "\u00a0" + code + "\n" },
		"direction marks":   func(code string) string { return "\u202a" + code + "\u202c" },
		"full-width digits": func(code string) string { return strings.Map(convertToFullWidth, code) },
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.StartServer(t)
			challenge := server.RequestOtpChallenge(phone)

			server.VerifyOtp(challenge.ID, formatCode(challenge.Code)).RequireSession()
		})
	}
}

func TestCorrectCodeSentTwentyTimesAtOnceGivesOneSession(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestOtpChallenge(phone)

	responses := testenv.RunConcurrently(20, func(int) apptest.Response { return server.VerifyOtp(challenge.ID, challenge.Code) })

	assert.Equal(t, map[int]int{200: 1, 400: 19}, apptest.CountByStatus(responses))
	assert.Equal(t, 1, server.CountRows("sessions"))
}

func TestCodeLastsTenMinutes(t *testing.T) {
	for elapsed, expectedStatus := range map[time.Duration]int{10*time.Minute - time.Second: 200, 10 * time.Minute: 400} {
		t.Run(elapsed.String(), func(t *testing.T) {
			server := apptest.StartServer(t)
			challenge := server.RequestOtpChallenge(phone)

			server.Clock.Advance(elapsed)

			server.VerifyOtp(challenge.ID, challenge.Code).RequireStatus(expectedStatus)
		})
	}
}

func TestPhoneChallengeIsUnknownToTheEmailOperation(t *testing.T) {
	server := apptest.StartServer(t)
	challenge := server.RequestOtpChallenge(phone)

	server.VerifyEmailCode(challenge.ID, challenge.Code).RequireError(400, "challenge_expired")
}

func TestPhoneSignInIsDisabledWithoutAnOtpSender(t *testing.T) {
	server := apptest.StartServer(t, func(options *app.Options) { options.OtpSender = nil })

	server.Get("/auth/methods").RequireJSON(200, apptest.Object{"emailEnabled": true, "phoneEnabled": false})
	server.Post("/auth/otp/request", apptest.Object{"phone": phone}).RequireError(403, "method_disabled")
}
