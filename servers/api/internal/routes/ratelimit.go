package routes

import (
	"fmt"
	"hash/maphash"
	"math"
	"net/netip"
	"slices"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

const (
	// maxTrackedClients bounds the limiter's memory. The least recently seen client is evicted.
	maxTrackedClients = 50_000
	// ipv6PrefixLength identifies one subscriber, who can use every address of a /64 network.
	ipv6PrefixLength = 64
)

// probeRoutes are exempt, so that the limit never takes a replica out of a load balancer.
var probeRoutes = []string{"/healthz", "/readyz"}

// rateLimiter holds one token bucket for each client. A bucket's key is a hash of the client's
// address with a random seed, so the limiter retains no IP address.
type rateLimiter struct {
	requestsPerMinute int
	refillInterval    time.Duration
	seed              maphash.Seed
	buckets           *lru.Cache[uint64, *rate.Limiter]
}

func newRateLimiter(requestsPerMinute int) *rateLimiter {
	// lru.New fails only for a size below 1.
	buckets, _ := lru.New[uint64, *rate.Limiter](maxTrackedClients)
	return &rateLimiter{
		requestsPerMinute: requestsPerMinute,
		refillInterval:    time.Minute / time.Duration(requestsPerMinute),
		seed:              maphash.MakeSeed(),
		buckets:           buckets,
	}
}

// allowRequest takes a token from the bucket of clientIP, and reports whether there was one.
func (l *rateLimiter) allowRequest(clientIP string, now time.Time) bool {
	key := maphash.String(l.seed, getClientNetwork(clientIP))
	bucket, ok := l.buckets.Get(key)
	if !ok {
		bucket = rate.NewLimiter(rate.Every(l.refillInterval), l.requestsPerMinute)
		if concurrentBucket, exists, _ := l.buckets.PeekOrAdd(key, bucket); exists {
			bucket = concurrentBucket
		}
	}
	return bucket.AllowN(now, 1)
}

func getClientNetwork(clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return clientIP
}

func limitRequestRate(limiter *rateLimiter) gin.HandlerFunc {
	retryAfterSeconds := strconv.Itoa(int(math.Ceil(limiter.refillInterval.Seconds())))
	detail := fmt.Sprintf("The limit is %d requests a minute from one address.", limiter.requestsPerMinute)
	return func(c *gin.Context) {
		if slices.Contains(probeRoutes, c.FullPath()) || limiter.allowRequest(c.ClientIP(), time.Now()) {
			return
		}
		c.Header("Retry-After", retryAfterSeconds)
		abortWithProblem(c, problemRateLimited, detail)
	}
}
