package importer

import (
	"slices"
	"strings"
	"unicode"

	"saybite/internal/geocoding"
	"saybite/internal/importer/formats"
)

type addressRelation int

const (
	// addressesUnknown means that an address lacks the parts that would decide.
	addressesUnknown addressRelation = iota
	addressesEqual
	addressesDiffer
)

// compareAddresses compares the street and house number of two addresses that are close together.
func compareAddresses(first, second formats.Address) addressRelation {
	firstNumbers, secondNumbers := listHouseNumbers(first), listHouseNumbers(second)
	hasNumbers := len(firstNumbers) > 0 && len(secondNumbers) > 0
	hasStreets := first.Street != "" && second.Street != ""
	switch {
	case hasNumbers && !isEitherSubset(firstNumbers, secondNumbers, strings.EqualFold):
		return addressesDiffer
	case hasStreets && !areStreetsEqual(first.Street, second.Street):
		return addressesDiffer
	case hasNumbers && hasStreets:
		return addressesEqual
	default:
		return addressesUnknown
	}
}

// listHouseNumbers returns the numbers in a house number, so that "12" matches "12a" and "12-14".
func listHouseNumbers(address formats.Address) []string {
	return strings.FieldsFunc(address.HouseNumber, func(character rune) bool { return !unicode.IsDigit(character) })
}

// areStreetsEqual tolerates omitted and shortened words: "Mass Ave" is "Massachusetts Avenue".
func areStreetsEqual(first, second string) bool {
	firstWords, secondWords := strings.Fields(geocoding.NormalizeName(first)), strings.Fields(geocoding.NormalizeName(second))
	return isEitherSubset(firstWords, secondWords, func(a, b string) bool { return strings.HasPrefix(a, b) || strings.HasPrefix(b, a) })
}

// formatAddress returns an address such as "12 Oak St, New York, NY". A state alone is no address.
func formatAddress(address formats.Address) string {
	if address.StreetLine == "" && address.City == "" {
		return ""
	}
	return strings.Join(listNonEmpty(address.StreetLine, address.City, address.State), ", ")
}

func listNonEmpty(texts ...string) []string {
	return slices.DeleteFunc(texts, func(text string) bool { return text == "" })
}
