package server

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/config"
)

func TestOpenAPIDocumentIsValid(t *testing.T) {
	assert.NoError(t, api.GetSpecification().Validate(t.Context()))
}

func TestSearchRoutes(t *testing.T) {
	server := newTestServer(t, config.Server{})
	server.importRestaurants(t)

	t.Run("POST /interpret returns the intent", func(t *testing.T) {
		response := server.sendRequest(newInterpretRequest(`{"transcript": "good ramen nearby"}`))

		assert.Equal(t, new("ramen"), decodeResponse[api.Interpretation](t, response, http.StatusOK).Intent.Cuisine)
	})

	t.Run("GET /places returns the matching restaurants", func(t *testing.T) {
		places := decodeResponse[[]api.Place](t, server.sendGet(searchURL+"&text=ramen"), http.StatusOK)

		require.Len(t, places, 1)
		assert.Equal(t, "Kettle Ramen", places[0].Name)
	})

	t.Run("POST /interpret rates the places that GET /places returned", func(t *testing.T) {
		places := decodeResponse[[]api.Place](t, server.sendGet(searchURL+"&text=ramen"), http.StatusOK)

		response := server.sendRequest(newInterpretRequest(encodeJSON(t, map[string]any{"transcript": "ramen", "places": places})))

		actual := decodeResponse[api.Interpretation](t, response, http.StatusOK).Relevance
		assert.Equal(t, map[string]float64{places[0].PlaceID: 1}, actual)
	})

	t.Run("GET /geocode returns the imported city", func(t *testing.T) {
		locations := decodeResponse[[]api.Place](t, server.sendGet("/geocode?q=new+york"), http.StatusOK)

		require.NotEmpty(t, locations)
		assert.Equal(t, "New York", locations[0].Name)
	})

	t.Run("GET /coverage confirms an area with restaurants", func(t *testing.T) {
		coverage := decodeResponse[api.Coverage](t, server.sendGet("/coverage?"+positionQuery), http.StatusOK)

		assert.True(t, coverage.IsCovered)
	})
}

func TestResponsesConformToTheirSchemas(t *testing.T) {
	server := newTestServer(t, config.Server{})
	validateResponses := func(t *testing.T) {
		for _, request := range []*http.Request{
			newInterpretRequest(`{"transcript": ""}`),
			newInterpretRequest(`{"transcript": "open number two"}`),
			newInterpretRequest(`{"transcript": "vegan tacos open sunday at 7 pm", "places": []}`),
			newGetRequest(searchURL + "&amenities=wifi"),
			newGetRequest("/geocode?q=new"),
			newGetRequest("/coverage"),
			newGetRequest("/healthz"),
			newGetRequest("/readyz"),
		} {
			operation := api.GetSpecification().Paths.Find(request.URL.Path).GetOperation(request.Method)
			schema := operation.Responses.Status(http.StatusOK).Value.Content.Get("application/json").Schema.Value

			body := decodeResponse[any](t, server.sendRequest(request), http.StatusOK)

			assert.NoError(t, schema.VisitJSON(body), request.URL.String())
		}
	}

	t.Run("with an empty database", validateResponses)
	server.importRestaurants(t)
	t.Run("with restaurants", validateResponses)
}

func TestNoResponseIsCacheable(t *testing.T) {
	server := newTestServer(t, config.Server{})

	for _, target := range []string{searchURL, "/places", "/places/?" + positionQuery, "/interpret", "/unknown"} {
		assert.Equal(t, "no-store", server.sendGet(target).Header().Get("Cache-Control"), target)
	}
}

func TestUnknownPathIsNotFound(t *testing.T) {
	response := newTestServer(t, config.Server{}).sendGet("/unknown")

	assert.Equal(t, "not_found", decodeProblem(t, response, http.StatusNotFound).Code)
}

func TestWrongMethodNamesTheAllowedOne(t *testing.T) {
	response := newTestServer(t, config.Server{}).sendGet("/interpret")

	assert.Equal(t, "method_not_allowed", decodeProblem(t, response, http.StatusMethodNotAllowed).Code)
	assert.Equal(t, http.MethodPost, response.Header().Get("Allow"))
}

func TestAPIReferenceLoadsEveryAssetFromTheServer(t *testing.T) {
	server := newTestServer(t, config.Server{})

	page := server.sendGet("/docs").Body.String()

	references := regexp.MustCompile(`(?:src=|href=|"swaggerJsonUrl":)"([^"]+)"`).FindAllStringSubmatch(page, -1)
	require.NotEmpty(t, references)
	for _, reference := range references {
		assetURL := reference[1]
		require.Regexp(t, `^/\w`, assetURL)
		assert.Equal(t, http.StatusOK, server.sendGet(assetURL).Code, assetURL)
	}
}

func TestCrossOriginAccess(t *testing.T) {
	const origin = "http://localhost:3000"
	testCases := map[string]struct {
		allowedOrigins []string
		expected       string
	}{
		"is denied by default":              {nil, ""},
		"is denied to an unlisted origin":   {[]string{"https://example.org"}, ""},
		"is granted to a configured origin": {[]string{origin}, origin},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := newTestServer(t, config.Server{AllowedOrigins: testCase.allowedOrigins})

			response := server.sendRequest(withHeader(httptest.NewRequest(http.MethodOptions, "/interpret", nil), "Origin", origin))

			assert.Equal(t, testCase.expected, response.Header().Get("Access-Control-Allow-Origin"))
		})
	}
}
