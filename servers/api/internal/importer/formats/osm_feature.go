package formats

import (
	"github.com/paulmach/orb"
)

// feature is an OpenStreetMap object of any format, reduced to one point.
type feature struct {
	sourceID string
	// position locates the feature in its file.
	position string
	tags     tags
	// center is nil when the file has no coordinates for the feature.
	center *orb.Point
}

// emitFeature passes a venue or a landmark to the sink, and ignores any other feature.
func (e *emitter) emitFeature(source feature) error {
	if source.tags.isVenue() {
		record, reason := e.convertVenue(source)
		if reason != nil {
			e.skipRecord(source.position, reason)
			return nil
		}
		return e.sink.AddRecord(record)
	}
	if kind := source.tags.getLandmarkKind(); kind != "" && validateCenter(source.center) == nil {
		return e.sink.AddLandmark(convertLandmark(source, kind))
	}
	return nil
}

func (e *emitter) convertVenue(source feature) (Record, *rejection) {
	venueTags := source.tags
	name := venueTags.getText("name", "name:en", "brand")
	switch {
	case venueTags.matchesAny(disusedSelectors...):
		return Record{}, &rejection{cause: CauseDisused}
	case venueTags.matchesAny(privateSelectors...):
		return Record{}, &rejection{cause: CausePrivate}
	case name == "":
		return Record{}, &rejection{cause: CauseMissingName}
	}
	if reason := validateCenter(source.center); reason != nil {
		return Record{}, reason
	}
	schedule, reason := e.parseHours(venueTags["opening_hours"])
	if reason != nil {
		return Record{}, reason
	}
	amenities, absentAmenities := venueTags.getAmenities()
	return Record{
		SourceID:        source.sourceID,
		Name:            name,
		Lat:             source.center.Lat(),
		Lng:             source.center.Lon(),
		Address:         venueTags.getAddress(),
		Types:           venueTags.getTypes(),
		PriceLevel:      parseCurrencySigns(venueTags.getFirst("price_range", "price")),
		Hours:           schedule,
		Dietary:         venueTags.getDiets(),
		Amenities:       amenities,
		AbsentAmenities: absentAmenities,
		Phone:           e.parseOptionalText("phone", venueTags.getFirst("phone", "contact:phone", "contact:mobile"), normalizePhone),
		Website:         e.parseOptionalText("website", venueTags.getFirst("website", "contact:website", "url"), normalizeWebsite),
	}, nil
}

func convertLandmark(source feature, kind LandmarkKind) Landmark {
	address := source.tags.getAddress()
	return Landmark{
		Name:           source.tags.getText("name"),
		AlternateNames: source.tags.getAlternateNames(),
		Kind:           kind,
		Lat:            source.center.Lat(),
		Lng:            source.center.Lon(),
		City:           address.City,
		State:          address.State,
		Country:        address.Country,
		Population:     source.tags.getPopulation(),
	}
}

func validateCenter(center *orb.Point) *rejection {
	if center == nil {
		return &rejection{cause: CauseMissingCoordinates}
	}
	return validateCoordinates(center.Lat(), center.Lon())
}

// computeCenter returns the center of the bounding box of points, as Overpass's "out center" does.
func computeCenter(points orb.MultiPoint) *orb.Point {
	if len(points) == 0 {
		return nil
	}
	return new(points.Bound().Center())
}
