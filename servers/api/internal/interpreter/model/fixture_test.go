package model

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/config"
	"saybite/internal/interpreter"
	"saybite/internal/testlog"
)

// testLimits has timeouts that no test reaches by accident.
var testLimits = Limits{
	IntentTimeout:         time.Hour,
	RelevanceTimeout:      time.Hour,
	MaxConcurrentRequests: 1,
	FailureThreshold:      2,
	CooldownPeriod:        time.Hour,
}

// chatRequest is the documented body of POST /v1/chat/completions, declared without the client library.
type chatRequest struct {
	Model           string
	Messages        []struct{ Role, Content string }
	MaxTokens       int `json:"max_tokens"`
	Temperature     float64
	ReasoningEffort string `json:"reasoning_effort"`
	ResponseFormat  struct {
		Type       string
		JSONSchema struct{ Schema json.RawMessage } `json:"json_schema"`
	} `json:"response_format"`
	authorization string
}

// fixture is an Interpreter with the real parser, connected to a fake model server.
type fixture struct {
	*Interpreter
	log *testlog.Recorder

	mutex    sync.Mutex
	requests []chatRequest
}

// newFixture's server uses one handler for each request, and repeats the last.
func newFixture(t *testing.T, limits Limits, handlers ...http.HandlerFunc) *fixture {
	t.Helper()
	f := &fixture{}
	router := http.NewServeMux()
	router.HandleFunc("POST /v1/chat/completions", func(response http.ResponseWriter, request *http.Request) {
		recorded := chatRequest{authorization: request.Header.Get("Authorization")}
		if body, err := io.ReadAll(request.Body); err != nil || json.Unmarshal(body, &recorded) != nil {
			response.WriteHeader(http.StatusBadRequest)
			return
		}
		requestCount := f.recordRequest(recorded)
		handlers[min(requestCount, len(handlers))-1](response, request)
	})
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)

	logger, log := testlog.NewLogger()
	settings := config.Model{BaseURL: server.URL + "/v1", Name: "small", APIKey: "secret"}
	f.Interpreter, f.log = NewInterpreter(settings, limits, interpreter.NewParser(), logger), log
	return f
}

func (f *fixture) recordRequest(request chatRequest) (requestCount int) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.requests = append(f.requests, request)
	return len(f.requests)
}

func (f *fixture) listRequests() []chatRequest {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.requests
}

func (f *fixture) repeatRequest(t *testing.T, request api.InterpretRequest, count uint32) {
	for range count {
		f.InterpretRequest(t.Context(), request)
	}
}

// assertParserResponds asserts that the model has no effect on the response to request.
func (f *fixture) assertParserResponds(t *testing.T, request api.InterpretRequest) {
	t.Helper()
	assert.Equal(t, f.parser.InterpretRequest(t.Context(), request), f.InterpretRequest(t.Context(), request))
}

func respondWithBody(status int, body string) http.HandlerFunc {
	return func(response http.ResponseWriter, _ *http.Request) {
		response.Header().Set("Content-Type", "application/json")
		response.WriteHeader(status)
		_, _ = io.WriteString(response, body)
	}
}

func respondWithContent(content string) http.HandlerFunc {
	encodedContent, _ := json.Marshal(content)
	return respondWithBody(http.StatusOK,
		`{"object": "chat.completion", "choices": [{"message": {"role": "assistant", "content": `+string(encodedContent)+`}}]}`)
}

// respondWithIntent completes partialOutput with the empty value of every other field.
func respondWithIntent(t *testing.T, partialOutput string) http.HandlerFunc {
	t.Helper()
	output := intentOutput{Filters: map[string]*quotedFilter{}, Keywords: []string{}, UnsupportedTerms: []string{}}
	for _, name := range filterFields {
		output.Filters[name] = nil
	}
	require.NoError(t, json.Unmarshal([]byte(partialOutput), &output))
	content, err := json.Marshal(output)
	require.NoError(t, err)
	return respondWithContent(string(content))
}

func waitForCancellation(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

func dropConnection(http.ResponseWriter, *http.Request) {
	panic(http.ErrAbortHandler)
}
