package places

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/interpreter"
	"saybite/internal/taxonomy"
)

// matchHardFilters drops the places that are known to fail the request. An unknown value passes,
// except for a diet, which the record must confirm.
func matchHardFilters(request request) clause.Expr {
	var dietTerms []string
	for _, diet := range request.listDiets() {
		dietTerms = append(dietTerms, taxonomy.BuildDietTerm(diet))
	}
	conditions := []clause.Expr{matchAllSearchTerms(dietTerms)}

	for _, term := range getValue(request.ExcludedTerms) {
		conditions = append(conditions, gorm.Expr("NOT ?", matchExcludedTerm(term)))
	}
	// A raw transcript has exclusions of its own, unless it is a name such as "No Fuss Diner".
	for _, term := range request.subject.ExcludedTerms {
		conditions = append(conditions, matchAny(gorm.Expr("NOT ?", matchExcludedTerm(term)), matchWholeNames(request.text)))
	}
	if len(request.Amenities) > 0 {
		conditions = append(conditions, gorm.Expr("NOT absent_amenities && ?", bindTexts(request.Amenities)))
	}
	if request.MinRating != nil {
		conditions = append(conditions, gorm.Expr("(rating IS NULL OR rating >= ?)", *request.MinRating))
	}
	if hoursConditions := listHoursConditions(request); len(hoursConditions) > 0 {
		conditions = append(conditions, matchAny(hasUnknownHours, matchAll(hoursConditions...)))
	}
	return matchAll(conditions...)
}

// matchExcludedTerm matches by name or by direct terms only: excluding pizza keeps the Italian
// restaurants that list none.
func matchExcludedTerm(term string) clause.Expr {
	subject := interpreter.ExtractSubject(term)
	var conditions []clause.Expr
	if !subject.IsCategory {
		conditions = append(conditions, buildNameAttempt(term, subject).condition)
	}
	if !subject.IsName && len(subject.Requirements) > 0 {
		var directMatches []clause.Expr
		for _, requirement := range subject.Requirements {
			directMatches = append(directMatches, matchAnySearchTerm(requirement.DirectTerms))
		}
		conditions = append(conditions, matchAll(directMatches...))
	}
	return matchAny(conditions...)
}
