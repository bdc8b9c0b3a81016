package interpreter

import (
	"math"
	"strconv"
	"strings"
)

const (
	digits          = "0123456789"
	currencySymbols = "$€£"
	maxRating       = 5
	// maxMinRating is the lowest rating that rounds to five stars. Almost no place has exactly 5.
	maxMinRating = 4.5
)

// maxAmountByPriceLevel holds the highest cost of a meal at price levels 1 to 3.
var maxAmountByPriceLevel = []float64{10, 30, 60}

func parseUnlistedWord(normalizedWord string) meaning {
	if value, err := strconv.ParseUint(normalizedWord, 10, 32); err == nil {
		return meaning{tags: []tag{tagNumber}, value: float64(value)}
	}
	return meaning{tags: []tag{tagUnknown}}
}

// joinNumbers merges the words of one number: "4.5", "twenty five", "four and a half".
func joinNumbers(spans spanList) spanList {
	for index := 0; index+1 < len(spans); index++ {
		first, second := spans[index], spans[index+1]
		if !first.hasTag(tagNumber) || !second.hasTag(tagNumber) {
			continue
		}
		addend := second.value
		isCompound := first.value >= 20 && math.Mod(first.value, 10) == 0 && addend > 0 && addend < 10 && !second.followsAny(":")
		if second.words[0].Separator == "." {
			addend /= math.Pow10(len(second.words[0].Normalized))
		} else if isFraction := addend > 0 && addend < 1; !isFraction && !isCompound {
			continue
		}
		spans = spans.mergeRange(index, index+2, tagNumber)
		spans[index].value = first.value + addend
	}
	return spans
}

// markDistances reads "two miles" and "a ten minute walk" as a radius.
func markDistances(spans spanList) spanList {
	for index := 0; index+1 < len(spans); index++ {
		amount, unit := spans[index], spans[index+1]
		if !unit.hasTag(tagDistanceUnit) || !amount.hasTag(tagNumber, tagIndefinite) {
			continue
		}
		if isDuration(spans.get(index-1), unit) || isOppositeBound(spans, index, tagLowerBound) {
			spans = spans.mergeRange(index-1, index+2, tagUnsupported)
			continue
		}
		radiusKm := unit.value
		if amount.hasTag(tagNumber) {
			radiusKm *= amount.value
		}
		radiusKm = min(max(math.Round(radiusKm*1000)/1000, minRadiusKm), maxRadiusKm)
		spans = spans.mergeIntoFilter(index, index+2, filter{RadiusKm: radiusKm, IsNear: true})
	}
	return spans
}

// isDuration separates "in ten minutes" from "within ten minutes" and "in ten minutes' walk".
func isDuration(cue, unit *span) bool {
	return cue.isWord("in") && len(unit.words) == 1 && strings.HasPrefix(unit.words[0].Normalized, "min")
}

// isOppositeBound reports whether the amount at index follows bound, which no field of the intent
// expresses for it: "more than five miles", unless a negation reverses it.
func isOppositeBound(spans spanList, index int, bound tag) bool {
	return spans.get(index-1).hasTag(bound) && !spans[:index].containsTag(tagNegation)
}

// markRatings reads "four stars", "rated at least 4.5" and "3 or 4 stars" as a minimum rating.
func markRatings(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if !isRatingValue(spans[index]) {
			continue
		}
		cueIndex, end := index-1, index+1
		for spans.get(cueIndex).hasTag(tagLowerBound, tagNameLink) {
			cueIndex--
		}
		if spans.get(end).hasTag(tagOr, tagUntil) && isRatingValue(spans.get(end+1)) {
			end += 2
		}
		switch hasUnit := spans.get(end).hasTag(tagRating); {
		case hasUnit && isOppositeBound(spans, index, tagUpperBound):
			spans = spans.mergeRange(index-1, end+1, tagUnsupported)
		case hasUnit, spans.get(cueIndex).hasTag(tagRating):
			spans = spans.mergeIntoFilter(index, end, filter{MinRating: min(spans[index].value, spans[end-1].value, maxMinRating)})
		}
	}
	return spans
}

// isRatingValue is false for 1, because "one" is a pronoun in "the best rated one".
func isRatingValue(s *span) bool {
	return s.hasTag(tagNumber) && s.value > 1 && s.value <= maxRating
}

// markPrices reads "$15", "ten bucks" and "under 20" as a price level.
func markPrices(spans spanList) spanList {
	for index, current := range spans {
		previous := spans.get(index - 1)
		hasCurrency := current.followsAny(currencySymbols) || spans.get(index+1).hasTag(tagCurrency)
		switch {
		case !current.hasTag(tagNumber):
		case hasCurrency && previous.hasTag(tagLowerBound):
			current.setFilter(filter{MinPriceLevel: getPriceLevel(current.value + 1)})
		case hasCurrency || previous.hasTag(tagUpperBound):
			current.setFilter(filter{MaxPriceLevel: getPriceLevel(current.value)})
		}
	}
	return spans
}

func getPriceLevel(amount float64) int {
	for index, maxAmount := range maxAmountByPriceLevel {
		if amount <= maxAmount {
			return index + 1
		}
	}
	return highestPriceLevel
}

// markCounts makes a party size or a delay unsupported: "a table for six", "ten people", "in an hour".
func markCounts(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		amount, previous, start, end := spans[index], spans.get(index-1), index, index+1
		if previous.hasTag(tagNameLink, tagLocationCue, tagFeatureCue, tagUpperBound) || previous.isWord("within") {
			start--
		}
		hasCue := amount.hasTag(tagNumber) && spans.get(start-1).hasTag(tagCountCue)
		hasUnit := amount.hasTag(tagNumber, tagIndefinite) && spans.get(end).hasTag(tagCountUnit)
		if hasCue {
			start--
		}
		if hasUnit {
			end++
		}
		if hasCue || hasUnit {
			spans, index = spans.mergeRange(start, end, tagUnsupported), start
		}
	}
	return spans
}
