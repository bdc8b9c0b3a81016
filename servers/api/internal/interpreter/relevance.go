package interpreter

import (
	"slices"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// RelatedRelevance is the relevance of a place that does not list the requested
// food, but whose cuisine typically serves it.
const RelatedRelevance = 0.7

// ratePlaces maps each place's ID to how directly it matches the subject of intent.
func ratePlaces(intent api.Intent, places []api.PlaceSummary) map[string]float64 {
	relevance := make(map[string]float64, len(places))
	if len(places) == 0 {
		return relevance
	}
	requirements := ExtractSubject(formatSearchText(intent)).Requirements
	for _, place := range places {
		searchTerms := taxonomy.ClassifyPlace(place.Name, place.Types, nil).SearchTerms
		relevance[place.PlaceID] = ComputeRelevance(requirements, searchTerms)
	}
	return relevance
}

// ComputeRelevance returns the mean over requirements, or 1 if there are none.
func ComputeRelevance(requirements []Requirement, searchTerms []string) float64 {
	if len(requirements) == 0 {
		return 1
	}
	isSearchTerm := func(term string) bool { return slices.Contains(searchTerms, term) }
	sum := 0.0
	for _, requirement := range requirements {
		if slices.ContainsFunc(requirement.DirectTerms, isSearchTerm) {
			sum++
		} else if slices.ContainsFunc(requirement.RelatedTerms, isSearchTerm) {
			sum += RelatedRelevance
		}
	}
	return sum / float64(len(requirements))
}
