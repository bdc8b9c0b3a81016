// Package geocoding builds an index of named locations from the imported data, and searches it.
package geocoding

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"saybite/internal/geo"
	"saybite/internal/importer/formats"
)

type kind string

const (
	kindCity              = kind(formats.KindCity)
	kindNeighborhood      = kind(formats.KindNeighborhood)
	kindStation           = kind(formats.KindStation)
	kindLandmark          = kind(formats.KindLandmark)
	kindPostcode     kind = "postcode"
	kindStreet       kind = "street"
)

var propertiesByKind = map[kind]struct {
	// baseImportance ranks locations that have the same name and distance.
	baseImportance float64
	// radiusM is the distance within which two mentions of a name are one location.
	radiusM float64
}{
	kindCity:         {baseImportance: 2, radiusM: 10_000},
	kindNeighborhood: {baseImportance: 1.5, radiusM: 3_000},
	kindStation:      {baseImportance: 1, radiusM: 1_000},
	kindLandmark:     {baseImportance: 0.8, radiusM: 1_000},
	kindPostcode:     {baseImportance: 0.5, radiusM: 10_000},
	kindStreet:       {baseImportance: 0, radiusM: 1_500},
}

const (
	residentsPerRestaurant = 500
	// A city's radius grows by cityRadiusGrowthM with the square root of its size.
	cityRadiusGrowthM = 2_000
	maxCityRadiusM    = 40_000
	// outlierSizeRatio is how many times larger a location must be to overrule a mention of its name
	// with a different state, which is then taken for a data error.
	outlierSizeRatio = 20
)

// location is a named position. It starts as one mention in an address or a landmark, and grows by
// merging with other mentions. GORM reads its fields from city_fragments.
type location struct {
	geo.Point
	TileID  int32
	Kind    kind
	Name    string
	NameKey string
	City    string
	State   string
	// Country is an ISO 3166-1 alpha-2 code.
	Country string
	// IsMapped is true when Point is a landmark's position, and false when it is a mean of addresses.
	IsMapped   bool
	PlaceCount int
	Population int
}

// estimateSize counts restaurants, both imported and implied by the population.
func (l location) estimateSize() int {
	return l.PlaceCount + l.Population/residentsPerRestaurant
}

func (l location) computeImportance() float64 {
	return propertiesByKind[l.Kind].baseImportance + math.Log10(float64(1+l.estimateSize()))/2
}

func (l location) isNear(mention location) bool {
	radiusM := propertiesByKind[l.Kind].radiusM
	switch {
	case l.Kind == kindCity && l.State != "" && l.State == mention.State:
		radiusM = maxCityRadiusM // A state rarely has two cities of one name.
	case l.Kind == kindCity:
		radiusM = min(radiusM+cityRadiusGrowthM*math.Sqrt(float64(l.estimateSize())), maxCityRadiusM)
	}
	return geo.ComputeDistanceM(l.Point, mention.Point) <= radiusM
}

// formatAreaName names the two smallest known areas around l, as in "Oregon, United States".
func (l location) formatAreaName() string {
	names := removeEmpty([]string{l.City, l.State, listCountryNames(l.Country)[0]})
	return strings.Join(names[:min(len(names), 2)], ", ")
}

// buildAreaKeys lists what may follow the name of l in a query, from the smallest area up.
func (l location) buildAreaKeys() string {
	keys := []string{buildAreaKey(l.City), buildAreaKey(l.State)}
	for _, possibleState := range listPossibleStates(l.Country, l.State, l.Point) {
		keys = append(keys, possibleState.nameKey, possibleState.codeKey)
	}
	for _, name := range listCountryNames(l.Country) {
		keys = append(keys, buildAreaKey(name))
	}
	return "," + strings.Join(removeEmpty(keys), ",") + ","
}

func removeEmpty(values []string) []string {
	return slices.DeleteFunc(values, func(value string) bool { return value == "" })
}

// locationMerger adds each mention to the first location of its kind and name that canMerge accepts.
type locationMerger struct {
	canMerge         func(target, mention location) bool
	locations        []location
	indexesByNameKey map[string][]int
}

func newLocationMerger(canMerge func(target, mention location) bool) *locationMerger {
	return &locationMerger{canMerge: canMerge, indexesByNameKey: map[string][]int{}}
}

func (m *locationMerger) addMention(mention location) {
	indexes := m.indexesByNameKey[mention.NameKey]
	for _, index := range indexes {
		if target := &m.locations[index]; target.Kind == mention.Kind && m.canMerge(*target, mention) && target.isNear(mention) {
			target.addMention(mention)
			return
		}
	}
	m.indexesByNameKey[mention.NameKey] = append(indexes, len(m.locations))
	m.locations = append(m.locations, mention)
}

// mergeSpellings joins compatible spellings. The largest keeps its name and its areas. It reorders spellings.
func mergeSpellings(spellings []location) []location {
	slices.SortStableFunc(spellings, func(a, b location) int { return cmp.Compare(b.estimateSize(), a.estimateSize()) })
	merger := newLocationMerger(isCompatible)
	for _, spelling := range spellings {
		merger.addMention(spelling)
	}
	return merger.locations
}

func (l *location) addMention(mention location) {
	l.PlaceCount += mention.PlaceCount
	l.Population = max(l.Population, mention.Population)
	l.City, l.State, l.Country = cmp.Or(l.City, mention.City), cmp.Or(l.State, mention.State), cmp.Or(l.Country, mention.Country)
	if l.IsMapped {
		return
	}
	if mention.IsMapped {
		l.Point, l.IsMapped = mention.Point, true
		return
	}
	weight := float64(mention.PlaceCount) / float64(l.PlaceCount)
	l.Lat += (mention.Lat - l.Lat) * weight
	l.Lng = math.Remainder(l.Lng+math.Remainder(mention.Lng-l.Lng, 360)*weight, 360) // Wraps at ±180°.
}

// isIdentical is the first merging pass. It counts each spelling, so that the commonest wins the second.
func isIdentical(target, mention location) bool {
	return target.Name == mention.Name && target.City == mention.City && target.State == mention.State && target.Country == mention.Country
}

// isCompatible keeps twin cities across a border apart, and the streets of neighboring cities.
func isCompatible(target, mention location) bool {
	hasConflict := isConflict(target.State, mention.State) || isConflict(target.Country, mention.Country) ||
		target.Kind == kindStreet && isConflict(target.City, mention.City)
	return !hasConflict || !mention.IsMapped && mention.estimateSize()*outlierSizeRatio <= target.estimateSize()
}

func isConflict(first, second string) bool {
	return first != "" && second != "" && !strings.EqualFold(first, second)
}
