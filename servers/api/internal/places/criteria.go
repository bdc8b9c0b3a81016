package places

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/api"
)

// criterion is a part of the request that a place may fail to confirm without being dropped.
type criterion struct {
	api.UnmetCriterion
	// isUnmet counts as false when it is NULL.
	isUnmet clause.Expr
}

func listCriteria(request request, attempt attempt) []criterion {
	var criteria []criterion
	addCriterion := func(kind api.UnmetKind, isUnmet clause.Expr) {
		criteria = append(criteria, criterion{api.UnmetCriterion{Kind: kind}, isUnmet})
	}

	if attempt.kind == partialAttempt {
		addCriterion(api.UnmetKindPartialMatch, gorm.Expr("TRUE"))
	}
	for _, amenity := range request.listDistinctAmenities() {
		criteria = append(criteria, criterion{
			api.UnmetCriterion{Kind: api.UnmetKindAmenityUnknown, Amenity: &amenity},
			gorm.Expr("? <> ALL (amenities)", string(amenity)),
		})
	}
	if len(listHoursConditions(request)) > 0 {
		addCriterion(api.UnmetKindHoursUnknown, hasUnknownHours)
	}
	if request.MinRating != nil {
		addCriterion(api.UnmetKindRatingUnknown, gorm.Expr("rating IS NULL"))
	}
	if request.hasBudget() {
		addCriterion(api.UnmetKindPriceUnknown, gorm.Expr("price_level IS NULL"))
	}
	if request.MaxPriceLevel != nil {
		addCriterion(api.UnmetKindPriceTooHigh, gorm.Expr("price_level > ?", *request.MaxPriceLevel))
	}
	if request.MinPriceLevel != nil {
		addCriterion(api.UnmetKindPriceTooLow, gorm.Expr("price_level < ?", *request.MinPriceLevel))
	}
	if request.OpenAt == nil && !getValue(request.OpenNow) {
		addCriterion(api.UnmetKindClosedNow, gorm.Expr("NOT ?", matchOpenNow(request.localMinute)))
	}
	return criteria
}

// buildConfirmationTerms returns one search term for each value that a place has, or that a request
// asks about. A place has one unmet criterion for each of the request's terms that it lacks.
func buildConfirmationTerms(amenities []api.Amenity, hasRating, hasPrice bool) []string {
	var terms []string
	for _, amenity := range amenities {
		terms = append(terms, "amenity:"+string(amenity))
	}
	if hasRating {
		terms = append(terms, "known:rating")
	}
	if hasPrice {
		terms = append(terms, "known:price")
	}
	return terms
}

// buildUnmetBits returns an integer whose bit N is set when criteria[N] is unmet.
func buildUnmetBits(criteria []criterion) clause.Expr {
	bits := make([]clause.Expr, len(criteria))
	for index, criterion := range criteria {
		bits[index] = gorm.Expr("CASE WHEN ? THEN ? ELSE 0 END", criterion.isUnmet, 1<<index)
	}
	return buildSum(bits...)
}

func decodeUnmetBits(unmetBits int, criteria []criterion) []api.UnmetCriterion {
	unmetCriteria := []api.UnmetCriterion{}
	for index, criterion := range criteria {
		if unmetBits&(1<<index) != 0 {
			unmetCriteria = append(unmetCriteria, criterion.UnmetCriterion)
		}
	}
	return unmetCriteria
}
