package places

import (
	"fmt"
	"math"
	"sync"
	"time"
	_ "time/tzdata" // A minimal container image has no time zone database.

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/geo"
	"saybite/internal/hours"
)

// regionDegrees is the side of a region whose places are expected to share a time zone.
const regionDegrees = 2

// timeZoneCache holds the time zones of returned places. Its zero value is empty.
type timeZoneCache struct {
	locationsByName   sync.Map
	locationsByRegion sync.Map
}

// loadLocation caches time.LoadLocation, which reads a file on each call.
func (c *timeZoneCache) loadLocation(name string) (*time.Location, error) {
	if location, isCached := c.locationsByName.Load(name); isCached {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load the time_zone of a place: %w", err)
	}
	c.locationsByName.Store(name, location)
	return location, nil
}

func (c *timeZoneCache) setExpectedLocation(position geo.Point, location *time.Location) {
	c.locationsByRegion.Store(computeRegionKey(position), location)
}

// getExpectedLocation returns the probable time zone of the places around position, or else UTC.
func (c *timeZoneCache) getExpectedLocation(position geo.Point) *time.Location {
	if location, isCached := c.locationsByRegion.Load(computeRegionKey(position)); isCached {
		return location.(*time.Location)
	}
	return time.UTC
}

func computeRegionKey(position geo.Point) [2]int {
	return [2]int{int(math.Floor(position.Lat / regionDegrees)), int(math.Floor(position.Lng / regionDegrees))}
}

// buildLocalMinute is hours.GetMinuteOfWeek in SQL. Converting a time zone for each row is costly,
// so only the places outside expectedLocation need it. A wrong expectedLocation makes a search
// slower and does not change its result.
func buildLocalMinute(now time.Time, expectedLocation *time.Location) clause.Expr {
	// 0001-01-01 is a Monday.
	const convertedMinute = "(floor(date_part('epoch', (?::timestamptz AT TIME ZONE time_zone) - '0001-01-01') / 60)::bigint % 10080)::integer"
	return gorm.Expr(
		"CASE WHEN time_zone = ? THEN ?::integer ELSE "+convertedMinute+" END",
		expectedLocation.String(), hours.GetMinuteOfWeek(now.In(expectedLocation)), now.Truncate(time.Minute),
	)
}
