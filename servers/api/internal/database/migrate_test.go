package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"saybite/internal/database"
	"saybite/internal/testdb"
)

func TestMigrateAcceptsCurrentSchema(t *testing.T) {
	db := testdb.CreateDatabase(t)

	assert.NoError(t, database.Migrate(t.Context(), db))
}

func TestReplicasCanMigrateConcurrently(t *testing.T) {
	const replicaCount = 3
	databaseURL := testdb.CreateEmptyDatabase(t)
	start := make(chan struct{})
	var replicas errgroup.Group
	for range replicaCount {
		db := testdb.OpenDatabase(t, databaseURL)
		replicas.Go(func() error {
			<-start
			return database.Migrate(t.Context(), db)
		})
	}

	close(start)

	assert.NoError(t, replicas.Wait())
}

func TestMigrateRefusesNewerSchema(t *testing.T) {
	db := testdb.CreateDatabase(t)
	require.NoError(t, db.Exec("INSERT INTO goose_db_version (version_id, is_applied) VALUES (9999, true)").Error)

	err := database.Migrate(t.Context(), db)

	assert.ErrorContains(t, err, "schema version 9999 is newer")
}

func TestVerifySchemaRefusesOlderSchema(t *testing.T) {
	db := testdb.OpenDatabase(t, testdb.CreateEmptyDatabase(t))

	err := database.VerifySchema(t.Context(), db)

	assert.ErrorContains(t, err, "Run `saybite migrate`")
}

func TestVerifySchemaNeedsNoWriteAccess(t *testing.T) {
	databaseURL := testdb.CreateEmptyDatabase(t)
	testdb.OpenMigratedDatabase(t, databaseURL)
	readOnlyURL := testdb.SetParameters(t, databaseURL, map[string]string{"default_transaction_read_only": "on"})

	err := database.VerifySchema(t.Context(), testdb.OpenDatabase(t, readOnlyURL))

	assert.NoError(t, err)
}
