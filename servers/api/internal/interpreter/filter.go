package interpreter

import (
	"slices"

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
	PriceStep  int        `yaml:"priceStep"`
	IsAnyPrice bool       `yaml:"isAnyPrice"`
	MinRating  float64    `yaml:"minRating"`
	OpenNow    bool       `yaml:"openNow"`
	OpenLate   bool       `yaml:"openLate"`
	OpenAt     string     `yaml:"openAt"`
	IsAnyTime  bool       `yaml:"isAnyTime"`
	IsNear     bool       `yaml:"isNear"`
	RadiusKm   float64    `yaml:"radiusKm"`
	SortBy     api.SortBy `yaml:"sortBy"`

	location string
	// removed holds a negated diet or amenity.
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
	if f.IsAnyTime {
		intent.OpenNow, intent.OpenLate, intent.OpenAt = false, false, nil
	}
	intent.OpenLate = intent.OpenLate || f.OpenLate
	if f.OpenNow {
		intent.OpenNow, intent.OpenAt = true, nil
	}
	if f.OpenAt != "" {
		intent.OpenNow, intent.OpenAt = false, new(f.OpenAt)
	}
}

func (f *filter) applyDistance(intent *api.Intent) {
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

// removeFrom removes the filter's diet or amenity, and reports whether intent had it.
func (f *filter) removeFrom(intent *api.Intent) bool {
	previousCount := len(intent.Dietary) + len(intent.Amenities)
	intent.Dietary = slices.DeleteFunc(intent.Dietary, func(diet api.Diet) bool { return diet == f.Diet })
	intent.Amenities = slices.DeleteFunc(intent.Amenities, func(amenity api.Amenity) bool { return amenity == f.Amenity })
	return len(intent.Dietary)+len(intent.Amenities) < previousCount
}

func isDietFilter(s *span) bool {
	return s.filter != nil && s.filter.Diet != ""
}

func isDistanceFilter(s *span) bool {
	return s.filter != nil && s.filter.IsNear
}
