package interpreter

import (
	"strings"
	"unicode"

	"saybite/internal/taxonomy"
)

// labelWords splits words into the longest phrases that the data files know.
func labelWords(words []taxonomy.Word) spanList {
	normalizedWords, stems := listNormalizedWords(words), taxonomy.ListStems(words)
	spans := make(spanList, 0, len(words))
	for index := 0; index < len(words); {
		next := matchSpan(words[index:], normalizedWords[index:], stems[index:])
		if isHomograph(next) {
			next = &span{meaning: meaning{tags: []tag{tagUnknown}}, words: next.words}
		}
		spans = append(spans, next)
		index += len(next.words)
	}
	return spans
}

// isHomograph is true for a word that is known only after normalization:
// "Curry's" is not "curry", and "Nón" is not "non".
func isHomograph(s *span) bool {
	hasAccent := strings.ContainsFunc(s.words[0].Text, func(character rune) bool {
		return character > unicode.MaxASCII && unicode.Is(unicode.Latin, character)
	})
	return (s.hasPossessiveEnding() && s.hasTag(tagCategory, tagDay)) ||
		(hasAccent && len(s.words) == 1 && !s.hasTag(tagCategory, tagQualityNoun) && !isDietFilter(s))
}

func matchSpan(words []taxonomy.Word, normalizedWords, stems []string) *span {
	phraseMeaning, phraseLength := vocabulary.MatchPrefix(normalizedWords)
	diet, dietLength := taxonomy.MatchDiet(stems)
	category, categoryLength := taxonomy.MatchCategory(stems)
	length := max(phraseLength, dietLength, categoryLength, 1)

	matched := &span{words: words[:length]}
	switch length {
	case phraseLength:
		matched.meaning = phraseMeaning
	case dietLength:
		matched.setFilter(filter{Diet: diet})
	case categoryLength:
		matched.setTag(tagCategory)
		matched.category = category
	default:
		matched.meaning = parseUnlistedWord(normalizedWords[0])
	}
	return matched
}

func listNormalizedWords(words []taxonomy.Word) []string {
	normalizedWords := make([]string, len(words))
	for index, word := range words {
		normalizedWords[index] = word.Normalized
	}
	return normalizedWords
}
