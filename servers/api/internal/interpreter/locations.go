package interpreter

import "slices"

// minPostcode is the lowest number that is read as a postcode.
const minPostcode = 500

// markLocations reads "in Cambridge", "on Newbury Street" and "downtown". A
// location that no geocoder can find, such as "near my hotel", is unsupported.
func markLocations(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if spans[index].hasTag(tagDistrict) {
			spans = spans.mergeRange(index, findLocationEnd(spans, index), tagFilter)
			spans[index].setFilter(filter{location: spans[index].formatText()})
		} else if isLocationCue(spans, index) {
			spans = markLocationAfter(spans, index)
		}
	}
	return spans
}

func isLocationCue(spans spanList, index int) bool {
	previous := spans.get(index - 1)
	if spans[index].hasTag(tagOriginCue) {
		// "Two miles from Fenway", "the closest pizza to Fenway".
		followsSubject := previous.hasTag(tagCategory, tagUnknown, tagDining, tagVenue)
		return isDistanceFilter(previous) || (followsSubject && !spans[index].hasTag(tagNameLink) &&
			slices.ContainsFunc(spans[:index], isDistanceFilter))
	}
	return spans[index].hasTag(tagLocationCue, tagAt)
}

func markLocationAfter(spans spanList, cueIndex int) spanList {
	determiner, start := spans.get(cueIndex+1), cueIndex+1
	if determiner.hasTag(tagArticle, tagIndefinite, tagPossessive) {
		start++
	}
	end := findLocationEnd(spans, start)
	if end == start || isRestaurantName(spans, cueIndex, end) {
		return spans
	}
	isGeneric := end-start == 1 && spans[start].hasTag(tagLocationNoun)
	if isGeneric || spans[cueIndex].hasTag(tagQuality) || determiner.hasTag(tagIndefinite, tagPossessive) {
		return spans.mergeRange(cueIndex, end, tagUnsupported)
	}
	spans = spans.mergeRange(start, end, tagFilter)
	return spans.mergeIntoFilter(cueIndex, start+1, filter{location: spans[start].formatText()})
}

// isRestaurantName is true for "at Luca" and "in Murphy's Pub", and false for
// "at Union Square" and "Luca at Ashmont".
func isRestaurantName(spans spanList, cueIndex, end int) bool {
	cue, last, next := spans[cueIndex], spans[end-1], spans.get(end)
	followsName := spans.get(cueIndex-1).hasTag(tagUnknown, tagProperNoun) && spans[cueIndex-1].isCapitalized()
	if !cue.hasTag(tagLocationCue, tagOriginCue) && !followsName {
		return !last.hasTag(tagLocationNoun, tagDistrict) || next.hasTag(tagCategory)
	}
	return isVenueType(next) && !next.followsPause() && !isDistanceFilter(cue)
}

// findLocationEnd returns the index after the location that begins at start, or start if there is none.
func findLocationEnd(spans spanList, start int) int {
	end := start
	for index := start; index < len(spans); index++ {
		current, next := spans[index], spans.get(index+1)
		isAdjective := current.hasTag(tagNamePrefix, tagPraise, tagQuality, tagNumber)
		switch {
		case index == end && end > start && isStateCode(current) && !spans[start].isUpperCase():
			return index + 1
		case index > start && current.followsPause() && (!current.hasTag(tagUnknown) || next.hasTag(tagCategory)):
			return end
		case current.hasTag(tagUnknown, tagProperNoun, tagLocationNoun, tagDistrict),
			current.hasTag(tagNumber) && (current.value >= minPostcode || spans[index-1].hasTag(tagLocationNoun)):
			end = index + 1
		case isAdjective && index == start:
			// "New York", "Little Italy", "12 Oak Street".
		case (isAdjective || current.hasTag(tagCategory, tagOrdinary, tagQualityNoun)) && next.hasTag(tagLocationNoun):
			// "French Quarter".
		case current.hasTag(tagNameLink, tagAnd) && index == end && end > start && next.hasTag(tagUnknown, tagProperNoun):
			// "Museum of Science", "Fifth and Main".
		default:
			return end
		}
	}
	return end
}

// isStateCode is true for "OR" and "ME", which are otherwise English words.
func isStateCode(s *span) bool {
	return len(s.words) == 1 && len(s.words[0].Text) == 2 && s.isCapitalized() && s.isUpperCase()
}
