package interpreter_test

import (
	"testing"

	"saybite/internal/api"
)

func TestAmenities(t *testing.T) {
	for phrase, expected := range map[string]api.Amenity{
		"with a drive-through":         api.AmenityDriveThrough,
		"where we can sit outside":     api.AmenityOutdoorSeating,
		"to go":                        api.AmenityTakeaway,
		"delivered":                    api.AmenityDelivery,
		"with free Wi-Fi":              api.AmenityWifi,
		"that's wheelchair accessible": api.AmenityWheelchair,
		"with a parking lot":           api.AmenityParking,
		"with the kids":                api.AmenityKidFriendly,
		"where I can bring my dog":     api.AmenityDogFriendly,
		"that takes reservations":      api.AmenityReservations,
		"with a live band":             api.AmenityLiveMusic,
		"with a full bar":              api.AmenityAlcohol,
	} {
		assertIntents(t, map[string]intent{"brunch " + phrase: {Cuisine: new("brunch"), Amenities: amenities{expected}}})
	}
}

func TestPriceWords(t *testing.T) {
	assertIntents(t, map[string]intent{
		"reasonably priced":         {MaxPriceLevel: new(2)},
		"that won't break the bank": {MaxPriceLevel: new(2)},
		"the cheapest":              {MaxPriceLevel: new(1)},
		"somewhere fancy":           {MinPriceLevel: new(3)},
	})
}

func TestNegatedPrice(t *testing.T) {
	assertIntents(t, map[string]intent{
		"nothing fancy":              {MaxPriceLevel: new(2)},
		"not too expensive":          {MaxPriceLevel: new(2)},
		"I don't need anything posh": {MaxPriceLevel: new(2)},
		"not cheap":                  {MinPriceLevel: new(2)},
	})
}

func TestPriceAmounts(t *testing.T) {
	assertIntents(t, map[string]intent{
		"under ten bucks":  {MaxPriceLevel: new(1)},
		"about $25 a head": {MaxPriceLevel: new(2)},
		"no more than 50":  {MaxPriceLevel: new(3)},
		"over 60 dollars":  {MinPriceLevel: new(4)},
	})
}

func TestRatings(t *testing.T) {
	assertIntents(t, map[string]intent{
		"at least four stars":    {MinRating: new(4.0)},
		"three and a half stars": {MinRating: new(3.5)},
		"rated above 4.2":        {MinRating: new(4.2)},
		"a five-star place":      {MinRating: new(4.5)},
		"3 or 4 stars":           {MinRating: new(3.0)},
		"highly rated":           {MinRating: new(4.0)},
	})
}

func TestDistanceWords(t *testing.T) {
	assertIntents(t, map[string]intent{
		"tea around here": {Cuisine: new("tea"), DistancePreference: near},
		"tea not too far": {Cuisine: new("tea"), DistancePreference: near},
		"the closest tea": {Cuisine: new("tea"), DistancePreference: near, SortBy: api.SortByDistance},
	})
}

func TestRadius(t *testing.T) {
	for transcript, expectedKm := range map[string]float64{
		"within two miles":           3.219,
		"less than half a mile away": 0.805,
		"within a mile":              1.609,
		"under 1.5 km":               1.5,
		"within 800m":                0.8,
		"twenty five kilometers":     25,
		"a five minute walk":         0.4,
		"within walking distance":    1,
		"within 200 miles":           50,
	} {
		assertIntents(t, map[string]intent{transcript: {RadiusKm: &expectedKm, DistancePreference: near}})
	}
}

func TestOpenNow(t *testing.T) {
	assertIntents(t, map[string]intent{
		"what's still open": {OpenNow: true},
		"soup right now":    {Cuisine: new("soup"), OpenNow: true},
	})
}

func TestOpenAtAnotherTimeIsNotOpenNow(t *testing.T) {
	assertIntents(t, map[string]intent{
		"when does the deli open": {Cuisine: new("deli")},
		"open for breakfast":      {Cuisine: new("breakfast")},
		"open in three hours":     {UnsupportedTerms: terms{"in three hours"}},
	})
}

func TestOpenAt(t *testing.T) {
	for transcript, expected := range map[string]string{
		"open Sunday at 7 am":        "sunday 07:00",
		"open at 6:45 p.m.":          "18:45",
		"open at 8pm":                "20:00",
		"dinner at seven thirty":     "19:30",
		"open at six in the morning": "06:00",
		"open at noon today":         "today 12:00",
		"open on Mondays":            "monday",
		"lunch tomorrow":             "tomorrow 12:30",
		"open until nine":            "20:59",
		"half past five":             "17:30",
		"at a quarter to nine am":    "08:45",
		"later tonight":              "today",
		"open before 8":              "07:59",
	} {
		assertIntents(t, map[string]intent{transcript: {OpenAt: &expected}})
	}
}

func TestLateTimesAlsoSetOpenLate(t *testing.T) {
	for transcript, expected := range map[string]string{
		"open after 11":          "23:00",
		"open Sunday until 2 am": "monday 01:59",
		"tonight at one o'clock": "01:00",
		"open 24/7":              "04:00",
	} {
		assertIntents(t, map[string]intent{transcript: {OpenAt: &expected, OpenLate: true}})
	}
}

func TestMealWithoutADayMeansNow(t *testing.T) {
	assertIntents(t, map[string]intent{
		"soup for lunch": {Cuisine: new("soup")},
		"soup today":     {Cuisine: new("soup")},
	})
}

func TestSecondDayIsUnsupported(t *testing.T) {
	assertIntents(t, map[string]intent{
		"open Thursday and Friday": {OpenAt: new("thursday"), UnsupportedTerms: terms{"friday"}},
	})
}

func TestTimeWithoutAFieldIsUnsupported(t *testing.T) {
	assertUnsupported(t, "in an hour", "in 40 minutes", "next week", "open in march", "not on friday")
}

func TestPartySizeIsUnsupported(t *testing.T) {
	assertUnsupported(t, "table for six", "party of 9", "for eleven people")
}

func TestOppositeBoundIsUnsupported(t *testing.T) {
	assertUnsupported(t, "more than six miles", "under 3 stars")
}

func TestNegatedLowerBoundIsARadius(t *testing.T) {
	assertIntents(t, map[string]intent{"I won't walk more than 2 km": {RadiusKm: new(2.0), DistancePreference: near}})
}

func TestUnneededFilterSetsNothing(t *testing.T) {
	expected := intent{Cuisine: new("soup")}
	assertIntents(t, map[string]intent{
		"soup, it doesn't have to be cheap": expected,
		"soup, I don't care about wifi":     expected,
	})
}
