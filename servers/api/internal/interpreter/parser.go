// Package interpreter converts a spoken request to an intent without a language
// model, and rates places against it.
//
// The transcript is split into spans, the longest phrases of the files in data/
// and of the taxonomy. The steps in parsingSteps then merge spans into
// quantities, times, locations, names and foods, which become the intent.
package interpreter

import (
	"context"

	"saybite/internal/api"
)

// Parser is the built-in interpreter. It is safe for concurrent use.
type Parser struct{}

// NewParser returns the built-in interpreter.
func NewParser() *Parser {
	return &Parser{}
}

// InterpretRequest returns the intent of request.Transcript, merged into
// request.PreviousIntent if it is a follow-up, and the relevance of request.Places.
func (*Parser) InterpretRequest(_ context.Context, request api.InterpretRequest) api.Interpretation {
	interpretation := interpretTranscript(request.Transcript, request.PreviousIntent)
	interpretation.Relevance = ratePlaces(interpretation.Intent, request.Places)
	return interpretation
}

func interpretTranscript(transcript string, previous *api.Intent) api.Interpretation {
	if intent, isCommand := parseCommand(transcript); isCommand {
		return api.Interpretation{Intent: intent}
	}
	clauses := parseClauses(transcript)
	var spans spanList
	for _, part := range clauses {
		spans = append(spans, part.spans...)
	}
	if !isIntelligible(spans) {
		return api.Interpretation{Intent: newIntent(api.CommandNone)}
	}

	interpretation := api.Interpretation{
		Intent:        newIntent(api.CommandSearch),
		IsFollowUp:    isFollowUp(spans, previous),
		HasKnownTerms: hasKnownTerms(spans),
	}
	if interpretation.IsFollowUp {
		interpretation.Intent = cloneIntent(*previous)
	}
	for _, part := range clauses {
		part.applyTo(&interpretation.Intent)
	}
	return interpretation
}
