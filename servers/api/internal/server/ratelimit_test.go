package server

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/config"
)

// peerIP is the remote address of every request from httptest.NewRequest.
const peerIP = "192.0.2.1"

func newForwardedRequest(forwardedFor string) *http.Request {
	return withHeader(newGetRequest(searchURL), "X-Forwarded-For", forwardedFor)
}

func TestRequestOverTheRateLimitIsRefused(t *testing.T) {
	server := newTestServer(t, config.Server{RateLimitPerMinute: 1})
	require.Equal(t, http.StatusOK, server.sendGet(searchURL).Code)

	response := server.sendGet(searchURL)

	assert.Equal(t, "rate_limited", decodeProblem(t, response, http.StatusTooManyRequests).Code)
	assert.Equal(t, "60", response.Header().Get("Retry-After"))
}

func TestProbesAreExemptFromTheRateLimit(t *testing.T) {
	server := newTestServer(t, config.Server{RateLimitPerMinute: 1})
	server.sendGet(searchURL)

	assert.Equal(t, http.StatusOK, server.sendGet("/healthz").Code)
	assert.Equal(t, http.StatusOK, server.sendGet("/readyz").Code)
}

func TestForwardedAddress(t *testing.T) {
	testCases := map[string]struct {
		trustedProxies []string
		forwardedFor   string
		expectedStatus int
	}{
		"is ignored by default":                   {nil, "198.51.100.2", http.StatusTooManyRequests},
		"is used from a trusted proxy":            {[]string{peerIP}, "198.51.100.2", http.StatusOK},
		"is ignored where the client prepends it": {[]string{peerIP}, "198.51.100.2, 198.51.100.1", http.StatusTooManyRequests},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := newTestServer(t, config.Server{RateLimitPerMinute: 1, TrustedProxies: testCase.trustedProxies})
			server.sendRequest(newForwardedRequest("198.51.100.1"))

			assert.Equal(t, testCase.expectedStatus, server.sendRequest(newForwardedRequest(testCase.forwardedFor)).Code)
		})
	}
}
