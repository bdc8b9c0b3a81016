package geocoding

import (
	"regexp"
	"slices"
	"strings"

	"saybite/internal/taxonomy"
)

// Names are indexed with full words, so that a partly typed word is a prefix of the indexed one.
var expansionByAbbreviation = map[string]string{
	"n": "north", "s": "south", "e": "east", "w": "west",
	"ne": "northeast", "nw": "northwest", "se": "southeast", "sw": "southwest",
	"av": "avenue", "ave": "avenue", "blvd": "boulevard", "cir": "circle", "ct": "court",
	"dr": "drive", "expy": "expressway", "fwy": "freeway", "hwy": "highway", "ln": "lane",
	"pkwy": "parkway", "pl": "place", "plz": "plaza", "rd": "road", "rte": "route",
	"sq": "square", "ter": "terrace", "tpke": "turnpike", "trl": "trail",
	"centre": "center", "ctr": "center", "ft": "fort", "hts": "heights", "jct": "junction",
	"mt": "mount", "pt": "point", "ste": "sainte", "stn": "station", "univ": "university",
	"1st": "first", "2nd": "second", "3rd": "third", "4th": "fourth", "5th": "fifth", "6th": "sixth",
	"7th": "seventh", "8th": "eighth", "9th": "ninth", "10th": "tenth", "11th": "eleventh", "12th": "twelfth",
	"mass": "massachusetts", "penn": "pennsylvania", "nyc": "new york", "sf": "san francisco",
}

var (
	directions           = []string{"north", "south", "east", "west", "northeast", "northwest", "southeast", "southwest"}
	ordinalSuffixByDigit = map[byte]string{'1': "st", '2': "nd", '3': "rd"}
	// initialismPattern matches "N.Y.C." and "D.C".
	initialismPattern = regexp.MustCompile(`\b(?:[A-Za-z]\.)+[A-Za-z]\b`)
)

// NormalizeName returns the form in which the name of a street or other location is compared:
// lower-case words without accents, punctuation, abbreviations or a leading "the".
func NormalizeName(name string) string {
	return buildNameKey(splitWords(name))
}

func splitWords(text string) []string {
	if strings.Contains(text, ".") {
		text = initialismPattern.ReplaceAllStringFunc(text, func(initialism string) string { return strings.ReplaceAll(initialism, ".", "") })
	}
	return strings.Fields(strings.TrimPrefix(taxonomy.NormalizeText(text), "the "))
}

func buildNameKey(words []string) string {
	expandedWords := make([]string, len(words))
	for index, word := range words {
		if index+1 < len(words) && isNumberedStreet(word, words[index+1]) {
			word = formatOrdinal(word)
		}
		expandedWords[index] = expandWord(word, index == 0)
	}
	return strings.Join(expandedWords, " ")
}

// isNumberedStreet matches the two words of "42 St".
func isNumberedStreet(word, nextWord string) bool {
	return strings.Trim(word, "0123456789") == "" && slices.Contains([]string{"street", "avenue"}, expandWord(nextWord, false))
}

func formatOrdinal(number string) string {
	leadingDigits, lastDigit := number[:len(number)-1], number[len(number)-1]
	if suffix, isIrregular := ordinalSuffixByDigit[lastDigit]; isIrregular && !strings.HasSuffix(leadingDigits, "1") {
		return number + suffix
	}
	return number + "th"
}

// cutDirection shortens the name key of "West 14th Street" as people do, but not that of "West Street".
func cutDirection(nameKey string) (shortKey string, hasDirection bool) {
	firstWord, shortKey, _ := strings.Cut(nameKey, " ")
	return shortKey, slices.Contains(directions, firstWord) && strings.Contains(shortKey, " ")
}

func expandWord(word string, isFirst bool) string {
	switch {
	// "St" abbreviates all of these words, so they share the form that is usual in their position.
	case word == "st" || word == "saint" || word == "sankt" || word == "street":
		if isFirst {
			return "saint"
		}
		return "street"
	case strings.HasSuffix(word, "str"): // German: "Hauptstr." is "Hauptstraße".
		return word + "asse"
	case expansionByAbbreviation[word] != "":
		return expansionByAbbreviation[word]
	default:
		return word
	}
}

// buildAreaKey expands no abbreviation, because state codes such as CT and NE look like them.
func buildAreaKey(name string) string {
	return strings.ReplaceAll(taxonomy.NormalizeText(name), " ", "")
}
