package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/config"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/vaoca",
		"REDIS_URL":    "redis://localhost",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"PUBLIC_URL":   "https://api.example.com",
	}
}

func TestLoadTrustsNoProxyByDefault(t *testing.T) {
	cfg, err := config.Load(createEnvironment())

	require.NoError(t, err)
	assert.Empty(t, cfg.TrustedProxies)
}

func TestLoadSplitsAndTrimsTrustedProxies(t *testing.T) {
	environment := createEnvironment()
	environment["TRUSTED_PROXIES"] = "127.0.0.1, 10.0.0.0/8"

	cfg, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, cfg.TrustedProxies)
}

func TestLoadRejectsAnInvalidValue(t *testing.T) {
	for _, test := range []struct{ variable, value, expectedMessage string }{
		{"JWT_SECRET", strings.Repeat("s", 31), "JWT_SECRET must be at least 32 bytes, got 31"},
		{"PUBLIC_URL", "api.example.com", "PUBLIC_URL must be an http or https URL"},
		{"DATABASE_MAX_CONNECTIONS", "0", "DATABASE_MAX_CONNECTIONS must be at least 1, got 0"},
		{"PORT", "70000", `"70000": value out of range`},
	} {
		t.Run(test.variable, func(t *testing.T) {
			environment := createEnvironment()
			environment[test.variable] = test.value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, test.expectedMessage)
		})
	}
}

func TestLoadSMTPDefaultsToSubmissionWithSTARTTLS(t *testing.T) {
	cfg, err := config.LoadSMTP(map[string]string{"SMTP_HOST": "smtp.example.com", "SMTP_FROM": "no-reply@example.com"})

	require.NoError(t, err)
	assert.Equal(t, config.SMTP{Host: "smtp.example.com", Port: 587, TLS: "starttls", From: "no-reply@example.com"}, cfg)
}
