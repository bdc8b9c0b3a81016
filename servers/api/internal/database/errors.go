package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes, from https://www.postgresql.org/docs/current/errcodes-appendix.html.
const (
	stateInvalidCatalogName    = "3D000"
	stateInsufficientPrivilege = "42501"

	classConnectionException   = "08"
	classInvalidAuthorization  = "28"
	classTransactionRollback   = "40"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
)

var transientClasses = []string{
	classConnectionException, classTransactionRollback, classInsufficientResources, classOperatorIntervention,
}

var connectionErrors = []error{
	context.DeadlineExceeded, driver.ErrBadConn, pgconn.ErrConnClosed, io.EOF, io.ErrUnexpectedEOF,
}

// GetSQLState returns the SQLSTATE code of err, or "" if PostgreSQL did not report err. Unlike the
// error's text, the code never contains the value of a query parameter.
func GetSQLState(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}

// IsMissing reports whether err means that the database does not exist.
func IsMissing(err error) bool {
	return GetSQLState(err) == stateInvalidCatalogName
}

// IsUnavailable reports whether err means that the database is unreachable, restarting or
// overloaded, so that the same query can succeed later.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) }) ||
		slices.ContainsFunc(transientClasses, func(class string) bool { return hasClass(err, class) })
}

func hasClass(err error, class string) bool {
	return strings.HasPrefix(GetSQLState(err), class)
}

// explainConnectionError wraps the error of a connection attempt with the corrective action.
func explainConnectionError(target *pgx.ConnConfig, err error) error {
	var explanation string
	switch {
	case IsMissing(err):
		explanation = fmt.Sprintf(
			"database %q does not exist. Create it with `createdb --encoding=UTF8 --template=template0 %[1]s`, or name another in DATABASE_URL",
			target.Database)
	case hasClass(err, classInvalidAuthorization):
		explanation = fmt.Sprintf(
			"PostgreSQL rejected the login of role %q. Put an existing role and its password in DATABASE_URL, as in postgres://USER:PASSWORD@localhost:5432/saybite",
			target.User)
	case GetSQLState(err) == "":
		explanation = fmt.Sprintf(
			"PostgreSQL is unreachable at %s:%d. Start it, or set DATABASE_URL to the address of a running server",
			target.Host, target.Port)
	default:
		explanation = "PostgreSQL refused the connection to DATABASE_URL"
	}
	return fmt.Errorf("%s.\nCause: %w", explanation, err)
}
