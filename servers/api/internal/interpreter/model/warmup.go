package model

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"
)

// warmUpTimeout allows for reading the weights from disk.
const warmUpTimeout = 3 * time.Minute

// KeepModelLoaded loads the model now and whenever it stops responding, until ctx is canceled.
// Searches cannot do that: Ollama aborts loading when a request reaches its short timeout.
func (i *Interpreter) KeepModelLoaded(ctx context.Context) {
	for {
		i.warmUpModel(ctx)
		select {
		case <-ctx.Done():
			return
		case <-i.warmUpRequests:
		}
	}
}

func (i *Interpreter) requestWarmUp() {
	select {
	case i.warmUpRequests <- struct{}{}:
	default:
	}
}

// warmUpModel sends the intent prompt, so that the model server also caches that prefix.
func (i *Interpreter) warmUpModel(ctx context.Context) {
	request := newIntentRequest("lunch")
	request.maxTokens = 1
	requestContext, cancel := context.WithTimeout(ctx, warmUpTimeout)
	defer cancel()

	// One token is not a complete JSON value, so invalid output is the successful outcome.
	err := i.client.requestCompletion(requestContext, request, &intentOutput{})
	switch {
	case err == nil || errors.Is(err, errInvalidOutput):
		i.logger.Info("model is loaded", "model", i.client.modelName)
	case ctx.Err() == nil:
		i.logger.Error(i.explainWarmUpError(err)+" Until then, the built-in parser interprets requests.", "cause", err)
	}
}

func (i *Interpreter) explainWarmUpError(err error) string {
	switch status := getHTTPStatus(err); {
	case errors.Is(err, context.DeadlineExceeded):
		return fmt.Sprintf("The model did not load within %s. Set MODEL_NAME to a smaller model.", warmUpTimeout)
	case status == 0:
		return "The model server is unreachable. Start it with `ollama serve`, or correct MODEL_BASE_URL."
	case status == http.StatusNotFound:
		return fmt.Sprintf("The model server lacks the model. Run `ollama pull %s`, or correct MODEL_NAME.", i.client.modelName)
	case status == http.StatusUnauthorized || status == http.StatusForbidden:
		return "The model server rejected the credentials. Correct MODEL_API_KEY."
	default:
		return fmt.Sprintf("The model server responded with status %d. Read its log.", status)
	}
}
