package places

import (
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/api"
	"saybite/internal/interpreter"
)

// attempt is one interpretation of the search text.
type attempt struct {
	condition clause.Expr
	// preferences narrow condition. The rows that fail one count only when no row meets them all,
	// which saves the round trip of a further attempt.
	preferences []clause.Expr
	// isBroad is true when nearly every place meets condition.
	isBroad bool
}

// listAttempts returns the interpretations of the search text, the most specific first.
func listAttempts(request request) []attempt {
	subject := request.subject
	var attempts []attempt
	if canBeName(request.text, subject) {
		attempts = append(attempts, buildNameAttempt(request.text, subject))
	}
	if subject.IsName {
		return attempts
	}

	venueCondition := matchSuitableVenues(request)
	attempts = append(attempts, attempt{
		condition: matchAll(venueCondition, matchAll(matchRequirements(subject.Requirements)...)),
		isBroad:   len(subject.Requirements) == 0 && len(request.listDiets()) == 0,
	})
	// Few records confirm each part of "burger and fries" or "chicken burrito".
	if primary := listPrimaryRequirements(subject); len(subject.Requirements) > 1 && len(primary) > 0 {
		attempts = append(attempts, attempt{condition: matchAll(venueCondition, matchAny(matchRequirements(primary)...))})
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

func listPrimaryRequirements(subject interpreter.Subject) []interpreter.Requirement {
	return slices.DeleteFunc(slices.Clone(subject.Requirements), func(requirement interpreter.Requirement) bool {
		return requirement.IsSecondary
	})
}
