package geocoding_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/geocoding"
)

func TestCountryCodeOverridesTheTimeZone(t *testing.T) {
	for countryText, expected := range map[string]string{"de": "DE", "USA": "US", "UK": "GB"} {
		assert.Equal(t, expected, geocoding.ResolveCountry(countryText, "Europe/Amsterdam"), countryText)
	}
}

func TestTimeZoneGivesTheCountryWithoutACode(t *testing.T) {
	for _, countryText := range []string{"", "Holland", "208"} {
		assert.Equal(t, "NL", geocoding.ResolveCountry(countryText, "Europe/Amsterdam"), countryText)
	}
}

func TestOceanHasNoCountry(t *testing.T) {
	assert.Empty(t, geocoding.ResolveCountry("", "Etc/GMT+2"))
}
