package apitest

import (
	"github.com/jackc/pgx/v5"
)

// RunTransaction calls a function that a feature exports for use inside another's transaction.
func (s *Server) RunTransaction(operation func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(s.t.Context(), s.Pool, operation)
}
