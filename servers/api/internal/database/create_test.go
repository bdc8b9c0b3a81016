package database

import (
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The error is constructed, because the role that runs the tests may not be able to create roles.
func TestMissingCreatePrivilegeIsExplained(t *testing.T) {
	target, err := parseURL("postgres://reader@localhost/saybite")
	require.NoError(t, err)

	err = explainCreateError(target, &pgconn.PgError{Code: "42501"})

	assert.ErrorContains(t, err, "run `ALTER ROLE \"reader\" CREATEDB`")
}
