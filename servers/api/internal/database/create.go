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
	target, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	maintenanceConfig := target.Copy()
	maintenanceConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return explainConnectionError(maintenanceConfig, err)
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{target.Database}.Sanitize()))
	return explainMaintenanceError(target, err)
}

func explainMaintenanceError(target *pgx.ConnConfig, err error) error {
	if GetSQLState(err) != stateInsufficientPrivilege {
		return err
	}
	return fmt.Errorf(
		"role %s may not create database %q. As a superuser, run `ALTER ROLE %[1]s CREATEDB`, or put another role in DATABASE_URL.\nCause: %[3]w",
		pgx.Identifier{target.User}.Sanitize(), target.Database, err)
}
