package main

import (
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"
)

// parseVariable reads one required environment variable. Every error names the variable.
func parseVariable[T any](name string, parse func(text string) (T, error)) (value T, err error) {
	text := os.Getenv(name)
	if text == "" {
		return value, env.EmptyVarError{Key: name}
	}
	if value, err = parse(text); err != nil {
		return value, fmt.Errorf("parse %s: %w", name, err)
	}
	return value, nil
}
