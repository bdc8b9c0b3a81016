package geocoding

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"saybite/internal/api"
	"saybite/internal/geo"
)

const coverageRadiusM = 50_000

const largestCitiesQuery = `
	SELECT kind, name, area_name, lat, lng FROM locations
	WHERE kind = 'city' AND place_count > 0
	ORDER BY place_count DESC, name_key
	LIMIT 5`

// nearestCitiesQuery takes its candidates from a planar index, so it also searches from the far
// side of the antimeridian. The score keeps one metropolis's suburbs from filling the list. A city
// with fewer than three restaurants is often a misspelled address, and is chosen last.
const nearestCitiesQuery = `
	SELECT kind, name, area_name, lat, lng FROM (
		(SELECT * FROM locations WHERE kind = 'city' AND place_count > 0 ORDER BY point(lng, lat) <-> point(@lng, @lat) LIMIT 100)
		UNION
		(SELECT * FROM locations WHERE kind = 'city' AND place_count > 0 ORDER BY point(lng, lat) <-> point(@wrapped_lng, @lat) LIMIT 100)
	) AS candidate
	ORDER BY place_count < 3, ` + scoreExpression + ` DESC
	LIMIT 5`

// GetCoverage reports whether the position has restaurants, and lists the nearest cities that do.
// Without a position it describes the whole database, and lists the largest cities.
func (r *Repository) GetCoverage(ctx context.Context, params api.GetCoverageParams) (api.Coverage, error) {
	position := getPosition(params.Lat, params.Lng)
	isCovered, err := r.hasPlaces(ctx, position)
	if err != nil {
		return api.Coverage{}, fmt.Errorf("check coverage: %w", err)
	}
	cities, err := r.listCoveredCities(ctx, position)
	if err != nil {
		return api.Coverage{}, fmt.Errorf("list covered cities: %w", err)
	}
	return api.Coverage{IsCovered: isCovered, Cities: convertMatches(cities)}, nil
}

func (r *Repository) hasPlaces(ctx context.Context, position *geo.Point) (bool, error) {
	if position != nil {
		return r.places.HasPlacesNear(ctx, *position, coverageRadiusM)
	}
	var hasPlaces bool
	err := r.db.WithContext(ctx).Raw("SELECT min(spatial_key) IS NOT NULL FROM places").Scan(&hasPlaces).Error
	return hasPlaces, err
}

func (r *Repository) listCoveredCities(ctx context.Context, position *geo.Point) ([]match, error) {
	var cities []match
	if position == nil {
		err := r.db.WithContext(ctx).Raw(largestCitiesQuery).Scan(&cities).Error
		return cities, err
	}
	arguments := map[string]any{"lat": position.Lat, "lng": position.Lng, "wrapped_lng": position.Lng - math.Copysign(360, position.Lng)}
	err := r.db.WithContext(ctx).Raw(nearestCitiesQuery, arguments).Scan(&cities).Error
	slices.SortStableFunc(cities, func(a, b match) int {
		return cmp.Compare(geo.ComputeDistanceM(*position, a.Point), geo.ComputeDistanceM(*position, b.Point))
	})
	return cities, err
}
