package places

import (
	"slices"

	"gorm.io/gorm"
)

const maxRowCount = 30

// searchStatement sorts narrow rows, and then reads the other columns of the best ones by their
// physical address. OFFSET 0 keeps PostgreSQL from computing a column of matches once for each use.
const searchStatement = `
WITH expected_clock AS (@expectedClock),
matches AS (
	SELECT ctid, @isPreferred AS is_preferred, @unmetBits AS unmet_bits, @baseScore AS base_score, @distanceM AS distance_m
	FROM places
	WHERE @isMatch
	OFFSET 0
),
best AS (
	SELECT ctid, is_preferred, unmet_bits, bit_count(unmet_bits::bit(32)) AS unmet_count, @score AS score, distance_m
	FROM matches
	WHERE distance_m <= @radiusM
	ORDER BY is_preferred DESC, unmet_count, score DESC, distance_m
	LIMIT @maxRowCount
)
SELECT id, name, address, lat, lng, rating, review_count, price_level, types, dietary, amenities, time_zone, schedule,
	phone, website, attribution, is_preferred, unmet_bits, score, distance_m
FROM best JOIN places ON places.ctid = best.ctid
ORDER BY is_preferred DESC, unmet_count, score DESC, distance_m, id`

// queryBestRows returns the best rows of attempt within bounds, in one round trip.
func queryBestRows(db *gorm.DB, request request, attempt attempt, bounds scanBounds) ([]resultRow, error) {
	isMatch := matchAll(
		matchCoveringCells(request.origin, bounds.radiusM),
		gorm.Expr("? >= ?", scoredRating, bounds.minRating),
		attempt.condition,
		matchHardFilters(request),
	)
	var rows []resultRow
	err := db.Raw(searchStatement, map[string]any{
		"expectedClock": selectExpectedClock(request.origin, request.now),
		"isPreferred":   matchAll(attempt.preferences...),
		"unmetBits":     buildUnmetBits(listCriteria(request)),
		"baseScore":     buildBaseScore(request),
		"distanceM":     buildDistanceM(request.origin),
		"isMatch":       isMatch,
		"score":         buildScore(request),
		"radiusM":       bounds.radiusM,
		"maxRowCount":   maxRowCount,
	}).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	if len(rows) > 0 && rows[0].IsPreferred {
		rows = slices.DeleteFunc(rows, func(row resultRow) bool { return !row.IsPreferred })
	}
	return rows, nil
}
