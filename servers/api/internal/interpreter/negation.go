package interpreter

import "slices"

// maxNegationGap is the most filler spans between a negation and what it negates: "not really in the mood for pizza".
const maxNegationGap = 3

// applyNegations reads "anything but pizza", "not too expensive", "no smoking" and "forget the patio".
func applyNegations(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if !spans[index].hasTag(tagNegation, tagWithdrawal) {
			continue
		}
		targetIndex := findNegationTarget(spans, index)
		switch target := spans.get(targetIndex); {
		case target.hasTag(tagFilter):
			spans = negateFilter(spans, index, targetIndex)
		case isExcludable(target):
			excludeList(spans, targetIndex)
		case targetIndex >= 0:
			spans = spans.mergeRange(index, targetIndex+1, tagUnsupported)
		}
	}
	return spans
}

// excludePastMeals reads "we just had pizza" as a request for something else.
func excludePastMeals(spans spanList) spanList {
	for index, current := range spans {
		if current.hasTag(tagPastMeal) && isExcludable(spans.get(index+1)) {
			excludeList(spans, index+1)
		}
	}
	return spans
}

// findNegationTarget returns the index of the negated span, or -1.
func findNegationTarget(spans spanList, negationIndex int) int {
	for index := negationIndex + 1; index <= negationIndex+1+maxNegationGap && !endsScope(spans.get(index)); index++ {
		if spans.get(index).hasTag(tagFilter, tagFood, tagName, tagKeyword, tagCandidate, tagUnsupported) {
			return index
		}
	}
	return -1
}

// endsScope reports whether s is beyond the reach of a negation or an allergy before it.
func endsScope(s *span) bool {
	return s.followsPause() || s.hasTag(tagAnd, tagClauseStart)
}

// isExcludable is false for an ingredient, which no record rules out: "no onions".
func isExcludable(s *span) bool {
	return s.hasTag(tagName, tagKeyword, tagCandidate) ||
		(s.hasTag(tagFood) && slices.ContainsFunc(listCategories(s.parts), isNotIngredient))
}

func excludeList(spans spanList, index int) {
	spans[index].setTag(tagExcluded)
	if spans.get(index+1).hasTag(tagOr) && isExcludable(spans.get(index+2)) {
		excludeList(spans, index+2)
	}
}

func negateFilter(spans spanList, negationIndex, targetIndex int) spanList {
	var opposite filter
	switch negated := spans[targetIndex].filter; {
	case spans[negationIndex].hasTag(tagWithdrawal), spans[targetIndex].hasTag(tagDay),
		negated.Diet != "", negated.Amenity != "", negated.location != "":
		opposite.removed = negated
	case negated.MinPriceLevel > 0:
		opposite.MaxPriceLevel = max(negated.MinPriceLevel-1, lowestPriceLevel)
	case negated.MaxPriceLevel > 0:
		opposite.MinPriceLevel = budgetPriceLevel
	case negated.PriceStep != 0:
		opposite.MaxPriceLevel = budgetPriceLevel
	default:
		// "Not more than two miles away" and "isn't there anything open?" mean the filter itself.
		return spans
	}
	return spans.mergeIntoFilter(negationIndex, targetIndex+1, opposite)
}
