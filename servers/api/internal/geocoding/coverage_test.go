package geocoding_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/geo"
)

// createSixCities returns cities that lie 1° apart and grow northward: City 1 has 2 restaurants at
// 41° north, and City 6 has 7 at 46°.
func createSixCities(t *testing.T) fixture {
	t.Helper()
	var rows string
	for number := 1; number <= 6; number++ {
		rows += generateCityRows(number+1, float64(40+number), -100, fmt.Sprint("City ", number), "")
	}
	return createCityFixture(t, rows)
}

func listCityNames(coverage api.Coverage) []string {
	var names []string
	for _, city := range coverage.Cities {
		names = append(names, city.Name)
	}
	return names
}

func TestPositionIsCoveredWithin50Km(t *testing.T) {
	f := createSixCities(t)

	assert.True(t, f.getCoverage(t, &geo.Point{Lat: 40.6, Lng: -100}).IsCovered)
	assert.False(t, f.getCoverage(t, &geo.Point{Lat: 40.5, Lng: -100}).IsCovered)
}

func TestCoverageWithoutAPositionListsTheLargestCities(t *testing.T) {
	coverage := createSixCities(t).getCoverage(t, nil)

	assert.Equal(t, []string{"City 6", "City 5", "City 4", "City 3", "City 2"}, listCityNames(coverage))
}

func TestCoverageListsTheNearestCitiesWithAtLeastThreeRestaurants(t *testing.T) {
	coverage := createSixCities(t).getCoverage(t, &geo.Point{Lat: 42.9, Lng: -100})

	assert.Equal(t, []string{"City 3", "City 2", "City 4", "City 5", "City 6"}, listCityNames(coverage))
}

func TestCoverageFromAfarListsAMetropolisBeyondItsSuburbs(t *testing.T) {
	rows := generateCityRows(30, 41.2, -96, "Omaha", "")
	for index := range 5 {
		rows += generateCityRows(3, 41.2, -96.2, fmt.Sprint("Suburb ", index), "")
	}

	coverage := createCityFixture(t, rows).getCoverage(t, seattle)

	assert.Contains(t, listCityNames(coverage), "Omaha")
}

func TestNearestCityMayLieAcrossTheAntimeridian(t *testing.T) {
	rows := generateCityRows(1, -18.14, 178.44, "Suva", "")
	for index := range 150 {
		rows += generateCityRows(1, -30+float64(index)/10, -60, fmt.Sprint("Town ", index), "")
	}

	coverage := createCityFixture(t, rows).getCoverage(t, &geo.Point{Lat: -21.1, Lng: -175.2})

	assert.Contains(t, listCityNames(coverage), "Suva")
}

func TestMappedCityIsCoveredOnlyWhenItHasRestaurants(t *testing.T) {
	coverage := createFixture(t, "testdata/landmarks.json").getCoverage(t, boston)

	assert.Equal(t, []string{"München"}, listCityNames(coverage))
}

func TestDatabaseWithoutCityNamesIsCovered(t *testing.T) {
	coverage := createCityFixture(t, "Luca,40.7,-74,,,\n").getCoverage(t, nil)

	assert.Equal(t, api.Coverage{IsCovered: true, Cities: []api.Place{}}, coverage)
}

func TestEmptyDatabaseIsNotCovered(t *testing.T) {
	assert.Equal(t, api.Coverage{Cities: []api.Place{}}, createFixture(t).getCoverage(t, nil))
}
