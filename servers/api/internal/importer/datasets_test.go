package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	mapOptions     = Options{Dataset: "map"}
	ratingsOptions = Options{Dataset: "guide", Attribution: "City guide"}
)

func TestRatingsMergeIntoMappedRestaurants(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaOverpassJSON, mapOptions)
	expected := searchOnlyPlace(t, importer)
	expected.Rating, expected.ReviewCount = new(4.6), new(812)
	expected.Attribution = "© OpenStreetMap contributors · City guide"

	importContent(t, importer, lucaRatingCSV, ratingsOptions)

	assert.Equal(t, expected, searchOnlyPlace(t, importer))
}

func TestRatingsWithIDsDoNotChangeTheIDOfAPlaceFromCSV(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, "name,lat,lng\nLuca,40.70,-74.05\n", mapOptions)
	expected := searchOnlyPlace(t, importer).PlaceID

	importContent(t, importer, "id,name,lat,lng,rating\n9,LUCA,40.7002,-74.05,4.6\n", ratingsOptions)

	assert.Equal(t, expected, searchOnlyPlace(t, importer).PlaceID)
}

func TestImportOrderDoesNotChangeThePlaces(t *testing.T) {
	mapFirst, ratingsFirst := createImporter(t), createImporter(t)

	importContent(t, mapFirst, lucaOverpassJSON, mapOptions)
	importContent(t, mapFirst, lucaRatingCSV, ratingsOptions)
	importContent(t, ratingsFirst, lucaRatingCSV, ratingsOptions)
	importContent(t, ratingsFirst, lucaOverpassJSON, mapOptions)

	assert.Equal(t, searchOnlyPlace(t, mapFirst), searchOnlyPlace(t, ratingsFirst))
}

func TestRestaurantMappedAsNodeAndBuildingShowsOnceAtTheNode(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, `{"elements": [
		{"type": "way", "id": 1, "center": {"lat": 40.7001, "lon": -74.05}, "tags": {"amenity": "restaurant", "name": "Luca", "building": "yes"}},
		{"type": "node", "id": 2, "lat": 40.70, "lon": -74.05, "tags": {"amenity": "restaurant", "name": "Luca"}}]}`, Options{})

	assert.Equal(t, 40.70, searchOnlyPlace(t, importer).Lat)
}

func TestNameVariantsAtOneAddressMergeAndADistantBranchStays(t *testing.T) {
	importer := createImporter(t)

	importContent(t, importer, "name,lat,lng,address\n"+
		"Luca,40.700,-74.05,12 Oak St\n"+
		"Luca Trattoria,40.700,-74.05,12 Oak Street\n"+
		"Luca,40.718,-74.05,300 Elm St\n", Options{})

	results := searchPlaces(t, importer)
	require.Len(t, results, 2)
	assert.Equal(t, []float64{40.700, 40.718}, []float64{results[0].Lat, results[1].Lat})
}

func TestRecordsMergeAcrossTileEdges(t *testing.T) {
	for name, positions := range map[string][2]string{
		"corner of four tiles": {"40.7499,-74.0001", "40.7501,-73.9999"},
		"antimeridian":         {"-16.8,179.9999", "-16.8,-179.9999"},
	} {
		t.Run(name, func(t *testing.T) {
			importer := createImporter(t)
			importContent(t, importer, "name,lat,lng\nLuca,"+positions[0], mapOptions)

			importContent(t, importer, "name,lat,lng\nLuca,"+positions[1], ratingsOptions)

			assert.Equal(t, []string{"Luca"}, listPlaceNames(t, importer))
		})
	}
}

func TestRemovalRestoresThePlacesOfOtherDatasets(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaRatingCSV, ratingsOptions)
	expected := searchOnlyPlace(t, importer)
	importContent(t, importer, lucaOverpassJSON, mapOptions)

	require.NoError(t, importer.RemoveDataset(t.Context(), mapOptions.Dataset))

	assert.Equal(t, expected, searchOnlyPlace(t, importer))
}

func TestRemovingTheLastDatasetEmptiesEveryTable(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaOverpassJSON, mapOptions)

	require.NoError(t, importer.RemoveDataset(t.Context(), mapOptions.Dataset))

	for _, table := range []string{"datasets", "source_records", "places", "locations", "city_fragments"} {
		var rowCount int64
		require.NoError(t, importer.db.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestRemovingAnUnknownDatasetFails(t *testing.T) {
	assert.ErrorIs(t, createImporter(t).RemoveDataset(t.Context(), "missing"), ErrDatasetNotFound)
}

func TestDatasetsAreListedByName(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaOverpassJSON, mapOptions)
	importContent(t, importer, generateCSV(3), ratingsOptions)

	datasets, err := importer.ListDatasets(t.Context())

	require.NoError(t, err)
	require.Len(t, datasets, 2)
	assert.Equal(t, []string{"guide", "map"}, []string{datasets[0].Name, datasets[1].Name})
}

func TestListedDatasetHasItsRecordCount(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, generateCSV(3), mapOptions)

	datasets, err := importer.ListDatasets(t.Context())

	require.NoError(t, err)
	require.Len(t, datasets, 1)
	assert.Equal(t, 3, datasets[0].RecordCount)
}
