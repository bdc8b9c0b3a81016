package model

import (
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// containsPhrase reports whether one of texts has the words of phrase in sequence.
func containsPhrase(texts []string, phrase string) bool {
	stems := joinStems(phrase)
	return stems != "" && slices.ContainsFunc(texts, func(text string) bool {
		return strings.Contains(" "+joinStems(text)+" ", " "+stems+" ")
	})
}

// containsVerbatim is containsPhrase for a phrase that the app displays, which must add no character.
func containsVerbatim(text, phrase string) bool {
	return containsPhrase([]string{text}, phrase) && strings.Contains(strings.ToLower(text), strings.ToLower(phrase))
}

func isSamePhrase(first, second string) bool {
	return joinStems(first) == joinStems(second)
}

func joinStems(text string) string {
	return strings.Join(taxonomy.TokenizeText(text), " ")
}

// listUnknownTerms returns the fields in which the parser puts the words that it cannot interpret.
func listUnknownTerms(intent api.Intent) []string {
	return slices.Concat(intent.Keywords, intent.UnsupportedTerms)
}

func prependOptional(term *string, terms []string) []string {
	if term == nil {
		return terms
	}
	return append([]string{*term}, terms...)
}

func selectTerms(terms []string, isSelected func(term string) bool) []string {
	return slices.DeleteFunc(slices.Clone(terms), func(term string) bool { return !isSelected(term) })
}
