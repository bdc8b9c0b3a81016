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

// queryNearestFirst returns the same rows as one query over the whole radius, and ranks far fewer.
// It grows the radius until a pass is full of rows without unmet criteria. The last of them then
// bounds the distance and the rating of any better row.
func queryNearestFirst(db *gorm.DB, request request, attempt attempt) ([]resultRow, error) {
	for radiusM := min(request.radiusM/radiusGrowth, maxFirstRadiusM); radiusM < request.radiusM; radiusM *= radiusGrowth {
		rows, err := queryBestRows(db, request, attempt, scanBounds{radiusM: radiusM})
		if err != nil {
			return nil, err
		}
		if len(rows) < maxRowCount || rows[maxRowCount-1].UnmetBits != 0 {
			continue
		}
		bounds := computeBoundsToOutrank(rows[maxRowCount-1], request)
		if bounds.radiusM <= radiusM {
			return rows, nil
		}
		return queryBestRows(db, request, attempt, bounds)
	}
	return queryBestRows(db, request, attempt, scanBounds{radiusM: request.radiusM})
}

// computeBoundsToOutrank returns bounds that hold every place that ranks at or above row, which has
// no unmet criterion. No term of such a place's score can lose more than row's whole score does.
func computeBoundsToOutrank(row resultRow, request request) scanBounds {
	if request.isSortedByDistance() {
		return scanBounds{radiusM: row.DistanceM}
	}
	lostScore := 1 - row.Score + scoreTolerance
	return scanBounds{
		radiusM:   request.radiusM * min(lostScore/proximityWeight, 1),
		minRating: maxRating * (1 - lostScore/ratingWeight),
	}
}
