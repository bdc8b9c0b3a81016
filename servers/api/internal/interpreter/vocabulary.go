package interpreter

import (
	"embed"
	"strings"

	"saybite/internal/taxonomy"
)

// tag is a role of a phrase in a request. A phrase can have several.
type tag string

// Tags of data/grammar.yaml, data/filler.yaml and data/qualities.yaml, which describe each one.
const (
	tagArticle        tag = "article"
	tagIndefinite     tag = "indefinite"
	tagPossessive     tag = "possessive"
	tagIs             tag = "is"
	tagAnd            tag = "and"
	tagOr             tag = "or"
	tagClauseStart    tag = "clauseStart"
	tagOrdinary       tag = "ordinary"
	tagPraise         tag = "praise"
	tagRequest        tag = "request"
	tagDining         tag = "dining"
	tagVenue          tag = "venue"
	tagPreparation    tag = "preparation"
	tagNameCue        tag = "nameCue"
	tagFoodCue        tag = "foodCue"
	tagFeatureCue     tag = "featureCue"
	tagDescriptionCue tag = "descriptionCue"
	tagNamePrefix     tag = "namePrefix"
	tagNameSuffix     tag = "nameSuffix"
	tagNameLink       tag = "nameLink"
	tagProperNoun     tag = "properNoun"
	tagCapitalized    tag = "capitalized"
	tagLocationCue    tag = "locationCue"
	tagOriginCue      tag = "originCue"
	tagLocationNoun   tag = "locationNoun"
	tagDistrict       tag = "district"
	tagAt             tag = "at"
	tagNegation       tag = "negation"
	tagWithdrawal     tag = "withdrawal"
	tagPastMeal       tag = "pastMeal"
	tagEatingVerb     tag = "eatingVerb"
	tagAllergyPrefix  tag = "allergyPrefix"
	tagAllergySuffix  tag = "allergySuffix"
	tagCorrection     tag = "correction"
	tagReplacement    tag = "replacement"
	tagRefinement     tag = "refinement"
	tagOpen           tag = "open"
	tagHoursQuestion  tag = "hoursQuestion"
	tagLaterToday     tag = "laterToday"
	tagUntil          tag = "until"
	tagAfter          tag = "after"
	tagBefore         tag = "before"
	tagAM             tag = "am"
	tagPM             tag = "pm"
	tagOClock         tag = "oclock"
	tagUpperBound     tag = "upperBound"
	tagLowerBound     tag = "lowerBound"
	tagCountCue       tag = "countCue"
	tagCountUnit      tag = "countUnit"
	tagCurrency       tag = "currency"
	tagRating         tag = "rating"
	tagQuality        tag = "quality"
	tagQualityNoun    tag = "qualityNoun"
)

// Tags of data/quantities.yaml, whose phrases have a value.
const (
	tagNumber       tag = "number"
	tagDistanceUnit tag = "distanceUnit"
	tagClockTime    tag = "clockTime"
	tagDayPart      tag = "dayPart"
	tagDay          tag = "day"
)

// Tags that the parsing steps assign.
const (
	tagUnknown     tag = "unknown"     // A word in no data file.
	tagCategory    tag = "category"    // A phrase of the taxonomy.
	tagFilter      tag = "filter"      // A span with a filter.
	tagFood        tag = "food"        // One or more categories, such as "fish tacos".
	tagName        tag = "name"        // A restaurant's name.
	tagKeyword     tag = "keyword"     // An unknown food, or a name.
	tagCandidate   tag = "candidate"   // A keyword if the request has no other subject.
	tagExcluded    tag = "excluded"    // A refused food or name.
	tagUnsupported tag = "unsupported" // A part that the data cannot answer.
)

// meaning is what the data files say about a phrase.
type meaning struct {
	tags   []tag
	value  float64
	filter *filter
}

type filterEntry struct {
	Filter  filter              `yaml:"filter"`
	Phrases taxonomy.PhraseList `yaml:"phrases"`
}

//go:embed data/*.yaml
var dataFiles embed.FS

var (
	meaningsByPhrase = loadMeanings()
	// vocabulary is keyed by normalized words, not stems, so that "times" is not "time".
	vocabulary = buildPhraseTrie(meaningsByPhrase)
)

func loadMeanings() map[string]meaning {
	meanings := map[string]meaning{}
	addPhrases := func(phrases []string, phraseTag tag, update func(*meaning)) {
		for _, phrase := range phrases {
			entry := meanings[phrase]
			entry.tags = taxonomy.AppendUnique(entry.tags, phraseTag)
			update(&entry)
			meanings[phrase] = entry
		}
	}
	for _, path := range []string{"data/grammar.yaml", "data/filler.yaml", "data/qualities.yaml"} {
		for phraseTag, phrases := range taxonomy.MustDecodeFile[map[tag]taxonomy.PhraseList](dataFiles, path) {
			addPhrases(phrases, phraseTag, func(*meaning) {})
		}
	}
	quantities := taxonomy.MustDecodeFile[map[tag]map[float64]taxonomy.PhraseList](dataFiles, "data/quantities.yaml")
	for phraseTag, phrasesByValue := range quantities {
		for value, phrases := range phrasesByValue {
			addPhrases(phrases, phraseTag, func(entry *meaning) { entry.value = value })
		}
	}
	for _, item := range taxonomy.MustDecodeFile[[]filterEntry](dataFiles, "data/filters.yaml") {
		addPhrases(item.Phrases, tagFilter, func(entry *meaning) { entry.filter = &item.Filter })
	}
	return meanings
}

func buildPhraseTrie[Value any](valuesByPhrase map[string]Value) *taxonomy.PhraseTrie[Value] {
	trie := &taxonomy.PhraseTrie[Value]{}
	for phrase, value := range valuesByPhrase {
		trie.AddPhrase(strings.Fields(phrase), value)
	}
	return trie
}
