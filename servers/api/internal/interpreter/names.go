package interpreter

import (
	"strings"

	"saybite/internal/taxonomy"
)

// markProperNouns finds the known words that belong to a name, by their
// capitals ("Good Times") or their neighbors ("Ruby Tuesday", "Pick-n-Mix").
func markProperNouns(spans spanList) spanList {
	trustsCapitals := hasSentenceCase(spans)
	for index, current := range spans {
		previous, next := spans.get(index-1), spans.get(index+1)
		// A capital on the first word of a sentence counts only with one on the second.
		isCapitalized := trustsCapitals && current.isCapitalized() &&
			((index > 0 && !current.followsAny(".?!")) || hasUnexpectedCapital(next))
		switch {
		case isCapitalized && current.hasTag(tagPraise, tagQuality, tagQualityNoun, tagNamePrefix, tagNumber, tagVenue),
			isCapitalized && index > 0 && current.hasTag(tagOrdinary) && !current.hasTag(tagLocationNoun),
			!current.hasTag(tagUnknown, tagCategory) && (isHyphenatedName(previous, current) || isHyphenatedName(current, next)),
			// "Take me to On the Border".
			current.hasTag(tagLocationCue) && current.isCapitalized() && previous.hasTag(tagNameCue):
			current.setTag(tagProperNoun)
		}
	}
	return spans
}

// hasSentenceCase is false for "Cheap Pizza Near Me" and for text in capitals.
func hasSentenceCase(spans spanList) bool {
	hasLowerCase := false
	for index, current := range spans {
		text := current.words[0].Text
		hasLowerCase = hasLowerCase || text != strings.ToUpper(text)
		isTitleCase := index > 0 && current.isCapitalized() && !current.followsAny(".?!")
		if isTitleCase && (isDistanceFilter(current) || current.hasTag(tagOpen, tagRequest, tagFeatureCue)) {
			return false
		}
	}
	return hasLowerCase
}

func hasUnexpectedCapital(s *span) bool {
	if !s.isCapitalized() || s.followsPause() || s.words[0].Text == strings.ToUpper(s.words[0].Text) {
		return false
	}
	if s.category != nil {
		return s.category.Kind != taxonomy.KindCuisine && s.category.Kind != taxonomy.KindDish
	}
	return s.hasTag(tagUnknown, tagOrdinary, tagQualityNoun, tagNameSuffix)
}

// isHyphenatedName is true in "Chick-fil-A", and false in "cajun-style" and "shellfish-free".
func isHyphenatedName(first, second *span) bool {
	return len(first.words) > 0 && len(second.words) > 0 && second.words[0].Separator == "-" &&
		(first.hasTag(tagUnknown, tagProperNoun) || second.hasTag(tagUnknown, tagProperNoun)) &&
		!first.hasTag(tagNegation, tagFilter) && !second.hasTag(tagAllergySuffix, tagQuality, tagOrdinary)
}

// markWeekdayNames keeps the weekday in "Ruby Tuesday".
func markWeekdayNames(spans spanList) spanList {
	for index, current := range spans {
		isWeekday := current.hasTag(tagDay) && current.value < weekdayCount
		if isWeekday && spans.get(index-1).hasTag(tagUnknown) && !current.followsPause() && !endsInS(spans[index-1]) {
			current.setTag(tagUnknown)
		}
	}
	return spans
}

// groupNames extends each unknown word to the name or food that it is part of,
// and decides from the context what that is.
func groupNames(spans spanList) spanList {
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
		for _, part := range spans[start:end].selectByTag(tagUnknown, tagProperNoun) {
			part.tags = []tag{tagQuality, tagOrdinary}
		}
	}
	return spans
}

// isNameAnchor reports whether the span at index can only be explained as part of a name.
func isNameAnchor(spans spanList, index int) bool {
	current, previous, next := spans[index], spans.get(index-1), spans.get(index+1)
	switch {
	case current.hasTag(tagNameSuffix):
		return previous.hasTag(tagCategory) && !current.followsPause()
	case current.hasTag(tagNumber):
		// "The 99 Restaurant". Smaller numbers count people.
		return current.value > 20 && next.hasTag(tagDining, tagCategory)
	case current.hasTag(tagLocationNoun):
		return !current.hasTag(tagQuality, tagQualityNoun) && (previous.hasTag(tagCategory) || next.hasTag(tagCategory))
	default:
		return current.hasTag(tagUnknown, tagProperNoun)
	}
}

func isNamePart(s *span) bool {
	return s.hasTag(tagUnknown, tagProperNoun, tagCategory, tagNumber, tagNameSuffix, tagLocationNoun, tagDistrict, tagPreparation)
}

func findNameStart(spans spanList, start int) int {
	for start > 0 && !spans[start].followsPause() {
		previous, beforePrevious := spans[start-1], spans.get(start-2)
		switch {
		case isNamePart(previous), previous.hasTag(tagNamePrefix), isDietFilter(previous),
			// "Great Wall" is a name, but "a great hakarl" and "serves great hakarl" are not.
			previous.hasTag(tagPraise) && !strings.HasSuffix(previous.words[0].Normalized, "est") &&
				!beforePrevious.hasTag(tagIndefinite, tagFoodCue, tagFeatureCue, tagDescriptionCue):
			start--
		case previous.hasTag(tagAnd, tagNameLink) && beforePrevious.hasTag(tagCategory, tagNameSuffix):
			start -= 2
		default:
			return start
		}
	}
	return start
}

func findNameEnd(spans spanList, anchorIndex int) int {
	end := anchorIndex + 1
	for end < len(spans) && !spans[end].followsPause() {
		previous, current, next := spans[end-1], spans[end], spans.get(end+1)
		followsInitial := len(previous.words[0].Text) == 1 && previous.hasTag(tagUnknown)
		switch {
		case isNamePart(current), followsInitial && current.hasTag(tagPraise, tagOrdinary, tagQuality):
			end++
		case current.hasTag(tagAnd) && next.hasTag(tagUnknown) && hasEnglishEnding(next):
			return end
		case isNameInfix(current) && isNamePart(next) && !next.hasTag(tagNumber) && !next.followsPause():
			end += 2
		default:
			return end
		}
	}
	return end
}

// isNameInfix reports whether s belongs to a name when parts of the name surround it.
func isNameInfix(s *span) bool {
	return isDietFilter(s) || s.hasTag(tagAnd, tagNameLink, tagArticle, tagNamePrefix, tagPraise, tagQuality)
}

func isDietFilter(s *span) bool {
	return s.filter != nil && s.filter.Diet != ""
}

func endsInS(s *span) bool {
	return strings.HasSuffix(s.words[len(s.words)-1].Normalized, "s")
}
