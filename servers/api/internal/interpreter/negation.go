package interpreter

import "slices"

// maxNegationGap is the most filler spans between a negation and what it negates: "not really in the mood for pizza".
const maxNegationGap = 3

// markAllergies makes "allergic to shellfish" and "nut free" unsupported, and
// keeps their foods out of the search. Gluten has phrases of its own.
func markAllergies(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		start, end := index, index+1
		if spans[index].hasTag(tagAllergyPrefix) {
			end = findLastAllergen(spans, index, 1) + 1
		} else if spans[index].hasTag(tagAllergySuffix) {
			start = findLastAllergen(spans, index, -1)
		}
		if end-start > 1 {
			spans, index = spans.mergeRange(start, end, tagUnsupported), start
		}
	}
	return spans
}

// findLastAllergen follows a list such as "nuts and sesame" from cueIndex, in the direction of step.
func findLastAllergen(spans spanList, cueIndex, step int) int {
	isAllergen := func(index int) bool { return spans.get(index).hasTag(tagCategory, tagUnknown) }
	if !isAllergen(cueIndex + step) {
		return cueIndex
	}
	index := cueIndex + step
	for {
		switch next := spans.get(index + step); {
		case next.hasTag(tagAnd, tagOr) && isAllergen(index+2*step):
			index += 2 * step
		case next.category != nil && !isNotIngredient(next.category):
			index += step
		default:
			return index
		}
	}
}

// applyNegations reads "anything but pizza", "not too expensive" and "no smoking".
func applyNegations(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if !spans[index].hasTag(tagNegation) {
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

// findNegationTarget returns the index of the negated span, or -1.
func findNegationTarget(spans spanList, negationIndex int) int {
	for index := negationIndex + 1; index < len(spans) && index <= negationIndex+1+maxNegationGap; index++ {
		switch current := spans[index]; {
		case current.followsPause(), current.hasTag(tagAnd, tagClauseStart):
			return -1
		case current.hasTag(tagFilter, tagFood, tagName, tagKeyword, tagCandidate, tagUnsupported):
			return index
		}
	}
	return -1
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
	case negated.MinPriceLevel > 0:
		opposite.MaxPriceLevel = max(negated.MinPriceLevel-1, lowestPriceLevel)
	case negated.MaxPriceLevel > 0:
		opposite.MinPriceLevel = budgetPriceLevel
	case negated.PriceStep != 0:
		opposite.MaxPriceLevel = budgetPriceLevel
	case negated.Diet != "" || negated.Amenity != "":
		opposite.removed = negated
	case negated.location != "":
		return spans.mergeRange(negationIndex, targetIndex+1, tagUnsupported)
	default:
		// "Not more than two miles away" and "isn't there anything open?" mean the filter itself.
		return spans
	}
	return spans.mergeIntoFilter(negationIndex, targetIndex+1, opposite)
}
