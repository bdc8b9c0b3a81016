package model

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/sashabaranov/go-openai"

	"saybite/internal/config"
)

// temperature is the lowest usable value: the library omits 0, and a denormal float crashes Ollama.
const temperature = 0.01

var errInvalidOutput = errors.New("output does not conform to the schema")

// completionRequest asks the model for one JSON value.
type completionRequest struct {
	prompt string
	// input is sent as JSON in a message of its own, so that a diner's text never joins the prompt.
	input        any
	outputSchema *openapi3.Schema
	maxTokens    int
}

// client speaks the OpenAI-compatible chat protocol. It has no timeout and does not retry.
type client struct {
	chat      *openai.Client
	modelName string
}

func newClient(settings config.Model) client {
	clientConfig := openai.DefaultConfig(settings.APIKey)
	clientConfig.BaseURL = settings.BaseURL
	return client{chat: openai.NewClientWithConfig(clientConfig), modelName: settings.Name}
}

// requestCompletion decodes the model's reply into output, if it conforms to request.outputSchema.
func (c client) requestCompletion(ctx context.Context, request completionRequest, output any) error {
	input, err := json.Marshal(request.input)
	if err != nil {
		return err
	}
	response, err := c.chat.CreateChatCompletion(ctx, openai.ChatCompletionRequest{
		Model: c.modelName,
		Messages: []openai.ChatCompletionMessage{
			{Role: openai.ChatMessageRoleSystem, Content: request.prompt},
			{Role: openai.ChatMessageRoleUser, Content: string(input)},
		},
		ResponseFormat: &openai.ChatCompletionResponseFormat{
			Type:       openai.ChatCompletionResponseFormatTypeJSONSchema,
			JSONSchema: &openai.ChatCompletionResponseFormatJSONSchema{Name: "output", Schema: jsonSchema{request.outputSchema}},
		},
		MaxTokens:       request.maxTokens, //nolint:staticcheck // Ollama ignores MaxCompletionTokens.
		Temperature:     temperature,
		ReasoningEffort: "none",
	})
	if err != nil {
		return err
	}
	if len(response.Choices) == 0 {
		return errInvalidOutput
	}
	return decodeOutput([]byte(response.Choices[0].Message.Content), request.outputSchema, output)
}

// decodeOutput also rejects a refusal, whose content is empty, and output cut off by maxTokens.
func decodeOutput(content []byte, schema *openapi3.Schema, output any) error {
	var value any
	if json.Unmarshal(content, &value) != nil || schema.VisitJSON(value) != nil || json.Unmarshal(content, output) != nil {
		return errInvalidOutput
	}
	return nil
}

// getHTTPStatus returns the status of the model server's error response, or 0 if there was none.
func getHTTPStatus(err error) int {
	if requestError, ok := errors.AsType[*openai.RequestError](err); ok {
		return requestError.HTTPStatusCode
	}
	if apiError, ok := errors.AsType[*openai.APIError](err); ok {
		return apiError.HTTPStatusCode
	}
	return 0
}

// classifyFailure names the kind of err. Its text is never logged, because it can quote a transcript.
func classifyFailure(err error) string {
	_, isTransportError := errors.AsType[*url.Error](err)
	switch {
	case errors.Is(err, context.DeadlineExceeded):
		return "timeout"
	case isTransportError:
		return "unreachable"
	case getHTTPStatus(err) != 0:
		return fmt.Sprintf("status %d", getHTTPStatus(err))
	default:
		return "invalid output"
	}
}
