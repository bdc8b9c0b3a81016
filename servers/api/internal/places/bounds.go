package places

import (
	"slices"
	"strconv"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// firstRadiusM keeps the first query short in a dense city.
	firstRadiusM = 600.0
	radiusGrowth = 4
)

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

// findScanBounds returns bounds that hold the same best rows as the whole radius, among far fewer
// matches. It grows a circle until that has a cutoff, which every one of the best rows must reach.
func findScanBounds(db *gorm.DB, request request, attempt attempt) (scanBounds, error) {
	for radiusM := firstRadiusM; radiusM <= request.radiusM/2; radiusM *= radiusGrowth {
		cutoff, err := queryCutoff(db, request, attempt, newCircleBounds(request, radiusM))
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
