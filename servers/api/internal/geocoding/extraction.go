package geocoding

import (
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/quadtree"

	"saybite/internal/geo"
	"saybite/internal/importer/formats"
)

// maxInferenceDistanceM is how far away a feature may be to supply another's missing city or state.
const maxInferenceDistanceM = 5_000

// feature is a restaurant or a landmark, with the areas that enclose it.
type feature struct {
	position geo.Point
	address  formats.Address
	// landmark is nil for a restaurant.
	landmark *formats.Landmark
	// placeCount is, for a mapped city, the number of restaurants whose city was inferred from it.
	placeCount     int
	isCityInferred bool
}

// Point implements orb.Pointer.
func (f *feature) Point() orb.Point {
	return orb.Point{f.position.Lng, f.position.Lat}
}

// extractSpellings returns one location for each spelling of a name in the addresses and landmarks of a tile.
func extractSpellings(restaurants []*formats.Record, landmarks []formats.Landmark) []location {
	features := make([]*feature, 0, len(restaurants)+len(landmarks))
	for _, restaurant := range restaurants {
		features = append(features, newFeature(geo.Point{Lat: restaurant.Lat, Lng: restaurant.Lng}, restaurant.Address, nil))
	}
	for _, landmark := range landmarks {
		address := formats.Address{City: landmark.City, State: landmark.State, Country: landmark.Country}
		if landmark.Kind == formats.KindCity {
			address.City = landmark.Name
		}
		features = append(features, newFeature(geo.Point{Lat: landmark.Lat, Lng: landmark.Lng}, address, &landmark))
	}
	inferStates(features)
	inferCities(features)

	spellings := newLocationMerger(isIdentical)
	for _, feature := range features {
		for _, mention := range feature.listMentions() {
			if mention.NameKey != "" {
				spellings.addMention(mention)
			}
		}
	}
	return spellings.locations
}

func newFeature(position geo.Point, address formats.Address, landmark *formats.Landmark) *feature {
	address.Postcode = strings.ToUpper(address.Postcode)
	if address.Country == "US" {
		address.Postcode = normalizeZIPCode(address.Postcode)
	}
	address.State = resolveState(address.Country, address.State, address.Postcode, position)
	return &feature{position: position, address: address, landmark: landmark}
}

// normalizeZIPCode drops the suffix of a ZIP+4 code, and restores the zero that spreadsheets remove.
func normalizeZIPCode(postcode string) string {
	zipCode, _, _ := strings.Cut(postcode, "-")
	if len(zipCode) == 4 {
		return "0" + zipCode
	}
	return zipCode
}

func inferStates(features []*feature) {
	hasState := func(f *feature) bool { return f.address.State != "" }
	pairWithNearest(features, hasState, func(target, source *feature) {
		target.address.State = source.address.State
	})
}

func inferCities(features []*feature) {
	hasCity := func(f *feature) bool { return f.address.City != "" }
	pairWithNearest(features, hasCity, func(target, source *feature) {
		target.address.City, target.isCityInferred = source.address.City, true
		if target.landmark == nil {
			source.placeCount++
		}
	})
}

// pairWithNearest calls visit for each feature that is not a source and has one nearby in its country.
func pairWithNearest(features []*feature, isSource func(*feature) bool, visit func(target, source *feature)) {
	targets := slices.DeleteFunc(slices.Clone(features), isSource)
	if len(targets) == 0 || len(targets) == len(features) {
		return
	}
	bound := features[0].Point().Bound()
	for _, feature := range features {
		bound = bound.Extend(feature.Point())
	}
	sources := quadtree.New(bound)
	for _, feature := range features {
		if isSource(feature) {
			_ = sources.Add(feature) // Add fails only for a point outside bound.
		}
	}
	for _, target := range targets {
		source := sources.Find(target.Point()).(*feature)
		if source.address.Country == target.address.Country && geo.ComputeDistanceM(source.position, target.position) <= maxInferenceDistanceM {
			visit(target, source)
		}
	}
}

func (f *feature) listMentions() []location {
	if f.landmark != nil {
		return f.listLandmarkMentions()
	}
	return f.listAddressMentions()
}

func (f *feature) listAddressMentions() []location {
	street := f.newMention(kindStreet, f.address.Street)
	mentions := []location{street, f.newMention(kindPostcode, f.address.Postcode), f.newMention(kindNeighborhood, f.address.Neighborhood)}
	if shortKey, hasDirection := cutDirection(street.NameKey); hasDirection {
		street.NameKey = shortKey
		mentions = append(mentions, street)
	}
	// An inferred city is no evidence: it would multiply a neighbor's misspelling.
	if !f.isCityInferred {
		mentions = append(mentions, f.newMention(kindCity, f.address.City))
	}
	for index := range mentions {
		mentions[index].PlaceCount = 1
	}
	return mentions
}

func (f *feature) listLandmarkMentions() []location {
	mention := f.newMention(kind(f.landmark.Kind), f.landmark.Name)
	mention.IsMapped, mention.Population = true, f.landmark.Population
	mentions := []location{mention}
	if mention.Kind == kindCity {
		mentions[0].PlaceCount = f.placeCount
	}
	for _, name := range f.landmark.AlternateNames {
		mention.NameKey = NormalizeName(name)
		mentions = append(mentions, mention)
	}
	return mentions
}

func (f *feature) newMention(locationKind kind, name string) location {
	mention := location{
		Point: f.position, Kind: locationKind, Name: name, NameKey: NormalizeName(name),
		State: f.address.State, Country: f.address.Country,
	}
	if locationKind != kindCity {
		mention.City = f.address.City
	}
	return mention
}
