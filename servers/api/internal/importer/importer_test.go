package importer

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/bulk"
	"saybite/internal/importer/formats"
)

func TestImportedRestaurantIsSearchable(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, lucaOverpassJSON, Options{})

	place := searchOnlyPlace(t, importer)
	assert.Equal(t, "Luca", place.Name)
	assert.Equal(t, "12 Oak Street, Jersey City, NJ", place.Address)
	assert.Contains(t, place.Types, "italian")
	assert.Equal(t, new(true), place.OpenNow)
	assert.Equal(t, "© OpenStreetMap contributors", place.Attribution)
}

func TestNameIsStoredUnchanged(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, "name,lat,lng\n"+`"Phở 東京 🍜 <b>""A"" & \u0000'); --",40.70,-74.05`, Options{})

	assert.Equal(t, `Phở 東京 🍜 <b>"A" & \u0000'); --`, searchOnlyPlace(t, importer).Name)
}

func TestTimeZoneComesFromCoordinates(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, lucaCSV, Options{})

	assert.Equal(t, new("America/New_York"), searchOnlyPlace(t, importer).TimeZone)
}

func TestStatedTimeZoneOverridesCoordinates(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, "name,lat,lng,time_zone\nLuca,40.70,-74.05,America/Chicago\n", Options{})

	assert.Equal(t, new("America/Chicago"), searchOnlyPlace(t, importer).TimeZone)
}

func TestAddressFollowsTheOrderOfTheInferredCountry(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, "name,lat,lng,house_number,street\nLinde,52.5,13.4,8,Lindenweg\n", Options{})

	var address string
	require.NoError(t, importer.db.Raw("SELECT address FROM places").Scan(&address).Error)
	assert.Equal(t, "Lindenweg 8", address)
}

func TestRecordInAZoneUnknownToPostgreSQLIsSkipped(t *testing.T) {
	var summary Summary
	writer, err := newSourceWriter(bulk.Transaction{DB: createImporter(t).db}, Dataset{}, &summary)
	require.NoError(t, err)

	require.NoError(t, writer.AddRecord(formats.Record{Name: "Luca", Lat: 40.7, Lng: -74, TimeZone: "America/Future_City"}))

	require.Len(t, summary.Skipped, 1)
	assert.EqualValues(t, causeUnsupportedTimeZone, summary.Skipped[0].Cause)
}

func TestImportAcceptsTheEdgesOfTheMap(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, "name,lat,lng\nEast,10,180\nNorth,90,15\nSouth,-90,-180\nWest,-10,-180\n", Options{})

	assert.Equal(t, []string{"East", "North", "South", "West"}, listPlaceNames(t, importer))
}

func TestAttributionOptionKeepsTheOpenStreetMapCredit(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, lucaOverpassJSON, Options{Attribution: "City guide"})

	assert.Equal(t, "© OpenStreetMap contributors · City guide", searchOnlyPlace(t, importer).Attribution)
}

func TestReimportRemovesRestaurantsThatAreGone(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV+"2,Kumo,40.71,-74.05\n3,Ember,41.88,-87.63\n", Options{})

	importContent(t, importer, lucaCSV, Options{})

	assert.Equal(t, []string{"Luca"}, listPlaceNames(t, importer))
}

func TestReimportKeepsTheIDOfARenamedAndMovedRestaurant(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, mapOptions)
	expected := searchOnlyPlace(t, importer).PlaceID

	importContent(t, importer, "id,name,lat,lng\n1,Osteria Luca,40.55,-74.20\n", mapOptions)

	assert.Equal(t, expected, searchOnlyPlace(t, importer).PlaceID)
}

func TestReimportKeepsTheIDOfARecordWithoutASourceID(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, "name,lat,lng,rating\nLuca,40.70,-74.05,4.1\n", Options{})
	expected := searchOnlyPlace(t, importer).PlaceID

	importContent(t, importer, "name,lat,lng,rating\nEmber,41.88,-87.63,3\nLuca,40.70,-74.05,4.4\n", Options{})

	assert.Equal(t, expected, searchOnlyPlace(t, importer).PlaceID)
}

