package taxonomy

import (
	"slices"
	"unicode/utf8"

	"saybite/internal/api"
)

// The app sends a place's types back to POST /interpret, which has these limits.
const (
	maxTypeCount  = 30
	maxTypeLength = 100
)

// genericType says only that a place serves food.
const genericType = "restaurant"

// kindsBySpecificity orders a place's types, most specific first.
var kindsBySpecificity = []Kind{KindSpecialty, KindCuisine, KindDish, KindVenue, KindBar, KindAlcohol, KindIngredient}

// Classification is what the taxonomy derives from a restaurant record.
type Classification struct {
	// Types are category IDs, most specific first, then the types that the taxonomy does not know.
	Types []string
	// Dietary adds the diets that the name and types state. Vegan implies vegetarian.
	Dietary []api.Diet
	// SearchTerms hold the categories with their ancestors, the diets, and the
	// stems of the name and of unknown types.
	SearchTerms []string
	// IsDrinksOnly is true for a bar that lists no food.
	IsDrinksOnly bool
}

// ClassifyPlace derives the types and search terms of a place. rawTypes are its
// cuisines and venue types in any spelling. Classifying the resulting Types again
// gives the same search terms.
func ClassifyPlace(name string, rawTypes []string, dietary []api.Diet) Classification {
	nameStems := TokenizeText(name)
	categories, otherTypes := parseTypes(rawTypes)
	nameCategories := findCategories(nameStems)
	categories = append(categories, deriveCategories(categories, nameCategories)...)
	diets := collectDiets(nameStems, rawTypes, dietary)

	terms := slices.Concat(nameStems, listCategoryTerms(categories, nameCategories))
	for _, otherType := range otherTypes {
		terms = append(terms, TokenizeText(otherType)...)
	}
	for _, diet := range diets {
		terms = append(terms, BuildDietTerm(diet))
	}
	slices.Sort(terms)

	servesFood := len(otherTypes) > 0 || slices.ContainsFunc(categories, func(category *Category) bool {
		return !category.IsAlcohol()
	})
	return Classification{
		Types:        listTypes(categories, otherTypes),
		Dietary:      diets,
		SearchTerms:  append([]string{}, slices.Compact(terms)...),
		IsDrinksOnly: len(categories) > 0 && !servesFood,
	}
}

// parseTypes separates the categories in rawTypes from the types that name none.
func parseTypes(rawTypes []string) (categories []*Category, otherTypes []string) {
	for _, rawType := range rawTypes {
		if found := findCategories(TokenizeText(rawType)); len(found) > 0 {
			categories = append(categories, found...)
		} else if id := FormatTypeID(rawType); id != "" && utf8.RuneCountInString(id) <= maxTypeLength {
			otherTypes = append(otherTypes, id)
		}
	}
	return categories, otherTypes
}

func findCategories(stems []string) []*Category {
	var categories []*Category
	for len(stems) > 0 {
		category, wordCount := MatchCategory(stems)
		if wordCount > 0 {
			categories = append(categories, category)
		}
		stems = stems[max(wordCount, 1):]
	}
	return categories
}

// deriveCategories returns the types to add to a record that lists no cuisine:
// what its name states, or else coffee for a café.
func deriveCategories(listed, nameCategories []*Category) []*Category {
	if slices.ContainsFunc(listed, describesMenu) {
		return nil
	}
	var derived []*Category
	for _, category := range nameCategories {
		if category.Kind == KindDish {
			derived = append(derived, category.Parents...)
		} else if category.Kind != KindIngredient {
			derived = append(derived, category)
		}
	}
	isCafe := slices.Contains(slices.Concat(listed, derived), categoryIndex.mustFindCategory("cafe"))
	if isCafe && !slices.ContainsFunc(derived, isUnlikeCoffeeShop) {
		derived = append(derived, categoryIndex.mustFindCategory("coffee"))
	}
	return derived
}

func describesMenu(category *Category) bool {
	return category.Kind != KindVenue && !category.IsAlcohol()
}

// isUnlikeCoffeeShop is true for the category in "Boba Lane", and false for the one in "Bagel Stop".
func isUnlikeCoffeeShop(category *Category) bool {
	terms := category.listSearchTerms()
	return describesMenu(category) && !slices.Contains(terms, categoryIndex.mustFindCategory("bakery").SearchTerm())
}

// listCategoryTerms includes the ancestors of every category except a dish in the
// name, which is weak evidence: "Sub Zero Ice Cream" is not a sandwich shop.
func listCategoryTerms(categories, nameCategories []*Category) []string {
	var terms []string
	for _, category := range categories {
		terms = append(terms, category.listSearchTerms()...)
	}
	for _, category := range nameCategories {
		if category.Kind == KindDish {
			terms = append(terms, category.SearchTerm())
		} else {
			terms = append(terms, category.listSearchTerms()...)
		}
	}
	return terms
}

func collectDiets(nameStems, rawTypes []string, listed []api.Diet) []api.Diet {
	diets := append([]api.Diet{}, listed...)
	diets = append(diets, findDiets(nameStems)...)
	for _, rawType := range rawTypes {
		diets = append(diets, findDiets(TokenizeText(rawType))...)
	}
	if slices.Contains(diets, api.DietVegan) {
		diets = append(diets, api.DietVegetarian)
	}
	slices.Sort(diets)
	return slices.Compact(diets)
}

func listTypes(categories []*Category, otherTypes []string) []string {
	slices.SortStableFunc(categories, func(first, second *Category) int {
		return slices.Index(kindsBySpecificity, first.Kind) - slices.Index(kindsBySpecificity, second.Kind)
	})
	types := []string{}
	for _, category := range categories {
		types = AppendUnique(types, category.ID)
	}
	types = AppendUnique(types, otherTypes...)
	if index := slices.Index(types, genericType); index >= 0 {
		types = append(slices.Delete(types, index, index+1), genericType)
	}
	return types[:min(len(types), maxTypeCount)]
}

// AppendUnique appends the values that list does not contain yet.
func AppendUnique[Value comparable](list []Value, values ...Value) []Value {
	for _, value := range values {
		if !slices.Contains(list, value) {
			list = append(list, value)
		}
	}
	return list
}
