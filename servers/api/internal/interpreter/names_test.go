package interpreter_test

import (
	"testing"

	"saybite/internal/api"
)

func TestNamesStayWhole(t *testing.T) {
	for _, name := range []string{
		"Nine Lanterns", "nine lanterns", "Good Times", "good times", "Up-N-Over", "up n over", "B. Fresh", "b fresh",
		"Fig and Thistle", "fig and thistle", "Fig & Thistle", "Wok-a-Way", "A&B", "Burger Baron", "burger baron",
		"Tasty Taco", "noodle house", "Cafe 12", "Curry's", "violet tuesday", "hen in a basket", "Dunk a Donut",
		"North Star Grill", "taco Baron", "Union Square Tacos", "stop n go", "Desert Rose", "Mr. Lin's Kitchen", "McAllister’s", "Phở Đà Lạt", "四川飯店", "Теремок",
		"Nón Mỹ", "wok fil a", "baum & kowalsky", "marlowes or verona",
	} {
		assertIntents(t, map[string]intent{
			name:                       {Keywords: terms{name}},
			"take me to " + name:       {Keywords: terms{name}},
			"is " + name + " open now": {Keywords: terms{name}, OpenNow: true},
		})
	}
}

func TestBareNounPhraseIsAName(t *testing.T) {
	for _, name := range []string{"the lantern room", "1905", "kitchen 88"} {
		assertIntents(t, map[string]intent{name: {Keywords: terms{name}}})
	}
}

func TestDefinitePhraseAfterIsMayBeAName(t *testing.T) {
	assertIntents(t, map[string]intent{
		"what sort of place is the wren": {Keywords: terms{"wren"}},
		"which place is the swankiest":   {UnsupportedTerms: terms{"swankiest"}},
	})
}

func TestFiltersAroundAName(t *testing.T) {
	assertIntents(t, map[string]intent{
		"do you have a marlowes near here": {Keywords: terms{"marlowes"}, DistancePreference: near},
		"Marlowe's drive-thru":             {Keywords: terms{"Marlowe's"}, Amenities: amenities{api.AmenityDriveThrough}},
		"Marlowe. Thanks.":                 {Keywords: terms{"Marlowe"}},
		"Marlowe at Ashmont":               {Keywords: terms{"Marlowe"}, LocationQuery: new("Ashmont")},
	})
}

func TestUnknownFoodIsAKeyword(t *testing.T) {
	assertIntents(t, map[string]intent{
		"who sells surstromming": {Keywords: terms{"surstromming"}},
		"a place with lutefisk":  {Keywords: terms{"lutefisk"}},
	})
}

func TestDietBeforeAnUnknownWordStillFilters(t *testing.T) {
	assertIntents(t, map[string]intent{
		"vegan kolaches": {Keywords: terms{"vegan kolaches"}, Dietary: diets{api.DietVegan}},
	})
}

func TestFoodAtANamedPlaceIsUnsupported(t *testing.T) {
	assertIntents(t, map[string]intent{
		"oysters from Marlowe":       {Keywords: terms{"Marlowe"}, UnsupportedTerms: terms{"oysters"}},
		"does marlowe serve oysters": {Keywords: terms{"marlowe"}, UnsupportedTerms: terms{"oysters"}},
	})
}

func TestStrayUnknownWordDoesNotHideAFood(t *testing.T) {
	assertIntents(t, map[string]intent{
		"jeeves find me oysters": {Cuisine: new("oysters"), UnsupportedTerms: terms{"jeeves"}},
		"which diner is mellow":  {Cuisine: new("diner"), UnsupportedTerms: terms{"mellow"}},
	})
}

func TestLocations(t *testing.T) {
	for phrase, expected := range map[string]string{
		"in Somerville":          "Somerville",
		"on Boylston Street":     "Boylston Street",
		"at 12 Oak Street":       "12 Oak Street",
		"near union square":      "union square",
		"in the French Quarter":  "French Quarter",
		"in new haven":           "new haven",
		"in St. Paul":            "St. Paul",
		"in Portland, Oregon":    "Portland, Oregon",
		"in Portland, OR":        "Portland, OR",
		"around 60614":           "60614",
		"downtown":               "downtown",
		"on Elm Street in Salem": "Elm Street, Salem",
	} {
		assertIntents(t, map[string]intent{"oysters " + phrase: {Cuisine: new("oysters"), LocationQuery: &expected}})
	}
}

func TestLocationAfterADistance(t *testing.T) {
	assertIntents(t, map[string]intent{
		"within 2 km of Ashmont": {RadiusKm: new(2.0), DistancePreference: near, LocationQuery: new("Ashmont")},
	})
}

func TestLocationWithoutANameIsUnsupported(t *testing.T) {
	assertUnsupported(t, "near my hotel", "by the lake", "close to work", "on the way to salem", "on my way")
}

func TestLocationWithoutAPreposition(t *testing.T) {
	for transcript, expected := range map[string]string{
		"Union Square oysters": "Union Square",
		"Oysters union square": "union square",
		"oysters Salem":        "Salem",
		"Oysters, Salem.":      "Salem",
		"oysters 60614":        "60614",
	} {
		assertIntents(t, map[string]intent{transcript: {Cuisine: new("oysters"), LocationQuery: &expected}})
	}
}

// The search ignores the first word unless a restaurant has this name.
func TestUnknownWordBeforeAFoodIsAlsoUnsupported(t *testing.T) {
	assertIntents(t, map[string]intent{
		"Salem pizza":      {Keywords: terms{"Salem pizza"}, UnsupportedTerms: terms{"salem"}},
		"north star grill": {Keywords: terms{"north star grill"}, UnsupportedTerms: terms{"north star"}},
	})
}

func TestIncidentalNameDoesNotHideAFood(t *testing.T) {
	expected := intent{Cuisine: new("oysters"), UnsupportedTerms: terms{"priya"}}
	assertIntents(t, map[string]intent{
		"Oysters with Priya": expected, "Okay, Priya wants oysters": expected, "oysters to celebrate Priya": expected,
	})
}

func TestEnglishWordBeforeADistanceIsAName(t *testing.T) {
	assertIntents(t, map[string]intent{"abundance near me": {Keywords: terms{"abundance"}, DistancePreference: near}})
}
