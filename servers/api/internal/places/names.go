package places

import (
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/interpreter"
	"saybite/internal/taxonomy"
)

// The first character of a value in the name_terms column tells its kind.
const (
	wholeNameMarker = "="
	// shortNameMarker marks leading words that identify a restaurant: "Wren" in "Wren Bakery", and
	// "Red Fox" in "Red Fox Downtown".
	shortNameMarker = "+"
	// firstWordMarker marks a first word that is not a short name: "Red" in "Red Fox".
	firstWordMarker = "^"
	typoTermMarker  = "~"
)

// buildNameTerms returns the name_terms of a place.
func buildNameTerms(name string) []string {
	words := taxonomy.SplitNameWords(name)
	nameKey := strings.Join(words, "")
	terms := append(buildTypoTerms(nameKey), wholeNameMarker+nameKey)
	for wordCount := 1; wordCount < len(words); wordCount++ {
		marker := firstWordMarker
		if _, categoryLength := taxonomy.MatchCategory(words[wordCount:]); wordCount > 1 || categoryLength > 0 {
			marker = shortNameMarker
		}
		terms = append(terms, marker+strings.Join(words[:wordCount], ""))
	}
	return terms
}

// buildNameAttempt reads text as a restaurant name. Text without an unknown word, such as "good
// pizza", matches a whole name only.
func buildNameAttempt(text string, subject interpreter.Subject) attempt {
	if len(subject.UnknownWords) == 0 {
		return attempt{condition: matchWholeNames(text)}
	}
	nameKey := taxonomy.BuildNameKey(subject.NameText)
	sameNameTerms := []string{buildWholeNameTerm(text), wholeNameMarker + nameKey, shortNameMarker + nameKey}
	// Records name the branches of one chain both "Wren Bakery" and "Wren".
	trimmedNameTerm := buildWholeNameTerm(trimTrailingCategories(subject))
	hasCategories := matchAll(matchRequirements(subject.Requirements)...)
	return attempt{
		condition: matchAny(
			matchAnyNameTerm(append([]string{trimmedNameTerm, firstWordMarker + nameKey}, sameNameTerms...)...),
			matchAll(matchAllSearchTerms(subject.UnknownWords), hasCategories),
		),
		preferredConditions: []clause.Expr{
			matchAnyNameTerm(sameNameTerms...),
			matchAll(matchAnyNameTerm(trimmedNameTerm), hasCategories),
			// The text may be a cuisine that the data has and the taxonomy lacks.
			gorm.Expr("? = ANY (types)", strings.ReplaceAll(taxonomy.NormalizeText(subject.NameText), " ", "_")),
		},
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

func buildWholeNameTerm(name string) string {
	return wholeNameMarker + taxonomy.BuildNameKey(name)
}

func matchWholeNames(names ...string) clause.Expr {
	terms := make([]string, len(names))
	for index, name := range names {
		terms[index] = buildWholeNameTerm(name)
	}
	return matchAnyNameTerm(terms...)
}

func matchAnyNameTerm(terms ...string) clause.Expr {
	return gorm.Expr("name_terms && ?", bindTexts(terms))
}
