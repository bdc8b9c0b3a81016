package places

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/interpreter"
)

// These repeat the app's ranking, so that the limit on rows never cuts one of its top three.
const (
	relevanceWeight = 0.35
	ratingWeight    = 0.30
	proximityWeight = 0.20
	priceFitWeight  = 0.15

	maxRating = 5.0
	// defaultRating scores a place without a rating.
	defaultRating = 3.0
	// poorPriceFit scores a price that is above the budget or unknown.
	poorPriceFit = 0.3
)

// buildBaseScore returns the score of a place without its proximity term.
func buildBaseScore(request request) clause.Expr {
	return buildSum(
		gorm.Expr("? * ?", bindFloat(relevanceWeight), buildRelevance(request.subject.Requirements)),
		gorm.Expr("? * coalesce(rating, ?)", bindFloat(ratingWeight/maxRating), bindFloat(defaultRating)),
		gorm.Expr("? * ?", bindFloat(priceFitWeight), buildPriceFit(request.MaxPriceLevel)),
	)
}

// buildScore adds the proximity term to a row's base_score. Distance order gives every row 0.
func buildScore(request request) clause.Expr {
	if request.isSortedByDistance() {
		return bindFloat(0)
	}
	return gorm.Expr("base_score + ? * (1 - distance_m / ?)", bindFloat(proximityWeight), request.radiusM)
}

// buildRelevance is the relevance of the built-in parser in SQL.
func buildRelevance(requirements []interpreter.Requirement) clause.Expr {
	if len(requirements) == 0 {
		return gorm.Expr("1")
	}
	relevances := make([]clause.Expr, len(requirements))
	for index, requirement := range requirements {
		relevances[index] = gorm.Expr(
			"CASE WHEN ? THEN 1 WHEN ? THEN ? ELSE 0 END",
			matchAnySearchTerm(requirement.DirectTerms), matchAnySearchTerm(requirement.RelatedTerms), bindFloat(interpreter.RelatedRelevance),
		)
	}
	return gorm.Expr("(? / ?)", buildSum(relevances...), bindFloat(float64(len(requirements))))
}

func buildPriceFit(maxPriceLevel *int) clause.Expr {
	if maxPriceLevel == nil {
		return gorm.Expr("1")
	}
	return gorm.Expr("CASE WHEN price_level <= ? THEN 1 ELSE ? END", *maxPriceLevel, bindFloat(poorPriceFit))
}
