// Package api holds the HTTP contract, and the models and Gin interface generated from it.
package api

import _ "embed"

// Unlike `go tool`, `go run` applies the build flags in GOFLAGS, so it shares compiled packages with the tests.
//go:generate go run github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the OpenAPI document.
//
//go:embed openapi.yaml
var Contract []byte
