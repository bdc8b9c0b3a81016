package places

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // A minimal container image has no time zone database.

	"github.com/lib/pq"

	"saybite/internal/api"
)

// resultRow is one row of searchStatement.
type resultRow struct {
	ID          string
	Name        string
	Address     string
	Lat         float64
	Lng         float64
	Rating      *float64
	ReviewCount *int
	PriceLevel  *int
	Types       pq.StringArray `gorm:"type:text[]"`
	Dietary     pq.StringArray `gorm:"type:text[]"`
	Amenities   pq.StringArray `gorm:"type:text[]"`
	TimeZone    string
	Schedule    pq.Int32Array `gorm:"type:smallint[]"`
	Phone       *string
	Website     *string
	Attribution string
	IsPreferred bool
	UnmetBits   int
	Score       float64
	DistanceM   float64
}

// locationsByName caches time.LoadLocation, which reads a file on each call.
var locationsByName sync.Map

func convertRows(rows []resultRow, request request) ([]api.Place, error) {
	criteria := listCriteria(request)
	results := make([]api.Place, len(rows))
	for index, row := range rows {
		location, err := loadLocation(row.TimeZone)
		if err != nil {
			return nil, err
		}
		schedule := decodeSchedule(row.Schedule)
		status := schedule.GetStatus(request.now, location)
		results[index] = api.Place{
			PlaceID:       row.ID,
			Name:          row.Name,
			Address:       row.Address,
			Lat:           row.Lat,
			Lng:           row.Lng,
			Rating:        row.Rating,
			ReviewCount:   row.ReviewCount,
			PriceLevel:    row.PriceLevel,
			Types:         convertStrings[string](row.Types),
			Dietary:       convertStrings[api.Diet](row.Dietary),
			Amenities:     convertStrings[api.Amenity](row.Amenities),
			TimeZone:      new(row.TimeZone),
			WeeklyHours:   schedule.GetWeeklyHours(),
			OpenNow:       status.OpenNow,
			ClosingTime:   status.ClosingTime,
			ClosesAt:      status.ClosesAt,
			OpensAt:       status.OpensAt,
			Phone:         row.Phone,
			Website:       row.Website,
			Attribution:   row.Attribution,
			UnmetCriteria: decodeUnmetBits(row.UnmetBits, criteria),
		}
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
