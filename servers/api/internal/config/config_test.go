package config_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/config"
)

type variables = map[string]string

// setEnvironment sets every variable of settings, so that the developer's own values are ignored.
func setEnvironment(t *testing.T, settings any, environment variables) {
	t.Helper()
	fields, err := env.GetFieldParams(settings)
	require.NoError(t, err)
	for _, field := range fields {
		t.Setenv(field.Key, environment[field.Key])
	}
}

func loadServer(t *testing.T, environment variables) (config.Server, error) {
	t.Helper()
	setEnvironment(t, &config.Server{}, environment)
	return config.LoadServer()
}

func TestDefaultsLimitTheRateAndTrustNoProxyOrOrigin(t *testing.T) {
	actual, err := loadServer(t, nil)

	require.NoError(t, err)
	assert.Equal(t, config.Server{Port: 4000, RateLimitPerMinute: 1200}, actual)
}

func TestEveryVariableIsRead(t *testing.T) {
	actual, err := loadServer(t, variables{
		"HOST":                  "::1",
		"PORT":                  "8080",
		"RATE_LIMIT_PER_MINUTE": "0",
		"TRUSTED_PROXIES":       "10.0.0.0/8,::1",
		"CORS_ALLOWED_ORIGINS":  "https://example.com,http://localhost:3000",
		"MODEL_BASE_URL":        "http://localhost:11434/v1",
		"MODEL_NAME":            "small",
		"MODEL_API_KEY":         "key",
	})

	require.NoError(t, err)
	assert.Equal(t, config.Server{
		Host:           "::1",
		Port:           8080,
		TrustedProxies: []string{"10.0.0.0/8", "::1"},
		AllowedOrigins: []string{"https://example.com", "http://localhost:3000"},
		Model:          config.Model{BaseURL: "http://localhost:11434/v1", Name: "small", APIKey: "key"},
	}, actual)
}

func TestAddressBracketsIPv6Host(t *testing.T) {
	assert.Equal(t, "[::1]:4000", config.Server{Host: "::1", Port: 4000}.Address())
}

func TestInvalidVariableIsNamed(t *testing.T) {
	testCases := map[string]struct {
		environment variables
		expected    string
	}{
		"port that is no number": {variables{"PORT": "http"}, "PORT must be of type int"},
		"port out of range":      {variables{"PORT": "70000"}, "PORT must be from 1 to 65535"},
		"rate that is no number": {variables{"RATE_LIMIT_PER_MINUTE": "off"}, "RATE_LIMIT_PER_MINUTE must be of type int"},
		"negative rate":          {variables{"RATE_LIMIT_PER_MINUTE": "-1"}, "RATE_LIMIT_PER_MINUTE must be positive"},
		"proxy host name":        {variables{"TRUSTED_PROXIES": "gateway"}, "TRUSTED_PROXIES must list"},
		"origin without scheme":  {variables{"CORS_ALLOWED_ORIGINS": "example.com"}, "CORS_ALLOWED_ORIGINS must be"},
		"origin with path":       {variables{"CORS_ALLOWED_ORIGINS": "https://example.com/"}, "CORS_ALLOWED_ORIGINS must be"},
		"model name without URL": {variables{"MODEL_NAME": "small"}, "MODEL_BASE_URL is required"},
		"model URL without name": {variables{"MODEL_BASE_URL": "http://localhost:11434/v1"}, "MODEL_NAME is required"},
		"model URL without /v1":  {variables{"MODEL_BASE_URL": "http://localhost:11434"}, "MODEL_BASE_URL must be"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := loadServer(t, testCase.environment)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}
