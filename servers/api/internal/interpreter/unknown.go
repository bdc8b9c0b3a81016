package interpreter

import (
	"slices"
	"strings"
)

// minInflectedLength excludes words such as "king" and "red" from englishEndings.
const minInflectedLength = 6

// englishEndings mark adjectives, adverbs, verbs and abstract nouns, which are rarely foods or names.
var englishEndings = []string{
	"able", "ance", "cy", "ed", "ence", "est", "ful", "gy", "hy", "ible", "ical", "ing", "ish", "ive", "ky",
	"less", "ly", "ment", "ness", "onal", "ous", "py", "sy", "tic", "tion", "tions", "ity", "zy",
}

// classifyUnknownPhrase decides what spans[start:end] is: tagName, tagKeyword,
// tagCandidate or tagUnsupported.
func classifyUnknownPhrase(spans spanList, start, end int) tag {
	phrase, next := spans[start:end], spans.get(end)
	cue, isIndefinite := findCue(spans, start)
	hasCategory := phrase.containsTag(tagCategory)
	// In "harvest near me", the phrase is all that the request asks for.
	isRequested := (start == 0 || cue.hasTag(tagRequest)) && isDistanceFilter(next) && end+1 == len(spans)
	followsNameCue := (cue.hasTag(tagNameCue) || isSortFilter(cue) || isRequested) && !isIndefinite
	followsFoodCue := cue.hasTag(tagFoodCue) && !strings.HasSuffix(spans[start].words[0].Normalized, "ly")

	switch {
	case isSpelledAsName(phrase, start) && isIncidentalName(spans, start, end):
		return tagCandidate
	case len(phrase) == len(spans), isSpelledAsName(phrase, start):
		return tagName
	case hasOnlyEnglishWords(phrase) && isDescription(spans, start, end, followsNameCue || followsFoodCue, isIndefinite):
		return tagUnsupported
	case followsNameCue, spans[end-1].hasTag(tagNameSuffix):
		return tagName
	case hasCategory && !cue.hasTag(tagDescriptionCue), isVenueType(spans[end-1]):
		return tagKeyword
	case next.hasTag(tagQualityNoun), cue.hasTag(tagDescriptionCue, tagPossessive), cue.hasTag(tagFeatureCue) && isIndefinite:
		return tagUnsupported
	// In "a tonys", the final "s" is a possessive without its apostrophe.
	case cue.hasTag(tagFoodCue, tagNegation), isIndefinite && endsInS(spans[end-1]):
		return tagKeyword
	case describesGenericPlace(spans, start, end):
		return tagUnsupported
	default:
		return tagCandidate
	}
}

// isIncidentalName is true for the name of a person, team or town that must not displace a food:
// "sushi with Priya" and "Priya wants sushi", but not "sushi from Luca" or "sushi, maybe Luca's".
func isIncidentalName(spans spanList, start, end int) bool {
	phrase := spans[start:end]
	cue, isIndefinite := findCue(spans, start)
	isRestaurant := isIndefinite || cue.hasTag(tagNameCue, tagFoodCue, tagRequest) || isSortFilter(cue) ||
		phrase.containsTag(tagCategory, tagNameSuffix) || slices.ContainsFunc(phrase, (*span).hasPossessiveEnding)
	asksForFood := spans.get(end).hasTag(tagRequest) && spans[end:].containsTag(tagCategory)
	return !isRestaurant && (asksForFood || spans[:start].containsTag(tagCategory))
}

// describesGenericPlace is true for the rest of "a restaurant ...", which asks for no
// particular one. One word after "with" or "has" may still be a food.
func describesGenericPlace(spans spanList, start, end int) bool {
	previous := spans.get(start - 1)
	mayBeFood := previous.hasTag(tagFeatureCue) && end-start == 1 && !spans.get(end).hasTag(tagOrdinary)
	mayBeCuisine := spans.get(end).hasTag(tagDining)
	return spans[:start].containsTag(tagDining, tagVenue) && !previous.hasTag(tagDining) && !mayBeFood && !mayBeCuisine
}

// findCue returns the span that introduces the phrase at start, and whether "a" or "some" follows it.
func findCue(spans spanList, start int) (cue *span, isIndefinite bool) {
	index := start - 1
	for ; spans.get(index).hasTag(tagArticle, tagIndefinite, tagPraise, tagQuality); index-- {
		isIndefinite = isIndefinite || spans[index].hasTag(tagIndefinite)
	}
	// After a noun, "is" introduces a description: "which diner is dodgy", but not "what kind of diner is the luca".
	isDefinite := spans.get(index+1).hasTag(tagArticle) && !isSuperlative(spans[start])
	if spans.get(index).hasTag(tagIs) && !isDefinite && spans.get(index-1).hasTag(tagCategory, tagDining, tagVenue, tagQuality, tagQualityNoun) {
		return &span{}, isIndefinite
	}
	return spans.get(index), isIndefinite
}

func isSpelledAsName(phrase spanList, start int) bool {
	for index, part := range phrase {
		isCapitalized := part.isCapitalized() && start+index > 0 && !part.followsAny(".?!")
		if part.hasTag(tagProperNoun) || (part.hasTag(tagUnknown) && (isCapitalized || part.hasPossessiveEnding())) {
			return true
		}
	}
	return false
}

// isDescription separates "a gnarly burger" and "the swankiest place" from
// "find lucky noodle" and "directions to harvest".
func isDescription(spans spanList, start, end int, followsCue, isIndefinite bool) bool {
	if spans[start:end].containsTag(tagCategory) {
		return (isIndefinite || isSuperlative(spans[start])) && spans[end-1].hasTag(tagCategory)
	}
	return !followsCue || spans.containsTag(tagCategory) || spans.get(end).hasTag(tagDining, tagVenue, tagQualityNoun)
}

func isSuperlative(s *span) bool {
	return strings.HasSuffix(s.words[0].Normalized, "est")
}

// isSortFilter is true for "the nearest", which introduces a name.
func isSortFilter(s *span) bool {
	return s.filter != nil && s.filter.SortBy != ""
}

func hasOnlyEnglishWords(phrase spanList) bool {
	unknownWords := phrase.selectByTag(tagUnknown)
	return len(unknownWords) > 0 && !slices.ContainsFunc(unknownWords, func(s *span) bool { return !hasEnglishEnding(s) })
}

func hasEnglishEnding(s *span) bool {
	word := s.words[0].Normalized
	return len(word) >= minInflectedLength && slices.ContainsFunc(englishEndings, func(ending string) bool {
		return strings.HasSuffix(word, ending)
	})
}

// groupQualities merges the words of each quality, such as "great ocean view", and marks it unsupported.
func groupQualities(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if !isQuality(spans[index]) {
			continue
		}
		start, end := index, index+1
		if spans[index].hasTag(tagQualityNoun) && spans.get(index-1).hasTag(tagPraise, tagNamePrefix, tagDayPart) {
			start--
		}
		for isQuality(spans.get(end)) && !spans[end].followsPause() {
			end++
		}
		spans, index = spans.mergeRange(start, end, tagUnsupported), start
	}
	return spans
}

func isQuality(s *span) bool {
	return s.hasTag(tagQuality, tagQualityNoun) && s.filter == nil
}
