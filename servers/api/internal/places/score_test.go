package places_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

// Each case stores more copies of its other place than a search returns.
func TestBestPlaceIsRankedBeforeTheLimit(t *testing.T) {
	near, far := getLatNorth(100), getLatNorth(1500)
	wifi := []api.Amenity{api.AmenityWifi}
	testCases := []struct {
		name        string
		best, other places.Place
		params      params
	}{
		{"nearer place", places.Place{Lat: near}, places.Place{Lat: far}, params{}},
		{"much higher rating over distance", places.Place{Lat: far, Rating: new(4.8)}, places.Place{Lat: near, Rating: new(3.8)}, params{}},
		{"distance over a slightly higher rating", places.Place{Lat: near, Rating: new(3.9)}, places.Place{Lat: far, Rating: new(4.8)}, params{}},
		{"no rating over a rating below 3", places.Place{Lat: near}, places.Place{Lat: near, Rating: new(2.9)}, params{}},
		{"rating above 3 over no rating", places.Place{Lat: near, Rating: new(3.1)}, places.Place{Lat: near}, params{}},
		{
			"direct match over a nearer typical cuisine",
			places.Place{Lat: far, Types: []string{"burrito"}}, places.Place{Lat: near, Types: []string{"mexican"}},
			params{Text: new("burrito")},
		},
		{
			"much better typical cuisine over a direct match",
			places.Place{Lat: near, Types: []string{"mexican"}, Rating: new(5.0)}, places.Place{Lat: far, Types: []string{"burrito"}},
			params{Text: new("burrito")},
		},
		{
			"price within the budget over score",
			places.Place{Lat: getLatNorth(4000), Rating: new(3.5), PriceLevel: new(1)}, places.Place{Lat: near, Rating: new(5.0), PriceLevel: new(4)},
			params{MaxPriceLevel: new(2)},
		},
		{
			"confirmed amenity over score",
			places.Place{Lat: far, Amenities: wifi}, places.Place{Lat: near, Rating: new(5.0)},
			params{Amenities: wifi},
		},
		{
			"open over closed",
			places.Place{Lat: far, Hours: parseHours(t, "24/7")}, places.Place{Lat: near, Hours: parseHours(t, "Su 10:00-14:00")},
			params{},
		},
		{
			"distance order ignores the score",
			places.Place{Lat: near, Rating: new(2.0)}, places.Place{Lat: getLatNorth(200), Rating: new(5.0)},
			params{SortBy: new(api.SortByDistance)},
		},
		{
			"distance order puts unmet criteria last",
			places.Place{Lat: far, Amenities: wifi}, places.Place{Lat: near},
			params{SortBy: new(api.SortByDistance), Amenities: wifi},
		},
	}
	db := testdb.CreateDatabase(t)
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			testCase.best.Name, testCase.other.Name = "Best", "Other"
			replacePlaces(t, db, append(slices.Repeat([]places.Place{testCase.other}, 35), testCase.best)...)

			results := searchPlaces(t, db, testCase.params)

			require.Len(t, results, 30)
			assert.Equal(t, "Best", results[0].Name)
		})
	}
}
