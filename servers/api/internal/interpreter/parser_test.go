package interpreter_test

import (
	"cmp"
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/interpreter"
)

type (
	intent    = api.Intent
	terms     = []string
	diets     = []api.Diet
	amenities = []api.Amenity
)

const near = api.DistancePreferenceNear

func interpretTranscript(t testing.TB, transcript string) api.Interpretation {
	return interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{Transcript: transcript})
}

// fillDefaults sets the fields that expected omits to their values in a plain search.
func fillDefaults(expected intent) intent {
	expected.Command = cmp.Or(expected.Command, api.CommandSearch)
	expected.DistancePreference = cmp.Or(expected.DistancePreference, api.DistancePreferenceAny)
	expected.SortBy = cmp.Or(expected.SortBy, api.SortByScore)
	expected.Keywords = append(terms{}, expected.Keywords...)
	expected.ExcludedTerms = append(terms{}, expected.ExcludedTerms...)
	expected.UnsupportedTerms = append(terms{}, expected.UnsupportedTerms...)
	expected.Dietary = append(diets{}, expected.Dietary...)
	expected.Amenities = append(amenities{}, expected.Amenities...)
	return expected
}

// assertIntents compares the whole intent of each transcript, so that a stray field fails too.
func assertIntents(t *testing.T, expectedByTranscript map[string]intent) {
	t.Helper()
	for transcript, expected := range expectedByTranscript {
		t.Run(transcript, func(t *testing.T) {
			assert.JSONEq(t, encodeJSON(t, fillDefaults(expected)), encodeJSON(t, interpretTranscript(t, transcript).Intent))
		})
	}
}

// assertUnsupported asserts that each phrase, after a food, is reported and changes nothing else.
func assertUnsupported(t *testing.T, phrases ...string) {
	t.Helper()
	for _, phrase := range phrases {
		assertIntents(t, map[string]intent{"oysters " + phrase: {Cuisine: new("oysters"), UnsupportedTerms: terms{phrase}}})
	}
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

func assertMatchesSchema(t *testing.T, interpretation api.Interpretation) {
	t.Helper()
	var decoded any
	require.NoError(t, json.Unmarshal([]byte(encodeJSON(t, interpretation)), &decoded))
	assert.NoError(t, api.GetSchema("Interpretation").VisitJSON(decoded))
}

func TestCommands(t *testing.T) {
	assertIntents(t, map[string]intent{
		"open number one":            {Command: api.CommandOpen, CommandIndex: new(1)},
		"Open, number 3!":            {Command: api.CommandOpen, CommandIndex: new(3)},
		"directions to number too":   {Command: api.CommandOpen, CommandIndex: new(2)},
		"directions to number seven": {Command: api.CommandOpen},
		"Show map.":                  {Command: api.CommandShowMap},
	})
}

func TestOpenWithATimeIsASearch(t *testing.T) {
	assertIntents(t, map[string]intent{
		"open late":        {OpenLate: true},
		"open to midnight": {OpenLate: true, OpenAt: new("23:59")},
		"open now":         {OpenNow: true},
	})
}

func TestUnintelligibleText(t *testing.T) {
	none := intent{Command: api.CommandNone}
	assertIntents(t, map[string]intent{
		"": none, " ?! ": none, "🎵": none, "uh, hmm": none, "well the, um, and": none, "xkcdqwrt": none,
	})
}

func TestRequestWithoutASubjectSearchesEverything(t *testing.T) {
	assertIntents(t, map[string]intent{
		"I'm so hungry":                         {},
		"okay, could you find us a spot to eat": {},
		"surprise me":                           {},
		"lunch":                                 {},
	})
}

func TestPartsOfARequestInAnyOrder(t *testing.T) {
	expected := intent{
		Cuisine:       new("curry"),
		MaxPriceLevel: new(2),
		Dietary:       diets{api.DietHalal},
		Amenities:     amenities{api.AmenityParking},
		OpenLate:      true,
	}
	assertIntents(t, map[string]intent{
		"cheap halal curry with parking, open late":                  expected,
		"open late, with parking, curry, halal and cheap":            expected,
		"um I need parking and a late-night halal curry on a budget": expected,
		"Cheap Halal Curry With Parking Open Late":                   expected,
		"CHEAP HALAL CURRY WITH PARKING OPEN LATE":                   expected,
	})
}

func FuzzIntentMatchesSchema(f *testing.F) {
	for _, seed := range []string{
		"cheap vegan Thai, no wait, tacos or pizza near Elm St. open Sunday until 7:30 pm within 2.5 miles",
		"no soy, fish or gluten, Elm Square tacos in Salem, sorry, Lowell at half past 6 for 4 people, forget the patio",
		"not allergic to nut-free 5 stars under $10 at",
		"take me to B. & O'Neil's Wok-a-Way in the Box instead",
		"within 0 feet", "within 4000000000 miles", "open at 24:00", "open at 99:99 pm", "\x00\xff ﷺ ½ 拉面",
		strings.Repeat("𠮷", 120), "in " + strings.Repeat("Zork ", 90),
		"cozy, calm, chic, cute, fun, hip, loud, quiet, safe, warm, dark, bright",
	} {
		f.Add(seed, "cheaper")
	}
	f.Fuzz(func(t *testing.T, transcript, followUp string) {
		first := interpretTranscript(t, transcript)
		second := interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{
			Transcript:     followUp,
			PreviousIntent: &first.Intent,
			Places:         []api.PlaceSummary{{PlaceID: "1", Name: transcript, Types: terms{followUp}}},
		})
		interpreter.ExtractSubject(transcript)

		assertMatchesSchema(t, first)
		assertMatchesSchema(t, second)
	})
}

func BenchmarkInterpretRequest(b *testing.B) {
	transcripts := []string{
		"decent udon close by",
		"affordable Greek food open late",
		"is there a Marlowe's Kitchen on Elm Street that delivers",
		"um I'd like sushi, no wait, vegan tacos within two miles with at least four stars",
		"can you find a romantic restaurant with outdoor seating that's open Sunday at 7 pm but not too expensive",
	}
	b.ReportAllocs()
	for index := 0; b.Loop(); index++ {
		interpretTranscript(b, transcripts[index%len(transcripts)])
	}
}
