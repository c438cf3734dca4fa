// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds the settings that both entry points need. docs/server.md describes each.
type Config struct {
	Port                   uint16   `env:"PORT" envDefault:"8080"`
	DatabaseURL            string   `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	RedisURL               string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string   `env:"REDIS_NAMESPACE" envDefault:"vaoca"`
	JWTSecret              string   `env:"JWT_SECRET,notEmpty"`
	PublicURL              url.URL  `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	CleanupSchedule        string   `env:"CLEANUP_SCHEDULE" envDefault:"@hourly"`
}

// SMTP holds the settings of the mail server, which only the release entry needs.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Load parses Config from environment. The error names every missing variable.
func Load(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	for index, proxy := range cfg.TrustedProxies {
		cfg.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return cfg, cfg.validate()
}

// LoadSMTP parses SMTP from environment. The error names every missing variable.
func LoadSMTP(environment map[string]string) (SMTP, error) {
	return env.ParseAsWithOptions[SMTP](env.Options{Environment: environment})
}

func (c Config) validate() error {
	var errs []error
	if len(c.JWTSecret) < minJWTSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET must be at least %d bytes, got %d", minJWTSecretBytes, len(c.JWTSecret)))
	}
	if (c.PublicURL.Scheme != "http" && c.PublicURL.Scheme != "https") || c.PublicURL.Host == "" {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an http or https URL, got %q", c.PublicURL.Redacted()))
	}
	if c.DatabaseMaxConnections < 1 {
		errs = append(errs, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 1, got %d", c.DatabaseMaxConnections))
	}
	return errors.Join(errs...)
}
