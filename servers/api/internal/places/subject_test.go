package places_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

type textCase struct {
	name          string
	text          string
	expectedNames []string
}

// runTextCases searches the same places for each text, and ignores the order of the results.
func runTextCases(t *testing.T, fixtures []places.Place, testCases []textCase) {
	t.Helper()
	db := testdb.CreateDatabase(t)
	replacePlaces(t, db, fixtures...)
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.ElementsMatch(t, testCase.expectedNames, listNames(searchPlaces(t, db, params{Text: &testCase.text})))
		})
	}
}

func TestCategories(t *testing.T) {
	runTextCases(t, []places.Place{
		newPlace("Verona", "italian"),
		newPlace("Cinder", "steak_house"),
		newPlace("Mochiko", "bubble_tea", "cafe"),
		newPlace("Tanuki", "ramen"),
		newPlace("Sakura", "japanese"),
		newPlace("El Farol", "mexican"),
		newPlace("Dockside", "burger"),
		newPlace("Uptown Falafel", "restaurant"),
		newPlace("Tuvan Cafe", "restaurant"),
		newPlace("Kyzyl", "tuvan"),
	}, []textCase{
		{"cuisine matches the type", "italian", []string{"Verona"}},
		{"one word of a compound type", "steak", []string{"Cinder"}},
		{"category with two words", "bubble tea", []string{"Mochiko"}},
		{"synonym", "boba", []string{"Mochiko"}},
		{"plural", "burgers", []string{"Dockside"}},
		{"category in the name", "falafel", []string{"Uptown Falafel"}},
		{"category includes its children", "japanese", []string{"Tanuki", "Sakura"}},
		{"category excludes its parent", "ramen", []string{"Tanuki"}},
		{"dish matches its typical cuisine", "enchiladas", []string{"El Farol"}},
		{"known food that no place serves", "ethiopian", nil},
		{"type that the taxonomy lacks", "tuvan", []string{"Tuvan Cafe", "Kyzyl"}},
		{"unknown food", "surstromming", nil},
		{"unknown modifier of a known food", "colossal burger", []string{"Dockside"}},
		{"filler around a food", "could you find me some ramen please", []string{"Tanuki"}},
		{"alternatives", "ramen or steak", []string{"Tanuki", "Cinder"}},
	})
}

func TestSeveralCategories(t *testing.T) {
	runTextCases(t, []places.Place{
		newPlace("Hanok", "korean", "sushi"),
		newPlace("Arirang", "korean"),
		newPlace("Maguro", "sushi"),
		newPlace("Tanuki", "ramen"),
		newPlace("Silver Car", "diner"),
	}, []textCase{
		{"a place with every category hides partial matches", "korean sushi", []string{"Hanok"}},
		{"partial matches count when no place has every category", "ramen and sushi", []string{"Hanok", "Maguro", "Tanuki"}},
		{"a venue type alone is no partial match", "korean diner", []string{"Hanok", "Arirang"}},
	})
}

func TestMatchedTypeComesFirst(t *testing.T) {
	testCases := []struct {
		name          string
		text          string
		expectedTypes []string
	}{
		{"direct match", "vietnamese", []string{"vietnamese", "crepe", "ramen"}},
		{"child of the requested category", "japanese", []string{"ramen", "crepe", "vietnamese"}},
		{"cuisine that typically serves the dish", "pho", []string{"vietnamese", "crepe", "ramen"}},
		{"direct match before a typical cuisine", "pho or ramen", []string{"ramen", "crepe", "vietnamese"}},
		{"no subject", "", []string{"crepe", "ramen", "vietnamese"}},
	}
	db := testdb.CreateDatabase(t)
	replacePlaces(t, db, newPlace("Lantern", "crepe", "ramen", "vietnamese"))
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			results := searchPlaces(t, db, params{Text: &testCase.text})

			require.Len(t, results, 1)
			assert.Equal(t, testCase.expectedTypes, results[0].Types)
		})
	}
}

