// Package server embeds the OpenAPI document and declares the code generators.
package server

import _ "embed"

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config internal/api/oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
