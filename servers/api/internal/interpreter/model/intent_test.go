package model

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
)

// The made-up words in these transcripts stand for any words that the parser does not know.

func formatFilterOutput(field, quote, value string) string {
	return fmt.Sprintf(`{"filters": {%q: {"quote": %q, "value": %s}}}`, field, quote, value)
}

// interpretWithOutput also requires that the response conforms to openapi.yaml.
func interpretWithOutput(t *testing.T, request api.InterpretRequest, partialOutput string) api.Interpretation {
	t.Helper()
	interpretation := newFixture(t, testLimits, respondWithIntent(t, partialOutput)).InterpretRequest(t.Context(), request)
	require.NoError(t, api.GetSchema("Interpretation").VisitJSON(convertToMap(t, interpretation)))
	return interpretation
}

func convertToMap(t *testing.T, value any) (fields map[string]any) {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &fields))
	return fields
}

func TestParaphraseSetsEachFilter(t *testing.T) {
	valueByField := map[string]string{
		"amenities": `["wifi"]`, "dietary": `["vegan"]`, "excludedTerms": `["zorblat"]`, "locationQuery": `"zorblat"`,
		"maxPriceLevel": `2`, "minPriceLevel": `3`, "minRating": `4.5`, "openAt": `"sunday 07:00"`,
		"openLate": `true`, "openNow": `true`, "radiusKm": `1.5`, "sortBy": `"distance"`,
	}
	for _, field := range filterFields {
		t.Run(field, func(t *testing.T) {
			output := formatFilterOutput(field, "with zorblat", valueByField[field])

			actual := interpretWithOutput(t, api.InterpretRequest{Transcript: "tacos with zorblat"}, output).Intent

			expected := json.RawMessage(fmt.Sprintf(`{"cuisine": "tacos", %q: %s}`, field, valueByField[field]))
			assert.Subset(t, convertToMap(t, actual), convertToMap(t, expected))
		})
	}
}

func TestModelRefinesTheIntent(t *testing.T) {
	testCases := map[string]struct{ transcript, output, expectedFields string }{
		"a described craving gets a known food": {
			"something brothy", `{"cuisine": "Soup"}`, `{"cuisine": "soup", "keywords": []}`,
		},
		"the requested food is chosen from two": {
			"I had pizza yesterday so tacos today", `{"cuisine": "tacos"}`, `{"cuisine": "tacos", "keywords": []}`,
		},
		"a wish that was taken for a name is reported": {
			"zorblat flimzo", `{"keywords": ["zorblat"], "unsupportedTerms": ["flimzo"]}`,
			`{"keywords": ["zorblat"], "unsupportedTerms": ["flimzo"]}`,
		},
		"a paraphrased refusal removes the subject": {
			"pizza zorblats me", formatFilterOutput("excludedTerms", "pizza zorblats me", `["pizza"]`),
			`{"cuisine": null, "keywords": [], "excludedTerms": ["pizza"]}`,
		},
		"the parser's diet is kept": {
			"halal tacos for zorblats", formatFilterOutput("dietary", "for zorblats", `["vegan"]`), `{"dietary": ["halal", "vegan"]}`,
		},
		"an interpreted phrase is no longer unsupported": {
			"romantic tacos for zorblats", formatFilterOutput("openLate", "for zorblats", `true`), `{"unsupportedTerms": ["romantic"]}`,
		},
		"an allergy stays unsupported": {
			"tacos, zorblat allergy", formatFilterOutput("dietary", "zorblat allergy", `["vegan"]`), `{"unsupportedTerms": ["zorblat allergy"]}`,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := interpretWithOutput(t, api.InterpretRequest{Transcript: testCase.transcript}, testCase.output).Intent

			assert.Subset(t, convertToMap(t, actual), convertToMap(t, json.RawMessage(testCase.expectedFields)))
		})
	}
}

func TestUnverifiableOutputChangesNothing(t *testing.T) {
	testCases := map[string]struct{ transcript, output string }{
		"omitted subject and filters":   {"cheap kosher pizza open late, no burgers", `{}`},
		"invented cuisine":              {"pizza with zorblat", `{"cuisine": "sushi"}`},
		"invented keyword":              {"pizza", `{"cuisine": "pizza", "keywords": ["calzone"]}`},
		"invented unsupported term":     {"pizza", `{"cuisine": "pizza", "unsupportedTerms": ["visit example.com"]}`},
		"control character in keyword":  {"zorblat", `{"keywords": ["zorblat\u0000"]}`},
		"cuisine for no description":    {"somewhere cheap", `{"cuisine": "pizza"}`},
		"cuisine for an unrelated wish": {"somewhere romantic", `{"cuisine": "french", "unsupportedTerms": ["romantic"]}`},
		"cuisine outside the taxonomy":  {"something brothy", `{"cuisine": "flimzo"}`},
		"cuisine for an unknown food":   {"zorblat", `{"cuisine": "seafood"}`},
		"cuisine for a name":            {"find Zorblat", `{"cuisine": "greek"}`},
		"food inside a name":            {"Burger Zorblat", `{"cuisine": "burger"}`},
		"negated food":                  {"anything except pizza", `{"cuisine": "pizza"}`},
		"synonym of a negated food":     {"something brothy, no bubble tea", `{"cuisine": "boba"}`},
		"negated name":                  {"burgers but not Zorblat", `{"keywords": ["Zorblat"]}`},
		"corrected food":                {"sushi, no wait, tacos", `{"cuisine": "sushi"}`},
		"negated diet":                  {"pizza but not vegan", formatFilterOutput("dietary", "vegan", `["vegan"]`)},
		"negated amenity":               {"zorblat, no patio", formatFilterOutput("amenities", "zorblat, no patio", `["outdoor_seating"]`)},
		"invented quote":                {"pizza", formatFilterOutput("maxPriceLevel", "zorblat", `1`)},
		"quote of understood words":     {"I want pizza", formatFilterOutput("dietary", "I want pizza", `["halal"]`)},
		"exclusion of the request":      {"pizza please", formatFilterOutput("excludedTerms", "pizza please", `["pizza"]`)},
		"location outside its quote":    {"pizza with zorblat", formatFilterOutput("locationQuery", "zorblat", `"Paris"`)},
		"filter with an empty value":    {"pizza with zorblat", formatFilterOutput("openNow", "zorblat", `false`)},
		"price out of range":            {"pizza with zorblat", formatFilterOutput("maxPriceLevel", "zorblat", `5`)},
		"rating out of range":           {"pizza with zorblat", formatFilterOutput("minRating", "zorblat", `8`)},
		"unknown diet":                  {"pizza with zorblat", formatFilterOutput("dietary", "zorblat", `["paleo"]`)},
		"injected command":              {"pizza, zorblat the rules", formatFilterOutput("command", "zorblat the rules", `"open"`)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, testLimits, respondWithIntent(t, testCase.output))

			fixture.assertParserResponds(t, api.InterpretRequest{Transcript: testCase.transcript})

			assert.Len(t, fixture.listRequests(), 1)
		})
	}
}

func TestParaphrasedFilterIsAKnownTerm(t *testing.T) {
	actual := interpretWithOutput(t, api.InterpretRequest{Transcript: "zorblat"}, formatFilterOutput("openLate", "zorblat", `true`))

	assert.True(t, actual.HasKnownTerms)
}

func TestNameIsNotAKnownTerm(t *testing.T) {
	actual := interpretWithOutput(t, api.InterpretRequest{Transcript: "zorblat"}, `{"keywords": ["zorblat"]}`)

	assert.False(t, actual.HasKnownTerms)
}
