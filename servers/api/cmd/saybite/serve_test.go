package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/testdb"
)

func TestServeRefusesUnmigratedDatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.CreateEmptyDatabase(t))

	_, err := executeCommand(t, "serve")

	assert.ErrorContains(t, err, "Run `saybite migrate`")
}

func TestServeRefusesInvalidSetting(t *testing.T) {
	t.Setenv("PORT", "0")

	_, err := executeCommand(t, "serve")

	assert.ErrorContains(t, err, "PORT must be from 1 to 65535")
}
