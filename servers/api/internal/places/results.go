package places

import (
	"github.com/lib/pq"

	"saybite/internal/api"
	"saybite/internal/geo"
)

// resultRow is one row of bestRowsStatement. Its unexported fields are decoded into the api.Place.
type resultRow struct {
	api.Place
	types       pq.StringArray
	dietary     pq.StringArray
	amenities   pq.StringArray
	schedule    pq.Int32Array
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
		schedule := decodeSchedule(row.schedule)
		status := schedule.GetStatus(request.now, location)

		place := row.Place
		place.Types = convertStrings[string](row.types)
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
