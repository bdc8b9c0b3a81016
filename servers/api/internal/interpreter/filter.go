package interpreter

import (
	"cmp"
	"reflect"
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

const (
	lowestPriceLevel  = 1
	budgetPriceLevel  = 2
	highestPriceLevel = 4
)

// filter is the effect of one phrase on the intent. A zero field has no effect.
type filter struct {
	Diet          api.Diet    `yaml:"diet"`
	Amenity       api.Amenity `yaml:"amenity"`
	MinPriceLevel int         `yaml:"minPriceLevel"`
	MaxPriceLevel int         `yaml:"maxPriceLevel"`
	// PriceStep is -1 for "cheaper" and 1 for "fancier".
	PriceStep  int     `yaml:"priceStep"`
	IsAnyPrice bool    `yaml:"isAnyPrice"`
	MinRating  float64 `yaml:"minRating"`
	OpenNow    bool    `yaml:"openNow"`
	OpenLate   bool    `yaml:"openLate"`
	OpenAt     string  `yaml:"openAt"`
	IsAnyTime  bool    `yaml:"isAnyTime"`
	IsNear     bool    `yaml:"isNear"`
	// IsAtDiner is true for "near me", which withdraws an earlier location.
	IsAtDiner bool       `yaml:"isAtDiner"`
	RadiusKm  float64    `yaml:"radiusKm"`
	SortBy    api.SortBy `yaml:"sortBy"`

	location string
	// removed holds a negated or withdrawn filter.
	removed *filter
}

func (f *filter) applyTo(intent *api.Intent) {
	if f.Diet != "" {
		intent.Dietary = taxonomy.AppendUnique(intent.Dietary, f.Diet)
	}
	if f.Amenity != "" {
		intent.Amenities = taxonomy.AppendUnique(intent.Amenities, f.Amenity)
	}
	if f.MinRating > 0 {
		intent.MinRating = new(f.MinRating)
	}
	f.applyPrice(intent)
	f.applyHours(intent)
	f.applyDistance(intent)
}

func (f *filter) applyPrice(intent *api.Intent) {
	switch {
	case f.IsAnyPrice:
		intent.MinPriceLevel, intent.MaxPriceLevel = nil, nil
	case f.MaxPriceLevel > 0:
		setMaxPriceLevel(intent, f.MaxPriceLevel)
	case f.MinPriceLevel > 0:
		setMinPriceLevel(intent, f.MinPriceLevel)
	case f.PriceStep < 0:
		setMaxPriceLevel(intent, getFirstLevel(budgetPriceLevel+1, intent.MaxPriceLevel, intent.MinPriceLevel)-1)
	case f.PriceStep > 0:
		setMinPriceLevel(intent, getFirstLevel(budgetPriceLevel, intent.MinPriceLevel, intent.MaxPriceLevel)+1)
	}
}

func getFirstLevel(defaultLevel int, levels ...*int) int {
	for _, level := range levels {
		if level != nil {
			return *level
		}
	}
	return defaultLevel
}

func setMaxPriceLevel(intent *api.Intent, level int) {
	intent.MaxPriceLevel = new(max(level, lowestPriceLevel))
	if intent.MinPriceLevel != nil && *intent.MinPriceLevel > level {
		intent.MinPriceLevel = nil
	}
}

func setMinPriceLevel(intent *api.Intent, level int) {
	intent.MinPriceLevel = new(min(level, highestPriceLevel))
	if intent.MaxPriceLevel != nil && *intent.MaxPriceLevel < level {
		intent.MaxPriceLevel = nil
	}
}

// applyHours lets "now" and another time replace each other.
func (f *filter) applyHours(intent *api.Intent) {
	switch {
	case f.IsAnyTime:
		intent.OpenNow, intent.OpenLate, intent.OpenAt = false, false, nil
	case f.OpenNow:
		intent.OpenNow, intent.OpenAt = true, nil
	case f.OpenAt != "":
		setOpenAt(intent, f.OpenAt)
	}
	intent.OpenLate = intent.OpenLate || f.OpenLate
}

// setOpenAt keeps the earlier day if openAt has only a time, and the earlier time if it has only a
// day. "today" alone means the rest of today, so it takes no time.
func setOpenAt(intent *api.Intent, openAt string) {
	day, clockTime := splitOpenAt(openAt)
	if intent.OpenAt != nil {
		previousDay, previousTime := splitOpenAt(*intent.OpenAt)
		day = cmp.Or(day, previousDay)
		if clockTime == "" && day != dayNames[todayIndex] {
			clockTime = previousTime
		} else if previousTime != "" {
			// OpenLate came from the time that is being replaced.
			intent.OpenLate = false
		}
	}
	intent.OpenNow, intent.OpenAt = false, new(strings.TrimSpace(day+" "+clockTime))
}

func splitOpenAt(openAt string) (day, clockTime string) {
	day = strings.TrimRight(openAt, digits+": ")
	return day, strings.TrimSpace(strings.TrimPrefix(openAt, day))
}

func (f *filter) applyDistance(intent *api.Intent) {
	if f.IsAtDiner {
		intent.LocationQuery = nil
	}
	if f.IsNear {
		intent.DistancePreference = api.DistancePreferenceNear
	}
	if f.RadiusKm > 0 {
		intent.RadiusKm = new(f.RadiusKm)
	}
	if f.SortBy != "" {
		intent.SortBy = f.SortBy
	}
}

// "Vegetarian instead" replaces only these. It must not withdraw a need such as gluten-free.
var (
	alternativeDiets = map[api.Diet]api.Diet{
		api.DietVegetarian: api.DietVegan, api.DietVegan: api.DietVegetarian,
		api.DietHalal: api.DietKosher, api.DietKosher: api.DietHalal,
	}
	alternativeAmenities = map[api.Amenity]api.Amenity{
		api.AmenityTakeaway: api.AmenityDelivery, api.AmenityDelivery: api.AmenityTakeaway,
	}
)

func (f *filter) getAlternative() *filter {
	return &filter{Diet: alternativeDiets[f.Diet], Amenity: alternativeAmenities[f.Amenity]}
}

// removeFrom resets the fields that the filter would set, and reports whether that changed intent.
func (f *filter) removeFrom(intent *api.Intent) bool {
	previous := cloneIntent(*intent)
	switch {
	case f.Diet != "":
		intent.Dietary = slices.DeleteFunc(intent.Dietary, func(diet api.Diet) bool { return diet == f.Diet })
	case f.Amenity != "":
		intent.Amenities = slices.DeleteFunc(intent.Amenities, func(amenity api.Amenity) bool { return amenity == f.Amenity })
	case f.MinPriceLevel > 0, f.MaxPriceLevel > 0, f.PriceStep != 0:
		intent.MinPriceLevel, intent.MaxPriceLevel = nil, nil
	case f.MinRating > 0:
		intent.MinRating = nil
	case f.OpenNow, f.OpenLate, f.OpenAt != "":
		intent.OpenNow, intent.OpenLate, intent.OpenAt = false, false, nil
	case f.IsNear:
		intent.DistancePreference, intent.RadiusKm, intent.SortBy = api.DistancePreferenceAny, nil, api.SortByScore
	case f.location != "":
		intent.LocationQuery = nil
	}
	return !reflect.DeepEqual(previous, *intent)
}

func isDietFilter(s *span) bool {
	return s.filter != nil && s.filter.Diet != ""
}

func isDistanceFilter(s *span) bool {
	return s.filter != nil && s.filter.IsNear
}

func isLocationFilter(s *span) bool {
	return s.filter != nil && s.filter.location != ""
}
