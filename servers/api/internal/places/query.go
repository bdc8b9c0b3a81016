package places

import (
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const maxRowCount = 30

const rankingOrder = "ORDER BY is_preferred DESC, unmet_count, score DESC, distance_m"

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
	` + rankingOrder + `
	LIMIT @maxRowCount
)`

const bestRowsStatement = rankingClause + `
SELECT id, name, address, lat, lng, rating, review_count, price_level, types, dietary, amenities,
	time_zone, schedule, phone, website, attribution, is_preferred, unmet_bits
FROM best JOIN places ON places.ctid = best.ctid
` + rankingOrder

const cutoffStatement = rankingClause + `
SELECT unmet_count, score, distance_m FROM best
` + rankingOrder + `
OFFSET @maxRowCount - 1`

// cutoff is the rank of the last of maxRowCount rows.
type cutoff struct {
	unmetCount int
	score      float64
	distanceM  float64
}

// queryBestRows returns the best rows of attempt among those that meet indexCondition.
func queryBestRows(db *gorm.DB, request request, attempt attempt, indexCondition clause.Expr) ([]*resultRow, error) {
	criteria := listCriteria(request, attempt)
	rows, err := scanRows(db.Raw(bestRowsStatement, bindRanking(request, attempt, criteria, indexCondition)), func(row *resultRow) []any {
		return []any{
			&row.PlaceID, &row.Name, &row.Address, &row.Lat, &row.Lng, &row.Rating, &row.ReviewCount, &row.PriceLevel, &row.types, &row.dietary, &row.amenities,
			&row.TimeZone, &row.schedule, &row.Phone, &row.Website, &row.Attribution, &row.isPreferred, &row.unmetBits,
		}
	})
	if len(rows) > 0 && rows[0].isPreferred {
		rows = slices.DeleteFunc(rows, func(row *resultRow) bool { return !row.isPreferred })
	}
	for _, row := range rows {
		row.UnmetCriteria = decodeUnmetBits(row.unmetBits, criteria)
	}
	return rows, err
}

// queryCutoff returns nil when fewer than maxRowCount matches meet indexCondition.
func queryCutoff(db *gorm.DB, request request, attempt attempt, indexCondition clause.Expr) (*cutoff, error) {
	parameters := bindRanking(request, attempt, listCriteria(request, attempt), indexCondition)
	cutoffs, err := scanRows(db.Raw(cutoffStatement, parameters), func(row *cutoff) []any {
		return []any{&row.unmetCount, &row.score, &row.distanceM}
	})
	if err != nil || len(cutoffs) == 0 {
		return nil, err
	}
	return cutoffs[0], nil
}

// bindRanking returns the named parameters of rankingClause.
func bindRanking(request request, attempt attempt, criteria []criterion, indexCondition clause.Expr) map[string]any {
	return map[string]any{
		"isPreferred": matchAny(attempt.preferredConditions...),
		"unmetBits":   buildUnmetBits(criteria),
		"baseScore":   buildBaseScore(request, attempt),
		"distanceM":   buildDistanceM(request.origin),
		"isMatch":     matchAll(indexCondition, attempt.condition, matchHardFilters(request)),
		"score":       buildScore(request),
		"radiusM":     request.radiusM,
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
