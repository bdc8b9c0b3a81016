package taxonomy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/taxonomy"
)

func TestNormalizeText(t *testing.T) {
	for _, testCase := range []struct{ name, text, expected string }{
		{"case and punctuation", "  St. Paul-West!", "st paul west"},
		{"accents", "Crêperie Éloïse", "creperie eloise"},
		{"decomposed accents", "Cafe\u0301", "cafe"},
		{"letters without a decomposition", "Đà Lạt Smørrebrød Straße", "da lat smorrebrod strasse"},
		{"apostrophes", "O'Neil’s", "oneils"},
		{"ampersand", "Fig&Thistle", "fig and thistle"},
		{"full-width letters", "ＰＨＯ", "pho"},
		{"Cyrillic", "Теремок", "теремок"},
		{"marks that are not accents", "ก๋วยเตี๋ยว ピザ", "ก๋วยเตี๋ยว ピザ"},
		{"Han characters", "川菜Wok", "川 菜 wok"},
		{"control characters and invalid bytes", "a\x00b\xffc", "a b c"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, taxonomy.NormalizeText(testCase.text))
		})
	}
}

func TestPluralsShareAStem(t *testing.T) {
	assert.Equal(t,
		taxonomy.TokenizeText("taco bakery cookie pie sandwich quiche dish potato glass box"),
		taxonomy.TokenizeText("tacos bakeries cookies pies sandwiches quiches dishes potatoes glasses boxes"))
}

func TestSpellingsOfANameShareAKey(t *testing.T) {
	for name, spelling := range map[string]string{
		"McAllister’s":          "mc allisters",
		"Fig & Thistle":         "fig and thistle",
		"Grab-N-Dash":           "grab and dash",
		"The Verona Restaurant": "verona",
		"Three Bros. BBQ":       "3 brothers barbecue",
		"Harbor Sea Foods":      "harbor seafood",
	} {
		assert.Equal(t, taxonomy.BuildNameKey(name), taxonomy.BuildNameKey(spelling))
	}
}

func TestNameOfOnlyOptionalWordsHasAKey(t *testing.T) {
	assert.Equal(t, "therestaurant", taxonomy.BuildNameKey("The Restaurant"))
}

func TestPhraseListExpandsPatterns(t *testing.T) {
	var phrases taxonomy.PhraseList

	require.NoError(t, phrases.UnmarshalText([]byte("hot|iced tea, free? wifi")))

	assert.ElementsMatch(t, []string{"hot tea", "iced tea", "free wifi", "wifi"}, phrases)
}

func TestPhraseListRejectsAnEmptyPhrase(t *testing.T) {
	var phrases taxonomy.PhraseList

	assert.ErrorContains(t, phrases.UnmarshalText([]byte("tea, free?")), "empty phrase")
}

func TestMatchCategoryPrefersTheLongestPhrase(t *testing.T) {
	category, wordCount := taxonomy.MatchCategory(taxonomy.TokenizeText("french fries please"))

	assert.Equal(t, "fries", category.ID)
	assert.Equal(t, 2, wordCount)
}
