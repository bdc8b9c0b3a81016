package model

import (
	"context"
	_ "embed"
	"encoding/json"

	"github.com/getkin/kin-openapi/openapi3"

	"saybite/internal/api"
)

const (
	maxIntentTokens = 400
	maxQuoteLength  = 100
)

//go:embed prompts/intent.txt
var intentPrompt string

// filterFields names the fields of Intent that the model can set by quoting the transcript.
// mergeFilters handles the same fields.
var filterFields = []string{
	"amenities", "dietary", "excludedTerms", "locationQuery", "maxPriceLevel", "minPriceLevel",
	"minRating", "openAt", "openLate", "openNow", "radiusKm", "sortBy",
}

type intentInput struct {
	Transcript string `json:"transcript"`
}

// intentOutput has no command, so no output can open directions or change the screen.
type intentOutput struct {
	Cuisine          *string                  `json:"cuisine"`
	Filters          map[string]*quotedFilter `json:"filters"`
	Keywords         []string                 `json:"keywords"`
	UnsupportedTerms []string                 `json:"unsupportedTerms"`
}

// quotedFilter is the value of an Intent field, with the words of the transcript that ask for it.
type quotedFilter struct {
	Quote string          `json:"quote"`
	Value json.RawMessage `json:"value"`
}

// newIntentRequest takes the type and range of each field from openapi.yaml.
func newIntentRequest(transcript string) completionRequest {
	fields := api.GetSchema("Intent").Properties
	filters := map[string]*openapi3.Schema{}
	for _, name := range filterFields {
		filters[name] = newObjectSchema(map[string]*openapi3.Schema{
			"quote": openapi3.NewStringSchema().WithMaxLength(maxQuoteLength),
			"value": fields[name].Value,
		}).WithNullable()
	}
	return completionRequest{
		prompt: intentPrompt,
		input:  intentInput{Transcript: transcript},
		outputSchema: newObjectSchema(map[string]*openapi3.Schema{
			"cuisine":          fields["cuisine"].Value,
			"filters":          newObjectSchema(filters),
			"keywords":         fields["keywords"].Value,
			"unsupportedTerms": fields["unsupportedTerms"].Value,
		}),
		maxTokens: maxIntentTokens,
	}
}

// refineIntent adds to the parser's result each part of the model's output that the transcript supports.
func (i *Interpreter) refineIntent(ctx context.Context, request api.InterpretRequest, parsed api.Interpretation) api.Interpretation {
	var output intentOutput
	if !i.runTask(ctx, i.intentTask, newIntentRequest(request.Transcript), &output) {
		return parsed
	}
	parse := func(transcript string, previousIntent *api.Intent) api.Interpretation {
		return i.parser.InterpretRequest(ctx, api.InterpretRequest{Transcript: transcript, PreviousIntent: previousIntent})
	}
	verifier := verifier{transcript: request.Transcript, parsedIntent: parse(request.Transcript, nil).Intent, parse: parse}
	findings := verifier.verifyOutput(output)

	refined := parsed
	refined.HasKnownTerms = parsed.HasKnownTerms || findings.hasFilters()
	refined.Intent = findings.applyTo(verifier.parsedIntent)
	if request.PreviousIntent != nil {
		refined.Intent, refined.IsFollowUp = verifier.resolveFollowUp(refined.Intent, findings, *request.PreviousIntent)
	}
	return refined
}
