package interpreter_test

import (
	"testing"

	"saybite/internal/api"
)

func TestNamedDiets(t *testing.T) {
	assertIntents(t, map[string]intent{
		"kosher deli":            {Cuisine: new("deli"), Dietary: diets{api.DietKosher}},
		"something plant-based":  {Dietary: diets{api.DietVegan}},
		"I have celiac disease":  {Dietary: diets{api.DietGlutenFree}},
		"I'm lactose intolerant": {Dietary: diets{api.DietDairyFree}},
		"halal and gluten-free":  {Dietary: diets{api.DietHalal, api.DietGlutenFree}},
	})
}

func TestAvoidedIngredientImpliesADiet(t *testing.T) {
	assertIntents(t, map[string]intent{
		"I don't eat meat":         {Dietary: diets{api.DietVegetarian}},
		"no gluten":                {Dietary: diets{api.DietGlutenFree}},
		"gluten allergy":           {Dietary: diets{api.DietGlutenFree}},
		"she can't have any dairy": {Dietary: diets{api.DietDairyFree}},
	})
}

func TestOneWordAppliesToTwoDiets(t *testing.T) {
	expected := intent{Dietary: diets{api.DietGlutenFree, api.DietDairyFree}}
	assertIntents(t, map[string]intent{"gluten and dairy free": expected, "no gluten or dairy": expected})
}

func TestGlutenInAListOfAllergensStillFilters(t *testing.T) {
	for _, phrase := range []string{
		"allergic to sesame and gluten", "allergic to gluten, soy and dairy", "walnut and gluten allergy",
		"gluten and egg free", "egg and gluten free", "no soy or gluten", "no gluten or soy",
	} {
		assertIntents(t, map[string]intent{phrase: {Dietary: diets{api.DietGlutenFree}, UnsupportedTerms: terms{phrase}}})
	}
}

func TestAllergenIsNeverTheSubject(t *testing.T) {
	for _, phrase := range []string{
		"allergic to shellfish and sesame", "allergic to walnuts, shellfish, and soy", "allergic to any kind of raw fish",
		"allergic to pecans and chocolate", "allergic to soy, lobster and crab", "soy, egg and nut allergies",
		"crab and lobster allergy", "dairy allergy",
	} {
		assertIntents(t, map[string]intent{phrase: {UnsupportedTerms: terms{phrase}}})
	}
}

func TestFoodBesideAnAllergyIsTheSubject(t *testing.T) {
	assertIntents(t, map[string]intent{
		"Thai, I have a peanut allergy": {Cuisine: new("thai"), UnsupportedTerms: terms{"peanut allergy"}},
		"egg-free cupcakes":             {Cuisine: new("cupcakes"), UnsupportedTerms: terms{"egg-free"}},
		"shrimp, nut allergy":           {Cuisine: new("shrimp"), UnsupportedTerms: terms{"nut allergy"}},
		"allergic to soy, fish tacos":   {Cuisine: new("fish tacos"), UnsupportedTerms: terms{"allergic to soy"}},
	})
}

func TestAlternativeDietsAreNotBothRequired(t *testing.T) {
	assertIntents(t, map[string]intent{
		"halal or kosher":     {Dietary: diets{api.DietHalal}, UnsupportedTerms: terms{"or kosher"}},
		"kosher or vegan":     {Dietary: diets{api.DietKosher}, UnsupportedTerms: terms{"or vegan"}},
		"vegan or vegetarian": {Dietary: diets{api.DietVegetarian}},
	})
}
