package interpreter

import (
	"slices"

	"saybite/internal/api"
)

// maxUnrelatedSpanCount is how much other speech can surround a food without any word of request.
const maxUnrelatedSpanCount = 1

// isIntelligible is false for hesitation and small talk, such as "um, hello".
func isIntelligible(spans spanList) bool {
	return spans.containsTag(tagFood, tagName, tagKeyword, tagFilter, tagExcluded, tagUnsupported,
		tagRequest, tagDining, tagVenue, tagDayPart, tagPraise, tagRating, tagOpen)
}

// isFollowUp reports whether spans refine the previous search. A new food starts a
// new search, and so does a complete request such as "find a vegan restaurant".
func isFollowUp(spans spanList, previous *api.Intent) bool {
	switch {
	case previous == nil || previous.Command != api.CommandSearch:
		return false
	case spans.containsTag(tagFood, tagName, tagKeyword):
		return spans.containsTag(tagReplacement)
	case spans.containsTag(tagFilter, tagExcluded, tagUnsupported):
		return spans.containsTag(tagReplacement, tagRefinement) || !spans.containsTag(tagDining)
	default:
		return false
	}
}

// hasKnownTerms reports whether spans ask for a known food or a filter. Ordinary
// conversation uses the same words ("the kids are asleep"), so among unrelated
// words they count only with a word about restaurants.
func hasKnownTerms(spans spanList) bool {
	isAboutRestaurants := spans.containsTag(tagDining, tagVenue)
	unrelatedCount := countUnrelatedSpans(spans)
	if slices.ContainsFunc(spans, containsCategory) {
		return isAboutRestaurants || spans.containsTag(tagRequest) || unrelatedCount <= maxUnrelatedSpanCount
	}
	if isAboutRestaurants {
		return spans.containsTag(tagFilter, tagExcluded) || (spans.containsTag(tagUnsupported) && unrelatedCount == 0)
	}
	return spans.containsTag(tagFilter) && unrelatedCount == 0
}

func containsCategory(s *span) bool {
	return !s.hasTag(tagFilter) && s.parts.containsTag(tagCategory, tagFood)
}

// countUnrelatedSpans counts the unknown and ordinary words outside filters.
func countUnrelatedSpans(spans spanList) int {
	count := 0
	for _, s := range spans {
		if s.hasTag(tagFilter) {
			continue
		}
		if s.hasTag(tagUnknown, tagOrdinary) {
			count++
		}
		count += countUnrelatedSpans(s.parts)
	}
	return count
}
