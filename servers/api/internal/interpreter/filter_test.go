package interpreter_test

import (
	"testing"

	"saybite/internal/api"
)

func TestDiets(t *testing.T) {
	assertIntents(t, map[string]intent{
		"kosher deli":            {Cuisine: new("deli"), Dietary: diets{api.DietKosher}},
		"something plant-based":  {Dietary: diets{api.DietVegan}},
		"I don't eat meat":       {Dietary: diets{api.DietVegetarian}},
		"I have celiac disease":  {Dietary: diets{api.DietGlutenFree}},
		"no gluten":              {Dietary: diets{api.DietGlutenFree}},
		"I'm lactose intolerant": {Dietary: diets{api.DietDairyFree}},
		"halal and gluten-free":  {Dietary: diets{api.DietHalal, api.DietGlutenFree}},
	})
}

func TestOneWordAppliesToTwoDiets(t *testing.T) {
	expected := intent{Dietary: diets{api.DietGlutenFree, api.DietDairyFree}}
	assertIntents(t, map[string]intent{"gluten and dairy free": expected, "no dairy or gluten": expected})
}

func TestAlternativeDietsAreNotBothRequired(t *testing.T) {
	assertIntents(t, map[string]intent{
		"halal or kosher": {Dietary: diets{api.DietHalal}, UnsupportedTerms: terms{"or kosher"}},
	})
}

func TestAllergiesAreUnsupported(t *testing.T) {
	assertIntents(t, map[string]intent{
		"I'm allergic to shellfish and sesame": {UnsupportedTerms: terms{"allergic to shellfish and sesame"}},
		"Thai, I have a peanut allergy":        {Cuisine: new("thai"), UnsupportedTerms: terms{"peanut allergy"}},
		"egg-free cupcakes":                    {Cuisine: new("cupcakes"), UnsupportedTerms: terms{"egg-free"}},
	})
}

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
		"nothing fancy":     {MaxPriceLevel: new(2)},
		"not too expensive": {MaxPriceLevel: new(2)},
		"not cheap":         {MinPriceLevel: new(2)},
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
		"what's still open":       {OpenNow: true},
		"soup right now":          {Cuisine: new("soup"), OpenNow: true},
		"when does the deli open": {Cuisine: new("deli")},
		"open for breakfast":      {Cuisine: new("breakfast")},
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
		"soup tonight":   {Cuisine: new("soup")},
		"soup today":     {Cuisine: new("soup")},
	})
}
