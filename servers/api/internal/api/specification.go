package api

import (
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"saybite"
)

// GetSpecification returns the parsed openapi.yaml, which callers must not modify. The file is
// part of the binary, so a syntax error in it is a programming error and panics.
var GetSpecification = sync.OnceValue(func() *openapi3.T {
	specification, err := openapi3.NewLoader().LoadFromData(saybite.OpenAPIDocument)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return specification
})

// GetSchema returns a schema from the components of openapi.yaml.
func GetSchema(name string) *openapi3.Schema {
	return GetSpecification().Components.Schemas[name].Value
}
