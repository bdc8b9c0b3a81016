package interpreter

import (
	"slices"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// maxAllergyGap is the most spans between a cue and its first allergen: "allergic to any kind of raw fish".
const maxAllergyGap = 4

// dietsByAvoidedWord maps an ingredient to the diet that avoids it.
var dietsByAvoidedWord = map[string]api.Diet{
	"gluten":  api.DietGlutenFree,
	"dairy":   api.DietDairyFree,
	"lactose": api.DietDairyFree,
	"meat":    api.DietVegetarian,
}

// markAllergies makes "allergic to shellfish" and "nut free" unsupported, which keeps
// their foods out of the search. Gluten is the only allergen that a record rules out.
func markAllergies(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		start, end := index, index+1
		if spans[index].hasTag(tagAllergyPrefix) {
			end = findAllergyEnd(spans, index)
		} else if spans[index].hasTag(tagAllergySuffix) && !spans[index].followsPause() && isFoodWord(spans.get(index-1)) {
			start = findFirstAllergen(spans, index-1)
		}
		if end-start > 1 {
			spans, index = mergeAvoidedFoods(spans, start, end, api.DietGlutenFree), start
		}
	}
	return spans
}

// markAvoidedIngredients reads the diets in "I don't eat meat", "no nuts or gluten" and "egg and dairy free".
func markAvoidedIngredients(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		current, start, end := spans[index], index, index+1
		if current.hasTag(tagNegation) {
			end = findAvoidedDietEnd(spans, index)
		} else if isDietFilter(current) && current.words[len(current.words)-1].Normalized == "free" {
			start = findFirstAllergen(spans, index)
		}
		if end-start > 1 {
			spans, index = mergeAvoidedFoods(spans, start, end, api.DietGlutenFree, api.DietDairyFree, api.DietVegetarian), start
		}
	}
	return spans
}

// findAvoidedDietEnd returns the index after the ingredients that follow negationIndex, if one of them implies a diet.
func findAvoidedDietEnd(spans spanList, negationIndex int) int {
	start := negationIndex + 1
	for spans.get(start).hasTag(tagEatingVerb, tagIndefinite) {
		start++
	}
	if !isAllergen(spans.get(start)) {
		return negationIndex + 1
	}
	end := findLastAllergen(spans, start) + 1
	continuesAsName := spans[start].isCapitalized() && spans.get(end).hasTag(tagUnknown) && hasUnexpectedCapital(spans[end])
	if continuesAsName || !slices.ContainsFunc(spans[start:end], func(s *span) bool { return getAvoidedDiet(s) != "" }) {
		return negationIndex + 1
	}
	return end
}

// findAllergyEnd returns the index after the allergens that follow cueIndex.
func findAllergyEnd(spans spanList, cueIndex int) int {
	for index := cueIndex + 1; index <= cueIndex+1+maxAllergyGap && !endsScope(spans.get(index)); index++ {
		if !isFoodWord(spans.get(index)) {
			continue
		}
		// After this cue, a conjunction adds any food: "allergic to nuts and chocolate".
		index = findLastAllergen(spans, index)
		for spans.get(index+1).hasTag(tagAnd, tagOr) && isFoodWord(spans.get(index+2)) {
			index = findLastAllergen(spans, index+2)
		}
		return index + 1
	}
	return cueIndex + 1
}

// findLastAllergen returns the end of a list such as "nuts, eggs and sesame" that includes index.
func findLastAllergen(spans spanList, index int) int {
	next := index + 1
	if spans.get(next).hasTag(tagAnd, tagOr) {
		next++
	}
	if !isAllergen(spans.get(next)) || startsDish(spans, next) {
		return index
	}
	return findLastAllergen(spans, next)
}

// findFirstAllergen returns the start of the list that ends at index. Without a conjunction there
// is no list: "shrimp, nut allergy" asks for shrimp.
func findFirstAllergen(spans spanList, index int) int {
	for spans.get(index-1).hasTag(tagAnd, tagOr) && isAllergen(spans.get(index-2)) {
		index -= 2
		for isAllergen(spans.get(index - 1)) {
			index--
		}
	}
	return index
}

// startsDish is true for the fish in "allergic to nuts, fish tacos".
func startsDish(spans spanList, index int) bool {
	next := spans.get(index + 1)
	return next.category != nil && next.category.IsMenuItem() && !next.followsPause() && !isAllergen(next)
}

// mergeAvoidedFoods replaces spans[start:end] with one span that requires those of diets
// that it names. The span is unsupported if it also names another food.
func mergeAvoidedFoods(spans spanList, start, end int, diets ...api.Diet) spanList {
	for _, part := range spans[start:end] {
		if diet := getAvoidedDiet(part); slices.Contains(diets, diet) {
			part.setFilter(filter{Diet: diet})
		}
	}
	if slices.ContainsFunc(spans[start:end], isFoodWord) {
		return spans.mergeRange(start, end, tagUnsupported)
	}
	return spans.mergeIntoFilter(start, end, filter{})
}

func getAvoidedDiet(s *span) api.Diet {
	if len(s.words) != 1 {
		return ""
	}
	return dietsByAvoidedWord[s.words[0].Normalized]
}

func isFoodWord(s *span) bool {
	return s.hasTag(tagCategory, tagUnknown)
}

func isAllergen(s *span) bool {
	if s.category == nil {
		return getAvoidedDiet(s) != ""
	}
	seafood := taxonomy.FindCategory("seafood")
	return s.category.Kind == taxonomy.KindIngredient || s.category == seafood || slices.Contains(s.category.TypicalOf, seafood)
}

// markAlternativeDiets requires one diet of "halal or kosher", because the search requires every
// diet in the intent. Vegetarian includes vegan, and any other alternative is unsupported.
func markAlternativeDiets(spans spanList) spanList {
	for index := len(spans) - 2; index > 0; index-- {
		first, second := spans[index-1], spans.get(index+1)
		if !spans.get(index).hasTag(tagOr) || !isDietFilter(first) || !isDietFilter(second) {
			continue
		}
		diets := []api.Diet{first.filter.Diet, second.filter.Diet}
		second.setFilter(filter{})
		if slices.Contains(diets, api.DietVegan) && slices.Contains(diets, api.DietVegetarian) {
			first.setFilter(filter{Diet: api.DietVegetarian})
		} else {
			spans = spans.mergeRange(index, index+2, tagUnsupported)
		}
	}
	return spans
}
