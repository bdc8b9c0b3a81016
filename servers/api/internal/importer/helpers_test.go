package importer

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

const (
	lucaCSV = "id,name,lat,lng\n1,Luca,40.70,-74.05\n"
	kumoCSV = "id,name,lat,lng\n2,Kumo,40.71,-74.05\n"
	// chicagoCSV has the id of lucaCSV, as files with row numbers for ids do.
	chicagoCSV = "id,name,lat,lng\n1,Ember,41.88,-87.63\n"

	lucaOverpassJSON = `{"elements": [{"type": "node", "id": 7, "lat": 40.70, "lon": -74.05, "tags": {
		"amenity": "restaurant", "name": "Luca", "cuisine": "italian", "opening_hours": "24/7",
		"addr:housenumber": "12", "addr:street": "Oak Street", "addr:city": "Jersey City", "addr:state": "NJ"}}]}`
	lucaRatingCSV = "name,lat,lng,address,rating,review_count\nLuca Trattoria,40.7002,-74.05,12 Oak St,4.6,812\n"
)

func createImporter(t *testing.T) *Importer {
	t.Helper()
	return New(testdb.CreateDatabase(t))
}

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func importContent(t *testing.T, importer *Importer, content string, options Options) Summary {
	t.Helper()
	summary, err := importer.ImportFile(t.Context(), writeFile(t, "restaurants", content), options)
	require.NoError(t, err)
	return summary
}

// searchPlaces returns the places within 50 km of the fixtures.
func searchPlaces(t *testing.T, importer *Importer) []api.Place {
	t.Helper()
	results, err := places.NewRepository(importer.db).SearchPlaces(t.Context(), api.SearchPlacesParams{Lat: 40.70, Lng: -74.05, RadiusKm: 50})
	require.NoError(t, err)
	return results
}

func searchOnlyPlace(t *testing.T, importer *Importer) api.Place {
	t.Helper()
	results := searchPlaces(t, importer)
	require.Len(t, results, 1)
	return results[0]
}

func listPlaceNames(t *testing.T, importer *Importer) []string {
	t.Helper()
	var names []string
	require.NoError(t, importer.db.Table("places").Order("name").Pluck("name", &names).Error)
	return names
}

// generateCSV returns rowCount distinct restaurants that are spread over several tiles, out of spatial order.
func generateCSV(rowCount int) string {
	var content strings.Builder
	content.WriteString("name,lat,lng\n")
	for index := range rowCount {
		fmt.Fprintf(&content, "Table %d,%f,%f\n", index, 40.5+float64(index*37%100)/250, -74.2+float64(index*53%101)/250)
	}
	return content.String()
}
