package places_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

func TestUnmetCriteria(t *testing.T) {
	type criteria = []api.UnmetCriterion
	wifi := []api.Amenity{api.AmenityWifi}
	sundayHours := parseHours(t, "Su 10:00-14:00")
	testCases := []struct {
		name     string
		place    places.Place
		params   params
		expected criteria
	}{
		{"nothing requested and nothing known", places.Place{}, params{}, criteria{}},
		{"every requested food", places.Place{Types: []string{"korean", "taco"}}, params{Text: new("korean tacos")}, criteria{}},
		{"one of two requested foods", places.Place{Types: []string{"korean"}}, params{Text: new("korean tacos")}, criteria{{Kind: api.UnmetKindPartialMatch}}},
		{"food without the requested venue type", places.Place{Types: []string{"sushi"}}, params{Text: new("sushi buffet")}, criteria{{Kind: api.UnmetKindPartialMatch}}},
		{"one of two alternatives", places.Place{Types: []string{"korean"}}, params{Text: new("korean or tacos")}, criteria{}},
		{"confirmed amenity", places.Place{Amenities: wifi}, params{Amenities: wifi}, criteria{}},
		{
			"unknown amenity", places.Place{Amenities: wifi}, params{Amenities: []api.Amenity{api.AmenityWifi, api.AmenityParking}},
			criteria{{Kind: api.UnmetKindAmenityUnknown, Amenity: new(api.AmenityParking)}},
		},
		{
			"amenity requested twice", places.Place{}, params{Amenities: []api.Amenity{api.AmenityWifi, api.AmenityWifi}},
			criteria{{Kind: api.UnmetKindAmenityUnknown, Amenity: new(api.AmenityWifi)}},
		},
		{"unknown hours for two filters", places.Place{}, params{OpenNow: new(true), OpenLate: new(true)}, criteria{{Kind: api.UnmetKindHoursUnknown}}},
		{"open now", places.Place{Hours: parseHours(t, "24/7")}, params{OpenNow: new(true)}, criteria{}},
		{"closed now", places.Place{Hours: sundayHours}, params{}, criteria{{Kind: api.UnmetKindClosedNow}}},
		{"closed now and open at the requested time", places.Place{Hours: sundayHours}, params{OpenAt: new("sunday 11:00")}, criteria{}},
		{"sufficient rating", places.Place{Rating: new(4.5)}, params{MinRating: new(4.0)}, criteria{}},
		{"unknown rating", places.Place{}, params{MinRating: new(4.0)}, criteria{{Kind: api.UnmetKindRatingUnknown}}},
		{"price at both limits", places.Place{PriceLevel: new(2)}, params{MinPriceLevel: new(2), MaxPriceLevel: new(2)}, criteria{}},
		{"unknown price for two limits", places.Place{}, params{MinPriceLevel: new(2), MaxPriceLevel: new(3)}, criteria{{Kind: api.UnmetKindPriceUnknown}}},
		{"price above the maximum", places.Place{PriceLevel: new(3)}, params{MaxPriceLevel: new(2)}, criteria{{Kind: api.UnmetKindPriceTooHigh}}},
		{"price below the minimum", places.Place{PriceLevel: new(2)}, params{MinPriceLevel: new(3)}, criteria{{Kind: api.UnmetKindPriceTooLow}}},
		{
			"several kinds", places.Place{Hours: sundayHours}, params{MaxPriceLevel: new(2)},
			criteria{{Kind: api.UnmetKindPriceUnknown}, {Kind: api.UnmetKindClosedNow}},
		},
	}
	db := testdb.CreateDatabase(t)
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			replacePlaces(t, db, testCase.place)

			results := searchPlaces(t, db, testCase.params)

			require.Len(t, results, 1)
			assert.Equal(t, testCase.expected, results[0].UnmetCriteria)
		})
	}
}
