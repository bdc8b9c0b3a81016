package places

import (
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/api"
	"saybite/internal/interpreter"
	"saybite/internal/taxonomy"
)

type attemptKind int

const (
	// nameAttempt matches a restaurant's name, so few places meet its condition.
	nameAttempt attemptKind = iota
	// categoryAttempt matches the places that meet every requirement and diet.
	categoryAttempt
	// partialAttempt matches the places that meet any primary requirement.
	partialAttempt
	// broadAttempt has no requirement or diet, so nearly every place meets its condition.
	broadAttempt
)

// attempt is one interpretation of the search text.
type attempt struct {
	kind      attemptKind
	condition clause.Expr
	// When a match meets one of preferredConditions, the matches that meet none are dropped. This
	// saves the round trip of a separate attempt.
	preferredConditions []clause.Expr
}

// listAttempts returns the interpretations of the search text, the most likely first.
func listAttempts(request request) []attempt {
	nameAttempts := []attempt{buildNameAttempt(request.text, request.subject)}
	switch {
	case taxonomy.BuildNameKey(request.text) == "":
		return listCategoryAttempts(request)
	case request.subject.IsName:
		return nameAttempts
	case request.subject.IsCategory:
		// The name attempt still finds a bar called "Olive", which a request for food skips.
		return slices.Concat(listCategoryAttempts(request), nameAttempts)
	default:
		return slices.Concat(nameAttempts, listCategoryAttempts(request))
	}
}

// listCategoryAttempts ignores the unknown words of the search text.
func listCategoryAttempts(request request) []attempt {
	requirements := request.subject.Requirements
	isSuitableVenue := matchSuitableVenues(request)
	if len(requirements) == 0 && len(request.listDiets()) == 0 {
		return []attempt{{kind: broadAttempt, condition: isSuitableVenue}}
	}
	attempts := []attempt{{kind: categoryAttempt, condition: matchAll(isSuitableVenue, matchAll(matchRequirements(requirements)...))}}
	// Few records confirm every part of "noodles and dumplings" or "Korean diner".
	if primary := listPrimaryRequirements(requirements); len(requirements) > 1 && len(primary) > 0 {
		attempts = append(attempts, attempt{kind: partialAttempt, condition: matchAll(isSuitableVenue, matchAny(matchRequirements(primary)...))})
	}
	return attempts
}

// matchSuitableVenues skips bars that list no food, unless the request is for a drink.
func matchSuitableVenues(request request) clause.Expr {
	isAlcoholRequest := len(request.subject.Requirements) == 0 && slices.Contains(request.Amenities, api.AmenityAlcohol)
	if request.subject.IsDrink || isAlcoholRequest {
		return matchAll()
	}
	return gorm.Expr("NOT is_drinks_only")
}

// matchRequirements returns one condition for each requirement.
func matchRequirements(requirements []interpreter.Requirement) []clause.Expr {
	conditions := make([]clause.Expr, len(requirements))
	for index, requirement := range requirements {
		conditions[index] = matchAnySearchTerm(slices.Concat(requirement.DirectTerms, requirement.RelatedTerms))
	}
	return conditions
}

func listPrimaryRequirements(requirements []interpreter.Requirement) []interpreter.Requirement {
	return slices.DeleteFunc(slices.Clone(requirements), func(requirement interpreter.Requirement) bool {
		return requirement.IsSecondary
	})
}
