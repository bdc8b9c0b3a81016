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
	markAllergies,
	markProperNouns,
	markLocations,
	markWeekdayNames,
	markOpeningHours,
	groupNames,
	groupFoods,
	groupQualities,
	applyNegations,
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
			clauses = append(clauses, parseClause(slices.Clone(spans[start:end]), len(clauses) > 0))
		}
		start = end + 1
	}
	return clauses
}

// isCorrection is also true for "no" before a pause: "sushi, no, tacos".
func isCorrection(spans spanList, index int) bool {
	current := spans[index]
	// At the start, "make that" corrects the previous request instead.
	if index == 0 && current.hasTag(tagReplacement) {
		return false
	}
	isNo := len(current.words) == 1 && current.words[0].Normalized == "no"
	return current.hasTag(tagCorrection) || (isNo && spans.get(index+1).followsAny(",.!…—"))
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

// listFilterSpans includes a diet inside a name, because "vegan kolaches" may not be one.
func (c clause) listFilterSpans() spanList {
	var filterSpans spanList
	for _, s := range c.spans {
		if s.filter != nil {
			filterSpans = append(filterSpans, s)
		} else if s.hasTag(tagName, tagKeyword, tagUnsupported) {
			filterSpans = append(filterSpans, slices.DeleteFunc(slices.Clone(s.parts), func(part *span) bool {
				return !isDietFilter(part)
			})...)
		}
	}
	return filterSpans
}
