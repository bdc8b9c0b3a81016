package interpreter

import (
	"slices"
	"strings"

	"saybite/internal/taxonomy"
)

// markProperNouns finds the known words that belong to a name, by their capitals
// ("Good Times") or their punctuation ("Wok-a-Way", "A&B", "grab n dash"). Speech recognizers
// write both for the names that they know.
func markProperNouns(spans spanList) spanList {
	trustsCapitals := hasSentenceCase(spans)
	var properNouns spanList
	for index, current := range spans {
		if !current.hasTag(tagUnknown, tagCategory) && !isDietFilter(current) &&
			((trustsCapitals && isCapitalizedAsName(spans, index)) || isPunctuatedAsName(spans, index)) {
			properNouns = append(properNouns, current)
		}
	}
	for _, properNoun := range properNouns {
		// "Street" must still end a location.
		if !properNoun.hasTag(tagLocationNoun, tagDistrict) {
			properNoun.setTag(tagProperNoun)
		}
	}
	return spans
}

// hasSentenceCase is false for "Cheap Pizza Near Me" and for text in capitals.
func hasSentenceCase(spans spanList) bool {
	isTitleCase := slices.ContainsFunc(spans[1:], func(s *span) bool {
		return hasUnexpectedCapital(s) && (isDistanceFilter(s) || s.hasTag(tagOpen, tagRequest, tagFeatureCue))
	})
	return !isTitleCase && slices.ContainsFunc(spans, func(s *span) bool { return !s.isUpperCase() })
}

func isCapitalizedAsName(spans spanList, index int) bool {
	current, previous, next := spans[index], spans.get(index-1), spans.get(index+1)
	switch {
	case !current.isCapitalized():
		// "Bread and Roses".
		return current.hasTag(tagAnd, tagNameLink, tagIndefinite) &&
			isCapitalizedName(spans, index-1) && hasUnexpectedCapital(next) && !next.hasTag(tagFilter)
	case startsSentence(spans, index):
		return !next.followsAny(".") && startsName(current, next)
	case current.hasTag(tagFilter, tagDay, tagDining):
		// "Lucky Dog Tavern", but not "Luca's Delivery".
		return previous.isCapitalized() && hasUnexpectedCapital(next) && isNamePart(next) &&
			!previous.hasTag(tagRequest, tagFilter, tagOpen)
	default:
		isInitial := current.isUpperCase() && len(current.words[0].Text) == 1 && hasUnexpectedCapital(next)
		return isInitial || hasUnexpectedCapital(current)
	}
}

// maxAbbreviationLength separates the period in "Mrs. Fresh" from the end of a sentence.
const maxAbbreviationLength = 3

func startsSentence(spans spanList, index int) bool {
	previous := spans.get(index - 1)
	followsAbbreviation := previous.hasTag(tagUnknown) && len(previous.words[0].Text) <= maxAbbreviationLength
	return index == 0 || (spans[index].followsAny(".?!") && !followsAbbreviation)
}

func isCapitalizedName(spans spanList, index int) bool {
	current := spans.get(index)
	return current.isCapitalized() && !current.hasTag(tagCategory) &&
		(current.hasTag(tagUnknown) || isCapitalizedAsName(spans, index))
}

// startsName decides about the first word of a sentence, which always has a capital.
func startsName(first, next *span) bool {
	if !hasUnexpectedCapital(next) || next.hasTag(tagFilter) {
		return false
	}
	if first.hasTag(tagPraise, tagQuality, tagQualityNoun, tagNamePrefix, tagNumber, tagDayPart) && first.filter == nil {
		return true
	}
	if first.hasTag(tagOrdinary) && next.hasTag(tagCategory) {
		return true
	}
	// "Not Just Soup" is a name, and "Not Marlowe's" is a negation.
	canNextStartName := isNamePart(next) || next.hasTag(tagPraise, tagQuality, tagNamePrefix, tagDistrict)
	return !canNextStartName && !first.hasTag(tagRequest, tagNameCue, tagLocationCue, tagArticle, tagFilter, tagOpen)
}

// hasUnexpectedCapital is false for words that are often capitalized: "Thai", "Sunday", "BBQ", "I'm".
func hasUnexpectedCapital(s *span) bool {
	switch {
	case !s.isCapitalized() || s.isUpperCase() || s.followsPause() || s.hasTag(tagDay, tagCapitalized):
		return false
	case s.category != nil:
		return s.category.Kind != taxonomy.KindCuisine && (s.category.Kind != taxonomy.KindDish || len(s.words) == 1)
	default:
		return !strings.HasPrefix(s.words[0].Text, "I'") && !strings.HasPrefix(s.words[0].Text, "I’")
	}
}

func isPunctuatedAsName(spans spanList, index int) bool {
	current, previous, next := spans[index], spans.get(index-1), spans.get(index+1)
	touchesAmpersand := slices.ContainsFunc(spanList{previous, next}, func(s *span) bool {
		return s.hasTag(tagAnd) && s.words[0].Text == "&"
	})
	touchesN := (previous.isWord("n") || next.isWord("n")) && !current.hasTag(tagRequest, tagNameCue)
	return (touchesAmpersand && current.isCapitalized() && current.filter == nil) || touchesN ||
		isHyphenatedName(previous, current) || isHyphenatedName(current, next)
}

// isHyphenatedName is true in "Wok-a-Way", and false in "Texan-style" and "non-stuffy".
func isHyphenatedName(first, second *span) bool {
	return len(first.words) > 0 && len(second.words) > 0 && second.words[0].Separator == "-" &&
		(first.hasTag(tagUnknown, tagProperNoun) || second.hasTag(tagUnknown, tagProperNoun)) &&
		!first.hasTag(tagNegation, tagFilter) && (second.isCapitalized() || len(second.words[0].Text) <= 2)
}

// markWeekdayNames keeps the weekday in "Violet Tuesday".
func markWeekdayNames(spans spanList) spanList {
	for index, current := range spans {
		isWeekday := current.hasTag(tagDay) && current.value < weekdayCount
		if isWeekday && spans.get(index-1).hasTag(tagUnknown) && !current.followsPause() && !endsInS(spans[index-1]) {
			current.setTag(tagUnknown)
		}
	}
	return spans
}
