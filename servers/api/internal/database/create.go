package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// MaintenanceDatabase exists on every PostgreSQL server, for statements about other databases.
const MaintenanceDatabase = "postgres"

// Create creates the database that databaseURL names, in UTF-8 whatever the server's default is.
func Create(ctx context.Context, databaseURL string) error {
	target, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	maintenanceConfig := target.Copy()
	maintenanceConfig.Database = MaintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return explainConnectionError(maintenanceConfig, err)
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	return explainCreateError(target, err)
}

func explainCreateError(target *pgx.ConnConfig, err error) error {
	if GetSQLState(err) != stateInsufficientPrivilege {
		return err
	}
	return fmt.Errorf(
		"role %s may not create database %q. As a superuser, run `ALTER ROLE %[1]s CREATEDB`, or put another role in DATABASE_URL.\nCause: %[3]w",
		pgx.Identifier{target.User}.Sanitize(), target.Database, err)
}
