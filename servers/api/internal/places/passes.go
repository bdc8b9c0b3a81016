package places

import "gorm.io/gorm"

const (
	// maxFirstRadiusM keeps the first pass short in a dense city.
	maxFirstRadiusM = 800
	radiusGrowth    = 8
	// scoreTolerance widens the bounds by more than the rounding error of a score.
	scoreTolerance = 1e-9
)

// scanBounds restricts one query to a part of the request's matches.
type scanBounds struct {
	radiusM float64
	// minRating is compared with scoredRating.
	minRating float64
}

// findScanBounds returns bounds that hold the same best rows as the whole radius, among far fewer
// matches. It grows a circle until that has a cutoff, which every one of the best rows must reach.
func findScanBounds(db *gorm.DB, request request, attempt attempt) (scanBounds, error) {
	for radiusM := min(request.radiusM/radiusGrowth, maxFirstRadiusM); radiusM < request.radiusM; radiusM *= radiusGrowth {
		cutoff, err := queryCutoff(db, request, attempt, scanBounds{radiusM: radiusM})
		if err != nil {
			return scanBounds{}, err
		}
		if cutoff != nil {
			return computeScanBounds(request, *cutoff), nil
		}
	}
	return scanBounds{radiusM: request.radiusM}, nil
}

// computeScanBounds relies on a perfect score being 1: a place that reaches the cutoff cannot lose
// more than 1 - cutoff.score on its distance, nor on its rating.
func computeScanBounds(request request, cutoff cutoff) scanBounds {
	if request.isSortedByDistance() {
		return scanBounds{radiusM: cutoff.distanceM}
	}
	maxLoss := 1 - cutoff.score + scoreTolerance
	return scanBounds{
		radiusM:   request.radiusM * min(maxLoss/proximityWeight, 1),
		minRating: maxRating * (1 - maxLoss/ratingWeight),
	}
}
