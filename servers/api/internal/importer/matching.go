package importer

import (
	"cmp"
	"slices"
	"strings"

	"saybite/internal/geo"
	"saybite/internal/importer/formats"
	"saybite/internal/taxonomy"
)

// maxMergeDistanceM allows for the gap between an entrance, a building's center and a geocoded address.
const maxMergeDistanceM = 75

// osmIDPrefixes ranks the kinds of OpenStreetMap record. A node has the most exact position.
var osmIDPrefixes = []string{"node/", "way/", "relation/"}

// sourceRecord is one dataset's description of a restaurant.
type sourceRecord struct {
	*formats.Record
	id       uint64
	dataset  *Dataset
	position geo.Point
	nameKey  string
	rank     int
}

// recordGroup holds the records of one restaurant, in order of precedence.
type recordGroup []*sourceRecord

func newSourceRecord(id uint64, record *formats.Record, dataset *Dataset) *sourceRecord {
	return &sourceRecord{
		Record: record, id: id, dataset: dataset, rank: computeRank(record),
		position: geo.Point{Lat: record.Lat, Lng: record.Lng},
		// A name of symbols only has an empty key, which would equal every other such name.
		nameKey: cmp.Or(taxonomy.BuildNameKey(record.Name), record.Name),
	}
}

// computeRank is lowest for the kind of record that should give a place its ID, name and position.
// Rated records come last, so that adding or removing a ratings file changes none of the three.
func computeRank(record *formats.Record) int {
	osmRank := slices.IndexFunc(osmIDPrefixes, func(prefix string) bool { return strings.HasPrefix(record.SourceID, prefix) })
	if osmRank >= 0 {
		return osmRank
	}
	rank := len(osmIDPrefixes)
	if record.SourceID == "" {
		rank++
	}
	if record.Rating != nil {
		rank += 2
	}
	return rank
}

// groupRecords partitions records by restaurant. It sorts them first, so their order has no effect.
func groupRecords(records []*sourceRecord) []recordGroup {
	slices.SortFunc(records, func(a, b *sourceRecord) int {
		return cmp.Or(cmp.Compare(a.rank, b.rank), strings.Compare(a.dataset.Name, b.dataset.Name), cmp.Compare(a.id, b.id))
	})
	var groups []recordGroup
	groupIndexesByKey := map[string][]int{}
	for _, record := range records {
		keys := record.listCandidateKeys()
		bestIndex := -1
		for _, key := range keys {
			for _, index := range groupIndexesByKey[key] {
				if groups[index].accepts(record) && (bestIndex < 0 || record.prefers(groups[index][0], groups[bestIndex][0])) {
					bestIndex = index
				}
			}
		}
		if bestIndex < 0 {
			bestIndex = len(groups)
			groups = append(groups, nil)
		}
		groups[bestIndex] = append(groups[bestIndex], record)
		for _, key := range keys {
			if !slices.Contains(groupIndexesByKey[key], bestIndex) {
				groupIndexesByKey[key] = append(groupIndexesByKey[key], bestIndex)
			}
		}
	}
	return groups
}

// listCandidateKeys returns the name key and the house numbers. Records that match share one of
// them, so no other pair needs to be compared.
func (r *sourceRecord) listCandidateKeys() []string {
	keys := []string{r.nameKey}
	for _, houseNumber := range listHouseNumbers(r.Address) {
		keys = append(keys, trimLetter(houseNumber))
	}
	return keys
}

// accepts requires record to match one member and contradict none, so that a record without an
// address cannot join two branches of a chain.
func (g recordGroup) accepts(record *sourceRecord) bool {
	if geo.ComputeDistanceM(g[0].position, record.position) > maxMergeDistanceM {
		return false
	}
	hasMatch := false
	for _, member := range g {
		relation := compareAddresses(member.Address, record.Address)
		hasEqualName := member.nameKey == record.nameKey
		if relation == addressesDiffer || !hasEqualName && !areNamesSimilar(member.Name, record.Name) {
			return false
		}
		hasMatch = hasMatch || hasEqualName || relation == addressesEqual
	}
	return hasMatch
}

// prefers reports whether r matches first better than second: by an equal name, then by distance.
func (r *sourceRecord) prefers(first, second *sourceRecord) bool {
	if hasFirstName := first.nameKey == r.nameKey; hasFirstName != (second.nameKey == r.nameKey) {
		return hasFirstName
	}
	return geo.ComputeDistanceM(r.position, first.position) < geo.ComputeDistanceM(r.position, second.position)
}

// areNamesSimilar reports whether one name has every term of the other, as "Luca Trattoria" and "Luca".
func areNamesSimilar(first, second string) bool {
	return isEitherSubset(listNameTerms(first), listNameTerms(second), strings.EqualFold)
}

// listNameTerms returns the words of name, with one term for synonyms such as "pizza" and
// "pizzeria". A generic name such as "Coffee Shop" identifies nothing, and has no terms.
func listNameTerms(name string) []string {
	var categoryTerms, ownWords []string
	for words := taxonomy.SplitNameWords(name); len(words) > 0; {
		category, wordCount := taxonomy.MatchCategory(words)
		if wordCount > 0 {
			categoryTerms, words = append(categoryTerms, category.SearchTerm()), words[wordCount:]
		} else {
			ownWords, words = append(ownWords, words[0]), words[1:]
		}
	}
	if len(ownWords) == 0 {
		return nil
	}
	return append(ownWords, categoryTerms...)
}

// isEitherSubset reports whether every word of one non-empty list matches a word of the other.
func isEitherSubset(first, second []string, isMatch func(a, b string) bool) bool {
	if len(first) > len(second) {
		first, second = second, first
	}
	for _, word := range first {
		if !slices.ContainsFunc(second, func(other string) bool { return isMatch(word, other) }) {
			return false
		}
	}
	return len(first) > 0
}
