package interpreter_test

import (
	"testing"

	"saybite/internal/api"
)

func TestFoodKeepsItsSpokenSpelling(t *testing.T) {
	assertIntents(t, map[string]intent{
		"Peruvian food":         {Cuisine: new("peruvian")},
		"bakeries":              {Cuisine: new("bakeries")},
		"BBQ":                   {Cuisine: new("bbq")},
		"Crêpes":                {Cuisine: new("crêpes")},
		"grilled fish tacos":    {Cuisine: new("grilled fish tacos")},
		"dumplings and noodles": {Cuisine: new("dumplings and noodles")},
		"寿司":                    {Cuisine: new("寿司")},
	})
}

func TestFillerAroundAFood(t *testing.T) {
	assertIntents(t, map[string]intent{
		"uh yeah I could really go for some nachos, thanks": {Cuisine: new("nachos")},
		"my brother wants a nice bowl of gumbo":             {Cuisine: new("gumbo")},
		"a pint of stout":                                   {Cuisine: new("stout")},
		"where's a decent bagel shop":                       {Cuisine: new("bagel")},
		"I've never tried Burmese":                          {Cuisine: new("burmese")},
		"Um. Maybe gelato.":                                 {Cuisine: new("gelato")},
		"gelato, I really want gelato":                      {Cuisine: new("gelato")},
	})
}

func TestFurtherFoodsAreKeywords(t *testing.T) {
	assertIntents(t, map[string]intent{
		"a diner that serves waffles": {Cuisine: new("diner"), Keywords: terms{"waffles"}},
	})
}

func TestAlternatives(t *testing.T) {
	assertIntents(t, map[string]intent{
		"pho or ramen":                    {Cuisine: new("pho / ramen")},
		"Greek food or maybe some kebabs": {Cuisine: new("greek / kebabs")},
		"soup, salad or fish tacos":       {Cuisine: new("soup / salad / fish tacos")},
	})
}

func TestDrinkWithAMealIsAnAmenity(t *testing.T) {
	assertIntents(t, map[string]intent{
		"wings and beer": {Cuisine: new("wings and beer"), Amenities: amenities{api.AmenityAlcohol}},
		"a beer":         {Cuisine: new("beer")},
		"coffee or beer": {Cuisine: new("coffee / beer")},
	})
}

func TestRecognitionErrors(t *testing.T) {
	assertIntents(t, map[string]intent{
		"cheap tie food": {Cuisine: new("thai"), MaxPriceLevel: new(2)},
		"dim some":       {Cuisine: new("dim sum")},
		"I want desert":  {Cuisine: new("dessert")},
	})
}

func TestTypos(t *testing.T) {
	assertIntents(t, map[string]intent{
		"a vietnemese restront": {Cuisine: new("vietnamese")},
		"vegitarian":            {Dietary: diets{api.DietVegetarian}},
		"sandwitch":             {Cuisine: new("sandwich")},
	})
}

func TestSelfCorrections(t *testing.T) {
	assertIntents(t, map[string]intent{
		"curry, no wait, burritos":         {Cuisine: new("burritos")},
		"curry, no, burritos":              {Cuisine: new("burritos")},
		"cheap curry actually burritos":    {Cuisine: new("burritos"), MaxPriceLevel: new(2)},
		"vegan, I mean vegetarian, curry":  {Cuisine: new("curry"), Dietary: diets{api.DietVegetarian}},
		"curry in Salem, sorry, in Lowell": {Cuisine: new("curry"), LocationQuery: new("Lowell")},
		"curry in Salem, sorry, Lowell":    {Cuisine: new("curry"), LocationQuery: new("Lowell")},
		"curry no make it burritos":        {Cuisine: new("burritos")},
		"curry at 6, no 7 pm":              {Cuisine: new("curry"), OpenAt: new("19:00")},
		"curry delivery, no wait, takeout": {Cuisine: new("curry"), Amenities: amenities{api.AmenityTakeaway}},
	})
}

func TestExclusions(t *testing.T) {
	assertIntents(t, map[string]intent{
		"anything but burgers":                   {ExcludedTerms: terms{"burgers"}},
		"no sushi or ramen":                      {ExcludedTerms: terms{"sushi", "ramen"}},
		"I'm not really in the mood for seafood": {ExcludedTerms: terms{"seafood"}},
		"I'm not a huge fan of seafood":          {ExcludedTerms: terms{"seafood"}},
		"I don't really want to go to a diner":   {ExcludedTerms: terms{"diner"}},
		"Bagels, anywhere but Marlowe":           {Cuisine: new("bagels"), ExcludedTerms: terms{"Marlowe"}},
		"I've had enough seafood":                {ExcludedTerms: terms{"seafood"}},
		"not Dairy Baron":                        {ExcludedTerms: terms{"Dairy Baron"}},
		"Asian but not Chinese":                  {Cuisine: new("asian"), ExcludedTerms: terms{"chinese"}},
		"coffee other than Marlowe's":            {Cuisine: new("coffee"), ExcludedTerms: terms{"Marlowe's"}},
	})
}

func TestNegationEndsWithItsClause(t *testing.T) {
	assertIntents(t, map[string]intent{
		"I don't want soup I want steak": {Cuisine: new("steak"), ExcludedTerms: terms{"soup"}},
		"I don't know maybe falafel":     {Cuisine: new("falafel")},
		"no let's get falafel":           {Cuisine: new("falafel")},
		"why not falafel":                {Cuisine: new("falafel")},
		"I can't cook, falafel":          {Cuisine: new("falafel")},
	})
}

func TestPastMealIsExcluded(t *testing.T) {
	assertIntents(t, map[string]intent{
		"we just had curry so maybe gyros": {Cuisine: new("gyros"), ExcludedTerms: terms{"curry"}},
	})
}

func TestWishInThePastTenseIsARequest(t *testing.T) {
	assertIntents(t, map[string]intent{
		"I had a craving for curry": {Cuisine: new("curry")},
		"I wish I had curry":        {Cuisine: new("curry")},
	})
}

func TestKnownQualitiesAreUnsupported(t *testing.T) {
	assertIntents(t, map[string]intent{
		"a cozy bistro with a great view":     {Cuisine: new("bistro"), UnsupportedTerms: terms{"cozy", "great view"}},
		"a grill that takes American Express": {Cuisine: new("grill"), UnsupportedTerms: terms{"american express"}},
	})
}

func TestUnknownDescriptionsAreUnsupported(t *testing.T) {
	assertIntents(t, map[string]intent{
		"a restaurant with a mechanical bull": {UnsupportedTerms: terms{"mechanical bull"}},
		"somewhere whimsical":                 {UnsupportedTerms: terms{"whimsical"}},
		"a gnarly burrito":                    {Cuisine: new("burrito"), UnsupportedTerms: terms{"gnarly"}},
	})
}

func TestToppingsAreUnsupported(t *testing.T) {
	assertIntents(t, map[string]intent{
		"a calzone with spinach and no garlic": {Cuisine: new("calzone"), UnsupportedTerms: terms{"spinach", "no garlic"}},
	})
}

func TestUnsupportedTermKeepsItsNegation(t *testing.T) {
	assertUnsupported(t, "not crowded", "no live music", "not in salem")
}
