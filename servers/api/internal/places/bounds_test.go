package places_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

func TestDistantPlaceWithoutUnmetCriteriaComesFirstInADenseArea(t *testing.T) {
	wifi := []api.Amenity{api.AmenityWifi}
	testCases := []struct {
		name                    string
		nearPlace, distantPlace places.Place
		params                  params
	}{
		{"confirmed amenity", places.Place{}, places.Place{Amenities: wifi}, params{Amenities: wifi}},
		{"known price", places.Place{}, places.Place{PriceLevel: new(4)}, params{MinPriceLevel: new(3)}},
		{"known rating", places.Place{}, places.Place{Rating: new(2.5)}, params{MinRating: new(2.0)}},
		{"known hours", places.Place{}, places.Place{Hours: parseHours(t, "24/7")}, params{OpenNow: new(true)}},
		{"not closed", places.Place{Hours: parseHours(t, "Su 10:00-14:00")}, places.Place{}, params{}},
	}
	db := testdb.CreateDatabase(t)
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			testCase.nearPlace.Lat = getLatNorth(100)
			testCase.distantPlace.Name, testCase.distantPlace.Lat = "Distant", getLatNorth(4_900)
			// The sample ends among these, before it reaches the distant place.
			intermediatePlace := testCase.nearPlace
			intermediatePlace.Lat = getLatNorth(1_000)
			fixtures := slices.Repeat([]places.Place{testCase.nearPlace, intermediatePlace}, denseFixtureCount/2)
			replacePlaces(t, db, append(fixtures, testCase.distantPlace)...)

			assert.Equal(t, "Distant", searchPlaces(t, db, testCase.params)[0].Name)
		})
	}
}
