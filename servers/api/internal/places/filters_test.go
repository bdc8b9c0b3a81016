package places_test

import (
	"testing"

	"saybite/internal/api"
	"saybite/internal/places"
)

func TestDietFilter(t *testing.T) {
	vegan, vegetarian, kosher := []api.Diet{api.DietVegan}, []api.Diet{api.DietVegetarian}, []api.Diet{api.DietKosher}
	kosherVegetarian := []api.Diet{api.DietKosher, api.DietVegetarian}
	fixtures := []places.Place{
		{Name: "Clover", Dietary: vegan},
		{Name: "Haifa", Types: []string{"pizza"}, Dietary: kosherVegetarian},
		{Name: "Rubin's", Types: []string{"deli"}, Dietary: kosher},
		newPlace("Forno", "pizza"),
		newPlace("Crescent Halal Kitchen"),
	}
	runSearchCases(t, []searchCase{
		{"combines with a cuisine", fixtures, params{Text: new("pizza"), Dietary: kosher}, []string{"Haifa"}},
		{"vegetarian includes vegan", fixtures, params{Dietary: vegetarian}, []string{"Clover", "Haifa"}},
		{"vegan excludes vegetarian", fixtures, params{Dietary: vegan}, []string{"Clover"}},
		{"requires every diet", fixtures, params{Dietary: kosherVegetarian}, []string{"Haifa"}},
		{"is confirmed by the name", fixtures, params{Dietary: []api.Diet{api.DietHalal}}, []string{"Crescent Halal Kitchen"}},
		{"applies to a search by name", fixtures, params{Text: new("forno"), Dietary: kosher}, nil},
		{"is read from a raw transcript", fixtures, params{Text: new("some kosher pizza")}, []string{"Haifa"}},
	})
}

func TestExcludedTerms(t *testing.T) {
	pizzerias := []places.Place{newPlace("Forno", "pizza"), newPlace("Enzo's Pizza"), newPlace("Verona", "italian")}
	japanese := []places.Place{newPlace("Tanuki", "ramen"), newPlace("Sakura", "japanese"), newPlace("Verona", "italian")}
	burgers := []places.Place{newPlace("Burger Baron", "burger"), newPlace("Dockside", "burger")}
	runSearchCases(t, []searchCase{
		{"drop a category in the types or the name", pizzerias, params{ExcludedTerms: &[]string{"pizza"}}, []string{"Verona"}},
		{"are read from a raw transcript", pizzerias, params{Text: new("anything except pizza")}, []string{"Verona"}},
		{"drop the children of a category", japanese, params{ExcludedTerms: &[]string{"japanese"}}, []string{"Verona"}},
		{"keep the parent of a category", japanese, params{Text: new("japanese"), ExcludedTerms: &[]string{"ramen"}}, []string{"Sakura"}},
		{"each apply", japanese, params{ExcludedTerms: &[]string{"ramen", "italian"}}, []string{"Sakura"}},
		{"drop a name and keep its category", burgers, params{ExcludedTerms: &[]string{"burger baron"}}, []string{"Dockside"}},
		{"drop nothing for filler or punctuation", burgers, params{ExcludedTerms: &[]string{"food", "%"}}, []string{"Burger Baron", "Dockside"}},
	})
}

func TestKnownFailuresAreDropped(t *testing.T) {
	wifi := []api.Amenity{api.AmenityWifi}
	amenityFixtures := []places.Place{{Name: "Absent", AbsentAmenities: wifi}, {Name: "Present", Amenities: wifi}, {Name: "Unknown"}}
	ratingFixtures := []places.Place{{Name: "Lower", Rating: new(4.2)}, {Name: "Equal", Rating: new(4.3)}, {Name: "Unknown"}}
	runSearchCases(t, []searchCase{
		{"requested amenity", amenityFixtures, params{Amenities: wifi}, []string{"Present", "Unknown"}},
		{"other amenity", amenityFixtures, params{Amenities: []api.Amenity{api.AmenityParking}}, []string{"Absent", "Present", "Unknown"}},
		{"minimum rating", ratingFixtures, params{MinRating: new(4.3)}, []string{"Equal", "Unknown"}},
	})
}

func TestRadius(t *testing.T) {
	runSearchCases(t, []searchCase{
		{
			"is exact",
			[]places.Place{{Name: "Inside", Lat: getLatNorth(999)}, {Name: "Outside", Lat: getLatNorth(1001)}},
			params{RadiusKm: 1}, []string{"Inside"},
		},
		{
			"crosses the antimeridian",
			[]places.Place{{Name: "Inside", Lat: -16.8, Lng: -179.99}, {Name: "Outside", Lat: -16.8, Lng: -179.9}},
			params{Lat: -16.8, Lng: 179.99}, []string{"Inside"},
		},
		{
			"accepts coordinates whose square underflows",
			[]places.Place{{Name: "Inside", Lat: 1e-200, Lng: 0.001}},
			params{Lat: 1e-300, Lng: 1e-300}, []string{"Inside"},
		},
		{
			"crosses a pole",
			[]places.Place{{Name: "Inside", Lat: -89.99, Lng: -170}, {Name: "Outside", Lat: -89.9, Lng: -170}},
			params{Lat: -89.99, Lng: 10}, []string{"Inside"},
		},
	})
}
