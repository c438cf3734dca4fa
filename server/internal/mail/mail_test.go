package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/config"
	"vaoca/server/internal/mail"
	"vaoca/server/internal/testenv"
)

const linkURL = "https://api.example.com/auth/email-link#linkToken=TOKEN"

func sendEmail(t *testing.T, cfg config.SMTP) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(cfg)
	require.NoError(t, err)
	return mailer.SendSignInEmail(t.Context(), "lan@example.com", "012345", linkURL)
}

// createTLSConfigs uses httptest's self-signed certificate for 127.0.0.1.
func createTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, &tls.Config{RootCAs: rootCAs, ServerName: "127.0.0.1"}
}

func TestVietnameseHeadersArriveIntact(t *testing.T) {
	server := testenv.StartSMTPServer(t)

	require.NoError(t, sendEmail(t, server.Config))

	email := testenv.ReceiveValue(t, server.Emails)
	assert.Equal(t, "lan@example.com", email.Recipient)
	assert.Equal(t, "Vào Ca <no-reply@example.com>", email.From)
	assert.Equal(t, "012345 là mã đăng nhập Vào Ca của bạn", email.Subject)
}

func TestBothBodiesCarryTheCodeLinkAndLifetime(t *testing.T) {
	server := testenv.StartSMTPServer(t)

	require.NoError(t, sendEmail(t, server.Config))

	email := testenv.ReceiveValue(t, server.Emails)
	for _, expectedText := range []string{"012345", linkURL, "10 phút"} {
		assert.Contains(t, email.Text, expectedText)
		assert.Contains(t, email.HTML, expectedText)
	}
}

func TestTLSModesNeverFallBackToPlaintext(t *testing.T) {
	for _, mode := range []string{"starttls", "implicit"} {
		t.Run(mode, func(t *testing.T) {
			server := testenv.StartSMTPServer(t)
			server.Config.TLS = mode

			require.ErrorContains(t, sendEmail(t, server.Config), "TLS")

			assert.Empty(t, server.Emails)
		})
	}
}

func TestEmailIsSentWithLoginOverTLS(t *testing.T) {
	serverConfig, clientConfig := createTLSConfigs()
	for _, mode := range []string{"starttls", "implicit"} {
		t.Run(mode, func(t *testing.T) {
			server := testenv.StartSMTPServerWithTLS(t, mode, serverConfig)
			server.Config.Username, server.Config.Password = "vaoca", testenv.SMTPPassword
			mailer, err := mail.NewSMTPMailer(server.Config)
			require.NoError(t, err)
			require.NoError(t, mailer.SetTLSConfig(clientConfig))

			require.NoError(t, mailer.SendSignInEmail(t.Context(), "lan@example.com", "012345", linkURL))

			assert.Equal(t, "vaoca", testenv.ReceiveValue(t, server.Emails).Username)
		})
	}
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	serverConfig, _ := createTLSConfigs()
	for _, mode := range []string{"starttls", "implicit"} {
		t.Run(mode, func(t *testing.T) {
			server := testenv.StartSMTPServerWithTLS(t, mode, serverConfig)

			assert.ErrorContains(t, sendEmail(t, server.Config), "failed to verify certificate")
		})
	}
}

func TestUsernameMakesAuthenticationMandatory(t *testing.T) {
	cfg := testenv.StartSMTPServer(t).Config
	cfg.Username, cfg.Password = "vaoca", "password"

	assert.ErrorContains(t, sendEmail(t, cfg), "SMTP AUTH")
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for variable, cfg := range map[string]config.SMTP{
		"SMTP_FROM": {Host: "localhost", Port: 587, TLS: "none", From: "Vào Ca"},
		"SMTP_TLS":  {Host: "localhost", Port: 587, TLS: "yes", From: "no-reply@example.com"},
		"SMTP_PORT": {Host: "localhost", Port: 70000, TLS: "none", From: "no-reply@example.com"},
	} {
		_, err := mail.NewSMTPMailer(cfg)

		assert.ErrorContains(t, err, variable)
	}
}
