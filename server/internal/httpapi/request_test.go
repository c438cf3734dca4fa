package httpapi_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vaoca/server/internal/apptest"
)

const email = "lan@example.com"

type object = apptest.Object

func createAttempts(recordCount int) []object {
	return apptest.CreateList(recordCount, func(int) object { return apptest.CreateAttempt() })
}

func TestMalformedPushNamesItsCause(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	push := apptest.CreateRecordOfEachType().With("baseRevision", 0)
	encodeWithCardField := func(field string, value any) string {
		return push.With("cards", []object{apptest.CreateCard("电阻").With(field, value)}).EncodeJSON()
	}

	for _, test := range []struct{ name, body, expectedMessage string }{
		{"empty", "", "unexpected end of JSON input"},
		{"truncated", push.EncodeJSON()[:100], "unexpected end of JSON input"},
		{"HTML", "<html>", "invalid character '<'"},
		{"trailing data", push.EncodeJSON() + "{}", "after top-level value"},
		{"raw NUL", "{\"cards\":\"\x00\"}", `invalid character '\x00'`},
		{"deep nesting", strings.Repeat("[", 100_000), "exceeded max depth"},
		{"array", "[]", "request body cannot be JSON array"},
		{"null", "null", "violates rule required"},
		{"missing baseRevision", push.With("baseRevision", nil).EncodeJSON(), "baseRevision violates rule required"},
		{"negative baseRevision", push.With("baseRevision", -1).EncodeJSON(), "baseRevision violates rule min=0"},
		{"missing list", push.With("cards", nil).EncodeJSON(), "cards violates rule required"},
		{"object for a list", push.With("cards", object{}).EncodeJSON(), "cards cannot be JSON object"},
		{"string for a number", encodeWithCardField("reps", "2"), "cards.reps cannot be JSON string"},
		{"integer overflow", encodeWithCardField("reps", 1e30), "cards.reps cannot be JSON number"},
		{"number for a timestamp", encodeWithCardField("due", 1799496000000), "cards.due cannot be JSON number"},
	} {
		t.Run(test.name, func(t *testing.T) {
			response := device.WithTest(t).SendRequest("PUT", "/sync", []byte(test.body))
			assert.Contains(t, response.RequireError(400, "invalid_request").Message, test.expectedMessage)
		})
	}
	device.Pull(0).RequireRecords(0, nil)
}

func TestPushBodyIsLimitedToTwoMebibytes(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	body := apptest.AddEmptyLists(object{"baseRevision": 0}).EncodeJSON()
	body += strings.Repeat(" ", 2<<20-len(body))

	device.SendRequest("PUT", "/sync", []byte(body)).RequireStatus(200)
	device.SendRequest("PUT", "/sync", []byte(body+" ")).RequireError(413, "payload_too_large")
}

func TestPushIsLimitedToFiveThousandRecords(t *testing.T) {
	server := apptest.StartServer(t)
	device, records := server.SignIn(email), object{"attempts": createAttempts(5000)}

	device.Push(0, records.With("profile", apptest.CreateProfile())).RequireError(413, "payload_too_large")
	device.Push(0, records).RequireStatus(200)

	assert.Equal(t, 5000, server.CountRows("attempts"))
}

func TestRecordsOfARepeatedPropertyCountTowardTheLimit(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	body := `{"cards":[` + strings.Repeat("{},", 5000) + `{}],"cards":[]}`

	device.SendRequest("PUT", "/sync", []byte(body)).RequireError(413, "payload_too_large")
}

func TestOversizedProfileIsRejected(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	body := `{"profile":{"badges":[` + strings.Repeat("{},", 90_000) + `{}]}}`

	response := device.SendRequest("PUT", "/sync", []byte(body))

	assert.Equal(t, "profile exceeds 262144 bytes", response.RequireError(413, "payload_too_large").Message)
}

func TestOversizedSignInBodyIsRejected(t *testing.T) {
	response := apptest.StartServer(t).Post("/auth/email-link", object{"email": strings.Repeat("x", 5000)})

	assert.Equal(t, "request body exceeds 4096 bytes", response.RequireError(413, "payload_too_large").Message)
}

func TestInvalidSinceRevisionIsRejected(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	for _, value := range []string{"-1", "abc", "1.5", "99999999999999999999", "%00"} {
		t.Run(value, func(t *testing.T) {
			response := device.WithTest(t).Get("/sync?sinceRevision=" + value)
			assert.Contains(t, response.RequireError(400, "invalid_request").Message, "sinceRevision")
		})
	}
}

func TestInvalidVerifyRequestNamesItsField(t *testing.T) {
	server := apptest.StartServer(t)
	for _, test := range []struct {
		name, path    string
		body          object
		expectedField string
	}{
		{"missing challengeId", "/auth/otp/verify", object{"code": "123456"}, "challengeId"},
		{"NUL in challengeId", "/auth/email-link/verify", object{"challengeId": "\x00", "code": "123456"}, "challengeId"},
		{"no secret", "/auth/email-link/verify", object{"challengeId": uuid.NewString()}, "linkToken"},
		{"both secrets", "/auth/email-link/verify", object{"challengeId": uuid.NewString(), "code": "123456", "linkToken": "A"}, "linkToken"},
	} {
		t.Run(test.name, func(t *testing.T) {
			response := server.WithTest(t).Post(test.path, test.body)
			assert.Contains(t, response.RequireError(400, "invalid_request").Message, test.expectedField)
		})
	}
}
