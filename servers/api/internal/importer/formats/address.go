package formats

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

// streetFirstCountries write the house number after the street.
var streetFirstCountries = strings.Fields("AR AT BE BR CH CL CZ DE DK EE ES FI GR HR HU IS IT LT LV MX NL NO PL PT RO RU SE SI SK TR UA")

// usLocalityPattern matches the end of "12 Oak St, Portland, ME 04101, USA".
var usLocalityPattern = regexp.MustCompile(`^(.+), ([^,]+), ([A-Z]{2})(?:,? (\d{5})(?:-\d{4})?)?(?:, (?:USA?|United States))?$`)

// unitPattern matches "Suite 200", "Unit B" and "#4".
var unitPattern = regexp.MustCompile(`(?i)(?:\b(?:suite|ste|unit|apt|floor)\.? #?|# ?)(?:\d[\w-]*|[a-z]\d*\b)`)

// completeAddress derives StreetLine from HouseNumber and Street, or those two from StreetLine.
func completeAddress(address Address) Address {
	address.State, address.Country = normalizeRegionCode(address.State), normalizeRegionCode(address.Country)
	if address.StreetLine == "" && address.Street != "" {
		address.StreetLine = address.formatStreetLine()
	}
	if address.Street == "" && address.StreetLine != "" {
		address = extractLocality(address)
		address.HouseNumber, address.Street = splitStreetLine(address.StreetLine)
	}
	return address
}

// WithCountry sets Country, and reorders a StreetLine that was derived without knowing it.
func (a Address) WithCountry(countryCode string) Address {
	isDerived := a.StreetLine == a.formatStreetLine()
	a.Country = countryCode
	if isDerived {
		a.StreetLine = a.formatStreetLine()
	}
	return a
}

func (a Address) formatStreetLine() string {
	if slices.Contains(streetFirstCountries, a.Country) {
		return cleanText(a.Street + " " + a.HouseNumber)
	}
	return cleanText(a.HouseNumber + " " + a.Street)
}

// normalizeRegionCode converts "ny" to "NY", and leaves a full name unchanged.
func normalizeRegionCode(region string) string {
	if len(region) == 2 {
		return strings.ToUpper(region)
	}
	return region
}

// extractLocality moves the city, state and postcode of a full address out of StreetLine.
func extractLocality(address Address) Address {
	if !strings.Contains(address.StreetLine, ",") {
		return address
	}
	if match := usLocalityPattern.FindStringSubmatch(address.StreetLine); match != nil {
		address.StreetLine = match[1]
		address.City = cmp.Or(address.City, match[2])
		address.State = cmp.Or(address.State, match[3])
		address.Postcode = cmp.Or(address.Postcode, match[4])
		return address
	}
	parts := strings.Split(address.StreetLine, ",")
	for index := 1; index < len(parts) && address.City != ""; index++ {
		if strings.HasSuffix(parts[index], address.City) {
			address.StreetLine = strings.Join(parts[:index], ",")
			break
		}
	}
	return address
}

// splitStreetLine ignores a unit, and accepts the comma of "12, rue du Chêne" and "Via Roma, 12".
func splitStreetLine(streetLine string) (houseNumber, street string) {
	firstPart, remainder, _ := strings.Cut(strings.TrimLeft(unitPattern.ReplaceAllString(streetLine, ""), ", "), ",")
	secondPart, _, _ := strings.Cut(remainder, ",")
	firstPart, secondPart = strings.TrimSpace(firstPart), strings.TrimSpace(secondPart)
	if isHouseNumber(firstPart) {
		return firstPart, secondPart
	}
	houseNumber, street = splitHouseNumber(firstPart)
	if houseNumber == "" && isHouseNumber(secondPart) {
		houseNumber = secondPart
	}
	return houseNumber, street
}

// splitHouseNumber separates the number of "12 Oak St" or "Hauptstraße 12", but not of "5th Ave".
func splitHouseNumber(streetLine string) (houseNumber, street string) {
	if firstWord, remainder, hasSpace := strings.Cut(streetLine, " "); hasSpace && isHouseNumber(firstWord) {
		return firstWord, remainder
	}
	if index := strings.LastIndexByte(streetLine, ' '); index >= 0 && isHouseNumber(streetLine[index+1:]) {
		return streetLine[index+1:], streetLine[:index]
	}
	return "", streetLine
}

// isHouseNumber matches "12", "12B" and "61-09".
func isHouseNumber(word string) bool {
	suffix := strings.TrimLeft(word, digits+"-/")
	return len(suffix) <= 1 && strings.ContainsAny(word, digits)
}
