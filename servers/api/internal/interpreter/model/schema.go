package model

import (
	"encoding/json"
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
)

// newObjectSchema returns the schema of an object that has exactly the given properties.
func newObjectSchema(properties map[string]*openapi3.Schema) *openapi3.Schema {
	return openapi3.NewObjectSchema().
		WithProperties(properties).
		WithRequired(slices.Sorted(maps.Keys(properties))).
		WithoutAdditionalProperties()
}

// jsonSchema marshals an OpenAPI 3.0 schema as the self-contained JSON Schema that a model server
// compiles to a grammar: without `$ref`, `allOf` and `nullable`.
type jsonSchema struct {
	source *openapi3.Schema
}

func (s jsonSchema) MarshalJSON() ([]byte, error) {
	schema := *s.source
	if schema.Nullable {
		schema.Nullable = false
		return json.Marshal(map[string][]any{"anyOf": {jsonSchema{&schema}, map[string]string{"type": "null"}}})
	}
	// openapi.yaml uses allOf only to put a description beside a reference.
	if len(schema.AllOf) == 1 {
		return json.Marshal(jsonSchema{schema.AllOf[0].Value})
	}

	// The library writes Extensions verbatim, so the converted subschemas replace the original ones.
	schema.Extensions = convertSubschemas(&schema)
	schema.Items, schema.Properties, schema.Description, schema.Format = nil, nil, "", ""
	return json.Marshal(&schema)
}

func convertSubschemas(schema *openapi3.Schema) map[string]any {
	keywords := map[string]any{}
	if schema.Items != nil {
		keywords["items"] = jsonSchema{schema.Items.Value}
	}
	if len(schema.Properties) > 0 {
		properties := map[string]jsonSchema{}
		for name, property := range schema.Properties {
			properties[name] = jsonSchema{property.Value}
		}
		keywords["properties"] = properties
	}
	return keywords
}
