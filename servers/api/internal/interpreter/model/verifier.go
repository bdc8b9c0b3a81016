package model

import (
	"encoding/json"
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// verifier discards the values that a model invents, or takes from a negated or corrected phrase.
// The parser is the authority on the words that it knows, so the model can interpret only the rest.
type verifier struct {
	transcript string
	// parsedIntent is the parser's result for transcript alone, without a previous intent.
	parsedIntent api.Intent
	parse        func(transcript string, previousIntent *api.Intent) api.Interpretation
}

func (v verifier) verifyOutput(output intentOutput) findings {
	var verified findings
	subjectTerms := prependOptional(output.Cuisine, output.Keywords)
	for _, field := range filterFields {
		if filter, ok := v.verifyFilter(field, output.Filters[field], subjectTerms); ok {
			verified.intent = mergeFilters(verified.intent, filter)
			verified.quotes = append(verified.quotes, output.Filters[field].Quote)
		}
	}
	if v.isRequestedSubject(output) || v.isDescribedCuisine(output, verified.quotes) {
		if output.Cuisine != nil {
			verified.intent.Cuisine = new(taxonomy.NormalizeText(*output.Cuisine))
		}
		verified.intent.Keywords = output.Keywords
		// This subject replaces the parser's keywords, so a wish among those must still be reported.
		verified.intent.UnsupportedTerms = selectTerms(output.UnsupportedTerms, func(term string) bool {
			return containsVerbatim(strings.Join(v.parsedIntent.Keywords, " "), term)
		})
	}
	return verified
}

// verifyFilter returns an Intent in which only field is set, if the filter's quote supports it.
func (v verifier) verifyFilter(field string, filter *quotedFilter, subjectTerms []string) (intent api.Intent, ok bool) {
	if filter == nil || !v.isParaphrase(filter.Quote, subjectTerms) {
		return api.Intent{}, false
	}
	encodedIntent, err := json.Marshal(map[string]json.RawMessage{field: filter.Value})
	if err != nil || json.Unmarshal(encodedIntent, &intent) != nil {
		return api.Intent{}, false
	}
	hasUnquotedText := slices.ContainsFunc(prependOptional(intent.LocationQuery, intent.ExcludedTerms), func(text string) bool {
		return !containsVerbatim(filter.Quote, text) || containsPhrase(subjectTerms, text)
	})
	return intent, hasFilters(intent) && !hasUnquotedText
}

// isParaphrase reports whether quote is a phrase of the transcript that the parser cannot interpret.
func (v verifier) isParaphrase(quote string, subjectTerms []string) bool {
	if !v.isSpoken(quote) {
		return false
	}
	words := strings.Fields(quote)
	// Testing every suffix finds the filter behind a negation, as in "not vegan".
	for index := range words {
		if v.hasKnownFilter(strings.Join(words[index:], " ")) {
			return false
		}
	}
	return slices.ContainsFunc(words, func(word string) bool {
		return len(listUnknownTerms(v.parse(word, nil).Intent)) > 0 && !containsPhrase(subjectTerms, word)
	})
}

// hasKnownFilter ignores the fields that the parser fills with words that it does not know.
func (v verifier) hasKnownFilter(text string) bool {
	intent := v.parse(text, nil).Intent
	intent.ExcludedTerms, intent.UnsupportedTerms, intent.LocationQuery = nil, nil, nil
	return hasFilters(intent)
}

func (v verifier) isRequestedSubject(output intentOutput) bool {
	for _, keyword := range output.Keywords {
		if !v.isRetainedTerm(keyword) || !containsVerbatim(v.transcript, keyword) {
			return false
		}
	}
	if output.Cuisine == nil {
		return len(output.Keywords) > 0
	}
	return v.isRetainedTerm(*output.Cuisine)
}

// isRetainedTerm is false for a term that the parser dropped as negated or corrected, and for
// a food that is only part of a name, such as "burger" in "Burger King".
func (v verifier) isRetainedTerm(term string) bool {
	retainedTerms := prependOptional(v.parsedIntent.Cuisine, listUnknownTerms(v.parsedIntent))
	return slices.ContainsFunc(retainedTerms, func(retained string) bool { return isSamePhrase(retained, term) }) ||
		(containsPhrase(v.parsedIntent.Keywords, term) && taxonomy.FindCategory(term) == nil)
}

// isDescribedCuisine reports whether output has a known food for words that nothing else accounts
// for, as "soup" is for "something brothy". A name is never replaced, so that an unknown one finds nothing.
func (v verifier) isDescribedCuisine(output intentOutput, filterQuotes []string) bool {
	hasNamedSubject := v.parsedIntent.Cuisine != nil || slices.ContainsFunc(v.parsedIntent.Keywords, v.isName)
	if hasNamedSubject || output.Cuisine == nil || len(output.Keywords) > 0 || !v.isUnmentionedCategory(*output.Cuisine) {
		return false
	}
	return slices.ContainsFunc(listUnknownTerms(v.parsedIntent), func(term string) bool {
		return !containsPhrase(filterQuotes, term) && !containsPhrase(output.UnsupportedTerms, term)
	})
}

func (v verifier) isUnmentionedCategory(term string) bool {
	category := taxonomy.FindCategory(term)
	isExcluded := slices.ContainsFunc(v.parsedIntent.ExcludedTerms, func(excluded string) bool {
		return taxonomy.FindCategory(excluded) == category
	})
	return category != nil && !isExcluded && !v.isSpoken(term)
}

func (v verifier) isName(keyword string) bool {
	return keyword != strings.ToLower(keyword) || isSamePhrase(keyword, v.transcript)
}

func (v verifier) isSpoken(phrase string) bool {
	return containsPhrase([]string{v.transcript}, phrase)
}
