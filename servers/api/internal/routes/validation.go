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

// newRequestValidator returns middleware that refuses a request unless it conforms to openapi.yaml.
// Each refusal has the form "NAME: cause", where NAME is a parameter, a field of the body or "body".
func newRequestValidator() (gin.HandlerFunc, error) {
	operations, err := gorillamux.NewRouter(api.GetSpecification())
	if err != nil {
		return nil, fmt.Errorf("index the routes of openapi.yaml: %w", err)
	}
	return func(c *gin.Context) {
		if err := validateRequest(c, operations); err != nil {
			abortWithRequestError(c, err)
		}
	}, nil
}

func validateRequest(c *gin.Context, operations routers.Router) error {
	route, pathParams, err := operations.FindRoute(c.Request)
	if err != nil {
		return err
	}
	query, err := parseQuery(c.Request.URL.RawQuery, route.Operation.Parameters)
	if err != nil {
		return err
	}
	if err := bufferBody(c); err != nil {
		return fmt.Errorf("body: %w", err)
	}
	err = openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  pathParams,
		QueryParams: query,
		Route:       route,
		// The handler binds the validated value instead of decoding the body again.
		Options: &openapi3filter.Options{KeepValidatedValue: true},
	})
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		return describeRequestError(requestError)
	}
	return err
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

// describeRequestError shortens the validator's message, which includes the whole schema.
func describeRequestError(requestError *openapi3filter.RequestError) error {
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
