package main

import (
	"cmp"
	"fmt"
	"maps"
	"math"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"vaoca/server/internal/auth"
	"vaoca/server/internal/config"
)

// loadConfig fills in a development default for each variable that environment lacks.
func loadConfig(environment map[string]string) (config.Config, error) {
	environment = maps.Clone(environment)
	setDefault := func(name, value string) { environment[name] = cmp.Or(environment[name], value) }
	setDefault("PORT", "8080")
	setDefault("PUBLIC_URL", "http://localhost:"+environment["PORT"])
	setDefault("DATABASE_URL", "postgres://localhost:5432/vaoca_dev?sslmode=disable")
	setDefault("REDIS_URL", "redis://localhost:6379")
	setDefault("JWT_SECRET", "development-only-secret-of-32-bytes")

	databaseConfig, err := pgx.ParseConfig(environment["DATABASE_URL"])
	if err != nil {
		return config.Config{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// Servers with different databases must not process each other's jobs.
	setDefault("REDIS_NAMESPACE", databaseConfig.Database)
	return config.Load(environment)
}

// createTestLoginPolicy lifts the limits on requesting codes, so that several devices can sign in
// to one account within seconds. The limits on guessing stay.
func createTestLoginPolicy() auth.Policy {
	policy := auth.DefaultPolicy()
	policy.IdentifierRequestLimits = nil
	policy.IPRequestLimit.MaxCount = math.MaxInt
	// The codes are logged anyway, and a slow hash delays their delivery on a busy machine.
	policy.CodeHashCost = bcrypt.MinCost
	return policy
}
