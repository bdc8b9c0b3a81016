package interpreter

import (
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// alternativeSeparator stands for "or" in the search text, where keywords are joined by spaces.
const alternativeSeparator = "/"

// groupFoods merges the categories that are said together: "grilled fish
// tacos", "burgers and fries", "pizza or tacos".
func groupFoods(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if startsFood(spans, index) {
			spans = spans.mergeRange(index, findFoodEnd(spans, index), tagFood)
		}
	}
	return spans
}

func startsFood(spans spanList, index int) bool {
	for spans.get(index).hasTag(tagPreparation) {
		index++
	}
	return spans.get(index).hasTag(tagCategory)
}

func findFoodEnd(spans spanList, start int) int {
	end := start + 1
	for {
		// "Thai food or maybe some sushi".
		next := end
		if spans.get(next).hasTag(tagDining, tagVenue) && spans.get(next+1).hasTag(tagOr) {
			next++
		}
		if spans.get(next).hasTag(tagAnd, tagOr) {
			next++
			for spans.get(next).hasTag(tagIndefinite, tagPraise) {
				next++
			}
		}
		if !startsFood(spans, next) || (spans[end].followsPause() && !spans[end:].containsTag(tagOr, tagAnd)) {
			return end
		}
		end = next + 1
	}
}

// formatFood returns a food's words in lower case, without filler: "thai / sushi".
func formatFood(food *span) string {
	if hasAlternatives(food) {
		return strings.Join(formatFoodItems(food), " "+alternativeSeparator+" ")
	}
	return strings.Join(formatFoodItems(food), " and ")
}

func formatFoodItems(food *span) []string {
	var items []string
	for _, item := range splitFoodItems(food) {
		var words []string
		for _, part := range item {
			words = append(words, strings.ToLower(part.formatText()))
		}
		items = append(items, strings.Join(words, " "))
	}
	return items
}

// splitFoodItems splits "fish tacos or pizza" into "fish tacos" and "pizza".
func splitFoodItems(food *span) []spanList {
	var items []spanList
	for index, part := range food.parts {
		switch {
		case !part.hasTag(tagCategory, tagPreparation):
		case food.parts.get(index-1).hasTag(tagCategory, tagPreparation) && !part.followsAny(","+alternativeSeparator):
			items[len(items)-1] = append(items[len(items)-1], part)
		default:
			items = append(items, spanList{part})
		}
	}
	return items
}

func hasAlternatives(food *span) bool {
	return slices.ContainsFunc(food.parts[1:], func(part *span) bool {
		return part.hasTag(tagOr) || part.followsAny(alternativeSeparator)
	})
}

// markToppings makes "mushrooms" in "pizza with mushrooms" unsupported, because records have no menus.
func markToppings(spans spanList) spanList {
	followsMenuItem := false
	for _, food := range spans.selectByTag(tagFood) {
		categories := listCategories(food.parts)
		if followsMenuItem && !slices.ContainsFunc(categories, isNotIngredient) {
			food.setTag(tagUnsupported)
		}
		followsMenuItem = followsMenuItem || slices.ContainsFunc(categories, (*taxonomy.Category).IsMenuItem)
	}
	return spans
}

// markDrinksWithMeal reads the beer in "pizza and beer" as the alcohol amenity.
func markDrinksWithMeal(spans spanList) spanList {
	foods := spans.selectByTag(tagFood)
	hasMeal := spans.containsTag(tagDining) || slices.ContainsFunc(foods, func(food *span) bool {
		return slices.ContainsFunc(listCategories(food.parts), isNotAlcohol)
	})
	for _, food := range foods {
		if hasMeal && !hasAlternatives(food) && slices.ContainsFunc(listCategories(food.parts), (*taxonomy.Category).IsAlcohol) {
			food.filter = &filter{Amenity: api.AmenityAlcohol}
		}
	}
	return spans
}

func listCategories(spans spanList) []*taxonomy.Category {
	var categories []*taxonomy.Category
	for _, s := range spans.selectByTag(tagCategory) {
		categories = append(categories, s.category)
	}
	return categories
}

func isNotIngredient(category *taxonomy.Category) bool {
	return category.Kind != taxonomy.KindIngredient
}

func isNotAlcohol(category *taxonomy.Category) bool {
	return !category.IsAlcohol()
}
