package interpreter_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/interpreter"
)

func interpretAfter(t *testing.T, previous intent, transcript string) api.Interpretation {
	return interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{
		Transcript:     transcript,
		PreviousIntent: &previous,
	})
}

type followUpCase struct{ previous, followUp, wholeRequest string }

// assertFollowUps asserts that previous, then followUp, gives the intent of wholeRequest.
func assertFollowUps(t *testing.T, testCases []followUpCase) {
	t.Helper()
	for _, testCase := range testCases {
		t.Run(testCase.previous+", then "+testCase.followUp, func(t *testing.T) {
			actual := interpretAfter(t, interpretTranscript(t, testCase.previous).Intent, testCase.followUp)

			assert.True(t, actual.IsFollowUp)
			assert.Equal(t, interpretTranscript(t, testCase.wholeRequest).Intent, actual.Intent)
		})
	}
}

func TestFollowUpMovesThePriceLevel(t *testing.T) {
	assertFollowUps(t, []followUpCase{
		{"pho", "cheaper", "cheap pho"},
		{"cheap pho", "anything cheaper?", "cheapest pho"},
		{"cheapest pho", "cheaper", "cheapest pho"},
		{"fancy pho", "that's too expensive", "cheap pho"},
		{"cheap pho", "somewhere fancier", "fancy pho"},
	})
}

func TestFollowUpAddsAFilter(t *testing.T) {
	assertFollowUps(t, []followUpCase{
		{"pho", "closer", "closest pho"},
		{"pho", "only open now", "pho open now"},
		{"pho with wifi", "with a patio", "pho with wifi and a patio"},
		{"pho", "only restaurants that deliver", "pho delivery"},
		{"pho", "more romantic", "romantic pho"},
		{"Asian", "but not sushi", "Asian but not sushi"},
		{"Marlowe's", "with parking", "Marlowe's with parking"},
	})
}

func TestFollowUpReplacesAFilter(t *testing.T) {
	assertFollowUps(t, []followUpCase{
		{"pho on Sunday", "open now", "pho open now"},
		{"pho tomorrow at noon", "tonight", "pho tonight"},
		{"pho at 1 am", "at noon", "pho at noon"},
		{"pho in Salem", "what about in Lowell", "pho in Lowell"},
		{"pho in Salem", "near me", "pho near me"},
		{"vegan pho", "vegetarian instead", "vegetarian pho"},
	})
}

func TestFollowUpCombinesADayAndATime(t *testing.T) {
	assertFollowUps(t, []followUpCase{
		{"pho on Sunday", "at 6 pm", "pho on Sunday at 6 pm"},
		{"pho at 6 pm", "on Sunday", "pho on Sunday at 6 pm"},
	})
}

func TestFollowUpWithdrawsAFilter(t *testing.T) {
	assertFollowUps(t, []followUpCase{
		{"cheap pho", "any price", "pho"},
		{"cheap pho", "it doesn't have to be cheap", "pho"},
		{"pho open now", "it doesn't have to be open", "pho"},
		{"pho open now", "open or not", "pho"},
		{"vegan pho", "it doesn't need to be vegan", "pho"},
		{"pho with a patio", "forget the patio", "pho"},
		{"four star pho", "I don't need four stars", "pho"},
		{"pho within a mile", "it doesn't have to be close", "pho"},
		{"pho in Salem", "not in Salem", "pho"},
	})
}

func TestFollowUpReplacesTheSubject(t *testing.T) {
	assertFollowUps(t, []followUpCase{
		{"pho", "not pho", "anything but pho"},
		{"cheap vegan pho", "tacos instead", "cheap vegan tacos"},
		{"cheap vegan pho", "make that tacos", "cheap vegan tacos"},
		{"anything but tacos", "a taco instead", "a taco"},
		{"marlowes pho", "tacos instead", "tacos"},
	})
}

func TestReplacementKeepsAnUnrelatedNeed(t *testing.T) {
	assertFollowUps(t, []followUpCase{
		{"gluten-free pho", "vegan tacos instead", "gluten-free vegan tacos"},
		{"gluten-free pho", "make it vegan", "gluten-free vegan pho"},
		{"pho, sesame allergy", "tacos instead", "tacos, sesame allergy"},
		{"pho with wheelchair access", "takeout instead", "pho with wheelchair access and takeout"},
	})
}

func TestNewRequestIgnoresThePreviousIntent(t *testing.T) {
	previous := interpretTranscript(t, "cheap halal pho").Intent
	for _, transcript := range []string{
		"tacos", "how about tacos", "Marlowe's", "find a vegan restaurant", "anything but soup", "we're famished", "show map", "um",
	} {
		t.Run(transcript, func(t *testing.T) {
			assert.Equal(t, interpretTranscript(t, transcript), interpretAfter(t, previous, transcript))
		})
	}
}

func TestFollowUpDoesNotModifyThePreviousIntent(t *testing.T) {
	previous := interpretTranscript(t, "vegan halal pho").Intent

	interpretAfter(t, previous, "not vegan")

	assert.Equal(t, diets{api.DietVegan, api.DietHalal}, previous.Dietary)
}

func TestFoodsAndFiltersAreKnownTerms(t *testing.T) {
	for _, transcript := range []string{
		"tacos", "I think I'd like some tacos", "anything but soup", "cheaper", "can you make it a bit closer",
		"only open now", "with a patio", "in Salem", "on Sunday", "I'm vegan", "my sister needs a place with a ramp and parking",
		"I think I want something cheaper", "I guess cheaper", "somewhere quieter", "I said cheaper",
		"my brother is vegan", "not Marlowe's", "Marlowe's with a drive-thru",
	} {
		assert.True(t, interpretTranscript(t, transcript).HasKnownTerms, transcript)
	}
}

func TestConversationHasNoKnownTerms(t *testing.T) {
	for _, transcript := range []string{
		"and now the weather in Boston", "I think we're late", "the kids are asleep", "did you feed the dog",
		"see you on Sunday", "she lives in Salem", "turn left in two miles", "the meeting is at 3 pm",
		"the French minister said that talks would resume", "that's nice", "Marlowe's",
		"he said something about the kids", "the store opens at nine on Monday he said", "Accident on Route 9",
	} {
		assert.False(t, interpretTranscript(t, transcript).HasKnownTerms, transcript)
	}
}
