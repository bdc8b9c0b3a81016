package geocoding

import (
	"context"
	"slices"
	"strings"
	"unicode"

	"github.com/hbollon/go-edlib"

	"saybite/internal/geo"
)

const (
	// minMisspelledLength excludes short names, of which one edit usually gives another real name.
	minMisspelledLength = 7
	// correctPrefixLength is how many characters a misspelled name must share with the correct one.
	correctPrefixLength = 3
)

// findAroundNamedArea resolves a query whose last words name an area that is not in the location's
// address: a neighborhood, the metropolis next to a suburb, or a city in another language.
func (r *Repository) findAroundNamedArea(ctx context.Context, words []string, position *geo.Point) ([]match, error) {
	for _, split := range listSplits(words) {
		// "North Salem" is no request for Salem's North Street.
		if slices.Contains(directions, split.nameKey) {
			continue
		}
		areas, err := r.findMatches(ctx, buildExactPatterns(split.areaWords, exactMatch), position)
		if err != nil {
			return nil, err
		}
		index := slices.IndexFunc(areas, func(area match) bool { return area.Kind == kindCity || area.Kind == kindNeighborhood })
		if index < 0 {
			continue
		}
		center := areas[index].Point
		matches, err := r.findMatches(ctx, buildVicinityPatterns(split), &center)
		if matches = keepVicinity(matches, center); err != nil || len(matches) > 0 {
			return matches, err
		}
	}
	return nil, nil
}

// findMisspelledName returns the locations whose name is one edit away from nameKey. With a
// position, it returns only near ones, because a distant one is more likely a coincidence.
func (r *Repository) findMisspelledName(ctx context.Context, nameKey string, position *geo.Point) ([]match, error) {
	characters := []rune(nameKey)
	if len(characters) < minMisspelledLength || strings.ContainsFunc(nameKey, unicode.IsDigit) {
		return nil, nil
	}
	matches, err := r.findMatches(ctx, []pattern{newPrefixPattern(string(characters[:correctPrefixLength]))}, position)
	if position != nil {
		matches = keepVicinity(matches, *position)
	}
	return slices.DeleteFunc(matches, func(m match) bool { return !isMisspelling(nameKey, NormalizeName(m.Name)) }), err
}

func isMisspelling(typedKey, nameKey string) bool {
	// In "Avenue A", another letter is another street.
	hasSingleLetter := slices.ContainsFunc(strings.Fields(nameKey), func(word string) bool { return len(word) == 1 })
	return !hasSingleLetter && edlib.OSADamerauLevenshteinDistance(typedKey, nameKey) == 1
}
