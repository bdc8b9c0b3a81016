package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/testdb"
)

// executeCommand returns what the command wrote to standard output and standard error.
func executeCommand(t *testing.T, args ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	root := newRootCommand()
	root.SetOut(&output)
	root.SetErr(&output)
	root.SetArgs(args)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func mustExecuteCommand(t *testing.T, args ...string) string {
	t.Helper()
	output, err := executeCommand(t, args...)
	require.NoError(t, err)
	return output
}

// importGuide imports a file with one restaurant into a new database, and returns the output.
func importGuide(t *testing.T, flags ...string) string {
	t.Helper()
	t.Setenv("DATABASE_URL", testdb.CreateEmptyDatabase(t))
	mustExecuteCommand(t, "migrate")
	path := filepath.Join(t.TempDir(), "guide.csv")
	require.NoError(t, os.WriteFile(path, []byte("Venue,lat,lng\nLuca,40.7,-74\n"), 0o600))
	return mustExecuteCommand(t, append([]string{"import", path, "--column", "name=Venue"}, flags...)...)
}

func TestImportPrintsOnlyTheSummaryWithoutATerminal(t *testing.T) {
	assert.Regexp(t, `^Imported dataset "guide.csv".\n  Records imported +1\n`, importGuide(t))
}

func TestDatasetsListShowsTheImportOptions(t *testing.T) {
	importGuide(t, "--dataset", "ratings", "--attribution", "City guide")

	assert.Regexp(t, `\nratings +1 .* City guide\n$`, mustExecuteCommand(t, "datasets", "list"))
}

func TestDatasetsRemoveDeletesTheDataset(t *testing.T) {
	importGuide(t)

	mustExecuteCommand(t, "datasets", "remove", "guide.csv")

	assert.Contains(t, mustExecuteCommand(t, "datasets", "list"), "There are no datasets.")
}

func TestDatasetsRefusesAnUnknownSubcommand(t *testing.T) {
	_, err := executeCommand(t, "datasets", "delete", "guide.csv")

	assert.ErrorContains(t, err, `unknown command "delete"`)
}
