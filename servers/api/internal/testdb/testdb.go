// Package testdb gives each test a PostgreSQL database of its own. It takes the server and the
// login from DATABASE_URL, and never connects to the database that the variable names.
package testdb

import (
	"crypto/rand"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saybite/internal/config"
	"saybite/internal/database"
)

// CreateDatabase returns a connection pool for a new, migrated database, which is dropped when the
// test ends.
func CreateDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenMigratedDatabase(t, CreateEmptyDatabase(t))
}

// CreateEmptyDatabase returns the URL of a new database without tables, which is dropped when the
// test ends.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	databaseURL := GenerateURL(t)
	require.NoError(t, database.Create(t.Context(), databaseURL))
	DropAtCleanup(t, databaseURL)
	return databaseURL
}

// OpenMigratedDatabase is OpenDatabase followed by every migration.
func OpenMigratedDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db := OpenDatabase(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

// OpenDatabase returns a connection pool for databaseURL, which is closed when the test ends.
func OpenDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}

// GenerateURL returns the URL of a database that does not exist.
func GenerateURL(t testing.TB) string {
	t.Helper()
	databaseURL, err := url.Parse(config.GetDatabaseURL())
	if err != nil || databaseURL.Scheme == "" {
		t.Fatal("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	if query := databaseURL.Query(); query.Has("dbname") || query.Has("database") {
		t.Fatal("DATABASE_URL must name its database in the path, because a dbname parameter overrides the test's database")
	}
	databaseURL.Path = "/saybite_test_" + strings.ToLower(rand.Text())
	return databaseURL.String()
}

// SetParameters returns databaseURL with connection parameters, which override its other parts.
func SetParameters(t testing.TB, databaseURL string, parameters map[string]string) string {
	t.Helper()
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := parsedURL.Query()
	for name, value := range parameters {
		query.Set(name, value)
	}
	parsedURL.RawQuery = query.Encode()
	return parsedURL.String()
}
