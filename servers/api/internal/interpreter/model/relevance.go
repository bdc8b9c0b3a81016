package model

import (
	"context"
	_ "embed"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

const (
	// maxScore is an integer because a model server's grammar enforces the bounds of integers only.
	maxScore           = 10
	maxRelevanceTokens = 200

	// These limits fit 30 places into a 4,096-token context, and keep sentences out of the input.
	maxTypesPerPlace = 4
	maxLabelWords    = 4
	maxLabelLength   = 32
)

//go:embed prompts/relevance.txt
var relevancePrompt string

type relevanceInput struct {
	Transcript string `json:"transcript"`
	// Subject supplies the food that a follow-up such as "cheaper" does not repeat.
	Subject []string     `json:"subject"`
	Places  []placeInput `json:"places"`
}

type placeInput struct {
	Name  string   `json:"name,omitempty"`
	Types []string `json:"types"`
}

// relevanceOutput has one score for each place, by index. The model never sees a place id.
type relevanceOutput struct {
	Scores []int `json:"scores"`
}

// refineRelevance averages the model's relevance with the parser's, which rests on the record alone.
func (i *Interpreter) refineRelevance(ctx context.Context, request api.InterpretRequest, parsed api.Interpretation) api.Interpretation {
	var output relevanceOutput
	if len(request.Places) == 0 || !i.runTask(ctx, i.relevanceTask, newRelevanceRequest(request, parsed.Intent), &output) {
		return parsed
	}
	relevance := make(map[string]float64, len(request.Places))
	for index, place := range request.Places {
		relevance[place.PlaceID] = (parsed.Relevance[place.PlaceID] + float64(output.Scores[index])/maxScore) / 2
	}
	parsed.Relevance = relevance
	return parsed
}

func newRelevanceRequest(request api.InterpretRequest, intent api.Intent) completionRequest {
	input := relevanceInput{Transcript: request.Transcript, Subject: prependOptional(intent.Cuisine, intent.Keywords)}
	for _, place := range request.Places {
		input.Places = append(input.Places, summarizePlace(place))
	}
	placeCount := int64(len(request.Places))
	scores := openapi3.NewArraySchema().
		WithItems(openapi3.NewIntegerSchema().WithMin(0).WithMax(maxScore)).
		WithMinItems(placeCount).
		WithMaxItems(placeCount)
	return completionRequest{
		prompt:       relevancePrompt,
		input:        input,
		outputSchema: newObjectSchema(map[string]*openapi3.Schema{"scores": scores}),
		maxTokens:    maxRelevanceTokens,
	}
}

// summarizePlace omits a name or type that is long enough to be an instruction. Anyone can edit
// these fields in open data, and the types already include the foods that a name states.
func summarizePlace(place api.PlaceSummary) placeInput {
	types := selectTerms(place.Types, isShortLabel)
	summary := placeInput{Types: types[:min(len(types), maxTypesPerPlace)]}
	if isShortLabel(place.Name) {
		summary.Name = place.Name
	}
	return summary
}

func isShortLabel(label string) bool {
	return utf8.RuneCountInString(label) <= maxLabelLength && len(taxonomy.SplitWords(label)) <= maxLabelWords
}
