package formats

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCleanText(t *testing.T) {
	for _, testCase := range []struct{ name, value, expected string }{
		{"replaces NUL", "Luca\x00Trattoria", "Luca Trattoria"},
		{"joins lines", "Luca\r\nTrattoria", "Luca Trattoria"},
		{"collapses spaces", " Luca  Trattoria ", "Luca Trattoria"},
		{"removes invisible spaces", "Luca\u00a0\u200b", "Luca"},
		{"keeps other scripts", "麺屋 Phở’s", "麺屋 Phở’s"},
		{"counts characters, not bytes", strings.Repeat("é", 300), strings.Repeat("é", 200)},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, cleanText(testCase.value))
		})
	}
}

func TestParseTypesLimitsTheCount(t *testing.T) {
	var list strings.Builder
	for index := range 40 {
		fmt.Fprintf(&list, "type%d;", index)
	}
	assert.Len(t, parseTypes(list.String()), 30)
}

func TestParseTypesLimitsTheLength(t *testing.T) {
	assert.Equal(t, []string{strings.Repeat("x", 100)}, parseTypes(strings.Repeat("x", 150)))
}

func TestWithCountryReordersADerivedStreetLine(t *testing.T) {
	address := completeAddress(Address{HouseNumber: "12", Street: "Eichenweg"})
	assert.Equal(t, "Eichenweg 12", address.WithCountry("DE").StreetLine)
}

func TestWithCountryKeepsAStreetLineWithOtherParts(t *testing.T) {
	address := completeAddress(Address{StreetLine: "12 Eichenweg, Hof 2"})
	assert.Equal(t, "12 Eichenweg, Hof 2", address.WithCountry("DE").StreetLine)
}

func TestNormalizeWebsite(t *testing.T) {
	for value, expected := range map[string]string{
		"http://example.com/menu?day=1":           "http://example.com/menu?day=1",
		"HTTPS://example.com":                     "https://example.com",
		"www.example.com/our menu":                "https://www.example.com/our%20menu",
		"https://example.com;https://example.org": "https://example.com",
		"javascript://example.com/%0Aalert(1)":    "",
		"ftp://example.com":                       "",
		"tel:555.0142":                            "",
		"owner@example.com":                       "",
		"https://example.com/#\x00":               "",
		"coming soon":                             "",
	} {
		assert.Equal(t, expected, normalizeWebsite(value), value)
	}
}

func TestNormalizePhone(t *testing.T) {
	for value, expected := range map[string]string{
		"(207) 555-0142":              "(207) 555-0142",
		"207-555-0142, 207-555-0143":  "207-555-0142",
		"207-555-0142 / 207-555-0143": "",
		"1.20756E+10":                 "",
		"yes":                         "",
	} {
		assert.Equal(t, expected, normalizePhone(value), value)
	}
}
