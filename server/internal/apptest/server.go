// Package apptest runs the whole server for a test, and checks every response against
// api/openapi.yaml.
package apptest

import (
	"context"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"vaoca/server/internal/app"
	"vaoca/server/internal/auth"
	"vaoca/server/internal/config"
	"vaoca/server/internal/mail"
	"vaoca/server/internal/testenv"
)

// JWTSecret signs the test server's session tokens.
const JWTSecret = "test-secret-of-at-least-32-bytes!"

// Server is a running instance with its own schema, Redis namespace, clock and SMTP listener. Its
// embedded Client is signed out.
type Server struct {
	*Client
	DB    *gorm.DB
	Clock *testenv.Clock
	Log   *testenv.Log
	// Stop shuts the instance down and returns the result of app.Run.
	Stop func() error

	options  app.Options
	emails   <-chan testenv.Email
	otpCodes otpSender
}

type otpSender chan string

func (s otpSender) SendOtp(_ context.Context, _, code string) error {
	s <- code
	return nil
}

// StartServer calls app.Run until the test ends. Each override may change the options first.
func StartServer(t *testing.T, overrides ...func(*app.Options)) *Server {
	t.Helper()
	databaseURL, redis, smtpServer := testenv.CreateSchema(t), testenv.OpenRedis(t), testenv.StartSMTPServer(t)
	mailer, err := mail.NewSMTPMailer(smtpServer.Config)
	require.NoError(t, err)
	logger, log := testenv.NewLogger(t)
	policy := auth.DefaultPolicy()
	policy.CodeHashCost = bcrypt.MinCost

	server := &Server{
		DB:       testenv.OpenDatabase(t, databaseURL),
		Clock:    &testenv.Clock{},
		Log:      log,
		emails:   smtpServer.Emails,
		otpCodes: make(otpSender, 100),
	}
	server.options = app.Options{
		Config: config.Config{
			DatabaseURL:            databaseURL,
			DatabaseMaxConnections: testenv.MaxConnections,
			RedisURL:               redis.URL,
			RedisNamespace:         redis.Namespace,
			JWTSecret:              JWTSecret,
			PublicURL:              url.URL{Scheme: "https", Host: "api.example.com"},
			CleanupSchedule:        "@every 24h",
		},
		Logger:    logger,
		Now:       server.Clock.Now,
		Policy:    policy,
		Mailer:    mailer,
		OtpSender: server.otpCodes,
	}
	return server.StartInstance(t, overrides...)
}

// StartInstance starts another instance on the same PostgreSQL schema and Redis namespace.
func (s *Server) StartInstance(t *testing.T, overrides ...func(*app.Options)) *Server {
	t.Helper()
	instance := *s
	for _, override := range overrides {
		override(&instance.options)
	}
	listener := testenv.Listen(t)
	instance.Stop = testenv.StartService(t, func(ctx context.Context) error { return app.Run(ctx, listener, instance.options) })
	instance.Client = NewClient(t, "http://"+listener.Addr().String())
	instance.Get("/auth/methods").RequireStatus(200)
	return &instance
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	return testenv.CountRows(s.t, s.DB, table)
}

// ListNonEmptyTables returns the sorted names of the application's tables that hold rows.
func (s *Server) ListNonEmptyTables() []string {
	s.t.Helper()
	var tables, nonEmptyTables []string
	require.NoError(s.t, s.DB.Table("pg_tables").
		Where("schemaname = current_schema() AND tablename <> 'goose_db_version'").
		Order("tablename").Pluck("tablename", &tables).Error)
	for _, table := range tables {
		if s.CountRows(table) > 0 {
			nonEmptyTables = append(nonEmptyTables, table)
		}
	}
	return nonEmptyTables
}
