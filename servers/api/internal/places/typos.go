package places

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/hbollon/go-edlib"
	"gorm.io/gorm"

	"saybite/internal/taxonomy"
)

const (
	// A shorter name is one edit away from too many unrelated words.
	minLengthForOneEdit  = 6
	minLengthForTwoEdits = 10
	tooManyEdits         = 3
	// A first word alone is weak evidence: "durian" is a food, not a misspelling of "Dorian Cafe".
	minLengthForFirstWordEdit = 8
	// typoKeyLength is the number of leading letters that the typo terms are built from.
	typoKeyLength = 5
)

var soundAlikeReplacer = strings.NewReplacer(
	"ph", "f", "ay", "e", "ee", "i", "ey", "i", "oo", "u", "c", "k", "q", "k", "x", "ks", "y", "i", "z", "s",
)

// findSimilarNames returns the names in the search area with the fewest edits from the search text.
// It ignores the request's filters, so that a closed restaurant is not replaced by a similar name.
func findSimilarNames(db *gorm.DB, request request) ([]string, error) {
	textKey := taxonomy.BuildNameKey(request.subject.NameText)
	trimmedKey := taxonomy.BuildNameKey(trimTrailingCategories(request.subject))
	typoTerms := taxonomy.AppendUnique(buildTypoTerms(textKey), buildTypoTerms(trimmedKey)...)
	isCandidate := matchAll(
		matchAnyNameTerm(typoTerms...), matchCoarseCells(request.origin, request.radiusM), matchMaxDistance(request.origin, request.radiusM),
	)
	candidates, err := scanRows(db.Raw("SELECT DISTINCT name FROM places WHERE ?", isCandidate), func(name *string) []any {
		return []any{name}
	})
	if err != nil {
		return nil, err
	}

	var similarNames []string
	lowestEditCount := tooManyEdits - 1
	for _, name := range candidates {
		editCount := min(countPrefixEdits(textKey, *name), countEdits(trimmedKey, taxonomy.BuildNameKey(*name)))
		if editCount < lowestEditCount {
			similarNames, lowestEditCount = nil, editCount
		}
		if editCount == lowestEditCount {
			similarNames = append(similarNames, *name)
		}
	}
	return similarNames, nil
}

// countPrefixEdits returns the lowest countEdits between textKey and any leading words of name.
func countPrefixEdits(textKey, name string) int {
	lowestEditCount, prefixKey := tooManyEdits, ""
	words := taxonomy.SplitNameWords(name)
	for index, word := range words {
		prefixKey += word
		isShortFirstWord := index == 0 && len(words) > 1 && utf8.RuneCountInString(word) < minLengthForFirstWordEdit
		if editCount := countEdits(textKey, prefixKey); editCount == 0 || !isShortFirstWord {
			lowestEditCount = min(lowestEditCount, editCount)
		}
	}
	return lowestEditCount
}

// countEdits compares the keys as they are spelled and as they sound.
func countEdits(textKey, nameKey string) int {
	return min(countLetterEdits(textKey, nameKey), countLetterEdits(foldSpelling(textKey), foldSpelling(nameKey)))
}

// countLetterEdits returns tooManyEdits when the keys differ by more than a typo.
func countLetterEdits(textKey, nameKey string) int {
	editCount := edlib.OSADamerauLevenshteinDistance(textKey, nameKey)
	if editCount > getMaxEditCount(textKey, nameKey) {
		return tooManyEdits
	}
	return editCount
}

func getMaxEditCount(textKey, nameKey string) int {
	switch length := max(utf8.RuneCountInString(textKey), utf8.RuneCountInString(nameKey)); {
	case length >= minLengthForTwoEdits:
		return 2
	case length >= minLengthForOneEdit:
		return 1
	default:
		return 0
	}
}

// foldSpelling gives one spelling to letters that sound alike, which a speech recognizer confuses.
func foldSpelling(key string) string {
	return string(slices.Compact([]rune(soundAlikeReplacer.Replace(key))))
}

// buildTypoTerms returns the leading letters of key with each letter but the first deleted in turn.
// Two keys share a term when they have the same initial and at most one edit in those letters.
func buildTypoTerms(key string) []string {
	// The padding lets a short key share a term with the same key plus one letter.
	letters := []rune(foldSpelling(key) + strings.Repeat(" ", typoKeyLength))[:typoKeyLength]
	terms := make([]string, 0, typoKeyLength-1)
	for index := 1; index < typoKeyLength; index++ {
		terms = append(terms, typoTermMarker+string(letters[:index])+string(letters[index+1:]))
	}
	return terms
}
