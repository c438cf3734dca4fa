// Command dev is the development entry of the server. It has defaults for every setting, logs
// sign-in codes instead of sending them, and allows the browser preview. Never deploy it.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"vaoca/server/internal/app"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()), slog.New(slog.NewTextHandler(os.Stdout, nil)))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	cfg, err := loadConfig(environment)
	if err != nil {
		return err
	}
	if err := prepareDatabases(ctx, cfg); err != nil {
		return err
	}
	inbox := newInbox(logger)
	return app.ListenAndRun(ctx, app.Options{
		Config:    cfg,
		Logger:    logger,
		Now:       time.Now,
		Policy:    createTestLoginPolicy(),
		Mailer:    inbox,
		OtpSender: inbox,
		ExtendRouter: func(router gin.IRouter) {
			router.Use(allowLocalhostOrigins())
			router.GET("/dev/inbox", inbox.serveMessage)
		},
		CheckSocketOrigin: checkSocketOrigin,
	})
}
