package taxonomy_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

func classifyPlace(name, rawTypes string) taxonomy.Classification {
	return taxonomy.ClassifyPlace(name, strings.Split(rawTypes, ";"), nil)
}

var typeCases = []struct {
	name, placeName, rawTypes string
	expected                  []string
}{
	{"canonical spelling", "Cinder", "Steak_House;BBQ", []string{"steak", "barbecue"}},
	{"most specific first", "Tanuki", "restaurant;bar;japanese;ramen", []string{"ramen", "japanese", "bar", "restaurant"}},
	{"compound value", "Fiorella", "italian_pizza", []string{"pizza", "italian"}},
	{"repeated value", "Tanuki", "noodle;noodles", []string{"noodle"}},
	{"unknown value", "Norr", "restaurant;Faroese", []string{"faroese", "restaurant"}},
	{"category in the name", "Ramen Alley", "restaurant", []string{"ramen", "restaurant"}},
	{"cuisine of a dish in the name", "Bulgogi Barn", "restaurant", []string{"korean", "restaurant"}},
	{"name beside a listed cuisine", "Ramen Alley", "japanese", []string{"japanese"}},
	{"café without a cuisine", "Wren", "cafe", []string{"coffee", "cafe"}},
	{"café by name", "Cafe Wren", "restaurant", []string{"coffee", "cafe", "restaurant"}},
	{"no types", "Wren", "", []string{}},
}

func TestTypes(t *testing.T) {
	for _, testCase := range typeCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, classifyPlace(testCase.placeName, testCase.rawTypes).Types)
		})
	}
}

// Relevance is computed from the types that the app sends back.
func TestClassifyingTypesAgainGivesTheSameSearchTerms(t *testing.T) {
	for _, testCase := range typeCases {
		first := classifyPlace(testCase.placeName, testCase.rawTypes)

		assert.Equal(t, first.SearchTerms, taxonomy.ClassifyPlace(testCase.placeName, first.Types, nil).SearchTerms, testCase.name)
	}
}

func TestSearchTerms(t *testing.T) {
	for _, testCase := range []struct {
		name, placeName, rawTypes, term string
		isExpected                      bool
	}{
		{"ancestor", "Tanuki", "ramen", "category:asian", true},
		{"no descendant", "Sakura", "japanese", "category:ramen", false},
		{"name word", "Enzo’s", "pizza", "enzo", true},
		{"unknown type", "Norr", "faroese", "faroese", true},
		{"category in the name", "Ramen Alley", "japanese", "category:ramen", true},
		{"breakfast for brunch", "Wren", "brunch", "category:breakfast", true},
		{"breakfast for a diner", "Wren Diner", "american", "category:breakfast", true},
		{"breakfast for a bagel shop", "Wren", "bagel", "category:breakfast", true},
		{"no coffee for a café with a cuisine", "Mochiko", "cafe;bubble_tea", "category:coffee", false},
		{"no coffee for a café named after another drink", "Boba Lane", "cafe", "category:coffee", false},
		{"no bar for a sushi bar", "Maguro Sushi Bar", "restaurant", "category:bar", false},
		{"no cuisine from a dish word in the name", "Sub Arctic", "ice_cream", "category:sandwich", false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			searchTerms := classifyPlace(testCase.placeName, testCase.rawTypes).SearchTerms

			assert.Equal(t, testCase.isExpected, slices.Contains(searchTerms, testCase.term), searchTerms)
		})
	}
}

func TestDerivedDiets(t *testing.T) {
	for _, testCase := range []struct {
		placeName, rawTypes string
		expected            []api.Diet
	}{
		{"Noor Halal Cart", "fast_food", []api.Diet{api.DietHalal}},
		{"Galil", "kosher", []api.Diet{api.DietKosher}},
		{"Mysore Non-Vegetarian", "indian", []api.Diet{}},
		{"Mysore", "vegetarian", []api.Diet{api.DietVegetarian}},
	} {
		assert.Equal(t, testCase.expected, classifyPlace(testCase.placeName, testCase.rawTypes).Dietary, testCase.placeName)
	}
}

func TestVeganImpliesVegetarian(t *testing.T) {
	classification := taxonomy.ClassifyPlace("Fern", nil, []api.Diet{api.DietVegan})

	assert.Contains(t, classification.SearchTerms, taxonomy.BuildDietTerm(api.DietVegetarian))
}

func TestIsDrinksOnly(t *testing.T) {
	for rawTypes, expected := range map[string]bool{
		"bar": true, "pub;beer": true, "pub;burger": false, "bar;restaurant": false, "cafe": false, "": false,
	} {
		assert.Equal(t, expected, classifyPlace("Nightjar", rawTypes).IsDrinksOnly, rawTypes)
	}
}

func TestTypesFitThePlaceSummarySchema(t *testing.T) {
	rawTypes := []string{strings.Repeat("z", 101)}
	for index := range 40 {
		rawTypes = append(rawTypes, fmt.Sprint("type", index))
	}

	assert.Equal(t, rawTypes[1:31], taxonomy.ClassifyPlace("Wren", rawTypes, nil).Types)
}
