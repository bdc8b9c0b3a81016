package interpreter

import "slices"

const (
	// minPostcode is the lowest number that is read as a postcode after a preposition.
	minPostcode = 500
	// postcodeLength is the number of digits that make a postcode without one.
	postcodeLength = 5
)

// markLocations reads "in Cambridge", "on Newbury Street" and "downtown". A
// location that no geocoder can find, such as "near my hotel", is unsupported.
func markLocations(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if spans[index].hasTag(tagDistrict) {
			end := findLocationEnd(spans, index)
			spans = spans.mergeIntoFilter(index, end, newLocationFilter(spans[index:end]))
		} else if isLocationCue(spans, index) {
			spans = markLocationAfter(spans, index)
		}
	}
	return spans
}

// markLocationsBesideFood reads a location that has no preposition: "Union Square tacos", "tacos
// union square", "tacos, Salem" and "tacos 60614". "Union Square Tacos" is a name.
func markLocationsBesideFood(spans spanList) spanList {
	for start := 0; start < len(spans); start++ {
		if !spans[start].hasTag(tagUnknown, tagProperNoun, tagNumber, tagOrdinary) {
			continue
		}
		end := findLocationEnd(spans, start)
		if end > start && (isLocationBeforeFood(spans, start, end) || isLocationAfterFood(spans, start, end)) {
			spans = spans.mergeIntoFilter(start, end, newLocationFilter(spans[start:end]))
		}
	}
	return spans
}

func isLocationBeforeFood(spans spanList, start, end int) bool {
	noun, food := spans[end-1], spans.get(end)
	return end-start > 1 && noun.hasTag(tagLocationNoun) && noun.isCapitalized() &&
		isFoodNoun(food) && !hasUnexpectedCapital(food) && !isNamePart(spans.get(start-1)) && !isVenueType(spans.get(end+1))
}

func isLocationAfterFood(spans spanList, start, end int) bool {
	food, first, last, next := spans.get(start-1), spans[start], spans[end-1], spans.get(end)
	isPostcode := first.value >= minPostcode && len(first.words[0].Text) == postcodeLength
	switch {
	case !isFoodNoun(food), start > 1 && hasUnexpectedCapital(food):
		return false
	case spans[:start].containsTag(tagUnknown, tagProperNoun), isNamePart(next), next.hasTag(tagDining):
		return false
	case end-start > 1 && last.hasTag(tagLocationNoun), isPostcode:
		return true
	default:
		// Recognizers also write names as "burger Baron" and "cafe Luca", but not with a plural or a comma.
		isSeparate := first.followsAny(",") || (endsInS(food) && !food.isCapitalized())
		return isSeparate && first.hasTag(tagUnknown) && first.isCapitalized() && !last.hasPossessiveEnding()
	}
}

// isFoodNoun is true for a food, and for a noun such as "restaurants" or "lunch".
func isFoodNoun(s *span) bool {
	return s.hasTag(tagCategory, tagDining, tagDayPart) && !s.hasTag(tagFoodCue, tagNegation)
}

func isLocationCue(spans spanList, index int) bool {
	previous := spans.get(index - 1)
	if spans[index].hasTag(tagOriginCue) {
		// "Two miles from Ashmont", "the closest pizza to Ashmont".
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
	return spans.mergeIntoFilter(cueIndex, end, newLocationFilter(spans[start:end]))
}

func newLocationFilter(parts spanList) filter {
	return filter{location: joinSpans(parts).formatText()}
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
			current.hasTag(tagNumber) && (current.value >= minPostcode || spans.get(index-1).hasTag(tagLocationNoun)):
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
