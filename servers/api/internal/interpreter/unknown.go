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
	"less", "ly", "ment", "ness", "onal", "ous", "py", "sy", "tic", "tion", "tions", "ty", "zy",
}

// classifyUnknownPhrase decides what spans[start:end] is: tagName, tagKeyword,
// tagCandidate or tagUnsupported.
func classifyUnknownPhrase(spans spanList, start, end int) tag {
	phrase, next := spans[start:end], spans.get(end)
	cue, isIndefinite := findCue(spans, start)
	hasCategory := phrase.containsTag(tagCategory)
	followsNameCue := (cue.hasTag(tagNameCue) || isDistanceFilter(cue)) && !isIndefinite

	switch {
	case len(phrase) == len(spans), isSpelledAsName(phrase, start):
		return tagName
	case hasOnlyEnglishWords(phrase) && isDescription(phrase, next, followsNameCue, isIndefinite):
		return tagUnsupported
	case followsNameCue:
		return tagName
	case hasCategory && !cue.hasTag(tagDescriptionCue):
		return tagKeyword
	case next.hasTag(tagQualityNoun), cue.hasTag(tagDescriptionCue, tagPossessive), cue.hasTag(tagFeatureCue) && isIndefinite:
		return tagUnsupported
	case cue.hasTag(tagFoodCue, tagNegation):
		return tagKeyword
	default:
		return tagCandidate
	}
}

// findCue returns the span that introduces the phrase at start, and whether "a" or "some" follows it.
func findCue(spans spanList, start int) (cue *span, isIndefinite bool) {
	index := start - 1
	for ; spans.get(index).hasTag(tagArticle, tagIndefinite, tagPraise, tagQuality); index-- {
		isIndefinite = isIndefinite || spans[index].hasTag(tagIndefinite)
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
func isDescription(phrase spanList, next *span, followsNameCue, isIndefinite bool) bool {
	if phrase.containsTag(tagCategory) {
		return isIndefinite && phrase[len(phrase)-1].hasTag(tagCategory)
	}
	return !followsNameCue || next.hasTag(tagDining, tagVenue, tagQualityNoun)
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

// resolveSubject leaves either one name, or foods and keywords. What else could
// have been the subject is unsupported: no record tells whether Luca serves tiramisu.
func resolveSubject(spans spanList) spanList {
	subjects := spans.selectByTag(tagFood, tagName, tagKeyword, tagCandidate)
	if len(subjects) == 0 {
		return spans
	}
	// A final "s" is probably a possessive without its apostrophe.
	if first := subjects[0]; first.hasTag(tagCandidate) && !subjects.containsTag(tagName) &&
		(endsInS(first) || !subjects.containsTag(tagFood, tagKeyword)) {
		first.setTag(tagName)
	}
	nameIndex := subjects.findIndex(tagName)
	for index, subject := range subjects {
		if subject.hasTag(tagCandidate) || (nameIndex >= 0 && index != nameIndex) {
			subject.setTag(tagUnsupported)
		}
	}
	return spans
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
