package interpreter

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/taxonomy"
)

// A phrase with a capital, an apostrophe or a hyphen would never match.
func TestVocabularyIsNormalized(t *testing.T) {
	for phrase := range meaningsByPhrase {
		assert.Equal(t, taxonomy.NormalizeText(phrase), phrase)
	}
}

func TestFiltersUseValuesOfTheSchema(t *testing.T) {
	for phrase, entry := range meaningsByPhrase {
		if f := entry.filter; f != nil {
			assert.True(t, f.Diet == "" || f.Diet.Valid(), phrase)
			assert.True(t, f.Amenity == "" || f.Amenity.Valid(), phrase)
			assert.True(t, f.SortBy == "" || f.SortBy.Valid(), phrase)
		}
	}
}

func TestVocabularyHidesNoCategory(t *testing.T) {
	var hiddenPhrases []string
	for phrase := range meaningsByPhrase {
		if taxonomy.FindCategory(phrase) != nil {
			hiddenPhrases = append(hiddenPhrases, phrase)
		}
	}

	// These name a category only in the plural.
	assert.ElementsMatch(t, []string{"drink", "sweet"}, hiddenPhrases)
}
