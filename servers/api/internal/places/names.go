package places

import (
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/interpreter"
	"saybite/internal/taxonomy"
)

// The kinds of value in the name_terms column, each marked by its first character.
const (
	wholeNameMarker  = "="
	namePrefixMarker = "^"
	typoKeyMarker    = "~"
)

// buildNameTerms returns the name_terms of a place: "^red", "^redfox" and "=redfoxinn" for
// "Red Fox Inn", and its typo terms.
func buildNameTerms(name string) []string {
	nameKey := taxonomy.BuildNameKey(name)
	terms := []string{wholeNameMarker + nameKey}
	for _, prefixKey := range listPrefixKeys(name) {
		terms = append(terms, namePrefixMarker+prefixKey)
	}
	return append(terms, buildTypoTerms(nameKey)...)
}

// listPrefixKeys returns the key of each run of leading words of name, except the whole name.
func listPrefixKeys(name string) []string {
	words := taxonomy.SplitNameWords(name)
	var keys []string
	for wordCount := 1; wordCount < len(words); wordCount++ {
		keys = append(keys, strings.Join(words[:wordCount], ""))
	}
	return keys
}

func canBeName(text string, subject interpreter.Subject) bool {
	return !subject.IsCategory && taxonomy.BuildNameKey(text) != ""
}

// buildNameAttempt reads text as a restaurant name. Text without an unknown word, such as "good
// pizza", matches a whole name only.
func buildNameAttempt(text string, subject interpreter.Subject) attempt {
	if len(subject.UnknownWords) == 0 {
		return attempt{condition: matchWholeNames(text)}
	}
	hasCategories := matchAll(matchRequirements(subject.Requirements)...)
	hasShortName := matchWholeNames(trimTrailingCategories(subject))
	// Records name the branches of one chain both "Dunkin'" and "Dunkin' Donuts".
	hasSameName := matchAny(
		matchWholeNames(text, subject.NameText),
		matchAnyNameTerm([]string{namePrefixMarker + taxonomy.BuildNameKey(subject.NameText)}),
		matchAll(hasShortName, hasCategories),
	)
	hasWordsInName := matchAll(matchAllSearchTerms(subject.UnknownWords), hasCategories)
	return attempt{
		condition:   matchAny(hasSameName, hasShortName, hasWordsInName),
		preferences: []clause.Expr{hasSameName},
	}
}

// trimTrailingCategories returns the name text up to its last unknown word.
func trimTrailingCategories(subject interpreter.Subject) string {
	words := strings.Fields(taxonomy.NormalizeText(subject.NameText))
	for index, word := range slices.Backward(words) {
		if slices.Contains(subject.UnknownWords, taxonomy.BuildNameKey(word)) {
			return strings.Join(words[:index+1], " ")
		}
	}
	return subject.NameText
}

func matchWholeNames(names ...string) clause.Expr {
	terms := make([]string, len(names))
	for index, name := range names {
		terms[index] = wholeNameMarker + taxonomy.BuildNameKey(name)
	}
	return matchAnyNameTerm(terms)
}

func matchAnyNameTerm(terms []string) clause.Expr {
	return gorm.Expr("name_terms && ?", bindTexts(terms))
}
