package formats

import (
	"fmt"
	"iter"
	"math"
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"saybite/internal/taxonomy"
)

// The app sends names and types back to POST /interpret, so they must fit PlaceSummary in openapi.yaml.
const (
	maxTextLength = 200
	maxTypeLength = 100
	maxTypeCount  = 30
)

const (
	maxWebsiteLength = 2000
	minPhoneDigits   = 5
	// maxPhoneDigits is the 15 digits of E.164, an international prefix and a trunk prefix.
	maxPhoneDigits = 18
)

// cleanText returns value as one line of at most maxTextLength, without control characters.
func cleanText(value string) string {
	if !isPlainASCII(value) {
		value = strings.Join(strings.FieldsFunc(strings.ToValidUTF8(value, ""), isInvisible), " ")
	}
	return strings.TrimSpace(truncateText(value, maxTextLength))
}

// isPlainASCII reports whether value is printable ASCII without repeated spaces, as most text is.
func isPlainASCII(value string) bool {
	for index := range len(value) {
		if value[index] < ' ' || value[index] > '~' || index > 0 && value[index-1:index+1] == "  " {
			return false
		}
	}
	return true
}

func isInvisible(character rune) bool {
	return unicode.IsControl(character) || unicode.IsSpace(character) || character == '\u200b' || character == '\ufeff'
}

// truncateText limits value to maxLength characters.
func truncateText(value string, maxLength int) string {
	if len(value) <= maxLength {
		return value
	}
	characters := []rune(value)
	return string(characters[:min(len(characters), maxLength)])
}

// splitList yields the lower-case items of a list such as "thai; noodles" or "['thai', 'noodles']".
func splitList(value string) iter.Seq[string] {
	return func(yield func(string) bool) {
		for item := range strings.FieldsFuncSeq(strings.ToLower(value), isListSeparator) {
			if item = cleanText(strings.Trim(item, ` []'"`)); item != "" && !yield(item) {
				return
			}
		}
	}
}

func isListSeparator(character rune) bool {
	return character == ';' || character == ',' || character == '|' || character == '\n'
}

func parseTypes(value string) []string {
	var types []string
	for item := range splitList(value) {
		if len(types) < maxTypeCount {
			types = taxonomy.AppendUnique(types, truncateText(item, maxTypeLength))
		}
	}
	return types
}

// validateCoordinates also rejects 0, 0, which exports write for a missing position.
func validateCoordinates(lat, lng float64) *rejection {
	if math.Abs(lat) <= 90 && math.Abs(lng) <= 180 && (lat != 0 || lng != 0) {
		return nil
	}
	return newRejection(CauseInvalidCoordinates, "lat, lng", fmt.Sprintf("%v, %v", lat, lng),
		"degrees within ±90 and ±180, other than 0, 0")
}

// normalizePhone returns the first number of a list, or "" if it cannot be dialed.
func normalizePhone(value string) string {
	if index := strings.IndexFunc(value, isListSeparator); index >= 0 {
		value = value[:index]
	}
	digitCount := 0
	for _, character := range value {
		if unicode.IsDigit(character) {
			digitCount++
		}
	}
	// Spreadsheets rewrite a long number as 1.21256E+10, which loses digits.
	if digitCount < minPhoneDigits || digitCount > maxPhoneDigits || strings.Contains(value, "E+") {
		return ""
	}
	return cleanText(value)
}

// normalizeWebsite returns the first address of a list as an http or https URL, or else "".
func normalizeWebsite(value string) string {
	value, _, _ = strings.Cut(value, ";")
	value = strings.TrimSpace(value)
	if !strings.Contains(value, "://") {
		value = "https://" + value
	}
	parsed, err := url.Parse(value)
	if err != nil || len(value) > maxWebsiteLength || !utf8.ValidString(value) || strings.ContainsFunc(value, unicode.IsControl) {
		return ""
	}
	isWebScheme := parsed.Scheme == "http" || parsed.Scheme == "https"
	if !isWebScheme || parsed.User != nil || !strings.Contains(parsed.Hostname(), ".") {
		return ""
	}
	return parsed.Scheme + strings.ReplaceAll(value[len(parsed.Scheme):], " ", "%20")
}
