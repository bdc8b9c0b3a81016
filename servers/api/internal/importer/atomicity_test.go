package importer

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/importer/formats"
)

// runBeforeCommit returns options that call action once, when the import has replaced the places
// but has not committed.
func runBeforeCommit(action func()) Options {
	hasRun := false
	return Options{OnProgress: func(progress Progress) {
		if progress == (Progress{PhaseIndexing, int(percentRangeByPhase[PhaseIndexing].end)}) && !hasRun {
			hasRun = true
			action()
		}
	}}
}

// startBlockedImport starts an import while another is running, and returns once it waits for the lock.
func startBlockedImport(ctx context.Context, t *testing.T, importer *Importer, content string) <-chan error {
	t.Helper()
	path := writeFile(t, "restaurants", content)
	result := make(chan error, 1)
	go func() {
		_, err := importer.ImportFile(ctx, path, Options{})
		result <- err
	}()
	require.Eventually(t, func() (isWaiting bool) {
		const query = "SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'"
		return importer.db.Raw(query).Scan(&isWaiting).Error == nil && isWaiting
	}, time.Minute, 10*time.Millisecond)
	return result
}

func TestInvalidFileLeavesThePreviousData(t *testing.T) {
	const kumoElement = `{"type": "node", "id": 2, "lat": 40.71, "lon": -74.05, "tags": {"amenity": "cafe", "name": "Kumo"}}`
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{})

	for name, content := range map[string]string{
		"empty":                           "",
		"truncated":                       `{"elements": [` + kumoElement + `, {"type": "no`,
		"truncated after a written batch": generateCSV(batchSize+1) + `"Kumo`,
		"no record":                       "name,lat,lng\n",
		"only invalid records":            "name,lat,lng\nKumo,140.71,-74.05\n",
		"only landmarks":                  `{"elements": [{"type": "node", "id": 3, "lat": 40.7, "lon": -74, "tags": {"place": "town", "name": "Oakdale"}}]}`,
		"Overpass timeout":                `{"elements": [` + kumoElement + `], "remark": "runtime error: Query timed out after 26 seconds."}`,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := importer.ImportFile(t.Context(), writeFile(t, "restaurants", content), Options{})

			assert.ErrorIs(t, err, formats.ErrInvalidFile)
			assert.Equal(t, []string{"Luca"}, listPlaceNames(t, importer))
		})
	}
}

func TestFailedImportKeepsTheSourceRecords(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{})
	_, err := importer.ImportFile(t.Context(), writeFile(t, "restaurants", ""), Options{})
	require.Error(t, err)

	importContent(t, importer, kumoCSV, Options{Dataset: "same tile"})

	assert.Equal(t, []string{"Kumo", "Luca"}, listPlaceNames(t, importer))
}

func TestCancellationLeavesThePreviousData(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{})
	ctx, cancel := context.WithCancel(t.Context())

	_, err := importer.ImportFile(ctx, writeFile(t, "restaurants", kumoCSV), runBeforeCommit(cancel))

	assert.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, []string{"Luca"}, listPlaceNames(t, importer))
}

// To the database, a killed process is a session that ends without a commit or a rollback.
func TestLostConnectionLeavesThePreviousData(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{})
	const statement = `SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
		WHERE datname = current_database() AND state = 'idle in transaction'`

	_, err := importer.ImportFile(t.Context(), writeFile(t, "restaurants", kumoCSV), runBeforeCommit(func() {
		require.NoError(t, importer.db.Exec(statement).Error)
	}))

	assert.Error(t, err)
	assert.Equal(t, []string{"Luca"}, listPlaceNames(t, importer))
}

func TestSearchesReturnThePreviousDataDuringAnImport(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{})
	var nameDuringImport string

	importContent(t, importer, kumoCSV, runBeforeCommit(func() { nameDuringImport = searchOnlyPlace(t, importer).Name }))

	assert.Equal(t, "Luca", nameDuringImport)
}

func TestSecondImportRunsAfterTheFirst(t *testing.T) {
	importer := createImporter(t)
	var secondResult <-chan error

	importContent(t, importer, lucaCSV, runBeforeCommit(func() {
		secondResult = startBlockedImport(t.Context(), t, importer, kumoCSV)
	}))

	require.NoError(t, <-secondResult)
	assert.Equal(t, []string{"Kumo"}, listPlaceNames(t, importer))
}

func TestWaitingImportCanBeCanceled(t *testing.T) {
	importer := createImporter(t)
	var secondErr error

	importContent(t, importer, lucaCSV, runBeforeCommit(func() {
		ctx, cancel := context.WithCancel(t.Context())
		secondResult := startBlockedImport(ctx, t, importer, kumoCSV)
		cancel()
		secondErr = <-secondResult
	}))

	assert.ErrorIs(t, secondErr, context.Canceled)
}
