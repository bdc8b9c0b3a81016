package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/testdb"
)

// importGuide imports a file with one restaurant into a new database, and returns the output.
func importGuide(t *testing.T, flags ...string) string {
	t.Helper()
	t.Setenv("DATABASE_URL", testdb.CreateEmptyDatabase(t))
	mustExecuteCommand(t, "migrate")
	path := writeGuideFile(t, "Venue,lat,lng\nLuca,40.7,-74\n")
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
