package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// maintenanceDatabase exists on every PostgreSQL server, for statements about other databases.
const maintenanceDatabase = "postgres"

// Create creates the database that databaseURL names, in UTF-8 whatever the server's default is.
func Create(ctx context.Context, databaseURL string) error {
	return executeMaintenance(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0")
}

// Drop deletes the database that databaseURL names, and terminates its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return executeMaintenance(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// executeMaintenance executes statementFormat, whose %s is the database that databaseURL names.
func executeMaintenance(ctx context.Context, databaseURL, statementFormat string) error {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	quotedName := pgx.Identifier{connectionConfig.Database}.Sanitize()
	connectionConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return explainConnectionError(connectionConfig, err)
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, quotedName))
	if GetSQLState(err) == stateInsufficientPrivilege {
		return fmt.Errorf(
			"role %s lacks the CREATEDB privilege, which database %s needs. As a superuser, run `ALTER ROLE %[1]s CREATEDB`, or put another role in DATABASE_URL.\nCause: %[3]w",
			pgx.Identifier{connectionConfig.User}.Sanitize(), quotedName, err)
	}
	return err
}
