package interpreter

import (
	"slices"
	"strings"
)

// maxQuantity is the largest number that is read as a count of dishes.
const maxQuantity = 20

// groupNames extends each unknown word to the name or food that it is part of,
// and decides from the context what that is.
func groupNames(spans spanList) spanList {
	if isBareName(spans) {
		return spans.mergeRange(0, len(spans), tagName)
	}
	for index := 0; index < len(spans); index++ {
		if !isNameAnchor(spans, index) {
			continue
		}
		start, end := findNameStart(spans, index), findNameEnd(spans, index)
		role := classifyUnknownPhrase(spans, start, end)
		if role != tagUnsupported {
			spans, index = spans.mergeRange(start, end, role), start
			continue
		}
		// Only the unknown words are unsupported: "a gnarly burger" still asks for a burger.
		for _, part := range spans[start:end].selectByTag(tagUnknown, tagProperNoun) {
			part.tags = []tag{tagQuality, tagOrdinary}
		}
	}
	return spans
}

// isBareName is true for a request that is only "the lantern room" or "1905". Without
// "the", an unknown word before a noun such as "room" is a quality.
func isBareName(spans spanList) bool {
	if spans[0].hasTag(tagArticle) {
		return len(spans) == 3 && spans[1].hasTag(tagUnknown) && spans[2].hasTag(tagQualityNoun)
	}
	return slices.ContainsFunc(spans, func(s *span) bool { return s.hasTag(tagNumber) && s.value > maxQuantity }) &&
		!slices.ContainsFunc(spans, func(s *span) bool { return !isNamePart(s) })
}

// isNameAnchor reports whether the span at index can only be explained as part of a name.
func isNameAnchor(spans spanList, index int) bool {
	current, previous, next := spans[index], spans.get(index-1), spans.get(index+1)
	switch {
	case current.hasTag(tagNameSuffix):
		return previous.hasTag(tagCategory, tagLocationNoun, tagNamePrefix) && !current.followsPause()
	case current.hasTag(tagNumber):
		// "Cafe 12" and "the 88 Diner". A small number before a food is a quantity.
		followsCategory := previous.hasTag(tagCategory) && !current.followsPause() && current.value > 1
		return followsCategory || (current.value > maxQuantity && next.hasTag(tagDining, tagCategory))
	case current.hasTag(tagLocationNoun):
		return !current.hasTag(tagQuality, tagQualityNoun) && (previous.hasTag(tagCategory) || next.hasTag(tagCategory))
	default:
		return current.hasTag(tagUnknown, tagProperNoun)
	}
}

// isNamePart includes tagPM for a "p" that is no time, and thus an initial.
func isNamePart(s *span) bool {
	return s.hasTag(tagUnknown, tagProperNoun, tagCategory, tagNumber, tagNameSuffix, tagLocationNoun, tagPreparation, tagPM)
}

func findNameStart(spans spanList, anchorIndex int) int {
	start := anchorIndex
	for start > 0 && !spans[start].followsPause() {
		switch {
		case isNamePart(spans[start-1]) || isNamePrefix(spans, start-1):
			start--
		case spans[start-1].hasTag(tagAnd, tagNameLink) && spans.get(start-2).hasTag(tagCategory, tagNameSuffix):
			start -= 2
		default:
			return start
		}
	}
	return start
}

func findNameEnd(spans spanList, anchorIndex int) int {
	end := anchorIndex + 1
	for end < len(spans) && !spans[end].followsPause() &&
		(isNamePart(spans[end]) || isNameInfix(spans, end) || isNameSuffix(spans, end)) {
		end++
	}
	return end
}

// isNamePrefix reports whether the known word at index belongs to the name after it.
func isNamePrefix(spans spanList, index int) bool {
	switch current := spans[index]; {
	case current.hasTag(tagNamePrefix) || isDietFilter(current):
		return true
	case current.hasTag(tagPraise):
		// "Great Wall" is a name, but "a great kolache" and "serves great kolaches" are not.
		return !isSuperlative(current) && !spans.get(index-1).hasTag(tagIndefinite, tagFoodCue, tagFeatureCue, tagDescriptionCue)
	default:
		return current.hasTag(tagOrdinary) && current.isCapitalized() && spans[index+1].isCapitalized()
	}
}

// isNameInfix reports whether the known word at index joins the name before it to a further part.
func isNameInfix(spans spanList, index int) bool {
	switch current, next := spans[index], spans.get(index+1); {
	case !isNamePart(next) || next.hasTag(tagNumber) || next.followsPause():
		return false
	case current.hasTag(tagAnd):
		return current.words[0].Text == "&" || !next.hasTag(tagUnknown) || !hasEnglishEnding(next)
	case isDietFilter(current) || current.hasTag(tagNameLink, tagArticle, tagNamePrefix, tagPraise, tagQuality):
		return true
	default:
		// "North Star Grill".
		return current.hasTag(tagOrdinary, tagRating, tagQualityNoun) && isVenueType(next)
	}
}

// isNameSuffix reports whether the known word at index belongs to the name before it.
func isNameSuffix(spans spanList, index int) bool {
	previous, current := spans[index-1], spans[index]
	switch {
	case current.hasTag(tagDining) || isDietFilter(current):
		return current.isCapitalized()
	case !previous.hasTag(tagUnknown):
		return false
	case current.isWord("a"):
		// It is no article without a noun after it.
		return index+1 == len(spans) || spans[index+1].hasTag(tagLocationCue, tagOpen)
	default:
		followsInitial := len(previous.words[0].Text) == 1
		return followsInitial && current.hasTag(tagPraise, tagOrdinary, tagQuality)
	}
}

// isVenueType is true for words such as "cafe", "pub" and "kitchen".
func isVenueType(s *span) bool {
	return s.hasTag(tagNameSuffix) || (s.category != nil && s.category.IsVenue())
}

func endsInS(s *span) bool {
	return strings.HasSuffix(s.words[len(s.words)-1].Normalized, "s")
}

// joinAlternativeNames makes one subject of "Luca or Verona".
func joinAlternativeNames(spans spanList) spanList {
	for index := len(spans) - 2; index > 0; index-- {
		first, or, second := spans[index-1], spans.get(index), spans.get(index+1)
		if or.hasTag(tagOr) && first.hasTag(tagName, tagKeyword, tagCandidate) && second.hasTag(tagName, tagKeyword, tagCandidate) {
			spans = spans.mergeRange(index-1, index+2, tagName)
			spans[index-1].parts = slices.Concat(first.parts, spanList{or}, second.parts)
		}
	}
	return spans
}

// resolveSubject leaves either one name, or foods and keywords. What else could
// have been the subject is unsupported: no record tells whether Luca serves tiramisu.
func resolveSubject(spans spanList) spanList {
	subjects := spans.selectByTag(tagFood, tagName, tagKeyword, tagCandidate)
	if len(subjects) > 0 && !subjects.containsTag(tagFood, tagName, tagKeyword) {
		subjects[0].setTag(tagName)
	}
	nameIndex := subjects.findIndex(tagName)
	for index, subject := range subjects {
		if subject.hasTag(tagCandidate) || (nameIndex >= 0 && index != nameIndex) {
			subject.setTag(tagUnsupported)
		}
	}
	return spans
}
