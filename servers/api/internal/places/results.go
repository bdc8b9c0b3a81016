package places

import (
	"slices"

	"github.com/lib/pq"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/interpreter"
	"saybite/internal/taxonomy"
)

// resultRow is one row of bestRowsStatement. Its unexported fields are decoded into the api.Place.
type resultRow struct {
	api.Place
	types       pq.StringArray
	dietary     pq.StringArray
	amenities   pq.StringArray
	schedule    []byte
	isPreferred bool
	unmetBits   int
}

func convertRows(rows []*resultRow, request request, timeZones *timeZoneCache) ([]api.Place, error) {
	results := make([]api.Place, len(rows))
	for index, row := range rows {
		location, err := timeZones.loadLocation(*row.TimeZone)
		if err != nil {
			return nil, err
		}
		if index == 0 {
			timeZones.setExpectedLocation(geo.Point{Lat: row.Lat, Lng: row.Lng}, location)
		}
		schedule := DecodeSchedule(row.schedule)
		status := schedule.GetStatus(request.now, location)

		place := row.Place
		place.Types = promoteMatchedType(row.types, request.subject.Requirements)
		place.Dietary = convertStrings[api.Diet](row.dietary)
		place.Amenities = convertStrings[api.Amenity](row.amenities)
		place.WeeklyHours = schedule.GetWeeklyHours()
		place.OpenNow = status.OpenNow
		place.ClosingTime = status.ClosingTime
		place.ClosesAt = status.ClosesAt
		place.OpensAt = status.OpensAt
		results[index] = place
	}
	return results, nil
}

// promoteMatchedType moves the type that meets a requirement to the front, because the app labels a
// place with its first type. A direct match precedes a related one.
func promoteMatchedType(types []string, requirements []interpreter.Requirement) []string {
	matchedIndex, highestRelevance := 0, 0.0
	for index, typeID := range types {
		if relevance := interpreter.ComputeRelevance(requirements, taxonomy.ListTypeSearchTerms(typeID)); relevance > highestRelevance {
			matchedIndex, highestRelevance = index, relevance
		}
	}
	if matchedIndex == 0 {
		return types
	}
	return slices.Concat([]string{types[matchedIndex]}, types[:matchedIndex], types[matchedIndex+1:])
}
