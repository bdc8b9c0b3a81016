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
func buildBaseScore(request request, attempt attempt) clause.Expr {
	return buildSum(
		buildRelevanceScore(request.subject.Requirements, attempt),
		gorm.Expr("? * coalesce(rating, ?)", bindFloat(ratingWeight/maxRating), bindFloat(defaultRating)),
		buildPriceScore(request.MaxPriceLevel),
	)
}

// buildScore adds the proximity term to a row's base_score. Distance order gives every row 0.
func buildScore(request request) clause.Expr {
	if request.isSortedByDistance() {
		return bindFloat(0)
	}
	return gorm.Expr("base_score + ? * (1 - distance_m / ?)", bindFloat(proximityWeight), request.radiusM)
}

// buildRelevanceScore is the weighted relevance of the built-in parser in SQL.
func buildRelevanceScore(requirements []interpreter.Requirement, attempt attempt) clause.Expr {
	if len(requirements) == 0 {
		return bindFloat(relevanceWeight)
	}
	weight := relevanceWeight / float64(len(requirements))
	directScore, relatedScore := bindFloat(weight), bindFloat(weight*interpreter.RelatedRelevance)
	scores := make([]clause.Expr, len(requirements))
	for index, requirement := range requirements {
		isDirect, isRelated := matchAnySearchTerm(requirement.DirectTerms), matchAnySearchTerm(requirement.RelatedTerms)
		// Comparing arrays is the costliest step for a row, so this omits the comparisons that the
		// attempt's condition implies.
		switch {
		case attempt.kind != categoryAttempt:
			scores[index] = gorm.Expr("CASE WHEN ? THEN ? WHEN ? THEN ? ELSE 0 END", isDirect, directScore, isRelated, relatedScore)
		case len(requirement.RelatedTerms) > 0:
			scores[index] = gorm.Expr("CASE WHEN ? THEN ? ELSE ? END", isDirect, directScore, relatedScore)
		default:
			scores[index] = directScore
		}
	}
	return buildSum(scores...)
}

func buildPriceScore(maxPriceLevel *int) clause.Expr {
	if maxPriceLevel == nil {
		return bindFloat(priceFitWeight)
	}
	return gorm.Expr("CASE WHEN price_level <= ? THEN ? ELSE ? END", *maxPriceLevel, bindFloat(priceFitWeight), bindFloat(priceFitWeight*poorPriceFit))
}
