package auth_test

import (
	"context"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaoca/server/internal/app"
	"vaoca/server/internal/apptest"
	"vaoca/server/internal/testenv"
)

type failingOtpSender struct{}

func (failingOtpSender) SendOtp(_ context.Context, phone, code string) error {
	return fmt.Errorf("gateway status 402 for message %s to %s", code, phone)
}

func waitForJobFailureLog(t *testing.T, server *apptest.Server) string {
	t.Helper()
	testenv.WaitUntil(t, func() bool { return strings.Contains(server.Log.String(), "job failed") })
	return server.Log.String()
}

func TestSMTPRejectionIsLoggedWithoutTheAddress(t *testing.T) {
	server := apptest.StartServer(t)

	server.Post("/auth/email-link", apptest.Object{"email": testenv.RejectedAddress}).RequireStatus(202)

	log := waitForJobFailureLog(t, server)
	assert.Contains(t, log, "no such mailbox")
	assert.NotContains(t, log, testenv.RejectedAddress)
}

func TestOtpSenderErrorIsLoggedWithoutThePhoneOrCode(t *testing.T) {
	server := apptest.StartServer(t, func(options *app.Options) { options.OtpSender = failingOtpSender{} })

	server.Post("/auth/otp/request", apptest.Object{"phone": phone}).RequireStatus(202)

	assert.Contains(t, waitForJobFailureLog(t, server), "gateway status 402 for message [redacted] to +[redacted]")
}
