package geocoding_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/geocoding"
	"saybite/internal/importer"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

var (
	boston  = &geo.Point{Lat: 42.36, Lng: -71.06}
	seattle = &geo.Point{Lat: 47.61, Lng: -122.33}
)

// fixture builds the location index through the importer, as production does.
type fixture struct {
	importer   *importer.Importer
	repository *geocoding.Repository
}

func createFixture(t *testing.T, paths ...string) fixture {
	t.Helper()
	db := testdb.CreateDatabase(t)
	f := fixture{importer: importer.New(db), repository: geocoding.NewRepository(db, places.NewRepository(db))}
	for _, path := range paths {
		f.importFile(t, path)
	}
	return f
}

func createPopulatedFixture(t *testing.T) fixture {
	t.Helper()
	return createFixture(t, "testdata/restaurants.csv", "testdata/landmarks.json")
}

func (f fixture) importFile(t *testing.T, path string) {
	t.Helper()
	_, err := f.importer.ImportFile(t.Context(), path, importer.Options{})
	require.NoError(t, err)
}

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func (f fixture) geocodeQuery(t *testing.T, query string, position *geo.Point) []api.Place {
	t.Helper()
	params := api.GeocodeLocationParams{Q: query}
	if position != nil {
		params.Lat, params.Lng = &position.Lat, &position.Lng
	}
	results, err := f.repository.GeocodeLocation(t.Context(), params)
	require.NoError(t, err)
	return results
}

func (f fixture) getCoverage(t *testing.T, position *geo.Point) api.Coverage {
	t.Helper()
	var params api.GetCoverageParams
	if position != nil {
		params = api.GetCoverageParams{Lat: &position.Lat, Lng: &position.Lng}
	}
	coverage, err := f.repository.GetCoverage(t.Context(), params)
	require.NoError(t, err)
	return coverage
}

// assertFirstResults runs one subtest for each query.
func (f fixture) assertFirstResults(t *testing.T, position *geo.Point, expectedLabelByQuery map[string]string) {
	t.Helper()
	for query, expected := range expectedLabelByQuery {
		t.Run(query, func(t *testing.T) {
			labels := listLabels(f.geocodeQuery(t, query, position))

			require.NotEmpty(t, labels)
			assert.Equal(t, expected, labels[0])
		})
	}
}

func listLabels(locations []api.Place) []string {
	labels := make([]string, len(locations))
	for index, location := range locations {
		labels[index] = location.Name + " (" + location.Address + ")"
	}
	return labels
}
