// Package taxonomy defines the cuisines, dishes and diets, and the one text
// normalization that restaurant records and requests share.
package taxonomy

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Word is one word of a text, in its original and its comparable spellings.
type Word struct {
	// Separator is the original text between the previous word and this one.
	Separator string
	// Text is the original spelling.
	Text string
	// Normalized is in lower case, without accents or apostrophes.
	Normalized string
	// Stem is Normalized without a plural or possessive ending. It is not for display.
	Stem string
}

const apostrophes = "'’‘`´ʼʻ"

// letterReplacer maps the characters that Unicode decomposition leaves unchanged.
var letterReplacer = strings.NewReplacer(
	"&", "and", "đ", "d", "ð", "d", "ø", "o", "ł", "l", "ı", "i", "ħ", "h",
	"ß", "ss", "æ", "ae", "œ", "oe", "þ", "th", "ς", "σ",
)

// stemEndings gives a singular and its plural the same ending once the final "s" is removed.
var stemEndings = []struct{ suffix, replacement string }{
	{"ie", "y"}, {"che", "ch"}, {"she", "sh"}, {"sse", "ss"}, {"xe", "x"}, {"oe", "o"},
}

// optionalNameWords are the words that people add to a restaurant's name or omit from it.
var optionalNameWords = []string{"the", "and", "n", "restaurant"}

// nameAbbreviations gives one spelling to the stems that a name has in either of two.
var nameAbbreviations = map[string]string{
	"1": "one", "2": "two", "3": "three", "4": "four", "5": "five", "6": "six", "7": "seven", "8": "eight",
	"9": "nine", "10": "ten", "11": "eleven", "12": "twelve", "13": "thirteen", "14": "fourteen",
	"15": "fifteen", "16": "sixteen", "17": "seventeen", "18": "eighteen", "19": "nineteen", "20": "twenty",
	"mr": "mister", "dr": "doctor", "mt": "mount", "saint": "st", "street": "st", "bro": "brother",
	"company": "co", "barbecue": "bbq", "barbeque": "bbq", "grille": "grill",
}

// SplitWords returns the words of text. An ampersand is a word, and so is each
// Han character, because Chinese and Japanese have no spaces.
func SplitWords(text string) []Word {
	words := make([]Word, 0, strings.Count(text, " ")+1)
	for {
		start := strings.IndexFunc(text, isWordStart)
		if start < 0 {
			return words
		}
		end := start + measureWord(text[start:])
		if normalized := normalizeWord(text[start:end]); normalized != "" {
			words = append(words, Word{text[:start], text[start:end], normalized, stemWord(normalized)})
		}
		text = text[end:]
	}
}

// NormalizeText returns the normalized words of text, separated by single spaces.
func NormalizeText(text string) string {
	var normalizedWords []string
	for _, word := range SplitWords(text) {
		normalizedWords = append(normalizedWords, word.Normalized)
	}
	return strings.Join(normalizedWords, " ")
}

// TokenizeText returns the stem of each word of text.
func TokenizeText(text string) []string {
	return ListStems(SplitWords(text))
}

// ListStems returns the stem of each word.
func ListStems(words []Word) []string {
	stems := make([]string, len(words))
	for index, word := range words {
		stems[index] = word.Stem
	}
	return stems
}

// SplitNameWords returns the stems that identify a restaurant's name.
func SplitNameWords(name string) []string {
	stems := TokenizeText(name)
	for index, stem := range stems {
		stems[index] = cmp.Or(nameAbbreviations[stem], stem)
	}
	requiredStems := slices.DeleteFunc(slices.Clone(stems), IsOptionalNameWord)
	if len(requiredStems) == 0 {
		return stems
	}
	return requiredStems
}

// IsOptionalNameWord reports whether a name is the same with and without stem.
func IsOptionalNameWord(stem string) bool {
	return slices.Contains(optionalNameWords, stem)
}

// BuildNameKey returns a key that is equal for the spellings of one name, such
// as "mc donalds" and "McDonald’s".
func BuildNameKey(name string) string {
	return strings.Join(SplitNameWords(name), "")
}

func isWordStart(character rune) bool {
	return character == '&' || (isAlphanumeric(character) && !isApostrophe(character))
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

func isApostrophe(character rune) bool {
	return strings.ContainsRune(apostrophes, character)
}

func isSingleCharacterWord(character rune) bool {
	return character == '&' || (character > unicode.MaxASCII && unicode.Is(unicode.Han, character))
}

// measureWord returns the length in bytes of the word at the start of text.
func measureWord(text string) int {
	length := 0
	for offset, character := range text {
		switch {
		case isSingleCharacterWord(character) && offset == 0:
			return len(string(character))
		case isSingleCharacterWord(character):
			return length
		case isApostrophe(character):
			// It belongs to the word only if a letter follows.
		case isAlphanumeric(character) || unicode.IsMark(character):
			length = offset + len(string(character))
		default:
			return length
		}
	}
	return length
}

func normalizeWord(text string) string {
	// Most words are plain ASCII, and an import normalizes millions of them.
	isSpecial := func(character rune) bool { return character > unicode.MaxASCII || !isAlphanumeric(character) }
	if !strings.ContainsFunc(text, isSpecial) {
		return strings.ToLower(text)
	}
	decomposed := letterReplacer.Replace(strings.ToLower(norm.NFKD.String(text)))
	return norm.NFC.String(strings.Map(func(character rune) rune {
		// Marks outside this block, such as Thai vowels, change the word and are kept.
		isAccent := character >= '\u0300' && character <= '\u036f'
		if isWordStart(character) || (unicode.IsMark(character) && !isAccent) {
			return character
		}
		return -1
	}, decomposed))
}

func stemWord(normalized string) string {
	stem := normalized
	if len(stem) > 2 && !strings.HasSuffix(stem, "ss") {
		stem = strings.TrimSuffix(stem, "s")
	}
	for _, ending := range stemEndings {
		if prefix, hasEnding := strings.CutSuffix(stem, ending.suffix); hasEnding && len(prefix) > 1 {
			return prefix + ending.replacement
		}
	}
	return stem
}
