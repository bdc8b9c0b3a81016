package taxonomy

import (
	"slices"

	"saybite/internal/api"
)

var (
	phrasesByDiet = MustDecodeFile[map[api.Diet]PhraseList](dataFiles, "data/diets.yaml")
	dietIndex     = buildDietTrie()
)

// MatchDiet returns the diet that the start of stems names, and the length of
// that phrase. wordCount is 0 when there is none.
func MatchDiet(stems []string) (diet api.Diet, wordCount int) {
	return dietIndex.MatchPrefix(stems)
}

// BuildDietTerm returns the term under which the places that offer diet are indexed.
func BuildDietTerm(diet api.Diet) string {
	return "diet:" + string(diet)
}

func buildDietTrie() *PhraseTrie[api.Diet] {
	trie := &PhraseTrie[api.Diet]{}
	for diet, phrases := range phrasesByDiet {
		for _, phrase := range phrases {
			trie.AddPhrase(TokenizeText(phrase), diet)
		}
	}
	return trie
}

// findDiets returns the diets that stems state. "Non-vegetarian" states none.
func findDiets(stems []string) []api.Diet {
	var diets []api.Diet
	for index := range stems {
		diet, wordCount := MatchDiet(stems[index:])
		isNegated := index > 0 && slices.Contains([]string{"no", "non", "not"}, stems[index-1])
		if wordCount > 0 && !isNegated {
			diets = append(diets, diet)
		}
	}
	return diets
}
