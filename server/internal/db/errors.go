package db

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNotFound reports whether a single-row query returned no row.
func IsNotFound(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// IsUniqueViolation reports whether err is a violation of a primary key or unique index.
func IsUniqueViolation(err error) bool {
	return getSQLState(err) == pgerrcode.UniqueViolation
}

// IsForeignKeyViolation reports whether a statement referenced a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	return getSQLState(err) == pgerrcode.ForeignKeyViolation
}

// IsInvalidValue reports whether PostgreSQL rejected a value, through its type or a check constraint.
func IsInvalidValue(err error) bool {
	state := getSQLState(err)
	return state == pgerrcode.CheckViolation || pgerrcode.IsDataException(state)
}

// IsTransient reports whether a retry can succeed: the database was unreachable, restarting or overloaded,
// or it aborted the transaction to resolve a deadlock.
func IsTransient(err error) bool {
	state := getSQLState(err)
	return isConnectionError(err) ||
		pgerrcode.IsConnectionException(state) ||
		pgerrcode.IsOperatorIntervention(state) ||
		pgerrcode.IsInsufficientResources(state) ||
		pgerrcode.IsTransactionRollback(state)
}

func isConnectionError(err error) bool {
	var connectError *pgconn.ConnectError
	var networkError *net.OpError
	return errors.As(err, &connectError) ||
		errors.As(err, &networkError) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, context.DeadlineExceeded)
}

func getSQLState(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}
