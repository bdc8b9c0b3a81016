package places

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // A minimal container image has no time zone database.

	"github.com/lib/pq"

	"saybite/internal/api"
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

// locationsByName caches time.LoadLocation, which reads a file on each call.
var locationsByName sync.Map

func convertRows(rows []resultRow, request request) ([]api.Place, error) {
	criteria := listCriteria(request)
	results := make([]api.Place, len(rows))
	for index, row := range rows {
		location, err := loadLocation(*row.TimeZone)
		if err != nil {
			return nil, err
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
		place.UnmetCriteria = decodeUnmetBits(row.unmetBits, criteria)
		results[index] = place
	}
	return results, nil
}

func loadLocation(name string) (*time.Location, error) {
	if location, isCached := locationsByName.Load(name); isCached {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load the time_zone of a place: %w", err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
