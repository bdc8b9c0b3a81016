package places

import (
	"slices"
	"strconv"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/geo"
)

// sampleCondition selects 150 rows on each side of the origin on the Z-order curve. Most of them are
// near the origin, and their count does not depend on how dense the area is. It selects no row when
// the search area has at most 600, because reading those is faster than sampling them first.
const sampleCondition = `
	EXISTS (SELECT FROM places WHERE spatial_key BETWEEN @firstKey AND @lastKey ORDER BY spatial_key OFFSET 600)
	AND spatial_key >= (
		SELECT coalesce(min(spatial_key), @originKey)
		FROM (SELECT spatial_key FROM places WHERE spatial_key < @originKey ORDER BY spatial_key DESC LIMIT 150) AS preceding_rows
	)
	AND spatial_key <= (
		SELECT coalesce(max(spatial_key), @originKey)
		FROM (SELECT spatial_key FROM places WHERE spatial_key > @originKey ORDER BY spatial_key LIMIT 150) AS following_rows
	)`

// ratingTiers holds the highest rating of each tier. A place's tier is one of its search terms.
var ratingTiers = []float64{defaultRating, 4, 4.5, maxRating}

// scanBounds restricts one query to a part of the request's matches.
type scanBounds struct {
	radiusM float64
	// indexCondition selects the rows to read.
	indexCondition clause.Expr
}

func newCircleBounds(request request, radiusM float64) scanBounds {
	return scanBounds{radiusM, matchCoveringCells(request.origin, radiusM)}
}

func newSampleBounds(request request) scanBounds {
	firstKey, lastKey := geo.ComputeSpatialKeyRange(request.origin, request.radiusM)
	parameters := map[string]any{"originKey": geo.ComputeSpatialKey(request.origin), "firstKey": firstKey, "lastKey": lastKey}
	return scanBounds{request.radiusM, gorm.Expr("?", clause.NamedExpr{SQL: sampleCondition, Vars: []any{parameters}})}
}

// findScanBounds returns bounds that hold the same best rows as the whole radius.
func findScanBounds(db *gorm.DB, request request, attempt attempt) (scanBounds, error) {
	switch attempt.kind {
	case nameAttempt:
		return scanBounds{request.radiusM, matchCoarseCells(request.origin, request.radiusM)}, nil
	case broadAttempt:
		// Every one of the best rows reaches the cutoff of any sample.
		cutoff, err := queryCutoff(db, request, attempt, newSampleBounds(request))
		if err != nil {
			return scanBounds{}, err
		}
		if cutoff != nil {
			return computeScanBounds(request, *cutoff), nil
		}
	}
	return newCircleBounds(request, request.radiusM), nil
}

// computeScanBounds reads each rating tier only as far as an otherwise perfect place of that tier
// can still reach the cutoff.
func computeScanBounds(request request, cutoff cutoff) scanBounds {
	if request.isSortedByDistance() {
		return newCircleBounds(request, cutoff.distanceM)
	}
	var tierConditions []clause.Expr
	for _, rating := range ratingTiers {
		scoreAtOrigin := 1 - ratingWeight*(1-rating/maxRating)
		// The tolerance exceeds the rounding error of a score.
		const tolerance = 1e-9
		if margin := scoreAtOrigin - cutoff.score + tolerance; margin > 0 {
			radiusM := request.radiusM * min(margin/proximityWeight, 1)
			isInTier := matchAnySearchTerm([]string{buildRatingTierTerm(&rating)})
			tierConditions = append(tierConditions, matchAll(isInTier, matchCoveringCells(request.origin, radiusM)))
		}
	}
	return scanBounds{request.radiusM, matchAny(tierConditions...)}
}

func buildRatingTierTerm(rating *float64) string {
	// A missing rating is 0 here, which is in the tier of defaultRating.
	tierIndex, _ := slices.BinarySearch(ratingTiers, getValue(rating))
	return "tier:" + strconv.Itoa(tierIndex)
}
