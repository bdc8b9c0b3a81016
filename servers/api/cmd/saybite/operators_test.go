package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"saybite/internal/operators"
	"saybite/internal/testdb"
)

// useOperatorDatabase points DATABASE_URL at a new, migrated database.
func useOperatorDatabase(t *testing.T) *operators.Repository {
	t.Helper()
	databaseURL := testdb.CreateEmptyDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	return operators.NewRepository(testdb.OpenMigratedDatabase(t, databaseURL))
}

func TestAddedOperatorIsTheOnlyAccount(t *testing.T) {
	useOperatorDatabase(t)

	mustExecuteCommand(t, "operators", "add", operatorEmail)

	assert.Equal(t, operatorEmail+"\n", mustExecuteCommand(t, "operators", "list"))
}

func TestOperatorsRemoveDeletesTheAccount(t *testing.T) {
	require.NoError(t, useOperatorDatabase(t).AddOperator(t.Context(), operatorEmail, operatorPassword))

	mustExecuteCommand(t, "operators", "remove", operatorEmail)

	assert.Contains(t, mustExecuteCommand(t, "operators", "list"), "There are no operators.")
}

func TestOperatorsSetPasswordReadsStandardInput(t *testing.T) {
	repository := useOperatorDatabase(t)
	require.NoError(t, repository.AddOperator(t.Context(), operatorEmail, "previous test password"))

	mustExecuteCommand(t, "operators", "set-password", operatorEmail)

	operator, err := repository.FindOperator(t.Context(), operatorEmail)
	require.NoError(t, err)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(operator.PasswordHash), []byte(operatorPassword)))
}
