package interpreter

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"saybite/internal/taxonomy"
)

// minTypoLength protects short names, which are often one edit from a known word.
const minTypoLength = 7

const vowels = "aeiouy"

var (
	// restaurantPattern matches the most misspelled word of all, at any number of edits.
	restaurantPattern = regexp.MustCompile(`^re[aeiorstu]{4,}n[aeu]?te?s?$`)
	respellings       = loadRespellings()
	// knownWordsByEnds groups the words of the data files by their first and last letter.
	knownWordsByEnds = groupKnownWords()
)

// correctSpelling repairs recognition errors and typos, and splits "7pm" into two words.
func correctSpelling(words []taxonomy.Word) []taxonomy.Word {
	normalizedWords := listNormalizedWords(words)
	corrected := make([]taxonomy.Word, 0, len(words))
	for index := 0; index < len(words); {
		replacement, wordCount := respellings.MatchPrefix(normalizedWords[index:])
		// Two capitals in a row are a name: "Desert Rose".
		if wordCount == 0 || (index+1 < len(words) && isCapitalized(words[index]) && isCapitalized(words[index+1])) {
			replacement, wordCount = correctWord(words[index]), 1
		}
		if replacement == "" {
			corrected = append(corrected, words[index])
		} else {
			corrected = append(corrected, taxonomy.SplitWords(words[index].Separator+replacement)...)
		}
		index += wordCount
	}
	return corrected
}

// correctWord returns the replacement for word, or "" to keep it.
func correctWord(word taxonomy.Word) string {
	if unit := strings.TrimLeft(word.Normalized, digits); unit != word.Normalized {
		unitSpan := span{meaning: meaningsByPhrase[unit]}
		if unitSpan.hasTag(tagAM, tagPM, tagDistanceUnit, tagRating) {
			return strings.TrimSuffix(word.Normalized, unit) + " " + unit
		}
		return ""
	}
	// A capital, an accent or an apostrophe suggests a name.
	if word.Text != word.Normalized || isKnownWord(word.Text) || isKnownWord(word.Stem) {
		return ""
	}
	if restaurantPattern.MatchString(word.Text) {
		return "restaurant"
	}
	return cmp.Or(findSimilarWord(word.Text), findSimilarWord(word.Stem))
}

func isKnownWord(word string) bool {
	return slices.Contains(knownWordsByEnds[getEnds(word)], word)
}

// findSimilarWord keeps the first and last letter, so that "jamaica" does not become "jamaican".
func findSimilarWord(word string) string {
	for _, candidate := range knownWordsByEnds[getEnds(word)] {
		if len(word) >= minTypoLength && isOneEditApart(word, candidate) {
			return candidate
		}
	}
	return ""
}

// isOneEditApart reports whether one insertion, deletion, transposition or change
// of vowel turns first into second. Another consonant usually makes another word.
func isOneEditApart(first, second string) bool {
	for first != "" && second != "" && first[0] == second[0] {
		first, second = first[1:], second[1:]
	}
	for first != "" && second != "" && first[len(first)-1] == second[len(second)-1] {
		first, second = first[:len(first)-1], second[:len(second)-1]
	}
	isTransposition := len(first) == 2 && len(second) == 2 && first[0] == second[1] && first[1] == second[0]
	isVowelChange := len(first) == 1 && len(second) == 1 && strings.Trim(first+second, vowels) == ""
	return isTransposition || isVowelChange || len(first)+len(second) == 1
}

func getEnds(word string) [2]byte {
	return [2]byte{word[0], word[len(word)-1]}
}

func groupKnownWords() map[[2]byte][]string {
	isKnown := map[string]bool{}
	for phrase := range meaningsByPhrase {
		for word := range strings.FieldsSeq(phrase) {
			isKnown[word] = true
		}
	}
	for _, word := range taxonomy.ListWords() {
		isKnown[word] = true
	}
	wordsByEnds := map[[2]byte][]string{}
	for _, word := range slices.Sorted(maps.Keys(isKnown)) {
		wordsByEnds[getEnds(word)] = append(wordsByEnds[getEnds(word)], word)
	}
	return wordsByEnds
}

func loadRespellings() *taxonomy.PhraseTrie[string] {
	replacementsByPhrase := map[string]string{}
	for replacement, phrases := range taxonomy.MustDecodeFile[map[string]taxonomy.PhraseList](dataFiles, "data/respellings.yaml") {
		for _, phrase := range phrases {
			replacementsByPhrase[phrase] = replacement
		}
	}
	return buildPhraseTrie(replacementsByPhrase)
}
