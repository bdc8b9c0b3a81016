package model

import (
	"net/http"
	"testing"
	"time"
)

func TestWarmUpReportsItsOutcome(t *testing.T) {
	testCases := map[string]struct {
		handler  http.HandlerFunc
		expected string
	}{
		"success":          {respondWithContent("{"), "model is loaded"},
		"unreachable host": {dropConnection, "unreachable. Start it with `ollama serve`"},
		"missing model":    {respondWithBody(404, `{"error": {"message": "model 'small' not found"}}`), "Run `ollama pull small`"},
		"rejected key":     {respondWithBody(401, `{"error": {"message": "Invalid API Key"}}`), "Correct MODEL_API_KEY"},
		"other status":     {respondOverloaded, "responded with status 503"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, testLimits, testCase.handler)

			go fixture.KeepModelLoaded(t.Context())

			fixture.log.WaitForText(t, testCase.expected)
		})
	}
}

func TestWarmUpIgnoresTheSearchTimeout(t *testing.T) {
	limits := testLimits
	limits.IntentTimeout = time.Nanosecond
	fixture := newFixture(t, limits, respondWithContent("{"))

	go fixture.KeepModelLoaded(t.Context())

	fixture.log.WaitForText(t, "model is loaded")
}

func TestWarmUpRepeatsWhenRequestsAreSuspended(t *testing.T) {
	fixture := newFixture(t, testLimits, dropConnection, respondOverloaded, respondOverloaded, respondWithContent("{"))
	go fixture.KeepModelLoaded(t.Context())
	fixture.log.WaitForText(t, "unreachable")

	fixture.repeatRequest(t, cravingRequest, testLimits.FailureThreshold)

	fixture.log.WaitForText(t, "model is loaded")
}
