package interpreter

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"saybite/internal/taxonomy"
)

// span is a sequence of words with one meaning. Its zero value stands for the
// absence of a span, before the first and after the last.
type span struct {
	meaning
	words    []taxonomy.Word
	category *taxonomy.Category
	// parts are the spans that were merged into this one.
	parts spanList
}

// hasTag reports whether the span has any of tags.
func (s *span) hasTag(tags ...tag) bool {
	for _, ownTag := range s.tags {
		if slices.Contains(tags, ownTag) {
			return true
		}
	}
	return false
}

func (s *span) setTag(newTag tag) {
	s.meaning = meaning{tags: []tag{newTag}}
}

func (s *span) setFilter(newFilter filter) {
	s.meaning = meaning{tags: []tag{tagFilter}, filter: &newFilter}
}

// formatText returns the span's words as they were written.
func (s *span) formatText() string {
	var text strings.Builder
	for index, word := range s.words {
		if index > 0 {
			text.WriteString(word.Separator)
		}
		text.WriteString(word.Text)
	}
	return strings.Join(strings.FieldsFunc(text.String(), func(character rune) bool {
		return unicode.IsSpace(character) || !unicode.IsPrint(character) || character == utf8.RuneError
	}), " ")
}

func (s *span) isWord(normalizedWord string) bool {
	return len(s.words) == 1 && s.words[0].Normalized == normalizedWord
}

// followsAny reports whether the text before the span has any of characters.
func (s *span) followsAny(characters string) bool {
	return len(s.words) > 0 && strings.ContainsAny(s.words[0].Separator, characters)
}

// followsPause reports whether punctuation separates the span from the previous one.
// A period does not count, because names have them: "Mr. Sushi".
func (s *span) followsPause() bool {
	return s.followsAny(",;?!…—，、。")
}

func (s *span) isCapitalized() bool {
	return len(s.words) > 0 && isCapitalized(s.words[0])
}

func isCapitalized(word taxonomy.Word) bool {
	firstCharacter, _ := utf8.DecodeRuneInString(word.Text)
	return unicode.IsUpper(firstCharacter)
}

func (s *span) isUpperCase() bool {
	return s.words[0].Text == strings.ToUpper(s.words[0].Text)
}

func (s *span) hasPossessiveEnding() bool {
	return len(s.words) == 1 && (strings.HasSuffix(s.words[0].Text, "'s") || strings.HasSuffix(s.words[0].Text, "’s"))
}

type spanList []*span

// get returns the span at index, or an empty span if index is out of range.
func (spans spanList) get(index int) *span {
	if index < 0 || index >= len(spans) {
		return &span{}
	}
	return spans[index]
}

// findIndex returns the index of the first span with any of tags, or -1.
func (spans spanList) findIndex(tags ...tag) int {
	return slices.IndexFunc(spans, func(s *span) bool { return s.hasTag(tags...) })
}

func (spans spanList) containsTag(tags ...tag) bool {
	return spans.findIndex(tags...) >= 0
}

func (spans spanList) selectByTag(tags ...tag) spanList {
	return spans.selectMatching(func(s *span) bool { return s.hasTag(tags...) })
}

func (spans spanList) selectMatching(matches func(*span) bool) spanList {
	var selected spanList
	for _, s := range spans {
		if matches(s) {
			selected = append(selected, s)
		}
	}
	return selected
}

// joinSpans returns one span, without tags, that has the words of parts.
func joinSpans(parts spanList) *span {
	joined := &span{parts: slices.Clone(parts)}
	for _, part := range parts {
		joined.words = append(joined.words, part.words...)
	}
	return joined
}

// mergeRange replaces spans[start:end] with one span that has newTag.
func (spans spanList) mergeRange(start, end int, newTag tag) spanList {
	merged := joinSpans(spans[start:end])
	merged.setTag(newTag)
	return slices.Replace(spans, start, end, merged)
}

// mergeIntoFilter replaces spans[start:end] with one span that has newFilter.
func (spans spanList) mergeIntoFilter(start, end int, newFilter filter) spanList {
	spans = spans.mergeRange(start, end, tagFilter)
	spans[start].setFilter(newFilter)
	return spans
}
