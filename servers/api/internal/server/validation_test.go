package server

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/config"
)

func TestInvalidQueryParameterIsNamed(t *testing.T) {
	server := newTestServer(t, config.Server{})
	testCases := map[string]struct{ target, expectedPrefix string }{
		"missing":               {"/places?lng=0&radiusKm=5", "lat: value is required"},
		"not a number":          {"/places?lat=north&lng=0&radiusKm=5", "lat: "},
		"NaN":                   {"/places?lat=NaN&lng=0&radiusKm=5", "lat: "},
		"infinity":              {"/places?lat=0&lng=-Inf&radiusKm=5", "lng: "},
		"optional NaN":          {"/coverage?lat=0&lng=nan", "lng: "},
		"latitude out of range": {"/places?lat=90.1&lng=0&radiusKm=5", "lat: number must be at most 90"},
		"radius out of range":   {"/places?lat=0&lng=0&radiusKm=51", "radiusKm: number must be at most 50"},
		"repeated scalar":       {searchURL + "&lat=NaN", "Invalid format for parameter lat: "},
		"unknown diet":          {searchURL + "&dietary=carnivore", "dietary: "},
		"misspelled name":       {searchURL + "&diet=vegan", "diet: unknown parameter"},
		"malformed escape":      {searchURL + "&text=100%", "query: "},
		"impossible date":       {searchURL + "&evaluationTime=2027-02-31T12:00:00Z", ".*evaluationTime: "},
		"year out of range":     {searchURL + "&evaluationTime=9999-12-31T23:59:59Z", "evaluationTime: "},
		"malformed openAt":      {searchURL + "&openAt=someday", "openAt: "},
		"NUL":                   {searchURL + "&text=a%00b", "text: text must be valid UTF-8"},
		"NUL in a list":         {searchURL + "&excludedTerms=a&excludedTerms=%00", "excludedTerms: text must be valid UTF-8"},
		"invalid UTF-8":         {"/geocode?q=%ff", "q: text must be valid UTF-8"},
		"text too long":         {searchURL + "&text=" + strings.Repeat("a", 501), "text: maximum string length is 500"},
		"list too long":         {searchURL + strings.Repeat("&excludedTerms=a", 11), "excludedTerms: maximum number of items is 10"},
		"lat without lng":       {"/geocode?q=oak&lat=40", "lat and lng must be sent together"},
		"lng without lat":       {"/coverage?lng=-74", "lat and lng must be sent together"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			problem := decodeProblem(t, server.sendGet(testCase.target), http.StatusBadRequest)

			assert.Regexp(t, "^"+testCase.expectedPrefix, problem.Detail)
		})
	}
}

func TestInvalidBodyFieldIsNamed(t *testing.T) {
	server := newTestServer(t, config.Server{})
	place := api.PlaceSummary{PlaceID: "p", Name: "Kettle Ramen", Types: []string{}}
	testCases := map[string]struct{ body, expected string }{
		"empty body":         {``, "body: value is required"},
		"truncated JSON":     {`{"transcript": "ra`, "body: "},
		"missing transcript": {`{}`, `property "transcript" is missing`},
		"wrong type":         {`{"transcript": 7}`, "transcript: value must be a string"},
		"nested field":       {`{"transcript": "a", "places": [{"placeId": "", "name": "a", "types": []}]}`, "places.0.placeId: "},
		"escaped NUL":        {`{"transcript": "a\u0000b"}`, "body: text must be valid UTF-8"},
		"invalid UTF-8":      {"{\"transcript\": \"\xff\"}", "body: text must be valid UTF-8"},
		"transcript too long": {
			encodeJSON(t, api.InterpretRequest{Transcript: strings.Repeat("a", 501)}),
			"transcript: maximum string length is 500",
		},
		"too many places": {
			encodeJSON(t, api.InterpretRequest{Places: slices.Repeat([]api.PlaceSummary{place}, 31)}),
			"places: maximum number of items is 30",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := server.sendRequest(newInterpretRequest(testCase.body))

			assert.Contains(t, decodeProblem(t, response, http.StatusBadRequest).Detail, testCase.expected)
		})
	}
}

func TestExtremePositionsAreAccepted(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.importRestaurants(t)

	for _, position := range []string{"lat=90&lng=0", "lat=-90&lng=180", "lat=0&lng=-180", "lat=-40.73&lng=106.003", "lat=1e-320&lng=-1e-320"} {
		for _, route := range []string{"/places?radiusKm=50&", "/geocode?q=new&", "/coverage?"} {
			assert.Equal(t, http.StatusOK, server.sendGet(route+position).Code, route+position)
		}
	}
}

func TestSyntaxInTextIsAccepted(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.importRestaurants(t)

	for _, text := range []string{`'; DROP TABLE places; --`, `%_\`, `{"a",NULL}`, `@lat ? $1`, `\u0000`, ` `, `🍜 拉麵`} {
		escapedText := url.QueryEscape(text)
		for _, request := range []*http.Request{
			newGetRequest(searchURL + "&text=" + escapedText + "&excludedTerms=" + escapedText),
			newGetRequest("/geocode?q=" + escapedText),
			newInterpretRequest(encodeJSON(t, api.InterpretRequest{Transcript: text})),
		} {
			assert.Equal(t, http.StatusOK, server.sendRequest(request).Code, "%s with %q", request.URL.Path, text)
		}
	}
}

func TestEmptyTextMatchesEveryRestaurant(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.importRestaurants(t)

	assert.Len(t, decodeResponse[[]api.Place](t, server.sendGet(searchURL+"&text="), http.StatusOK), 2)
}

func TestBodyLimitFitsThirtyLargePlaces(t *testing.T) {
	places := make([]api.Place, 30)
	for index := range places {
		places[index] = api.Place{
			PlaceID:     fmt.Sprintf("%064d", index),
			Name:        strings.Repeat("麵", 200),
			Address:     strings.Repeat("街", 300),
			Types:       slices.Repeat([]string{strings.Repeat("t", 40)}, 30),
			WeeklyHours: slices.Repeat([]api.OpeningInterval{{StartTime: "11:00", EndTime: "14:00"}}, 28),
			Website:     new(strings.Repeat("w", 2000)),
			Attribution: strings.Repeat("c", 500),
		}
	}
	request := newInterpretRequest(encodeJSON(t, map[string]any{"transcript": "ramen", "places": places}))

	response := newTestServer(t, config.Server{}).sendRequest(request)

	assert.Len(t, decodeResponse[api.Interpretation](t, response, http.StatusOK).Relevance, 30)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	request := newInterpretRequest(strings.Repeat(" ", 256<<10) + `{"transcript": "ramen"}`)

	response := newTestServer(t, config.Server{}).sendRequest(request)

	assert.Equal(t, "body: maximum size is 262144 bytes", decodeProblem(t, response, http.StatusRequestEntityTooLarge).Detail)
}
