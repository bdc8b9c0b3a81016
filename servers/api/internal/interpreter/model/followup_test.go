package model

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/interpreter"
)

func newFollowUpRequest(t *testing.T, previousTranscript, transcript string) api.InterpretRequest {
	previous := interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{Transcript: previousTranscript})
	return api.InterpretRequest{Transcript: transcript, PreviousIntent: &previous.Intent}
}

func TestParsedFollowUpKeepsThePreviousRequest(t *testing.T) {
	fixture := newFixture(t, testLimits, respondWithIntent(t, `{"cuisine": "tacos"}`))

	fixture.assertParserResponds(t, newFollowUpRequest(t, "vegan ramen", "tacos instead"))
}

func TestParaphrasedFilterAloneIsAFollowUp(t *testing.T) {
	request := newFollowUpRequest(t, "cheap vegan ramen nearby", "zorblat")
	expected := *request.PreviousIntent
	expected.OpenLate = true

	actual := interpretWithOutput(t, request, formatFilterOutput("openLate", "zorblat", `true`))

	assert.True(t, actual.IsFollowUp)
	assert.Equal(t, expected, actual.Intent)
}

func TestParaphrasedFollowUpReplacesThePreviousValue(t *testing.T) {
	request := newFollowUpRequest(t, "cheap ramen", "with a zorblat")

	actual := interpretWithOutput(t, request, formatFilterOutput("maxPriceLevel", "with a zorblat", `1`))

	assert.Equal(t, new(1), actual.Intent.MaxPriceLevel)
}

func TestDescribedCravingStartsANewSearch(t *testing.T) {
	actual := interpretWithOutput(t, newFollowUpRequest(t, "cheap tacos", "something brothy"), `{"cuisine": "soup"}`)

	assert.False(t, actual.IsFollowUp)
	assert.Equal(t, new("soup"), actual.Intent.Cuisine)
}

func TestDescribedReplacementKeepsThePreviousFilters(t *testing.T) {
	actual := interpretWithOutput(t, newFollowUpRequest(t, "vegan tacos", "something brothy instead"), `{"cuisine": "soup"}`)

	assert.Equal(t, new("soup"), actual.Intent.Cuisine)
	assert.Equal(t, []api.Diet{api.DietVegan}, actual.Intent.Dietary)
}

func TestRelativeFilterCombinesWithParaphrase(t *testing.T) {
	request := newFollowUpRequest(t, "cheap ramen", "cheaper, with a zorblat")

	actual := interpretWithOutput(t, request, formatFilterOutput("amenities", "with a zorblat", `["wifi"]`))

	assert.Equal(t, new(1), actual.Intent.MaxPriceLevel)
	assert.Equal(t, []api.Amenity{api.AmenityWifi}, actual.Intent.Amenities)
}
