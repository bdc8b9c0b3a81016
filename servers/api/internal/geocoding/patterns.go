package geocoding

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// maxAreaWordCount bounds the ways to split a query into a name and the areas that follow it.
const maxAreaWordCount = 7

// matchLevel orders the results of a query. A lower level comes first.
type matchLevel int32

const (
	exactMatch matchLevel = iota
	// simplifiedMatch is exact once some words of the query are ignored.
	simplifiedMatch
	prefixMatch
)

var (
	// centerRegexp matches a normalized query that means the center of the diner's own city.
	centerRegexp = regexp.MustCompile(`^(downtown|(city|town) cent(er|re))$`)
	// vagueAffixRegexp matches what may surround a name without being part of it, such as a house number.
	vagueAffixRegexp = regexp.MustCompile(`^((near|around|in|on|at) (the )?)?` +
		`((downtown|uptown|midtown|central|greater|(city|town|cent(er|re)) of|\d+[a-z]?) )?` +
		`| (downtown|(city|town) cent(er|re)|city|area|district|neighbou?rhood|station|\d+[a-z]?( \d{4})?( usa?| united states)?)$`)
	// zipCodeRegexp matches a normalized query such as "zip code 04101" or "04101-2802".
	zipCodeRegexp = regexp.MustCompile(`^(?:zip ?(?:code)? )?(\d{5})(?: \d{4})?$`)
)

// cityKeyByNickname applies to a whole name only, because "la" also begins "La Jolla".
var cityKeyByNickname = map[string]string{
	"ny": "new york", "new york city": "new york", "la": "los angeles", "dc": "washington",
	"philly": "philadelphia", "vegas": "las vegas", "nola": "new orleans", "slc": "salt lake city",
}

// pattern selects the locations whose name key lies in an inclusive range and whose area keys
// match a regular expression.
type pattern struct {
	level             matchLevel
	firstKey, lastKey string
	areaExpression    string
}

// querySplit is one reading of a query as a name followed by enclosing areas.
type querySplit struct {
	nameKey   string
	areaWords []string
}

// listSplits returns the readings of words with at least one area word, longest name first.
func listSplits(words []string) []querySplit {
	var splits []querySplit
	for nameLength := len(words) - 1; nameLength >= max(1, len(words)-maxAreaWordCount); nameLength-- {
		splits = append(splits, querySplit{nameKey: buildNameKey(words[:nameLength]), areaWords: words[nameLength:]})
	}
	return splits
}

// buildPatterns returns every reading of a query, which must have at least one word.
func buildPatterns(words []string) []pattern {
	patterns := slices.Concat(buildExactPatterns(words, exactMatch), buildPrefixPatterns(words))
	query := zipCodeRegexp.ReplaceAllString(strings.Join(words, " "), "$1")
	simplifiedWords := splitWords(vagueAffixRegexp.ReplaceAllString(query, ""))
	if len(simplifiedWords) < len(words) {
		patterns = append(patterns, buildExactPatterns(simplifiedWords, simplifiedMatch)...)
	}
	return patterns
}

func buildExactPatterns(words []string, level matchLevel) []pattern {
	patterns := []pattern{newNamePattern(level, buildNameKey(words), "")}
	for _, split := range listSplits(words) {
		patterns = append(patterns, newNamePattern(level, split.nameKey, buildAreaExpression(split.areaWords)))
	}
	for _, typed := range patterns {
		if cityKey, isNickname := cityKeyByNickname[typed.firstKey]; isNickname {
			patterns = append(patterns, newNamePattern(level, cityKey, typed.areaExpression))
		}
	}
	return patterns
}

// buildPrefixPatterns reads the last word as incomplete: "st" may become "Saint" or "Stanford".
func buildPrefixPatterns(words []string) []pattern {
	lastIndex := len(words) - 1
	typedPrefix := strings.TrimSpace(buildNameKey(words[:lastIndex]) + " " + words[lastIndex])
	patterns := []pattern{newPrefixPattern(typedPrefix)}
	if expandedPrefix := buildNameKey(words); !strings.HasPrefix(expandedPrefix, typedPrefix) {
		patterns = append(patterns, newPrefixPattern(expandedPrefix))
	}
	for _, split := range listSplits(words) {
		patterns = append(patterns, newNamePattern(prefixMatch, split.nameKey, buildAreaPrefixExpression(split.areaWords)))
	}
	return patterns
}

// buildVicinityPatterns selects the name of split inside its areas first, then anywhere.
func buildVicinityPatterns(split querySplit) []pattern {
	return []pattern{
		newNamePattern(exactMatch, split.nameKey, buildAreaExpression(split.areaWords)),
		newNamePattern(simplifiedMatch, split.nameKey, ""),
		newPrefixPattern(split.nameKey + " "),
	}
}

func newNamePattern(level matchLevel, nameKey, areaExpression string) pattern {
	return pattern{level: level, firstKey: nameKey, lastKey: nameKey, areaExpression: areaExpression}
}

func newPrefixPattern(prefix string) pattern {
	return pattern{level: prefixMatch, firstKey: prefix, lastKey: prefix + string(unicode.MaxRune)}
}

func buildAreaExpression(words []string) string {
	return buildAreaPrefixExpression(words) + ","
}

// buildAreaPrefixExpression matches comma-separated area keys in which each word continues the
// previous word's key or starts a later one. Normalized words contain no metacharacter.
func buildAreaPrefixExpression(words []string) string {
	return "," + strings.Join(words, "(,|,.*,)?")
}
