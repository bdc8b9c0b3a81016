package formats

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	digits        = "0123456789"
	maxRating     = 5
	maxPriceLevel = 4
)

// groupedIntegerPattern matches "1,234", "1.234" and "1 234", with or without a zero fraction.
var groupedIntegerPattern = regexp.MustCompile(`^([1-9]\d{0,2}(?:[,.'’\p{Zs}]\d{3})+)(?:[.,]00?)?$`)

// parseDecimal accepts a decimal point or comma. Coordinates and ratings are below 1,000, so a
// comma in them never groups thousands.
func parseDecimal(text string) (value float64, isValid bool) {
	text = strings.Replace(strings.Replace(text, ",", ".", 1), "−", "-", 1)
	value, err := strconv.ParseFloat(text, 64)
	return value, err == nil && !math.IsNaN(value) && !math.IsInf(value, 0)
}

// parseRating reads "4.5", "4,5" or "4.5/5". It returns nil for any other text.
func parseRating(text string) *float64 {
	rating, isValid := parseDecimal(strings.TrimSuffix(text, "/5"))
	if !isValid || rating < 0 || rating > maxRating {
		return nil
	}
	return &rating
}

// parseCount reads a whole number such as "1234", "1,234" or "1234.0". It returns nil for any other text.
func parseCount(text string) *int {
	if count, err := strconv.ParseUint(text, 10, 31); err == nil {
		return new(int(count))
	}
	if match := groupedIntegerPattern.FindStringSubmatch(text); match != nil {
		text = normalizeKey(match[1])
	}
	count, isValid := parseDecimal(text)
	if !isValid || count < 0 || count > math.MaxInt32 || count != math.Trunc(count) {
		return nil
	}
	return new(int(count))
}

// parsePriceLevel reads "2" or "$$". It returns nil for any other text.
func parsePriceLevel(text string) *int {
	level := parseCurrencySigns(text)
	if level == nil {
		level = parseCount(text)
	}
	if level == nil || *level < 1 || *level > maxPriceLevel {
		return nil
	}
	return level
}

// parseCurrencySigns reads "$" to "$$$$" in any currency. It returns nil for any other text.
func parseCurrencySigns(text string) *int {
	level := utf8.RuneCountInString(text)
	hasOtherCharacter := strings.ContainsFunc(text, func(character rune) bool { return !unicode.Is(unicode.Sc, character) })
	if hasOtherCharacter || level < 1 || level > maxPriceLevel {
		return nil
	}
	return &level
}
