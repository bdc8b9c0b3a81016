package interpreter

import (
	"slices"
	"strings"
	"unicode/utf16"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// The limits of the Intent schema. The app sends an intent back as previousIntent.
const (
	maxTermCount      = 10
	maxTermLength     = 100
	maxLocationLength = 200
	minRadiusKm       = 0.05
	maxRadiusKm       = 50
)

func newIntent(command api.Command) api.Intent {
	return cloneIntent(api.Intent{Command: command, DistancePreference: api.DistancePreferenceAny, SortBy: api.SortByScore})
}

// cloneIntent copies the lists, and makes them non-nil so that they are not encoded as null.
func cloneIntent(intent api.Intent) api.Intent {
	intent.Keywords = append([]string{}, intent.Keywords...)
	intent.ExcludedTerms = append([]string{}, intent.ExcludedTerms...)
	intent.UnsupportedTerms = append([]string{}, intent.UnsupportedTerms...)
	intent.Dietary = append([]api.Diet{}, intent.Dietary...)
	intent.Amenities = append([]api.Amenity{}, intent.Amenities...)
	return intent
}

// formatSearchText returns the text parameter that the app sends to GET /places for intent.
func formatSearchText(intent api.Intent) string {
	if intent.Cuisine == nil {
		return strings.Join(intent.Keywords, " ")
	}
	return strings.Join(append([]string{*intent.Cuisine}, intent.Keywords...), " ")
}

// applyTo changes the fields of intent that the clause names, and keeps the others.
func (c clause) applyTo(intent *api.Intent) {
	c.applyExclusions(intent)
	c.applySubjects(intent)
	c.applyFilters(intent)
	c.applyLocation(intent)
	for _, unsupported := range c.spans.selectByTag(tagUnsupported) {
		intent.UnsupportedTerms = appendTerm(intent.UnsupportedTerms, strings.ToLower(unsupported.formatText()))
	}
}

func (c clause) applySubjects(intent *api.Intent) {
	subjects := c.listSubjects()
	if len(subjects) == 0 {
		return
	}
	clearSubject(intent)
	for _, subject := range subjects {
		text := subject.formatText()
		if subject.hasTag(tagFood) {
			text = formatFood(subject)
		}
		intent.ExcludedTerms = slices.DeleteFunc(intent.ExcludedTerms, func(term string) bool { return isSameTerm(term, text) })
		if subject.hasTag(tagFood) && intent.Cuisine == nil {
			intent.Cuisine = new(truncateText(text, maxTermLength))
		} else if intent.Cuisine == nil || !isSameTerm(*intent.Cuisine, text) {
			intent.Keywords = appendTerm(intent.Keywords, text)
		}
		if modifier := formatUnknownModifier(subject); modifier != "" {
			intent.UnsupportedTerms = appendTerm(intent.UnsupportedTerms, modifier)
		}
	}
}

// formatUnknownModifier returns "salem" for "Salem pizza". If no restaurant has that name, the
// search returns any pizza, so the intent must report the word that it then ignores.
func formatUnknownModifier(subject *span) string {
	modifier := subject.parts[:max(subject.parts.findIndex(tagCategory), 0)]
	if !modifier.containsTag(tagUnknown, tagLocationNoun) || isNameOnly(subject) {
		return ""
	}
	return strings.ToLower(joinSpans(modifier).formatText())
}

// clearSubject also removes the unknown modifier of each keyword.
func clearSubject(intent *api.Intent) {
	intent.UnsupportedTerms = slices.DeleteFunc(intent.UnsupportedTerms, func(term string) bool {
		return slices.ContainsFunc(intent.Keywords, func(keyword string) bool {
			return strings.HasPrefix(strings.ToLower(keyword), term)
		})
	})
	intent.Cuisine, intent.Keywords = nil, []string{}
}

func (c clause) applyExclusions(intent *api.Intent) {
	for _, excluded := range c.spans.selectByTag(tagExcluded) {
		for _, term := range listExcludedTerms(excluded) {
			intent.ExcludedTerms = appendTerm(intent.ExcludedTerms, term)
			if isSameTerm(formatSearchText(*intent), term) {
				clearSubject(intent)
			}
		}
	}
}

func listExcludedTerms(excluded *span) []string {
	if excluded.parts.containsTag(tagUnknown, tagProperNoun, tagNameSuffix, tagLocationNoun, tagNumber) {
		return []string{excluded.formatText()}
	}
	return formatFoodItems(excluded)
}

func (c clause) applyFilters(intent *api.Intent) {
	for _, s := range c.listFilterSpans() {
		if c.isReplacement {
			s.filter.getAlternative().removeFrom(intent)
		}
		s.filter.applyTo(intent)
		// "No patio" withdraws an earlier request for one. The search cannot require its absence.
		isWithdrawal := c.isReplacement || s.parts.containsTag(tagWithdrawal)
		if s.filter.removed != nil && !s.filter.removed.removeFrom(intent) && !isWithdrawal {
			intent.UnsupportedTerms = appendTerm(intent.UnsupportedTerms, strings.ToLower(s.formatText()))
		}
	}
}

// applyLocation joins "on Elm Street in Salem" into "Elm Street, Salem".
func (c clause) applyLocation(intent *api.Intent) {
	var locations []string
	for _, s := range c.spans.selectMatching(isLocationFilter) {
		locations = append(locations, s.filter.location)
	}
	if len(locations) > 0 {
		intent.LocationQuery = new(truncateText(strings.Join(locations, ", "), maxLocationLength))
	}
}

func appendTerm(terms []string, term string) []string {
	if len(terms) >= maxTermCount {
		return terms
	}
	return taxonomy.AppendUnique(terms, truncateText(term, maxTermLength))
}

func isSameTerm(first, second string) bool {
	return taxonomy.BuildNameKey(first) == taxonomy.BuildNameKey(second)
}

// truncateText counts UTF-16 code units, as JavaScript does, which is the stricter count.
func truncateText(text string, maxLength int) string {
	length := 0
	for offset, character := range text {
		if length += utf16.RuneLen(character); length > maxLength {
			return text[:offset]
		}
	}
	return text
}
