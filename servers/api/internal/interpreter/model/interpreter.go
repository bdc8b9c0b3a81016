// Package model interprets requests with a language model. The built-in parser runs first: its
// result is the evidence against which the model's output is validated, and it is the response
// whenever the model is busy, slow, unreachable or wrong.
package model

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/sony/gobreaker/v2"
	"golang.org/x/sync/semaphore"

	"saybite/internal/api"
	"saybite/internal/config"
)

// Limits bounds the delay that the model can add to searches.
type Limits struct {
	IntentTimeout    time.Duration
	RelevanceTimeout time.Duration
	// MaxConcurrentRequests is the number of model requests in flight. Further ones are not queued.
	MaxConcurrentRequests int64
	// After FailureThreshold consecutive failures, a task skips the model for CooldownPeriod.
	FailureThreshold uint32
	CooldownPeriod   time.Duration
}

// DefaultLimits keeps both model requests of one search within the app's 6 s timeout.
var DefaultLimits = Limits{
	IntentTimeout:         4 * time.Second,
	RelevanceTimeout:      1500 * time.Millisecond,
	MaxConcurrentRequests: 4,
	FailureThreshold:      3,
	CooldownPeriod:        30 * time.Second,
}

// Parser is the built-in interpreter.
type Parser interface {
	InterpretRequest(ctx context.Context, request api.InterpretRequest) api.Interpretation
}

// Interpreter combines a language model with the built-in parser. It is safe for concurrent use.
type Interpreter struct {
	parser        Parser
	client        client
	logger        *slog.Logger
	requestSlots  *semaphore.Weighted
	intentTask    task
	relevanceTask task
	// warmUpRequests tells KeepModelLoaded that the model has stopped responding.
	warmUpRequests chan struct{}
}

// task is one kind of model request. Each has its own circuit breaker, because a model that is
// too slow for relevance can still be fast enough for intents.
type task struct {
	timeout time.Duration
	breaker *gobreaker.TwoStepCircuitBreaker[struct{}]
}

// NewInterpreter returns an interpreter without contacting the model server. See KeepModelLoaded.
func NewInterpreter(settings config.Model, limits Limits, parser Parser, logger *slog.Logger) *Interpreter {
	i := &Interpreter{
		parser:         parser,
		client:         newClient(settings),
		logger:         logger,
		requestSlots:   semaphore.NewWeighted(limits.MaxConcurrentRequests),
		warmUpRequests: make(chan struct{}, 1),
	}
	i.intentTask = task{limits.IntentTimeout, i.newBreaker("intent", limits)}
	i.relevanceTask = task{limits.RelevanceTimeout, i.newBreaker("relevance", limits)}
	return i
}

// InterpretRequest makes at most one model request. With places, that request is for their
// relevance and the intent is the parser's, because the app has the intent from an earlier call.
func (i *Interpreter) InterpretRequest(ctx context.Context, request api.InterpretRequest) api.Interpretation {
	parsed := i.parser.InterpretRequest(ctx, request)
	switch {
	case parsed.Intent.Command != api.CommandSearch:
		return parsed
	case request.Places != nil:
		return i.refineRelevance(ctx, request, parsed)
	default:
		return i.refineIntent(ctx, request, parsed)
	}
}

// runTask decodes the model's reply into output, and reports whether there was a valid one in time.
func (i *Interpreter) runTask(ctx context.Context, task task, request completionRequest, output any) bool {
	if !i.requestSlots.TryAcquire(1) {
		return false
	}
	defer i.requestSlots.Release(1)
	recordResult, err := task.breaker.Allow()
	if err != nil {
		return false
	}

	ctx, cancel := context.WithTimeout(ctx, task.timeout)
	defer cancel()
	err = i.client.requestCompletion(ctx, request, output)
	recordResult(err)
	if err != nil && !isCanceled(err) {
		i.logger.Warn("model request failed; using the built-in parser", "task", task.breaker.Name(), "cause", classifyFailure(err))
	}
	return err == nil
}

func (i *Interpreter) newBreaker(taskName string, limits Limits) *gobreaker.TwoStepCircuitBreaker[struct{}] {
	return gobreaker.NewTwoStepCircuitBreaker[struct{}](gobreaker.Settings{
		Name:        taskName,
		Timeout:     limits.CooldownPeriod,
		ReadyToTrip: func(counts gobreaker.Counts) bool { return counts.ConsecutiveFailures >= limits.FailureThreshold },
		IsExcluded:  isCanceled,
		OnStateChange: func(_ string, _, state gobreaker.State) {
			if state == gobreaker.StateOpen {
				i.logger.Warn("model requests suspended", "task", taskName, "duration", limits.CooldownPeriod)
				i.requestWarmUp()
			}
		},
	})
}

// isCanceled reports whether the app aborted the request, which is no failure of the model.
func isCanceled(err error) bool {
	return errors.Is(err, context.Canceled)
}
