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
		return attempt{kind: nameAttempt, condition: matchWholeNames(text)}
	}
	sameNameTerms := append(listSameNameTerms(subject.NameText), buildWholeNameTerm(text))
	firstWordTerm := firstWordMarker + taxonomy.BuildNameKey(subject.NameText)
	hasCategories := matchAll(matchRequirements(listPrimaryRequirements(subject.Requirements))...)
	return attempt{
		kind: nameAttempt,
		condition: matchAny(
			matchAnyNameTerm(append([]string{firstWordTerm}, sameNameTerms...)...),
			matchAll(matchAllSearchTerms(subject.UnknownWords), hasCategories),
		),
		preferredConditions: []clause.Expr{
			matchAnyNameTerm(sameNameTerms...),
			// Records name the branches of one chain both "Wren Bakery" and "Wren".
			matchWholeNames(trimTrailingCategories(subject)),
			// The text may be a cuisine that the data has and the taxonomy lacks.
			gorm.Expr("? = ANY (types)", taxonomy.FormatTypeID(subject.NameText)),
		},
	}
}

// listSameNameTerms returns the terms of the places that nameText names in whole or in short. It
// may list alternatives: "Wren or Red Fox".
func listSameNameTerms(nameText string) []string {
	var terms []string
	for name := range strings.SplitSeq(taxonomy.NormalizeText(nameText), " or ") {
		terms = append(terms, buildWholeNameTerm(name), shortNameMarker+taxonomy.BuildNameKey(name))
	}
	return terms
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
