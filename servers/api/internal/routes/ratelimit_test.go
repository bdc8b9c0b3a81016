package routes

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var startTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

func TestRateLimiterRefillsOverTime(t *testing.T) {
	limiter := newRateLimiter(1)
	require.True(t, limiter.allowRequest("192.0.2.1", startTime))

	assert.False(t, limiter.allowRequest("192.0.2.1", startTime.Add(59*time.Second)))
	assert.True(t, limiter.allowRequest("192.0.2.1", startTime.Add(61*time.Second)))
}

func TestRateLimiterIdentifiesClientsByNetwork(t *testing.T) {
	testCases := map[string]struct {
		firstIP, secondIP string
		isSameClient      bool
	}{
		"adjacent IPv4 addresses": {"192.0.2.1", "192.0.2.2", false},
		"one IPv6 /64 network":    {"2001:db8:0:1::1", "2001:db8:0:1:ffff::2", true},
		"two IPv6 /64 networks":   {"2001:db8:0:1::1", "2001:db8:0:2::1", false},
		"IPv4-mapped addresses":   {"::ffff:192.0.2.1", "::ffff:192.0.2.2", false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			limiter := newRateLimiter(1)
			require.True(t, limiter.allowRequest(testCase.firstIP, startTime))

			assert.Equal(t, !testCase.isSameClient, limiter.allowRequest(testCase.secondIP, startTime))
		})
	}
}

func TestRateLimiterTracksBoundedNumberOfClients(t *testing.T) {
	limiter := newRateLimiter(1)

	for index := range maxTrackedClients + 100 {
		limiter.allowRequest(fmt.Sprintf("2001:db8:%x::1", index), startTime)
	}

	assert.Equal(t, maxTrackedClients, limiter.buckets.Len())
}
