package taxonomy

import (
	"embed"
	"fmt"
	"maps"
	"slices"
	"strings"
)

// Kind tells what sort of thing a Category is.
type Kind string

// The kinds of category.
const (
	// KindSpecialty is a food or soft drink that places specialize in, such as ramen.
	KindSpecialty Kind = "specialty"
	// KindDish is a menu item that records rarely list, such as pad thai.
	KindDish Kind = "dish"
	// KindCuisine is a national or regional cuisine.
	KindCuisine Kind = "cuisine"
	// KindBar is a type of place that serves alcohol, such as a pub.
	KindBar Kind = "bar"
	// KindAlcohol is an alcoholic drink that places specialize in, such as wine.
	KindAlcohol Kind = "alcohol"
	// KindVenue is a type of place that serves food, such as a diner.
	KindVenue Kind = "venue"
	// KindIngredient is a part of a dish, such as mushrooms.
	KindIngredient Kind = "ingredient"
)

// Category is a cuisine, food, drink or type of place. Callers must not modify it.
type Category struct {
	// ID is in snake case, and is what a place's types list.
	ID   string
	Kind Kind
	// Parents are the categories that include this one: ramen is Japanese.
	Parents []*Category
	// TypicalOf are the categories whose places usually serve this one: Mexican places serve tacos.
	TypicalOf []*Category
	// IsModifier is true if, next to another food, this one only describes it: "chicken burrito".
	IsModifier bool
}

//go:embed data/*.yaml
var dataFiles embed.FS

var categoryIndex = loadCategories()

// MatchCategory returns the category that the start of stems names, and the
// length of that phrase. wordCount is 0 when there is none.
func MatchCategory(stems []string) (category *Category, wordCount int) {
	category, wordCount = categoryIndex.MatchPrefix(stems)
	// A "sushi bar" or "juice bar" is not a bar.
	if wordCount > 0 && wordCount < len(stems) && stems[wordCount] == "bar" && category.IsMenuItem() {
		wordCount++
	}
	return category, wordCount
}

// FindCategory returns the category that the whole of phrase names, or nil.
func FindCategory(phrase string) *Category {
	return categoryIndex.findCategory(phrase)
}

// ListTypeSearchTerms returns the category terms that one of a place's types gives it.
func ListTypeSearchTerms(typeID string) []string {
	if category := categoryIndex.categoriesByID[typeID]; category != nil {
		return category.listSearchTerms()
	}
	return nil
}

// ListWords returns the normalized words of every category and diet, with repetitions.
func ListWords() []string {
	phrases := slices.Clone(categoryIndex.spellings)
	for _, dietPhrases := range phrasesByDiet {
		phrases = append(phrases, dietPhrases...)
	}
	return strings.Fields(NormalizeText(strings.Join(phrases, " ")))
}

// SearchTerm returns the term under which the places of the category are indexed.
func (category *Category) SearchTerm() string {
	return "category:" + category.ID
}

// IsMenuItem reports whether the category is a food or a soft drink.
func (category *Category) IsMenuItem() bool {
	return category.Kind == KindSpecialty || category.Kind == KindDish || category.Kind == KindIngredient
}

// IsAlcohol reports whether the category is a bar or a drink that bars serve.
func (category *Category) IsAlcohol() bool {
	if category.Kind == KindDish {
		return slices.ContainsFunc(category.TypicalOf, (*Category).IsAlcohol)
	}
	return category.Kind == KindBar || category.Kind == KindAlcohol
}

// IsVenue reports whether the category is a type of place, with or without food.
func (category *Category) IsVenue() bool {
	return category.Kind == KindVenue || category.Kind == KindBar
}

// listSearchTerms returns the search terms of the category and of all its ancestors.
func (category *Category) listSearchTerms() []string {
	terms := []string{category.SearchTerm()}
	for _, parent := range category.Parents {
		terms = append(terms, parent.listSearchTerms()...)
	}
	return terms
}

// categoryTrie finds a category by the stems of its ID or of a synonym.
type categoryTrie struct {
	PhraseTrie[*Category]
	spellings      []string
	categoriesByID map[string]*Category
}

type categoryEntry struct {
	Parents    PhraseList `yaml:"parents"`
	Synonyms   PhraseList `yaml:"synonyms"`
	IsModifier bool       `yaml:"isModifier"`
}

func loadCategories() *categoryTrie {
	trie := &categoryTrie{categoriesByID: map[string]*Category{}}
	entriesByKind := MustDecodeFile[map[Kind]map[string]categoryEntry](dataFiles, "data/categories.yaml")
	for kind, entries := range entriesByKind {
		for id, entry := range entries {
			trie.addCategory(kind, append([]string{id}, entry.Synonyms...)).IsModifier = entry.IsModifier
		}
	}
	for _, entries := range entriesByKind {
		for id, entry := range entries {
			category := trie.mustFindCategory(id)
			for _, parentID := range entry.Parents {
				category.Parents = append(category.Parents, trie.mustFindCategory(parentID))
			}
		}
	}
	for _, spellings := range MustDecodeFile[PhraseList](dataFiles, "data/ingredients.yaml") {
		trie.addCategory(KindIngredient, strings.Split(spellings, "/")).IsModifier = true
	}
	trie.addDishes(MustDecodeFile[map[string]PhraseList](dataFiles, "data/dishes.yaml"))
	return trie
}

func (trie *categoryTrie) addDishes(dishesByCategoryID map[string]PhraseList) {
	var dishes []*Category
	for _, id := range slices.Sorted(maps.Keys(dishesByCategoryID)) {
		for _, entry := range dishesByCategoryID[id] {
			spellings := strings.Split(entry, "/")
			dish := trie.findCategory(spellings[0])
			if dish == nil || len(spellings) > 1 {
				dish = trie.addCategory(KindDish, spellings)
				dishes = append(dishes, dish)
			}
			dish.TypicalOf = append(dish.TypicalOf, trie.mustFindCategory(id))
		}
	}
	// A dish of only one category implies it: a place that lists dosa is Indian.
	for _, dish := range dishes {
		if len(dish.TypicalOf) == 1 {
			dish.Parents = dish.TypicalOf
		}
	}
}

// addCategory adds a category whose ID is the first of its spellings.
func (trie *categoryTrie) addCategory(kind Kind, spellings []string) *Category {
	category := &Category{ID: FormatTypeID(spellings[0]), Kind: kind}
	for _, spelling := range spellings {
		if existing := trie.findCategory(spelling); existing != nil && existing != category {
			panic(fmt.Sprintf("phrase %q is declared for both %s and %s", spelling, existing.ID, category.ID))
		}
		trie.AddPhrase(TokenizeText(spelling), category)
	}
	trie.spellings = append(trie.spellings, spellings...)
	trie.categoriesByID[category.ID] = category
	return category
}

func (trie *categoryTrie) findCategory(phrase string) *Category {
	stems := TokenizeText(phrase)
	if category, wordCount := trie.MatchPrefix(stems); wordCount == len(stems) {
		return category
	}
	return nil
}

func (trie *categoryTrie) mustFindCategory(id string) *Category {
	category := trie.findCategory(id)
	if category == nil {
		panic(fmt.Sprintf("category %q is not declared", id))
	}
	return category
}

// FormatTypeID returns text in the snake case of a place's types.
func FormatTypeID(text string) string {
	return strings.ReplaceAll(NormalizeText(text), " ", "_")
}
