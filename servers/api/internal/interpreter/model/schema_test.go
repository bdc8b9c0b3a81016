package model

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
)

func TestOpenAPISchemaConvertsToJSONSchema(t *testing.T) {
	for field, expected := range map[string]string{
		"maxPriceLevel": `{"anyOf": [{"type": "integer", "minimum": 1, "maximum": 4}, {"type": "null"}]}`,
		"sortBy":        `{"type": "string", "enum": ["score", "distance"]}`,
		"keywords":      `{"type": "array", "maxItems": 10, "items": {"type": "string", "minLength": 1, "maxLength": 100}}`,
	} {
		t.Run(field, func(t *testing.T) {
			actual, err := json.Marshal(jsonSchema{api.GetSchema("Intent").Properties[field].Value})

			require.NoError(t, err)
			assert.JSONEq(t, expected, string(actual))
		})
	}
}

// A model server applies the schema as a grammar and does not show it to the model.
func TestIntentPromptNamesEveryFilterAndEnumValue(t *testing.T) {
	for _, field := range filterFields {
		assert.Contains(t, intentPrompt, `- "`+field+`":`)
	}
	for _, schemaName := range []string{"Diet", "Amenity"} {
		for _, value := range api.GetSchema(schemaName).Enum {
			assert.Contains(t, intentPrompt, value)
		}
	}
}
