package testdb

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"saybite/internal/database"
)

// DropAtCleanup drops the database of a URL from GenerateURL when the test ends.
func DropAtCleanup(t testing.TB, databaseURL string) {
	t.Cleanup(func() { dropDatabase(t, databaseURL) })
}

func dropDatabase(t testing.TB, databaseURL string) {
	// t.Context is already canceled when cleanup functions run.
	ctx := context.Background()
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	name := connectionConfig.Database
	connectionConfig.Database = database.MaintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	require.NoError(t, err)
	defer connection.Close(ctx)

	// WITH (FORCE) fails while autovacuum runs, unless the role may signal other roles' processes.
	// A plain DROP DATABASE stops autovacuum itself.
	_, err = connection.Exec(ctx, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", name)
	require.NoError(t, err)
	_, err = connection.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize())
	require.NoError(t, err)
}