func TestNames(t *testing.T) {
	runTextCases(t, []places.Place{
		newPlace("McAllister's", "sandwich"),
		newPlace("Fig & Thistle", "restaurant"),
		newPlace("Đà Lạt", "vietnamese"),
		newPlace("Burger Baron", "burger"),
		newPlace("Baron's Tavern", "burger"),
		newPlace("Dockside", "burger"),
		newPlace("Tasty Burger", "burger"),
		newPlace("Pizza", "pizza"),
		newPlace("Pizzeria Fiorella", "pizza"),
		newPlace("Fiorella Tea Room", "tea"),
		newPlace("Harbor Sea Foods", "seafood"),
		newPlace("Wren Bakery & Cafe", "bakery"),
		newPlace("Wrenfield", "restaurant"),
		newPlace("Moonrise Kitchen", "restaurant"),
		newPlace("The Place", "restaurant"),
		newPlace("No Fuss Diner", "restaurant"),
		newPlace("Quill", "restaurant"),
		newPlace("Quill & Anvil", "restaurant"),
		newPlace("四川飯店", "restaurant"),
	}, []textCase{
		{"without the apostrophe", "mcallisters", []string{"McAllister's"}},
		{"with a typographic apostrophe", "McAllister’s", []string{"McAllister's"}},
		{"with an extra space", "mc allisters", []string{"McAllister's"}},
		{"with a missing space", "harbor seafood", []string{"Harbor Sea Foods"}},
		{"with and for an ampersand", "fig and thistle", []string{"Fig & Thistle"}},
		{"without accents", "da lat", []string{"Đà Lạt"}},
		{"in another script", "四川飯店", []string{"四川飯店"}},
		{"that contains a category", "burger baron", []string{"Burger Baron"}},
		{"inside a sentence", "is there a Burger Baron near me", []string{"Burger Baron"}},
		{"made of filler and a category", "tasty burger", []string{"Tasty Burger"}},
		{"made of filler", "The Place", []string{"The Place"}},
		{"that starts with a negation", "no fuss diner", []string{"No Fuss Diner"}},
		{"that starts a different name", "quill", []string{"Quill"}},
		{"that is only a category does not hide the category", "pizza", []string{"Pizza", "Pizzeria Fiorella"}},
		{"by its first whole word", "wren", []string{"Wren Bakery & Cafe"}},
		{"by its first word with an extra space", "moon rise", []string{"Moonrise Kitchen"}},
		{"by a later word", "thistle", []string{"Fig & Thistle"}},
		{"by a word and the category", "fiorella's pizza", []string{"Pizzeria Fiorella"}},
		{"that is absent does not become its category", "burger emperor", nil},
	})
}

func TestChainNames(t *testing.T) {
	runTextCases(t, []places.Place{
		newPlace("Dippin'", "donut"),
		newPlace("Dippin' Donuts", "donut"),
		newPlace("Halo", "donut"),
		newPlace("Copper Kettle", "diner"),
		newPlace("Copper Kettle Midtown", "diner"),
		newPlace("Marlowe", "fast_food"),
		newPlace("Enzo's", "steak_house"),
		newPlace("Enzo's Pizza", "pizza"),
	}, []textCase{
		{"long form finds both forms", "dippin donuts", []string{"Dippin'", "Dippin' Donuts"}},
		{"short form finds both forms", "dippin", []string{"Dippin'", "Dippin' Donuts"}},
		{"branch with a suffix", "copper kettle", []string{"Copper Kettle", "Copper Kettle Midtown"}},
		{"short form without the category when no place has it", "marlowe ramen", []string{"Marlowe"}},
		{"category before a short form without it", "marlowe diner", []string{"Copper Kettle", "Copper Kettle Midtown"}},
		{"modifier of an absent category is no name", "copper ramen", nil},
		{"alternatives", "halo or marlowe", []string{"Halo", "Marlowe"}},
		{"long form hides a short form that lacks the category", "enzo's pizza", []string{"Enzo's Pizza"}},
	})
}

