package geocoding

import (
	_ "embed"
	"encoding/csv"
	"fmt"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"saybite/internal/geo"
)

//go:embed states.csv
var statesCSV string

// statesByCountry lists the states of the countries whose addresses customarily include one.
var statesByCountry = mustParseStates(statesCSV)

type state struct {
	code, name       string
	codeKey, nameKey string
	bound            orb.Bound
	postcodeRanges   []string
}

func mustParseStates(content string) map[string][]state {
	reader := csv.NewReader(strings.NewReader(content))
	reader.Comment = '#'
	rows, err := reader.ReadAll()
	if err != nil {
		panic(fmt.Errorf("parse states.csv: %w", err))
	}
	states := map[string][]state{}
	for _, row := range rows {
		country, code, name := row[0], row[1], row[2]
		var south, west, north, east float64
		if _, err := fmt.Sscan(strings.Join(row[3:7], " "), &south, &west, &north, &east); err != nil {
			panic(fmt.Errorf("parse the bounding box of %s in states.csv: %w", name, err))
		}
		states[country] = append(states[country], state{
			code: code, name: name, codeKey: buildAreaKey(code), nameKey: buildAreaKey(name),
			bound:          orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}},
			postcodeRanges: strings.Fields(row[7]),
		})
	}
	return states
}

// resolveState returns the full name of the state that stateText identifies, or else of the state
// at position. Near a border, postcode decides. It returns "" when the state is uncertain.
func resolveState(country, stateText, postcode string, position geo.Point) string {
	states, hasStates := statesByCountry[country]
	if !hasStates {
		return stateText
	}
	key := buildAreaKey(stateText)
	if index := slices.IndexFunc(states, func(s state) bool { return key == s.codeKey || key == s.nameKey }); index >= 0 {
		return states[index].name
	}
	candidates := listPossibleStates(country, "", position)
	for _, candidate := range candidates {
		if len(candidates) == 1 || candidate.hasPostcode(postcode) {
			return candidate.name
		}
	}
	return ""
}

// listPossibleStates returns the state called stateName or, when stateName is empty, every state
// whose bounding box contains position.
func listPossibleStates(country, stateName string, position geo.Point) []state {
	var candidates []state
	for _, candidate := range statesByCountry[country] {
		if candidate.name == stateName || stateName == "" && candidate.bound.Contains(orb.Point{position.Lng, position.Lat}) {
			candidates = append(candidates, candidate)
		}
	}
	return candidates
}

func (s state) hasPostcode(postcode string) bool {
	return slices.ContainsFunc(s.postcodeRanges, func(postcodeRange string) bool {
		first, last, _ := strings.Cut(postcodeRange, "-")
		return len(postcode) >= len(first) && postcode >= first && postcode[:len(last)] <= last
	})
}
