package taxonomy

import (
	"bytes"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"
)

// PhraseList is a comma-separated list of phrases in a data file. Within a
// phrase, "a|b" is either word and "a?" is an optional word.
type PhraseList []string

// UnmarshalText expands every alternative and optional word into plain phrases.
func (list *PhraseList) UnmarshalText(text []byte) error {
	for pattern := range strings.SplitSeq(string(text), ",") {
		for _, words := range expandPattern(strings.Fields(pattern)) {
			if len(words) == 0 {
				return fmt.Errorf("pattern %q matches an empty phrase", pattern)
			}
			*list = append(*list, strings.Join(words, " "))
		}
	}
	return nil
}

func expandPattern(parts []string) [][]string {
	if len(parts) == 0 {
		return [][]string{nil}
	}
	alternatives, isOptional := strings.CutSuffix(parts[0], "?")
	var phrases [][]string
	for _, tail := range expandPattern(parts[1:]) {
		for word := range strings.SplitSeq(alternatives, "|") {
			phrases = append(phrases, slices.Concat([]string{word}, tail))
		}
		if isOptional {
			phrases = append(phrases, tail)
		}
	}
	return phrases
}

// PhraseTrie maps word sequences to values. Its zero value is empty.
type PhraseTrie[Value any] struct {
	children map[string]*PhraseTrie[Value]
	value    Value
	hasValue bool
}

// AddPhrase stores value under words, replacing an earlier value.
func (trie *PhraseTrie[Value]) AddPhrase(words []string, value Value) {
	node := trie
	for _, word := range words {
		if node.children == nil {
			node.children = map[string]*PhraseTrie[Value]{}
		}
		if node.children[word] == nil {
			node.children[word] = &PhraseTrie[Value]{}
		}
		node = node.children[word]
	}
	node.value, node.hasValue = value, true
}

// MatchPrefix returns the value and length of the longest phrase at the start
// of words. wordCount is 0 when there is none.
func (trie *PhraseTrie[Value]) MatchPrefix(words []string) (value Value, wordCount int) {
	node := trie
	for index, word := range words {
		if node = node.children[word]; node == nil {
			break
		}
		if node.hasValue {
			value, wordCount = node.value, index+1
		}
	}
	return value, wordCount
}

// MustDecodeFile decodes an embedded YAML file. It panics if the file is
// invalid, which is a defect of the build and not of any input.
func MustDecodeFile[Content any](files fs.FS, path string) Content {
	data, err := fs.ReadFile(files, path)
	if err != nil {
		panic(err)
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	var content Content
	if err := decoder.Decode(&content); err != nil {
		panic(fmt.Errorf("decode %s: %w", path, err))
	}
	return content
}
