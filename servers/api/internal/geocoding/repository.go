package geocoding

import (
	"context"
	"fmt"
	"hash/fnv"
	"slices"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"saybite/internal/api"
	"saybite/internal/geo"
)

const (
	maxResultCount = 8
	nearRadiusM    = 50_000
	// vicinityRadiusM is how far from a city's center a diner may still use that city's name.
	vicinityRadiusM = 25_000
	// sameSiteRadiusM is the distance within which a square and a station of one name are one result.
	sameSiteRadiusM = 1_000
)

// matchQuery reads three bounded sets of rows for each pattern, so that a one-letter prefix does
// not scan the table: the first names, the major cities, and the rows near the position.
// A distant row precedes the near ones only when it is a major city that the query names in full.
const matchQuery = `
	SELECT kind, name, area_name, lat, lng
	FROM unnest(CAST(@levels AS integer[]), CAST(@first_keys AS text[]), CAST(@last_keys AS text[]), CAST(@area_expressions AS text[]))
		AS pattern (level, first_key, last_key, area_expression),
	LATERAL (
		(SELECT * FROM locations WHERE name_key BETWEEN first_key AND last_key ORDER BY name_key, importance DESC LIMIT 200)
		UNION ALL
		SELECT * FROM locations WHERE name_key BETWEEN first_key AND last_key AND is_major
		UNION ALL
		SELECT * FROM locations WHERE name_key BETWEEN first_key AND last_key AND cell_id = ANY(@cell_ids)
	) AS candidate
	WHERE area_expression = '' OR area_keys ~ area_expression
	ORDER BY ` + distanceKmExpression + ` <= @near_radius_km OR is_major AND level < @prefix_level DESC,
		level, ` + scoreExpression + ` DESC, name_key, lat, lng
	LIMIT 100`

// scoreExpression lets a tenfold distance outweigh the difference between a city and a street.
const scoreExpression = `importance - 2 * log(1 + ` + distanceKmExpression + ` / 10)`

// distanceKmExpression is an equirectangular approximation, which is precise enough for ranking.
// It is 0 without a position.
const distanceKmExpression = `COALESCE(111.2 * (point(0, 0) <-> point(
	lat - CAST(@lat AS float8),
	(180 - abs(180 - abs(lng - CAST(@lng AS float8)))) * cos(radians((lat + CAST(@lat AS float8)) / 2)))), 0)`

// PlaceFinder is the part of the places repository that coverage depends on.
type PlaceFinder interface {
	HasPlacesNear(ctx context.Context, center geo.Point, radiusM float64) (bool, error)
}

// Repository reads the location index.
type Repository struct {
	db     *gorm.DB
	places PlaceFinder
}

// match is the displayed part of a row of the locations table.
type match struct {
	geo.Point
	Kind     kind
	Name     string
	AreaName string
}

// NewRepository returns a Repository that reads from db.
func NewRepository(db *gorm.DB, places PlaceFinder) *Repository {
	return &Repository{db: db, places: places}
}

// GeocodeLocation returns the locations that params.Q names or begins. Exact names come first, and
// equal matches are ordered by importance and by distance from the optional position.
func (r *Repository) GeocodeLocation(ctx context.Context, params api.GeocodeLocationParams) ([]api.Place, error) {
	matches, err := r.findLocations(ctx, splitWords(params.Q), getPosition(params.Lat, params.Lng))
	if err != nil {
		return nil, fmt.Errorf("geocode a location: %w", err)
	}
	return convertMatches(selectDistinct(matches)), nil
}

func (r *Repository) findLocations(ctx context.Context, words []string, position *geo.Point) ([]match, error) {
	if len(words) == 0 {
		return nil, nil
	}
	matches, err := r.findMatches(ctx, buildPatterns(words), position)
	switch {
	case err != nil:
		return nil, err
	case position != nil && centerRegexp.MatchString(strings.Join(words, " ")):
		cities, err := r.listCoveredCities(ctx, position)
		return keepVicinity(slices.Concat(matches, cities), *position), err
	case len(matches) > 0:
		return matches, nil
	}
	if matches, err = r.findAroundNamedArea(ctx, words, position); err != nil || len(matches) > 0 {
		return matches, err
	}
	return r.findMisspelledName(ctx, buildNameKey(words), position)
}

func (r *Repository) findMatches(ctx context.Context, patterns []pattern, position *geo.Point) ([]match, error) {
	var levels pq.Int32Array
	var firstKeys, lastKeys, areaExpressions pq.StringArray
	for _, pattern := range patterns {
		levels = append(levels, int32(pattern.level))
		firstKeys = append(firstKeys, pattern.firstKey)
		lastKeys = append(lastKeys, pattern.lastKey)
		areaExpressions = append(areaExpressions, pattern.areaExpression)
	}
	arguments := map[string]any{
		"levels": levels, "first_keys": firstKeys, "last_keys": lastKeys, "area_expressions": areaExpressions,
		"lat": nil, "lng": nil, "cell_ids": pq.Int32Array{}, "near_radius_km": nearRadiusM / 1000, "prefix_level": int32(prefixMatch),
	}
	if position != nil {
		arguments["lat"], arguments["lng"] = position.Lat, position.Lng
		arguments["cell_ids"] = pq.Int32Array(geo.ListCoarseCellIDs(*position, nearRadiusM))
	}
	var matches []match
	err := r.db.WithContext(ctx).Raw(matchQuery, arguments).Scan(&matches).Error
	return matches, err
}

func getPosition(lat, lng *float64) *geo.Point {
	if lat == nil || lng == nil {
		return nil
	}
	return &geo.Point{Lat: *lat, Lng: *lng}
}

func keepVicinity(matches []match, center geo.Point) []match {
	return slices.DeleteFunc(matches, func(m match) bool { return geo.ComputeDistanceM(center, m.Point) > vicinityRadiusM })
}

// selectDistinct returns up to maxResultCount matches. Of those that a diner could not tell apart,
// such as the sections of a long street, it keeps the first.
func selectDistinct(matches []match) []match {
	var distinct []match
	for _, candidate := range matches {
		if len(distinct) < maxResultCount && !slices.ContainsFunc(distinct, candidate.isDuplicateOf) {
			distinct = append(distinct, candidate)
		}
	}
	return distinct
}

func (m match) isDuplicateOf(other match) bool {
	distanceM := geo.ComputeDistanceM(m.Point, other.Point)
	isSameSite := m.Kind != other.Kind && distanceM <= sameSiteRadiusM
	isSameArea := m.AreaName == other.AreaName && distanceM <= vicinityRadiusM
	return (isSameSite || isSameArea) && NormalizeName(m.Name) == NormalizeName(other.Name)
}

func convertMatches(matches []match) []api.Place {
	converted := make([]api.Place, len(matches))
	for index, m := range matches {
		hash := fnv.New64a()
		fmt.Fprint(hash, m)
		converted[index] = api.Place{
			PlaceID: fmt.Sprintf("l_%016x", hash.Sum64()), Name: m.Name, Address: m.AreaName,
			Lat: m.Lat, Lng: m.Lng, Types: []string{string(m.Kind)},
			Dietary: []api.Diet{}, Amenities: []api.Amenity{}, UnmetCriteria: []api.UnmetCriterion{},
		}
	}
	return converted
}
