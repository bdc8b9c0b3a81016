package main

import (
	"bytes"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/dev/standin"
)

func runGo(t *testing.T, args ...string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "go", args...).CombinedOutput()
	require.NoError(t, err, string(output))
	return string(output)
}

func TestBinaryLinksNoStandIn(t *testing.T) {
	t.Parallel()

	packages := runGo(t, "list", "-deps", ".")

	require.Contains(t, packages, "saybite/internal/jobs")
	assert.NotRegexp(t, `saybite/dev|saybite/internal/test|miniredis|gofakes3|emersion/go-smtp`, packages)
}

func TestBinaryHoldsNoTestLogin(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "saybite")
	// Omitting the debug information shortens the link.
	runGo(t, "build", "-ldflags=-w", "-buildvcs=false", "-o", path, ".")

	binary, err := os.ReadFile(path)

	require.NoError(t, err)
	require.True(t, bytes.Contains(binary, []byte("JWT_SECRET")), "string constants must be searchable")
	assert.False(t, bytes.Contains(binary, []byte(standin.TestLoginEmail)))
}
