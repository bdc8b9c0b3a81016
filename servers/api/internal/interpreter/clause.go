package interpreter

import (
	"slices"

	"saybite/internal/taxonomy"
)

// clause is a request, or the part of it between two self-corrections.
type clause struct {
	spans spanList
	// isReplacement is true after a self-correction and with "instead".
	isReplacement bool
}

// parsingSteps run in this order. Each one merges or retags the spans that it
// recognizes, which hides them from the later steps.
var parsingSteps = []func(spanList) spanList{
	joinNumbers,
	markDistances,
	markRatings,
	markPrices,
	markClockTimes,
	markCounts,
	markAllergies,
	markAvoidedIngredients,
	markAlternativeDiets,
	markProperNouns,
	markLocations,
	markLocationsBesideFood,
	markWeekdayNames,
	markOpeningHours,
	groupNames,
	groupFoods,
	groupQualities,
	applyNegations,
	excludePastMeals,
	markToppings,
	joinAlternativeNames,
	resolveSubject,
	markDrinksWithMeal,
}

// parseClauses splits text at each self-correction ("sushi, no wait, tacos") and parses the parts.
func parseClauses(text string) []clause {
	spans := labelWords(correctSpelling(taxonomy.SplitWords(text)))
	var clauses []clause
	start := 0
	for end := 0; end <= len(spans); end++ {
		if end < len(spans) && !isCorrection(spans, end) {
			continue
		}
		if end > start {
			clauseSpans := slices.Concat(findImpliedCue(clauses, spans[start]), spans[start:end])
			clauses = append(clauses, parseClause(clauseSpans, len(clauses) > 0))
		}
		start = end + 1
	}
	return clauses
}

// findImpliedCue returns the "in" that the correction omits in "in Salem, sorry, Lowell".
func findImpliedCue(previousClauses []clause, first *span) spanList {
	if len(previousClauses) == 0 || !first.hasTag(tagUnknown) || first.hasPossessiveEnding() {
		return nil
	}
	previous := previousClauses[len(previousClauses)-1].spans
	if last := previous[len(previous)-1]; isLocationFilter(last) && last.parts[0].hasTag(tagLocationCue) {
		return last.parts[:1]
	}
	return nil
}

func isCorrection(spans spanList, index int) bool {
	current, next := spans[index], spans.get(index+1)
	if current.isWord("no") {
		// "Sushi, no, tacos", "sushi no make it tacos" and "at 7, no 8", but not "sushi, no tacos".
		return next.followsAny(",.!…—") || next.hasTag(tagReplacement) ||
			(next.hasTag(tagNumber) && spans[:index].containsTag(tagNumber))
	}
	// At the start, "make that" corrects the previous request instead.
	return current.hasTag(tagCorrection) && (index > 0 || !current.hasTag(tagReplacement))
}

func parseClause(spans spanList, followsCorrection bool) clause {
	isReplacement := followsCorrection || spans.containsTag(tagReplacement)
	for _, step := range parsingSteps {
		spans = step(spans)
	}
	return clause{spans: spans, isReplacement: isReplacement}
}

// listSubjects returns the name, or the foods and keywords.
func (c clause) listSubjects() spanList {
	return c.spans.selectByTag(tagFood, tagName, tagKeyword)
}

// listFilterSpans includes a diet inside another span: "vegan kolaches" may not be a name, and
// "no nuts or gluten" is only partly unsupported.
func (c clause) listFilterSpans() spanList {
	var filterSpans spanList
	for _, s := range c.spans {
		if s.filter != nil {
			filterSpans = append(filterSpans, s)
		}
		if isNegated := s.hasTag(tagExcluded) || (s.filter != nil && s.filter.removed != nil); !isNegated {
			filterSpans = append(filterSpans, s.parts.selectMatching(isDietFilter)...)
		}
	}
	return filterSpans
}
