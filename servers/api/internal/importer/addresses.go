package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"saybite/internal/geocoding"
	"saybite/internal/importer/formats"
)

var houseNumberPattern = regexp.MustCompile(`\d+[a-z]?`)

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
	case hasNumbers && !isEitherSubset(firstNumbers, secondNumbers, areHouseNumbersEqual):
		return addressesDiffer
	case hasStreets && !areStreetsEqual(first.Street, second.Street):
		return addressesDiffer
	case hasNumbers && hasStreets:
		return addressesEqual
	default:
		return addressesUnknown
	}
}

// listHouseNumbers splits a house number such as "12a-14", which a building may have, into its parts.
func listHouseNumbers(address formats.Address) []string {
	return houseNumberPattern.FindAllString(strings.ToLower(address.HouseNumber), -1)
}

// areHouseNumbersEqual accepts "12" for "12a", but not "12b".
func areHouseNumbersEqual(first, second string) bool {
	return first == second || trimLetter(first) == second || first == trimLetter(second)
}

func trimLetter(houseNumber string) string {
	return strings.TrimRightFunc(houseNumber, unicode.IsLetter)
}

// areStreetsEqual tolerates omitted and shortened words: "Lex Ave" is "Lexington Avenue".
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
