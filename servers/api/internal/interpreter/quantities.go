package interpreter

import (
	"math"
	"strconv"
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
		radiusKm := unit.value
		if amount.hasTag(tagNumber) {
			radiusKm *= amount.value
		}
		radiusKm = min(max(math.Round(radiusKm*1000)/1000, minRadiusKm), maxRadiusKm)
		spans = spans.mergeIntoFilter(index, index+2, filter{RadiusKm: radiusKm, IsNear: true})
	}
	return spans
}

// markRatings reads "four stars" and "rated at least 4.5" as a minimum rating.
func markRatings(spans spanList) spanList {
	for index, current := range spans {
		cueIndex := index - 1
		for spans.get(cueIndex).hasTag(tagLowerBound, tagNameLink) {
			cueIndex--
		}
		isRating := spans.get(index+1).hasTag(tagRating) || spans.get(cueIndex).hasTag(tagRating)
		// In "the best rated one", "one" is a pronoun.
		if isRating && current.hasTag(tagNumber) && current.value > 1 && current.value <= maxRating {
			current.setFilter(filter{MinRating: min(current.value, maxMinRating)})
		}
	}
	return spans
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
