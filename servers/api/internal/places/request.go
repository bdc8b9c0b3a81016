package places

import (
	"slices"
	"time"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/interpreter"
)

const metersPerKm = 1000

// request holds the parameters of one search, and the values that all of its queries share.
type request struct {
	api.SearchPlacesParams
	origin  geo.Point
	radiusM float64
	now     time.Time
	text    string
	subject interpreter.Subject
}

func newRequest(params api.SearchPlacesParams) request {
	now := time.Now()
	if params.EvaluationTime != nil {
		now = *params.EvaluationTime
	}
	text := getValue(params.Text)
	return request{
		SearchPlacesParams: params,
		origin:             geo.Point{Lat: params.Lat, Lng: params.Lng},
		radiusM:            params.RadiusKm * metersPerKm,
		now:                now,
		text:               text,
		subject:            interpreter.ExtractSubject(text),
	}
}

// listDiets includes the diets in the text, which may be a raw transcript.
func (r request) listDiets() []api.Diet {
	return slices.Concat(r.Dietary, r.subject.Dietary)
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
