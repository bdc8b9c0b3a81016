package interpreter

import (
	"regexp"
	"slices"

	"saybite/internal/api"
)

// maxUnrelatedSpanCount is how much other speech can surround a food or a word such as "place"
// without any word of request.
const maxUnrelatedSpanCount = 1

// gibberishPattern matches a word without a vowel that is too long for initials, and seven consonants in a row.
var gibberishPattern = regexp.MustCompile(`(?i)^[b-df-hj-np-tv-xz]{5,}$|[b-df-hj-np-tv-xz]{7}`)

// isIntelligible is false for hesitation, small talk and gibberish.
func isIntelligible(spans spanList) bool {
	return spans.containsTag(tagFood, tagKeyword, tagFilter, tagExcluded, tagUnsupported,
		tagRequest, tagDining, tagVenue, tagDayPart, tagPraise, tagRating, tagOpen, tagHoursQuestion) ||
		slices.ContainsFunc(spans, func(s *span) bool {
			return s.hasTag(tagName) && !gibberishPattern.MatchString(s.formatText())
		})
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
	hasFood := slices.ContainsFunc(spans, containsFoodOrDiet)
	hasFilter := spans.containsTag(tagFilter, tagExcluded)
	unrelatedCount := countUnrelatedSpans(spans)
	switch {
	case !hasFood && !hasFilter:
		// "Somewhere quieter".
		return spans.containsTag(tagUnsupported) && spans.containsTag(tagDining, tagVenue) && unrelatedCount == 0
	case spans.containsTag(tagDining):
		return true
	case hasFood || spans.containsTag(tagVenue):
		return spans.containsTag(tagRequest) || unrelatedCount <= maxUnrelatedSpanCount
	case spans.containsTag(tagName):
		// "Marlowe's with a drive-thru", but not "Priya on Sunday".
		return unrelatedCount == 0 && slices.ContainsFunc(spans, describesRestaurant)
	default:
		return unrelatedCount == 0
	}
}

// describesRestaurant is false for a location, a distance or a time, which any topic can have.
func describesRestaurant(s *span) bool {
	return s.filter != nil && *s.filter != filter{} && s.filter.location == "" && s.filter.RadiusKm == 0 && s.filter.OpenAt == ""
}

func containsFoodOrDiet(s *span) bool {
	hasDiet := isDietFilter(s) || slices.ContainsFunc(s.parts, isDietFilter)
	return hasDiet || (!s.hasTag(tagFilter) && s.parts.containsTag(tagCategory, tagFood, tagAllergyPrefix, tagAllergySuffix))
}

// countUnrelatedSpans counts the unknown and ordinary words outside filters and capitalized names.
func countUnrelatedSpans(spans spanList) int {
	count := 0
	for index, s := range spans {
		if s.hasTag(tagFilter) || (s.hasTag(tagName, tagExcluded) && s.isCapitalized()) {
			continue
		}
		// "A meeting" may be the occasion of a meal, and "the meeting" is another topic.
		isTopic := s.parts.containsTag(tagQualityNoun) && spans.get(index-1).hasTag(tagArticle, tagPossessive)
		if isTopic || s.hasTag(tagUnknown, tagOrdinary) {
			count++
		}
		count += countUnrelatedSpans(s.parts)
	}
	return count
}
