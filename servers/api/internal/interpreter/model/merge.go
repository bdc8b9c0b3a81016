package model

import (
	"cmp"
	"reflect"
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// findings is the part of the model's output that the transcript supports.
type findings struct {
	intent api.Intent
	// quotes holds the phrase that asks for each filter of intent.
	quotes []string
}

func (f findings) hasFilters() bool {
	return len(f.quotes) > 0
}

func (f findings) applyTo(intent api.Intent) api.Intent {
	intent = mergeSubject(mergeFilters(intent, f.intent), f)
	intent.UnsupportedTerms = selectTerms(intent.UnsupportedTerms, f.isStillUnsupported)
	return intent
}

// isStillUnsupported is always true for an allergy, because no record confirms that a place is safe.
func (f findings) isStillUnsupported(term string) bool {
	interpretedTexts := prependOptional(f.intent.Cuisine, slices.Concat(f.intent.Keywords, f.quotes))
	return strings.Contains(term, "allerg") || !containsPhrase(interpretedTexts, term)
}

// mergeSubject prefers the model's subject. Without one, it removes from the parser's subject the
// terms that the model found to be part of a filter.
func mergeSubject(intent api.Intent, findings findings) api.Intent {
	if hasSubject(findings.intent) {
		intent.Cuisine, intent.Keywords = findings.intent.Cuisine, findings.intent.Keywords
		return intent
	}
	if intent.Cuisine != nil && containsPhrase(findings.intent.ExcludedTerms, *intent.Cuisine) {
		intent.Cuisine = nil
	}
	intent.Keywords = selectTerms(intent.Keywords, func(keyword string) bool { return !containsPhrase(findings.quotes, keyword) })
	return intent
}

// mergeFilters returns intent with the lists of additions appended, and its unset filters filled.
func mergeFilters(intent, additions api.Intent) api.Intent {
	intent.Amenities = taxonomy.AppendUnique(intent.Amenities, additions.Amenities...)
	intent.Dietary = taxonomy.AppendUnique(intent.Dietary, additions.Dietary...)
	intent.ExcludedTerms = mergeTerms(intent.ExcludedTerms, additions.ExcludedTerms)
	intent.UnsupportedTerms = mergeTerms(intent.UnsupportedTerms, additions.UnsupportedTerms)
	intent.LocationQuery = cmp.Or(intent.LocationQuery, additions.LocationQuery)
	intent.MinRating = cmp.Or(intent.MinRating, additions.MinRating)
	intent.RadiusKm = cmp.Or(intent.RadiusKm, additions.RadiusKm)
	// The price fields come from one source, as do the hours fields, so that they cannot contradict.
	if intent.MinPriceLevel == nil && intent.MaxPriceLevel == nil {
		intent.MinPriceLevel, intent.MaxPriceLevel = additions.MinPriceLevel, additions.MaxPriceLevel
	}
	if intent.OpenAt == nil && !intent.OpenLate && !intent.OpenNow {
		intent.OpenAt, intent.OpenLate, intent.OpenNow = additions.OpenAt, additions.OpenLate, additions.OpenNow
	}
	if additions.SortBy == api.SortByDistance {
		intent.SortBy = api.SortByDistance
	}
	if additions.DistancePreference == api.DistancePreferenceNear {
		intent.DistancePreference = api.DistancePreferenceNear
	}
	return intent
}

// mergeTerms keeps the result within the length that the app may send back as a TermList.
func mergeTerms(terms, additions api.TermList) api.TermList {
	merged := taxonomy.AppendUnique(terms, additions...)
	return merged[:min(len(merged), int(*api.GetSchema("TermList").MaxItems))]
}

func hasFilters(intent api.Intent) bool {
	return !reflect.ValueOf(mergeFilters(api.Intent{}, intent)).IsZero()
}

func hasSubject(intent api.Intent) bool {
	return intent.Cuisine != nil || len(intent.Keywords) > 0
}
