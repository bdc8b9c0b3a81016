package formats

import (
	"maps"

	"saybite/internal/api"
)

// vocabulary maps the spellings of an enumeration's values to those values.
type vocabulary[Value ~string] map[string]Value

var (
	dietVocabulary    = newVocabulary(allDiets, nil)
	amenityVocabulary = newVocabulary(listAmenities(), map[string]api.Amenity{
		"drivethru":            api.AmenityDriveThrough,
		"patio":                api.AmenityOutdoorSeating,
		"takeout":              api.AmenityTakeaway,
		"wheelchairaccessible": api.AmenityWheelchair,
	})
)

func newVocabulary[Value ~string](values []Value, synonyms map[string]Value) vocabulary[Value] {
	spellings := vocabulary[Value]{}
	maps.Copy(spellings, synonyms)
	for _, value := range values {
		spellings[string(value)] = value
		spellings[normalizeKey(string(value))] = value
	}
	return spellings
}

// findValue ignores spaces and punctuation.
func (v vocabulary[Value]) findValue(spelling string) (value Value, isFound bool) {
	if value, isFound = v[spelling]; !isFound {
		value, isFound = v[normalizeKey(spelling)]
	}
	return value, isFound
}
