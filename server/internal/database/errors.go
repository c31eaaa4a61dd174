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

// IsTransientFailure reports whether the server was unreachable or overloaded, ended the connection,
// or timed out waiting for a lock.
func IsTransientFailure(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		code := serverError.Code
		return pgerrcode.IsOperatorIntervention(code) || pgerrcode.IsConnectionException(code) || pgerrcode.IsInsufficientResources(code) ||
			code == pgerrcode.LockNotAvailable || code == pgerrcode.IdleInTransactionSessionTimeout
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || pgconn.SafeToRetry(err)
}
