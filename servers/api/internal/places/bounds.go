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
// the key range of the search area has at most 600, which are faster to read than to sample first.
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

// findIndexCondition returns a condition that an index can evaluate, and that the best rows of
// attempt meet.
func findIndexCondition(db *gorm.DB, request request, attempt attempt) (clause.Expr, error) {
	switch attempt.kind {
	case nameAttempt:
		return matchCoarseCells(request.origin, request.radiusM), nil
	case broadAttempt:
		// Each of the best rows ranks as high as the cutoff of any sample.
		cutoff, err := queryCutoff(db, request, attempt, matchSample(request))
		if err != nil {
			return clause.Expr{}, err
		}
		if cutoff != nil {
			return matchCutoffCandidates(request, *cutoff), nil
		}
	}
	return matchCoveringCells(request.origin, request.radiusM), nil
}

func matchSample(request request) clause.Expr {
	firstKey, lastKey := geo.ComputeSpatialKeyRange(request.origin, request.radiusM)
	parameters := map[string]any{"originKey": geo.ComputeSpatialKey(request.origin), "firstKey": firstKey, "lastKey": lastKey}
	return gorm.Expr("?", clause.NamedExpr{SQL: sampleCondition, Vars: []any{parameters}})
}

// matchCutoffCandidates selects a superset of the places that rank as high as cutoff.
func matchCutoffCandidates(request request, cutoff cutoff) clause.Expr {
	if cutoff.unmetCount == 0 {
		return matchScoreCandidates(request, cutoff)
	}
	// Open data rarely confirms a price or an amenity. A place that has none of the terms cannot
	// have fewer unmet criteria than the cutoff, so it too must reach the cutoff's score.
	isInRadius := matchCoveringCells(request.origin, request.radiusM)
	terms := buildConfirmationTerms(request.listDistinctAmenities(), request.MinRating != nil, request.hasBudget())
	if cutoff.unmetCount <= len(terms) {
		return matchAny(matchScoreCandidates(request, cutoff), matchAll(matchAnySearchTerm(terms), isInRadius))
	}
	return isInRadius
}

// matchScoreCandidates reads each rating tier only as far as an otherwise perfect place of that tier
// can still reach the cutoff's score.
func matchScoreCandidates(request request, cutoff cutoff) clause.Expr {
	if request.isSortedByDistance() {
		return matchCoveringCells(request.origin, cutoff.distanceM)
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
	return matchAny(tierConditions...)
}

// buildBoundingTerms returns the search terms of place that matchCutoffCandidates reads.
func buildBoundingTerms(place Place) []string {
	return append(buildConfirmationTerms(place.Amenities, place.Rating != nil, place.PriceLevel != nil), buildRatingTierTerm(place.Rating))
}

func buildRatingTierTerm(rating *float64) string {
	// A missing rating is 0 here, which is in the tier of defaultRating.
	tierIndex, _ := slices.BinarySearch(ratingTiers, getValue(rating))
	return "tier:" + strconv.Itoa(tierIndex)
}
