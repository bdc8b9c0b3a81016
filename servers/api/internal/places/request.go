package places

import (
	"slices"
	"time"

	"gorm.io/gorm/clause"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/interpreter"
	"saybite/internal/taxonomy"
)

const metersPerKm = 1000

// request holds the parameters of one search, and the values that all of its queries share.
type request struct {
	api.SearchPlacesParams
	origin  geo.Point
	radiusM float64
	now     time.Time
	// localMinute is now as a minute of the week at a place.
	localMinute clause.Expr
	text        string
	subject     interpreter.Subject
}

func newRequest(params api.SearchPlacesParams, timeZones *timeZoneCache) request {
	now := time.Now()
	if params.EvaluationTime != nil {
		now = *params.EvaluationTime
	}
	origin := geo.Point{Lat: params.Lat, Lng: params.Lng}
	text := getValue(params.Text)
	return request{
		SearchPlacesParams: params,
		origin:             origin,
		radiusM:            params.RadiusKm * metersPerKm,
		now:                now,
		localMinute:        buildLocalMinute(now, timeZones.getExpectedLocation(origin)),
		text:               text,
		subject:            interpreter.ExtractSubject(text),
	}
}

// listDiets includes the diets in the text, which may be a raw transcript.
func (r request) listDiets() []api.Diet {
	return slices.Concat(r.Dietary, r.subject.Dietary)
}

func (r request) listDistinctAmenities() []api.Amenity {
	return taxonomy.AppendUnique(nil, r.Amenities...)
}

func (r request) hasBudget() bool {
	return r.MaxPriceLevel != nil || r.MinPriceLevel != nil
}

func (r request) isSortedByDistance() bool {
	return getValue(r.SortBy) == api.SortByDistance
}

// getValue returns the zero value for an omitted parameter.
func getValue[T any](parameter *T) (value T) {
	if parameter != nil {
		value = *parameter
	}
	return value
}
