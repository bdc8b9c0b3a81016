package main

import (
	"os/exec"
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/dev/standin"
)

func listLinkedPackages(t *testing.T) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", "-buildvcs=false", ".").CombinedOutput()
	require.NoError(t, err, string(output))
	require.Contains(t, string(output), "saybite/internal/jobs")
	return string(output)
}

func TestBinaryLinksNoStandIn(t *testing.T) {
	assert.NotRegexp(t, `saybite/dev|saybite/internal/test|miniredis|gofakes3|emersion/go-smtp`, listLinkedPackages(t))
}

func TestBinaryLinksNoTestLogin(t *testing.T) {
	assert.NotContains(t, listLinkedPackages(t), reflect.TypeFor[standin.TestLogin]().PkgPath())
}
