// Command server is the release entry of the account and sync server.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"vaoca/server/internal/app"
	"vaoca/server/internal/auth"
	"vaoca/server/internal/config"
	"vaoca/server/internal/mail"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()), logger)
	stop()
	if err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	cfg, configErr := config.Load(environment)
	smtpConfig, smtpErr := config.LoadSMTP(environment)
	if err := errors.Join(configErr, smtpErr); err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(smtpConfig)
	if err != nil {
		return err
	}
	// Phone sign-in is disabled until an OtpSender is set here; see docs/server.md.
	return app.ListenAndRun(ctx, app.Options{
		Config: cfg,
		Logger: logger,
		Now:    time.Now,
		Policy: auth.DefaultPolicy(),
		Mailer: mailer,
	})
}
