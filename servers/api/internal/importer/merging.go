package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/importer/formats"
	"saybite/internal/places"
	"saybite/internal/taxonomy"
)

// AttributionSeparator joins the credits of a place or a dataset.
const AttributionSeparator = " · "

// restaurant has the merged fields of its sources.
type restaurant struct {
	*formats.Record
	sources    recordGroup
	spatialKey int64
}

// mergeRecords takes the name and position from the first record, and each other field from the
// first record that has it. Lists are combined, and the rating with the most reviews wins.
func mergeRecords(group recordGroup) restaurant {
	merged := group[0].Record
	for _, source := range group[1:] {
		merged = mergeFields(*merged, *source.Record)
	}
	return restaurant{Record: merged, sources: group, spatialKey: geo.ComputeSpatialKey(group[0].position)}
}

func mergeFields(merged, other formats.Record) *formats.Record {
	merged.Address = mergeAddresses(merged.Address, other.Address)
	merged.PriceLevel = cmp.Or(merged.PriceLevel, other.PriceLevel)
	merged.Phone = cmp.Or(merged.Phone, other.Phone)
	merged.Website = cmp.Or(merged.Website, other.Website)
	if len(merged.Hours) == 0 {
		merged.Hours = other.Hours
	}
	if getRatingWeight(other) > getRatingWeight(merged) {
		merged.Rating, merged.ReviewCount = other.Rating, other.ReviewCount
	}
	merged.Types = taxonomy.AppendUnique(merged.Types, other.Types...)
	merged.Dietary = taxonomy.AppendUnique(merged.Dietary, other.Dietary...)
	merged.Amenities = taxonomy.AppendUnique(merged.Amenities, subtractAmenities(other.Amenities, merged.AbsentAmenities)...)
	merged.AbsentAmenities = taxonomy.AppendUnique(merged.AbsentAmenities, subtractAmenities(other.AbsentAmenities, merged.Amenities)...)
	return &merged
}

func mergeAddresses(merged, other formats.Address) formats.Address {
	if merged.StreetLine == "" || merged.HouseNumber == "" && other.HouseNumber != "" && other.Street != "" {
		merged.StreetLine, merged.HouseNumber, merged.Street = other.StreetLine, other.HouseNumber, other.Street
	}
	merged.Neighborhood = cmp.Or(merged.Neighborhood, other.Neighborhood)
	merged.City = cmp.Or(merged.City, other.City)
	merged.State = cmp.Or(merged.State, other.State)
	merged.Postcode = cmp.Or(merged.Postcode, other.Postcode)
	merged.Country = cmp.Or(merged.Country, other.Country)
	return merged
}

// getRatingWeight is 0 without a rating, and grows with the number of reviews.
func getRatingWeight(record formats.Record) int {
	switch {
	case record.Rating == nil:
		return 0
	case record.ReviewCount == nil:
		return 1
	default:
		return 1 + *record.ReviewCount
	}
}

func subtractAmenities(amenities, excluded []api.Amenity) []api.Amenity {
	return slices.DeleteFunc(slices.Clone(amenities), func(amenity api.Amenity) bool { return slices.Contains(excluded, amenity) })
}

func (r restaurant) buildPlace() places.Place {
	var attributions []string
	for _, source := range r.sources {
		attributions = taxonomy.AppendUnique(attributions, source.dataset.Attributions...)
	}
	return places.Place{
		ID:   fmt.Sprintf("p_%016x", r.sources[0].id),
		Name: r.Name, Address: formatAddress(r.Address), Lat: r.Lat, Lng: r.Lng,
		Types: r.Types, Dietary: r.Dietary, Amenities: r.Amenities, AbsentAmenities: r.AbsentAmenities,
		Rating: r.Rating, ReviewCount: r.ReviewCount, PriceLevel: r.PriceLevel,
		Hours: r.Hours, TimeZone: r.TimeZone, Phone: r.Phone, Website: r.Website,
		Attribution: strings.Join(attributions, AttributionSeparator),
	}
}
