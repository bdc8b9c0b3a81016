package testdb

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/database"
)

func TestDatabaseWithAnOpenConnectionIsDropped(t *testing.T) {
	databaseURL := GenerateURL(t)
	require.NoError(t, database.Create(t.Context(), databaseURL))
	OpenDatabase(t, databaseURL)

	dropDatabase(t, databaseURL)

	_, err := database.Open(t.Context(), databaseURL)
	assert.True(t, database.IsMissing(err), err)
}
