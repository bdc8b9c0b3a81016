package interpreter_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/interpreter"
)

func TestRelevance(t *testing.T) {
	for _, testCase := range []struct {
		name, transcript, placeName, placeType string
		expected                               float64
	}{
		{"listed cuisine", "Italian", "Verona", "italian", 1},
		{"one word of a compound type", "steak", "Cinder", "steak_house", 1},
		{"synonym", "boba", "Mochiko", "bubble_tea", 1},
		{"food in the name", "ramen", "Ramen Alley", "restaurant", 1},
		{"child category", "Japanese", "Tanuki", "ramen", 1},
		{"parent category", "ramen", "Sakura", "japanese", 0},
		{"typical cuisine of a dish", "pad see ew", "Orchid", "thai", interpreter.RelatedRelevance},
		{"one of two requirements", "Indian buffet", "Mysore", "indian", 0.5},
		{"one of two alternatives", "pho or tacos", "El Farol", "taco", 1},
		{"dish without its modifier", "chicken burrito", "El Farol", "burrito", 1},
		{"modifier without its dish", "chicken burrito", "Roost", "chicken", 0},
		{"meal without its drink", "pizza and beer", "Fiorella", "pizza", 1},
		{"no subject", "somewhere cheap", "Verona", "italian", 1},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual := interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{
				Transcript: testCase.transcript,
				Places:     []api.PlaceSummary{{PlaceID: "1", Name: testCase.placeName, Types: terms{testCase.placeType}}},
			})

			assert.Equal(t, map[string]float64{"1": testCase.expected}, actual.Relevance)
		})
	}
}

func TestRelevanceOfAFollowUpUsesThePreviousSubject(t *testing.T) {
	actual := interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{
		Transcript:     "cheaper",
		PreviousIntent: new(interpretTranscript(t, "tacos").Intent),
		Places:         []api.PlaceSummary{{PlaceID: "1", Name: "El Farol", Types: terms{"mexican"}}},
	})

	assert.Equal(t, interpreter.RelatedRelevance, actual.Relevance["1"])
}

func TestSubjectIsCategory(t *testing.T) {
	for text, expected := range map[string]bool{
		"burgers": true, "vegan Thai food": true, "pho / ramen": true, "tasty burger": false, "burger baron": false,
	} {
		assert.Equal(t, expected, interpreter.ExtractSubject(text).IsCategory, text)
	}
}

func TestSubjectIsName(t *testing.T) {
	for text, expected := range map[string]bool{
		"surstromming": true, "burger baron": true, "enzo's pizza": true, "Harbor Moon Wings": true,
		"colossal burger": false, "Tasty Burger": false, "noodle house": false, "something to eat": false,
		"tacos al carbon": false, "Tacos de Lupe": true,
	} {
		assert.Equal(t, expected, interpreter.ExtractSubject(text).IsName, text)
	}
}

func TestSubjectIsDrink(t *testing.T) {
	for text, expected := range map[string]bool{"pub": true, "mojitos": true, "sushi bar": false, "wings and beer": false} {
		assert.Equal(t, expected, interpreter.ExtractSubject(text).IsDrink, text)
	}
}

func TestUnknownWords(t *testing.T) {
	for text, expected := range map[string]terms{
		"enzo's pizza": {"enzo"}, "Good Times": {"good", "time"}, "the new marlowes": {"marlowe"}, "some pizza please": nil,
	} {
		assert.Equal(t, expected, interpreter.ExtractSubject(text).UnknownWords, text)
	}
}

func TestNameTextOmitsFillerAndFilters(t *testing.T) {
	assert.Equal(t, "Burger Baron", interpreter.ExtractSubject("is there a Burger Baron open near me").NameText)
}

func TestVenueTypeBesideAFoodIsSecondary(t *testing.T) {
	expected := []interpreter.Requirement{
		{DirectTerms: terms{"category:indian"}},
		{DirectTerms: terms{"category:buffet"}, IsSecondary: true},
	}

	assert.Equal(t, expected, interpreter.ExtractSubject("indian buffet").Requirements)
}

func TestRawTranscriptKeepsItsDiet(t *testing.T) {
	assert.Equal(t, diets{api.DietKosher}, interpreter.ExtractSubject("I need kosher bagels").Dietary)
}

func TestRawTranscriptDoesNotRequireAnExcludedFood(t *testing.T) {
	subject := interpreter.ExtractSubject("anything except bagels")

	assert.Empty(t, subject.Requirements)
	assert.Equal(t, terms{"bagels"}, subject.ExcludedTerms)
}

func TestStyleAdjectiveAfterAFoodIsNotAName(t *testing.T) {
	for text, expected := range map[string]bool{
		"pizza napoletana": false,
		"pasta genovese":   false,
		"Pizza Milano":     true,
		"pizza rocket":     true,
	} {
		assert.Equal(t, expected, interpreter.ExtractSubject(text).IsName, text)
	}
}
