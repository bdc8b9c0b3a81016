// Package config reads the settings from environment variables and validates them.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"os"
	"reflect"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/saybite?sslmode=disable"
	maxPort            = 65535
)

// Server holds the settings of the HTTP server. docs/deployment.md describes each variable.
type Server struct {
	// Host is the listening address. The empty default means every interface.
	Host               string   `env:"HOST"`
	Port               int      `env:"PORT" envDefault:"4000"`
	RateLimitPerMinute int      `env:"RATE_LIMIT_PER_MINUTE" envDefault:"1200"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins     []string `env:"CORS_ALLOWED_ORIGINS"`
	Model              Model
}

// Model holds the settings of the language model. BaseURL is empty when no model is configured.
type Model struct {
	BaseURL string `env:"MODEL_BASE_URL"`
	Name    string `env:"MODEL_NAME"`
	APIKey  string `env:"MODEL_API_KEY"`
}

// GetDatabaseURL returns DATABASE_URL, or the URL of a local database when it is unset.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// LoadServer reads the server's settings. Its error names each invalid variable.
func LoadServer() (Server, error) {
	settings, err := parseEnvironment[Server]()
	if err != nil {
		return Server{}, err
	}
	return settings, errors.Join(
		settings.validateNumbers(),
		settings.validateProxies(),
		settings.validateOrigins(),
		settings.validateModel(),
	)
}

// Address returns the listening address in the form of net.Listen.
func (s Server) Address() string {
	return net.JoinHostPort(s.Host, strconv.Itoa(s.Port))
}

// parseEnvironment names the variable in a parse error, where the library names the struct field.
func parseEnvironment[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
		return settings, fmt.Errorf("%s must be of type %s: %w", field.Tag.Get("env"), parseError.Type, parseError.Err)
	}
	return settings, err
}

func (s Server) validateNumbers() error {
	if s.Port < 1 || s.Port > maxPort {
		return fmt.Errorf("PORT must be from 1 to %d, not %d", maxPort, s.Port)
	}
	if s.RateLimitPerMinute < 0 {
		return fmt.Errorf("RATE_LIMIT_PER_MINUTE must be positive, or 0 to disable the limit, not %d", s.RateLimitPerMinute)
	}
	return nil
}

func (s Server) validateProxies() error {
	for _, proxy := range s.TrustedProxies {
		if _, err := netip.ParsePrefix(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, as in 10.0.0.0/8,::1, not %q", proxy)
		}
	}
	return nil
}

func (s Server) validateOrigins() error {
	for _, origin := range s.AllowedOrigins {
		if parsed, ok := parseHTTPURL(origin); origin != "*" && (!ok || parsed.Path != "") {
			return fmt.Errorf("CORS_ALLOWED_ORIGINS must be * or list origins without a path, as in https://example.com, not %q", origin)
		}
	}
	return nil
}

// validateModel omits the value of MODEL_BASE_URL from its errors, because a URL can hold a password.
func (s Server) validateModel() error {
	if s.Model.BaseURL == "" {
		if s.Model.Name != "" || s.Model.APIKey != "" {
			return errors.New("MODEL_BASE_URL is required when MODEL_NAME or MODEL_API_KEY is set")
		}
		return nil
	}
	if _, ok := parseHTTPURL(s.Model.BaseURL); !ok || !strings.HasSuffix(s.Model.BaseURL, "/v1") {
		return errors.New("MODEL_BASE_URL must be an HTTP URL that ends in /v1, as in http://localhost:11434/v1")
	}
	if s.Model.Name == "" {
		return errors.New("MODEL_NAME is required when MODEL_BASE_URL is set")
	}
	return nil
}

func parseHTTPURL(value string) (*url.URL, bool) {
	parsed, err := url.Parse(value)
	return parsed, err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
