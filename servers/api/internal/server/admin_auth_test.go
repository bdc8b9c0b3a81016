package server

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/config"
)

type route struct{ method, path string }

// listProtectedRoutes returns every /admin operation of openapi.yaml except the sign-in.
func listProtectedRoutes(t *testing.T) (routes []route) {
	t.Helper()
	for path, item := range api.GetSpecification().Paths.Map() {
		if strings.HasPrefix(path, "/admin/") && path != "/admin/tokens" {
			for method := range item.Operations() {
				routes = append(routes, route{method, strings.ReplaceAll(path, "{jobId}", "1")})
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func TestAdminRoutesDoNotExistUnlessConfigured(t *testing.T) {
	server := newTestServer(t, config.Server{})

	for _, route := range append(listProtectedRoutes(t), route{http.MethodPost, "/admin/tokens"}) {
		assert.Equal(t, http.StatusNotFound, server.sendRequest(httptest.NewRequest(route.method, route.path, nil)).Code, route)
	}
}

func TestEveryAdminRouteRefusesAnInvalidToken(t *testing.T) {
	server := startAdminServer(t)
	secret, futureTime := []byte(server.services.GetAdminSettings().JWTSecret), time.Now().Add(time.Hour).Unix()
	server.token = server.resignToken(t, jwt.SigningMethodHS256, secret, futureTime)
	require.Equal(t, http.StatusOK, server.sendWithToken(t, http.MethodGet, "/admin/jobs", nil).Code, "resignToken alone must keep a token valid")

	for name, authorization := range map[string]string{
		"missing":           "",
		"malformed":         "Bearer token",
		"expired":           "Bearer " + server.resignToken(t, jwt.SigningMethodHS256, secret, time.Now().Add(-time.Second).Unix()),
		"without an expiry": "Bearer " + server.resignToken(t, jwt.SigningMethodHS256, secret, nil),
		"another secret":    "Bearer " + server.resignToken(t, jwt.SigningMethodHS256, []byte("another secret"), futureTime),
		"another algorithm": "Bearer " + server.resignToken(t, jwt.SigningMethodHS512, secret, futureTime),
		"unsigned":          "Bearer " + server.resignToken(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, futureTime),
	} {
		t.Run(name, func(t *testing.T) {
			for _, route := range listProtectedRoutes(t) {
				response := server.sendRequest(withHeader(httptest.NewRequest(route.method, route.path, nil), "Authorization", authorization))

				assert.Equal(t, "invalid_token", decodeProblem(t, response, http.StatusUnauthorized).Code, route)
			}
		})
	}
}

func TestAnonymousBodyIsNotRead(t *testing.T) {
	server := startAdminServer(t)
	body := strings.NewReader(restaurantsCSV)

	for _, route := range listProtectedRoutes(t) {
		server.sendRequest(httptest.NewRequest(route.method, route.path, body))

		assert.Equal(t, len(restaurantsCSV), body.Len(), route)
	}
}

func TestSignInDoesNotRevealWhichEmailsExist(t *testing.T) {
	server := startAdminServer(t)

	wrongPassword := server.sendSignIn(t, operatorEmail, "wrong password")
	unknownEmail := server.sendSignIn(t, "unknown@example.com", operatorPassword)

	assert.Equal(t, decodeProblem(t, wrongPassword, http.StatusUnauthorized), decodeProblem(t, unknownEmail, http.StatusUnauthorized))
}

func TestSignInIsRateLimitedWithoutTheGeneralLimit(t *testing.T) {
	server := startAdminServer(t)
	var statuses []int

	// The surplus covers the attempts that the limiter restores on a slow machine.
	for range 20 {
		statuses = append(statuses, server.sendSignIn(t, operatorEmail, "wrong password").Code)
	}

	assert.Contains(t, statuses, http.StatusTooManyRequests)
}
