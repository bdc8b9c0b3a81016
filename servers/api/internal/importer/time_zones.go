package importer

import (
	"fmt"
	"sync"

	"github.com/ringsaturn/tzf"
	"gorm.io/gorm"

	"saybite/internal/geo"
)

// loadTimeZoneFinder is lazy, because decoding the zone boundaries is slow and the server never needs them.
var loadTimeZoneFinder = sync.OnceValues(tzf.NewDefaultFinder)

func findTimeZone(position geo.Point) (string, error) {
	finder, err := loadTimeZoneFinder()
	if err != nil {
		return "", fmt.Errorf("load the time zone boundaries: %w", err)
	}
	if timeZone := finder.GetTimezoneName(position.Lng, position.Lat); timeZone != "" {
		return timeZone, nil
	}
	return "UTC", nil // The boundaries include the oceans, but have gaps at the edges of the map.
}

// listSupportedTimeZones returns the zones that PostgreSQL knows. Its list may be older than the
// boundaries, and one place in any other zone would fail every search around it.
func listSupportedTimeZones(db *gorm.DB) (map[string]bool, error) {
	var names []string
	if err := db.Raw("SELECT name FROM pg_timezone_names").Scan(&names).Error; err != nil {
		return nil, fmt.Errorf("list PostgreSQL's time zones: %w", err)
	}
	timeZones := make(map[string]bool, len(names))
	for _, name := range names {
		timeZones[name] = true
	}
	return timeZones, nil
}