func TestMisspelledNames(t *testing.T) {
	runTextCases(t, []places.Place{
		newPlace("Kalamaki's", "greek"),
		newPlace("Fairweather Oyster House", "seafood"),
		newPlace("Marlowe", "restaurant"),
		newPlace("Marlow", "restaurant"),
		newPlace("Casa Veracruz", "mexican"),
		newPlace("Casa Verocruz", "mexican"),
		newPlace("Noka", "japanese"),
		newPlace("Salaka Cafe", "cafe"),
	}, []textCase{
		{"wrong letter", "kalamoki's", []string{"Kalamaki's"}},
		{"missing letter", "kalmakis", []string{"Kalamaki's"}},
		{"extra letter", "khalamakis", []string{"Kalamaki's"}},
		{"swapped letters", "klaamakis", []string{"Kalamaki's"}},
		{"letters that sound alike", "callamackees", []string{"Kalamaki's"}},
		{"first word of a longer name", "fairwether", []string{"Fairweather Oyster House"}},
		{"followed by a category", "kalamoki's deli", []string{"Kalamaki's"}},
		{"two edits in a long name", "fairwethur", []string{"Fairweather Oyster House"}},
		{"only the closest spelling", "casa verakrus", []string{"Casa Veracruz"}},
		{"an exact name hides similar names", "marlowe", []string{"Marlowe"}},
		{"no two edits in a name of medium length", "kalumoki", nil},
		{"no edit in a short name", "noku", nil},
		{"no edit in a name that sounds short", "nockey", nil},
		{"short first word that sounds alike", "salacka", []string{"Salaka Cafe"}},
		{"no edit in a short first word alone", "salaki", nil},
		{"edit in a short first word before the rest of the name", "salaki's cafe", []string{"Salaka Cafe"}},
		{"no edit of the initial", "balamakis", nil},
	})
}

func TestFilteredNameIsNotReplacedByASimilarName(t *testing.T) {
	db := testdb.CreateDatabase(t)
	replacePlaces(t, db, places.Place{Name: "Marlowe", Hours: parseHours(t, "Su 10:00-14:00")}, newPlace("Marlow"))

	assert.Empty(t, searchPlaces(t, db, params{Text: new("marlowe"), OpenNow: new(true)}))
}

func TestTextIsNeverSQL(t *testing.T) {
	runTextCases(t, []places.Place{newPlace("Verona", "italian"), newPlace(`Bo's "100%" {Vero}`, "restaurant")}, []textCase{
		{"statement", `zork'); DROP TABLE zork; --`, nil},
		{"LIKE wildcards", "v_r%", nil},
		{"array literal", `{"zork\",NULL}`, nil},
		{"placeholders", "zork ? @radiusM $1", nil},
		{"name with special characters", `Bo's "100%" {Vero}`, []string{`Bo's "100%" {Vero}`}},
	})
}

func TestBarsWithoutFood(t *testing.T) {
	fixtures := []places.Place{newPlace("Nightjar", "bar"), newPlace("Anchor", "pub", "burger"), newPlace("Verona", "italian")}
	runSearchCases(t, []searchCase{
		{"skipped without a subject", fixtures, params{}, []string{"Anchor", "Verona"}},
		{"skipped for filler", fixtures, params{Text: new("something to eat")}, []string{"Anchor", "Verona"}},
		{"kept for a drink", fixtures, params{Text: new("beer")}, []string{"Nightjar", "Anchor"}},
		{"kept for their name", fixtures, params{Text: new("nightjar")}, []string{"Nightjar"}},
		{"kept for a name that is an ingredient", []places.Place{newPlace("Olive", "bar")}, params{Text: new("olive")}, []string{"Olive"}},
		{"kept for the alcohol amenity", fixtures, params{Amenities: []api.Amenity{api.AmenityAlcohol}}, []string{"Nightjar", "Anchor", "Verona"}},
	})
}
