package places

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"saybite/internal/api"
	"saybite/internal/geo"
)

// Repository searches the places table.
type Repository struct {
	db        *gorm.DB
	timeZones timeZoneCache
}

// NewRepository returns a Repository that reads from db.
func NewRepository(db *gorm.DB) *Repository {
	return &Repository{db: db}
}

// SearchPlaces returns up to 30 matches, ordered by unmet criteria, then score, then distance.
// params must be valid under openapi.yaml.
func (r *Repository) SearchPlaces(ctx context.Context, params api.SearchPlacesParams) ([]api.Place, error) {
	request := newRequest(params, &r.timeZones)
	rows, err := findRows(r.db.WithContext(ctx), request)
	if err != nil {
		return nil, fmt.Errorf("search places: %w", err)
	}
	return convertRows(rows, request, &r.timeZones)
}

// HasPlacesNear reports whether any place lies within radiusM of center.
func (r *Repository) HasPlacesNear(ctx context.Context, center geo.Point, radiusM float64) (bool, error) {
	// MATERIALIZED keeps the planner from scanning the table in the hope of an early match.
	const statement = `WITH nearby AS MATERIALIZED (SELECT FROM places WHERE ?) SELECT EXISTS (SELECT FROM nearby)`
	isNearby := matchAll(matchCoveringCells(center, radiusM), matchMaxDistance(center, radiusM))
	var hasPlaces bool
	if err := r.db.WithContext(ctx).Raw(statement, isNearby).Scan(&hasPlaces).Error; err != nil {
		return false, fmt.Errorf("find places near a position: %w", err)
	}
	return hasPlaces, nil
}

// findRows returns the rows of the first attempt that has any. Similar spellings are tried last.
func findRows(db *gorm.DB, request request) ([]*resultRow, error) {
	for _, attempt := range listAttempts(request) {
		if rows, err := runAttempt(db, request, attempt); err != nil || len(rows) > 0 {
			return rows, err
		}
	}
	if len(request.subject.UnknownWords) == 0 {
		return nil, nil
	}
	names, err := findSimilarNames(db, request)
	if err != nil || len(names) == 0 {
		return nil, err
	}
	return runAttempt(db, request, attempt{kind: nameAttempt, condition: matchWholeNames(names...)})
}

func runAttempt(db *gorm.DB, request request, attempt attempt) ([]*resultRow, error) {
	indexCondition, err := findIndexCondition(db, request, attempt)
	if err != nil {
		return nil, err
	}
	return queryBestRows(db, request, attempt, indexCondition)
}
