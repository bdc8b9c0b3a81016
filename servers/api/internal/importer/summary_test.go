package importer

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSummaryCountsRecordsAndPlaces(t *testing.T) {
	actual := importContent(t, createImporter(t), "name,lat,lng,types,rating,opening_hours\n"+
		"Luca,40.70,-74.05,italian,,24/7\n"+
		"Luca,40.70,-74.05,restaurant,4.5,\n"+
		"Kumo,40.71,-74.05,ramen,,24/7\n"+
		"Ember,40.72,-74.05,restaurant,,24/7\n", Options{})

	expected := Summary{
		Dataset: "restaurants", RecordCount: 4, MergedCount: 1, PlaceCount: 3,
		WithHoursCount: 3, WithCuisineCount: 2, WithRatingCount: 1,
	}
	assert.Equal(t, expected, actual)
}

func TestSummaryCountsMergesWithAnotherDataset(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaOverpassJSON, mapOptions)

	assert.Equal(t, 1, importContent(t, importer, lucaRatingCSV, ratingsOptions).MergedCount)
}

func TestSummaryCountsARemovedRecordAtATileEdgeOnce(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV+"2,Kumo,40.7499,-74.0001\n", Options{})

	assert.Equal(t, 1, importContent(t, importer, lucaCSV, Options{}).RemovedCount)
}

func TestSummaryReportsTheReplacedSample(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, chicagoCSV, Options{Dataset: "sample", IsSample: true})

	assert.Contains(t, importContent(t, importer, lucaCSV, Options{}).String(), "It replaces the sample dataset.")
}

func TestSummaryOmitsThePlacesOfOtherDatasets(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaOverpassJSON, mapOptions)

	assert.Equal(t, 1, importContent(t, importer, kumoCSV, Options{}).PlaceCount)
}

func TestInvalidRowIsReportedWithItsPositionAndCause(t *testing.T) {
	summary := importContent(t, createImporter(t), lucaCSV+"2,Kumo,140.71,-74.05\n", Options{})

	assert.Contains(t, summary.String(), "Skipped 1 (invalid coordinates):\n  line 3: ")
}

func TestRepeatedIDIsSkipped(t *testing.T) {
	summary := importContent(t, createImporter(t), lucaCSV+"1,Ember,41.88,-87.63\n", Options{})

	assert.Equal(t, []SkippedGroup{{Cause: "duplicate id", Count: 1, Examples: []string{`"Ember" at 41.88, -87.63: id is "1"`}}}, summary.Skipped)
}

func TestExamplesAreLimitedButEverySkippedRowIsCounted(t *testing.T) {
	summary := importContent(t, createImporter(t), lucaCSV+strings.Repeat("2,,40.71,-74.05\n", 25), Options{})

	require.Len(t, summary.Skipped, 1)
	assert.Equal(t, 25, summary.Skipped[0].Count)
	assert.Len(t, summary.Skipped[0].Examples, maxExamplesPerCause)
}

func TestErrorForAFileWithoutUsableRecordsNamesTheCauses(t *testing.T) {
	_, err := createImporter(t).ImportFile(t.Context(), writeFile(t, "swapped.csv", "name,lat,lng\nKumo,-122.4,37.8\n"), Options{})

	assert.ErrorContains(t, err, "Skipped 1 (invalid coordinates):\n  line 2")
}

func TestSummaryText(t *testing.T) {
	summary := Summary{
		Dataset: "portland", RecordCount: 2_010, PreviousRecordCount: 1_990, RemovedCount: 7, MergedCount: 10, PlaceCount: 2_000,
		WithHoursCount: 1_000, WithCuisineCount: 1_500, LandmarkCount: 85,
		Skipped:  []SkippedGroup{{Cause: "missing name", Count: 3, Examples: []string{"node/4"}}},
		Warnings: []string{"Ignored the column owner."},
	}

	assert.Equal(t, `Imported dataset "portland".
  Records imported       2,010
  Records before         1,990
  Removed or renamed         7
  Records merged            10
  Places                 2,000
    with hours           1,000   50%
    with a cuisine       1,500   75%
    with a rating            0    0%
  Landmarks                 85
Skipped 3 (missing name):
  node/4
  and 2 more
Warning: Ignored the column owner.
`, summary.String())
}
