package database

import (
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNoRows reports whether a single-row query matched nothing.
func IsNoRows(err error) bool { return errors.Is(err, pgx.ErrNoRows) }

// ViolatesConstraint reports whether PostgreSQL rejected a write for the named constraint.
func ViolatesConstraint(err error, constraintName string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.ConstraintName == constraintName
}

// IsConnectionFailure reports whether the server was unreachable or ended the connection.
func IsConnectionFailure(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsOperatorIntervention(serverError.Code) || pgerrcode.IsConnectionException(serverError.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || pgconn.SafeToRetry(err)
}
