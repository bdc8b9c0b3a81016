package places_test

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

func encodeJSON(t *testing.T, results []api.Place) string {
	t.Helper()
	encoded, err := json.Marshal(results)
	require.NoError(t, err)
	return string(encoded)
}

func TestSearchReturnsEveryFieldOfAPlace(t *testing.T) {
	db := testdb.CreateDatabase(t)
	replacePlaces(t, db, places.Place{
		Name: "Tanuki", Address: "8 Elm St, New York, NY", Lat: 40.731, Lng: -73.991,
		Types: []string{"restaurant", "Ramen"}, Rating: new(4.6), ReviewCount: new(120), PriceLevel: new(2),
		Hours:   parseHours(t, "Tu 11:30-14:30,17:30-01:00"),
		Dietary: []api.Diet{api.DietVegan}, Amenities: []api.Amenity{api.AmenityWifi}, AbsentAmenities: []api.Amenity{api.AmenityParking},
		Phone: "+1 212 555 0100", Website: "https://tanuki.example", Attribution: "Test data",
	})

	results := searchPlaces(t, db, params{EvaluationTime: getInstant(time.Tuesday, 12, 0)})

	assert.JSONEq(t, `[{
		"placeId": "0", "name": "Tanuki", "address": "8 Elm St, New York, NY", "lat": 40.731, "lng": -73.991,
		"types": ["ramen", "restaurant"], "rating": 4.6, "reviewCount": 120, "priceLevel": 2,
		"timeZone": "America/New_York",
		"weeklyHours": [
			{"weekdayIndex": 1, "startTime": "11:30", "endTime": "14:30"},
			{"weekdayIndex": 1, "startTime": "17:30", "endTime": "01:00"}
		],
		"openNow": true, "closingTime": "01:00", "closesAt": "2027-01-12T14:30:00-05:00", "opensAt": null,
		"dietary": ["vegan", "vegetarian"], "amenities": ["wifi"],
		"phone": "+1 212 555 0100", "website": "https://tanuki.example", "attribution": "Test data",
		"unmetCriteria": []
	}]`, encodeJSON(t, results))
}

func TestSearchReturnsNullForUnknownFields(t *testing.T) {
	db := testdb.CreateDatabase(t)
	replacePlaces(t, db, places.Place{Name: "Tanuki", Lat: 40.731, Lng: -73.991})

	assert.JSONEq(t, `[{
		"placeId": "0", "name": "Tanuki", "address": "", "lat": 40.731, "lng": -73.991,
		"types": [], "rating": null, "reviewCount": null, "priceLevel": null,
		"timeZone": "America/New_York", "weeklyHours": null,
		"openNow": null, "closingTime": null, "closesAt": null, "opensAt": null,
		"dietary": [], "amenities": [], "phone": null, "website": null, "attribution": "",
		"unmetCriteria": []
	}]`, encodeJSON(t, searchPlaces(t, db, params{})))
}

func TestSearchWithoutMatchesReturnsAnEmptyArray(t *testing.T) {
	assert.JSONEq(t, `[]`, encodeJSON(t, searchPlaces(t, testdb.CreateDatabase(t), params{})))
}

func TestSearchStopsWhenItsContextIsCanceled(t *testing.T) {
	repository := places.NewRepository(testdb.CreateDatabase(t))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := repository.SearchPlaces(ctx, params{RadiusKm: 5})

	assert.ErrorIs(t, err, context.Canceled)
}

func TestHasPlacesNear(t *testing.T) {
	db := testdb.CreateDatabase(t)
	replacePlaces(t, db, places.Place{Name: "Tanuki", Lat: getLatNorth(30_000)})

	for radiusM, expected := range map[float64]bool{29_900: false, 30_100: true} {
		actual, err := places.NewRepository(db).HasPlacesNear(t.Context(), origin, radiusM)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, "radiusM %v", radiusM)
	}
}
