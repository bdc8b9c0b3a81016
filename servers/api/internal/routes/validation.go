package routes

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gin-gonic/gin"

	"saybite/internal/api"
)

// maxBodyBytes fits a transcript with 30 complete Place objects.
const maxBodyBytes = 256 << 10

// errInvalidText covers what passes schema validation and what PostgreSQL then rejects.
var errInvalidText = errors.New("text must be valid UTF-8 without NUL characters")

// requestValidator provides middleware that refuses a request unless it conforms to openapi.yaml.
// Each refusal has the form "NAME: cause", where NAME is a parameter, a field of the body or "body".
type requestValidator struct {
	operations routers.Router
}

func newRequestValidator() (requestValidator, error) {
	operations, err := gorillamux.NewRouter(api.GetSpecification())
	if err != nil {
		return requestValidator{}, fmt.Errorf("index the routes of openapi.yaml: %w", err)
	}
	return requestValidator{operations}, nil
}

// requireValidRequest validates the parameters and the body, which it reads into memory.
func (v requestValidator) requireValidRequest(c *gin.Context) {
	if err := v.validateRequest(c); err != nil {
		abortWithRequestError(c, describeValidationError(err))
	}
}

// requireValidParameters leaves the body unread, for a handler that streams it.
func (v requestValidator) requireValidParameters(c *gin.Context) {
	if err := v.validateParameters(c.Request); err != nil {
		abortWithRequestError(c, describeValidationError(err))
	}
}

func (v requestValidator) validateRequest(c *gin.Context) error {
	input, err := v.buildInput(c.Request)
	if err != nil {
		return err
	}
	if err := bufferBody(c); err != nil {
		return fmt.Errorf("body: %w", err)
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), input)
}

// validateParameters avoids ValidateRequest, which reads the whole body of a route with a security
// requirement, even with ExcludeRequestBody.
func (v requestValidator) validateParameters(request *http.Request) error {
	input, err := v.buildInput(request)
	if err != nil {
		return err
	}
	for _, parameter := range input.Route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(request.Context(), input, parameter.Value); err != nil {
			return err
		}
	}
	return nil
}

func (v requestValidator) buildInput(request *http.Request) (*openapi3filter.RequestValidationInput, error) {
	route, pathParams, err := v.operations.FindRoute(request)
	if err != nil {
		return nil, err
	}
	query, err := parseQuery(request.URL.RawQuery, route.Operation.Parameters)
	if err != nil {
		return nil, err
	}
	return &openapi3filter.RequestValidationInput{
		Request:     request,
		PathParams:  pathParams,
		QueryParams: query,
		Route:       route,
		Options: &openapi3filter.Options{
			// A strict handler binds the validated value instead of decoding the body again.
			KeepValidatedValue: true,
			// requireOperator runs before the validator.
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		},
	}, nil
}

// parseQuery refuses a malformed or undeclared parameter. Ignoring one would silently drop a filter,
// such as a diet.
func parseQuery(rawQuery string, declared openapi3.Parameters) (url.Values, error) {
	query, err := url.ParseQuery(rawQuery)
	if err != nil {
		return nil, fmt.Errorf("query: %w", err)
	}
	for name, values := range query {
		if declared.GetByInAndName(openapi3.ParameterInQuery, name) == nil {
			return nil, fmt.Errorf("%s: unknown parameter", name)
		}
		if slices.ContainsFunc(values, isInvalidText) {
			return nil, fmt.Errorf("%s: %w", name, errInvalidText)
		}
	}
	return query, nil
}

func isInvalidText(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

// bufferBody reads a JSON body of up to maxBodyBytes, checks its encoding and makes it readable again.
func bufferBody(c *gin.Context) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		// The text of a network error contains the server's internal address.
		return io.ErrUnexpectedEOF
	}
	if !utf8.Valid(body) || containsEscapedNUL(body) {
		return errInvalidText
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// containsEscapedNUL removes escaped backslashes first, because \\u0000 in JSON is ordinary text.
func containsEscapedNUL(jsonText []byte) bool {
	return bytes.Contains(bytes.ReplaceAll(jsonText, []byte(`\\`), nil), []byte(`\u0000`))
}

// describeValidationError shortens the validator's message, which includes the whole schema.
func describeValidationError(err error) error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return err
	}
	name, cause := "body", requestError.Reason
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](requestError); ok {
		name, cause = cmp.Or(strings.Join(schemaError.JSONPointer(), "."), name), schemaError.Reason
	} else if requestError.Err != nil {
		cause = requestError.Err.Error()
	}
	if requestError.Parameter != nil {
		name = requestError.Parameter.Name
	}
	return fmt.Errorf("%s: %s", name, cause)
}
