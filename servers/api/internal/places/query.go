package places

import (
	"slices"

	"gorm.io/gorm"
)

const maxRowCount = 30

// rankingClause ranks narrow rows, which sort faster than whole ones. OFFSET 0 keeps PostgreSQL
// from computing a column of matches once for each of its uses.
const rankingClause = `
WITH matches AS (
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
)`

const bestRowsStatement = rankingClause + `
SELECT id, name, address, lat, lng, rating, review_count, price_level, types, dietary, amenities,
	time_zone, schedule, phone, website, attribution, is_preferred, unmet_bits
FROM best JOIN places ON places.ctid = best.ctid
ORDER BY is_preferred DESC, unmet_count, score DESC, distance_m`

const cutoffStatement = rankingClause + `
SELECT min(score), max(distance_m) FROM best WHERE unmet_count = 0 HAVING count(*) = @maxRowCount`

// cutoff is the lowest score and the longest distance among maxRowCount rows without unmet criteria.
type cutoff struct {
	score     float64
	distanceM float64
}

// queryBestRows returns the best rows of attempt within bounds.
func queryBestRows(db *gorm.DB, request request, attempt attempt, bounds scanBounds) ([]*resultRow, error) {
	criteria := listCriteria(request, attempt)
	rows, err := scanRows(db.Raw(bestRowsStatement, bindRanking(request, attempt, criteria, bounds)), func(row *resultRow) []any {
		return []any{
			&row.PlaceID, &row.Name, &row.Address, &row.Lat, &row.Lng, &row.Rating, &row.ReviewCount, &row.PriceLevel, &row.types, &row.dietary, &row.amenities,
			&row.TimeZone, &row.schedule, &row.Phone, &row.Website, &row.Attribution, &row.isPreferred, &row.unmetBits,
		}
	})
	if len(rows) > 0 && rows[0].isPreferred {
		rows = slices.DeleteFunc(rows, func(row *resultRow) bool { return !row.isPreferred })
	}
	for index := range rows {
		rows[index].UnmetCriteria = decodeUnmetBits(rows[index].unmetBits, criteria)
	}
	return rows, err
}

// queryCutoff returns nil when bounds hold fewer than maxRowCount rows without unmet criteria.
func queryCutoff(db *gorm.DB, request request, attempt attempt, bounds scanBounds) (*cutoff, error) {
	parameters := bindRanking(request, attempt, listCriteria(request, attempt), bounds)
	cutoffs, err := scanRows(db.Raw(cutoffStatement, parameters), func(row *cutoff) []any {
		return []any{&row.score, &row.distanceM}
	})
	if err != nil || len(cutoffs) == 0 {
		return nil, err
	}
	return cutoffs[0], nil
}

// bindRanking returns the named parameters of rankingClause.
func bindRanking(request request, attempt attempt, criteria []criterion, bounds scanBounds) map[string]any {
	return map[string]any{
		"isPreferred": matchAny(attempt.preferredConditions...),
		"unmetBits":   buildUnmetBits(criteria),
		"baseScore":   buildBaseScore(request, attempt),
		"distanceM":   buildDistanceM(request.origin),
		"isMatch":     matchAll(bounds.indexCondition, attempt.condition, matchHardFilters(request)),
		"score":       buildScore(request),
		"radiusM":     bounds.radiusM,
		"maxRowCount": inlineInteger(maxRowCount),
	}
}

// scanRows reads each row of query into the destinations from listFields. GORM's Scan costs more
// than a typical search, because it uses reflection and also formats the statement with its values.
func scanRows[Row any](query *gorm.DB, listFields func(*Row) []any) ([]*Row, error) {
	cursor, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close()
	var rows []*Row
	for cursor.Next() {
		row := new(Row)
		if err := cursor.Scan(listFields(row)...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}
