package geocoding_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const cityHeader = "name,lat,lng,city,state,postcode\n"

// generateCityRows returns rowCount restaurants at one position, in the columns of cityHeader.
func generateCityRows(rowCount int, lat, lng float64, city, state string) string {
	var rows string
	for index := range rowCount {
		rows += fmt.Sprintf("%s %s %d,%f,%f,%[1]s,%[2]s,\n", city, state, index, lat, lng)
	}
	return rows
}

func createCityFixture(t *testing.T, rows string) fixture {
	t.Helper()
	return createFixture(t, writeFile(t, "cities.csv", cityHeader+rows))
}

func TestMissingStateIsInferred(t *testing.T) {
	f := createCityFixture(t, ""+
		"By position,43.657,-70.254,Portland,,\n"+
		"By postcode,40.744,-74.032,Hoboken,,07030\n"+
		"By neighbor,39.020,-94.630,Fairway,,\n"+
		"Neighbor,39.028,-94.655,Mission,KS,\n"+
		"Misspelled,44.940,-123.030,Salem,Oregn,\n")

	f.assertFirstResults(t, nil, map[string]string{
		"Portland": portlandMaineLabel,
		"Hoboken":  "Hoboken (New Jersey, United States)",
		"Fairway":  "Fairway (Kansas, United States)",
		"Salem":    "Salem (Oregon, United States)",
	})
}

func TestZIPCodeRegainsItsLeadingZero(t *testing.T) {
	createCityFixture(t, "Luca,42.36,-71.06,Boston,,2116\n").assertFirstResults(t, nil, map[string]string{"02116": postcodeLabel})
}

func TestUncertainStateIsNotDisplayed(t *testing.T) {
	f := createCityFixture(t, "Luca,40.68,-73.96,Brooklyn,,\n")

	assert.Equal(t, []string{"Brooklyn (United States)"}, listLabels(f.geocodeQuery(t, "Brooklyn", nil)))
}

func TestUncertainStateMatchesOnlyThePossibleStates(t *testing.T) {
	f := createCityFixture(t, "Luca,40.68,-73.96,Brooklyn,,\n")

	assert.Len(t, f.geocodeQuery(t, "Brooklyn, NY", nil), 1)
	assert.Empty(t, f.geocodeQuery(t, "Brooklyn, Ohio", nil))
}

func TestDistantCitiesOfOneNameAndCountryStaySeparate(t *testing.T) {
	f := createCityFixture(t, "Linde,49.35,8.14,Neustadt,,\nKrone,54.11,10.81,Neustadt,,\n")

	results := f.geocodeQuery(t, "Neustadt", nil)

	require.Len(t, results, 2)
	assert.Equal(t, []float64{49.35, 54.11}, []float64{results[0].Lat, results[1].Lat})
}

func TestCityFromSeveralTilesAndDatasetsLiesAtTheMeanOfItsAddresses(t *testing.T) {
	f := createCityFixture(t, generateCityRows(3, 41.86, -87.65, "Chicago", "IL"))

	f.importFile(t, writeFile(t, "north.csv", cityHeader+generateCityRows(1, 41.94, -87.65, "Chicago", "IL")))

	results := f.geocodeQuery(t, "Chicago", nil)
	require.Len(t, results, 1)
	assert.InDelta(t, 41.88, results[0].Lat, 1e-9)
}

func TestSprawlingCityInOneStateIsOneLocation(t *testing.T) {
	f := createCityFixture(t, "Luca,29.62,-95.37,Houston,TX,\nKumo,29.92,-95.40,Houston,TX,\n")

	assert.Len(t, f.geocodeQuery(t, "Houston", nil), 1)
}

func TestMappedCityLiesAtItsMappedPosition(t *testing.T) {
	results := createPopulatedFixture(t).geocodeQuery(t, "Boston", nil)

	require.Len(t, results, 1)
	assert.Equal(t, 42.3554, results[0].Lat)
}

func TestRareIncorrectStateCreatesNoSecondCity(t *testing.T) {
	f := createCityFixture(t, generateCityRows(30, 42.36, -71.06, "Boston", "MA")+generateCityRows(1, 42.34, -71.08, "Boston", "NY"))

	assert.Equal(t, []string{bostonLabel}, listLabels(f.geocodeQuery(t, "Boston", nil)))
}

func TestReimportRemovesLocationsThatAreGone(t *testing.T) {
	f := createFixture(t, writeFile(t, "places.csv", "name,lat,lng,address,city\nLuca,44.94,-123.03,1 Sage Rd,Salem\n"))

	f.importFile(t, writeFile(t, "places.csv", "name,lat,lng,city\nLuca,44.94,-123.03,Sunnyside\n"))

	assert.Equal(t, []string{"Sunnyside (Oregon, United States)"}, listLabels(f.geocodeQuery(t, "s", nil)))
}
