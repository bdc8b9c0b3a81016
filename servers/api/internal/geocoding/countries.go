package geocoding

import (
	"strings"
	"unicode"

	"github.com/tkuchiki/go-timezone"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

var (
	timeZones    = timezone.New()
	countryNames = display.English.Regions()
	// countryAliases holds the common names that are neither an English name nor an ISO code.
	countryAliases = map[string][]string{
		"GB": {"UK", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"},
		"US": {"America"},
	}
)

// ResolveCountry returns the ISO 3166-1 alpha-2 code for countryText when that is a country code,
// and otherwise the country of timeZone. It returns "" when neither identifies a country.
func ResolveCountry(countryText, timeZone string) string {
	// A number is more likely a file's own code than the UN code that ParseRegion would read.
	if region, err := language.ParseRegion(strings.TrimFunc(countryText, unicode.IsDigit)); err == nil && region.Canonicalize().IsCountry() {
		return region.Canonicalize().String()
	}
	if zone, err := timeZones.GetTzInfo(timeZone); err == nil {
		return zone.CountryCode()
	}
	return ""
}

// listCountryNames returns the English name of a country, followed by its codes and aliases.
func listCountryNames(country string) []string {
	region, err := language.ParseRegion(country)
	if err != nil {
		return []string{country}
	}
	return append([]string{countryNames.Name(region), country, region.ISO3()}, countryAliases[country]...)
}
