package formats

import (
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// tags holds the OpenStreetMap tags of one feature.
type tags map[string]string

// tagSelector matches a tag whose value, or one item of its ";" list, is among values.
type tagSelector struct {
	key    string
	values []string
}

func selectTag(key, values string) tagSelector {
	return tagSelector{key, strings.Fields(values)}
}

func (s tagSelector) matchesValue(value string) bool {
	for item := range strings.SplitSeq(value, ";") {
		if slices.Contains(s.values, strings.TrimSpace(item)) {
			return true
		}
	}
	return false
}

var venueSelectors = []tagSelector{
	selectTag("amenity", "restaurant fast_food cafe food_court ice_cream bar pub biergarten"),
	selectTag("shop", "bakery pastry deli ice_cream"),
}

var landmarkSelectors = []struct {
	tagSelector
	kind LandmarkKind
}{
	{selectTag("place", "city town village"), KindCity},
	{selectTag("place", "borough suburb quarter neighbourhood"), KindNeighborhood},
	{selectTag("railway", "station halt"), KindStation},
	{selectTag("amenity", "bus_station ferry_terminal"), KindStation},
	{selectTag("place", "square"), KindLandmark},
	{selectTag("aeroway", "aerodrome"), KindLandmark},
	{selectTag("amenity", "university college hospital theatre"), KindLandmark},
	{selectTag("tourism", "attraction museum zoo aquarium theme_park"), KindLandmark},
	{selectTag("leisure", "park stadium"), KindLandmark},
	{selectTag("shop", "mall"), KindLandmark},
}

var (
	disusedSelectors = []tagSelector{selectTag("disused", "yes"), selectTag("abandoned", "yes"), selectTag("closed", "yes"), selectTag("shop", "vacant")}
	privateSelectors = []tagSelector{selectTag("access", "private no members employees students military permit")}
)

var allDiets = []api.Diet{api.DietVegan, api.DietVegetarian, api.DietGlutenFree, api.DietHalal, api.DietKosher, api.DietDairyFree}

// amenityRules lists the tags that confirm and that deny each amenity. Any other value, such as
// wheelchair=limited, leaves the amenity unknown.
var amenityRules = []struct {
	amenity       api.Amenity
	denial        tagSelector
	confirmations []tagSelector
}{
	{api.AmenityDriveThrough, selectTag("drive_through", "no"), []tagSelector{selectTag("drive_through", "yes only")}},
	{api.AmenityOutdoorSeating, selectTag("outdoor_seating", "no"), []tagSelector{
		selectTag("outdoor_seating", "yes only seasonal summer terrace patio garden sidewalk street pedestrian_zone parklet veranda balcony roof rooftop beach"),
		selectTag("amenity", "biergarten"), selectTag("beer_garden", "yes"), selectTag("biergarten", "yes"),
	}},
	{api.AmenityTakeaway, selectTag("takeaway", "no"), []tagSelector{selectTag("takeaway", "yes only")}},
	{api.AmenityDelivery, selectTag("delivery", "no"), []tagSelector{selectTag("delivery", "yes only")}},
	{api.AmenityWifi, selectTag("internet_access", "no"), []tagSelector{selectTag("internet_access", "wlan wifi yes"), selectTag("wifi", "yes free")}},
	{api.AmenityWheelchair, selectTag("wheelchair", "no"), []tagSelector{selectTag("wheelchair", "yes designated")}},
	{api.AmenityParking, selectTag("parking", "no"), []tagSelector{selectTag("parking", "yes surface underground multi-storey customers")}},
	{api.AmenityKidFriendly, selectTag("min_age", "18 19 20 21"), []tagSelector{selectTag("kids_area", "yes designated"), selectTag("highchair", "yes")}},
	{api.AmenityDogFriendly, selectTag("dog", "no"), []tagSelector{selectTag("dog", "yes leashed unleashed outside")}},
	{api.AmenityReservations, selectTag("reservation", "no"), []tagSelector{selectTag("reservation", "yes recommended required")}},
	{api.AmenityLiveMusic, selectTag("live_music", "no"), []tagSelector{selectTag("live_music", "yes")}},
	{api.AmenityAlcohol, selectTag("alcohol", "no"), []tagSelector{
		selectTag("alcohol", "yes"), selectTag("amenity", "bar pub biergarten"), selectTag("bar", "yes"),
		selectTag("cocktails", "yes"), selectTag("microbrewery", "yes"),
		selectTag("drink:beer", "yes served draught bottled"), selectTag("drink:wine", "yes served"),
	}},
}

func listAmenities() []api.Amenity {
	amenities := make([]api.Amenity, len(amenityRules))
	for index, rule := range amenityRules {
		amenities[index] = rule.amenity
	}
	return amenities
}

// isRelevantTag reports whether a tag makes its feature a venue or a landmark.
func isRelevantTag(key, value string) bool {
	for _, selector := range venueSelectors {
		if selector.key == key && selector.matchesValue(value) {
			return true
		}
	}
	for _, selector := range landmarkSelectors {
		if selector.key == key && selector.matchesValue(value) {
			return true
		}
	}
	return false
}

func (t tags) matchesAny(selectors ...tagSelector) bool {
	return slices.ContainsFunc(selectors, func(selector tagSelector) bool {
		value, isSet := t[selector.key]
		return isSet && selector.matchesValue(value)
	})
}

// getFirst returns the first value that is set among keys.
func (t tags) getFirst(keys ...string) string {
	for _, key := range keys {
		if value := t[key]; value != "" {
			return value
		}
	}
	return ""
}

func (t tags) getText(keys ...string) string {
	return cleanText(t.getFirst(keys...))
}

func (t tags) isRelevant() bool {
	return t.isVenue() || t.getLandmarkKind() != ""
}

func (t tags) isVenue() bool {
	return t.matchesAny(venueSelectors...)
}

// getLandmarkKind returns "" unless the feature is a named, working landmark.
func (t tags) getLandmarkKind() LandmarkKind {
	for _, selector := range landmarkSelectors {
		if t.matchesAny(selector.tagSelector) && t.getText("name") != "" && !t.matchesAny(disusedSelectors...) {
			return selector.kind
		}
	}
	return ""
}

func (t tags) getTypes() []string {
	lists := []string{t["cuisine"]}
	for _, selector := range venueSelectors {
		if t.matchesAny(selector) {
			lists = append(lists, t[selector.key])
		}
	}
	return parseTypes(strings.Join(lists, ";"))
}

func (t tags) getDiets() []api.Diet {
	var diets []api.Diet
	for _, diet := range allDiets {
		if value := t["diet:"+string(diet)]; value == "yes" || value == "only" {
			diets = append(diets, diet)
		}
	}
	return diets
}

func (t tags) getAmenities() (present, absent []api.Amenity) {
	for _, rule := range amenityRules {
		if t.matchesAny(rule.denial) {
			absent = append(absent, rule.amenity)
		} else if t.matchesAny(rule.confirmations...) {
			present = append(present, rule.amenity)
		}
	}
	return present, absent
}

func (t tags) getAddress() Address {
	return completeAddress(Address{
		HouseNumber:  t.getText("addr:housenumber", "contact:housenumber"),
		Street:       t.getText("addr:street", "contact:street", "addr:place"),
		Neighborhood: t.getText("addr:neighbourhood", "addr:suburb"),
		City:         t.getText("addr:city", "contact:city", "addr:town", "addr:village"),
		State:        t.getText("addr:state", "addr:province", "is_in:state_code", "is_in:state"),
		Postcode:     t.getText("addr:postcode", "contact:postcode"),
		Country:      t.getText("addr:country", "is_in:country_code"),
	})
}

func (t tags) getAlternateNames() []string {
	var names []string
	for _, key := range []string{"name:en", "short_name", "alt_name", "official_name"} {
		for name := range strings.SplitSeq(t[key], ";") {
			if name = cleanText(name); name != "" && name != t["name"] {
				names = taxonomy.AppendUnique(names, name)
			}
		}
	}
	return names
}

func (t tags) getPopulation() int {
	if population := parseCount(t["population"]); population != nil {
		return *population
	}
	return 0
}