func TestImportLeavesOtherDatasetsInTheSameArea(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{Dataset: "first"})

	importContent(t, importer, kumoCSV, Options{Dataset: "second"})

	assert.Equal(t, []string{"Kumo", "Luca"}, listPlaceNames(t, importer))
}

func TestImportDoesNotRewriteDistantPlaces(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{Dataset: "new jersey"})
	getRowVersion := func() (version string) {
		require.NoError(t, importer.db.Raw("SELECT CAST(xmin AS text) FROM places WHERE name = 'Luca'").Row().Scan(&version))
		return version
	}
	expected := getRowVersion()

	importContent(t, importer, chicagoCSV, Options{Dataset: "illinois"})

	assert.Equal(t, expected, getRowVersion())
}

func TestReimportWritesPlacesInSpatialOrder(t *testing.T) {
	importer := createImporter(t)
	content := generateCSV(batchSize + 1_000)
	importContent(t, importer, content, Options{})

	importContent(t, importer, content, Options{})

	var correlation float64
	const query = "SELECT correlation FROM pg_stats WHERE tablename = 'places' AND attname = 'spatial_key'"
	require.NoError(t, importer.db.Raw(query).Scan(&correlation).Error)
	assert.Greater(t, correlation, 0.95)
}

func TestOversizedTileAndItsNeighborsAreAllImported(t *testing.T) {
	var content strings.Builder
	content.WriteString("name,lat,lng\nKumo,39,-76\nEmber,42,-72\n")
	for index := range maxOverlappedCount + 1 {
		fmt.Fprintf(&content, "Table %d,40.70,-74.05\n", index)
	}
	importer := createImporter(t)

	importContent(t, importer, content.String(), Options{})

	assert.Equal(t, maxOverlappedCount+3, len(listPlaceNames(t, importer)))
}

func TestFirstRealImportReplacesTheSample(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, chicagoCSV, Options{Dataset: "sample", IsSample: true})

	importContent(t, importer, lucaCSV, Options{})

	assert.Equal(t, []string{"Luca"}, listPlaceNames(t, importer))
}

func TestSampleIsIgnoredBesideRealData(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, Options{})

	summary := importContent(t, importer, kumoCSV, Options{Dataset: "sample", IsSample: true})

	assert.Equal(t, []string{"Luca"}, listPlaceNames(t, importer))
	assert.True(t, summary.IsSampleIgnored)
}

func TestProgressRisesThroughEveryPhase(t *testing.T) {
	var phases []Phase
	var percents []int

	importContent(t, createImporter(t), lucaCSV, Options{OnProgress: func(progress Progress) {
		phases, percents = append(phases, progress.Phase), append(percents, progress.Percent)
	}})

	assert.Equal(t, []Phase{PhaseWaiting, PhaseReading, PhaseIndexing, PhaseOptimizing}, slices.Compact(phases))
	assert.IsNonDecreasing(t, percents)
	assert.Equal(t, 100, slices.Max(percents))
}

func TestDefaultDatasetNameDropsOnlyTheGzipExtension(t *testing.T) {
	assert.Equal(t, "portland.overpass.json", GetDefaultDatasetName("downloads/portland.overpass.json.gz"))
}

func TestInvalidOptionsAreRefused(t *testing.T) {
	for name, options := range map[string]Options{
		"long dataset name":             {Dataset: strings.Repeat("a", maxOptionLength+1)},
		"line break in dataset name":    {Dataset: "first\nsecond"},
		"attribution that is not UTF-8": {Attribution: "Caf\xe9"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := New(nil).ImportFile(t.Context(), "restaurants.csv", options)

			assert.ErrorIs(t, err, ErrInvalidOptions)
		})
	}
}
